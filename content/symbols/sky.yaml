- id: ay
  name: ay
  words: [dolunay, hilal, mehtap, ay ışığı, yarım ay, aydede]
  weight: 3
  tone: bright
  themes: [faith, change]
  essence: sezgi ve evre evre değişim
  tradition: Osman Gazi'nin rüyasında ay, Edebali'nin koynundan doğup onun göğsüne girer; tabirlerde ikbal sayılır.
  inner: Ay eksilirken de bütündür, yalnızca hepsi görünmez. Senin de içe çekilen ve parlayan günlerinin kendi sırası var.
  question: Şu sıralar büyüyen bir evrede misin, dinlenen bir evrede mi?
  scenes:
    - when: [kırmızı, kızıl, kanlı, kararmak, tutulmak]
      reading: Rengi değişen ay, tanıdık bir duygunun yabancı gelmeye başlamasını andırıyor. Hüküm vermeden önce gölgenin geçmesini bekle.
      themes: [secret]
      tone: dark
    - when: [düşmek, bölünmek, parçalanmak, yarılmak]
      reading: Yerinden oynayan ay, yol gösterici bildiğin bir şeyi sorguladığını düşündürüyor. Bu, kendi sezgine yer açabilir.
      themes: [change]
      tone: neutral
    - when: [parlak, parlamak, kocaman, büyük, aydınlatmak]
      reading: Geceyi dolduran ay, artık saklanamayacak kadar olgunlaşmış bir duyguyu anlatıyor. Ona açıkça bakabilirsin.
      themes: [secret]

- id: gunes
  name: güneş
  words: [gün ışığı, güneş ışığı, güneşli]
  weight: 3
  tone: bright
  themes: [joy, worth]
  essence: yaşama sevinci ve açıklık
  tradition: Yusuf'un rüyasında güneş anne babayla anılır; tabirciler onu hükümdara ve evin büyüğüne yorar.
  inner: Güneş, saklanmadan var olabildiğin hâlindir. Seni canlandıran insanlara ve işlere yüzünü dönmek istiyor olabilirsin.
  question: Ne yaparken yüzün kendiliğinden aydınlanıyor?
  scenes:
    - when: [kararmak, sönmek, kaybolmak, siyah]
      reading: Işığı kesilen güneş, neşenin üstüne düşen bir gölgeyi andırıyor. Görünmemesi, yerinde olmadığı anlamına gelmez.
      themes: [loss]
      tone: dark
    - when: [doğmak, yükselmek, açmak]
      reading: Yüzünü gösteren güneş, içinde tazelenen bir umudu anlatır. Yeniden denemek için gücün var gibi.
      themes: [beginning]
    - when: [batmak, alçalmak]
      reading: Batan güneş, bir dönemi güzellikle uğurlamaya benziyor. Bitirmek de başlamak kadar özen ister.
      themes: [change]
      tone: neutral
    - when: [yakmak, kavurmak, kızgın, kamaşmak]
      reading: Yakıcı güneş, fazla göz önünde olmanın yorgunluğunu düşündürüyor. Biraz gölge istemek hakkın.
      themes: [exposure]
      tone: neutral

- id: yildiz
  name: yıldız
  words: [kutup yıldızı, takımyıldız, çoban yıldızı]
  weight: 2
  tone: bright
  themes: [beginning, journey]
  essence: uzaktan yol gösteren umut
  tradition: Halk inanışında herkesin gökte bir yıldızı vardır; talihi açılana "yıldızı parladı" denir.
  inner: Uzak da olsa yönünü belirleyen bir dileğin var gibi. Yıldıza varılmaz belki, ama ona bakarak yol bulunur.
  question: Kararsız kaldığında hangi değerine bakıp yön buluyorsun?
  scenes:
    - when: [kaymak, düşmek, dilek]
      reading: Kayan yıldız, düşünmeye vakit bırakmadan dilek tutturur. Aklına ilk gelen şey, gönlünün önceliği olabilir.
      themes: [longing]
    - when: [sönmek, kaybolmak, kararmak]
      reading: Sönen yıldız, eski çekimini yitiren bir hayali andırıyor. Gözünü göğün başka bir köşesine çevirebilirsin.
      themes: [loss]
      tone: neutral
    - when: [saymak, toplamak, tutmak, dokunmak]
      reading: Yıldızlara uzanmak, hayallerini elle tutulur kılma isteğidir. İçlerinden birini seçmek başlamak için yeter.
      themes: [search]

- id: gokkusagi
  name: gökkuşağı
  words: [gök kuşağı, ebemkuşağı, alaimisema]
  weight: 2
  tone: bright
  themes: [beginning, joy]
  essence: sıkıntının ardından gelen ferahlık
  tradition: Anadolu'da ona ebemkuşağı denir; altından geçenin dileğine kavuştuğu, hatta bambaşka biri olduğu anlatılır.
  inner: Gökkuşağı için hem yağmur hem güneş gerekir. Hüzünle sevinci aynı anda taşıyabildiğin bir yerde olabilirsin.
  question: Zor bir günün sana bıraktığı güzel şey neydi?
  scenes:
    - when: [geçmek, koşmak, ulaşmak, dokunmak]
      reading: Gökkuşağına varmaya çalışmak, büyük bir değişim dileğini anlatıyor. O dilek seni şimdiden yola çıkarmış.
      themes: [change]
    - when: [solmak, kaybolmak, silinmek]
      reading: Silinen renkler, güzel bir anın bitmesinden duyduğun çekinceyi andırıyor. Onu görmüş olman sende kalır.
      themes: [longing]
      tone: neutral
    - when: [yağmur, fırtına, bulut]
      reading: Yağışın ardından beliren renkler, ağladıktan sonraki açıklığa benziyor. İçinde bir şey yatışmış olabilir.
      themes: [cleansing]

- id: kar
  name: kar
  words: [kar tanesi, kar yağışı, karlı]
  weight: 2
  tone: neutral
  themes: [peace, cleansing]
  essence: sessizlik ve üstü örtülen duygular
  tradition: Çiftçi "kar yılı, var yılı" der; tabirlerde mevsiminde yağan kar rahmet ve bereket sayılır.
  inner: Kar, sesleri kısar ve her şeyi bir süre bekletir. Senin de durup hiçbir şeye karar vermemeye ihtiyacın olabilir.
  question: Neyi bir süreliğine dinlenmeye bırakabilirsin?
  scenes:
    - when: [mahsur, batmak, üşümek, donmak, saplanmak]
      reading: Yolu kesen kar, çevrende hissettiğin bir soğukluğu ya da duraklamayı andırıyor. Önce ısınacak bir yer bul.
      themes: [confinement]
      tone: dark
    - when: [erimek, çözülmek]
      reading: Eriyen kar, içinde yumuşamaya başlayan bir kırgınlığı düşündürüyor. Altından çıkanlar biraz dağınık olabilir, olsun.
      themes: [change]
      tone: bright
    - when: [oynamak, kartopu, kaymak, yuvarlanmak]
      reading: Karda oynamak, üşümeyi unutturan çocuk sevincidir. Şartlar kusursuz olmadan da eğlenebilen bir yanın var.
      themes: [joy]
      tone: bright
    - when: [yağmak, lapa lapa, bembeyaz]
      reading: Ortalığı beyaza bürüyen kar, temiz bir sayfa isteğini anlatıyor. İlk izi nereye bırakacağını sen seçersin.
      themes: [cleansing]
      tone: bright

- id: yagmur
  name: yağmur
  words: [sağanak, yağmurlu, çisenti]
  weight: 2
  tone: bright
  themes: [cleansing, abundance]
  essence: rahmet ve içini dökme
  tradition: Anadolu'da yağmura rahmet denir; kuraklıkta köy halkı duaya çıkar, çocuklar kapı kapı dolaşır.
  inner: Biriken bir duygunun boşalıp yerini ferahlığa bırakmasını istiyor olabilirsin. Yağmur, yumuşamanın da bir güç olduğunu hatırlatır.
  question: İçini en son ne zaman rahatça döktün?
  scenes:
    - when: [şiddetli, bastırmak, fırtına, kaçmak, sığınmak]
      reading: Bastıran yağmur, üst üste gelen duyguları andırıyor. Dinene kadar bir saçak altında beklemek de çözümdür.
      themes: [burden]
      tone: neutral
    - when: [ıslanmak, yürümek, sırılsıklam, dans]
      reading: Yağmurun altında olmak, hissettiklerinden korunmayı bırakmaya benzer. Islanmak, çoğu zaman ıslanma korkusundan hafiftir.
      themes: [freedom, cleansing]
    - when: [pencere, izlemek, seyretmek, dinlemek]
      reading: Yağmuru kuru bir yerden izlemek, hüznüne kapılmadan onunla oturabildiğini düşündürüyor. Bunda bir huzur var.
      themes: [peace]

- id: bulut
  name: bulut
  words: [bulutlu]
  weight: 1
  tone: neutral
  themes: [change, peace]
  essence: gelip geçen ruh hâlleri
  tradition: Tabirciler bulutu, rahmet taşıdığı için bilge kişiye benzetir; alıngana da "buluttan nem kapar" denir.
  inner: Düşüncelerin bulut gibi biçim değiştirip duruyor olabilir. Hiçbiri göğün kendisi değil; gelirler ve geçerler.
  question: Bugün hangi düşüncenin geçip gitmesine izin verebilirsin?
  scenes:
    - when: [kara, siyah, gri, kapkara, koyu]
      reading: Kara bulut, henüz olmamış bir şeyin ağırlığını taşıdığını düşündürüyor. Her bulut yağmur bırakmaz.
      themes: [threat]
      tone: dark
    - when: [dağılmak, açılmak, aralanmak]
      reading: Aralanan bulutlar, kafanda netleşmeye başlayan bir konuyu anlatıyor. İlk açıklığı fark etmek bile rahatlatır.
      themes: [cleansing]
      tone: bright
    - when: [beyaz, pamuk, pembe, uçmak]
      reading: Yumuşacık bulutlar, hayal kurmaya duyduğun ihtiyacı hatırlatıyor. Ayağının ara sıra yerden kesilmesi iyidir.
      themes: [freedom]
      tone: bright

- id: karanlik
  name: karanlık
  words: [zifiri, kapkaranlık, zifiri karanlık]
  weight: 2
  tone: dark
  themes: [search, threat]
  essence: önünü görememe ve belirsizlik
  tradition: Efsanede ölümsüzlük suyu karanlıklar ülkesinde saklıdır; tabirciler ise karanlığı yolunu şaşırmaya yorar.
  inner: Bir konuda yeterince şey bilmeden ilerlemek zorunda kalmış olabilirsin. Zihin, göremediği boşluğu çoğu kez korkuyla doldurur.
  question: Neyi bilsen için biraz rahatlardı?
  scenes:
    - when: [ışık, aydınlanmak, mum, fener]
      reading: Karanlıktaki ışık küçük de olsa yön verir. Sana umut veren o tek şeyi gözden kaçırma.
      themes: [beginning]
      tone: bright
    - when: [yürümek, aramak, ilerlemek, koşmak]
      reading: Karanlıkta ilerlemek, emin olmadan da adım atabildiğini gösteriyor. El yordamı da bir yol bulma biçimidir.
      themes: [search]
      tone: neutral
    - when: [yalnız, korkmak, kalmak]
      reading: Karanlıkta kalmak, yanında bir ses duyma ihtiyacını anlatıyor. Güvendiğin birine nasıl olduğunu söyleyebilirsin.
      themes: [threat]

- id: simsek
  name: şimşek
  weight: 2
  tone: neutral
  themes: [secret, change]
  essence: bir anda gelen kavrayış
  tradition: Eski tabirlerde şimşek hem korku hem umuttur, çünkü ardından rahmet de gelir fırtına da.
  inner: Bir anlığına her şeyi apaçık gösteren bir fark ediş yaşamış olabilirsin. Işık geçse de gördüğün aklında kalır.
  question: Son zamanlarda kafanda hangi şimşek çaktı?

- id: firtina
  name: fırtına
  words: [kasırga, tayfun, bora]
  weight: 3
  tone: dark
  themes: [conflict, control]
  essence: içte kopan çalkantı
  tradition: Denizciler fırtınaları takvime adıyla yazmıştır; tabirlerde fırtına, gelip geçen kargaşaya yorulur.
  inner: Dışarıya belli etmediğin bir çalkantı rüyanda esip gürlüyor olabilir. Böyle havada yol almak değil, sağlam durmak yeter.
  question: Ortalık karıştığında senin limanın neresi?
  scenes:
    - when: [dinmek, durmak, geçmek, bitmek]
      reading: Dinen fırtına, zor bir duygunun içinden geçebildiğini anlatıyor. Dağılanları toplamadan önce biraz soluklan.
      themes: [peace]
      tone: bright
    - when: [sığınmak, saklanmak, kaçmak]
      reading: Fırtınada kuytu aramak sağduyudur. Her tartışmanın ortasında durmak zorunda olmadığını biliyorsun.
      themes: [protection]
      tone: neutral
    - when: [yaklaşmak, kopmak, yakalanmak]
      reading: Bastıran fırtına, havada sezdiğin bir gerginliği andırıyor. Beklemek bazen konuşmaktan daha çok yorar.
      themes: [threat]
