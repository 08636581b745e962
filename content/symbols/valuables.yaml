- id: altin
  name: altın
  words: [çeyrek altın, gram altın, külçe, cumhuriyet altını, çeyrek takmak]
  weight: 3
  tone: bright
  themes: [worth, abundance]
  essence: kararmayan bir öz değer
  tradition: Tabirciler altını kimi zaman sevince, sarılığından ötürü kimi zaman tasaya yorar; halk kıymetini sarrafın bildiğini söyler.
  inner: Rüyadaki altın cüzdanından çok gönlünle ilgilidir. Sende zamanla eskimeyen, fark edilmeyi bekleyen bir şeyi gösterir.
  question: Hangi yanının kıymeti yeterince bilinmiyor?
  scenes:
    - when: [kaybetmek, çalınmak, kaybolmak, bozdurmak]
      reading: Elden çıkan altın, kıymetli bir şeyini, belki vaktini ya da emeğini, karşılıksız harcadığın hissini taşır.
      themes: [loss, worth]
      tone: dark
    - when: [sahte, kararmak]
      reading: Sahte çıkan altın, parlak görünen bir şeyin aslından emin olamadığını düşündürüyor. Kendi mihenk taşına güvenebilirsin.
      themes: [trust]
      tone: dark
    - when: [bulmak, toplamak, kazmak]
      reading: Altın bulmak, sıradan sandığın bir yerde kendi cevherine rastlamaktır. Kolayca yaptığın için küçümsediğin şeylere bak.
      themes: [worth, secret]
    - when: [takmak, hediye, takılmak]
      reading: Takılan altın, bizde yanındayım demenin yoludur. Takdirin ve desteğin elle tutulur hâlini özlüyor olabilirsin.
      themes: [worth, belonging]

- id: para
  name: para
  words: [kağıt para, kâğıt para, banknot, nakit, lira]
  weight: 2
  tone: neutral
  themes: [worth, abundance]
  essence: emeğine biçilen karşılık
  tradition: Tabirde para çoğu kez söze ve dedikoduya yorulur; halk ona elin kiri der, geçer.
  inner: Rüyada para, hesabından çok gücünü nereye harcadığını anlatır. Asıl hesap, verdiğinle aldığın arasındadır.
  question: Emeğinin karşılığını en çok nerede görmek istiyorsun?
  scenes:
    - when: [kaybetmek, çalınmak, yetmemek, kaybolmak, bitmek]
      reading: Eksilen para, yetememe kaygısının rüyadaki dilidir. Bir kaybı haber vermez; güvende hissetmeye ihtiyacın olduğunu söyler.
      themes: [loss, burden]
      tone: dark
    - when: [sahte, yırtık, geçmemek]
      reading: Geçmeyen para, sana verilen bir sözün ya da kendi emeğinin değerinden kuşku duyduğunu düşündürüyor.
      themes: [trust]
      tone: dark
    - when: [bulmak, toplamak, kazanmak]
      reading: Ele geçen para, hesaba katmadığın bir gücünü fark etmeye benzer. Elinde sandığından çok imkân olabilir.
      themes: [worth, abundance]
      tone: bright
    - when: [vermek, dağıtmak, ödemek]
      reading: El değiştiren para, ilişkilerindeki görünmez hesabı hatırlatır. Neyi gönülden, neyi borç bilerek verdiğini ayırabilirsin.
      themes: [care, burden]

- id: cuzdan
  name: cüzdan
  words: [para kesesi]
  weight: 2
  tone: neutral
  themes: [worth, protection]
  essence: kimliğin ve güvencen
  tradition: Cüzdan eski kesenin yerini tutar; kese tabirde insanın sırrını sakladığı kalbe benzetilir.
  inner: Adını, imkânlarını ve sevdiklerinin yüzünü aynı yerde taşırsın. Cüzdan, kendi ayakların üstünde durma duygunu yoklar.
  question: Kendini güvende hissetmen için yanında ne olmalı?
  scenes:
    - when: [kaybetmek, çalınmak, unutmak, bulamamak, düşürmek]
      reading: Cüzdansız kalmak, bir değişimin ortasında kim olduğunu kanıtlayamama telaşına benzer. Değerin, taşıdığın kartlara bağlı değil.
      themes: [loss, worth]
      tone: dark
    - when: [boş, bomboş]
      reading: Boş cüzdan, verecek gücünün azaldığını hissettiğin günleri andırıyor. Biraz da almaya izin verebilirsin.
      themes: [burden]
      tone: dark
    - when: [bulmak, dolu, yeni]
      reading: Eline geçen cüzdan, kendi imkânlarını yeniden saymaya çağırır; becerilerini, dostlarını, bugüne kadar atlattıklarını.
      themes: [worth]
      tone: bright

- id: yuzuk
  name: yüzük
  words: [alyans, tektaş, tek taş, nişan yüzüğü]
  weight: 3
  tone: bright
  themes: [love, trust]
  essence: verilmiş bir söz
  tradition: Yüzük, Süleyman'ın mühründen beri yetkinin ve ahdin simgesidir; bizde söz de onunla kesilir.
  inner: Söz bir insana da verilir, bir işe de, insanın kendisine de. Yüzük, bağlılığın sende nasıl durduğunu sorar.
  question: Hangi sözünü bugün de aynı gönülle verirdin?
  scenes:
    - when: [kaybetmek, kaybolmak, düşmek, bulamamak, çalınmak]
      reading: Kaybolan yüzük ayrılık haberi değildir; önem verdiğin bir bağı gündelik telaşta gözden kaçırma kaygısını anlatır.
      themes: [loss, trust]
      tone: dark
    - when: [kırılmak, kırık, çatlamak, dar, sıkmak, bol]
      reading: Parmakta rahat durmayan yüzük, eski bir sözün bugünkü hâline göre yeniden konuşulmak istediğini düşündürüyor.
      themes: [trust, change]
      tone: neutral
    - when: [çıkarmak, atmak]
      reading: Yüzüğü çıkarmak, bağlarının dışında kim olduğunu hatırlama isteğidir. Kendine yer açmak her zaman vazgeçmek değildir.
      themes: [freedom]
      tone: neutral
    - when: [takmak, hediye, vermek, takılmak]
      reading: Takılan yüzük, seçilmenin ve seçmenin sevincini taşır. Bir konuda belirsizliğin bitmesini istiyor olabilirsin.
      themes: [love, beginning]

- id: kupe
  name: küpe
  weight: 2
  tone: bright
  themes: [voice, worth]
  essence: kulakta kalan bir söz
  tradition: Unutulmaması gereken öğüt için kulağına küpe olsun denir; tabirde de küpe güzel söze yorulur.
  inner: Duyduğun bir söz seninle dolaşıyor olabilir. Küpe, hangi sesleri kendine yakın tutacağını seçebileceğini hatırlatır.
  question: Sana söylenmiş hangi güzel sözü saklıyorsun?
  scenes:
    - when: [kaybetmek, tek, düşmek, kırılmak]
      reading: Teki eksilen küpe, yarım kalmış bir konuşmayı ya da karşılığını bulmayan bir ilgiyi andırıyor.
      themes: [loss, longing]
      tone: neutral
    - when: [hediye, vermek, bulmak]
      reading: Sana ulaşan küpe, güzel bir söz duyma ihtiyacını anlatır. İltifatı geçiştirmeden kabul etmeyi deneyebilirsin.
      themes: [worth, love]
    - when: [takmak, denemek]
      reading: Küpe takmak, kendine küçük bir özen göstermektir. Sırf hoşuna gittiği için bir şey yapmayı özlemiş olabilirsin.
      themes: [joy, worth]

- id: gumus
  name: gümüş
  weight: 2
  tone: bright
  themes: [peace, worth]
  essence: gösterişsiz bir kıymet
  tradition: Tabirciler gümüşü çoğu kez altından hayırlı sayar, helal emeğe ve temiz huya yorar.
  inner: Sesini yükseltmeden değerli olan bir yanın var. Gümüş gibi o da ilgi gördükçe parlar, unutulunca kararır.
  question: Hangi sessiz meziyetini yeniden parlatmak istersin?
  scenes:
    - when: [kararmak, kirli, parlatmak]
      reading: Gümüşün kararması yüzeydedir. İhmal ettiğin bir dostluk ya da beceri, biraz emekle eski ışığını bulabilir.
      themes: [cleansing]
      tone: neutral
    - when: [bulmak, hediye, vermek]
      reading: Eline geçen gümüş, abartısız ama içten bir takdiri düşündürüyor. Büyük sözlerden çok böyle incelikler sana işliyor olabilir.
      themes: [worth, love]
    - when: [takmak, parlamak]
      reading: Üstte parlayan gümüş, sadeliğinle barıştığını anlatır. Kimseyle yarışmadan da göz doldurabilirsin.
      themes: [peace]

- id: bilezik
  name: bilezik
  words: [bileklik, burma bilezik, künye]
  weight: 2
  tone: bright
  themes: [worth, protection]
  essence: kolunda taşıdığın güvence
  tradition: Zanaat için kolda altın bilezik denir; düğünde takılanı da zor günün güvencesi sayılır.
  inner: Kimsenin elinden alamayacağı becerilerin ve dayanakların var. Bilezik, kendine yetebilme isteğini taşır.
  question: Senin kolundaki altın bilezik hangi becerin?
  scenes:
    - when: [kırılmak, kaybetmek, çalınmak, bozdurmak, satmak]
      reading: Koldan eksilen bilezik, kendine ayırdığın son payı da gözden çıkarma kaygısını anlatıyor olabilir.
      themes: [loss]
      tone: dark
    - when: [dar, sıkmak, ağır, çıkmamak]
      reading: Bileği sıkan bilezik, güvence diye kabul ettiğin bir şeyin hareketini kısıtladığını düşündürüyor.
      themes: [confinement]
      tone: neutral
    - when: [takmak, hediye, takılmak]
      reading: Kola takılan bilezik, emeğinin görülmesini ve arkanda birilerinin durmasını istediğini gösterir.
      themes: [worth, belonging]

- id: kolye
  name: kolye
  words: [gerdanlık, madalyon]
  weight: 2
  tone: bright
  themes: [love, worth]
  essence: kalbe yakın taşınan bağ
  tradition: Gerdanlık tabirde boyna alınan emanettir; hem süs hem de sahibine düşen bir sorumluluk sayılır.
  inner: Kalbinin hemen üstünde taşıdığın bir insan, inanç ya da hatıra var. Kolye, ona verdiğin yeri görünür kılar.
  question: Kalbine en yakın neyi taşıyorsun?
  scenes:
    - when: [kopmak, kaybetmek, kırılmak, düşmek]
      reading: Kopan kolye, ince bir bağın fazla gerildiğinden kaygılandığını düşündürüyor. Zincir kopsa da ucundaki anlam sende kalır.
      themes: [loss]
      tone: dark
    - when: [dolaşmak, düğüm, sıkmak]
      reading: Dolaşmış kolye, sevgiyle mecburiyetin birbirine karıştığı bir ilişkiyi andırır. Böyle düğümler çekerek değil, gevşeterek açılır.
      themes: [confinement]
      tone: neutral
    - when: [hediye, takmak, vermek]
      reading: Boyna takılan kolye, birinin gönlünde özel bir yerin olduğunu bilme isteğini anlatır.
      themes: [love]

- id: elmas
  name: elmas
  words: [pırlanta]
  weight: 2
  tone: bright
  themes: [worth]
  essence: baskı altında oluşmuş sağlamlık
  tradition: Kaşıkçı Elması'nın çöplükte bulunup üç kaşığa satıldığı anlatılır; kıymet, bilenin elinde ortaya çıkar.
  inner: Zor zamanların sende bıraktığı berrak ve kırılmaz bir yan var. Belki sen onu hâlâ sıradan bir taş sanıyorsun.
  question: Zorluklar sende neyi sağlamlaştırdı?
  scenes:
    - when: [kaybetmek, çalınmak, düşmek]
      reading: Yitirilen elmas, eşi olmadığını düşündüğün bir şeyi koruyamama kaygısıdır. Ona verdiğin değeri bugün gösterebilirsin.
      themes: [loss]
      tone: dark
    - when: [sahte, kırılmak, cam]
      reading: Elmasın umduğun gibi çıkmaması, kusursuz sandığın bir şeye daha gerçekçi bakmaya başladığını düşündürüyor.
      themes: [trust]
      tone: neutral
    - when: [bulmak, parlamak, hediye]
      reading: Karşına çıkan elmas, kendinde ya da bir yakınında yeni fark ettiğin bir kıymeti anlatır.
      themes: [worth, secret]

- id: inci
  name: inci
  weight: 2
  tone: bright
  themes: [worth, cleansing]
  essence: sabırla güzelleşen bir sızı
  tradition: İncinin, sedefe düşen nisan yağmurundan doğduğuna inanılırdı; tabirde güzel söze ve ilme yorulur.
  inner: İnci, bir zamanlar içini acıtan şeyin kat kat sarılıp olgunluğa dönüşmüş hâlidir.
  question: Hangi sızın zamanla bir inceliğe dönüştü?
  scenes:
    - when: [dağılmak, kopmak, saçılmak, dökülmek]
      reading: Saçılan inciler, özenle dizdiğin bir düzenin bozulmasını andırır. Kopan yalnızca iptir; taneler değerinden bir şey yitirmez.
      themes: [loss]
      tone: neutral
    - when: [bulmak, çıkarmak, istiridye]
      reading: İnciyi bulmak, kapalı duran bir duygunun içinden güzel bir şey çıkabildiğini gösteriyor.
      themes: [secret]
    - when: [takmak, dizmek, hediye]
      reading: Dizili inci, yaşadıklarını anlamlı bir sıraya koyup gururla taşıma isteğidir.
      themes: [worth, peace]

- id: mucevher
  name: mücevher
  words: [takı, ziynet, cevher, broş]
  weight: 2
  tone: bright
  themes: [worth]
  essence: üstüne titrediğin değerler
  tradition: Ziynet tabirde sevinç ve itibardır; aile yadigârı olanı, taşından çok hatırası için saklanır.
  inner: Sende ışıldayan ama yalnız özel günlerde ortaya çıkardığın yanlar olabilir. Kutuda duran parıltıyı kimse göremez.
  question: Hangi güzel yanını daha sık gösterebilirsin?

- id: hazine
  name: hazine
  words: [define, gömü]
  weight: 3
  tone: bright
  themes: [secret, worth]
  essence: içinde gömülü duran zenginlik
  tradition: Halk hikâyelerinde defineyi uzakta arayan, sonunda onu kendi evinin altında bulur.
  inner: Henüz el sürmediğin bir yeteneğin ya da kıymetini geç fark ettiğin bir bağın olabilir. Aradığın çok uzakta değildir belki.
  question: Uzakta aradığın neyin bir parçası zaten sende?

- id: bozuk-para
  name: bozuk para
  words: [madeni para, bozukluk, sikke, kuruş]
  weight: 1
  tone: neutral
  themes: [abundance, worth]
  essence: küçük ama biriken değerler
  tradition: Tabirciler ufak parayı ufak söze yorar; gelinin başından saçılanı ise bereket dileğidir.
  inner: Önemsiz sandığın küçük işler gününün çoğunu alıyor olabilir. Küçük sevinçler de aynı şekilde birikir.
  question: Gün içinde vaktini nelere bozduruyorsun?

- id: doviz
  name: döviz
  words: [dolar, euro, avro, sterlin]
  weight: 1
  tone: neutral
  themes: [worth, control]
  essence: değeri durmadan değişen güvence
  tradition: Eski tabirlerde yabancı akçe gurbetle anılır; bugün gündelik dilde geçim kaygısının ölçüsü olmuştur.
  inner: Elinde olmayan iniş çıkışlar güven duygunu etkiliyor olabilir. Rüya piyasayı değil, sabit bir dayanak arayışını anlatır.
  question: Şartlar değişse de değeri değişmeyen neyin var?

- id: kredi-karti
  name: kredi kartı
  words: [banka kartı, kart limiti]
  weight: 1
  tone: neutral
  themes: [burden, control]
  essence: bedeli sonraya bırakılan istek
  tradition: Bakkalın veresiye defterinin bugünkü hâlidir; o defter itibarla açılır, sözle kapanırdı.
  inner: Bugünü çıkarmak için yarının gücünden harcıyor olabilirsin. İnsanın sabrının da bir limiti vardır.
  question: Hangi yorgunluğu sürekli sonraya devrediyorsun?

- id: borc
  name: borç
  words: [borç almak, borç vermek, senet, taksit, kredi]
  weight: 2
  tone: dark
  themes: [burden, trust]
  essence: ödenmemiş hissedilen karşılık
  tradition: Borç yiğidin kamçısıdır denir; gelenek, helalleşmeden kapanmayan gönül borcunu daha ağır sayar.
  inner: Borç, birine karşı kendini eksik ya da alacaklı hissettiğin yeri gösterir. Her iyilik geri ödensin diye yapılmaz.
  question: Kendini kime, neden borçlu hissediyorsun?

- id: fatura
  name: fatura
  words: [makbuz, dekont, doğalgaz faturası, elektrik faturası, su faturası]
  weight: 1
  tone: dark
  themes: [burden]
  essence: önüne gelen bedel
  tradition: Eski tabirlerde geçmez; dilimizde bir işin sonucuna katlanana faturası ona çıktı denir.
  inner: Bir seçimin ya da temponun sana neye mal olduğunu hesaplıyor olabilirsin. Başkasının payını da ödüyorsan bunu fark et.
  question: Hangi bedel aslında sana ait değil?

- id: miras
  name: miras
  words: [vasiyet, vasiyetname]
  weight: 2
  tone: neutral
  themes: [belonging, burden]
  essence: senden öncekilerden kalanlar
  tradition: Ölüm hak, miras helal denir; büyükler yine de en iyi mirasın güzel ad olduğunu söyler.
  inner: Ailenden huylar, korkular ve beceriler de devralırsın. Hangisini sürdürüp hangisini bırakacağın ise sana kalmış.
  question: Sana kalanlardan hangisini kendin de seçerdin?

- id: tapu
  name: tapu
  words: [tapu senedi]
  weight: 1
  tone: bright
  themes: [protection, belonging]
  essence: burası benim diyebilme
  tradition: Dünyada mekân, ahirette iman denir; tapu bizde kök salmanın kâğıda dökülmüş hâlidir.
  inner: Tapu, kimsenin seni çıkaramayacağı bir yerin özlemidir. Bu bir ev kadar, bir ilişkideki ya da işteki yerin de olabilir.
  question: Nerede yerinin sağlam olduğunu duymaya ihtiyacın var?

- id: piyango
  name: piyango
  words: [loto, ikramiye, piyango bileti, çekiliş]
  weight: 2
  tone: bright
  themes: [abundance, freedom]
  essence: her şeyin birden değişmesi dileği
  tradition: Yılbaşı biletiyle hayal kurmak âdettendir; beklenmedik şansa da başına talih kuşu kondu denir.
  inner: Rüya bir kazancı haber vermez; yüklerinin bir anda kalkmasını ne kadar istediğini gösterir. Kurduğun hayal, önceliklerini ele verir.
  question: Hiç kaygın kalmasa ilk sabahını nasıl geçirirdin?

- id: kumbara
  name: kumbara
  weight: 1
  tone: bright
  themes: [beginning, protection]
  essence: damla damla biriken umut
  tradition: Çocuğa kumbarayla birlikte damlaya damlaya göl olur sözü de verilir.
  inner: Küçük ve düzenli çabalarının bir yere vardığına inanmak istiyorsun. Dışarıdan görünmese de içerisi ağırlaşıyor.
  question: Her gün azıcık neye emek veriyorsun?

- id: celik-kasa
  name: çelik kasa
  words: [para kasası, kasa]
  weight: 1
  tone: neutral
  themes: [protection, secret]
  essence: kimseye açılmayan kıymet
  tradition: Eskinin demir kuşaklı sandığı gibi kasa da tabirde ağzı sıkı, emin kimseye benzetilir.
  inner: En değerli duygularını öyle iyi saklamış olabilirsin ki sen de zor ulaşıyorsun. Şifreyi bilen biri olması rahatlatır.
  question: İçini açacak şifreyi kim biliyor?

- id: tac
  name: taç
  words: [kraliçe tacı]
  weight: 2
  tone: bright
  themes: [worth]
  essence: takdir edilmenin gururu ve ağırlığı
  tradition: Çok sevilen baş tacı edilir; atasözü de taç giyen başın akıllandığını söyler.
  inner: Emek, açıkça takdir edilmek ister. Taç, başını dik tutmayı da ağırlığını taşımayı da öğretir.
  question: Kendinle hangi konuda gurur duyuyorsun?

- id: madalya
  name: madalya
  words: [rozet]
  weight: 1
  tone: bright
  themes: [worth, trial]
  essence: görülmüş bir çaba
  tradition: İstiklal Madalyası ailelerde kuşaktan kuşağa saklanır; nişan takmak, hizmeti unutmadık demektir.
  inner: Kimsenin bilmediği mücadeleler de bir aferin bekler. Onu ilk söyleyen sen olabilirsin.
  question: Hangi sessiz mücadelen madalyayı hak ediyor?

- id: halhal
  name: halhal
  words: [hızma, piercing]
  weight: 1
  tone: bright
  themes: [joy, freedom]
  essence: adımına kattığın kendi sesin
  tradition: Halhal ve hızma Anadolu türkülerinde güzelin gelişini duyuran, ona yakıştırılan süslerdir.
  inner: Kendini küçük ama sana özgü bir işaretle belli etmek istiyorsun. Herkese benzememek hoşuna gidiyor olabilir.
  question: Seni sen yapan küçük ayrıntı ne?

- id: yakut
  name: yakut
  words: [lal taşı]
  weight: 2
  tone: bright
  themes: [love, worth]
  essence: içten içe yanan tutku
  tradition: Eskiler yakutun rengini güneşten sabırla aldığına inanır, onu gönül ferahlığına yorardı.
  inner: Dışarıdan sakin görünen ama derinde sıcak kalan bir isteğin var. Zaman onu soğutmamış, koyulaştırmış olabilir.
  question: Yıllardır sönmeyen isteğin hangisi?

- id: zumrut
  name: zümrüt
  weight: 2
  tone: bright
  themes: [peace, beginning]
  essence: solmayan bir tazelik
  tradition: Eski inanışta zümrüde bakmak gözü dinlendirir; Kafdağı'nın da zümrütten olduğu anlatılır.
  inner: Mevsim ne olursa olsun içinde yeşil kalan bir yer var. Yorulduğunda gözünü oraya çevirmek istiyorsun.
  question: Neye bakmak içini dinlendiriyor?

- id: firuze
  name: firuze
  words: [safir, akik, kehribar, değerli taş]
  weight: 1
  tone: bright
  themes: [protection, peace]
  essence: yanında taşınan sükûnet
  tradition: Firuze ve akik yüzük taşı yapılır, taşıyanı nazardan ve tasadan koruduğuna inanılırdı.
  inner: Dokununca seni kendine getiren küçük bir dayanak arıyor olabilirsin. Gücü, ona yüklediğin anlamdan gelir.
  question: Sana iyi geldiği için yanından ayırmadığın ne var?

- id: kristal
  name: kristal
  words: [billur]
  weight: 1
  tone: bright
  themes: [search, peace]
  essence: berrak görme isteği
  tradition: Duru suya ve temiz sese billur gibi denir; saydamlık eskiden beri iç temizliğinin resmidir.
  inner: Bir konuda her şeyin açık seçik olmasını istiyorsun. Tek bir ışık, içinden geçince pek çok renge ayrılabilir.
  question: Hangi konuda açıklığa ihtiyacın var?

- id: bakir
  name: bakır
  words: [tunç, bronz]
  weight: 1
  tone: neutral
  themes: [belonging, cleansing]
  essence: bakım gördükçe yaşayan değer
  tradition: Bakır kap çeyizin demirbaşıydı; kalaylandıkça yenilenir, nineden toruna geçerdi.
  inner: Gösterişli olmayan ama her gün işini gören bağların var. Arada bir elden geçirilmek onlara yeter.
  question: Hangi eski bağın kalay vakti geldi?

- id: demir
  name: demir
  words: [çelik]
  weight: 1
  tone: neutral
  themes: [protection, control]
  essence: eğilmeyen irade
  tradition: Demir tabirde kuvvettir; Ergenekon destanında çıkış yolu demir dağ eritilerek açılır.
  inner: İnsan dayanmak için sertleşir. Demir bile biçim değiştirmek için zora değil, sıcaklığa ihtiyaç duyar.
  question: Seni ne yumuşatır?

- id: pas
  name: pas
  words: [paslanmak, hurda]
  weight: 1
  tone: dark
  themes: [loss, cleansing]
  essence: kullanılmayanın üstüne çöken zaman
  tradition: İşleyen demir pas tutmaz denir; tasavvufta gönlün pası da güzel sözle silinir.
  inner: Uzun süredir el sürmediğin bir becerin ya da dostluğun olabilir. İlk gıcırtı, altının çürüdüğünü göstermez.
  question: Neyin pasını silmek istersin?

- id: boncuk
  name: boncuk
  weight: 1
  tone: bright
  themes: [joy, care]
  essence: tek tek dizilen küçük sevinçler
  tradition: Herkesi ayrı ayrı hoş tutana mavi boncuk dağıtıyor denir; boncuk, gönül almanın en ufak birimidir.
  inner: Hayatını büyük olaylardan çok küçük anlar süslüyor. Onları bir ipe dizince ortaya bir desen çıkar.
  question: Bugünden ipe hangi küçük anı dizersin?

- id: maas
  name: maaş
  words: [maaş almak, bahşiş]
  weight: 1
  tone: neutral
  themes: [worth, abundance]
  essence: emeğinin tanınması
  tradition: İşçinin hakkını alın teri kurumadan vermek, gelenekte kul hakkının gereği sayılır.
  inner: Rüya kazancını haber vermez; çabanın görülüp görülmediğini sorar. Karşılık bazen bir teşekkür, bazen dinlenme hakkıdır.
  question: Karşılığı hiç konuşulmayan hangi işi yapıyorsun?

- id: kira
  name: kira
  words: [kira ödemek, kiralık ev]
  weight: 1
  tone: neutral
  themes: [burden, belonging]
  essence: bir yerde kalmanın bedeli
  tradition: Eskiler dünyayı kiralık eve benzetir, insanın burada mal sahibi değil misafir olduğunu söylerdi.
  inner: Bir yerde ya da bir gönülde kalabilmek için durmadan bir şey ödemek yorar. Karşılıksız kabul edilmeyi özlemen doğal.
  question: Nerede yerini hak etmek zorunda hissetmiyorsun?

- id: zenginlik
  name: zenginlik
  words: [zengin olmak, servet, zengin]
  weight: 2
  tone: bright
  themes: [abundance, worth]
  essence: hesap yapmadan yaşama özlemi
  tradition: Asıl zenginlik gönül zenginliğidir denir; tabirciler de serveti çoğu kez kanaate yorar.
  inner: Kısıtlanmadan seçebilmeyi, rahat bir nefesi özlüyor olabilirsin.
  question: Daha şimdiden neyin zenginisin?

- id: kumar
  name: kumar
  words: [bahis, kumarhane]
  weight: 2
  tone: dark
  themes: [control, trust]
  essence: sonucu şansa bırakmak
  tradition: Dimyat'a pirince giderken evdeki bulgurdan olmak sözü, eldekini ortaya sürmenin bedelini anlatır.
  inner: Sonunu kestiremediğin bir konuda çok şey ortaya koymuş gibi hissediyor olabilirsin.
  question: Neyi şansa bırakmak istemezsin?

- id: harclik
  name: harçlık
  words: [bayram harçlığı]
  weight: 1
  tone: bright
  themes: [belonging, abundance]
  essence: karşılık beklemeden gözetilmek
  tradition: Büyüğün avuca sıkıştırdığı harçlık bizde paradan çok hayır dua sayılır.
  inner: Birinin seni sormadan düşünmesini, küçükken olduğu gibi kollamasını özlüyor olabilirsin.
  question: En son kim sen istemeden sana bir iyilik yaptı?
