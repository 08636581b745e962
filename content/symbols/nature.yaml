- id: su
  name: su
  weight: 2
  tone: neutral
  themes: [cleansing, peace]
  essence: duyguların akışı ve arınma
  tradition: Su tabirlerde hayattır; su verene "su gibi aziz ol" denir, kötü rüya da akan suya anlatılır.
  inner: Su, girdiği kabın biçimini alan duygularını yansıtır. Bugünlerde içinden geçenlere yön vermeden önce onları dinlemek iyi gelebilir.
  question: İçindeki su bugün durgun mu, taşkın mı?
  scenes:
    - when: [bulanık, kirli, çamurlu, pis, siyah]
      reading: Bulanık su, birbirine karışmış duyguları andırıyor. Karıştırmayı bırakınca tortu çöker, dip yeniden görünür.
      themes: [search]
      tone: dark
    - when: [basmak, taşmak, yükselmek, sızmak]
      reading: Kabına sığmayan su, uzun süre tutulmuş bir duyguyu düşündürüyor. Ona azar azar akacağı bir yol açabilirsin.
      themes: [control]
      tone: dark
    - when: [içmek, kana kana, yudum]
      reading: Su içmek, en yalın ihtiyacını kabul etmektir. Gönlünün neye susadığını sormanın vakti belki.
      themes: [abundance]
      tone: bright
    - when: [berrak, temiz, duru, tertemiz, pırıl pırıl]
      reading: Duru su, ne hissettiğini açıkça görebildiğin bir hâli anlatıyor. Bu açıklığın tadını çıkar.
      themes: [peace]
      tone: bright

- id: deniz
  name: deniz
  weight: 3
  tone: neutral
  themes: [freedom, secret]
  essence: duyguların enginliği ve derinliği
  tradition: Tabirciler denizi hükümdara ve ilme benzetir; tasavvufta damlanın kavuşmak istediği birliktir.
  inner: Deniz, senden büyük olan duygularla arandaki mesafeyi gösterir. Hem açılmak hem kıyıyı gözden kaybetmemek istiyor olabilirsin.
  question: Hangi konuda kıyıda duruyor, hangisinde açılıyorsun?
  scenes:
    - when: [dalgalı, fırtınalı, kabarmak, taşmak, hırçın, kudurmak]
      reading: Kabaran deniz, içinde yatışmayan bir çalkantıyı andırıyor. Dalgayı durduramasan da tutunacak bir yer seçebilirsin.
      themes: [control]
      tone: dark
    - when: [bulanık, kirli, karanlık, siyah, kapkara]
      reading: Dibi görünmeyen deniz, sonunu kestiremediğin bir durumu düşündürüyor. Bilmediğin her şey tehlikeli olmak zorunda değil.
      themes: [secret]
      tone: dark
    - when: [sakin, durgun, berrak, masmavi, çarşaf, mavi]
      reading: Çarşaf gibi deniz, içinde yer açılmış bir huzuru yansıtıyor. Ya onu yaşıyorsun ya da çok özledin.
      themes: [peace]
      tone: bright
    - when: [yüzmek, girmek, dalmak]
      reading: Denize girmek, bir duyguyu uzaktan seyretmeyi bırakmaktır. Su, kendini kasmayanı daha kolay taşır.
      themes: [freedom]
      tone: bright

- id: ates
  name: ateş
  words: [alev, köz, kıvılcım, ateş topu]
  weight: 3
  tone: neutral
  themes: [love, conflict]
  essence: ısıtan da yakan da tutku
  tradition: Ocağın ateşi Türk töresinde kutsal sayılır; Nevruz'da ve Hıdırellez'de arınmak için üstünden atlanır.
  inner: İçinde harlanan bir istek ya da öfke olabilir. Ateşi dost yapan, yandığı yerin belli olmasıdır.
  question: Bugünlerde içini ne ısıtıyor, ne yakıyor?
  scenes:
    - when: [sönmek, söndürmek, sönük]
      reading: Sönen ateş, yatışan bir öfke de olabilir, azalan bir heves de. Ardından ferahlık mı kaldı, üşüme mi, ona bak.
      themes: [loss, peace]
    - when: [sıçramak, yayılmak, sarmak, büyümek]
      reading: Yerinde durmayan ateş, bir konudan ötekine sıçrayan gerginliği andırıyor. İlk kıvılcımın nereden çıktığını hatırlamaya çalış.
      themes: [control]
      tone: dark
    - when: [ısınmak, yakmak, kamp, ocak]
      reading: Başında durulan ateş, emekle canlı tutulan bir sıcaklığı anlatır. Sevdiğin şeylere ara sıra odun atmak gerekir.
      themes: [belonging]
      tone: bright

- id: dag
  name: dağ
  words: [zirve, doruk]
  weight: 3
  tone: neutral
  themes: [trial, protection]
  essence: büyük hedef ve sırt dayanan güç
  tradition: Dağ tabirlerde ulu kişidir; Dede Korkut'ta "karlı kara dağların yıkılmasın" diye dua edilir.
  inner: Dağ hem önünde duran zorluk hem arkanda hissettiğin destek olabilir. Hangisi olduğunu, ona nereden baktığın belirler.
  question: Gözünde büyüyen işin ilk yüz adımı ne olurdu?
  scenes:
    - when: [yıkılmak, çökmek, yarılmak, patlamak]
      reading: Sarsılan dağ, değişmez sandığın bir dayanağı sorguladığını düşündürüyor. Kendi ayaklarının gücünü de hesaba kat.
      themes: [loss]
      tone: dark
    - when: [tırmanmak, çıkmak, aşmak]
      reading: Dağa çıkmak, nefes nefese sürdürdüğün bir çabayı anlatır. Arada dönüp ne kadar yükseldiğine bakmayı unutma.
      themes: [trial, journey]
    - when: [inmek, iniş]
      reading: Dağdan inmek, zorlu bir dönemin ardından gündelik hayata karışmaya benzer. İniş de kendi dikkatini ister.
      themes: [change]
    - when: [karlı, dumanlı, sisli]
      reading: Başı karlı, dumanlı dağ türkülerde hasretle anılır. Uzakta kalan bir şey gönlünü çekiyor olabilir.
      themes: [longing]

- id: nehir
  name: nehir
  words: [ırmak, akarsu]
  weight: 3
  tone: neutral
  themes: [journey, change]
  essence: hayatın durmadan akan seyri
  tradition: Tabirlerde ırmak cömert ve büyük bir kişiye yorulur; türküler ise Fırat'a, Kızılırmak'a sitem eder.
  inner: Hayatın, sen itmesen de bir yöne akıyor. Nehir, nerede kürek çekip nerede kendini bırakacağını düşündürür.
  question: Hangi konuda akıntıya karşı kürek çekiyorsun?
  scenes:
    - when: [sürüklenmek, kapılmak, taşmak, bulanık, azgın]
      reading: Azgın akıntı, olayların senden hızlı geliştiği hissini taşıyor. Her şeyi değil, en yakın kıyıyı düşünmek yeter.
      themes: [control]
      tone: dark
    - when: [geçmek, karşı, aşmak]
      reading: Nehri geçmek, bir dönemden ötekine adım atmaktır. Biraz ıslanmayı göze alıyor gibisin.
      themes: [change]
    - when: [kurumak, kuru, çekilmek]
      reading: Suyu çekilen nehir, eskiden kendiliğinden gelen bir hevesin azaldığını düşündürüyor. Yatağı hâlâ yerinde duruyor.
      themes: [loss]
      tone: dark
    - when: [berrak, temiz, sakin, duru]
      reading: Duru akan ırmak, zorlamadan yürüyen işlerin huzurunu anlatır. Kolay gelen şeyden kuşkulanman gerekmez.
      themes: [peace]
      tone: bright

- id: orman
  name: orman
  words: [ormanlık, koruluk]
  weight: 3
  tone: neutral
  themes: [search, secret]
  essence: iç dünyanın keşfedilmemiş yerleri
  tradition: Eski Türkler Ötüken ormanını kutlu yurt bilirdi; masallarda kahraman ormana girer, değişmiş çıkar.
  inner: Orman, tabelası olmayan bir dönemi andırır. Yolun tamamını göremesen de merakın ve sezgin sana eşlik edebilir.
  question: Kendinde henüz ayak basmadığın neresi var?
  scenes:
    - when: [kaybolmak, kaybetmek, aramak]
      reading: Ormanda yolunu yitirmek, seçeneklerin birbirine benzediği bir hâli anlatır. Durup kulak vermek, koşmaktan çok işe yarayabilir.
      themes: [search]
      tone: dark
    - when: [karanlık, gece, ıssız, sisli, korkunç]
      reading: Loş orman, belirsizliğin her çıtırtıyı büyüttüğü zamanlara benziyor. Bildiklerinle kurduklarını birbirinden ayırmayı dene.
      themes: [threat]
      tone: dark
    - when: [yanmak, yangın, kesilmek]
      reading: Zarar gören orman, yıllarla büyüttüğün bir şey için duyduğun endişeyi taşıyor. Kökler, görünenden daha dayanıklıdır.
      themes: [loss]
      tone: dark
    - when: [yemyeşil, yeşil, yürümek, gezmek, dolaşmak]
      reading: Ağaçların arasında olmak, kimsenin senden bir şey beklemediği bir yere duyulan özlemi anlatıyor.
      themes: [peace]
      tone: bright

- id: col
  name: çöl
  weight: 2
  tone: dark
  themes: [search, longing]
  essence: yalnızlık ve gönül susuzluğu
  tradition: Mecnun'un mekânı çöl, edebiyatımızda aşkın sınandığı, insanın kendisiyle baş başa kaldığı yerdir.
  inner: İlgiden ya da ilhamdan yana kurak bir dönemden geçiyor olabilirsin. Çöl, asıl ihtiyacı bütün fazlalıklardan ayırır.
  question: Sana bir yudum su gibi gelen şey ne?
  scenes:
    - when: [vaha, su, kuyu, yağmur]
      reading: Çölde suyun adı bile umuttur. En yorgun zamanında seni ayakta tutan küçük kaynağı hatırla.
      themes: [beginning]
      tone: bright
    - when: [kaybolmak, susamak, susuz, yalnız]
      reading: Çölün ortasında kalmak, desteksiz hissettiğin bir hâli düşündürüyor. İhtiyacını yüksek sesle söylemek ayıp değil.
    - when: [yürümek, geçmek, ilerlemek]
      reading: Çölde yürüyen, manzara değişmediği için ilerlemediğini sanır. Oysa arkanda uzun bir iz var.
      themes: [journey]
      tone: neutral

- id: toprak
  name: toprak
  weight: 2
  tone: neutral
  themes: [peace, abundance]
  essence: kök, tevazu ve sağlam zemin
  tradition: Âşık Veysel toprağa "sadık yârim" der; tabirlerde de toprak hem geçim hem insanın aslıdır.
  inner: Düşüncelerden inip elle tutulur şeylere dönmek istiyor olabilirsin. Toprak, acele etmeden her şeyi dönüştüren sabrı hatırlatır.
  question: Ayağını yere en sağlam nerede basıyorsun?
  scenes:
    - when: [kazmak, eşmek, eşelemek]
      reading: Toprağı kazmak, bir meselenin köküne inme isteğidir. Yavaş kaz; aradığın şey narin olabilir.
      themes: [secret]
    - when: [kuru, çatlak, çatlamak, çorak]
      reading: Susuz toprak, uzun zamandır ilgi görmemiş bir yanını andırıyor. Verimsiz değil, yalnızca sulanmamış.
      themes: [longing]
      tone: dark
    - when: [ekmek, dikmek, ıslak, kokmak, sulamak]
      reading: Tavını bulmuş toprak, yeni bir şeye yer açtığını düşündürüyor. Ne ekmek istediğini seçmek sana kalmış.
      themes: [beginning]
      tone: bright

- id: camur
  name: çamur
  words: [balçık, çamurlu]
  weight: 2
  tone: dark
  themes: [confinement, exposure]
  essence: ayağa dolanan, üste bulaşan sıkıntı
  tradition: Tabirlerde çamur tasaya yorulur; yine de insanın mayası da kerpiç evin duvarı da çamurdandır.
  inner: İçinden temiz çıkmanın zor olduğu bir durum seni ağırlaştırıyor olabilir. Çamur kuruyunca daha kolay dökülür; zamana pay bırak.
  question: Hangi mesele adımlarını ağırlaştırıyor?
  scenes:
    - when: [yıkamak, temizlemek, yıkanmak, silmek]
      reading: Çamuru temizlemek, sana ait olmayan bir yükü üstünden atmaya benziyor. Altındaki sen hiç değişmedin.
      themes: [cleansing]
      tone: bright
    - when: [batmak, saplanmak, düşmek, gömülmek]
      reading: Çamura saplanmak, çabaladıkça zorlaşan bir işi andırıyor. Daha çok güç yerine uzanan bir el gerekebilir.
      themes: [confinement]
    - when: [bulaşmak, sıçramak, elbise, ayakkabı, kirlenmek]
      reading: Bulaşan çamur, hakkında söylenenlerden çekindiğini düşündürüyor. Güneşin balçıkla sıvanmadığını hatırla.
      themes: [exposure]

- id: gol
  name: göl
  words: [gölet]
  weight: 2
  tone: neutral
  themes: [peace, secret]
  essence: durgun ve içe dönük duygular
  tradition: Anadolu'da pek çok gölün dibinde batık bir köy ya da yarım kalmış bir sevda olduğu anlatılır.
  inner: Dışarı akıtmadan içinde biriktirdiğin duygular göl gibidir. Yüzeyin sakin olması, derinde az şey olduğu anlamına gelmez.
  question: Sessizliğinin altında ne birikiyor?
  scenes:
    - when: [bulanık, karanlık, kirli, yosunlu]
      reading: Dibi seçilmeyen göl, uzun süre kıpırdamamış bir duyguyu andırıyor. Biraz konuşmak ona taze su katabilir.
      themes: [secret]
      tone: dark
    - when: [donmak, buz, kurumak]
      reading: Suyuna ulaşılamayan göl, hislerinle arana giren mesafeyi düşündürüyor. Bu da bir mevsimdir, zorlaman gerekmez.
      themes: [confinement]
    - when: [berrak, sakin, durgun, yansımak, masmavi]
      reading: Ayna gibi göl, kendine telaşsız bakabildiğin bir anı anlatıyor. Gördüğüne yumuşak davran.
      themes: [peace]
      tone: bright

- id: kum
  name: kum
  words: [kum tanesi, kumul]
  weight: 1
  tone: neutral
  themes: [change, control]
  essence: avuçtan akan zaman
  tradition: Tabirciler kumu, sayılamayacak kadar çok olduğu için hem mala hem dünya meşgalesine yorar.
  inner: Sıktıkça parmak arasından kaçan bir şeyi tutmaya çalışıyor olabilirsin. Kum, açık duran avuçta daha çok kalır.
  question: Neyi biraz daha gevşek tutabilirsin?

- id: magara
  name: mağara
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: içe çekilme ve saklı olan
  tradition: Yedi Uyurlar'ı yüzyıllarca saklayan mağara, gelenekte darda kalanın sığınağı ve tefekkür yeridir.
  inner: Gözlerden uzak, kendinle kalabileceğin bir yer arıyor olabilirsin. Mağarada göz önce hiçbir şey seçmez, sonra alışır.
  question: Yalnız kaldığında içinden hangi ses yükseliyor?
  scenes:
    - when: [çıkmak, ışık, çıkış]
      reading: Mağaranın ağzına yönelmek, içe kapanık bir dönemden sıyrılma isteğini anlatıyor. Aydınlığa yavaş yavaş alışabilirsin.
      themes: [beginning]
      tone: bright
    - when: [sıkışmak, kaybolmak, karanlık, dar]
      reading: Daralan mağara, kendi düşüncelerinin içinde fazla kaldığını düşündürüyor. Dışarıdan bir ses yön bulmanı kolaylaştırabilir.
      themes: [confinement]
      tone: dark
    - when: [saklanmak, sığınmak, uyumak]
      reading: Mağaraya sığınmak, dünyaya kısa bir ara verme ihtiyacıdır. Her geri çekiliş kaçış sayılmaz.
      themes: [protection]

- id: sel
  name: sel
  words: [su baskını, tufan, taşkın, su basmak, su altında kalmak, sular yükselmek, nehir taşmak, dere taşmak, su basması]
  weight: 3
  tone: dark
  themes: [control, burden]
  essence: önüne geçilemeyen duygu taşkını
  tradition: Tabirlerde sel ansızın bastıran sıkıntıdır; atalar ise "sel gider, kum kalır" diyerek geçici olduğunu söyler.
  inner: Üst üste gelenler, taşıyabileceğinden fazlasını biriktirmiş olabilir. Sel, duyguların artık bir yatak istediğini anlatır.
  question: Bu telaş çekilince geriye ne kalsın istersin?
  scenes:
    - when: [kurtulmak, kurtarmak, tutunmak, çekilmek]
      reading: Selin içinde bir çıkış bulmak, zor anda neye sarıldığını gösteriyor. O dayanağı sakin günlerde de ihmal etme.
      themes: [protection]
      tone: neutral
    - when: [kapılmak, sürüklenmek, sürüklemek, götürmek]
      reading: Selin sürüklemesi, kararların senin dışında alındığı hissini taşıyor. Elinde olan tek bir küçük şeyi seç.
    - when: [ev, oda, mutfak]
      reading: Eve giren sel, dışarının derdinin özel hayatına taştığını düşündürüyor. Eşikte bırakabileceğin şeyler olabilir.
      themes: [belonging, burden]

- id: tas
  name: taş
  weight: 1
  tone: neutral
  themes: [burden, peace]
  essence: sertlik ve sessiz dayanma
  tradition: Masalda dert sabır taşına anlatılır; tabirlerde taş, katılaşmış gönle de sağlamlığa da yorulur.
  inner: Bağrına taş basıp sustuğun bir konu olabilir. Dayanmak bir güçtür ama her şeyi taş gibi taşımak gerekmez.
  question: Sabır taşına bir tek şey anlatsan ne olurdu?
  scenes:
    - when: [atmak, fırlatmak, atılmak, yağmak]
      reading: Atılan taş, dilimizde dokundurulan sözdür. Açıkça konuşulmayan bir sitem dolaşıyor olabilir.
      themes: [conflict]
      tone: dark
    - when: [taşımak, ağır, kaldırmak]
      reading: Ağır taş, kimseye göstermeden yüklendiğin bir derdi andırıyor. Onu ara sıra yere koyabilirsin.
      themes: [burden]
    - when: [parlak, renkli, toplamak, bulmak]
      reading: Göze çarpan taş, sıradan günlerin içinde seçtiğin küçük kıymetleri anlatır. Değeri biçen senin bakışın.
      themes: [worth]
      tone: bright

- id: yangin
  name: yangın
  words: [ev yanmak, bina yanmak, orman yanmak, her yer yanmak, mutfak yanmak, alev almak, alevler içinde, cayır cayır, alevler sarmak, cami yanmak, okul yanmak, apartman yanmak, araba yanmak, oda yanmak, tarla yanmak, yangın çıkmak]
  weight: 3
  tone: dark
  themes: [threat, control]
  essence: denetimden çıkan öfke ve telaş
  tradition: Tabirciler yangını hızla yayılan fitneye yorar; türkülerde ise yürek yangını sevdanın ve acının adıdır.
  inner: Her şeyin acil göründüğü bir dönemde olabilirsin. Yangın, seni tüketen şeyi ve en çok neyi korumak istediğini gösterir.
  question: Her şeye yetişemiyorsan önce neyi korursun?
  scenes:
    - when: [söndürmek, sönmek, itfaiye]
      reading: Yangını söndürme çabası, ortalığı yatıştıran kişi olmanın yorgunluğunu taşıyor. Her alev senin sorumluluğunda değil.
      themes: [burden]
      tone: neutral
    - when: [kaçmak, kurtulmak, kurtarmak]
      reading: Yangından uzaklaşmak, sana zarar veren bir ortamı tanıdığını gösteriyor. Kendini kollamak bencillik değildir.
      themes: [protection]
    - when: [ev, mutfak, oda, apartman]
      reading: Evdeki yangın, en yakınındakilerle ilgili hararetli bir duyguyu andırıyor. Konuşmak için serin bir an kollayabilirsin.
      themes: [conflict, belonging]

- id: deprem
  name: deprem
  words: [zelzele, artçı, yer sarsıntısı]
  weight: 3
  tone: dark
  themes: [control, change]
  essence: güvenilen zeminin sarsılması
  tradition: Eskiler dünyayı boynuzunda taşıyan öküz kıpırdayınca yerin sallandığını anlatır, depremi düzenin değişmesine yorardı.
  inner: Bu rüya bir haber değildir; yaşanmış ya da duyulmuş bir korkunun izi olabilir. Bazen de sarsılan bir düzeni anlatır.
  question: Kendini güvende hissetmene bugün ne yardım eder?
  scenes:
    - when: [kurtulmak, kurtarmak, sarılmak, korumak]
      reading: Sarsıntının ortasında canı kollamak, senin için neyin vazgeçilmez olduğunu gösteriyor. O bağlar en sağlam zeminin.
      themes: [protection, care]
    - when: [yıkılmak, çökmek, enkaz, göçük]
      reading: Yıkım görmek ağırdır ve etkisi sabaha taşabilir. Kaybetme korkunu güvendiğin biriyle paylaşmak içini hafifletebilir.
      themes: [loss]
    - when: [kaçmak, koşmak, dışarı]
      reading: Depremde çıkış aramak, hep hazırlıklı olma çabanı düşündürüyor. Tetikte geçen günlerin ardından dinlenmeye hakkın var.
      themes: [threat]

- id: dalga
  name: dalga
  weight: 2
  tone: neutral
  themes: [control, change]
  essence: gelip giden güçlü duygular
  tradition: Tabirlerde dalga sıkıntının kabarmasına yorulur; "deniz dalgasız olmaz" sözü ise bunu hayatın olağan hâli sayar.
  inner: Duygular da dalga gibi yükselir, kırılır, geri çekilir. En kabarık anı, kalıcı hâlin sanmamak iyi gelebilir.
  question: Hangi duygun bugünlerde gidip gidip geri geliyor?
  scenes:
    - when: [dev, kocaman, büyük, yutmak, sürüklemek]
      reading: Boyunu aşan dalga, karşılamaya hazır hissetmediğin bir yoğunluğu andırıyor. Önce nefesini düşün, gerisini sonra.
      themes: [threat]
      tone: dark
    - when: [hafif, küçük, ses, izlemek, seyretmek]
      reading: Dalgaları uzaktan duymak, duygularına kapılmadan eşlik edebildiğini düşündürüyor. Bu ritim seni dinlendiriyor belki.
      themes: [peace]
      tone: bright

- id: ada
  name: ada
  weight: 2
  tone: neutral
  themes: [peace, confinement]
  essence: kendine ait, ayrı bir yer
  tradition: Tabirlerde ada, denizin ortasında selamet sayılır; İstanbullu içinse şehirden kaçıp soluklanmanın adıdır.
  inner: Herkesten biraz uzaklaşmak istiyor ya da fazla uzak düştüğünü hissediyor olabilirsin. Adayı sığınak yapan, iskelesidir.
  question: Yalnızlığın şu sıralar seçim mi, mecburiyet mi?

- id: buz
  name: buz
  words: [buzlu, buz sarkıtı]
  weight: 2
  tone: neutral
  themes: [confinement, peace]
  essence: dondurulmuş duygular
  tradition: Araya soğukluk girince buz gibi olduk, barışınca buzlar eridi denir; tabirlerde buz, bekleyen iştir.
  inner: Şimdilik hissetmemeyi seçtiğin bir şey olabilir. Buz, içindekini bozmadan saklar; çözülmek için ılık bir ortam bekler.
  question: İçinde hangi duygu çözülmeyi bekliyor?
  scenes:
    - when: [erimek, çözülmek]
      reading: Eriyen buz, katılaşmış bir tavrın yumuşamasını anlatıyor. Damla damla olması da yeter.
      themes: [cleansing]
      tone: bright
    - when: [kaymak, kırılmak, çatlamak, yürümek]
      reading: Güven vermeyen buz, her sözünü tartarak ilerlediğin bir durumu andırıyor. Bu kadar dikkat yorucudur.
      themes: [control]
      tone: dark

- id: okyanus
  name: okyanus
  weight: 3
  tone: neutral
  themes: [secret, freedom]
  essence: sınırı görünmeyen büyüklük
  tradition: Eskiler ona umman der, dünyayı kuşattığına inanırdı; şiirde sonsuz ilmin ve aşkın adıdır.
  inner: Ölçemediğin kadar geniş bir duygunun ya da ihtimalin kıyısında olabilirsin. Küçük hissetmek bazen insanı rahatlatır da.
  question: Bu kadar büyük bir dünyada hangi derdin küçülüyor?

- id: pinar
  name: pınar
  words: [kaynak suyu, su kaynağı, memba]
  weight: 2
  tone: bright
  themes: [beginning, cleansing]
  essence: içten kaynayan tazelik
  tradition: Türkülerde sevdalılar pınar başında buluşur; tabirlerde duru pınar, ardı kesilmeyen hayırdır.
  inner: Kimse doldurmadan kendiliğinden dolan bir yanın var. Seni tazeleyen o kaynağın yolunu hatırlamak iyi gelebilir.
  question: Ne yapınca yorulmak yerine canlanıyorsun?

- id: ucurum
  name: uçurum
  words: [falez]
  weight: 3
  tone: dark
  themes: [threat, change]
  essence: bir kararın keskin kenarı
  tradition: Tabirciler uçurumu sakınılacak bir eşik sayar; birbirini anlamayanların arasında da uçurum var denir.
  inner: Geri dönüşü yokmuş gibi görünen bir noktada hissediyor olabilirsin. Bir adım geri çekilip bakmak da karardır.
  question: İki uçtan başka hangi seçeneğin var?
  scenes:
    - when: [düşmek, yuvarlanmak, kaymak, uçmak]
      reading: Uçurumda boşluğa kaymak, dayanaksız kalma korkusunu anlatıyor. Gündüz seni tutan insanları ve alışkanlıkları hatırla.
      themes: [control]
    - when: [tutunmak, kurtulmak, kurtarmak, asılı]
      reading: Uçurumda tutunmak, gücünün sonuna kadar dayandığını düşündürüyor. Yardım istemek için daha fazla yorulmayı bekleme.
      themes: [burden]
    - when: [kenar, bakmak, durmak]
      reading: Uçurumun kenarı ürkütür ama manzarayı da açar. Önündeki kararın büyüklüğünü tartıyor olabilirsin.
      themes: [search]
      tone: neutral

- id: volkan
  name: volkan
  words: [yanardağ, lav, magma]
  weight: 3
  tone: dark
  themes: [conflict, control]
  essence: içeride biriken basınç
  tradition: Uzun süre susup birden öfkelenen için "yanardağ gibi patladı" denir; Kapadokya da eski küllerden doğmuştur.
  inner: Sakin görünürken içinde kaynayan bir şey olabilir. Azar azar söylenen sözün patlamaya ihtiyacı kalmaz.
  question: Küçükken söylemediğin için büyüyen ne var?

- id: bataklik
  name: bataklık
  words: [batak]
  weight: 2
  tone: dark
  themes: [confinement, burden]
  essence: çırpındıkça içine çeken durum
  tradition: Çıkışı zor işe "batağa saplandı" denir; tabirlerde bataklık, uzayıp giden sıkıntıya yorulur.
  inner: Daha çok uğraşmanın işe yaramadığı bir yerde olabilirsin. Bataklıkta önce çırpınmayı bırakmak, sonra dal aramak gerekir.
  question: Hangi konuda çabayı artırmak yerine destek isteyebilirsin?

- id: cig
  name: çığ
  weight: 3
  tone: dark
  themes: [burden, control]
  essence: küçükten başlayıp büyüyen yığılma
  tradition: Dağ köylerinde çığ yatağında yüksek sesle konuşulmaz; hızla artan şeye de çığ gibi büyüdü denir.
  inner: Ertelenen işler ya da sözler üst üste binmiş olabilir. En ufak şeyin fazla gelmesi, biriken yüktendir.
  question: Yığının en üstünden bugün neyi alabilirsin?

- id: deniz-kabugu
  name: deniz kabuğu
  words: [denizkabuğu, deniz minaresi]
  weight: 1
  tone: bright
  themes: [longing, secret]
  essence: geçmiş günlerden kalan ses
  tradition: Kulağa dayanan kabukta denizin duyulduğu söylenir; küçük kabuklar nazara karşı beşiğe de dikilirdi.
  inner: Bitmiş bir dönemden sakladığın güzel bir şey var gibi. Onu dinlerken duyduğun, biraz da kendi sesindir.
  question: Hangi küçük hatıra seni hemen başka bir yere götürüyor?

- id: duman
  name: duman
  words: [dumanlı]
  weight: 2
  tone: dark
  themes: [secret, search]
  essence: görüşü örten belirti
  tradition: "\"Ateş olmayan yerden duman çıkmaz\" denir; bacanın tütmesi ise o evde hayat olduğunu gösterir."
  inner: Bir şeyin belirtisini seziyor ama kaynağını göremiyor olabilirsin. Tahmin yürütmeden önce havanın açılmasını beklemek iyi gelir.
  question: Bildiğin ne, yalnızca sezdiğin ne?

- id: kaya
  name: kaya
  words: [kayalık]
  weight: 2
  tone: neutral
  themes: [protection, trial]
  essence: yerinden oynamayan sağlamlık
  tradition: Güvenilir insana kaya gibi denir; Anadolu'da pek çok kayanın, taş kesilmiş birine dair efsanesi vardır.
  inner: Değiştiremediğin bir gerçekle karşı karşıya olabilirsin. İtince kıpırdamayan şeye bazen sırt da dayanır.
  question: Neyi değiştirmeye çalışmak yerine çevresinden dolaşabilirsin?

- id: selale
  name: şelale
  words: [çağlayan]
  weight: 2
  tone: bright
  themes: [cleansing, freedom]
  essence: coşkuyla boşalan duygu
  tradition: Dilimiz ona sesinden ötürü çağlayan der; tabirlerde gür akan su, bolluk ve gönül ferahlığıdır.
  inner: Tutmaktan yorulduğun bir sevinç ya da gözyaşı olabilir. Su, döküldüğü yerin biraz ötesinde yeniden durulur.
  question: Kendini tutmasan içinden ne taşardı?

- id: tepe
  name: tepe
  words: [yamaç]
  weight: 1
  tone: neutral
  themes: [journey, search]
  essence: aşılabilir bir zorluk ve geniş bakış
  tradition: Masal kahramanı dere tepe düz gider; tabirlerde tepe, dağın küçüğü olarak mütevazı bir mevkidir.
  inner: Biraz gayretle aşabileceğin bir işin önünde olabilirsin. Azıcık yükselmek bile manzarayı değiştirir.
  question: Bir adım yukarıdan baksan bu mesele nasıl görünürdü?

- id: tsunami
  name: tsunami
  words: [tusunami]
  weight: 3
  tone: dark
  themes: [control, threat]
  essence: her şeyi kaplayan duygu dalgası
  tradition: Eski İstanbul tarihleri denizin surları aştığı günü yazar; tabirciler taşan denizi büyük kargaşaya yorar.
  inner: Uzaktan geldiğini gördüğün ama durduramadığın bir yoğunluk hissediyor olabilirsin. Bu rüya olacakları değil, bunalmışlığın boyunu anlatır.
  question: Her şey üstüne gelirken senin yüksek yerin neresi?
  scenes:
    - when: [kaçmak, tırmanmak, koşmak]
      reading: Dev dalgadan uzaklaşma çabası, bunaltan bir duyguyla arana mesafe koyma isteğidir. Önce kendini kollaman doğal.
      themes: [pursuit]
    - when: [kurtulmak, kurtarmak, tutunmak]
      reading: Bu kadar büyük bir suya direnmek, dayanma gücünü hatırlatıyor. Zor günlerden daha önce de çıktın.
      themes: [protection]
      tone: neutral

- id: vadi
  name: vadi
  words: [kanyon]
  weight: 2
  tone: neutral
  themes: [journey, peace]
  essence: iki yükseklik arasındaki geçit
  tradition: Mantıku't-Tayr'da kuşlar yedi vadiden geçer; her vadi yolcunun başka bir hâlini olgunlaştırır.
  inner: İki büyük çabanın arasındaki alçak bir dönemde olabilirsin. Su da yeşillik de doruklarda değil, burada toplanır.
  question: Bu ara dönem sana ne kazandırıyor?

- id: dere
  name: dere
  words: [derecik]
  weight: 2
  tone: bright
  themes: [peace, journey]
  essence: kendi yolunu bulan küçük akış
  tradition: "\"Dereyi görmeden paçayı sıvama\" denir; türkülerde dere boyu, buluşmanın ve dertleşmenin yeridir."
  inner: Gürültüsüz ama sürekli ilerleyen bir şey var hayatında. Dere, önündeki taşla kavga etmez, yanından geçer.
  question: Hangi işi zorlamadan, akışına bırakabilirsin?

- id: sahil
  name: sahil
  words: [kumsal, plaj, deniz kenarı, deniz kıyısı, kıyı, şezlong]
  weight: 2
  tone: bright
  themes: [peace, change]
  essence: duyguların kıyısında soluklanma
  tradition: Eskiler sıkıntıdan çıkmaya "sahil-i selamete ermek" derdi; tabirlerde de kıyı, güvene kavuşmaktır.
  inner: Bildiğin zeminle bilmediğin derinlik arasında duruyor olabilirsin. Kıyı, karar vermeden de bakabileceğin yerdir.
  question: Ayağını suya değdirmek kadar küçük bir deneme ne olurdu?

- id: girdap
  name: girdap
  words: [anafor, burgaç]
  weight: 2
  tone: dark
  themes: [confinement, control]
  essence: içine çeken kısır döngü
  tradition: Divan şairleri aşkı ve derdi girdaba benzetir; Boğaz'ın kayıkçıları anaforların yerini ezbere bilirdi.
  inner: Aynı düşüncenin çevresinde dönerek derine çekiliyor olabilirsin. Döngüden çoğu zaman yana doğru, başka bir işe uzanarak çıkılır.
  question: Aklın dönmeye başlayınca seni ne durduruyor?

- id: heyelan
  name: heyelan
  words: [toprak kayması]
  weight: 3
  tone: dark
  themes: [control, change]
  essence: yavaşça gevşeyen zeminin kayması
  tradition: Karadeniz'de toprağı kökün tuttuğu bilinir; tabirciler yerin kaymasını alışılmış düzenin oynamasına yorar.
  inner: Uzun süredir içine işleyen bir yorgunluk, dayanaklarını gevşetmiş olabilir. Seni yerinde tutan bağlara özen göstermek iyi gelir.
  question: Hayatında neyin desteğe ihtiyacı var?

- id: cukur
  name: çukur
  words: [obruk, hendek]
  weight: 2
  tone: dark
  themes: [confinement, threat]
  essence: yolun ortasındaki eksiklik
  tradition: Tabirlerde çukur hileye yorulur; başkasına çukur kazanın içine kendisinin düştüğü de söylenir.
  inner: Hep aynı yerde tökezlediğin bir konu olabilir. Çukurun yerini bilmek, yolun yarısını güvenli kılar.
  question: Hangi boşluğun etrafından dolaşıp duruyorsun?

- id: cayir
  name: çayır
  words: [mera, otlak, kırlık, kır]
  weight: 1
  tone: bright
  themes: [peace, freedom]
  essence: açıklık ve gönül genişliği
  tradition: Hıdırellez'de çayıra çıkılır; Hızır'ın bastığı yerin yeşerdiğine inanıldığından yeşillik hayra yorulur.
  inner: Duvarsız, programsız bir genişlik istiyor olabilirsin. Çayırda yol çizilmemiştir; nereye yürüsen olur.
  question: Gününde boş bırakabileceğin bir saat var mı?

- id: yayla
  name: yayla
  weight: 2
  tone: bright
  themes: [peace, longing]
  essence: serinlik ve sade hayata dönüş
  tradition: Yaz gelince sürüyle yaylaya göçülür; şenliği, horonu ve türküsüyle yayla, ferahlığın öbür adıdır.
  inner: Hayatın sıcağından biraz yukarı çıkmak istiyor olabilirsin. Az eşya ve temiz hava, neyin yettiğini hatırlatır.
  question: Nerede derin bir nefes alabiliyorsun?

- id: ova
  name: ova
  words: [bozkır, düzlük]
  weight: 1
  tone: neutral
  themes: [journey, peace]
  essence: engelsiz ama uzun bir düzlük
  tradition: Bozkır, Neşet Ertaş'ın bozlaklarında sabrın ve garipliğin yurdudur; tabirlerde geniş düzlük ferahlıktır.
  inner: Ne inişi ne çıkışı olan günlerden geçiyor olabilirsin. Tekdüze görünen yerde ufuk da en geniş hâlindedir.
  question: Önünde hiç engel olmasa hangi yöne yürürdün?

- id: tarla
  name: tarla
  weight: 2
  tone: neutral
  themes: [abundance, burden]
  essence: emek bekleyen imkân
  tradition: "\"Tarlada izi olmayanın harmanda yüzü olmaz\" denir; tabirlerde tarla, kişinin işi ve amelidir."
  inner: Emek verdiğin ya da vermeyi düşündüğün bir alanı gösteriyor. Toprağın da bazı yıllar nadasa ihtiyacı olur.
  question: Bu mevsim neyi ekmek, neyi dinlendirmek istersin?

- id: kul
  name: kül
  weight: 2
  tone: neutral
  themes: [loss, change]
  essence: yanıp bitenden geriye kalan
  tradition: "\"Komşu komşunun külüne muhtaçtır\" denir; eskiden ateş, sabaha kalsın diye küle gömülürdü."
  inner: Bitti dediğin bir duygunun altında hâlâ sıcaklık olabilir. Küllenmek, acının taşınabilir hâle gelmesidir.
  question: Geçip giden o şeyden sende ne kaldı?

- id: toz
  name: toz
  words: [tozlu, toz toprak]
  weight: 1
  tone: neutral
  themes: [longing, cleansing]
  essence: el değmeyenin üstüne çöken zaman
  tradition: Sevdiğine kusur yakıştırmayan, ona toz kondurmaz; ortalık karışınca da tozdan dumandan ferman okunmaz.
  inner: Uzun zamandır dokunmadığın bir ilgi ya da anı olabilir. Toz, altındakini bozmaz; bir silmeye bakar.
  question: Neyin tozunu almak sana iyi gelirdi?

- id: cakil
  name: çakıl
  words: [çakıl taşı]
  weight: 1
  tone: neutral
  themes: [peace, change]
  essence: zamanla yuvarlanan köşeler
  tradition: Hıdırellez gecesi dilekler, gül dibine ya da su kenarına küçük taşlar dizilerek çizilir.
  inner: Yaşadıkların bazı sivri yanlarını yumuşatmış olabilir. Çakıl, suyla geçen uzun yılların avuca sığan hâlidir.
  question: Eskiden seni kızdıran neye artık gülüp geçiyorsun?

- id: damla
  name: damla
  words: [su damlası]
  weight: 1
  tone: neutral
  themes: [peace, abundance]
  essence: azar azar biriken etki
  tradition: "\"Damlaya damlaya göl olur\" denir; taşı delenin de suyun gücü değil sürekliliği olduğu söylenir."
  inner: Küçük şeylerin toplamını hissetmeye başlamış olabilirsin. Bardağı dolduran da taşıran da aynı damladır.
  question: Her gün azar azar neyi biriktiriyorsun?

- id: buhar
  name: buhar
  words: [buğu]
  weight: 1
  tone: neutral
  themes: [change, secret]
  essence: biçim değiştiren duygu
  tradition: Ortadan kaybolana "buhar olup uçtu" denir; hamamın buharı ise yorgunluğu söküp almasıyla sevilir.
  inner: İçinde ısınan bir şey dışarı çıkacak yer arıyor olabilir. Kapağı biraz aralamak, taşmasını önler.
  question: İçindeki basıncı ne hafifletiyor?

- id: kopuk
  name: köpük
  words: [baloncuk]
  weight: 1
  tone: neutral
  themes: [joy, loss]
  essence: hafif ve kısa ömürlü olan
  tradition: Mevlânâ görünen dünyayı köpüğe, hakikati denize benzetir; çabuk sönen hevese de sabun köpüğü denir.
  inner: Yüzeyde kabaran bir duygu, altındakini örtüyor olabilir. Köpük inince ne kaldığına bakmak için acele etme.
  question: Bugünkü telaşının ne kadarı haftaya da önemli?

- id: buzdagi
  name: buzdağı
  words: [buz dağı, buzul]
  weight: 2
  tone: neutral
  themes: [secret, confinement]
  essence: azı görünen büyük mesele
  tradition: Eski tabirlerde geçmez; bugün bir işin bilinen kısmına "buzdağının görünen yüzü" diyoruz.
  inner: Küçük bir olaya verdiğin büyük tepki, derindeki eski bir konudan geliyor olabilir. Ona yavaşça yaklaş.
  question: Anlattığının altında anlatmadığın ne var?

- id: vaha
  name: vaha
  weight: 2
  tone: bright
  themes: [peace, beginning]
  essence: yorgunluğun ortasında bir soluk
  tradition: Kervanlar yolunu vahadan vahaya çizerdi; tabirlerde kurak yerde su ve yeşillik, ferahlığa yorulur.
  inner: Zor bir dönemin içinde sana iyi gelen küçük bir yer ya da insan olabilir. Orada oyalanmaktan çekinme.
  question: Haftanın hangi saati senin vahan?

- id: serap
  name: serap
  weight: 2
  tone: neutral
  themes: [longing, trust]
  essence: yaklaştıkça uzaklaşan umut
  tradition: Serap, gelenekte susuzun su sandığı aldanıştır; şairler dünyanın vaatlerini ona benzetir.
  inner: Çok istediğin için olduğundan yakın gördüğün bir şey olabilir. Görüntü yanıltsa da susuzluğun gerçektir.
  question: O hayalin sana vermesini umduğun asıl şey ne?

- id: kuraklik
  name: kuraklık
  words: [kıtlık]
  weight: 2
  tone: dark
  themes: [longing, burden]
  essence: uzun süren beslenememe hâli
  tradition: Yusuf kıssasında kurak yıllar, bollukta ayrılan payla atlatılır; Anadolu'da böyle zamanda yağmur duasına çıkılır.
  inner: İlginin, neşenin ya da ilhamın azaldığı bir dönemde olabilirsin. Böyle günlerde kendinden çiçek değil, dayanmayı beklemek yeter.
  question: İyi günlerden sakladığın ne sana şimdi destek olur?

- id: afet
  name: afet
  words: [doğal afet, felaket]
  weight: 3
  tone: dark
  themes: [threat, control]
  essence: gücünü aşan olaylar karşısında kaygı
  tradition: Böyle rüyadan uyanan "hayırdır inşallah" der; gelenekte kötü rüya hayra yorulur, ardından sadaka verilir.
  inner: Duyduğun haberler ya da üst üste gelen dertler uykuna taşmış olabilir. Rüya olacağı değil, taşıdığın endişeyi gösterir.
  question: Elinde olanlarla olmayanları ayırsan listen nasıl görünürdü?

- id: akinti
  name: akıntı
  weight: 2
  tone: neutral
  themes: [control, journey]
  essence: seni bir yöne çeken görünmez güç
  tradition: Boşa çabalayana "akıntıya kürek çekiyor" denir; Boğaz'da üstteki su bir yana, dipteki öbür yana akar.
  inner: Söylediğin yönle içinden çekildiğin yön farklı olabilir. Hangisinin daha güçlü olduğunu fark etmek yorgunluğunu azaltır.
  question: Kendini bıraksan nereye doğru giderdin?

- id: su-birikintisi
  name: su birikintisi
  words: [gölcük]
  weight: 1
  tone: neutral
  themes: [longing, joy]
  essence: geçmiş yağmurdan kalan iz
  tradition: Büyükler çevresinden dolaşır, çocuklar içine atlar; tabirlerde durgun su, bekleyen küçük bir tasadır.
  inner: Geçip gitmiş bir üzüntünün ufak bir izi kalmış olabilir. O kadarcık su bile göğü yansıtır.
  question: Geçti dediğin hâlde ara sıra ayağını ıslatan ne?

- id: su-alti
  name: su altı
  words: [sualtı, deniz dibi, deniz altı]
  weight: 2
  tone: neutral
  themes: [secret, peace]
  essence: duyguların sessiz derinliği
  tradition: Efsanede İskender camdan bir fanusla denizin dibine iner; tabirlerde dibe dalmak, ilim ve inci aramaktır.
  inner: Gündelik gürültünün altındaki asıl hislerine yaklaşmış olabilirsin. Derinde her şey yavaşlar; ara sıra çıkıp nefes almak gerekir.
  question: Her şey sustuğunda ne hissediyorsun?

- id: korfez
  name: körfez
  words: [lagün]
  weight: 1
  tone: bright
  themes: [protection, peace]
  essence: açık denizden korunan sakinlik
  tradition: Denizciler sert havada körfeze sığınır; şarkılarda körfezin durgun suyu geçmiş günleri saklar.
  inner: Dünyadan kopmadan biraz korunmak istiyor olabilirsin. Körfez denize açıktır ama her dalgayı içeri almaz.
  question: Neyi içeri alıp neyi dışarıda bırakmak istersin?

- id: gelgit
  name: gelgit
  words: [medcezir]
  weight: 2
  tone: neutral
  themes: [change, love]
  essence: yaklaşıp uzaklaşan duygular
  tradition: Eskiler ona medcezir der, denizin aya uyarak kabarıp çekilmesini gönlün hâllerine benzetirdi.
  inner: Bir gün isteyip ertesi gün geri çekiliyor olabilirsin. Bu kararsızlık değil, kendi ritmini arayışındır belki.
  question: Sular çekildiğinde bile değişmeyen isteğin ne?

- id: doga
  name: doğa
  words: [tabiat, manzara, yeşillik]
  weight: 1
  tone: bright
  themes: [peace, freedom]
  essence: sadeliğe ve kendine dönüş
  tradition: Eskiler kâinatı okunacak bir kitap sayar, rüyadaki yeşilliği gönül ferahlığına yorardı.
  inner: Ekranlardan ve takvimden uzak bir ritmi özlemiş olabilirsin. Doğada hiçbir şey acele etmez, yine de hepsi yetişir.
  question: Bugün açık havada on dakikan nerede geçebilir?

- id: yeralti
  name: yeraltı
  words: [yer altı]
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: görünenin altındaki katman
  tradition: Masalda kahraman yedi kat yerin altına iner; Kapadokya halkı da dar günde yeraltı şehirlerine sığınmıştır.
  inner: Gündüz aklına getirmediğin şeyler aşağıda kendi düzenini kurmuş olabilir. Oraya merakla inmek, korkuyla inmekten farklıdır.
  question: Kendinden bile sakladığın bir isteğin var mı?

- id: yarik
  name: yarık
  words: [çatlak, fay hattı]
  weight: 1
  tone: dark
  themes: [change, conflict]
  essence: bütünlükte beliren ilk ayrılık
  tradition: Utanan "yer yarılsa da içine girsem" der; su ise akar, çatlağını bulur.
  inner: Sağlam görünen bir şeyde küçük bir ayrışma seziyor olabilirsin. Erken fark edilen çatlak daha kolay onarılır.
  question: Hangi küçük anlaşmazlık ilgini bekliyor?

- id: kil-camur
  name: kil
  words: [çömlek çamuru]
  weight: 1
  tone: neutral
  themes: [change, joy]
  essence: biçim almaya hazır olan
  tradition: Avanoslu ustalar ırmağın kilini yoğurur; Hayyam'dan beri şairler insanı da o çamura benzetir.
  inner: Henüz kesinleşmemiş bir durum ellerinin arasında olabilir. Yumuşakken bozup yeniden yapmak serbesttir.
  question: Hayatında neye hâlâ biçim verebilirsin?

- id: ayak-izi
  name: ayak izi
  words: [ayak izleri]
  weight: 2
  tone: neutral
  themes: [search, longing]
  essence: geçenden kalan işaret
  tradition: Anadolu'da kayalardaki kimi oyuklar ermişlerin ya da atlarının ayak izi bilinir; örnek alınanın da izinden gidilir.
  inner: Kimin ardından yürüdüğünü ya da ardında ne bıraktığını düşünüyor olabilirsin. İz yol gösterir, ama adım senindir.
  question: Kimin izinden gidiyor, nerede ondan ayrılıyorsun?

- id: yanki
  name: yankı
  words: [yankılanmak]
  weight: 1
  tone: neutral
  themes: [voice, search]
  essence: sana geri dönen kendi sesin
  tradition: Mevlânâ dünyayı dağa, yaptıklarımızı sese benzetir; ne söylersen sana o döner.
  inner: Bir cevap beklerken yalnız kendi sözlerini duyuyor olabilirsin. Belki önce senin dinlemen gereken bir şey söylüyorsun.
  question: Başkasından duymak istediğin cümleyi kendine söyler misin?

- id: kutup
  name: kutup
  words: [kutuplar, antarktika]
  weight: 2
  tone: neutral
  themes: [confinement, peace]
  essence: uzak, sessiz ve soğuk bir uç
  tradition: Tasavvufta kutup, her şey dönerken yerinde duran kişidir; anlaşamayanlara da zıt kutuplar denir.
  inner: Herkesten çok uzakta, kendi sessizliğinde hissediyor olabilirsin. O açıklık zihni dinlendirir ama insan sıcaklık da ister.
  question: Sana en son kim sıcak davrandı?

- id: yuva
  name: yuva
  weight: 2
  tone: bright
  themes: [belonging, protection]
  essence: çöp çöp kurulan sığınak
  tradition: Kuş yuvasına dokunmamak bizde çocukken öğrenilir; saçaktaki yuva evin uğuru sayılır.
  inner: Kendini ait hissedeceğin yeri küçük parçalardan kuruyor olabilirsin.
  question: Bir yeri senin için yuva yapan ne?

- id: delik
  name: delik
  words: [oyuk]
  weight: 1
  tone: neutral
  themes: [secret, loss]
  essence: bir şeyin sızdığı küçük açıklık
  tradition: Küçük delik büyük gemiyi batırır derler; ama ışık da içeri oradan girer.
  inner: Gücünün ya da vaktinin nereden eksildiğini arıyor olabilirsin.
  question: Enerjin en çok nereden sızıyor?

- id: bosluk
  name: boşluk
  words: [hiçlik]
  weight: 2
  tone: dark
  themes: [control, search]
  essence: tutunacak yer bulamama hissi
  tradition: Tasavvufta boşluk yokluk sayılmaz; dolmak için önce kabın boşalması gerektiği söylenir.
  inner: Eskisinin bittiği, yenisinin başlamadığı bir aralıkta olabilirsin.
  question: Bu aralıkta sana ne dayanak oluyor?

- id: yukseklik
  name: yükseklik
  words: [yükseklik korkusu, yüksek bir yer]
  weight: 2
  tone: neutral
  themes: [control, worth]
  essence: geniş manzaranın verdiği baş dönmesi
  tradition: Yüksek yer tabirde mertebedir; yüce dağın başı dumanlı olur diye de eklenir.
  inner: Vardığın ya da göz diktiğin yer seni hem çekiyor hem ürkütüyor olabilir.
  question: Yükselirken neye tutunmak istersin?

- id: yansima
  name: yansıma
  words: [yansımak]
  weight: 2
  tone: neutral
  themes: [worth, secret]
  essence: kendine dışarıdan bakmak
  tradition: Suya düşen suret, divan şiirinde aslını aratan bir hayaldir.
  inner: Göründüğün kişiyle hissettiğin kişi arasındaki farkı yokluyor olabilirsin.
  question: Kendine bakınca ilk neyi görüyorsun?

- id: ses
  name: ses
  words: [gürültü, uğultu]
  weight: 1
  tone: neutral
  themes: [voice, secret]
  essence: kaynağı aranan bir çağrı
  tradition: Masallarda sahibi görünmeyen ses, yolcuyu durdurup düşündürür.
  inner: İçinde bir süredir duyulmayı bekleyen bir düşünce olabilir.
  question: Her şey sussa içinden ne duyardın?

- id: gubre
  name: gübre
  words: [tezek]
  weight: 1
  tone: neutral
  themes: [abundance, change]
  essence: çürüyenden gelen bereket
  tradition: Köylü gübreye burun kıvırmaz; tarlanın gücü ondan bilinir.
  inner: Tatsız bir deneyim, fark etmeden seni besleyen toprağa dönüşüyor olabilir.
  question: Zor bir dönemden sana ne kaldı?

- id: yakamoz
  name: yakamoz
  weight: 2
  tone: bright
  themes: [peace, secret]
  essence: karanlıkta kendiliğinden beliren ışıltı
  tradition: Balıkçılar yakamozu denizin geceye verdiği selam bilir; sudaki ışık tabirlerde gönül aydınlığına yorulur.
  inner: Belirsiz bir dönemin içinde bile seni sevindiren küçük şeyleri seçebildiğini gösteriyor olabilir.
  question: Ancak ortalık sakinleşince fark ettiğin güzellik ne?
