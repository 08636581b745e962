area: emek ve öz değer
daily:
  general:
    Elindekinin tadı: Eksikleri saymak kolay, olanı fark etmek dikkat ister. Bugün sana sessizce hizmet eden şeylere bak; bir fincana, bir alışkanlığa, kendi ellerine.
    Değerin pazarlık dışı: Ne kadar iş bitirdiğinle ne kadar kıymetli olduğun aynı hesapta durmuyor. İkisini karıştırdığını fark edersen defteri kapat.
    Ayağın yere bassın: Zihnin ihtimaller arasında koşuyorsa elle tutulur olana dön. Sağlam duran üç şeyini saymak, içindeki telaşı yatıştırabilir.
    Ne kadarı yeter?: Daha fazlasını isteyen ses bazen senin bile değildir. Sana gerçekten neyin yettiğini düşün; cevap sandığından sade çıkabilir.
    Ağır ağır, sağlam: Bugünün ritmi demlenen çayın ritmi. Altını açmakla tadı gelmiyor; bazı şeylere yalnızca vakit tanı.
    Kendi sandığını aç: Kolayca yaptığın için önemsemediğin bir becerin var. Başkalarının sana en çok ne danıştığını hatırla, izini orada bulursun.
  love:
    - Sevgi bugün büyük sözlerden çok küçük işlerde görünüyor. Soyulup uzatılan bir mandalina da ilanıaşk sayılır.
    - Yanında kendini kanıtlamak zorunda kalmadığın insanları düşün. Kalbinin evi oralara yakın.
    - Sahiplenme isteği kabarırsa altında yatan ihtiyacı ara. Çoğu zaman istenen yalnızca biraz güvencedir.
    - Hep veren taraf olmaya alıştıysan bugün almayı dene. Teşekkür et ve karşılığını düşünme.
    - Sevildiğini en çok nereden anlıyorsun? Bir sözden mi, ayrılan vakitten mi, bir dokunuştan mı; adını koy.
    - Acele etmeyen bir yakınlığın da heyecanı var. Birlikte susulan bir sofrayı küçümseme.
  work:
    - Emeğini anlatırken “altı üstü” deme. O kolaylığın arkasında yılların duruyor.
    - Yeni bir işe girişmektense eldekini sağlamlaştır. Bir vidayı sıkmak da ilerlemektir.
    - Vaktinin nereye aktığını bir gün boyunca izle. En kıymetli saatini kime verdiğini görmek şaşırtabilir.
    - Aradığın şey çekmecende olabilir. Eski notlarına, yarım taslaklarına bir göz at.
    - Akşam olunca elinde tutabileceğin tek bir sonuç seç. Somut bir iş, dağınık bir günü toparlar.
    - Hatır için üstlendiğin işler çoğaldıysa birini nazikçe geri ver. Zamanın da bir emek.
  wellbeing:
    - Bir öğünü oturarak, ekransız ye. Lokmanın tadını almak günün hızını düşürür.
    - Ellerini toprağa, hamura ya da yüne değdir. Dokunmak, düşünmekten yorulana iyi gelir.
    - Özel günlere sakladığın fincanı çıkar. Sıradan bir gün de onu hak ediyor.
    - Çeneni ve boynunu yokla; sıkıyorsan gevşet. Günün yükü çoğu kez orada birikir.
    - Sevdiğin bir kokuyu yanına al. Limon kabuğu bile insanı bulunduğu ana döndürür.
    - Ayakkabılarını çıkarıp tabanlarını yerde hisset. Seni taşıyan bir zemin hep var.
weekly:
  general:
    Kök salma haftası: Başlangıçların heyecanı yerini bakıma bırakıyor. Yeni ektiğin ne varsa ona düzenli su ver; büyüme çoğu zaman toprağın altında, gösterişsiz ilerler.
    Neye kıymet veriyorsun?: Günlerinin nasıl geçtiği, neyi önemsediğini sözlerinden iyi anlatır. Aradaki farkı yargılamadan gör ve küçük bir ayar yap.
    Kendi ambarın: Sabır, beceri, dost, deneyim; biriktirdiklerin sandığından çok. Kendini eksik hissettiğin anlarda bu sayımı yeniden yap.
    Sade ve yeterli: Hayatında yer kaplayan her şey seni beslemiyor olabilir. Kullandığını, sevdiğini ve yalnızca alıştığını birbirinden ayırmak için güzel günler.
    Emeğine sahip çık: Görünmeyen işlerin de bir ağırlığı var. Onları önce sen say ki başkalarına anlatırken sesin titremesin.
  love:
    - Gönlün gösterişten çok süreklilik arıyor. Sözünü tutan, vaktinde gelen sevginin kıymetini bil.
    - Sevilmek için işe yaraman gerekmiyor. Ellerin boşken de yanında duranları fark et.
    - Yakınlığın yolu duyulardan geçiyor. Özenli bir sofra, uzun bir konuşmanın yerini tutabilir.
    - Bir ilişkide vazgeçmeyeceğin üç şeyi yaz. Ölçünü bilmek kalbi katılaştırmaz, rahatlatır.
    - Hediyenin büyüğü dikkatle verilenidir. Birinin laf arasında söylediği küçük isteği aklında tut.
  work:
    - Fikirlerini ölçüp biçmeye yatkınsın. Hangisinin eldeki imkânla yapılabildiğine bak ve ondan başla.
    - Katkını anlatman gerekirse örneklerle konuş. Yaptıklarının listesi, sıfatlardan daha ikna edicidir.
    - Ağır düşünmek geri kalmak değildir. Cevap için süre istemekten çekinme.
    - Bildiğin bir işi biraz daha iyi öğrenmeye vakit ayır. Ustalık küçük tekrarlarla birikir.
    - Dağınık kayıtlarını tek bir yerde topla. Elinde ne olduğunu görmek, belirsizliğin yükünü alır.
  wellbeing:
    - Gücünü kısa koşulara değil uzun yola göre ayarla. Her gün biraz yol almak, bir günde tükenmekten iyidir.
    - İnatla sebat dışarıdan birbirine benzer. Hangisinde olduğunu, akşamki yorgunluğunun tadından anlarsın.
    - Huzursuzlanınca elin bir şeyler edinmeye gidiyorsa önce dur. Asıl acıkan yanın hangisi?
    - Elle yapılan bir iş sinirlerini yatıştırabilir. Bir şeyi onar, yoğur ya da saksısını değiştir.
    - Dinlenme saatini, emeğini koruduğun gibi koru. İkisi aynı kuyudan su çekiyor.
newMoon:
  - Yeni Ay, kendi değerini başkasının terazisinde tartmamaya niyet etmen için bir eşik.
  - Bu Yeni Ay’da seni gerçekten besleyen tek bir şeyi seç ve ona hayatında yer aç.
fullMoon:
  - Dolunay emeğinin üzerine doğuyor; neyin meyve verdiğini, neyin yalnızca yorduğunu görebilirsin.
  - Bu Dolunay’ın ışığında verdiklerinle aldıklarını yan yana koy; denge nerede şaşmış?
visit:
  - Yavaşlamak ve elindekini sağlamlaştırmak için haftanın en uygun durağı.
  - Sade bir sofra, bitmiş bir iş; bu günü elle tutulur şeylere ayır.
