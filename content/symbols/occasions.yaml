- id: dugun
  name: düğün
  words: [düğün yapmak, düğüne gitmek, düğün dernek, gelin alayı]
  weight: 3
  tone: bright
  themes: [change, belonging]
  essence: herkesin önünde kutlanan bir eşik
  tradition: Masallar kırk gün kırk gece düğünle biter; tabirciler ise sessiz düğünü çalgılısından hayırlı sayar.
  inner: Hayatında iki ayrı şeyin bir araya gelişini anlatıyor olabilir. Düğün, sevinci de el âlemin bakışını da birlikte getirir.
  question: Hayatında kutlanmayı hak eden ne var?
  scenes:
    - when: [davetli değil, davet edilmemek, beni çağırmamak]
      reading: Dışında kaldığın düğün, sevdiklerinin hayatı değişirken sana yer kalıp kalmayacağını sorduğunu düşündürüyor.
      themes: [belonging, worth]
      tone: dark
    - when: [hazır olmamak, yetişmemek, eksik, unutmak, telaş]
      reading: Aksayan düğün hazırlığı, önemli bir adımda her şeyi kusursuz yapma baskısını gösteriyor. Eksikle de eşikten geçilir.
      themes: [trial, exposure]
      tone: dark
    - when: [gelmemek, boş, iptal, bozulmak]
      reading: Yarım kalan düğün, önemli anında yalnız bırakılma çekincesini taşıyor. Kimlerin desteğini beklediğini düşünmeye değer.
      themes: [trust, loss]
      tone: dark
    - when: [eski sevgili, eski eş]
      reading: Düğünde geçmişten bir yüz, kapanan bir hikâyenin sende son yerini aradığını düşündürüyor. Sızlaması, geri dönmek istediğini göstermez.
      themes: [longing, change]
      tone: neutral
    - when: [oynamak, halay, eğlenmek, dans, mutlu]
      reading: Düğünün neşesi, sevincini başkalarıyla çoğaltma isteğini anlatıyor. Kalabalığın iyi gelen tarafını özlemiş olabilirsin.
      themes: [joy, belonging]
- id: evlenmek
  name: evlenmek
  words: [evlilik, nikâh, nikah, nikah kıymak, evlendirmek, evlendirilmek, dünyaevine girmek, gelin olmak]
  weight: 3
  tone: neutral
  themes: [love, change]
  essence: bir şeye gönülden söz verme
  tradition: Nikâhta keramet vardır denir; tabirde evlenmek yeni bir hâle ve yeni bir sorumluluğa yorulur.
  inner: Evlilik rüyası her zaman bir kişiyle ilgili değildir. Bir karara, bir işe ya da yeni bir hayata bağlanmayı tartıyor olabilirsin.
  question: Neye bütün kalbinle evet diyebilirsin?
  scenes:
    - when: [zorla, istememek, mecbur, kaçmak, hayır]
      reading: Gönülsüz bir evlilik, içinden gelmeden verilen evetleri düşündürüyor. Kendi rızanı da hesaba katmak hakkın.
      themes: [confinement, voice]
      tone: dark
    - when: [tanımamak, yabancı, yüzünü görmemek]
      reading: Tanınmayan biriyle evlilik, sonunu bilmeden girilen bir yolu andırıyor. O yabancı, yeni tanıştığın bir yanın da olabilir.
      themes: [secret, change]
    - when: [eski sevgili, eski eş]
      reading: Geçmişten biriyle anılan evlilik, yaşanmamış bir ihtimali zihninin son kez tarttığını sezdiriyor. Merak etmek, dönmek demek değil.
      themes: [longing]
    - when: [tekrar, yeniden, eş, koca]
      reading: Bildik bir bağa yeniden evet demek, ona bugünkü hâlinle bakma isteğini taşıyor. Sözler de tazelenmek ister.
      themes: [love, beginning]
      tone: bright
- id: nisan
  name: nişan
  words: [nişanlanmak, nişan yapmak, söz kesmek, sözlenmek, nişan töreni, nişan atmak]
  weight: 3
  tone: bright
  themes: [love, beginning]
  essence: niyetin söze dökülmesi
  tradition: Nişanda yüzükler kırmızı kurdeleyle bağlanır; kesilen kurdeleden bir parça almak kısmet sayılır.
  inner: Niyetle karar arasındaki o bekleme yerini anlatıyor. Bir şeye yakınlaşırken emin olmak için zaman istiyor olabilirsin.
  question: Hangi niyetin adı konmaya hazır?
  scenes:
    - when: [atmak, bozmak, bozulmak, vazgeçmek, istememek]
      reading: Bozulan ya da istenmeyen nişan, bir sözü yeniden düşünme ihtiyacını gösteriyor. Tereddüt de dinlenmeye değer.
      themes: [trust, change]
      tone: dark
    - when: [tanımamak, yabancı]
      reading: Tanımadığın biriyle nişan, ayrıntısını bilmeden ısındığın bir ihtimali andırıyor. Soru sormak için geç değil.
      themes: [search]
      tone: neutral
    - when: [yüzük, kurdele, aile]
      reading: Tanıklar önünde bağlanan söz, seçimlerinin sevdiklerince de benimsenmesini istediğini düşündürüyor. Önce kendi gönlünün onayı gelir.
      themes: [belonging, love]
- id: bosanmak
  name: boşanmak
  words: [boşanma, boşamak, talak, boşanma davası]
  weight: 3
  tone: dark
  themes: [loss, change]
  essence: bir bağı yeniden tartma
  tradition: Eski tabirciler boşanmayı çoğu kez evliliğe değil, bir işi ya da makamı bırakmaya yorar.
  inner: Bu rüya bir ilişkinin hükmünü vermez. Artık sana uymayan bir rolden ya da alışkanlıktan ayrılmayı düşünüyor olabilirsin.
  question: Hangi rolü artık eskisi gibi taşımak istemiyorsun?
  scenes:
    - when: [anne, baba]
      reading: Anneyle babanın ayrılığı, sağlam bildiğin zeminin oynamasından çekindiğini anlatır. İki tarafı bir arada tutmak senin işin değil.
      themes: [belonging, loss]
    - when: [rahatlamak, sevinmek, mutlu, özgür]
      reading: Ayrılıkla gelen ferahlık, kendi adına karar verebildiğin bir alan istediğini sezdiriyor. O alan bağların içinde de açılabilir.
      themes: [freedom]
      tone: neutral
    - when: [ağlamak, istememek, üzülmek, pişman]
      reading: Boşanmanın acı vermesi, kurulmuş bir düzene ne kadar emek ve değer verdiğini gösteriyor.
      themes: [love, loss]
- id: yolculuk
  name: yolculuk
  words: [seyahat, yola çıkmak, seyahat etmek, uzun yol, yolculuk yapmak, yola koyulmak]
  weight: 2
  tone: neutral
  themes: [journey, change]
  essence: bir hâlden ötekine yol alış
  tradition: Yolcunun ardından su gibi gidip gelsin diye su dökülür; tabirde sefer, hâlin değişmesidir.
  inner: Eski yerinde değilsin, yenisine de tam varmadın. Aradaki bu zamanın da sana öğrettikleri var.
  question: Şu sıralar neyden uzaklaşıp neye yaklaşıyorsun?
  scenes:
    - when: [bavul, valiz, hazırlanmak, bilet, unutmak]
      reading: Yol hazırlığı, bir değişime ne kadar hazır olduğunu yokladığını düşündürüyor. Bazı eksikler yolda tamamlanır.
      themes: [trial, journey]
    - when: [bilmemek, bitmemek, karanlık]
      reading: Sonu görünmeyen yolculuk, yönünden emin olmadan ilerlemenin yorgunluğunu taşıyor. Bir sonraki durağı bilmek şimdilik yeter.
      themes: [search]
    - when: [birlikte, beraber, aile, arkadaş]
      reading: Evvel refik, sonra tarik derler; önce yoldaş, sonra yol. Rüya, kimlerle yürümek istediğini düşündürüyor.
      themes: [belonging, journey]
      tone: bright
- id: tatil
  name: tatil
  words: [tatile gitmek, tatile çıkmak, tatil köyü, yıllık izin]
  weight: 2
  tone: bright
  themes: [peace, freedom]
  essence: görevlere verilen ara
  tradition: Eski tabirnamelerde tatil geçmez; yerini yaylaya çıkmanın, mesireye gitmenin ferahlığı tutar.
  inner: Kimsenin senden bir şey beklemediği saatleri özlemiş olabilirsin. Dinlenmek, bütün işler bitince verilen bir ödül olmak zorunda değil.
  question: Bugünün içine yarım saatlik bir tatil sığar mı?
  scenes:
    - when: [bitmek, dönmek, iptal, gidememek]
      reading: Yarıda kalan tatil, dinlenirken bile aklının görevlerde olduğunu düşündürüyor. Zihnin de izin istiyor.
      themes: [burden]
      tone: neutral
    - when: [deniz, güneş, kumsal, havuz]
      reading: Suyla ve güneşle gelen tatil, bedeninin gevşeme isteğini anlatıyor. Sıcaklık, yavaşlık ve oyun da birer ihtiyaç.
      themes: [peace, joy]
    - when: [aile, arkadaş, sevgili, eş]
      reading: Birlikte çıkılan tatil, sevdiklerinle iş güç konuşmadan vakit geçirme özlemini taşıyor. Yakınlık boş vakitte büyür.
      themes: [belonging]
- id: dogum-gunu
  name: doğum günü
  words: [yaş günü, doğum günü partisi, doğum günü kutlamak]
  weight: 2
  tone: bright
  themes: [worth, beginning]
  essence: varlığının hatırlanması
  tradition: Eskiler doğumu kiraz vakti, harman sonu diye anardı; gününü kutlamak bizde görece yeni bir âdettir.
  inner: Bir şey başardığın için değil, var olduğun için sevilme isteğine dokunuyor. Geçen zamanı da tartıyor olabilirsin.
  question: Geçen yıldan bu yana sende ne büyüdü?
  scenes:
    - when: [unutmak, gelmemek, kutlamamak, yalnız]
      reading: Hatırlanmayan bir gün, önemsenme ihtiyacının sessiz kaldığını düşündürüyor. İlgi istediğini söylemek onun değerini düşürmez.
      themes: [worth, belonging]
      tone: dark
    - when: [sürpriz, hediye, kalabalık]
      reading: Özenle hazırlanan kutlama, söylemeden düşünülmüş olmanın sıcaklığını taşıyor. Sevgiyi kabul etmek de bir incelik.
      themes: [belonging, joy]
    - when: [mum, üflemek, dilek]
      reading: Mumların başındaki an, içinde bekleyen bir dileği yokluyor. Onu hiç değilse kendine açıkça söyleyebilirsin.
      themes: [beginning]
- id: bayram
  name: bayram
  words: [bayramlaşmak, bayram sabahı, dini bayram, bayram ziyareti, arife, bayramlık, şeker bayramı]
  weight: 2
  tone: bright
  themes: [belonging, joy]
  essence: bir araya gelmenin sevinci
  tradition: Bayram tabirde sıkıntıdan çıkışa yorulur; o gün küsler barışır, büyüklerin eli öpülür.
  inner: Herkesin yerinin belli olduğu bir sofrayı, kırgınlıkların ara verdiği bir günü özlüyor olabilirsin.
  question: Senin için bir günü bayram yapan ne?
  scenes:
    - when: [çocukluk, eski, köy, dede, nine, anneanne, babaanne]
      reading: Eski bayramların havası, korunup kollandığın bir zamana özlemini anlatıyor. O günlerden bir âdeti bugün sen yaşatabilirsin.
      themes: [longing]
    - when: [yalnız, kimse, boş, gelmemek]
      reading: Tenha bir bayram, başkalarının sevincinin dışında kalma duygusunu taşıyor. Aidiyet bazen tek bir kapıyla başlar.
      themes: [belonging, longing]
      tone: dark
    - when: [el öpmek, harçlık, şeker, sofra]
      reading: Bayramın küçük âdetleri, sevginin elle tutulur hâlini aradığını düşündürüyor. Küçük jestler sende büyük yer ediyor.
      themes: [belonging, care]
- id: misafirlik
  name: misafirlik
  words: [misafirliğe gitmek, ziyaret, ziyaret etmek, ziyarete gitmek, misafir ağırlamak, ev gezmesi]
  weight: 1
  tone: neutral
  themes: [belonging]
  essence: başkasının düzeninde yer bulma
  tradition: Misafir umduğunu değil bulduğunu yer denir; ziyaret, gelenekte hatır saymanın yoludur.
  inner: Yakınlıkla resmiyet arasındaki çizgiyi yokluyorsun gibi. İnsan bazı yerlerde yıllar geçse de koltuğun ucunda oturur.
  question: Nerede misafir gibi, nerede evinde gibisin?
- id: kina-gecesi
  name: kına gecesi
  words: [kına töreni]
  weight: 3
  tone: neutral
  themes: [change, belonging]
  essence: sevinçle vedanın iç içe geçmesi
  tradition: Kına gecesinde önce türkülerle ağlanır, sonra oynanır; avuca yakılan kına adanmışlığın işaretidir.
  inner: Güzel bir değişimin bile içinde bir veda vardır. Aynı şeye hem sevinip hem hüzünlenmen çelişki değil.
  question: Yeniye geçerken neyle vedalaşmak istersin?
- id: kiz-isteme
  name: kız isteme
  words: [istemeye gelmek, görücü, görücü gelmek, dünür gitmek, tuzlu kahve, kız istemeye gitmek]
  weight: 3
  tone: neutral
  themes: [worth, belonging]
  essence: seçilmek ve onay görmek
  tradition: İstemede söz Allah'ın emriyle açılır; tuzlu kahve de damadın sabrını ve gönlünü yoklar.
  inner: Özel bir kararın başkalarının önünde tartılmasını çağrıştırıyor. Beğenilmek kadar, senin neyi beğendiğin de önemli.
  question: Kendi hayatınla ilgili kararlarda son söz kimde?
- id: evlilik-teklifi
  name: evlilik teklifi
  words: [evlenme teklifi, evlenme teklif etmek, evlilik teklif etmek, çıkma teklifi]
  weight: 3
  tone: bright
  themes: [love, worth]
  essence: açıkça seçilme isteği
  tradition: Eskiden niyet aracıyla duyurulurdu; tabirde talip çıkması, rağbete ve kıymet görmeye yorulur.
  inner: Belirsiz kalan bir şeyin açık bir soruya dönüşmesini istiyor olabilirsin. Bu, gönül işi de olabilir, başka bir karar da.
  question: Hangi sorunun sana açıkça sorulmasını isterdin?
- id: halay
  name: halay
  words: [halay çekmek, horon, horon tepmek, zeybek, halk oyunu]
  weight: 2
  tone: bright
  themes: [belonging, joy]
  essence: omuz omuza tutulan ritim
  tradition: Halayda serçe parmaklar kenetlenir; adımı bilmeyen de yanındakine baka baka öğrenir.
  inner: Bir bütünün parçası olmanın rahatlığını anlatıyor. Başı çekmeden de oyunun içinde olabilirsin.
  question: Kimlerle aynı adımı atmak sana güç veriyor?
- id: kutlama
  name: kutlama
  words: [parti, eğlence, eğlenmek, kutlamak, şenlik, cümbüş, balo]
  weight: 2
  tone: bright
  themes: [joy, belonging]
  essence: sevince ayrılan vakit
  tradition: Osmanlı şenlikleri gün gün surnamelere yazılırdı; gelenekte sevinç, ancak paylaşılınca tamamlanmış sayılır.
  inner: Bir işten ötekine geçerken durup sevinmeyi atlıyor olabilirsin. İnsan, kutladığı şeyi daha iyi hatırlar.
  question: Kutlamadan geçtiğin hangi küçük başarın var?
- id: ziyafet
  name: ziyafet
  words: [şölen, davet yemeği, düğün yemeği]
  weight: 2
  tone: bright
  themes: [abundance, belonging]
  essence: paylaşılan bolluk
  tradition: Dede Korkut'ta beyler toy verip açı doyurur; ziyafet, cömertliğin meydanıdır.
  inner: Hayatın sunduklarından payını alma isteğini gösteriyor. Azla idare etmeye alışan gönül de arada doymak ister.
  question: Neyden kendine hep en küçük payı ayırıyorsun?
- id: davet
  name: davet
  words: [davet etmek, davet edilmek]
  weight: 1
  tone: bright
  themes: [belonging]
  essence: bir yerde beklenmek
  tradition: Köylerde düğüne okuntu denen küçük bir armağanla çağrılır; davete uymak hatır borcudur.
  inner: Bir çevreye ya da yeni bir işe dâhil olmayı tartıyor olabilirsin. Çağrılmak güzeldir, cevabı yine sana aittir.
  question: Nereye çağrılsan düşünmeden giderdin?
- id: piknik
  name: piknik
  words: [piknik yapmak, mangal yapmak]
  weight: 2
  tone: bright
  themes: [peace, belonging]
  essence: açık havada sade bir keyif
  tradition: Kâğıthane mesirelerinden bugünün mangalına, çimene örtü sermek baharı birlikte karşılamaktır.
  inner: Büyük planlar istemeyen bir mutluluğu hatırlatıyor. Biraz gölge, biraz ekmek ve acelesi olmayan insanlar yetebilir.
  question: En az hazırlıkla en çok keyif aldığın şey ne?
- id: konser
  name: konser
  words: [festival, konsere gitmek]
  weight: 2
  tone: bright
  themes: [joy, belonging]
  essence: aynı duyguda buluşan kalabalık
  tradition: Eski meşk meclislerinin bugünkü hâlidir; gelenek, birlikte dinlenen ezginin gönülleri yaklaştırdığını söyler.
  inner: Duygularını kısmadan yaşayabileceğin bir yer arıyor olabilirsin. Başkalarının da aynı şeyi hissettiğini bilmek hafifletir.
  question: Hangi şarkı şu sıra senin yerine konuşuyor?
- id: yilbasi
  name: yılbaşı
  words: [yeni yıl, yılbaşı gecesi]
  weight: 2
  tone: bright
  themes: [beginning, change]
  essence: eskiyle yeninin eşiği
  tradition: Yılbaşında kapı önünde nar kırmak, yeni yıla bereket dilemenin sevilen bir yoludur.
  inner: Bir dönemin hesabını kapatıp yeniden niyet etmek istiyor olabilirsin. Bunun için takvimi beklemek şart değil.
  question: Bugün yılın ilk günü olsa neye niyet ederdin?
- id: hidirellez
  name: hıdırellez
  words: [hıdrellez, nevruz, bahar şenliği]
  weight: 2
  tone: bright
  themes: [beginning, faith]
  essence: baharla tazelenen dilek
  tradition: Hıdırellez gecesi dilekler gül dibine bırakılır; Nevruz'da da ateşten atlanarak kış uğurlanır.
  inner: Uzun bir durgunluğun ardından yeniden istemeye cesaret eden bir yanın var. Dileğe biçim vermek onu ciddiye almaktır.
  question: Dileğini çizecek olsan kâğıda ne çizerdin?
- id: sunnet-dugunu
  name: sünnet düğünü
  words: [sünnet töreni, sünnet olmak, sünnet çocuğu, sünnet]
  weight: 2
  tone: neutral
  themes: [change, belonging]
  essence: büyümenin törenle tanınması
  tradition: Sünnet çocuğu maşallahlı kıyafetle gezdirilir; kirvelik iki aileyi ömür boyu yakın kılar.
  inner: Büyümenin hem alkışlanan hem ürküten yanını çağrıştırıyor. Cesur görünmesi beklenen bir yanın şefkat de istiyor olabilir.
  question: Hangi konuda hazır olmadan büyümen beklendi?
- id: veda
  name: veda
  words: [vedalaşmak, veda etmek, uğurlamak, helalleşmek, yolcu etmek]
  weight: 2
  tone: neutral
  themes: [loss, change]
  essence: hakkını vererek ayrılma
  tradition: Yola çıkan helallik ister, kalan güle güle der; gelenek ayrılığı gönül borcu bırakmadan yaşar.
  inner: Biten bir şeyi sessizce geçiştirmek yerine ona hakkını vermek istiyor olabilirsin. Rüyadaki veda, kimse için haber değildir.
  question: Neye teşekkür edip onu yolcu etmek isterdin?
  scenes:
    - when: [rahmetli, ölmüş, merhum]
      reading: Yitirdiğin biriyle vedalaşmak, yarım kalan sözlere rüyanın açtığı bir yerdir. Söylemek istediklerini bugün de yazabilirsin.
      themes: [longing, cleansing]
    - when: [ağlamak, sarılmak, istememek]
      reading: Zor gelen veda, bağın derinliğini gösterir. Bırakmaya hemen hazır olman gerekmiyor, kendine zaman tanı.
      themes: [loss, love]
    - when: [gülümsemek, gülmek, huzur]
      reading: Güler yüzlü bir uğurlama, bir bitişle barışmaya başladığını düşündürüyor. Güzel olan, bitince de güzel kalır.
      themes: [peace, change]
      tone: bright
- id: kavusmak
  name: kavuşmak
  words: [kavuşma, vuslat, hasret gidermek, yeniden bir araya gelmek]
  weight: 2
  tone: bright
  themes: [longing, love]
  essence: hasretin dindiği an
  tradition: Atasözünde dağ dağa kavuşmaz ama insan insana kavuşur; masallar da hep bu anla biter.
  inner: Ayrı düştüğün bir şeyle yeniden bütün olma isteğini taşıyor. Bu bir insan kadar, eski bir hâlin de olabilir.
  question: Kendinin hangi hâline yeniden kavuşmak isterdin?
- id: bulusma
  name: buluşma
  words: [buluşmak, randevu, randevulaşmak]
  weight: 1
  tone: neutral
  themes: [love, belonging]
  essence: birine ayrılan vakit
  tradition: Türkülerde çeşme başı, şehirde saat kulesi buluşma yeridir; sözleşilen yere gelmek vefa sayılır.
  inner: Bir bağa ya da ertelediğin bir konuya gerçekten vakit ayırma isteğini düşündürüyor. Yakınlık, orada bulunmakla başlar.
  question: Kendinle en son ne zaman baş başa kaldın?
- id: mezuniyet
  name: mezuniyet
  words: [mezun olmak, kep atmak, mezuniyet töreni, kep]
  weight: 2
  tone: bright
  themes: [change, worth]
  essence: tamamlanan bir öğrenme dönemi
  tradition: Çırak ustalığa geçerken beline şed bağlanırdı; mezuniyet o törenin bugünkü akrabasıdır.
  inner: Bir konuda öğreneceğini öğrenmiş olabilirsin. Artık acemi olmadığını kabul etmek de bir eşiktir.
  question: Hangi konuda kendini hâlâ öğrenci sanıyorsun?
- id: balayi
  name: balayı
  words: [balayına çıkmak]
  weight: 2
  tone: bright
  themes: [love, peace]
  essence: başlangıcın baş başa tadı
  tradition: Eskiler evliliğin ilk günlerine cicim ayı der; balayı yolculuğu sonradan gelmiş bir âdettir.
  inner: Gündelik yüklerin henüz karışmadığı bir yakınlığı ya da bir işin ilk hevesini özlüyor olabilirsin.
  question: İlk günlerin hangi özenini bugüne taşıyabilirsin?
- id: yil-donumu
  name: yıl dönümü
  words: [yıldönümü, evlilik yıl dönümü]
  weight: 2
  tone: neutral
  themes: [longing, love]
  essence: zamanın içinden geçen vefa
  tradition: Bir fincan kahvenin kırk yıl hatırı vardır; bizde bağlar, hatırlandıkça yaşar.
  inner: Geçen zamanın bir bağa neler kattığını tartıyor olabilirsin. Bazı tarihleri takvimden önce gönül hatırlar.
  question: Zaman geçtikçe değeri artan neyin var?
- id: toren
  name: tören
  words: [merasim, geçit töreni, resmigeçit, açılış töreni]
  weight: 2
  tone: neutral
  themes: [worth, change]
  essence: önemin herkesçe tanınması
  tradition: Eski Türklerde önemli işler toyla duyurulurdu; tanıklar önünde yapılan, yerini bulmuş sayılırdı.
  inner: Senin için büyük olan bir değişimin dışarıdan da fark edilmesini istiyor olabilirsin. Küçük bir işaret bile yeter.
  question: Hayatındaki hangi geçiş törensiz kaldı?
- id: altin-gunu
  name: altın günü
  words: [kabul günü, güne gitmek]
  weight: 2
  tone: bright
  themes: [belonging, abundance]
  essence: sırayla dönen dayanışma
  tradition: Altın gününde her ev sırayla kapısını açar; birikim de dert de kısırın yanında paylaşılır.
  inner: Verdiğinin bir gün sana döndüğü ilişkileri düşündürüyor. Böyle halkalarda destek de bulunur, kıyas da.
  question: Hangi çevreden için ferahlamış olarak dönüyorsun?
- id: surpriz
  name: sürpriz
  words: [sürpriz yapmak, sürpriz parti]
  weight: 1
  tone: bright
  themes: [joy, secret]
  essence: hesapta olmayana açılan yer
  tradition: Gün doğmadan neler doğar denir; halk, beklenmeyene hep küçük bir pay bırakır.
  inner: Her şeyi planlayan taraf olmaktan yorulmuş olabilirsin. Arada senin yerine düşünülmesi de güzel gelir.
  question: Gününde plansız bir şeye yer var mı?
- id: miting
  name: miting
  words: [protesto, gösteri yürüyüşü, slogan, grev]
  weight: 2
  tone: neutral
  themes: [voice, conflict]
  essence: başkalarıyla çoğalan itiraz
  tradition: Bir elin nesi var, iki elin sesi var denir; meydan, eskiden beri sözün duyurulduğu yerdir.
  inner: Tek başına söylemekte zorlandığın bir itiraz olabilir. Aynı şeyi düşünenlerin varlığı sesi yerine getirir.
  question: Elinde bir pankart olsa üstüne ne yazardın?
- id: secim
  name: seçim
  words: [oy vermek, oy kullanmak, oy pusulası]
  weight: 2
  tone: neutral
  themes: [search, voice]
  essence: tercihinin hesaba katılması
  tradition: Eski Türklerde büyük kararlar kurultayda alınırdı; danışarak karar vermek hep makbul sayılmıştır.
  inner: İçindeki farklı sesler bir karar için yarışıyor gibi. En gür çıkanı, en çok sana ait olanı olmayabilir.
  question: Kimse bilmeyecek olsa oyunu hangi seçeneğe verirdin?
- id: gurbet
  name: gurbet
  words: [yurt dışına çıkmak, göç, göç etmek]
  weight: 2
  tone: neutral
  themes: [longing, change]
  essence: alışılmışın uzağında kendini bulma
  tradition: Gurbet türküleri hep sılayı anar; insanın doğduğu yerle doyduğu yer arasında kalışını söyler.
  inner: Başka bir hayatın mümkün olup olmadığını merak ediyor olabilirsin. Uzaklık hem nefes aldırır hem kökleri hatırlatır.
  question: Nereye gidersen git yanında ne götürürdün?
- id: eve-donus
  name: eve dönüş
  words: [memlekete dönmek, memlekete gitmek, köye dönmek, yuvaya dönmek]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: başladığın yere yeni gözle varma
  tradition: Bülbülü altın kafese koymuşlar, ah vatanım demiş; sıla ziyareti gelenekte vefa borcudur.
  inner: Kendini açıklamadan tanındığın bir yere ihtiyaç duyuyor olabilirsin. O yer bazen bir adres, bazen bir duygudur.
  question: Sana döndüm dedirten yer neresi?
- id: imece
  name: imece
  words: [el birliği, kışlık hazırlamak, kermes]
  weight: 2
  tone: bright
  themes: [belonging, abundance]
  essence: birlikte hafifleyen iş
  tradition: Köyde bulgur, salça, yufka imeceyle yapılır; bugün sana gelen komşuya yarın sen gidersin.
  inner: Bazı işler tek kişilik değildir. Yardımın borç gibi durmadığı bir yakınlığı arıyor olabilirsin.
  question: Hangi işin birlikte yapılsa sohbete dönerdi?
- id: taziye
  name: taziye
  words: [başsağlığı, başsağlığı dilemek, taziye evi]
  weight: 2
  tone: neutral
  themes: [care, loss]
  essence: acının yanında durabilme
  tradition: Taziye evinde ocak yakılmaz, yemeği komşular getirir; acı, paylaşılarak taşınır.
  inner: Bu bir kayıp haberi değildir. Bir üzüntünün yalnız yaşanmaması gerektiğini bilen yanın konuşuyor.
  question: Zor gününde yanında nasıl durulmasını istersin?
- id: havai-fisek
  name: havai fişek
  words: [maytap]
  weight: 2
  tone: bright
  themes: [joy, exposure]
  essence: kısa süren parlak coşku
  tradition: Eski şenliklerde gökyüzüne fişek atılır, sevinç bütün şehre duyurulurdu.
  inner: İçinde kutlanmayı bekleyen bir şey olabilir.
  question: Hangi sevincini sessiz geçiştirdin?
