- id: ev
  name: ev
  words: [yuva, hane, müstakil ev, bahçeli ev]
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
    - when: [dağınık, kirli, pis, dağılmak]
      reading: Evin dağınıklığı, zihninde yerini bulamamış işlere benziyor. Hepsini birden değil, tek bir köşeyi toplamak da ferahlatır.
      themes: [burden]
    - when: [büyük, kocaman, geniş, ferah, aydınlık]
      reading: Ferah bir ev, içinde sandığından daha çok yer olduğunu hatırlatıyor; isteklerini küçültmeden de hayatına sığabilirsin.
      themes: [freedom]
      tone: bright

- id: eski-ev
  name: eski ev
  words: [çocukluk evi, baba evi, baba ocağı, doğduğum ev, büyüdüğüm ev]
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
  words: [dış kapı, sokak kapısı]
  weight: 2
  tone: neutral
  themes: [change, search]
  essence: içeriyle dışarı arasındaki karar
  tradition: Tabirde kapı evin büyüğünü temsil eder; halk ise bir kapıyı kapayanın başkasını açtığını söyler.
  inner: Kapı hem davet hem sınırdır. Hayatına kimi, neyi alacağını ve neyi dışarıda bırakacağını tartıyor olabilirsin.
  question: Hangi kapının önünde gereğinden uzun bekledin?
  scenes:
    - when: [kilitli, açılmamak, açamamak, kapalı, kilitlenmek]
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
  words: [basamak, yürüyen merdiven]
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
    - when: [bitmemek, sonsuz, çıkamamak, dik, yorulmak]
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
  inner: Sandalye tek kişilik bir yerdir. Bir ailede, işte ya da dost meclisinde sana ayrılan yeri yokluyor olabilirsin.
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
    - when: [çıkmak, oturmak, bakmak, yürümek]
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
  inner: Kendini nasıl gördüğünle başkalarının seni nasıl gördüğü arasında gidip geliyor olabilirsin. Ayna, yargılamadan bakmaya çağırır.
  question: Kendine sevdiğin birine bakar gibi baksan ne görürdün?
  scenes:
    - when: [kırılmak, kırık, çatlamak, çatlak, kırmak]
      reading: Kırık ayna uğursuzluk diye korkutur ama rüyada çoğu kez sana artık uymayan bir görüntünün dağılmasını anlatır.
      themes: [change, worth]
      tone: dark
    - when: [başka, farklı, tanıyamamak, görememek, yabancı]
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
  inner: Kapısını kapatıp kimseye cevap vermeden kalabildiğin bir yere ihtiyaç duyuyor olabilirsin. Banyo, üstüne sinenleri bırakmanın yeridir.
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
    - when: [dağınık, kirli, pis, bulaşık]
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
    - when: [gizli, bilmemek, keşfetmek, yeni]
      reading: Varlığından habersiz olduğun oda, henüz kullanmadığın bir yeteneği ya da isteği düşündürüyor. İçinde sandığından fazlası var.
      themes: [secret, beginning]
      tone: bright
    - when: [kilitli, çıkamamak, dar, daralmak, penceresiz]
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
  inner: En sade ihtiyaçlarını bile sıraya koyuyor olabilirsin. Tuvalet, içinde tuttuğunu kimseye hesap vermeden bırakma isteğini anlatır.
  question: Ayıp olmasın diye neyi içinde tutuyorsun?
  scenes:
    - when: [bulamamak, aramak, sıra, dolu]
      reading: Uygun bir tuvalet bulamamak, herkese yetişirken kendi ihtiyacına yer ve vakit kalmadığını düşündürüyor.
      themes: [search, burden]
    - when: [kapısız, kapı, açık, herkes, bakmak]
      reading: Mahremiyeti olmayan tuvalet, özel kalmasını istediğin şeylerin fazla göz önünde olduğu duygusunu taşır. Sınır çizmek hakkın.
      themes: [exposure]
      tone: dark
    - when: [kirli, pis, taşmak, tıkanmak, tıkalı]
      reading: Kullanılmaz hâldeki tuvalet, içini dökecek temiz ve güvenli bir yer bulamadığını anlatıyor olabilir. Biriken şey yorar.
      themes: [burden, cleansing]
      tone: dark

- id: duvar
  name: duvar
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
  weight: 1
  tone: bright
  themes: [belonging, peace]
  essence: ilmek ilmek kurulan düzen
  tradition: Serili halı tabirde geniş ömürdür; Anadolu'da dokuyan, söyleyemediğini kilimin motifine işler.
  inner: Ayağının altındaki rahatlık, küçük emeklerin üst üste gelmesiyle oluştu. Halı, hayatının yakından seçilmeyen desenine bakmaya çağırır.
  question: Her gün yaptığın hangi küçük şey hayatını güzelleştiriyor?
  scenes:
    - when: [yıkamak, silmek, silkelemek, süpürmek]
      reading: Halı temizlemek, altına süpürülmüş ne varsa havalandırma isteğidir. Yorucu ama sonunda bütün evi ferahlatan bir iştir bu.
      themes: [cleansing]
    - when: [kirli, leke, yırtık, yanmak]
      reading: Halıdaki iz, özenle kurduğun düzende gözüne batan bir şeyi andırıyor. Tek bir kusur bütün deseni silmez.
      themes: [exposure]
      tone: neutral
    - when: [sermek, yeni, almak, dokumak]
      reading: Yere serilen halı, bir yeri benimsemenin ilk işaretidir. Bulunduğun hayata biraz daha yerleşmek istiyor olabilirsin.
      themes: [beginning, belonging]
