suit: wands
cards:
  - id: 22
    name: Değnek Ası
    keywords: [kıvılcım, heves, ilham]
    essence: yeni çakmış bir kıvılcım
    upright: Kuru sanılan bir dal filiz vermiş. Değnek Ası, durup dururken içini kıpırdatan hevesi anlatır. Onu büyük bir plana çevirmeden önce küçük bir denemeyle canlı tut.
    love: Kalbi hızlandıran o ilk merak, en eski bağın içinde bile uyanabilir. İlgini belli etmenin muzip bir yolunu bul.
    energy: Kibritin çaktığı an gibi parlak ve kısa. İçinden bir şey yapmak geldiğinde ilk beş dakikasını ertelememeyi dene.
    question: Aklına geldikçe seni heyecanlandıran fikir hangisi?
  - id: 23
    name: Değnek İkilisi
    keywords: [plan, ufuk, karar]
    essence: eşikte durup ufka bakmak
    upright: İki değnek bir kapı olmuş, arasından dünya görünüyor; berisi güvenli, ötesi geniş. Elindekiler güzel olsa da fazlasını merak edebilirsin. Haritayı açmak henüz gitmek demek değil, rahatça hayal kur.
    love: Sevgiden beklediğin hayat neye benziyor? Hayallerini konuşmak, aynı ufka bakıp bakmadığını anlamanın en nazik yolu.
    energy: Gerilmiş ama bırakılmamış bir yay gibi. Seçeneklerini kâğıda dökmek bu bekleyen güce yön verebilir.
    question: Alıştığın yerin bir adım ötesinde ne var?
  - id: 24
    name: Değnek Üçlüsü
    keywords: [genişleme, bekleyiş, güven]
    essence: emeğine güvenip beklemek
    upright: Gemiler limandan ayrılmış, kıyıdan yelkenleri seçiliyor. Üstüne düşeni yaptıktan sonra gerisini rüzgâra bırakmak da işin parçasıdır. Beklerken bakışını geniş tut.
    love: Sevgi, büyüyecek yer bulunca güzelleşir. Yeni bir yer, yeni bir çevre ya da ortak bir merak kalbine hava aldırabilir.
    energy: Yokuşun başına varınca açılan nefes gibi. Uzağı görebildiğin bir yere çıkmak içindeki darlığı dağıtabilir.
    question: Hangi konuda üstüne düşeni çoktan yaptın?
  - id: 25
    name: Değnek Dörtlüsü
    keywords: [yuva, kutlama, aidiyet]
    essence: bir yere ait olmanın sevinci
    upright: Dört direğin arasına çiçekler asılmış; küçük bir şenlik kurulmuş. Yolun tamamı bitmeden de kutlama yapılır. Kapısından girince omuzlarının gevşediği yerlerin kıymetini bil.
    love: Yanında kendini evinde hissettiğin insanlar vardır. Küçük yıl dönümleri, ortak şakalar, hep oturulan o masa sevginin direkleridir.
    energy: Bayram sabahı gibi derli toplu bir neşe. Evinin bir köşesini güzelleştirmek içine de yansıyabilir.
    question: Senin için neresi yuva?
  - id: 26
    name: Değnek Beşlisi
    keywords: [sürtüşme, rekabet, çok seslilik]
    essence: her kafadan bir ses çıkan anlar
    heavy: true
    upright: Beş değnek havada çarpışıyor ama kimse yaralanmıyor; bu biraz da bir talim. Fikir ayrılığı, ne düşündüğünü anlamana yarayabilir. Her çekişmeye katılmak zorunda değilsin.
    love: Küçük atışmaların altında çoğu zaman duyulma isteği yatar. Haklı çıkmayı bir yana koyup asıl derdini söylemeyi dene.
    energy: Aynı anda beş yöne çekilen, kabına sığmaz bir hâl. Oyun ve hareket, bu fazlalığı tartışmadan daha tatlı boşaltır.
    question: Hangi çekişme emeğine gerçekten değiyor?
  - id: 27
    name: Değnek Altılısı
    keywords: [takdir, başarı, özgüven]
    essence: takdir gören emeğin gururu
    upright: Değneğin ucunda bir defne çelengi var. Bu kart, başardığın şeyi küçültmeden taşımayı anlatır. Övgüyü geçiştirmek yerine yalnızca teşekkür etmeyi dene.
    love: Seninle gurur duyan birinin bakışı insanı büyütür. Takdir edilmeyi istemekten de takdirini söylemekten de çekinme.
    energy: Başı dik yürüten, aydınlık bir güç. Yapılacaklar listesinin yanına bir de yaptıklarını yazmak onu besler.
    question: Kimse alkışlamasa da gurur duyduğun şey ne?
  - id: 28
    name: Değnek Yedilisi
    keywords: [duruş, direnç, savunma]
    essence: inandığının arkasında durmak
    heavy: true
    upright: Tepedeki tek değnek, aşağıdan uzanan altısına karşı yerini koruyor. İnandığın şeyi savunmak yorabilir. Herkesi ikna etmen gerekmiyor; nerede durduğunu bilmen yeter.
    love: Kalbinin işine karışan çok olabilir. Kendi ölçünü koru, ama sana yaklaşan her sözü de saldırı sanma.
    energy: Tetikte bekleyen bir güç. Çenenin ve omuzlarının sıkıldığını fark ettiğinde nöbete kısa bir ara ver.
    question: Neyi açıklama yapmadan da savunabilirsin?
  - id: 29
    name: Değnek Sekizlisi
    keywords: [hız, hareket, akış]
    essence: önü açılan işlerin hızı
    upright: Sekiz değnek açık gökte aynı yöne uçuyor. Bazen işler düşünmeye fırsat bırakmadan akar. Rüzgâr arkandayken oyalanma, yalnız nereye nişan aldığını aklında tut.
    love: Heyecan, sözleri ve duyguları hızlandırır. Coşkunun tadını çıkarırken kendi temponu söyleme hakkın hep saklı.
    energy: Yokuş aşağı bisiklet sürmek gibi. Ufak işleri art arda bitirmeye uygun; akşam olunca yavaşlamaya da pay bırak.
    question: Fazla düşünmeyi bıraksan hangi iş kendiliğinden akardı?
  - id: 30
    name: Değnek Dokuzlusu
    keywords: [dayanıklılık, temkin, sebat]
    essence: yorgun ama ayakta bir sebat
    heavy: true
    upright: Çit örülmüş, nöbet feneri bütün gece yanmış. Yorgunluğun, ne kadar uzun dayandığını gösterir. Devam etmek için bazen gereken tek şey, nöbeti biraz başkasına bırakmaktır.
    love: Bir kez incinen kalp kapıyı, zincirini çıkarmadan aralar. Temkinine saygı göster; güveni azar azar vermek de mümkün.
    energy: Uzun yolun son yokuşundaki bacaklar gibi. Kalan gücünü idareli kullan, molayı yolun parçası say.
    question: Artık geçmiş olan hangi şey için hâlâ nöbet tutuyorsun?
  - id: 31
    name: Değnek Onlusu
    keywords: [yük, sorumluluk, paylaşmak]
    essence: tek başına taşınan bir yük
    heavy: true
    upright: On değneği birden kucaklayan, önündeki yolu göremez. Taşıyabiliyor olman hepsinin sana ait olduğunu göstermez. Yükünü yere koyup içinden kendi payını seçebilirsin.
    love: Bir bağı tek kişinin çabası ayakta tutamaz. Yardım istemek, karşındakine seni sevmesi için yer açar.
    energy: Ağzına kadar dolu bir pazar çantası gibi. Listenden tek bir işi silmek bile adımını hafifletebilir.
    question: Taşıdıklarından hangisi aslında senin değil?
  - id: 32
    name: Değnek Prensi
    keywords: [keşif, heves, oyun]
    essence: denemeye can atan bir merak
    upright: Prens, elindeki dalın filizlerine ilk kez görüyormuş gibi bakar. Ustalık derdi yoktur, denemek ister. Sen de bir şeyi sırf eğlenceli olduğu için yapabilirsin.
    love: Şakalaşmak, küçük sürprizler, içten bir iltifat. Sevginin her an ciddi olması gerekmediğini hatırlatan bir kart.
    energy: Teneffüs zilini duymuş bir çocuğun canlılığı. Rutinine ufacık bir yenilik katmak onu uyandırmaya yeter.
    question: İyi yapmak zorunda olmasan neyi denerdin?
  - id: 33
    name: Değnek Şövalyesi
    keywords: [macera, tutku, atılganlık]
    essence: yerinde duramayan bir tutku
    upright: Şövalye atını çöle sürer, ayrıntıları yolda düşünür. Onun gözü pekliği, uzun süre bekletilmiş işlere iyi gelir. Ateşini yolun sonuna da yetecek gibi harca.
    love: Çabuk parlayan duygular göz kamaştırır. Heyecanı yaşarken, sıradan günlerde kimin yanında kaldığına da bak.
    energy: Lodos gibi sıcak ve sabırsız. Tempolu bir yürüyüş ya da dans, bu gücü aceleci bir sözden daha iyi değerlendirir.
    question: Cesaretin seni nereye çağırıyor?
  - id: 34
    name: Değnek Kraliçesi
    keywords: [özgüven, sıcaklık, ışıltı]
    essence: çevresini ısıtan bir özgüven
    upright: Yanında ayçiçeği, ayağının dibinde kedisi. Bu kraliçe, kimse rahatsız olmasın diye ışığını kısmaz. Kendin olduğunda başkalarına da kendileri olma cesareti verirsin.
    love: En çekici hâlin, kendi hayatından keyif aldığın hâlin. Sevilmek için kendini silmene gerek yok.
    energy: Girdiği odayı canlandıran bir sıcaklık. Sevdiğin rengi giymek, seni güldürenlerle buluşmak onu parlatır.
    question: Kimlerin yanında ışığını kısıyorsun?
  - id: 35
    name: Değnek Kralı
    keywords: [öncülük, ufuk, ilham vermek]
    essence: büyük resmi gören bir cesaret
    upright: Kral ateşi söndürmeden ocağa koymayı öğrenmiştir. Nereye gidileceğini söyler, her işi kendi yapmaya kalkmaz. Senin de öne çıkıp yön gösterebileceğin bir konu olabilir.
    love: Olgun tutku, sevdiğinin hayallerine de sahip çıkar. Yol gösterirken onun kendi yolunu seçmesine yer bırak.
    energy: İyi yakılmış bir ocak gibi güçlü ve düzenli. Ayrıntılardan başını kaldırıp neden başladığını hatırlamak ateşini tazeler.
    question: Hangi konuda izin beklemeyi bırakabilirsin?
