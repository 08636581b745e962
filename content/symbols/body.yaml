- id: dis
  name: diş
  words: [azı dişi, ön diş, diş eti]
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
  words: [diş dökülmek, diş düşmek, diş düşmesi, dişsiz]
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
  words: [topuk, ayak bileği]
  weight: 1
  tone: neutral
  themes: [journey, protection]
  essence: duruşun ve seni taşıyan güç
  tradition: Tabirlerde ayak, insanın dayanağı ve gidişatıdır; uğurlu kişiye de ayağı uğurlu denir.
  inner: Kendi ayakların üzerinde durmakla ilgili bir şeyi yokluyorsun. Seni taşıyan şeyler çoğu zaman en az fark ettiklerindir.
  question: Ayakların seni kendi hâline bıraksan nereye götürürdü?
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
    - when: [fısıldamak, söylemek, çınlamak]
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
    - when: [görememek, görünmemek, bulanık, seçememek, hatırlamamak]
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
  inner: Saç, kendini nasıl gördüğünle yakından ilgilidir. Yılların emeğini de değişme hevesini de tellerinde taşır.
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
  words: [saç dökülmek, saç kopmak, kel, kellik, dazlak]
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
      reading: Akıp giden kan, bir işin ya da ilişkinin senden sürekli güç çektiğini düşündürüyor. Kendine de pay ayırmalısın.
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
  words: [çıplak, çırılçıplak, soyunmak, üryan]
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
    - when: [sokak, okul, kalabalık, herkes, iş]
      reading: Herkesin içinde örtüsüz kalmak, hazırlıksız yakalanma korkusunun en eski resmidir. Kusur sandığını çoğu kişi fark etmez bile.
      themes: [exposure, trial]
      tone: dark

- id: kalp
  name: kalp
  words: [yürek]
  weight: 2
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
