fear:
  noun: korku
  tone: dark
  themes: [threat]
  words: [korkmak, korku, korkunç, korkutmak, korkutucu, ürkmek, ürkütücü, ürpermek, dehşet, tırsmak, ödüm kopmak, bağırarak uyanmak, çığlıkla uyanmak, çığlık atarak uyanmak, titreyerek uyanmak, yüreğim ağzıma gelmek, kanım donmak, ödüm patlamak, tüyler diken diken]
  claims: [kork, ürk, ürper, tedirgin, kayg, dehşet, alarm]
  openings:
    - Bu rüyaya rengini korku vermiş.
    - Anlattıklarında en ağır basan duygu korku.
    - Sahne hayal olsa da duyduğun korku gerçekti.
    - Korkunu saklamadan yazmışsın; onu anlamak da buradan başlar.
    - Gece seni ürküten bir yerden geçmişsin.
    - Rüyanın sana bıraktığı en belirgin iz korku olmuş.
    - Böyle bir sahnenin içinde korkman çok anlaşılır.
    - Satırlarından, yüreğinin ağzına geldiği anlaşılıyor.
    - Korku bu rüyada, önemli bir şeyin altını çizen kalem gibi.
    - Uykunun ortasında korkuyla baş başa kalmak kolay değil.
    - Olan bitenden çok, içine düşen korku dikkat çekiyor.
    - Bu rüya seni korkutmuş; önce bunun hakkını verelim.
    - Korktuğun an, rüyanın düğüm noktası gibi duruyor.
    - İçini ürperten bir gece olmuş.
    - Rüya, söyleyeceğini korkunun diliyle söylemiş.
    - Korkunun olduğu yerde çoğu zaman korunmak istenen bir şey vardır.
    - Gördüklerin bedenine gerçek bir korku yaşatmış.
    - Bu sahnede korku, her ayrıntıyı olduğundan büyük göstermiş olabilir.
    - Gece duyulan korku, sabah kelimelere dökülünce biçim kazanır.
    - Ürktüğün bir rüyaya dönüp bakmak cesaret ister.
    - Anlatırken bile o korkunun izi seziliyor.
    - Rüyanın kapısını açan anahtar, duyduğun korku olabilir.
    - Korkun, rüyanın hangi noktada sana dokunduğunu gösteriyor.
    - Korku bu gece sana rahat bir uyku vermemiş.
    - İnsan rüyada olduğunu bilmeyince korkuyu da bütün ağırlığıyla yaşar.
    - Bu gece payına ürkütücü bir hikâye düşmüş.
anxiety:
  noun: telaş
  tone: dark
  themes: [trial, control]
  words: [telaş, telaşlanmak, panik, paniklemek, kaygı, kaygılanmak, endişe, endişelenmek, tedirgin, huzursuz, stres, gergin, gerilmek, içim daralmak, sıkıntı basmak, içime sıkıntı çökmek, göğsüm sıkışmak, ne yapacağımı bilememek, içim sıkılmak, bunalmak, elim ayağım dolaşmak]
  claims: [telaş, kayg, tedirgin, endişe, huzursuz]
  openings:
    - Rüyan boyunca bir kaygı peşini bırakmamış.
    - Anlattıklarında bir türlü rahat edemeyen bir hâlin var.
    - Bu rüyada sana gerginlik eşlik etmiş.
    - Uykuda bile içinin pır pır etmesi yorucu olmalı.
    - Olaylardan çok, sende uyandırdıkları tedirginlik öne çıkıyor.
    - Kaygı, gündüz bitiremediği cümleyi gece tamamlamış gibi.
    - Rüya seni diken üstünde tutmuş.
    - İçindeki huzursuzluk bu sahnede kendine bir sebep bulmuş.
    - Satırlarında, bir şeyler ters gitmesin diye çırpınan bir dikkat var.
    - Duyduğun endişe, bir şeyi ne kadar önemsediğini ele veriyor.
    - Bu gece zihnin dinlenmek yerine tetikte kalmış.
    - Rüyanın havasında insanın göğsünü daraltan bir sıkıntı var.
    - Telaşın karıştığı rüyalarda her şey olduğundan acil görünür.
    - Gerildiğin o an, rüyanın asıl konusuna en yakın yer olabilir.
helplessness:
  noun: çaresizlik
  tone: dark
  themes: [confinement, control]
  words: [çaresiz, çaresizlik, çaresizce, elimden gelmemek, kıpırdayamamak, hareket edememek, bağıramamak, sesim çıkmamak]
  claims: [çaresiz]
  openings:
    - Bu rüyanın en ağır yanı, isteyip de yapamamak.
    - Elinin kolunun bağlandığı bir an yaşamışsın.
    - Anlattıklarında çaresizliğin o tanıdık ağırlığı var.
    - Çabanın karşılık bulmadığı bir sahnede kalmak insanı yorar.
    - Rüya seni, gücünün yetmediği bir noktaya getirip bırakmış.
    - İçinde bir şey çırpınırken dışarıda hiçbir şeyin değişmemesi zor.
    - Burada asıl iz bırakan, elinden bir şey gelmemesi olmuş.
    - Gücünü kullanamadığın o an, rüyanın kalbi gibi duruyor.
sadness:
  noun: hüzün
  tone: dark
  themes: [loss]
  words: [üzülmek, üzgün, üzüntü, hüzün, hüzünlenmek, keder, mutsuz, içim acımak, içim burkulmak, kalbim kırılmak, kahrolmak, içim yanmak, içim parçalanmak, içim cız etmek, kötü oldum, kötü oluyorum, zoruma gitmek, ağrıma gitmek, boğazım düğümlenmek, buruk, hayal kırıklığı]
  claims: [üzül, üzün, üzgün, hüz, keder]
  openings:
    - Bu rüya içinde hassas bir yere dokunmuş.
    - Anlattıklarının üstüne bir hüzün sinmiş.
    - Gündüz sırası gelmeyen bir üzüntü, gece kendine yer bulmuş olabilir.
    - Rüyada içinin sızlaması, orada kıymet verdiğin bir şey olduğunu gösteriyor.
    - Satırlarından kalbinin ağırlaştığı anlaşılıyor.
    - Uyku bazen insanın içini dökebildiği tek tenha yerdir.
    - Bu sahne sende bir burukluk bırakmış.
    - Bu rüya seni sahiden üzmüş.
    - İçinde biriken bir şey bu gece taşacak yer aramış.
    - Hüzün bu rüyada aceleye getirilmek istemeyen bir misafir gibi.
    - Gördüklerin yüreğine işlemiş.
    - Rüyada duyulan üzüntü, sabaha da biraz gölgesini bırakır.
    - Bu gece kalbin, aklından daha çok konuşmuş.
    - Duygulandığın yer, rüyanın en dürüst yeri olabilir.
anger:
  noun: öfke
  tone: dark
  themes: [conflict]
  words: [öfkelendim, öfkeliydim, öfkeyle, sinirlendim, sinirleniyorum, sinirleniyordum, sinirliydim, sinirden, sinir olmak, kızdım, kızıyordum, kızgındım, sinirim bozulmak, deliye dönmek, çıldırmak]
  claims: [öfke, kızgın]
  openings:
    - Bu rüyada olanlar seni epey kızdırmış.
    - Anlattıklarında “bu kadarı fazla” diyen bir ses var.
    - Rüyada kızabilmen, içinde hakkını gözeten bir yan olduğunu gösteriyor.
    - Bir şey damarına basmış ve rüya bunu saklamamış.
    - Gündüz kibarlığa sığmayan tepki, gece ortaya çıkmış olabilir.
    - Sinirlendiğin an, senin için neyin önemli olduğunu ele veriyor.
    - Satırlarında hâlâ sıcak bir itiraz duruyor.
shame:
  noun: utanç
  tone: dark
  themes: [exposure]
  words: [utanmak, utanç, mahcup, rezil olmak, yerin dibine girmek, yüzüm kızarmak]
  claims: [utan, mahcub, mahcup]
  openings:
    - Bu rüya seni mahcup eden bir anın içine bırakmış.
    - Utanmak, rüyada bile insanın yüzünü yakar.
    - Anlattıklarında gözlerden uzak olma isteği seziliyor.
    - Duyduğun utanç, kendine ne kadar dikkatli baktığını gösteriyor.
    - Rüyanın en keskin yeri, yüzünün kızardığı an.
    - Utandığın bir sahneyi yazabilmen, onun gücünü şimdiden azaltıyor.
    - Mahcubiyet bu rüyada olayın kendisinden daha çok yer tutmuş.
guilt:
  noun: suçluluk
  tone: dark
  themes: [cleansing, burden]
  words: [suçluluk, suçlu hissetmek, pişman, pişmanlık, vicdan azabı, vicdanım sızlamak]
  claims: [suçlu, pişman]
  openings:
    - Bu rüyada vicdanın söz almış.
    - Anlattıklarında kendine dönük bir sitem var.
    - Rüyada olanlar senin seçimin değildi, yine de ağırlığını sen duymuşsun.
    - İçindeki “keşke”, doğru olanı ne kadar önemsediğini gösteriyor.
    - Suçluluk duygusu bu sahnede payına düşenden fazlasını üstlenmiş olabilir.
jealousy:
  noun: kıskançlık
  tone: dark
  themes: [trust, worth]
  words: [kıskanmak, kıskançlık, imrenmek]
  claims: [kıskan]
  openings:
    - Bu rüyaya kıskançlığın ince sızısı karışmış.
    - Kıskanmak, çoğu zaman bir şeyi ne kadar istediğimizi haber verir.
    - Anlattıklarında yerini koruma isteği seziliyor.
    - Rüya seni bir kıyasın ortasına koymuş ve bu içine dokunmuş.
loneliness:
  noun: yalnızlık
  tone: dark
  themes: [belonging, voice]
  words: [yalnız hissetmek, yapayalnız, yalnızlık, kimsesiz, dışlanmak]
  claims: [yalnızlı]
  openings:
    - Bu rüyada kendini yalnız hissetmişsin.
    - Anlattıklarında yanında birini arayan bir ses duyuluyor.
    - Rüyada duyulan yalnızlık, yakınlığa verdiğin değeri gösterir.
    - Bu sahneyi tek başına taşımak sana ağır gelmiş.
    - Yalnızlık burada olayların önüne geçmiş.
disgust:
  noun: tiksinti
  tone: dark
  themes: [cleansing]
  words: [iğrenmek, iğrenç, tiksinmek, tiksinti, midem bulanmak, midem kalkmak]
  claims: [tiksin, iğren]
  openings:
    - Bu rüyada içinin kaldırmadığı bir şey var.
    - Tiksinti, bedenin “bunu istemiyorum” deme biçimidir.
    - Gördüklerin sende uzaklaşma isteği uyandırmış.
    - Rüya, sana iyi gelmeyeni epey açık bir dille göstermiş.
    - Bu sahneden, üstünden atmak istediğin bir his kalmış.
surprise:
  noun: şaşkınlık
  tone: neutral
  themes: [secret, change]
  words: [şaşırmak, şaşkın, şaşkınlık, hayret, şok olmak, garip, tuhaf, inanamamak, anlam verememek]
  claims: [şaş]
  openings:
    - Bu rüya seni biraz şaşırtmış.
    - Anlattıklarında sana da tuhaf gelen bir şey var.
    - Rüyanın sana tuhaf gelen yeri, çoğu zaman en çok şey söyleyen yeridir.
    - Alıştığın düzen bu sahnede küçük bir oyun oynamış.
    - Beklemediğin bir şeyle karşılaşmış ve duraksamışsın.
    - Rüya, dikkatini çekmek için olağanın dışına çıkmış.
    - Yadırgadığın ayrıntı, üstünde durmaya değer.
    - Gece sana kolay açıklanmayan bir bilmece bırakmış.
    - Şaşkınlık, bildiklerimizin yetmediği yerde açılan küçük bir penceredir.
    - Uykunun mantığı gündüzünkine uymamış, sen de bunu fark etmişsin.
longing:
  noun: özlem
  tone: neutral
  themes: [longing]
  words: [özlemek, özlem, hasret, burnumda tütmek]
  claims: [özle, hasret]
  openings:
    - Bu rüyanın mayasında özlem var.
    - Özlediğin şey, uykuda sana biraz yaklaşmış.
    - Satırlarında hem sıcak hem buruk bir hasret duyuluyor.
    - Özlemek, sevginin uzaktan da sürdüğünü gösterir.
    - İçindeki özlem bu gece kendine bir buluşma yeri kurmuş.
    - Anlattıklarından, kalbinde ayrı tuttuğun bir yer olduğu anlaşılıyor.
    - Hasret gündüz sessiz dursa da gece yolunu buluyor.
    - Özlemini yazıya dökmen, ona bir yer açmak demek.
joy:
  noun: sevinç
  tone: bright
  themes: [joy]
  words: [mutlu, mutluluk, sevinmek, sevinç, neşe, keyif, eğlenmek, eğlenceli, heyecanlanmak, heyecanlıydım, harikaydı, muhteşemdi, inanılmaz güzeldi, müthişti, güzel his, güzel duygu, gurur duymak, gururdan ağlamak, sevinçten ağlamak, mutluluktan ağlamak, gururlanmak, hoşuma gitmek]
  claims: [sevinç, sevinc, mutlu, neşe]
  openings:
    - Bu rüyanın içinden sevinç taşıyor.
    - Anlattıklarında yüzü gülen bir hâlin var.
    - Gece sana güzel bir duygu armağan etmiş.
    - Rüyada duyduğun mutluluk, sana neyin iyi geldiğini gösteriyor.
    - Mutluluğun, anlatışına da yansımış.
    - İçinin kıpır kıpır olduğu bir sahne görmüşsün.
    - Bu rüyayı anlamanın en kısa yolu, verdiği sevinci izlemek.
    - Bu rüya yüzünü güldürmüş.
    - Sahne bir rüyaydı, ama duyduğun sevinç sahiciydi.
    - Rüyanın tadı damağında kalmış gibi.
    - Keyifli bir rüya da en az zor olanı kadar kulak verilmeyi hak eder.
    - Bu gece içindeki neşe kendine geniş bir yer bulmuş.
    - Mutlu olduğun o an, rüyanın pusulası gibi duruyor.
    - İnsanın içini ısıtan rüyalardan birini görmüşsün.
calm:
  noun: huzur
  tone: bright
  themes: [peace]
  words: [huzur, sakindim, sakinim, sakinleşmek, rahatlamak, rahattım, ferahlamak, ferahlık, hafiflemek, güvende, içim rahat, içim ferahlamak, içim rahatlamak, hafif hissetmek, içim açılmak, özgür hissetmek]
  claims: [huzur, dingin, ferah]
  openings:
    - Bu rüyaya bir dinginlik yayılmış.
    - Anlattıklarında derin bir nefesin rahatlığı var.
    - Gece sana soluklanacak bir yer açmış.
    - Rüyada duyduğun huzur, içinde böyle bir yerin olduğunu gösteriyor.
    - Satırlarından içinin yatıştığı anlaşılıyor.
    - Olanlardan çok, sende bıraktıkları ferahlık önemli.
    - Uykunda içine bir rahatlık yayılmış.
    - Bu sahnede kendini bırakabilmişsin.
    - Rüya sesini hiç yükseltmeden içine işlemiş.
    - İçinin rahat ettiği o an, akılda tutmaya değer.
    - Huzurlu rüyalar, neye ihtiyaç duyduğumuzu tattırarak anlatır.
    - Bu gece zihnin sana yumuşak davranmış.
affection:
  noun: sevgi
  tone: bright
  themes: [love, care]
  words: [şefkat, sevgiyle, içim ısınmak, sevgi dolu, aşık olmak, içim erimek]
  claims: [şefkat]
  openings:
    - Bu rüyanın içinde sıcak bir yakınlık var.
    - Anlattıklarında kalbinin yumuşadığı seziliyor.
    - Sevgi bu sahnede kendini saklamamış.
    - Rüya, sevebilen yanını öne çıkarmış.
    - Gece içini ısıtan bir duyguyla geçmiş.
