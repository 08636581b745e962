id: barisma
title: Tartışınca hangi havasın?
intro: En güzel ilişkide bile gök arada gürler. Senin hava durumunu sunuyoruz.
group: love
emblem: peace-dove
backdrop: clouds

outcomes:
  - key: saganak
    title: Yaz Sağanağı
    emblem: lightning-storm
    motto: Gürlerim, yağarım, on dakikaya açarım.
    text: İçinde hiçbir şey küflenmez, çünkü hiçbir şey beklemez. Seninle insan nerede durduğunu hep bilir. Öfken geçince ortalık toprak kokar, sen de çoktan acıkmışsındır. Karşındakinin kuruması biraz daha uzun sürebilir; bir havlu uzatman yeter.
  - key: kar
    title: Sessiz Kar
    emblem: snowflake-2
    motto: Kırmamak için susarım.
    text: Kızınca sesin yükselmez, dünya sessizleşir. Geri alınamayacak bir söz söylemektense içine çekilip düşünmeyi seçersin; döndüğünde cümlelerin tertemizdir. Bu büyük bir incelik. “Biraz zaman ver, buradayım” demen, bekleyenin içini ısıtır.
  - key: meltem
    title: Meltem
    emblem: windy-stripes
    motto: Haklı olmaktansa yan yana olalım.
    text: Gerginliği daha bulut toplanmadan sezer, usulca dağıtırsın. Karşındakinin ne hissettiğini bazen ondan iyi anlatırsın. Nice sofra senin sayende dağılmadı. Gerektiğinde sen de sert es; seni sevenler iki peçete uçtu diye masadan kalkmaz.
  - key: gokkusagi
    title: Güneşli Yağmur
    emblem: rainbow-star
    motto: Ağlarken güldürürsem barıştık demektir.
    text: En ciddi kavganın ortasında bile durumun komikliğini görürsün. Şaka, “Biz bu meseleden büyüğüz” demenin sana özgü yolu. Gözün yaşlıyken kahkaha atabilen az insan var. Gülüşme bitince asıl cümleyi de söylersen gökkuşağı tamam.

questions:
  - text: Dolaba sakladığın tatlıyı biri yemiş.
    options:
      - label: Canı çekmiştir, afiyet olsun
        weights: { meltem: 3, kar: 1 }
      - label: Boş kabı yıkar, görünür bir yere koyarım
        weights: { kar: 3, meltem: 1 }
      - label: '“KİM YEDİ?”'
        weights: { saganak: 3, gokkusagi: 1 }
      - label: Olay yerini şeritle çeviririm
        weights: { gokkusagi: 3, saganak: 1 }
  - text: Karşıdan “Konuşmamız lazım” mesajı geldi.
    options:
      - label: O saniye ararım
        weights: { saganak: 3, meltem: 1 }
      - label: '“Tabii canım, sen iyi misin?”'
        weights: { meltem: 3, gokkusagi: 1 }
      - label: Telefonu bırakır, akşama kadar düşünürüm
        weights: { kar: 3, saganak: 1 }
      - label: '“Avukatımla mı geleyim?”'
        weights: { gokkusagi: 3, kar: 1 }
  - text: Tartışmanın ortasında haksız olduğunu anladın.
    options:
      - label: Zaten baştan özür dilemiştim
        weights: { meltem: 3, saganak: 1 }
      - label: İki gün sonra düzgün bir mesaj yazarım
        weights: { kar: 3, gokkusagi: 1 }
      - label: Bayılma taklidi yaparım
        weights: { gokkusagi: 3, meltem: 1 }
      - label: Aynı ses tonuyla “Haklısın!” diye bağırırım
        weights: { saganak: 3, kar: 1 }
  - text: Arabada yol yüzünden atıştınız.
    options:
      - label: Navigasyonun sesiyle konuşmaya başlarım
        weights: { gokkusagi: 3, saganak: 1 }
      - label: İlk kavşağa kadar kıyamet, sonra mısır alırız
        weights: { saganak: 3, gokkusagi: 1 }
      - label: '“Bu yol da güzelmiş aslında.”'
        weights: { meltem: 3, kar: 1 }
      - label: Yan camdaki tarlaları ezberlerim
        weights: { kar: 3, meltem: 1 }
  - text: Barışmanın işareti sence ne?
    options:
      - label: Önüme sessizce konan bir bardak
        weights: { kar: 3, saganak: 1 }
      - label: İkimizin de “anladım” demesi
        weights: { meltem: 3, gokkusagi: 1 }
      - label: Kavganın taklidini yapabilmemiz
        weights: { gokkusagi: 3, kar: 1 }
      - label: Kemik çıtırdatan bir sarılma
        weights: { saganak: 3, meltem: 1 }
  - text: Ertesi sabah aklında ne kalır?
    options:
      - label: Her kelime, sırasıyla
        weights: { kar: 3, gokkusagi: 1 }
      - label: Arkadaşlara anlatmalık iyi malzeme
        weights: { gokkusagi: 3, meltem: 1 }
      - label: Ne kavgası?
        weights: { saganak: 3, kar: 1 }
      - label: Acaba onu üzdüm mü?
        weights: { meltem: 3, saganak: 1 }
