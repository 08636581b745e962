id: bulusma
title: Gönlündeki buluşma hangisi?
intro: Sevgiliyle, dostla ya da kendinle. Kusursuz bir günün tarifi sende saklı.
group: love
emblem: rose
backdrop: sea

outcomes:
  - key: vapur
    title: Vapurda İki Çay
    emblem: paddle-steamer
    motto: Karşıya geçmek bahane.
    text: Mutlu olmak için büyük hazırlığa ihtiyacın yok; rüzgâr, iki bardak ve iyi bir sohbet yeter. Sıradan bir günün içindeki şiiri bulursun. Seninle gezen, yıllardır yaşadığı şehri ilk kez görmüş gibi olur ve iskele hep erken gelir.
  - key: yildiz
    title: Yıldız Altında Kamp
    emblem: camping-tent
    motto: Çekmeyen telefon, çeken gönül.
    text: 'Yakınlık senin için dünyanın sesini kısmakla başlar. Birlikte susabildiğin insanı kolay bırakmazsın. Konforu değil, sahiciliği ararsın: is kokan bir kazak, paylaşılan tek kupa. En önemli cümlelerini göğe bakarken kurarsın.'
  - key: lunapark
    title: Gece Lunaparkı
    emblem: carousel
    motto: Bir tur daha!
    text: Birini tanımanın en kısa yolunun birlikte çığlık atmak olduğuna inanırsın. Havalı görünmeye çalışmaz, eğlenirsin; bu da seni ortamın en havalısı yapar. Yanında kimse saatine bakmaz. Eve hep sesin kısık, cebin jeton dolu dönersin.
  - key: sofra
    title: Mum Işığında Sofra
    emblem: candles
    motto: Özen, en güzel iltifattır.
    text: Güzel şeylerin kendiliğinden olmadığını bilirsin; düşünülür, hazırlanır, ütülenir. Birine vakit ayırdığında o, kendini dünyanın en kıymetli insanı sanır. Sıradan bir perşembeyi yıl dönümüne çevirebilirsin. Aynı özeni beklemek de en doğal hakkın.

questions:
  - text: Hazırlanman ne kadar sürer?
    options:
      - label: Termos dolana kadar
        weights: { yildiz: 3, vapur: 1 }
      - label: Atkımı dolayana kadar
        weights: { vapur: 3, lunapark: 1 }
      - label: Salıdan başlarım
        weights: { sofra: 3, yildiz: 1 }
      - label: Koşabileceğim ayakkabıyı bulana kadar
        weights: { lunapark: 3, sofra: 1 }
  - text: Karşındaki elinde neyle gelsin?
    options:
      - label: Fazladan bir battaniye
        weights: { yildiz: 3, lunapark: 1 }
      - label: Bir külah kestane
        weights: { vapur: 3, sofra: 1 }
      - label: Kafam kadar pamuk şeker
        weights: { lunapark: 3, vapur: 1 }
      - label: Sevdiğimi hatırladığı çiçek
        weights: { sofra: 3, yildiz: 1 }
  - text: Laf nereden açılsın?
    options:
      - label: Bana en baştan kendini anlat
        weights: { sofra: 3, lunapark: 1 }
      - label: Kaybeden ısmarlar, var mısın?
        weights: { lunapark: 3, vapur: 1 }
      - label: Şu yalıda kim oturuyordur?
        weights: { vapur: 3, yildiz: 1 }
      - label: Sence evrende yalnız mıyız?
        weights: { yildiz: 3, sofra: 1 }
  - text: Hangi aksilik keyfini kaçırmaz?
    options:
      - label: Tatlının bir saat gecikmesi
        weights: { sofra: 3, vapur: 1 }
      - label: En tepede asılı kalmak
        weights: { lunapark: 3, yildiz: 1 }
      - label: Çorabıma kadar ıslanmak
        weights: { yildiz: 3, vapur: 1 }
      - label: Yanlış iskelede inmek
        weights: { vapur: 3, lunapark: 1 }
  - text: O günden tek kare kalsın.
    options:
      - label: Bulanık, ağızlar sonuna kadar açık
        weights: { lunapark: 3, sofra: 1 }
      - label: Kapkaranlık, ama biz biliyoruz
        weights: { yildiz: 3, lunapark: 1 }
      - label: Garsonun çektiği, çerçevelik
        weights: { sofra: 3, lunapark: 1 }
      - label: Saçlar yüzümüzde, arkada martı
        weights: { vapur: 3, sofra: 1 }
  - text: Nasıl vedalaşılsın?
    options:
      - label: Birbirimizi durağa bıraka bıraka
        weights: { vapur: 3, yildiz: 1 }
      - label: Kapıda, bir sonrakinin tarihiyle
        weights: { sofra: 3, vapur: 1 }
      - label: Kazandığım dev ayıyı ona yükleyerek
        weights: { lunapark: 3, yildiz: 1 }
      - label: Vedalaşılmasın, güneş doğsun
        weights: { yildiz: 3, sofra: 1 }
