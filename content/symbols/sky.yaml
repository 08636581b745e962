- id: ay
  name: ay
  words: [dolunay, hilal, mehtap, ay ışığı, yarım ay, aydede]
  weight: 3
  tone: bright
  themes: [faith, change]
  essence: sezgi ve evre evre değişim
  tradition: Osman Gazi'nin rüyasında ay, Edebali'nin koynundan doğup onun göğsüne girer; tabirlerde ikbal sayılır.
  inner: Ay eksilirken de bütündür, yalnızca hepsi görünmez. Senin de içe çekilen ve parlayan günlerinin kendi sırası var.
  question: Şu sıralar büyüyen bir evrede misin, dinlenen bir evrede mi?
  scenes:
    - when: [kırmızı, kızıl, kanlı, kararmak, tutulmak]
      reading: Rengi değişen ay, tanıdık bir duygunun yabancı gelmeye başlamasını andırıyor. Hüküm vermeden önce gölgenin geçmesini bekle.
      themes: [secret]
      tone: dark
    - when: [düşmek, bölünmek, parçalanmak, yarılmak]
      reading: Yerinden oynayan ay, yol gösterici bildiğin bir şeyi sorguladığını düşündürüyor. Bu, kendi sezgine yer açabilir.
      themes: [change]
      tone: neutral
    - when: [parlak, parlamak, kocaman, büyük, aydınlatmak]
      reading: Geceyi dolduran ay, artık saklanamayacak kadar olgunlaşmış bir duyguyu anlatıyor. Ona açıkça bakabilirsin.
      themes: [secret]

- id: gunes
  name: güneş
  words: [gün ışığı, güneş ışığı, güneşli]
  weight: 3
  tone: bright
  themes: [joy, worth]
  essence: yaşama sevinci ve açıklık
  tradition: Yusuf'un rüyasında güneş anne babayla anılır; tabirciler onu hükümdara ve evin büyüğüne yorar.
  inner: Güneş, saklanmadan var olabildiğin hâlindir. Seni canlandıran insanlara ve işlere yüzünü dönmek istiyor olabilirsin.
  question: Ne yaparken yüzün kendiliğinden aydınlanıyor?
  scenes:
    - when: [batıdan]
      reading: Yönünü şaşıran güneş, değişmez bildiğin bir düzenin sarsılmasından duyduğun ürpertiyi anlatır. İçini yoklamak için kıyameti beklemen gerekmiyor.
      themes: [change]
      tone: dark
    - when: [kararmak, sönmek, kaybolmak, siyah]
      reading: Işığı kesilen güneş, neşenin üstüne düşen bir gölgeyi andırıyor. Görünmemesi, yerinde olmadığı anlamına gelmez.
      themes: [loss]
      tone: dark
    - when: [doğmak, yükselmek, açmak]
      reading: Yüzünü gösteren güneş, içinde tazelenen bir umudu anlatır. Yeniden denemek için gücün var gibi.
      themes: [beginning]
    - when: [batmak, alçalmak]
      reading: Batan güneş, bir dönemi güzellikle uğurlamaya benziyor. Bitirmek de başlamak kadar özen ister.
      themes: [change]
      tone: neutral
    - when: [yakmak, kavurmak, kızgın, kamaşmak]
      reading: Yakıcı güneş, fazla göz önünde olmanın yorgunluğunu düşündürüyor. Biraz gölge istemek hakkın.
      themes: [exposure]
      tone: neutral

- id: yildiz
  name: yıldız
  words: [kutup yıldızı, takımyıldız, çoban yıldızı]
  weight: 2
  tone: bright
  themes: [beginning, journey]
  essence: uzaktan yol gösteren umut
  tradition: Halk inanışında herkesin gökte bir yıldızı vardır; talihi açılana "yıldızı parladı" denir.
  inner: Uzak da olsa yönünü belirleyen bir dileğin var gibi. Yıldıza varılmaz belki, ama ona bakarak yol bulunur.
  question: Kararsız kaldığında hangi değerine bakıp yön buluyorsun?
  scenes:
    - when: [kaymak, dilek]
      reading: Kayan yıldız, düşünmeye vakit bırakmadan dilek tutturur. Aklına ilk gelen şey, gönlünün önceliği olabilir.
      themes: [longing]
    - when: [düşmek, dökülmek, yağmak]
      reading: Yerinden kopan yıldızlar, yönünü bulurken baktığın şeylerin oynadığı duygusunu taşır. Böyle zamanlarda yakındaki küçük ışıklar da yol gösterir.
      themes: [control]
      tone: dark
    - when: [sönmek, kaybolmak, kararmak]
      reading: Sönen yıldız, eski çekimini yitiren bir hayali andırıyor. Gözünü göğün başka bir köşesine çevirebilirsin.
      themes: [loss]
      tone: neutral
    - when: [saymak, toplamak, tutmak, dokunmak]
      reading: Yıldızlara uzanmak, hayallerini elle tutulur kılma isteğidir. İçlerinden birini seçmek başlamak için yeter.
      themes: [search]

- id: gokkusagi
  name: gökkuşağı
  words: [gök kuşağı, ebemkuşağı, alaimisema]
  weight: 2
  tone: bright
  themes: [beginning, joy]
  essence: sıkıntının ardından gelen ferahlık
  tradition: Anadolu'da ona ebemkuşağı denir; altından geçenin dileğine kavuştuğu, hatta bambaşka biri olduğu anlatılır.
  inner: Gökkuşağı için hem yağmur hem güneş gerekir. Hüzünle sevinci aynı anda taşıyabildiğin bir yerde olabilirsin.
  question: Zor bir günün sana bıraktığı güzel şey neydi?
  scenes:
    - when: [geçmek, koşmak, ulaşmak, dokunmak]
      reading: Gökkuşağına varmaya çalışmak, büyük bir değişim dileğini anlatıyor. O dilek seni şimdiden yola çıkarmış.
      themes: [change]
    - when: [solmak, kaybolmak, silinmek]
      reading: Silinen renkler, güzel bir anın bitmesinden duyduğun çekinceyi andırıyor. Onu görmüş olman sende kalır.
      themes: [longing]
      tone: neutral
    - when: [yağmur, fırtına, bulut]
      reading: Yağışın ardından beliren renkler, ağladıktan sonraki açıklığa benziyor. İçinde bir şey yatışmış olabilir.
      themes: [cleansing]

- id: kar
  name: kar
  words: [kar tanesi, kar yağışı, karlı, kar topu, kartopu]
  weight: 2
  tone: neutral
  themes: [peace, cleansing]
  essence: sessizlik ve üstü örtülen duygular
  tradition: Çiftçi "kar yılı, var yılı" der; tabirlerde mevsiminde yağan kar rahmet ve bereket sayılır.
  inner: Kar, sesleri kısar ve her şeyi bir süre bekletir. Senin de durup hiçbir şeye karar vermemeye ihtiyacın olabilir.
  question: Neyi bir süreliğine dinlenmeye bırakabilirsin?
  scenes:
    - when: [mahsur, batmak, üşümek, donmak, saplanmak]
      reading: Yolu kesen kar, çevrende hissettiğin bir soğukluğu ya da duraklamayı andırıyor. Önce ısınacak bir yer bul.
      themes: [confinement]
      tone: dark
    - when: [erimek, çözülmek]
      reading: Eriyen kar, içinde yumuşamaya başlayan bir kırgınlığı düşündürüyor. Altından çıkanlar biraz dağınık olabilir, olsun.
      themes: [change]
      tone: bright
    - when: [oynamak, kartopu, kaymak, yuvarlanmak]
      reading: Karda oynamak, üşümeyi unutturan çocuk sevincidir. Şartlar kusursuz olmadan da eğlenebilen bir yanın var.
      themes: [joy]
      tone: bright
    - when: [yağmak, lapa lapa, bembeyaz]
      reading: Ortalığı beyaza bürüyen kar, temiz bir sayfa isteğini anlatıyor. İlk izi nereye bırakacağını sen seçersin.
      themes: [cleansing]
      tone: bright

- id: yagmur
  name: yağmur
  words: [sağanak, yağmurlu, çisenti]
  weight: 2
  tone: bright
  themes: [cleansing, abundance]
  essence: rahmet ve içini dökme
  tradition: Anadolu'da yağmura rahmet denir; kuraklıkta köy halkı duaya çıkar, çocuklar kapı kapı dolaşır.
  inner: Biriken bir duygunun boşalıp yerini ferahlığa bırakmasını istiyor olabilirsin. Yağmur, yumuşamanın da bir güç olduğunu hatırlatır.
  question: İçini en son ne zaman rahatça döktün?
  scenes:
    - when: [şiddetli, bastırmak, fırtına, kaçmak, sığınmak]
      reading: Bastıran yağmur, üst üste gelen duyguları andırıyor. Dinene kadar bir saçak altında beklemek de çözümdür.
      themes: [burden]
      tone: neutral
    - when: [ıslanmak, yürümek, sırılsıklam, dans]
      reading: Yağmurun altında olmak, hissettiklerinden korunmayı bırakmaya benzer. Islanmak, çoğu zaman ıslanma korkusundan hafiftir.
      themes: [freedom, cleansing]
    - when: [pencere, izlemek, seyretmek, dinlemek]
      reading: Yağmuru kuru bir yerden izlemek, hüznüne kapılmadan onunla oturabildiğini düşündürüyor. Bunda bir huzur var.
      themes: [peace]

- id: bulut
  name: bulut
  words: [bulutlu]
  weight: 1
  tone: neutral
  themes: [change, peace]
  essence: gelip geçen ruh hâlleri
  tradition: Tabirciler bulutu, rahmet taşıdığı için bilge kişiye benzetir; alıngana da "buluttan nem kapar" denir.
  inner: Düşüncelerin bulut gibi biçim değiştirip duruyor olabilir. Hiçbiri göğün kendisi değil; gelirler ve geçerler.
  question: Bugün hangi düşüncenin geçip gitmesine izin verebilirsin?
  scenes:
    - when: [kara, siyah, gri, kapkara, koyu]
      reading: Kara bulut, henüz olmamış bir şeyin ağırlığını taşıdığını düşündürüyor. Her bulut yağmur bırakmaz.
      themes: [threat]
      tone: dark
    - when: [dağılmak, açılmak, aralanmak]
      reading: Aralanan bulutlar, kafanda netleşmeye başlayan bir konuyu anlatıyor. İlk açıklığı fark etmek bile rahatlatır.
      themes: [cleansing]
      tone: bright
    - when: [beyaz, pamuk, pembe, uçmak]
      reading: Yumuşacık bulutlar, hayal kurmaya duyduğun ihtiyacı hatırlatıyor. Ayağının ara sıra yerden kesilmesi iyidir.
      themes: [freedom]
      tone: bright

- id: karanlik
  name: karanlık
  words: [zifiri, kapkaranlık, zifiri karanlık]
  weight: 2
  tone: dark
  themes: [search, threat]
  essence: önünü görememe ve belirsizlik
  tradition: Efsanede ölümsüzlük suyu karanlıklar ülkesinde saklıdır; tabirciler ise karanlığı yolunu şaşırmaya yorar.
  inner: Bir konuda yeterince şey bilmeden ilerlemek zorunda kalmış olabilirsin. Zihin, göremediği boşluğu çoğu kez korkuyla doldurur.
  question: Neyi bilsen için biraz rahatlardı?
  scenes:
    - when: [ışık, aydınlanmak, mum, fener]
      reading: Karanlıktaki ışık küçük de olsa yön verir. Sana umut veren o tek şeyi gözden kaçırma.
      themes: [beginning]
      tone: bright
    - when: [yürümek, aramak, ilerlemek, koşmak]
      reading: Karanlıkta ilerlemek, emin olmadan da adım atabildiğini gösteriyor. El yordamı da bir yol bulma biçimidir.
      themes: [search]
      tone: neutral
    - when: [yalnız, korkmak, kalmak]
      reading: Karanlıkta kalmak, yanında bir ses duyma ihtiyacını anlatıyor. Güvendiğin birine nasıl olduğunu söyleyebilirsin.
      themes: [threat]

- id: simsek
  name: şimşek
  weight: 2
  tone: neutral
  themes: [secret, change]
  essence: bir anda gelen kavrayış
  tradition: Eski tabirlerde şimşek hem korku hem umuttur, çünkü ardından rahmet de gelir fırtına da.
  inner: Bir anlığına her şeyi apaçık gösteren bir fark ediş yaşamış olabilirsin. Işık geçse de gördüğün aklında kalır.
  question: Son zamanlarda kafanda hangi şimşek çaktı?

- id: firtina
  name: fırtına
  words: [kasırga, tayfun]
  weight: 3
  tone: dark
  themes: [conflict, control]
  essence: içte kopan çalkantı
  tradition: Denizciler fırtınaları takvime adıyla yazmıştır; tabirlerde fırtına, gelip geçen kargaşaya yorulur.
  inner: Dışarıya belli etmediğin bir çalkantı rüyanda esip gürlüyor olabilir. Böyle havada yol almak değil, sağlam durmak yeter.
  question: Ortalık karıştığında senin limanın neresi?
  scenes:
    - when: [dinmek, durmak, geçmek, bitmek]
      reading: Dinen fırtına, zor bir duygunun içinden geçebildiğini anlatıyor. Dağılanları toplamadan önce biraz soluklan.
      themes: [peace]
      tone: bright
    - when: [sığınmak, saklanmak, kaçmak]
      reading: Fırtınada kuytu aramak sağduyudur. Her tartışmanın ortasında durmak zorunda olmadığını biliyorsun.
      themes: [protection]
      tone: neutral
    - when: [yaklaşmak, kopmak, yakalanmak]
      reading: Bastıran fırtına, havada sezdiğin bir gerginliği andırıyor. Beklemek bazen konuşmaktan daha çok yorar.
      themes: [threat]

- id: dolu
  name: dolu
  words: [dolu yağışı, dolu tanesi]
  weight: 2
  tone: dark
  themes: [threat, loss]
  essence: ansızın gelen sert sözler
  tradition: Çiftçi en çok çiçek vaktindeki doludan korkar; kötüden kaçıp betere rastlayan, yağmurdan kaçarken doluya tutulur.
  inner: Hazırlıksız yakalandığın bir sertlik seni sarsmış olabilir. Dolu gürültülüdür ama kısa sürer; önce narin olanı örtmek yeter.
  question: Şu sıralar en çok neyi sakınıyorsun?

- id: hava
  name: hava
  words: [hava durumu]
  weight: 1
  tone: neutral
  themes: [change, peace]
  essence: içinde bulunduğun ruh hâli
  tradition: Tabirlerde açık hava gönül ferahlığına, kapalı hava tasaya yorulur; insanın da havası sorulur.
  inner: Rüyanın havası çoğu zaman kendi iç havandır. Onu değiştirmeye çalışmadan önce nasıl olduğunu fark etmek yeter.
  question: Bugün içinin hava durumunu nasıl anlatırdın?

- id: isik
  name: ışık
  words: [aydınlık, ışıltı, parıltı]
  weight: 1
  tone: bright
  themes: [beginning, search]
  essence: anlama ve umut
  tradition: Türk destanlarında kutlu olan gökten bir ışıkla iner; sevinene de "gözün aydın" denir.
  inner: Bir konuyu daha açık görmeye başlamış ya da bunu çok istiyor olabilirsin. Sonraki adımı gösterecek kadarı yeter.
  question: Hangi konuda içine küçük bir aydınlık doğdu?
  scenes:
    - when: [sönmek, kesilmek, yanmamak, kapanmak]
      reading: Kesilen ışık, güvendiğin bir açıklamanın yetmediği anı andırıyor. Gözlerine alışmaları için zaman tanı.
      themes: [search]
      tone: dark
    - when: [beyaz, parlak, parlamak, kamaşmak]
      reading: Güçlü ışık, görmezden gelinemeyen bir fark edişe benziyor. Ona bir anda değil, azar azar bakabilirsin.
      themes: [faith]

- id: ruzgar
  name: rüzgar
  words: [rüzgâr, yel, esinti, poyraz, lodos]
  weight: 2
  tone: neutral
  themes: [change, freedom]
  essence: görünmeden yön değiştiren etki
  tradition: Rüzgâr Süleyman'ın tahtını taşır; şiirde seher yeli, sevgiliden koku ve haber getirir.
  inner: Hayatında henüz göremediğin ama teninde hissettiğin bir değişim olabilir. Esişi seçemesen de yelkenini ayarlayabilirsin.
  question: İçindeki rüzgâr bugünlerde ne yandan esiyor?

- id: gece
  name: gece
  words: [gece yarısı, geceleyin]
  weight: 1
  tone: neutral
  themes: [secret, peace]
  essence: içe dönülen sessiz vakit
  tradition: "\"Gün doğmadan neler doğar\" denir; gelenekte gece, örten ve dinlendiren bir elbise sayılır."
  inner: Gündüzün sesleri çekilince duyulan düşüncelerin olabilir. Gece onları büyütür, ama hangisinin önemli olduğunu da gösterir.
  question: Hangi düşünceni sabaha bırakabilirsin?

- id: gok-gurultusu
  name: gök gürültüsü
  words: [gök gürlemek, gökgürültüsü]
  weight: 2
  tone: dark
  themes: [voice, conflict]
  essence: duyulmak isteyen güçlü ses
  tradition: Gök gürleyince salavat getirmek âdettir; tabirlerde bu ses, büyüklerden gelen bir ikaz sayılır.
  inner: Yüksek sesler seni tedirgin ediyor ya da kendi sesin içinde gürlüyor olabilir. Gürültü geldiğinde şimşek çoktan geçmiştir.
  question: Bağırmadan da duyulsa ne söylerdin?

- id: gokyuzu
  name: gökyüzü
  words: [gök, gök yüzü]
  weight: 1
  tone: bright
  themes: [freedom, faith]
  essence: genişlik ve sınırsız ihtimal
  tradition: Eski Türkler göğü kutsal bilirdi; bugün de dua eden eller ona doğru açılır.
  inner: Daralan bir gündemin içinden başını kaldırmak istiyor olabilirsin. Gökyüzü, her havaya yer veren geniş yanındır.
  question: En son ne zaman durup göğe baktın?
  scenes:
    - when: [kırmızı, kızıl, kararmak, siyah, yarılmak]
      reading: Yabancılaşan gök, her şeye sinen bir tedirginliği andırıyor. Bir duygu bütün manzarayı boyayabilir, ama manzara o değildir.
      themes: [threat]
      tone: dark
    - when: [mavi, masmavi, açık, berrak]
      reading: Açık gök, zihninde yer açıldığını düşündürüyor. Bu boşluğu hemen yeni bir işle doldurmasan da olur.
      themes: [peace]

- id: golge
  name: gölge
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: seninle gelen, az tanıdığın yanın
  tradition: Karagöz perdesinde dünya bir gölge oyunudur; tabirlerde gölge, bir büyüğün himayesine de yorulur.
  inner: Kendine yakıştıramadığın bir duygu peşinden geliyor olabilir. Gölge, ancak bir yerde ışık varsa düşer.
  question: Başkasında kızdığın hangi huy sana da tanıdık?

- id: hortum
  name: hortum
  weight: 3
  tone: dark
  themes: [control, change]
  essence: her şeyi yerinden kaldıran karmaşa
  tradition: Anadolu'da tozu döndüren küçük hortuma şeytan düğünü denir, içine girmekten sakınılır.
  inner: Bir konu dönüp dururken çevresindeki her şeyi içine çekiyor olabilir. Sağlam bir yere çekilip geçmesini beklemek de akıllıcadır.
  question: Hangi mesele, ilgisiz şeyleri de peşine takıyor?

- id: sis
  name: sis
  words: [sisli, puslu]
  weight: 2
  tone: neutral
  themes: [search, secret]
  essence: belirsizlik ve el yordamı
  tradition: "\"Kurt dumanlı havayı sever\" denir; tabirlerde sis, iç yüzü henüz anlaşılmayan iştir."
  inner: Uzağı göremediğin bir dönemde olabilirsin. Siste yol, yürüdükçe birkaç adım daha açılır; hepsini baştan bilmen gerekmez.
  question: Şu an görebildiğin tek adım hangisi?

- id: yildirim
  name: yıldırım
  weight: 3
  tone: dark
  themes: [change, threat]
  essence: ansızın inen sarsıcı değişim
  tradition: Eski Türkler yıldırım düşen yeri göğün dokunduğu yer sayardı; birden gelen sevdaya da yıldırım aşkı denir.
  inner: Beklemediğin bir söz ya da duygu seni olduğun yere çivilemiş olabilir. Şaşkınlığın geçmesi için kendine süre ver.
  question: Seni en son ne hazırlıksız yakaladı?

- id: gunes-tutulmasi
  name: güneş tutulması
  words: [güneş tutulmak]
  weight: 3
  tone: dark
  themes: [secret, loss]
  essence: geçici olarak örtülen güç
  tradition: Eskiden güneş tutulunca teneke çalınır, onu tutan karanlığın gürültüyle kaçırıldığına inanılırdı.
  inner: Bir kaygı ya da bir başkası, senin ışığının önüne geçmiş olabilir. Örtülen şey eksilmez.
  question: Kendini nerede gölgede kalmış hissediyorsun?

- id: ay-tutulmasi
  name: ay tutulması
  words: [ay tutulmak, kanlı ay]
  weight: 3
  tone: neutral
  themes: [secret, change]
  essence: gölgelenen sezgi
  tradition: Anadolu'da ayı ejderhanın tuttuğu söylenir, bıraksın diye davul çalınıp dua edilirdi.
  inner: Ne hissettiğini bir süredir seçemiyor olabilirsin. Aya düşen gölge dünyanındır; gündelik telaş da iç sesini böyle örter.
  question: Duygularınla arana ne girdi?

- id: gun-dogumu
  name: gün doğumu
  words: [gündoğumu, şafak, tan yeri, fecir]
  weight: 2
  tone: bright
  themes: [beginning]
  essence: uzun gecenin ardından ilk ışık
  tradition: Seher, gelenekte duaların kabul vakti bilinir; asker de kavuşmaya kalan günü şafakla sayar.
  inner: İçinde bir şey yavaş yavaş ağarıyor olabilir. Henüz her yer aydınlanmadı, ama yönleri seçebiliyorsun.
  question: Yeniden başlasan ilk neyi farklı yapardın?

- id: gun-batimi
  name: gün batımı
  words: [günbatımı, alacakaranlık, akşam kızıllığı, gün batmak, güneş batmak]
  weight: 2
  tone: neutral
  themes: [change, longing]
  essence: güzellikle kapanan bir dönem
  tradition: Ahmet Haşim'in şiirinde akşam kızıllığı hüznün rengidir; halk da gün batarken eve dönmeyi öğütler.
  inner: Sona eren bir şeye hem üzülüp hem şükrediyor olabilirsin. Bazı renkler yalnızca biterken görünür.
  question: Neye teşekkür edip onu uğurlamak istersin?

- id: sabah
  name: sabah
  weight: 1
  tone: bright
  themes: [beginning]
  essence: tazelenen niyet
  tradition: "\"Sabah ola, hayrola\" denir; rızkın erken saatte dağıtıldığına inanıldığından dükkânlar erkenden açılır."
  inner: Dünün yükünü taşımadan başlamak istiyor olabilirsin. Sabah, aynı şeylere dinlenmiş gözle bakma fırsatıdır.
  question: Güne nasıl başlamak sana iyi gelirdi?

- id: aksam
  name: akşam
  words: [akşamüstü, ikindi]
  weight: 1
  tone: neutral
  themes: [peace, belonging]
  essence: toparlanma ve eve dönüş
  tradition: "\"Evli evine, köylü köyüne\" denince oyun biter; sofra da ev halkını akşam toplar."
  inner: Günün hesabını kapatıp dinlenmeye geçmek istiyor olabilirsin. Yetişmeyenler, yaptıklarının değerini azaltmaz.
  question: Bugün için bu kadarı yeter diyebilir misin?

- id: gunduz
  name: gündüz
  words: [öğle, öğlen, güpegündüz]
  weight: 1
  tone: neutral
  themes: [exposure, worth]
  essence: her şeyin ortada olduğu vakit
  tradition: Tabirlerde gündüz geçim ve açıklıktır; önemli işe de "gündüz gözüyle" bakmak öğütlenir.
  inner: Bir konuyu süslemeden, korkuyla da büyütmeden görmeye hazır olabilirsin. Gölgelerin en kısa olduğu saat budur.
  question: Hangi meseleye gündüz gözüyle bakmak istersin?

- id: ilkbahar
  name: ilkbahar
  words: [bahar, cemre]
  weight: 2
  tone: bright
  themes: [beginning, joy]
  essence: yeniden canlanma
  tradition: Cemre önce havaya, sonra suya, en son toprağa düşer; bahar Nevruz'la ve Hıdırellez'le karşılanır.
  inner: Uzun bir durgunluğun ardından içinde kıpırtılar olabilir. Isınma sırayla olur; önce düşünce, sonra duygu, sonra adım.
  question: Senin içine ilk cemre nereden düştü?

- id: yaz-mevsimi
  name: yaz mevsimi
  words: [yaz günü, yaz sıcağı, yaz akşamı, yaz, mevsim yazdı]
  weight: 1
  tone: bright
  themes: [joy, abundance]
  essence: olgunluk ve gevşeyen günler
  tradition: "\"Yazın başı pişenin kışın aşı pişer\" denir; yaz hem hasadın hem düğünlerin mevsimidir."
  inner: Saatin gevşediği, hayatın dışarı taştığı günleri özlüyor olabilirsin. O genişliğin birazı bugüne de sığar.
  question: Çocukluğunun yazlarından neyi geri isterdin?

- id: sonbahar
  name: sonbahar
  words: [güz, hazan]
  weight: 1
  tone: neutral
  themes: [change, longing]
  essence: toplama ve bırakma vakti
  tradition: Şiirde hazan ayrılığın mevsimidir; köyde ise bağ bozumunun, kışlık hazırlığın bereketli telaşıdır.
  inner: Neyi saklayıp neyi bırakacağını ayırdığın bir dönemde olabilirsin. Hafif bir hüzün bu işin doğal eşlikçisidir.
  question: Bu dönemden yanına neyi almak istersin?

- id: kis
  name: kış
  words: [zemheri, karakış]
  weight: 1
  tone: neutral
  themes: [peace, confinement]
  essence: içe çekilip güç toplama
  tradition: Halk takviminde kışın en sert günleri zemheridir; masallar da en çok o uzun gecelerde anlatılır.
  inner: Dışarıdan hiçbir şey olmuyormuş gibi görünen bir dönemde olabilirsin. Kökler en çok böyle zamanda dinlenir.
  question: Soğuk günlerinde seni ne sıcak tutuyor?

- id: gezegen
  name: gezegen
  words: [jüpiter, satürn, venüs, merkür]
  weight: 2
  tone: neutral
  themes: [search, change]
  essence: bambaşka bir düzen ihtimali
  tradition: Eskiler yedi gezegeni yedi kat göğe yerleştirir, her birine ayrı bir huy yakıştırırdı.
  inner: Kuralları farklı bir hayatı merak ediyor ya da kendini çevrene yabancı hissediyor olabilirsin. Herkesin yörüngesi ayrıdır.
  question: Hayatın şu sıralar neyin çevresinde dönüyor?

- id: uzay
  name: uzay
  words: [kainat, uzay boşluğu]
  weight: 2
  tone: neutral
  themes: [freedom, search]
  essence: ağırlıksızlık ve uçsuz bilinmezlik
  tradition: Şeyh Galip insana "âlemin özüsün" der; gelenekte koca evren, insanın içinde de dürülüdür.
  inner: Alıştığın dayanaklardan uzaklaşmış olabilirsin. Bu boşluk hem özgürlük hem yalnızlık verir; ince bir bağ ikisini dengeler.
  question: Çok uzaklaştığında seni geri çağıran ne?

- id: meteor
  name: meteor
  words: [göktaşı, gök taşı, asteroit, meteor yağmuru, ateş topu yağmak]
  weight: 3
  tone: dark
  themes: [threat, change]
  essence: hesapta olmayan büyük etki
  tradition: Gökten düşen taşlar eskiden kutlu sayılır, demirinden dövülen kılıçlara efsaneler yakıştırılırdı.
  inner: Senin dışında gelişen bir şeyin planlarını bozmasından çekiniyor olabilirsin. Göğe giren taşların çoğu yere varmadan söner.
  question: Hangi uzak ihtimal bugününü fazla meşgul ediyor?

- id: kuyruklu-yildiz
  name: kuyruklu yıldız
  words: [kuyrukluyıldız]
  weight: 2
  tone: neutral
  themes: [change, beginning]
  essence: ömürde az rastlanan bir an
  tradition: Müneccimler kuyruklu yıldızı devir değişimine yorardı; Hüseyin Rahmi, İstanbul'daki telaşını gülerek anlatır.
  inner: Sıradan akışı bölen, nadir bir şeyin farkında olabilirsin. Onu kaçırma kaygısı, seyretmenin önüne geçmesin.
  question: Hayatında şu an bir daha aynı olmayacak ne var?

- id: samanyolu
  name: samanyolu
  words: [galaksi]
  weight: 2
  tone: bright
  themes: [belonging, faith]
  essence: büyük bir bütünün parçası olmak
  tradition: Halk, Samanyolu'nu saman çalan birinin ardında bıraktığı iz diye anlatır; ona hacılar yolu da denir.
  inner: Dağınık görünen yaşantıların uzaktan bakınca bir yol çiziyor olabilir. Bunu görmek için ışıkları biraz kısmak gerekir.
  question: Geriye bakınca hangi rastlantılar birbirine bağlanıyor?

- id: dunya
  name: dünya
  words: [yerküre, yeryüzü]
  weight: 1
  tone: neutral
  themes: [search, burden]
  essence: hayatın bütününe bakış
  tradition: Âşık Veysel dünyayı iki kapılı bir hana benzetir; tabirlerde dünya, kişinin bütün meşgalesidir.
  inner: Kendi yerini daha büyük bir resmin içinde arıyor olabilirsin. Hepsini omuzlaman gerekmez; sana düşen köşe yeter.
  question: Senin küçük dünyanda bugün ne önemli?

- id: ufuk
  name: ufuk
  words: [ufuk çizgisi]
  weight: 1
  tone: bright
  themes: [journey, beginning]
  essence: ileriye açılan bakış
  tradition: Uzağı düşünene ufku geniş denir; denizci de çiftçi de yarının havasını ufkun renginden okur.
  inner: Bugünün ötesinde bir şey hayal etmeye başlamış olabilirsin. Ufka varılmaz, ama ona yürürken çok yere varılır.
  question: Uzaklara dalınca gözünün önüne ne geliyor?

- id: kuzey-isiklari
  name: kuzey ışıkları
  words: [kutup ışıkları, aurora]
  weight: 2
  tone: bright
  themes: [joy, secret]
  essence: karanlıkta beliren hayranlık
  tradition: Kuzeyin halkları bu ışıkları göğün dansı diye anlatır; eskiler bizde ona fecr-i şimali derdi.
  inner: Açıklamaya çalışmadan hayran kalmayı özlemiş olabilirsin. En uzun gecelerin de kendine özgü renkleri vardır.
  question: Seni en son ne büyüledi?

- id: ciy
  name: çiy
  words: [çiy damlası]
  weight: 1
  tone: bright
  themes: [cleansing, beginning]
  essence: sessizce gelen tazelik
  tradition: Hıdırellez sabahı otlardan çiy toplanır; bereket olsun diye sütün onunla mayalandığı anlatılır.
  inner: Büyük bir yağmur beklerken küçük ferahlıkları gözden kaçırıyor olabilirsin. Çiy, kimse duymadan iner ve yeter.
  question: Bu sabah sana iyi gelen ufacık şey neydi?

- id: ayaz
  name: ayaz
  words: [kırağı, soğuk hava]
  weight: 1
  tone: dark
  themes: [confinement, protection]
  essence: içe işleyen soğukluk
  tradition: "\"Acı patlıcanı kırağı çalmaz\" denir; bahçıvan yine de erken açan çiçeği ayazdan sakınır."
  inner: Hevesini gösterdiğin bir anda soğuk karşılanmış olabilirsin. Bu, hevesin yanlış olduğunu değil, örtü istediğini gösterir.
  question: Taze bir fikrini kimin yanında güvenle açabilirsin?

- id: tipi
  name: tipi
  words: [kar fırtınası]
  weight: 2
  tone: dark
  themes: [search, confinement]
  essence: göz gözü görmeyen telaş
  tradition: Doğu yollarında tipiye tutulan yolcuya kapı açmak, kim olduğunu sormadan ağırlamak töredir.
  inner: Her yandan gelen küçük işler yönünü şaşırtmış olabilir. Böyle havada ilerlemekten önce durup ısınmak gelir.
  question: Hangi kararı ortalık durulana kadar bekletebilirsin?

- id: kum-firtinasi
  name: kum fırtınası
  words: [toz fırtınası, toz bulutu]
  weight: 2
  tone: dark
  themes: [search, conflict]
  essence: izleri silen karışıklık
  tradition: Kervancılar kum fırtınasında develeri çöktürür, yüzlerini örtüp geçmesini beklerdi.
  inner: Havada uçuşan sözler neyin doğru olduğunu görmeni zorlaştırıyor olabilir. Toz inmeden yön seçmek zorunda değilsin.
  question: Kimsenin fikrini duymasan sen ne düşünürdün?

- id: kardan-adam
  name: kardan adam
  words: [kardanadam]
  weight: 2
  tone: bright
  themes: [joy, longing]
  essence: geçici olduğunu bile bile sevinmek
  tradition: İlk karda mahallenin çocukları kardan adam yapar; gözü kömürden, burnu havuçtan, atkısı evden gelir.
  inner: Kalıcı olmayacak diye uzak durduğun bir güzellik olabilir. Bazı şeyler yalnızca yaparken duyulan sevinç içindir.
  question: Sonucunu düşünmeden neyle oyalanmak istersin?

- id: kara-delik
  name: kara delik
  words: [karadelik]
  weight: 2
  tone: dark
  themes: [loss, burden]
  essence: her şeyi yutan boşluk
  tradition: Eski tabirlerde yoktur; bugün ne verilse dolmayan şeyleri anlatmak için dilimize yerleşmiştir.
  inner: Vaktini ve dikkatini çeken, karşılığında pek bir şey vermeyen bir konu olabilir. Mesafe arttıkça çekimi azalır.
  question: Neyden biraz uzak durunca kendine geliyorsun?

- id: sicak-hava
  name: sıcak hava
  words: [kavurucu sıcak, bunaltıcı sıcak]
  weight: 1
  tone: dark
  themes: [burden]
  essence: bunaltan, ağırlaştıran baskı
  tradition: Yazın en kızgın günlerine eyyam-ı bahur denir; eskiler o günlerde işi sabah serinine bırakırdı.
  inner: Çevrendeki beklentiler havayı ağırlaştırmış olabilir. Böyle zamanda yavaşlamak tembellik değil, kendini korumaktır.
  question: Seni ne serinletir?

- id: gok-kapisi
  name: gök kapısı
  words: [gök yarılmak, gök açılmak]
  weight: 2
  tone: neutral
  themes: [faith, beginning]
  essence: dileğe açılan eşik
  tradition: Halk inanışında kimi kutlu gecelerde gök kapıları açılır, o anı gören dileğini söyler.
  inner: Duyulmasını çok istediğin bir dileğin olabilir. Onu açık bir cümleye dökmek, önce sana ne istediğini gösterir.
  question: Tek bir dilek hakkın olsa ne derdin?

- id: yildiz-kaymasi
  name: yıldız kayması
  words: [yıldız kaymak, kayan yıldız]
  weight: 2
  tone: bright
  themes: [longing, beginning]
  essence: bir an parlayıp geçen dilek
  tradition: Yıldız kayınca dilek tutulur ve kimseye söylenmez.
  inner: Kısa süren bir güzelliği kaçırmak istemiyor olabilirsin. Aklına ilk gelen dilek, gönlünün sırasını ele verir.
  question: Tek bir dilek hakkın olsa ne derdin?
