- id: kus
  name: kuş
  words: [kuşcağız, kuş sürüsü]
  weight: 3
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
