- id: cin
  name: cin
  words: [üç harfli, ecinni, ifrit, cin çarpmak]
  weight: 3
  tone: dark
  themes: [threat, secret]
  essence: görünmeyen ve adı konamayan korku
  tradition: Adı anılmasın diye üç harfliler ya da iyi saatte olsunlar denir; böyle düşler çoğu kez vesvese sayılır.
  inner: Sebebini gösteremediğin bir huzursuzluk, çocukluktan bildiğin en ürkütücü kılığı seçmiş. Bu rüya sana bir şey olduğunu göstermez.
  question: Adını koysan küçülecek korkun hangisi?
  scenes:
    - when: [dua, okumak, besmele, kovmak, kurtulmak]
      reading: Korkunun karşısında bildiğin sözlere tutunman, içindeki dayanağın uykuda bile yerinde olduğunu gösteriyor.
      themes: [protection, faith]
      tone: neutral
    - when: [musallat, girmek, çarpmak, boğmak, saldırmak]
      reading: Ele geçirilme duygusu, bir kaygının ya da başkasının iradesinin fazla yer kapladığını anlatır. Uyandın; söz yine sende.
      themes: [control, threat]
      tone: dark
    - when: [kovalamak, kaçmak, peş, takip]
      reading: Peşindeki görünmez şey, düşünmemeye çalıştığın bir meseleye benziyor. Gün ışığında yazıya dökülünce çoğu korku ufalır.
      themes: [pursuit]
      tone: dark
    - when: [ev, oda, kılık, yatak]
      reading: Tanıdık olanın içine sızan cin, rahat etmen gereken yerde gevşeyemediğini düşündürüyor. Güvende hissetmeye ihtiyacın var.
      themes: [threat, trust]
      tone: dark

- id: karabasan
  name: karabasan
  words: [uyku felci, albastı, alkarısı, ağırlık basmak]
  weight: 3
  tone: dark
  themes: [confinement, burden]
  essence: kıpırdatmayan baskı
  tradition: Anadolu'da uyuyanın göğsüne çöken bir ağırlık diye anlatılır; hemen her halkın ona verdiği bir ad vardır.
  inner: Zihin uyanırken beden hâlâ uykudaysa böyle bir ağırlık duyulabilir. Ürkütücü ama geçicidir; çoğu kez yorgun günlere denk gelir.
  question: Bu akşam uykuya daha hafif girmek için neyi bırakabilirsin?
  scenes:
    - when: [bağıramamak, ses, konuşamamak, seslenmek]
      reading: Sesinin çıkmaması, yardım istemekte zorlandığın anları andırıyor. Şimdi uyanıksın ve anlatabilirsin.
      themes: [voice, confinement]
      tone: dark
    - when: [dua, okumak, besmele, kurtulmak]
      reading: O ağırlığın altında bile bir çıkış aramışsın. Seni sakinleştiren şeyi bilmek, elindeki en sağlam güç.
      themes: [protection]
      tone: neutral
    - when: [göğüs, nefes, boğmak, bastırmak]
      reading: Göğse çöken ağırlık, gündüz taşıdığın yüklerin gece aldığı biçim olabilir. Birkaç yavaş nefesle güne dön.
      themes: [burden]
      tone: dark

- id: hayalet
  name: hayalet
  words: [hortlak, hayalet görmek]
  weight: 3
  tone: dark
  themes: [longing, secret]
  essence: geçmişten kalıp dolaşan bir iz
  tradition: Halk anlatılarında hortlak, hesabı kapanmadığı için yerinde duramayandır; eski konakların tekinsizliği ona bağlanır.
  inner: Bitmiş ama vedası edilmemiş bir şey içinde dolaşıyor. Çoğu hayalet gibi o da korkutmaktan çok fark edilmek ister.
  question: Geçmişten hangi konu ara ara kapını tıklatıyor?
  scenes:
    - when: [kovalamak, kaçmak, korkmak, saldırmak]
      reading: Hayaletten ürkmek, eski bir olayın tekrarlanmasından çekindiğini anlatır. O gün geçti; sen de aynı kişi değilsin.
      themes: [pursuit]
      tone: dark
    - when: [konuşmak, söylemek, fısıldamak]
      reading: Hayaleti dinlemek, geçmişine korkmadan kulak vermeye başladığını gösteriyor. Anlaşılan hatıra durulur.
      themes: [voice, cleansing]
      tone: neutral
    - when: [ev, oda, koridor]
      reading: Evde dolaşan hayalet, ailede konuşulmayan ama herkesin hissettiği bir konuyu düşündürüyor.
      themes: [secret, belonging]
      tone: dark

- id: canavar
  name: canavar
  words: [yaratık, ucube]
  weight: 3
  tone: dark
  themes: [threat, conflict]
  essence: gözünde büyüyen korku
  tradition: Masallarda canavar suyun başını tutar; onu çoğu kez en güçlü olan değil, en küçük kardeş alt eder.
  inner: Bakmadıkça büyüyen bir korku ya da bastırdığın bir öfke gövde kazanmış. Yakından bakınca çoğunun boyu kısalır.
  question: Gözünde büyüttüğün şeyin gerçek boyu ne kadar?
  scenes:
    - when: [kovalamak, kaçmak, saklanmak, peş]
      reading: Canavardan kaçmak, sana fazla büyük gelen bir meseleyi ertelediğini düşündürüyor. Küçük bir ucundan tutmak yeter.
      themes: [pursuit]
      tone: dark
    - when: [öldürmek, yenmek, savaşmak, dövüşmek]
      reading: Canavara karşı koyman, korkuna rağmen davranabildiğini gösterir. Cesaret zaten bundan ibarettir.
      themes: [control, conflict]
      tone: bright
    - when: [konuşmak, dost, sevmek, evcil, ağlamak]
      reading: Canavarın yumuşak yüzü, kendinde sevmediğin bir yanın aslında anlaşılmak istediğini anlatıyor.
      themes: [cleansing, worth]
      tone: bright

- id: dev
  name: dev
  words: [devanası, tepegöz]
  weight: 3
  tone: dark
  themes: [threat, trial]
  essence: boyunu aşan mesele
  tradition: Masallarda dev güçlü ama saftır; devanası da kendisine ana diyeni bağrına basar.
  inner: Karşısında kendini küçücük hissettiğin bir kişi ya da iş var. Güçle olmayan, akılla ve tatlı dille olabilir.
  question: Büyük görünen derdinin zayıf yeri neresi?

- id: ejderha
  name: ejderha
  words: [ejder, dragon]
  weight: 3
  tone: neutral
  themes: [conflict, protection]
  essence: hazineyi bekleyen büyük güç
  tradition: Masalda yedi başlı ejderha suyu keser; Selçuklu kapılarında ise koruyucu olarak taşa işlenmiştir.
  inner: Seni ürküten güçlü bir duygu, değerli bir şeyin önünde nöbet tutuyor. Onu tanırsan ateşi senin işine yarar.
  question: Korkunun arkasında hangi isteğin saklı?

- id: anka-kusu
  name: anka kuşu
  words: [anka, zümrüdüanka, simurg, hüma kuşu, feniks]
  weight: 3
  tone: bright
  themes: [change, beginning]
  essence: küllerinden yeniden doğmak
  tradition: Kafdağı'ndaki Simurg'u arayan otuz kuş, yolun sonunda aradıklarının kendileri olduğunu görür.
  inner: Bitti sandığın yerden kalkabilen bir yanın var. Uzakta aradığın güç, geçtiğin yollarda sende birikmiş.
  question: Daha önce hangi külden doğruldun?

- id: zombi
  name: zombi
  words: [yaşayan ölü]
  weight: 3
  tone: dark
  themes: [burden, pursuit]
  essence: cansız bir tekrar
  tradition: Bize filmlerle gelmiştir; halk anlatılarındaki hortlağın kalabalık ve bilinçsiz akrabası sayılabilir.
  inner: Günleri hissetmeden, yalnızca sürdürerek geçirmekten çekiniyorsun. Bitmeyen talepler arasında canlı kalan yanını korumaya çalışıyorsun.
  question: Sana yaşadığını ne hissettiriyor?

- id: uzayli
  name: uzaylı
  words: [ufo, uçan daire]
  weight: 3
  tone: neutral
  themes: [secret, belonging]
  essence: bütünüyle yabancı olanla karşılaşmak
  tradition: Eski kitaplarda yoktur; gökten inen bilinmez konuk, bugünün masallarında cinlerin ve perilerin yerini aldı.
  inner: Bir ortamda kimseyle aynı dili konuşmadığını hissediyor olabilirsin. Hiç tanımadığın bir ihtimal de merakını çekiyor.
  question: Nerede başka bir gezegenden gelmiş gibisin?

- id: vampir
  name: vampir
  words: [drakula, kan emici]
  weight: 3
  tone: dark
  themes: [burden, trust]
  essence: gücünü emen yakınlık
  tradition: Karadeniz ve Rumeli anlatılarında obur ya da upir diye geçer; doymak bilmeyen gece varlığıdır.
  inner: Çekici gelse de ardından seni bitkin bırakan bir ilişki ya da alışkanlık olabilir. Kapıyı açıp açmamak sende.
  question: Neyin ardından için boşalmış gibi oluyor?

- id: cadi
  name: cadı
  words: [cadı karı, cadaloz]
  weight: 3
  tone: dark
  themes: [threat, control]
  essence: korkulan ve dışlanan güç
  tradition: Masalların cadı karısı küpe binip uçar, sevenlerin arasına girer; hilesi sonunda ayağına dolanır.
  inner: Niyetinden kuşkulandığın biri aklında olabilir. Bazen de cadı, uslu durmayı reddeden kendi yanına takılmış addır.
  question: Kötü görünmekten korkmasan neye hayır derdin?

- id: buyu
  name: büyü
  words: [büyü yapmak, büyü yapılmak, sihir, efsun, büyücü]
  weight: 3
  tone: dark
  themes: [control, trust]
  essence: iradenin dışında kalan etki
  tradition: Tabirciler rüyadaki büyüyü gerçek bir büyüye değil, aldanışa ve gönlün bir şeye kapılmasına yorar.
  inner: Açıklayamadığın bir tıkanıklığa sebep arıyor olabilirsin. Rüya sana bir şey yapıldığını göstermez; ipleri geri alma isteğini gösterir.
  question: Hangi konuda söz hakkını geri almak istersin?

- id: peri
  name: peri
  words: [peri kızı, peri padişahı]
  weight: 2
  tone: bright
  themes: [joy, love]
  essence: ele avuca gelmeyen güzellik
  tradition: Masallarda peri kızı güvercin donunda pınara iner; zorla tutulursa bir gün uçup gider.
  inner: Hayatında biraz hafiflik ve hayret arıyorsun. Bazı güzellikler sıkıca tutulmadığında yanında kalır.
  question: Gününe küçük bir sihir katan ne?

- id: deniz-kizi
  name: deniz kızı
  words: [denizkızı]
  weight: 2
  tone: neutral
  themes: [love, belonging]
  essence: iki dünyaya birden ait olmak
  tradition: Denizci hikâyelerinde sesiyle gemileri yolundan çevirir; ne karada ne suda bütünüyle evindedir.
  inner: Duygularınla gündelik hayatın ayrı dünyalar gibi gelebilir. Bir yere uymak için sesinden vazgeçmen gerekmiyor.
  question: Uyum sağlamak için neyini saklıyorsun?

- id: sahmeran
  name: şahmeran
  words: [şahmaran]
  weight: 3
  tone: neutral
  themes: [trust, secret]
  essence: emanet edilen sır ve şifa
  tradition: Yılanların şahı, sırrını verdiği insanın ihanetine bile şifayla karşılık verir; resmi çeyizlere işlenir.
  inner: Güvenmenin bedelini de güzelliğini de bilen bir yanın var. Kırılmış olsan da bilgeliğini kaybetmemişsin.
  question: Sırrını kim hak ediyor?

- id: kurt-adam
  name: kurt adam
  words: [kurtadam]
  weight: 3
  tone: dark
  themes: [control, conflict]
  essence: birden değişen huy
  tradition: Batı masallarından gelir; bizim anlatılarda buna don değiştirmek, yani başka bir varlığın kılığına girmek denir.
  inner: Sakin bir yüzün altından çıkabilen öfke seni düşündürüyor; bu sende de olabilir, bir başkasında da.
  question: Seni tanınmaz hâle getiren şey ne?

- id: gulyabani
  name: gulyabani
  words: [öcü, umacı, karakoncolos]
  weight: 2
  tone: dark
  themes: [threat, longing]
  essence: çocukluktan kalan korku
  tradition: Çocuklar öcüyle korkutulurdu; Hüseyin Rahmi'nin Gulyabani'si ise sonunda kılık değiştirmiş bir insan çıkar.
  inner: Bir zamanlar sana öğretilmiş bir korku hâlâ sözünü geçiriyor olabilir. Artık örtüsünü kaldırıp bakacak yaştasın.
  question: Hangi korkun aslında sana başkasından kaldı?

- id: cuce
  name: cüce
  words: [yedi cüceler, parmak çocuk, elf]
  weight: 2
  tone: neutral
  themes: [worth, secret]
  essence: küçümsenen marifet
  tradition: Masallarda bir karış boylu, iki karış sakallı kişi, devlerin yapamadığını yapar.
  inner: Önemsiz saydığın bir yeteneğin ya da ayrıntının hakkı yeniyor olabilir. Değer, kaplanan yerle ölçülmez.
  question: Kendinde neyi küçümsüyorsun?

- id: mumya
  name: mumya
  weight: 2
  tone: dark
  themes: [longing, confinement]
  essence: olduğu gibi saklanan geçmiş
  tradition: Mumya denince Mısır akla gelir; Amasya'da da yüzyıllardır bozulmadan duran mumyalar saklanır.
  inner: Bir hatırayı hiç değişmesin diye kat kat sarmış olabilirsin. Korumak bazen ona hava aldırmamak olur.
  question: Neyi yıllardır aynı hâliyle saklıyorsun?

- id: tek-boynuzlu-at
  name: tek boynuzlu at
  words: [unicorn, kanatlı at, pegasus, tulpar]
  weight: 2
  tone: bright
  themes: [freedom, joy]
  essence: olmaz denene inanmak
  tradition: Türk destanlarında kanatlı at Tulpar, kanatlarını kimseye göstermeden yiğidini uzaklara taşır.
  inner: Gerçekçi bulmadığın için kenara koyduğun bir hayal hâlâ parlıyor. Onun sana gösterdiği yön değerli olabilir.
  question: İmkânsız demesen ne isterdin?

- id: super-kahraman
  name: süper kahraman
  words: [süpermen, batman, örümcek adam, süper güç]
  weight: 2
  tone: bright
  themes: [control, burden]
  essence: her şeye yetme isteği
  tradition: Battal Gazi'nin, Köroğlu'nun bugünkü akrabasıdır; her çağ, darda yetişen bir kahraman hayal eder.
  inner: Sınırlarını aşmak, herkesi kurtarmak isteyen bir yanın var. Pelerinsiz hâlin de sevilmeye değer.
  question: Bugün kimseyi kurtarman gerekmese ne yapardın?

- id: keloglan
  name: keloğlan
  weight: 2
  tone: bright
  themes: [trial, joy]
  essence: saf görünen kıvrak zekâ
  tradition: Keloğlan'ın ne parası ne saçı vardır; aklı ve tatlı diliyle padişahın sarayına kadar varır.
  inner: İmkânların az görünse de işin içinden çıkacak bir kurnazlığın var. Hafife alınmak bazen hareket alanı açar.
  question: Elindeki azla ne yapabilirsin?

- id: nasreddin-hoca
  name: nasreddin hoca
  words: [nasrettin hoca]
  weight: 2
  tone: bright
  themes: [joy, peace]
  essence: gülerek görülen hakikat
  tradition: Hoca eşeğe ters biner, göle maya çalar; ya tutarsa diyerek aklın ezberini bozar.
  inner: Fazla ciddiye aldığın bir meseleye tersinden bakmak istiyorsun. Gülebildiğin dert, biraz küçülmüş demektir.
  question: Derdin bir fıkra olsa nasıl biterdi?

- id: noel-baba
  name: noel baba
  weight: 2
  tone: bright
  themes: [abundance, joy]
  essence: karşılıksız sevindirilmek
  tradition: Hikâyesi, Demre'de yoksulların evine gizlice altın bırakan Aziz Nikolaos'a dayanır.
  inner: İstemeden düşünülmek, sürprizle sevindirilmek isteyen çocuk yanın uyanmış. Hak etmek için uslu durman gerekmiyor.
  question: Sana ne verilse çocuk gibi sevinirdin?

- id: masal
  name: masal
  words: [efsane, destan, masal diyarı]
  weight: 2
  tone: bright
  themes: [longing, journey]
  essence: hayatını bir hikâye gibi görmek
  tradition: Bir varmış, bir yokmuş diye başlar; sonunda gökten üç elma düşer, biri de dinleyenin payıdır.
  inner: Yaşadıklarının bir anlamı ve varacağı bir yer olsun istiyorsun. Zor kısımlar çoğu hikâyenin ortasına denk gelir.
  question: Kendi masalının neresindesin?

- id: kafdagi
  name: kafdağı
  words: [kaf dağı]
  weight: 2
  tone: neutral
  themes: [search, journey]
  essence: ulaşılmaz görünen murat
  tradition: Masallarda dünyanın ucundaki dağdır; aranan ne varsa onun ardında olduğu söylenir.
  inner: İstediğin şeyi çok uzağa yerleştirmiş olabilirsin. Masalda bile oraya az gidip uz giderek varılır.
  question: Uzak hedefinin bugüne düşen payı ne?

- id: sihirli-lamba
  name: sihirli lamba
  words: [alaaddin, lamba cini, sihirli değnek]
  weight: 2
  tone: bright
  themes: [search, abundance]
  essence: bir anda gerçekleşen dilek
  tradition: Binbir Gece'nin lambası paslı ve sıradan görünür; dile benden ne dilersen sözü ovulunca duyulur.
  inner: Zahmetsiz bir çözüm özlüyorsun, bu da yorulduğunu gösterir. Asıl zor olan, ne dileyeceğini bilmektir.
  question: Üç dilek hakkın olsa ilki ne olurdu?

- id: ucan-hali
  name: uçan halı
  words: [sihirli halı]
  weight: 2
  tone: bright
  themes: [freedom, journey]
  essence: evinden kopmadan uzaklaşmak
  tradition: Süleyman peygamberin halısını rüzgârın taşıdığı anlatılır; masallarda aylık yolu bir anda aldırır.
  inner: Tanıdık zeminini bırakmadan ufkunu genişletmek istiyorsun. Her gün üstüne bastığın bir şey seni yükseltebilir.
  question: Yol derdi olmasa nereye giderdin?

- id: abihayat
  name: abıhayat
  words: [ab-ı hayat, bengi su, iksir, ölümsüzlük]
  weight: 2
  tone: bright
  themes: [cleansing, search]
  essence: tükenmeyen tazelik
  tradition: İskender onu karanlıklar ülkesinde arar, Hızır bulur; Lokman Hekim'in reçetesini ise rüzgâr suya uçurur.
  inner: Güzel bir şeyin hiç bitmemesini ya da yorgunluğunun bir yudumda geçmesini diliyorsun. Seni tazeleyen kaynak elinin altında olabilir.
  question: Seni her seferinde ne canlandırıyor?

- id: zaman-yolculugu
  name: zaman yolculuğu
  words: [zaman makinesi, geleceğe gitmek, ışınlanmak]
  weight: 2
  tone: neutral
  themes: [longing, search]
  essence: başka bir ana varma isteği
  tradition: Menkıbelerde ermişlerin zamanı ve mekânı dürdüğü anlatılır; buna tayy-i zaman denir.
  inner: Aklın ya düzeltmek istediği bir anda ya da merak ettiği bir yarında. Dokunabildiğin tek yer ise bugün.
  question: Başka bir zamandaki kendine ne söylerdin?

- id: deccal
  name: deccal
  words: [yecüc mecüc]
  weight: 3
  tone: dark
  themes: [trust, threat]
  essence: doğru kılığına girmiş yalan
  tradition: Ahir zaman anlatılarında suyu ateş, ateşi su gösteren büyük aldatıcı diye geçer.
  inner: Neyin doğru olduğunu seçmenin zorlaştığı bir ortamdasın gibi. Parlak sözlere karşı kendi sağduyuna tutunmak istiyorsun.
  question: Herkes inansa da sana doğru gelmeyen ne?

- id: firavun
  name: firavun
  words: [nemrut]
  weight: 2
  tone: dark
  themes: [control, conflict]
  essence: söz dinlemeyen kibir
  tradition: Kıssalarda Firavun'u sarayında büyüyen bir çocuk, Nemrut'u ise küçücük bir sinek alt eder.
  inner: Hiç sarsılmaz görünen bir otorite ya da inat seni yoruyor olabilir. Katı olan, sandığından daha kırılgandır.
  question: Kimin gücünü gözünde büyütüyorsun?

- id: korsan
  name: korsan
  words: [harami, kırk haramiler]
  weight: 2
  tone: neutral
  themes: [freedom, conflict]
  essence: kural tanımadan istediğini almak
  tradition: Akdeniz'in korsanları da masalın kırk haramisi de hazinesini saklar, ama tadını huzurla çıkaramaz.
  inner: Sırasını beklemekten sıkılan, gözü kara bir yanın var. Payını başkalarının kaptığını da düşünüyor olabilirsin.
  question: İzin istemeden sahiplenebileceğin hakkın ne?

- id: cizgi-film
  name: çizgi film
  words: [çizgi film karakteri, animasyon, anime]
  weight: 1
  tone: bright
  themes: [joy, longing]
  essence: hiçbir şeyin acıtmadığı dünya
  tradition: Karagöz perdesinin renkli torunudur; orada düşen kalkar, ezilen eski hâline döner.
  inner: Hataların kalıcı iz bırakmadığı bir hafiflik özlüyorsun. Çocukken sevdiğin kahramanlar bugün de bir ihtiyacını anlatır.
  question: Çocukken kimin yerinde olmak isterdin?
