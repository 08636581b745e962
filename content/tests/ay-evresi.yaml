id: ay-evresi
title: Hangi ay evresisin?
intro: Ay her gece aynı Ay, ama hiçbir gece aynı değil. Bakalım sen en çok hangi hâline benziyorsun.
group: mystic
featured: true
emblem: M29 50a21 21 0 1 1 42 0a21 21 0 1 1 -42 0ZM3 31a22 19 0 0 1 0 38a12 19 0 0 0 0-38ZM97 69a22 19 0 0 1 0-38a12 19 0 0 0 0 38ZM50 7Q50 15 56.4 15Q50 15 50 23Q50 15 43.6 15Q50 15 50 7ZM50 77Q50 85 56.4 85Q50 85 50 93Q50 85 43.6 85Q50 85 50 77Z
backdrop: sea

outcomes:
  - key: yeni-ay
    title: Yeni Ay
    emblem: M8 50a42 42 0 1 1 84 0a42 42 0 1 1 -84 0ZM10 50a40 40 0 1 0 80 0a40 40 0 1 0 -80 0ZM50 35Q50 50 62 50Q50 50 50 65Q50 50 38 50Q50 50 50 35ZM34 31Q34 36 38 36Q34 36 34 41Q34 36 30 36Q34 36 34 31ZM66 60Q66 65 70 65Q66 65 66 70Q66 65 62 65Q66 65 66 60Z
    motto: Görünmediğim gecelerde de buradayım.
    text: Sen en güzel işlerini kimse bakmazken başlatırsın. Suskunluğunu durgunluk sananlar, toprağın altındaki tohumu da uyuyor sanır. Boş bir sayfa seni korkutmaz, iştahını açar. Henüz kimseye söylemediğin o niyet var ya, biraz daha sende kalabilir.
  - key: hilal
    title: Hilal
    emblem: M8 50a42 42 0 1 1 84 0a42 42 0 1 1 -84 0ZM9 50a41 41 0 1 0 82 0a41 41 0 1 0 -82 0ZM50 8a42 42 0 0 1 0 84a24 42 0 0 0 0-84ZM40 40Q40 50 48 50Q40 50 40 60Q40 50 32 50Q40 50 40 40Z
    motto: İncecik bir ışıkla da yola çıkılır.
    text: 'Her şeyin hazır olmasını beklemezsin; bir heves, bir de rahat ayakkabı sana yeter. İnsanlar seni görünce nedense dilek tutmak ister, çünkü yanında her şey mümkün görünür. Yarım kalan işlerine kızma: her biri, bir zamanlar cesaret ettiğinin kanıtı.'
  - key: dolunay
    title: Dolunay
    emblem: M8 50a42 42 0 1 1 84 0a42 42 0 1 1 -84 0ZM28 34a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM29.8 34.8a7 7 0 1 1 14 0a7 7 0 1 1 -14 0ZM53 62a11 11 0 1 0 22 0a11 11 0 1 0 -22 0ZM55.2 63a9.8 9.8 0 1 1 19.6 0a9.8 9.8 0 1 1 -19.6 0ZM58 28a4 4 0 1 0 8 0a4 4 0 1 0 -8 0ZM59.2 28.5a3.3 3.3 0 1 1 6.6 0a3.3 3.3 0 1 1 -6.6 0ZM27 66a5 5 0 1 0 10 0a5 5 0 1 0 -10 0ZM28.4 66.6a4.2 4.2 0 1 1 8.4 0a4.2 4.2 0 1 1 -8.4 0Z
    motto: Yarım sevmeyi hiç öğrenemedim.
    text: Sevincin de kederin de karşı kıyıdan görünür. Girdiğin odada sular kabarır, laf lafı açar, kimse erken kalkamaz. Sana “fazla” diyenler olmuştur; oysa yakamoz seyretmeye de hep onlar gelir. Işığını kısmadan dinlenmenin bir yolunu bul, yeter.
  - key: son-dordun
    title: Son Dördün
    emblem: M8 50a42 42 0 1 1 84 0a42 42 0 1 1 -84 0ZM9 50a41 41 0 1 0 82 0a41 41 0 1 0 -82 0ZM50 92a42 42 0 0 1 0-84ZM70 41Q70 50 77.2 50Q70 50 70 59Q70 50 62.8 50Q70 50 70 41Z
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
      - label: Kolilerin üstünde kurulan ilk kalabalık sofra
        weights: { dolunay: 3, son-dordun: 1 }
  - text: Biri “Nasılsın?” diye sordu, hem de gerçekten merak ederek.
    options:
      - label: '“Bir şeyler oluyor ama adını koymadım.”'
        weights: { yeni-ay: 3, son-dordun: 1 }
      - label: '“Otur. Çay koyuyorum, uzun sürer.”'
        weights: { dolunay: 3, hilal: 1 }
      - label: '“Yoruldum ama çok şey anladım.”'
        weights: { son-dordun: 3, dolunay: 1 }
      - label: '“Dur, sana yeni fikrimi anlatayım!”'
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
