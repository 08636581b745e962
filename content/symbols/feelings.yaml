- id: korku
  name: korku
  words: [korkmak, dehşet, ürkmek, ödü kopmak, ödüm kopmak, ürpermek, korkutmak]
  weight: 1
  tone: dark
  themes: [threat]
  essence: korunmak isteyen yanın sesi
  tradition: Tabirnamelerde korku tersine okunur; rüyada korkmak emniyete ve selamete yorulur.
  inner: Korku, önem verdiğin bir şeyin başında nöbet tutar. Onu susturmadan önce neyi koruduğunu sormak işe yarar.
  question: Korkun konuşabilse senden ne isterdi?
- id: utanc
  name: utanç
  words: [utanmak, mahcup olmak, mahcubiyet, yerin dibine girmek, yüzü kızarmak, yerin dibine geçmek]
  weight: 1
  tone: dark
  themes: [exposure]
  essence: başkasının gözüyle kendine bakma
  tradition: Gelenek hayâyı erdem sayar; ama ayıpsız dost arayan dostsuz kalır demeyi de unutmaz.
  inner: Utanç, kabul görmeyi önemsediğin yerde belirir. Sende kusur gibi duran şey, dışarıdan yalnızca insanlık gibi görünebilir.
  question: Aynı şey bir dostunun başına gelse ona ne derdin?
- id: ozlem
  name: özlem
  words: [özlemek, hasret, burnunda tütmek, burnumda tütmek]
  weight: 1
  tone: neutral
  themes: [longing]
  essence: uzaktakine uzanan sevgi
  tradition: Mesnevi, kamışlıktan koparılan neyin hasretiyle başlar; gelenekte özlem, aslını aramaktır.
  inner: Özlediğin bir insan da olabilir, onun yanındaki hâlin de. Bu sızı, sende neyin yer ettiğini gösterir.
  question: Özlediğin şeyin hangi parçası bugün de seninle?
- id: yalnizlik
  name: yalnızlık
  words: [yapayalnız, yalnız kalmak, yalnız hissetmek, kimsesiz, tek başına kalmak]
  weight: 1
  tone: dark
  themes: [belonging, longing]
  essence: eşlik edilme ihtiyacı
  tradition: Yalnızlık Allah'a mahsustur denir; halk insanı insanın yanında tamam sayar.
  inner: Çevren kalabalık olsa bile bir konuda anlaşılmadığını hissediyor olabilirsin. Yakınlık istemek, ona doğru atılmış ilk adımdır.
  question: Kiminle aynı odada susmak bile iyi gelirdi?
- id: huzur
  name: huzur
  words: [huzurlu, dinginlik, sükûnet, rahatlamak, ferahlamak, içi rahatlamak]
  weight: 1
  tone: bright
  themes: [peace]
  essence: yerini bulmuş bir gönül
  tradition: Huzur eski dilde hazır bulunmak demektir; tasavvufta gönlün dağılmadan orada olmasıdır.
  inner: Bu duyguyu rüyanda tadabildiysen onu tanıyan bir yerin var demektir. Gün içinde oraya dönmeyi deneyebilirsin.
  question: O sükûnete en çok nerede yaklaşıyorsun?
- id: sevinc
  name: sevinç
  words: [sevinmek, mutluluk, mutlu, neşe, neşeli, coşku]
  weight: 1
  tone: bright
  themes: [joy]
  essence: içten taşan bir ferahlık
  tradition: Güzel rüya müjde sayılır; onu yalnız sevdiklerine anlatmak eski bir edeptir.
  inner: Rüyadaki sevinç, gönlünün neye açıldığını dolaysız gösterir. Sebebi küçükse ona ulaşmak da o kadar kolaydır.
  question: Bu sevincin küçük bir benzerini bugün nerede bulabilirsin?
- id: uzuntu
  name: üzüntü
  words: [üzülmek, hüzün, keder, üzgün, hüzünlenmek, kahrolmak]
  weight: 1
  tone: dark
  themes: [loss, cleansing]
  essence: değer verilenin ardından duyulan sızı
  tradition: Eski yorumcular rüyadaki gamı sevince çevirir; halk da her gecenin bir sabahı var der.
  inner: Gündüz aceleyle geçtiğin bir kırıklık biraz ilgi bekliyor olabilir. Üzüntü, çözülmekten önce eşlik edilmek ister.
  question: Neye üzülmek için kendine vakit tanımadın?
- id: ofke
  name: öfke
  words: [öfkelenmek, sinirlenmek, öfkeli, sinirli, kızgınlık, hiddet, gazap, çileden çıkmak]
  weight: 1
  tone: dark
  themes: [conflict]
  essence: aşılan bir sınırın habercisi
  tradition: Atalar öfkeyi küpüne zarar veren keskin sirkeye benzetir; yok saymayı değil, dizginlemeyi över.
  inner: Öfkenin altında çoğu zaman incinmiş ya da yorulmuş bir yer bulunur. Sıcaklığı geçince geriye kalan cümleye bak.
  question: Hangi sınırın fark edilmesini istiyorsun?
- id: kaygi
  name: kaygı
  words: [endişe, endişelenmek, kaygılanmak, tedirgin, tedirginlik, huzursuz, huzursuzluk, vesvese, evham]
  weight: 1
  tone: dark
  themes: [threat, control]
  essence: olmamış şeylerin yükü
  tradition: Eskiler kuruntuya evham der; İbrahim Hakkı ise görelim Mevla neyler diyerek gönlü yatıştırır.
  inner: Zihnin her ihtimale hazırlanmaya çalışırken yorulmuş gibi. Elinde olanla olmayanı ayırmak yükü yarıya indirir.
  question: Tasalandığın şeylerin hangisi gerçekten bugüne ait?
- id: telas
  name: telaş
  words: [panik, paniklemek, telaşlanmak, acele etmek, telaşlı, eli ayağına dolaşmak]
  weight: 1
  tone: dark
  themes: [trial, control]
  essence: her şeye birden yetişme hâli
  tradition: Halk acele işe şeytanın karıştığını söyler; eskiler ağır ve düşünerek davranmaya teenni derdi.
  inner: Her şeyin aynı anda acil göründüğü bir dönemden geçiyor olabilirsin. Sıraya girince işlerin çoğu sesini alçaltır.
  question: Bugün hangi iş yarını bekleyebilir?
- id: kiskanclik
  name: kıskançlık
  words: [kıskanmak, haset, imrenmek, kıskanç]
  weight: 1
  tone: dark
  themes: [trust, worth]
  essence: kıyasın altında yatan istek
  tradition: Gelenek hasetle gıptayı ayırır; biri başkasında olmasın ister, öteki bende de olsun der.
  inner: Kıskançlık ayıplanacak bir huydan çok bir işarettir; neyin istendiğini ya da neyi yitirmekten korkulduğunu gösterir.
  question: Başkasında görünce içini sızlatan şey sana ne istediğini söylüyor?
- id: pismanlik
  name: pişmanlık
  words: [pişman olmak, pişman, nedamet]
  weight: 1
  tone: dark
  themes: [longing, cleansing]
  essence: geçmişe bugünün aklıyla bakma
  tradition: Son pişmanlık fayda etmez denir; tasavvuf ise nedameti dönüşün ilk adımı sayar.
  inner: Bugün bildiğini o gün bilmiyordun. Geriye bakınca başka türlüsünü görebilmek, büyüdüğünün işaretidir.
  question: Hangi keşkeyi bundan sonra diye başlayan bir cümleye çevirebilirsin?
- id: sucluluk
  name: suçluluk
  words: [vicdan azabı, suçlu hissetmek, vicdan, vebal]
  weight: 1
  tone: dark
  themes: [burden, faith]
  essence: vicdanın taşıdığı ağırlık
  tradition: Halk arasında kul hakkı ağır bilinir; helalleşmek bu yükü indirmenin yoludur.
  inner: Suçlu hissetmekle suçlu olmak aynı şey değildir. Payına düşenden fazlasını sırtlanmış olabilirsin.
  question: Taşıdığın yükün ne kadarı gerçekten senin?
- id: caresizlik
  name: çaresizlik
  words: [çaresiz, umutsuzluk, umutsuz, aciz, elinden bir şey gelmemek]
  weight: 1
  tone: dark
  themes: [control, confinement]
  essence: gücün yetmediği yerdeki yorgunluk
  tradition: Derdi veren dermanını da verir denir; gelenek, çarenin görünmemesini yokluğu saymaz.
  inner: Tek başına çözülemeyecek bir şeyi tek başına çözmeye çalışıyor olabilirsin. Gücünün sınırı, desteğin başlayabileceği yerdir.
  question: Bu yükün bir ucundan kim tutabilir?
- id: saskinlik
  name: şaşkınlık
  words: [şaşırmak, hayret, afallamak, şaşkın, şok olmak]
  weight: 1
  tone: neutral
  themes: [secret, change]
  essence: ezberin bozulduğu an
  tradition: Tasavvufta hayret bir makamdır; insan bildiklerinin yetmediği yerde öğrenmeye başlar.
  inner: Bir şey, kafandaki yerine uymuyor gibi. Şaşırabilmek, yeni bir bakışa hâlâ açık olduğunu gösterir.
  question: Bildiğini sandığın neye yeniden bakabilirsin?
- id: heyecan
  name: heyecan
  words: [heyecanlanmak, heyecanlı, içi içine sığmamak]
  weight: 1
  tone: bright
  themes: [beginning, joy]
  essence: eşikte duyulan kıpırtı
  tradition: Dilimiz heyecanı içi içine sığmamakla, yüreği kuş gibi çırpınmakla anlatır.
  inner: Heves ile ürkeklik aynı kapıdan girer. Seni kıpırdatan şey, önemsediğin bir yere yaklaştığını düşündürüyor.
  question: Neyi düşününce kalbin hızlanıyor?
- id: ask
  name: aşk
  words: [âşık olmak, aşık olmak, sevda, hoşlanmak, gönül vermek, sevdalanmak]
  weight: 1
  tone: bright
  themes: [love]
  essence: gönlün bir şeye doğru akması
  tradition: Halk hikâyelerinde âşık, sevdiğini ilk kez rüyada görür ve pir elinden bade içer.
  inner: Sevme gücün kendini hatırlatıyor. Rüyadaki aşk bir kişiyi gösterebildiği gibi, hayata yeniden ısınma isteğini de gösterebilir.
  question: Şu sıra gönlün neye doğru akıyor?
- id: tiksinti
  name: tiksinti
  words: [iğrenmek, tiksinmek, iğrenç, nefret, nefret etmek]
  weight: 1
  tone: dark
  themes: [conflict, cleansing]
  essence: içten gelen kesin bir hayır
  tradition: Dilimizde gönlün kabul etmediğine içi almamak denir; halk bu sesi zorlamaz.
  inner: Nezaketen katlandığın bir şeye içinden itiraz yükseliyor olabilir. Uzak durmak için uzun gerekçeler gerekmez.
  question: İçin neyi artık almıyor?
- id: merhamet
  name: merhamet
  words: [şefkat, acıma duygusu, içi sızlamak, içim sızlamak]
  weight: 1
  tone: bright
  themes: [care]
  essence: başkasının derdine yumuşayan kalp
  tradition: Yunus'a atfedilen sözle, yaratılan Yaradan'dan ötürü hoş görülür; kuş evleri bu inceliğin taşa işlenmişidir.
  inner: Kırılgan olanı fark eden bir kalbin var. Başkasında içini sızlatan şey, sende de ilgi bekleyen bir yere benzeyebilir.
  question: Aynı yumuşaklığı kendine nerede gösterebilirsin?
- id: gurur
  name: gurur
  words: [gururlanmak, gurur duymak, övünmek, kibir, göğsü kabarmak]
  weight: 1
  tone: neutral
  themes: [worth]
  essence: kendi değerini duyma
  tradition: Gelenek vakarı över, kibri yerer; dolu başağın başını eğdiği söylenir.
  inner: Emeğinin ya da duruşunun fark edilmesini istiyor olabilirsin. Kendini takdir etmek için kimseyi küçültmek gerekmez.
  question: Sessizce gurur duyduğun ne var?
- id: hayal-kirikligi
  name: hayal kırıklığı
  words: [hüsran, kırgınlık, kırgın, gücenmek, kalbi kırılmak, kalbim kırılmak]
  weight: 1
  tone: dark
  themes: [trust, loss]
  essence: beklenenle bulunan arasındaki boşluk
  tradition: Güvendiği dağlara kar yağmak deyimi, en çok umut bağlanan yerden üşündüğünü anlatır.
  inner: Kırgınlık, bir zamanlar umut ettiğinin kanıtıdır. Belki de hiç söylenmemiş bir beklenti karşılık bekliyor.
  question: Söylemeden anlaşılmasını beklediğin ne var?
