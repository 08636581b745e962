- id: kus
  name: kuş
  words: [kuşcağız, kuş sürüsü]
  weight: 2
  tone: bright
  themes: [freedom, voice]
  essence: haber ve kanatlanma isteği
  tradition: Kuş, tabirlerde haberdir; masallarda başına devlet kuşu konan kişi padişah seçilir.
  inner: İçinde hafiflemek, bulunduğun yere biraz yukarıdan bakmak isteyen bir yan var. Kuş çoğu zaman o isteğin sesidir.
  question: Kuş gibi hafiflemek için neyi bırakman yeterdi?
  scenes:
    - when: [ölü, ölmek, yaralı, vurulmak, kırık]
      reading: Uçamayan kuş, yarıda kalmış bir hevesin hüznünü taşıyor. Ona üzülmek için kendine zaman tanı.
      themes: [loss]
      tone: dark
    - when: [kafes, hapsolmak, kapalı]
      reading: Kafesteki kuş, güvenlik uğruna ertelenen bir özgürlüğü andırıyor. Kapıyı azıcık aralamak da bir başlangıçtır.
      themes: [confinement]
      tone: neutral
    - when: [konmak, pencere, ötmek, cıvıldamak]
      reading: Kendini duyuran kuş, beklediğin bir çift güzel sözü hatırlatıyor. Kulağın bir haberde olabilir.
      themes: [voice]
    - when: [yavru, yuva, beslemek]
      reading: Bakım isteyen kuş, henüz kanatlanmamış bir umudu anlatır. Şimdilik sıcak tutulması yeter.
      themes: [care]

- id: kartal
  name: kartal
  weight: 3
  tone: bright
  themes: [freedom, worth]
  essence: yüksekten bakış ve kudret
  tradition: Çift başlı kartal Selçuklu kapılarını bekler; tabirlerde de kartal kudrete ve yüksek makama yorulur.
  inner: Ayrıntılardan başını kaldırıp bütünü görmek istiyor olabilirsin. Kartal, hedefini küçültmeye razı olmayan yanındır.
  question: Hayatına çok yukarıdan baksan gözüne ilk ne çarpardı?
  scenes:
    - when: [saldırmak, kapmak, pençe, kovalamak]
      reading: Tepeden inen kartal, sürekli gözetlendiğin ya da yargılandığın hissini andırıyor. Kendi ölçünü hatırlamak iyi gelir.
      themes: [threat]
      tone: dark
    - when: [konmak, kol, omuz, beslemek]
      reading: Yakına gelen kartal, sana büyük görünen bir sorumluluğu taşıyabildiğini düşündürüyor. Kolun sandığından sağlam belki.
      themes: [worth]
    - when: [uçmak, süzülmek, gökyüzü]
      reading: Kartal yükselirken çırpınmaz, rüzgâra yaslanır. Daha çok çaba yerine doğru akıntıyı arıyor olabilirsin.
      themes: [freedom]

- id: baykus
  name: baykuş
  words: [puhu, kukumav]
  weight: 2
  tone: neutral
  themes: [secret, faith]
  essence: karanlıkta gören bilgelik
  tradition: Halk baykuşu viranelerle anıp ötüşünden çekinir; aynı topraklarda eski çağların bilgelik kuşu da odur.
  inner: Herkesin gözünden kaçan bir şeyi sen fark etmiş olabilirsin. Baykuş, sessizce izleyip anlayan yanını temsil eder.
  question: Bildiğin hâlde bilmezden geldiğin ne var?
  scenes:
    - when: [ötmek, ses, bağırmak]
      reading: Baykuşun sesi eski korkuları uyandırır ama bir hüküm taşımaz. Gece büyüyen bir kaygını gün ışığında tart.
      themes: [voice]
    - when: [bakmak, izlemek, göz]
      reading: Baykuşun kırpmadan bakan gözleri, kendine sormaktan kaçındığın bir soruyu andırıyor. Cevabı aceleye getirmen gerekmez.
      themes: [exposure]
    - when: [beyaz, konmak, sevmek]
      reading: Bu baykuş bir yol arkadaşı gibi duruyor. Yalnız geçirdiğin saatlerde edindiğin sağduyuya güvenebilirsin.
      themes: [faith]
      tone: bright

- id: guvercin
  name: güvercin
  weight: 2
  tone: bright
  themes: [peace, voice]
  essence: barış ve yerine ulaşan haber
  tradition: Hacı Bektaş'ın Anadolu'ya güvercin donunda geldiği anlatılır; tabirlerde güvercin sadık haberci sayılır.
  inner: Bir gerginliğin tatlıya bağlanmasını istiyor olabilirsin. Güvercin, ne kadar uzağa gitse de yuvasının yolunu bilen yanındır.
  question: İçindeki hangi kavgaya ara vermek istersin?
  scenes:
    - when: [ölü, yaralı, ölmek, vurulmak]
      reading: İncinmiş güvercin, karşılık bulmamış bir iyi niyeti düşündürüyor. O niyetin değeri, aldığı cevapla ölçülmez.
      themes: [loss]
      tone: dark
    - when: [beyaz, bembeyaz, ak]
      reading: Ak güvercin, içinde kin tutmak istemeyen yeri gösteriyor. Barış bazen yalnızca kendi gönlünde yapılır.
      themes: [cleansing]
    - when: [yem, beslemek, konmak, avuç]
      reading: Güvercinle aradaki mesafenin kapanması, küçük iyiliklerle kurulan güveni anlatır. Bir avuç ilgi çoğu zaman yeter.
      themes: [care]

- id: horoz
  name: horoz
  weight: 2
  tone: neutral
  themes: [voice, conflict]
  essence: uyandıran ses ve meydan okuma
  tradition: Horozun melek görünce öttüğü rivayet edilir; tabirlerde evin sözü geçen kişisine yorulur.
  inner: Sesini yükseltmek, buradayım demek isteyen bir yanın olabilir. Horoz, gururla gösteriş arasındaki ince çizgide yürür.
  question: Söylemek için vaktini beklediğin söz ne?
  scenes:
    - when: [ötmek, ses, sabah]
      reading: Öten horoz, artık uyanmak istediğin bir konuyu haber verir gibi. Oyalandığın yeri sen biliyorsun.
      themes: [beginning]
      tone: bright
    - when: [dövüşmek, saldırmak, gagalamak, kovalamak]
      reading: Kabaran horoz, kimin sözü geçecek kavgasını andırıyor. Her meydan okumaya karşılık vermen gerekmez.
      themes: [conflict]
      tone: dark
    - when: [kesmek, kesilmek, ölü]
      reading: Susturulan horoz, vakitsiz konuşmanın bedelinden çekindiğini düşündürüyor. Sözünü yutmadan da uygun zamanı kollayabilirsin.
      themes: [voice]
      tone: dark

- id: karga
  name: karga
  words: [kuzgun, alaca karga]
  weight: 2
  tone: dark
  themes: [voice, secret]
  essence: hoşa gitmeyen ama akıllı bir ses
  tradition: Kabil'e toprağı eşmeyi bir karga öğretir; halk ise sesini sevmez, zekâsını teslim eder.
  inner: Duymak istemediğin ama doğruluk payı taşıyan bir söz aklında dönüyor olabilir. Karga güzel ötmez, fakat gördüğünü unutmaz.
  question: Söyleniş biçimi yüzünden kulak tıkadığın bir doğru var mı?
  scenes:
    - when: [saldırmak, gagalamak, kovalamak]
      reading: Gagasını gösteren karga, didikleyen eleştirileri andırıyor. Bunların kaçı dışarıdan, kaçı kendi içinden geliyor, bir bak.
      themes: [conflict]
    - when: [ötmek, gaklamak, bağırmak, sürü]
      reading: Karga gürültüsü, kötü ihtimalleri sayıp duran düşüncelere benziyor. Çok tekrarlanmaları onları doğru yapmaz.
    - when: [çalmak, kapmak, götürmek]
      reading: Karganın kapıp götürdüğü şey, emeğinin bilinmemesinden duyduğun endişeyi düşündürüyor. Verdiğin şeyin adını koyabilirsin.
      themes: [trust]

- id: tavuk
  name: tavuk
  words: [piliç]
  weight: 2
  tone: neutral
  themes: [care, belonging]
  essence: ev içi telaş ve kol kanat germe
  tradition: Tavuk tabirlerde evin geçimiyle anılır; komşunun tavuğunun komşuya kaz göründüğü de bilinir.
  inner: Gündelik işleri eşeleyip dururken herkesi kanadının altında tutmaya çalışıyor olabilirsin. Bu sıradan görünen emek hiç de küçük değil.
  question: Kendi elindekine komşunun gözüyle baksan ne görürdün?
  scenes:
    - when: [yumurtlamak, kuluçka, yumurta, civciv]
      reading: Tavuğun sabrı, sıcak tutuldukça olgunlaşan işleri anlatır. İkide bir kalkıp bakmadan beklemek de emektir.
      themes: [beginning]
      tone: bright
    - when: [pişirmek, yemek, kızartmak, haşlamak]
      reading: Sofraya gelen tavuk, tanıdık ve sade bir doyumu çağrıştırıyor. Aradığın şey belki yalnızca ev sıcaklığı.
      themes: [abundance]
      tone: bright
    - when: [kaçmak, kovalamak, yakalamak]
      reading: Tavuk peşinde koşmak, dört yana dağılan ufak işleri toplamaya benziyor. Bazıları akşam olunca kendiliğinden kümese döner.
      themes: [control]

- id: leylek
  name: leylek
  weight: 2
  tone: bright
  themes: [journey, beginning]
  essence: yolculuk ve yuvaya dönüş
  tradition: Baharda leyleği havada görenin yılı gezmekle geçer derler; halk ona hacı leylek der, yuvasına dokunmaz.
  inner: Hem uzaklara gitmek hem dönecek bir bacan olsun istiyor olabilirsin. Leylek, ikisinin birbirine engel olmadığını gösterir.
  question: Nereye gitsen dönmek istediğin yer neresi?

- id: ordek
  name: ördek
  weight: 2
  tone: bright
  themes: [peace, belonging]
  essence: suyun üstünde kalabilme
  tradition: Türkülerde yeşil başlı ördek, göllerde süzülen sevgilidir; tabirlerde de rahat geçime yorulur.
  inner: Dışarıdan sakin görünürken suyun altında durmadan ayak çırpıyor olabilirsin. Bazı sözlerin tüylerinden akıp gitmesine izin ver.
  question: Kimsenin görmediği hangi çabayla su üstünde duruyorsun?

- id: papagan
  name: papağan
  weight: 2
  tone: neutral
  themes: [voice, worth]
  essence: tekrarlanan sözler
  tradition: Tutiname'de papağan her gece bir masal anlatır; divan şiirinde şekerle beslenen tatlı dilli kuştur.
  inner: Aklında dönen bazı cümleler sana ait olmayabilir. Çok duyduğun için inandığın sözleri ayırmanın zamanı belki.
  question: Kendine söylediğin hangi sözü ilk kimden duydun?

- id: sahin
  name: şahin
  words: [atmaca, sungur, kerkenez]
  weight: 2
  tone: neutral
  themes: [control, worth]
  essence: keskin dikkat ve kararlılık
  tradition: Oğuz boylarının ongunları avcı kuşlardı; şahin, beylerin kolunda taşınan bir itibar işaretiydi.
  inner: Dağınık ilgini tek bir hedefte toplamak istiyor olabilirsin. Şahin uzun süre bakar, bir kez dalar.
  question: Bugün yalnızca bir şeye odaklansan bu ne olurdu?

- id: tavus-kusu
  name: tavus kuşu
  words: [tavuskuşu, tavus]
  weight: 2
  tone: bright
  themes: [worth, exposure]
  essence: görülme ve beğenilme isteği
  tradition: Tavus cennet kuşu diye anılır; tüyleriyle övünürken ayaklarına bakıp utandığı anlatılır.
  inner: Renklerini göstermek isterken gözün bir kusuruna takılıyor olabilir. Başkaları çoğu zaman senin baktığın yere bakmaz.
  question: Kendinde neyi çekinmeden beğenebilirsin?

- id: akbaba
  name: akbaba
  weight: 2
  tone: dark
  themes: [loss, cleansing]
  essence: bitmiş olanın başında bekleyiş
  tradition: Eskiler akbabayı çok uzun yaşayan bir kuş bilirdi; dilde ise başkasının düşmesini bekleyene denir.
  inner: Bittiğini bildiğin bir konunun üstünde hâlâ dönüp duruyor olabilirsin. Doğada akbaba, geride kalanı temizleyip yer açar.
  question: Hangi kapanmış meseleden alacağını çoktan aldın?

- id: civciv
  name: civciv
  weight: 2
  tone: bright
  themes: [beginning, care]
  essence: kabuğundan yeni çıkmış umut
  tradition: "\"Civcivi güzün sayarlar\" denir; tabirlerde civciv, ilgi isteyen küçük bir nasiptir."
  inner: Yeni başladığın bir şey henüz çok küçük ve sıcağa muhtaç. Onu büyüklerle kıyaslamak için erken.
  question: Hangi yeni adımın eleştiriden çok cesaret istiyor?

- id: deve-kusu
  name: deve kuşu
  words: [devekuşu]
  weight: 2
  tone: neutral
  themes: [secret, pursuit]
  essence: görmezden gelme isteği
  tradition: Deve kuşunun "uç" denince deveyim, "yük taşı" denince kuşum dediği anlatılır.
  inner: Bakmazsan geçer diye umduğun bir konu olabilir. Oysa bacakların güçlü; başını kaldırınca yapabileceğin çok şey var.
  question: Beş dakikalığına yüzüne bakabileceğin mesele hangisi?

- id: kaz
  name: kaz
  weight: 2
  tone: neutral
  themes: [belonging, protection]
  essence: sürüye bağlılık ve uyanıklık
  tradition: Semahlarda ve türkülerde anılan kaz, eski Türk inanışında göğe yükselen kamın bineğidir.
  inner: Kazlar uçarken yorulanı arkaya alır, önü sırayla çeker. Sen de hep önde gitmekten yorulmuş olabilirsin.
  question: Öndeki yerini bir süreliğine kime bırakabilirsin?

- id: marti
  name: martı
  weight: 2
  tone: bright
  themes: [freedom, longing]
  essence: açıklık özlemi ve geçim telaşı
  tradition: Vapurdan martıya simit atmak İstanbul âdetidir; denizciler karanın yakınlığını onun sesinden anlar.
  inner: Gündelik koşturmanın ortasında ufku özlüyor olabilirsin. Martı hem lokmasının peşindedir hem rüzgârın tadını çıkarır.
  question: Sıradan bir güne biraz deniz havası nasıl katarsın?

- id: penguen
  name: penguen
  weight: 2
  tone: bright
  themes: [belonging, protection]
  essence: soğukta birbirine sokulmak
  tradition: Tabir kitaplarının tanımadığı penguen, bugün eşine ve yavrusuna bağlılığıyla anılır.
  inner: Zor şartları yakınlıkla atlatan bir yanın var. Yürüyüşün sana sakar gelse de gideceğin yere varıyorsun.
  question: Hava sertleşince kimlerin yanına sokuluyorsun?

- id: serce
  name: serçe
  words: [sığırcık, ispinoz]
  weight: 1
  tone: bright
  themes: [joy, belonging]
  essence: azla yetinen küçük canlılık
  tradition: "\"Serçeden korkan darı ekmez\" denir; Osmanlı ustaları duvarlara onun için kuş evleri oymuştur."
  inner: Küçük ve ürkek hissettiğin günlerde de hayatın içindesin. Serçe, kırıntı kadar sevinçle kışı çıkarır.
  question: Bugünün kırıntı kadar küçük sevinci neydi?

- id: bulbul
  name: bülbül
  weight: 2
  tone: bright
  themes: [love, voice]
  essence: dile gelen sevda ve sıla özlemi
  tradition: Bülbül güle âşıktır; altın kafese koymuşlar, yine de "ah vatanım" demiş.
  inner: İçinde söze, şarkıya dökülmek isteyen bir özlem olabilir. Rahatın yerinde olsa da gönlün başka bir dalı arıyor belki.
  question: Gönlün en çok nerede şakıyor?

- id: hindi
  name: hindi
  weight: 1
  tone: neutral
  themes: [worth, conflict]
  essence: kabaran gurur
  tradition: Çocuklar hindiyi "kabaramazsın kel Fatma" diye kızdırır; böbürlenene de hindi gibi kabardı denir.
  inner: Küçümsendiğini sandığın bir anda olduğundan büyük görünmeye çalışmış olabilirsin. Kendi boyun yeterince iyi.
  question: Hangi söz gururuna dokundu?

- id: kugu
  name: kuğu
  weight: 2
  tone: bright
  themes: [love, change]
  essence: zarafet ve kendi güzelliğini tanıma
  tradition: Altay masallarında kuğular, tüylerini çıkarınca genç kıza dönüşür; bu yüzden onlara kıyılmaz.
  inner: Bir zamanlar kendini yanlış sürüde, eksik hissetmiş olabilirsin. Kuğu, suda kendi yansımanı yeniden görmeye çağırır.
  question: Kendin hakkındaki hangi eski yargı artık doğru değil?

- id: turna
  name: turna
  weight: 2
  tone: bright
  themes: [longing, voice]
  essence: uzağa gönderilen selam
  tradition: Türkülerde sılaya selam turnayla yollanır; semahta onun dönüşü canlandırılır, vefası örnek gösterilir.
  inner: Uzakta kalmış bir yere ya da zamana söyleyecek sözün olabilir. Hasret, bağının hâlâ canlı olduğunu gösterir.
  question: Turnalara bir selam emanet etsen ne derdin?

- id: kirlangic
  name: kırlangıç
  words: [ebabil]
  weight: 2
  tone: bright
  themes: [belonging, beginning]
  essence: emekle kurulan yuva ve bahar
  tradition: Kırlangıcın yuva yaptığı ev uğurlu sayılır; yuvasını bozmak Anadolu'da günah bilinir.
  inner: Gagasında taşıdığı azıcık çamurla ev kurar kırlangıç. Sen de küçük dokunuşlarla bir yeri benimsiyor olabilirsin.
  question: Bulunduğun yeri yuva yapan şey ne?

- id: muhabbet-kusu
  name: muhabbet kuşu
  weight: 2
  tone: bright
  themes: [belonging, voice]
  essence: ev içi neşe ve sohbet
  tradition: Adını sevgiden alan muhabbet kuşu evin ferdi sayılır; ona ilk öğretilen söz çoğu kez "cici kuş" olur.
  inner: Havadan sudan konuşabileceğin bir yakınlığı özlemiş olabilirsin. Küçük sohbetler de gönlü doyurur.
  question: Kiminle konuşurken saatin nasıl geçtiğini anlamıyorsun?

- id: keklik
  name: keklik
  words: [bıldırcın, sülün]
  weight: 2
  tone: bright
  themes: [love, joy]
  essence: ürkek ve alımlı bir sevinç
  tradition: Türkülerde sevgili kınalı keklik gibi seker; kolay sanılan işe de çantada keklik denir.
  inner: Elde bir saydığın bir güzellik ilgini bekliyor olabilir. Keklik, kıymeti bilinmeyince pır diye havalanır.
  question: Neyi çantada keklik sanıyorsun?

- id: kumru
  name: kumru
  weight: 2
  tone: bright
  themes: [love, peace]
  essence: sakin ve sadık yakınlık
  tradition: Birbirine düşkün olanlara çifte kumrular denir; halk, kumrunun ötüşünde bir zikir duyar.
  inner: Büyük heyecanlardan çok, yan yana durmanın huzurunu arıyor olabilirsin. Kumruya bir pencere pervazı yeter.
  question: Kiminle susmak bile sana iyi geliyor?

- id: saksagan
  name: saksağan
  weight: 1
  tone: neutral
  themes: [voice, search]
  essence: gevezelik ve parlayana kapılma
  tradition: Saksağanın ötüşü köylerde habere yorulur; ilgisiz söze de "dam üstünde saksağan" denir.
  inner: Dikkatin, parlayan her şeye doğru çekiliyor olabilir. Topladıklarının hangisinin işine yaradığına bakmak iyi gelir.
  question: Bugün duyduklarından hangisi gerçekten seni ilgilendiriyor?

- id: flamingo
  name: flamingo
  words: [allı turna]
  weight: 2
  tone: bright
  themes: [peace, worth]
  essence: kendine özgü bir denge
  tradition: Anadolu'da flamingoya allı turna denir; Tuz Gölü'nü her bahar pembeye boyar.
  inner: Başkasına tuhaf gelen bir duruş, senin dinlenme biçimin olabilir. Flamingo rengini de beslendiği şeyden alır.
  question: Her gün beslendiğin şeyler sana hangi rengi veriyor?

- id: pelikan
  name: pelikan
  words: [kaşıkçı kuşu]
  weight: 1
  tone: neutral
  themes: [care, burden]
  essence: başkaları için taşıyıp biriktirme
  tradition: Eski hayvan kitapları pelikanın, kesesinde yavrularına ve susuz kuşlara su taşıdığını anlatır.
  inner: Hep birilerine götürmek üzere bir şeyler topluyor olabilirsin. Kesendekilerden kendi payını ayırmayı unutma.
  question: En son yalnız kendin için ne aldın?

- id: huthut
  name: hüthüt
  words: [ibibik, hüdhüd, çavuş kuşu]
  weight: 2
  tone: bright
  themes: [journey, faith]
  essence: yolu bilen haberci
  tradition: Hüthüt, Süleyman'a Belkıs'tan haber getirir; Mantıku't-Tayr'da kuşları Simurg'a götüren kılavuz da odur.
  inner: İçinde, bahanelerini dinleyip yine de yola çıkalım diyen bir ses olabilir. Aradığın, sandığından daha tanıdık belki.
  question: Yola çıkmamak için en sık hangi bahaneyi buluyorsun?

- id: agackakan
  name: ağaçkakan
  weight: 1
  tone: neutral
  themes: [trial, voice]
  essence: aynı noktaya ısrarla vurmak
  tradition: Ormancılar ağaçkakana ormanın doktoru der, çünkü kabuğun altındaki kurdu sesinden bulur.
  inner: Aklın aynı konuya tekrar tekrar dönüyor olabilir. Bu ısrar, altta bulunmayı bekleyen bir şeyi gösterir bazen.
  question: Dönüp dolaşıp geldiğin konunun altında ne var?

- id: kus-yuvasi
  name: kuş yuvası
  weight: 2
  tone: bright
  themes: [belonging, care]
  essence: çöp çöp kurulan sıcaklık
  tradition: "\"Garip kuşun yuvasını Allah yapar\" denir; yuva bozmak, halk arasında en ağır kusurlardandır."
  inner: Küçük de olsa sana ait, korunaklı bir yer istiyor olabilirsin. Yuva, eldeki basit şeylerle kurulur.
  question: Kendini en çok hangi köşede yuvanda hissediyorsun?

- id: kanat
  name: kanat
  weight: 2
  tone: bright
  themes: [freedom, protection]
  essence: yükselme ve kol kanat germe
  tradition: Tabirlerde kanat güce ve yolculuğa yorulur; koruyana "kol kanat gerdi", çaresize "kolu kanadı kırık" denir.
  inner: Kanat hem uçmaya hem örtmeye yarar. Gücünü başkalarını korumakla kendi yoluna gitmek arasında paylaştırıyor olabilirsin.
  question: Kanatlarını bugün kendin için açsan nereye giderdin?

- id: tuy
  name: tüy
  words: [telek]
  weight: 1
  tone: bright
  themes: [freedom, peace]
  essence: hafiflik ve ince bir iz
  tradition: Masalda Anka, darda kalınca yakılsın diye kahramana bir tüyünü bırakır.
  inner: Bir şeyi daha hafif tutmanın yolu olabilir. Tüy, geçip gitmiş bir güzelliğin sende kalan küçük hatırasıdır.
  question: Neyi bu kadar ciddiye almasan da olur?

- id: kanarya
  name: kanarya
  words: [saka kuşu]
  weight: 2
  tone: bright
  themes: [voice, confinement]
  essence: küçük bir yerde süren şarkı
  tradition: Kanarya, eski evlerde pencere önünün neşesiydi; ötüşü iç açıcı söze yorulur.
  inner: Dar bir alanda bile sesini korumuş bir yanın var. O yanın biraz daha gökyüzü istiyor olabilir.
  question: Sesin en rahat nerede çıkıyor?

- id: balikcil
  name: balıkçıl
  words: [karabatak]
  weight: 2
  tone: neutral
  themes: [peace, search]
  essence: kıpırdamadan bekleyen dikkat
  tradition: Sığ suda kıpırdamadan bekleyen balıkçıl, sabrıyla anılır.
  inner: Bir konuda koşmak yerine doğru zamanı beklemek istiyor olabilirsin.
  question: Neyi zorlamadan bekleyebilirsin?
