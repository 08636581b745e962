id: cicek
title: Hangi çiçek gibi açarsın?
intro: Herkesin bir toprağı, bir saati, bir açma biçimi var.
group: nature
emblem: poppy
backdrop: garden

outcomes:
  - key: gelincik
    title: Gelincik
    emblem: poppy
    motto: Vazoda durmam, gel tarlada gör.
    text: Kimse ekmeden biter, bütün ovayı kırmızıya boyarsın. İnce görünürsün ama seni sahiplenmeye kalkanın elinde yalnız sap kalır. Anı yaşamak sende bir öğüt değil, doğal hâl. İnsanlar seni görünce arabayı kenara çeker.
  - key: yasemin
    title: Yasemin
    emblem: jasmine
    motto: Beni görmeden önce duyarsın.
    text: Kalabalıkta öne atılmazsın; akşam inip sesler azalınca bütün sokak senin olur. Etkin yavaş yayılır ve yıllarca çıkmaz. Sevdiğin yere usul usul sarılır, orayı yuva yaparsın. Birilerinin “o yaz” diye andığı şey aslında sensin.
  - key: kardelen
    title: Kardelen
    emblem: vanilla-flower
    motto: Baharı beklemem, haber veririm.
    text: Şartların düzelmesini bekleseydin hiç açamazdın. Başın önde, sesin alçak, ama deldiğin şey kar. Zor zamanda ilk adımı atan, sonra da bunu büyütmeyen sensin. Senden cesaret alanların çoğunu tanımıyorsun bile.
  - key: aycicegi
    title: Ayçiçeği
    emblem: sunflower
    motto: Yüzümü ışığa dönmek benim kararım.
    text: 'İyiyi görmeyi alışkanlık edinmişsin. Boyun da gülüşün de saklanacak gibi değil. Üstelik yalnız güzel durmaz, işe de yararsın: senden herkes avucu dolu ayrılır. Başının ağırlaştığı günler, en çok şey biriktirdiğin günlerdir.'

questions:
  - text: Bir bahçıvan sana ne yapmasın?
    options:
      - label: Sıraya dizmesin
        weights: { gelincik: 3, kardelen: 1 }
      - label: Acıyıp seraya almasın
        weights: { kardelen: 3, yasemin: 1 }
      - label: Tek başıma bir köşeye dikmesin
        weights: { aycicegi: 3, kardelen: 1 }
      - label: Projektörün altına koymasın
        weights: { yasemin: 3, gelincik: 1 }
  - text: Bir arı kapını çaldı.
    options:
      - label: Bu soğukta gelmiş, neyim varsa onun
        weights: { kardelen: 3, aycicegi: 1 }
      - label: Akşam gelsin, baş başa konuşuruz
        weights: { yasemin: 3, kardelen: 1 }
      - label: Rüzgârla dans ediyorum, yakalarsa buyursun
        weights: { gelincik: 3, aycicegi: 1 }
      - label: Bütün kovanı çağırsın
        weights: { aycicegi: 3, gelincik: 1 }
  - text: Yeni bir ortamda ilk günün nasıl geçer?
    options:
      - label: Öğle yemeğini ben organize ederim
        weights: { aycicegi: 3, yasemin: 1 }
      - label: Kimsenin almadığı işi sessizce alırım
        weights: { kardelen: 3, gelincik: 1 }
      - label: Bir kişiyle tanışırım, o da ömürlük olur
        weights: { yasemin: 3, aycicegi: 1 }
      - label: Herkes beni konuşur, ben erken kaçmışımdır
        weights: { gelincik: 3, yasemin: 1 }
  - text: Hangi kumaş sensin?
    options:
      - label: Uçuşan, buruşuk ipek
        weights: { gelincik: 3, kardelen: 1 }
      - label: Sandıktan çıkmış ince tül
        weights: { yasemin: 3, gelincik: 1 }
      - label: Sapsarı pazen
        weights: { aycicegi: 3, kardelen: 1 }
      - label: Sade, sıkı dokunmuş yün
        weights: { kardelen: 3, yasemin: 1 }
  - text: Biri seni defterinin arasında kurutmak istiyor.
    options:
      - label: Şiir defteriyse olur
        weights: { yasemin: 3, kardelen: 1 }
      - label: Sığmam ki
        weights: { aycicegi: 3, gelincik: 1 }
      - label: Hatırlasın yeter, koparmasın
        weights: { gelincik: 3, aycicegi: 1 }
      - label: Zor günlerinde açıp baksın
        weights: { kardelen: 3, aycicegi: 1 }
  - text: Ressam seni hangi ışıkta çizsin?
    options:
      - label: Yazlık sinemanın perdesinden vuran ışıkta
        weights: { yasemin: 3, aycicegi: 1 }
      - label: Fırtınadan hemen önce
        weights: { gelincik: 3, yasemin: 1 }
      - label: Ayazlı bir sabahın ilk mavisinde
        weights: { kardelen: 3, gelincik: 1 }
      - label: Temmuzda, tam öğlen
        weights: { aycicegi: 3, yasemin: 1 }
