id: masal
title: Masalda sen kim olurdun?
intro: Bir varmış, bir yokmuş. Develer tellal, pireler berber iken sen ne iş yapıyormuşsun?
group: dreams
emblem: magic-lamp
backdrop: city

outcomes:
  - key: sehrazat
    title: Şehrazat
    emblem: scroll-quill
    motto: Devamı yarın gece.
    text: Kılıçların çözemediğini sen bir cümleyle çözersin. Kime neyi, ne zaman anlatacağını bilir, en katı yüreği bile meraktan yumuşatırsın. Cesaretin gürültü çıkarmaz; bin bir gece sürer. Bin ikinci gece de biri sana masal anlatsın.
  - key: keloglan
    title: Keloğlan
    emblem: donkey
    motto: Cebim boş, aklım dolu.
    text: Seni hafife alanlar masalın sonunda hep şaşırır. Unvandan, kapıdaki nöbetçiden, “bizde usul böyle”den etkilenmezsin. Temiz kalbinle kıvrak aklın iyi bir ikili. Saraya yerleşsen bile canın yine tarhana çeker, en güzel yanın da bu.
  - key: anka
    title: Zümrüdüanka
    emblem: feathered-wing
    motto: Küllerimi tanırım, oradan çok kalktım.
    text: 'Kaç kez “bitti” dediysen o kadar kez yeni tüylerle döndün. Eski hâllerine kızmaz, onları geride bırakırsın. Kuyunun dibinde kalanı sırtına alıp ışığa çıkarman da bundan: yolu biliyorsun. Kafdağı başkasına uzak, sana memleket.'
  - key: sahmeran
    title: Şahmeran
    emblem: snake-spiral
    motto: Bile bile güvenirim.
    text: İnsanların ne yapabileceğini bilir, yine de bahçenin kapısını açarsın. Bilgeliğin en zor türü budur. Her otun dilinden, her gönlün derdinden anlarsın. Resmini evlerin başköşesine asmaları bundan.

questions:
  - text: Padişah senden imkânsız bir şey istedi.
    options:
      - label: Öyle bir konu açarım ki ne istediğini unutur
        weights: { sehrazat: 3, keloglan: 1 }
      - label: “Olur” derim, yolda bir şey düşünürüm
        weights: { keloglan: 3, sehrazat: 1 }
      - label: Asıl derdinin o olmadığını yüzüne söylerim
        weights: { sahmeran: 3, anka: 1 }
      - label: Kırk gün kaybolur, başarmış dönerim
        weights: { anka: 3, sahmeran: 1 }
  - text: Kırk odalı sarayda kırkıncı oda yasak.
    options:
      - label: İçini uydururum, aslından güzel olur
        weights: { sehrazat: 3, sahmeran: 1 }
      - label: O odada oturan benim
        weights: { sahmeran: 3, sehrazat: 1 }
      - label: Kapıcıyla ahbap oldum bile
        weights: { keloglan: 3, anka: 1 }
      - label: Girerim. Yanarsam da yanarım
        weights: { anka: 3, keloglan: 1 }
  - text: Çeşme başında yaşlı bir kadın senden su istedi.
    options:
      - label: Peri olduğunu anlar, bozuntuya vermem
        weights: { sahmeran: 3, keloglan: 1 }
      - label: Ekmeğimi de bölerim, zaten yarımdı
        weights: { keloglan: 3, sahmeran: 1 }
      - label: Onu sırtlar, evine kadar götürürüm
        weights: { anka: 3, sehrazat: 1 }
      - label: Suyu verir, hayat hikâyesini alırım
        weights: { sehrazat: 3, anka: 1 }
  - text: Yola nasıl çıkarsın?
    options:
      - label: İnatçı ama sevimli bir eşekle
        weights: { keloglan: 3, sehrazat: 1 }
      - label: Kendi kanatlarım var, sağ olun
        weights: { anka: 3, sahmeran: 1 }
      - label: Bol minderli bir uçan halıyla
        weights: { sehrazat: 3, keloglan: 1 }
      - label: Kimsenin bilmediği bir yer altı geçidinden
        weights: { sahmeran: 3, anka: 1 }
  - text: Masalın kötüsü yakalandı. Cezası ne olsun?
    options:
      - label: Adını değiştirip sıfırdan başlasın
        weights: { anka: 3, sehrazat: 1 }
      - label: Bağışlanmak. Ağır gelir
        weights: { sahmeran: 3, keloglan: 1 }
      - label: Sonunu hiç öğrenemeyeceği bir hikâye
        weights: { sehrazat: 3, sahmeran: 1 }
      - label: Köyün bütün kazlarını gütsün
        weights: { keloglan: 3, anka: 1 }
  - text: Gökten üç elma düştü. Seninkini ne yaparsın?
    options:
      - label: Kimin ihtiyacı varsa ona saklarım
        weights: { sahmeran: 3, sehrazat: 1 }
      - label: Yeni masalın ilk cümlesi yaparım
        weights: { sehrazat: 3, anka: 1 }
      - label: Çekirdeğini yanmış bir yamaca ekerim
        weights: { anka: 3, keloglan: 1 }
      - label: Oracıkta, kütür kütür yerim
        weights: { keloglan: 3, sahmeran: 1 }
