- id: anahtar
  name: anahtar
  words: [anahtarlık]
  weight: 2
  tone: bright
  themes: [search, secret]
  essence: bir düğümü çözecek imkân
  tradition: Anahtar tabirde kapalı işlerin açılmasıdır; eskiler sabra da ferahlığın anahtarı derdi.
  inner: Büyük kapıları küçücük bir şey açar. Uğraştığın mesele de belki güç değil, doğru sözü ya da doğru anı bekliyor.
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
  words: [kurşun kalem, dolma kalem, tükenmez kalem, kalemlik, kalemtıraş]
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
    - when: [vermek, hediye]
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
  inner: İnsan yaşadıklarına bir anlam, dağınık olaylara bir sıra arar. Kitap, tek sayfanın bütün hikâye olmadığını söyler.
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
  words: [çakı, hançer, ustura]
  weight: 2
  tone: dark
  themes: [conflict, threat]
  essence: keskin bir söz ya da karar
  tradition: Bıçak elden ele verilmez, araya kavga girer denir; dil yarası ise ondan derin bilinir.
  inner: Kesip atmak istediğin ya da seni inciten bir şey olabilir. Aynı keskinlik, yerinde kullanılınca net bir sınıra dönüşür.
  question: Nerede kırmadan ama kesin konuşman gerekiyor?
  scenes:
    - when: [saplamak, saplanmak, sırt, yaralamak]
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
    - when: [kırılmak, bozuk, kırık, tutmamak, boşa dönmek]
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
  inner: Yüz yüze söylenemeyen, düşünüle düşünüle olgunlaşmış bir söz var sanki. Belki duymayı bekliyorsun, belki söylemeyi.
  question: Göndermeyeceğin bir mektup yazsan kime yazardın?
  scenes:
    - when: [okuyamamak, açamamak, boş, yırtmak, kaybolmak, okunmamak]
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
  inner: Sözün yetmediği hissedilen yerde rüyaya güç girer. Silah, korkuyla öfkenin birbirine ne kadar yakın durduğunu gösterir.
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
  inner: Makas, hayatında fazla gelen bir şeyi ayırma isteğidir. Terzi gibi, kesmeden önce iki kere ölçmek iyidir.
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
  inner: Tek tek hafif görünen mecburiyetler birbirine eklenince ağırlaşır. Zincir, sadakatin nerede bitip tutsaklığın nerede başladığını sorar.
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
  inner: Bavul, bir değişime neyi yanında götüreceğinin seçimidir. Her hatıranın her yolculuğa çıkması gerekmez.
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

- id: defter
  name: defter
  words: [not defteri, ajanda, hatıra defteri]
  weight: 1
  tone: neutral
  themes: [secret, longing]
  essence: içinde tuttuğun kayıt
  tradition: Defter tabirde insanın yapıp ettikleridir; geçmişi kurcalayana da eski defterleri açma denir.
  inner: Kimin ne dediğini, neyin yarım kaldığını içinde bir yere yazıyorsun. Bazı sayfalar çevrilmeye hazır olabilir.
  question: Temiz bir sayfanın başına ne yazardın?

- id: kagit
  name: kağıt
  words: [kâğıt, not kağıdı]
  weight: 1
  tone: neutral
  themes: [voice, beginning]
  essence: henüz yazılmamış ihtimal
  tradition: Eskiler yerde gördükleri yazılı kâğıdı kaldırıp duvar kovuğuna koyar, söze hürmet ederdi.
  inner: Aklında dolaşan bir şey elle tutulur hâle gelmek istiyor. Yazıya dökülen düşünce çoğu zaman daha az korkutur.
  question: Aklındakini tek satıra sığdırsan ne olurdu?

- id: yazi
  name: yazı
  words: [el yazısı, harf]
  weight: 2
  tone: neutral
  themes: [secret, voice]
  essence: çözülmeyi bekleyen anlam
  tradition: Söz uçar, yazı kalır denir; kadere de bizde alın yazısı adı verilir.
  inner: Yaşadıkların sana bir şey söylüyor, sen de onu sökmeye çalışıyorsun sanki. Kelimelerden çok bıraktığı duyguya bak.
  question: Bugünlerin sana ne anlatmaya çalışıyor?

- id: murekkep
  name: mürekkep
  words: [hokka, divit]
  weight: 1
  tone: neutral
  themes: [voice, worth]
  essence: silinmeyen bir iz
  tradition: Okumuş kişiye mürekkep yalamış denir; hattatlar onu kandil isinden sabırla döverek yapardı.
  inner: Geri alınmayacak bir söz söylemenin ağırlığını hissediyor olabilirsin. İz bırakmak, biraz da lekelenmeyi göze almaktır.
  question: Hangi sözünün kalıcı olmasını isterdin?

- id: silgi
  name: silgi
  weight: 1
  tone: neutral
  themes: [cleansing, trial]
  essence: hatayı geri alma isteği
  tradition: Eski kâtipler yanlışı ıslatıp siler, üstüne yeniden yazardı; bağışlamak da defterden silmekle anlatılır.
  inner: Keşke öyle yapmasaydım dediğin bir an aklında olabilir. İzi biraz kalsa da üstüne doğrusu yazılabilir.
  question: Hangi hatana artık öğrendiğim şey diyebilirsin?

- id: cetvel
  name: cetvel
  words: [mezura, pergel, gönye]
  weight: 1
  tone: neutral
  themes: [control, trial]
  essence: her şeyi ölçüye vurma
  tradition: Ustalar bin ölçüp bir biçmeyi öğütler; ölçü aletleri tabirde doğruluğa yorulur.
  inner: Kendini çok düz bir çizgiye göre değerlendiriyor olabilirsin. Elle çizilen hayat biraz eğri olur, yine de güzeldir.
  question: Kendini kimin ölçüsüyle ölçüyorsun?

- id: zarf
  name: zarf
  weight: 1
  tone: neutral
  themes: [secret, voice]
  essence: henüz açılmamış söz
  tradition: Eskiler zarfa değil mazrufa, yani dışına değil içindekine bakmayı öğütlerdi.
  inner: Öğrenmek isteyip de öğrenmekten çekindiğin bir şey olabilir. Kapalı kaldıkça içine bütün ihtimaller sığar.
  question: Bilmek mi seni daha çok rahatlatır, beklemek mi?

- id: gazete
  name: gazete
  words: [dergi, manşet]
  weight: 1
  tone: neutral
  themes: [voice, exposure]
  essence: dış dünyanın sesi
  tradition: Eskinin tellalı neyse gazete odur; tabirde duyulan, dilden dile yayılan habere yorulur.
  inner: Başkalarının gündemi seninkinin önüne geçmiş olabilir. Kendi hayatında olup bitenler de haber değeri taşıyor.
  question: Bugünün senin için manşeti ne olurdu?

- id: harita
  name: harita
  words: [kroki, atlas]
  weight: 2
  tone: neutral
  themes: [search, journey]
  essence: bütünü görme isteği
  tradition: Piri Reis haritasını başka denizcilerin çizimlerinden de yararlanarak yapmıştı; harita, devralınan tecrübenin simgesidir.
  inner: Adım atmadan önce bütün yolu bilmek insanı rahatlatır. Oysa her harita önce şu an nerede durduğunu sorar.
  question: Hayatının haritasında buradasın işareti nerede?

- id: pusula
  name: pusula
  weight: 2
  tone: bright
  themes: [search, faith]
  essence: içindeki yön duygusu
  tradition: Ne yapacağını bilemeyene pusulayı şaşırdı denir; eskiler kıbleyi de yolda onunla bulurdu.
  inner: Dışarıdan çok ses gelse de içinde hep aynı yeri gösteren bir şey var. Durunca ibre de durulur.
  question: Herkes susunca için hangi yönü gösteriyor?

- id: takvim
  name: takvim
  words: [takvim yaprağı]
  weight: 1
  tone: neutral
  themes: [trial, change]
  essence: sayılan günler
  tradition: Saatli Maarif takvimi cemreyi de fırtınayı da yazar, her sabah bir yaprağı koparılırdı.
  inner: Takvim, gözünü diktiğin bir tarihi ya da zamanın şaşırtan hızını hatırlatır. Aradaki sıradan günler de ömre dâhil.
  question: Beklediğin güne kadar olan günleri nasıl geçirmek istersin?

- id: kimlik
  name: kimlik
  words: [kimlik kartı, nüfus cüzdanı, hüviyet]
  weight: 2
  tone: neutral
  themes: [worth, search]
  essence: kim olduğunun kanıtı
  tradition: Eskiler ona kafa kâğıdı derdi; tabirde ad ve mühür, kişinin tanınmasına yorulur.
  inner: Rollerin değişirken ben kimim sorusu öne çıkmış olabilir. Hiçbir kartın hanelerine sığmayan yanların var.
  question: Adını ve işini söylemeden kendini nasıl tanıtırdın?

- id: pasaport
  name: pasaport
  words: [vize]
  weight: 2
  tone: neutral
  themes: [freedom, change]
  essence: başka bir hayata geçiş izni
  tradition: Eskiden yola mürur tezkeresiyle çıkılırdı; tabirde böyle izin kâğıtları engelin kalkmasıyla anılır.
  inner: Pasaport, alıştığın sınırların ötesine geçme hakkını simgeler. İlk izin insanın kendinden çıkar.
  question: Kendine neyin iznini vermedin?
  scenes:
    - when: [unutmak, kaybetmek, bulamamak, kaybolmak]
      reading: Yanında olmayan pasaport, yeni bir aşamaya geçmeye hakkın ya da hazırlığın olup olmadığını tarttığını düşündürüyor.
      themes: [trial]
      tone: dark

- id: bilet
  name: bilet
  weight: 1
  tone: neutral
  themes: [journey, trial]
  essence: eline geçmiş bir fırsat
  tradition: Eski tabirlerde yoktur; kervanda ayrılmış yer gibi, niyetin karara dönmesi diye okunur.
  inner: Bilet, bir şeye katılmaya hakkın olduğunun kâğıda dökülmüş hâlidir. Bilet tek başına götürmez; kalkıp gitmek sana kalır.
  question: Elindeki hangi imkânı henüz kullanmadın?

- id: dosya
  name: dosya
  words: [belge, evrak, klasör, rapor]
  weight: 1
  tone: neutral
  themes: [burden, trial]
  essence: kapanmamış bir mesele
  tradition: Osmanlı'da derdi olan arzuhâlciye gider, hâlini kâğıda döktürürdü; yazılı belge tabirde delil sayılır.
  inner: Zihninde haklılığını kanıtlamak için delil topladığın bir konu olabilir. Her dosyanın bir gün rafa kalkması gerekir.
  question: Hangi dosyayı içinde kapatmak istiyorsun?

- id: muhur
  name: mühür
  words: [damga, kaşe]
  weight: 2
  tone: neutral
  themes: [worth, trust]
  essence: son sözü söyleme yetkisi
  tradition: Mühür kimdeyse Süleyman odur denir; tabirde de yetkiye ve kesinleşen işe yorulur.
  inner: Mühür, sürüncemedeki bir konunun artık kesinleşmesi isteğidir. Kendi hayatında onay makamının kim olduğunu da yokluyorsun.
  question: Hangi kararın arkasında adınla durabilirsin?

- id: davetiye
  name: davetiye
  weight: 1
  tone: bright
  themes: [belonging]
  essence: aralarına çağrılma isteği
  tradition: Anadolu'da düğüne okuntuyla çağrılır; kapı kapı dağıtılan küçük armağan, hatır saymanın işaretidir.
  inner: Akla gelen, yeri ayrılan biri olmak istiyorsun. Çağrılmak güzeldir; gidip gitmemek yine senin seçimindir.
  question: Nereye çağrılsan içten içe sevinirdin?

- id: bayrak
  name: bayrak
  words: [sancak, türk bayrağı, flama]
  weight: 2
  tone: bright
  themes: [belonging, worth]
  essence: uğruna dik durduğun değer
  tradition: Bayrak tabirde şeref ve birliktir; Anadolu'da düğün evinin damına da bayrak dikilir.
  inner: Bayrak, kendinden büyük bir şeye ait olmanın gururunu taşır. Neyin tarafında olduğunu belli etmek sana güç verir.
  question: Hangi değerini yere düşürmemeye özen gösteriyorsun?

- id: ip
  name: ip
  words: [halat, urgan, sicim]
  weight: 2
  tone: neutral
  themes: [trust, control]
  essence: tutunduğun ya da seni tutan bağ
  tradition: İp tabirde ahit ve bağlılıktır; güvenilmeyen kişi için ipiyle kuyuya inilmez denir.
  inner: İp, bir bağın ne kadar yük çekebildiğini düşündürür. Hep gergin tutmak da büsbütün salmak da yorar.
  question: Hangi ipi biraz gevşetsen elin rahatlar?
  scenes:
    - when: [kopmak, kesmek, incelmek]
      reading: Kopan ip, uzun süredir tek başına asıldığın bir bağı düşündürüyor. Ellerinin ne kadar yorulduğunu fark et.
      themes: [loss]
      tone: dark

- id: iplik
  name: iplik
  words: [yumak, makara, yün]
  weight: 2
  tone: neutral
  themes: [search, care]
  essence: ince ince süren bir bağ
  tradition: Eğrilen iplik tabirde uzun işe ve sabra yorulur; zayıf bağ için pamuk ipliği denir.
  inner: En karışık meselenin bile bir ucu vardır. İnce bağlar da yan yana gelince sağlam bir doku olur.
  question: Hangi ince bağı koparmadan sürdürmek istiyorsun?

- id: dugum
  name: düğüm
  words: [kördüğüm]
  weight: 2
  tone: dark
  themes: [confinement, search]
  essence: çözülmeyi bekleyen mesele
  tradition: Halk inanışında düğüm işi bağlar; bu yüzden doğumda ve nikâhta düğümler çözülür.
  inner: Çektikçe sıkılaşan bir konu olabilir içinde. Düğümler güçle değil, nereden dolandığına sabırla bakınca açılır.
  question: Boğazında düğümlenen söz hangisi?

- id: semsiye
  name: şemsiye
  weight: 2
  tone: neutral
  themes: [protection]
  essence: duygulara karşı aldığın tedbir
  tradition: Eskiden gölgelik hükümdarın başı üstünde taşınırdı; tabirde himayeye, kollayan bir büyüğe yorulur.
  inner: Yağanı durduramasan da ne kadar ıslanacağını seçebilirsin. Şemsiye, kendine kurduğun o küçük, taşınabilir korunaktır.
  question: Şemsiyenin altına kimi alıyorsun, seni kim alıyor?

- id: baston
  name: baston
  words: [asa, değnek]
  weight: 2
  tone: neutral
  themes: [protection, faith]
  essence: yaslanmayı kabul etme
  tradition: Musa'nın asası denizi yarmıştı; tabirde asa, sözüne güvenilen bir destekçiye yorulur.
  inner: Her yolu desteksiz yürümek zorunda değilsin. Yaslanacak bir şey aramak, devam etmeye niyetli olduğunu gösterir.
  question: Hangi yardımı kabul etmek sana zor geliyor?

- id: kutu
  name: kutu
  words: [koli, paket, karton kutu]
  weight: 2
  tone: neutral
  themes: [secret]
  essence: içi merak edilen şey
  tradition: Huyu anlaşılmayan kişiye kapalı kutu denir; tabirde kutu, saklanan söze ve emanete yorulur.
  inner: Kutu, paketleyip kaldırdığın bir duyguyu ya da içinden ne çıkacağını henüz bilmediğin bir durumu andırır.
  question: Kapağı kaldırınca ne bulmayı umuyorsun?

- id: torba
  name: torba
  words: [poşet]
  weight: 1
  tone: neutral
  themes: [burden]
  essence: ayıklanmadan taşınan yük
  tradition: Boş çuvalın ayakta durmadığı söylenir; tabirde torba, içindekine göre rızka ya da yüke yorulur.
  inner: Birbiriyle ilgisiz dertler aynı yere dolunca tek ve ağır bir yük gibi gelir. Tek tek çıkarınca bazılarının hafif olduğu görülür.
  question: Yükünden ilk neyi çıkarırdın?

- id: bohca
  name: bohça
  weight: 1
  tone: neutral
  themes: [journey, secret]
  essence: derlenip toplanmış niyet
  tradition: Nişan bohçası iki aile arasında hatır taşır; gitmeye karar veren de bohçasını toplar.
  inner: Senin için gerçekten kıymetli olanlar dört köşesi düğümlenecek kadar az olabilir. Onları bir araya getiriyorsun.
  question: Bohçana hangi üç şeyi koyardın?

- id: kafes
  name: kafes
  words: [kuş kafesi]
  weight: 2
  tone: dark
  themes: [confinement, freedom]
  essence: güvenli ama dar bir hayat
  tradition: Mevlânâ canı ten kafesindeki kuşa benzetir; kafesin altından olması da bülbülü avutmaz.
  inner: Rahatın yerinde olsa bile kanat açamadığın bir alan olabilir. Bazen kapı açıktır da alışkanlık içeride tutar.
  question: Kapı açık olsa ilk nereye giderdin?

- id: tuzak
  name: tuzak
  words: [fare kapanı]
  weight: 2
  tone: dark
  themes: [trust, threat]
  essence: fazla kolay görünene duyulan kuşku
  tradition: Divan şiirinde tuzak hep bir yem tanesiyle anılır; tabirde hileye karşı uyanıklık sayılır.
  inner: Tuzak, bir teklifin ya da alışkanlığın seni bağlamasından duyduğun çekinceyi anlatır. Kuşkun kanıt değildir, ama soru sormak için yeter.
  question: Hangi durumda hep aynı yere takılıyorsun?

- id: olta
  name: olta
  words: [kanca]
  weight: 1
  tone: neutral
  themes: [search, peace]
  essence: sabırla beklenen karşılık
  tradition: Olta atana rastgele denir; emek insandan, nasip denizden bilinir.
  inner: Olta, dibini görmediğin bir suya niyetini bırakıp beklemektir. Beklemenin kendisi de insanı durultur.
  question: Sonucu gelmese de uğraşmaya değer bulduğun ne?

- id: terazi
  name: terazi
  words: [tartı, kantar, baskül]
  weight: 2
  tone: neutral
  themes: [search, worth]
  essence: hakkaniyet arayışı
  tradition: Terazi tabirde adalettir; eski esnaf, hak geçmesin diye kefeyi müşteriden yana ağdırırdı.
  inner: İçinde bir tartı işliyor; bazen iki seçenek, bazen verdiğinle aldığın arasında. Kefelerden birine kendi isteğini koymayı unutma.
  question: Kendine karşı da adil misin?

- id: cekic
  name: çekiç
  words: [balyoz]
  weight: 1
  tone: neutral
  themes: [control, conflict]
  essence: kararlı bir vuruş
  tradition: Demir tavında dövülür denir; çekiç ustanın elinde yapan, aceminin elinde kıran güçtür.
  inner: Çekiç, bir meseleyi kesin biçimde yerine oturtma isteğidir. Gücünden çok nereye vurduğun önemlidir.
  question: Hangi iş kuvvet değil, isabet istiyor?

- id: civi
  name: çivi
  words: [raptiye]
  weight: 1
  tone: neutral
  themes: [confinement, protection]
  essence: yerine sabitlenmiş şey
  tradition: Bir mıh bir nalı, bir nal bir atı kurtarır denir; küçük olan hafife alınmaz.
  inner: Aklına çakılıp kalmış bir söz ya da karar olabilir. Bir şeyi taşıyorsa kalsın; yalnız batıyorsa sökülebilir.
  question: Zihnine çakılı hangi cümle artık bir şey taşımıyor?

- id: vida
  name: vida
  words: [tornavida, cıvata]
  weight: 1
  tone: neutral
  themes: [control, cleansing]
  essence: bütünü tutan küçük ayrıntı
  tradition: Eski tabirlerdeki çivi gibi işin sağlamlığıyla anılır; ustalar fazla sıkılanın yalama olduğunu bilir.
  inner: Düzeninde hafifçe sallanan bir yer fark etmiş olabilirsin. Baştan kurmak yerine ufak bir ayar yetebilir.
  question: Hayatında neyin küçük bir ayara ihtiyacı var?

- id: matkap
  name: matkap
  weight: 1
  tone: neutral
  themes: [control, conflict]
  essence: ısrarla derine inme
  tradition: Eski kitaplarda burgu diye geçen aletin torunudur; sert işi sebatla delmeyi akla getirir.
  inner: Bir düşünce zihninde aynı noktayı oyup duruyor olabilir. Israrın bir şeye yer açıyor mu, ona bak.
  question: Hangi konuda biraz sessizliğe ihtiyacın var?

- id: testere
  name: testere
  words: [hızar, bıçkı]
  weight: 1
  tone: neutral
  themes: [change, conflict]
  essence: gide gele verilen ayrılma kararı
  tradition: Eskiler keser gibi hep bana değil, testere gibi bir sana bir bana olmayı öğütler.
  inner: Bazı kopuşlar tek hamlede bitmez. Gidip gelmelerin kararsızlık değil, işin kendi usulüdür belki.
  question: Neyden yavaş yavaş ayrılıyorsun?

- id: balta
  name: balta
  words: [nacak]
  weight: 2
  tone: dark
  themes: [conflict, change]
  essence: kökten kesme isteği
  tradition: Ağacın baltaya, sapın benden diye sitem ettiği anlatılır; en derin kesik tanıdık elden gelir.
  inner: Sabrın tükendiğinde her şeyi bir vuruşta bitirmek isteyebilirsin. Budamanın yettiği yerde gövdeye kıymak gerekmez.
  question: Kesmek istediğin bütün ağaç mı, tek bir dal mı?

- id: kurek
  name: kürek
  words: [kazma, çapa]
  weight: 1
  tone: neutral
  themes: [secret, burden]
  essence: derine inen emek
  tradition: Kazma kürek alın terinin simgesidir; boşa giden çabaya ise akıntıya kürek çekmek denir.
  inner: Bir şeyi ortaya çıkarmak ya da yerinden oynatmak için kol gücüyle uğraşıyor gibisin. Arada doğrulup nereye vardığına bak.
  question: Emeğin seni istediğin yere yaklaştırıyor mu?

- id: orak
  name: orak
  words: [tırpan, tırmık, yaba, saban]
  weight: 1
  tone: neutral
  themes: [abundance, change]
  essence: ektiğini toplama vakti
  tradition: Ne ekersen onu biçersin denir; orak köyde yılın emeğinin eve döndüğü mevsime adını verir.
  inner: Orak, bir dönemin sonuçlarını kucaklama vaktini anlatır. Toplamak, aynı zamanda tarlayı yeni bir şeye boşaltmaktır.
  question: Hangi emeğinin tamamlandığını kabul edebilirsin?

- id: alet-cantasi
  name: alet çantası
  words: [pense, kerpeten, ingiliz anahtarı, mengene]
  weight: 1
  tone: neutral
  themes: [cleansing, control]
  essence: onarmaya yeten beceriler
  tradition: Alet işler, el övünür denir; usta, takımına gösterdiği özenden belli olur.
  inner: Her sorunu aynı yolla çözmeye çalışıyor olabilirsin. Yıllar içinde edindiğin başka beceriler de elinin altında.
  question: Bu mesele hangi huyunu işe koşmanı istiyor?

- id: tutkal
  name: tutkal
  words: [yapıştırıcı, zamk, koli bandı]
  weight: 1
  tone: neutral
  themes: [cleansing, care]
  essence: parçaları bir arada tutma çabası
  tradition: Eski ustalar kırık çiniyi atmaz, kenetleyip kullanırdı; onarmak, kıymet bilmenin işareti sayılırdı.
  inner: Çevrendekileri bir arada tutan kişi sen olabilirsin. Bir şeyin tutması için iki yüzün de yanaşması gerekir.
  question: Yalnız sen tuttuğun için dağılmayan ne var?

- id: firca
  name: fırça
  words: [boya fırçası, tuval]
  weight: 1
  tone: bright
  themes: [joy, change]
  essence: hayata kendi rengini verme
  tradition: Nakkaşlar en ince çizgiyi birkaç kıllık fırçayla çekerdi; boya tabirde hâlin değişmesine yorulur.
  inner: Olanı olduğu gibi bırakmak yerine ona kendinden bir şey katmak istiyorsun. İlk sürüşün kusursuz olması gerekmez.
  question: Günlerinde hangi renk eksik?

- id: miknatis
  name: mıknatıs
  weight: 1
  tone: neutral
  themes: [love, control]
  essence: açıklayamadığın bir çekim
  tradition: Eski şairler sevgilinin çekimini mıknatısa ve samanı çeken kehribara benzetirdi.
  inner: Aklın başka söylese de seni kendine çeken bir şey olabilir. Neye çekildiğin, neyi eksik hissettiğini de anlatır.
  question: Dönüp dolaşıp neye yaklaşıyorsun?

- id: durbun
  name: dürbün
  words: [teleskop]
  weight: 1
  tone: neutral
  themes: [search, longing]
  essence: uzağa dikilmiş göz
  tradition: Dürbün, uzağı gören demektir; eskiler ileriyi düşünen kişiyi de bu sözle överdi.
  inner: İlerideki ya da uzaktaki bir şeye öyle odaklanmışsın ki yanı başın bulanık kalıyor olabilir.
  question: Hemen yanında duran neyi gözden kaçırıyorsun?

- id: buyutec
  name: büyüteç
  words: [mikroskop]
  weight: 1
  tone: neutral
  themes: [search, control]
  essence: ayrıntıda büyüyen mesele
  tradition: Küçük şeyi büyütene pireyi deve yaptı denir; titiz araştıran ise kılı kırk yarar.
  inner: Bir söze ya da kusura çok uzun bakmış olabilirsin. Merceği indirince her şey kendi boyuna döner.
  question: Gözünde büyüttüğün şeyin gerçek boyu ne?

- id: kibrit
  name: kibrit
  words: [çıra]
  weight: 1
  tone: neutral
  themes: [beginning, conflict]
  essence: başlatmaya yeten kıvılcım
  tradition: Eskiden sönen ocak için komşudan ateş istenirdi; küçük kıvılcım hem yuvayı ısıtır hem harmanı yakar.
  inner: İçinde tutuşmaya hazır bir heves ya da öfke olabilir. Onu neyin yanında çaktığın sonucu belirler.
  question: Kıvılcımını neyi ısıtmak için kullanmak istersin?

- id: mesale
  name: meşale
  weight: 2
  tone: bright
  themes: [voice, protection]
  essence: elden ele geçen ışık
  tradition: Fener alaylarında meşale önde taşınır; bizde bilginin ve kuşaktan kuşağa geçen ülkünün simgesidir.
  inner: Meşale, başkalarının da önünü aydınlatan bir sorumluluktur. Kolun yorulunca devretmek ışığı söndürmez.
  question: Kimden aldığın ışığı taşıyorsun?

- id: odun
  name: odun
  words: [kütük]
  weight: 1
  tone: neutral
  themes: [burden, protection]
  essence: ateşi besleyen hazırlık
  tradition: Yunus Emre'nin dergâha yıllarca tek bir eğri odun taşımadığı anlatılır.
  inner: Sıcaklığın sürmesi için birinin onu beslemesi gerekir. Bir ilişkiye ya da işe sessizce emek taşıyor olabilirsin.
  question: Senin ateşini ne besliyor?

- id: komur
  name: kömür
  words: [mangal kömürü]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: karanlıkta saklı sıcaklık
  tradition: Kışlık kömürü almak evin içini rahatlatır; türkülerde sevgilinin gözü de kömüre benzetilir.
  inner: Gösterişsiz, hatta sevimsiz bulduğun bir yanın uzun süre dayanan bir güç saklıyor olabilir.
  question: Hangi zor tecrüben bugün seni ısıtıyor?

- id: sigara
  name: sigara
  words: [tütün, nargile, pipo, izmarit, sigara içmek]
  weight: 2
  tone: neutral
  themes: [burden, control]
  essence: dumanla ertelenen sıkıntı
  tradition: Türkülerde tütün efkârın yoldaşıdır; tabirde duman, gelip geçen keyfe ve tasaya yorulur.
  inner: Kısa bir molaya ya da içini çekmeye ihtiyacın olabilir. Alışkanlıklar rüyaya çoğu kez yerini tuttukları duyguyla gelir.
  question: Daraldığında aslında neye uzanmak istiyorsun?

- id: tarak
  name: tarak
  words: [saç fırçası, taramak]
  weight: 1
  tone: bright
  themes: [cleansing, peace]
  essence: karışanı usulca açma
  tradition: Tarak tabirde tasanın dağılmasıdır; şairler onu sevgilinin saçına değebildiği için kıskanır.
  inner: Dolaşmış düşünceler de saç gibi tel tel açılır. Uçlardan, en kolay yerden başlamak daha az acıtır.
  question: Karışık işlerinin en kolay ucu hangisi?

- id: dis-fircasi
  name: diş fırçası
  words: [diş macunu, misvak]
  weight: 1
  tone: neutral
  themes: [cleansing, voice]
  essence: sözüne gösterdiğin özen
  tradition: Misvak eskiden beri temizlik âdetidir; tabirde ağzı arıtmak, dili kötü sözden sakınmaya yorulur.
  inner: Ağzında tadı kalmış bir konuşma olabilir. Güne ve insanlara daha temiz bir sözle başlamak istiyorsun.
  question: Hangi konuşmayı daha tatlı bitirmek isterdin?

- id: mendil
  name: mendil
  words: [peçete]
  weight: 1
  tone: neutral
  themes: [longing, love]
  essence: gözyaşına ve vedaya eşlik eden incelik
  tradition: Mendil eskiden sevdanın gizli diliydi; bayramda harçlık saklar, garda ayrılığa sallanırdı.
  inner: Teselli etmek ya da edilmek istediğin bir duygu var gibi. Bazen çözüm değil, uzatılan bir el yeter.
  question: Üzüldüğünde yanında nasıl durulmasını istersin?

- id: kolonya
  name: kolonya
  weight: 1
  tone: bright
  themes: [cleansing, belonging]
  essence: ikram edilen ferahlık
  tradition: Gelen misafirin avucuna kolonya dökmek hoş geldin demektir; içi daralana da ilk o uzatılır.
  inner: Küçük bir tazelenmeyle kendine gelmeye ihtiyacın olabilir. Tanıdık bir koku gibi seni hemen toparlayan şeyleri hatırla.
  question: Seni bir dakikada kendine getiren ne?

- id: biberon
  name: biberon
  words: [emzik]
  weight: 2
  tone: neutral
  themes: [care]
  essence: avutulma ve beslenme ihtiyacı
  tradition: Tabirde süt veren her şey şefkate yorulur; ağlamayan çocuğa meme verilmediği de söylenir.
  inner: Sürekli ilgi isteyen bir işin ya da kendi içinde avutulmayı bekleyen bir yanın olabilir.
  question: İhtiyacını söylemeden anlaşılmasını mı bekliyorsun?

- id: ceyiz
  name: çeyiz
  words: [çeyizlik]
  weight: 2
  tone: neutral
  themes: [beginning, belonging]
  essence: geleceğe hazırlanan emek
  tradition: Kız beşikte, çeyiz sandıkta denir; düğünden önce serilir, yılların emeği konu komşuya gösterilirdi.
  inner: Çeyiz, henüz gelmemiş bir hayat için yapılan uzun hazırlıktır. Biriktirdiklerinin hangisi senin zevkin, ona bak.
  question: Hazırlandığın hayat hâlâ istediğin hayat mı?

- id: dantel
  name: dantel
  words: [nakış, kanaviçe]
  weight: 1
  tone: bright
  themes: [care, voice]
  essence: sabırla işlenen incelik
  tradition: Anadolu'da oya bir dildir; biber oyası kırgınlığı, çayır çimen oyası hoşnutluğu anlatır.
  inner: Duygularını açıkça söylemek yerine yaptığın işlere işliyor olabilirsin. Herkes o dili okuyamayabilir.
  question: Emeğinle anlattığını bir kez de sözle söylesen ne derdin?

- id: kilic
  name: kılıç
  words: [pala, yatağan]
  weight: 2
  tone: neutral
  themes: [conflict, protection]
  essence: hakkını savunan kararlılık
  tradition: Kılıç tabirde güç ve keskin sözdür; atasözü onun kendi kınını kesmediğini söyler.
  inner: Kılıç, bir konuda net tavır alma isteğini gösterir. Gücün olgunluğu, ne zaman kınında kalacağını bilmektir.
  question: Hangi mücadele gerçekten senin mücadelen?

- id: ok
  name: ok
  words: [ok ve yay, mızrak]
  weight: 2
  tone: neutral
  themes: [voice, journey]
  essence: hedefe yönelmiş niyet
  tradition: Ağızdan çıkan söz yaydan çıkan oka benzetilir; şiirde sevgilinin kirpiği de oktur.
  inner: Ok, dağınık gücünü tek bir noktaya toplamayı anlatır. İleri gitmeden önce biraz geri çekilmek işin doğasındadır.
  question: Şu sıralar asıl hedefin ne?

- id: kalkan
  name: kalkan
  words: [zırh, miğfer]
  weight: 2
  tone: neutral
  themes: [protection]
  essence: incinmemek için kuşandığın tavır
  tradition: Zırh tabirde emniyettir; demiri yumuşatıp zırh örmek Davud peygamberin hüneri diye anlatılır.
  inner: Kimi şakayla korunur, kimi susarak, kimi hep güçlü görünerek. Zırh darbeyi de keser, dokunuşu da.
  question: Nerede artık savunmada durman gerekmiyor?

- id: mermi
  name: mermi
  words: [kurşun, fişek, barut]
  weight: 2
  tone: dark
  themes: [threat, conflict]
  essence: hızla gelip saplanan söz
  tradition: Ağır söze kurşun gibi denir; aynı kurşun, nazar için suya dökülünce korkuyu alır diye bilinir.
  inner: Kısacık bir anın sende uzun süren bir etkisi kalmış olabilir. İçeride duran şey, fark edilince hafiflemeye başlar.
  question: Hangi söz içinde hâlâ duruyor?

- id: bomba
  name: bomba
  words: [el bombası, dinamit, mayın, füze]
  weight: 3
  tone: dark
  themes: [threat, control]
  essence: patlamasından korkulan gerginlik
  tradition: Eski tabirlerdeki gülle ve yıldırım gibi, ansızın gelen sarsıcı sözle bir tutulur.
  inner: Bomba, çevresinde nefesini tutarak dolaştığın bir konuyu andırır. Rüya bir olayı haber vermez; taşıdığın tetikte olma hâlini gösterir.
  question: Hangi gerginliği büyümeden konuşabilirsin?

- id: sopa
  name: sopa
  words: [kamçı, kırbaç]
  weight: 2
  tone: dark
  themes: [conflict, burden]
  essence: zorla yürütülen düzen
  tradition: Üstü kapalı gözdağına aba altından sopa göstermek denir; tabirde sert söze yorulur.
  inner: Kendini azarlayarak çalıştırıyor ya da bir baskının gölgesinde davranıyor olabilirsin. Korku hızlandırır ama yorar.
  question: Kendine tatlı dille söylesen aynı şeyi nasıl söylerdin?

- id: kelepce
  name: kelepçe
  words: [kelepçelemek]
  weight: 2
  tone: dark
  themes: [confinement]
  essence: elini kolunu bağlayan durum
  tradition: Bağlı el tabirde işten alıkonmaya yorulur; kimi tabirci bunu yanlıştan el çekmek diye de okur.
  inner: Ne yapacağını bildiğin hâlde yapamadığın bir durum olabilir. Seni tutan bir söz mü, suçluluk mu, ayırmaya değer.
  question: Ellerin serbest olsa ilk ne yapardın?

- id: taht
  name: taht
  weight: 2
  tone: bright
  themes: [worth, control]
  essence: kendi hayatında söz sahibi olma
  tradition: Taht tabirde mertebedir; büyükler yine de evladın tahtını yapıp bahtını yapamadıklarını söyler.
  inner: Taht, sözünün geçmesi ve yerinin tartışılmaması isteğidir. Yüksek yer biraz yalnızlık ve sorumlulukla birlikte gelir.
  question: Gönlünün tahtında şu an ne oturuyor?

- id: can-sesi
  name: çan sesi
  words: [kilise çanı, çan çalmak, çan]
  weight: 1
  tone: neutral
  themes: [voice]
  essence: uyandıran bir ses
  tradition: Kervanın kalktığı çan sesinden anlaşılırdı; şairler bu sesi gafletten uyanma çağrısı sayar.
  inner: İçinde bir şey dikkatini toplamanı istiyor. Bir başlangıcı ya da bitişi artık fark etmeye hazır olabilirsin.
  question: Neyin vaktinin geldiğini içten içe biliyorsun?

- id: duduk
  name: düdük
  words: [siren]
  weight: 1
  tone: neutral
  themes: [voice, control]
  essence: dur diyen uyarı
  tradition: Gece bekçisinin düdüğü mahalleye uyanık biri var derdi; Hoca'ya göre de onu parayı veren çalar.
  inner: Bir şeye yeter demek ya da yardım çağırmak istiyor olabilirsin. Sesinin duyulması için kibar olması şart değil.
  question: Hangi gidişe dur demek istiyorsun?

- id: nal
  name: nal
  words: [at nalı]
  weight: 1
  tone: bright
  themes: [protection, beginning]
  essence: uğura duyulan ihtiyaç
  tradition: Kapı üstüne çakılan nal uğur sayılır; hevesli için iş üç nalla bir ata kaldı denir.
  inner: Elinde küçük bir başlangıç, içinde büyük bir umut olabilir. Şansın yanına biraz da hazırlık koymak istiyorsun.
  question: Elindeki küçük parçayla neye başlayabilirsin?

- id: eyer
  name: eyer
  words: [semer, dizgin, yular]
  weight: 1
  tone: neutral
  themes: [control, journey]
  essence: gücü yönlendirme becerisi
  tradition: Eyerli binek tabirde sözü geçen işe yorulur; yönetimi üstlenen de dizginleri ele alır.
  inner: İçindeki güçlü bir isteği bastırmadan yönetmeyi öğreniyor olabilirsin. Fazla çekmek de büsbütün bırakmak da yoldan eder.
  question: Hangi konuda dizginleri yeniden eline almak istersin?

- id: cark
  name: çark
  weight: 1
  tone: neutral
  themes: [control, change]
  essence: seni de döndüren düzen
  tradition: Şairler talihten çark-ı felek diye yakınır; o döndükçe alttaki üste, üstteki alta geçer.
  inner: Durursan her şey duracakmış gibi hissediyor olabilirsin. Büyük bir düzenin içinde kendi payını abartmak da yorar.
  question: Bir gün dursan gerçekten ne aksardı?

- id: yelpaze
  name: yelpaze
  weight: 1
  tone: bright
  themes: [peace, secret]
  essence: harareti zarafetle dindirme
  tradition: Yelpaze tabirde insanı ferahlatan dosta benzetilir; eski meclislerde gülüşü saklamaya da yarardı.
  inner: İçin yanarken dışarıya serin görünmeye çalışıyor olabilirsin. Kendine biraz hava aldırmanın incelikli yolları var.
  question: Seni ne serinletir, ne yatıştırır?

- id: tutsu
  name: tütsü
  words: [buhur, buhurdan]
  weight: 1
  tone: bright
  themes: [cleansing, protection]
  essence: ağırlaşan havayı dağıtma
  tradition: Anadolu'da nazara karşı üzerlik yakılır, dumanı oda oda gezdirilir.
  inner: Bazı konuşmaların havası, bittikten sonra da odada kalır. Küçük törenler zihne bitti demenin yoludur.
  question: Evinin havasını ne hafifletir?

- id: celenk
  name: çelenk
  weight: 1
  tone: neutral
  themes: [longing, worth]
  essence: söz yerine gönderilen saygı
  tradition: Osmanlı'da çelenk yiğitliğe verilen bir nişandı; bugün düğünde de uğurlamada da hatır bildirir.
  inner: Bir emeğin ya da kapanan bir dönemin hakkını vermek istiyor olabilirsin. Anmak, tamamlamanın bir yoludur.
  question: Neye içinden bir teşekkür borçlusun?

- id: kurdele
  name: kurdele
  words: [fiyonk]
  weight: 1
  tone: bright
  themes: [beginning, love]
  essence: tatlı bir bağ ve başlangıç
  tradition: Kırmızı kurdele nişanda yüzükleri bağlar, lohusanın saçına ve okumayı söken çocuğun yakasına takılır.
  inner: Kurdele, attığın bir adımın fark edilip kutlanması dileğini taşır. Küçük eşikler de tören hak eder.
  question: Hangi küçük başarına kurdele takardın?

- id: daktilo
  name: daktilo
  weight: 1
  tone: neutral
  themes: [voice, longing]
  essence: harf harf tartılan söz
  tradition: Adliye önündeki arzuhâlciler, derdini yazamayanın sesini yıllarca daktiloyla kâğıda geçirdi.
  inner: Silip düzeltmeden, olduğu gibi anlatmak istediğin bir hikâyen olabilir. Yavaş söylenen söz daha iyi yerleşir.
  question: Derdini bir dilekçeye döksen ne talep ederdin?

- id: jilet
  name: jilet
  words: [tıraş bıçağı, tıraş makinesi]
  weight: 1
  tone: dark
  themes: [control, conflict]
  essence: çok ince bir çizgide durma
  tradition: Kusursuz giyinene jilet gibi denir; eski berberin hüneri, keskini incitmeden kullanmasıydı.
  inner: Hata kaldırmayan bir titizlikle yaşıyor olabilirsin. Kendine yönelen eleştirinin ağzını biraz köreltmek iyi gelir.
  question: Kendine nerede daha yumuşak davranabilirsin?

- id: can-simidi
  name: can simidi
  words: [can yeleği]
  weight: 2
  tone: bright
  themes: [protection]
  essence: zor anda uzanan yardım
  tradition: Denizcinin son güvencesidir; dilimizde dar günde yetişen her yardıma can simidi denir.
  inner: Her şeyi kendi kulacınla aşmak zorunda değilsin. Bir süre yalnızca su üstünde kalmak da yeterli bir çabadır.
  question: Zorlandığında tutunduğun şey ne?

- id: zimba
  name: zımba
  words: [ataş, ataç]
  weight: 1
  tone: neutral
  themes: [control]
  essence: dağılmasın diye tutturulanlar
  tradition: Eski ciltçiler yaprakları şirazeyle tuttururdu; düzeni bozulan iş için şirazesi kaydı denir.
  inner: Dağınık işlerini bir araya getirip tek bir bütün hâlinde görmek istiyor olabilirsin. Küçük bir düzen zihni rahatlatır.
  question: Hangi dağınık işleri aynı başlıkta toplayabilirsin?

- id: tebesir
  name: tebeşir
  weight: 1
  tone: neutral
  themes: [trial, longing]
  essence: silinip yeniden yazılabilen ders
  tradition: Mektebe başlayan çocuk eskiden âmin alayıyla uğurlanırdı; tebeşir tozu hâlâ ilk harflerin hatırasıdır.
  inner: Tebeşirle yazılan hiçbir şey kesin değildir. Öğrenirken yanılmaya, silip baştan denemeye hakkın olduğunu hatırlatır.
  question: Hayat sana şu sıralar hangi dersi çalıştırıyor?

- id: etiket
  name: etiket
  words: [fiyat etiketi]
  weight: 1
  tone: neutral
  themes: [worth, exposure]
  essence: üstüne yapıştırılan tanım
  tradition: Eskiden mala yafta asılırdı; insana haksız yere takılan ada da bu yüzden yafta denir.
  inner: Uslu, güçlü, zor gibi sıfatlar insanın üstünde yıllarca kalır. Sana bir zamanlar yakıştırılan, bugünkü hâlini anlatmayabilir.
  question: Hangi sıfatı üstünden sökmek isterdin?

- id: daragaci
  name: darağacı
  words: [dar ağacı, idam sehpası]
  weight: 3
  tone: dark
  themes: [threat, worth]
  essence: kendine verilen ağır hüküm
  tradition: Hallâc-ı Mansur'dan beri darağacı, şiirimizde inandığı sözden dönmeyenlerin meydanı diye anılır.
  inner: Bu görüntü bir haber taşımaz; yargılanma korkusunun en sert hâlidir. İçindeki hâkim, savunmanı dinlemeden karar veriyor olabilir.
  question: Seni seven biri savunmanı yapsa ne söylerdi?

- id: tuvalet-kagidi
  name: tuvalet kağıdı
  words: [tuvalet kâğıdı, ıslak mendil, kağıt havlu]
  weight: 1
  tone: neutral
  themes: [cleansing, exposure]
  essence: yokluğunda fark edilen küçük ihtiyaç
  tradition: Eski tabirlerde geçmez; ibrik ve peşkir gibi temizliğe yarayan şeyler ferahlıkla birlikte anılır.
  inner: Bazı ihtiyaçlar sözünü etmeye değmez görünür, eksilince insanı zorda bırakır. Onları dile getirmekte utanılacak bir şey yok.
  question: Küçük diye istemeye çekindiğin ne var?

- id: top
  name: top
  weight: 1
  tone: bright
  themes: [joy, control]
  essence: elden ele geçen sıra
  tradition: Top sende demek, sözün ve sıranın sana geldiğini anlatır.
  inner: Bir konuda hamle yapmakla pas vermek arasında kalmış olabilirsin.
  question: Şu an top kimde?

- id: cuval
  name: çuval
  weight: 1
  tone: neutral
  themes: [burden, secret]
  essence: içi görünmeyen ağır yük
  tradition: Mızrak çuvala sığmaz derler; dolu çuval tabirde hem erzak hem zahmettir.
  inner: Ne olduğuna bakmadan taşıdığın şeyler birikmiş olabilir.
  question: Sırtındakini indirip içine baksan ne bulurdun?

- id: kargo
  name: kargo
  words: [sipariş, kargo paketi]
  weight: 1
  tone: neutral
  themes: [voice, search]
  essence: yolda olan bir beklenti
  tradition: Uzaktan gelen emanet, eski tabirlerde haberle ve hatırlanmakla bir tutulur.
  inner: Sonucu başkalarının elinde olan bir şeyi bekliyor olabilirsin.
  question: Beklerken neyi kendin yapabilirsin?

- id: cakmak
  name: çakmak
  weight: 1
  tone: neutral
  themes: [beginning, control]
  essence: elinin altındaki küçük kıvılcım
  tradition: Ateş istemek komşuluğun en eski bahanesidir; kıvılcım tabirde niyetin ilk anına benzetilir.
  inner: Bir şeyi başlatacak güç sende olabilir; mesele onu nerede kullanacağın.
  question: Hangi hevesin tek bir kıvılcım bekliyor?

- id: tahta
  name: tahta
  words: [kalas]
  weight: 1
  tone: neutral
  themes: [control, protection]
  essence: bastığın yerin sağlamlığı
  tradition: Yaş tahtaya basmamak tedbirli olmak demektir; nazara karşı da tahtaya vurulur.
  inner: Güvendiğin bir şeyin seni taşıyıp taşımadığını yokluyor olabilirsin.
  question: Ağırlığını gönül rahatlığıyla nereye verebiliyorsun?

- id: tel
  name: tel
  weight: 1
  tone: neutral
  themes: [confinement, voice]
  essence: ince ama bırakmayan bağ
  tradition: Türkü, telgrafın tellerine konan kuşları sorar; tel hem haber taşır hem yol keser.
  inner: Küçük görünen bir ayrıntı seni bir yere takılı tutuyor olabilir.
  question: Nereye takılıp kaldın?

- id: gunluk
  name: günlük
  words: [günlük defteri]
  weight: 2
  tone: neutral
  themes: [secret, voice]
  essence: yalnız kendine söylediklerin
  tradition: Söz uçar, yazı kalır; insanın kendi eliyle tuttuğu defter sırdaşı sayılır.
  inner: En içten düşüncelerinin görülmesini hem istiyor hem bundan çekiniyor olabilirsin.
  question: Kendine bile yazmadığın cümle hangisi?

- id: sayfa
  name: sayfa
  weight: 1
  tone: neutral
  themes: [beginning, voice]
  essence: yazılmayı ya da çevrilmeyi bekleyen bölüm
  tradition: Yeni bir sayfa açmak, dilimizde geçmişi bağışlayıp baştan başlamaktır.
  inner: Hikâyenin neresinde olduğunu anlamaya çalışıyor olabilirsin.
  question: Sıradaki sayfanın ilk cümlesi ne olsun?

- id: liste
  name: liste
  weight: 1
  tone: neutral
  themes: [trial, burden]
  essence: sayılmak ve sıraya konmak
  tradition: Adı deftere yazılmak eskiden beri kabul görmenin, hesaba katılmanın işaretidir.
  inner: Yapılacakların ya da seçilip seçilmeyeceğinin hesabı uykuna sızmış olabilir.
  question: Listenden neyi gönül rahatlığıyla silebilirsin?

- id: rakam
  name: rakam
  words: [numara]
  weight: 1
  tone: neutral
  themes: [control, search]
  essence: kesin bir cevap arayışı
  tradition: Üçler, yediler, kırklar derken sayılar bizde hep bir anlamla anılır.
  inner: Belirsiz bir durumu ölçülebilir hâle getirmek istiyor olabilirsin. Gördüğün sayı çoğu zaman kendi hayatından bir tarihi ya da yaşı çağrıştırır.
  question: O sayı sana ilk neyi hatırlatıyor?

- id: tasma
  name: tasma
  weight: 1
  tone: neutral
  themes: [control, trust]
  essence: tutmakla salmak arasındaki ölçü
  tradition: Dizginleri gevşetmek sözü, güvenin de bir ölçüsü olduğunu anlatır.
  inner: Bir isteğini ya da bir ilişkiyi ne kadar sıkı tutacağını tartıyor olabilirsin.
  question: Nerede ipi biraz gevşetebilirsin?

- id: dumen
  name: dümen
  weight: 2
  tone: neutral
  themes: [control, journey]
  essence: yönü belirleyen el
  tradition: Gemisini kurtaran kaptandır derler; dümen tabirde söz sahibi olmaktır.
  inner: Hazır hissetmesen de yön verme sırası sana gelmiş olabilir.
  question: Rotayı sen çizsen nereye kırardın?

- id: bebek-bezi
  name: bebek bezi
  words: [alt değiştirmek, bez değiştirmek]
  weight: 1
  tone: neutral
  themes: [care, burden]
  essence: bitmeyen küçük bakım işleri
  tradition: Çocuk büyütmek taş kemirmektir der eskiler; bez de o emeğin en gündelik yüzüdür.
  inner: Kimsenin görmediği, her gün yinelenen işler seni yormuş olabilir.
  question: Görünmeyen emeğini kim fark etsin isterdin?

- id: manken
  name: manken
  words: [vitrin mankeni]
  weight: 2
  tone: neutral
  themes: [worth, exposure]
  essence: dışı kusursuz, içi sessiz duruş
  tradition: Ye kürküm ye fıkrası, görünüşe gösterilen itibarı yüzyıllardır tiye alır.
  inner: Bir yerde canlı hâlinle değil, beklenen pozla duruyor olabilirsin.
  question: Poz vermeyi bıraksan yüzün ne söylerdi?

- id: ag
  name: ağ
  words: [balık ağı]
  weight: 2
  tone: neutral
  themes: [confinement, abundance]
  essence: hem toplayan hem tutan bağlar
  tradition: Balıkçı, ağını “rastgele” dileğiyle atar; kader için de ağlarını örüyor denir.
  inner: Emekle kurduğun bağlar seni beslerken bir yandan da kıpırdamanı zorlaştırıyor olabilir.
  question: Hangi bağın seni taşıyor, hangisi tutuyor?

- id: kapak
  name: kapak
  weight: 1
  tone: neutral
  themes: [secret, confinement]
  essence: üstü örtülmüş bir mesele
  tradition: Tencere yuvarlanmış, kapağını bulmuş derler; kapak halk dilinde hem uyumun hem örtmenin adıdır.
  inner: Kaynayan bir duygunun üstünü kapalı tutuyor olabilirsin.
  question: Neyi biraz aralamak iyi gelirdi?

- id: resim
  name: resim
  words: [çizim]
  weight: 1
  tone: neutral
  themes: [longing, worth]
  essence: zihninde donmuş bir görüntü
  tradition: Eski hikâyelerde âşık, sevdiğini önce bir resimde görür.
  inner: Bir insanı ya da dönemi tek bir hâliyle hatırlıyor olabilirsin.
  question: Çerçevenin dışında ne kaldı?

- id: kupa
  name: kupa
  words: [şampiyonluk kupası]
  weight: 2
  tone: bright
  themes: [worth, trial]
  essence: elde tutulabilen bir takdir
  tradition: Kırkpınar'da altın kemer, üç yıl üst üste başpehlivan olanda kalır; ödül bizde sebatın nişanıdır.
  inner: Çabanın görünür bir karşılığı olsun istiyor olabilirsin.
  question: Kimse vermese de kendine neyin ödülünü verirdin?

- id: korkuluk
  name: korkuluk
  words: [bostan korkuluğu]
  weight: 2
  tone: neutral
  themes: [protection, control]
  essence: kendinden çok görüntüsüyle koruyan şey
  tradition: Bostan korkuluğu, yerinde durup sözü geçmeyen için söylenir; köprüdeki korkuluk ise tedbirin adıdır.
  inner: Seni koruduğunu düşündüğün bir şeyin gerçekten sağlam olup olmadığını yokluyor olabilirsin.
  question: Sana sahiden ne güven veriyor?

- id: kablo
  name: kablo
  words: [uzatma kablosu]
  weight: 1
  tone: neutral
  themes: [voice, control]
  essence: görünmeden taşıyan bağlantı
  tradition: Eski tabirlerde kablo geçmez; ona en yakın olan ip ve tel, insanı bir yere bağlayan şeylere yorulur.
  inner: Gücünü nereden aldığını, nelere bağlı yaşadığını yokluyor olabilirsin.
  question: Seni ayakta tutan bağlantılardan hangisi bakım istiyor?
