signs:
  aries:
    crystal: hematite
    interpretation: >-
      Koç karşısına çıkanla boğuşmayı bilir; onu asıl yoran, beklemektir. Kaygın, gidecek yer bulamayan bir güç gibi içinde dönüyor olabilir. Elinden gelen tek bir küçük işi bitir, gerisini tempolu bir yürüyüşe emanet et.
    affirmation: Her şeyi bugün çözmem gerekmiyor; bir adım yeter.
  taurus:
    crystal: jet
    interpretation: >-
      Boğa bastığı yerin sağlam olduğunu bilmek ister; belirsizlik sana bu yüzden ağır geliyor olabilir. Değişenleri saymayı bırakıp yerinde duranlara bak: aynı fincan, aynı pencere, aynı sen. Tanıdık bir işi ağır ağır yapmak sana zeminini hatırlatabilir.
    affirmation: Her şey kıpırdarken de ayağım yere basıyor.
  gemini:
    crystal: fluorite
    interpretation: >-
      İkizler’in zihni bir soruya on cevap bulur, kaygılıyken hepsini birden dinler. Kafandaki kalabalığı bir kâğıda dök, her sese tek satır ver. Yazıya geçince bazılarının aynı şeyi tekrarladığını görebilirsin.
    affirmation: Aklımdan geçen her şeye inanmak zorunda değilim.
  cancer:
    crystal: moonstone
    interpretation: >-
      Yengeç’in kaygısı çoğu zaman sevgisinin gölgesidir; kimi, neyi önemsiyorsan aklın orada kalır. Ama herkesin üstünü sen örtemezsin. Başkasına göstereceğin şefkatin birazını bugün kendi omuzlarına ser.
    affirmation: Sevdiklerimi düşünürken kendimi de kolluyorum.
  leo:
    crystal: tigers_eye
    interpretation: >-
      Aslan, içi titrerken bile başını dik tutar; kaygını bu yüzden kimse fark etmemiş olabilir. Hep güçlü görünmek zorunda değilsin. Güvendiğin birine “biraz tedirginim” demek de yürek ister, o da sende var.
    affirmation: Korktuğum zaman da yürekli biriyim.
  virgo:
    crystal: amazonite
    interpretation: >-
      Başak, her ayrıntıyı düşünürse hiçbir şeyin aksamayacağını umar. Bu özen kıymetli ama nöbeti hiç bitmiyor. Aklındakileri “elimde olanlar” ve “olmayanlar” diye ayır; ikinci sütunu bu akşamlık katlayıp kaldır.
    affirmation: Elimden geleni yapıyor, gerisini bırakıyorum.
  libra:
    crystal: chalcedony
    interpretation: >-
      Terazi havadaki en ufak gerginliği sezer, sonra da “acaba benim yüzümden mi” diye tartar. Her asık yüzün seninle ilgisi yok. Başkalarının ne düşündüğünü bir kenara koyup kendine sor: şu an benim neye ihtiyacım var?
    affirmation: Herkesi hoşnut etmeden de güvendeyim.
  scorpio:
    crystal: labradorite
    interpretation: >-
      Akrep hazırlıksız yakalanmamak için en kötü ihtimali önceden yaşar. Sezgin güçlüdür ama kaygı da bazen onun sesini taklit eder. Gerçekten bildiklerinle yalnızca korktuklarını ayrı ayrı söylemeyi dene; ilk liste daha kısa çıkabilir.
    affirmation: Bilmediğim yerleri korkuyla doldurmuyorum.
  sagittarius:
    crystal: turquoise
    interpretation: >-
      Yay’ı en çok, çıkış yokmuş duygusu daraltır. Kaygı ufku küçültür, önündeki tek yolu da yokuş gösterir. Göğü görebileceğin bir yere çık; mesele aynı kalsa da çevresinde ne kadar boşluk olduğunu hatırlayabilirsin.
    affirmation: Dünya, bugünkü kaygımdan daha geniş.
  capricorn:
    crystal: smoky_quartz
    interpretation: >-
      Oğlak, bir an gevşese her şey dağılacakmış gibi taşır yükünü. Kaygın, sorumluluklarını ne kadar ciddiye aldığını gösteriyor olabilir. Ama dağ keçisi de zirveye değil, ayağını koyacağı taşa bakar; bugün yalnızca o taşı seç.
    affirmation: Bütün dağı değil, önümdeki adımı üstleniyorum.
  aquarius:
    crystal: amethyst
    interpretation: >-
      Kova’nın aklı herkesten önce yarına varır, orada da tek başına üşür. Kaygıyı düşünerek çözmeye çalıştıkça düğüm sıkılaşıyor olabilir. Elini ılık suya tut, çevrendeki sesleri say; bugüne dönmenin yolu bazen bu kadar sade.
    affirmation: Yarını yarına bırakıp bugüne dönüyorum.
  pisces:
    crystal: aquamarine
    interpretation: >-
      Balık’ın hayal gücü, küçük bir “ya olursa”dan koca bir film çıkarır. Üstelik içindeki tedirginliğin bir kısmı başkalarından sana bulaşmış olabilir. Hangisi senin, hangisi emanet, bir bak; emanetleri kıyıya bırakabilirsin.
    affirmation: Dalga gelip geçiyor, ben buradayım.
later:
  - interpretation: >-
      Kaygı, her tıkırtıda ayağa fırlayan bir gece bekçisine benzer. Niyeti kötü değildir, yalnızca rüzgârla hırsızı ayıramaz. Onu kovmak yerine “duydum, sağ ol” demeyi dene; sözü dinlenen bekçi daha az bağırır.
    affirmation: Kaygımı duyuyorum ama kararı ben veriyorum.
  - interpretation: >-
      Duvara vuran gölge, çoğu zaman sahibinden büyüktür. İçini kemiren şeyi tek bir cümleyle, süslemeden söyleyebilir misin? Adı konan korkunun hiç değilse boyu belli olur.
    affirmation: Korkuma adıyla seslenecek kadar cesurum.
  - interpretation: >-
      Aklın henüz yaşanmamış bir günün içinde dolaşıyor olabilir. Sense buradasın; altında bir zemin, elinin değdiği bir kumaş var. Çevrende gördüğün beş şeyi içinden say, aklın dönüş yolunu bulsun.
    affirmation: Şu an buradayım, bu ânın içinde kalabilirim.
  - interpretation: >-
      Bir zamanlar uykunu kaçıran, şimdi adını zor hatırladığın meseleler vardır. O günlerde de ne yapacağını bilmiyordun, yine de bir yolunu buldun. Bugünkü sıkıntını küçümsemeden, o becerikli hâlini de yanına çağır.
    affirmation: Zor günlerden geçmiş olan yanım hâlâ benimle.
  - interpretation: >-
      Dolaşmış yumak çekiştirdikçe sıkılır, gevşek tutunca ucunu gösterir. Aynı düşünceyi kırkıncı kez çevirmek sana yeni bir şey söylemiyor olabilir. Ellerine bir iş ver: bir şey katla, sula, yoğur.
    affirmation: Cevabı bulmadan da mola verebilirim.
  - interpretation: >-
      İçeride tutulan tasa, boş odadaki ses gibi yankılanır. Yanında rahat ettiğin birine “akıl verme, yalnızca dinle” diyebilirsin. İki kişinin baktığı karanlık, aynı karanlık olmuyor.
    affirmation: Tasamı tek başıma taşımak zorunda değilim.
