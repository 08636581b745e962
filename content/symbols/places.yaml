- id: yol
  name: yol
  words: [patika, otoban, otoyol, asfalt]
  weight: 2
  tone: neutral
  themes: [journey]
  essence: hayatının gidişatı
  tradition: Âşık Veysel ömrü uzun ince bir yola benzetir; tabirde de düz yol doğruluğa yorulur.
  inner: Nereden gelip nereye gittiğini tarttığın bir dönemde olabilirsin. Yol, varılacak yerden çok gidişin sana uyup uymadığını sorar.
  question: Yürüdüğün yolu bugün yeniden seçer miydin?
  scenes:
    - when: [ayrılmak, çatallanmak, ayrım, seçmek]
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
  essence: iki yaka arasındaki geçiş
  tradition: Köprü tabirde darlıktan selamete geçiştir; yaptırmak da eskiden en makbul hayırlardan sayılırdı.
  inner: İki dönemi, iki insanı ya da kendi içindeki iki isteği birbirine bağlamaya çalışıyor olabilirsin.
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
  words: [bostan, gül bahçesi]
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
  words: [hastahane, acil servis, klinik, sağlık ocağı, yoğun bakım, poliklinik]
  weight: 2
  tone: neutral
  themes: [care, cleansing]
  essence: bakılma ve toparlanma ihtiyacı
  tradition: Eskiler ona darüşşifa, yani şifa kapısı derdi; tabirde de derdin değil dermanın yeri sayılır.
  inner: Bu rüya sağlığın hakkında bir haber değildir. Daha çok, yükünü bir süre ehil ellere bırakma isteğini anlatır.
  question: İyiyim demeden önce bir an dursan ne cevap verirdin?
  scenes:
    - when: [beklemek, sıra, koridor]
      reading: Hastanede beklemek, elinden bir şey gelmeyen zamanların gerginliğini taşır. Belirsizliği biriyle yan yana beklemek daha kolaydır.
      themes: [control]
    - when: [ziyaret, refakat, refakatçi, götürmek]
      reading: Hastanede birine eşlik etmek, sevdiklerinin yükünü ne kadar üstlendiğini gösteriyor. Başında beklenmeyi sen de hak ediyorsun.
      themes: [care]
    - when: [çıkmak, taburcu, iyileşmek]
      reading: Hastaneden çıkmak, zor bir dönemin ardından yeniden kendi ayaklarına güvenme isteğidir. İlk günlerde kendine yumuşak davran.
      themes: [cleansing, beginning]
      tone: bright
    - when: [yatmak, kaldırılmak, yatırmak]
      reading: Hastanede yatmak, durmak için geçerli bir mazeret aradığını düşündürüyor. Oysa yorulmuş olman dinlenmek için yeterli sebep.
      themes: [burden, care]

- id: hapishane
  name: hapishane
  words: [cezaevi, hapis, zindan, mahpushane, koğuş, nezarethane]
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
  words: [pansiyon, otel odası, tatil köyü, motel]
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
  weight: 1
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
    - when: [gezmek, dolaşmak, bakmak]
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
  words: [apartman, rezidans]
  weight: 1
  tone: neutral
  themes: [belonging, worth]
  essence: kat kat kurulmuş bir hayat
  tradition: Sağlam yapı tabirde sağlam işe yorulur; eskiler binayı da insanı da temeline bakarak tartardı.
  inner: Yıllar içinde üst üste koyduğun kararları ve yan yana yaşadığın insanları bir bütün olarak görmeye çalışıyor olabilirsin.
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
  words: [kasaba, köy evi]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: kökler ve sade bir hayat
  tradition: Köy bizde sıla demektir; gitmesek de görmesek de bizim bildiğimiz yer olarak anılır.
  inner: Daha yavaş akan, herkesin birbirini adıyla bildiği bir hayata özlem duyuyor olabilirsin. Köy, sadeleşme isteğini taşır.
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
  words: [süpermarket, bakkal, reyon]
  weight: 1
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
    - when: [doldurmak, sepet, almak]
      reading: Dolan sepet, hazırlıklı olma ve sevdiklerini eksiksiz bırakma isteğini anlatıyor.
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
