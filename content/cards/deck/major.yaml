suit: major
cards:
  - id: 0
    name: Deli
    keywords: [başlangıç, merak, hafiflik]
    essence: ilk adımın hafifliği
    upright: Bohçası küçük, gözü ufukta bir yolcu. Deli, her şeyi bilmeden de yola çıkılabileceğini anlatır. Acemilik ayıp değil; merakın, hazırlığından daha iyi bir yoldaş olabilir.
    love: Kalp bazen hesap yapmadan sevinmek ister. Eski hikâyelerin sonunu yenisine yakıştırmadan bakmayı dene; şaşırmaya yer bırakmak da sevgiye dâhil.
    energy: Tatilin ilk sabahı gibi kıpır kıpır bir enerji bu. Plansız bir yürüyüş, hiç girmediğin bir sokak ona çok yakışır.
    question: Acemi görünmekten çekinmeseydin neye başlardın?
  - id: 1
    name: Büyücü
    keywords: [niyet, beceri, odak]
    essence: niyeti işe dönüştürme gücü
    upright: Büyücü’nün önünde dört araç durur ve dördü de zaten onundur. Eksik sandığın şeylerin çoğu elinin altında olabilir. Bütün marifet, onları tek bir niyetin çevresinde toplamakta.
    love: Sevgide tek bir sözün bile hükmü büyüktür. Anlaşılmayı beklediğin şeyi açıkça söylemek, en ince imadan daha çok kapı açar.
    energy: Dağılınca ılık, bir noktada toplanınca yakıcı olan gün ışığını düşün. Gücünü on işe bölmek yerine birine vermeyi dene.
    question: Elinde olduğu hâlde kullanmadığın hangi becerin var?
  - id: 2
    name: Azize
    keywords: [sezgi, sessizlik, iç ses]
    essence: sessizlikte duyulan sezgi
    upright: Azize iki sütunun arasında, bildiğini söylemeye acele etmeden bekler. Bazı cevaplar sorup soruşturarak bulunmaz; ortalık sustuğunda kendiliğinden duyulur. Rüyaların da o sesin konuştuğu yerlerden biri.
    love: Birinin yanında içinin genişlediğini ya da daraldığını sözlerden önce bilirsin. O ilk hisse, açıklayamasan da kulak ver.
    energy: Durgun bir göl gibi içe dönük, derin bir hâl. Kalabalıktan biraz çekilmek, ışığı kısıp birkaç satır yazmak seni tazeleyebilir.
    question: Kimseye danışmasaydın içinden hangi cevap gelirdi?
  - id: 3
    name: İmparatoriçe
    keywords: [bereket, şefkat, yaratıcılık]
    essence: ilgi gördükçe serpilen bereket
    upright: İmparatoriçe’nin tarlasında hiçbir başak çekiştirilerek büyümez. O sular, bekler, güzelliğin tadını çıkarır. Bir fikrin, bir evin, bir insanın serpilmesi için çoğu zaman gereken de bu kadardır.
    love: Sevgi burada sıcak bir sofra, omza bırakılan bir hırka. Vermeyi iyi biliyorsan, ikram edileni mahcup olmadan almayı da dene.
    energy: Beş duyudan beslenen, cömert bir canlılık. Taze ekmek kokusu, yumuşak bir kumaş, saksıdaki yeni yaprak seni kendine getirebilir.
    question: Başkalarına gösterdiğin özenin ne kadarı sana kalıyor?
  - id: 4
    name: İmparator
    keywords: [düzen, sınır, dayanak]
    essence: güven veren bir düzen
    upright: İmparator tahtını dağın üstüne, sağlam zemine kurar. Kural ve sınır onun için sevdiklerini korumanın bir yoludur. Kendi hayatında son sözü söyleme hakkının sende olduğunu hatırlatır.
    love: Tutulan söz, en gösterişli jestten daha çok güven verir. Neye razı olup neye olmadığını bilmek yakınlığa sağlam bir zemin hazırlar.
    energy: Çerçevesi belli olunca rahatlayan bir güç. Günün başına ve sonuna koyduğun iki küçük alışkanlık, aradaki dağınıklığı toparlayabilir.
    question: Hangi sınırı çizsen için rahat ederdi?
  - id: 5
    name: Aziz
    keywords: [gelenek, öğrenmek, değerler]
    essence: elden ele geçen bilgelik
    upright: Aziz, senden önce aynı yoldan geçenlerin anahtarlarını taşır. Her şeyi tek başına keşfetmek zorunda değilsin. Sana öğretilenlere yeniden bakıp hangisini gönülden benimsediğini seçebilirsin.
    love: İki insanı uzun yolda bir arada tutan, çoğu zaman aynı şeylere kıymet vermeleridir. Sevgide senin için vazgeçilmez olanı adıyla anmayı dene.
    energy: Tekrarın verdiği huzur var bu kartta. Hep aynı saatte demlenen çay gibi küçük bir tören, gününe tutunacak bir yer verir.
    question: Sana öğretilenlerden hangisini bugün kendin de seçerdin?
  - id: 6
    name: Âşıklar
    keywords: [seçim, uyum, yakınlık]
    essence: gönülden yapılan bir seçim
    upright: Âşıklar aşk kadar seçimi de anlatır. Bir şeye bütün kalbinle evet demek, başka şeylerden vazgeçmeyi göze almaktır. Aklınla gönlünün el sıkıştığı yere bak.
    love: Olduğun gibi görünmek ve öyle de sevilmek. Bu kart, yakınlığın bir kez bulunup bırakılmadığını, her gün yeniden seçildiğini hatırlatır.
    energy: İstediğinle yaptığın aynı yöne bakınca yorgunluk bile tatlı gelir. Gönülsüz verdiğin evetlerin seni ne kadar yorduğunu fark et.
    question: Hangi seçimin sana en çok benziyor?
  - id: 7
    name: Savaş Arabası
    keywords: [irade, yön, kararlılık]
    essence: dizginleri ele alma kararlılığı
    upright: Arabayı çeken atların her biri başka yana gitmek ister; sürücü ise yolunu bilir. İçindeki zıt istekleri susturman gerekmiyor. Onlara ortak bir yön göstermek yeter.
    love: Sevgide ne istediğini bilmek güzel bir güç. Yalnız, yol arkadaşlığında hız birlikte ayarlanır; arada bir yanına bakmayı unutma.
    energy: İleri atılmak isteyen, rüzgârlı bir güç. Önüne yakın ve belli bir hedef koyarsan telaşa dönüşmeden akar.
    question: Dizginler tümüyle sende olsa hangi yöne dönerdin?
  - id: 8
    name: Güç
    keywords: [cesaret, sabır, yumuşaklık]
    essence: yumuşaklığın içindeki cesaret
    upright: Aslanı sakinleştiren, yelesine konan yumuşak bir eldir. Güç kartı, öfkeni ve korkunu kovmadan yanlarında durabilmeyi anlatır. Sesini yükseltmeden de dimdik durabilirsin.
    love: Kırıldığını kırmadan söyleyebilmek büyük cesaret ister. Sabır göster, ama o sabrın içinde kendine de yer ayır.
    energy: Köz gibi, gösterişsiz ve uzun ömürlü bir sıcaklık. Kendinle tatlı dille konuştuğunda ne kadar dayanıklı olduğunu görebilirsin.
    question: İçindeki hangi duygu azar yerine şefkat bekliyor?
  - id: 9
    name: Ermiş
    keywords: [içe dönüş, arayış, dinginlik]
    essence: kendi fenerinle yürümenin dinginliği
    upright: Ermiş’in feneri bütün yolu göstermez, bir sonraki adımı aydınlatır. Kalabalıktan uzaklaşması küslükten değildir; kendi sesini duymak ister. Sen de kendine böyle bir tenhalık ayırabilirsin.
    love: Kendi başına kalabilen kalp, yakınlığı da daha rahat yaşar. Biraz alan istemek sevginin azaldığını göstermez.
    energy: Fitili kısılmış bir kandil gibi, az ama berrak bir ışık. Bildirimsiz geçen yarım saat, uzun bir sohbetten daha çok dinlendirebilir.
    question: Herkes sustuğunda aklında hangi soru kalıyor?
  - id: 10
    name: Kader Çarkı
    keywords: [döngü, değişim, akış]
    essence: dönüp duran hayatın akışı
    upright: Çark döner; yukarısı da aşağısı da gelip geçilen birer duraktır. Her şey senin elinde olmadığına göre her şey senin suçun da değil. Çarkın göbeği gibi, değişimin ortasında sakin kalan yerini ara.
    love: Sevginin de mevsimleri var. İlişkilerinde dönüp dolaşıp karşına çıkan bir sahne varsa, bu kez kendi repliğini değiştirmeyi deneyebilirsin.
    energy: Gelgitli bir enerji. Yükseldiğinde yol al, çekildiğinde kıyıda otur; ikisi de aynı denizin hâli.
    question: Hayatında hangi döngüyü artık uzaktan tanıyorsun?
  - id: 11
    name: Adalet
    keywords: [denge, dürüstlük, hakkaniyet]
    essence: dürüstçe tutulan bir terazi
    upright: Adalet bir elinde terazi tutar, gözünü de hakikatten kaçırmaz. Olan bitende kendi payını ne büyütmeni ne küçültmeni ister. Hakkını teslim etmen gerekenler arasında sen de varsın.
    love: Hep aynı kişi arıyor, hep aynı kişi alttan alıyorsa terazi yorulur. Verdiğinle aldığına, çetele tutmadan ama dürüstçe bak.
    energy: Serin ve ayık bir hâl. Gününün ne kadarı mecburiyete, ne kadarı sana gidiyor; hafif kalan kefeye küçük bir şey ekle.
    question: Aynı şeyi bir dostun yaşasa ona ne derdin?
  - id: 12
    name: Asılan Adam
    keywords: [duraklama, bakış açısı, kabul]
    essence: durup başka türlü bakmanın sabrı
    heavy: true
    upright: Baş aşağı durur ama yüzü huzurludur, çünkü dünyayı ilk kez bu açıdan görür. İlerlemeyen bir iş her zaman kayıp zaman sayılmaz. Çırpınmayı bırakınca gözden kaçan ayrıntı seçilir.
    love: Her düğüm çekiştirerek çözülmez. Aynı hikâyeyi bir de karşındakinin ağzından anlatmayı dene; beklerken kendi hayatını askıya alma.
    energy: İki nefes arasındaki kısa durak gibi bir hâl. Hiçbir şey üretmeden geçen bir saate izin vermek iyi gelebilir.
    question: Takıldığın konuya tersinden baksan ne görürdün?
  - id: 13
    name: Ölüm
    keywords: [dönüşüm, veda, yenilenme]
    essence: yeniye yer açan bir veda
    heavy: true
    upright: Adı seni ürkütmesin; bu kart ömürle ilgili değildir, kozasından çıkan kelebeği anlatır. Sana dar gelen bir alışkanlık ya da rol görevini tamamlamış olabilir. Ona teşekkür edip usulca bırakabilirsin.
    love: Sevme biçimin de seninle birlikte büyür. Eskiden seni koruyan bir çekingenliğe ya da beklentiye artık ihtiyacın kalmamış olabilir.
    energy: Yaprağını döken ağaç gücünü köküne çeker. Bir çekmeceyi boşaltmak kadar küçük bir sadeleşme bile içini ferahlatabilir.
    question: Neyi teşekkür ederek geride bırakmak isterdin?
  - id: 14
    name: Denge
    keywords: [ölçü, uyum, kıvam]
    essence: sabırla tutturulan kıvam
    upright: Melek, suyu bir kupadan ötekine damlasını dökmeden aktarır. Ya hep ya hiç demeden yaşamanın ustasıdır. Kendi kıvamını azar azar, tadına baka baka bulabilirsin.
    love: İki ayrı huy, biri ötekinde kaybolmadan da karışabilir. Orta yolu ararken ikinize de yer kalan bir ölçü gözet.
    energy: Ilık su gibi yatıştıran bir akış. Ne koşmak ne durmak; konuşarak yürüyebildiğin tempo sana en uygun olanı.
    question: Hayatında neyin bir tutam azı, neyin bir tutam fazlası iyi olurdu?
  - id: 15
    name: Şeytan
    keywords: [alışkanlık, arzu, özgürleşme]
    essence: gevşetilmeyi bekleyen bir bağ
    heavy: true
    upright: Dikkatle bakarsan karttaki zincirin açık olduğunu görürsün. Şeytan, iyi gelmediğini bile bile dönüp durduğumuz şeyleri anlatır. Kendini suçlamadan, o alışkanlığın hangi ihtiyacını karşıladığını sorabilirsin.
    love: Tutku baş döndürür, ama yanında rahat nefes alabildiğin sevgi başkadır. Özlemle kaybetme korkusunu birbirinden ayırmaya çalış.
    energy: Hep “biraz daha” diyen huzursuz bir iştah. Elin kendiliğinden telefona gittiğinde, aslında ne aradığına bir bak.
    question: Seni tutan şeyi sen de tutuyor olabilir misin?
  - id: 16
    name: Kule
    keywords: [uyanış, açıklık, sağlam temel]
    essence: ezber bozan bir aydınlanma
    heavy: true
    upright: Kule kötü haber taşımaz; şimşeğin bir an her yeri aydınlatmasını anlatır. Doğru bildiğin bir şeyin öyle olmadığını görmek sarsar, sonra da ferahlatır. Duvar aralanınca içeri gökyüzü dolar, temel ise yerinde durur.
    love: İçte tutulan bir sözün söylenmesi havayı yaz yağmuru gibi temizleyebilir. Sahici bir bağ, dürüstlüğü taşıyacak kadar sağlamdır.
    energy: Birikmiş gerginlik çıkacak bir kapı arar. Pencereyi açmak, yüksek sesle şarkı söylemek, omuzlarını silkelemek ona yol verebilir.
    question: Ayakta tutmak için yorulduğun şeyi bıraksan geriye ne kalırdı?
  - id: 17
    name: Yıldız
    keywords: [umut, ferahlık, ilham]
    essence: usul usul tazelenen umut
    upright: Fırtına dinmiş, gök açılmış; Yıldız elindeki suyu esirgemeden göle döküyor. Umudun büyük sözlere ihtiyacı yok. Uzakta küçük bir ışığı seçebilmek, yönünü bulmana yeter.
    love: İncinmiş bir kalp de yeniden güvenmeyi öğrenebilir. Süssüz, savunmasız hâlinin de sevilmeye değer olduğunu hatırla.
    energy: Kaynak suyu gibi serin ve duru. Akşam birkaç dakika göğe bakmak, günün tortusunu alıp götürebilir.
    question: Yüksek sesle söylemeye çekindiğin dileğin ne?
  - id: 18
    name: Ay
    keywords: [rüyalar, belirsizlik, hayal gücü]
    essence: yarı aydınlıkta yol bulmak
    heavy: true
    upright: Ay ışığında tanıdık yollar bile başka görünür, gölgeler boyundan büyük düşer. Her şeyi hemen netleştirmek zorunda değilsin. Bildiğinle kafanda kurduğunu ayır, gerisini sabaha bırak.
    love: Zihnin, sessizlikleri kendi hikâyeleriyle doldurabilir. Bir bakıştan uzun anlamlar çıkarmadan önce gerçekte ne duyduğunu hatırla.
    energy: Çevresindeki her şeyi içine çeken, düşlü bir hâl. Uyanınca aklında kalanları yazmak, bu sise bir biçim verebilir.
    question: Kaygının anlattıklarından hangisini gerçekten biliyorsun?
  - id: 19
    name: Güneş
    keywords: [neşe, açıklık, canlılık]
    essence: saklanmayan bir sevinç
    upright: Güneş’in altında her şey olduğu gibi görünür ve olduğu gibi güzeldir. Sevinmek için önce hak etmen gerekmediğini söyler. İyi giden şeyin ardında bir pürüz aramadan tadını çıkar.
    love: Birlikte gülebilmek sevginin en yalın hâli. Yanında çocuklaşabildiğin insanlara bunu belli etmekten çekinme.
    energy: Perdeyi açınca odaya dolan sabah gibi. Bu sıcaklık paylaştıkça çoğalır; dışarı çık, yüzünü ışığa çevir.
    question: En son ne zaman, neye içinden gelerek güldün?
  - id: 20
    name: Mahkeme
    keywords: [çağrı, bağışlama, uyanış]
    essence: kendini bağışlayıp doğrulma çağrısı
    upright: Bu karttaki boru, uyuyanı uyandırmak için çalar. Geçmişine bakıp o gün bildiğin kadarıyla elinden geleni yaptığını görebilirsin. Eski defter kapanınca seni çağıran ses daha iyi duyulur.
    love: Eski sevgilerden kalan keşkeler ağır bir yük. Öğrendiğini yanına al, kendine kestiğin cezayı orada bırak.
    energy: Uzun bir uykudan gerinerek kalkmaya benzer. Adı geçince seni doğrultan, gözünü parlatan konuyu izle.
    question: Kendini hangi konuda artık bağışlayabilirsin?
  - id: 21
    name: Dünya
    keywords: [tamamlanma, bütünlük, kutlama]
    essence: tamamlanmış bir yolun huzuru
    upright: Çelenk kapanmış, yolcu ortasında dans ediyor. Dünya, dolambaçlı yolların da bütünün parçası olduğunu anlatır. Sıradaki işe koşmadan önce nereden nereye geldiğini gör.
    love: Sen kimsenin yarısı değilsin, kendi başına tamsın. Sevgi, bu bütünlüğü paylaşabildiğin yerde eve benzer.
    energy: Her parçanın yerine oturduğu, geniş bir soluk. Yarım kalmış küçük bir işi bitirmek bu hissi çoğaltabilir.
    question: Bitirdiğin hâlde kutlamayı unuttuğun ne var?
