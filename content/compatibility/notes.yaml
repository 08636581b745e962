# What each pairing of elements, ruling planets and modalities, and each aspect, says of two signs.
# A note is read from either side. `points` (0 to 100) go into the score: see docs/compatibility.md.
names:
  fire: Ateş
  earth: Toprak
  air: Hava
  water: Su
  sun: Güneş
  moon: Ay
  mercury: Merkür
  venus: Venüs
  mars: Mars
  jupiter: Jüpiter
  saturn: Satürn
  cardinal: Öncü
  fixed: Sabit
  mutable: Değişken
  conjunction: Kavuşum
  semisextile: Yarım altmışlık açı
  sextile: Altmışlık açı
  square: Kare açı
  trine: Üçgen açı
  quincunx: Yüz ellilik açı
  opposition: Karşıt açı

elements:
  fire-fire:
    points: 88
    note: İki ateş birbirinin hevesini anlatmadan anlar. Coşku da öfke de çabuk büyür; biriniz harlanınca ötekinin köz kalması ocağı korur.
  fire-earth:
    points: 56
    note: Ateş hemen ister, toprak önce yoklar. Hızlarınız ayrı olsa da çömlek böyle pişer; biri biçim verir, öteki ona dayanıklılık katar.
  fire-air:
    points: 94
    note: Hava ateşi canlandırır, ateş havayı yükseltir. Birinizin aklına gelen ötekinde harekete dönüşür; yalnız, arada bir yere inmeyi unutmayın.
  fire-water:
    points: 46
    note: Ateş duygusunu dışa vurur, su içinde biriktirir. Ölçü kaçarsa biri söner, öteki taşar; kıvamı tutunca ortaya demli bir yakınlık çıkar.
  earth-earth:
    points: 90
    note: İki toprak sevgiyi aynı yerde, tutulan sözde ve verilen emekte arar. Zemininiz sağlam; sertleşmemesi için ara sıra havalandırmak yeter.
  earth-air:
    points: 50
    note: Toprak elle tutulana, hava düşünülebilene inanır. Uçurtmayla ipini tutan el gibisiniz; gerginlik, doğru ayarlandığında yükselmeye yarar.
  earth-water:
    points: 94
    note: Su toprağı yumuşatır, toprak suya yatak olur. Güven ve şefkat aranızda kendiliğinden el değiştirir; bahçenize dışarıdan güneş girmesine de izin verin.
  air-air:
    points: 88
    note: İki hava sözle, merakla ve geniş bir alanla yakınlaşır. Düşünceleriniz kolay buluşur; duygulara sıra gelmesi için biraz susmak gerekebilir.
  air-water:
    points: 52
    note: Hava anlamak, su hissetmek ister. Rüzgâr denizi dalgalandırır ama yelkeni de doldurur; konuşmaya başlarken çözüm mü, teselli mi aradığınızı söyleyin.
  water-water:
    points: 90
    note: İki su birbirinin hâlini ses tonundan anlar. Yakınlık kolayca derinleşir; hangi duygunun kime ait olduğunu ayırmak ise ayrıca özen ister.

planets:
  sun-sun:
    points: 66
    note: İkinizi de Güneş yönetir. Sıcaklık bol, gurur da öyle; gökyüzünü paylaşmanın yolu birbirinizin ışığıyla övünmekten geçer.
  sun-moon:
    points: 94
    note: Güneş ısıtır, Ay korur. Gündüzle gece gibi birbirini tamamlayan bu ikilide biri cesaret, öteki dinlenecek yer sunar.
  sun-mercury:
    points: 76
    note: Merkür, Güneş’in yanından hiç uzaklaşmaz. Biri yürekten geleni ortaya koyar, öteki ona söz bulur; kelimeler özenle seçildikçe gurur incinmez.
  sun-venus:
    points: 82
    note: Güneş beğenilmeyi, Venüs beğenmeyi sever. İltifat, armağan ve güzel vakit geçirmek bu ikilinin ortak dilidir.
  sun-mars:
    points: 80
    note: Güneş’in iradesiyle Mars’ın cesareti yan yana gelince tutku eksik olmaz. Aynı hedefe döndüğünüzde güçlü, karşı karşıya geldiğinizde inatçısınız.
  sun-jupiter:
    points: 90
    note: Güneş de Jüpiter de vermekten hoşlanır. Birbirinize olan inancınız içinizi genişletir; ölçüyü hatırlatmak ise ikinize de düşer.
  sun-saturn:
    points: 48
    note: Güneş içinden geldiği gibi parlar, Satürn mesafesini korur. Biri sıcaklığı, öteki sınırı öğretir; aradaki köprü saygıdır.
  moon-moon:
    points: 82
    note: İkinizi de Ay yönetir. Kollamak ve kollanmak size doğal gelir; gelgitleriniz aynı güne denk düşünce biraz fazladan sabır gerekir.
  moon-mercury:
    points: 66
    note: Ay hisseder, Merkür adını koyar. Duyguyu düzeltmeye kalkmadan dinlerseniz biriniz ötekinin en iyi tercümanı olabilir.
  moon-venus:
    points: 92
    note: Ay şefkati, Venüs tatlılığı getirir. İkisi de huzur aradığından yakınlık yumuşacıktır; zor konular da bu yumuşaklıkla açılabilir.
  moon-mars:
    points: 60
    note: Ay sakınır, Mars atılır. Aradaki çekim güçlüdür, alınganlık da az değildir; Mars’ın gücü korumaya yöneldiğinde Ay rahat bir nefes alır.
  moon-jupiter:
    points: 88
    note: Ay besler, Jüpiter büyütür. Bu ikilinin gönlü geniş, affı kolaydır; biri yuvayı, öteki ufku hatırlatır.
  moon-saturn:
    points: 52
    note: Ay sarılmak, Satürn sağlam durmak ister. İkisi de güvenin peşindedir; birinin duygusuyla ötekinin ciddiyeti aynı çatının iki yüzüdür.
  mercury-mercury:
    points: 80
    note: İkinizi de Merkür yönetir. Ayrıntıyı yakalar, sözün inceliğini seversiniz; her şeyi çözümlemeden de yan yana durabilmek ayrı bir hünerdir.
  mercury-venus:
    points: 88
    note: Merkür’ün zekâsı Venüs’ün zarafetiyle buluşur. Yerinde söylenmiş bir söz, düşünülmüş küçük bir incelik aranızda çok kapı açar.
  mercury-mars:
    points: 62
    note: Merkür düşünür, Mars davranır. Atışmalarınız canlı, cevaplarınız hızlıdır; dilin keskin yanını birbirinize çevirmemek yeter.
  mercury-jupiter:
    points: 58
    note: Merkür ayrıntıya, Jüpiter bütüne bakar. Biri ağacı, öteki ormanı anlatırken aslında aynı yerde durduğunuzu hatırlamak iyi gelir.
  mercury-saturn:
    points: 84
    note: Merkür sorar, Satürn tartar. Akla duyduğunuz saygı sizi iki iyi ortak yapar; sıcaklığı ayrıca dile getirmeniz gerekebilir.
  venus-venus:
    points: 88
    note: İkinizi de Venüs yönetir. Güzellikten, rahatlıktan ve gönül almaktan anlarsınız; tadınız kaçmasın diye susmak en tanıdık tuzağınızdır.
  venus-mars:
    points: 90
    note: Venüs çağırır, Mars adım atar. Mitolojinin bu iki âşığı farklılıktan beslenir; çekimi de çekişmeyi de aynı kaynak doğurur.
  venus-jupiter:
    points: 90
    note: Venüs ile Jüpiter, eski gök bilgisinin iki iyicil gezegenidir. Keyif ve hoşgörü boldur; sıkıcı işleri kimin üstleneceğini konuşmak gerekir.
  venus-saturn:
    points: 74
    note: Venüs sevgiye tat, Satürn süreklilik katar. Bu ikili ağır ısınır, verilmiş sözü ise kolay kolay yere düşürmez.
  mars-mars:
    points: 64
    note: Klasik gelenekte ikinizi de Mars yönetir. Tutkudan ve mücadeleden kaçmazsınız; aynı safta olduğunuzu sık sık hatırlamak gerekir.
  mars-jupiter:
    points: 86
    note: Mars yürek, Jüpiter inanç verir. Birbirinizi cesaretlendirmekte ustasınız; nerede duracağınızı birlikte öğrenmek size kalır.
  mars-saturn:
    points: 54
    note: Mars hızlanır, Satürn yavaşlatır. Çekiştiğinizde yorucu, sırayla davrandığınızda ise zor yokuşları çıkaran bir güçtür bu.
  jupiter-jupiter:
    points: 82
    note: Klasik gelenekte ikinizi de Jüpiter yönetir. Hayatta anlam arar, iyiye inanırsınız; büyük hayallerin küçük adımları gözünüzden kaçabilir.
  jupiter-saturn:
    points: 64
    note: Jüpiter genişletir, Satürn çerçeve çizer. Biri umudu, öteki ölçüyü taşır; iyi bir yolculukta ikisine de yer vardır.
  saturn-saturn:
    points: 70
    note: Klasik gelenekte ikinizi de Satürn yönetir. İlkelerinize ve sözünüze bağlısınız; ilk adımı kimin attığının hesabını tutmamak sizi yakınlaştırır.

modalities:
  cardinal-cardinal:
    points: 56
    note: İkiniz de başlatmayı, yön vermeyi seversiniz. Hareket eksik olmaz; dümeni hangi konuda kimin tutacağını baştan konuşmak rahatlatır.
  cardinal-fixed:
    points: 78
    note: Öncü burç kapıyı açar, sabit burç içeriyi yaşanır kılar. Birinizin başlattığını öteki sürdürür; değişiklikleri önceden haber vermek iyi olur.
  cardinal-mutable:
    points: 86
    note: Öncü burç yönü seçer, değişken burç yolu bulur. Birlikte kolay ilerlersiniz; uyum gösterenin ne istediğini sormak unutulmasın.
  fixed-fixed:
    points: 48
    note: İkiniz de bağlandığınızı kolay bırakmazsınız; bu, sevdiğiniz için de fikriniz için de geçerli. Sadakatiniz güçlü, geri adımınız kıymetlidir.
  fixed-mutable:
    points: 70
    note: Sabit burç kök salar, değişken burç rüzgâra göre eğilir. Biriniz süreklilik, ötekiniz tazelik getirir; ağaca ikisi de gerekir.
  mutable-mutable:
    points: 66
    note: İkiniz de esnek, değişime açıksınız. Birbirinize kolay yer açarsınız; iş karar vermeye gelince topu karşılıklı atmamaya bakın.

aspects:
  conjunction:
    points: 76
    note: Burçlar çemberinde aynı noktadasınız. Birbirinize ayna tutarsınız; sevdiğiniz huylar da zorlandıklarınız da tanıdıktır.
  semisextile:
    points: 56
    note: Çemberde kapı komşususunuz. Huylarınız benzemez ama birinizin bıraktığı yerden öteki devam eder.
  sextile:
    points: 86
    note: Aranızda bir burç var. Dostluğun açısıdır bu; küçük bir adım atıldığında karşılığı kolay gelir.
  square:
    points: 42
    note: Birbirinize dik açıyla bakıyorsunuz. Sürtüşme yorar ama kıvılcım da çıkarır; bu açı insanı yerinde saydırmaz.
  trine:
    points: 98
    note: Aynı elementin iki ayrı köşesindesiniz. Çemberin en rahat açısıdır; anlaşmak için kendinizi uzun uzun açıklamanız gerekmez.
  quincunx:
    points: 44
    note: Aranızda hazır bir ortak dil yok. Bu açı merak ve ince ayar ister; kurduğunuz dil de yalnızca size ait olur.
  opposition:
    points: 80
    note: Çemberin iki ucunda, yüz yüzesiniz. Birinizde az olan ötekinde çoktur; çekim de denge arayışı da buradan gelir.
