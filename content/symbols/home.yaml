- id: ev
  name: ev
  words: [hane, müstakil ev, bahçeli ev]
  weight: 2
  tone: neutral
  themes: [belonging, protection]
  essence: insanın kendi iç dünyası
  tradition: Tabirciler evi kişinin dünyası sayar; genişliğini gönül ferahlığına, darlığını iç sıkıntısına yorar.
  inner: Ev çoğu zaman sensin; herkese açtığın odaların da var, kapısını yalnız senin bildiklerin de.
  question: Bugünlerde kendini en çok nerede evinde hissediyorsun?
  scenes:
    - when: [yanmak, yangın, alev, tutuşmak]
      reading: Evin yanması, en yakın çevrende harareti yükselen bir meseleyi düşündürüyor. İlk neyi kurtarmak istediğin, neye kıymet verdiğini söyler.
      themes: [threat, change]
      tone: dark
    - when: [yıkılmak, çökmek, yıkık, harap, çatlamak]
      reading: Yıkılan ev, güvendiğin bir düzenin sarsıldığı duygusunu taşır. Böyle zamanlarda hangi dayanağının yerinde durduğuna bakmak iyi gelir.
      themes: [loss, change]
      tone: dark
    - when: [damlamak, su akmak, su sızmak]
      reading: Su alan ev, küçük küçük içeri işleyen bir kaygıyı andırıyor. Her damlaya kap koymak yerine kaynağını aramak isteyebilirsin.
      themes: [burden]
      tone: dark
    - when: [dağınık, kirli, pis, dağılmak]
      reading: Evin dağınıklığı, zihninde yerini bulamamış işlere benziyor. Hepsini birden değil, tek bir köşeyi toplamak da ferahlatır.
      themes: [burden]
    - when: [büyük, kocaman, geniş, ferah]
      reading: Ferah bir ev, içinde sandığından daha çok yer olduğunu hatırlatıyor; isteklerini küçültmeden de hayatına sığabilirsin.
      themes: [freedom]
      tone: bright

- id: eski-ev
  name: eski ev
  words: [çocukluk evi, baba evi, baba ocağı, doğduğum ev, büyüdüğüm ev, çocukluğumun geçtiği ev]
  weight: 3
  tone: neutral
  themes: [longing, belonging]
  essence: seni sen yapan geçmiş
  tradition: Baba ocağı bizde kök demektir; rüyada eski eve dönmek sıla özlemine yorulur.
  inner: İnsan bir evden taşınır da o ev insandan kolay taşınmaz. Bugünkü bir duygun, o yıllardan tanıdık geliyor olabilir.
  question: O evdeki hâlinden bugüne neyi getirmek isterdin?
  scenes:
    - when: [yıkılmak, yıkık, harap, harabe, yanmak]
      reading: Eski evin harap hâli, bir dönemin geride kaldığını içine sindirmeye çalıştığını düşündürüyor. Orada öğrendiklerin ise hâlâ seninle.
      themes: [loss, longing]
      tone: dark
    - when: [boş, bomboş, ıssız, sessiz]
      reading: Boşalmış eski ev, duvarlardan çok içindeki sesleri özlediğini anlatır. Özlemek, orada yaşananlara verdiğin değerin bir işaretidir.
      themes: [longing]
    - when: [dönmek, taşınmak, dolaşmak, gezmek]
      reading: Eski eve yeniden adım atmak, orada yarım kalmış bir duyguya bugünkü aklınla bakma isteğini gösteriyor.
      themes: [longing, search]

- id: yeni-ev
  name: yeni ev
  words: [yeni daire, ev almak, ev satın almak]
  weight: 3
  tone: bright
  themes: [beginning, change]
  essence: kendine yeni bir düzen kurma
  tradition: Yeni ev tabirde ferahlığa yorulur; Anadolu'da içine eşyadan önce ekmek ve tuz sokulur.
  inner: Değişen hâline uygun bir yer arıyorsun sanki. Henüz alışmadığın ama sana ait olmasını istediğin bir düzen var.
  question: Hayatını baştan döşeseydin neyi kapıdan içeri sokmazdın?
  scenes:
    - when: [boş, bomboş, eşyasız]
      reading: Eşyasız yeni ev, henüz kimsenin şekil vermediği bir başlangıçtır. Neyin nereye konacağını seçmek için acele etmen gerekmiyor.
    - when: [küçük, dar, karanlık, beğenmemek, kirli]
      reading: Yeni evin içine sinmemesi, bir değişikliğin umduğun rahatlığı verip vermediğini tarttığını düşündürüyor. Tereddüdüne de kulak ver.
      themes: [change, search]
      tone: neutral
    - when: [büyük, geniş, ferah, güzel, manzaralı]
      reading: Gönlüne göre bir yeni ev, kendine daha iyisini yakıştırmaya başladığını anlatıyor. Bu isteğin için kimseden özür dilemen gerekmez.
      themes: [beginning, worth]

- id: kapi
  name: kapı
  words: [dış kapı, sokak kapısı, kapı kolu]
  weight: 2
  tone: neutral
  themes: [change, search]
  essence: içeriyle dışarı arasındaki karar
  tradition: Tabirde kapı evin büyüğünü temsil eder; halk ise bir kapıyı kapayanın başkasını açtığını söyler.
  inner: Kapı hem davet hem sınırdır. Hayatına kimi, neyi alacağını ve neyi dışarıda bırakacağını sana sorar.
  question: Hangi kapının önünde gereğinden uzun bekledin?
  scenes:
    - when: [kilitli, açılmamak, açamamak, kapalı, kilitlenmek, açmamak]
      reading: Açılmayan kapı, emek verdiğin hâlde yol alamadığın bir konuyu andırıyor. Daha çok zorlamadan önce başka bir giriş aramaya değer.
      themes: [confinement]
      tone: dark
    - when: [zorlamak, kırmak, kırılmak, kapanmamak, kapatamamak, yumruklamak]
      reading: Seni korumaya yetmeyen kapı, sınırlarının zorlandığı duygusunu taşır. Hayır demek istediğin bir yer varsa o isteği ciddiye al.
      themes: [threat, protection]
      tone: dark
    - when: [çalmak, çalınmak, tıklatmak, vurmak]
      reading: Kapının çalınması, karşılık bekleyen bir çağrıdır. İçinde bir süredir sesini duyurmaya çalışan bir istek olabilir.
      themes: [voice]
    - when: [açık, açılmak, açmak, aralık]
      reading: Açılan kapı, bir şeye şans vermeye hazırlandığını düşündürüyor. Eşikten bakmak da bir adımdır, hemen içeri dalman gerekmez.
      themes: [beginning]
      tone: bright

- id: merdiven
  name: merdiven
  words: [basamak, yürüyen merdiven, yangın merdiveni]
  weight: 2
  tone: neutral
  themes: [journey, trial]
  essence: basamak basamak alınan yol
  tradition: Eskiler merdiveni mertebeye yorar; atasözü de merdivenin ayak ayak çıkıldığını hatırlatır.
  inner: İki hâl arasında bir yerdesin. Merdiven, değişimin tek sıçrayışla değil, küçük ve birbirine benzeyen adımlarla geldiğini anlatır.
  question: Şu an önündeki tek basamak hangisi?
  scenes:
    - when: [düşmek, yuvarlanmak, kaymak, kırık, çökmek]
      reading: Merdivende ayağının boşa gelmesi, vardığın yeri koruyamama kaygısını yansıtır. Tırabzana tutunur gibi destek istemekte ayıp yok.
      themes: [control]
      tone: dark
    - when: [bitmemek, sonsuz, çıkamamak, dik, yorulmak, bitmek bilmemek]
      reading: Seni zorlayan basamaklar, karşılığını henüz göremediğin bir çabayı andırıyor. Sahanlıkta soluklanmak da çıkışın bir parçasıdır.
      themes: [burden, trial]
    - when: [inmek, aşağı]
      reading: Merdivenden inmek her zaman gerilemek değildir; bazen bir meselenin köküne, ayağının yere bastığı noktaya dönmek istersin.
      themes: [secret, search]
    - when: [çıkmak, tırmanmak, yukarı]
      reading: Basamakları çıkman, kendi gücünle yol aldığını gösteriyor. Arada dönüp ne kadar yükseldiğine bakmayı unutma.
      themes: [journey, worth]
      tone: bright

- id: yatak
  name: yatak
  words: [döşek, karyola, yer yatağı, ranza]
  weight: 1
  tone: neutral
  themes: [peace, love]
  essence: en korunmasız hâlinle dinlenme
  tradition: Tabir kitapları yatağı rahata ve hayat arkadaşına yorar; yumuşağını huzurlu bir geçim sayar.
  inner: Yatak, güçlü görünmek zorunda olmadığın yerdir. Dinlenmeye ya da yanında kendini bırakabileceğin bir yakınlığa ihtiyacını anlatır.
  question: Gün bitince yatağa seninle birlikte hangi düşünce giriyor?
  scenes:
    - when: [kalkamamak, kıpırdayamamak, yapışmak]
      reading: Yataktan kalkamamak, isteğinle gücünün aynı hızda gitmediği günleri hatırlatır. Kendine tembel demeden önce ne kadar yorulduğuna bak.
      themes: [burden, confinement]
      tone: dark
    - when: [dağınık, kirli, ıslak, kırık, kırılmak]
      reading: Rahatı kaçmış bir yatak, gündüzün dertlerinin dinlendiğin yere kadar sokulduğunu düşündürüyor. Orası yalnızca sana kalmayı hak ediyor.
      themes: [burden]
    - when: [temiz, yumuşak, beyaz, sermek, toplamak]
      reading: Özenli bir yatak, kendine şefkatle yer açma isteğidir. Dinlenmek için önce bütün işleri bitirmiş olman gerekmiyor.
      themes: [peace]
      tone: bright

- id: pencere
  name: pencere
  words: [pencere kenarı, pervaz]
  weight: 2
  tone: neutral
  themes: [search, freedom]
  essence: dünyaya baktığın açı
  tradition: Pencere tabirde haber ve ferahlıktır; türkülerde gurbettekinin yolu hep onun önünde gözlenir.
  inner: Güvenli yerinden ayrılmadan dışarıyı yokluyorsun. Pencere, seyretmekle hayata karışmak arasındaki o ince mesafeyi gösterir.
  question: Uzaktan izlediğin neye katılmak isterdin?
  scenes:
    - when: [kırılmak, kırık, kırmak, patlamak]
      reading: Kırık pencere, dışarının sözünün ve gürültüsünün içeri fazla dolduğunu düşündürüyor. Kendine biraz siper istemen çok doğal.
      themes: [threat, exposure]
      tone: dark
    - when: [kapalı, açılmamak, açamamak, kapatmak]
      reading: Kapalı pencere, görebildiğin ama dokunamadığın bir hayatı andırır. Seni koruyan şey biraz da havasız bırakıyor olabilir.
      themes: [confinement]
    - when: [açmak, açık, açılmak]
      reading: Açık pencere, aynı düşüncelerle ağırlaşmış bir odaya giren taze havadır. Başka bir fikri duymaya hazır gibisin.
      themes: [freedom]
      tone: bright

- id: sandalye
  name: sandalye
  words: [iskemle, tabure]
  weight: 1
  tone: neutral
  themes: [worth, belonging]
  essence: insanlar arasındaki yerin
  tradition: Oturulan yer tabirde mevki sayılır; gelene iskemle çekmek de onu meclise kabul etmektir.
  inner: Sandalye tek kişilik bir yerdir. Ailede, işte ya da dost meclisinde sana ayrılan yeri düşündürür.
  question: Nerede hâlâ ucuna ilişerek oturuyorsun?
  scenes:
    - when: [boş]
      reading: Boş sandalye, yokluğu hissedilen birini ya da oturmaya çekindiğin bir yeri hatırlatır. Gözünün ona takılması boşuna değil.
      themes: [longing]
    - when: [kırık, kırılmak, sallanmak, düşmek, devrilmek]
      reading: Seni taşımayan sandalye, bulunduğun yere tam güvenemediğini düşündürüyor. Ağırlığını vermeden önce yoklamak hakkın.
      themes: [control]
      tone: dark
    - when: [oturmak, yerleşmek]
      reading: Sandalyeye oturmak, koşturmayı kesip yerini almaktır. Bir konuda ayakta beklemekten yorulmuş, artık yerleşmek istiyor olabilirsin.
      themes: [peace]

- id: asansor
  name: asansör
  weight: 3
  tone: neutral
  themes: [control, change]
  essence: elinde olmayan iniş çıkışlar
  tradition: Eski kitaplar asansörü bilmez; bugün merdivenin zahmetsiz ve hızlı hâli gibi, mevki değişimine yorulur.
  inner: Düğmeye sen basarsın ama gerisi elinde değildir. Hızını kendin belirleyemediğin bir geçişin duygusunu taşır.
  question: Hangi konuda sonucu beklemekten başka yapacak şeyin kalmadı?
  scenes:
    - when: [düşmek, kopmak, çakılmak]
      reading: Düşen asansör, işlerin bir anda elinden kayması korkusunu anlatır. Bu bir haber değil, biriken gerginliğin uykudaki sesidir.
      themes: [control, threat]
      tone: dark
    - when: [kalmak, sıkışmak, bozulmak, mahsur, açılmamak]
      reading: İki kat arasında kalmak, eskisinden çıkıp yenisine varamadığın bir bekleyişe benziyor. Böyle yerlerde ses vermek işe yarar.
      themes: [confinement]
      tone: dark
    - when: [durmamak, yan gitmek, hızlanmak]
      reading: İstediğin katta durmayan asansör, hızını senin belirlemediğin bir gidişatı andırıyor. Nerede inmek istediğini bilmek de bir başlangıçtır.
      themes: [control]
      tone: dark
    - when: [çıkmak, yükselmek, yukarı]
      reading: Yükselen asansör, hızlı gelişen bir şeyin hem hevesini hem baş dönmesini taşır. Alışmak için kendine zaman tanı.
      themes: [change, worth]

- id: balkon
  name: balkon
  words: [teras, veranda]
  weight: 2
  tone: neutral
  themes: [freedom, exposure]
  essence: evden çıkmadan alınan nefes
  tradition: Eski evlerin cumbası gibi balkon da sokağa açılan göz sayılır, haberle ve ferahlıkla anılır.
  inner: Ne tam içeridesin ne dışarıda. Bağlarını koparmadan kendine küçük bir nefes payı aradığını düşündürüyor.
  question: Gününün hangi on dakikası yalnızca sana ait?
  scenes:
    - when: [düşmek, çökmek, yıkılmak, sarkmak, korkuluksuz]
      reading: Balkonda boşlukla yüz yüze gelmek, bir konuda fazla açıkta kaldığın hissini yansıtır. Tutunacak bir korkuluk istemen yerinde.
      themes: [control, threat]
      tone: dark
    - when: [bakmak, izlemek, seyretmek]
      reading: Balkondan bakmak, olup bitene biraz yukarıdan ve karışmadan göz atmaktır. Bu mesafe, içindeyken seçemediğin şeyi gösterebilir.
      themes: [search]
    - when: [oturmak, çay, kahve, çiçek]
      reading: Balkonda geçen sakin bir an, büyük kaçışlardan çok küçük keyiflerle dinlendiğini hatırlatıyor. Onlara gününde yer aç.
      themes: [peace]
      tone: bright

- id: bodrum
  name: bodrum
  words: [bodrum katı, mahzen]
  weight: 2
  tone: dark
  themes: [secret]
  essence: aşağıya kaldırılmış duygular
  tradition: Mahzen tabirde sır yeridir; evin erzakı da göze görünmesi istenmeyeni de orada saklanır.
  inner: Atmaya kıyamadığın ama göz önünde de istemediğin şeyler içinde bir yerde duruyor. Bodrum o sessiz katı temsil eder.
  question: Sonra bakarım diye kaldırdığın hangi duygu hâlâ bekliyor?
  scenes:
    - when: [kilitli, kilitlenmek, çıkamamak, kapatılmak]
      reading: Bodrumun geçit vermemesi, eski bir meselenin içinde düğümlü durduğunu düşündürüyor. Onu tek başına çözmek zorunda değilsin.
      themes: [confinement]
    - when: [karanlık, korkmak, ses]
      reading: Bodrumun ürkütücülüğü çoğu zaman içini seçememekten gelir. Adını koyduğun bir kaygı, karanlıkta durduğundan daha küçük görünür.
      themes: [secret, threat]
    - when: [inmek, girmek, bulmak]
      reading: Bodruma inmek cesaret ister; kendinde pek uğramadığın bir yeri tanımaya hazırlandığını gösteriyor olabilir.
      themes: [secret, search]
      tone: neutral

- id: cati
  name: çatı
  words: [dam, kiremit]
  weight: 2
  tone: neutral
  themes: [protection]
  essence: başının üstündeki güvence
  tradition: Aynı çatı altında olmak aile demektir; tabirde de dam, evi kollayan kişiye yorulur.
  inner: Seni dışarının sertliğinden neyin koruduğunu yokluyorsun. Belki de uzun zamandır başkalarına çatı olan sensin.
  question: Sen herkesi kollarken seni kim kolluyor?
  scenes:
    - when: [akmak, damlamak, delik, çökmek, uçmak]
      reading: Hasar almış çatı, dışarıda tutmaya çalıştığın bir derdin içeri sızdığını düşündürüyor. Altına kova koymak yormaya başlamış olabilir.
      themes: [threat, burden]
      tone: dark
    - when: [düşmek, atlamak, kaymak]
      reading: Çatının kenarındaki boşluk, hata payının azaldığını hissettiğin bir durumu andırır. Ayağını sağlam basacağın bir yere ihtiyacın var.
      themes: [control]
      tone: dark
    - when: [çıkmak, oturmak, yürümek]
      reading: Çatıya çıkmak, ev içi telaşın üstüne yükselip hayatına bütünüyle bakma isteğidir. Oradan bazı dertler daha küçük görünür.
      themes: [freedom]
      tone: bright

- id: masa
  name: masa
  words: [sehpa, yemek masası]
  weight: 1
  tone: neutral
  themes: [belonging, voice]
  essence: bir araya gelip konuşma
  tradition: Sofranın yerini alan masa, onun gibi birliğe yorulur; dilimizde meseleler de masaya yatırılır.
  inner: Masa, insanların yüz yüze geldiği yerdir. Ortaya konup sakince konuşulmayı bekleyen bir konuyu hatırlatıyor olabilir.
  question: Kiminle karşılıklı oturup uzun uzun konuşmak isterdin?
  scenes:
    - when: [boş, bomboş]
      reading: Boş masa, paylaşmayı özlediğin bir şeyi düşündürüyor. Üstüne ilk tabağı koyan sen de olabilirsin.
      themes: [longing]
    - when: [kırılmak, devrilmek, kırık, devirmek]
      reading: Dengesi bozulan masa, ortak bir zeminin sarsıldığı duygusunu verir. Kimin hangi ucundan tuttuğuna bakmaya değer.
      themes: [conflict]
      tone: dark
    - when: [hazırlamak, kurmak, donatmak, dolu]
      reading: Donatılmış masa, emeğini sevdiklerinle bölüşme isteğini anlatır. Hazırlarken kendine de bir yer ayırmayı unutma.
      themes: [abundance, belonging]
      tone: bright

- id: ayna
  name: ayna
  words: [boy aynası]
  weight: 2
  tone: neutral
  themes: [worth, secret]
  essence: kendinle göz göze gelme
  tradition: Tasavvufta gönül, pası silindikçe hakikati gösteren bir aynadır; dost da dostun aynası sayılır.
  inner: Bir senin gördüğün sen var, bir de başkalarının gördüğü. Ayna, yargılamadan bakmaya çağırır.
  question: Kendine sevdiğin birine bakar gibi baksan ne görürdün?
  scenes:
    - when: [kırılmak, kırık, çatlamak, çatlak, kırmak]
      reading: Kırık ayna uğursuzluk diye korkutur ama rüyada çoğu kez sana artık uymayan bir görüntünün dağılmasını anlatır.
      themes: [change, worth]
      tone: dark
    - when: [başka, farklı, tanıyamamak, görememek, yabancı, aynadaki ben]
      reading: Aynada bildiğin yüzü bulamamak, içten içe değiştiğini ve bu yeni hâlinle henüz tanışmadığını düşündürüyor.
      themes: [change, search]
    - when: [buğulu, kirli, bulanık, silmek]
      reading: Puslu ayna, başkalarının sözleri arasında kendini seçemediğin günlere benzer. Bulanık olan sen değilsin, aradaki camdır.
      themes: [search]

- id: banyo
  name: banyo
  words: [duşakabin, küvet]
  weight: 2
  tone: neutral
  themes: [cleansing]
  essence: günün yükünden arınma
  tradition: Yıkanılan yer tabirde kederden sıyrılmaya yorulur; çıkana sıhhatler olsun denmesi de bir ferahlık dileğidir.
  inner: Kapıyı kapatıp kimseye cevap vermeden kalabilmek de bir ihtiyaçtır. Banyo, üstüne sinenleri bırakmanın yeridir.
  question: Bugünün hangi izini suyla birlikte akıtmak isterdin?
  scenes:
    - when: [kirli, pis, tıkanmak, taşmak]
      reading: Arınacağın yerin kirlenmesi, seni rahatlatan şeylerin bile yorucu hâle geldiğini düşündürüyor. Kendine yeni bir soluklanma yolu arayabilirsin.
      themes: [burden]
      tone: dark
    - when: [kapısız, kilitlenmemek, izlemek, gözetlemek]
      reading: Banyoda rahat bırakılmamak, mahremiyetine yeterince saygı görmediğin hissini taşır. Yalnız kalmak istemek kimseyi sevmemek değildir.
      themes: [exposure]
      tone: dark
    - when: [temiz, temizlemek, sıcak, köpük]
      reading: Tertemiz, sıcacık bir banyo, kendine bakma isteğinin uyandığını anlatır. Bu özeni ertelememek sana iyi gelir.
      themes: [cleansing, peace]
      tone: bright

- id: mutfak
  name: mutfak
  words: [mutfak tezgahı]
  weight: 2
  tone: bright
  themes: [care, abundance]
  essence: emeğin sevgiye dönüştüğü yer
  tradition: Mutfak evin bereket köşesi bilinir; Mevlevilikte derviş de olgunlaşmaya matbahta hizmet ederek başlar.
  inner: İçinde yavaş yavaş pişen bir şey var gibi. Mutfak, başkalarını beslerken kendi payını ayırıp ayırmadığını da sorar.
  question: Bugünlerde seni ne doyuruyor?
  scenes:
    - when: [dağınık, kirli, pis, bulaşık yığılmak]
      reading: Dağılmış mutfak, hiç bitmeyen ve pek fark edilmeyen emeği anlatır. Yükün bir ucunu başkasına vermeyi düşünebilirsin.
      themes: [burden]
      tone: dark
    - when: [boş, bomboş, soğuk]
      reading: Boş mutfak, verecek şeyinin azaldığı hissine benziyor. Biraz da başkasının sofrasında ağırlanmaya ihtiyacın olabilir.
      themes: [care, loss]
      tone: neutral
    - when: [pişirmek, hazırlamak, kokmak]
      reading: Mutfakta bir şeyler hazırlanması, elindekilerden iyi bir şey çıkarma gücünü hatırlatıyor. Kıvamını bulması için ona vakit tanı.
      themes: [care, joy]

- id: oda
  name: oda
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: içindeki ayrı bir köşe
  tradition: Tabirciler evin her odasını hayatın ayrı bir hâli sayar; masallarda kırkıncı oda hep sır saklar.
  inner: Her oda, kişiliğinin başka bir yanına benzer. Dikkatin bugünlerde hayatının tek bir bölümünde toplanmış olabilir.
  question: Yalnız sana ait bir odan olsa içine ilk neyi koyardın?
  scenes:
    - when: [gizli, bilmemek, keşfetmek, yeni, görmediğim, fark etmemek]
      reading: Varlığından habersiz olduğun oda, henüz kullanmadığın bir yeteneği ya da isteği düşündürüyor. İçinde sandığından fazlası var.
      themes: [secret, beginning]
      tone: bright
    - when: [çıkamamak, dar, daralmak, penceresiz, kapı kilitlenmek]
      reading: Seni sıkıştıran oda, seçeneklerinin azaldığını hissettiğin bir durumu andırıyor. Küçük bir aralık bile havayı değiştirebilir.
      themes: [confinement]
      tone: dark
    - when: [boş, bomboş]
      reading: Boş oda, birinden ya da bir uğraştan geriye kalan yerdir. Onu hemen doldurman gerekmez; boşluk da dinlendirir.
      themes: [longing]

- id: tuvalet
  name: tuvalet
  words: [hela, klozet, wc, abdesthane]
  weight: 2
  tone: neutral
  themes: [cleansing, exposure]
  essence: içte tutulanı bırakma ihtiyacı
  tradition: Tabirde hela, insanın sıkıntısını bırakıp çıktığı yerdir; bu yüzden çoğunlukla ferahlığa yorulur.
  inner: Koşturan insan en sade ihtiyaçlarını bile sıraya koyar. Tuvalet, içinde tuttuğunu kimseye hesap vermeden bırakma isteğini anlatır.
  question: Ayıp olmasın diye neyi içinde tutuyorsun?
  scenes:
    - when: [bulamamak, aramak, sıra, dolu]
      reading: Uygun bir tuvalet bulamamak, herkese yetişirken kendi ihtiyacına yer ve vakit kalmadığını düşündürüyor.
      themes: [search, burden]
    - when: [kapısız, açık, kapısı yok, kapı kapanmamak, herkes görmek]
      reading: Mahremiyeti olmayan tuvalet, özel kalmasını istediğin şeylerin fazla göz önünde olduğu duygusunu taşır. Sınır çizmek hakkın.
      themes: [exposure]
      tone: dark
    - when: [kirli, pis, taşmak, tıkanmak, tıkalı]
      reading: Kullanılmaz hâldeki tuvalet, içini dökecek temiz ve güvenli bir yer bulamadığını anlatıyor olabilir. Biriken şey yorar.
      themes: [burden, cleansing]
      tone: dark

- id: duvar
  name: duvar
  words: [duvar kağıdı, sıva]
  weight: 2
  tone: neutral
  themes: [confinement, protection]
  essence: hem koruyan hem ayıran sınır
  tradition: Sağlam duvar tabirde sırt dayanacak kimsedir; Kehf kıssasında ise altında yetimlerin hazinesini saklar.
  inner: Bir zamanlar korunmak için ördüğün şey bugün aranıza giriyor da olabilir, sana dayanak oluyor da. Duvar bunu yoklatır.
  question: Hangi sınırın seni koruyor, hangisi yalnız bırakıyor?
  scenes:
    - when: [yıkılmak, çökmek, yıkmak, devrilmek]
      reading: Yıkılan duvar insanı hem açıkta bırakır hem önünü açar. Alıştığın bir savunma artık işini görmüyor olabilir.
      themes: [change]
    - when: [çatlak, çatlamak, rutubet, dökülmek]
      reading: Duvardaki yıpranma, küçük diye geçiştirdiğin bir kırgınlığı hatırlatıyor. Üstünü boyamadan önce nereden geldiğine bakmak iyi olur.
      themes: [trust]
      tone: dark
    - when: [tırmanmak, aşmak, atlamak, yüksek]
      reading: Aşılmayı bekleyen duvar, gözünde büyüyen bir engeldir. Onu ölçüp biçmen, vazgeçmediğini gösteriyor.
      themes: [trial]

- id: hali
  name: halı
  words: [kilim]
  weight: 2
  tone: bright
  themes: [belonging, peace]
  essence: ilmek ilmek kurulan düzen
  tradition: Serili halı tabirde geniş ömürdür; Anadolu'da dokuyan, söyleyemediğini kilimin motifine işler.
  inner: Ayağının altındaki rahatlık, küçük emeklerin üst üste gelmesiyle oluştu. Halı, hayatının ancak uzaktan seçilen desenine bakmaya çağırır.
  question: Her gün yaptığın hangi küçük şey hayatını güzelleştiriyor?
  scenes:
    - when: [yıkamak, silmek, silkelemek, süpürmek]
      reading: Halı temizlemek, altına süpürülmüş ne varsa havalandırma isteğidir. Yorucu ama sonunda bütün evi ferahlatan bir iştir bu.
      themes: [cleansing]
    - when: [kirli, leke, yırtık, yanmak]
      reading: Halıdaki iz, özenle kurduğun düzende gözüne batan bir şeyi andırıyor. Tek bir kusur bütün deseni silmez.
      themes: [exposure]
      tone: neutral
    - when: [sermek, yeni, dokumak, satın almak]
      reading: Yere serilen halı, bir yeri benimsemenin ilk işaretidir. Bulunduğun hayata biraz daha yerleşmek istiyor olabilirsin.
      themes: [beginning, belonging]

- id: yatak-odasi
  name: yatak odası
  weight: 2
  tone: neutral
  themes: [secret, love]
  essence: en mahrem alanın
  tradition: Eski evlerde yatılan oda misafire açılmazdı; tabirde de kişinin sırrına ve iç huzuruna yorulur.
  inner: Kimseye göstermediğin hâlinle ilgili bir rüya bu. Yakınlık, dinlenme ve rahat bırakılma ihtiyaçların aynı odada buluşur.
  question: En özel alanına kimin, neyin girmesini istemiyorsun?

- id: salon
  name: salon
  words: [oturma odası, misafir odası]
  weight: 1
  tone: neutral
  themes: [belonging, exposure]
  essence: başkalarına açtığın yüzün
  tradition: Eski evlerde misafir odası kapalı tutulur, en iyi eşya gelenin hatırına saklanırdı.
  inner: Hayatının herkese gösterdiğin, derli toplu tuttuğun bölümünü anlatır. En güzel köşenin tadını kendin de çıkarabilirsin.
  question: Misafire sakladığın hangi özeni kendine gösterebilirsin?

- id: cocuk-odasi
  name: çocuk odası
  words: [bebek odası]
  weight: 2
  tone: bright
  themes: [care, longing]
  essence: içindeki küçüğe ayrılan yer
  tradition: Çocuğun yattığı köşe nazarlıkla ve ninniyle korunur, evin en çok sakınılan yeri bilinirdi.
  inner: Bu oda, korunmak, oynamak ve büyümek isteyen bir şeye ayırdığın yerdir. Bu, kendi çocuk yanın da olabilir.
  question: Küçükken seni ne avuturdu?

- id: koridor
  name: koridor
  words: [hol, antre]
  weight: 1
  tone: neutral
  themes: [change, search]
  essence: iki hâl arasındaki geçit
  tradition: Eski evlerin sofası bütün odaları birbirine bağlardı; geçitler tabirde ara dönemlere yorulur.
  inner: Bir yerden çıkmış ama henüz başka bir yere girmemiş gibisin. Koridorda yaşanmaz, yine de oradan geçmeden varılmaz.
  question: Bu ara dönemde sana ne eşlik etsin istersin?
  scenes:
    - when: [uzun, bitmemek, karanlık, sonsuz]
      reading: Sonu seçilmeyen koridor, uzadıkça yoran bir belirsizliği andırıyor. Yanından geçtiğin kapılardan birini denemeyi düşünebilirsin.
      themes: [search, confinement]
      tone: dark

- id: tavan-arasi
  name: tavan arası
  words: [çatı katı, çatı arası, tavanarası]
  weight: 2
  tone: neutral
  themes: [longing, secret]
  essence: tozlanmış hatıralar
  tradition: Evin eskisi atılmaz, tavan arasına kaldırılırdı; orası ailenin yazılmamış tarihi gibidir.
  inner: Zihninin az uğradığın bir köşesinde eski hayaller duruyor. Bazısı küçülmüştür, bazısı tam bugünün bedenine göredir.
  question: Rafa kaldırdığın hangi hayalin tozunu almak istersin?

- id: tavan
  name: tavan
  weight: 1
  tone: neutral
  themes: [confinement, protection]
  essence: yükselebileceğini sandığın sınır
  tradition: Tabirde tavan evi ayakta tutan büyüğe yorulur; eski ustalar göbeğine gökyüzünü andıran süsler işlerdi.
  inner: Seni örten şey, ne kadar doğrulabileceğini de belirler. Tavan, kendine koyduğun üst sınırı düşündürür.
  question: Bu kadarı bana yeter derken sahiden öyle mi hissediyorsun?
  scenes:
    - when: [çökmek, akmak, damlamak, çatlamak]
      reading: Tavandan gelen hasar, üstünde biriken baskının artık görmezden gelinemediğini düşündürüyor. Yükü paylaşmak iyi gelebilir.
      themes: [burden, threat]
      tone: dark

- id: zemin
  name: zemin
  words: [döşeme, parke, fayans]
  weight: 1
  tone: neutral
  themes: [trust, protection]
  essence: ayağını bastığın dayanak
  tradition: Ayağı yere sağlam basmak bizde olgunluk övgüsüdür; tabirde evin tabanı düzenin temeli sayılır.
  inner: Hiç düşünmeden güvendiğin şeylere dikkatin kaymış olabilir. İnsan zemini en çok, sağlamlığını merak ettiğinde fark eder.
  question: Hayatında neye gözün kapalı basabiliyorsun?

- id: esik
  name: eşik
  words: [kapı eşiği]
  weight: 2
  tone: neutral
  themes: [change]
  essence: bir adım kala duraklama
  tradition: Anadolu'da eşiğe basılmaz, oturulmaz; derviş de dergâhın eşiğini saygıyla selamlayıp geçer.
  inner: Eşikte insan ne içeride sayılır ne dışarıda. Küçük bir adımın büyük anlam taşıması seni yavaşlatıyor.
  question: Neyin eşiğinde duruyorsun?

- id: avlu
  name: avlu
  words: [iç avlu]
  weight: 1
  tone: bright
  themes: [belonging, peace]
  essence: korunaklı bir açıklık
  tradition: Anadolu'nun birçok yerinde avluya hayat denir; ekmek orada pişer, çocuk orada büyür.
  inner: Hem göğü görmek hem sakınılmak istiyorsun sanki. Avlu, yakınlarının arasında serbestçe var olabildiğin hâli anlatır.
  question: Kimlerin yanında hem özgür hem güvendesin?

- id: kiler
  name: kiler
  words: [erzak dolabı]
  weight: 1
  tone: bright
  themes: [abundance, protection]
  essence: zor güne ayrılmış güç
  tradition: Kışlığı yazdan dizilmiş kiler, evin tedbirini ve bereketini gösterir; anahtarı evin büyüğünde dururdu.
  inner: İyi günlerde biriktirdiğin sevgi ve tecrübe bir yerde seni bekliyor. İhtiyaç duyduğunda onlara el uzatabilirsin.
  question: Hangi güzel anın seni hâlâ besliyor?

- id: baca
  name: baca
  weight: 1
  tone: neutral
  themes: [belonging, cleansing]
  essence: içerideki ateşin çıkış yolu
  tradition: Bacası tüten ev, dirliği süren evdir; gizlenemeyen sevda için de ateş bacayı sardı denir.
  inner: İçinde yananın dumanını atacak bir yola ihtiyacın var. Konuşmak, yürümek ya da ağlamak evi dumandan korur.
  question: İçin dolduğunda onu nasıl boşaltıyorsun?

- id: ocak
  name: ocak
  words: [gaz ocağı, ocak başı]
  weight: 2
  tone: bright
  themes: [belonging, care]
  essence: yuvayı sıcak tutan ateş
  tradition: Ocak bizde soyun ve yuvanın adıdır; ocağın tütsün demek en büyük dualardan sayılır.
  inner: Yakınlarınla arandaki sıcaklığın her gün biraz ilgi istediğini biliyorsun. Ateşi ne harlamak ne söndürmek, kıvamında tutmak gerekir.
  question: Hayatında neyin altını biraz kısmak iyi olur?

- id: soba
  name: soba
  words: [şömine, kuzine, kalorifer, kombi]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: etrafında toplanılan sıcaklık
  tradition: Soba, üstünde kestanesi ve portakal kabuğuyla bütün evi tek odaya toplayan kış hatırasıdır.
  inner: Soba, birilerine sokulma ve aynı sıcaklığı paylaşma ihtiyacını anlatır. Isınmak için doğru mesafeyi bulmak da bir hünerdir.
  question: İçini en çok kimin yakınlığı ısıtıyor?

- id: mangal
  name: mangal
  words: [barbekü]
  weight: 1
  tone: bright
  themes: [belonging, joy]
  essence: ağır ağır yanan muhabbet
  tradition: Eskiden kahve mangalın külünde pişerdi; cesur ve cömert olana da mangal yürekli denir.
  inner: Alevi geçmiş ama sıcaklığı süren bir şey var hayatında. Dostlarla acelesiz geçen saatleri özlemiş olabilirsin.
  question: Hangi dostluğunun közünü canlandırmak istersin?

- id: cam
  name: cam
  words: [cam kırığı, cam parçası]
  weight: 1
  tone: neutral
  themes: [exposure, trust]
  essence: saydam ve kırılgan bir sınır
  tradition: Cam kırılınca nazar çıktı denir; şairler de gönlü, kırılınca yapışmayan sırçaya benzetir.
  inner: Görünmeyen ama hissedilen bir mesafe ya da özen isteyen bir hassasiyet var. Kırılgan olman, ışığı geçirmenin bedelidir.
  question: Hangi konuda sana daha nazik davranılmasını isterdin?
  scenes:
    - when: [kırılmak, kırık, batmak, kesmek, patlamak]
      reading: Dağılan cam, olup bitmiş bir kırgınlığın hâlâ ayağına batan parçalarını andırır. Toplarken acele etme.
      themes: [conflict, loss]
      tone: dark

- id: perde
  name: perde
  words: [tül, panjur, jaluzi]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: gösterdiğinle sakladığın arasındaki örtü
  tradition: Tasavvufta perde, hakikatle araya giren her şeydir; tabirde ise ayıbın örtülmesine yorulur.
  inner: Ne kadar görüneceğini kendin ayarlamak istiyorsun. Yalnız, bakışları kesen örtü ışığı da azaltır.
  question: Hangi konuda perdeyi bir parmak aralayabilirsin?

- id: koltuk
  name: koltuk
  words: [kanepe, çekyat, berjer]
  weight: 1
  tone: neutral
  themes: [peace, worth]
  essence: yerleşilmiş bir rahatlık
  tradition: Koltuk dilimizde makamın öbür adıdır; tabirde de rahat oturulan yer itibara yorulur.
  inner: Alışkanlıklar da koltuk gibi zamanla insanın şeklini alır. Dinlendiriyorsa ne güzel; kalkmayı zorlaştırıyorsa fark etmeye değer.
  question: Rahatın seni dinlendiriyor mu, oyalıyor mu?

- id: sedir
  name: sedir
  words: [divan, minder]
  weight: 1
  tone: bright
  themes: [peace, belonging]
  essence: diz dize oturmanın huzuru
  tradition: Eski odalarda sedir duvar boyunca uzanır, başköşesi büyüğe ve misafire bırakılırdı.
  inner: Resmiyetin olmadığı, herkese yer açılan bir yakınlığı arıyor olabilirsin. Orada söz de insan da yayılıp rahatlar.
  question: Kimin dizinin dibinde oturmak isterdin?

- id: dolap
  name: dolap
  words: [gardırop, gardrop, elbise dolabı, yüklük]
  weight: 1
  tone: neutral
  themes: [secret, worth]
  essence: kapağın ardına kaldırılanlar
  tradition: Dolap tabirde sır saklayan kimseye benzetilir; gizli iş görene de dolap çeviriyor denir.
  inner: Dışarıdan düzenli görünen hayatının içinde ayıklanmayı bekleyen şeyler olabilir. Eski hâllerinin hepsini saklamak zorunda değilsin.
  question: Artık sen olmayan neyi hâlâ saklıyorsun?

- id: cekmece
  name: çekmece
  words: [komodin, şifonyer]
  weight: 1
  tone: neutral
  themes: [secret, longing]
  essence: el altında saklanan küçük sırlar
  tradition: Eskiden mühür, mektup ve yadigâr kilitli çekmecede dururdu; tabirde emanet yeri sayılır.
  inner: Ne ortada bırakabildiğin ne uzağa koyabildiğin bir konu var gibi. Ufak olduğu hâlde aklının bir gözünü dolduruyor.
  question: Hangi küçük meseleyi çıkarıp yerine koymak istersin?

- id: raf
  name: raf
  words: [kitaplık, terek]
  weight: 1
  tone: neutral
  themes: [control, longing]
  essence: sıraya konmuş işler
  tradition: Ertelenen iş için rafa kaldırıldı denir; eski evlerde en kıymetli kaplar yüksek rafa dizilirdi.
  inner: Hayatındaki şeylere bir yer ve sıra vermeye çalışıyorsun. En sevdiklerini uzanamayacağın kadar yukarı koymuş olabilirsin.
  question: Neyi göz hizasına indirmek istersin?

- id: sandik
  name: sandık
  weight: 2
  tone: neutral
  themes: [secret, longing]
  essence: kuşaktan kuşağa saklanan emanet
  tradition: Sandık tabirde sır ve emanettir; Anadolu'da yılların el emeği lavantayla onun içinde bekletilir.
  inner: Kullanmaya kıyamadığın bir yeteneğin ya da ailenden devraldığın bir hikâye olabilir. Çok bekleyen şeyde sandık lekesi kalır.
  question: Özel bir güne sakladığın neyi bugün çıkarabilirsin?
  scenes:
    - when: [kilitli, açamamak, açılmamak]
      reading: Açılmayan sandık, ailende ya da kendi geçmişinde merak ettiğin bir şeyi düşündürüyor. Her kapak zorlanarak açılmaz; bazısı vaktini bekler.
      themes: [secret]

- id: besik
  name: beşik
  words: [bebek yatağı]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: yeni olana hazırlanan yer
  tradition: Beşik ninniyle ve duayla sallanır; boşken sallanmasını ise büyükler hoş görmez.
  inner: Henüz çok taze bir niyetin ilgi bekliyor olabilir. Belki de avutulmak, usulca sallanmak isteyen sensin.
  question: İçindeki hangi yeni şey ninni kadar yumuşak bir ses istiyor?
  scenes:
    - when: [boş, bomboş]
      reading: Boş beşik bir haber taşımaz; gözünü bir an ayırmaktan bile çekinen yanının yorgunluğunu anlatır.
      themes: [care]
      tone: dark

- id: yastik
  name: yastık
  words: [kırlent]
  weight: 1
  tone: bright
  themes: [peace, secret]
  essence: başını bırakabildiğin güven
  tradition: Evlenenlere bir yastıkta kocayın denir; vicdanı rahat olan da başını yastığa rahat koyar.
  inner: Yastık, kimseye söylemediklerini bilen sırdaştır. Düşüncelerini bir süreliğine bırakabileceğin yumuşak bir yerin özlemini taşır.
  question: Başını rahat koyman için neyin hallolması gerek?

- id: yorgan
  name: yorgan
  weight: 2
  tone: bright
  themes: [protection, peace]
  essence: sarılıp korunma isteği
  tradition: Atasözü ayağı yorgana göre uzatmayı öğütler; tabirde yorgan, insanı örten huzur ve dirliktir.
  inner: Yorgan, dünyayla arana koyduğun yumuşak bir kattır. Bazı günler çözüm değil, yalnızca sıcaklık gerekir.
  question: Seni sarıp sarmalayan küçük alışkanlığın hangisi?

- id: carsaf
  name: çarşaf
  words: [nevresim, yatak örtüsü]
  weight: 1
  tone: neutral
  themes: [cleansing, peace]
  essence: tene değen ferahlık
  tradition: Misafire sakız gibi çarşaf sermek ev sahibinin yüz akıdır; durgun deniz de çarşafa benzetilir.
  inner: Çarşaf, özel hayatındaki kırışıkları düzeltip ferahlama isteğini anlatır. Küçük bir tazelik bile uykuyu değiştirir.
  question: Dünden kalan neyi havalandırmak istersin?

- id: havlu
  name: havlu
  words: [peşkir, bornoz, peştamal]
  weight: 1
  tone: neutral
  themes: [cleansing, care]
  essence: zorluğun ardından gelen özen
  tradition: Misafire peşkir tutmak eski bir hürmettir; pes edene ise bugün havlu attı denir.
  inner: Yoğun bir duygunun içinden çıkan insan hemen kurumaz. Toparlanma kısmı da ilgiyi hak eder.
  question: Zor bir günün ardından kendine nasıl bakıyorsun?

- id: lamba
  name: lamba
  words: [ampul, avize, abajur, floresan, kandil]
  weight: 1
  tone: bright
  themes: [search, beginning]
  essence: bir meselenin aydınlanması
  tradition: Evde yanan ışık tabirde hanenin dirliğine yorulur; yolu gözlenen için lamba açık bırakılır.
  inner: Bir şeyi olduğu gibi görmek istiyorsun. Bazen büyük bir cevap değil, doğru köşeye konmuş küçük bir ışık yeter.
  question: Hangi konu biraz aydınlansa için rahat eder?
  scenes:
    - when: [sönmek, yanmamak, patlamak, titremek]
      reading: Işık vermeyen lamba, her zamanki açıklığınla düşünemediğin bir anı andırıyor. Zihnin dinlenmek istiyor olabilir.
      themes: [search]
      tone: dark

- id: musluk
  name: musluk
  weight: 1
  tone: neutral
  themes: [control, cleansing]
  essence: duyguların ayarı
  tradition: Musluk, eve girmiş çeşmedir; suyu boşa akıtmak eskiden beri bereketi kaçırmak sayılır.
  inner: Ne kadarını dışarı vereceğini ayarlamaya çalıştığın bir duygu olabilir. Damla damla giden güç de insanı tüketir.
  question: Gücün fark ettirmeden nereye akıyor?

- id: boru
  name: boru
  words: [su borusu, tesisat]
  weight: 1
  tone: neutral
  themes: [secret, control]
  essence: görünmeden işleyen bağlantılar
  tradition: Eski şehirlerde su künklerle taşınır, yolunu suyolcular gözetirdi; açık su yolu dirlik sayılırdı.
  inner: Hayatını yürüten ama hiç konuşulmayan düzenlere dikkatin kaymış olabilir. İçerideki basınç, en ince yerden kendini belli eder.
  question: Hangi küçük aksaklık sana bir şey anlatmaya çalışıyor?

- id: kapi-zili
  name: kapı zili
  words: [zil, kapı tokmağı]
  weight: 1
  tone: neutral
  themes: [voice]
  essence: içeri girmek isteyen bir çağrı
  tradition: Eski kapılarda biri tok, biri ince sesli iki tokmak bulunur, gelen sesinden anlaşılırdı.
  inner: Dikkatini isteyen bir şey var ve seni hazırlıksız yakalamasından çekiniyor olabilirsin. Kim o diye sormak hakkın.
  question: Hangi çağrıyı duymamış gibi yapıyorsun?

- id: sutun
  name: sütun
  words: [kolon, direk, kiriş]
  weight: 1
  tone: neutral
  themes: [protection, burden]
  essence: yükü sessizce taşıyan güç
  tradition: Aileyi ayakta tutana evin direği denir; tabirde de sütun, güvenilen kimseye yorulur.
  inner: Pek çok şeyin sana yaslandığını hissediyor olabilirsin. Hiçbir yapı tek direkle durmaz; yükün dağılması gerekir.
  question: Sen neye yaslanıyorsun?

- id: tugla
  name: tuğla
  words: [kerpiç, briket, çimento, beton]
  weight: 1
  tone: neutral
  themes: [beginning, burden]
  essence: üst üste konan küçük emekler
  tradition: Anadolu'da kerpiç imeceyle karılır, ev komşuların eliyle yükselirdi; tabirde biriken emeğe yorulur.
  inner: Büyük bir işin tek tek sıradan görünen parçalarıyla uğraşıyor olabilirsin. Aynı malzemeyle yuva da örülür, duvar da.
  question: Bugün koyduğun tuğla neyin parçası?

- id: mermer
  name: mermer
  weight: 1
  tone: neutral
  themes: [worth, peace]
  essence: soğuk ama kalıcı bir sağlamlık
  tradition: İyiliği mermere, kötülüğü kuma yaz denir; damlayan suyun mermeri deldiği de bilinir.
  inner: Sarsılmaz görünmek isteyen bir yanın olabilir. Dayanıklılık güzeldir, ama yaklaşanlar biraz da sıcaklık arar.
  question: Hayatında neyin kalıcı olmasını istiyorsun?

- id: badana
  name: badana
  words: [duvar boyası]
  weight: 1
  tone: bright
  themes: [cleansing, beginning]
  essence: eskiye çekilen taze bir kat
  tradition: Baharda ve bayram öncesinde evi kireçle badanalamak, kışın isini uğurlayan bir âdettir.
  inner: Her şeyi değiştirmeden de yenilenmek istiyorsun sanki. Yalnız, üstü kapatılanla gerçekten onarılanı ayırmakta fayda var.
  question: Hayatının hangi köşesi yeni bir renk istiyor?

- id: mobilya
  name: mobilya
  weight: 1
  tone: neutral
  themes: [belonging, change]
  essence: yerleşmiş alışkanlıklar
  tradition: Ev eşyası tabirde hanenin hâlini gösterir; yuva kurana da ev düzüyor denir.
  inner: Eşyalar, içindeki düzenin nasıl yerleştiğini gösterir. Bazı alışkanlıklar sırf hep orada durdukları için yer kaplar.
  question: Neyin yerini değiştirsen ferahlardın?

- id: tablo
  name: tablo
  words: [çerçeve, portre]
  weight: 1
  tone: neutral
  themes: [longing, search]
  essence: çerçevelenmiş bir bakış
  tradition: Eski evlerin duvarına Bu da geçer yâ Hû gibi levhalar asılır, göz her gün ondan öğüt alırdı.
  inner: Hep aynı çerçeveden bakılan olay, hep aynı görünür. Bir adım geri çekilince resmin başka yerleri de seçilir.
  question: Çerçevenin dışında neyi bırakmış olabilirsin?

- id: vazo
  name: vazo
  weight: 1
  tone: neutral
  themes: [worth, care]
  essence: özenle korunan incelik
  tradition: Çini vazo evin göz bebeğidir; tabirde narin kaplar, hatırı çabuk kırılan kimselere benzetilir.
  inner: Üstüne titrediğin bir şeyin çevresinde parmak ucunda dolaşıyor olabilirsin. Güzel olan, kullanılınca da güzeldir.
  question: Neyi bozulmasın diye yaşamaktan çekiniyorsun?

- id: saksi
  name: saksı
  weight: 1
  tone: bright
  themes: [care, confinement]
  essence: dar yerde büyüyen bir can
  tradition: Pencere önündeki saksı evin neşesi bilinir; komşudan alınan bir dal, dostluğu da köklendirir.
  inner: Elindeki küçük alanda bir şey yetiştiriyorsun. Kökler kabına sığmaz olduysa bu, iyi büyüdüğünün işaretidir.
  question: Daha geniş bir yere ihtiyaç duyan yanın hangisi?

- id: supurge
  name: süpürge
  words: [çalı süpürgesi, faraş]
  weight: 1
  tone: neutral
  themes: [cleansing, burden]
  essence: ortalığı toparlama isteği
  tradition: Yolcunun ardından ev süpürülmez; kendini ailesine adayan için de saçını süpürge etti denir.
  inner: Birikmiş ufak tefek dertleri kapının önüne koymak istiyorsun sanki. Hep başkalarının döktüğünü topluyorsan bunu da fark et.
  question: Topladığın dağınıklık kimin?
  scenes:
    - when: [uçmak, binmek]
      reading: Süpürgeyle havalanmak, en sıradan işlerin içinden bile kaçıp özgürleşmek isteyen muzip yanını gösteriyor.
      themes: [freedom]
      tone: bright
    - when: [kırılmak, eski, kırık]
      reading: Yıpranmış süpürge, aynı işi aynı yolla yapmaktan yorulduğunu düşündürüyor. Yardım istemenin sırası gelmiş olabilir.
      themes: [burden]
    - when: [yeni, satın almak]
      reading: Yeni süpürge, hayatına çekidüzen verme hevesidir. Başlamak için tek bir köşe seçmen yeter.
      themes: [beginning]
      tone: bright

- id: paspas
  name: paspas
  words: [kapı paspası]
  weight: 1
  tone: neutral
  themes: [cleansing, worth]
  essence: dışarının tozunu kapıda bırakma
  tradition: Bizde eve dışarının kiriyle girilmez; çok ezilen kişi için de paspas edildi denir.
  inner: Herkesin derdini ilk karşılayan sen olabilirsin. Hoş geldin demekle üstüne basılmasına izin vermek aynı şey değil.
  question: Eve girerken neyi kapıda bırakmak istersin?

- id: kova
  name: kova
  words: [bakraç]
  weight: 2
  tone: neutral
  themes: [abundance, burden]
  essence: taşıyabildiğin kadarı
  tradition: Kuyuya salınan kova Yusuf'u çıkarmıştı; tabirde bu yüzden emekle ulaşılan nasibe yorulur.
  inner: Kaynak ne kadar bol olsa da bir seferde taşıyabileceğin bellidir. Gücünün ölçüsünü yokluyor olabilirsin.
  question: Neyi iki seferde taşısan daha az dökerdin?

- id: legen
  name: leğen
  weight: 1
  tone: neutral
  themes: [cleansing, longing]
  essence: elde görülen sade işler
  tradition: Leğen ile ibrik misafirin eline su dökmek içindi; nice çocuk da soba yanında leğende yıkandı.
  inner: Az imkânla çok özen gösterilen zamanları hatırlıyor olabilirsin. Bazı şeyler ancak elde, yavaş yavaş temizlenir.
  question: Hangi mesele senden ince bir el emeği istiyor?

- id: sabun
  name: sabun
  words: [şampuan, deterjan]
  weight: 2
  tone: bright
  themes: [cleansing]
  essence: izleri çıkarma isteği
  tradition: Sabun tabirde kederden arınmadır; hiçbir işe karışmayana ise suya sabuna dokunmuyor denir.
  inner: Sabun, üstünde kalmış bir sözden ya da pişmanlıktan kurtulma isteğidir. Kendini hırpalamadan da temizlenmek mümkün.
  question: Hangi pişmanlığını artık durulayabilirsin?

- id: sunger
  name: sünger
  words: [lif, bulaşık süngeri]
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: her şeyi içine çekme hâli
  tradition: Unutmaya karar verilen şeyin üstüne sünger çekilir; dilimizde bağışlamanın en sade resmi budur.
  inner: Çevrendeki herkesin ruh hâlini emiyor olabilirsin. Yeniden hafiflemek için arada içindekini bırakman gerekir.
  question: Taşıdığın duygulardan hangisi aslında başkasının?

- id: camasir
  name: çamaşır
  words: [kirli çamaşır, çamaşır ipi, mandal]
  weight: 1
  tone: neutral
  themes: [cleansing, exposure]
  essence: elden geçirilen özel meseleler
  tradition: Ak çamaşır tabirde gönül temizliğidir; saklı kusurlar ortaya dökülünce kirli çamaşırlardan söz edilir.
  inner: Çamaşır, ev içinde kalmasını istediğin konuları çağrıştırır. Bazı şeyler ancak havaya ve güneşe çıkınca ferahlar.
  question: Kimin yanında dağınık hâlinden utanmıyorsun?

- id: bulasik
  name: bulaşık
  words: [kirli tabak]
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: keyfin ardından kalan iş
  tradition: Bulaşığı geceye bırakmanın bereketi kaçırdığı söylenir; kabı arıtmak tabirde ev işlerini yoluna koymaktır.
  inner: Herkes kalktıktan sonra geride kalanı toplayan sen olabilirsin. Küçük ama her gün yinelenen yükler de yüktür.
  question: Hangi işi artık sırayla yapmayı önerebilirsin?

- id: cop
  name: çöp
  words: [çöp kutusu, çöp poşeti, çöp kovası]
  weight: 1
  tone: neutral
  themes: [cleansing]
  essence: işi bitmiş olanı bırakma
  tradition: Eskiler akşam ezanından sonra çöp dökmezdi; evden süprüntü çıkarmak tabirde tasadan kurtulmaktır.
  inner: Sana artık bir şey vermeyen düşünceler içeride bekledikçe ağırlaşır. Atmak, bir zamanlar işe yaradıklarını inkâr etmek değildir.
  question: Bugün zihninden neyi kapının önüne koyarsın?

- id: sofra
  name: sofra
  words: [yer sofrası, sofra bezi]
  weight: 2
  tone: bright
  themes: [belonging, abundance]
  essence: birlikte doymanın bereketi
  tradition: Bolluk dilenirken Halil İbrahim bereketi denir; kurulu sofra tabirde dirliğe ve dostluğa yorulur.
  inner: Sofra, karnından çok gönlünü doyuran bir beraberliği anlatır. Sofrada yerinin olması, sorgusuz kabul edilmektir.
  question: Kimleri aynı sofrada görmek isterdin?

- id: tabak
  name: tabak
  words: [porselen]
  weight: 1
  tone: neutral
  themes: [abundance, care]
  essence: önüne konan pay
  tradition: Komşudan gelen tabak boş gönderilmez; tabirde de kap, kişinin nasibini gösterir.
  inner: Tabak, hayattan payına düşenin sana yetip yetmediğini sorar. Biraz daha istemek de, doydum demek de hakkın.
  question: Tabağında istemediğin hâlde duran ne var?

- id: bardak
  name: bardak
  words: [su bardağı]
  weight: 1
  tone: neutral
  themes: [abundance, control]
  essence: sabrının ve gönlünün doluluğu
  tradition: Sabrın sonu bardağı taşıran damlayla anlatılır; elden kayıp kırılanın ardından da nazar çıktı denir.
  inner: Ne kadar dolduğunu çoğu zaman son damlada fark edersin. Bardak, içindeki seviyeye şimdiden bakmaya çağırır.
  question: Bardağın bugün neyle, ne kadar dolu?
  scenes:
    - when: [kırılmak, kırık, çatlamak, düşmek]
      reading: Kırılan bardak, uzun süre tutulmuş bir gerginliğin boşalmasına benzer. Ardından gelen sessizlikte neye üzüldüğünü dinle.
      themes: [cleansing, loss]

- id: fincan
  name: fincan
  weight: 1
  tone: bright
  themes: [belonging, voice]
  essence: küçük bir ikramın büyük hatırı
  tradition: Bir fincan kahvenin kırk yıl hatırı vardır; en ince fincan da en kıymetli misafire çıkarılır.
  inner: Küçük bir inceliğin sende büyük yeri olabilir. Fincan, iki kişilik ve acelesiz bir dertleşme isteğini taşır.
  question: Kimin sende kırk yıllık hatırı var?

- id: kadeh
  name: kadeh
  weight: 1
  tone: bright
  themes: [joy, love]
  essence: paylaşılan coşku
  tradition: Divan şiirinde kadeh aşkla dolan gönüldür; Cem'in kadehinde bütün dünyanın göründüğü anlatılır.
  inner: Kadeh, bir şeyin şerefine durup sevinme çağrısıdır. Başardıklarını kutlamadan geçtiysen içindeki ses bunu hatırlatıyor.
  question: Neyin şerefine bir an durmak istersin?

- id: kasik
  name: kaşık
  words: [kepçe, tahta kaşık]
  weight: 1
  tone: bright
  themes: [care, abundance]
  essence: azar azar gelen nasip
  tradition: Ne doğrarsan aşına, o çıkar kaşığına denir; tabirde kaşık, kişinin kendi kısmetidir.
  inner: İyi şeyleri de zor şeyleri de ancak lokma lokma alabilirsin. Kaşık, sabırla beslemeyi ve beslenmeyi anlatır.
  question: Kendine her gün bir kaşık neyden vermek istersin?

- id: catal
  name: çatal
  weight: 1
  tone: neutral
  themes: [search, conflict]
  essence: ikiye ayrılan niyet
  tradition: Sofraya geç girdiği için eski tabiri azdır; dilimizde ikircikli, zor işe çatal iş denir.
  inner: Önündekilerden hangisine uzanacağını seçmeye çalışıyor olabilirsin. Kibarlık ederken asıl istediğini başkasına bırakma.
  question: Çekinmesen neye uzanırdın?

- id: tencere
  name: tencere
  words: [düdüklü tencere, güveç]
  weight: 1
  tone: neutral
  themes: [care, abundance]
  essence: kapak altında pişenler
  tradition: Tenceresi kaynayan ev geçimi yerinde evdir; birbirine uyanlar için de tencere kapağını buldu denir.
  inner: İçinde ağır ağır kaynayan bir konu olabilir. Kapağı biraz aralamak, taşmadan pişmesini sağlar.
  question: İçinde ne zamandır ne kaynıyor?

- id: tava
  name: tava
  words: [sahan]
  weight: 1
  tone: neutral
  themes: [trial, change]
  essence: çabuk karar isteyen hararet
  tradition: Tabirde ateş üstündeki kaplar evin geçimiyle anılır; birbirinden farksız olanlara aynı tavanın balığı denir.
  inner: Başından ayrılamadığın, sürekli dikkat isteyen bir iş olabilir. Bazı meseleler vaktinde öbür yüzü çevrilince kurtulur.
  question: Hangi konunun öbür yüzüne bakma vakti geldi?

- id: kazan
  name: kazan
  weight: 2
  tone: neutral
  themes: [belonging, abundance]
  essence: herkese yetecek kadar emek
  tradition: Aşure ve düğün aşı kazanda kaynar; yeniçeriler ise itirazlarını kazan kaldırarak gösterirdi.
  inner: Kazan, kendinden başka pek çok kişiyi düşünerek yaşayanların kabıdır. Büyük kazan tek kolla karışmaz.
  question: Kepçeyi biraz da kime verebilirsin?

- id: tepsi
  name: tepsi
  words: [sini]
  weight: 1
  tone: bright
  themes: [care, exposure]
  essence: özenle sunulan şey
  tradition: Kahve de nişan yüzüğü de tepsiyle gelir; zahmetsiz verilene altın tepside sunuldu denir.
  inner: Hiçbir şeyi dökmeden herkesi hoşnut etmek ince bir denge ister. Elinin biraz titremesi ikramın değerini düşürmez.
  question: Kimin beğenisi için bu kadar dikkatli yürüyorsun?

- id: caydanlik
  name: çaydanlık
  words: [demlik, semaver]
  weight: 1
  tone: bright
  themes: [belonging, peace]
  essence: demlenmeye bırakılan şeyler
  tradition: Ocakta çaydanlığın eksik olmaması, o evin kapısının gelene açık olduğunu gösterir.
  inner: Bazı duygular kaynar kaynamaz değil, biraz bekleyince tadını verir. İçindeki bir konu da demini alıyor olabilir.
  question: Hangi kararını biraz daha demlenmeye bırakabilirsin?

- id: cezve
  name: cezve
  weight: 1
  tone: bright
  themes: [care, control]
  essence: başında beklenen küçük emek
  tradition: Kahve cezvede kısık ateşle pişer; köpüğünü kaçırmamak, yapanın özenine delil sayılır.
  inner: Gözünü ayırınca taşan, ilgilenince güzelleşen bir şey var hayatında. Senden çok vakit değil, tam dikkat istiyor.
  question: Bugün neye beş dakika bütün dikkatini verebilirsin?

- id: testi
  name: testi
  words: [çömlek, ibrik, sürahi, güğüm]
  weight: 1
  tone: neutral
  themes: [abundance, care]
  essence: içindekini serin tutan gönül
  tradition: Testi içinde ne varsa onu sızdırır derler; Hayyam da onun toprağında geçmiş insanları görür.
  inner: Gün boyu neyle dolduğun, sözüne ve hâline yansır. Başkalarına dökmeden önce kendini nereden doldurduğuna bakabilirsin.
  question: Bugünlerde içini neyle dolduruyorsun?

- id: sise
  name: şişe
  words: [matara, termos, damacana]
  weight: 1
  tone: neutral
  themes: [secret, confinement]
  essence: ağzı kapalı tutulan duygu
  tradition: Masallarda cin şişeye kapatılır; denize bırakılan şişe ise bilinmeyen birine yollanmış umuttur.
  inner: Dışarıdan görünen ama kapağı açılmamış bir duygun olabilir. Çalkalanmadan, sakin bir anda açmak daha kolaydır.
  question: Neyin kapağını usulca gevşetebilirsin?

- id: kavanoz
  name: kavanoz
  words: [konserve]
  weight: 1
  tone: neutral
  themes: [protection, longing]
  essence: bozulmadan saklanmak istenen tat
  tradition: Yazın tadı kışa kavanozla taşınır; gurbetteki evlada memleket de onun içinde gönderilir.
  inner: İnsan güzel bir dönemin kapağını kapatıp onu olduğu gibi korumak ister. Saklanan şey, açılıp paylaşıldığında işini tamamlar.
  question: Hangi günün tadını saklamak isterdin?

- id: elek
  name: elek
  words: [kalbur, süzgeç, kevgir]
  weight: 1
  tone: neutral
  themes: [search, cleansing]
  essence: özü kabuktan ayırma
  tradition: İşini tamamlayan ununu eleyip eleğini asar; çok titizlenen de ince eleyip sık dokur.
  inner: Elek, duyduklarını ve yaşadıklarını ayıklayan yanındır. Her söylenenin sende kalması gerekmez.
  question: Eleğin üstünde ne kalsın istersin?

- id: oklava
  name: oklava
  words: [merdane]
  weight: 1
  tone: neutral
  themes: [care, control]
  essence: sabırla inceltilen iş
  tradition: Yufka imeceyle açılır; oklava Anadolu'da hem hünerin hem evdeki sözün simgesidir.
  inner: Bir işi yırtmadan inceltmek için ne kadar bastıracağını arıyor olabilirsin. Büyüklerinden gördüğün bir el alışkanlığı sana yol gösterir.
  question: Nerede biraz daha az bastırsan iş kolaylaşır?

- id: havan
  name: havan
  words: [dibek]
  weight: 1
  tone: neutral
  themes: [burden, change]
  essence: döve döve çıkan öz
  tradition: Sonuç vermeyen uğraşa havanda su dövmek denir; dibekte dövülen kahve ise kokusunu bulur.
  inner: Aynı konunun üstüne tekrar tekrar gidiyor olabilirsin. Çabanın bir şeyi değiştirip değiştirmediğine bakmanın sırasıdır.
  question: Uğraştığın şey sahiden kıvama geliyor mu?

- id: sepet
  name: sepet
  words: [küfe]
  weight: 2
  tone: bright
  themes: [abundance, burden]
  essence: toplayıp biriktirdiklerin
  tradition: Dolu sepet tabirde berekettir; pencereden sarkıtılanı da mahallenin birbirine güvenini anlatır.
  inner: Yol boyunca topladıklarına bakma vaktin gelmiş olabilir. Sepet hem emeğini gösterir hem her şeyi alamayacağını.
  question: Bu dönemden sepetinde ne kaldı?

- id: fici
  name: fıçı
  words: [varil, bidon, teneke]
  weight: 1
  tone: neutral
  themes: [secret, burden]
  essence: içeride bekleyip keskinleşen şey
  tradition: Keskin sirkenin kabına zarar verdiği söylenir; patlamaya hazır duruma da barut fıçısı denir.
  inner: Uzun süre kapalı kalan duygu ya olgunlaşır ya ekşir. İçinde beklettiğinin hangisine döndüğünü yoklayabilirsin.
  question: Neyi gereğinden uzun beklettin?

- id: tuzluk
  name: tuzluk
  words: [baharatlık]
  weight: 1
  tone: neutral
  themes: [belonging, joy]
  essence: hayata tadını veren küçük pay
  tradition: Tuz ekmek hakkı dostluğun yeminidir; emeği geçen de çorbada benim de tuzum var der.
  inner: Katkın küçük görünse de yokluğu hemen fark ediliyor olabilir. Günlerinin tadı da böyle ufak dokunuşlara bağlı.
  question: Günlerine bir tutam ne katmak istersin?

- id: masa-ortusu
  name: masa örtüsü
  weight: 1
  tone: neutral
  themes: [exposure, belonging]
  essence: üstü güzelce kapatılanlar
  tradition: Bayramlık örtü sandıktan misafir için çıkar; kusur örtmek de eskilerin övdüğü bir huydur.
  inner: Ortamın güzel görünmesi için bazı çizikleri kapatıyor olabilirsin. Yakınların seni örtüsüz hâlinle de sever.
  question: Huzur bozulmasın diye neyin üstünü örtüyorsun?

- id: hasir
  name: hasır
  words: [hasır yaygı]
  weight: 1
  tone: neutral
  themes: [peace, secret]
  essence: aza kanaat eden sadelik
  tradition: Hasır dervişin döşeğidir; görmezden gelinen iş için de hasır altı edildi denir.
  inner: Daha az şeyle, yere daha yakın yaşama isteği duyuyor olabilirsin. Sadeleşince saklanacak yer de azalır.
  question: Neyin azı sana daha iyi geliyor?

- id: hamak
  name: hamak
  weight: 1
  tone: bright
  themes: [peace, freedom]
  essence: kendini taşınmaya bırakma
  tradition: Eski tabirlerde geçmez; tarlada iki dal arasına kurulan bebek salıncağının büyüklere kalmış hâlidir.
  inner: Hiçbir şey üretmeden geçen bir saate ihtiyacın var gibi. Hamakta rahat etmenin tek yolu kasılmayı bırakmaktır.
  question: Suçluluk duymadan dinlensen ne yapardın?

- id: aski
  name: askı
  words: [portmanto, vestiyer]
  weight: 1
  tone: neutral
  themes: [confinement, peace]
  essence: bir süreliğine bırakılan rol
  tradition: Sonuca bağlanmayan iş askıda kalır; askıya bırakılan ekmek ise tanımadığına iyiliktir.
  inner: Üstünden çıkarıp bir kenara asmak istediğin bir görev olabilir. Orada durur; gerektiğinde yeniden giyersin.
  question: Bu akşam hangi rolünü kapının yanına asabilirsin?

- id: tirabzan
  name: tırabzan
  words: [trabzan, merdiven korkuluğu]
  weight: 1
  tone: neutral
  themes: [protection]
  essence: inişte çıkışta tutunduğun destek
  tradition: Eski konakların tırabzanı, kuşakların eliyle parlardı; tutunulan şey tabirde güvenilir dosta yorulur.
  inner: Kendi ayağınla yürürken de elinin altında bir destek olsun istiyorsun. Varlığını bilmek bile adımını rahatlatır.
  question: Sendelediğinde elin ilk kime gidiyor?

- id: anahtar-deligi
  name: anahtar deliği
  words: [kapı deliği, kapı dürbünü]
  weight: 2
  tone: neutral
  themes: [secret, trust]
  essence: azını görüp çoğunu merak etme
  tradition: Kapı dinlemek ve delikten bakmak eski terbiyede ayıptır; masallarda yasak odanın sırrı böyle sezilir.
  inner: Bir meselenin küçücük bir parçasını görüp gerisini hayalinle tamamlıyor olabilirsin. Açıkça sormak, tahmin etmekten az yorar.
  question: Bildiğinle tahmin ettiğini ayırsan geriye ne kalır?

- id: gizli-gecit
  name: gizli geçit
  words: [gizli kapı, gizli bölme]
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: akla gelmemiş bir çıkış
  tradition: Eski kalelerin ve konakların altında, dar günde kullanılan gizli yollar bulunduğu anlatılır.
  inner: Çok iyi bildiğini sandığın bir durumda bile denenmemiş bir yol bulunabilir. Sezgin duvarları yokluyor.
  question: Hangi ihtimali hiç hesaba katmadın?

- id: dus
  name: duş
  words: [duş başlığı]
  weight: 1
  tone: bright
  themes: [cleansing]
  essence: baştan aşağı tazelenme
  tradition: Hamam tasının yerini almıştır; baştan dökülen temiz su tabirde tasadan arınmaya yorulur.
  inner: Duş, günle arana çektiğin kısa bir çizgidir. Uzun bir tatil bulamasan da birkaç dakikalık yalnızlık seni toparlayabilir.
  question: Gün içinde kendini nasıl sıfırlıyorsun?

- id: lavabo
  name: lavabo
  words: [evye]
  weight: 1
  tone: neutral
  themes: [cleansing, loss]
  essence: günün kirini akıtıp göndermek
  tradition: Elini yüzünü yıkamak halk arasında tasayı üstünden atmanın ilk adımıdır.
  inner: Küçük sıkıntıları biriktirmeden akıtmaya ihtiyaç duyuyor olabilirsin; bazen de değerli bir şeyin arada kayıp gitmesinden çekinirsin.
  question: Bugünün hangi tasası suyla akıp gitsin isterdin?

- id: tas-kap
  name: tas
  words: [kase, kâse, çanak]
  weight: 1
  tone: neutral
  themes: [abundance, care]
  essence: payına düşen kadarı
  tradition: Bir tas çorba, bir tas su bizde ikramın en küçük ve en makbul ölçüsüdür.
  inner: Çok şey değil, yetecek kadarını istiyor olabilirsin.
  question: Sana şu an ne kadarı yeter?

- id: kup
  name: küp
  weight: 2
  tone: neutral
  themes: [secret, abundance]
  essence: dipte saklanan birikim
  tradition: Masallarda define hep küpten çıkar; keskin sirkenin de küpüne zarar verdiği söylenir.
  inner: Uzun zamandır içinde tuttuğun bir şey mayalanmış olabilir; tatlı mı keskin mi, açınca anlaşılır.
  question: İçinde neyi biriktiriyorsun?

- id: battaniye
  name: battaniye
  weight: 1
  tone: bright
  themes: [protection, peace]
  essence: sarınılan yumuşak bir teselli
  tradition: Uyuyanın üstüne kar yağar derler; üstünü örtmek bizde sevginin sessiz hâlidir.
  inner: Açıklama yapmadan sarılıp dinlenmeye ihtiyacın olabilir.
  question: Seni en çabuk ne ısıtıyor?

- id: esya
  name: eşya
  weight: 1
  tone: neutral
  themes: [burden, belonging]
  essence: biriktirdiklerin ve vazgeçemediklerin
  tradition: Mal canın yongasıdır denir; ev eşyası tabirde insanın düzenini ve alışkanlıklarını anlatır.
  inner: Sahip olduklarının hangisinin sana ait, hangisinin yük olduğunu ayıklıyor olabilirsin.
  question: Yanına yalnızca üç şey alsan neyi seçerdin?

- id: tup
  name: tüp
  words: [gaz kaçağı, doğalgaz, gaz kokusu]
  weight: 2
  tone: dark
  themes: [threat, control]
  essence: sessizce biriken basınç
  tradition: Ocağı söndürmeden evden çıkılmaz; ateşi besleyen şey bizde hep dikkatle anılır.
  inner: Söylenmeyen bir gerginlik havada asılı duruyor olabilir. Küçük bir pencere açmak bile basıncı düşürür.
  question: İçinde tuttuğun neyi azar azar söyleyebilirsin?

- id: kuf
  name: küf
  words: [küflenmek, rutubet]
  weight: 2
  tone: dark
  themes: [cleansing, secret]
  essence: havasız kalmış eski bir mesele
  tradition: İşleyen demir pas tutmaz derler; küf de pas gibi, halk dilinde ihmalin izidir.
  inner: Uzun süredir açmadığın bir konu ışık ve hava istiyor olabilir.
  question: Hayatının hangi köşesini havalandırmak iyi gelirdi?

- id: kir-pislik
  name: kir
  words: [pislik, kirlenmek]
  weight: 1
  tone: dark
  themes: [cleansing, exposure]
  essence: üstünde kalmış hoşnutsuzluk
  tradition: Akarsu pislik tutmaz denir; kir tabirde kalıcı bir kusur değil, yıkanınca çıkan tasadır.
  inner: Sana ait olmayan bir sözün ya da ortamın izi üstünde kalmış olabilir.
  question: Üstünden neyi atmak seni hafifletirdi?
