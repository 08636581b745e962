id: ay-evresi
title: Hangi ay evresisin?
intro: Ay her gece aynı Ay, ama hiçbir gece aynı değil. Bakalım sen en çok hangi hâline benziyorsun.
group: mystic
featured: true
emblem: moon
backdrop: sea

outcomes:
  - key: yeni-ay
    title: Yeni Ay
    emblem: moon
    motto: Görünmediğim gecelerde de buradayım.
    text: Sen en güzel işlerini kimse bakmazken başlatırsın. Suskunluğunu durgunluk sananlar, toprağın altındaki tohumu da uyuyor sanır. Boş bir sayfa seni korkutmaz, iştahını açar. Henüz kimseye söylemediğin o niyet var ya, biraz daha yalnız senin kalabilir.
  - key: hilal
    title: Hilal
    emblem: moon
    motto: İncecik bir ışıkla da yola çıkılır.
    text: 'Her şeyin hazır olmasını beklemezsin; bir heves, bir de rahat ayakkabı sana yeter. İnsanlar seni görünce nedense dilek tutmak ister, çünkü yanında her şey mümkün görünür. Yarım kalan işlerine kızma: her biri, bir zamanlar cesaret ettiğinin kanıtı.'
  - key: dolunay
    title: Dolunay
    emblem: moon
    motto: Yarım sevmeyi hiç öğrenemedim.
    text: Sevincin de kederin de karşı kıyıdan görünür. Girdiğin odada sular kabarır, laf lafı açar, kimse erken kalkamaz. Sana “fazla” diyenler olmuştur; oysa yakamoz seyretmeye de hep onlar gelir. Işığını kısmadan dinlenmenin bir yolunu bul, yeter.
  - key: son-dordun
    title: Son Dördün
    emblem: moon
    motto: Eksildikçe hafifliyorum.
    text: Neyin kalıp neyin gitmesi gerektiğini herkesten önce sezersin. Dolabın da gönlün de düzenli aralıklarla havalanır. Vedalaşmayı kimseyi incitmeden becerdiğin için, kafası karışan soluğu sende alır. Sabaha karşı gökte duran o sakin yarım Ay sensin.

questions:
  - text: Gece yarısı elektrikler kesildi. Sen neredesin?
    options:
      - label: Yatakta. Gün bitmiş demek ki
        weights: { son-dordun: 3, yeni-ay: 1 }
      - label: Karanlıkta oturuyorum, meğer buna ihtiyacım varmış
        weights: { yeni-ay: 3, son-dordun: 1 }
      - label: Mumları yaktım, bütün apartman bizde
        weights: { dolunay: 3, hilal: 1 }
      - label: Feneri kaptım, sigorta kutusuna doğru keşifteyim
        weights: { hilal: 3, dolunay: 1 }
  - text: Sana ciltli, bomboş bir defter hediye edildi.
    options:
      - label: Üç günde dolar, bazı sayfalarda gözyaşı izi olur
        weights: { dolunay: 3, son-dordun: 1 }
      - label: Aynı akşam otuz maddelik hayal listesi hazır
        weights: { hilal: 3, yeni-ay: 1 }
      - label: Önce eski defterlerimle helalleşirim
        weights: { son-dordun: 3, dolunay: 1 }
      - label: İlk sayfaya yalnız benim anlayacağım bir cümle yazarım
        weights: { yeni-ay: 3, hilal: 1 }
  - text: Düğünde saat on bir. Seni nerede buluruz?
    options:
      - label: Halayın başında, mendil bende
        weights: { dolunay: 3, hilal: 1 }
      - label: Hiç bilmediğim bir oyunu öğrenmeye çalışırken
        weights: { hilal: 3, dolunay: 1 }
      - label: Bahçede, müziği uzaktan dinlerken
        weights: { yeni-ay: 3, son-dordun: 1 }
      - label: Büyüklerin masasında, ayakkabılar çoktan çıkmış
        weights: { son-dordun: 3, yeni-ay: 1 }
  - text: Taşınıyorsun. En sevdiğin an hangisi?
    options:
      - label: Yeni mahallede ilk fırını bulmak
        weights: { hilal: 3, yeni-ay: 1 }
      - label: Beş çuval eşyadan kurtulmak
        weights: { son-dordun: 3, yeni-ay: 1 }
      - label: Bomboş evde ayak sesimin yankılanması
        weights: { yeni-ay: 3, hilal: 1 }
      - label: Kolilerin üstünde verilen ilk kalabalık sofra
        weights: { dolunay: 3, son-dordun: 1 }
  - text: Biri “Nasılsın?” diye sordu, hem de gerçekten merak ederek.
    options:
      - label: “Bir şeyler oluyor ama adını koymadım.”
        weights: { yeni-ay: 3, son-dordun: 1 }
      - label: “Otur. Çay koyuyorum, uzun sürer.”
        weights: { dolunay: 3, hilal: 1 }
      - label: “Yoruldum ama çok şey anladım.”
        weights: { son-dordun: 3, dolunay: 1 }
      - label: “Dur, sana yeni fikrimi anlatayım!”
        weights: { hilal: 3, dolunay: 1 }
  - text: Bir filmin hangi yerini seversin?
    options:
      - label: Kahramanın bavulunu topladığı sahneyi
        weights: { hilal: 3, son-dordun: 1 }
      - label: Işıkların sönüp herkesin sustuğu saniyeyi
        weights: { yeni-ay: 3, dolunay: 1 }
      - label: Yağmur altındaki büyük itirafı
        weights: { dolunay: 3, yeni-ay: 1 }
      - label: Jenerik akarken koltukta kalmayı
        weights: { son-dordun: 3, hilal: 1 }
