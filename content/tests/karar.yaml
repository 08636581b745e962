id: karar
title: Yol ayrımında son söz kimin?
intro: İçinde küçük bir meclis var. Mührün kimde durduğuna bakalım.
group: inner
emblem: direction-signs
backdrop: hills

outcomes:
  - key: akil
    title: Terazin
    emblem: scales
    motto: İki kere ölçer, bir kere biçerim.
    text: Karar vermeden önce konuyu uzmanından iyi öğrenirsin. Önemsediğin şeye böyle emek verirsin. Sevdiklerin de büyük adımlardan önce hep seni arar. İki kefe eşit geldiğinde hangisinin ağır basmasını dilediğine de bir bak.
  - key: kalp
    title: Kalbin
    emblem: shining-heart
    motto: İçime sinmeyen, bana uymaz.
    text: Gerekçelerin sonradan gelir; sen cevabı kapıdan girerken bilirsin. Kâğıt üstünde kusursuz nice şeyi geri çevirdin, olmayacak nice şeyi güzelleştirdin. Yanıldığında bile pişmanlığın az, çünkü seçtiğin hayat sana benziyor.
  - key: divan
    title: Divanın
    emblem: round-table
    motto: Danışan dağı aşmış.
    text: 'Çevrene, her biri başka şeyden anlayan güzel insanlar toplamışsın. Sormaktan gocunmaz, dinlerken kendi fikrini bulursun. Kararlarında başkalarına da yer açman büyük incelik. Divan dağılınca mührün kimde olduğunu unutma: sende.'
  - key: ruzgar
    title: Hayatın Akışı
    emblem: paper-boat
    motto: Kervan yolda düzülür.
    text: Kusursuz seçeneği aramaz, seçtiğini güzelleştirirsin. Çoğu kapının iki yöne de açıldığını erken fark etmişsin. Başkaları eşikte beklerken sen içeriyi gezmiş, beğenmediysen çıkmış olursun. En iyi hikâyelerin “Hiç hesapta yoktu” diye başlar.

questions:
  - text: Garson başında bekliyor.
    options:
      - label: '“Siz ne alıyorsunuz?”'
        weights: { divan: 3, akil: 1 }
      - label: '“Usta ne verirse.”'
        weights: { ruzgar: 3, kalp: 1 }
      - label: Gözüm ilk neye takıldıysa o
        weights: { kalp: 3, ruzgar: 1 }
      - label: Menüyü dün akşam incelemiştim
        weights: { akil: 3, divan: 1 }
  - text: Kiralık ev geziyorsun.
    options:
      - label: Başka ilana gelmiştim ama bu da olur
        weights: { ruzgar: 3, divan: 1 }
      - label: Mutfağa vuran ışığı gördüm, tamam
        weights: { kalp: 3, akil: 1 }
      - label: Üç kişi görüntülü bağlı
        weights: { divan: 3, kalp: 1 }
      - label: Elimde metre, musluğu açıp suyu yokluyorum
        weights: { akil: 3, ruzgar: 1 }
  - text: Yazı tura attın, para havada.
    options:
      - label: Sonucu gruba sorarım
        weights: { divan: 3, ruzgar: 1 }
      - label: Ne gelsin istediğimi o an anlarım
        weights: { kalp: 3, divan: 1 }
      - label: Üç atışın ortalamasını alırım
        weights: { akil: 3, kalp: 1 }
      - label: Ne geldiyse o, konu kapandı
        weights: { ruzgar: 3, akil: 1 }
  - text: Başka bir şehirden teklif geldi.
    options:
      - label: Gider, sokaklarında bir yürürüm
        weights: { kalp: 3, ruzgar: 1 }
      - label: Tablo açılır, sütunlar renklenir
        weights: { akil: 3, divan: 1 }
      - label: Bavul nerede?
        weights: { ruzgar: 3, kalp: 1 }
      - label: Orada yaşamış kim varsa bulurum
        weights: { divan: 3, akil: 1 }
  - text: Kitapçıda nasıl seçersin?
    options:
      - label: İçindekiler, çevirmen, baskı yılı
        weights: { akil: 3, ruzgar: 1 }
      - label: Sevdiğim birinin elinde görmüşümdür
        weights: { divan: 3, kalp: 1 }
      - label: İlk cümle beni tutarsa
        weights: { kalp: 3, akil: 1 }
      - label: Raftan ayağıma düşeni alırım
        weights: { ruzgar: 3, divan: 1 }
  - text: Seçimin kötü çıktı. İlk sözün?
    options:
      - label: '“Hangi veriyi atladım?”'
        weights: { akil: 3, kalp: 1 }
      - label: '“Bakalım bu bizi nereye çıkarır.”'
        weights: { ruzgar: 3, akil: 1 }
      - label: '“Toplanın, değerlendirme yapıyoruz.”'
        weights: { divan: 3, ruzgar: 1 }
      - label: '“Olsun, çok istemiştim.”'
        weights: { kalp: 3, divan: 1 }
