- id: futbol
  name: futbol
  words: [maç, futbol maçı, halı saha, derbi, penaltı, hakem]
  weight: 2
  tone: neutral
  themes: [trial, belonging]
  essence: takım içinde verilen mücadele
  tradition: Eski kitaplarda futbol yoktur; Kaşgarlı Mahmud ise ayakla oynanan tepük adlı bir oyundan söz eder.
  inner: Kiminle aynı tarafta olduğun ve payına ne düştüğüyle ilgili bir rüya. Her topa tek başına koşmak gerekmez.
  question: Hayatında pası kime gönül rahatlığıyla verirsin?
- id: gol-atmak
  name: gol atmak
  words: [gol yemek, gol olmak, gol]
  weight: 2
  tone: neutral
  themes: [worth, trial]
  essence: çabanın sonuca vardığı an
  tradition: Tabirnamelerdeki hedefi vuran okun bugünkü karşılığı goldür; isabet, murada ermek sayılır.
  inner: Uzun uğraşların tek bir anla ölçüldüğü yerleri çağrıştırıyor. Skor, oyunun tamamını hiçbir zaman anlatmaz.
  question: Sonucu görünmese de hangi emeğin kıymetli?
- id: yaris
  name: yarış
  words: [yarışmak, yarışma, müsabaka, turnuva, koşu yarışı]
  weight: 2
  tone: neutral
  themes: [trial, worth]
  essence: kendini başkalarıyla ölçme
  tradition: Toylarda at koşturmak eski töredir; gelenek, en güzel yarışı hayırda yarışmak bilir.
  inner: Yan kulvara bakarak yaşadığın bir alan olabilir. Kıyas bazen hız verir, bazen de kendi yolunu unutturur.
  question: Kimse önde ya da geride olmasa hangi hızda giderdin?
  scenes:
    - when: [birinci, kazanmak, önde]
      reading: Öne geçmek, yapabildiğini görme ihtiyacını anlatıyor. Bu gücü tanımak için rakibe her zaman gerek yok.
      themes: [worth]
      tone: bright
    - when: [sonuncu, geride, kaybetmek, yetişememek]
      reading: Geride kalmak, yaşıtlarının takvimiyle kendini ölçtüğünü düşündürüyor. Oysa herkes aynı çizgiden başlamadı.
      themes: [worth, trial]
      tone: dark
    - when: [başlamak, hazırlanmak, beklemek]
      reading: Başlama çizgisindeki bekleyiş, gücünü toplamış ama işaret bekleyen yanını gösteriyor. O işareti kendin de verebilirsin.
      themes: [beginning]
- id: zafer
  name: zafer
  words: [galibiyet, şampiyon, şampiyon olmak, birinci olmak, galip gelmek, maç kazanmak, yarış kazanmak]
  weight: 2
  tone: bright
  themes: [worth, joy]
  essence: emeğin karşılığını görme
  tradition: Sabreden derviş muradına ermiş denir; gelenekte asıl galip, kendi öfkesini yenendir.
  inner: Bir şeyi başarabildiğini hissetmeye ihtiyacın var gibi. Kimsenin alkışlamadığı küçük galibiyetler de sayılır.
  question: Son zamanlarda sessizce neyin üstesinden geldin?
- id: yenilgi
  name: yenilgi
  words: [mağlubiyet, mağlup olmak, maç kaybetmek, yarış kaybetmek, yenik düşmek, sonuncu olmak]
  weight: 2
  tone: dark
  themes: [worth, trial]
  essence: yetememe kaygısı
  tradition: Yenilen pehlivan güreşe doymaz denir; kimi tabirciler rüyada yenileni asıl galip sayar.
  inner: Bir sonucun bütün değerini belirlemesinden çekiniyor olabilirsin. Bazı mücadeleleri bırakmak da güç ister.
  question: Kaybetsen bile denemiş olmaktan memnun kalacağın şey ne?
- id: gures
  name: güreş
  words: [güreşmek, yağlı güreş, er meydanı]
  weight: 2
  tone: neutral
  themes: [conflict, trial]
  essence: göğüs göğüse bir güç denemesi
  tradition: Kırkpınar'da cazgır, alta düştüm diye yerinme, üste çıktım diye sevinme der.
  inner: Uzaktan çözülmeyen, seni göğüs göğüse uğraştıran bir mesele var gibi. İnsan güreştiği şeyi zamanla iyi tanır.
  question: Uğraştığın şey sana kendi gücün hakkında ne öğretti?
- id: basketbol
  name: basketbol
  words: [basket, pota, basket atmak]
  weight: 2
  tone: neutral
  themes: [trial]
  essence: dar zamanda hedefi bulma
  tradition: Tabirnamelerde yeri yoktur; yukarıdaki bir hedefe atış, eski nişan talimlerini hatırlatır.
  inner: Çabuk karar vermen gereken durumları çağrıştırıyor. Çemberden dönen atış da elini alıştırır.
  question: Iskalamaktan çekinmesen neyi denerdin?
- id: voleybol
  name: voleybol
  words: [smaç, voleybol maçı]
  weight: 2
  tone: bright
  themes: [belonging, care]
  essence: yükü elden ele taşıma
  tradition: Yeni bir oyundur; bizde Filenin Sultanları ile birlikte dayanışmanın ve ortak gururun simgesi oldu.
  inner: Bir şeyi yere düşürmemek için gösterilen ortak çabayı anlatıyor. Sıra hep sendeyse oyun yorucu olur.
  question: Havada tutmaya çalıştığın şeye başka kim el verebilir?
- id: tenis
  name: tenis
  words: [raket, masa tenisi, pinpon, kort]
  weight: 2
  tone: neutral
  themes: [voice, conflict]
  essence: karşılıklı gidip gelen söz
  tradition: Eski tabirlerde geçmez; gündelik dilde top artık sende demek, sırayı karşıya bırakmaktır.
  inner: Karşılık bekleyen bir alışverişi andırıyor. Her gelen söze aynı sertlikle cevap vermek zorunda değilsin.
  question: Hangi konuda top senin sahanda?
- id: boks
  name: boks
  words: [boks maçı, kum torbası, karate, tekvando]
  weight: 2
  tone: neutral
  themes: [conflict, protection]
  essence: kurala bağlanmış öfke
  tradition: Eski yorumlarda yumruk sert söze benzetilir; ring ise o sertliğe kural ve süre koyar.
  inner: Kendini savunma gücünü yokluyor olabilirsin. Gardını gün boyu yukarıda tutmak en güçlü kolları bile yorar.
  question: Kimin yanında gardını indirebiliyorsun?
- id: spor-yapmak
  name: spor yapmak
  words: [egzersiz, antrenman, spor salonu, idman, koşu bandı]
  weight: 1
  tone: bright
  themes: [control, beginning]
  essence: tekrarla kazanılan güç
  tradition: İşleyen demir ışıldar denir; Osmanlı'da pehlivanlar ve okçular tekkelerde her gün idman ederdi.
  inner: Küçük ama düzenli adımlarla güçlenme isteğini gösteriyor. Kendine verdiğin emeğin cezaya dönmemesi yeter.
  question: Her gün beş dakika ayırsan neyi güçlendirirdin?
- id: yoga
  name: yoga
  words: [meditasyon, pilates, nefes egzersizi]
  weight: 1
  tone: bright
  themes: [peace]
  essence: bedenle zihnin aynı yerde buluşması
  tradition: Bizim tabir kitaplarında yoktur; en yakın akrabası, dervişin nefesine kulak verdiği murakabedir.
  inner: Zorlamadan esnemeyi, durarak toparlanmayı arıyor olabilirsin. Dikkatin çok yere dağılınca beden onu geri çağırır.
  question: Bugün tek bir nefesi sonuna kadar izleyebilir misin?
- id: kayak
  name: kayak
  words: [kayak yapmak, snowboard, kızak, kızakla kaymak]
  weight: 2
  tone: bright
  themes: [freedom, control]
  essence: hızın içinde denge bulma
  tradition: Kaçkar eteklerindeki köylerde karda tahtayla kaymak, kuşaktan kuşağa geçen bir kış eğlencesidir.
  inner: Kendiliğinden hızlanan bir gidişe uyum sağlamayı anlatıyor. Yön vermek için bazen hafifçe eğilmek yeter.
  question: Nerede direnmek yerine yön vermeyi deneyebilirsin?
- id: paten
  name: paten
  words: [buz pateni, paten kaymak, kaykay]
  weight: 2
  tone: neutral
  themes: [control, freedom]
  essence: kaygan zeminde zarafet
  tradition: Tabirde kaygan zemin temkin ister; paten, aynı zemini oyuna çeviren yeni bir imgedir.
  inner: Dikkat isteyen bir durumu dışarıdan kolay görünecek kadar iyi idare ediyor olabilirsin. Harcanan çaba yine de gerçek.
  question: Kolay gösterdiğin hangi iş aslında seni yoruyor?
- id: sorf
  name: sörf
  words: [sörf yapmak, sörf tahtası, rafting]
  weight: 2
  tone: bright
  themes: [freedom, control]
  essence: büyük bir güçle birlikte hareket etme
  tradition: Eski tabirde dalga, insanı aşan olaylardır; üstünde durabilmek bu imgeye yeni eklenmiştir.
  inner: Durduramadığın şeylerle kavga etmeden yol almanın mümkün olduğunu sezen bir yanın var.
  question: Hangi dalgayı durdurmak yerine karşılamayı seçebilirsin?
- id: dalis
  name: dalış
  words: [dalış yapmak, tüplü dalış, suya dalmak, denize dalmak, dibe dalmak, şnorkel]
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: yüzeyin altına inme merakı
  tradition: Tabirciler denize dalanı inci arayana benzetir; derine inmek ilme ve sırra yorulur.
  inner: Bir duygunun görünen yüzüyle yetinmiyorsun. Derine inerken ara sıra çıkıp nefes almak da gerekir.
  question: Hangi duygunun altında başka bir duygu yatıyor?
- id: ata-binmek
  name: ata binmek
  words: [binicilik, at sürmek, dörtnala, at koşturmak]
  weight: 2
  tone: bright
  themes: [control, freedom]
  essence: kendi gücüyle uyum kurma
  tradition: At murattır denir; ata binmek tabirde itibara ve dileğe yaklaşmaya yorulur.
  inner: İçindeki güçlü bir isteği ezmeden yönlendirmeyi öğreniyor olabilirsin. Dizgin, ne çok sıkı ne çok gevşek tutulur.
  question: Hangi hevesinin dizginini biraz gevşetebilirsin?
- id: okculuk
  name: okçuluk
  words: [ok atmak, nişan almak, hedef tahtası, yay germek]
  weight: 2
  tone: neutral
  themes: [control, journey]
  essence: dikkatin tek noktada toplanması
  tradition: Kemankeşler oku Ya Hak diyerek bırakırdı; tabirde atılan ok, gönderilen söze yorulur.
  inner: Dağınık isteklerin arasından birini seçme ihtiyacını anlatıyor. Germek kadar, vakti gelince bırakmak da hünerdir.
  question: Tek bir hedef seçsen hangisi olurdu?
- id: cirit
  name: cirit
  words: [cirit oynamak]
  weight: 2
  tone: neutral
  themes: [conflict, worth]
  essence: mertlikle sınırlanan rekabet
  tradition: Atlı ciritte, yakaladığı rakibine vurmayıp onu bağışlayan oyuncu puan kazanır.
  inner: Gücü olup da kullanmamanın değerini düşündürüyor. Üstün gelmekle incitmek arasında bir seçim payı vardır.
  question: Haklıyken de yumuşak kalabileceğin yer neresi?
- id: maraton
  name: maraton
  words: [uzun koşu, bitiş çizgisi]
  weight: 2
  tone: neutral
  themes: [burden, journey]
  essence: gücü uzun yola yayma
  tradition: Eski ulaklar yolu menzil menzil alırdı; uzun koşunun bizdeki karşılığı o sabırdır.
  inner: Çabucak bitmeyen bir işin içinde olabilirsin. Böyle yollarda hızdan çok, sürdürebildiğin tempo önemlidir.
  question: Hangi tempoyu yorulmadan sürdürebilirsin?
- id: halter
  name: halter
  words: [ağırlık kaldırmak, dambıl]
  weight: 2
  tone: neutral
  themes: [burden, worth]
  essence: taşıma gücünün sınanması
  tradition: Koca Seyit'in sırtladığı mermiden Naim'in rekorlarına, ağır kaldırmak bizde yürek işi sayılır.
  inner: Ne kadarını kaldırabildiğini yokluyor gibisin. Sporcular bile ağırlığı birkaç saniye tutar, sonra yere bırakır.
  question: Kaldırabiliyorsun diye taşımaya devam ettiğin ne var?
- id: jimnastik
  name: jimnastik
  words: [akrobasi, amuda kalkmak, perende atmak, trambolin]
  weight: 2
  tone: neutral
  themes: [control, joy]
  essence: esneklik ve ince denge
  tradition: Osmanlı şenliklerinde perendebazlar hüner gösterirdi; halk, bedenin bu kıvraklığını hayranlıkla izlerdi.
  inner: Şartlara uymak için epey eğilip bükülüyor olabilirsin. Esneklik, kendi merkezini bildiğinde keyif verir.
  question: Başkalarına uymak için ne kadar esniyorsun?
- id: parasut
  name: paraşüt
  words: [yamaç paraşütü, paraşütle atlamak]
  weight: 2
  tone: neutral
  themes: [freedom, trust]
  essence: güvenerek boşluğa adım atma
  tradition: Evliya Çelebi, Hezarfen'in Galata'dan kanat açtığını anlatır; paraşüt o cesaretin tedbirli hâlidir.
  inner: Büyük bir adımı, seni taşıyacak bir güvenceyle birlikte düşünüyorsun. Cesaretle tedbir birbirine rakip değil.
  question: Adım atabilmek için hangi güvenceye ihtiyacın var?
- id: tezahurat
  name: tezahürat
  words: [taraftar, takım tutmak]
  weight: 1
  tone: bright
  themes: [belonging, voice]
  essence: arkanda duyulan ortak ses
  tradition: Tribün yeni bir meydandır; eski güreşlerde pehlivanı coşturan davulun işini bugün o görür.
  inner: Birlikte sevinip birlikte üzülmenin gücünü hatırlatıyor. Sen de arada adının coşkuyla söylenmesini istiyor olabilirsin.
  question: Senin tribününde kimler oturuyor?
- id: kamp-yapmak
  name: kamp yapmak
  words: [kamp, doğa yürüyüşü, trekking, kamp kurmak]
  weight: 2
  tone: bright
  themes: [freedom, peace]
  essence: azla yetinmenin ferahlığı
  tradition: Yörükler konup göçerken yalnız gerekeni taşır; kamp, o hayatın şehirlideki özlemidir.
  inner: Fazlalıklardan uzaklaşıp neyin gerçekten gerektiğini görmek istiyor olabilirsin. Sadelik bazen en iyi dinlenmedir.
  question: Bir hafta onsuz yaşasan eksikliğini duymayacağın ne var?
