- id: dis
  name: diş
  words: [diş eti]
  weight: 3
  tone: neutral
  themes: [control, belonging]
  essence: tutunma gücü ve yakın çevren
  tradition: Tabir kitaplarında ağız bir ev, dişler de o evin halkıdır; her biri bir yakına benzetilir.
  inner: Dişler hem gülüşünü hem direncini taşır. Bir konuda ne kadar sağlam durduğunu yokluyor, belki epeydir dişini sıkıyorsun.
  question: Hangi konuda dişini sıkıp duruyorsun?
  scenes:
    - when: [çürük, çürümek, ağrımak, kararmak, sararmak, sızlamak]
      reading: Bakım isteyen diş, küçükken geçiştirilmiş bir meseleye benziyor. Dışarıdan görünmese de içten içe dikkatini çekiyor.
      themes: [burden, secret]
      tone: dark
    - when: [kırılmak, kırık, sallanmak, çatlamak]
      reading: Sağlam bildiğin bir dayanak seni tereddüde düşürmüş gibi. Her sert lokmayı tek başına çiğnemek zorunda değilsin.
      themes: [control, loss]
      tone: dark
    - when: [çekmek, çektirmek, çekilmek, sökmek]
      reading: Diş çekmek, canını yakan bir şeyden ayrılma kararını andırır. Yeri bir süre boş kalsa da sızısı diner.
      themes: [cleansing, loss]
      tone: neutral
    - when: [beyaz, bembeyaz, fırçalamak, parlamak, altın]
      reading: Parlayan dişler, kendini çekinmeden gösterme isteğini anlatıyor. Sözüne de gülüşüne de özen gösteriyorsun.
      themes: [worth]
      tone: bright

- id: dis-dokulmesi
  name: diş dökülmesi
  words: [diş dökülmek, diş düşmek, diş düşmesi, dişsiz, diş dökmek, diş elime gelmek, diş elimde kalmak, diş ufalanmak, diş kopmak, diş yerinden çıkmak]
  weight: 3
  tone: dark
  themes: [control, loss]
  essence: elden kayan denetim ve değişim kaygısı
  tradition: Halk arasında yakınlar için duyulan endişeyle anılır; düşen süt dişi ise yenisi sağlam çıksın diye dama atılır.
  inner: Dünyanın her yerinde görülen bu rüya kötü haber taşımaz. Çoğunlukla bir şeyleri yerinde tutmaya çalışmaktan yorulduğun günlerde gelir.
  question: Son günlerde neyi elinde tutmak için fazla çabalıyorsun?
  scenes:
    - when: [kan, kanamak, kanlı, acımak, ağrı]
      reading: Acıtarak düşen diş, bir değişikliğin sana göründüğünden daha çok dokunduğunu anlatıyor. Etkilendiğini kabul etmek zayıflık değil.
      themes: [loss, change]
      tone: dark
    - when: [avuç, el, toplamak, tükürmek]
      reading: Dökülen dişleri elinde bulmak, dağılanı toparlama telaşını gösterir. Her parçayı hemen yerine koyman gerekmiyor.
      themes: [control, burden]
      tone: dark
    - when: [ön, ayna, utanmak, herkes, saklamak]
      reading: Gülüşündeki boşluk, başkalarının gözünde eksik görünme kaygına dokunuyor. Kendine onlardan daha sert bakıyor olabilirsin.
      themes: [exposure, worth]
      tone: dark
    - when: [hepsi, bütün, tüm, ufalanmak]
      reading: Dişlerin birden gitmesi, çok şeyin üst üste geldiği duygusunu taşır. Meseleleri birer birer ele almak nefes aldırır.
      themes: [control, change]
      tone: dark

- id: el
  name: el
  words: [avuç, avuç içi]
  weight: 1
  tone: neutral
  themes: [control, care]
  essence: yapabilme, verme ve alma gücü
  tradition: Bir elin nesi var, iki elin sesi var denir; tabirde el, insanın emeği ve yardımcısıdır.
  inner: Eller, hayata nasıl dokunduğunu anlatır. Neyin elinden geldiğini, neyin elinde olmadığını ayırmaya çalışıyorsun.
  question: Bugün gerçekten senin elinde olan ne?
  scenes:
    - when: [kesilmek, kanamak, yanmak, kırılmak, yara, kopmak]
      reading: İncinen el, çok verip az dinlendiğini düşündürüyor. Her işe uzanan ellerin de özen görmeyi hak ediyor.
      themes: [burden, care]
      tone: dark
    - when: [öpmek]
      reading: El öpmek saygının ve gönül almanın dilidir. Bir büyüğün rızası ya da emeğine hürmet, içinde yer tutuyor.
      themes: [belonging, worth]
      tone: bright
    - when: [yıkamak, kirli, temizlemek]
      reading: Ellerini arıtma isteği, bir meseleyle ilişiğini kesmek istediğini anlatıyor. Üstüne bulaşan her şey sana ait değil.
      themes: [cleansing]
      tone: neutral
    - when: [tutuşmak, uzatmak, tutmak]
      reading: Uzanan ya da tutulan el, bağ kurma ihtiyacını gösterir. Bazen çözümden önce birinin orada olduğunu hissetmek gerekir.
      themes: [love, protection]
      tone: bright

- id: agiz
  name: ağız
  words: [damak]
  weight: 1
  tone: neutral
  themes: [voice]
  essence: söylenenler ve içeride tutulanlar
  tradition: Tabirciler ağzı insanın kapısı sayar; rızık oradan girer, söz oradan çıkar.
  inner: Neyi dile getirip neyi yuttuğunla ilgili bir hesap var içinde. Ağzının tadı da buna bağlı olabilir.
  question: Dilinin ucuna gelip geri dönen söz ne?
  scenes:
    - when: [kıl, saç, ip, sakız, cam]
      reading: Ağızdan bir türlü temizlenmeyen şey, uzadıkça uzayan bir sözü andırır. İçinde birikeni azar azar çıkarmak istiyorsun.
      themes: [voice, cleansing]
      tone: dark
    - when: [kapatmak, açamamak, dikilmek, bantlamak, kilitlenmek]
      reading: Açılmayan ağız, konuşursan bir şeylerin bozulmasından çekindiğini düşündürüyor. Sözünü önce kâğıda söyleyebilirsin.
      themes: [voice, confinement]
      tone: dark
    - when: [kan, kanamak, yara, yanmak]
      reading: Ağızdaki acı, söylenmiş ya da yutulmuş bir sözün seni incittiğini anlatıyor olabilir.
      themes: [voice, conflict]
      tone: dark

- id: ayak
  name: ayak
  words: [ayak bileği, yalınayak, yalın ayak, çıplak ayak, ayaklarım çıplak, topuk, ayakları çıplak]
  weight: 1
  tone: neutral
  themes: [journey, protection]
  essence: duruşun ve seni taşıyan güç
  tradition: Tabirlerde ayak, insanın dayanağı ve gidişatıdır; uğurlu kişiye de ayağı uğurlu denir.
  inner: Kendi ayakların üzerinde durmakla ilgili bir şeyi yokluyorsun. Seni taşıyan şeyler çoğu zaman en az fark ettiklerindir.
  question: Ayaklarını kendi hâline bıraksan seni nereye götürürdü?
  scenes:
    - when: [çıplak, yalın, yalınayak, ayakkabısız]
      reading: Yalın ayak olmak, hayata arada hiçbir koruma olmadan bastığını anlatır. Hem hassassın hem de zemini iyi hissediyorsun.
      themes: [exposure, freedom]
      tone: neutral
    - when: [yara, batmak, kanamak, kırılmak, şişmek, kesilmek]
      reading: Acıyan ayak, ilerlerken görmezden geldiğin bir zorluğu hatırlatıyor. Yavaşlamak yoldan dönmek demek değil.
      themes: [burden, journey]
      tone: dark
    - when: [yıkamak, yıkanmak]
      reading: Ayak yıkamak, uzun bir yolun tozunu üstünden atmaktır. Geride kalan günlerin yorgunluğunu bırakmak istiyorsun.
      themes: [cleansing]
      tone: bright

- id: burun
  name: burun
  weight: 1
  tone: neutral
  themes: [faith, worth]
  essence: sezgi ve gurur
  tradition: Dilimizde burun hem gururun hem hasretin yeridir; kimi burnundan kıl aldırmaz, kiminin sevdiği burnunda tüter.
  inner: Bir şeyin kokusunu, daha kimse söylemeden almış olabilirsin. Sezginle gururun aynı konuda farklı şeyler fısıldayabilir.
  question: Kanıtın olmadan sezdiğin ne var?
  scenes:
    - when: [kanamak, kan]
      reading: Burnun kanaması, içeride biriken bir baskının kendine yol bulmasına benzer. Belli etmediğin yorgunluk görünmek istiyor.
      themes: [burden, cleansing]
      tone: neutral
    - when: [büyümek, büyük, estetik, kırılmak, ameliyat]
      reading: Burnun biçimiyle uğraşmak, dışarıdan nasıl göründüğünü fazla düşündüğünü anlatıyor. Yüzün, tek bir ayrıntıdan çok daha fazlası.
      themes: [exposure, worth]
      tone: neutral
    - when: [tıkanmak, tıkalı, akmak]
      reading: Rahat nefes vermeyen burun, havası sana ağır gelen bir ortamı düşündürüyor. Biraz açıklık arıyorsun.
      themes: [confinement]
      tone: dark

- id: goz
  name: göz
  words: [göz bebeği]
  weight: 1
  tone: neutral
  themes: [secret, faith]
  essence: fark etmek ve fark edilmek
  tradition: Tabirlerde göz basirettir, insanın en kıymetlisidir; sevilene bu yüzden gözümün nuru denir.
  inner: Bir şeyi olduğu gibi görmeye hazırlanıyor olabilirsin. Bakışını nereye çevirdiğin, içinde neyin büyüdüğünü de belirler.
  question: Görüp de görmezden geldiğin ne var?
  scenes:
    - when: [açamamak, görememek, bulanık, kör]
      reading: Net görememek, bir konuda elindeki bilginin yetmediğini anlatıyor. Sis dağılmadan karar vermemek de bir seçimdir.
      themes: [search, control]
      tone: dark
    - when: [kırmızı, kanamak, şişmek, kan, morarmak]
      reading: Yorgun ya da yaralı göz, tanık olduklarının sana ağır geldiğini düşündürüyor. Bakışını dinlendirecek bir şeye ihtiyacın var.
      themes: [burden]
      tone: dark
    - when: [mavi, yeşil, ela, parlamak, güzel]
      reading: Aklında kalan o gözler, derinden anlaşılma isteğine dokunuyor. Söze gerek bırakmayan bir yakınlık arıyorsun.
      themes: [love, secret]
      tone: bright

- id: kulak
  name: kulak
  weight: 1
  tone: neutral
  themes: [voice]
  essence: duymak ve kulak vermek
  tradition: Kulak haberin kapısıdır; çınlayınca biri andı denir, iyi öğüt de ona küpe edilir.
  inner: Duyduğun bir söz içinde yankılanmayı sürdürüyor gibi. Başkalarını dinlerken kendi iç sesine sıra gelmemiş olabilir.
  question: Hangi söz hâlâ kulağında?
  scenes:
    - when: [fısıldamak, çınlamak]
      reading: Kulağına gelen ses, gündüzün gürültüsünde kaçırdığın bir sezgiyi andırıyor. Alçak sesle söylenen de önemli olabilir.
      themes: [secret, voice]
      tone: neutral
    - when: [tıkanmak, kapatmak, duymamak, tıkamak]
      reading: Kapanan kulak, artık daha fazlasını duymak istemediğini anlatıyor. Sessizlik de bir ihtiyaçtır.
      themes: [protection, voice]
      tone: neutral
    - when: [kanamak, böcek, kir, akmak, ağrımak]
      reading: Kulağındaki rahatsızlık, içine işlemiş tatsız bir sözü düşündürüyor. Her duyduğunu saklamak zorunda değilsin.
      themes: [voice, cleansing]
      tone: dark

- id: yuz
  name: yüz
  words: [surat, çehre, sima]
  weight: 1
  tone: neutral
  themes: [worth, exposure]
  essence: dünyaya gösterdiğin hâlin
  tradition: Yüz, tabirde itibarın aynasıdır; yüzü ak olmak da yüzü gülmek de oradan okunur.
  inner: Dışarıya gösterdiğin ifadeyle içeride hissettiğin arasındaki farkı yokluyorsun. Tanınmak, olduğun gibi görülmek istiyorsun.
  question: Kimse bakmıyorken yüzün ne anlatıyor?
  scenes:
    - when: [görememek, görünmemek, bulanık, seçememek, hatırlamamak, yüzü yok, yüzü olmamak]
      reading: Seçilemeyen yüz, kişiden çok bir duygunun öne çıktığını gösterir. Kim olduğundan önce sana ne hissettirdiğine bak.
      themes: [secret]
      tone: neutral
    - when: [yara, leke, sivilce, yanmak, şişmek, morarmak]
      reading: Yüzdeki iz, saklamak istediğin bir kırgınlığın belli olmasından çekindiğini düşündürüyor. İncinmiş olmak ayıp değil.
      themes: [exposure]
      tone: dark
    - when: [değişmek, yaşlanmak, dönüşmek, başkası]
      reading: Değişen yüz, tanıdığını sandığın birinde ya da kendinde yeni bir taraf fark ettiğini anlatıyor.
      themes: [change, trust]
      tone: neutral
    - when: [yıkamak, parlamak, nurlu, aydınlık]
      reading: Aydınlanan yüz, içi rahat bir insanın hâlidir. Bir meseleden yüzünün akıyla çıkma isteğin görünüyor.
      themes: [cleansing, worth]
      tone: bright

- id: sac
  name: saç
  words: [zülüf, perçem, kâkül]
  weight: 2
  tone: neutral
  themes: [worth]
  essence: kendini taşıyışın ve canlılığın
  tradition: Türkülerde sırma saç güzelliğin nişanıdır; tabirciler gür saçı itibara, dağınığını gönül karışıklığına yorar.
  inner: Saç, kendini nasıl gördüğünü ele verir. Yılların emeğini de değişme hevesini de tellerinde taşır.
  question: Kendini en çok ne zaman kendin gibi hissediyorsun?
  scenes:
    - when: [beyazlamak, ağarmak, beyaz, ak, bembeyaz]
      reading: Ak saç, yaşadıklarının sana kattığı olgunluğu gösterir. Zamanın geçişiyle kendi usulünce tanışıyorsun.
      themes: [change, worth]
      tone: neutral
    - when: [boyamak, boyatmak, sarı, kızıl, renk]
      reading: Saçın renginin değişmesi, başka bir hâlini deneme hevesini anlatıyor. Hep bilindiğin gibi kalmak zorunda değilsin.
      themes: [change]
      tone: bright
    - when: [uzun, uzamak, gür, upuzun, parlak]
      reading: Uzun, gür saç, sabırla biriktirdiğin bir gücü düşündürüyor. Kendini beğenmeye izin veren yanın canlanmış.
      themes: [worth, abundance]
      tone: bright
    - when: [taramak, örmek, dolaşmak, toplamak]
      reading: Saçı düzene sokmak, karışmış düşünceleri tel tel ayırmaya benzer. Çekiştirmeden, uçlardan başlamak işe yarar.
      themes: [cleansing, control]
      tone: neutral

- id: sac-dokulmesi
  name: saç dökülmesi
  words: [saç dökülmek, saç kopmak, kel, kellik, dazlak, saç elime gelmek, saç elimde kalmak, saç tutam gelmek]
  weight: 3
  tone: dark
  themes: [worth, loss]
  essence: yıpranma ve gözden düşme kaygısı
  tradition: Çok emek verene saçını süpürge etti denir; tabirciler dökülen saçı kimi zaman tasaya, kimi zaman yükün hafiflemesine yorar.
  inner: Gücünün azar azar eksildiğini hissettiğin bir dönemden geçiyor olabilirsin. Rüya bedenini değil, yıpranan özgüvenini anlatır.
  question: Seni azar azar tüketen ne, tazeleyen ne?
  scenes:
    - when: [tutam, avuç, el, taramak]
      reading: Elde kalan saçlar, uğraştıkça çoğalan bir kaygıya benziyor. Bazı şeyler kurcalanmayınca daha çabuk toparlanır.
      themes: [control]
      tone: dark
    - when: [ayna, utanmak, saklamak, herkes]
      reading: Dökülen saçın görünmesinden çekinmek, yorgunluğunun fark edilmesini istemediğini düşündürüyor. Her gün güçlü görünmek zorunda değilsin.
      themes: [exposure]
      tone: dark
    - when: [çıkmak, uzamak, yeniden]
      reading: Dökülenin yerine geleni görmek, kendini yenileme gücüne güvendiğini gösteriyor. Kökün yerinde duruyor.
      themes: [beginning]
      tone: bright

- id: sac-kesmek
  name: saç kesmek
  words: [saç kestirmek, saç kesilmek, saç kesimi, saç kazıtmak, saç kesilmesi]
  weight: 3
  tone: neutral
  themes: [change, cleansing]
  essence: eski hâlinden ayrılma kararı
  tradition: Eski Türklerde saç kesmek yas işaretiydi; bugün ise yeni bir sayfa açanın ilk işi sayılır.
  inner: Uzun süredir taşıdığın bir şeyle arana çizgi çekiyorsun. Hafiflemenin yanında küçük bir burukluk olması çok doğal.
  question: Artık sana ait gelmeyen neyi taşıyorsun?
  scenes:
    - when: [zorla, izinsiz, habersiz, istememek]
      reading: Sana sorulmadan kesilen saç, seninle ilgili kararların başkalarınca verilmesine duyduğun itirazı gösteriyor.
      themes: [control, conflict]
      tone: dark
    - when: [pişman, ağlamak, üzülmek, kötü, yamuk]
      reading: Kesimden sonraki pişmanlık, geri dönüşü olmayan adımlardan çekindiğini anlatır. Oysa saç gibi pek çok şey yeniden uzar.
      themes: [loss, change]
      tone: dark
    - when: [beğenmek, güzel, yakışmak, sevinmek, mutlu]
      reading: Yeni hâlini sevmen, değişime içten içe hazır olduğunu gösteriyor. Bıraktığın şey seni eksiltmemiş, ortaya çıkarmış.
      themes: [change, freedom]
      tone: bright

- id: kan
  name: kan
  words: [kanamak, kanama, kanlı]
  weight: 3
  tone: dark
  themes: [loss, belonging]
  essence: can gücü ve derinden hissedilen şey
  tradition: Halk arasında kan rüyayı bozar denir; kan görülen düş bu yüzden kötüye yorulmaz.
  inner: Kan, sana gerçekten dokunan bir şeyin işaretidir. Gücünü nereye akıttığını ve karşılığında ne kaldığını sorgulatır.
  question: Canından can kattığın şey seni de besliyor mu?
  scenes:
    - when: [durmamak, akmak, fışkırmak, kaybetmek]
      reading: Akıp giden kan, bir işin ya da ilişkinin senden sürekli güç çektiğini düşündürüyor. Birazını da kendine saklayabilirsin.
      themes: [burden, loss]
      tone: dark
    - when: [bulaşmak, leke, silmek, temizlemek, yıkamak]
      reading: Kan izi, bitmiş bir olayın sende bıraktığı duyguyu anlatır. Üstüne aldığın suçun hepsi sana ait olmayabilir.
      themes: [cleansing, secret]
      tone: dark
    - when: [vermek, bağışlamak, aldırmak]
      reading: Kan vermek, kendinden bir parçayı başkası için ayırmaktır. Cömertliğin sürsün diye senin de dolman gerekir.
      themes: [care]
      tone: neutral

- id: ciplaklik
  name: çıplaklık
  words: [çıplak, çırılçıplak, üryan, anadan doğma, yarı çıplak]
  weight: 3
  tone: dark
  themes: [exposure, freedom]
  essence: örtüsüz ve savunmasız görünmek
  tradition: Tabirlerde çıplaklık sırrın açılmasıdır; tasavvufta ise üryan olmak, dünya yükünden soyunmak demektir.
  inner: Rollerin ve unvanların olmadan nasıl karşılanacağını merak ediyorsun. Olduğun gibi görünmek hem ürkütür hem hafifletir.
  question: Kimin yanında hiçbir şey saklaman gerekmiyor?
  scenes:
    - when: [utanmak, örtmek, saklanmak, kapatmak, örtünmek]
      reading: Örtünme telaşı, özel bir şeyin sen hazır olmadan bilinmesinden çekindiğini anlatır. Neyi ne zaman açacağın sana kalmış.
      themes: [exposure]
      tone: dark
    - when: [rahat, umursamamak, utanmamak, özgür]
      reading: Çıplakken rahat olmak, kendinle barışmaya başladığını gösteriyor. Saklanmaya harcadığın güç sana geri dönüyor.
      themes: [freedom, worth]
      tone: bright
    - when: [sokak, okul, kalabalık, herkes]
      reading: Herkesin içinde örtüsüz kalmak, hazırlıksız yakalanma korkusunun en eski resmidir. Kusur sandığını çoğu kişi fark etmez bile.
      themes: [exposure, trial]
      tone: dark

- id: kalp
  name: kalp
  words: [yürek]
  weight: 1
  tone: neutral
  themes: [love, faith]
  essence: duyguların ve vicdanın merkezi
  tradition: Kalpten kalbe yol vardır denir; tabirciler kalbi beden ülkesinin sultanı sayar.
  inner: Aklınla çözmeye çalıştığın bir konuda gönlünün de söyleyecekleri var. Seni heyecanlandıran ya da sızlatan şey önemini belli ediyor.
  question: Yalnızca kalbine sorsan ne cevap verirdi?

- id: tirnak
  name: tırnak
  weight: 2
  tone: neutral
  themes: [protection, control]
  essence: tutunma ve kendini savunma gücü
  tradition: Dişiyle tırnağıyla kazanmak deyimi emeği anlatır; tabirde tırnak, insanın kudreti ve savunmasıdır.
  inner: Küçük ama inatçı bir gücün var. Emekle edindiğin bir şeyi korumaya ya da ona tutunmaya çalışıyorsun.
  question: Neye tırnaklarınla tutunuyorsun?
  scenes:
    - when: [kırılmak, kopmak, düşmek, sökülmek]
      reading: Kırılan tırnak, fazla zorladığın bir yerde direncinin inceldiğini anlatıyor. Biraz gevşemek tutunduğunu kaybettirmez.
      themes: [control, burden]
      tone: dark
    - when: [kesmek, törpülemek, oje, boyamak]
      reading: Tırnaklara bakmak, küçük fazlalıklardan kurtulup kendine çekidüzen verme isteğidir. Ufak bir özen bile içini toparlar.
      themes: [cleansing, worth]
      tone: bright
    - when: [uzun, uzamak, sivri]
      reading: Uzayan tırnaklar, kendini savunmaya hazır beklediğini düşündürüyor. Her yaklaşan el incitmek için gelmez.
      themes: [protection, conflict]
      tone: neutral

- id: beyin
  name: beyin
  weight: 2
  tone: neutral
  themes: [control, burden]
  essence: durmadan çalışan akıl
  tradition: Eski tabirciler beyni, insanın sakladığı birikime benzetir; halk ise akıl akıldan üstündür der.
  inner: Bir meseleyi yalnızca düşünerek çözmeye çalışıyor olabilirsin. Zihnin, mesaisinin hiç bitmediğini kendi diliyle anlatıyor.
  question: Düşünmeyi bıraksan ne hissederdin?

- id: dil
  name: dil
  weight: 2
  tone: neutral
  themes: [voice]
  essence: sözün tatlısı ve acısı
  tradition: Dilin kemiği yok denir; tatlısı yılanı deliğinden çıkarır, tabirde de insanın tercümanıdır.
  inner: Söylediğin ya da söyleyemediğin bir şey hâlâ içinde dönüyor. Doğru söz kadar doğru tonu da arıyorsun.
  question: Aynı şeyi daha yumuşak nasıl söylerdin?

- id: kemik
  name: kemik
  words: [kaburga, kemik iliği]
  weight: 2
  tone: neutral
  themes: [protection, secret]
  essence: en altta duran sağlam yapı
  tradition: Tabirlerde kemik, insanı ayakta tutan varlıktır; sabrın sonuna gelince de bıçak kemiğe dayandı denir.
  inner: Bir meselenin süsünü geçip özüne inmişsin. Her şey değişse de sende değişmeden kalan bir şey var.
  question: Asla ödün vermediğin şey ne?

- id: parmak
  name: parmak
  words: [başparmak, serçe parmak, işaret parmağı]
  weight: 1
  tone: neutral
  themes: [belonging, control]
  essence: ince işler ve yakın bağlar
  tradition: Beş parmak bir olmaz denir; tabirciler parmakları kardeşlere, evlatlara ya da beş vakte benzetir.
  inner: Küçük görünen bir ayrıntı bütün dikkatini çekiyor olabilir. Yakınlarının her birine ayrı bir özen gerektiğini biliyorsun.
  question: Hangi küçük şey sandığından daha önemli?

- id: bas
  name: baş
  words: [kafa, kelle]
  weight: 1
  tone: neutral
  themes: [control, worth]
  essence: aklın ve onurun yeri
  tradition: Tabirlerde baş, evin ya da işin reisidir; onurlu yaşayana başı dik denir.
  inner: Çok şeyi aynı anda aklında tutuyorsun. Başını yaslayacak bir yer bulmak, çözüm bulmak kadar iyi gelebilir.
  question: Kafandan hangi işi bugünlük çıkarabilirsin?

- id: dudak
  name: dudak
  weight: 1
  tone: neutral
  themes: [love, voice]
  essence: sözle yakınlığın eşiği
  tradition: Divan şiirinde dudak goncaya benzer; açılırsa sır dökülür, kapalı kalırsa merak artar.
  inner: Söylemekle susmak arasındaki o ince çizgide duruyorsun. Şefkat görme ya da gösterme isteğin de dile yakın.
  question: Hangi güzel sözü içinde bekletiyorsun?

- id: kas
  name: kaş
  weight: 1
  tone: neutral
  themes: [voice, worth]
  essence: sözsüz anlatılan duygu
  tradition: Şairler kaşı yaya ve hilale benzetir; halk ise kaş yaparken göz çıkarmaktan sakındırır.
  inner: İnsanların yüzündeki en küçük değişikliği okumaya alışmış olabilirsin. Her çatılan kaşın sebebi sen değilsin.
  question: Sormak yerine tahmin ettiğin ne var?

- id: kirpik
  name: kirpik
  weight: 1
  tone: bright
  themes: [love, protection]
  essence: narin bir korunma
  tradition: Türkülerde kirpik oktur; yanağa düşen kirpikle dilek tutmak da sevilen bir oyundur.
  inner: En hassas yerini incecik bir perdeyle koruyorsun. Küçük, kimseye söylenmemiş bir dileğin de olabilir.
  question: Şimdi bir dilek tutsan ne olurdu?

- id: alin-yuz
  name: alın
  words: [alın yazısı]
  weight: 1
  tone: neutral
  themes: [worth, faith]
  essence: onur ve yazgı
  tradition: Kaderin alna yazıldığı söylenir; utanacak şeyi olmayanın da alnı açık, yüzü aktır.
  inner: Hayatında neyin yazgı, neyin seçim olduğunu tartıyorsun. Yaptıklarının arkasında rahatça durabilmek senin için önemli.
  question: Kader deyip geçtiğin neyi değiştirebilirsin?

- id: yanak
  name: yanak
  words: [gamze]
  weight: 1
  tone: bright
  themes: [love, exposure]
  essence: yüze vuran duygu
  tradition: Türkülerde al yanak sağlığın ve utangaçlığın rengidir; gamze ise güzelliğin nişanı sayılır.
  inner: Saklamaya çalıştığın bir duygu kendini belli ediyor. Çocukken gördüğün türden teklifsiz bir şefkati de özlemiş olabilirsin.
  question: En son ne zaman sevinçten yüzün kızardı?

- id: cene
  name: çene
  weight: 1
  tone: neutral
  themes: [voice, burden]
  essence: sıkılan ya da yorulan irade
  tradition: Çok konuşanın çenesi düşük denir; boşa anlatan da çenesini yormuş olur.
  inner: Ya çok anlatıp duyulmuyor ya da susmak için kendini sıkıyorsun. İkisi de aynı yeri yorar.
  question: Şu an çeneni gevşetsen ne değişir?

- id: bogaz
  name: boğaz
  words: [gırtlak]
  weight: 1
  tone: neutral
  themes: [voice, confinement]
  essence: düğümlenen söz
  tradition: Boğaz dokuz boğumdur denir; söz ağızdan çıkmadan önce her boğumda bir kez tartılsın diye.
  inner: Yutkunup geçtiğin bir şey tam geçmemiş gibi. Sesinle duygun arasındaki yol açılmak istiyor.
  question: Boğazında düğümlenen şeyin adı ne?

- id: boyun
  name: boyun
  words: [ense, gerdan]
  weight: 1
  tone: neutral
  themes: [burden, control]
  essence: üstlenilen emanet
  tradition: Tabirciler boynu emanetin yeri sayar; verilen söz bu yüzden boyun borcu diye anılır.
  inner: Neye razı olup neye direneceğini tartıyorsun. Esnemekle eğilmek arasındaki farkı içinde biliyorsun.
  question: Boynunun borcu sandığın hangi şey aslında bir tercih?

- id: omuz
  name: omuz
  weight: 1
  tone: neutral
  themes: [burden, protection]
  essence: taşıma ve yaslanma
  tradition: İki omuzda iyiliği ve kötülüğü yazan melekler durur denir; yardım etmek de omuz vermektir.
  inner: Güvenilir olmanın ağırlığını taşıyorsun. Herkesin yaslandığı omuz da arada bir yaslanmak ister.
  question: Omzundaki yüklerden hangisini sen seçtin?

- id: kol
  name: kol
  words: [pazı, dirsek]
  weight: 1
  tone: neutral
  themes: [protection, care]
  essence: uzanma ve sarma gücü
  tradition: Tabirde kol, kardeş ve yardımcıdır; korumaya kol kanat germek denmesi bundandır.
  inner: Neye yetişebildiğini, kimi sarabildiğini yokluyorsun. Kollarının her yere yetişmemesi eksiklik değil.
  question: Yetişemediğin için kendini suçladığın ne var?

- id: bilek
  name: bilek
  weight: 1
  tone: neutral
  themes: [worth, control]
  essence: kendi gücünle kazanmak
  tradition: Hak edilmiş şeye bileğinin hakkı denir; bükülemeyen bileği öpmek de mertlik sayılır.
  inner: İnce görünen ama çok iş gören bir gücün var. Geldiğin yere kendi emeğinle geldiğini hatırlamak istiyorsun.
  question: Bileğinin hakkıyla kazandığın ne var?

- id: gogus
  name: göğüs
  words: [meme]
  weight: 2
  tone: neutral
  themes: [care, love]
  essence: şefkatin ve dayanmanın yeri
  tradition: Sevilen bağra basılır, zorluğa göğüs gerilir; tabirde geniş göğüs gönül ferahlığıdır.
  inner: Yumuşaklığınla dayanıklılığın aynı yerde duruyor. Yakınlık verirken kendini ne kadar açtığını tartıyor olabilirsin.
  question: İçini ne genişletiyor, ne daraltıyor?

- id: sirt
  name: sırt
  words: [omurga, kambur]
  weight: 1
  tone: neutral
  themes: [burden, trust]
  essence: arkanda kalan yük ve dayanak
  tradition: Güvendiği biri olana sırtı pek denir; tabirlerde sırt, insanın dayandığı kişidir.
  inner: Göremediğin bir yükü epeydir taşıyor olabilirsin. Arkanı rahatça dönebileceğin insanları ayırt ediyorsun.
  question: Sırtını kime ya da neye dayıyorsun?

- id: bel
  name: bel
  weight: 1
  tone: neutral
  themes: [burden]
  essence: yükün bindiği orta yer
  tradition: Güvenmeye bel bağlamak, toparlanmaya belini doğrultmak denir; bel, gücün düğüm yeri bilinir.
  inner: Her şeyin dönüp dolaşıp sana dayandığı bir düzen kurulmuş olabilir. Doğrulmak için önce yükü indirmek gerekir.
  question: Neye fazla bel bağladın?

- id: karin
  name: karın
  words: [göbek, göbek deliği]
  weight: 1
  tone: neutral
  themes: [faith, secret]
  essence: içten gelen his
  tradition: Sır saklamayana karnında söz durmaz denir; tabirciler karnı insanın evine ve biriktirdiğine benzetir.
  inner: Aklından önce bedeninin bildiği bir şey var. İçine sinenle sinmeyeni orada hissediyorsun.
  question: İlk hissin sana ne demişti?

- id: gobek-bagi
  name: göbek bağı
  words: [kordon bağı, göbek kordonu]
  weight: 2
  tone: neutral
  themes: [belonging, freedom]
  essence: besleyen ve bağlayan ilk bağ
  tradition: Düşen göbek bağı, çocuk okusun diye okul bahçesine gömülür, evine bağlı olsun diye evde saklanır.
  inner: Seni besleyen bir bağın hâlâ gerekli olup olmadığını yokluyorsun. Ayrı bir insan olmak, sevmeyi bırakmak değildir.
  question: Hangi konuda artık kendi nefesinle yaşayabilirsin?

- id: bacak
  name: bacak
  words: [baldır, uyluk]
  weight: 1
  tone: neutral
  themes: [journey, control]
  essence: ilerleme gücü
  tradition: Her koyun kendi bacağından asılır denir; tabirlerde bacak, insanın geçimini taşıyan direktir.
  inner: Gitmek istediğin yerle oraya yetecek gücün arasında hesap yapıyorsun. Adımın küçük olması yönünü değiştirmez.
  question: Bugün atabileceğin en küçük adım ne?

- id: diz
  name: diz
  words: [diz kapağı]
  weight: 1
  tone: neutral
  themes: [control, care]
  essence: eğilebilmek ve yeniden kalkmak
  tradition: Büyüğün dizinin dibinde yetişilir, pişmanlıkta diz dövülür; derman da önce dizden çekilir.
  inner: Gururla teslimiyet arasında bir yerde duruyorsun. Bükülebilmek, ayakta kalmanın şartlarından biridir.
  question: Hangi konuda biraz esnemek işini kolaylaştırır?

- id: kalca
  name: kalça
  words: [popo, basen]
  weight: 1
  tone: neutral
  themes: [exposure, peace]
  essence: bedeninle yerleşmek
  tradition: Halk dili huzursuz insana yerinde oturamıyor der; rahatça oturmak, yerini bulmanın işareti sayılır.
  inner: Bedenine başkalarının gözüyle mi, içinde yaşayan biri olarak mı baktığını yokluyorsun. Yer kaplamaya hakkın var.
  question: Bedenine bugün ne için teşekkür edebilirsin?

- id: cilt
  name: cilt
  words: [deri, ten]
  weight: 1
  tone: neutral
  themes: [protection, exposure]
  essence: dünyayla arandaki ince sınır
  tradition: Tabirciler deriyi insanın örtüsü sayar; Yunus da ten fanidir, can ölmez der.
  inner: Çevrende olan biten sana kolay işliyor olabilir. Hassaslığın kusur değil, yalnızca biraz korunmak istiyor.
  question: Sana ne iyi dokunuyor, ne batıyor?

- id: vucut
  name: vücut
  words: [beden, gövde]
  weight: 1
  tone: neutral
  themes: [worth, care]
  essence: içinde yaşadığın ilk ev
  tradition: Beden cana emanet bilinir; eskiler onu kapıları, çarşısı ve sultanı olan bir şehre benzetirdi.
  inner: Gün boyu yalnızca başınla yaşıyor, gerisini unutuyor olabilirsin. Bedenin yargılanmadan fark edilmek istiyor.
  question: Bedenin konuşsa senden ne rica ederdi?

- id: sakal
  name: sakal
  weight: 2
  tone: neutral
  themes: [worth]
  essence: olgunluk ve sözünün dinlenmesi
  tradition: Sakalım yok ki sözüm dinlensin denir; tabirlerde sakal vakar ve itibardır.
  inner: Ciddiye alınmakla ilgili bir meselen var. Tecrübenin dışarıdan da görülmesini istiyor olabilirsin.
  question: Sözünün nerede daha çok ağırlığı olmalı?

- id: biyik
  name: bıyık
  weight: 1
  tone: neutral
  themes: [worth, secret]
  essence: gösterilen sertlik, saklanan gülüş
  tradition: Bıyığı terleyen delikanlı sayılır; belli etmeden eğlenen de bıyık altından güler.
  inner: Dışarıya takınılan bir ciddiyetin altında başka bir duygu seziyorsun. Sert görünmek bazen yalnızca alışkanlıktır.
  question: Ciddi görünmek için neyi saklıyorsun?

- id: kil-tuy
  name: kıl
  words: [kıllanmak, kıllı, ağda]
  weight: 1
  tone: neutral
  themes: [exposure]
  essence: göze batan küçük pürüz
  tradition: Titiz kişi kılı kırk yarar; tabirciler bedendeki fazla kılı birikmiş küçük tasalara yorar.
  inner: Doğal olanla derli toplu görünme baskısı arasında kalmış olabilirsin. Gözünde büyüyen ayrıntı başkasına görünmüyor bile.
  question: Hangi küçük kusuru rahat bırakabilirsin?

- id: tiras
  name: tıraş
  words: [tıraş olmak, traş, sakal kesmek]
  weight: 2
  tone: neutral
  themes: [cleansing, change]
  essence: fazlalığı atıp yüzünü açmak
  tradition: Bayramdan, düğünden, askerden önce tıraş olunur; ardından sıhhatler olsun denir.
  inner: Yeni bir duruma temiz bir yüzle çıkmaya hazırlanıyorsun. Arkasına saklandığın bir şeyi bırakmak ferahlatabilir.
  question: Neye hazırlanıyorsun?

- id: peruk
  name: peruk
  words: [takma saç, postiş]
  weight: 2
  tone: neutral
  themes: [exposure, secret]
  essence: ödünç alınmış görünüş
  tradition: Takke düştü, kel göründü sözü, iğreti örtünün bir gün kaymasından duyulan çekinceyi anlatır.
  inner: Başka biri gibi görünmek hem oyun hem korunma olabilir. Altındaki hâlinin de kabul görmesini istiyorsun.
  question: Hangi hâlin sana ödünç gibi geliyor?

- id: takma-dis
  name: takma diş
  words: [protez diş, diş teli, implant]
  weight: 2
  tone: neutral
  themes: [exposure, cleansing]
  essence: eksiği tamamlama çabası
  tradition: Tabirlerde dişler ev halkıdır; takma olanı, bugünün gözüyle, sonradan edinilen bir desteği düşündürür.
  inner: Bir boşluğu idare edecek bir çözüm bulmuşsun, ama henüz kendinin saymıyorsun. Destek almak sahtelik değildir.
  question: Alışmak için neye zaman tanıman gerek?

- id: dis-cikarmak
  name: diş çıkarmak
  words: [diş çıkmak, süt dişi, yeni diş]
  weight: 2
  tone: bright
  themes: [beginning, change]
  essence: kaşındıran bir büyüme
  tradition: İlk diş çıkınca diş buğdayı kaynatılır; dişi ilk gören çocuğa hediye alır.
  inner: Yeni bir beceri ya da tavır, biraz huzursuzluk vererek yüzeye çıkıyor. Artık daha sert meseleleri çiğneyebilirsin.
  question: Hangi konuda eskisinden daha güçlüsün?

- id: dovme
  name: dövme
  words: [dövme yaptırmak, tatu]
  weight: 2
  tone: neutral
  themes: [worth, longing]
  essence: silinmesini istemediğin iz
  tradition: Güneydoğu'da kadınlar dek denen dövmeyi nazardan korunmak ve soyunu belli etmek için taşırdı.
  inner: Bir yaşantı sende kalıcı bir yer edinmiş. Onu saklamak mı, kimliğinin parçası olarak göstermek mi istediğini tartıyorsun.
  question: Hiç unutmamak istediğin ne var?

- id: dogum-lekesi
  name: doğum lekesi
  words: [çil]
  weight: 1
  tone: neutral
  themes: [worth]
  essence: seni sen yapan işaret
  tradition: Halk, doğum lekesini annenin aşerdiği yemişe bağlar; masallarda kayıp evlat o nişandan tanınır.
  inner: Seni başkalarından ayıran bir özelliğinle ilişkini yokluyorsun. Kusur sandığın şey, sevenlerin seni tanıdığı yer olabilir.
  question: Hangi farklılığını artık sevmeye başladın?

- id: sivilce
  name: sivilce
  words: [çıban, akne, apse, siğil]
  weight: 2
  tone: dark
  themes: [exposure, cleansing]
  essence: yüzeye çıkan birikmiş sıkıntı
  tradition: Dertlerin kaynağına çıban başı denir; tabirciler çıbanın açılmasını ferahlamaya yorar.
  inner: İçeride tuttuğun küçük bir rahatsızlık görünür olmak istiyor. Kurcalamadan ama yok da saymadan ilgilenmek yeter.
  question: Küçük diye geçiştirdiğin ne canını sıkıyor?

- id: kirisiklik
  name: kırışıklık
  words: [kırışık]
  weight: 2
  tone: neutral
  themes: [change, worth]
  essence: zamanın bıraktığı çizgiler
  tradition: Otuz Beş Yaş şiirindeki aynaya bakış gibi, çizgili yüz bizde zamanla hesaplaşmanın resmidir.
  inner: Vaktin geçtiğini fark etmek, onu neye harcadığını sordurur. Çizgilerin bir kısmı da gülmekten kalmadır.
  question: Yaş aldıkça kendinde neyi daha çok seviyorsun?

- id: sismanlik
  name: şişmanlık
  words: [şişman, şişmanlamak, kilo almak, kilolu]
  weight: 2
  tone: neutral
  themes: [burden, worth]
  essence: birikip yer kaplayan şeyler
  tradition: Bir dirhem et bin ayıp örter denirdi; eski tabirler semizliği bolluğa ve itibara yorar.
  inner: Rüyadaki ağırlık tartıyla ilgili olmayabilir. Üstüne aldığın duyguları ya da kendine ördüğün koruyucu katı anlatır.
  question: Taşıdıklarının hangisi sana ait değil?

- id: zayiflamak
  name: zayıflamak
  words: [kilo vermek, sıska, cılız]
  weight: 2
  tone: neutral
  themes: [change, burden]
  essence: hafiflemekle eksilmek arası
  tradition: Dertten eriyene iğne ipliğe döndü denir; tabirciler zayıflığı tasaya da yükten kurtulmaya da yorar.
  inner: Bir şeyleri bırakıyorsun; bunun seni özgürleştirdiğini mi, tükettiğini mi anlamaya çalışıyorsun. Ölçü, kendini nasıl hissettiğin.
  question: Azalan şey yükün mü, gücün mü?

- id: boy-uzamasi
  name: boy uzaması
  words: [boy uzamak, uzun boylu, boy atmak]
  weight: 2
  tone: bright
  themes: [worth, change]
  essence: kendine sığmayan gelişme
  tradition: Uzun boy türkülerde selviye benzetilir; tabirlerde boyun uzaması itibarın artmasıyla anılır.
  inner: Eskiden yetişemediğin şeylere artık uzanabildiğini seziyorsun. Kendini küçük göstermek giderek zorlaşıyor.
  question: Nerede hâlâ eğilerek duruyorsun?

- id: ter
  name: ter
  words: [terlemek, ter içinde]
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: harcanan çabanın izi
  tradition: Alın teri helal kazancın adıdır; terleyen hastanın da hafiflediğine inanılır.
  inner: Dışarıya belli etmesen de bir şey için çok çabalıyorsun. Zorlandığını kabul etmek emeğine saygıdır.
  question: Kolaymış gibi gösterdiğin hangi iş seni yoruyor?

- id: nefes
  name: nefes
  words: [nefes almak]
  weight: 1
  tone: neutral
  themes: [peace, freedom]
  essence: kendine açtığın aralık
  tradition: Nefesler sayılıdır denir; erenlerin nefesi ise şifa ve dua yerine geçer.
  inner: Hayatının temposu, almakla vermek arasındaki dengeyi hatırlatıyor. En basit ihtiyacın biraz boşluk olabilir.
  question: Bugün nerede bir soluk durabilirsin?

- id: nefes-darligi
  name: nefes darlığı
  words: [nefes alamamak, nefes daralmak, nefessiz, nefes kesilmek]
  weight: 3
  tone: dark
  themes: [confinement, burden]
  essence: yer bırakmayan baskı
  tradition: Sıkıntıya dilimizde darlık, kurtuluşa ferahlık denir; tabirciler daralan nefesi de iç sıkıntısına yorar.
  inner: Üst üste gelen şeyler sana ait boşluğu daraltmış gibi. Rüya, biraz açıklık isteyen yanının sesi.
  question: Gününden neyi çıkarsan nefes alırdın?

- id: tukuruk
  name: tükürük
  words: [salya, balgam]
  weight: 1
  tone: neutral
  themes: [conflict, voice]
  essence: içte tutulamayan tepki
  tradition: Nazar değmesin diye tü tü denir; sözünden dönene ise tükürdüğünü yaladı derler.
  inner: Ağzında kötü tat bırakan bir şeyi dışarı atmak istiyorsun. Tepkin, neyi kabul etmediğini gösteriyor.
  question: Neyi artık yutmak istemiyorsun?

- id: kusmak
  name: kusmak
  words: [kusma, kusmuk, istifra, mide bulanmak, bulantı]
  weight: 2
  tone: dark
  themes: [cleansing]
  essence: sindirilemeyeni geri vermek
  tradition: Tabirciler kusmayı tövbeye ve emaneti sahibine geri vermeye yorar; ardından gelen rahatlık esas sayılır.
  inner: İçine sinmeyen bir şeyi fazla tutmuş olabilirsin. Hoş olmasa da reddetmek, kendini korumanın bir yoludur.
  question: Kabul etmiş görünüp sindiremediğin ne var?

- id: diski
  name: dışkı
  words: [kaka, bok, büyük abdest, gaita, kaka yapmak]
  weight: 2
  tone: neutral
  themes: [cleansing, exposure]
  essence: işi bitenden kurtulmak
  tradition: Halk tabiri bu rüyayı şaşırtıcı biçimde hayra çeker; pisliği kısmete, rahatlamayı dertten kurtulmaya yorar.
  inner: Alacağını aldığın bir yaşantının artığını bırakma vakti gelmiş olabilir. Utandıran şeyler de insan olmanın parçasıdır.
  question: Artık işine yaramayan neyi tutuyorsun?

- id: idrar
  name: idrar
  words: [çiş, işemek, sidik, çiş yapmak, altına kaçırmak, altına yapmak, altına işemek]
  weight: 2
  tone: neutral
  themes: [cleansing, control]
  essence: tutulanı bırakma ihtiyacı
  tradition: Eski tabirlerde su dökmek, içte biriken sıkıntının çıkıp gitmesi diye okunur.
  inner: Uygun zamanı beklerken kendi ihtiyacını hep erteliyor olabilirsin. Bazen de beden uykuda yalnızca kendini hatırlatır.
  question: Hangi ihtiyacını sürekli sonraya bırakıyorsun?

- id: regl
  name: regl
  words: [âdet görmek, adet görmek, adet olmak, adet kanı, âdet kanı, aybaşı, hayız]
  weight: 2
  tone: neutral
  themes: [cleansing, change]
  essence: kendi döngüne uymak
  tradition: Halk dilinde aybaşı denmesi, bedenin de ay gibi dolup boşalan bir takvimi olduğunu anlatır.
  inner: Her gün aynı güçte olman gerekmediğini hatırlıyorsun. İçe çekilmek ve bırakmak da yenilenmenin bir evresi.
  question: Şu sıra atılma vaktinde misin, dinlenme vaktinde mi?

- id: cinsel-organ
  name: cinsel organ
  words: [penis, vajina, avret yeri, mahrem yer, erkeklik organı]
  weight: 2
  tone: neutral
  themes: [exposure, love]
  essence: mahremiyet ve yaşam gücü
  tradition: Tabir kitapları bu konuyu çekinmeden ele alır; onu soya, itibara ve saklı tutulan şeye yorar.
  inner: En özel yanınla, isteklerinle ve sınırlarınla ilgili bir şeyi yokluyorsun. Böyle rüyalar yaygındır, utanılacak tarafı yoktur.
  question: Yalnızca sana ait kalmasını istediğin ne var?

- id: rahim
  name: rahim
  words: [döl yatağı]
  weight: 2
  tone: neutral
  themes: [beginning, protection]
  essence: koruyup olgunlaştıran iç mekân
  tradition: Rahim ile merhamet aynı kökten gelir; akrabalık bağına da bu yüzden sıla-i rahim denir.
  inner: Bir şeyin gözlerden uzakta, acele ettirilmeden oluşabileceği bir yer arıyorsun. Korunmak isteyen belki de sensin.
  question: Kendini nerede bütünüyle korunmuş hissediyorsun?

- id: mide
  name: mide
  weight: 1
  tone: neutral
  themes: [burden, faith]
  essence: yaşananı sindirmek
  tradition: İçe sinmeyen iş mide bulandırır denir; eskiler mideyi bedenin kazanı sayardı.
  inner: Yaşadıkların, sindirebildiğinden hızlı geliyor olabilir. Bazı olaylar üzerinde sakin sakin durulmayı ister.
  question: Hazmetmek için zamana ihtiyaç duyduğun ne var?

- id: ciger-organ
  name: ciğer
  words: [akciğer, karaciğer]
  weight: 2
  tone: neutral
  themes: [love, care]
  essence: en derinden sevmek ve yanmak
  tradition: Evlada ciğerpare denir; büyük acıda yanan da dilimizde kalp değil, ciğerdir.
  inner: Canından ayrı tutmadığın biri ya da bir şey aklında. Bu kadar derinden sevmek insanı hassas kılar.
  question: Kimin derdi sana kendi derdin gibi geliyor?

- id: bagirsak
  name: bağırsak
  words: [iç organ, böbrek, dalak]
  weight: 2
  tone: neutral
  themes: [secret, cleansing]
  essence: içeride sessizce süren ayıklama
  tradition: Eski tabirciler iç organları, evin içinde saklı duran mala ve sırlara benzetirdi.
  inner: Kimsenin görmediği bir yerde, yaşadıklarının işe yarayanını yaramayanından ayırıyorsun. Bu sessiz iş de emek ister.
  question: Son yaşadıklarından neyi saklayıp neyi bırakmak istersin?

- id: damar
  name: damar
  words: [nabız]
  weight: 1
  tone: neutral
  themes: [belonging, conflict]
  essence: derinden akan huy
  tradition: Huya damar denir; inadı tutanın damarı kabarır, hassas yerine dokunulanın damarına basılmış olur.
  inner: Seni neyin canlandırdığını ve neyin çileden çıkardığını yokluyorsun. İkisi çoğu zaman aynı değere bağlıdır.
  question: Damarına en çok ne basıyor?

- id: iskelet
  name: iskelet
  words: [kafatası, kuru kafa, kurukafa]
  weight: 2
  tone: dark
  themes: [secret, loss]
  essence: süsü gitmiş çıplak gerçek
  tradition: Eski kıssalarda yol kenarındaki kuru kafa dile gelir, yolcuya dünyanın geçiciliğini anlatır.
  inner: Canlılığı çekilmiş, yalnızca kalıbı kalmış bir şeye bakıyorsun. Özün ne olduğunu görmek ürkütse de netlik verir.
  question: Hangi alışkanlığının yalnızca kalıbı kaldı?

- id: ceset
  name: ceset
  words: [naaş, kadavra, cansız beden, morg]
  weight: 3
  tone: dark
  themes: [loss, secret]
  essence: bitmiş ama kaldırılmamış bir şey
  tradition: Ölüyü bekletmemek âdettir; tabirciler ortada kalan cesedi, sonuca bağlanmamış bir işe benzetir.
  inner: Artık canlı olmayan bir umut ya da ilişki, ne yapacağını bilemediğin için öylece duruyor olabilir. Rüya kimseden haber vermez.
  question: Neyin bittiğini kendine söylemen gerekiyor?

- id: kucak
  name: kucak
  weight: 1
  tone: bright
  themes: [care, protection]
  essence: sarılıp sarmalanmak
  tradition: Ana kucağı, dilimizde güvenin ilk adıdır; birini benimsemeye de kucak açmak denir.
  inner: Taşımak ve taşınmak isteği bir arada beliriyor. Yakınlık bazen hiç konuşmadan, yalnızca sığınarak yaşanır.
  question: Bugün neyi olduğu gibi kucaklayabilirsin?

- id: yumruk
  name: yumruk
  weight: 2
  tone: dark
  themes: [conflict, control]
  essence: sıkılmış öfke ve kararlılık
  tradition: Öfkeyle kalkan zararla oturur denir; sıkılı yumruk yine de birliğin ve direncin işaretidir.
  inner: İçinde toplanmış bir güç çıkacak yer arıyor. Kapalı el savunur, ama bir şey alamaz.
  question: Elini açsan içinden ne düşerdi?

- id: kas-adale
  name: kas
  words: [kaslı, adale]
  weight: 1
  tone: bright
  themes: [protection, worth]
  essence: çalışarak kazanılan güç
  tradition: İşleyen demir ışıldar denir; pazı gücü de zorhanelerde her gün tekrarla kazanılırdı.
  inner: Zorlandıkça geliştiğin bir alan var. Güçlü olmanın yanında gevşeyebilmeyi de öğreniyorsun.
  question: Hangi zorluk seni fark ettirmeden güçlendirdi?

- id: yara-izi
  name: yara izi
  words: [dikiş izi, faça]
  weight: 2
  tone: neutral
  themes: [cleansing, longing]
  essence: kapanmış acının hatırası
  tradition: Yara geçer, izi kalır denir; eski hikâyelerde yıllar sonra dönen kişi o izden tanınır.
  inner: Bir zamanlar çok acıyan bir yer artık yalnızca hikâyesini taşıyor. İz, iyileşebildiğinin de kanıtıdır.
  question: Atlattığın hangi şeyle gurur duyuyorsun?

- id: uzuv-kaybi
  name: uzuv kaybı
  words: [kol kopmak, bacak kopmak, parmak kopmak, ampute, kolsuz, bacaksız]
  weight: 3
  tone: dark
  themes: [loss, control]
  essence: bir parçan eksilmiş gibi hissetmek
  tradition: Büyük desteğini yitirene kolu kanadı kırıldı denir; tabirde uzuv, insanın yakını ve yardımcısıdır.
  inner: Kendinden saydığın bir rolden ya da alışkanlıktan ayrılmak böyle görünebilir. Rüya bedenini değil, yeniden denge arayışını anlatır.
  question: Eksikliğine alışmaya çalıştığın ne var?

- id: kasinti
  name: kaşıntı
  words: [kaşınmak, uyuz]
  weight: 1
  tone: neutral
  themes: [conflict, search]
  essence: rahat vermeyen küçük dürtü
  tradition: Avuç kaşınınca para, ayak kaşınınca yol akla gelir; halk kaşıntıyı hep bir kıpırtıya bağlar.
  inner: Yerini tam bulamadığın bir huzursuzluk seni dürtüyor. Üstüne gittikçe artıyorsa asıl istediği başka bir şey olabilir.
  question: Seni yerinde durdurmayan istek ne?

- id: hapsirmak
  name: hapşırmak
  words: [aksırmak, hıçkırık]
  weight: 1
  tone: neutral
  themes: [cleansing, voice]
  essence: kendiliğinden gelen rahatlama
  tradition: Hapşırana çok yaşa denir; hıçkırık tutanı da birinin andığı söylenir.
  inner: Denetleyemediğin küçük bir tepki, içeride tuttuğunu ele veriyor. Her şeyin planlı çıkması gerekmez.
  question: İçinden geldiği gibi davransan ne yapardın?

- id: gozyasi
  name: gözyaşı
  weight: 2
  tone: neutral
  themes: [cleansing, loss]
  essence: yolunu bulan duygu
  tradition: Tabirciler serin akan gözyaşını sevince, sıcak akanı tasaya yorar; halk onu rahmet diye de anar.
  inner: Gündüz sırası gelmeyen bir duygu gece kendine yol bulmuş. Yumuşamak, dağılmak demek değil.
  question: En son neye gözlerin doldu?

- id: burun-kanamasi
  name: burun kanaması
  words: [burun kanamak, burundan kan gelmek]
  weight: 3
  tone: dark
  themes: [burden, exposure]
  essence: saklanamayan bir zorlanma
  tradition: Burnu bile kanamadan sözü, bizde bir işten eksilmeden çıkmanın ölçüsüdür.
  inner: Belli etmemeye çalıştığın bir yorgunluk kendini gösteriyor olabilir.
  question: Nerede gücünün üstünde çabalıyorsun?

- id: sac-ormek
  name: saç örmek
  words: [saç örgüsü, belik]
  weight: 2
  tone: bright
  themes: [care, belonging]
  essence: dağınığı sevgiyle toparlamak
  tradition: Anadolu'da kızların saçını büyükleri örer, her beliğe bir dilek katardı.
  inner: Dağılan düşüncelerini bir araya getirecek sakin bir ele ihtiyaç duyuyor olabilirsin.
  question: Hayatının hangi tellerini birleştirmek istiyorsun?

- id: sac-boyamak
  name: saç boyamak
  words: [saç boyatmak, saç boyası]
  weight: 2
  tone: neutral
  themes: [change, worth]
  essence: başka türlü görünme isteği
  tradition: Saça kına yakmak eskiden bayramın ve yeni bir dönemin hazırlığıydı.
  inner: İçindeki değişimin dışarıdan da fark edilmesini istiyor olabilirsin.
  question: Sende neyin değiştiğini görsünler isterdin?

- id: ben-leke
  name: ben
  words: [et beni]
  weight: 2
  tone: neutral
  themes: [worth, exposure]
  essence: seni sen yapan küçük iz
  tradition: Divan şairleri yanaktaki beni güzelliğin mührü saymıştır.
  inner: Kendinde küçük bir ayrıntıyı gözünde büyütüyor olabilirsin.
  question: Kusur sandığın hangi yanın aslında imzan?

- id: yaslanmak
  name: yaşlanmak
  words: [ihtiyarlamak, saç ağarmak, saç beyazlamak, ak saç]
  weight: 2
  tone: neutral
  themes: [change, loss]
  essence: zamanın geçtiğini fark etmek
  tradition: Saçtaki ak, tabirlerde vakara ve olgunluğa yorulur.
  inner: Zamanını neye verdiğini tartıyor olabilirsin. Bu sahne ömrü değil, öncelikleri anlatır.
  question: Ertelemek istemediğin şey ne?

