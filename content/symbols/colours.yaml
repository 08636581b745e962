- id: beyaz
  name: beyaz
  words: [bembeyaz, beyaz renk, apak, beyazlık]
  weight: 1
  tone: bright
  themes: [cleansing, peace]
  essence: duruluk ve temiz bir sayfa
  tradition: Ak, Türkçede alnın ve yüzün temizliğidir; tabirde de iyi niyete ve gönül aydınlığına yorulur.
  inner: Sadeleşme isteğini taşıyan bir renk bu. Karışık gelen şeylerin arasında lekesiz, sessiz bir yer arıyor olabilirsin.
  question: Hangi konuda temiz bir sayfa açmak isterdin?
- id: siyah
  name: siyah
  words: [simsiyah, kapkara, siyah renk, kuzguni]
  weight: 1
  tone: neutral
  themes: [secret]
  essence: henüz seçilemeyenin derinliği
  tradition: Kara, dilimizde yası da gücü de taşır; tabirde siyah, onu giymeye alışkın olan için itibardır.
  inner: Siyah her zaman kasvet değildir; henüz ışık tutmadığın bir duyguyu ya da ciddiye alınma isteğini de örtebilir.
  question: İçinde henüz bakmadığın hangi köşe var?
- id: kirmizi
  name: kırmızı
  words: [kıpkırmızı, kızıl, kırmızı renk, bordo, kan kırmızısı]
  weight: 1
  tone: neutral
  themes: [love, conflict]
  essence: canlılık, tutku ve öfkenin ateşi
  tradition: Al renk gelinin kuşağında, lohusanın kurdelesinde durur; halk onu hem murat hem korunma bilir.
  inner: Göz ardı edilmek istemeyen güçlü bir duygu var. Arzu mu, öfke mi olduğunu rüyanın sende bıraktığı sıcaklık söyler.
  question: Son günlerde kanını ne kaynatıyor?
- id: mavi
  name: mavi
  words: [masmavi, mavi renk, gök mavisi, mavilik]
  weight: 1
  tone: bright
  themes: [peace, protection]
  essence: ferahlık ve sakin bir genişlik
  tradition: Eski Türklerde göğün rengi kutlu sayılırdı; mavi boncuk bugün de kem göze karşı takılır.
  inner: Zihnin serinlemek, biraz uzağa bakmak istiyor gibi. Mavi, duyguların bağırmadan da derin olabildiğini hatırlatır.
  question: Nereye bakınca içine serinlik geliyor?
- id: yesil
  name: yeşil
  words: [yemyeşil, yeşil renk, zümrüt yeşili]
  weight: 1
  tone: bright
  themes: [beginning, faith]
  essence: tazelenme ve umut
  tradition: Yeşil halk arasında murat demektir; Hızır'ın bastığı yerin yeşerdiği anlatılır.
  inner: İçinde sessizce toparlanan, yeniden filiz veren bir taraf var. Onu hızlandırmaktan çok sulamak gerekir.
  question: Hayatında yeniden yeşeren ne var?
- id: sari
  name: sarı
  words: [sapsarı, sarı renk, sarımsı]
  weight: 1
  tone: neutral
  themes: [joy, burden]
  essence: parlamakla solmak arasındaki ince çizgi
  tradition: Türkülerde sarı hem olgun başağın hem de hasretten solan benzin rengidir.
  inner: Dikkatini çekmek isteyen bir şey var. Canlı bir sarı hevesi, soluk bir sarı dinlenme ihtiyacını andırır.
  question: Bugün seni ne canlandırıyor, ne solduruyor?
- id: mor
  name: mor
  words: [mosmor, mor renk, eflatun, lila, erguvani]
  weight: 1
  tone: neutral
  themes: [faith, secret]
  essence: sezgi ve içe dönük bir asalet
  tradition: Erguvan moru Bizans'ta hükümdar rengiydi; türkülerde ise mor, uzak dağlara ve menekşeye yakıştırılır.
  inner: Kırmızının ateşiyle mavinin sükûneti morda buluşur. Birbirine zıt iki duyguyu aynı anda taşıyor olabilirsin.
  question: Açıklayamadığın ama doğru gelen hangi sezgin var?
- id: pembe
  name: pembe
  words: [pespembe, toz pembe, pembe renk, fuşya]
  weight: 1
  tone: bright
  themes: [love, care]
  essence: yumuşaklık ve tatlı bir hayal
  tradition: Mutlu yuva hayaline pembe panjurlu ev denir; iyimserin dünyası da dilimizde tozpembedir.
  inner: Sertleşmek zorunda kalmadığın bir yakınlığı özlüyor olabilirsin. Nazik şeylerden hoşlanan yanın kendini gösteriyor.
  question: Bugün kendine hangi küçük inceliği yapabilirsin?
- id: turuncu
  name: turuncu
  words: [turuncu renk, kavuniçi, portakal rengi]
  weight: 1
  tone: bright
  themes: [joy]
  essence: sıcaklık ve hayata karşı iştah
  tradition: Adını turunçtan alır; divan şiirinde ve halk masallarında turunç, güzelliğin meyvesidir.
  inner: İnsan içine karışmak, denemek, tat almak isteyen bir hevesin rengi. Günlerin biraz daha sıcaklık kaldırabilir.
  question: Neyi sırf hoşuna gittiği için yapmak istersin?
- id: gri
  name: gri
  words: [kurşuni, kül rengi, gri renk, füme]
  weight: 1
  tone: neutral
  themes: [search]
  essence: ne ak ne kara olan ara hâl
  tradition: Eskiler bu renge kurşuni ya da kül rengi der, onu kapalı havaya ve durgunluğa yakıştırırdı.
  inner: Bir konuda ne evet ne hayır diyebiliyor olabilirsin. Duyguların sesini kıstığı dönemler de bir tür dinlenmedir.
  question: Hangi konuda henüz karar vermemeye izin verebilirsin?
- id: kahverengi
  name: kahverengi
  words: [toprak rengi, kahve rengi, bej]
  weight: 1
  tone: neutral
  themes: [protection, peace]
  essence: sadelik ve yere sağlam basma
  tradition: Toprağın ve derviş hırkasının rengidir; gelenekte gösterişsizliği ve alçak gönüllülüğü çağrıştırır.
  inner: Parlak olandan çok güvenilir olanı arıyor olabilirsin. Bildik, sade şeyler insanı yerine oturtur.
  question: Hangi sade alışkanlık seni ayakta tutuyor?
- id: altin-rengi
  name: altın rengi
  words: [altın sarısı, yaldız, yaldızlı, altın renkli]
  weight: 1
  tone: bright
  themes: [worth, faith]
  essence: kıymet verilenin ışıltısı
  tradition: Tezhip ustaları altını en değerli sözlerin çevresine sürer; yaldız, hürmetin rengidir.
  inner: Rüya bir şeyin altını parlak kalemle çizmiş gibi. O renge bürünen her neyse sende özel bir yeri var.
  question: Sıradan görünen hangi şey senin için paha biçilmez?
- id: gumus-rengi
  name: gümüş rengi
  words: [gümüşi, gümüş renkli, simli]
  weight: 1
  tone: bright
  themes: [faith, peace]
  essence: ay ışığı gibi sessiz bir değer
  tradition: Divan şiirinde gümüşe sim denir; ayın ve berrak suyun parıltısı onunla anlatılır.
  inner: Göze batmadan parlayan bir yanını düşündürüyor. Her değer kendini yüksek sesle duyurmaz.
  question: Kimsenin pek fark etmediği hangi yanını seviyorsun?
- id: lacivert
  name: lacivert
  words: [gece mavisi, koyu mavi]
  weight: 1
  tone: neutral
  themes: [control, peace]
  essence: ağırbaşlılık ve derin düşünce
  tradition: Adı lacivert taşından gelir; nakkaşlar gece göğünü bu renkle, yıldızları altınla işlerdi.
  inner: Bir konuyu aceleye getirmeden, ciddiyetle düşünme ihtiyacını andırıyor. Derinlik, sessiz kalınca artar.
  question: Hangi mesele sakin bir akşamını hak ediyor?
- id: turkuaz
  name: turkuaz
  words: [firuze rengi, camgöbeği, turkuvaz]
  weight: 1
  tone: bright
  themes: [cleansing, protection]
  essence: içi açan bir berraklık
  tradition: Selçuklu çinilerinin baş rengidir; firuze taşının, onu taşıyanı nazardan sakındığına inanılır.
  inner: Sığ ve duru bir koy gibi, içini olduğu gibi gösterebildiğin bir rahatlığı çağrıştırıyor.
  question: Kimin yanında için dışın bir olabiliyor?
- id: rengarenk
  name: rengârenk
  words: [rengarenk, renk renk, alaca bulaca, çok renkli]
  weight: 1
  tone: bright
  themes: [joy, freedom]
  essence: çeşitliliğin neşesi
  tradition: Anadolu kiliminde her renk ayrı bir söz söyler; dokuyan, diyemediğini ipliğe katar.
  inner: Tek bir role ya da tek bir ruh hâline sığmıyorsun. İçindeki çeşitlilik kendine yer arıyor olabilir.
  question: Hangi rengini uzun zamandır göstermedin?
- id: cember
  name: çember
  words: [halka şeklinde, daire şeklinde, daire çizmek, yusyuvarlak]
  weight: 1
  tone: neutral
  themes: [belonging, confinement]
  essence: başı sonuna kavuşan bir döngü
  tradition: Zikirde de sohbette de halka olunur; çemberde kimse başta ya da sonda kalmaz.
  inner: Çember hem sarar hem sınırlar. Tamamlanan bir şeyi ya da dönüp dolaşıp geldiğin bir konuyu düşündürüyor.
  question: Dönüp dolaşıp hangi konuya geliyorsun?
- id: ucgen
  name: üçgen
  words: [üçgen şeklinde]
  weight: 1
  tone: neutral
  themes: [protection, trust]
  essence: üç uç arasında kurulan denge
  tradition: Muskalar üçgen katlanır; kilimlerdeki üçgen motifi de nazara karşı dokunur.
  inner: Üç kişi ya da üç istek arasında denge arıyor olabilirsin. Sacayağı, ayakları eşit olunca sallanmaz.
  question: Hayatının hangi ayağı ötekilerden kısa kalıyor?
- id: sarmal
  name: sarmal
  words: [spiral, helezon, döne döne]
  weight: 1
  tone: neutral
  themes: [change, journey]
  essence: dönerek derinleşen bir yol
  tradition: Semazen aynı yerde döner ama her dönüşte yol alır; gelenek dönmeyi yerinde saymak bilmez.
  inner: Aynı konuya yeniden geldiğini sanırken aslında başka bir kattan bakıyor olabilirsin. İlerleme her zaman düz gitmez.
  question: Aynı meseleye bu kez neyi bilerek bakıyorsun?
