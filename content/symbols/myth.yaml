- id: cin
  name: cin
  words: [üç harfli, ecinni, ifrit, cin çarpmak]
  weight: 3
  tone: dark
  themes: [threat, secret]
  essence: görünmeyen ve adı konamayan korku
  tradition: Adı anılmasın diye üç harfliler ya da iyi saatte olsunlar denir; böyle düşler çoğu kez vesvese sayılır.
  inner: Sebebini gösteremediğin bir huzursuzluk, çocukluktan bildiğin en ürkütücü kılığı seçmiş. Bu rüya sana bir şey olduğunu göstermez.
  question: Adını koysan küçülecek korkun hangisi?
  scenes:
    - when: [dua, okumak, besmele, kovmak, kurtulmak]
      reading: Korkunun karşısında bildiğin sözlere tutunman, içindeki dayanağın uykuda bile yerinde olduğunu gösteriyor.
      themes: [protection, faith]
      tone: neutral
    - when: [musallat, girmek, çarpmak, boğmak, saldırmak]
      reading: Ele geçirilme duygusu, bir kaygının ya da başkasının iradesinin fazla yer kapladığını anlatır. Uyandın; söz yine sende.
      themes: [control, threat]
      tone: dark
    - when: [kovalamak, kaçmak, peş, takip]
      reading: Peşindeki görünmez şey, düşünmemeye çalıştığın bir meseleye benziyor. Gün ışığında yazıya dökülünce çoğu korku ufalır.
      themes: [pursuit]
      tone: dark
    - when: [ev, oda, kılık, yatak]
      reading: Tanıdık olanın içine sızan cin, rahat etmen gereken yerde gevşeyemediğini düşündürüyor. Güvende hissetmeye ihtiyacın var.
      themes: [threat, trust]
      tone: dark

- id: karabasan
  name: karabasan
  words: [uyku felci, albastı, alkarısı, ağırlık basmak]
  weight: 3
  tone: dark
  themes: [confinement, burden]
  essence: kıpırdatmayan baskı
  tradition: Anadolu'da uyuyanın göğsüne çöken bir ağırlık diye anlatılır; hemen her halkın ona verdiği bir ad vardır.
  inner: Zihin uyanırken beden hâlâ uykudaysa böyle bir ağırlık duyulabilir. Ürkütücü ama geçicidir; çoğu kez yorgun günlere denk gelir.
  question: Bu akşam uykuya daha hafif girmek için neyi bırakabilirsin?
  scenes:
    - when: [bağıramamak, ses, konuşamamak, seslenmek]
      reading: Sesinin çıkmaması, yardım istemekte zorlandığın anları andırıyor. Şimdi uyanıksın ve anlatabilirsin.
      themes: [voice, confinement]
      tone: dark
    - when: [dua, okumak, besmele, kurtulmak]
      reading: O ağırlığın altında bile bir çıkış aramışsın. Seni sakinleştiren şeyi bilmek, elindeki en sağlam güç.
      themes: [protection]
      tone: neutral
    - when: [göğüs, nefes, boğmak, bastırmak]
      reading: Göğse çöken ağırlık, gündüz taşıdığın yüklerin gece aldığı biçim olabilir. Birkaç yavaş nefesle güne dön.
      themes: [burden]
      tone: dark

- id: hayalet
  name: hayalet
  words: [hortlak, hayalet görmek]
  weight: 3
  tone: dark
  themes: [longing, secret]
  essence: geçmişten kalıp dolaşan bir iz
  tradition: Halk anlatılarında hortlak, hesabı kapanmadığı için yerinde duramayandır; eski konakların tekinsizliği ona bağlanır.
  inner: Bitmiş ama vedası edilmemiş bir şey içinde dolaşıyor. Çoğu hayalet gibi o da korkutmaktan çok fark edilmek ister.
  question: Geçmişten hangi konu ara ara kapını tıklatıyor?
  scenes:
    - when: [kovalamak, kaçmak, korkmak, saldırmak]
      reading: Hayaletten ürkmek, eski bir olayın tekrarlanmasından çekindiğini anlatır. O gün geçti; sen de aynı kişi değilsin.
      themes: [pursuit]
      tone: dark
    - when: [konuşmak, söylemek, fısıldamak]
      reading: Hayaleti dinlemek, geçmişine korkmadan kulak vermeye başladığını gösteriyor. Anlaşılan hatıra durulur.
      themes: [voice, cleansing]
      tone: neutral
    - when: [ev, oda, koridor]
      reading: Evde dolaşan hayalet, ailede konuşulmayan ama herkesin hissettiği bir konuyu düşündürüyor.
      themes: [secret, belonging]
      tone: dark

- id: canavar
  name: canavar
  words: [yaratık, ucube]
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: gözünde büyüyen korku
  tradition: Masallarda canavar suyun başını tutar; onu çoğu kez en güçlü olan değil, en küçük kardeş alt eder.
  inner: Bakmadıkça büyüyen bir korku ya da bastırdığın bir öfke gövde kazanmış. Yakından bakınca çoğunun boyu kısalır.
  question: Gözünde büyüttüğün şeyin gerçek boyu ne kadar?
  scenes:
    - when: [kovalamak, kaçmak, saklanmak, peş]
      reading: Canavardan kaçmak, sana fazla büyük gelen bir meseleyi ertelediğini düşündürüyor. Küçük bir ucundan tutmak yeter.
      themes: [pursuit]
      tone: dark
    - when: [öldürmek, yenmek, savaşmak, dövüşmek]
      reading: Canavara karşı koyman, korkuna rağmen davranabildiğini gösterir. Cesaret zaten bundan ibarettir.
      themes: [control, conflict]
      tone: bright
    - when: [konuşmak, dost, sevmek, evcil, ağlamak]
      reading: Canavarın yumuşak yüzü, kendinde sevmediğin bir yanın aslında anlaşılmak istediğini anlatıyor.
      themes: [cleansing, worth]
      tone: bright
