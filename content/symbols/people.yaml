- id: arkadas
  name: arkadaş
  words: [dost, kanka, ahbap, yakın arkadaş]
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
    - when: [kavga, küsmek, tartışmak, ihanet, dışlamak, yalan]
      reading: Arkadaşınla aranın açılması, verdiğinle aldığının denk olup olmadığını tarttığını düşündürüyor. Küçük bir kırgınlık fark edilmek istiyor.
      themes: [trust, conflict]
      tone: dark
    - when: [eski, çocukluk, lise, ilkokul, üniversite]
      reading: Geçmişten gelen arkadaş, o yıllardaki hâlini de yanında getirir. O zamanki heveslerinden biri seni yokluyor.
      themes: [longing]
      tone: neutral
    - when: [gülmek, gezmek, eğlenmek, sarılmak, sohbet]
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
  words: [öğretmenlik, muallim, profesör]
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
  words: [askerlik, mehmetçik, ordu, nefer]
  weight: 2
  tone: neutral
  themes: [burden, protection]
  essence: görev bilinci ve dayanma gücü
  tradition: Asker davulla uğurlanır, yolu gün sayarak beklenir; tabirlerde düzene ve yardıma yorulur.
  inner: Duygularını bir kenara koyup görevini yapan yanın öne çıkmış. Disiplin seni ayakta tutuyor, ama izin günü de gerek.
  question: Hangi nöbeti artık devretmek isterdin?
  scenes:
    - when: [tekrar, yeniden, çağrılmak, gitmek, uğurlamak]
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
  inner: Birinin seni dikkatle dinleyip neyin olduğunu anlamasını istiyorsun. Bu, bedenden çok gönlün ilgi bekleyişidir.
  question: Biri içtenlikle neyin var diye sorsa ne derdin?
  scenes:
    - when: [muayene, kontrol, tahlil, bakmak]
      reading: Muayene, kendine yakından bakmaya razı olduğunu gösteriyor. İyi olduğunu güvendiğin bir ağızdan duymak istiyorsun.
      themes: [care, trust]
      tone: neutral
    - when: [söylemek, demek, haber, teşhis]
      reading: Rüyadaki doktorun sözü bir teşhis değildir. Belirsiz kalan bir konuda net bir cevap bekleyen zihnin konuşuyor.
      themes: [voice, search]
      tone: neutral
    - when: [bulamamak, beklemek, aramak, gelmemek]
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
      reading: İçeri sokulan hırsız, en özel alanına karışıldığı duygusunu anlatır. Kapını kime ne kadar açacağına sen karar verirsin.
      themes: [threat, protection]
      tone: dark
    - when: [çalmak, almak, götürmek, çanta, altın]
      reading: Elden giden şey, hakkının teslim edilmediği bir emeği hatırlatıyor olabilir. Onu var eden beceri hâlâ sende.
      themes: [loss, worth]
      tone: dark

- id: kalabalik
  name: kalabalık
  words: [izdiham, insan seli]
  weight: 1
  tone: neutral
  themes: [exposure, belonging]
  essence: başkalarının arasında kendi yerin
  tradition: Nerede çokluk, orada bolluk diyen de vardır, el âlem ne der diye çekinen de; kalabalık ikisini de taşır.
  inner: Çok sesin arasında kendi sesini seçmeye çalışıyorsun. Hem bir bütüne katılmak hem de içinde erimemek istiyorsun.
  question: Herkes sussa sen ne isterdin?
  scenes:
    - when: [bakmak, izlemek, gülmek, alay]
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
    - when: [getirmek, vermek, ikram, yardım, tabak]
      reading: Komşuyla alıp vermek, desteğin bazen bir kapı kadar yakın olduğunu hatırlatır. Kabul etmek de cömertliktir.
      themes: [belonging, abundance]
      tone: bright
    - when: [rahmetli, rahmetlik, merhum, merhume, vefat etmek, ölmüş, ölen]
      reading: Eski komşunun hatırası, kapıların teklifsizce çalındığı günleri de getirmiş. O aşinalık içinde sıcaklığını koruyor.
      themes: [longing]
      tone: neutral

- id: yabanci
  name: yabancı
  words: [tanımadık biri, tanımadığım biri, tanımadığım kişi, tanımadığım adam, tanımadığım kadın, tanımadığım insan]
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
  words: [müdür, işveren, amir, yönetici]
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
  words: [ünlü biri, meşhur biri, şöhret, fenomen]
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
