suit: pentacles
cards:
  - id: 64
    name: Tılsım Ası
    keywords: [tohum, imkân, somut adım]
    essence: ekilmeyi bekleyen bir tohum
    upright: Bahçe kapısının üstünde altın bir tohum parlıyor. Büyük şeyler, elle tutulur küçük bir başlangıçtan büyür. Niyetine takvimde bir gün, masanda bir yer ayır.
    love: Güven, küçük ve düzenli davranışlarla filizlenir. Vaktinde gelmek, söyleneni hatırlamak da birer sevgi sözüdür.
    energy: Çıplak ayakla toprağa basmak gibi. Ellerinle yaptığın basit bir iş aklını bugüne döndürebilir.
    question: Bugün ekebileceğin en küçük tohum ne?
  - id: 65
    name: Tılsım İkilisi
    keywords: [esneklik, öncelik, ritim]
    essence: iki işi birden çevirme telaşı
    upright: İki tılsım, sonsuz bir kurdelenin içinde dönüp duruyor. Denge, küçük düzeltmelerle sürüp giden bir danstır. Her şeye aynı gün yetişmen gerekmiyor.
    love: Koşturmanın içinde sevgiye çoğu zaman artakalan vakit düşer. Kısa da olsa bölünmemiş bir zaman ayırmayı dene.
    energy: Bir inip bir çıkan, kıvrak bir ritim. İki iş arasına koyduğun birkaç dakikalık boşluk başının dönmesini önler.
    question: Elindekilerden hangisini bir süre yere bırakabilirsin?
  - id: 66
    name: Tılsım Üçlüsü
    keywords: [imece, ustalık, öğrenmek]
    essence: el birliğiyle yükselen bir emek
    upright: Bir kemer, taşı yontanla çizimi yapan anlaşınca ayakta durur. Senin bildiğin başkasının eksiğini tamamlar, onunki de seninkini. Fikir sormak ustalığın bir parçasıdır.
    love: Yakınlık biraz da birlikte bir şey yapmaktır. Beraber pişen bir yemek, uzun bir konuşmanın kuramadığı köprüyü kurabilir.
    energy: Yan yana çalışınca çoğalan bir güç. Gözünde büyüyen işe birini ortak etmek onu hafifletebilir.
    question: Kimin eli değse işin kolaylaşırdı?
  - id: 67
    name: Tılsım Dörtlüsü
    keywords: [tutunmak, güvence, gevşemek]
    essence: sımsıkı tutma ihtiyacı
    heavy: true
    upright: Dört tılsım kilit altında, güvende ama kıpırtısız. Emekle edindiğini korumak istemen çok doğal. Yine de sıkılı bir avuca yeni bir şey konamaz.
    love: Kaybetme korkusu, sarılmayı sıkmaya çevirebilir. Biraz gevşediğinde yerinde kalan şey, sana gerçekten güven verir.
    energy: Tutulmuş bir nefes gibi. Avuçlarını aç, uzun bir soluk ver; bir saatliğine işleri oluruna bırak.
    question: Kendini güvende hissetmen için gerçekte ne gerekiyor?
  - id: 68
    name: Tılsım Beşlisi
    keywords: [dışarıda kalmak, destek, sığınak]
    essence: soğukta sıcak bir kapı aramak
    heavy: true
    upright: Dışarıda kar yağıyor, hemen yanı başta ise ışıklı bir pencere var. İnsan zorlanırken yardımın ne kadar yakın olduğunu göremeyebilir. Kapıyı çalmak kimseyi küçültmez.
    love: Kalabalıkta da, bir ilişkinin içinde de üşüdüğün olur. “Yakınlığa ihtiyacım var” demek, yük olmak değildir.
    energy: Sobası geç yanan bir ev gibi. Kendinden çok şey beklemeden sıcağa, çorbaya, tanıdık bir sese yaklaş.
    question: Hangi desteği istemeyi erteliyorsun?
  - id: 69
    name: Tılsım Altılısı
    keywords: [cömertlik, almak, vermek]
    essence: almakla vermenin dengesi
    upright: Terazinin bir kefesi veren, öteki alan eldir ve yerleri sık sık değişir. Vaktin, ilgin, bildiklerin de birer ikramdır. Gönülden olanı ver, sunulanı borç saymadan al.
    love: İyilik hesabı tutulmayan yerde sevgi rahat eder. Hep veren tarafsan, bir kez de ağırlanmayı dene.
    energy: Komşuya giden tabağın dolu dönmesi gibi dolaşan bir güç. Küçük bir iyilik seni de canlandırabilir.
    question: Senin için hangisi daha zor, almak mı vermek mi?
  - id: 70
    name: Tılsım Yedilisi
    keywords: [sabır, olgunlaşma, gözden geçirmek]
    essence: meyveyi dalında bekleyen sabır
    upright: Yedi meyve dalında, ağır ağır güneş topluyor. Büyümenin çoğu gözle görülmez. Durup hangi dalın emeğine karşılık verdiğine bakmak da bahçe işidir.
    love: Yakınlık kendi hızında olgunlaşır. Her gün kökünü yoklamak yerine, bir mevsimde nereden nereye geldiğine bak.
    energy: Mayalanan hamur gibi ağır ve derinden. Sonuç görmediğin günleri boşa geçmiş sayma.
    question: Sen fark etmeden büyüyen ne var?
  - id: 71
    name: Tılsım Sekizlisi
    keywords: [emek, özen, alıştırma]
    essence: ilmek ilmek gelişen bir ustalık
    upright: Usta aynı deseni sekizinci kez işliyor ve her biri öncekinden biraz daha iyi. Beceri, sıradan günlerin toplamıdır. Kusursuzu beklemeden tezgâhın başına otur.
    love: Sevmek de öğrenilen bir zanaat. Dinlemek, özür dilemek, teşekkür etmek tekrar ettikçe elinin alıştığı işlerdir.
    energy: Kendini işe kaptırınca gelen sessiz akış. Örgü, hamur, çizim gibi tekrarlı bir uğraş zihnini dinlendirebilir.
    question: Neyle uğraşırken saati unutuyorsun?
  - id: 72
    name: Tılsım Dokuzlusu
    keywords: [kendine yetmek, zarafet, keyif]
    essence: kendi bahçende olmanın keyfi
    upright: Asmalar yüklü, bahçe sakin ve her köşesinde senin emeğin var. Bu kart kendi kendine yetmenin tadını anlatır. Güzel fincanları misafire saklamana gerek yok.
    love: Kendi hayatını seven, sevgiyi muhtaç olmadan seçer. Bahçene kimi buyur ettiğine sen karar verirsin.
    energy: Telaşsız bir pazar sabahı gibi. Tek başına, özenerek yaptığın küçük bir şey seni doyurabilir.
    question: Kendi emeğinle kurduğun neyin tadını çıkarabilirsin?
  - id: 73
    name: Tılsım Onlusu
    keywords: [kökler, kalıcılık, emanet]
    essence: kuşaktan kuşağa uzanan kökler
    upright: Ulu bir ağacın gölgesinde, onu dikeni hiç tanımamış insanlar oturur. Sen de bir tarifi, bir sözü, bir huyu taşıyorsun. Hangisini sürdürmek istediğini seçebilirsin.
    love: Herkes sevgiye, büyüdüğü evin alışkanlıklarıyla gelir. Onları tanımak, kendi geleneğini kurmanın ilk adımıdır.
    energy: Çınar gibi köklü bir dayanıklılık. Yıllardır sana iyi gelen, denenmiş şeylere yaslan.
    question: Senden geriye hangi güzel alışkanlık kalsın isterdin?
  - id: 74
    name: Tılsım Prensi
    keywords: [öğrencilik, dikkat, niyet]
    essence: öğrenmeye hevesli bir dikkat
    upright: Prens elindeki tılsımı evirip çevirir, nasıl yapıldığını anlamak ister. Hayalini ciddiye alan bir çıraktır. Yeni bir şeyin ilk dersine başlamanın yaşı yok.
    love: Birini tanımak dikkat ister. Çayını nasıl içtiğini bilmek, büyük laflardan daha çok şey söyler.
    energy: Yeni bir defterin ilk sayfası gibi temiz. Kısa ama her gün yinelenen bir çaba ona çok uyar.
    question: Neyin çırağı olmak isterdin?
  - id: 75
    name: Tılsım Şövalyesi
    keywords: [istikrar, güvenilirlik, sebat]
    essence: ağır ama şaşmayan adımlar
    upright: Destenin en yavaş şövalyesi, tarlayı sonuna kadar süren de odur. Başkasının hızı senin ölçün olamaz. Gösterişsiz bir düzenle de çok yol alınır.
    love: Bu şövalye büyük laflar etmez ama dediği saatte kapıdadır. Sakinliği sıkıcılıkla karıştırmadan, güvenilir olanın kıymetini gör.
    energy: Uzun yola ayarlı, düzgün bir tempo. Rutinin seni taşısın; arada küçük bir kaçamak da ekle.
    question: Yavaş da olsa hangi yolda ilerliyorsun?
  - id: 76
    name: Tılsım Kraliçesi
    keywords: [özen, beceriklilik, sıcak yuva]
    essence: elle tutulur bir özen
    upright: Bu kraliçenin sevgisi kaynayan tencerede, sulanmış sardunyada görünür. Hayatı yaşanır kılan emeğin çoğu fark edilmez. Sen kendininkini fark et ve o sofrada kendine de yer aç.
    love: “Aç mısın, üşüdün mü” diye sormak da ilanıaşktır. Kendi sevgi dilini tanı; sana nasıl bakılmasını istediğini de anlat.
    energy: Güneşte ısınmış taş gibi sakin bir sıcaklık. Oturarak yenen bir yemek, temiz bir çarşaf seni yenileyebilir.
    question: Kendini misafirin gibi ağırlasan ne yapardın?
  - id: 77
    name: Tılsım Kralı
    keywords: [sağlamlık, cömertlik, gönül tokluğu]
    essence: gönül tokluğunun verdiği güven
    upright: Kral bağını yıllar içinde, asma asma kurmuştur. Artık kimseye bir şey kanıtlaması gerekmez. Senin için yeterli olanın ne olduğunu bilmek, en sağlam dayanağındır.
    love: Sırtını yaslayabildiğin sevgi, kendini zamanla gösterir. Birine verebileceğin en değerli şey, acele etmeden yanında olmandır.
    energy: Hasat sonrası gibi tok ve ağırbaşlı. Yeni bir hedef koymadan önce kurduğun düzenin içinde biraz otur.
    question: Sana ne kadarı yeter?
