- id: araba
  name: araba
  words: [otomobil, araç, cip, oto]
  weight: 2
  tone: neutral
  themes: [control, journey]
  essence: hayatını yürütme gücü
  tradition: Eski tabirlerde binek, kişinin itibarı ve muradıdır; bugün atın yerini araba tutar.
  inner: Araba, kendi hayatında ne kadar söz sahibi olduğunu yoklatır; hızı, yönü ve molaları kimin belirlediğini.
  question: Bugünlerde hayatının direksiyonunda kim var?
  scenes:
    - when: [çalınmak, kaybolmak, bulamamak, kaybetmek]
      reading: Arabanı yerinde bulamamak, seni harekete geçiren isteği ya da bağımsızlığını bir yerde bıraktığın hissini taşır.
      themes: [loss, search]
      tone: dark
    - when: [bozulmak, çalışmamak, arıza, gitmemek]
      reading: Yürümeyen araba, niyetin olduğu hâlde gücünün yetmediği bir dönemi andırıyor. Zorlamadan önce neyin eksildiğine bak.
      themes: [confinement, burden]
      tone: dark
    - when: [kaymak, uçurum, durmamak, durduramamak, takla]
      reading: Söz dinlemeyen araba, olayların senden hızlı gittiğini düşündürüyor. Yavaşlatabileceğin tek bir şey bile fark yaratır.
      themes: [control, threat]
      tone: dark
    - when: [yeni, sıfır, almak, lüks]
      reading: Yeni araba, kendi yoluna kendi imkânınla gitme hevesini anlatır. İçinde daha bağımsız bir hâlin kıpırdıyor.
      themes: [beginning, freedom]
      tone: bright

- id: gemi
  name: gemi
  words: [yolcu gemisi, transatlantik]
  weight: 2
  tone: neutral
  themes: [journey, protection]
  essence: duyguların üstünde uzun bir yolculuk
  tradition: Nuh'un gemisinden ötürü tabirde gemi kurtuluştur; ona binen, tufandan korunmuş sayılır.
  inner: Kolay dönülmeyen, uzun soluklu bir sürecin içinde olabilirsin. Gemi, büyük duyguları batmadan taşıma gücünü simgeler.
  question: Dalgalı günlerde seni suyun üstünde ne tutuyor?
  scenes:
    - when: [batmak, alabora, batık, devrilmek]
      reading: Batan gemi, çok emek verdiğin bir şeyi taşıyamama korkusunu anlatır. Her yükü kurtarmak zorunda değilsin; önce kendini düşün.
      themes: [loss, threat]
      tone: dark
    - when: [kaçırmak, uzaklaşmak, yetişememek]
      reading: Sensiz giden gemi, geride kalma duygusunu taşır. Kıyıda durmak, gerçekten nereye gitmek istediğini düşünme fırsatı da verir.
      themes: [longing, loss]
    - when: [binmek, açılmak, yolculuk]
      reading: Gemiye binmek, bildiğin kıyıdan ayrılmayı göze aldığını düşündürüyor. Her şeyi kendin yüzmeden de yol alabilirsin.
      themes: [journey, beginning]
      tone: bright

- id: tren
  name: tren
  words: [vagon, hızlı tren, lokomotif]
  weight: 2
  tone: neutral
  themes: [journey, trial]
  essence: rayı önceden döşenmiş bir gidiş
  tradition: Tren eski tabirlerdeki kervanın yerini tutar; türkülerde kara tren hem gurbeti hem beklenen haberi taşır.
  inner: Saati ve durakları başkalarınca belirlenmiş bir düzende ilerliyor olabilirsin. Bu kimi gün güven verir, kimi gün dar gelir.
  question: Kendi takvimine göre mi yaşıyorsun, başkalarınınkine göre mi?
  scenes:
    - when: [kaçırmak, yetişememek, kaçmak, yetişmek]
      reading: Trene yetişme telaşı, hayatta bir şeylere geç kaldığın kaygısını yansıtır. Oysa herkesin tarifesi aynı değildir.
      themes: [trial, loss]
      tone: dark
    - when: [yanlış, ters, inememek, durmamak]
      reading: İstediğin yere götürmeyen tren, alışkanlıkla sürdürdüğün bir gidişi sorguladığını düşündürüyor. Aktarma yapmak da yolculuğa dâhil.
      themes: [control, search]
    - when: [binmek, yolculuk, cam, pencere]
      reading: Trenle yol almak, bir süre çabalamadan da ilerleyebileceğini hatırlatır. Başlattığın şeyin akışına biraz güvenebilirsin.
      themes: [journey, peace]
      tone: bright

- id: ucak
  name: uçak
  words: [tayyare, jet]
  weight: 3
  tone: neutral
  themes: [journey, freedom]
  essence: büyük bir atılımın heyecanı
  tradition: Tabirde göğe yükselmek mertebeye ve uzak sefere yorulur; uçak bu eski imgenin bugünkü hâlidir.
  inner: Ayağını yerden kesen bir hedefin ya da değişiklik isteğin olabilir. Uçak, yükselmek için biraz da güvenmek gerektiğini anlatır.
  question: Korkmasan hangi planını havalandırırdın?
  scenes:
    - when: [düşmek, çakılmak, patlamak, yanmak]
      reading: Düşen uçak bir yolculuk uyarısı değildir; umut bağladığın bir planın yarıda kalmasından duyduğun kaygıyı anlatır.
      themes: [control, threat]
      tone: dark
    - when: [kaçırmak, yetişememek, yetişmek, gecikmek]
      reading: Uçağa yetişememe telaşı, önemli bir fırsat için hazır olmadığın kuşkusunu taşır. Aynı güne fazla şey sığdırıyor olabilirsin.
      themes: [trial]
      tone: dark
    - when: [türbülans, sallanmak, sarsılmak, korkmak]
      reading: Havadaki sarsıntı, başlamış ve artık elinde olmayan bir sürecin tedirginliğidir. Sallanmak, yoldan çıkmak demek değildir.
      themes: [control]
    - when: [binmek, kalkmak, havalanmak]
      reading: Havalanan uçak, uzun bir hazırlığın ardından harekete geçme isteğini gösterir. Yukarıdan bakınca bazı dertler ufalır.
      themes: [beginning, freedom]
      tone: bright

- id: bisiklet
  name: bisiklet
  weight: 2
  tone: bright
  themes: [freedom, control]
  essence: kendi gücünle kurduğun denge
  tradition: Eski kitaplarda bisiklet yoktur; bizde karne hediyesi ve çocukluğun ilk özgürlüğü olarak hatırlanır.
  inner: Dengeyi durarak değil, ilerleyerek bulduğun bir dönemde olabilirsin. Bisiklet, kendi emeğinle gitmenin sade sevincini taşır.
  question: Hangi işte arkandan tutan el olmadan da gidebilirsin?
  scenes:
    - when: [düşmek, devrilmek, sürememek]
      reading: Bisiklette dengeyi yitirmek, yeni öğrendiğin bir şeyde kendine fazla yüklendiğini düşündürüyor. Herkes biraz yalpalayarak öğrenir.
      themes: [control, trial]
      tone: dark
    - when: [yokuş, yorulmak, patlamak, bozulmak]
      reading: Zor ilerleyen bisiklet, her şeyi yalnız kendi gücünle yürütmenin yorgunluğunu anlatır. İnip biraz yürümek yenilgi değildir.
      themes: [burden]
      tone: neutral
    - when: [sürmek, binmek, gezmek]
      reading: Pedal çevirmek, kendi ritmini bulduğunda hayatın nasıl hafiflediğini hatırlatıyor. O ritmi başkasının hızıyla ölçme.
      themes: [freedom, joy]

- id: otobus
  name: otobüs
  words: [belediye otobüsü, metrobüs]
  weight: 2
  tone: neutral
  themes: [journey, belonging]
  essence: başkalarıyla paylaşılan gidişat
  tradition: Otobüs bugünün kafilesidir; eskiler kafileyle yola çıkmayı dayanışma sayar, önce yoldaş sonra yol derdi.
  inner: Çevrendekilerle aynı yöne gidiyorsun ama herkesin durağı ayrı. Ortak bir düzen içinde kendi payını düşünüyor olabilirsin.
  question: Herkes gittiği için gittiğin bir yön var mı?
  scenes:
    - when: [kaçırmak, yetişememek, beklemek, gelmemek]
      reading: Binemediğin otobüs, başkaları ilerlerken yerinde saydığın hissini taşır. Kendini kiminle kıyasladığına bakmak iyi gelebilir.
      themes: [trial]
    - when: [yanlış, ters, inememek]
      reading: Seni başka yere götüren otobüs, çevrene uyarken kendi niyetinden uzaklaştığını düşündürüyor. İnmek istediğini söyleyebilirsin.
      themes: [search, control]
    - when: [kalabalık, dolu, sıkışmak, ayakta]
      reading: Tıklım tıklım otobüs, hayatında herkese yer varken sana ancak ayakta yer kaldığı duygusunu anlatıyor.
      themes: [burden, confinement]
      tone: dark

- id: havaalani
  name: havaalanı
  words: [havalimanı, hava alanı, hava limanı]
  weight: 2
  tone: neutral
  themes: [change, trial]
  essence: büyük bir geçişin bekleme salonu
  tradition: Eski tabirlerde yeri yoktur; liman gibi, uğurlamayla kavuşmanın aynı kapıdan geçtiği yer diye okunur.
  inner: Bir hâlden ayrılmış, ötekine henüz varmamış gibisin. Havaalanı, yanına neyi alıp neyi bırakacağını tarttığın aralıktır.
  question: Yeni bir döneme tek bavulla geçsen içine ne koyardın?
  scenes:
    - when: [koşmak, yetişememek, bulamamak, kaybolmak]
      reading: Havaalanındaki telaş, bir değişimin şartlarına yetişmeye çalışırken nefessiz kaldığını düşündürüyor. Hepsini aynı anda çözmen gerekmiyor.
      themes: [trial]
      tone: dark
    - when: [beklemek, rötar, iptal]
      reading: Uzayan bekleyiş, sen hazır olduğun hâlde sırası gelmeyen bir adımı andırır. Bu ara da hayatına dâhil.
      themes: [confinement]
    - when: [uğurlamak, karşılamak, vedalaşmak, sarılmak]
      reading: Havaalanında birine el uzatmak, mesafelerin bağlarını nasıl sınadığını ve kimin senin için kıymetli olduğunu gösterir.
      themes: [longing, love]

- id: istasyon
  name: istasyon
  words: [gar, tren istasyonu, peron]
  weight: 2
  tone: neutral
  themes: [change, search]
  essence: iki yolculuk arasındaki duraklama
  tradition: Garlar hafızamızda gurbetin kapısıdır; Haydarpaşa'nın merdivenleri nice yeni hayatın ilk sahnesi olmuştur.
  inner: Gelenleri ve gidenleri izlerken kendi sıranı düşünüyor olabilirsin. İstasyon, yön değiştirmenin mümkün olduğu yerdir.
  question: Harekete geçmek için neyi bekliyorsun?
  scenes:
    - when: [boş, ıssız, terk]
      reading: Issız istasyon, artık uğramayan bir ihtimali beklediğin hissini verir. Beklediğin şeyi hâlâ isteyip istemediğini yoklayabilirsin.
      themes: [longing]
      tone: dark
    - when: [uğurlamak, vedalaşmak, ayrılmak]
      reading: Peronda vedalaşmak, bir insanın ya da dönemin kendi yoluna gitmesine izin vermeyi öğrendiğini düşündürüyor.
      themes: [loss, change]
    - when: [beklemek, oturmak]
      reading: İstasyonda beklemek, kararını vermiş ama vaktini kollayan yanını anlatır. Hazırlık da yolun bir bölümüdür.
      themes: [peace, change]
