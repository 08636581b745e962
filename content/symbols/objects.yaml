- id: anahtar
  name: anahtar
  words: [anahtarlık]
  weight: 2
  tone: bright
  themes: [search, secret]
  essence: bir düğümü çözecek imkân
  tradition: Anahtar tabirde kapalı işlerin açılmasıdır; eskiler sabra da ferahlığın anahtarı derdi.
  inner: Büyük kapıları küçücük bir şey açar. Uğraştığın meselede güçten çok doğru sözü ya da doğru anı arıyor olabilirsin.
  question: Hangi küçük adım önündeki büyük kapıyı aralar?
  scenes:
    - when: [kaybetmek, kaybolmak, bulamamak, aramak, unutmak]
      reading: Ortada olmayan anahtar, eskiden kolayca ulaştığın bir huzura şimdi erişemediğini düşündürüyor. Onu en son nerede hissettiğini hatırla.
      themes: [search, loss]
      tone: neutral
    - when: [uymamak, kırılmak, açmamak, dönmemek]
      reading: İşe yaramayan anahtar, eski yöntemin bu meseleye uymadığını anlatır. Kusur sende değil, denediğin yolda olabilir.
      themes: [confinement]
      tone: dark
    - when: [bulmak, açmak]
      reading: Anahtarın eline geçmesi, aradığın cevaba içten içe yaklaştığını hissettiğini gösteriyor. Aklına ilk gelen çözümü hafife alma.
      themes: [beginning, secret]
    - when: [vermek, uzatmak, teslim]
      reading: El değiştiren anahtar güven demektir. Birine hayatında yer açmayı ya da bir sorumluluğu üstlenmeyi tartıyor olabilirsin.
      themes: [trust]

- id: kalem
  name: kalem
  words: [kurşun kalem, dolma kalem, tükenmez kalem]
  weight: 2
  tone: bright
  themes: [voice, worth]
  essence: kendi sözünü söyleme gücü
  tradition: Kalem tabirde ilim ve söz sahibi olmaktır; Kur'an'da üzerine yemin edilecek kadar kıymetli tutulur.
  inner: İçinde kayda geçmek isteyen bir söz var gibi. Kalem, hikâyenin bundan sonrasında senin de payın olduğunu hatırlatır.
  question: Kimse okumayacak olsa ilk hangi cümleyi yazardın?
  scenes:
    - when: [yazmamak, kırılmak, kırık, bitmek, tükenmek]
      reading: Yazmayan kalem, bildiğini ya da hissettiğini anlatacak yolu bulamadığını düşündürüyor. İlk cümlenin güzel olması gerekmez.
      themes: [voice, trial]
      tone: dark
    - when: [kaybetmek, bulamamak, aramak]
      reading: Kalemini aramak, söz sırası geldiğinde hazırlıksız kalma kaygısını taşır. Söyleyeceklerin kalemde değil, sende duruyor.
      themes: [trial, search]
      tone: neutral
    - when: [vermek, hediye, almak]
      reading: Elden ele geçen kalem, söz hakkının tanınmasıdır. Fikrinin sorulmasını ve ciddiye alınmasını istiyor olabilirsin.
      themes: [worth]

- id: kitap
  name: kitap
  words: [roman, ansiklopedi]
  weight: 2
  tone: bright
  themes: [search, secret]
  essence: okunmayı bekleyen bir bilgi
  tradition: Tabirciler kitabı hikmete ve habere yorar; tasavvufta insanın kendisi de okunacak bir kitaptır.
  inner: Yaşadıklarına bir anlam, dağınık olaylara bir sıra arıyor olabilirsin. Kitap, tek sayfanın bütün hikâye olmadığını söyler.
  question: Hayatının bu bölümüne hangi başlığı koyardın?
  scenes:
    - when: [okuyamamak, anlamamak, boş, silik]
      reading: Kendini okutmayan kitap, cevabı henüz belli olmayan bir soruya benziyor. Bazı sayfalar ancak yaşandıkça dolar.
      themes: [search]
      tone: neutral
    - when: [yırtılmak, yanmak, ıslanmak, yırtık]
      reading: Zarar gören kitap, doğru bildiğin bir şeyin ya da sakladığın bir hatıranın yıpranmasından çekindiğini düşündürüyor.
      themes: [loss]
      tone: dark
    - when: [eski, tozlu, kalın]
      reading: Eski bir kitap, senden önce yaşanmış tecrübeyi temsil eder. Aradığın akıl, çoktandır bildiğin bir öğütte duruyor olabilir.
      themes: [secret, longing]

- id: saat
  name: saat
  words: [kol saati, duvar saati, çalar saat, kum saati]
  weight: 2
  tone: neutral
  themes: [trial, change]
  essence: zamanın üzerindeki baskısı
  tradition: Eskiler her işin bir eşref saati olduğuna inanır, vakti gelmeyeni zorlamamayı öğütlerdi.
  inner: İçinde bir şeylerin vaktini hesaplayan bir ses var. O sesin sana mı, çevrenin beklentilerine mi ait olduğunu yoklayabilirsin.
  question: Acelen olmasaydı neyi başka türlü yapardın?
  scenes:
    - when: [durmak, bozulmak, kırılmak, bozuk, kırık]
      reading: İşlemeyen saat, bir anda takılı kalmış bir duyguyu ya da koşturmaya ara verme isteğini anlatır.
      themes: [longing, confinement]
    - when: [çalmak, alarm, hızlı, yetişmek]
      reading: Seni sıkıştıran saat, ertelediğin bir işin zihninde nöbet tuttuğunu düşündürüyor. Onu bir güne yazmak bile rahatlatır.
      themes: [trial, burden]
    - when: [hediye, takmak, yeni]
      reading: Kola takılan saat, vaktine sahip çıkma isteğidir. Onu kime ve neye ayırdığını yeniden seçebilirsin.
      themes: [control, beginning]
      tone: bright

- id: bicak
  name: bıçak
  words: [çakı, hançer, ustura, satır]
  weight: 2
  tone: dark
  themes: [conflict, threat]
  essence: keskin bir söz ya da karar
  tradition: Bıçak elden ele verilmez, araya kavga girer denir; dil yarası ise ondan derin bilinir.
  inner: Kesip atmak istediğin ya da seni inciten bir şey olabilir. Aynı keskinlik, yerinde kullanılınca net bir sınıra dönüşür.
  question: Nerede kırmadan ama kesin konuşman gerekiyor?
  scenes:
    - when: [saplamak, saplanmak, sırt, yaralamak, batmak]
      reading: Saplanan bıçak, beklemediğin yerden gelmiş bir kırgınlığın acısını taşır. Önemsiz deyip geçtiğin şey içinde yer etmiş olabilir.
      themes: [trust, conflict]
    - when: [kovalamak, saldırmak, tehdit, çekmek]
      reading: Doğrultulan bıçak, sert bir tavrın karşısında tetikte yaşadığını düşündürüyor. Kendini güvende hissetmek istemen en doğal hakkın.
      themes: [threat]
    - when: [doğramak, dilimlemek, soymak, bilemek]
      reading: İş gören bıçak, karışık bir meseleyi parçalara ayırma becerini gösterir. Gerekeni gereksizden ayırmaya hazırsın sanki.
      themes: [control]
      tone: neutral

- id: kilit
  name: kilit
  words: [asma kilit, sürgü]
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: korunan ya da kapalı tutulan şey
  tradition: Kilit tabirde emanetin sağlam yerde oluşudur; halk, yürümeyen iş için de kilitlendi der.
  inner: İnsan ancak kıymet verdiğini kilitler. İçinde herkese açmadığın bir şeyi koruyor, belki kendin de ona uzak kalıyorsun.
  question: Kime, ne kadarını açmak sana güvenli geliyor?
  scenes:
    - when: [açamamak, açılmamak, paslı, sıkışmak]
      reading: Direnen kilit, uzun süredir dokunulmamış bir konuyu andırıyor. Pas zorla değil, azar azar çözülür.
      themes: [confinement]
      tone: dark
    - when: [kırılmak, bozuk, kırık, tutmamak]
      reading: Tutmayan kilit, özel alanının yeterince korunmadığı hissini verir. Kime ne anlattığını yeniden ayarlamak isteyebilirsin.
      themes: [threat, trust]
      tone: dark
    - when: [açmak, açılmak, çözmek]
      reading: Açılan kilit, içinde bir direncin gevşediğini düşündürüyor. Söylemesi zor gelen bir şey artık dile yaklaşmış olabilir.
      themes: [freedom]
      tone: bright

- id: mektup
  name: mektup
  words: [kartpostal, telgraf]
  weight: 2
  tone: neutral
  themes: [voice, longing]
  essence: yerine ulaşmak isteyen söz
  tradition: Mektup tabirde uzaktan haberdir; türküler onu turnalara emanet eder, hasret çeken ucunu yakardı.
  inner: Yüz yüze söylenemeyen, düşünüle düşünüle olgunlaşmış bir söz var sanki. Onu duymayı da söylemeyi de bekliyor olabilirsin.
  question: Göndermeyeceğin bir mektup yazsan kime yazardın?
  scenes:
    - when: [okuyamamak, açamamak, boş, yırtmak, kaybolmak]
      reading: Okunamadan kalan mektup, açıklamasını alamadığın bir meseleyi hatırlatıyor. Bazen son cümleyi insanın kendi yazması gerekir.
      themes: [secret, loss]
    - when: [yazmak, göndermek, yollamak]
      reading: Mektup yazmak, içindekini sözün kesilmeden anlatma ihtiyacıdır. Kâğıda dökmek, kimseye vermesen de hafifletir.
      themes: [voice, cleansing]
    - when: [almak, gelmek, okumak]
      reading: Sana gelen mektup, hatırlanma isteğini taşır. İçinde yazmasını umduğun cümle, bugün neye ihtiyaç duyduğunu söyler.
      themes: [voice]
      tone: bright

- id: silah
  name: silah
  words: [tabanca, tüfek]
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: güç ve savunma ihtiyacı
  tradition: Tabirde silah, hasma karşı kuvvet sayılır; halk yine de şeytan doldurur diyerek ondan sakınır.
  inner: Bir yerde sözün yetmediğini, gücün konuştuğunu hissediyor olabilirsin. Silah, korkuyla öfkenin birbirine ne kadar yakın durduğunu gösterir.
  question: Nerede kendini sürekli savunmada hissediyorsun?
  scenes:
    - when: [tutukluk, patlamamak, çalışmamak, boş]
      reading: Ateş almayan silah, kendini savunman gerektiğinde etkisiz kalma kaygısını anlatır. Gücün sakin bir hayırda da bulunur.
      themes: [control]
    - when: [doğrultmak, dayamak, tehdit, çekmek]
      reading: Doğrultulmuş silah, seçme hakkının elden alındığı bir baskıyı andırıyor. Üzerindeki zorlamanın adını koymak ilk adımdır.
      themes: [threat, control]
    - when: [patlamak, sıkmak, ateş, ses]
      reading: Patlayan silah, bir anda söylenen ve geri alınamayan sözlere benzer. Birikmiş bir gerginlik çıkış arıyor olabilir.
      themes: [conflict]

- id: fotograf
  name: fotoğraf
  words: [foto, vesikalık, fotoğraf albümü, albüm]
  weight: 2
  tone: neutral
  themes: [longing]
  essence: saklanmak istenen bir an
  tradition: Eski kitaplar suretten söz eder; fotoğraf bizde yadigârdır, arkasına cansız hatıra diye yazılırdı.
  inner: Bir insanı ya da kendini belli bir andaki hâliyle hatırlıyorsun. Fotoğraf, kadrajın dışında kalanları da düşünmeye çağırır.
  question: Bugünlerden hangi anı saklamak isterdin?
  scenes:
    - when: [yırtmak, yırtılmak, yanmak, silinmek, solmak]
      reading: Bozulan fotoğraf, bir hatırayla ilişkinin değiştiğini düşündürüyor. Ayrıntılar solsa da sende bıraktığı iz senindir.
      themes: [loss, change]
    - when: [eski, çocukluk, siyah beyaz]
      reading: Eski fotoğraf, o günkü hâline bugünün gözüyle bakma davetidir. Ona şimdi daha şefkatli davranabilirsin.
      themes: [longing]
    - when: [çekmek, çekilmek, çektirmek, poz]
      reading: Fotoğraf çekimi, geçip giden bir şeyi tutma ve nasıl hatırlandığını seçme isteğini anlatır.
      themes: [worth, joy]
      tone: bright

- id: mum
  name: mum
  words: [şamdan]
  weight: 2
  tone: bright
  themes: [faith, peace]
  essence: küçük ama yeten bir umut
  tradition: Mum adağın ve dileğin ışığıdır; divan şiirinde pervane onun etrafında aşkla döner.
  inner: Bütün karanlığı değil, yalnız önünü aydınlatan bir umudun var. Mum, ışık verirken kendini tüketmemeyi de hatırlatır.
  question: İçindeki hangi küçük ışığı rüzgârdan koruyorsun?
  scenes:
    - when: [sönmek, söndürmek, erimek, bitmek]
      reading: Tükenen mum, bir hevesin ya da sabrının azaldığını düşündürüyor. Kendi ışığından biraz da kendine ayır.
      themes: [burden, loss]
      tone: neutral
    - when: [üflemek, pasta, dilek]
      reading: Mum üflemek, içinde tuttuğun dileği bir nefeslik ciddiye almaktır. Onu uyanıkken de kendine söyleyebilirsin.
      themes: [joy, beginning]
    - when: [yakmak, yanmak]
      reading: Yanan mum, sessizce tuttuğun bir niyeti anlatır. Büyük olması gerekmiyor; sürmesi yetiyor.
      themes: [faith, beginning]

- id: makas
  name: makas
  weight: 2
  tone: neutral
  themes: [change, conflict]
  essence: kesip biçme kararı
  tradition: Makası boşa açıp kapamak kavga çıkarır denir; nişan kurdelesini kesen makas ise hayırlı başlangıçtır.
  inner: Hayatında fazla gelen bir şeyi ayırmak istiyor olabilirsin. Terzi gibi, kesmeden önce iki kere ölçmek iyidir.
  question: Neyi biraz kısaltsan üstüne tam otururdu?
  scenes:
    - when: [kesmemek, kör, paslı, kırık]
      reading: Kesmeyen makas, bitirmek isteyip de bitiremediğin bir meseleyi andırıyor. Bir yanın henüz ikna olmamış olabilir.
      themes: [confinement]
    - when: [batmak, yaralamak, saldırmak]
      reading: Can yakan makas, bir ayrılığın ya da eleştirinin gereğinden sert geldiğini düşündürüyor.
      themes: [conflict]
      tone: dark
    - when: [kesmek, biçmek, kırpmak]
      reading: Makasın işlemesi, bir şeye kendi ölçünü verme isteğidir. Vazgeçtiğin parça, kalanın biçimini ortaya çıkarır.
      themes: [change, control]

- id: igne
  name: iğne
  words: [dikiş iğnesi, toplu iğne, çengelli iğne]
  weight: 2
  tone: neutral
  themes: [cleansing, conflict]
  essence: ince ince onaran ya da batan şey
  tradition: İğne tabirde dağınık işleri toparlamaya yorulur; atasözü de onu önce kendine batırmayı öğütler.
  inner: Küçük şeylerin sende büyük etkisi olduğu günlerdesin belki. İnce bir söz acıtabilir, ince bir ilgi de söküğü kapatabilir.
  question: Hangi küçük sökük büyümeden dikilmeyi bekliyor?
  scenes:
    - when: [batmak, batırmak, saplanmak, yutmak]
      reading: Batan iğne, şaka kılığında söylenmiş bir sözün sızısını hatırlatıyor. Küçük olması, acımadığı anlamına gelmez.
      themes: [conflict]
      tone: dark
    - when: [dikmek, iplik, geçirmek]
      reading: İğneyle uğraşmak, bir bağı sabırla onarma isteğini gösterir. Böyle işler aceleye değil, iyi ışığa ihtiyaç duyar.
      themes: [cleansing, care]
      tone: bright
    - when: [aramak, kaybetmek, bulamamak]
      reading: İğne aramak, ufak bir ayrıntının bütün dikkatini yuttuğunu düşündürüyor. Biraz uzaklaşınca gözün dinlenir.
      themes: [search]

- id: zincir
  name: zincir
  words: [pranga]
  weight: 2
  tone: dark
  themes: [confinement]
  essence: koparması zor bir bağ
  tradition: Boyundaki zincir tabirde vebal sayılır; Mecnun'un zinciri ise gönüllü bağlılığın simgesidir.
  inner: Tek tek hafif görünen mecburiyetler birbirine eklenince ağırlaşır. Sadakatle tutsaklık arasındaki farkı yokluyor olabilirsin.
  question: Seni tutan halkalardan en gevşek olanı hangisi?
  scenes:
    - when: [kırmak, kopmak, kırılmak, çözmek, kurtulmak]
      reading: Kopan zincir, böyle gelmiş böyle gider denilen bir şeyi sürdürmek istemediğini gösteriyor.
      themes: [freedom]
      tone: bright
    - when: [altın, gümüş, takmak]
      reading: Süs diye taşınan zincir, hem gurur hem sorumluluk veren bir bağı anlatır. Ağırlığı sana uyuyor mu, ona bak.
      themes: [love, worth]
      tone: neutral
    - when: [bağlamak, bağlanmak, bağlı]
      reading: Zincire bağlılık, gitmek isteyip de kalmak zorunda hissettiğin bir durumu andırıyor. O mecburiyeti kimin koyduğunu sorabilirsin.
      themes: [confinement]

- id: fener
  name: fener
  words: [el feneri, gaz lambası]
  weight: 2
  tone: bright
  themes: [search, faith]
  essence: karanlıkta yol gösteren sezgi
  tradition: Elektriksiz sokaklarda gece fenersiz çıkılmazdı; tabirde de fener, yol gösteren bilgili bir dosttur.
  inner: Her şeyi birden göremesen de dikkatini çevirdiğin yer aydınlanıyor. Fener, bir meseleyi adım adım anlama isteğidir.
  question: Işığını bugün hangi köşeye tutmak istersin?
  scenes:
    - when: [sönmek, yanmamak, bozulmak]
      reading: Sönen fener, güvendiğin bir aklın bu kez yetmediği hissini verir. Biraz durursan göz karanlığa da alışır.
      themes: [search]
      tone: dark
    - when: [tutmak, yakmak, aydınlatmak]
      reading: Feneri yakmak, bilmemektense görmeyi seçtiğini anlatır. Bu merak, korkundan daha güçlü olabilir.
      themes: [secret, search]
    - when: [uzak, uzakta, parlamak]
      reading: Uzaktan seçilen fener, henüz varmasan da yönünü bildiğin bir umudu düşündürüyor.
      themes: [beginning]

- id: hediye
  name: hediye
  words: [armağan, hediye paketi]
  weight: 2
  tone: bright
  themes: [love, worth]
  essence: düşünülmüş olmanın sevinci
  tradition: Hediye tabirde gönüllerin yakınlaşmasıdır; çam sakızı çoban armağanı sözü, kıymetin niyette olduğunu anlatır.
  inner: Vermekle almak arasındaki dengeni yoklatır. Karşılığını ödemeye çalışmadan sevilmek sana nasıl geliyor, ona bakabilirsin.
  question: En son neyi mahcup olmadan kabul ettin?
  scenes:
    - when: [boş, beğenmemek, reddetmek, kırık]
      reading: Umduğun gibi çıkmayan hediye, yakınlarının seni gerçekten tanımasını istediğini düşündürüyor. Ne sevdiğini söylemek büyüyü bozmaz.
      themes: [worth, trust]
      tone: neutral
    - when: [açmak, paket, sürpriz]
      reading: Paketi açılan hediye, hayatın seni hâlâ şaşırtabilmesine duyduğun isteği anlatır. Merakın canlı.
      themes: [joy, secret]
    - when: [vermek, götürmek, uzatmak]
      reading: Uzatılan hediye, söze dökülmemiş bir sevginin ya da teşekkürün biçim bulmasıdır. Aynı şeyi bir cümle de taşıyabilir.
      themes: [love, voice]

- id: bavul
  name: bavul
  words: [valiz]
  weight: 2
  tone: neutral
  themes: [journey, burden]
  essence: yanında taşıdığın geçmiş
  tradition: Tahta bavul gurbete çıkanların simgesidir; eski tabirlerde de yol yükü, insanın hazırlığına yorulur.
  inner: Bir değişime hazırlanırken neyin seninle geleceğini ayıklıyor olabilirsin. Her hatıranın her yolculuğa çıkması gerekmez.
  question: Artık taşımasan da olur dediğin ne var?
  scenes:
    - when: [ağır, sığmamak, kapanmamak, taşıyamamak]
      reading: Taşması ya da ağırlığıyla zorlayan bavul, hiçbir şeyden vazgeçmeden ilerlemeye çalıştığını düşündürüyor.
      themes: [burden]
      tone: dark
    - when: [kaybetmek, kaybolmak, unutmak, çalınmak]
      reading: Kayıp bavul, alıştığın dayanaklar olmadan kim olduğunu sorar. Asıl gerekenlerin çoğu zaten üzerinde.
      themes: [loss, change]
    - when: [hazırlamak, toplamak, doldurmak]
      reading: Bavul hazırlamak, içinde bir gitme fikrinin olgunlaştığını gösterir. Bu bir yerden de olabilir, bir alışkanlıktan da.
      themes: [change, beginning]
