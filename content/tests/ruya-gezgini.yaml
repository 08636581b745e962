id: ruya-gezgini
title: Nasıl bir rüya gezginisin?
intro: Herkes uyur ama herkes aynı yere gitmez. Gece mesaini öğrenelim.
group: dreams
featured: true
emblem: dream-catcher
backdrop: clouds

outcomes:
  - key: yonetmen
    title: Yönetmen
    emblem: film-projector
    motto: Her gece gala, tek seyirci ben.
    text: Rüyalarında kovalamaca, ters köşe ve kalabalık bir figüran kadrosu eksik olmaz. Sabah yorgun kalkman normal, bütün gece setteydin. Uyanıkken de markete gidişini üç perdede anlatırsın. Defterini yakın tut; bu senaryolar ziyan olmasın.
  - key: arsivci
    title: Arşivci
    emblem: bookshelf
    motto: Yıkılan evler bende hâlâ ayakta.
    text: Geceleri eski sokaklarda, çoktan değişmiş mutfaklarda dolaşırsın. Zihnin sevdiği hiçbir şeyi atmamış; perdenin desenini bile saklamış. Bu, geçmişte kaldığını göstermez. Yaşadığının kıymetini bilen, vefalı bir hafızan var.
  - key: kasif
    title: Kâşif
    emblem: compass
    motto: Haritada olmayan şehirlerde adresim var.
    text: Hiç gitmediğin bir kentin ara sokaklarını rüyalarından ezbere biliyorsun. Evinde fazladan bir oda bulmak, senin için olağan bir şey. Gündüze sığmayan merakın gece kanat takıyor. O meraka uyanıkken de küçük bir gezi borcun var.
  - key: dedektif
    title: Dedektif
    emblem: magnifying-glass
    motto: O merdiven oraya boşuna konmadı.
    text: 'Gözünü açar açmaz soruşturma başlar: neden mavi, neden üç tane, neden dayım? Rüyayı kendinden gelen şifreli bir mektup gibi okursun ve çoğu zaman çözersin. Bu dikkat seni iyi bir dost da yapıyor. Yine de bazen bir zürafa yalnızca zürafadır.'

questions:
  - text: Rüyanda bir tren perona yanaştı. Sonra?
    options:
      - label: Raydan çıkıp denizin üstünden gidiyor
        weights: { kasif: 3, yonetmen: 1 }
      - label: İçinden bütün ilkokul sınıfım iniyor
        weights: { arsivci: 3, dedektif: 1 }
      - label: Çatısında koşuyorum, peşimde ajanlar
        weights: { yonetmen: 3, kasif: 1 }
      - label: Vagon numarasını aklımda tutmaya çalışıyorum
        weights: { dedektif: 3, arsivci: 1 }
  - text: Alarm, rüyanın en tatlı yerinde çaldı.
    options:
      - label: Burnumda tanıdık bir kokuyla öylece yatarım
        weights: { arsivci: 3, yonetmen: 1 }
      - label: O yerin gerçekte olup olmadığını araştırırım
        weights: { kasif: 3, arsivci: 1 }
      - label: Unutmadan üç anahtar kelime yazarım
        weights: { dedektif: 3, kasif: 1 }
      - label: Erteler, ikinci bölümü çekerim
        weights: { yonetmen: 3, dedektif: 1 }
  - text: Rüya anlatırken ilk cümlen ne olur?
    options:
      - label: '“Bizim eski evdeyiz ama tam da orası değil.”'
        weights: { arsivci: 3, kasif: 1 }
      - label: '“Sence bu ne demek?”'
        weights: { dedektif: 3, yonetmen: 1 }
      - label: '“Şimdi sıkı dur.”'
        weights: { yonetmen: 3, arsivci: 1 }
      - label: '“Öyle bir yer ki, iki tane güneşi var.”'
        weights: { kasif: 3, dedektif: 1 }
  - text: Rüyada olduğunu fark ettin. Ne yaparsın?
    options:
      - label: İlk gördüğüme “Sen neyi temsil ediyorsun?” derim
        weights: { dedektif: 3, arsivci: 1 }
      - label: Özlediğim bir sofraya otururum
        weights: { arsivci: 3, dedektif: 1 }
      - label: Doğruca yukarı, bulutların üstüne
        weights: { kasif: 3, yonetmen: 1 }
      - label: Oyuncuları değiştirir, sahneyi baştan alırım
        weights: { yonetmen: 3, kasif: 1 }
  - text: Rüyandan tek bir eşya çıkarma hakkın var.
    options:
      - label: Finalde giydiğim pelerin
        weights: { yonetmen: 3, dedektif: 1 }
      - label: Bir türlü okuyamadığım o kâğıt
        weights: { dedektif: 3, kasif: 1 }
      - label: Adını bilmediğim o meyvenin çekirdeği
        weights: { kasif: 3, arsivci: 1 }
      - label: Yıllar önce kaybolan oyuncağım
        weights: { arsivci: 3, yonetmen: 1 }
  - text: Rüyalarına bir şikâyet dilekçesi yazsan?
    options:
      - label: Sonlar hep aceleye geliyor
        weights: { yonetmen: 3, arsivci: 1 }
      - label: Aynı yere ikinci kez bilet bulunmuyor
        weights: { kasif: 3, dedektif: 1 }
      - label: Ziyaret saatleri çok kısa
        weights: { arsivci: 3, kasif: 1 }
      - label: Altyazı yok
        weights: { dedektif: 3, yonetmen: 1 }
