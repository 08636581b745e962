- id: ucmak
  name: uçmak
  words: [havalanmak, havada süzülmek, kanatlanmak, uçabilmek, havada yükselmek, uçamamak]
  weight: 3
  tone: bright
  themes: [freedom]
  essence: yüklerden sıyrılma ve yukarıdan bakabilme
  tradition: Tabirnamelerde uçmak yolculuğa ve yükselmeye yorulur; sevinci de ayağı yerden kesilmekle anlatırız.
  inner: Gündelik ağırlıkların ötesinde bir yer arayan yanın konuşuyor. Biraz mesafe, içindeyken büyük görünen şeyleri küçültür.
  question: Bir günlüğüne hangi ağırlığı yerde bırakmak isterdin?
  scenes:
    - when: [uçamamak, yükselememek, havalanamamak, zorlanmak, alçalmak, alçak]
      reading: Bir türlü yükselememek, hevesinle gücünün şu sıra aynı hızda gitmediğini düşündürüyor. Belki eksik olan çaba değil, yükün fazladır.
      themes: [confinement, freedom]
      tone: neutral
    - when: [düşmek, çakılmak, korkmak]
      reading: Uçuşa karışan tedirginlik, iyi giden bir şeyin bozulmasından çekindiğini sezdiriyor. Yükseğe alışmak da zaman ister.
      themes: [control, freedom]
      tone: neutral
    - when: [kaçmak, kurtulmak, kovalamak]
      reading: Havalanarak uzaklaşmak, sıkıştığın yerde alışılmadık bir çıkış aradığını anlatıyor. Hayal gücün senden yana çalışıyor.
      themes: [freedom, pursuit]
    - when: [yüksek, gökyüzü, bulut, özgür, hafif, mutlu]
      reading: Açık gökte süzülmek, içindeki genişliği hatırlatıyor. Kimseden izin almadan sevinebilen yanın hâlâ yerinde duruyor.
      themes: [freedom, joy]
- id: dusmek
  name: düşmek
  words: [yere yuvarlanmak, aşağı yuvarlanmak, yere çakılmak, yere kapaklanmak]
  weight: 3
  tone: dark
  themes: [control]
  essence: dayanağını yitirme kaygısı
  tradition: Eski tabirciler düşmeyi bir hâlden başka hâle geçiş sayar; atasözü de düşmez kalkmaz bir Allah der.
  inner: Bir şeylerin elinden kaydığını hissettiğin günlerde rüyalar da zemini çeker. Sağlam bir dayanağa ihtiyaç duyuyor olabilirsin.
  question: Sendelediğinde neye ya da kime tutunuyorsun?
  scenes:
    - when: [tutmak, tutunmak, kurtarmak, kurtulmak, kalkmak]
      reading: Düşüşün içinde bir tutamak da var. Sarsıldığın anlarda bile toparlanmanın yolunu arayan yanını küçümseme.
      themes: [protection, control]
      tone: neutral
    - when: [itmek, itilmek]
      reading: Bir itişle gelen düşüş, hazır olmadan verilen kararları akla getiriyor. Kendi hızına saygı gösterilmesini istemek hakkın.
      themes: [trust, control]
    - when: [merdiven, basamak]
      reading: Basamaklarda düşmek, emekle alınmış bir yolda geriye kayma korkusunu anlatır. Bir tökezleme, çıkılan bütün katları silmez.
      themes: [trial, control]
    - when: [yüksek, uçurum, boşluk, balkon, çatı, bina, kuyu]
      reading: Boşluğa doğru düşmek, sonunu göremediğin bir durumun içini kaldırdığını düşündürüyor. Bütün yolu değil, en yakın dayanağı bulmak yeter.
      themes: [control, threat]
- id: yuzmek
  name: yüzmek
  words: [kulaç atmak, denize girmek, havuza girmek, yüzememek]
  weight: 3
  tone: bright
  themes: [journey, freedom]
  essence: duyguların içinde yol alabilme
  tradition: Yüzmek, tabir kitaplarında bir işin içine girip emekle çıkış aramaya; kıyıya varmak selamete yorulur.
  inner: Duygularla arandaki ilişkiyi gösteren bir rüya bu. Suda olduğu gibi orada da kasılmak yorar, nefesini bulmak taşır.
  question: Şu sıralar kendini akışa mı bırakıyorsun, durmadan kulaç mı atıyorsun?
  scenes:
    - when: [yüzememek, yorulmak, akıntı, dalga, dalgalı, batmak, zorlanmak]
      reading: Suyla boğuşmak, çok çabalayıp az ilerlediğin bir dönemi andırıyor. Sırtüstü yatıp soluklanmak da yüzmeye dahildir.
      themes: [burden]
      tone: dark
    - when: [bulanık, kirli, karanlık, çamurlu, derin]
      reading: Dibi görünmeyen suda yüzmek, ne hissettiğini tam seçemeden yola devam ettiğini düşündürüyor. Netlik bazen arkadan gelir.
      themes: [secret, search]
      tone: neutral
    - when: [berrak, temiz, masmavi, sakin, durgun, ılık, rahat]
      reading: Duru suda yüzmek, kendi duygularının içinde rahat edebildiğin anları hatırlatıyor. Seni taşıyan şeylere güvenmek iyi gelir.
      themes: [peace, freedom]
- id: kacmak
  name: kaçmak
  words: [kaçışmak, firar etmek, firar, kaçamamak]
  weight: 3
  tone: dark
  themes: [pursuit]
  essence: yüzleşmeden önce aranan mesafe
  tradition: Eski yorumcular kaçışı çoğu kez kurtuluşa ve emniyete yorar; korkulan şeyden uzaklaşmak hayır sayılır.
  inner: Ağır gelen bir konuyla arana mesafe koymak istiyor olabilirsin. Uzaklaşmak bazen erteleme, bazen de kendini korumanın ta kendisidir.
  question: Uzak durduğun şeyden korunuyor musun, yoksa onu erteliyor musun?
  scenes:
    - when: [kaçamamak, yakalanmak, yakalamak, çıkmaz, kilitli]
      reading: Kaçış yolunun kapanması, bir konuyu artık dolanarak geçemediğini sezdiriyor. Ona dönüp bakarken yalnız olmak zorunda değilsin.
      themes: [confinement, pursuit]
    - when: [kurtulmak, başarmak, atlatmak]
      reading: Kaçıp kurtulmak, sana iyi gelmeyenden uzaklaşacak gücü içinde taşıdığını gösteriyor. Çıkışı arayan sezgine kulak ver.
      themes: [freedom]
      tone: bright
    - when: [saklanmak, gizlenmek, sığınmak]
      reading: Kaçışın bir sığınağa varması, her şeyden önce soluklanmak istediğini anlatıyor. Kararlar, kendini güvende hissedince daha kolay verilir.
      themes: [protection, pursuit]
- id: kovalanmak
  name: kovalanmak
  words: [kovalamak, peşinden koşmak, peşimden koşmak, arkamdan koşmak, peşine düşmek, peşime düşmek, peşime takılmak]
  weight: 3
  tone: dark
  themes: [pursuit, threat]
  essence: peşini bırakmayan bir mesele
  tradition: Halk tabirinde kovalayan, insanın yakasını bırakmayan bir tasadır; ona yakalanmamak ferahlığa yorulur.
  inner: Ertelenen işler ve söylenmemiş sözler gece olunca ayaklanır. Arkadan gelen şey, belki yalnızca fark edilmek istiyor.
  question: Durup arkana dönseydin hangi meseleyle göz göze gelirdin?
  scenes:
    - when: [kurtulmak, atlatmak, yakalayamamak, yetişememek]
      reading: Aradaki mesafenin kapanmaması, baskı altında bile kendine alan açabildiğini düşündürüyor. Şimdi nefesini toplama sırası.
      themes: [freedom, pursuit]
      tone: neutral
    - when: [yakalamak, yakalanmak, yetişmek]
      reading: Kovalamacanın yakalanmayla bitmesi, ertelenen konunun kapıya dayandığı hissini taşıyor. Yüzleşmek çoğu zaman koşmaktan az yorar.
      themes: [pursuit, confinement]
    - when: [tanımamak, yabancı, gölge, karanlık, siyah]
      reading: Kovalayanın kim olduğu seçilmiyorsa kaygının da henüz adı konmamış demektir. Onu tek cümleyle yazmak bile küçültür.
      themes: [pursuit, secret]
    - when: [köpek, hayvan, kurt, ayı, boğa, yılan]
      reading: Kovalamacaya karışan hayvan, öfke ya da korku gibi ham bir duyguyu andırıyor. Böyle duygular dinlendikçe uysallaşır.
      themes: [pursuit, conflict]
- id: aglamak
  name: ağlamak
  words: [hıçkırarak ağlamak, ağlaşmak, gözleri dolmak, gözlerim dolmak, gözyaşı dökmek, ağlayamamak]
  weight: 3
  tone: neutral
  themes: [cleansing]
  essence: biriken duygunun yolunu bulması
  tradition: Halk arasında rüyada ağlamak tersine yorulur; sessizce akan yaş sevinç ve ferahlık sayılır.
  inner: Gündüz sırası gelmeyen bir duygu gece kendine yer bulmuş. Yaş kimin gözünden akarsa aksın, yumuşamak isteyen bir yere dokunur.
  question: İyiyim deyip geçtiğin hangi şey aslında içine dokundu?
  scenes:
    - when: [sevinç, mutluluk, mutlu, gülmek]
      reading: Sevinçten akan yaş, bir şeyi ne kadar derinden istediğini gösterir. Kalbinin neye böyle açıldığını aklında tut.
      themes: [joy]
      tone: bright
    - when: [ağlayamamak, sessiz, sessizce, gizlice]
      reading: İçe akan gözyaşı, üzüntünü kimseye yük etmeden taşıma alışkanlığını düşündürüyor. Senin derdine de yer var.
      themes: [voice, burden]
    - when: [sarılmak, teselli, omuz]
      reading: Birinin yakınında ağlamak, güçlü görünmeden de kabul edilme ihtiyacını anlatıyor. Teselli istemek zayıflık değildir.
      themes: [care, cleansing]
    - when: [hıçkıra, hıçkırmak, bağıra, bağırmak, hüngür, feryat]
      reading: Böyle taşan bir ağlama, uzun süredir tutulmuş bir yükü akla getiriyor. Bugün kendine biraz daha yumuşak davran.
      themes: [cleansing, burden]
- id: sarilmak
  name: sarılmak
  words: [kucaklamak, kucaklaşmak, bağrına basmak]
  weight: 3
  tone: bright
  themes: [love, belonging]
  essence: yakınlık ve kabul görme ihtiyacı
  tradition: Tabirlerde kucaklaşma, iki kişi arasındaki muhabbete yorulur; sarılış uzadıkça bağ da kuvvetli sayılır.
  inner: Söze gerek kalmadan anlaşılmak isteyen bir yanın var. Rüya, yakınlığı en eski diliyle, iki kolla anlatmış.
  question: Kimin yanında omuzların kendiliğinden gevşiyor?
  scenes:
    - when: [rahmetli, ölmüş, merhum, vefat etmek]
      reading: Aramızdan ayrılmış birine sarılmak, sevginin gidenle birlikte gitmediğini gösterir. O sıcaklığı gün boyu yanında taşıyabilirsin.
      themes: [longing, love]
    - when: [eski sevgili, eski eş]
      reading: Geçmişten gelen bir kucak, kişiden çok o günlerdeki bir duyguyu özlediğini anlatıyor olabilir. O duygunun bugünkü karşılığını düşün.
      themes: [longing]
      tone: neutral
    - when: [ağlamak, gözyaşı]
      reading: Gözyaşıyla karışan sarılma, içinde bir düğümün gevşediğini düşündürüyor. İnsan en çok güvendiği yerde çözülür.
      themes: [cleansing, love]
    - when: [sımsıkı, sıkıca, sıkı, bırakmamak]
      reading: Sımsıkı bir sarılış, değer verdiğin şeyi yakınında tutma isteğini taşıyor. Bu bağın sendeki yeri belli ki büyük.
      themes: [love]
- id: opmek
  name: öpmek
  words: [öpüşmek, öpücük, buse, öpülmek]
  weight: 3
  tone: bright
  themes: [love]
  essence: sevginin ve rızanın işareti
  tradition: Öpmek tabirde muhabbete ve murada yorulur; bizde el saygıyla, alın şefkatle, yanak hasretle öpülür.
  inner: Yakınlık kurma ya da beğenilme isteğini taşıyor. Rüyadaki öpücük çoğu zaman kişiden çok, onda sevdiğin bir özelliğe yöneliktir.
  question: Sevgini en rahat nasıl gösteriyorsun?
  scenes:
    - when: [el, alın]
      reading: Ele ya da alna konan öpücük, onay ve hayır dua ihtiyacını anlatır. Emeğinin sevgiyle görülmesini istiyor olabilirsin.
      themes: [belonging, worth]
    - when: [zorla, istememek, iğrenmek, rahatsız]
      reading: İstenmeyen bir öpücük, sınırlarının sana ne kadar gerekli olduğunu hatırlatıyor. Duyulan rahatsızlık yerindedir, açıklama borcu doğurmaz.
      themes: [conflict]
      tone: dark
    - when: [eski sevgili, eski eş]
      reading: Geçmişten biriyle öpüşmek dönme isteği demek değildir. Zihnin, o dönemde canlı olan bir yanını yokluyor olabilir.
      themes: [longing]
      tone: neutral
    - when: [yabancı, tanımamak, dudak]
      reading: Bu öpücük, içinde uyanan bir merakı ve canlılığı düşündürüyor. Rüyada yaşanan şey kimseye verilmiş bir söz sayılmaz.
      themes: [love, secret]
- id: aramak
  name: aramak
  words: [arayış, aranıp durmak, bulamamak, didik didik etmek]
  weight: 2
  tone: neutral
  themes: [search]
  essence: eksikliği duyulanın peşine düşme
  tradition: Arayan Mevlasını da bulur, belasını da denir; gelenek, arayışta niyete bakar.
  inner: Eksikliğini duyduğun ama belki adını koyamadığın bir şey var. Aranan çoğu zaman bir duygunun yerini tutar.
  question: Bulsan içini rahatlatacak şey ne?
  scenes:
    - when: [telefon, numara, açmamak, ulaşamamak]
      reading: Telefonla kurulmaya çalışılan bağ, duyulma ihtiyacını anlatıyor. Söylenecek sözü önce kendin için bir kâğıda dökebilirsin.
      themes: [voice]
    - when: [bulamamak, telaş, panik, çaresiz]
      reading: Arayıp da bulamamak, cevabı hep aynı yerlerde yokladığını düşündürüyor. Bazı şeyler insan durup sakinleşince göze çarpar.
      themes: [search, loss]
      tone: dark
    - when: [bulmak, sonunda]
      reading: Arayışın karşılık bulması, sabrının boşa gitmediğine inanan yanını gösteriyor. Sana neyin lazım olduğunu sandığından iyi biliyorsun.
      themes: [search, beginning]
      tone: bright
- id: olmek
  name: ölmek
  words: [can vermek, vefat etmek, hayatını kaybetmek, son nefesini vermek]
  weight: 3
  tone: dark
  themes: [change, loss]
  essence: bir dönemin kapanışı
  tradition: Anadolu'da rüyada ölen için ömrü uzadı denir; bu rüya eskiden beri tersine yorulur.
  inner: Rüyada ölmek bir haber değildir; çoğu kez biten bir dönemin ya da kaybetmekten korkacak kadar sevmenin dilidir.
  question: Hayatında hangi dönem sessizce kapanıyor?
  scenes:
    - when: [dirilmek, canlanmak, geri dönmek]
      reading: Ölümün ardından gelen canlanma, bitti sandığın bir şeyin içinde hâlâ kıpırdadığını düşündürüyor. Yeniden başlama gücün yerinde.
      themes: [beginning, change]
      tone: neutral
    - when: [anne, baba, kardeş, çocuk, oğul, eş, abla, abi, sevgili, arkadaş]
      reading: Sevdiğin birinin öldüğünü görmek onun hakkında bir haber taşımaz. Bağınızın sendeki yerini, ayrı düşmenin ne kadar ağır geldiğini gösterir.
      themes: [loss, love]
    - when: [huzur, ışık, hafif, sakin]
      reading: Huzurla gelen bir son, vadesi dolmuş bir şeyi bırakmaya razı olduğunu sezdiriyor. Her kapanış kavgayla olmaz.
      themes: [peace, change]
      tone: neutral
- id: oldurmek
  name: öldürmek
  words: [birini öldürmek, canına kıymak, katletmek]
  weight: 3
  tone: dark
  themes: [conflict, change]
  essence: bir şeye kesin son verme isteği
  tradition: Tasavvufta nefsi öldürmek, kötü huyu bırakmak demektir; tabirde zararlı hayvanı öldürmek de galibiyet sayılır.
  inner: Böyle bir rüya kimseyi kötü yapmaz. Artık sürmesini istemediğin bir durum ya da yer bulamamış bir öfke sert bir dille konuşuyor.
  question: Hayatında neye artık yeter demek istiyorsun?
  scenes:
    - when: [yılan, akrep, böcek, örümcek, fare, canavar]
      reading: Ürküten bir canlıyı alt etmek, seni tedirgin eden şeyin karşısında durabildiğini düşündürüyor. Cesaret, korku varken de işler.
      themes: [control, protection]
      tone: neutral
    - when: [yanlışlıkla, istemeden, pişman, saklamak, gömmek]
      reading: İşin içine pişmanlık ya da gizleme girmesi, vicdanının ne kadar uyanık olduğunu gösterir. Kendini gereğinden sert yargılıyor olabilirsin.
      themes: [secret, burden]
    - when: [çalışmak, istemek, kaçmak, kovalamak]
      reading: Ölüm kalım meselesine dönen bir sahne, üzerindeki baskının büyüklüğünü anlatır. Bugün kendini güvende hissettiğin yerlere yakın dur.
      themes: [threat, pursuit]
- id: bogulmak
  name: boğulmak
  words: [suya batmak, dibe batmak, su yutmak]
  weight: 3
  tone: dark
  themes: [burden, confinement]
  essence: boyunu aşan duygular ve işler
  tradition: Tabirciler suda boğulmayı dünya işlerine fazlaca dalmaya yorar; dilimizde de işe, derde boğulmak vardır.
  inner: Üst üste gelen şeyler sana soluk payı bırakmıyor olabilir. Yardım istemek için suyun boyu aşmasını beklemek gerekmez.
  question: Bugün sana nefes aldıracak en küçük şey ne?
  scenes:
    - when: [kurtarmak, kurtulmak, çıkarmak, yüzeye çıkmak]
      reading: Boğulmanın yanında kurtuluş çabası da var. En bunaldığın anda bile yukarıyı arayan bir gücün olduğunu unutma.
      themes: [protection, cleansing]
      tone: neutral
    - when: [çocuk, bebek, oğul, kardeş]
      reading: Korumak istediğin birini tehlikede görmek, taşıdığın sorumluluğun ağırlığındandır. Bu bir işaret değil, hiç uyumayan bir dikkatin yorgunluğu.
      themes: [care, threat]
    - when: [deniz, dalga, havuz, göl, nehir, sel]
      reading: Kabaran suyun içinde kalmak, duyguların hepsinin birden geldiğini düşündürüyor. Onları tek tek adlandırmak suyu biraz indirir.
      themes: [burden, control]
- id: saklanmak
  name: saklanmak
  words: [gizlenmek, sığınmak]
  weight: 2
  tone: neutral
  themes: [protection, secret]
  essence: gözden uzak, güvenli bir köşe
  tradition: Eski tabirlerde bir yere sığınıp gizlenmek, korkudan emin olmaya ve himaye aramaya yorulur.
  inner: Bir süre kimsenin senden bir şey istemediği bir köşe arıyor olabilirsin. Görünmemek bazen dinlenmenin tek yolu gibi gelir.
  question: Nerede hiçbir şey açıklamak zorunda kalmadan durabiliyorsun?
  scenes:
    - when: [bulmak, yakalanmak, yakalamak, fark etmek]
      reading: Saklanılan yerin bulunması ihtimali, özel alanının daraldığını düşündürüyor. Neyi ne zaman paylaşacağını seçmek sana ait.
      themes: [exposure]
      tone: dark
    - when: [dolap, yatak, masa, perde, tuvalet]
      reading: Ev içindeki kuytular çocukluğun sığınaklarıdır. İçindeki küçük çocuk, bugün biraz kollanmak istiyor olabilir.
      themes: [protection, longing]
    - when: [asker, silah, hırsız, katil, korkmak]
      reading: Tehlike geçsin diye sinmek, uzun zamandır tetikte yaşadığını sezdiriyor. Bedenin de gevşeyebileceği bir saat ister.
      themes: [threat]
      tone: dark
- id: isirilmak
  name: ısırılmak
  words: [ısırmak, ısırık, dişlemek]
  weight: 2
  tone: dark
  themes: [conflict, threat]
  essence: yakından gelen bir incinme
  tradition: Isırmak tabirde öfkeye ve kine yorulur; halk ise ısıracak köpek dişini göstermez der.
  inner: Küçük görünüp izi kalan bir sözü ya da dişini sıkarak tuttuğun bir öfkeyi anlatıyor olabilir.
  question: Geçti sandığın hangi söz hâlâ sızlıyor?
  scenes:
    - when: [el, parmak, kol]
      reading: Elden ya da koldan ısırılmak, iyilikle uzandığın bir yerde incinmeyi akla getiriyor. Cömertliğinin de bir sınırı olabilir.
      themes: [trust]
    - when: [ayak, bacak, topuk]
      reading: Ayağa gelen ısırık, tam ilerlerken hevesini kıran bir şeyi andırıyor. Yavaşlaman yoldan döndüğün anlamına gelmez.
      themes: [journey, conflict]
    - when: [acımamak, acıtmamak, hissetmemek]
      reading: Acıtmayan ısırık, çekindiğin şeyin eski gücünü yitirdiğini düşündürüyor. Belki sandığından daha dayanıklısın.
      themes: [protection]
      tone: neutral
- id: kosmak
  name: koşmak
  words: [koşturmak, koşuşturmak, depar atmak]
  weight: 2
  tone: neutral
  themes: [journey, trial]
  essence: bir şeye yetişme gayreti
  tradition: Koşmak tabirde hırsa ve gayrete yorulur; atalar yine de acele giden ecele gider diye uyarır.
  inner: Günlerin temposu uykuna kadar girmiş gibi. Hızın hevesten mi, mecburiyetten mi geldiğini ayırt etmek işe yarar.
  question: Yavaşlasan gerçekten neyi kaçırırdın?
  scenes:
    - when: [nefes, yorulmak, ter, telaş]
      reading: Soluk soluğa bir koşu, gücünü dinlenmeden harcadığını düşündürüyor. Mola da yolun bir parçası.
      themes: [burden]
      tone: dark
    - when: [çimen, kır, sahil, özgür, mutlu, gülmek]
      reading: Keyifle koşmak, bir yere varmak için değil, sırf canlı hissetmek için hareket eden yanını gösteriyor.
      themes: [freedom, joy]
      tone: bright
    - when: [korkmak, kaçmak, karanlık]
      reading: Korkuyla atılan adımlar, bir baskıyı arkanda bırakma isteğini taşıyor. Neden uzaklaştığın kadar nereye varmak istediğin de önemli.
      themes: [pursuit]
      tone: dark
- id: gulmek
  name: gülmek
  words: [kahkaha, kahkaha atmak, kahkahayla gülmek, gülüşmek, gülümsemek, tebessüm]
  weight: 2
  tone: bright
  themes: [joy]
  essence: gerginliğin çözüldüğü an
  tradition: Eskiler tebessümü hayra yorar, kahkahaya ise temkinle bakar; gülmekle ağlamayı kardeş bilirler.
  inner: Gülüş, insanlar arasındaki mesafeyi ele verir. Rüyadakinin sende bıraktığı his, şu sıra ne kadar rahat olabildiğini anlatıyor.
  question: En son neye içinden gelerek güldün?
  scenes:
    - when: [alay, dalga geçmek, herkes, utanmak]
      reading: Dışında kalınan bir gülüş, başkalarının gözündeki yerini fazlaca tarttığını düşündürüyor. O bakışlar sandığın kadar sert olmayabilir.
      themes: [exposure]
      tone: dark
    - when: [rahmetli, ölmüş, merhum]
      reading: Yitirdiğin birini güler yüzle görmek gönle su serper. Hatırasında acının yanında sıcaklığa da yer açılıyor.
      themes: [longing, peace]
    - when: [birlikte, beraber, arkadaş, aile]
      reading: Paylaşılan gülüş, yanında kendin olabildiğin insanları hatırlatıyor. Böyle bir hafifliğe günlerinde de yer açabilirsin.
      themes: [belonging, joy]
- id: bagirmak
  name: bağırmak
  words: [çığlık, çığlık atmak, haykırmak, feryat, feryat etmek, bağrışmak]
  weight: 2
  tone: dark
  themes: [voice, conflict]
  essence: duyulmak için yükselen ses
  tradition: Tabirnameler yükselen sesi huzursuzluğa yorar; Karacaoğlan'dan ağıtlara, feryat içteki derdin dışa vurmasıdır.
  inner: Ses, alçakken duyulmadığında yükselir. İçinde ya da çevrende ciddiye alınmayı bekleyen bir söz var gibi.
  question: Sakin sakin söylediğin hâlde duyulmayan ne var?
  scenes:
    - when: [duymamak, duyuramamak, aldırmamak]
      reading: Bağırıp da duyulmamak, anlatmaktan yorulduğun bir konuyu düşündürüyor. Belki sorun sesinde değil, dinleyendedir.
      themes: [voice, worth]
    - when: [yardım, imdat, korkmak]
      reading: Yardım çağıran ses, her şeyi tek başına göğüslemek istemeyen yanına ait. Ona gündüz de söz hakkı ver.
      themes: [threat, voice]
    - when: [kızmak, sinirlenmek, öfke, kavga]
      reading: Öfkeyle yükselen ses, aşılmış bir sınırı gösterir. Gürültünün altında çoğu zaman basit bir rica yatar.
      themes: [conflict]
- id: tirmanmak
  name: tırmanmak
  words: [yokuş çıkmak, zirveye çıkmak, tırmanış]
  weight: 2
  tone: neutral
  themes: [trial, journey]
  essence: emekle kazanılan yükseklik
  tradition: Yükseğe tırmanmak, tabirde zahmetle erişilen murada yorulur; her yokuşun bir inişi vardır denir.
  inner: Kolay olmayan ama uğraşmaya değer bulduğun bir hedef var gibi. Arada dönüp ne kadar yol aldığına bak.
  question: Şimdiye kadar çıktığın yokuşun hakkını kendine verdin mi?
  scenes:
    - when: [kaymak, düşmek, zorlanmak, yorulmak, dik]
      reading: Zorlayan tırmanış, hedefle gücün arasındaki gerilimi anlatıyor. Daha uzun ama daha yumuşak bir patika da olabilir.
      themes: [burden]
      tone: dark
    - when: [zirve, ulaşmak, varmak, manzara]
      reading: Gözün yukarıda, genişçe görebileceğin bir yerde. Emeğinin sana kazandırdığı bakış, varmak kadar değerli.
      themes: [worth]
      tone: bright
    - when: [ağaç, duvar, çit]
      reading: Bir şeyin üstüne tırmanmak, önündekinin ötesini görme merakını taşıyor. Engeli basamağa çevirebilen bir yanın var.
      themes: [freedom]
- id: dans-etmek
  name: dans etmek
  words: [dans, raks, göbek atmak, vals, çiftetelli]
  weight: 2
  tone: bright
  themes: [joy, freedom]
  essence: bedenin sözsüz sevinci
  tradition: Eski tabirciler raksa temkinli yaklaşır; halk ise sevincini kapı gıcırtısına bile oynayarak gösterir.
  inner: Düşünmeden, içinden geldiği gibi davranma isteğini anlatıyor. Hayatla aranda yeni bir ritim arıyor olabilirsin.
  question: Kimse bakmasa bugün neyi başka türlü yapardın?
  scenes:
    - when: [sevgili, eş, birlikte, beraber]
      reading: İki kişilik dans, yakınlıkta uyum arayışıdır. Ne zaman yön verip ne zaman eşlik ettiğini düşünmeye değer.
      themes: [love]
    - when: [yalnız, tek başına, yağmur]
      reading: Kendi hâlinde dans etmek, neşenin seyirciye ihtiyaç duymadığını hatırlatıyor. Kendi eşliğin de sana yetebiliyor.
      themes: [freedom]
    - when: [sahne, herkes, kalabalık, düğün]
      reading: Herkesin içinde oynamak, saklanmadan aralarına katılma isteğini taşıyor. Görülmenin keyifli bir tarafı da var.
      themes: [belonging, joy]
- id: temizlik-yapmak
  name: temizlik yapmak
  words: [temizlik, temizlemek, ev temizlemek, toz almak, yer silmek, cam silmek]
  weight: 2
  tone: bright
  themes: [cleansing]
  essence: içeride yer açma isteği
  tradition: Temizlik tabirde tasadan arınmaya yorulur; bayramdan önce evi dip bucak temizlemek de köklü âdettir.
  inner: Zihninde biriken şeyleri ayıklama ihtiyacını gösteriyor. Dışarıyı düzene sokmak, çoğu zaman içeriyi toparlamanın ilk adımıdır.
  question: Aklının hangi köşesi havalandırılmayı bekliyor?
  scenes:
    - when: [bitmemek, çıkmamak, kirlenmek, yorulmak]
      reading: Bitmeyen temizlik, yapılınca görünmeyen, yapılmayınca göze batan emeği anlatıyor. Her şeyin kusursuz olması senin borcun değil.
      themes: [burden]
      tone: dark
    - when: [misafir, başkası, komşu, kayınvalide]
      reading: Başkaları için yapılan temizlik, beklentilerin senden ne kadar emek aldığını düşündürüyor. Kendi payına da vakit kalsın.
      themes: [care, burden]
      tone: neutral
    - when: [tertemiz, pırıl, parlamak, ferah]
      reading: Pırıl pırıl olan yer, bir konuyu içinde tatlıya bağlama isteğini yansıtıyor. Açılan boşluğu hemen doldurmak gerekmez.
      themes: [cleansing, peace]
- id: yemek-pisirmek
  name: yemek pişirmek
  words: [yemek yapmak, pişirmek, yemek hazırlamak]
  weight: 2
  tone: bright
  themes: [care, abundance]
  essence: emekle olgunlaşan bir iş
  tradition: Pişen aş tabirde olgunlaşan işe yorulur; tasavvufta insan da hamken pişer, pişerek olgunlaşır.
  inner: Vakit ve özen isteyen bir şey içinde yavaş yavaş kıvam alıyor. Beslemek, sevginin en gündelik hâlidir.
  question: Hayatında neyin kısık ateşte biraz daha kalması gerek?
  scenes:
    - when: [yanmak, taşmak, yetmemek, yetişmemek]
      reading: Ocakta ters giden iş, aynı anda çok şeye yetişmeye çalıştığını düşündürüyor. Her tencereyi sen karıştırmak zorunda değilsin.
      themes: [burden]
      tone: dark
    - when: [anne, anneanne, babaanne, nine]
      reading: Bir büyüğün mutfağı, karşılıksız bakıldığın günlerin kokusunu taşır. Biraz da sana sofra kurulsun istiyor olabilirsin.
      themes: [longing, care]
    - when: [misafir, kalabalık, kazan]
      reading: Çok kişiye pişen yemek, insanları bir arada tutan emeği anlatır. O sofrada senin de bir tabağın olsun.
      themes: [belonging, care]
- id: yemek-yemek
  name: yemek yemek
  words: [karnını doyurmak, atıştırmak, karnımı doyurmak]
  weight: 1
  tone: bright
  themes: [abundance]
  essence: bedenin ve gönlün beslenmesi
  tradition: Ağız tadıyla yenen yemek tabirde nasibe yorulur; birlikte yenen lokmanın da hatırı sayılır.
  inner: Seni neyin doyurduğuyla ilgili bir rüya. İnsan ekmek kadar ilgiye, dinlenmeye ve sohbete de acıkır.
  question: Bu aralar gönlünü ne doyuruyor?
- id: yikanmak
  name: yıkanmak
  words: [duş almak, banyo yapmak, yunmak]
  weight: 2
  tone: bright
  themes: [cleansing]
  essence: üstünde kalanlardan arınma
  tradition: Temiz suyla yıkanmak kederden kurtulmaya yorulur; yıkanıp çıkana sıhhatler olsun demek âdettendir.
  inner: Günün, bir sözün ya da bir dönemin üstünde bıraktığı izi akıtmak istiyor olabilirsin. Tazelenmek için büyük sebep gerekmez.
  question: Suyla birlikte akıp gitmesini istediğin ne var?
  scenes:
    - when: [herkes, izlemek, utanmak, kalabalık]
      reading: Yıkanırken gözlerden uzak kalamamak, kendine ait zamanın bölündüğünü düşündürüyor. Kapısını kapatabildiğin bir yere ihtiyacın var.
      themes: [exposure]
      tone: dark
    - when: [kirli, çamurlu, kesilmek, akmamak, soğuk]
      reading: Suyun beklendiği gibi olmaması, rahatlamak için başvurduğun yolların yetmediğini sezdiriyor. Seni gerçekten dinlendireni yeniden düşün.
      themes: [burden]
      tone: neutral
    - when: [sıcak, ılık, köpük, sabun, berrak]
      reading: Suyun ve köpüğün yumuşaklığı, kendine şefkatle bakma isteğini taşıyor. Özen görmek için önce yorulman şart değil.
      themes: [cleansing, care]
- id: kaybetmek
  name: kaybetmek
  words: [yitirmek, kayıp eşya]
  weight: 2
  tone: dark
  themes: [loss, search]
  essence: değer verileni elde tutma kaygısı
  tradition: Nasreddin Hoca yitirdiği eşeğini bulmanın tadını bilir; halk, eldekinin kıymetini kayıpla ölçer.
  inner: Rüyada yiten şey, çoğu kez gözünden sakındığın bir değerin yerini tutar. Kaygının büyüklüğü, verdiğin önemden gelir.
  question: Elindeyken kıymetini bilmek istediğin ne var?
  scenes:
    - when: [çocuk, bebek, oğul, kardeş]
      reading: Kolladığın birini gözden yitirmek, sorumluluğu uykuda bile bırakamadığını gösterir. Bu, ihmalin değil, özenin rüyası.
      themes: [care, loss]
    - when: [çanta, cüzdan, kimlik, telefon, anahtar]
      reading: Hep yanında taşıdığın bir şeyi kaybetmek, koşturmaca içinde kendi izini yitirme hissini andırıyor. Biraz durup toparlanabilirsin.
      themes: [worth, loss]
    - when: [bulmak, bulunmak]
      reading: Kaybın ardından gelen bulma, uzak düştüğün bir yanınla bağının kopmadığını düşündürüyor. Aradığın sandığından yakın olabilir.
      themes: [search]
      tone: bright
- id: kurtarmak
  name: kurtarmak
  words: [kurtarılmak, kurtaramamak, imdadına yetişmek]
  weight: 2
  tone: neutral
  themes: [care, protection]
  essence: dar zamanda uzanan el
  tradition: Kul sıkışmayınca Hızır yetişmez denir; dar anda uzanan el, gelenekte onun eli sayılır.
  inner: Korunmaya değer bulduğun bir şey var. Rüyada yardım bekleyen, bazen insanın kendi ihmal edilmiş yanıdır.
  question: Herkese uzattığın eli kendine de uzatıyor musun?
  scenes:
    - when: [kurtaramamak, yetişememek, tutamamak]
      reading: Kurtarmaya gücün yetmemesi, elinde olmayan şeyleri de üstlendiğini düşündürüyor. Sevmek, her şeyi önleyebilmek demek değildir.
      themes: [burden, loss]
      tone: dark
    - when: [bebek, çocuk, yavru, kedi, kuş]
      reading: Küçük bir canı kurtarmak, içindeki narin bir hevesi yaşatma çabasını andırıyor. Ona sahip çıkan bir yanın var.
      themes: [care, beginning]
      tone: bright
    - when: [su, deniz, yangın, enkaz]
      reading: Büyük bir tehlikenin içinden can çıkarmak, zor zamanda neyin önce geldiğini bildiğini gösteriyor.
      themes: [protection]
