id: ic-cocuk
title: İçindeki çocuk ne oynuyor?
intro: Akşam oldu, herkes eve çağrıldı. O hâlâ sokakta. Gidip bakalım.
group: inner
emblem: kite
backdrop: hills

outcomes:
  - key: saklambac
    title: Saklambaç
    emblem: mdi:curtains
    motto: Saklanmak güzel, bulunmak daha güzel.
    text: 'İçindeki çocuk masanın altında, kendi kurduğu dünyada gayet mutlu. Bugün de kalabalıktan usulca çekilip kendi köşende güç toplarsın. Gözlemin keskin, hayalin geniş. Yine de kulağın hep ayak seslerinde: seni aramaktan vazgeçmeyenleri çok seversin.'
  - key: ucurtma
    title: Uçurtma
    emblem: kite
    motto: Ayağım yerde, aklım bulutta.
    text: İçindeki çocuk tepede, boynu tutulana kadar göğe bakıyor. “Büyüyünce” diye başlayan cümleleri hâlâ kuruyorsun ve iyi ki kuruyorsun. Ters rüzgârın insanı yükselttiğini erken öğrendin. Ona arada boş bir öğleden sonra ver, gerisini o bilir.
  - key: evcilik
    title: Evcilik
    emblem: teapot
    motto: Çamurdan pasta yaptım, herkese yeter.
    text: İçindeki çocuk kilimi sermiş, gazoz kapaklarından sofra kurmuş. Nereye gitsen orayı yuvaya çevirmen o günlerden kalma. Oyuna alınmayanı ilk sen fark edersin. Bir kere de misafir sen ol; hayalî çayını başkası doldursun.
  - key: yakan-top
    title: Yakan Top
    emblem: beach-ball
    motto: Dizim kanıyor ama bir canım daha var.
    text: 'İçindeki çocuk ter içinde ve eve girmeye hiç niyeti yok. Üstüne gelen topu tutup cana çevirmeyi o öğretti sana. Oyunu ciddiye alır, mızıkçılığa dayanamaz, yanan arkadaşını oyuna geri sokarsın. Onu sevindirmek kolay: koş, yeter.'

questions:
  - text: Eve kocaman bir boş koli geldi.
    options:
      - label: Pencere keser, perde takarım
        weights: { evcilik: 3, saklambac: 1 }
      - label: İçine girer, kapağını çekerim
        weights: { saklambac: 3, ucurtma: 1 }
      - label: Merdivenden kaymak için ideal
        weights: { yakan-top: 3, evcilik: 1 }
      - label: Bu belli ki bir uzay gemisi
        weights: { ucurtma: 3, yakan-top: 1 }
  - text: Bayram harçlığın nereye giderdi?
    options:
      - label: Yerini kimsenin bilmediği teneke kutuya
        weights: { saklambac: 3, evcilik: 1 }
      - label: Bütün sokağa leblebi tozuna
        weights: { evcilik: 3, yakan-top: 1 }
      - label: Dürbün için birikirdi
        weights: { ucurtma: 3, saklambac: 1 }
      - label: Çatapata, aynı gün
        weights: { yakan-top: 3, ucurtma: 1 }
  - text: Misafirlikte büyükler sohbete daldı.
    options:
      - label: İçeriden bir şangırtı geldiyse benim
        weights: { yakan-top: 3, saklambac: 1 }
      - label: Halının desenlerinde yolculuktayım
        weights: { ucurtma: 3, evcilik: 1 }
      - label: Kolonyayı ben tutuyorum
        weights: { evcilik: 3, ucurtma: 1 }
      - label: Paltoların yığıldığı yatakta, her şeyi duyuyorum
        weights: { saklambac: 3, yakan-top: 1 }
  - text: Hangi cümle seni yıkardı?
    options:
      - label: '“Terledin, otur biraz.”'
        weights: { yakan-top: 3, evcilik: 1 }
      - label: '“Öyle meslek olmaz.”'
        weights: { ucurtma: 3, yakan-top: 1 }
      - label: '“Hadi, amcalara şiirini oku.”'
        weights: { saklambac: 3, ucurtma: 1 }
      - label: '“Biz artık sensiz oynuyoruz.”'
        weights: { evcilik: 3, saklambac: 1 }
  - text: Bugün boş bir parktan geçiyorsun, gören yok.
    options:
      - label: Kaydırağın altındaki kulübeye bakarım
        weights: { saklambac: 3, evcilik: 1 }
      - label: Unutulmuş oyuncak ayıyı banka oturturum
        weights: { evcilik: 3, yakan-top: 1 }
      - label: Demirlerde hâlâ takla atabiliyor muyum?
        weights: { yakan-top: 3, ucurtma: 1 }
      - label: Salıncakta ayaklarım göğe değene kadar
        weights: { ucurtma: 3, saklambac: 1 }
  - text: O çocuk bugünkü seni görse ne sorardı?
    options:
      - label: '“Kedi aldık mı?”'
        weights: { evcilik: 3, ucurtma: 1 }
      - label: '“Kendi odamız oldu mu?”'
        weights: { saklambac: 3, yakan-top: 1 }
      - label: '“Ay’a gittik mi?”'
        weights: { ucurtma: 3, evcilik: 1 }
      - label: '“Kazandık mı?”'
        weights: { yakan-top: 3, saklambac: 1 }
