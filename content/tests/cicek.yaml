id: cicek
title: Hangi çiçek gibi açarsın?
intro: Herkesin bir toprağı, bir saati, bir açma biçimi var.
group: nature
emblem: M50 52C26 54 12 36 14 16C24 10 34 14 38 20C36 34 42 46 50 52ZM52 52C60 46 66 34 64 20C68 14 78 10 88 16C90 36 76 54 52 52ZM51 49C41 40 38 24 42 10C47 5 55 5 60 10C64 24 61 40 51 49ZM49 54h3C50 70 56 82 52 97H49C53 82 47 70 49 54ZM51 92C38 90 28 82 24 68C38 70 47 79 51 88Z
backdrop: garden

outcomes:
  - key: gelincik
    title: Gelincik
    emblem: M50 52C26 54 12 36 14 16C24 10 34 14 38 20C36 34 42 46 50 52ZM52 52C60 46 66 34 64 20C68 14 78 10 88 16C90 36 76 54 52 52ZM51 49C41 40 38 24 42 10C47 5 55 5 60 10C64 24 61 40 51 49ZM49 54h3C50 70 56 82 52 97H49C53 82 47 70 49 54ZM51 92C38 90 28 82 24 68C38 70 47 79 51 88Z
    motto: Vazoda durmam, gel tarlada gör.
    text: Kimse ekmeden biter, bütün ovayı kırmızıya boyarsın. İnce görünürsün ama seni sahiplenmeye kalkanın elinde yalnız sap kalır. Ânı yaşamak sende bir öğüt değil, doğal hâl. İnsanlar seni görünce arabayı kenara çeker.
  - key: yasemin
    title: Yasemin
    emblem: jasmine
    motto: Beni görmeden önce kokumu duyarsın.
    text: Kalabalıkta öne atılmazsın; akşam inip sesler azalınca bütün sokak senin olur. Etkin yavaş yayılır ve yıllarca çıkmaz. Sevdiğin yere usul usul sarılır, orayı yuva yaparsın. Birilerinin “o yaz” diye andığı şey aslında sensin.
  - key: kardelen
    title: Kardelen
    emblem: M30 95C28 60 28 10 52 8C62 8 66 16 66 24H63C63 16 60 11 52 11C32 13 32 60 33 95ZM59 31a5.5 8 0 0 1 11 0ZM64.5 33C73 44 72 58 64.5 68C57 58 56 44 64.5 33ZM60 33C54 42 54 52 53 57L42 63C42 48 48 37 60 33ZM69 33C81 37 87 48 87 63L76 57C75 52 75 42 69 33ZM29 95C16 80 12 64 12 48C22 62 27 78 29 95ZM34 95C36 84 41 76 49 70C46 80 42 88 34 95ZM6 97Q32 88 90 97Z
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
