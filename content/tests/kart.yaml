id: kart
title: Destedeki hangi kart sensin?
intro: Bu kez kartı sen çekmiyorsun, kart seni çekiyor. Büyük kartlardan beşi sırada bekliyor.
group: mystic
featured: true
emblem: M29 10H71V88H29ZM31.5 12.5V85.5H68.5V12.5ZM34 15H66V83H34ZM50 29Q50 49 37 49Q50 49 50 69Q50 49 63 49Q50 49 50 29ZM48 22a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM48 76a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM26 18V91L22 92L1 26ZM74 18L99 26L78 92L74 91Z
backdrop: stars

outcomes:
  - key: deli
    title: Deli
    emblem: jester-hat
    motto: Yol, yürüyünce beliriyor.
    text: 'Destenin sıfır numarası: hiçbir sıraya girmeyen, her yere yakışan kart. Başkaları artıları eksileri yazarken sen çoktan dönüp anlatmaya başlamış olursun. Sana saf diyenler, her düşüşten sonra yeniden heveslenmenin ne büyük hüner olduğunu bilmiyor.'
  - key: azize
    title: Azize
    emblem: open-book
    motto: Bilirim, ama her bildiğimi söylemem.
    text: İki sütunun arasında, kucağında kitabıyla oturan sensin. Bir “iyiyim”in kaç çeşidi olduğunu bilir, hangisini duyduğunu belli etmezsin. Sırlar sana kendi ayağıyla gelir. Perdeyi biraz arala; seni merak edenler sandığından çok.
  - key: imparatorice
    title: İmparatoriçe
    emblem: M42 22L35 6L45 12L50 2L55 12L65 6L58 22A37 36 0 1 1 42 22ZM35.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM57.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM30.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM41.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM52.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM63.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM24.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM35.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM57.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM68.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM30.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM41.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM52.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM63.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 82a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0Z
    motto: Elimin değdiği yer yeşerir.
    text: Kuru dalı suya koysan köklenir, iki yumurtayla sofra kursan bayram olur. Güzellik senin için ekmek su gibi bir ihtiyaçtır. Çevrende herkes biraz serpilir. Tabağın en güzel lokmasını kendine ayırmak da bu saltanata dâhil.
  - key: guc
    title: Güç
    emblem: lion
    motto: Aslanı bağırarak değil, okşayarak yatıştırırım.
    text: Sesini yükseltmeden sözünü dinleten o ender insanlardansın. Ortalık karışınca gözler seni arar, çünkü korksan da yerinde durursun. Yumuşaklığını zayıflık sanan, bu yanlışı bir kez yapar. İçindeki aslanın da başı okşanmak ister, unutma.
  - key: yildiz
    title: Yıldız
    emblem: polar-star
    motto: En koyu gecede bile bir testi suyum var.
    text: Destede Kule’nin hemen ardından gelirsin; yani her şey yıkıldıktan sonra “Hadi, bir çay içelim” diyen sensin. Umudun toyluktan gelmiyor, karanlığı görmüş de seçmiş bir umut bu. İnsanlar yanından, nedenini bilmeden ferahlamış ayrılır.

questions:
  - text: Ormanda, üstünde “Girilmez” yazan sarmaşıklı bir kapı var.
    options:
      - label: Yazıyı içeri girdikten sonra fark ederim
        weights: { deli: 3, yildiz: 1 }
      - label: Bekçiyi bulur, tatlı dille açtırırım
        weights: { guc: 3, azize: 1 }
      - label: Sarmaşıktan bir dal alırım, evde tutar bu
        weights: { imparatorice: 3, yildiz: 1 }
      - label: Kulağımı dayar, ardını dinlerim
        weights: { azize: 3, guc: 1 }
      - label: Ardında güzel bir bahçe olduğunu düşler, gülümserim
        weights: { yildiz: 3, deli: 1 }
  - text: Gezgin bir satıcı heybesini açtı. Hangisi senin?
    options:
      - label: Yalnız ay ışığında okunan kitap
        weights: { azize: 3, yildiz: 1 }
      - label: Tabanı hiç aşınmayan çarık
        weights: { deli: 3, guc: 1 }
      - label: Her öfkeyi dindiren ipek eldiven
        weights: { guc: 3, imparatorice: 1 }
      - label: Döktükçe dolan testi
        weights: { yildiz: 3, imparatorice: 1 }
      - label: Her mevsim meyve veren fidan
        weights: { imparatorice: 3, azize: 1 }
  - text: Arkadaşın gece ikide ağlayarak aradı.
    options:
      - label: '“Buradayım. Önce birlikte bir nefes alalım.”'
        weights: { guc: 3, azize: 1 }
      - label: Kapatırken onu yarına inandırmış olurum
        weights: { yildiz: 3, deli: 1 }
      - label: Tencereyle kapısındayım
        weights: { imparatorice: 3, guc: 1 }
      - label: '“Giyin, sahile gidiyoruz.”'
        weights: { deli: 3, imparatorice: 1 }
      - label: Konuyu biliyorum, üç haftadır bu telefonu bekliyordum
        weights: { azize: 3, yildiz: 1 }
  - text: Portren yapılıyor. Arkanda ne olsun?
    options:
      - label: Diz boyu başak tarlası
        weights: { imparatorice: 3, yildiz: 1 }
      - label: Bir uçurum ve pırıl pırıl bir sabah
        weights: { deli: 3, azize: 1 }
      - label: Göğü yansıtan durgun bir göl
        weights: { yildiz: 3, guc: 1 }
      - label: Az önce aştığım dağ
        weights: { guc: 3, deli: 1 }
      - label: Ardını göstermeyen bir perde
        weights: { azize: 3, deli: 1 }
  - text: En sık duyduğun sitem hangisi?
    options:
      - label: '“Bir kere de yardım iste.”'
        weights: { guc: 3, yildiz: 1 }
      - label: '“Yeter, vallahi doydum!”'
        weights: { imparatorice: 3, deli: 1 }
      - label: '“Sen de herkeste bir iyilik buluyorsun.”'
        weights: { yildiz: 3, azize: 1 }
      - label: '“Yine ne düşünüyorsun öyle?”'
        weights: { azize: 3, imparatorice: 1 }
      - label: '“İnsan bir haber verir!”'
        weights: { deli: 3, yildiz: 1 }
  - text: Bir günlüğüne tahta çıktın. İlk fermanın?
    options:
      - label: Taht satılsın, herkes gezmeye
        weights: { deli: 3, azize: 1 }
      - label: Öğleden sonra bir saat kimse konuşmasın
        weights: { azize: 3, guc: 1 }
      - label: Kimse kendinden küçüğe bağırmasın
        weights: { guc: 3, imparatorice: 1 }
      - label: Gece lambalar sönsün, gök görünsün
        weights: { yildiz: 3, guc: 1 }
      - label: Her sokağa dut ağacı dikilsin
        weights: { imparatorice: 3, deli: 1 }
