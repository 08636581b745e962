- id: arkadas
  name: arkadaş
  words: [dost, kanka, ahbap, yakın arkadaş, ev arkadaşı, oda arkadaşı]
  weight: 2
  tone: bright
  themes: [belonging, trust]
  essence: seçtiğin yakınlık ve kendi yansıman
  tradition: Bana arkadaşını söyle, sana kim olduğunu söyleyeyim denir; tabirde de dost insanın aynasıdır.
  inner: Bir arkadaş rüyaya çoğu kez en belirgin huyuyla girer. O huy, şu sıra sende de yer arıyor olabilir.
  question: Onu tek kelimeyle anlatsan, o kelime sana ne söylerdi?
  scenes:
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Dostluğunuzun hatırası içinde yaşamaya devam ediyor. Onun yanında olduğun kişi de hâlâ sende; özlemin ikisine birden.
      themes: [longing]
      tone: neutral
    - when: [kavga, küsmek, tartışmak, ihanet, dışlamak, yalan, küs, dargın]
      reading: Arkadaşınla aranın açılması, verdiğinle aldığının denk olup olmadığını tarttığını düşündürüyor. Küçük bir kırgınlık fark edilmek istiyor.
      themes: [trust, conflict]
      tone: dark
    - when: [eski, çocukluk, lise, ilkokul, üniversite]
      reading: Geçmişten gelen arkadaş, o yıllardaki hâlini de yanında getirir. O zamanki heveslerinden biri seni yokluyor.
      themes: [longing]
      tone: neutral
    - when: [eğlenmek, sarılmak, sohbet, gülüşmek, beraber gülmek]
      reading: Kendini açıklamak zorunda kalmadığın bir yakınlık sana iyi geliyor. Rüya, yan yana olmanın hafifliğini hatırlatıyor.
      themes: [belonging, joy]
      tone: bright

- id: dusman
  name: düşman
  words: [hasım, rakip]
  weight: 3
  tone: dark
  themes: [conflict, threat]
  essence: karşına aldığın ya da kabullenemediğin yan
  tradition: Su uyur, düşman uyumaz denir; tabirciler yine de düşmanla yüzleşmeyi gizlinin açığa çıkması sayar.
  inner: Seni savunmada tutan bir mesele var. Bazen karşımıza diktiğimiz kişi, kendimizde görmek istemediğimiz bir huyu taşır.
  question: Tetikte durmak sana neye mal oluyor?
  scenes:
    - when: [barışmak, sarılmak, affetmek, özür, tokalaşmak]
      reading: Düşmanla barışmak, bir kavgayı içinde taşımaktan yorulduğunu gösterir. Yükü bırakmak, olanı onaylamak anlamına gelmez.
      themes: [cleansing, peace]
      tone: bright
    - when: [kovalamak, kaçmak, saklanmak, takip]
      reading: Düşmandan uzak durma çaban, şimdilik girmek istemediğin bir çekişmeyi anlatıyor. Gücünü toplamak için geri çekilmek de bir yoldur.
      themes: [pursuit]
      tone: dark
    - when: [yenmek, dövmek, öldürmek, savaşmak, kavga]
      reading: Karşı koyman, sınırlarını savunacak gücü kendinde bulmaya başladığını düşündürüyor. Öfken sana neyin kıymetli olduğunu gösteriyor.
      themes: [conflict, control]
      tone: neutral

- id: ogretmen
  name: öğretmen
  words: [öğretmenlik, muallim, profesör, matematikçi, edebiyatçı, fizikçi, tarihçi, bedenci, danışman]
  weight: 2
  tone: neutral
  themes: [trial, worth]
  essence: öğrenme ve değerlendirilme hâli
  tradition: Bir harf öğretene kırk yıl hizmet edilir denir; tabirlerde öğretmen, doğru yolu gösteren akıldır.
  inner: Hayat sana bir konuyu çalıştırıyor gibi. İçindeki not veren ses, yol gösteren bir sese dönüşmek isteyebilir.
  question: Şu sıralar yaşadıkların sana ne öğretiyor?
  scenes:
    - when: [kızmak, azarlamak, bağırmak, ceza, dövmek]
      reading: Azarlayan öğretmen, hataya hiç pay bırakmayan iç sesine benziyor. Öğrenirken yanılmak da dersin bir parçası.
      themes: [worth, trial]
      tone: dark
    - when: [sormak, soru, tahta, sınav, sözlü]
      reading: Bildiğini kanıtlaman bekleniyormuş gibi hissediyorsun. Her soruya hemen cevap vermek zorunda değilsin.
      themes: [trial, exposure]
      tone: neutral
    - when: [övmek, aferin, gülümsemek, sarılmak, tebrik]
      reading: Öğretmenin takdiri, uzun süredir verdiğin bir emeğin görülmesini istediğini anlatıyor. Kendi ilerleyişini önce sen fark et.
      themes: [worth]
      tone: bright

- id: polis
  name: polis
  words: [komiser, jandarma, zabıta, polis memuru]
  weight: 2
  tone: neutral
  themes: [control, protection]
  essence: kural, vicdan ve güvenlik ihtiyacı
  tradition: Eski kitaplardaki asesin, yani gece kolluğunun yerini tutar; halk yorumunda emniyete ve düzene yorulur.
  inner: Doğruyla yanlışı ayıran iç denetçin iş başında. Bir yanın düzen isterken öbür yanın fazla gözetlendiğini hissedebilir.
  question: Uyduğun kurallardan hangisi gerçekten senin?
  scenes:
    - when: [kovalamak, kaçmak, saklanmak, peş]
      reading: Polisten kaçmak, suçun olmasa da hesap verme kaygısı taşıdığını düşündürüyor. Kendine yönelttiğin suçlama belki fazla ağır.
      themes: [pursuit]
      tone: dark
    - when: [tutuklamak, yakalamak, kelepçe, gözaltı, sorgulamak, tutuklanmak]
      reading: Alıkonulmak, bir mecburiyetin elini kolunu bağladığını anlatıyor. Savunmanı dinleyecek ilk kişi sen olabilirsin.
      themes: [confinement]
      tone: dark
    - when: [yardım, çağırmak, aramak, kurtarmak, şikayet]
      reading: Polise başvurman, bir meseleyi tek başına göğüslemek istemediğini gösteriyor. Hakkının korunmasını beklemek en doğal isteğin.
      themes: [protection]
      tone: neutral

- id: asker
  name: asker
  words: [mehmetçik, ordu, nefer]
  weight: 2
  tone: neutral
  themes: [burden, protection]
  essence: görev bilinci ve dayanma gücü
  tradition: Asker davulla uğurlanır, yolu gün sayarak beklenir; tabirlerde düzene ve yardıma yorulur.
  inner: Duygularını bir kenara koyup görevini yapan yanın öne çıkmış. Disiplin seni ayakta tutuyor, ama izin günü de gerek.
  question: Hangi nöbeti artık devretmek isterdin?
  scenes:
    - when: [çağrılmak, uğurlamak, askere gitmek]
      reading: Askere gidiş, kendi seçmediğin bir yükümlülüğü hatırlatıyor. Zamanının başkalarının elinde olduğu duygusu ağır gelmiş olabilir.
      themes: [burden, confinement]
      tone: neutral
    - when: [savaş, çatışma, saldırmak, ateş, vurmak]
      reading: Çatışmadaki asker, uzun süredir alarmda yaşayan yanını gösteriyor. İçin bir ateşkese ihtiyaç duyuyor.
      themes: [conflict, threat]
      tone: dark
    - when: [dönmek, terhis, tezkere, kavuşmak]
      reading: Askerin dönüşü, sabırla taşınan bir bekleyişi bitirme isteğidir. Yükünü indirip eve varmış gibi hissetmek istiyorsun.
      themes: [peace, belonging]
      tone: bright

- id: doktor
  name: doktor
  words: [hekim, tabip, cerrah]
  weight: 2
  tone: neutral
  themes: [care, cleansing]
  essence: derdini anlatma ve çare arayışı
  tradition: Derdini söylemeyen derman bulamaz denir; tabirlerde hekim, akıl danışılan bilgili kişiye yorulur.
  inner: Birinin seni dikkatle dinleyip neyin olduğunu anlamasını istiyorsun. İlgi bekleyen, bedeninden çok gönlün olabilir.
  question: Biri içtenlikle neyin var diye sorsa ne derdin?
  scenes:
    - when: [muayene, kontrol, tahlil]
      reading: Muayene, kendine dikkatle bakmaya razı olduğunu gösteriyor. İyi olduğunu güvendiğin bir ağızdan duymak istiyorsun.
      themes: [care, trust]
      tone: neutral
    - when: [söylemek, demek, haber, teşhis]
      reading: Rüyadaki doktorun sözü bir teşhis değildir. Belirsiz kalan bir konuda net bir cevap bekleyen zihnin konuşuyor.
      themes: [voice, search]
      tone: neutral
    - when: [beklemek, aramak, gelmemek, doktor bulamamak]
      reading: Doktora ulaşma çaban, yardım beklerken sıranın sana bir türlü gelmediği duygusunu taşıyor. Senin derdin de önemli.
      themes: [search, care]
      tone: dark

- id: hirsiz
  name: hırsız
  words: [soyguncu, yankesici, kapkaççı]
  weight: 3
  tone: dark
  themes: [threat, loss]
  essence: izinsiz alınan emek, zaman ya da huzur
  tradition: Hırsıza kilit olmaz denir; tabirciler onu, insanın mahremine habersizce sokulan kişiye ya da vesveseye yorar.
  inner: Vaktinden, gücünden ya da özel alanından sana sorulmadan pay alınıyor gibi. İçin, kendine ait olanı korumak istiyor.
  question: Son zamanlarda enerjini sessizce ne götürüyor?
  scenes:
    - when: [yakalamak, kovmak, dövmek, kovalamak]
      reading: Hırsızın karşısına çıkmak, seni neyin eksilttiğini fark etmeye başladığını gösterir. Dur diyebilen yanın uyanık.
      themes: [control, protection]
      tone: neutral
    - when: [ev, girmek, kapı, pencere, zorlamak]
      reading: İçeri sokulan hırsız, en özel alanına karışıldığı duygusunu anlatır. Kapının anahtarı da söz hakkı da sende.
      themes: [threat, protection]
      tone: dark
    - when: [çalmak, almak, götürmek, çanta, altın]
      reading: Elden giden şey, hakkının teslim edilmediği bir emeği hatırlatıyor olabilir. Onu var eden beceri hâlâ sende.
      themes: [loss, worth]
      tone: dark

- id: kalabalik
  name: kalabalık
  words: [insan seli]
  weight: 1
  tone: neutral
  themes: [exposure, belonging]
  essence: başkalarının arasında kendi yerin
  tradition: Nerede birlik, orada dirlik diyen de vardır, el âlem ne der diye çekinen de; kalabalık ikisini de taşır.
  inner: Çok sesin arasında kendi sesini seçmeye çalışıyorsun. Hem bir bütüne katılmak hem de içinde erimemek istiyorsun.
  question: Herkes sussa sen ne isterdin?
  scenes:
    - when: [izlemek, gülmek, alay, bana bakmak]
      reading: Üzerindeki gözler, başkalarının yargısını içinde büyüttüğünü düşündürüyor. Çoğu insan aslında kendi derdiyle meşgul.
      themes: [exposure]
      tone: dark
    - when: [kaybolmak, sıkışmak, ezilmek, boğulmak, bunalmak]
      reading: Kalabalığın içinde daralmak, herkesin isteği arasında sana yer kalmadığını anlatıyor. Biraz tenhalık iyi gelebilir.
      themes: [confinement, search]
      tone: dark
    - when: [kutlamak, alkışlamak, eğlenmek, oynamak]
      reading: Coşkulu kalabalık, sevincin paylaştıkça büyüdüğünü hatırlatıyor. Bir topluluğun parçası olmak gönlünü besliyor.
      themes: [joy, belonging]
      tone: bright

- id: komsu
  name: komşu
  words: [konu komşu]
  weight: 2
  tone: neutral
  themes: [belonging, exposure]
  essence: yakın çevrenin desteği ve gözü
  tradition: Komşu komşunun külüne muhtaçtır; tabirlerde de komşu, insanın en yakınındaki yardıma yorulur.
  inner: Özel hayatınla dış dünya arasındaki ince duvarı yokluyorsun. Yakınlık güzel, ama ne kadarının duyulduğu da aklında.
  question: Çevrenle arandaki mesafe sana iyi geliyor mu?
  scenes:
    - when: [kavga, tartışmak, şikayet, gürültü, dedikodu]
      reading: Komşuyla sürtüşme, ayıp olmasın diye katlandığın küçük rahatsızlıkların biriktiğini gösteriyor. Nezaketle sınır bir arada durabilir.
      themes: [conflict]
      tone: dark
    - when: [getirmek, vermek, ikram, tabak, yardım etmek]
      reading: Komşuyla alıp vermek, desteğin bazen bir kapı kadar yakın olduğunu hatırlatır. Kabul etmek de cömertliktir.
      themes: [belonging, abundance]
      tone: bright
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Eski komşunun hatırası, kapıların teklifsizce çalındığı günleri de getirmiş. O aşinalık içinde sıcaklığını koruyor.
      themes: [longing]
      tone: neutral

- id: yabanci
  name: yabancı
  words: [tanımadık biri, tanımadığım biri, tanımadığım kişi, tanımadığım adam, tanımadığım kadın, tanımadığım insan, tanımadığım birisi, hiç görmediğim biri, tanımadığım erkek, yabancı adam, yabancı biri, tanımadığım birileri, yabancı kadın, tanımadığı adam]
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: henüz tanışmadığın bir yanın
  tradition: Tabirciler tanınmayan kişiyi çoğu kez rüya sahibinin kendi hâline ya da bahtına yorar.
  inner: Tanımadığın biri, sende olup da henüz sahiplenmediğin bir özelliği taşıyabilir. Sende uyandırdığı duygu en iyi ipucudur.
  question: O kişide sana tanıdık gelen ne vardı?
  scenes:
    - when: [kovalamak, takip, saldırmak, peş, korkmak]
      reading: Ürküten yabancı, adını henüz koyamadığın bir kaygıya benziyor. Ne olduğunu tarif ettikçe gölgesi küçülür.
      themes: [pursuit, threat]
      tone: dark
    - when: [öpmek, sarılmak, aşık, evlenmek, öpüşmek]
      reading: Bir yabancıya yakınlık duymak sadakatsizlik değildir. Özlediğin bir duygu, geçmişi olmayan bir yüzle karşına çıkmış.
      themes: [love]
      tone: bright
    - when: [yardım, kurtarmak, göstermek, vermek]
      reading: Ummadığın yerden uzanan el, içinde henüz kullanmadığın bir gücü düşündürüyor. Çare her zaman bildik kapıdan gelmez.
      themes: [protection]
      tone: bright

- id: patron
  name: patron
  words: [işveren, amir]
  weight: 2
  tone: neutral
  themes: [worth, control]
  essence: yetki, beklenti ve takdir edilme isteği
  tradition: Eski tabirlerdeki ağanın, beyin bugünkü karşılığıdır; ekmeğin ve sözün kimin elinde olduğunu anlatır.
  inner: Senden hep biraz daha fazlasını isteyen ses, mesai bitince de susmamış. Değerini yalnızca işinle ölçüyor olabilirsin.
  question: Kendi patronun olsan bugün kendine ne derdin?
  scenes:
    - when: [kızmak, bağırmak, azarlamak, kovmak, kavga, tartışmak]
      reading: Patronla gerginlik, hata yapma payının çok daraldığını hissettiğini gösteriyor. Bir aksaklık bütün emeğini silmez.
      themes: [trial, conflict]
      tone: dark
    - when: [övmek, terfi, zam, tebrik, teşekkür]
      reading: Takdir edilmek, içten içe hak ettiğini bildiğin bir karşılığı dile getiriyor. Yaptıklarını küçümsemeden anabilirsin.
      themes: [worth]
      tone: bright
    - when: [eski]
      reading: Eski patronun, o dönemden tanıdığın bir baskının bugün başka kılıkta belirdiğini düşündürüyor. Artık daha tecrübelisin.
      themes: [control, longing]
      tone: neutral

- id: unlu
  name: ünlü
  words: [ünlü biri, meşhur biri, şöhret, fenomen, ünlü şarkıcı, ünlü oyuncu]
  weight: 2
  tone: bright
  themes: [worth, joy]
  essence: hayranlık ve fark edilme isteği
  tradition: Eski kitaplar namlı kişileri itibara yorardı; ekran yüzleri bugünün rüyalarında aynı yeri tutuyor.
  inner: Birinde hayran olduğun şey çoğu zaman sende de filiz hâlinde vardır. O yanın biraz ışık istiyor.
  question: Onda gördüğün hangi özellik sende de var?
  scenes:
    - when: [sevgili, öpmek, evlenmek, aşık, sarılmak, öpüşmek]
      reading: Herkesin tanıdığı biri tarafından seçilmek, özel hissetme ihtiyacını anlatır. Sıradan günlerin içinde biraz parıltı arıyorsun.
      themes: [love, worth]
      tone: bright
    - when: [konuşmak, sohbet, arkadaş, tanışmak, fotoğraf]
      reading: Ünlü biriyle yan yana gelmek, uzak sandığın bir hayatı kendine yakıştırmaya başladığını gösteriyor.
      themes: [worth]
      tone: bright
    - when: [görmemek, tanımamak, terslemek, ulaşamamak]
      reading: Fark edilmemek, kendini başkalarının vitriniyle kıyasladığını düşündürüyor. Senin hayatının değeri seyirci sayısına bağlı değil.
      themes: [worth, exposure]
      tone: dark

- id: misafir
  name: misafir
  words: [konuk, tanrı misafiri]
  weight: 2
  tone: bright
  themes: [belonging, abundance]
  essence: hayatına buyur ettiğin yenilik
  tradition: Misafir on kısmetle gelir, birini yer, dokuzunu bırakır denir; tabirlerde de berekettir.
  inner: Kapına yeni bir duygu ya da düşünce gelmiş, ağırlanmayı bekliyor. Ona ne kadar yer açacağını tartıyorsun.
  question: Başkalarını ağırladığın özenle kendini de ağırlıyor musun?
  scenes:
    - when: [habersiz, dağınık, hazırlıksız, yetişmemek, aniden]
      reading: Hazırlıksız yakalanmak, hep derli toplu görünme çabanı anlatıyor. Seni sevenler dağınık hâline de gelir.
      themes: [exposure, trial]
      tone: dark
    - when: [ikram, sofra, yemek, çay, ağırlamak]
      reading: İkram etmek, paylaşacak çok şeyin olduğunu gösteriyor. Sofrada kendine de bir tabak ayırmayı unutma.
      themes: [abundance, care]
      tone: bright
    - when: [gitmemek, dolmak, kalabalık, istememek]
      reading: Evi dolduran misafirler, kendine ait vaktin azaldığını düşündürüyor. Kapıyı biraz kapalı tutmak ayıp değil.
      themes: [burden]
      tone: neutral

- id: kadin
  name: kadın
  words: [hanım, bayan]
  weight: 1
  tone: neutral
  themes: [care, secret]
  essence: sezgili ve hayat veren yan
  tradition: Eski tabirciler tanınmayan kadını dünyaya ya da içinde bulunulan yıla benzetir, hâlinden mana çıkarırdı.
  inner: Rüyadaki kadın, duygularınla ve sezginle ilişkini yansıtabilir. Onun tavrında, kendine yakıştırdığın ya da yasakladığın bir şey var.
  question: O kadının hangi hâli sende de yaşıyor?

- id: adam
  name: adam
  words: [erkek, herif]
  weight: 1
  tone: neutral
  themes: [control, secret]
  essence: harekete geçen ve karar veren yan
  tradition: Tabirlerde tanınan adam kendisine, tanınmayanı ise rüya sahibinin bahtına ya da rakibine yorulur.
  inner: Bir erkek figürü çoğu kez güçle, kararla ve mesafeyle ilgili deneyimlerini taşır. Onun karşısındaki hâlin asıl ipucudur.
  question: Güçlü biri karşısında sen nasıl birine dönüşüyorsun?

- id: insan
  name: insan
  words: [insanoğlu]
  weight: 1
  tone: neutral
  themes: [belonging]
  essence: başkalarında gördüğün kendin
  tradition: İnsan insanın aynasıdır denir; bir başka söz de insanın zehrini yine insanın aldığını söyler.
  inner: Rüyandaki herkes biraz da senin malzemenden yapılmıştır. Başkalarıyla yan yana olmanın sende uyandırdığı duyguyu yokluyorsun.
  question: Şu sıra insanlara yaklaşmak mı, uzaklaşmak mı istiyorsun?

- id: yasli-adam
  name: yaşlı adam
  words: [ihtiyar, yaşlı amca, ihtiyar adam]
  weight: 2
  tone: neutral
  themes: [faith, search]
  essence: tecrübenin ağır ve sakin sesi
  tradition: Tabirciler tanınmayan ihtiyarı insanın bahtı sayar; masallarda yol ayrımında oturup akıl veren de odur.
  inner: Aceleyle çözemediğin bir konuda içindeki görmüş geçirmiş yan söz istiyor. Cevabı belki zaten biliyorsun.
  question: Seksen yaşındaki hâlin bugünkü derdine ne derdi?

- id: yasli-kadin
  name: yaşlı kadın
  words: [yaşlı teyze, ihtiyar kadın, kocakarı]
  weight: 2
  tone: neutral
  themes: [faith, care]
  essence: zamanın süzdüğü sezgi
  tradition: Eski kitaplar yaşlı kadını dünyanın kendisine benzetir; masallarda ise yolcuyu sınayıp ödüllendiren odur.
  inner: Kitaptan değil, yaşamaktan gelen bir bilgi sana yaklaşmış. Yaş almakla ilgili duyguların da onun yüzünde belirebilir.
  question: Yıllar sana neyi dert etmemeyi öğretti?

- id: genc
  name: genç
  words: [delikanlı, genç kız, gençlik]
  weight: 1
  tone: bright
  themes: [beginning, freedom]
  essence: taze güç ve henüz seçilmemiş yollar
  tradition: Gençlik bir kuştur, uçar derler; delikanlı sözü de kanın hızlı aktığı o çağdan gelir.
  inner: Hesap yapmadan atılan, her şeyi mümkün sanan yanın kıpırdıyor. O hevesin yaşla bir ilgisi yok.
  question: Geç kaldım demesen neye başlardın?

- id: is-arkadasi
  name: iş arkadaşı
  words: [mesai arkadaşı, meslektaş]
  weight: 1
  tone: neutral
  themes: [worth, trust]
  essence: iş birliği ve gündelik kıyas
  tradition: Ahilikte aynı tezgâhı paylaşanlar kardeş sayılırdı; iş arkadaşı o yoldaşlığın bugünkü hâlidir.
  inner: Günün çoğunu geçirdiğin insanlar geceye de sızar. Emeğin nasıl bölüşüldüğü ya da kimin fark edildiği aklını kurcalıyor olabilir.
  question: Birlikte çalışırken neye daha çok ihtiyaç duyuyorsun?

- id: sinif-arkadasi
  name: sınıf arkadaşı
  words: [okul arkadaşı, lise arkadaşı, sıra arkadaşı]
  weight: 2
  tone: neutral
  themes: [longing, worth]
  essence: yola birlikte çıktığın günler
  tradition: Mektep arkadaşlığı unutulmaz denir; yıllar sonra pilav günlerinde buluşmak bu vefanın âdetidir.
  inner: O yıllardan bir yüz, o zamanki hayallerini hatırlatır. Nereden nereye geldiğini sessizce ölçüyor olabilirsin.
  question: O sıralarda kurduğun hangi hayal hâlâ canlı?

- id: ogrenci
  name: öğrenci
  words: [talebe]
  weight: 1
  tone: neutral
  themes: [trial, beginning]
  essence: öğrenmeye açık acemi yan
  tradition: Talebe, talep eden demektir; bilmemek değil, öğrenmemek ayıp sayılır.
  inner: Bir konuda yeniden işin başında olduğunu hissediyorsun. Acemiliğe izin verdiğinde merakın da geri gelir.
  question: Hangi konuda bilmiyorum demek seni rahatlatırdı?

- id: hemsire
  name: hemşire
  words: [hasta bakıcı, sağlıkçı]
  weight: 2
  tone: bright
  themes: [care]
  essence: sabırlı ve sessiz bakım
  tradition: Hemşire sözü aslında kız kardeş demektir; başucunda bekleyen şefkate bu ad boşuna verilmemiştir.
  inner: Büyük çözümlerden çok küçük, düzenli bir ilgiye ihtiyaç duyuyorsun. Belki de herkesin nöbetini tutan sensin.
  question: Bugün kendine hangi küçük bakımı borçlusun?

- id: ebe
  name: ebe
  weight: 2
  tone: bright
  themes: [beginning, protection]
  essence: yeniliğe yardım eden el
  tradition: Göbeği kesen ebeye ebe anne denir; tabirlerde gizliyi ortaya çıkaran, darlığı açan kişidir.
  inner: Ortaya çıkarmaya çalıştığın şey için tecrübeli bir yardım arıyorsun. İşi sen yaparsın, ama yalnız yapman gerekmez.
  question: Zorlandığında sana kim nefes aldırıyor?

- id: disci
  name: dişçi
  words: [diş hekimi, diş doktoru]
  weight: 2
  tone: dark
  themes: [trial, cleansing]
  essence: ertelenen ama rahatlatan yüzleşme
  tradition: Eskiden dişi berberler çekerdi; ağrıyan dişi çekip kurtulmak, derdi kökünden bitirmenin misalidir.
  inner: Kısa bir rahatsızlıktan kaçmak için uzun bir sızıya katlanıyor olabilirsin. Ağzını açmak her anlamda cesaret ister.
  question: Beş dakikalık cesaretle hangi işi aradan çıkarırdın?

- id: psikolog
  name: psikolog
  words: [terapist, psikiyatrist, psikiyatr, terapi]
  weight: 2
  tone: neutral
  themes: [voice, cleansing]
  essence: yargılanmadan dinlenmek
  tradition: Eski kitaplarda yeri yoktur; dert ortağının, gönül hekiminin bugünkü karşılığı sayılabilir.
  inner: İçindekileri sıraya koyup yüksek sesle duymak istiyorsun. Kendini anlamaya yönelik bir merak uyanmış.
  question: Sözün kesilmese anlatmaya nereden başlardın?

- id: hakim
  name: hâkim
  words: [hakim, yargıç, savcı]
  weight: 2
  tone: neutral
  themes: [trial, worth]
  essence: içindeki hüküm veren ses
  tradition: Eski tabirlerdeki kadı hakkın yerini bulmasıdır; halk ise en adil hâkimin vicdan olduğunu söyler.
  inner: Bir konuda kimin haklı olduğuna artık karar verilsin istiyorsun. Kendi davanda fazla sert bir yargıç olabilirsin.
  question: Aynı şeyi bir dostun yapsa ne hüküm verirdin?

- id: avukat
  name: avukat
  weight: 2
  tone: neutral
  themes: [voice, protection]
  essence: savunulma ihtiyacı
  tradition: Eskinin dava vekili ve arzuhâlcisi gibi, derdini anlatamayanın dili olan kişi diye bilinir.
  inner: Haklı olduğun hâlde kendini anlatamadığın bir mesele var gibi. Birinin senin tarafını tutmasını istiyorsun.
  question: Kendini savunsan ilk cümlen ne olurdu?

- id: imam
  name: imam
  words: [müftü, vaiz, müezzin, hafız]
  weight: 2
  tone: neutral
  themes: [faith, search]
  essence: yol gösteren vicdan
  tradition: İmam önde duran demektir; ad koymadan nikâha, mahallenin her eşiğinde ona danışılırdı.
  inner: Doğrusunu bilen birine sorup içini rahatlatmak istiyorsun. Aradığın onay, kendi değerlerinle uyum içinde olduğunu duymak.
  question: Hangi konuda vicdanına danışman gerekiyor?

- id: papaz
  name: papaz
  words: [rahip, rahibe, keşiş, haham]
  weight: 2
  tone: neutral
  themes: [faith, secret]
  essence: dünyadan çekilmek ve içini dökmek
  tradition: Eski tabirler rahibi dünyadan el çekmeye yorar; Anadolu'nun kaya manastırları bu inzivanın izini taşır.
  inner: Alıştığından farklı bir dille de olsa maneviyat seni yokluyor. Bir sırrı güvenle bırakacak sessiz bir yer arıyor olabilirsin.
  question: Bir süreliğine neyden el çekmek isterdin?

- id: kral
  name: kral
  words: [padişah, sultan, hükümdar, imparator]
  weight: 3
  tone: neutral
  themes: [control, worth]
  essence: kendi hayatına hükmetmek
  tradition: Tabirlerde padişah kudret ve itibardır; yine de ona, senden büyük Allah var diye seslenilirdi.
  inner: Son sözü kimin söylediğiyle ilgili bir meselen var. Kendi alanında yetkiyi ele almak hem çekici hem ağır geliyor.
  question: Hayatının hangi köşesinde söz senin olmalı?

- id: kralice
  name: kraliçe
  words: [valide sultan, imparatoriçe]
  weight: 3
  tone: bright
  themes: [worth, control]
  essence: ağırbaşlı güç ve saygınlık
  tradition: Saba melikesi Belkıs, danışarak karar veren akıllı hükümdar olarak anlatılır; kraliçe düşü o vakarı taşır.
  inner: Sesini yükseltmeden sözünü dinleten yanın beliriyor. Değerini ispatlamaya çalışmadan taşımak istiyorsun.
  question: Değerinden hiç kuşku duymasan nasıl davranırdın?

- id: prenses
  name: prenses
  weight: 2
  tone: bright
  themes: [worth, love]
  essence: el üstünde tutulma isteği
  tradition: Masallarda padişahın kızı sırça köşkte yaşar; uğruna dağlar aşılır ama fikri pek sorulmaz.
  inner: Nazının çekilmesini isteyen bir yanın var ve bu ayıp değil. Yalnız, beklemek yerine seçmek de isteyebilirsin.
  question: Bugün kendini nasıl şımartabilirsin?

- id: prens
  name: prens
  words: [şehzade, beyaz atlı prens]
  weight: 2
  tone: bright
  themes: [love, search]
  essence: beklenen kurtarıcı
  tradition: Masalın şehzadesi, düşünde gördüğü güzel için demir çarık giyip yollara düşer.
  inner: Birinin gelip her şeyi yoluna koymasını dileyen yanın konuşuyor. Ona yakıştırdığın cesaretin bir kısmı sende de var.
  question: Başkasından beklediğin hangi adımı kendin atabilirsin?

- id: devlet-baskani
  name: devlet başkanı
  words: [cumhurbaşkanı, başbakan, siyasetçi, milletvekili, vali, belediye başkanı, vezir, kaymakam]
  weight: 2
  tone: neutral
  themes: [voice, control]
  essence: sesini en yukarıya duyurmak
  tradition: Eski tabirlerde devlet büyüğü, dileğin arz edildiği kapıdır; kişiden çok makamı yorumlanır.
  inner: Seni aşan kararların hayatına dokunduğunu hissediyorsun. Derdinin, çözebilecek biri tarafından ciddiye alınmasını istiyorsun.
  question: Yetki sende olsa ilk neyi değiştirirdin?

- id: ataturk
  name: atatürk
  words: [mustafa kemal]
  weight: 3
  tone: bright
  themes: [protection, worth]
  essence: kararlılık ve yeniden kurma gücü
  tradition: Eski tabir kitaplarından sonra gelir; ortak hafızada zor günde yol açan önderin yerini tutar.
  inner: İmkânlar dar olsa da ayağa kalkabilen yanına sesleniyorsun. İlkelerine yakışır davranma isteği de içinde güçlü.
  question: Koşulları beklemeden neye başlayabilirsin?

- id: sarkici
  name: şarkıcı
  words: [sanatçı, türkücü, popçu]
  weight: 2
  tone: bright
  themes: [voice, joy]
  essence: duygusunu saklamadan söyleyen ses
  tradition: Eski meclislerin hanendesi, herkesin içinden geçeni yüksek sesle söylediği için başköşeye oturtulurdu.
  inner: Senin söyleyemediğini söyleyen birine kulak veriyorsun. Duygunu ortaya koyup yine de sevilmek mümkün mü, onu yokluyorsun.
  question: Şu günlerini hangi şarkı anlatır?

- id: oyuncu
  name: oyuncu
  words: [aktör, aktris, dizi oyuncusu, artist]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: üstlenilen roller
  tradition: Meddah tek başına kırk kılığa girerdi; bugünün dizi yüzleri o hikâye anlatıcılarının yerini aldı.
  inner: Bir oyuncu rüyaya çoğu kez canlandırdığı karakterle girer. O rolde, yaşamak istediğin ya da oynamaktan yorulduğun bir şey var.
  question: Gün içinde en çok hangi rolü oynuyorsun?

- id: futbolcu
  name: futbolcu
  words: [sporcu]
  weight: 2
  tone: bright
  themes: [worth, trial]
  essence: göz önünde verilen mücadele
  tradition: Eski meydanların pehlivanı neyse bugünün futbolcusu odur; bütün bir mahallenin umudunu sırtında taşır.
  inner: Yeteneğini gösterecek bir fırsat, seni tutan bir tribün istiyorsun. Alkışın ardındaki uzun çalışmayı da biliyorsun.
  question: Kimse izlemezken neye emek veriyorsun?

- id: katil
  name: katil
  words: [cani, cellat, seri katil, kiralık katil]
  weight: 3
  tone: dark
  themes: [threat, pursuit]
  essence: içindeki bir şeyi susturan güç
  tradition: Eskiler böyle kâbuslara karışık düş der, onları haber saymaz; uyanınca hayırdır inşallah deyip geçerdi.
  inner: Hevesini daha doğmadan kesen bir ses ya da baskı, en korkunç kılığıyla görünmüş. Bu bir tehlike haberi değil.
  question: Sende neyin yaşamasına izin verilmiyor?

- id: karanlik-figur
  name: karanlık figür
  words: [siluet, karaltı, gölge adam, siyahlı adam, kara gölge]
  weight: 3
  tone: dark
  themes: [threat, secret]
  essence: yüzü seçilmeyen kaygı
  tradition: Halk dilinde buna karaltı denir; gece gözüyle çalının bile adam sanıldığı bilinir.
  inner: Zihnin, ne olduğunu bilmediği bir tedirginliğe insan biçimi vermiş. Belirsizlik çoğu zaman gerçeğin kendisinden daha ürkütücüdür.
  question: Işığı açsan orada ne görmeyi beklerdin?

- id: sapik
  name: sapık
  words: [tacizci, takipçi adam]
  weight: 3
  tone: dark
  themes: [threat, protection]
  essence: çiğnenen sınır ve güvenlik ihtiyacı
  tradition: Gelenekte böyle korkulu düşler yorulmaz; göreni bağlamadığı, ona bir kusur da yüklemediği kabul edilir.
  inner: Böyle bir rüya sarsar ve senin suçun değildir. Bedenine, alanına ve hayır sözüne saygı istemen en temel hakkın.
  question: Bugün kendini nerede ve kimin yanında güvende hissedersin?

- id: zorba
  name: zorba
  words: [kabadayı, mafya, çete, eşkıya, haydut, serseri]
  weight: 2
  tone: dark
  themes: [conflict, threat]
  essence: kaba güç karşısında hakkını korumak
  tradition: Eski yol hikâyelerinde eşkıya geçidi tutup haraç alır; halk ise zorla güzellik olmaz der.
  inner: Sesi çok çıkanın kazandığı bir ortam seni yormuş olabilir. İçinde, boyun eğmek istemeyen bir yan güç topluyor.
  question: Huzur bozulmasın diye neye katlanıyorsun?

- id: terorist
  name: terörist
  words: [saldırgan, canlı bomba]
  weight: 3
  tone: dark
  themes: [threat, control]
  essence: ansızın bozulan güven
  tradition: Eski kitaplarda geçmez; oradaki baskın düşleri gibi, ortak korkuların uykuya sızması sayılabilir.
  inner: Haberlerden ve konuşmalardan biriken tedirginlik gece kendine bir yüz bulmuş. Gündelik hayatının güvende olduğunu hissetmek istiyorsun.
  question: Bugün zihnini hangi haberlerden dinlendirebilirsin?

- id: dilenci
  name: dilenci
  weight: 2
  tone: neutral
  themes: [care, worth]
  essence: istemeye utanan ihtiyaç
  tradition: Kapıya gelen boş çevrilmez; halk inanışında dilenci kılığında gezenin Hızır olabileceği söylenir.
  inner: İhmal ettiğin bir ihtiyaç, kenarda sessizce el açmış bekliyor. Vermek sana kolay, istemek zor geliyor olabilir.
  question: İstemeye çekindiğin şey ne?

- id: fakir
  name: fakir
  words: [yoksul, evsiz, gariban]
  weight: 2
  tone: neutral
  themes: [worth, care]
  essence: yetmeme kaygısı ve sadelik
  tradition: Gönlü zengin olana fakir denmez; tasavvufta fakr, fazlalıktan arınmanın adıdır.
  inner: Eksikliğini duyduğun şey maddi olmayabilir; ilgi, vakit ya da takdir de insanı yoksul hissettirir.
  question: Az olduğu hâlde sana yeten ne var?

- id: deli
  name: deli
  words: [meczup, mecnun, divane]
  weight: 2
  tone: neutral
  themes: [freedom, voice]
  essence: kalıba sığmayan doğruluk
  tradition: Anadolu'da mahallenin delisine ilişilmez, veli olabilir denir; kimsenin diyemediğini o söyler.
  inner: Hep makul olmaktan sıkılan bir yanın var. Saçma diye susturduğun bir düşüncede doğruluk payı bulunabilir.
  question: Ne derler demesen ne yapardın?

- id: sarhos
  name: sarhoş
  words: [ayyaş]
  weight: 2
  tone: neutral
  themes: [control]
  essence: gevşeyen denetim
  tradition: Sarhoşun mektubu okunmaz denir; tabirciler sarhoşluğu gaflete, şairler ise aşka yorar.
  inner: Ne yapacağı kestirilemeyen bir hâlle karşı karşıyasın. Hep ayık ve tedbirli kalan taraf olmak yorucu gelebilir.
  question: Dizginleri güvenle gevşetebildiğin bir yer var mı?

- id: asci
  name: aşçı
  words: [aşçıbaşı]
  weight: 2
  tone: bright
  themes: [abundance, care]
  essence: eldekinden güzel bir şey çıkarmak
  tradition: Mevlevî dergâhında terbiye mutfakta başlar; aşçı dede yemekle birlikte insanı da pişirirdi.
  inner: Birbirine uymaz görünen malzemeleri bir araya getirme becerin iş başında. Kıvam için ateş kadar sabır da gerekiyor.
  question: Hayatında hangi iş kısık ateş istiyor?

- id: dalgic
  name: dalgıç
  words: [balık adam]
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: derine inme cesareti
  tradition: Eski şiirde dalgıç, inci için canını denize salandır; tabirde bilginin peşine düşene benzetilir.
  inner: Yüzeydeki açıklamalar sana yetmiyor, bir duygunun dibini görmek istiyorsun. Arada çıkıp nefes almayı unutma.
  question: Derine insen ne bulmayı umuyorsun?

- id: coban
  name: çoban
  weight: 2
  tone: bright
  themes: [care, peace]
  essence: gözetmek ve bir arada tutmak
  tradition: Peygamberlerin çoğunun çobanlık ettiği anlatılır; tabirde çoban, emaneti gözeten kişidir.
  inner: Kimse geride kalmasın diye sürekli sayıp kollayan bir yanın var. O da bir ağaç gölgesinde dinlenmek ister.
  question: Gözünü ayırsan da yolunu bulacak kimler var?

- id: ciftci
  name: çiftçi
  words: [köylü, rençper, bahçıvan]
  weight: 2
  tone: bright
  themes: [abundance, peace]
  essence: mevsimini bekleyen emek
  tradition: Ne ekersen onu biçersin denir; tabirlerde çiftçi, hayır işleyip tevekkül eden kişidir.
  inner: Sonucu hemen görünmeyen bir işe emek veriyorsun. Senin payın ekmek ve sulamak; büyümenin kendi takvimi var.
  question: Hangi emeğin için henüz hasat vakti değil?

- id: avci
  name: avcı
  weight: 2
  tone: neutral
  themes: [search, pursuit]
  essence: hedefe kilitlenmek
  tradition: Ava giden avlanır denir; Alageyik efsanesi de avın peşinde kendini yitiren avcıyı anlatır.
  inner: Bir şeyi elde etmeye odaklanmış keskin bir dikkat var rüyanda. Kovalamanın heyecanı, istediğin şeyin önüne geçebilir.
  question: Peşinde olduğun şeyi yakalasan ne yapardın?

- id: balikci
  name: balıkçı
  weight: 2
  tone: bright
  themes: [peace, abundance]
  essence: sabırla nasibini beklemek
  tradition: Balıkçıya rastgele denir; ağı atmak ondan, ne çıkacağı nasipten bilinir.
  inner: Elinden geleni yaptığın ve artık beklemen gereken bir yerdesin. Sessiz durmak da işin bir parçası.
  question: Hangi konuda oltanı atıp arkana yaslanabilirsin?

- id: kasap
  name: kasap
  weight: 2
  tone: dark
  themes: [conflict, control]
  essence: kesip ayıran sert karar
  tradition: Koyun can derdinde, kasap et derdinde sözü, aynı olayın herkese başka dokunduğunu anlatır.
  inner: Duyguya yer bırakmayan bir kesinlik seni ürkütmüş olabilir. Bazen de ayırıp bitirmek için o kararlılık gerekir.
  question: Hangi kararı incitmeden ama net vermen gerekiyor?

- id: berber
  name: berber
  weight: 2
  tone: neutral
  themes: [change, trust]
  essence: görünüşünü başkasına emanet etmek
  tradition: Berber dükkânı mahallenin haber ocağıdır; saçın ak mı kara mı olduğu da orada önüne düşer.
  inner: Yenilenmek istiyorsun, ama sonucun başkasının elinde olması seni düşündürüyor. Ne istediğini açık söylemek işe yarar.
  question: Nasıl bir değişiklik istediğini tarif edebilir misin?

- id: terzi
  name: terzi
  weight: 2
  tone: bright
  themes: [cleansing, worth]
  essence: kendine göre biçilmiş bir hayat
  tradition: Terzilerin piri İdris peygamber bilinir; terzi kendi söküğünü dikemez sözü de meşhurdur.
  inner: Hazır kalıplar üstüne tam oturmuyor gibi. Kendini daraltmak yerine hayatını ölçüne göre düzeltmek istiyorsun.
  question: Herkesinkini dikerken hangi söküğün bekliyor?

- id: postaci
  name: postacı
  words: [kurye, kargocu, ulak, haberci, dağıtıcı]
  weight: 2
  tone: bright
  themes: [voice]
  essence: beklenen cevap
  tradition: Bak postacı geliyor diye şarkısı söylenir; gurbetin, askerin selamını getiren odur.
  inner: Kulağın kapıda, bir yerden karşılık bekliyorsun. Belki iletilmeyi bekleyen söz senin içindedir.
  question: Bugün hangi haberi duymak isterdin?

- id: sofor
  name: şoför
  words: [taksici, sürücü, muavin]
  weight: 1
  tone: neutral
  themes: [control, journey]
  essence: yönü kimin belirlediği
  tradition: Eski tabirlerdeki kervancının yerini tutar; yolcu canını da vaktini de ona emanet eder.
  inner: Gidişatın kimin elinde olduğunu yokluyorsun. Taşınmak rahat olsa da varılacak yeri sen söylemek istersin.
  question: Hayatının direksiyonunda şu sıra kim var?

- id: pilot
  name: pilot
  words: [hostes, kabin memuru, kokpit]
  weight: 2
  tone: bright
  themes: [control, freedom]
  essence: yüksekte soğukkanlı kalmak
  tradition: Hezarfen'den beri göğe çıkan kişi cesaretle anılır; pilot, eski tabirlerdeki gemi reisinin ardılıdır.
  inner: Büyük bir işi sakin kafayla yürütme isteğin beliriyor. Yukarıdan bakınca sarsıntılar da yolun parçası gibi görünür.
  question: Meselene on bin metreden baksan ne görürdün?

- id: kaptan
  name: kaptan
  words: [denizci, gemici, bahriyeli, tayfa]
  weight: 2
  tone: neutral
  themes: [control, journey]
  essence: dalgada rotayı korumak
  tradition: Gemisini kurtaran kaptandır denir; iyi denizcinin de fırtınada belli olduğu söylenir.
  inner: Koşulları seçemesen de rotayı seçebildiğini hatırlıyorsun. Başkalarının sana bakarak sakinleştiği bir yerde olabilirsin.
  question: Hava nasıl olursa olsun varmak istediğin liman neresi?

- id: itfaiyeci
  name: itfaiyeci
  words: [itfaiye, cankurtaran, kurtarma ekibi]
  weight: 2
  tone: neutral
  themes: [protection, burden]
  essence: her imdada yetişmek
  tradition: Eski İstanbul'un tulumbacıları yangına yalın ayak koşardı; imdada yetişen kişi mahallenin yiğidi sayılırdı.
  inner: Acil olanın peşinde koşmaktan önemli olana sıra gelmiyor olabilir. Bir kez de senin yardımına koşulsun istiyorsun.
  question: Hep senin söndürdüğün hangi yangın aslında başkasının?

- id: bekci
  name: bekçi
  words: [güvenlik görevlisi, muhafız, kapıcı]
  weight: 1
  tone: neutral
  themes: [protection]
  essence: eşiği koruyan dikkat
  tradition: Gece bekçisinin düdüğü mahalleye rahat uyuyun demekti; tabirde de bekçi emniyete yorulur.
  inner: Hayatına gireni çıkanı kollayan bir yanın hep uyanık. Seni koruyor, bazen de geçit vermiyor.
  question: Neyi korumak için bu kadar tetiktesin?

- id: gardiyan
  name: gardiyan
  words: [zindancı]
  weight: 2
  tone: dark
  themes: [confinement, control]
  essence: kendine koyduğun yasaklar
  tradition: Mahpus türkülerinde gardiyan, anahtarı elinde tutan ama kendi de gününü içeride geçiren kişidir.
  inner: Sana izin vermeyen sesin dışarıda mı, içeride mi olduğunu soruyorsun. Bazı kuralların süresi çoktan dolmuş olabilir.
  question: Kimden izin bekliyorsun?

- id: mahkum
  name: mahkûm
  words: [mahkum, tutuklu, köle]
  weight: 2
  tone: dark
  themes: [confinement, burden]
  essence: eli kolu bağlı kalan yan
  tradition: Halk mahpusa kader mahkûmu der, Allah kurtarsın diye selam verir; ona suçundan önce hâliyle bakar.
  inner: Seçeneğin yokmuş gibi yaşadığın bir alan var. Çoktan ödenmiş bir bedeli hâlâ ödüyor olabilirsin.
  question: Hangi konuda kendini artık serbest bırakabilirsin?

- id: hizmetci
  name: hizmetçi
  words: [temizlikçi, hademe, gündelikçi, cariye]
  weight: 1
  tone: neutral
  themes: [burden, worth]
  essence: görünmeyen emek
  tradition: Külkedisi'nden bizim masallara, ocağın başında unutulan kişi sonunda kıymeti bilinen olur.
  inner: Yapılınca fark edilmeyen, yapılmayınca göze batan işler aklında. Emeğin adının konmasını ya da biraz yardım istiyorsun.
  question: Kimsenin görmediği hangi işi her gün yapıyorsun?

- id: dadi
  name: dadı
  words: [bakıcı]
  weight: 1
  tone: neutral
  themes: [care, trust]
  essence: kıymetlini emanet etmek
  tradition: Konaklarda dadı, çocuğu büyütüp ömür boyu aileden sayılan kişiydi; emanete sadakatle anılır.
  inner: Önem verdiğin bir şeyi başkasının eline bırakmayı tartıyorsun. Senin gibi yapmaması, kötü yapması demek değil.
  question: Hangi sorumluluğu bir günlüğüne devredebilirsin?

- id: garson
  name: garson
  weight: 1
  tone: neutral
  themes: [care, voice]
  essence: istemek ve hizmet etmek
  tradition: Eski meclislerin sakisi gibi, herkesin isteğini aklında tutan ama sofraya oturmayan kişidir.
  inner: İstekleri karşılamakla kendi isteğini söylemek arasında bir denge arıyorsun. Ne istediğini bilmek ilk adım.
  question: Sana sorulsa hayattan bugün ne isterdin?

- id: satici
  name: satıcı
  words: [esnaf, tüccar, tezgâhtar, pazarcı, çerçi, seyyar satıcı, kasiyer]
  weight: 1
  tone: neutral
  themes: [trust, search]
  essence: önüne konan teklif
  tradition: Kimse ayranım ekşi demez; yine de Ahi esnafı, siftah etmemiş komşusuna müşteri yollamasıyla anılır.
  inner: Sana bir şey beğendirilmeye çalışılıyor gibi. Gerçekten ihtiyacın olanla cazip gösterileni ayırmak istiyorsun.
  question: Neye ikna edilmeden de evet derdin?

- id: musteri
  name: müşteri
  weight: 1
  tone: neutral
  themes: [worth, burden]
  essence: memnun etme çabası
  tradition: Müşteri velinimettir yazısı dükkânların duvarını süsler; tabirde müşteri, emeğe gösterilen rağbettir.
  inner: Sunduğun şeyin karşılık bulup bulmadığını merak ediyorsun. Herkesi memnun etmeye çalışmak kendi ölçünü unutturabilir.
  question: Emeğinin değerini kim belirliyor?

- id: usta
  name: usta
  words: [marangoz, tamirci, demirci, tesisatçı, zanaatkâr, elektrikçi, boyacı, ustabaşı]
  weight: 1
  tone: bright
  themes: [cleansing, worth]
  essence: onarmayı bilen el
  tradition: Sanat altın bileziktir denir; ustalık, peştamal kuşanılarak herkesin önünde teslim edilirdi.
  inner: Aksayan bir şeyi atmak yerine onarmak istiyorsun. Yıllar içinde edindiğin beceri sandığından daha çok işe yarar.
  question: Hangi konuda artık çırak olmadığını kabul etmelisin?

- id: isci
  name: işçi
  words: [amele, hamal, madenci]
  weight: 1
  tone: neutral
  themes: [burden, abundance]
  essence: alın teri ve taşınan yük
  tradition: İşçinin hakkı teri kurumadan verilir denir; alın teri en helal kazanç bilinir.
  inner: Durmadan çalışan, pek de şikâyet etmeyen yanın görünmüş. Karşılığını ve paydos saatini soruyor.
  question: Bugün kendine ne zaman paydos verebilirsin?

- id: memur
  name: memur
  words: [bürokrat]
  weight: 1
  tone: neutral
  themes: [control, confinement]
  essence: onay ve sıra beklemek
  tradition: Bugün git, yarın gel sözü devlet kapısından kalmadır; memuriyet ise halk gözünde güvence demektir.
  inner: İlerlemek için birinin mührünü bekliyor gibisin. Düzenin verdiği güvenle tekdüzeliğin sıkıntısı iç içe geçmiş.
  question: Hangi işin için aslında kimsenin onayı gerekmiyor?

- id: mimar
  name: mimar
  words: [mühendis]
  weight: 1
  tone: bright
  themes: [beginning, control]
  essence: hayatını tasarlamak
  tradition: Mimar Sinan eserlerini çıraklık, kalfalık ve ustalık diye sıralamıştır derler; sağlam iş sabırla anılır.
  inner: Aklındaki bir hayal ölçüye, plana dökülmek istiyor. Neyin neyi taşıdığını bilirsen gerisi kolaylaşır.
  question: Kurmak istediğin şeyin temeli ne olmalı?

- id: ressam
  name: ressam
  words: [nakkaş, heykeltıraş]
  weight: 2
  tone: bright
  themes: [joy, voice]
  essence: dünyayı kendi gözünle göstermek
  tradition: Mesnevî'de bir grup ressam duvarı boyar, öteki yalnızca cilalar; en güzel resim cilalı duvarda belirir.
  inner: Sözle anlatamadığın bir şey başka bir dil arıyor. Olanları hangi renkle gördüğün biraz da senin elinde.
  question: Bugünkü hâlini hangi renkle boyardın?

- id: sair
  name: şair
  words: [ozan, halk ozanı, romancı]
  weight: 2
  tone: bright
  themes: [voice]
  essence: yaşadığına söz bulmak
  tradition: Halk âşıkları, rüyada pir elinden bade içtikten sonra dillerinin çözüldüğünü anlatır.
  inner: Yaşadıkların bir hikâyeye dönüşmek istiyor. Doğru kelimeyi bulduğunda duygu da taşınabilir hâle gelir.
  question: Bu dönemine bir başlık koysan ne olurdu?

- id: bilge
  name: bilge
  words: [âlim, alim, bilgin, bilim adamı, bilim insanı, filozof]
  weight: 2
  tone: bright
  themes: [search, faith]
  essence: anlamaya duyulan açlık
  tradition: Bilenle bilmeyen bir olmaz denir; tabirlerde âlim, karanlıkta kandil tutan kişidir.
  inner: Bir meselenin aslını öğrenmek, kulaktan dolma sözlerden kurtulmak istiyorsun. İyi bir soru, cevabın yarısıdır.
  question: Tek bir soru hakkın olsa neyi sorardın?

- id: rehber
  name: rehber
  words: [kılavuz, tercüman]
  weight: 2
  tone: bright
  themes: [search, journey]
  essence: bilmediğin yerde yol bulmak
  tradition: Görünen köy kılavuz istemez denir; görünmeyen yolda ise önce yoldaş, sonra yol aranır.
  inner: Dilini, usulünü bilmediğin bir alana girmiş gibisin. Yol sormak, yürüyenin sen olduğunu değiştirmez.
  question: Bu yoldan daha önce geçmiş kimden ne öğrenebilirsin?

- id: casus
  name: casus
  words: [ajan, muhbir, dedektif]
  weight: 2
  tone: neutral
  themes: [secret, trust]
  essence: gizlice bilmek ve bilinmek
  tradition: Yerin kulağı var denir; eski hikâyelerde padişah bile gerçeği öğrenmek için tebdil gezer.
  inner: Bir ortamda herkesin göründüğü gibi olmadığını seziyorsun. Belki sen de asıl düşünceni saklayarak dolaşıyorsun.
  question: Açıkça sorsan neyi öğrenebilirdin?

- id: komutan
  name: komutan
  words: [subay, general, paşa, çavuş]
  weight: 2
  tone: neutral
  themes: [control, burden]
  essence: emir veren iç ses
  tradition: Erkek çocuklar paşam diye sevilir; tabirlerde kumandan, sözü geçen ve sorumluluğu ağır kişidir.
  inner: Dağınık güçlerini tek hedefe toplamak istiyorsun. Yalnız, kendinle hep emir kipinde konuşmak yorucu olabilir.
  question: Kendinden emrederek değil, rica ederek ne isteyebilirsin?

- id: pehlivan
  name: pehlivan
  words: [savaşçı, yiğit, efe, şövalye]
  weight: 2
  tone: bright
  themes: [conflict, worth]
  essence: mertçe ortaya konan güç
  tradition: Kırkpınar'da pehlivan rakibiyle helalleşip tutuşur; güç, edeple birlikte olunca makbul sayılır.
  inner: Bir meseleyle açıkça, hileye sapmadan boy ölçüşmek istiyorsun. Gücünü bilmek, onu her an kullanmanı gerektirmez.
  question: Hangi mücadele gerçekten emeğine değer?

- id: ev-sahibi
  name: ev sahibi
  words: [kiracı]
  weight: 1
  tone: neutral
  themes: [belonging, control]
  essence: yerinin ne kadar senin olduğu
  tradition: Dünyada mekân, ahirette iman denir; başını sokacak yerin kimin olduğu hep gönül meselesi sayılmıştır.
  inner: Bulunduğun yerde kalıcı mı, iğreti mi olduğunu yokluyorsun. Kimseye sormadan çivi çakabileceğin bir alan istiyorsun.
  question: Nerede gerçekten yerleşmiş hissediyorsun?

- id: turist
  name: turist
  words: [gezgin, seyyah, ecnebi]
  weight: 1
  tone: bright
  themes: [journey, freedom]
  essence: her şeye ilk kez bakan göz
  tradition: Evliya Çelebi rüyasında şefaat yerine seyahat dilemiş, ömrünü yollarda geçirmiştir diye anlatılır.
  inner: Alıştığın hayata biraz dışarıdan bakma isteği duyuyorsun. Merak, tanıdık sokakları bile yeniler.
  question: Kendi gününü bir yabancı gibi gezsen neye şaşırırdın?

- id: gocmen
  name: göçmen
  words: [mülteci, muhacir, gurbetçi, göçebe]
  weight: 2
  tone: neutral
  themes: [belonging, longing]
  essence: iki yer arasında kalmak
  tradition: Doğduğun yer değil, doyduğun yer denir; gurbet türküleri ise gönlün buna kolay razı olmadığını söyler.
  inner: Eski yerinden çıkmış, yenisine tam yerleşememiş bir yanın var. Kök salmak zaman ve biraz misafirperverlik ister.
  question: Nereye gitsen yanında götürdüğün şey ne?

- id: palyaco
  name: palyaço
  words: [soytarı]
  weight: 2
  tone: neutral
  themes: [exposure, joy]
  essence: gülüşün ardında saklanan duygu
  tradition: Tuluatın İbiş'i, orta oyununun Kavuklu'su gibi palyaço da güldürürken kimsenin söyleyemediğini söyleyen kişidir.
  inner: Yüzdeki ifadeyle içteki duygunun tutmadığı bir durum seni tedirgin ediyor olabilir. Hep neşeli görünmek de bir yüktür.
  question: Şakaya vurduğun hangi şey aslında ciddi?

- id: cambaz
  name: cambaz
  words: [akrobat, ip cambazı]
  weight: 2
  tone: neutral
  themes: [control, trial]
  essence: ince bir ipte denge
  tradition: Eski şenliklerde cambaz minareler arasına gerilen ipte yürürdü; adı, canıyla oynayan demektir.
  inner: Birkaç şeyi birden düşürmeden götürmeye çalışıyorsun. Dışarıdan kolay görünen dengenin kaça mal olduğunu sen biliyorsun.
  question: Ayağın kaysa seni tutacak ağ ne?

- id: sihirbaz
  name: sihirbaz
  words: [hokkabaz, illüzyonist]
  weight: 2
  tone: neutral
  themes: [secret, trust]
  essence: göz boyayan ustalık
  tradition: Hokkabazlar ne sihirdir ne keramet, el çabukluğu marifet diyerek oyuna başlardı.
  inner: Fazla kolay görünen bir şeyin ardını merak ediyorsun. Bir yanın da hâlâ şaşırmaya ve inanmaya hevesli.
  question: Dikkatin bir yere çekilirken neyi kaçırıyorsun?

- id: sahit
  name: şahit
  words: [tanık]
  weight: 1
  tone: neutral
  themes: [voice, trust]
  essence: yaşadığının doğrulanması
  tradition: Nikâh da senet de iki şahitle tamam olur; şahitlik, hakkın kaybolmaması için borç bilinir.
  inner: Birinin evet, ben de gördüm demesine ihtiyaç duyuyorsun. Yaşadığın şey, kimse onaylamasa da gerçektir.
  question: Neyin bilinmesini isterdin?

- id: hoca
  name: hoca
  weight: 2
  tone: neutral
  themes: [search, trial]
  essence: akıl danışılan kişi
  tradition: Okulda da camide de bilene hoca denir; hocanın vurduğu yerde gül biter sözü o eski hürmetten kalmadır.
  inner: Bir konuda senden iyi bilen birinin sözüne ihtiyaç duyuyorsun. Onun gözünde nasıl göründüğün de aklını kurcalıyor olabilir.
  question: Hangi konuda akıl danışmak sana iyi gelirdi?

- id: tanidik
  name: tanıdık
  words: [eş dost, hemşehri, hemşeri]
  weight: 1
  tone: neutral
  themes: [belonging, secret]
  essence: hayatının kıyısındaki bir yüz
  tradition: Bir fincan kahvenin kırk yıl hatırı vardır; bizde küçük bir aşinalık bile bağ sayılır.
  inner: Pek düşünmediğin biri rüyaya kendisi için değil, çağrıştırdığı bir dönem ya da huy için girer.
  question: O kişi aklına ilk neyi getiriyor?

- id: eczaci
  name: eczacı
  words: [aktar]
  weight: 1
  tone: bright
  themes: [cleansing, search]
  essence: derdine uygun ölçüyü bulmak
  tradition: Eski çarşının aktarı her otun hangi derde, ne kadar geldiğini bilirdi; eczacı onun mirasçısıdır.
  inner: Başkasına iyi gelenin sana uymayabileceğini seziyorsun. Aradığın şey büyük bir çare değil, doğru ölçü olabilir.
  question: Neyin azı sana iyi geliyor, çoğu dokunuyor?

- id: firinci
  name: fırıncı
  words: [simitçi]
  weight: 1
  tone: bright
  themes: [abundance, care]
  essence: gün doğmadan başlayan emek
  tradition: Fırıncı mahalle uyurken kalkar; askıda ekmek âdeti de onun tezgâhında yaşar.
  inner: Başkalarının günü iyi başlasın diye erkenden yorulan bir yanın var. Yoğurduğun işin mayalanmaya da vakti olmalı.
  question: Her gün yaptığın hangi iş birilerini doyuruyor?

- id: kuyumcu
  name: kuyumcu
  words: [sarraf]
  weight: 2
  tone: bright
  themes: [worth, trust]
  essence: kıymet bilen göz
  tradition: Altının kıymetini sarraf bilir denir; insanı bir bakışta tanıyana da insan sarrafı derler.
  inner: Değerini anlayacak birinin karşısına çıkmak istiyorsun. Yanlış terazide hafif gelmek, ayarının düşük olduğunu göstermez.
  question: Kıymetin en çok nerede biliniyor?

- id: gazeteci
  name: gazeteci
  words: [muhabir, spiker, sunucu]
  weight: 1
  tone: neutral
  themes: [voice, exposure]
  essence: olanı açığa çıkaran soru
  tradition: Eskiden haberi çarşıda tellal duyururdu; gazeteci, o sesin soru da soran bugünkü hâlidir.
  inner: Bir olayın doğrusunun bilinmesini istiyor, ama kendi hikâyenin başkasının ağzından anlatılmasından çekiniyorsun.
  question: Yaşadığını sen anlatsan nereden başlardın?

- id: kiz
  name: kız
  weight: 1
  tone: bright
  themes: [beginning, freedom]
  essence: taze ve hevesli bir yan
  tradition: Tabirciler tanınmayan kızı yeni başlayan bir yıla, dünyanın güler yüzüne benzetir.
  inner: Henüz kalıba girmemiş, ne olmak istediğini merak eden bir yanın görünmüş. Onun hâlinde kendi heveslerinden bir iz bulabilirsin.
  question: O kız sana kendinden neyi hatırlatıyor?

- id: mudur
  name: müdür
  weight: 2
  tone: neutral
  themes: [trial, control]
  essence: kural koyan ve hesap soran ses
  tradition: Tabirlerde makam sahibi, insanın işini gören ya da bekleten kapıya benzetilir.
  inner: Birinden onay almadan adım atmakta zorlanıyor olabilirsin. O masanın arkasında bazen kendi titizliğin oturur.
  question: Hangi konuda izni kendine sen verebilirsin?

- id: muhtar
  name: muhtar
  weight: 2
  tone: neutral
  themes: [belonging, voice]
  essence: çevrenin gözü ve tanıklığı
  tradition: Muhtar herkesi tanır, herkese kefil olur; halk arasında mahallenin sözünü temsil eder.
  inner: Yakın çevrende nasıl bilindiğini tartıyor olabilirsin.
  question: Seni gerçekten tanıyan biri, senin için ne derdi?

- id: kuafor
  name: kuaför
  words: [kuaför koltuğu]
  weight: 2
  tone: neutral
  themes: [change, worth]
  essence: görünüşünü başkasının eline bırakmak
  tradition: Saça el değdirmek eskiden beri yeni bir döneme girmenin işareti sayılır; gelin başı da bu yüzden törenle yapılır.
  inner: Değişmek istiyor, ama sonucun içine sinmemesinden çekiniyor olabilirsin.
  question: Kendinde neyi tazelemek isterdin?
  scenes:
    - when: [kökünden, kısacık, yanlış, mahvetmek]
      reading: İstemediğin bir kesim, sözünün dinlenmediği ve sonucuna senin katlandığın bir durumu hatırlatıyor olabilir.
      themes: [control]
      tone: dark

- id: manav
  name: manav
  weight: 1
  tone: bright
  themes: [abundance]
  essence: tazesini seçebilme rahatlığı
  tradition: Dolu tezgâh halk arasında mevsimin bereketine ve helal kazanca benzetilir.
  inner: Önündeki seçeneklerden hangisinin olgunlaştığını yokluyor olabilirsin.
  question: Şu sıralar neyin tam mevsimi?

- id: veteriner
  name: veteriner
  words: [baytar]
  weight: 2
  tone: neutral
  themes: [care]
  essence: dili olmayanın derdini anlamak
  tradition: Ağzı dili olmayana bakmak bizde sevapların büyüğünden sayılır.
  inner: Derdini söze dökemeyen bir yanın, anlayan bir göz arıyor olabilir.
  question: Söylemeden anlaşılmasını istediğin ne var?

- id: seyirci
  name: seyirci
  words: [izleyici, jüri]
  weight: 1
  tone: neutral
  themes: [exposure, trial]
  essence: üstünde hissettiğin bakışlar
  tradition: El âlem ne der sözü, görünmeyen bir seyirciyi hep yanımızda taşıdığımızı anlatır.
  inner: Yaptıklarını başkalarının gözünden izlemek seni yormuş olabilir.
  question: Kimse bakmıyor olsa neyi başka türlü yapardın?

- id: cemaat
  name: cemaat
  weight: 1
  tone: bright
  themes: [belonging, faith]
  essence: aynı niyetle yan yana durmak
  tradition: Cemaatte rahmet vardır denir; saf tutmak tabirde birliğe ve gönül huzuruna yorulur.
  inner: İnandığın şeyi başkalarıyla paylaşma ihtiyacı duyuyor olabilirsin.
  question: Kimlerin yanında kendini aynı safta hissediyorsun?

- id: antrenor
  name: antrenör
  words: [teknik direktör]
  weight: 2
  tone: neutral
  themes: [trial, worth]
  essence: daha fazlasını isteyen ses
  tradition: Pehlivanı ustası yetiştirir; usta hem sırtını sıvazlar hem kusurunu söyler.
  inner: İçindeki zorlayan sesle destekleyen sesi ayırmaya çalışıyor olabilirsin.
  question: Kendini nasıl yüreklendirmek isterdin?

- id: astronot
  name: astronot
  weight: 2
  tone: neutral
  themes: [freedom, journey]
  essence: herkesten uzakta, geniş bir bakış
  tradition: Göğe çıkmak bizde eski bir hevestir; Hezarfen'in kanatları hâlâ anlatılır.
  inner: Alıştığın her şeyden uzaklaşmak seni hem çekiyor hem ürkütüyor olabilir.
  question: Uzaktan bakınca hayatında ne küçülüyor?

- id: ortak
  name: iş ortağı
  words: [ortağım, ortağımız]
  weight: 2
  tone: neutral
  themes: [trust, burden]
  essence: paylaşılan emek ve karşılıklı güven
  tradition: Eskiler ortağı insanın öbür eli sayar, rüyadaki hâlini de aradaki hakka ve hukuka yorar.
  inner: Bir yükü ya da sorumluluğu paylaşırken payların denk olup olmadığını tartıyor olabilirsin.
  question: Birlikte yürüttüğün işlerde neyin açıkça konuşulmasını isterdin?
