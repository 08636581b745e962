# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Bahçene dalan bahar rüzgârı
  text: Koç hayatına kapıyı çalmadan girer ve düzenini bir güzel dağıtır. Söylenirsin ama ne istediğini böyle açıkça söyleyen birinin yanında tahmin yürütmek zorunda kalmamak hoşuna gider. O parlayıp hemen unutur; sen susar, biriktirir, aylar sonra tek seferde taşarsın. Rahatsızlığını henüz küçükken söyle, kaldırabilir. Ani tekliflerinden birine de düşünmeden evet de; koltuğun, döndüğünde yine aynı yerde seni bekliyor olur.
taurus:
  headline: Uzun bir pazar kahvaltısı
  text: Aynı fırının ekmeğini, aynı pencere kenarını, aynı eski battaniyeyi seven iki kişisiniz. Onun yanında kimse seni acele ettirmez ve susmak bile doyurucudur. Gelgelelim bir konuda ayrı düştüğünüzde, iki kaya birbirinin kımıldamasını bekler. İlk adımı atmayı yenilgi sayma; soyup uzattığın bir dilim elma da özür yerine geçer. Rahatınız rehavete dönmesin diye ayda bir, hiç bilmediğiniz bir semtte sofraya oturun.
gemini:
  headline: Çınarın dalındaki serçe
  text: Sen sevdiğin şarkıyı yüz kez dinlersin, İkizler nakarata gelmeden ötekine geçer. Getirdiği haberler ve şakalar gününü şenlendirir; son dakikada değişen planlar ise dengeni bozar. Onu tek bir dala bağlamaya çalışmak yerine senin için değişmemesi gereken iki şeyi söyle, gerisini serbest bırak. Zihni yorulduğunda omzunda susabilmesi, başka yerde kolay bulamadığı bir lükstür. Bunun kıymetini sen de bil.
cancer:
  headline: Ocakta çorba, camda buğu
  text: Yengeç, çayı kaç şekerli içtiğini bir kez duyar ve bir daha sormaz. Sen de ona, ne zaman dönse yerinde bulacağı bir omuz verirsin. Birbirinizi doyurarak, örterek, bekleyerek seversiniz. Sebepsiz görünen hüzünleri sana anlaşılmaz gelebilir, çünkü ortada tamir edilmesi gereken bir şey yoktur. “Abartıyorsun” demek yerine elini tut. Küslükte ikiniz de sustuğunuz için, barışma sofrasını kimin kurduğunun hesabını tutmayın.
leo:
  headline: Kadife ile altın sırma
  text: Aslan da senin gibi sevginin hakkını vermekten, iyi sofradan ve sadakatten hoşlanır. Ayrı düştüğünüz konu seyircidir; sen mutluluğu kapalı kapılar ardında tadarsın, o cümle âlem görsün ister. “Yanındayım ya, daha ne diyeyim” diye düşünebilirsin ama onun bunu duyması gerekir. Beğendiğini yüzüne söyle. İnatlaştığınızda ona gururunu zedelemeden dönebileceği bir kapı bırakırsan, cömertliğinin senin sabrın kadar geniş olduğunu görebilirsin.
virgo:
  headline: Emekle sulanan bahçe
  text: Başak’ın sözünde durması, saatinde gelmesi, gıcırdayan kapını fark etmesi sana şiirden daha romantik gelir. Onunla gündelik hayat yağ gibi akar. Yalnız, sen keyfe oturduğunda onun aklı hâlâ yarım kalan işlerdedir; düzeltmeleri de bazen rahatına batar. Elinden bezi al, yanına oturt, her şeyin bu hâliyle yeterince iyi olduğunu söyle. Senin sakinliğin, onun kendi kendine veremediği izindir.
libra:
  headline: Gülü sen koklarsın, vazoyu o seçer
  text: Güzel olana ikiniz de dayanamazsınız; sen kumaşın dokusuna, Terazi kesimine vurulur. İnceliği seni yumuşatır, senin kararlılığın da onun gidip gelen aklını dinlendirir. Cuma akşamı o kalabalığa karışmak, sen terliklerine kavuşmak isteyebilirsin. Herkese gösterdiği nezaketi kıskanmadan önce, yorgun yüzünü yalnız sana gösterdiğini hatırla. Sana kolayca hak verdiğinde de bir dur; gerçekten katılıyor mu, yoksa tatsızlık mı istemiyor, sor.
scorpio:
  headline: Kök ile yer altı suyu
  text: Akrep’in bakışı, sakin yüzeyinin altında ne kadar tutkulu olduğunu bilir gibidir. İkiniz de sevdiğinize sımsıkı tutunursunuz. Sen “İyiyim” dediğinde gerçekten iyisindir, o ise bu sözün altını kazmak ister. Sorularını huzuruna saldırı sayma; yakınlığı böyle arıyor. Sahiplenmek ile güvenmek arasındaki çizgiyi birlikte çizin. Senin değişmeyen sıcaklığın onun kuşkusunu yatıştırırken, o da sana eskiyeni bırakmanın ferahlığını gösterebilir.
sagittarius:
  headline: Sen ev dersin, o ufuk
  text: Yay’ın kahkahası perdelerini açar, odana hiç gitmediğin yerlerin havasını doldurur. Fakat sen gelecek ayı bilmek isterken o yarın nerede uyanmak istediğinden bile emin değildir. Sıkı tuttukça huzursuzlanır, sen de belirsizlikte yorulursun. Ortak noktanız iştahınız olabilir; rotayı o çizsin, nerede yenip nerede kalınacağını sen seç. Gitmesine değil, haber vermemesine kırıldığını anlatırsan seni çok daha kolay anlar.
capricorn:
  headline: Taş üstüne taş
  text: Oğlak büyük laflar etmez, dediği gün dediği yerde olur; senin kalbine giden yol da zaten buradan geçer. Birlikte kurduğunuz her şeyde ağır ve güvenilir bir işçilik vardır. O dinlenmeyi hak edilmesi gereken bir ödül sanır, sen ise hayatın ta kendisi olduğunu bilirsin. İşten başını kaldırmadığında sitem etmek yerine onu güzel bir sofraya çağır. Sohbetiniz yalnız yapılması gerekenlere dönmesin diye arada hayallerini de sor.
aquarius:
  headline: Eski koltuk, yeni fikir
  text: Sen “Böyle iyi” dersin, Kova “Neden başka türlü olmasın?” diye sorar. Aklı seni şaşırtır ama sarılmak istediğin anda bir kuram anlatması içini üşütebilir. Değişimden yana görünse de fikrinde en az senin kadar inatçıdır. Birbirinizi ikna etmeyi bırakıp birer alışkanlık takas edin. Yakınlığa ihtiyacın olduğunu da dümdüz söyle; imayı kaçırır, açık bir ricayı ise dostça ve sadakatle ciddiye alır.
pisces:
  headline: Irmağa kıyı olmak
  text: Balık, senin sessizliğinde başkalarının göremediği şefkati sezer. Onunla sıradan bir akşam, kısık bir şarkı ve bir mumla masala dönebilir. Anahtarını kaybetmesi, saati unutması seni yavaş yavaş her şeyi toparlayan kişiye çevirmesin; bazı yükleri ona bırak. Hayalini anlattığında ilk sözün “Ne işe yarar?” olmasın. Sen o hayale ayak basacak bir zemin verirsin, o da senin sağlam dünyana renk katar.
