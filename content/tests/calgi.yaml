id: calgi
title: İçinde hangi çalgı çalıyor?
intro: Nota bilmen gerekmiyor. Herkesin bir sesi, bir de makamı var.
group: anatolia
emblem: M48 4h4V55C58 62 67 70 67 81C67 92 59 97 50 97C41 97 33 92 33 81C33 70 42 62 48 55ZM46 76a4 4 0 1 0 8 0a4 4 0 1 0 -8 0ZM43 86v2.5h14v-2.5ZM42 7h16v2H42ZM42 12h16v2H42ZM42 17h16v2H42Z
backdrop: hills

outcomes:
  - key: ney
    title: Ney
    emblem: M72 8L84 3L95 14L90 26L85 19L12 92L6 86L79 13ZM54.1 42a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM47.1 49a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM40.1 56a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM33.1 63a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM26.1 70a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM19.1 77a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0ZM28 16Q28 28 37.6 28Q28 28 28 40Q28 28 18.4 28Q28 28 28 16ZM72 59Q72 68 79.2 68Q72 68 72 77Q72 68 64.8 68Q72 68 72 59Z
    motto: İçimi boşalttım, ses oldum.
    text: Bağırmadan duyulursun. İçinde adını tam koyamadığın bir özlem var ve seni derinleştiren de o. Senden ses almak sabır ister; ilk üfleyişte açılmazsın. Açıldığında ise en gürültülü oda bile susup dinler.
  - key: baglama
    title: Bağlama
    emblem: M48 4h4V55C58 62 67 70 67 81C67 92 59 97 50 97C41 97 33 92 33 81C33 70 42 62 48 55ZM46 76a4 4 0 1 0 8 0a4 4 0 1 0 -8 0ZM43 86v2.5h14v-2.5ZM42 7h16v2H42ZM42 12h16v2H42ZM42 17h16v2H42Z
    motto: Sözüm neyse sazım o.
    text: Süslü lafı sevmez, doğruyu yanık yanık söylersin. Haksızlık teline dokunur, vefa gözünü doldurur. Nereye gidersen git geldiğin yeri yanında taşırsın. İnsanlar sende kendi dertlerinin adını bulur, o yüzden yerin hep başköşedir.
  - key: darbuka
    title: Darbuka
    emblem: djembe
    motto: Dokuz sekizlik atan bir kalbim var.
    text: 'Masa, tencere, direksiyon: elinin değdiği her şey ritim tutar. Derdi inkâr etmezsin, kaldırıp oynatırsın. “Ben hiç bilmem” diyenleri piste çıkaran sensin. Sen susunca anlaşılır ki bütün takımı bir arada tutan da senmişsin.'
  - key: kanun
    title: Kanun
    emblem: harp
    motto: Yetmiş küsur telim var, hepsinin yerini bilirim.
    text: İki ses arasında başkalarının duymadığı dokuz ses duyarsın. Ayrıntı senin için bir sevme biçimi; yaptığın iş uzaktan kolay, yakından dantel görünür. Akordun vakit alır ama sonuç su gibi akar. Bir telin pes kaldığı günlerde de güzelsin.

questions:
  - text: Uzun yolda müzik sende. Ne açarsın?
    options:
      - label: Herkesin içini yakan o türküyü
        weights: { baglama: 3, ney: 1 }
      - label: Şoförün bile omzunu oynatanı
        weights: { darbuka: 3, baglama: 1 }
      - label: Güzergâha göre hazırladığım listeyi
        weights: { kanun: 3, darbuka: 1 }
      - label: Sözsüz bir şey, yol konuşsun
        weights: { ney: 3, kanun: 1 }
  - text: Kalbin kırıldı. Ne yaparsın?
    options:
      - label: Oturur, dört kıta sitem yazarım
        weights: { baglama: 3, darbuka: 1 }
      - label: Uzun uzun yürür, kimseye söylemem
        weights: { ney: 3, baglama: 1 }
      - label: Bütün yazışmayı baştan incelerim
        weights: { kanun: 3, ney: 1 }
      - label: Saçımı kestirip düğüne giderim
        weights: { darbuka: 3, kanun: 1 }
  - text: Ortak bir işte senin payın ne olur?
    options:
      - label: Kaymış virgülü görmek
        weights: { kanun: 3, baglama: 1 }
      - label: Kimsenin diyemediğini müdüre demek
        weights: { baglama: 3, kanun: 1 }
      - label: Tempoyu ve morali yüksek tutmak
        weights: { darbuka: 3, ney: 1 }
      - label: Gerilince herkese nefes aldırmak
        weights: { ney: 3, darbuka: 1 }
  - text: Nerede sahne almak isterdin?
    options:
      - label: Bir sarnıçta, mum ışığında
        weights: { ney: 3, kanun: 1 }
      - label: Akustiği kusursuz bir salonda
        weights: { kanun: 3, darbuka: 1 }
      - label: Köy odasında, diz dize
        weights: { baglama: 3, ney: 1 }
      - label: Sokak ortasında, kına gecesinde
        weights: { darbuka: 3, baglama: 1 }
  - text: Birine bir şey öğretirken nasılsın?
    options:
      - label: Yanında susarım, kendi bulur
        weights: { ney: 3, baglama: 1 }
      - label: Başımdan geçen bir olayla anlatırım
        weights: { baglama: 3, darbuka: 1 }
      - label: '“Yap yap, bozulursa bozulsun!”'
        weights: { darbuka: 3, kanun: 1 }
      - label: Renkli kalemler, alt başlıklar
        weights: { kanun: 3, ney: 1 }
  - text: Hangi kelime ağzına daha çok yakışıyor?
    options:
      - label: Bilhassa
        weights: { kanun: 3, baglama: 1 }
      - label: Haydi
        weights: { darbuka: 3, ney: 1 }
      - label: Eyvallah
        weights: { ney: 3, darbuka: 1 }
      - label: Gardaş
        weights: { baglama: 3, kanun: 1 }
