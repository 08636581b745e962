- id: yol
  name: yol
  words: [patika, otoban, otoyol, asfalt]
  weight: 2
  tone: neutral
  themes: [journey]
  essence: hayatının gidişatı
  tradition: Âşık Veysel ömrü uzun ince bir yola benzetir; tabirde de düz yol doğruluğa yorulur.
  inner: İnsan nereden gelip nereye gittiğini tartarken rüyasına yollar girer. Yol, varılacak yerden çok gidişin sana uyup uymadığını sorar.
  question: Yürüdüğün yolu bugün yeniden seçer miydin?
  scenes:
    - when: [çatallanmak, ayrım, seçmek, ikiye ayrılmak]
      reading: Ayrılan yol, birini seçince ötekinden vazgeçmen gereken bir kararı andırıyor. Hangisine bakınca nefesinin genişlediğini yokla.
      themes: [search]
    - when: [kapalı, kapanmak, çökmek, bozuk, çamurlu, taşlı]
      reading: Geçit vermeyen yol, planladığından zahmetli çıkan bir işi düşündürüyor. Yavaşlaman, yanlış yönde olduğun anlamına gelmez.
      themes: [trial, confinement]
      tone: dark
    - when: [karanlık, ıssız, sisli, bulamamak, şaşırmak]
      reading: İlerisini seçemediğin yol, belirsizlikle yürüdüğün günlerin resmidir. Bazen yalnızca bir sonraki adımı görmek yeter.
      themes: [search]
      tone: dark
    - when: [uzun, bitmemek, sonsuz]
      reading: Uzayıp giden yol, sabrını sınayan bir süreci hatırlatıyor. Kalanı sayarken geride bıraktığın mesafeyi de hesaba kat.
      themes: [journey, burden]

- id: kopru
  name: köprü
  words: [asma köprü, üst geçit, viyadük]
  weight: 2
  tone: neutral
  themes: [change, journey]
  essence: ayrı kıyıları birleştiren bağ
  tradition: Köprü tabirde darlıktan selamete geçiştir; yaptırmak da eskiden en makbul hayırlardan sayılırdı.
  inner: Köprü, ayrı duranı birleştirme çabasıdır; iki dönemi, iki insanı ya da kendi içindeki iki isteği.
  question: Karşı yakada seni çeken ne var?
  scenes:
    - when: [yıkılmak, çökmek, kopmak, yıkık, düşmek]
      reading: Seni karşıya ulaştırmayan köprü, güvendiğin bir bağın yetmemesinden çekindiğini düşündürüyor. Bir suyu geçmenin tek yolu yoktur.
      themes: [loss, threat]
      tone: dark
    - when: [sallanmak, dar, korkmak, geçememek, ince]
      reading: Ürküten köprü, istediğin ama henüz güvenemediğin bir değişime benziyor. Korkarak atılan adım da adımdır.
      themes: [trial, change]
    - when: [geçmek, yürümek, karşı]
      reading: Köprüden geçmek, bir kararı içinde çoktan vermeye başladığını gösterir. Arkada kalan kıyıya teşekkür ederek de ilerleyebilirsin.
      themes: [change]
      tone: bright

- id: bahce
  name: bahçe
  words: [bostan, bağ]
  weight: 2
  tone: bright
  themes: [care, peace]
  essence: özen gösterdikçe yeşeren iç dünya
  tradition: Divan şiirinde bahçe cennetin örneğidir; atasözü ise bakılanın bağ, bakılmayanın dağ olduğunu söyler.
  inner: Neye vakit ayırırsan hayatında o boy veriyor. Bahçe, ilgini bekleyen ilişkileri ve hevesleri bir arada gösterir.
  question: Hayatının hangi köşesi biraz su istiyor?
  scenes:
    - when: [kurumak, kuru, bakımsız, solmak]
      reading: Bakımsız bahçe, başka işlere yetişirken ihmal ettiğin bir yanını hatırlatıyor. Kökler çoğu zaman göründüğünden dayanıklıdır.
      themes: [care, loss]
      tone: dark
    - when: [sulamak, ekmek, dikmek, çapalamak, kazmak]
      reading: Bahçede çalışmak, karşılığı hemen görünmeyen bir emeğe gönül verdiğini anlatır. Sabrın da o emeğin parçası.
      themes: [care, beginning]
    - when: [yemyeşil, yeşil, çiçekli, çiçek, meyve]
      reading: Canlanmış bahçe, içinde iyi giden bir şeylerin resmidir. Yeni bir işe girişmeden önce gölgesinde biraz otur.
      themes: [abundance, peace]

- id: hastane
  name: hastane
  words: [hastahane, acil servis, klinik, sağlık ocağı, yoğun bakım, poliklinik, acile kaldırmak, acile gitmek, revir]
  weight: 2
  tone: neutral
  themes: [care, cleansing]
  essence: bakılma ve toparlanma ihtiyacı
  tradition: Eskiler ona darüşşifa, yani şifa evi derdi; tabirde de derdin değil dermanın yeri sayılır.
  inner: Bu rüya sağlığın hakkında bir haber değildir. Daha çok, yükünü bir süre ehil ellere bırakma isteğini anlatır.
  question: İyiyim demeden önce bir an dursan ne cevap verirdin?
  scenes:
    - when: [beklemek, sıra]
      reading: Hastanede beklemek, elinden bir şey gelmeyen zamanların gerginliğini taşır. Belirsizliği biriyle yan yana beklemek daha kolaydır.
      themes: [control]
    - when: [ziyaret, refakat, refakatçi, götürmek]
      reading: Hastanede birine eşlik etmek, sevdiklerinin yükünü ne kadar üstlendiğini gösteriyor. Başında beklenmeyi sen de hak ediyorsun.
      themes: [care]
    - when: [taburcu, iyileşmek, hastaneden çıkmak]
      reading: Hastaneden çıkmak, zor bir dönemin ardından yeniden kendi ayaklarına güvenme isteğidir. İlk günlerde kendine yumuşak davran.
      themes: [cleansing, beginning]
      tone: bright
    - when: [yatmak, kaldırılmak, yatırmak]
      reading: Hastanede yatmak, durmak için geçerli bir mazeret aradığını düşündürüyor. Oysa yorulmuş olman dinlenmek için yeterli sebep.
      themes: [burden, care]

- id: hapishane
  name: hapishane
  words: [cezaevi, hapis, zindan, mahpushane, koğuş, nezarethane, müebbet]
  weight: 3
  tone: dark
  themes: [confinement]
  essence: kısıtlanmışlık ve kendini yargılama
  tradition: Zindan, Yusuf kıssasından ötürü sabrın mektebi sayılır; halk oraya Medrese-i Yusufiye der.
  inner: Bir kural, bir beklenti ya da kendine kestiğin bir ceza hareket alanını daraltıyor olabilir.
  question: Kendini hangi konuda hâlâ affetmedin?
  scenes:
    - when: [kaçmak, çıkmak, kurtulmak, tahliye]
      reading: Hapisten çıkış, sana dar gelen bir düzene artık razı olmadığını gösteriyor. Özgürlüğün sence neye benzediğini düşünmeye değer.
      themes: [freedom]
      tone: bright
    - when: [suçsuz, haksız, iftira]
      reading: Haksız yere kapatılmak, sana ait olmayan bir kusurun bedelini ödediğin hissini taşır. Anlaşılmak istemen çok doğal.
      themes: [confinement, voice]
    - when: [ziyaret, görüş]
      reading: Hapishanede ziyaret, araya engeller girmiş bir yakınlığı ya da uzun süredir susturduğun bir yanını yoklamaya benziyor.
      themes: [longing, care]

- id: otel
  name: otel
  words: [pansiyon, otel odası, motel, resepsiyon]
  weight: 2
  tone: neutral
  themes: [change, journey]
  essence: geçici bir konaklama hâli
  tradition: Otel, eski hanın yerini tutar; han da tabirde konup göçülen dünyanın kendisi sayılır.
  inner: Hayatının bir yerinde bavulunu tam açmadan yaşıyor gibisin. Bu geçicilik hem hafiflik verir hem de bir yere ait olmayı özletir.
  question: Neyi şimdilik diyerek sürdürüyorsun?
  scenes:
    - when: [bulamamak, kaybolmak, aramak, karıştırmak]
      reading: Otelde yerini bulamamak, birbirine benzeyen seçenekler arasında hangisinin sana ait olduğunu aradığını düşündürüyor.
      themes: [search]
    - when: [lüks, güzel, tatil, havuz]
      reading: Rahat bir otel, bir süre ağırlayan değil ağırlanan olma isteğini anlatır. Bunu istemek şımarıklık değildir.
      themes: [peace]
      tone: bright
    - when: [eski, kirli, pis, ürkütücü]
      reading: İçine sinmeyen otel, geçici diye katlandığın bir durumun uzadığını hatırlatıyor olabilir. Rahatsızlığını küçümseme.
      themes: [confinement]
      tone: dark

- id: saray
  name: saray
  words: [şato]
  weight: 2
  tone: bright
  themes: [worth]
  essence: kendine yakıştırdığın değer
  tradition: Saray tabirde itibardır; Yunus'un izinden gidenler ise asıl sarayın gönül olduğunu söyler.
  inner: İçinde görülmek, el üstünde tutulmak isteyen bir yan var. Saray, o yanın büyüklüğünü utanmadan gösterir.
  question: Kendine daha kıymetli biri gibi davransan ne değişirdi?
  scenes:
    - when: [boş, yıkık, ıssız, soğuk]
      reading: Issız saray, dışarıdan parlak görünen bir şeyin içini ısıtmadığını düşündürüyor. Gösterişten çok yakınlık arıyor olabilirsin.
      themes: [longing]
      tone: neutral
    - when: [girememek, kovulmak, kaybolmak]
      reading: Sarayda kendine yer bulamamak, bazı çevrelere yetmediğin kuşkusunu taşır. O kuşku, gerçek değerinin ölçüsü değildir.
      themes: [worth, trial]
      tone: dark
    - when: [yaşamak, girmek, gezmek, dolaşmak]
      reading: Sarayın içinde olmak, kendi zenginliğini oda oda tanımaya benzer. Sıradan sandığın yanlarına bir daha bak.
      themes: [worth, secret]

- id: sokak
  name: sokak
  words: [ara sokak]
  weight: 2
  tone: neutral
  themes: [journey, belonging]
  essence: gündelik hayatın ortası
  tradition: Sokak evin bittiği, el âlemin başladığı yerdir; tabirde insanın halk içindeki hâline yorulur.
  inner: Kendi kabuğundan çıkıp başkalarının arasına karıştığın hâlini anlatır; orada ne kadar rahat olduğunu yoklar.
  question: Kapıdan çıkınca hangi hâlini evde bırakıyorsun?
  scenes:
    - when: [çıkmaz]
      reading: Çıkmaz sokak, aynı yöntemle daha ileri gidemediğin bir konuyu andırıyor. Geri dönmek de yolu öğrenmenin bir parçası.
      themes: [confinement]
      tone: dark
    - when: [karanlık, ıssız, tenha, boş]
      reading: Tenha sokak, bir meselede kendini yalnız ve tetikte hissettiğini düşündürüyor. Yanında yürüyecek birini istemen doğal.
      themes: [threat]
      tone: dark
    - when: [dar, kaybolmak, bilmemek, yabancı]
      reading: Yönünü şaşırtan sokaklar, ayrıntıların arasında bütünü göremediğin günlere benzer. Tanıdık tek bir işaret bile toparlanmana yeter.
      themes: [search]

- id: sehir
  name: şehir
  words: [kent, büyükşehir]
  weight: 1
  tone: neutral
  themes: [search, belonging]
  essence: kalabalık içinde yerini arama
  tradition: Tabirde şehre girmek emniyete yorulur; Hacı Bayram Veli ise gönlü, yapılıp duran bir şehre benzetir.
  inner: Aynı anda yürüyen pek çok işin ve ilişkin var. Şehir, bütün bunların arasında kendi adresini aradığını düşündürür.
  question: Bunca hareketin içinde senin yerin neresi?
  scenes:
    - when: [yabancı, bilmemek, tanımamak, başka, kaybolmak]
      reading: Tanımadığın şehir, kurallarını yeni öğrendiğin bir döneme benziyor. Yol sormak, oraya alışmanın en kısa yoludur.
      themes: [search, change]
    - when: [yıkılmak, yıkık, yanmak, harabe]
      reading: Yıkıma uğrayan şehir, senden büyük olayların içinde bıraktığı sarsıntıyı taşır. Gördüklerinden ve duyduklarından yorulmuş olabilirsin.
      themes: [loss, threat]
      tone: dark
    - when: [ışık, ışıl ışıl, manzara, gezmek]
      reading: Önüne serilen şehir, hayatın sunduğu ihtimallere duyduğun iştahı anlatır. Merakın seni bir yerlere çağırıyor.
      themes: [freedom]
      tone: bright

- id: fabrika
  name: fabrika
  words: [imalathane]
  weight: 2
  tone: neutral
  themes: [burden, abundance]
  essence: durmadan işleyen bir düzen
  tradition: Eski tabirlerin değirmeni neyse bugün fabrika odur; dönen çark, alın teriyle gelen geçimi simgeler.
  inner: Günlerin vardiya gibi birbirini izliyor olabilir. Fabrika, ürettiklerinin arasında kendine ait bir iz kalıp kalmadığını sorar.
  question: Hiçbir işe yaramasa da yapmayı sevdiğin ne var?
  scenes:
    - when: [terk, boş, durmak, kapanmak, eski]
      reading: Susmuş fabrika, eskiden seni çalıştıran hevesin dinlenmeye çekildiğini düşündürüyor. Çarkı neyin döndürdüğünü yeniden sorabilirsin.
      themes: [loss, change]
    - when: [yanmak, patlamak, gürültü, duman]
      reading: Fabrikadaki kargaşa, fazla yüklenmiş bir temponun resmidir. Makineler bile soğumak için durdurulur.
      themes: [burden]
      tone: dark
    - when: [çalışmak, üretmek, vardiya]
      reading: Fabrikada çalışmak, büyük bir bütünün parçası olduğunu ama emeğinin adınla anılmasını da istediğini anlatır.
      themes: [worth, burden]

- id: carsi
  name: çarşı
  words: [kapalıçarşı, pasaj, bedesten]
  weight: 2
  tone: neutral
  themes: [search, abundance]
  essence: seçeneklerin ve alışverişin dünyası
  tradition: Tabirciler çarşıyı dünyaya benzetir; herkes bir şey alır, bir şey verir ve akşam evine döner.
  inner: İnsanlarla aranda gidip gelenleri tartıyor olabilirsin; ne verdiğini, ne aldığını ve gerçekte neye ihtiyaç duyduğunu.
  question: Gözünün kaldığı şeylerden hangisi sana sahiden lazım?
  scenes:
    - when: [kapalı, boş, ıssız]
      reading: Sessizleşmiş çarşı, insanlarla alışverişinin azaldığı bir dönemi andırıyor. Küçük bir selamlaşma bile kepengi aralar.
      themes: [longing]
    - when: [kalabalık, kaybolmak, gürültü]
      reading: Çarşının kalabalığı, herkesin bir şey önerdiği yerde kendi sesini duymanın zorluğunu anlatıyor.
      themes: [search, burden]
    - when: [gezmek, dolaşmak]
      reading: Çarşıda dolaşmak, karar vermeden önce ihtimalleri yoklamaktır. Bakmak seni hiçbir şeye mecbur etmez.
      themes: [search, joy]
      tone: bright

- id: havuz
  name: havuz
  words: [yüzme havuzu]
  weight: 2
  tone: neutral
  themes: [peace, control]
  essence: sınırları belli duygular
  tradition: Avlu havuzu eski evlerin serinliğiydi; tabirde dolu havuz, eli açık bir insana yorulur.
  inner: Duygularına, kenarına tutunabileceğin bir yerden yaklaşmak istiyorsun sanki. Havuz, derinliği bilinen bir yakınlığı simgeler.
  question: Kimin yanında kendini suya bırakır gibi bırakabiliyorsun?
  scenes:
    - when: [boş, susuz, kurumak]
      reading: Suyu çekilmiş havuz, biçimi duran ama tadı azalan bir şeyi düşündürüyor. Seni neyin yeniden dolduracağını sorabilirsin.
      themes: [loss]
      tone: dark
    - when: [kirli, bulanık, yosunlu, pis]
      reading: Bulanmış havuz, uzun süre konuşulmadan bekleyen duygulara benzer. Su gibi onlar da akınca durulur.
      themes: [cleansing, burden]
      tone: dark
    - when: [düşmek, derin, boğulmak, batmak]
      reading: Havuzun boyunu aşması, idare ederim dediğin bir duygunun sandığından derin çıktığını anlatıyor olabilir.
      themes: [control]
      tone: dark
    - when: [yüzmek, girmek, berrak, masmavi]
      reading: Havuzun suyuna karışmak, kendini güvende hissettiğinde ne kadar hafiflediğini hatırlatıyor. O güveni veren şeyleri çoğalt.
      themes: [peace, joy]
      tone: bright

- id: kuyu
  name: kuyu
  words: [sarnıç, su kuyusu]
  weight: 2
  tone: neutral
  themes: [secret, confinement]
  essence: derinde saklı duran kaynak
  tradition: Kuyu, Yusuf kıssasında hem ihanetin hem kurtuluşun yeridir; masallarda sırlar da ona fısıldanır.
  inner: İçinde yüzeyden görünmeyen bir derinlik var. Orada eski bir sızı da durur, seni besleyen su da.
  question: Kimse duymayacak olsa kuyuya ne fısıldardın?
  scenes:
    - when: [düşmek, atılmak, çıkamamak, dip]
      reading: Kuyunun dibi, sesini duyuramadığın bir yalnızlığı andırır. Yusuf'u da yukarıdan sarkıtılan bir kova çıkarmıştı; yardım istemekten çekinme.
      themes: [confinement]
      tone: dark
    - when: [kuru, kurumak, susuz, kör]
      reading: Kuru kuyu, hep kendinden verdiğin bir dönemin yorgunluğunu taşır. Kaynağın dolması için biraz el değmeden kalması gerekir.
      themes: [burden]
      tone: dark
    - when: [çekmek, içmek, kova]
      reading: Kuyudan su çekmek, ihtiyacın olanı sabırla kendi derininden çıkarabildiğini anlatıyor. O güç sende var.
      themes: [abundance, secret]
      tone: bright

- id: bina
  name: bina
  words: [rezidans]
  weight: 1
  tone: neutral
  themes: [belonging, worth]
  essence: kat kat kurulmuş bir hayat
  tradition: Sağlam yapı tabirde sağlam işe yorulur; eskiler binayı da insanı da temeline bakarak tartardı.
  inner: Üst üste konmuş kararlar, yan yana yaşanan insanlar; bina, kurduğun hayatı sana karşıdan ve bütün hâliyle gösterir.
  question: Kurduğun hayatı ayakta tutan temel ne?
  scenes:
    - when: [yıkılmak, çökmek, sallanmak, devrilmek]
      reading: Sarsılan bina, güvende olma ihtiyacının sesidir; duyduğun ya da yaşadığın sarsıntılar da uykuya böyle sızar. Bir haber taşımaz.
      themes: [threat, loss]
      tone: dark
    - when: [yüksek, tepe, üst]
      reading: Yüksek bina, gözünü diktiğin hedefin hem çekiciliğini hem ürkütücülüğünü gösteriyor. Her katı ayrı ayrı çıkılır.
      themes: [trial, worth]
    - when: [eski, terk, boş, harap]
      reading: Yıpranmış bina, artık içinde yaşamadığın ama yıkmaya da kıyamadığın bir düzeni hatırlatıyor olabilir.
      themes: [longing, change]

- id: koy
  name: köy
  words: [kasaba]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: kökler ve sade bir hayat
  tradition: Köy bizde sıla demektir; gitmesek de görmesek de bizim bildiğimiz yer olarak anılır.
  inner: Daha yavaş akan, herkesin birbirini adıyla bildiği bir hayat içinde bir yerden sesleniyor. Köy, sadeleşme isteğini taşır.
  question: Hayatından neyi eksiltsen daha çok kendin olurdun?
  scenes:
    - when: [boş, terk, ıssız, yıkık]
      reading: Boşalmış köy, hatırladığın hâliyle artık bulunmayan bir dünyanın hüznünü taşır. Onun âdetleri seninle yaşamayı sürdürebilir.
      themes: [longing, loss]
      tone: dark
    - when: [yabancı, bilmemek, tanımamak]
      reading: Tanımadığın köy, birbirine kenetlenmiş bir çevrede kendine yer aradığını düşündürüyor. Yakınlık biraz zaman ister.
      themes: [search, belonging]
      tone: neutral
    - when: [dönmek, gitmek, varmak]
      reading: Köye giden yol, seni açıklama yapmadan kabul eden bir yere duyduğun ihtiyacı anlatır.
      themes: [belonging]

- id: market
  name: market
  words: [süpermarket, reyon]
  weight: 2
  tone: neutral
  themes: [search, care]
  essence: gündelik ihtiyaçlar ve seçimler
  tradition: Eski tabirlerin erzak dükkânı bugün markettir; dolu raf, evin geçimi ve bereketiyle anılır.
  inner: Bitmeyen küçük kararlar zihnini meşgul ediyor olabilir. Market, herkesin eksiğini bilirken kendininkini unutup unutmadığını sorar.
  question: Listene yalnız kendin için ne eklerdin?
  scenes:
    - when: [boş, bulamamak, kapalı]
      reading: Aradığını vermeyen raflar, ihtiyacının alıştığın yerlerde karşılanmadığını düşündürüyor. Eksik olan belki de satılan bir şey değil.
      themes: [search]
      tone: dark
    - when: [kasa, ödeyememek, sıra, kuyruk]
      reading: Kasadaki bekleyiş, seçtiklerinin bedelini tarttığın andır. Bazı şeyleri sepetten çıkarmakta utanılacak bir yan yok.
      themes: [trial, worth]
    - when: [doldurmak, sepet]
      reading: Dolan sepet, hazırlıklı olma ve sevdiklerinin eksiğini giderme isteğini anlatıyor.
      themes: [abundance, care]
      tone: bright

- id: yurt-disi
  name: yurt dışı
  words: [yurtdışı, yabancı ülke, başka ülke, avrupa, amerika, almanya, paris, londra, italya]
  weight: 2
  tone: neutral
  themes: [change, freedom]
  essence: başka bir hayat ihtimali
  tradition: Eskiler tebdil-i mekânda ferahlık vardır der; türküler ise aynı uzaklığa gurbet adını verir.
  inner: Kimsenin seni tanımadığı bir yerde nasıl biri olacağını merak ediyorsun belki. Uzak ülke, denenmemiş yanlarının adresidir.
  question: Uzakta yaşayacağını düşündüğün hangi hâline burada yer açabilirsin?
  scenes:
    - when: [kaybolmak, anlamamak, dil, dönememek]
      reading: Yabancı bir ülkede çaresiz kalmak, kendi çevrende bile anlaşılmadığın anları hatırlatıyor olabilir.
      themes: [search, voice]
      tone: dark
    - when: [taşınmak, yerleşmek, yaşamak, çalışmak]
      reading: Başka ülkeye yerleşmek, baştan başlama isteğiyle geride kalacakların sızısını aynı terazide tarttığını gösterir.
      themes: [change, beginning]
    - when: [gezmek, tatil, dolaşmak]
      reading: Uzak sokaklarda gezmek, merakının acıktığını anlatır. Alıştığın günün içine küçük bir yenilik katmak iyi gelebilir.
      themes: [freedom, joy]
      tone: bright

- id: avm
  name: avm
  words: [alışveriş merkezi]
  weight: 1
  tone: neutral
  themes: [search, worth]
  essence: bitmeyen seçenekler arasında oyalanma
  tradition: Eski kitaplarda yoktur; bedestenin bugünkü hâli gibi, göz alan dünya nimetleriyle birlikte düşünülür.
  inner: Her şeyin sunulduğu bir yerde insan ne istediğini unutabilir. Dikkatini çekenle seni doyuran aynı şey olmayabilir.
  question: Satın alınamayan neye ihtiyacın var?
  scenes:
    - when: [kaybolmak, bulamamak, çıkış]
      reading: Çıkışı bulunmayan katlar, seçenek çoğaldıkça kararın zorlaştığını anlatır. Oraya ne için girdiğini hatırlamak yön verir.
      themes: [search, confinement]
      tone: dark

- id: istanbul
  name: istanbul
  words: [istanbul boğazı, boğaziçi, üsküdar, eminönü, kadıköy]
  weight: 2
  tone: neutral
  themes: [longing, search]
  essence: hem çeken hem yoran büyük hayal
  tradition: Şairler ona bir tepeden bakıp vurulmuş, gurbetçiler taşı toprağı altın diye yoluna düşmüştür.
  inner: İki yakası olan bir şehir gibi sen de iki isteği birden taşıyor olabilirsin; kalabalığa karışmayı ve kendine kalmayı.
  question: Yorsa da vazgeçemediğin ne var?

- id: memleket
  name: memleket
  words: [vatan]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: ait olduğun toprağın çağrısı
  tradition: Sılayı ziyaret eskiden beri vefa borcu bilinir; bülbül altın kafeste bile ah vatanım demiştir.
  inner: Konuşmanı, damak tadını, huyunu açıklamak zorunda kalmadığın bir yeri arıyorsun sanki. Memleket, kökünü yoklama ihtiyacıdır.
  question: Geldiğin yerden sende en çok ne kaldı?

- id: mahalle
  name: mahalle
  words: [semt]
  weight: 1
  tone: neutral
  themes: [belonging, exposure]
  essence: tanınmanın sıcaklığı ve ağırlığı
  tradition: Eski mahallede herkes birbirine kefildi; komşunun külüne muhtaç olmak da oradan kalma bir sözdür.
  inner: Bilinmek insana hem güven verir hem hesap sordurur. Çevrenin desteğiyle bakışı arasında kendi yerini ayarlıyor olabilirsin.
  question: Ne derler diye düşünmesen bugün ne yapardın?

- id: cadde
  name: cadde
  words: [bulvar, ana yol, kaldırım]
  weight: 1
  tone: neutral
  themes: [journey, exposure]
  essence: herkesin gittiği açık yol
  tradition: Geniş ve işlek yol tabirde, çoğunluğun tuttuğu, şaşırması zor olan doğru yola yorulur.
  inner: Hayatın hızlı aktığı bir yerde kendi adımını korumaya çalışıyorsun sanki. Cadde, akışa katılmakla sürüklenmek arasındaki farkı sorar.
  question: Kendi hızında yürüsen daha mı yavaş giderdin?

- id: meydan
  name: meydan
  words: [şehir meydanı, köy meydanı]
  weight: 1
  tone: neutral
  themes: [exposure, voice]
  essence: ortaya çıkma cesareti
  tradition: Meydan, pehlivanın da âşığın da hünerini gösterdiği yerdir; gizlisi kalmayan iş meydana çıkmış sayılır.
  inner: Saklanacak köşesi olmayan bir açıklıktasın. Bir fikrini ya da kendini ortaya koyma isteği içinde yer arıyor olabilir.
  question: Neyi artık açık açık savunmak istiyorsun?

- id: park
  name: park
  words: [çocuk parkı]
  weight: 1
  tone: bright
  themes: [peace, joy]
  essence: günün ortasında bir mola
  tradition: Eskinin mesire yerleri gibi park da gönül eğlemeye, dostla buluşup ferahlamaya yorulur.
  inner: Hiçbir yere yetişmeden geçen vakit de bir ihtiyaçtır. Park, dinlenmek için çok uzağa gitmek gerekmediğini hatırlatır.
  question: En son ne zaman amaçsızca oyalandın?

- id: pazar-yeri
  name: pazar yeri
  words: [pazar, semt pazarı, pazar tezgahı]
  weight: 1
  tone: bright
  themes: [abundance, search]
  essence: hayatla yapılan pazarlık
  tradition: Tabirciler dolu pazarı berekete yorar; evdeki hesabın oraya uymadığını da herkes bilir.
  inner: Seçmek, yoklamak ve gerekirse hayır demek hakkın. Pazar, önüne konan ilk teklife razı olmayan yanını gösterir.
  question: Hangi konuda hakkın için biraz pazarlık etmelisin?

- id: dukkan
  name: dükkan
  words: [dükkân, mağaza, butik, kepenk]
  weight: 1
  tone: neutral
  themes: [worth, abundance]
  essence: dünyaya sunduğun emek
  tradition: Ahiler dükkânı sabah duayla açar, siftahı komşuyla paylaşırdı; tabirde de geçim kapısı sayılır.
  inner: Herkesin insanlara sunduğu bir yanı, bir de tezgâh altında tuttuğu vardır. Her dükkânın bir kapanış saati de vardır.
  question: Kendini başkalarına günde kaç saat açık tutuyorsun?
  scenes:
    - when: [boş, bomboş, kapalı, açılmamak]
      reading: Boşalmış ya da açılmayan dükkân, emeğinin karşılık bulmamasından duyduğun kaygıyı anlatır. Bu bir hesap dökümü değil, gündüzki tasanın resmi.
      themes: [loss, worth]
      tone: dark

- id: vitrin
  name: vitrin
  words: [camekan]
  weight: 1
  tone: neutral
  themes: [longing, exposure]
  essence: görülen ama dokunulamayan istek
  tradition: Eski tabirlerde yeri yoktur; gündelik dilde bir şeyin gösterilen, en derli toplu yüzünü anlatır.
  inner: İstediğin bir şeyle aranda ince bir cam var sanki. Dışarıdan kusursuz görünenin arka odasını bilmediğini de hatırla.
  question: Uzaktan imrendiğin şeyin nesi seni çekiyor?

- id: kale
  name: kale
  words: [hisar, kale burcu]
  weight: 2
  tone: neutral
  themes: [protection, confinement]
  essence: sağlam tutulan savunma
  tradition: Kale tabirde emniyet ve sağlam inançtır; halk yine de onun içeriden fethedildiğini bilir.
  inner: İncinmiş insan duvarlarını kalın örer. Güvende olmak güzel, ama kalenin bir kapısı da olmalı.
  question: Kimin için kapını biraz aralayabilirsin?
  scenes:
    - when: [yıkılmak, yıkık, kuşatmak, saldırmak]
      reading: Zorlanan kale, hep güçlü durmanın yorgunluğunu anlatır. Her surda tek başına nöbet tutman gerekmiyor.
      themes: [threat, burden]
      tone: dark
    - when: [çıkmak, tırmanmak, tepe]
      reading: Kaleye tırmanmak, olanlara güvenli ve yüksek bir yerden bakma isteğidir. Oraya emeğinle varıyorsun.
      themes: [trial, worth]
    - when: [kum, kumdan]
      reading: Kumdan kale, kalıcı olmasa da yapması güzel olan şeyleri hatırlatır. Her emek sonsuza dek sürsün diye verilmez.
      themes: [joy, change]

- id: kule
  name: kule
  words: [kız kulesi, galata kulesi, saat kulesi]
  weight: 2
  tone: neutral
  themes: [protection, confinement]
  essence: yüksekteki yalnızlık
  tradition: Kız Kulesi efsanesinde korunmak için kapatılan bir kız, Galata'da ise kanat takan Hezarfen anlatılır.
  inner: Uzak durmak sana geniş bir görüş sağlıyor, ama sesler yukarıya zor ulaşır. Kule, mesafenin bu bedelini hatırlatır.
  question: Kendini korurken neyden uzak kaldın?

- id: gokdelen
  name: gökdelen
  words: [plaza]
  weight: 2
  tone: neutral
  themes: [worth, trial]
  essence: baş döndüren hedefler
  tradition: Eski tabirlerdeki yüksek kulenin yerini tutar; yükseklik orada hem mertebe hem gurur sınavıdır.
  inner: Gökdelen, yukarılara koyduğun çıtanın resmidir. Büyük hedeflerin yanında insan kendini bir gün dev, bir gün ufacık hisseder.
  question: Kime göre yükselmeye çalışıyorsun?

- id: konak
  name: konak
  words: [köşk, yalı, malikane]
  weight: 2
  tone: bright
  themes: [belonging, worth]
  essence: köklü ve geniş bir hayat
  tradition: Köşk ve konak tabirde itibara yorulur; eskiden kapısı misafire, sofrası yoksula açık tutulurdu.
  inner: Kuşakların izini taşıyan bir yer, sana devredilmiş alışkanlıkları düşündürür. Bazısı gurur verir, bazısının bakımı ağır gelir.
  question: Ailenden kalan hangi huyu yaşatmak istersin?

- id: villa
  name: villa
  weight: 1
  tone: bright
  themes: [peace, worth]
  essence: kendine ayırdığın rahatlık
  tradition: Eskinin sayfiye köşkü bugün villadır; tabirde bahçeli geniş mesken gönül rahatlığı diye okunur.
  inner: Villa, kimseye çarpmadan yaşanacak bir genişliğin özlemidir. Hayalindeki rahatlık metrekareden çok sessizlikle ilgilidir belki.
  question: Rahat bir hayat deyince aklına ilk hangi an geliyor?

- id: kulube
  name: kulübe
  words: [baraka, dağ evi, bungalov, gecekondu]
  weight: 2
  tone: neutral
  themes: [peace, protection]
  essence: aza razı bir sığınak
  tradition: Yakup'un, oğlunu beklediği yere şairler hüzünler kulübesi der; dervişe ise kulübe saraydan geniş gelir.
  inner: Kulübe, hayatı en gerekli olana indirme isteğini anlatır. Küçük bir yer, insanın kendini daha kolay duyduğu yerdir.
  question: Sana gerçekten yeten ne kadar?

- id: cadir
  name: çadır
  words: [otağ, oba, kamp çadırı]
  weight: 2
  tone: neutral
  themes: [change, protection]
  essence: yanında taşınabilen yuva
  tradition: Yörük için çadır evin ta kendisidir; orta direği tabirde aileyi ayakta tutan kişiye yorulur.
  inner: Kalıcı olmayan şartlarda da kendine bir düzen kurabiliyorsun. Çadır, hem bu becerini hem sağlam bir zemin özlemini taşır.
  question: Nereye gitsen yanında götürdüğün huzur ne?
  scenes:
    - when: [yıkılmak, uçmak, yırtılmak, ıslanmak]
      reading: Havaya dayanamayan çadır, geçici çözümlerin artık yetmediğini düşündürüyor. Daha sağlam bir destek istemeye hakkın var.
      themes: [threat]
      tone: dark
    - when: [kurmak, dikmek]
      reading: Çadır kurmak, elindeki kadarıyla başlama cesaretidir. Her şey tamam olmadan da bir yere yerleşilir.
      themes: [beginning]
      tone: bright
    - when: [kamp, tatil, yıldız]
      reading: Keyif için girilen çadır, duvarlardan ve programlardan bir süre sıyrılma isteğini anlatıyor.
      themes: [freedom]
      tone: bright

- id: harabe
  name: harabe
  words: [virane, yıkıntı, ören yeri, antik kent, terk edilmiş ev]
  weight: 2
  tone: dark
  themes: [loss, longing]
  essence: bitmiş bir dönemin kalıntısı
  tradition: Eskiler definenin viranede saklandığını söyler, yıkık görünen gönlü hor görmemeyi öğütlerdi.
  inner: Gönül, bir zamanlar içinde yaşadığı hayalin yerini arada bir yoklar. Ayakta kalan taşlar, neyin sahici olduğunu gösterir.
  question: Biten bir şeyden sana sağlam ne kaldı?

- id: enkaz
  name: enkaz
  words: [moloz]
  weight: 3
  tone: dark
  themes: [loss, burden]
  essence: sarsıntının ardından kalan ağırlık
  tradition: Eski tabirlerde yıkıntı kederle anılır; yakın hafızamızda ise sesimi duyan var mı çağrısı ve dayanışmadır.
  inner: Yaşadığın ya da tanık olduğun ağır şeyler uykuda böyle görünebilir. Bu bir haber değil; toparlanmanın zaman istediğinin ifadesi.
  question: Yükünün bir taşını kaldırması için kime seslenebilirsin?

- id: insaat
  name: inşaat
  words: [şantiye, inşaat iskelesi]
  weight: 2
  tone: neutral
  themes: [beginning, change]
  essence: henüz tamamlanmamış bir emek
  tradition: Temel atmak hayırlı başlangıç bilinir; çatısı çatılan yapıya bayrak asmak da ustaların âdetidir.
  inner: Hayatının bir bölümü toz toprak içinde olabilir, çünkü orada bir şey kuruluyor. Yarım olan, başarısız demek değildir.
  question: Kendinde yapımı süren neye sabır gösterebilirsin?

- id: tunel
  name: tünel
  words: [alt geçit, dehliz, yeraltı geçidi]
  weight: 2
  tone: dark
  themes: [change, confinement]
  essence: içinden geçilmesi gereken dar dönem
  tradition: Ferhat'ın dağı delmesi sabrın timsalidir; bugün de umut, tünelin ucundaki ışıkla anlatılır.
  inner: Bazı dönemlerin etrafından dolaşılmaz, içinden geçilir. Tünel dardır ama bir yere varmak için yapılmıştır.
  question: Dar zamanlarda sana yönünü ne hatırlatıyor?
  scenes:
    - when: [ışık, çıkmak, aydınlık]
      reading: Tünelin ucunun görünmesi, zorluğun bir sonu olduğuna yeniden inanmaya başladığını anlatır.
      themes: [beginning]
      tone: bright

- id: labirent
  name: labirent
  words: [dolambaç]
  weight: 3
  tone: dark
  themes: [search, confinement]
  essence: dönüp dolaşıp aynı yere gelme
  tradition: Girit efsanesinde labirentten güçle değil, girişte bağlanan bir yumak iple çıkıldığı anlatılır.
  inner: Labirent, aynı düşüncenin çevresinde dönüp duran bir zihni andırır. İçeriden karmakarışık görünen şey, dışarıdan bakan birine daha sade gelir.
  question: Bu meselenin ipinin ucu nerede başlıyor?

- id: kavsak
  name: kavşak
  words: [yol ayrımı, dört yol, dörtyol]
  weight: 2
  tone: neutral
  themes: [search, change]
  essence: ertelenemeyen bir seçim
  tradition: Masallarda üç kardeş yol ayrımında ayrılır; en küçüğü hep gidenin dönmediği yolu seçer.
  inner: Birden fazla ihtimal seni çağırıyor olabilir. Zor olan çoğu zaman seçmek değil, seçmediğinle vedalaşmaktır.
  question: Yanlış yapma korkun olmasa hangi yöne dönerdin?

- id: yokus
  name: yokuş
  words: [rampa, bayır]
  weight: 2
  tone: neutral
  themes: [trial, burden]
  essence: nefes isteyen bir çaba
  tradition: Yokuş tabirde zahmettir; halk her yokuşun bir inişi olduğunu söyleyerek yolcuyu teselli eder.
  inner: Bazı dönemlerde aynı adımlar eskisinden çok güç ister. Yavaşlamanın sebebi sen değil, yolun eğimidir.
  question: Nerede durup soluklanmaya izin verebilirsin?

- id: liman
  name: liman
  words: [rıhtım, marina]
  weight: 2
  tone: bright
  themes: [protection, journey]
  essence: fırtınadan sonra sığınılan yer
  tradition: Liman tabirde selamettir; ortalık yatışınca sütliman oldu dememiz de bu huzurdan gelir.
  inner: Uzun süre açıkta kaldıysan bir yere bağlanıp dinlenmek istersin. Liman, yeniden açılmadan önce güç topladığın insanları hatırlatır.
  question: Senin limanın kim ya da neresi?

- id: deniz-feneri
  name: deniz feneri
  weight: 2
  tone: bright
  themes: [protection, search]
  essence: uzaktan yön veren sabit ışık
  tradition: Denizciler feneri karanın selamı bilir; kendisi hiç yola çıkmadan nice gemiyi eve ulaştırır.
  inner: Şartlar değişse de yerinden oynamayan bir değerin ya da insanın var. Kararsız kaldığında gözün onu arıyor.
  question: Kafan karışınca hangi ilkene bakıyorsun?

- id: cesme
  name: çeşme
  words: [sebil, hayrat]
  weight: 2
  tone: bright
  themes: [abundance, cleansing]
  essence: karşılıksız akan iyilik
  tradition: Çeşme yaptırmak ardından dua bırakmaktır; su verene de su gibi aziz ol denir.
  inner: Hesap tutmadan veren bir kaynağa ihtiyaç duyuyor ya da çevrene o kaynak oluyorsun. Senin de testin dolmalı.
  question: Kimin yanından ferahlamış ayrılıyorsun?
  scenes:
    - when: [kurumak, akmamak, kuru]
      reading: Akmayan çeşme, alıştığın bir ilginin ya da hevesin azaldığını düşündürüyor. Su bitmemiş, yalnızca yolu tıkanmış olabilir.
      themes: [loss]
      tone: dark

- id: fiskiye
  name: fıskiye
  words: [süs havuzu]
  weight: 1
  tone: bright
  themes: [joy]
  essence: içten yükselen neşe
  tradition: Eski köşklerde fıskiyenin sesi hem gönlü dinlendirir hem de konuşulanı meraklı kulaklardan saklardı.
  inner: Bir işe yaraması gerekmeyen, sırf taştığı için güzel olan bir sevinç içinde yer arıyor.
  question: Neşeni en son ne zaman tutmadan gösterdin?

- id: hamam
  name: hamam
  words: [kaplıca, ılıca, sauna, spa]
  weight: 2
  tone: neutral
  themes: [cleansing, exposure]
  essence: terleyerek arınma
  tradition: Hamama giren terler denir; tabirciler de onu hem zahmete hem kirden kederden arınmaya yorar.
  inner: Üstünde katman katman birikmiş bir yorgunluk olabilir. Yumuşamak için sıcaklığa, zamana ve biraz da kendini bırakmaya ihtiyaç duyarsın.
  question: Hangi eski kabuğun artık dökülmeye hazır?

- id: kutuphane
  name: kütüphane
  words: [kitapçı, sahaf]
  weight: 2
  tone: bright
  themes: [search, peace]
  essence: sessizce aranan cevap
  tradition: Eski yazmaların başına güve yemesin diye Ya Kebikeç yazılır, kitaplık bir hazine gibi korunurdu.
  inner: Gürültüden çekilip düşünmeye ihtiyacın var gibi. Senin sorunu daha önce başkalarının da sormuş olması bir tesellidir.
  question: Hangi konuyu acele etmeden öğrenmek isterdin?

- id: muze
  name: müze
  words: [sergi, sanat galerisi]
  weight: 1
  tone: neutral
  themes: [longing, secret]
  essence: camın ardına konmuş geçmiş
  tradition: Eski tabirlerde geçmez; yadigârların saklandığı hazine odası gibi, hatıra ve ibretle birlikte düşünülür.
  inner: Bazı anılar içimizde el değmeden, hep aynı ışıkta durur. Onlara artık canın yanmadan bakabilmek de yol almaktır.
  question: Hayatının müzesinde başköşeye neyi koyardın?

- id: sinema
  name: sinema
  words: [sinema salonu, beyaz perde]
  weight: 1
  tone: neutral
  themes: [search, joy]
  essence: hayatına uzaktan bakma
  tradition: Yazlık sinemalar mahallenin birlikte ağlayıp güldüğü yerdi; geçmiş için de film şeridi gibi denir.
  inner: Kendi duygunu başkasının hikâyesinde tanımak daha kolaydır. Sinema, yaşadıklarına bir seyirci mesafesinden bakma fırsatıdır.
  question: Hayatın film olsa başroldekine ne öğütlerdin?

- id: tiyatro
  name: tiyatro
  words: [kulis, tiyatro sahnesi]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: oynanan roller
  tradition: Orta oyununda ve Karagöz'de sahne dünyanın aynası sayılır, oyun sürçülisan için af dilenerek biter.
  inner: Tiyatro, içinden geleni değil de senden beklenen repliği söylediğin anları hatırlatır. Her rolün bir de kulisi olmalı.
  question: Hangi rolünden bir akşamlık izin isterdin?

- id: lokanta
  name: lokanta
  words: [restoran, restaurant]
  weight: 1
  tone: bright
  themes: [abundance, care]
  essence: ağırlanma ve isteğini söyleme
  tradition: Hazır sofraya oturmak tabirde zahmetsiz nimettir; eski aşevleri de kapıdan geleni boş çevirmezdi.
  inner: Birinin sana ne istediğini sorması hoşuna giderdi belki. Lokanta, fark etmez demeden seçmeyi hatırlatır.
  question: Sana sorulsa gerçekten ne isterdin?

- id: kafe
  name: kafe
  words: [cafe, kahvehane, kıraathane, çay bahçesi]
  weight: 1
  tone: bright
  themes: [belonging, voice]
  essence: sohbete ayrılmış vakit
  tradition: Gönül ne kahve ister ne kahvehane, gönül sohbet ister kahve bahane, diye boşuna denmemiştir.
  inner: Kafe, gündemi olmayan bir konuşmanın özlemini taşır. Bazen insanların arasında öylece oturmak bile yalnızlığı hafifletir.
  question: Bu hafta kiminle havadan sudan konuşmak isterdin?

- id: meyhane
  name: meyhane
  words: [gece kulübü, disko, birahane, gazino]
  weight: 2
  tone: neutral
  themes: [freedom, voice]
  essence: kendini tutmayı bırakma isteği
  tradition: Divan şiirinde meyhane, gösterişin kapıda bırakıldığı ve gönlün aşkla dolduğu yerin mecazıdır.
  inner: Hep ölçülü olmaktan yorulan bir yanın var sanki. Derdini de neşeni de sesini kısmadan yaşamak istiyor.
  question: Kendini tutmasan ne anlatırdın?

- id: pastane
  name: pastane
  words: [tatlıcı]
  weight: 1
  tone: bright
  themes: [joy, love]
  essence: kendine tanınan küçük ödül
  tradition: Pastaneler bir kuşağın ilk buluşma yeriydi; hayırlı işe de hep tatlı alınarak gidilir.
  inner: Günlerinde görev çok, ikram az olabilir. Pastane, kutlamak için büyük bir sebep beklemeyen yanını gösterir.
  question: Bugün hangi küçük şeyi kutlayabilirsin?

- id: firin
  name: fırın
  words: [tandır, taş fırın]
  weight: 2
  tone: bright
  themes: [abundance, change]
  essence: sıcakta olgunlaşan emek
  tradition: Yanan fırın tabirde geçim ve berekettir; askıya ekmek bırakmak da orada yaşayan bir âdettir.
  inner: Üstüne düşeni yoğurdun, şimdi iş biraz da zamanda olabilir. Kapağı ikide bir açmak pişmeyi hızlandırmaz.
  question: Neyi kendi hâline bırakırsan daha iyi pişer?

- id: eczane
  name: eczane
  weight: 1
  tone: neutral
  themes: [cleansing, search]
  essence: derde uygun çareyi arama
  tradition: Eskinin aktarı gibi eczane de her derdin bir devası olduğu inancıyla birlikte anılır.
  inner: Seni rahatlatacak şeyi ve onun ölçüsünü arıyorsun sanki. Başkasına iyi gelen, sana aynı şekilde uymayabilir.
  question: Sana iyi geldiğini bildiğin hâlde neyi aksatıyorsun?

- id: banka
  name: banka
  words: [bankamatik, atm, banka şubesi, veznedar]
  weight: 1
  tone: neutral
  themes: [trust, protection]
  essence: biriktirdiğin güven
  tradition: Eski tabirlerdeki sarrafın ve emanetçinin yerini tutar; ak akçenin kara gün için saklandığı yerdir.
  inner: Buradaki hesap paranın değil; gücünü, sabrını ve güvenini nereye yatırdığının hesabı. İnsan kendinden de durmadan çekemez.
  question: Zor günler için içinde ne biriktirdin?

- id: karakol
  name: karakol
  words: [polis merkezi, emniyet müdürlüğü]
  weight: 2
  tone: dark
  themes: [protection, conflict]
  essence: hesap verme ya da hak arama
  tradition: Eski tabirlerdeki subaşı kapısı gibi, haklının sığındığı ve kabahatlinin çekindiği yer diye okunur.
  inner: İçinde bir ses ifadeni alıyor ya da çiğnenen bir sınırın için şikâyetçi olmak istiyor olabilir.
  question: Kendini kime karşı açıklamak zorunda hissediyorsun?

- id: devlet-dairesi
  name: devlet dairesi
  words: [belediye, nüfus müdürlüğü, vergi dairesi, kaymakamlık, noter]
  weight: 1
  tone: neutral
  themes: [confinement, trial]
  essence: başkasının onayını bekleyen işler
  tradition: Halk ona devlet kapısı der; bugün git yarın gel sözü de o kapının sabrını anlatır.
  inner: İlerlemek için birinden izin bekliyormuş gibi hissediyor olabilirsin. Bazı onayları insan ancak kendi kendine verir.
  question: Hangi kararın yalnızca senin imzanı bekliyor?

- id: postane
  name: postane
  words: [ptt, posta kutusu]
  weight: 1
  tone: neutral
  themes: [voice, longing]
  essence: yolda olan sözler
  tradition: Gurbetle sıla yıllarca postanede buluştu; eski tabirlerdeki menzil gibi haberle birlikte anılır.
  inner: Senden çıkmış ama karşılığı gelmemiş bir söz olabilir. Beklerken hayatını askıya alman gerekmiyor.
  question: Kimden, neyin cevabını bekliyorsun?

- id: kuafor-salonu
  name: kuaför salonu
  words: [güzellik salonu, berber dükkanı]
  weight: 1
  tone: neutral
  themes: [change, worth]
  essence: yenilenmek için kendini emanet etme
  tradition: Berber dükkânı mahallenin haber yeriydi; gelin başı ve damat tıraşı da yeni hayata orada hazırlar.
  inner: İçerideki değişiklik, bir süre sonra dışarıdan da görünmek ister. Nasıl olmak istediğini tarif etmek işin yarısıdır.
  question: Kendinde neyi ucundan azıcık değiştirmek isterdin?

- id: kuyumcu-dukkani
  name: kuyumcu dükkanı
  weight: 2
  tone: bright
  themes: [worth, trust]
  essence: kıymetin ölçüldüğü yer
  tradition: Altının kıymetini sarraf bilir denir; insanı iyi tanıyana da insan sarrafı adı verilir.
  inner: Herkes değerini anlayacak bir göz arar. Yanlış tezgâhta ucuza sayılmak, ayarının düşük olduğunu göstermez.
  question: Senin kıymetini en iyi kim biliyor?

- id: ciftlik
  name: çiftlik
  words: [mandıra]
  weight: 1
  tone: bright
  themes: [care, abundance]
  essence: her gün ilgi isteyen düzen
  tradition: Çift çubuk sahibi olmak Anadolu'da dirlik demektir; tabirde de emekle gelen berekete yorulur.
  inner: Sana bakan, senden beslenen pek çok şey olabilir. Çiftlik, sonucunu elinle tutabildiğin bir emeğe özlemi de taşır.
  question: Hangi gündelik işin sana gerçekten anlamlı geliyor?

- id: ahir
  name: ahır
  words: [ağıl, samanlık]
  weight: 2
  tone: neutral
  themes: [care, protection]
  essence: gösterişsiz ama gerekli emek
  tradition: Dolu ahır köyde hanenin direği sayılır; iki gönül bir olunca samanlığın seyran olduğu da söylenir.
  inner: Hayatı çoğu zaman kimsenin alkışlamadığı işler ayakta tutar. Ahır, en sade ihtiyaçlarının da bakım istediğini hatırlatır.
  question: Görünmeyen hangi emeğin için kendine teşekkür edebilirsin?

- id: ambar
  name: ambar
  words: [depo, ardiye, silo]
  weight: 1
  tone: neutral
  themes: [abundance, protection]
  essence: ilerisi için saklananlar
  tradition: Yusuf kıssasında bolluk yıllarının ürünü ambarda saklanır; dolu ambar bu yüzden tedbirin simgesidir.
  inner: Kullanmadığın bilgiler, ertelediğin hevesler bir yerde istif hâlinde duruyor olabilir. Saklamanın amacı, günü gelince çıkarmaktır.
  question: Biriktirdiğin neyi artık kullanmaya başlayabilirsin?

- id: degirmen
  name: değirmen
  words: [yel değirmeni, su değirmeni]
  weight: 2
  tone: neutral
  themes: [change, burden]
  essence: yaşananı öğütüp özünü çıkarma
  tradition: Değirmen tabirde rızık kapısıdır; atasözü onun taşıma suyla dönmediğini de ekler.
  inner: Zihin de değirmen gibi aynı konuyu çevirip durur. Bu dönüş bir şeyi inceltiyor mu, yalnız seni mi yoruyor, ona bak.
  question: Seni döndüren su kendi kaynağından mı geliyor?

- id: han
  name: han
  words: [kervansaray]
  weight: 1
  tone: neutral
  themes: [journey, peace]
  essence: yol üstünde kısa bir konaklama
  tradition: Âşık Veysel dünyaya iki kapılı han der; kervansarayda yolcu üç gün karşılıksız ağırlanırdı.
  inner: Bulunduğun durumun kalıcı olmadığını bilmek seni hem hüzünlendiriyor hem rahatlatıyor olabilir. Konaklamak da yolun hakkıdır.
  question: Geçici olduğunu bilsen neye daha az üzülürdün?

- id: baraj
  name: baraj
  words: [bent, su bendi]
  weight: 2
  tone: neutral
  themes: [control, burden]
  essence: set çekilmiş duygular
  tradition: Eskiler suyu bentlerle dizginlerdi; taşan coşku için de bendini aşmak sözü kullanılır.
  inner: Durgun bir yüzün ardında büyük bir birikim durabilir. Kapakları azar azar açmak, o gücü işe yarar kılar.
  question: İçinde tuttuğunun birazını nereye akıtabilirsin?

- id: maden-ocagi
  name: maden ocağı
  words: [maden, taş ocağı]
  weight: 2
  tone: neutral
  themes: [secret, burden]
  essence: derinden zahmetle çıkarılan değer
  tradition: Maden tabirde gizli cevherdir; madenciler ocağa inerken birbirini uğur ola diye selamlar.
  inner: Kendinde kolay ulaşılmayan bir şeyi arıyorsun sanki. Derine inen işlerde arada gün ışığına çıkmak şarttır.
  question: Hangi zor tecrübenden kıymetli bir şey çıkardın?

- id: copluk
  name: çöplük
  words: [hurdalık]
  weight: 2
  tone: dark
  themes: [cleansing, loss]
  essence: gözden çıkarılmış şeyler
  tradition: Tabirciler çöplüğü dünya malının sonuna benzetir, ona bakıp ibret almayı öğütlerdi.
  inner: İşi bitmiş şeyler zihninde hâlâ yer kaplıyor olabilir. Aralarında aceleyle değersiz saydığın bir hevesin de bulunabilir.
  question: Attıklarından hangisini geri almak isterdin?

- id: lagim
  name: lağım
  words: [kanalizasyon, rögar, logar, mazgal]
  weight: 2
  tone: dark
  themes: [cleansing, secret]
  essence: alttan alta akan rahatsızlık
  tradition: Tabirde pis su yolu, üstü örtülen sıkıntıya; açılıp akması ise ferahlamaya yorulur.
  inner: Yakıştıramadığın için konuşmadığın duyguların da bir çıkışa ihtiyacı var. Öfke ya da tiksinti duymak seni kötü biri yapmaz.
  question: Hangi rahatsızlığını görmezden geliyorsun?

- id: otopark
  name: otopark
  words: [park yeri, garaj]
  weight: 1
  tone: neutral
  themes: [search, peace]
  essence: duracak bir yer arayışı
  tradition: Eski tabirlerde yoktur; bineğin bağlandığı yer gibi, yola verilen ara diye düşünülür.
  inner: Bir hedefini şimdilik kenara çekmiş ya da durabileceğin bir boşluk arıyor olabilirsin. Beklemeye almak, bırakmak değildir.
  question: Hangi planını nerede bıraktığını hatırlıyor musun?

- id: stadyum
  name: stadyum
  words: [stat, tribün]
  weight: 1
  tone: neutral
  themes: [belonging, exposure]
  essence: tek ses olmanın coşkusu
  tradition: Eskinin er meydanı bugün stadyumdur; hüner de yenilgi de herkesin gözü önünde yaşanır.
  inner: Arkanda seni tutan bir kalabalık istiyor ya da her hareketinin izlendiğini hissediyor olabilirsin.
  question: Senin tribününde kimler oturuyor?

- id: hayvanat-bahcesi
  name: hayvanat bahçesi
  weight: 2
  tone: neutral
  themes: [confinement, control]
  essence: denetim altında tutulan içgüdüler
  tradition: Osmanlı sarayının aslanhanesi gibi, yaban gücün insan eliyle zapt edilmesini akla getirir.
  inner: Öfkeni, muzipliğini, iştahını ayrı bölmelerde uslu tutuyor olabilirsin. Hepsi senin ve hepsinin biraz alana ihtiyacı var.
  question: Hangi yanını fazla evcilleştirdin?

- id: sirk
  name: sirk
  words: [panayır]
  weight: 2
  tone: neutral
  themes: [joy, control]
  essence: aynı anda dönen pek çok gösteri
  tradition: Eski şenliklerde cambazlar ve hokkabazlar halkı eğlendirirdi; bir ipte iki cambazın oynamadığı söylenir.
  inner: Her şeyi düşürmeden çevirirken bir de gülümsemen bekleniyor olabilir. Curcunanın içinde neyin sahici olduğunu arıyorsun.
  question: Kimseyi eğlendirmek zorunda olmasan nasıl davranırdın?

- id: dugun-salonu
  name: düğün salonu
  words: [balo salonu, nikah salonu]
  weight: 2
  tone: neutral
  themes: [belonging, exposure]
  essence: herkesin önünde yaşanan dönüm noktası
  tradition: Köy meydanındaki düğünün şehirdeki yeridir; iki ailenin birbirini görüp tarttığı meclis bilinir.
  inner: En özel kararların bile ne çok seyircisi olur. Kalabalığın beklentisiyle kendi sevincini ayırmak iyi gelir.
  question: Yalnız kendin için kutlasan nasıl kutlardın?

- id: ogrenci-yurdu
  name: öğrenci yurdu
  words: [yatakhane, yurt odası, yurt]
  weight: 1
  tone: neutral
  themes: [belonging, change]
  essence: evden ilk uzaklaşmanın duygusu
  tradition: Eski medrese hücresinin yerini tutar; gurbetle ve ömürlük arkadaşlıklarla birlikte anılır.
  inner: Kendi düzenini başkalarının arasında kurmaya çalıştığın bir dönemde olabilirsin. Küçük de olsa sana ait bir köşe gerekiyor.
  question: Paylaştığın hayatın içinde yalnız senin olan ne?

- id: huzurevi
  name: huzurevi
  words: [bakımevi, darülaceze]
  weight: 2
  tone: neutral
  themes: [care, longing]
  essence: vefa ve unutulmama isteği
  tradition: Darülaceze kimsesizlere kapı olsun diye kurulmuştu; büyüklerin gönlünü almak bizde vefanın ölçüsüdür.
  inner: Bakmakla bakılmak üzerine düşünüyor olabilirsin. İşe yaramadığın günlerde de sevildiğini bilmek istemen çok insanca.
  question: Kimin hatırını sormak sana da iyi gelirdi?

- id: siginak
  name: sığınak
  words: [barınak, siper]
  weight: 2
  tone: neutral
  themes: [protection, threat]
  essence: ortalık yatışana dek korunma
  tradition: Ashab-ı Kehf'in mağarası gibi sığınılan yer, tabirde korkudan emin olmaya yorulur.
  inner: Dışarısı fazla geldiğinde içine çekilmen bir korunma yoludur. Arada kapıyı aralayıp havanın değişip değişmediğine bakabilirsin.
  question: Kendini güvende hissetmek için bugün neye ihtiyacın var?

- id: sinir-kapisi
  name: sınır kapısı
  words: [gümrük, hudut, pasaport kontrolü]
  weight: 2
  tone: neutral
  themes: [trial, change]
  essence: geçmek için verilen hesap
  tradition: Serhat türküleri sınırı ayrılıkla anar; eski derbentlerde de yolcuya kim olduğu, ne taşıdığı sorulurdu.
  inner: Yeni bir döneme geçerken insanın içinde bir görevli belirir, yeterli misin diye sorar. Bazı yüklerin öbür tarafa geçmesi gerekmez.
  question: İlerlemek için kimin iznini bekliyorsun?

- id: cit
  name: çit
  words: [tel örgü, dikenli tel, parmaklık]
  weight: 1
  tone: neutral
  themes: [protection, confinement]
  essence: ardı görünen bir sınır
  tradition: Köyde çit, komşuyla hakkın ayrıldığı çizgidir; sınır taşını oynatmak büyük vebal sayılır.
  inner: Nerede bittiğini ve başkasının nerede başladığını belirlemeye çalışıyor olabilirsin. İyi bir sınır, selamlaşmaya engel olmaz.
  question: Hangi sınırını kibarca hatırlatman gerekiyor?

- id: heykel
  name: heykel
  words: [anıt, abide, büst]
  weight: 2
  tone: neutral
  themes: [worth, confinement]
  essence: donup kalmış bir görüntü
  tradition: Tabirciler cansız sureti aldatıcı görünüşe yorar; efsanelerde de taş kesilen insanlar anlatılır.
  inner: Heykel, zihninde kusursuz ve kıpırtısız tuttuğun birini, belki de kendini anlatır. Canlı olan değişir, yorulur, yanılır.
  question: Kimi kaidesinden indirsen daha rahat severdin?

- id: anitkabir
  name: anıtkabir
  weight: 2
  tone: bright
  themes: [belonging, worth]
  essence: minnet ve emanete sahip çıkma
  tradition: Aslanlı Yol'dan yürüyüp Ata'nın huzuruna çıkmak, bizde saygı ve minnet ziyareti olarak yaşanır.
  inner: Senden önce verilmiş emeklere layık olma isteği duyuyor olabilirsin. İnandığın değerler sana omurga veriyor.
  question: Hangi değeri kendi hayatında yaşatmak istiyorsun?

- id: piramit
  name: piramit
  words: [mısır piramitleri]
  weight: 2
  tone: neutral
  themes: [secret, worth]
  essence: zamana direnen bir sır
  tradition: Eskiler onlara ehram der, hem insan emeğinin büyüklüğüne hem saltanatın geçiciliğine örnek gösterirdi.
  inner: Kalıcı bir şey bırakma isteğin ya da çok eskiden içine gömdüğün bir merak kendini hatırlatıyor olabilir.
  question: Taş taş üstüne koyarak neyi kuruyorsun?

- id: laboratuvar
  name: laboratuvar
  weight: 1
  tone: neutral
  themes: [search, control]
  essence: deneyerek anlama çabası
  tradition: Eskinin simyacısı potasında bakırı altına çevirmeye uğraşırdı; laboratuvar o merakın bugünkü odasıdır.
  inner: Bir duyguyu ya da ilişkiyi ince ince tahlil ediyor olabilirsin. Tutmayan deneme de sana bir şey öğretir.
  question: Sonucundan korkmadan neyi bir kez deneyebilirsin?

- id: atolye
  name: atölye
  words: [tamirhane, marangozhane]
  weight: 1
  tone: bright
  themes: [joy, cleansing]
  essence: elinle biçim verme isteği
  tradition: Usta ocağında çırak, zanaatla birlikte sabrı da öğrenir, sonunda beline peştamal kuşanırdı.
  inner: Bazı günler düşünmek değil, yapmak iyi gelir. Atölyede dağınıklık ayıp değildir; orada her şey yapım aşamasındadır.
  question: Ellerinle ne yapmayı özledin?

- id: mezbaha
  name: mezbaha
  words: [kesimhane]
  weight: 2
  tone: dark
  themes: [threat, loss]
  essence: merhametsiz bulduğun bir düzen
  tradition: Tabirciler kesim yerini katı yüreklilikle anar; gelenek, hayvana bıçağı göstermemeyi bile edepten sayar.
  inner: İnceliğe yer bırakmayan bir ortam ya da tanık olduğun bir haksızlık içine dokunmuş olabilir. Etkilenmen zayıflık değildir.
  question: Neye alışmayı reddediyorsun?

- id: cardak
  name: çardak
  words: [kameriye]
  weight: 1
  tone: bright
  themes: [peace, belonging]
  essence: gölgede paylaşılan vakit
  tradition: Asma çardağının altı, yaz günlerinde komşunun ağırlandığı ve sözün uzadığı yer bilinir.
  inner: Seni kapatmadan koruyan bir yakınlık arıyor olabilirsin; gölgesi olan ama rüzgârı da kesmeyen bir yakınlık.
  question: Kimin yanında susmak bile rahat?

- id: sera
  name: sera
  words: [limonluk]
  weight: 1
  tone: bright
  themes: [care, beginning]
  essence: korunarak büyüyen bir heves
  tradition: Eski konaklarda narin ağaçlar kışı limonlukta geçirir, havalar ısınınca bahçeye çıkarılırdı.
  inner: Henüz dış dünyaya hazır olmayan bir fikrini ya da duygunu kolluyor olabilirsin. Her şeyi hemen anlatman gerekmez.
  question: Neyin biraz daha korunmaya ihtiyacı var?

- id: bank
  name: bank
  words: [park bankı]
  weight: 1
  tone: neutral
  themes: [peace, longing]
  essence: yol kenarında kısa bir duruş
  tradition: Eski sokaklarda yük taşıyanlar soluklansın diye mola taşları dikilirdi; bank o inceliği sürdürür.
  inner: Hayatın geçişini bir süre kenardan izlemek istiyor olabilirsin. Yanındaki boş yer, bir sohbete de açık olduğunu söyler.
  question: Yanına kim otursa sevinirdin?

- id: tabela
  name: tabela
  words: [levha, yol tabelası, afiş]
  weight: 1
  tone: neutral
  themes: [search, voice]
  essence: aranan bir işaret
  tradition: Eski yollarda menzil taşları yolcuya yerini bildirirdi; tabirde yol işareti, öğüt veren kişiye benzetilir.
  inner: Birinin sana açıkça şuradan git demesini istiyor olabilirsin. İşaretler ancak varmak istediğin yeri bilince işe yarar.
  question: Bir işaret görsen üstünde ne yazmasını umardın?

- id: lunapark
  name: lunapark
  words: [çarpışan araba]
  weight: 2
  tone: bright
  themes: [joy, control]
  essence: güvenli bir heyecan
  tradition: Eski bayram yerlerinde dönme dolaplar kurulur, çocuklar harçlıklarını orada sevince çevirirdi.
  inner: İçindeki çocuk hem korkmak hem gülmek istiyor. İniş çıkışların bir oyun gibi de yaşanabildiğini hatırlatan bir yerdir burası.
  question: En son ne zaman sevinçten çığlık attın?

- id: bakkal
  name: bakkal
  weight: 1
  tone: bright
  themes: [belonging, longing]
  essence: küçük ve tanıdık bir alışveriş
  tradition: Veresiye defteri tutan mahalle bakkalı, bizde güvenin ve komşuluğun simgesidir.
  inner: Adınla tanındığın, hesabın küçük olduğu günleri özlüyor olabilirsin.
  question: Gündelik hayatında seni kim adınla karşılıyor?

- id: apartman
  name: apartman
  words: [apartman boşluğu]
  weight: 1
  tone: neutral
  themes: [belonging, exposure]
  essence: iç içe ama ayrı hayatlar
  tradition: Ev alma, komşu al derler; çok haneli yapı tabirde insanın çevresini anlatır.
  inner: Başkalarına bu kadar yakınken kendine ait bir alan korumaya çalışıyor olabilirsin.
  question: Yakınlıkla mahremiyet arasındaki çizgin nerede?

- id: kumes
  name: kümes
  words: [folluk]
  weight: 1
  tone: neutral
  themes: [protection, abundance]
  essence: gözetilen küçük geçim
  tradition: Kümes, köyde evin gündelik rızkıdır; kapısını akşamdan kapatmak tedbirin ölçüsü sayılır.
  inner: Emekle biriktirdiğin küçük şeyleri kollama ihtiyacı duyuyor olabilirsin.
  question: Her gün azar azar büyüttüğün şey ne?

- id: iskele
  name: iskele
  weight: 2
  tone: neutral
  themes: [journey, longing]
  essence: gitmekle kalmak arasındaki bekleyiş
  tradition: İskele, türkülerde hem uğurlamanın hem karşılamanın yeridir.
  inner: Ayağın hâlâ karada, gözün açıkta olabilir. Bir kararın kıyısında oyalanmak da yolculuğa dâhildir.
  question: Gönlün beklemekten mi yana, yola çıkmaktan mı?

- id: yazlik
  name: yazlık
  weight: 1
  tone: bright
  themes: [peace, longing]
  essence: sorumluluklara verilen mevsimlik ara
  tradition: Yazın göçülen ev, yayla geleneğinden beri ferahlığa ve nefes almaya yorulur.
  inner: Saatin önemini yitirdiği günlere ihtiyaç duyuyor olabilirsin.
  question: Bu haftaya küçük bir yaz günü sığdırsan ne yapardın?

- id: arsa
  name: arsa
  words: [arazi]
  weight: 2
  tone: neutral
  themes: [beginning, worth]
  essence: üstüne ne kurulacağı sana kalmış yer
  tradition: Boş toprak tabirde, sahibinin niyetine göre şekil alan imkân diye okunur.
  inner: Elinde henüz işlemediğin bir yetenek ya da zaman olabilir. Boş durması değersiz olduğunu göstermez.
  question: O boş yere ilk ne koymak isterdin?

- id: kantin
  name: kantin
  words: [yemekhane]
  weight: 1
  tone: neutral
  themes: [belonging]
  essence: molada aranan yer ve arkadaşlık
  tradition: Aynı kazandan yiyenler bizde yoldaş sayılır.
  inner: Bir grubun içinde kimin yanına oturacağını, nereye ait olduğunu yokluyor olabilirsin.
  question: Molalarını kiminle paylaşmak sana iyi geliyor?

- id: kres
  name: kreş
  words: [anaokulu]
  weight: 1
  tone: neutral
  themes: [care, beginning]
  essence: ilk ayrılık ve emanet etmek
  tradition: Çocuğu ilk kez okula vermek eskiden âmin alayıyla, dualarla kutlanırdı.
  inner: Üstüne titrediğin bir şeyi başkasına bırakmayı öğreniyor olabilirsin.
  question: Neyi emanet etmek sana zor geliyor?

- id: viraj
  name: viraj
  words: [dönemeç]
  weight: 1
  tone: neutral
  themes: [journey, control]
  essence: ardı görünmeyen dönüş
  tradition: Yol bilen kervana katılmaz derler; dönemeç ise en iyi bilenin bile yavaşladığı yerdir.
  inner: Sonrasını göremediğin bir değişime yaklaşırken hızını ayarlıyor olabilirsin.
  question: Nerede biraz yavaşlamak işini kolaylaştırır?

- id: sinir
  name: sınır
  words: [sınır çizgisi]
  weight: 2
  tone: neutral
  themes: [change, confinement]
  essence: buraya kadar denen çizgi
  tradition: Tarlanın sınır taşına dokunmak köyde en büyük ayıplardandır; sınır, hakkın başladığı yerdir.
  inner: Nereye kadar gidebileceğini ya da başkalarını nerede durduracağını yokluyor olabilirsin.
  question: Hangi çizgiyi aşmak, hangisini korumak istiyorsun?

- id: turnike
  name: turnike
  words: [gişe, bariyer]
  weight: 1
  tone: neutral
  themes: [trial, confinement]
  essence: geçmek için istenen izin
  tradition: Eski yollarda derbentçiye geçiş akçesi ödenirdi; her eşiğin bir bekçisi vardır.
  inner: İlerlemek için birinin onayına bağlı olduğunu hissediyor olabilirsin.
  question: Geçmek için gerçekten neye ihtiyacın var?

- id: kanal
  name: kanal
  words: [su kanalı, ark]
  weight: 1
  tone: neutral
  themes: [control, journey]
  essence: yatağı çizilmiş akış
  tradition: Su akar, yatağını bulur derler; ark ise insanın suya açtığı yataktır.
  inner: Duygularına yön vermeye çalışıyor olabilirsin.
  question: Gücünü en çok nereye akıtmak istersin?
