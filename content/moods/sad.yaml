signs:
  aries:
    crystal: rhodonite
    interpretation: >-
      Koç üzüntüyü bir an önce aşılacak bir engel gibi görür. Oysa bazı duyguların üstünden atlanmıyor, içinden yürünüyor. Bugün toparlanmak için acele etme; canının yandığını kabul etmek de senin cesaretine yakışır.
    affirmation: Üzülmeye de cesaretim var.
  taurus:
    crystal: rose_quartz
    interpretation: >-
      Boğa kolay bağlanmaz, bağlandığını da kolay bırakmaz; hüznün bu yüzden ağır ilerliyor olabilir. Kimse sana süre biçemez. Yumuşak bir battaniye, sıcak bir kâse çorba: bugün teselliyi sözlerden çok bunlar bilir.
    affirmation: Kalbime ihtiyacı olan zamanı tanıyorum.
  gemini:
    crystal: moonstone
    interpretation: >-
      İkizler’in her şeye bir sözü vardır ama hüzün bazen cümleye gelmez. Şakayla geçiştirmek ya da nedenini açıklamak zorunda değilsin. İçinden yazmak gelirse yarım cümleler de olur; noktasını sonra koyarsın.
    affirmation: Anlatamadığım duygularım da gerçek.
  cancer:
    crystal: jet
    interpretation: >-
      Yengeç üzülünce eski hüzünler de misafirliğe gelir. Kabuğuna çekilmek istiyorsan çekil; orası bunun için var. Yalnız kapıyı azıcık aralık bırak, hep sen teselli ettin diye teselli edilmekten utanma.
    affirmation: Başkalarına gösterdiğim şefkati ben de hak ediyorum.
  leo:
    crystal: garnet
    interpretation: >-
      Aslan’ın yüreği büyüktür, kırılınca sesi de içeride büyük çıkar. Bugün kimseyi neşelendirmekle görevli değilsin. Bulutlu havada Güneş’ten bir şey eksilmez; solgun hâlinle de sevilmeye değersin.
    affirmation: Işığım kısıkken de sevilmeye değerim.
  virgo:
    crystal: selenite
    interpretation: >-
      Başak üzülünce önce “nerede yanlış yaptım” diye sorar. Ama her hüzün bir hatanın sonucu değildir, her kırık da hemen onarılmak istemez. İçindeki eleştirmene bugün erken paydos ettir; kendinle bir dostunla konuşur gibi konuş.
    affirmation: Kendimi düzeltmeye değil, anlamaya çalışıyorum.
  libra:
    crystal: opal
    interpretation: >-
      Terazi, kimsenin tadı kaçmasın diye üzüntüsünü gülümseyerek taşır. Bugün kefelerden biri ağır basıyorsa bırak bassın. “İyiyim” demeden önce bir an dur; gerçek cevabını hiç değilse sen duy.
    affirmation: İyi görünmek zorunda değilim, olduğum gibiyim.
  scorpio:
    crystal: smoky_quartz
    interpretation: >-
      Akrep hiçbir şeyi yarım hissetmez; hüznün de deniz gibi derin olabilir. O derinlikten korkmaman bir güç. Yine de güvendiğin birine hâlini haber ver; her şeyi anlatmasan da kıyıda seni bekleyen biri olsun.
    affirmation: Hüznümün içinde kendimi yalnız bırakmıyorum.
  sagittarius:
    crystal: peridot
    interpretation: >-
      Yay her derdin içinde bir ders, her gecede bir sabah arar. Bugün bulamaman, umudunu yitirdiğin anlamına gelmez. Yolcu da bazen bir handa durup yağmuru seyreder; anlam çıkarmayı sonraya bırakabilirsin.
    affirmation: Bugün yalnızca hissetmem yeterli.
  capricorn:
    crystal: amber
    interpretation: >-
      Oğlak üzüntüsünü işler bitene kadar erteler, işler de hiç bitmez. Bugün ona bir ad verdiysen kendine dürüst davrandın demektir. Herkesin yaslandığı duvar olmaya biraz ara ver; senin de yaslanmaya hakkın var.
    affirmation: Güçlü olmaya ara verebilirim.
  aquarius:
    crystal: lapis
    interpretation: >-
      Kova, hüznüne birkaç adım geriden, başkasınınmış gibi bakar. Kimsenin tam anlamayacağını düşünüyor olabilirsin. Ama birinin yanında oturması için seni bütünüyle anlaması şart değil; sessiz bir eşliğe yer açmayı dene.
    affirmation: Duygularıma yaklaşınca da kendim kalıyorum.
  pisces:
    crystal: pearl
    interpretation: >-
      Balık’ın hüznü kıyısız gelir; nerede başladığını sen bile bilemeyebilirsin. Gözlerin doluyorsa tutma, su akmayı bilir. Sonra yüzünü yıka, pencereyi aç, küçük ve gerçek bir şeye tutun: bir bardak çay da kıyıdır.
    affirmation: Hassas kalbime nazikçe sahip çıkıyorum.
later:
  - interpretation: >-
      Üzüntü çoğu zaman bir şeye değer verdiğimiz yerden sızar. Canını yakan şeyin altında sevdiğin, umduğun, emek verdiğin bir şey duruyor olabilir. Bugün ona “geç artık” deme; neyi bu kadar önemsediğini dinle.
    affirmation: Hüznüm, değer verebilen bir kalbim olduğunu söylüyor.
  - interpretation: >-
      Bazı günler yalnızca akşamı etmek bile emektir. Çıtayı indir: bir bardak su, iki lokma, açılmış bir perde. Bunları yapabildiysen bugünün hakkını verdin say.
    affirmation: Bugün yapabildiğim kadarı yeterli.
  - interpretation: >-
      Yağmura “neden yağıyorsun” diye sorulmaz, bir saçak altı bulunur. Hüznünün de geçerli bir gerekçe sunması gerekmiyor. Senin saçağın neresi: bir koltuk, bir şarkı, bir dost sesi? Bugün oraya sığın.
    affirmation: Duyguma gerekçe aramadan yer veriyorum.
  - interpretation: >-
      En sevdiğin arkadaşın bu hâlde kapına gelse ona “abartıyorsun” demezdin. Yer gösterir, çay koyar, susup beklerdin. Aynı ev sahipliğini bugün kendine yapabilir misin?
    affirmation: Kendime bir dost gibi davranıyorum.
  - interpretation: >-
      Kışın çıplak kalan ağaç kurumuş değildir; gücünü köküne çekmiştir. İçine kapandığın, az konuştuğun günler de boşa geçmiyor olabilir. Kendinden çiçek beklemeden, olduğun mevsimde dur.
    affirmation: Kendi mevsimime saygı duyuyorum.
  - interpretation: >-
      Hüzün insana “kimseye yük olma” diye fısıldar ve bunda pek haklı değildir. Bir yakının sana derdini açsa onu yük saymazdın; seni de seve seve dinleyen çıkabilir. “Bugün pek iyi değilim” demek, başlamak için yeter.
    affirmation: Yanımda birini istemek hakkım.
