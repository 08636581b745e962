id: mevsim
title: İçinde hangi mevsim var?
intro: Takvim ne derse desin, herkes içinde başka bir ay yaşar.
group: nature
emblem: falling-leaf
backdrop: garden

outcomes:
  - key: ilkbahar
    title: İlkbahar
    emblem: butterfly-flower
    motto: Cemre önce bana düşer.
    text: 'Sende hep bir şeyler filizleniyor: yeni bir merak, yeni bir kurs, yeri değişmiş bir koltuk. Aynı gün hem açar hem yağarsın. Erik ağacı gibi, ayaz ihtimaline rağmen çiçeklenirsin. Dünya her yıl senin gibiler sayesinde yeniden başlıyor.'
  - key: yaz
    title: Yaz
    emblem: watermelon
    motto: Günler uzun, kapılar açık.
    text: Hayatı sulu bir şeftali gibi, bekletmeden ısırırsın. Yanında insanlar saatini, ayakkabısını ve resmiyetini bir kenara bırakır. Cömertliğin hesap bilmez. Çoğu kişinin en sevdiği fotoğrafta ya sen varsın ya da fotoğrafı sen çekmişsin.
  - key: sonbahar
    title: Sonbahar
    emblem: maple-leaf
    motto: Bırakırken bile renk veririm.
    text: Güzelliği en çok, geçip gittiğini bildiğin için seversin. Hüznün karanlık değil, bal rengi. Yaşadıklarını kaynatıp kavanozlara koyar, lazım olana verirsin. Seninle yapılan bir yürüyüş, insanın içini çekmece çekmece toplar.
  - key: kis
    title: Kış
    emblem: fireplace
    motto: Dışım ayaz, içim soba.
    text: Fazlalığı döker, geriye sahici olanı bırakırsın. Çevren dar, sıcaklığın yoğundur; içeri aldığın kişi bir daha üşümez. Durmanın da bir iş olduğunu bilirsin. Herkes hiçbir şey olmuyor sanırken sen karın altında buğday büyütürsün.

questions:
  - text: Pazarda hangi tezgâhı görünce sevinirsin?
    options:
      - label: Kokusu yola taşan şeftali
        weights: { yaz: 3, sonbahar: 1 }
      - label: İlk can eriği, yanında tuz
        weights: { ilkbahar: 3, yaz: 1 }
      - label: Kestane ve dağ gibi mandalina
        weights: { kis: 3, ilkbahar: 1 }
      - label: Çatlamış incir, sarı ayva
        weights: { sonbahar: 3, kis: 1 }
  - text: Bir hafta izin çıktı.
    options:
      - label: Hiç denemediğim bir şeye yazılırım
        weights: { ilkbahar: 3, sonbahar: 1 }
      - label: Trenle, tek başıma, eski bir kasabaya
        weights: { sonbahar: 3, yaz: 1 }
      - label: Arabaya kaç kişi sığarsak
        weights: { yaz: 3, ilkbahar: 1 }
      - label: Kimseye söylemem, evdeyim
        weights: { kis: 3, sonbahar: 1 }
  - text: Evinde en sevdiğin köşe?
    options:
      - label: Plakların ve mektupların rafı
        weights: { sonbahar: 3, ilkbahar: 1 }
      - label: Çelik köklendirdiğim pencere önü
        weights: { ilkbahar: 3, kis: 1 }
      - label: Yeni yıkanmış balkon
        weights: { yaz: 3, kis: 1 }
      - label: Peteğin dibindeki minder
        weights: { kis: 3, yaz: 1 }
  - text: Eski bir fotoğrafın karşına çıktı.
    options:
      - label: O saçı yeniden mi denesem?
        weights: { ilkbahar: 3, yaz: 1 }
      - label: Bir saat kendime gelemem
        weights: { sonbahar: 3, kis: 1 }
      - label: Bakar, yerine koyarım. İyi ki geçmiş
        weights: { kis: 3, ilkbahar: 1 }
      - label: 'Gruba atarım: “Yine gidelim!”'
        weights: { yaz: 3, ilkbahar: 1 }
  - text: Çocukluğundan bir an seç.
    options:
      - label: “Okullar tatil” haberi
        weights: { kis: 3, sonbahar: 1 }
      - label: Hava kararmış, hâlâ sokaktayız
        weights: { yaz: 3, sonbahar: 1 }
      - label: Yeni kaplanmış defterlerin kokusu
        weights: { sonbahar: 3, yaz: 1 }
      - label: Montsuz çıkılan ilk gün
        weights: { ilkbahar: 3, sonbahar: 1 }
  - text: Yılbaşı sence ne zaman olmalı?
    options:
      - label: Denize ilk girilen gün
        weights: { yaz: 3, kis: 1 }
      - label: Yerinde iyi. En uzun gecelerde
        weights: { kis: 3, yaz: 1 }
      - label: Bademler çiçek açınca
        weights: { ilkbahar: 3, kis: 1 }
      - label: Hırkalar dolaptan inince
        weights: { sonbahar: 3, ilkbahar: 1 }
