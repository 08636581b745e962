- id: hamilelik
  name: hamilelik
  words: [hamile, gebe, gebelik, hamile kalmak, hamile kadın]
  weight: 3
  tone: bright
  themes: [beginning, secret]
  essence: içinde sessizce olgunlaşan bir şey
  tradition: Anadolu'da gebeye yüklü ya da iki canlı denir; tabirciler bu hâli taşınan bir sırra ve emeğe yorar.
  inner: Bu rüya bedenden haber vermez; içinde büyüttüğün bir niyeti, bir tasarıyı ya da yeni bir hâlini anlatır.
  question: İçinde büyüyen ama henüz kimseye göstermediğin ne var?
  scenes:
    - when: [korkmak, istememek, panik, saklamak, ağlamak, şaşırmak]
      reading: Hazır hissetmeden üstlendiğin bir sorumluluk seni düşündürüyor gibi. Karışık duygular taşımak, yetersiz olduğun anlamına gelmez.
      themes: [burden, trial]
      tone: dark
    - when: [sevinmek, mutlu, sevinç, müjde]
      reading: Duyduğun sevinç, hayatında yeniye yer açmaya gönüllü olduğunu gösteriyor. Bir dileğini özenle içinde taşıyorsun.
      themes: [beginning, joy]
      tone: bright
    - when: [test, öğrenmek, ultrason]
      reading: Öğrenme anı, belirsiz bir konuda artık kesin bir cevap istediğini anlatır. Beklemek de başlı başına bir emektir.
      themes: [search, beginning]
      tone: neutral
    - when: [karın, tekme, kıpırdamak, hareket]
      reading: Belirginleşen karın, bir düşüncenin artık saklanamayacak kadar büyüdüğünü düşündürüyor. Kendi vaktinde olgunlaşmasına izin ver.
      themes: [beginning]
      tone: bright

- id: dogum
  name: doğum
  words: [doğurmak, doğum yapmak, sezaryen, doğum sancısı]
  weight: 3
  tone: bright
  themes: [beginning, change]
  essence: sancıyla gelen yenilik
  tradition: Doğum yapana kurtuldu denir; tabirlerde de doğurmak, sıkıntıdan çıkıp feraha ermektir.
  inner: Uzun süredir emek verdiğin bir şey ortaya çıkmak istiyor. Zorlanman, yanlış yolda olduğunu değil, eşikte durduğunu gösterir.
  question: Gün yüzüne çıkarmak istediğin ne var?
  scenes:
    - when: [kolay, sancısız, ağrısız, rahat]
      reading: Kolay geçen doğum, gözünde büyüttüğün bir işe aslında hazır olduğunu düşündürüyor. Her güzel şey zahmetle gelmek zorunda değil.
      themes: [beginning, peace]
      tone: bright
    - when: [zor, sancı, acı, bağırmak, korkmak]
      reading: Sancı, bir değişimin en dar yerinden geçtiğini anlatır. Böyle zamanlarda destek istemek işin bir parçasıdır.
      themes: [trial, change]
      tone: dark
    - when: [erken, yalnız, yetişememek]
      reading: Vakitsiz ya da desteksiz doğum, hazırlığın bitmeden ortaya çıkma kaygını gösteriyor. Bu bir işaret değil, telaşının sesi.
      themes: [trial, care]
      tone: dark

- id: emzirmek
  name: emzirmek
  words: [emzirme, anne sütü, süt emmek]
  weight: 3
  tone: bright
  themes: [care, abundance]
  essence: kendinden vererek beslemek
  tradition: Helal şeye ananın ak sütü gibi denir; süt hakkı, ödenmesi en zor hak bilinir.
  inner: Birini ya da bir işi kendi gücünle besliyorsun. Bu yakınlık doyurucu, ama verenin de beslenmesi gerekiyor.
  question: Sen herkesi beslerken seni ne besliyor?
  scenes:
    - when: [gelmemek, yetmemek, doymamak, az]
      reading: Sütün yetmemesi, verdiklerinin hiç kâfi gelmediği kaygısını anlatır. Yorulmuş olman sevginin azaldığını göstermez.
      themes: [burden, worth]
      tone: dark
    - when: [bol, taşmak, akmak, doymak]
      reading: Bol süt, içinde paylaşılmayı bekleyen geniş bir şefkat olduğunu gösteriyor. Verdikçe çoğalan bir yanın var.
      themes: [abundance]
      tone: bright
    - when: [başkası, yabancı, tanımamak]
      reading: Başkasının bebeğini beslemek, sana ait olmayan bir sorumluluğu da üstlendiğini düşündürüyor. Gönlün geniş, gücün ise sınırlı.
      themes: [care, burden]
      tone: neutral

- id: hastalik
  name: hastalık
  words: [hasta, hastalanmak, hasta olmak, rahatsızlanmak]
  weight: 2
  tone: dark
  themes: [burden, care]
  essence: durup dinlenme ve ilgi görme ihtiyacı
  tradition: Halk yorumunda rüyadaki hastalık çoğu kez tersine çevrilir; bedenin değil, gönlün yorgunluğu sayılır.
  inner: Rüyada hastalık bir teşhis değildir. İdare etmekten yorulan, biraz da bakılmak isteyen bir yanın sesini duyuruyor.
  question: Dinlenmek için bir mazerete ihtiyacın olmasa ne yapardın?
  scenes:
    - when: [iyileşmek, şifa, kurtulmak, atlatmak]
      reading: İyileşme, zor bir dönemin içinde gevşemeye başladığını düşündürüyor. Toparlanma gücüne yeniden güveniyorsun.
      themes: [cleansing]
      tone: bright
    - when: [bakmak, ziyaret, refakat, ilgilenmek]
      reading: Hastanın başında olmak, başkalarının derdini ne kadar sahiplendiğini gösteriyor. Bakan kişinin de soluklanmaya hakkı var.
      themes: [care, burden]
      tone: neutral
    - when: [ağır, ölümcül, çaresiz, öğrenmek]
      reading: Korkular uykuda en ağır kelimeleri seçer. Bu sahne geleceği değil, sevdiklerine ve hayata ne kadar bağlı olduğunu anlatır.
      themes: [threat, loss]
      tone: dark

- id: yara
  name: yara
  words: [yaralanmak, yaralı, kesik, sıyrık]
  weight: 2
  tone: dark
  themes: [cleansing, loss]
  essence: hâlâ hassas olan bir yer
  tradition: Bıçak yarası geçer, dil yarası geçmez denir; tabirde yara çoğu kez işitilmiş bir söze yorulur.
  inner: Geçti sandığın bir incinme dokununca hâlâ sızlıyor olabilir. Onu görmen, kapanması için gereken özenin başlangıcıdır.
  question: Hangi kırgınlığın biraz daha zamana ihtiyacı var?
  scenes:
    - when: [sarmak, iyileşmek, kapanmak, kabuk, pansuman]
      reading: Yaranın sarılması, kendini onarmaya başladığını gösterir. Kabuğu kaldırmadan beklemek de iyileşmenin bir parçası.
      themes: [cleansing, care]
      tone: bright
    - when: [açılmak, kanamak, derin, irin, iltihap]
      reading: Açık yara, yeni bir olayın eski bir acıya denk geldiğini düşündürüyor. Tepkinin büyüklüğü oradan geliyor olabilir.
      themes: [loss, longing]
      tone: dark
    - when: [acımamak, hissetmemek, saklamak, gizlemek]
      reading: Belli edilmeyen yara, güçlü durmak için duygunu kenara koyduğunu anlatıyor. Sessiz kalan acı da ilgi ister.
      themes: [secret]
      tone: neutral

- id: ameliyat
  name: ameliyat
  words: [ameliyat olmak, ameliyathane, neşter]
  weight: 3
  tone: dark
  themes: [cleansing, control]
  essence: köklü bir onarım ve kendini emanet etmek
  tradition: Eski kitaplardaki yarıp dert çıkarma düşlerinin bugünkü hâlidir; bir meseleye neşter vurmak deyiminde yaşar.
  inner: Üstten geçiştirmenin yetmediği bir konuyu kökünden çözmek istiyorsun. Bunun için denetimi biraz bırakmak gerekmesi ürkütebilir.
  question: Hayatından neyi çıkarsan rahat ederdin?
