- id: ucmak
  name: uçmak
  words: [havalanmak, havada süzülmek, kanatlanmak, uçabilmek, havada yükselmek, uçamamak, gökyüzünde süzülmek, yerden yükselmek]
  weight: 3
  tone: bright
  themes: [freedom]
  essence: yüklerden sıyrılma ve yukarıdan bakabilme
  tradition: Tabirnamelerde uçmak yolculuğa ve yükselmeye yorulur; sevinci de ayağı yerden kesilmekle anlatırız.
  inner: Gündelik ağırlıkların ötesinde bir yer arayan yanın konuşuyor. Biraz mesafe, içindeyken büyük görünen şeyleri küçültür.
  question: Bir günlüğüne hangi ağırlığı yerde bırakmak isterdin?
  scenes:
    - when: [uçamamak, yükselememek, havalanamamak, zorlanmak, alçalmak, alçak]
      reading: Bir türlü yükselememek, hevesinle gücünün şu sıra aynı hızda gitmediğini düşündürüyor. Belki çaban eksik değil, yükün fazladır.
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
  words: [yere yuvarlanmak, aşağı yuvarlanmak, yere çakılmak, yere kapaklanmak, uçurumdan yuvarlanmak, merdivenden yuvarlanmak]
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
  words: [kovalamak, peşimden koşmak, arkamdan koşmak, peşime düşmek]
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
    - when: [tanımamak, yabancı, gölge, karanlık]
      reading: Kovalayanın kim olduğu seçilmiyorsa kaygının da henüz adı konmamış demektir. Onu tek cümleyle yazmak bile küçültür.
      themes: [pursuit, secret]
    - when: [köpek, hayvan, kurt, ayı, boğa, yılan]
      reading: Kovalamacaya karışan hayvan, öfke ya da korku gibi ham bir duyguyu andırıyor. Böyle duygular dinlendikçe uysallaşır.
      themes: [pursuit, conflict]
- id: aglamak
  name: ağlamak
  words: [hıçkırarak ağlamak, ağlaşmak, gözleri dolmak, gözlerim dolmak, gözyaşı dökmek, ağlayamamak]
  weight: 2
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
  weight: 2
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
  weight: 1
  tone: neutral
  themes: [search]
  essence: eksikliği duyulanın peşine düşme
  tradition: Atasözünde arayan Mevlasını da bulur, belasını da; gelenek, arayışta niyete bakar.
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
  words: [can vermek, vefat etmek, hayatını kaybetmek, son nefesini vermek, ruhunu teslim etmek]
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
    - when: [kaçmak, kovalamak, öldürmeye çalışmak, öldürmek istemek]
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
  words: [ısırmak, ısırık, dişlemek, sokmak]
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
  weight: 1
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
  weight: 1
  tone: bright
  themes: [joy]
  essence: gerginliğin çözüldüğü an
  tradition: Eskiler tebessümü hayra yorar, kahkahaya ise temkinle bakar; gülmekle ağlamayı kardeş bilirler.
  inner: Gülüş, insanlar arasındaki mesafeyi ele verir. Rüyadakinin sende bıraktığı his, şu sıra ne kadar rahat olabildiğini anlatıyor.
  question: En son neye içinden gelerek güldün?
  scenes:
    - when: [alay, dalga geçmek, herkes, utanmak, sınıf, bana gülmek]
      reading: Dışında kalınan bir gülüş, başkalarının gözündeki yerini fazlaca tarttığını düşündürüyor. O bakışlar sandığın kadar sert olmayabilir.
      themes: [exposure]
      tone: dark
    - when: [rahmetli, ölmüş, merhum]
      reading: Yitirdiğin birini güler yüzle görmek gönle su serper. Hatırasında acının yanında sıcaklığa da yer açılıyor.
      themes: [longing, peace]
    - when: [birlikte, beraber, gülüşmek]
      reading: Paylaşılan gülüş, yanında kendin olabildiğin insanları hatırlatıyor. Böyle bir hafifliğe günlerinde de yer açabilirsin.
      themes: [belonging, joy]
- id: bagirmak
  name: bağırmak
  words: [çığlık, çığlık atmak, haykırmak, feryat, feryat etmek, bağrışmak]
  weight: 1
  tone: dark
  themes: [voice, conflict]
  essence: duyulmak için yükselen ses
  tradition: Tabirnameler yükselen sesi huzursuzluğa yorar; ağıtlarda ise feryat, içe sığmayan derdin yoludur.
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
  weight: 1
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
    - when: [başkası, komşu, kayınvalide, misafir gelmek]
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
  tradition: Halk inanışında kul sıkışınca Hızır yetişir; dar anda uzanan el, onun eli sayılır.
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
- id: yurumek
  name: yürümek
  words: [yürüyüş, yürüyüş yapmak, adım atmak]
  weight: 1
  tone: neutral
  themes: [journey]
  essence: kendi hızında ilerleme
  tradition: Düz yolda yürümek tabirde istikamete yorulur; Veysel ömrü uzun ince bir yol diye söyler.
  inner: Büyük sıçrayışlarla değil, adım adım değişen bir şey var. Yürüyüşün havası, şu sıralar hayatla arandaki tempoyu yansıtır.
  question: Bugünkü adımların seni neye yaklaştırıyor?
  scenes:
    - when: [yalınayak, çıplak ayak, ayakkabısız]
      reading: Yalınayak yürümek, hayata korunaksız ama dolaysız değdiğini düşündürüyor. Hassasiyetin, zemini iyi tanımanı da sağlar.
      themes: [exposure, journey]
    - when: [el ele, birlikte, beraber, yan yana]
      reading: Yan yana yürümek, aynı hızda gidebildiğin bir yakınlığı anlatır. Eşlik edilmek yolu kısaltır.
      themes: [belonging, love]
      tone: bright
    - when: [karanlık, ıssız, yalnız, tek başına]
      reading: Tenhada yürümek, kimsenin senin yerine geçemeyeceği bir yolu andırıyor. Yine de adım atmayı sürdürüyorsun.
      themes: [search, journey]
- id: beklemek
  name: beklemek
  words: [bekleyiş, yolunu gözlemek, bekletmek]
  weight: 1
  tone: neutral
  themes: [trial, longing]
  essence: vakti başkasının elinde olan bir umut
  tradition: Koruğu helva eden sabırdır; gelenek, beklemeyi hiçbir zaman boş durmak saymaz.
  inner: Hayatının bir köşesi askıda duruyor gibi. Beklemek bazen olgunlaştırır, bazen de ilk adımı başkasına bırakmanın adıdır.
  question: Beklediğin şey olmadan da ne yapabilirsin?
- id: bulmak
  name: bulmak
  words: [keşfetmek, rast gelmek]
  weight: 1
  tone: bright
  themes: [secret, abundance]
  essence: gözden kaçmış bir değerle karşılaşma
  tradition: Tabirde bulunan şey nasip sayılır; halk, kısmetse gelir Hint'ten Yemen'den der.
  inner: Bir süredir yanında durduğu hâlde görmediğin bir imkân ya da yetenek dikkatini çekmek istiyor.
  question: Elinin altında olup da kıymetini yeni anladığın ne var?
- id: konusmak
  name: konuşmak
  words: [sohbet, sohbet etmek, muhabbet etmek]
  weight: 1
  tone: neutral
  themes: [voice]
  essence: söz yoluyla kurulan bağ
  tradition: Atalara göre insan konuşa konuşa anlaşır; tekke geleneğinde sohbet, olgunlaşmanın yoludur.
  inner: Rüyadaki konuşmalar çoğu kez insanın kendiyle yarım kalmış sohbetleridir. Akılda kalan cümle, en çok ihtiyaç duyulandır.
  question: Rüyadan tek bir cümle saklasan hangisi olurdu?
  scenes:
    - when: [rahmetli, ölmüş, merhum]
      reading: Yitirdiğin biriyle konuşmak, onun sesinin sende yaşadığını gösterir. Sana ne diyebileceğini hâlâ biliyorsun.
      themes: [longing]
    - when: [anlamamak, anlaşılmamak, duymamak, dinlememek]
      reading: Yerine varmayan sözler, aynı şeyi anlatıp durmaktan yorulduğunu düşündürüyor. Anlaşılmak iki kişilik bir iştir.
      themes: [voice]
    - when: [hayvan, kedi, köpek, kuş, bebek]
      reading: Dili olmayanın dile gelmesi masallarda hep önemli bir andır. Söz hakkı vermediğin bir sezgin konuşmak istiyor olabilir.
      themes: [secret, voice]
- id: susmak
  name: susmak
  words: [sessizlik, suskun, sessiz kalmak, konuşmamak]
  weight: 1
  tone: neutral
  themes: [voice, peace]
  essence: söylenmeyenin ağırlığı ya da huzuru
  tradition: Gelenek sözü gümüşe, sükûtu altına benzetir; dervişler az konuşmayı terbiyenin başı sayar.
  inner: Kimi sessizlik dinlendirir, kimi sessizlik mesafe koyar. Rüyadakinin hangisi olduğunu sende bıraktığı duygu söyler.
  question: Son sustuğunda içinden ne geçiyordu?
- id: seslenmek
  name: seslenmek
  words: [adımı söylemek, adımla çağırmak, çağırmak, ismimi söylemek]
  weight: 1
  tone: neutral
  themes: [voice, faith]
  essence: dikkat isteyen bir çağrı
  tradition: Eskiler sahibi görünmeyen sese hatif der; rüyada adla çağrılmayı dikkate değer bulur.
  inner: Gürültünün arasında sana ulaşmaya çalışan bir şey var. İhmal edilmiş bir istek de insana böyle seslenir.
  question: Bir süredir seni çağıran ama ertelediğin ne?
- id: fisildamak
  name: fısıldamak
  words: [fısıltı, fısıldaşmak, kulağına söylemek, kulağıma söylemek]
  weight: 1
  tone: neutral
  themes: [secret, voice]
  essence: alçak sesle gelen sezgi
  tradition: Bebeğin adı kulağına fısıldanır; gelenekte en kıymetli sözler alçak sesle söylenir.
  inner: Henüz yüksek sesle söylenmeye hazır olmayan bir düşünce dolaşıyor. Onu duymak için ortalığın biraz susması gerek.
  question: İçindeki en kısık ses ne diyor?
- id: sarki-soylemek
  name: şarkı söylemek
  words: [türkü söylemek, mırıldanmak, ninni söylemek]
  weight: 2
  tone: bright
  themes: [voice, joy]
  essence: duygunun ezgiyle dile gelmesi
  tradition: Anadolu'da söylenemeyen şey türkü olur; tabirde güzel ses sevince yorulur.
  inner: Düz sözle anlatılamayan bir duygu kendine ezgi bulmuş. Aklında kalan bir dize varsa ipucu ondadır.
  question: Bugünkü hâlin hangi şarkı olurdu?
- id: islik-calmak
  name: ıslık çalmak
  words: [ıslık]
  weight: 1
  tone: neutral
  themes: [voice, freedom]
  essence: sözsüz bir işaret
  tradition: Gece ıslık çalmak hoş görülmez; Giresun'un Kuşköy'ünde ise vadiden vadiye ıslıkla konuşulur.
  inner: Islık bazen keyiften, bazen karanlıkta cesaret bulmak için çalınır. Hafif görünmeye çalışan bir duygu olabilir.
  question: Kendini yüreklendirmek için ne yaparsın?
- id: yazi-yazmak
  name: yazı yazmak
  words: [yazmak, not tutmak, günlük tutmak, şiir yazmak]
  weight: 1
  tone: neutral
  themes: [voice]
  essence: geçip gideni kalıcı kılma
  tradition: Gelenekte kader alın yazısıdır; tabirde yazı, verilen söze ve saklanan bilgiye yorulur.
  inner: Dağınık bir düşünce biçim kazanmak istiyor. Kâğıda dökülen şey, insanın içinde daha az yer kaplar.
  question: Kimse okumayacak olsa ne yazardın?
- id: okumak
  name: okumak
  words: [okuyamamak]
  weight: 1
  tone: neutral
  themes: [secret, search]
  essence: anlamı çözme çabası
  tradition: Okumak tabirde bilgiye yorulur; Yunus ise okumaktan muradın kendini bilmek olduğunu söyler.
  inner: Bir durumu ya da bir insanı doğru anlamaya çalışıyorsun. Satır araları, acele edilmeyince açılır.
  question: Hangi olayı bir de başka gözle okuyabilirsin?
- id: resim-yapmak
  name: resim yapmak
  words: [resim çizmek, karalamak]
  weight: 2
  tone: bright
  themes: [joy, voice]
  essence: içtekine biçim verme
  tradition: Mesnevi'de Çinli ressamlar duvarı boyar, Rum ressamlar parlatır; en güzel resim parlatılanda yansır.
  inner: Kelimelerin yetmediği bir şeyi göstermek isteyen bir yanın var. Güzel olması gerekmiyor, senin olması yetiyor.
  question: Şu günlerini çizsen hangi renkle başlardın?
- id: fotograf-cekmek
  name: fotoğraf çekmek
  words: [fotoğraf çektirmek, fotoğraf çekilmek, poz vermek, video çekmek, özçekim, selfie]
  weight: 1
  tone: neutral
  themes: [longing, exposure]
  essence: anı elde tutma isteği
  tradition: Eskiden fotoğraf yadigâr diye verilir, arkasına cansız hayalim hatıra olsun yazılırdı.
  inner: Geçip gitmesini istemediğin bir dönemde olabilirsin. Kadraja girenler kadar dışarıda kalanlar da bir şey anlatır.
  question: Bu günlerden hangi anı saklamak istersin?
- id: alisveris
  name: alışveriş
  words: [alışveriş yapmak, satın almak, alışverişe çıkmak]
  weight: 1
  tone: neutral
  themes: [search, worth]
  essence: ihtiyaçla heves arasında seçim
  tradition: Tabirde alışveriş, insanın bir şeyi ötekine tercih etmesidir; ne alındığı kadar ne verildiğine bakılır.
  inner: Önündeki seçenekleri yokluyor, hangisinin sana uyduğunu arıyorsun. Aranan şey her zaman rafta bulunmaz.
  question: Şu sıra gerçekten neye ihtiyacın var?
  scenes:
    - when: [beğenmemek, bulamamak, karar verememek, seçememek]
      reading: Hiçbirinde karar kılamamak, sunulanların sana göre olmadığını düşündürüyor. Eli boş çıkmak da bir seçim.
      themes: [search]
    - when: [yetmemek, pahalı, ödeyememek]
      reading: İstediğine gücün yetmemesi, dileklerini hak edip etmediğini sorguladığını sezdiriyor. İstemenin bedeli yok.
      themes: [worth]
      tone: dark
    - when: [elbise, ayakkabı, kıyafet, denemek]
      reading: Üstüne göre bir şey aramak, yeni bir hâlini denemek gibidir. Beğenilenden önce rahat ettiğine bak.
      themes: [change, worth]
- id: satmak
  name: satmak
  words: [satış yapmak, elden çıkarmak, satılık]
  weight: 1
  tone: neutral
  themes: [change, worth]
  essence: bir şeyden karşılığıyla vazgeçme
  tradition: Tabirciler satılana bakar; insanın sattığını gözden çıkardığı, aldığını üstün tuttuğu söylenir.
  inner: Bir şeyi bırakırken değerinin bilinmesini istiyorsun. Her vazgeçişin içinde küçük bir kıymet biçme vardır.
  question: Neyi değerinden azına vermek istemezsin?
- id: hediye-vermek
  name: hediye vermek
  words: [hediye etmek, armağan etmek, hediyeleşmek]
  weight: 2
  tone: bright
  themes: [love, care]
  essence: gönlün elle tutulur hâli
  tradition: Çobanın armağanı çam sakızıdır; gelenek hediyenin büyüklüğüne değil, taşıdığı hatıra bakar.
  inner: Söze dökülmeyen bir yakınlık el değiştiriyor. Vermek kadar, verileni mahcup olmadan alabilmek de sevgiye dahildir.
  question: Vermek mi sana daha kolay geliyor, almak mı?
- id: paylasmak
  name: paylaşmak
  words: [bölüşmek, ikram etmek, ikram]
  weight: 1
  tone: bright
  themes: [abundance, belonging]
  essence: bölündükçe çoğalan şey
  tradition: Komşuda pişenden bize de düşer; gelen tabağı boş göndermemek de âdettendir.
  inner: Elindekini başkalarıyla anlamlı bulan bir yanın var. Adil bir paylaşımda herkes gibi sana da pay düşer.
  question: Neyi paylaşınca eksilmediğini fark ettin?
- id: yardim-etmek
  name: yardım etmek
  words: [yardım, yardım istemek, destek olmak]
  weight: 1
  tone: bright
  themes: [care, protection]
  essence: yükün iki kişiye bölünmesi
  tradition: Atasözünde el eli yıkar, iki el de yüzü; gelenekte yardım tek yönlü sayılmaz.
  inner: Destek vermekle almak arasındaki dengen gündemde. Hep aynı tarafta duran insan zamanla yorulur.
  question: En son ne zaman yardım istedin?
- id: korumak
  name: korumak
  words: [kollamak, siper olmak, savunmak, korunmak]
  weight: 1
  tone: neutral
  themes: [protection, care]
  essence: kıymetli olana kanat germe
  tradition: Halk korumayı över, ama sakınılan göze çöp battığını söyleyerek fazlasına gülümser.
  inner: Zarar görmesini istemediğin bir şey var. Onun çevresinde ne kadar sıkı durduğun, sendeki yerini gösteriyor.
  question: Sen herkesi kollarken seni kim kolluyor?
- id: el-ele-tutusmak
  name: el ele tutuşmak
  words: [el ele, elini tutmak, elimi tutmak, elinden tutmak, elimden tutmak]
  weight: 2
  tone: bright
  themes: [love, protection]
  essence: yanındayım diyen temas
  tradition: Birinin elinden tutmak dilimizde ona destek olmaktır; tasavvufta el almak yola kabul edilmektir.
  inner: Büyük sözlerden çok, sessiz bir eşliğe ihtiyaç duyuyorsun sanki. Yakınlık bazen yalnızca aynı yöne yürümektir.
  question: Zor bir kapıdan girerken kimin elini tutmak isterdin?
- id: el-opmek
  name: el öpmek
  words: [elini öpmek, el öptürmek, elimi öpmek]
  weight: 2
  tone: bright
  themes: [belonging, faith]
  essence: saygı ve hayır dua beklentisi
  tradition: Büyüğün eli öpülüp alna konur; karşılığında el öpenlerin çok olsun denir.
  inner: Kuşaklar arasındaki yerini ve oradan gelen onayı düşündürüyor. Bir aferinin ya da duanın sıcaklığı özlenmiş olabilir.
  question: Kimin duası sana hâlâ güç veriyor?
- id: tokalasmak
  name: tokalaşmak
  words: [el sıkışmak, selamlaşmak, selam vermek]
  weight: 1
  tone: bright
  themes: [trust, beginning]
  essence: iyi niyetle kurulan ilk temas
  tradition: Önce selam, sonra kelam denir; tabirde selam, karşılıklı emniyet vermektir.
  inner: Bir insana, bir fikre ya da kendi yeni bir yanına yer açmaya hazırlanıyorsun. İlk adım küçük olabilir.
  question: Neye bir şans vermeye hazırsın?
- id: oksamak
  name: okşamak
  words: [başını okşamak, sıvazlamak]
  weight: 1
  tone: bright
  themes: [care, love]
  essence: sözsüz şefkat
  tradition: Bir yetimin başını okşamak, gelenekte insanın kendi kalbini de yumuşatan iyiliklerden sayılır.
  inner: Çözüm değil, yumuşaklık arayan bir yerin var. Bazı yorgunluklar öğütle değil, şefkatle geçer.
  question: Bugün sana nasıl davranılsa iyi gelirdi?
- id: kucagina-almak
  name: kucağına almak
  words: [kucağıma almak, kucakta taşımak, kucağımda tutmak]
  weight: 1
  tone: bright
  themes: [care]
  essence: narin olanı üstlenme
  tradition: Ana kucağı dilimizde en güvenli yerin adıdır; kucak açmak da karşılıksız kabul etmektir.
  inner: Özen isteyen bir şey sana çok yakın duruyor. Taşımak kadar taşınmaya da ihtiyaç duyman olağan.
  question: Şu sıra en çok neye özen gösteriyorsun?
- id: beslemek
  name: beslemek
  words: [yedirmek, doyurmak, yem vermek, mama vermek, mama]
  weight: 1
  tone: bright
  themes: [care, abundance]
  essence: ilgiyle büyütülen şey
  tradition: Açı doyurmak Dede Korkut'tan beri övülür; kurdun kuşun hakkı tarlada bile ayrılır.
  inner: İlgini neye verirsen o büyür. Rüya, emeğinin ve dikkatinin şu sıra nereye aktığını gösteriyor.
  question: Hangi duygunu farkında olmadan besliyorsun?
- id: ozur-dilemek
  name: özür dilemek
  words: [özür, af dilemek, pardon demek]
  weight: 2
  tone: neutral
  themes: [cleansing, voice]
  essence: kırılanı onarma niyeti
  tradition: Gelenekte gönül almak incelik sayılır; Yunus, bir gönül yıkmayı en ağır kusur bilir.
  inner: Bir incinmenin kabul edilmesi ihtiyacı var. Rüya, gündüz duyulmayan ya da söylenemeyen cümleyi kendi kurmuş.
  question: Hangi özür içindeki düğümü gevşetirdi?
- id: affetmek
  name: affetmek
  words: [bağışlamak, affedilmek, hakkını helal etmek, hakkımı helal etmek]
  weight: 2
  tone: bright
  themes: [cleansing]
  essence: eski bir hesabı taşımayı bırakma
  tradition: Hakkını helal etmek gelenekte gönül rızasıyla olur; zorla alınan helallik makbul sayılmaz.
  inner: Bir kırgınlığın ağırlığı yoklanıyor. Affetmek olanı onaylamak değildir; vaktine de yalnız incinen karar verir.
  question: Kendini hangi konuda bağışlamak isterdin?
- id: yalvarmak
  name: yalvarmak
  words: [diz çökmek, ayaklarına kapanmak]
  weight: 2
  tone: dark
  themes: [voice, control]
  essence: çok istemenin çaresizliği
  tradition: Eskiler kula minnet eylememeyi öğütler; Nesimi'nin dizeleri bu dik duruşu söyler.
  inner: Önemli bir şey başkasının iki dudağı arasında kalmış gibi. İhtiyaç duymak kimseyi küçültmez.
  question: İstediğin şeyin ne kadarı senin elinde?
- id: soz-vermek
  name: söz vermek
  words: [yemin, yemin etmek, ant içmek, vaat etmek]
  weight: 2
  tone: neutral
  themes: [trust, burden]
  essence: kendini bağlayan söz
  tradition: Söz ağızdan çıkar denir; eski Türklerde ant, birlikte içilerek pekiştirilirdi.
  inner: Verilmiş bir sözün ağırlığı ya da güvencesi aklını yokluyor. Kendine verdiklerin de bu hesaba dahil.
  question: Kendine verdiğin hangi söz sıra bekliyor?
- id: tesekkur-etmek
  name: teşekkür etmek
  words: [teşekkür, minnettar, minnet duymak]
  weight: 1
  tone: bright
  themes: [worth, belonging]
  essence: iyiliğin görülmesi
  tradition: Bizde teşekkür dua gibi söylenir; eline sağlık, Allah razı olsun denir.
  inner: Emeğin ve iyiliğin fark edildiği bir ilişkiyi önemsiyorsun. Görülmüş olmak, yorgunluğun yarısını alır.
  question: Bugün içinden neye teşekkür etmek geliyor?
- id: alkislamak
  name: alkışlamak
  words: [alkış, alkışlanmak, tebrik etmek, övmek, övülmek]
  weight: 1
  tone: bright
  themes: [worth, joy]
  essence: açıkça gösterilen takdir
  tradition: Eski Türkçede alkış hayır dua demektir; Dede Korkut'ta ağzı dualıların alkışı kıymetlidir.
  inner: İyi yapılanın yüksek sesle söylenmesini isteyen bir yanın var. Takdir, içte kalınca kimseyi ısıtmıyor.
  question: Kendini bugün ne için alkışlayabilirsin?
- id: tokat
  name: tokat
  words: [tokat atmak, tokat yemek, tokatlamak, şamar]
  weight: 2
  tone: dark
  themes: [conflict, exposure]
  essence: onura dokunan ani sarsıntı
  tradition: Dilimizde ağır söz tokat gibi iner; acısı yanaktan çok gururda duyulur.
  inner: Birden fark edilen bir gerçeği ya da sabrın taştığı bir anı andırıyor. Rüyadaki sertlik kimseye verilmiş hak değildir.
  question: Hangi söz seni bir an durdurdu?
- id: vurmak
  name: vurmak
  words: [tekme atmak, yumruk atmak, vuramamak]
  weight: 1
  tone: dark
  themes: [conflict]
  essence: söz bulamayan tepki
  tradition: Öfkeyle kalkan zararla oturur denir; tabirciler vuruşu çoğu kez dokunan söze yorar.
  inner: Bir tepki, kelimeye dönüşemeden harekete geçmiş gibi. Altında yatan cümleyi bulmak gerginliği epey azaltır.
  question: Bu tepki bir cümle olsa ne derdi?
- id: itmek
  name: itmek
  words: [itilmek, iteklemek, itip kakmak]
  weight: 1
  tone: dark
  themes: [conflict, control]
  essence: zorlanan mesafe
  tradition: Zorla güzellik olmaz denir; halk, itilerek yürüyen işten hayır beklemez.
  inner: Ya bir şey fazla yaklaşmış ya da biri hazır olmadan ilerletiliyor. İki hâlde de konu, kendi yerini korumak.
  question: Nerede biraz daha alana ihtiyacın var?
- id: bogazini-sikmak
  name: boğazını sıkmak
  words: [boğazımı sıkmak, boğmak, boğazına sarılmak, boğazıma sarılmak]
  weight: 3
  tone: dark
  themes: [voice, threat]
  essence: sözü ve soluğu kesen baskı
  tradition: Boğaz dokuz boğumdur denir; gelenekte orası sözün geçtiği ya da takıldığı yerdir.
  inner: Söz hakkının daraldığı bir gerginliği andırıyor. Ürküttüyse önce yavaş bir nefes al; anlamı sonra da düşünülür.
  question: Nerede rahatça konuşup rahatça nefes alıyorsun?
- id: intikam
  name: intikam
  words: [intikam almak, öç almak, öç, hesaplaşmak]
  weight: 2
  tone: dark
  themes: [conflict]
  essence: kapanmamış bir haksızlık
  tradition: Alma mazlumun ahını, çıkar aheste aheste denir; gelenek hesabı zamana bırakmayı öğütler.
  inner: Öç isteğinin altında çoğu zaman acının tanınması dileği yatar. Bir haksızlık hâlâ adının konmasını bekliyor.
  question: İçindeki terazi neyle dengelenirdi?
- id: direnmek
  name: direnmek
  words: [karşı koymak, karşı çıkmak, isyan etmek, itiraz etmek, mücadele etmek]
  weight: 2
  tone: neutral
  themes: [conflict, protection]
  essence: kendi yerinde durma gücü
  tradition: Köroğlu'ndan Dadaloğlu'na, halk şiiri ferman karşısında dik duranı sevgiyle anar.
  inner: İçinde kolay kolay razı olmayan bir yan var. Neye karşı olduğun kadar neyi koruduğun da seni anlatır.
  question: Neyden vazgeçmemeye kararlısın?
- id: atlamak
  name: atlamak
  words: [zıplamak, sıçramak, hoplamak]
  weight: 1
  tone: neutral
  themes: [change, freedom]
  essence: ara basamaksız bir geçiş
  tradition: Tabirde bir yerden ötekine sıçramak hâl değiştirmektir; ne kadar uzağa varıldığına bakılır.
  inner: Küçük adımlarla geçilemeyen bir aralık var gibi. Cesaret toplarken ineceğin yeri de gözlemek akıllıca.
  question: Hangi kararın kıyısında duruyorsun?
- id: ayagi-kaymak
  name: ayağı kaymak
  words: [ayağım kaymak, tökezlemek, sendelemek, ayağım takılmak, dengesini kaybetmek, dengemi kaybetmek]
  weight: 2
  tone: dark
  themes: [control, exposure]
  essence: bir anlık denge kaybı
  tradition: Atalar bir kez sürçen atın başını kesmez; gelenek tek hatayı hoş görür.
  inner: Küçük bir yanlışın büyük görünmesinden çekiniyor olabilirsin. Sendelemek, bedenin dengeyi yeniden bulma yoludur.
  question: Hangi küçük hatanı gözünde büyütüyorsun?
- id: tutunmak
  name: tutunmak
  words: [asılı kalmak, sımsıkı tutmak, tutunamamak]
  weight: 2
  tone: neutral
  themes: [protection, control]
  essence: bırakmamak için harcanan güç
  tradition: Dilimizde umudun adı tutunacak daldır; tabirde sağlam ipe sarılmak selamete yorulur.
  inner: Seni ayakta tutan bir şeye sıkıca bağlısın. Ellerin yorulduysa ikinci bir dayanak aramak vefasızlık olmaz.
  question: Tutunduğun şey de seni tutuyor mu?
- id: emeklemek
  name: emeklemek
  weight: 2
  tone: neutral
  themes: [beginning, burden]
  essence: en alçaktan da olsa ilerleme
  tradition: Emeklemeden yürünmez denir; ilk adım için köstek kesme töreni yapan yöreler vardır.
  inner: Yavaş ve zahmetli de olsa süren bir ilerleme var. Gösterişsiz olması değerini azaltmıyor.
  question: Hangi küçük ilerlemeni saymıyorsun?
- id: asagi-inmek
  name: aşağı inmek
  words: [aşağıya inmek, yokuş inmek, derine inmek]
  weight: 1
  tone: neutral
  themes: [secret, change]
  essence: derine ya da sadeliğe dönüş
  tradition: Masal kahramanı kuyudan yedi kat yerin altına iner; aradığını orada bulup döner.
  inner: İnmek her zaman gerilemek değildir. Bir konunun temeline, daha sade bir hâline yaklaşıyor olabilirsin.
  question: Meselenin en dibinde ne yatıyor?
- id: karsiya-gecmek
  name: karşıya geçmek
  words: [karşı kıyıya geçmek, öbür tarafa geçmek, nehir geçmek, dereyi geçmek]
  weight: 2
  tone: neutral
  themes: [change, journey]
  essence: iki yaka arasındaki geçiş
  tradition: Dereyi geçerken at değiştirilmez denir; tabirde suyu aşmak bir sıkıntıyı geride bırakmaktır.
  inner: Bulunduğun yerle olmak istediğin yer arasında dikkat isteyen bir aralık var. Ortası, her zaman en tedirgin yeridir.
  question: Karşı yakada seni ne çekiyor?
- id: geri-donmek
  name: geri dönmek
  words: [yarı yoldan dönmek]
  weight: 1
  tone: neutral
  themes: [longing, change]
  essence: bırakılan yere yeniden bakma
  tradition: Tilkinin dönüp dolaşıp geleceği yer bellidir derler; gelenekte dönüş de yolun parçasıdır.
  inner: Tam kapanmamış bir şey kendini hatırlatıyor. Dönüp bakmak, orada kalmak zorunda olduğun anlamına gelmez.
  question: Geride almayı unuttuğun ne kaldı?
- id: gezmek
  name: gezmek
  words: [dolaşmak, gezinmek, gezinti, gezi]
  weight: 1
  tone: bright
  themes: [freedom, search]
  essence: amaçsız merakın keyfi
  tradition: Evliya Çelebi rüyasında şefaat yerine seyahat der; ömürlük gezisi bu sürçmeyle başlar.
  inner: Karar vermeden önce yalnızca bakınmak isteyen bir yanın var. Her adımın bir işe yaraması gerekmiyor.
  question: Sırf merak ettiğin için nereye giderdin?
- id: sallanmak
  name: sallanmak
  words: [salınmak, sağa sola sallanmak]
  weight: 1
  tone: neutral
  themes: [control, peace]
  essence: iki uç arasında gidip gelme
  tradition: Beşik sallanınca uyutur, zemin sallanınca ürkütür; dilimizde kararsız iş de sallantıda kalır.
  inner: Henüz durulmamış bir şey var. Gidip gelmek, bazen dengenin kendini arama biçimidir.
  question: Hangi iki seçenek arasında gidip geliyorsun?
- id: suruklenmek
  name: sürüklenmek
  words: [savrulmak, akıntıya kapılmak, sürüklemek]
  weight: 1
  tone: dark
  themes: [control]
  essence: kendi seçmediği yöne gitme
  tradition: Rüzgârın önüne düşmüş yaprak, halk şiirinde iradesi elinden alınmış insanın resmidir.
  inner: Günler senin kararından çok başkalarının akışıyla geçiyor gibi. Küçük bir seçim bile ayağını yere değdirir.
  question: Bugün yalnız senin seçtiğin ne olabilir?
- id: yuk-tasimak
  name: yük taşımak
  words: [taşımak, sırtında taşımak, sırtımda taşımak, sırtlamak, yük, yüklemek]
  weight: 1
  tone: neutral
  themes: [burden, care]
  essence: üstlenilen sorumluluk
  tradition: Eski İstanbul'da hamallar soluklansın diye yol kenarına mola taşları konurdu.
  inner: Omuzlarında epeydir duran bir şey var. Taşıyabiliyor olman, hepsinin sana ait olduğunu göstermez.
  question: Yükünü nerede biraz yere koyabilirsin?
  scenes:
    - when: [ağır, yorulmak, zorlanmak, yokuş]
      reading: Ağırlaşan yük, idare ediyorum dediğin şeyin sınırına geldiğini düşündürüyor. Bölüşmeyi istemek için geç değil.
      themes: [burden]
      tone: dark
    - when: [bırakmak, indirmek, hafiflemek]
      reading: İndirilen yük, bir sorumluluğu sahibine geri vermeye hazırlandığını sezdiriyor. Hafiflik suç değil.
      themes: [freedom, cleansing]
      tone: bright
    - when: [çocuk, bebek, anne, baba]
      reading: Bir insanı taşımak, sevgiyle yorgunluğun yan yana durabildiğini gösterir. Birini duyman ötekini eksiltmez.
      themes: [care, burden]
- id: uyumak
  name: uyumak
  words: [uyuyakalmak, uyuklamak, şekerleme yapmak]
  weight: 1
  tone: neutral
  themes: [peace]
  essence: dünyadan bir süre çekilme
  tradition: Tabirde uyku hem gaflete hem emniyete yorulur; Yedi Uyurlar için ise bir sığınaktır.
  inner: Rüyanın içinde bile uyku varsa dinlenme konusu kapıyı çalıyor. Bazı şeyler, üstüne gidilmeyince toparlanır.
  question: Seni uykudan başka ne dinlendirir?
- id: dinlenmek
  name: dinlenmek
  words: [mola vermek, soluklanmak, istirahat etmek]
  weight: 1
  tone: bright
  themes: [peace]
  essence: gücün yerine gelmesi
  tradition: Çiftçi toprağı nadasa bırakır; gelenek, dinlenen tarlanın boş durmadığını bilir.
  inner: Durmaya izin isteyen bir yanın var. Mola, hak edilmesi gereken bir şey olmadan da verilebilir.
  question: Bugün nerede on dakika durabilirsin?
- id: yorulmak
  name: yorulmak
  words: [yorgunluk, bitkin, yorgun, hâlsiz kalmak, takati kalmamak]
  weight: 1
  tone: dark
  themes: [burden]
  essence: gücün sınırına varma
  tradition: Çalışana kolay gelsin demek âdettir; yorgunluk kahvesi de emeğin görüldüğünü anlatır.
  inner: Gündüz ertelenen yorgunluk gece söz almış. Bazen işten çok, her şeyi düşünmek yorar.
  question: Seni en çok hangi görünmeyen iş yoruyor?
- id: giyinmek
  name: giyinmek
  words: [üstünü değiştirmek, üstümü değiştirmek, kıyafet denemek, kuşanmak]
  weight: 1
  tone: neutral
  themes: [worth, change]
  essence: dünyaya gösterilen hâli seçme
  tradition: Yeni giyene güle güle eskit denir; tabirde giyim, insanın hâli ve itibarıdır.
  inner: Bir role hazırlanıyor, sana uyup uymadığını yokluyorsun. İçinde rahat ettiğin hâl, en çok yakışandır.
  question: Bugün hangi hâlinle görünmek istersin?
- id: soyunmak
  name: soyunmak
  words: [üstünü çıkarmak, üstümü çıkarmak, kıyafetlerini çıkarmak]
  weight: 2
  tone: neutral
  themes: [exposure, freedom]
  essence: rollerden sıyrılma
  tradition: Dilimizde bir işe soyunmak ona niyet etmektir; derviş de dünyalığından soyunarak yola girer.
  inner: Katların altındaki hâlinle ilgili bir rüya. Açılmak, yeri ve zamanı seçilebildiğinde hafifletir.
  question: Günün sonunda hangi rolü çıkarıp asmak istersin?
- id: suslenmek
  name: süslenmek
  words: [hazırlanıp süslenmek, takıp takıştırmak, süslemek]
  weight: 1
  tone: bright
  themes: [worth, joy]
  essence: özenle görünür olma
  tradition: Gelin de bayram evi de bezenir; gelenekte süs, güne verilen değeri gösterir.
  inner: Bir şeyi sıradanlıktan çıkarma isteğin var. Özen, başkası için olduğu kadar kendi keyfin için de gösterilir.
  question: Hangi sıradan anı bugün güzelleştirebilirsin?
- id: camasir-yikamak
  name: çamaşır yıkamak
  words: [çamaşır asmak, çamaşır sermek, çitilemek, çamaşır katlamak]
  weight: 2
  tone: neutral
  themes: [cleansing, care]
  essence: üstte kalan izleri giderme
  tradition: Giysi yıkamak tabirde hâlini düzeltmeye yorulur; kirli çamaşır ise dilimizde ev içinde kalan sırdır.
  inner: Yaşanmış bir şeyin izini silip yeniden kullanılır hâle getirmek istiyorsun. Bazı şeyler havalanınca düzelir.
  question: Hangi konuyu biraz havalandırmak iyi gelirdi?
- id: bulasik-yikamak
  name: bulaşık yıkamak
  words: [tabak yıkamak]
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: olup bitenin ardını toplama
  tradition: Mevlevi mutfağında bulaşıkçılık on sekiz hizmetten biriydi; derviş, kap yıkayarak da olgunlaşırdı.
  inner: Herkesin keyfinden arta kalan işi ya da duyguyu toplayan biri hep olur. O görünmez emek aklını kurcalıyor.
  question: Ardını toplamak hep sana mı düşüyor?
- id: yikamak
  name: yıkamak
  words: [durulamak]
  weight: 1
  tone: bright
  themes: [cleansing]
  essence: suyla gelen tazelenme
  tradition: Akarsu pislik tutmaz denir; tabirde yıkanan şey, kusurundan ve tasasından arınır.
  inner: Bir şeyi atmadan, yalnızca üstündekini gidererek kurtarmak istiyorsun. Altındaki hâlâ senin için değerli.
  question: Tozunu alsan yeniden parlayacak neyin var?
- id: supurmek
  name: süpürmek
  words: [yer süpürmek, kapı önünü süpürmek]
  weight: 1
  tone: neutral
  themes: [cleansing]
  essence: birikeni eşikten dışarı alma
  tradition: Yolcunun ardından ve gece vakti ev süpürülmez; herkes önce kendi kapısının önünü süpürür.
  inner: Ufak ufak biriken şeyler göze batmaya başlamış. Halının altına gidenle kapıdan çıkan arasında fark var.
  question: Hangi küçük meseleyi bugün aradan çıkarabilirsin?
- id: utu-yapmak
  name: ütü yapmak
  words: [ütülemek]
  weight: 1
  tone: neutral
  themes: [control, worth]
  essence: pürüzleri düzeltme çabası
  tradition: Eski tabirlerde düzgün giysi derli toplu hâle yorulur; ütü o düzenin emeğidir.
  inner: Dışarıya kırışıksız görünmek için uğraşan bir yanın var. Yaşanan her şey biraz iz bırakır, bu da olağandır.
  question: Hangi kırışıklık olduğu gibi kalabilir?
- id: ortaligi-toplamak
  name: ortalığı toplamak
  words: [ev toplamak, oda toplamak, dolap düzenlemek, dağınıklık, darmadağın, darmadağınık]
  weight: 1
  tone: neutral
  themes: [control, cleansing]
  essence: her şeye bir yer bulma
  tradition: Aslan yatağından belli olur denir; gelenek, evin düzenini gönlün düzeniyle bir tutar.
  inner: Zihninde yerini bulamamış şeyler ortada duruyor gibi. Hepsini değil, bir köşeyi toplamak bile ferahlatır.
  question: Hayatında yeri belli olmayan ne var?
- id: dikis-dikmek
  name: dikiş dikmek
  words: [dikiş, sökük dikmek, yama yapmak, yamamak, teyellemek]
  weight: 2
  tone: bright
  themes: [cleansing, care]
  essence: ayrılanı sabırla birleştirme
  tradition: Terzilerin piri İdris Peygamber sayılır; tabirde dikmek, dağılmış işi ve arayı düzeltmektir.
  inner: Kopmuş ya da yıpranmış bir şeyi bir arada tutma isteğin var. Onarım küçük ilmeklerle ilerler.
  question: Başkalarınınkini dikerken kendi hangi söküğün bekliyor?
- id: orgu-ormek
  name: örgü örmek
  words: [nakış işlemek, dokumak, tığ işi, oya yapmak, kazak örmek, atkı örmek, patik örmek, örgü]
  weight: 2
  tone: bright
  themes: [peace, care]
  essence: ilmek ilmek büyüyen emek
  tradition: Anadolu'da söylenemeyen oyaya işlenirdi; biber oyası kırgınlığı, çiçek oyası sevinci anlatırdı.
  inner: Bütünü henüz görünmeyen bir şeyi sabırla kuruyorsun. Yanlış ilmek sökülür, ip ziyan olmaz.
  question: Her gün azar azar neyi büyütüyorsun?
- id: hamur-yogurmak
  name: hamur yoğurmak
  words: [yoğurmak, hamur açmak, yufka açmak, ekmek yapmak, mayalamak]
  weight: 2
  tone: bright
  themes: [abundance, beginning]
  essence: emekten sonra beklemeyi bilme
  tradition: Hamura benim elim değil, Fadime Ana'nın eli diye başlanır; bereket böyle dilenir.
  inner: Elinle biçim verdiğin bir şey var. Bir noktadan sonra uğraşmak değil, üstünü örtüp beklemek gerekir.
  question: Hangi işin artık mayalanmaya bırakılmalı?
- id: sofra-kurmak
  name: sofra kurmak
  words: [sofra hazırlamak, masa hazırlamak, servis yapmak]
  weight: 2
  tone: bright
  themes: [belonging, care]
  essence: insanlara yer açma
  tradition: Sofrası açık olana Halil İbrahim bereketi dilenir; bir tabak fazla koymak âdettir.
  inner: İnsanları bir araya getirme isteğini taşıyor. Kime yer ayrıldığı, gönlündeki yerleri de gösterir.
  question: Gönlündeki sofrada kimlere yer var?
- id: su-icmek
  name: su içmek
  words: [kana kana içmek, susuzluğunu gidermek]
  weight: 2
  tone: bright
  themes: [cleansing, abundance]
  essence: en temel ihtiyacın karşılanması
  tradition: Su verene su gibi aziz ol denir; tabirde duru su içmek gönül ferahlığıdır.
  inner: Gösterişli bir şey değil, sade ve gerçek bir şey arıyorsun. İhtiyacını tanımak onu karşılamanın yarısı.
  question: Sana su gibi iyi gelen ne?
- id: sulamak
  name: sulamak
  words: [çiçek sulamak, bahçe sulamak, can suyu]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: düzenli ilgiyle yaşatma
  tradition: Yeni dikilen fidana verilen ilk suya can suyu denir; sulamak hayır işi sayılır.
  inner: Büyümesi zaman alan bir şeye emek veriyorsun. Bir kerede çok vermekten iyisi, azar azar unutmamaktır.
  question: Hayatında neyin toprağı kurumuş?
- id: agac-dikmek
  name: ağaç dikmek
  words: [fidan dikmek, tohum ekmek]
  weight: 2
  tone: bright
  themes: [beginning, abundance]
  essence: yarına bırakılan emek
  tradition: Çocuk doğunca kavak diken köyler vardır; dikili ağaç, ardında iyilik bırakmak demektir.
  inner: Karşılığını hemen görmeyeceğini bilerek bir şeye başlama gücün var. Bu, umudun en sakin hâlidir.
  question: Yıllar sonraki hâlin için bugün ne ekebilirsin?
- id: hasat
  name: hasat
  words: [hasat etmek, ekin biçmek, harman, bağ bozumu]
  weight: 2
  tone: bright
  themes: [abundance]
  essence: emeğin toplanma vakti
  tradition: Atalara göre insan ektiğini biçer; köyde düğünler de hesaplar da harman sonuna bırakılır.
  inner: Uzun süredir verdiğin emeğin neye dönüştüğüne bakma isteği bu. Yeniden ekmeden önce toplananı görmek gerekir.
  question: Geçmişteki hangi emeğinin meyvesini bugün yiyorsun?
- id: meyve-toplamak
  name: meyve toplamak
  words: [çiçek toplamak, dalından koparmak, devşirmek, zeytin toplamak]
  weight: 2
  tone: bright
  themes: [abundance, joy]
  essence: olgunlaşana uzanma
  tradition: Vaktinde toplanan meyve tabirde zahmetsiz nasiptir; yoldan geçene de göz hakkı ayrılır.
  inner: Elinin yetiştiği yerde hazır duran güzellikler var. Bazen gereken tek şey uzanıp almaya izin vermektir.
  question: Hazır olduğu hâlde almadığın ne var?
- id: toprak-kazmak
  name: toprak kazmak
  words: [çukur kazmak, eşelemek, kazı yapmak, yer kazmak, kuyu kazmak, kazmak]
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: altta yatanı ortaya çıkarma
  tradition: Ferhat dağı sevdası için kazar; tabirde kazmak, emekle gizli olana ulaşmaktır.
  inner: Yüzeydeki açıklama sana artık yetmiyor. Derine inerken ne aradığını hatırlamak, boşuna yorulmanı önler.
  question: Hangi sorunun peşini bırakamıyorsun?
- id: gommek
  name: gömmek
  words: [toprağa gömmek, üstünü örtmek, gömülmek, diri diri gömülmek]
  weight: 2
  tone: neutral
  themes: [secret, loss]
  essence: gözden kaldırılan ama yok olmayan
  tradition: Bebeğin göbek bağı dilekle gömülür; gelenekte toprağa verilen şey emanet sayılır.
  inner: Bir konuyu kapatmak ya da korumaya almak istiyorsun. Toprak hem vedanın hem tohumun yeridir.
  question: Üstünü örttüğün şey bitti mi, bekliyor mu?
- id: gizlemek
  name: gizlemek
  words: [saklamak, gizli tutmak]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: gözlerden sakınılan şey
  tradition: Sakla samanı, gelir zamanı denir; gelenekte kıymetli olan, sandığın dibinde durur.
  inner: Herkese açmadığın bir şey var; belki narin, belki henüz ham. Saklamak bazen utançtan değil, özenden gelir.
  question: Neyi, kimden sakınıyorsun?
- id: balik-tutmak
  name: balık tutmak
  words: [olta atmak, balık avlamak, ağ atmak, balık yakalamak, balığa çıkmak]
  weight: 2
  tone: bright
  themes: [abundance, search]
  essence: sabırla beklenen nasip
  tradition: Balık tutmak tabirde kısmet aramaktır; oltacıya bu yüzden rastgele denir.
  inner: Görünmeyen bir derinlikten bir fikir ya da fırsat çıkarmaya çalışıyorsun. Emek senden, zamanlama sudan.
  question: Hangi konuda oltayı atıp sakince bekleyebilirsin?
  scenes:
    - when: [büyük, kocaman, dolu]
      reading: Bereketli av, sezgilerinin boş olmadığını hissettiğini gösteriyor. Derinden gelen fikirlerini ciddiye al.
      themes: [abundance]
    - when: [kaçmak, kaçırmak, tutamamak, boş, kopmak]
      reading: Kaçan balık büyük olur derler. Elinden kayan bir ihtimali gözünde büyütmüş olabilirsin; su hâlâ orada.
      themes: [loss]
      tone: neutral
    - when: [bırakmak, salmak]
      reading: Tutup geri bırakmak, her elde ettiğine sahip olmak zorunda hissetmediğini anlatıyor. Bu da bir zenginlik.
      themes: [freedom]
- id: avlanmak
  name: avlanmak
  words: [avlamak, ava çıkmak, iz sürmek]
  weight: 2
  tone: neutral
  themes: [search, control]
  essence: bir hedefin izinde olma
  tradition: Ava giden avlanır denir; Alageyik efsanesi de avcıya ölçüyü hatırlatır.
  inner: Bir şeyi elde etmeye odaklanmış güçlü bir istek var. Peşinden gidilenin neye mal olduğunu da sormak gerekir.
  question: Peşinde olduğun şey eline geçse ne değişirdi?
- id: sut-sagmak
  name: süt sağmak
  words: [inek sağmak, sağmak]
  weight: 2
  tone: bright
  themes: [abundance, care]
  essence: bakımın karşılığında gelen bereket
  tradition: Sağmak tabirde helal nasibe yorulur; yaylada sağımcı, hayvanı türküyle sakinleştirir.
  inner: Zorla değil, ancak güvenle alınabilen şeyleri düşündürüyor. Bereketin sürmesi için veren tarafın da doyması gerekir.
  question: Sürekli verdiğin yerde sen neyle besleniyorsun?
- id: tamir-etmek
  name: tamir etmek
  words: [tamir, onarmak, tadilat, tamirat]
  weight: 2
  tone: bright
  themes: [cleansing, control]
  essence: bozulandan vazgeçmeme
  tradition: Eskiden kap kalaylanır, çorap yamanırdı; bir şeyi onarmak, onun hatırını saymak demekti.
  inner: Aksayan bir şeyi hâlâ emek vermeye değer buluyorsun. Önce neresinin bozuk olduğunu görmek işi kolaylaştırır.
  question: Hayatında küçük bir onarım bekleyen ne var?
- id: insa-etmek
  name: inşa etmek
  words: [ev yapmak, ev yaptırmak, duvar örmek, temel atmak]
  weight: 2
  tone: bright
  themes: [beginning, protection]
  essence: kalıcı bir şey kurma
  tradition: Ev yapanla evlenene Allah yardım eder denir; çatı çatılınca ustaya bahşiş verilir.
  inner: Hayatında taş taş üstüne koyduğun bir şey var. Yarım görünmesi, kurulmakta olmasındandır.
  question: Kurduğun şeyin temelinde ne olsun istersin?
- id: boyamak
  name: boyamak
  words: [badana yapmak, duvar boyamak, boya yapmak]
  weight: 2
  tone: bright
  themes: [change, cleansing]
  essence: aynı yere yeni bir yüz
  tradition: Baharda evi kireçle badanalamak eski âdettir; kışın isi duvarlardan böyle uğurlanır.
  inner: Her şeyi değiştirmeden havayı değiştirmek istiyorsun. Boya bazen tazeler, bazen de yalnızca örter.
  question: Hayatının hangi köşesi yeni bir renk istiyor?
- id: kirmak
  name: kırmak
  words: [kırılmak, paramparça olmak, parçalamak, tuzla buz olmak]
  weight: 1
  tone: neutral
  themes: [loss, change]
  essence: eski bütünlüğün bozulması
  tradition: Evde bardak tabak kırılınca halk nazar çıktı der, üzülmek yerine ferahlar.
  inner: Gerginlik taşıyan bir şey sınırına gelmiş gibi. Kırılan yer, neyin narin olduğunu da gösterir.
  question: Neye daha nazik davranmak istersin?
- id: kesmek
  name: kesmek
  words: [doğramak, dilimlemek, kesip atmak]
  weight: 1
  tone: neutral
  themes: [change, control]
  essence: ayırma ve karar verme
  tradition: Ustalar iki kez ölçüp bir kez biçer; kesmeyi geri dönüşü olmayan iş bilirler.
  inner: Bir şeyi ötekinden ayırma ihtiyacı var. Büyük bir mesele, parçalara bölününce ele gelir.
  question: Hayatından neyi biraz kısaltmak isterdin?
- id: yirtmak
  name: yırtmak
  words: [yırtılmak, yırtıp atmak]
  weight: 1
  tone: neutral
  themes: [change, conflict]
  essence: dar gelenin açılması
  tradition: Eskiler büyük acıda yaka yırtardı; dilimizde yırtmak, zor durumdan sıyrılmak anlamına da gelir.
  inner: Bir kalıp ya da bir anlaşma artık gerilmeyi kaldırmıyor gibi. Açılan yerden içeri hava da girer.
  question: Sana artık dar gelen ne?
- id: atese-vermek
  name: ateşe vermek
  words: [yakıp kül etmek, tutuşturmak, kundaklamak]
  weight: 2
  tone: dark
  themes: [conflict, cleansing]
  essence: geri dönüşsüz bitirme isteği
  tradition: Gemileri yakmak kararlılığı anlatır; pire için yorgan yakmak ise ölçüyü kaçırmayı.
  inner: Bir şeyden iz bırakmadan kurtulma isteği kabarmış. Öfke dinince neyin kalmasını istediğin daha iyi seçilir.
  question: Bitmesini istediğin şeyin hangi parçası kalsın?
- id: sondurmek
  name: söndürmek
  words: [ateşi söndürmek, yangın söndürmek, söndürememek]
  weight: 2
  tone: neutral
  themes: [control, peace]
  essence: alevleneni yatıştırma
  tradition: Ateş söndürmek tabirde fitneyi yatıştırmaktır; eskiler mumu söndür demez, dinlendir derdi.
  inner: Büyümeden yatıştırmaya çalıştığın bir şey var. Her kıvılcıma koşan kişi olmak insanı tüketir.
  question: Ortalığı yatıştırmak neden hep sana kalıyor?
- id: firlatmak
  name: fırlatmak
  words: [çöpe atmak, fırlatıp atmak, savurmak]
  weight: 1
  tone: neutral
  themes: [cleansing, conflict]
  essence: kendinden uzaklaştırma
  tradition: Atsan atılmaz, satsan satılmaz denir; halk, bırakmanın almak kadar kolay olmadığını bilir.
  inner: Artık elinde tutmak istemediğin bir şey var. Uzaklaştırmanın hızı, ne kadar süredir beklediğini gösterir.
  question: Bugün hayatından neyi çıkarsan yer açılırdı?
- id: dusurmek
  name: düşürmek
  words: [elinden düşürmek, elimden düşmek, elimden kaymak, devirmek]
  weight: 1
  tone: dark
  themes: [control, burden]
  essence: elde tutulamayan fazlalık
  tradition: Atasözü iki karpuzu bir koltuğa sığdırmaz; halk, düşeni kucağın doluluğuna verir.
  inner: Aynı anda çok şeyi tutmaya çalışınca biri kayar. Bu sakarlıktan çok, ellerin sayısıyla ilgilidir.
  question: Elindekilerden hangisini kendi isteğinle bırakabilirsin?
- id: baglamak
  name: bağlamak
  words: [düğümlemek, düğüm atmak]
  weight: 1
  tone: neutral
  themes: [trust, confinement]
  essence: bir arada tutma isteği
  tradition: Eşeğini sağlam kazığa bağla denir; dilek de ağaca bez bağlanarak tutulur.
  inner: Dağılmasını istemediğin bir şeyi sağlama almaya çalışıyorsun. İyi bir bağ tutar ama sıkmaz.
  question: Hangi bağın sana güven, hangisi darlık veriyor?
- id: cozmek
  name: çözmek
  words: [düğüm çözmek, çözülmek, ip çözmek]
  weight: 1
  tone: bright
  themes: [cleansing, freedom]
  essence: dolaşık olanın açılması
  tradition: Düğüm çözmek tabirde işin kolaylaşmasıdır; Anadolu'da doğum kolay olsun diye düğümler çözülürdü.
  inner: Karışık bir meselenin ucunu arıyorsun sanki. Düğümler çekiştirince değil, sabırla gevşetince açılır.
  question: Hangi meselede biraz gevşemek işe yarar?
- id: kilitlemek
  name: kilitlemek
  words: [kapıyı kilitlemek, sürgülemek, kilit vurmak]
  weight: 1
  tone: neutral
  themes: [protection, secret]
  essence: içeridekini güvenceye alma
  tradition: Kapını kilitle, komşunu hırsız tutma denir; gelenekte tedbir, güvensizlik sayılmaz.
  inner: İçeride tutulacak olanla dışarıda bırakılanı ayırma ihtiyacı var. Anahtarın kimde olduğu her şeyi değiştirir.
  question: Neyi yalnız kendine saklamak istersin?
- id: kapi-calmak
  name: kapı çalmak
  words: [kapı çalınmak, kapıyı tıklatmak, zil çalmak, kapıya vurmak]
  weight: 1
  tone: neutral
  themes: [beginning, voice]
  essence: içeri girmek için istenen izin
  tradition: Eski kapılarda iki ayrı tokmak bulunur, gelenin kim olduğu sesinden anlaşılırdı.
  inner: Hayatının eşiğinde karşılık bekleyen bir konu var. Kapıyı açmadan önce kim o diye sorulabilir.
  question: Şu sıra dikkatini isteyen ne?
- id: saymak
  name: saymak
  words: [tek tek saymak, geri sayım]
  weight: 1
  tone: neutral
  themes: [control]
  essence: eksik kalmasın diye yoklama
  tradition: Sayılı gün çabuk geçer denir; halk, bereketi kaçmasın diye bazı şeyleri saymaz.
  inner: Belirsizliği ölçüyle yatıştırmaya çalışan bir yanın var. En kıymetli şeylerin çoğu ise sayıya gelmez.
  question: Neyin hesabını tutmayı bıraksan rahatlardın?
- id: secmek
  name: seçmek
  words: [karar vermek, karar verememek, kararsız kalmak, tercih etmek]
  weight: 1
  tone: neutral
  themes: [search]
  essence: bir yol için ötekinden geçme
  tradition: Masalda üç yol ağzına gelen kahraman, çoğu kez en zor görüneni seçer.
  inner: Seçmenin zor yanı, seçilmeyenle vedalaşmaktır. İçinde bir taraf belki çoktan bir yöne eğilmiş.
  question: Yazı tura atsan hangi yüzün gelmesini dilerdin?
- id: yol-sormak
  name: yol sormak
  words: [adres sormak, yol tarif etmek, yol göstermek]
  weight: 1
  tone: neutral
  themes: [search, trust]
  essence: başkasının bilgisine güvenme
  tradition: Bağdat bile sora sora bulunur; yolunu şaşırana yol göstermek gelenekte sadaka sayılır.
  inner: Her şeyi tek başına bilmek zorunda olmadığını hatırlatıyor. Aynı yoldan geçmiş birinin tek cümlesi yetebilir.
  question: Bu yolu senden önce kim yürüdü?
- id: ogretmek
  name: öğretmek
  words: [öğüt vermek, nasihat, nasihat etmek, akıl vermek]
  weight: 1
  tone: neutral
  themes: [voice, care]
  essence: tecrübenin elden ele geçmesi
  tradition: Eskiler öğretmeyi bilginin zekâtı sayar; usta, sanatını çırağına el vererek yaşatır.
  inner: Rüyada verilen öğüt, kimin ağzından çıkarsa çıksın senin bildiğin bir şeydir. Belki uygulanma sırası gelmiştir.
  question: Başkasına kolayca verdiğin hangi öğüt sana da lazım?
- id: seyretmek
  name: seyretmek
  words: [uzaktan izlemek, izlemek, seyirci kalmak]
  weight: 1
  tone: neutral
  themes: [peace, control]
  essence: olana mesafeden bakma
  tradition: Nesimi kâh göğe çıkıp âlemi seyrettiğini söyler; gelenekte seyir, ibretle bakmaktır.
  inner: Bir adım geride durmak bazen anlamayı, bazen de karışmamayı sağlar. Kendi hayatında nerede durduğunu düşündürüyor.
  question: Nerede izlemeyi bırakıp katılmak istersin?
- id: kulak-misafiri-olmak
  name: kulak misafiri olmak
  words: [gizlice dinlemek, kapı dinlemek, kulak kabartmak]
  weight: 1
  tone: neutral
  themes: [secret, trust]
  essence: yarım duyulanın merakı
  tradition: Gelenek kapı dinlemeyi ayıplar; yarım işitilen sözün insanı yanılttığını bilir.
  inner: Sana açıkça söylenmeyen bir şey olduğunu seziyor olabilirsin. Boşlukları tahminle doldurmak, sormaktan daha yorucudur.
  question: Tahmin etmek yerine neyi açıkça sorabilirsin?
- id: koklamak
  name: koklamak
  words: [koku, koku almak, kokmak]
  weight: 1
  tone: neutral
  themes: [longing, faith]
  essence: sözden önce gelen hatıra
  tradition: Yakup, oğlunun kokusunu gömleği gelmeden duyar; gelenekte koku, en uzağa varan haberdir.
  inner: Koku, aklın unuttuğunu hatırlar. Açıklayamadığın bir yakınlık ya da çekince kendini böyle duyuruyor olabilir.
  question: Hangi koku seni bir anda yıllar öncesine götürür?
- id: uflemek
  name: üflemek
  words: [üfürmek, mum üflemek]
  weight: 1
  tone: neutral
  themes: [faith, cleansing]
  essence: nefesle yollanan niyet
  tradition: Okuyup üflemek de acıyan yere üflemek de bizde şefkatin nefesle verilmesidir.
  inner: Küçük ve yumuşak bir dokunuşun yettiği bir durum var belki. Her şey güç kullanmayı gerektirmez.
  question: İçinden geçen en sade dilek ne?
- id: dilek-tutmak
  name: dilek tutmak
  words: [dilek, dilek dilemek, niyet etmek]
  weight: 2
  tone: bright
  themes: [beginning, faith]
  essence: isteğin açıkça söylenmesi
  tradition: Yıldız kayınca, iki adaşın arasında durunca dilek tutulur; halk umuda hep bahane bulur.
  inner: Ne istediğini kendine açıkça söylemeye yaklaşıyorsun. Bir dilek, adı konunca yön göstermeye başlar.
  question: Tek bir hakkın olsa ne dilerdin?
- id: islanmak
  name: ıslanmak
  words: [sırılsıklam, sırılsıklam olmak, ıpıslak]
  weight: 1
  tone: neutral
  themes: [cleansing, exposure]
  essence: duyguya korunaksız yakalanma
  tradition: Islanmışın yağmurdan pervası olmaz denir; halk, başa gelenin korkuyu da götürdüğünü bilir.
  inner: Uzak durmaya çalıştığın bir duygu sana değmiş gibi. Etkilenmek zayıflık değil; insan kurur, ferahlığı kalır.
  question: Seni sandığından çok etkileyen ne oldu?
- id: isinmak
  name: ısınmak
  words: [güneşlenmek, ellerini ısıtmak]
  weight: 1
  tone: bright
  themes: [peace, belonging]
  essence: yavaşça gevşeyen gönül
  tradition: Dilimizde sevmeye başlamak içi ısınmaktır; kış geceleri ocak başında bunun için toplanılır.
  inner: Soğuk geçen bir dönemin ardından yakınlık arayan bir yanın var. Isınmak aceleye gelmez.
  question: İçini ne ısıtıyor?
- id: erimek
  name: erimek
  words: [eritmek, eriyip gitmek]
  weight: 1
  tone: neutral
  themes: [change, cleansing]
  essence: katı olanın yumuşaması
  tradition: Ergenekon'da demir dağ eritilerek yol açılır; barışanların arasında da buzlar erir.
  inner: Değişmez sandığın bir şey biçimini bırakıyor. Bu bir kayıp gibi de, bir rahatlama gibi de hissedilebilir.
  question: Sende hangi katılık yumuşamaya başladı?
- id: sakalasmak
  name: şakalaşmak
  words: [şaka, şaka yapmak, espri yapmak, gıdıklamak]
  weight: 1
  tone: bright
  themes: [joy, voice]
  essence: hafiflikle söylenen gerçek
  tradition: Latife latif gerek denir; Nasreddin Hoca en ciddi sözü güldürerek söyler.
  inner: Ağır bir konuya hafif bir kapıdan girmek istiyor olabilirsin. Şakanın içinde çoğu zaman küçük bir doğru saklıdır.
  question: Şakaya vurarak söylediğin hangi şey aslında ciddi?
- id: flort-etmek
  name: flört etmek
  words: [cilve, kur yapmak, göz kırpmak, bakışmak]
  weight: 2
  tone: bright
  themes: [love, joy]
  essence: beğenilmenin tatlı kıpırtısı
  tradition: Eski İstanbul'da gönül işi mendille, bakışla anlatılırdı; naz da bu dilin parçasıydı.
  inner: Fark edilmek ve hafifçe heyecanlanmak isteyen bir yanın var. Bu, kimseye verilmiş bir söz değil, canlılığın işareti.
  question: Kendini en son ne zaman ışıl ışıl hissettin?
- id: cignemek
  name: çiğnemek
  words: [lokma çiğnemek, yutamamak, yutkunmak]
  weight: 1
  tone: neutral
  themes: [voice, burden]
  essence: içe sindirilemeyen bir konu
  tradition: Çiğnemeden yutulmaz atasözü, en kolay görünen işin bile emek istediğini hatırlatır.
  inner: Ne kabul edebildiğin ne de bırakabildiğin bir mesele dönüp duruyor. Her şeyi içine sindirmek zorunda değilsin.
  question: Aklında evirip çevirdiğin konu ne?
- id: tukurmek
  name: tükürmek
  words: [yüzüne tükürmek, yüzüme tükürmek]
  weight: 1
  tone: neutral
  themes: [conflict, cleansing]
  essence: içte tutulmak istenmeyenin reddi
  tradition: Halk nazar değmesin diye tü tü der; aynı hareket yerine göre hem korur hem reddeder.
  inner: Ağızda kötü tat bırakan bir söz ya da durum dışarı atılmak istiyor. Kabul etmemek de bir cevaptır.
  question: Hangi tatsızlığı daha fazla taşımak istemiyorsun?
- id: uyandirmak
  name: uyandırmak
  words: [uyandırılmak, uyandıramamak, sarsarak uyandırmak]
  weight: 1
  tone: neutral
  themes: [beginning, voice]
  essence: dikkatin bir şeye çağrılması
  tradition: Tasavvufta uyanmak gafletten çıkmaktır; Mevleviler mumu yakmaya da uyandırmak derdi.
  inner: Bir süredir sessiz duran bir istek ya da farkındalık kıpırdıyor. Onu sarsmadan, yavaşça çağırmak daha iyi gelir.
  question: İçinde uyuyan hangi heves kalkmaya hazır?
- id: kurek-cekmek
  name: kürek çekmek
  words: [küreklere asılmak]
  weight: 2
  tone: neutral
  themes: [journey, burden]
  essence: kendi kol gücüyle ilerleme
  tradition: Boşa giden emeğe akıntıya kürek çekmek deriz; eski kayıkçılar önce suyun huyunu öğrenirdi.
  inner: İlerlemen bütünüyle kendi gayretine kalmış gibi. Arada kürekleri bırakıp suyun nereye aktığına bakmak güç kazandırır.
  question: Emeğin akıntıyla mı, akıntıya karşı mı?
- id: ates-yakmak
  name: ateş yakmak
  words: [soba yakmak, ocak yakmak, odun kırmak]
  weight: 2
  tone: bright
  themes: [beginning, protection]
  essence: sıcaklığı kendi eliyle başlatma
  tradition: Ocağın tütsün duası, evin ve soyun sürmesini diler; komşudan ateş almak eski bir yakınlıktır.
  inner: Bir hevesi ya da bir yakınlığı canlandırmak için emek veriliyor. İlk kıvılcım, büyük odundan önce ince çıra ister.
  question: Hangi küçük kıvılcımı korumak istersin?
- id: susamak
  name: susamak
  words: [susuzluk, susuz kalmak]
  weight: 2
  tone: neutral
  themes: [longing, search]
  essence: karşılanmamış yalın bir ihtiyaç
  tradition: Su gibi aziz ol denir; susuzluk tabirde gönlün bir şeye hasret kalmasıdır.
  inner: İlgiye, dinlenmeye ya da anlama olan ihtiyacını uzun süre ertelemiş olabilirsin.
  question: En çok neye susadın?
- id: acikmak
  name: acıkmak
  words: [açlık, aç kalmak]
  weight: 1
  tone: neutral
  themes: [longing, care]
  essence: doyurulmayı bekleyen istek
  tradition: Aç tavuk kendini buğday ambarında sanır derler; açlık rüyaya en kolay giren misafirdir.
  inner: Başkalarına yetişirken kendi payını unutmuş olabilirsin.
  question: Bugünlerde gönlün neye aç?
- id: usumek
  name: üşümek
  words: [donmak, titremek]
  weight: 1
  tone: dark
  themes: [longing, protection]
  essence: eksikliği duyulan sıcaklık
  tradition: Halk arasında soğuk, gönüller arasındaki mesafenin de adıdır.
  inner: Bir ortamda ya da ilişkide yeterince sarılıp sarmalanmadığını hissediyor olabilirsin.
  question: Kimin yanında için ısınıyor?
- id: yanmak
  name: yanmak
  words: [tutuşmak]
  weight: 2
  tone: dark
  themes: [conflict, change]
  essence: içten içe süren yoğun duygu
  tradition: Hamdım, piştim, yandım sözü, yanmayı olgunlaşmanın son durağı sayar.
  inner: Öfke, özlem ya da heves, hangisiyse, seni tüketecek kadar harlanmış olabilir.
  question: İçindeki ateşi ne besliyor?
- id: yikilmak
  name: yıkılmak
  words: [yıkmak, çökmek, göçük]
  weight: 2
  tone: dark
  themes: [loss, change]
  essence: ayakta tutulamayan eski düzen
  tradition: Anadolu'da yıkılan evin taşı atılmaz, yenisinin temeline konur.
  inner: Uzun süredir dayanak bildiğin bir şeyin değiştiğini seziyor olabilirsin.
  question: Eskisinden hangi taşı yenisine taşırdın?
- id: batmak
  name: batmak
  weight: 2
  tone: dark
  themes: [burden, control]
  essence: yavaş yavaş içine çekilmek
  tradition: Battı balık yan gider sözü, çabalamayı bırakmanın da bir yol olduğunu şakayla söyler.
  inner: Uğraştıkça ağırlaşan bir işin içinde olabilirsin.
  question: Çırpınmayı bıraksan ne olurdu?
- id: surunmek
  name: sürünmek
  words: [sürünerek ilerlemek]
  weight: 1
  tone: dark
  themes: [burden, journey]
  essence: güçlükle de olsa ilerlemek
  tradition: Karınca kararınca denir; yol, yürüyemeyene de kendini azar azar verir.
  inner: Az bir yol için çok çaba harcadığını hissediyor olabilirsin.
  question: Bu yolu sana ne kolaylaştırır?
- id: kuculmek
  name: küçülmek
  words: [ufalmak]
  weight: 1
  tone: neutral
  themes: [worth, change]
  essence: gözden düşme ya da hafifleme
  tradition: Masallarda küçülen kahraman, büyüklerin sığamadığı kapıdan geçer.
  inner: Bir şeyin, belki de kendi sesinin, eskisi kadar yer tutmadığını fark ediyor olabilirsin.
  question: Nerede daha çok yer kaplamak isterdin?
- id: su-dokmek
  name: su dökmek
  words: [su serpmek]
  weight: 1
  tone: bright
  themes: [journey, cleansing]
  essence: iyi dilekle uğurlamak
  tradition: Gidenin ardından su dökülür; su gibi gitsin, su gibi dönsün diye.
  inner: Tutamayacağın bir şeyi iyi dilekle bırakmayı deniyor olabilirsin.
  question: Neyin yolunun açık olmasını diliyorsun?
- id: dagitmak
  name: dağıtmak
  words: [üleştirmek]
  weight: 1
  tone: bright
  themes: [abundance, care]
  essence: verdikçe çoğalan pay
  tradition: Lokma, aşure, helva dağıtmak bizde sevinci de acıyı da paylaşmanın yoludur.
  inner: Elindekini başkalarına ulaştırmak sana anlam veriyor olabilir. Kendi payını ayırmayı da hatırla.
  question: Verirken kendine ne ayırıyorsun?
- id: curumek
  name: çürümek
  words: [solmak]
  weight: 2
  tone: dark
  themes: [loss, change]
  essence: ilgisiz kalıp tazeliğini yitirmek
  tradition: Bir çürük elma sepeti bozar denir; ama güz yaprağı da toprağı besler.
  inner: Bir hevesin ya da bağın eski canlılığını yitirdiğini seziyor olabilirsin.
  question: Neyi canlandırmak, neyi toprağa bırakmak istersin?
- id: sikismak
  name: sıkışmak
  weight: 2
  tone: dark
  themes: [confinement, burden]
  essence: iki şeyin arasında kalmak
  tradition: İki arada bir derede kalmak, dilimizde çıkış bulamamanın tarifidir.
  inner: Birbirine uymayan beklentiler sana kıpırdayacak yer bırakmıyor olabilir.
  question: Nerede kendine bir karış yer açabilirsin?
- id: kazanmak
  name: kazanmak
  weight: 1
  tone: bright
  themes: [worth, trial]
  essence: emeğinin sonuç vermesi isteği
  tradition: Kazanç tabirde çoğu kez maldan çok gönül rahatlığıyla ölçülür.
  inner: Uğraştığın bir konuda artık iyi bir sonuç görmeye ihtiyaç duyuyor olabilirsin.
  question: Senin için kazanmak tam olarak ne demek?

- id: el-sallamak
  name: el sallamak
  weight: 1
  tone: neutral
  themes: [longing, voice]
  essence: uzaktan uzağa kurulan bağ
  tradition: Sallanan el bizde hem uğurlamanın hem karşılamanın işaretidir; tabirde gönlün birinde kaldığına yorulur.
  inner: Aranızda mesafe olan birine kendini duyurmak ya da onun seni gördüğünü bilmek istiyor olabilirsin.
  question: Uzaktan selamlaşmakla yetindiğin ne var?

- id: goz-goze-gelmek
  name: göz göze gelmek
  weight: 1
  tone: neutral
  themes: [exposure, trust]
  essence: kaçmadan karşılaşma anı
  tradition: Eskiler gözü gönlün penceresi sayar; iki bakışın buluşmasını da niyetlerin ortaya çıkmasına yorar.
  inner: Bir süredir etrafından dolandığın bir şeye dosdoğru bakmaya hazırlanıyor olabilirsin.
  question: Gözünü kaçırmadan baksan neyi görürdün?

- id: pesinden-kosmak
  name: peşinden koşmak
  words: [peşine düşmek, arkasından koşmak]
  weight: 2
  tone: neutral
  themes: [search, loss]
  essence: elden kaçmasın diye gösterilen çaba
  tradition: Tabirde bir şeyin ardına düşmek, gönlün ona bağlandığına yorulur; atalar ise kaçanın kovalanacağını söyler.
  inner: Uzaklaştığını hissettiğin bir şeyi bırakmak istemiyor olabilirsin. Çaban, ona ne kadar değer verdiğini gösteriyor.
  question: Peşinden gittiğin şeye yetişsen ona ne derdin?
