id: agac
title: Hangi ağacın ruhunu taşıyorsun?
intro: Kimi gölge verir, kimi meyve, kimi de yalnızca güzel durur. Kökünü arayalım.
group: nature
featured: true
emblem: holy-oak
backdrop: hills

outcomes:
  - key: cinar
    title: Çınar
    emblem: oak
    motto: Buluşma yeri benim.
    text: Meydan senin çevrende kurulur. İnsanlar dertlerini, kararlarını, küslüklerini gölgene getirir; sen pek bir şey yapmasan da işler yoluna girer. Heybetin kimseyi ezmez, serinletir. Gövdendeki kovuğu saklama; çocuklar en çok orayı sever.
  - key: zeytin
    title: Zeytin
    emblem: olive
    motto: Taşlı yamaçta da gümüş gibi parlarım.
    text: Az suyla, çok güneşle, kimseden bir şey istemeden büyüdün. Her kıvrımın, atlattığın bir kışı anlatır ve hiçbiri seni acılaştırmadı. Kavgayı sevmezsin; dalının neyin simgesi olduğu ortada. Budandığın yerden filiz vermek senin eski huyun.
  - key: sogut
    title: Salkım Söğüt
    emblem: willow-tree
    motto: Eğilirim, o yüzden kırılmam.
    text: Suya yakın durursun, gözyaşına da. Başkalarının geçiştirdiği her şey senin dallarını kıpırdatır. Bunu zayıflık sanan, fırtınadan sonra kimin ayakta kaldığına baksın. Yaprakların bir perde gibi iner; ardında herkes rahatça ağlar, rahatça sever.
  - key: erguvan
    title: Erguvan
    emblem: fruit-tree
    motto: Yaprağı bekleyemem, önce çiçek açarım.
    text: 'Sevincini sıraya koyamazsın; gövdenden bile çiçek fışkırır. Senin mevsimin geldiğinde bütün kıyı renk değiştirir. Her gün aynı olmanı bekleyenler yanılır: coşar, çekilir, yine coşarsın. Seni sevenler takvimini sana göre ayarlar.'

questions:
  - text: Nereye dikilmek isterdin?
    options:
      - label: Denize bakan kıraç bir sırta
        weights: { zeytin: 3, sogut: 1 }
      - label: Bütün vapurların göreceği bir yamaca
        weights: { erguvan: 3, cinar: 1 }
      - label: Köy kahvesinin önüne
        weights: { cinar: 3, zeytin: 1 }
      - label: Ağır akan bir derenin kıyısına
        weights: { sogut: 3, erguvan: 1 }
  - text: Biri gövdene adını kazıyor.
    options:
      - label: Bari güzel yazsın
        weights: { erguvan: 3, sogut: 1 }
      - label: Üstünü kabukla örter, işime bakarım
        weights: { zeytin: 3, cinar: 1 }
      - label: Canım yanar ama aşkına da kıyamam
        weights: { sogut: 3, zeytin: 1 }
      - label: Dedesi de kazımıştı
        weights: { cinar: 3, sogut: 1 }
  - text: Dalına ne konsun?
    options:
      - label: Her yıl dönen leylekler
        weights: { cinar: 3, erguvan: 1 }
      - label: Rengârenk dilek çaputları
        weights: { erguvan: 3, zeytin: 1 }
      - label: Ağustos böcekleri, öğle sıcağında
        weights: { zeytin: 3, erguvan: 1 }
      - label: Geceleri öten tek bir bülbül
        weights: { sogut: 3, cinar: 1 }
  - text: Kurak bir yaz geldi.
    options:
      - label: Küserim, ilk yağmurda barışırım
        weights: { erguvan: 3, cinar: 1 }
      - label: Önce altımdaki fidanları düşünürüm
        weights: { cinar: 3, zeytin: 1 }
      - label: Köklerimle uzaktaki suyu özlerim
        weights: { sogut: 3, erguvan: 1 }
      - label: Fark etmedim bile
        weights: { zeytin: 3, cinar: 1 }
  - text: Altında ne yaşansın?
    options:
      - label: Bir mektubun tekrar tekrar okunması
        weights: { sogut: 3, zeytin: 1 }
      - label: Hasat arasında ekmek domates molası
        weights: { zeytin: 3, sogut: 1 }
      - label: İlk görüşte aşk
        weights: { erguvan: 3, sogut: 1 }
      - label: İki ailenin barışması
        weights: { cinar: 3, sogut: 1 }
  - text: Rüzgâr sana ne sorsa sevinirsin?
    options:
      - label: '“Buraların eski hâlini anlatır mısın?”'
        weights: { cinar: 3, erguvan: 1 }
      - label: '“Saçlarını tarayayım mı?”'
        weights: { sogut: 3, cinar: 1 }
      - label: '“Bunca şeye nasıl dayandın?”'
        weights: { zeytin: 3, erguvan: 1 }
      - label: '“Bu rengi nereden buldun?”'
        weights: { erguvan: 3, zeytin: 1 }
