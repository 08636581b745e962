id: kristal
title: Senin kristalin hangisi?
intro: Her taş karanlıkta, sabırla ve kendi renginde büyür. Huyu sana benzeyeni bulalım.
group: mystic
featured: true
emblem: crystal-growth
backdrop: hills

outcomes:
  - key: ametist
    title: Ametist
    emblem: crystal-cluster
    motto: Dışım sakin bir taş, içim mor bir mağara.
    text: Ametist dışarıdan sıradan bir kaya gibi durur, bütün ışıltısı içindedir. Sen de kendini herkese açmazsın; açtığın kişi ise gördüğünü unutamaz. Herkesin başı dönerken ayık kalan, telaşın ortasında doğru soruyu soran sensin.
  - key: pembe-kuvars
    title: Pembe Kuvars
    emblem: mineral-heart
    motto: Yumuşak görünürüm ama camı çizerim.
    text: 'Kimin çayını kaç şekerli içtiğini, kimin hangi konuda kırıldığını ezbere bilirsin. Şefkatin bir huy olduğu kadar bir karar da: dünya sertleştikçe inadına incelirsin. Başkalarına kurduğun o güzel cümlelerden birini bu akşam aynaya söyle.'
  - key: sitrin
    title: Sitrin
    emblem: topaz
    motto: Güneşi cebimde taşırım.
    text: Şubat ortasında soyulan mandalina gibisin, kokun bütün odaya yeter. Başına gelen aksilik, akşama kalmadan anlatılacak hikâyeye dönüşür. Neşen hafiflik sanılır ama emek ister, sen bilirsin. Bulutlu günlerinde de aynı ölçüde sevildiğini aklında tut.
  - key: obsidyen
    title: Obsidyen
    emblem: floating-crystal
    motto: Ateşten geçtim, ayna oldum.
    text: Çatalhöyük’te insanlar yüzlerine bu taştan aynalarda bakardı. Sana gelen de kendini olduğu gibi görür. Lafı dolandırmaz, sevdiğini kimseye ezdirmezsin. Keskinliğin bir zamanlar lav olmandan geliyor; yakından tanıyanlar o sıcağı hâlâ duyar.

questions:
  - text: Dere kenarında yürürken hangi çakılı cebine atarsın?
    options:
      - label: Biraz zorlayınca kalbe benzeyeni
        weights: { pembe-kuvars: 3, ametist: 1 }
      - label: İçinde bir şey saklıyor gibi duranı
        weights: { ametist: 3, obsidyen: 1 }
      - label: Uzaktan göz kırpanı
        weights: { sitrin: 3, pembe-kuvars: 1 }
      - label: Kapkara ve kusursuz olanı
        weights: { obsidyen: 3, sitrin: 1 }
  - text: Arkadaşın kabinden hiç yakışmayan bir ceketle çıktı.
    options:
      - label: Aynısını ben de giyerim, gülmekten kırılırız
        weights: { sitrin: 3, obsidyen: 1 }
      - label: '“Çıkar onu.”'
        weights: { obsidyen: 3, ametist: 1 }
      - label: '“Öbürü gözlerini daha güzel gösteriyordu sanki.”'
        weights: { pembe-kuvars: 3, sitrin: 1 }
      - label: '“Sen içinde nasıl hissediyorsun?”'
        weights: { ametist: 3, pembe-kuvars: 1 }
  - text: Başucunda mutlaka ne durur?
    options:
      - label: Bir bardak su. Başka şeye ne gerek var?
        weights: { obsidyen: 3, pembe-kuvars: 1 }
      - label: Gelecek ayın konser bileti
        weights: { sitrin: 3, ametist: 1 }
      - label: Sevdiğim birinin el yazısıyla bir not
        weights: { pembe-kuvars: 3, obsidyen: 1 }
      - label: Yarısına gelinmiş üç kitap
        weights: { ametist: 3, sitrin: 1 }
  - text: Kuyrukta biri usulca önüne geçti.
    options:
      - label: İnsan doğası üzerine düşüncelere dalarım
        weights: { ametist: 3, obsidyen: 1 }
      - label: '“Hoş geldiniz, biz de sizi bekliyorduk!”'
        weights: { sitrin: 3, pembe-kuvars: 1 }
      - label: Sıranın sonunu parmağımla gösteririm
        weights: { obsidyen: 3, sitrin: 1 }
      - label: Acelesi vardır, kim bilir ne derdi var
        weights: { pembe-kuvars: 3, ametist: 1 }
  - text: Kötü geçen bir günü neyle kapatırsın?
    options:
      - label: Mutfakta bağıra çağıra doksanlar
        weights: { sitrin: 3, obsidyen: 1 }
      - label: Evi dip köşe temizleyerek
        weights: { obsidyen: 3, ametist: 1 }
      - label: Loş ışık, kapalı telefon
        weights: { ametist: 3, pembe-kuvars: 1 }
      - label: Uzun, çok uzun bir sarılma
        weights: { pembe-kuvars: 3, sitrin: 1 }
  - text: Bir yüzüğün içine tek kelime kazıtıyorsun.
    options:
      - label: Canım
        weights: { pembe-kuvars: 3, obsidyen: 1 }
      - label: Sükût
        weights: { ametist: 3, sitrin: 1 }
      - label: Asla
        weights: { obsidyen: 3, pembe-kuvars: 1 }
      - label: Oh!
        weights: { sitrin: 3, ametist: 1 }
