id: ruzgar
title: Hangi rüzgâr gibi esersin?
intro: Balıkçılar her birini adıyla tanır. Sen gelince ne diyorlar acaba?
group: nature
emblem: windmill
backdrop: sea

outcomes:
  - key: poyraz
    title: Poyraz
    emblem: wind-slap
    motto: Ben esince karşı kıyı görünür.
    text: Sisi, bahaneyi, lafın dolambacını dağıtırsın. İlk anda insana yakasını kaldırtırsın ama ardından herkes daha net düşünür. Dağınık bir işi sana versinler, akşama ufuk çizgisi gibi olur. Serinliğinin bir özen biçimi olduğunu dostların bilir.
  - key: lodos
    title: Lodos
    emblem: waves
    motto: Geldiğim belli olur.
    text: Sıcak, tutkulu ve biraz baş döndürücüsün. Dipte ne varsa kıyıya çıkarırsın; senin yanında kimse duygusunu saklayamaz. Tarifeleri bozduğun doğru. Ama şehrin en güzel gün batımlarının senin estiğin akşamlara denk gelmesi de tesadüf değil.
  - key: imbat
    title: İmbat
    emblem: windchimes
    motto: Tam bunaldığın saatte gelirim.
    text: Her ikindi, söz vermiş gibi denizden çıkar gelirsin. Büyük olaylarla işin yok; bir perdeyi havalandırır, bir alnı serinletirsin. İnsanlar gününü farkında olmadan sana göre kurar. Güvenilir olmanın bu kadar tatlı durduğu az görülür.
  - key: seher-yeli
    title: Seher Yeli
    emblem: dandelion-flower
    motto: Duyan duyar.
    text: Öyle hafif esersin ki seni yalnız uyanık gönüller fark eder. Kimsenin görmediği inceliği görür, kimsenin bilmediği iyilikler yaparsın. Âşıkların sırrını sana emanet etmesi bundan. Bir tohumu alıp tam yeşereceği yere bırakır, adını da söylemezsin.

questions:
  - text: Açık bir pencere buldun. İçeride ne yaparsın?
    options:
      - label: Uyuyanın saçına dokunur, çıkarım
        weights: { seher-yeli: 3, lodos: 1 }
      - label: Bayat havayı kapı dışarı ederim
        weights: { poyraz: 3, imbat: 1 }
      - label: Tülü şişirir, sofraya otururum
        weights: { imbat: 3, seher-yeli: 1 }
      - label: Kapıları çarpar, herkesi ayağa kaldırırım
        weights: { lodos: 3, poyraz: 1 }
  - text: Toplantı uzadıkça uzuyor.
    options:
      - label: '“Karar ne, kim yapıyor, ne zamana?”'
        weights: { poyraz: 3, lodos: 1 }
      - label: Beş dakika mola öneririm, kurabiye bende
        weights: { imbat: 3, poyraz: 1 }
      - label: Yüzüm her şeyi söylüyor zaten
        weights: { lodos: 3, seher-yeli: 1 }
      - label: Sözü kesilen kişiye not uzatırım
        weights: { seher-yeli: 3, imbat: 1 }
  - text: Bir uçurtma sana emanet.
    options:
      - label: Takla üstüne takla attırırım
        weights: { lodos: 3, imbat: 1 }
      - label: İpinden kurtulursa ona yolu gösteririm
        weights: { seher-yeli: 3, poyraz: 1 }
      - label: Dimdik, ipi gergin tutarım
        weights: { poyraz: 3, seher-yeli: 1 }
      - label: Çocuk yorulana kadar aynı yerde gezdiririm
        weights: { imbat: 3, lodos: 1 }
  - text: Bir davetten nasıl ayrılırsın?
    options:
      - label: Sandalyeleri topladıktan sonra
        weights: { imbat: 3, seher-yeli: 1 }
      - label: Gittiğim ertesi gün anlaşılır
        weights: { seher-yeli: 3, lodos: 1 }
      - label: Üç kez vedalaşıp iki kez ağlayarak
        weights: { lodos: 3, poyraz: 1 }
      - label: Dediğim saatte, tek hamlede
        weights: { poyraz: 3, imbat: 1 }
  - text: Yanında hangi kokuyu taşırsın?
    options:
      - label: Kar ve çam
        weights: { poyraz: 3, lodos: 1 }
      - label: Yosun ve yaklaşan yağmur
        weights: { lodos: 3, seher-yeli: 1 }
      - label: İyot ve akşamsefası
        weights: { imbat: 3, poyraz: 1 }
      - label: Çiy düşmüş kekik
        weights: { seher-yeli: 3, imbat: 1 }
  - text: Hava durumunda senden nasıl söz edilsin?
    options:
      - label: '“Mevsim normallerinde, çok şükür.”'
        weights: { imbat: 3, lodos: 1 }
      - label: '“Tedbirli olunması rica olunur.”'
        weights: { lodos: 3, imbat: 1 }
      - label: '“Ölçülemedi ama hissedildi.”'
        weights: { seher-yeli: 3, poyraz: 1 }
      - label: '“Görüş mesafesi mükemmel.”'
        weights: { poyraz: 3, seher-yeli: 1 }
