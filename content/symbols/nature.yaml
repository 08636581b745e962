- id: su
  name: su
  weight: 3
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
  words: [derya]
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
  words: [alev, köz, kor, kıvılcım]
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
    - when: [karlı, kar, dumanlı, sisli]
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
  words: [su baskını, tufan, taşkın]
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
  words: [orman yangını]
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
