- id: araba
  name: araba
  words: [otomobil, araç, cip, oto, kaput, torpido]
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
    - when: [yeni, sıfır, lüks, satın almak]
      reading: Yeni araba, kendi yoluna kendi imkânınla gitme hevesini anlatır. İçinde daha bağımsız bir hâlin kıpırdıyor.
      themes: [beginning, freedom]
      tone: bright

- id: gemi
  name: gemi
  words: [yolcu gemisi, transatlantik, güverte, kamara, filika]
  weight: 2
  tone: neutral
  themes: [journey, protection]
  essence: duyguların üstünde uzun bir yolculuk
  tradition: Nuh'un gemisinden ötürü tabirde gemi kurtuluştur; ona binen, tufandan korunmuş sayılır.
  inner: Bazı süreçler uzun solukludur, yarı yolda inilmez. Gemi, büyük duyguları batmadan taşıma gücünü simgeler.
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
      reading: Gemiye binmek, bildiğin kıyıdan ayrılmayı göze aldığını düşündürüyor. Hep kendin kulaç atmadan da yol alabilirsin.
      themes: [journey, beginning]
      tone: bright

- id: tren
  name: tren
  words: [vagon, hızlı tren, lokomotif, kondüktör, makinist, kompartıman]
  weight: 2
  tone: neutral
  themes: [journey, trial]
  essence: rayı önceden döşenmiş bir gidiş
  tradition: Tren eski tabirlerdeki kervanın yerini tutar; türkülerde kara tren hem gurbeti hem beklenen haberi taşır.
  inner: Tren, saati ve durakları başkalarınca belirlenmiş bir düzende ilerlemeye benzer. Bu kimi gün güven verir, kimi gün dar gelir.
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
  inner: Bazı dengeler durarak değil, ilerleyerek bulunur. Bisiklet, kendi emeğinle gitmenin sade sevincini taşır.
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
  words: [belediye otobüsü, metrobüs, akbil]
  weight: 2
  tone: neutral
  themes: [journey, belonging]
  essence: başkalarıyla paylaşılan gidişat
  tradition: Otobüs bugünün kafilesidir; eskiler kafileyle yola çıkmayı dayanışma sayar, önce yoldaş sonra yol derdi.
  inner: Çevrendekilerle aynı yöne gidiyorsun ama herkesin durağı ayrı. Otobüs, ortak bir gidişin içinde kendi yerini düşündürür.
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
      reading: Havaalanında birine el sallamak, mesafelerin bağlarını nasıl sınadığını ve kimin senin için kıymetli olduğunu gösterir.
      themes: [longing, love]

- id: istasyon
  name: istasyon
  words: [gar, peron]
  weight: 2
  tone: neutral
  themes: [change, search]
  essence: iki yolculuk arasındaki duraklama
  tradition: Garlar hafızamızda gurbetin kapısıdır; Haydarpaşa'nın merdivenleri nice yeni hayatın ilk sahnesi olmuştur.
  inner: Gelenleri ve gidenleri izleyen insan kendi sırasını düşünür. İstasyon, yön değiştirmenin mümkün olduğu yerdir.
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

- id: fren
  name: fren
  words: [el freni]
  weight: 3
  tone: dark
  themes: [control]
  essence: durabilme gücü
  tradition: Eski tabirlerdeki dizginin yerini tutar; gemi azıya alan at, söz dinlemeyen gidişe yorulurdu.
  inner: Fren, istediğinde hayatının hızını kesip kesemediğini sorar. Rüya bir kaza haberi değil, yavaşlama ihtiyacının sesidir.
  question: Neye dur demekte zorlanıyorsun?
  scenes:
    - when: [tutmamak, patlamak, çalışmamak, basamamak, bulamamak]
      reading: Tutmayan fren, başlattığın bir şeyin artık seni sürüklediği hissini taşır. Önce gazdan ayağını çekmek bile bir başlangıçtır.
      themes: [control, threat]

- id: direksiyon
  name: direksiyon
  weight: 2
  tone: neutral
  themes: [control]
  essence: yön verme sorumluluğu
  tradition: İşi yönetene dümende denir; eskiler iyi kaptanın fırtınada belli olduğunu söyler.
  inner: Kararların sende olması hem özgürlüktür hem ağırlık. Yön, çoğu zaman küçük düzeltmelerle korunur.
  question: Hangi kararı başkasına bırakmaktan vazgeçebilirsin?

- id: trafik
  name: trafik
  words: [trafik sıkışıklığı]
  weight: 2
  tone: dark
  themes: [confinement, trial]
  essence: elinde olmayan gecikme
  tradition: Eski kitaplarda yoktur; tabirdeki daralan yol gibi, sabrı sınayan engel diye okunur.
  inner: Trafik, gücün ve niyetin olduğu hâlde başkalarının hızına bağlı kalmaktır. Sürekli şerit değiştirmek her zaman yol aldırmaz.
  question: Hızlandıramadığın bir bekleyişi nasıl hafifletebilirsin?

- id: trafik-isigi
  name: trafik ışığı
  words: [kırmızı ışık, yeşil ışık, trafik lambası]
  weight: 1
  tone: neutral
  themes: [control, search]
  essence: geçmek için beklenen işaret
  tradition: Yeni bir simgedir; dilimize izin vermek anlamında yeşil ışık yakmak diye yerleşmiştir.
  inner: Şimdi mi, biraz sonra mı diye tarttığın bir adım olabilir. Durmak da gitmek kadar yolun parçasıdır.
  question: İçindeki ışık bu konuda hangi renkte?

- id: tekerlek
  name: tekerlek
  words: [lastik, teker]
  weight: 1
  tone: neutral
  themes: [journey, control]
  essence: işleri yürüten döngü
  tradition: İşi engellenenin tekerine çomak sokulur; teker kırılınca yol gösterenin çok olduğu da söylenir.
  inner: Hayatını taşıyan gündelik düzenlerden biri ilgi istiyor olabilir. Tek bir yerde hava azalınca bütün gidiş ağırlaşır.
  question: Gündelik düzeninde neyin havası azalmış?

- id: benzin
  name: benzin
  words: [yakıt, mazot, benzinlik, benzin istasyonu]
  weight: 1
  tone: neutral
  themes: [burden, journey]
  essence: yola devam ettiren güç
  tradition: Eski yolcunun azığı ve atının yemi neyse odur; azıksız yola çıkmak tedbirsizlik sayılırdı.
  inner: Yakıt, seni neyin yürüttüğünü ve ondan ne kadar kaldığını düşündürür. İkmal için durmak vakit kaybı değildir.
  question: Devam edebilmek için neye ihtiyacın var?

- id: ehliyet
  name: ehliyet
  words: [sürücü belgesi]
  weight: 1
  tone: neutral
  themes: [trial, freedom]
  essence: yeterli sayılma isteği
  tradition: Ehliyet, işin ehli olmaktan gelir; eskiden usta, hazır gördüğü çırağa icazet verirdi.
  inner: Kendi başına yol almaya hazır olup olmadığını sorguluyor olabilirsin. Ustalık izinden sonra, yolda gelir.
  question: Hangi konuda artık acemi olmadığını kabul edebilirsin?

- id: emniyet-kemeri
  name: emniyet kemeri
  weight: 1
  tone: neutral
  themes: [protection]
  essence: seni yerinde tutan tedbir
  tradition: Deveni bağla, sonra tevekkül et öğüdünün bugünkü yolculuklardaki karşılığı gibidir.
  inner: Hızlanan bir dönemde kendini sağlama almak istiyorsun. Biraz sıkan bazı bağlar, sarsıntıda seni tutanlardır.
  question: Hangi alışkanlığın seni savrulmaktan koruyor?

- id: dikiz-aynasi
  name: dikiz aynası
  words: [yan ayna]
  weight: 1
  tone: neutral
  themes: [longing, search]
  essence: ilerlerken geriye bakma
  tradition: Masallarda yola çıkana ardına bakma diye tembih edilir; dikiz aynası o bakışın ölçülü hâlidir.
  inner: Geride kalan bir şeyi gözünün ucuyla izliyor olabilirsin. Arada bakmak yeter; yol önünde duruyor.
  question: Gözün geçmişte en çok neye takılıyor?

- id: taksi
  name: taksi
  words: [uber]
  weight: 1
  tone: neutral
  themes: [journey, control]
  essence: yönü söyleyip gerisini bırakma
  tradition: Eskinin kiralık faytonu gibi, başkasının yardımıyla ama kendi niyetinle alınan yol diye okunur.
  inner: Her yere kendi gücünle varman gerekmez. Yardımın işe yaraması için adresi açık söylemen gerekir.
  question: Nereye diye sorsalar ne cevap verirdin?

- id: dolmus
  name: dolmuş
  weight: 1
  tone: neutral
  themes: [belonging, voice]
  essence: omuz omuza gidilen kısa yol
  tradition: Adını dolunca kalkan eski kayıklardan alır; ücretin elden ele uzatıldığı küçük bir güven düzenidir.
  inner: Başkalarıyla aynı akışta giderken kendi ihtiyacını seslendirmen gerekebilir. Söylemezsen durağını kimse bilmez.
  question: Nerede müsait bir yerde inecek var demek istiyorsun?

- id: metro
  name: metro
  words: [marmaray, metro istasyonu]
  weight: 1
  tone: neutral
  themes: [journey, secret]
  essence: alışkanlıkla akan günler
  tradition: Eski tabirlerde yoktur; şehrin içinden görünmeden geçen yol olarak gizli geçitlere benzetilebilir.
  inner: Günlerin belli duraklar arasında, etrafa bakmadan geçiyor olabilir. Yüzeyde görünmese de içinde bir şeyler yol alıyor.
  question: Her gün geçtiğin yolda neyi artık görmüyorsun?

- id: durak
  name: durak
  weight: 1
  tone: neutral
  themes: [search, peace]
  essence: sıranı beklediğin ara
  tradition: Eski yolların menzili gibi durak da varılan yer değil, soluklanılan yer sayılır.
  inner: Seni ileri taşıyacak bir şeyin gelmesini bekliyor olabilirsin. Her gelene binmek gerekmez; bazen yürümek de seçenektir.
  question: Beklemeyi bıraksan ilk adımın ne olurdu?

- id: otogar
  name: otogar
  words: [terminal]
  weight: 1
  tone: neutral
  themes: [longing, change]
  essence: uğurlamalar ve yol başları
  tradition: Otogar asker uğurlamasının, öğrenci bavulunun ve memleketten gelen kolinin ortak kapısıdır.
  inner: Gitmekle kalmak arasında, her yönden çağrıldığın bir yerde olabilirsin. En yüksek ses, senin yolunu bilen ses olmayabilir.
  question: Gönlün hangi yöne bilet almak istiyor?

- id: ray
  name: ray
  words: [demiryolu, tren yolu, tren rayı]
  weight: 1
  tone: neutral
  themes: [journey, confinement]
  essence: önceden çizilmiş hat
  tradition: Düzelen iş rayına oturur, bozulan raydan çıkar; dilimiz düzeni demiryoluyla anlatır.
  inner: Belli bir çizgide gitmek sana güven veriyor ama sapma payı bırakmıyor olabilir. Her hattın bir makası vardır.
  question: Üstünde gittiğin çizgiyi kim çizdi?

- id: kamyon
  name: kamyon
  words: [tır, kamyonet]
  weight: 2
  tone: neutral
  themes: [burden]
  essence: uzun yolda taşınan ağır yük
  tradition: Eskinin yük devesi bugün kamyondur; arkasına yazılan sözler de yolun halk şiiridir.
  inner: Çok şey taşıyabildiğin için sana çok şey yükleniyor olabilir. Ağır yükle ne hızlanmak kolaydır ne durmak.
  question: Yükünün hangi kısmını ilk durakta indirebilirsin?

- id: motosiklet
  name: motosiklet
  words: [motor, motorsiklet, scooter]
  weight: 2
  tone: neutral
  themes: [freedom, control]
  essence: korunaksız bir özgürlük
  tradition: Eski tabirlerdeki yağız atın bugünkü akrabasıdır; hız, gençlik ve gözü peklikle anılır.
  inner: Kimseyi beklemeden, rüzgârı yüzünde duyarak gitmek isteyen bir yanın var. O serbestlik denge ve dikkat de ister.
  question: Hayatında nerede biraz daha cesur olmak istiyorsun?

- id: traktor
  name: traktör
  words: [biçerdöver, pulluk]
  weight: 1
  tone: bright
  themes: [abundance, burden]
  essence: ağır ama verimli ilerleyiş
  tradition: Öküzle sabanın yerini almıştır; köyde hem tarlayı sürer hem düğün alayını taşır.
  inner: Hızlı gitmesen de geçtiğin yeri işleyerek ilerliyorsun. Bazı işler süratten çok çekiş gücü ister.
  question: Hangi işte yavaşlığın aslında gücün?

- id: ambulans
  name: ambulans
  weight: 2
  tone: dark
  themes: [care, threat]
  essence: ertelenemeyen yardım ihtiyacı
  tradition: Eskiler ona cankurtaran derdi; darda yetişen her yardım gibi Hızır'la birlikte anılır.
  inner: Rüya kötü bir haber taşımaz. İçinde sıraya konmak istemeyen, hemen ilgi bekleyen bir duygu olabilir.
  question: Hangi ihtiyacına artık yol vermen gerekiyor?

- id: itfaiye-araci
  name: itfaiye aracı
  words: [itfaiye arabası]
  weight: 2
  tone: neutral
  themes: [protection, conflict]
  essence: harareti söndürmeye koşan güç
  tradition: Eski İstanbul'da yangına mahallenin tulumbacıları koşardı; imdada yetişmek yiğitlik sayılırdı.
  inner: Çevrende her parlayan krize ilk koşan sen olabilirsin. Hep söndürmekle uğraşan, kendi işine vakit bulamaz.
  question: Hangi yangın senin söndürmen gereken bir yangın değil?

- id: helikopter
  name: helikopter
  words: [drone]
  weight: 2
  tone: neutral
  themes: [search, protection]
  essence: yukarıdan bakış ve hızlı çıkış
  tradition: Eski kitaplarda geçmez; masalda kahramanı kuyudan çıkaran Anka gibi, gökten gelen yardımı çağrıştırır.
  inner: Bir durumun içinden çekilip alınmayı ya da ona tepeden bakmayı istiyor olabilirsin. Aynı noktanın üstünde dönmek ise yorar.
  question: Bu meseleye yukarıdan baksan ne görürdün?

- id: kayik
  name: kayık
  words: [sandal, şişme bot, sal]
  weight: 2
  tone: neutral
  themes: [journey, peace]
  essence: kendi küreğinle aşılan duygular
  tradition: Kayık tabirde küçük ama yeten bir kurtuluş vesilesidir; eski İstanbul mehtaba onunla çıkardı.
  inner: Kayıkta duygularına çok yakınsın, her kıpırtıyı hissedersin. Küçük teknede denge, sakin oturmakla bulunur.
  question: Nerede kürek çekmeli, nerede akıntıya güvenmelisin?

- id: tekne
  name: tekne
  words: [yelkenli, yelken, sürat teknesi]
  weight: 2
  tone: bright
  themes: [freedom, journey]
  essence: rüzgârla anlaşarak yol alma
  tradition: Denizciler yola çıkana pruvan neta olsun der; dolu yelken tabirde işlerin rast gitmesidir.
  inner: Şartları değiştiremesen de onlara göre yön tutabilirsin. Kıyıdan biraz açılmak, kendi sesini duymana yarar.
  question: Şu an esen rüzgârı nasıl kendi lehine çevirebilirsin?

- id: vapur
  name: vapur
  words: [feribot, arabalı vapur]
  weight: 2
  tone: bright
  themes: [change, peace]
  essence: iki yaka arasında soluklanma
  tradition: Vapur, çayı, simidi ve martısıyla şehrin en telaşlı insanına bile mola verdiren geçittir.
  inner: Vapur, hayatının iki ayrı yakası arasındaki gidiş gelişi anlatır. Aradaki o kısa vakit, yalnız sana ait olandır.
  question: İki sorumluluğun arasında kendine nasıl bir ara verebilirsin?

- id: denizalti
  name: denizaltı
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: derinlere korunarak inme
  tradition: Eski hikâyelerde İskender'in cam bir sandıkla denizin dibine indiği anlatılır.
  inner: Derin duygularına, onlara kapılmadan bakmak istiyor olabilirsin. Uzun süre sessiz giden de arada yüzeye çıkmalıdır.
  question: Kimseye belli etmeden içinde neyi araştırıyorsun?

- id: at-arabasi
  name: at arabası
  words: [fayton, kağnı]
  weight: 1
  tone: neutral
  themes: [longing, journey]
  essence: eski usul, ağır bir gidiş
  tradition: Gelin eskiden süslü arabayla götürülürdü; kağnı ise hafızamızda sabrın ve fedakârlığın taşıtıdır.
  inner: Hayatın sana fazla hızlı geliyor olabilir. Yolu görerek, sesleri duyarak gidilen bir tempoyu özlüyorsun belki.
  question: Neyi eski usul, yavaş yavaş yapmak isterdin?

- id: kervan
  name: kervan
  words: [kafile]
  weight: 2
  tone: neutral
  themes: [journey, belonging]
  essence: birlikte alınan uzun yol
  tradition: Kervan yolda düzülür denir; tabirde de yoldaşlığa ve uzaktan gelen nasibe yorulur.
  inner: Uzun bir işte yalnız olmadığını bilmek istiyorsun. Başlamak için her eksiğin tamamlanmasını beklemen gerekmeyebilir.
  question: Bu yolu kimlerle yürümek istersin?

- id: bebek-arabasi
  name: bebek arabası
  words: [puset]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: yanında büyüttüğün sorumluluk
  tradition: Yörüğün sırtında taşıdığı beşiğin şehirdeki hâlidir; beşik gibi şefkat ve emanetle anılır.
  inner: Nereye gitsen yanında götürdüğün, hızını ona göre ayarladığın bir şey var. Bu bir insan da olabilir, bir hayal de.
  question: Adımlarını neye göre yavaşlattın?

- id: el-arabasi
  name: el arabası
  weight: 1
  tone: neutral
  themes: [burden]
  essence: sefer sefer taşınan iş
  tradition: Bahçenin ve inşaatın emektarıdır; yükü kendi koluyla götürmek tabirde alın terine yorulur.
  inner: Büyük bir yığını küçük seferlerle eritiyor olabilirsin. Fazla doldurmak yolu kısaltmaz, dengeyi bozar.
  question: Bugünün payına ne kadar yük yeter?

- id: teleferik
  name: teleferik
  words: [telesiyej]
  weight: 2
  tone: neutral
  themes: [trust, change]
  essence: boşluğun üstünde güvenerek ilerleme
  tradition: Eski tabirlerde yoktur; Karadeniz yamaçlarında yükü ve insanı karşıya geçiren tele varangel denir.
  inner: Ayağın yere değmeden, tek bir bağa güvenerek geçtiğin bir dönem olabilir. Aşağıya değil, manzaraya bakmak da mümkün.
  question: Şu sıralar neye güvenerek ilerliyorsun?

- id: karavan
  name: karavan
  weight: 1
  tone: bright
  themes: [freedom, belonging]
  essence: evini yanında götüren özgürlük
  tradition: Adı kervandan gelir; Yörüklerin yaylaya evleriyle birlikte göçmesini hatırlatır.
  inner: Karavan, hem gitmek hem yuvanda kalmak isteyen yanını gösterir. Sana ev hissi veren şeyler, sandığından az yer tutar.
  question: Bir yere bağlı olmasan nerede uyanmak isterdin?

- id: is-makinesi
  name: iş makinesi
  words: [vinç, dozer, buldozer, ekskavatör]
  weight: 2
  tone: neutral
  themes: [change, control]
  essence: zemini değiştiren büyük güç
  tradition: Eski kitaplarda yoktur; masalların dağ deviren devleri gibi, hem yıkan hem yol açan kuvveti çağrıştırır.
  inner: Ufak düzeltmelerin yetmediği bir konu olabilir. Değişimin senin elinle mi, sana rağmen mi olduğunu yokluyorsun.
  question: Yer açılsa oraya ne kurmak isterdin?

- id: korna
  name: korna
  words: [korna çalmak]
  weight: 1
  tone: neutral
  themes: [voice, conflict]
  essence: sabırsız bir sesleniş
  tradition: Bizde korna başlı başına bir dildir; gelin alayında sevinci, dar sokakta sitemi anlatır.
  inner: Fark edilmek için sesini yükseltmen gereken ya da arkandan acele ettirildiğin bir durum olabilir. Kendi hızın da geçerlidir.
  question: Seni kim, ne için acele ettiriyor?

- id: roket
  name: roket
  words: [uzay gemisi, uzay mekiği, uzay aracı]
  weight: 2
  tone: bright
  themes: [freedom, beginning]
  essence: alışılmışın çekiminden kurtulma
  tradition: Evliya Çelebi, Lagari Hasan'ın barutlu fişekle Sarayburnu'ndan göğe yükseldiğini anlatır.
  inner: Küçük adımların yetmediği, büyük bir sıçrama isteyen bir hayalin var sanki. En çok güç, yerden ilk ayrılışta harcanır.
  question: Hangi hayalin için geri sayımı başlatmak isterdin?

- id: tank
  name: tank
  words: [zırhlı araç, panzer]
  weight: 2
  tone: dark
  themes: [threat, control]
  essence: önüne geleni ezen güç
  tradition: Eski kitaplarda yoktur; savaş filleri gibi, karşısında durulması zor bir kuvveti akla getirir.
  inner: Söz dinlemeyen bir baskıyı ya da incinmemek için hissizleşerek ilerleyen yanını anlatır. Kalın zırhın içinden dışarısı az görünür.
  question: Nerede güç yerine anlayış görmek isterdin?

- id: servis
  name: servis
  words: [servis aracı]
  weight: 1
  tone: neutral
  themes: [journey, burden]
  essence: saatini başkasının kurduğu yol
  tradition: Eskiden yola kervanla, onun saatinde çıkılırdı; toplu gidilen yol tabirde ortak düzene uymaktır.
  inner: Günlerin senin seçmediğin bir çizelgeyle akıyor olabilir.
  question: Gününün hangi saati yalnızca senin?

- id: minibus
  name: minibüs
  weight: 1
  tone: neutral
  themes: [journey, belonging]
  essence: sıkışık ama ortak bir yolculuk
  tradition: Önce yoldaş, sonra yol denir; dar yerde gidilen yol insanı insana tanıtır.
  inner: Kendi durağını söylemek için sesini yükseltmen gereken bir yerde olabilirsin.
  question: Nerede inmek istediğini söyleyebiliyor musun?

- id: tramvay
  name: tramvay
  weight: 1
  tone: neutral
  themes: [journey, peace]
  essence: rayı belli, acelesiz gidiş
  tradition: Ağır giden yol alır derler; belli bir hatta giden araç tabirde düzenli ilerleyiştir.
  inner: Yolunun belli olması seni hem rahatlatıyor hem biraz sıkıyor olabilir.
  question: Her gün geçtiğin yolda neyi ilk kez fark edebilirsin?

- id: bagaj
  name: bagaj
  weight: 1
  tone: neutral
  themes: [secret, burden]
  essence: arkada, gözden uzak taşınanlar
  tradition: Eski bir masalda insan kendi kusurlarını heybenin arka gözünde taşır, bu yüzden de göremez.
  inner: Gündeminde yokmuş gibi davrandığın bir konu seninle birlikte yol alıyor olabilir.
  question: Arkaya attığın hangi meseleye bakmanın vakti geldi?

- id: konvoy
  name: konvoy
  weight: 1
  tone: neutral
  themes: [belonging, journey]
  essence: öndekini izleyerek gitmek
  tradition: Gelin alayında kimse geride bırakılmaz; birlikte gitmek sevinci duyurmanın yoludur.
  inner: Çevrenin temposuna uymaya çalışırken kendi yolunu gözden kaçırmaktan çekiniyor olabilirsin.
  question: Kimin peşinden, neden gidiyorsun?

- id: turbulans
  name: türbülans
  words: [hava boşluğu]
  weight: 2
  tone: dark
  themes: [control, journey]
  essence: yolun ortasında gelen geçici sarsıntı
  tradition: Eski tabirler uçağı bilmez, ama yolda sarsılmayı insanın sabrının denenmesine yorar.
  inner: İlerleyen bir işte, senin elinde olmayan iniş çıkışlar yaşıyor olabilirsin. Sarsılmak, yoldan çıkmakla aynı şey değildir.
  question: Sarsıntı sürerken neye tutunuyorsun?
