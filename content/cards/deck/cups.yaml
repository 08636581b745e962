suit: cups
cards:
  - id: 36
    name: Kupa Ası
    keywords: [açık kalp, sevgi, tazelik]
    essence: dolup taşan bir gönül
    upright: Kupa öyle dolu ki suyu kenarlarından taşıyor. Bu kart, kalbin yumuşadığı anları anlatır. Gözünü dolduran, içini ısıtan ne varsa saklamadan yaşayabilirsin.
    love: Sevgi önce insanın kendi içinde kaynar, sonra akacak yer bulur. İçinden geçen güzel sözü bekletmeden söyle.
    energy: İlk yağmurdan sonraki toprak gibi taze ve alıcı. Müzik, su sesi ya da içten bir sarılma gönlünü doyurabilir.
    question: Son günlerde kalbini ne yumuşattı?
  - id: 37
    name: Kupa İkilisi
    keywords: [karşılıklılık, dostluk, buluşma]
    essence: karşılık bulan bir yakınlık
    upright: İki kupa aynı hizada birbirine uzanıyor. Anlaşıldığını hissettiğin tek bir sohbet, koca bir kalabalığa bedeldir. Seni gerçekten dinleyen insanı fark et.
    love: Ne biri önde ne öteki geride. Bu kart, ilginin gidip geldiği, iki tarafın da kendisi kalabildiği sevgiyi anlatır.
    energy: Baş başa içilen bir kahvenin dinginliği. Çok kişiye yetişmek yerine birine bütün dikkatini vermek iyi gelebilir.
    question: Kimin yanında kendini anlatmak zorunda kalmıyorsun?
  - id: 38
    name: Kupa Üçlüsü
    keywords: [dostlar, neşe, dayanışma]
    essence: dost sofrasının neşesi
    upright: Üç kupa birlikte havaya kalkmış. Sevinç, anlatacak biri olunca tamamlanır. Hep ertelenen o buluşma için özel bir sebep aramana gerek yok.
    love: Kalbin bütün ihtiyacını tek bir kişi karşılayamaz. Dostlukların da birer sevgi hikâyesi; onlara da emek ver.
    energy: Kahkahayla dolan bir enerji. Mutfakta ayaküstü edilen bir sohbet bile gününün rengini değiştirebilir.
    question: İyi bir haberi ilk kiminle paylaşmak istersin?
  - id: 39
    name: Kupa Dörtlüsü
    keywords: [durgunluk, isteksizlik, fark etmek]
    essence: hevesin durulduğu günler
    heavy: true
    upright: Yerdeki üç kupaya dalan göz, bulutun uzattığı dördüncüyü kaçırır. Canının bir şey istememesi de sana bir şey söyler. Kendini zorlama, yalnızca arada başını kaldır.
    love: Alışkanlık, yakındaki güzelliği görünmez kılabilir. Eksik olanı düşünürken sessizce sunulan ilgiyi de gözden kaçırma.
    energy: Rüzgârsız bir öğle sonrası gibi ağır. Büyük bir heves beklemeden yerini, yolunu ya da müziğini değiştirmeyi dene.
    question: Gözünün önünde durduğu için görmediğin ne olabilir?
  - id: 40
    name: Kupa Beşlisi
    keywords: [hüzün, kabulleniş, kalanlar]
    essence: dökülenin ardından duyulan hüzün
    heavy: true
    upright: Üç kupa devrilmiş, ikisi hâlâ dolu. Olmayan şeye üzülmek hakkın ve bunun bir takvimi yok. Hazır olduğunda dönüp bakabilirsin; kalanlar yerinde duruyor.
    love: Hayal kırıklığı, ne kadar içten umduğunu gösterir. Bir hikâyenin istediğin gibi gitmemesi, sevilmeye değer oluşundan bir şey eksiltmez.
    energy: Yağmurlu bir günün yavaşlığı. Neşeli görünmeye harcadığın gücü kendine sakla; sıcak bir şey iç, ağırdan al.
    question: Her şeye rağmen seninle kalan ne?
  - id: 41
    name: Kupa Altılısı
    keywords: [anılar, masumiyet, özlem]
    essence: çocukluktan kalma bir sıcaklık
    upright: Kupaların içi çiçek dolu, ışık eski bir yaz gününden kalma. Güzel anılar kim olduğunu hatırlatır. Oraya dönemesen de o günlerden bir tadı bugüne taşıyabilirsin.
    love: Karşılık beklemeden uzatılan bir çiçek kadar yalın bir sevgi. Geçmişte özlediğin şey bir kişiden çok, o zamanki hâlin olabilir.
    energy: Tanıdık şeylerle yatışan, yumuşak bir hâl. Eski bir şarkı ya da çok sevdiğin bir yemek seni toparlayabilir.
    question: Küçükken sevdiğin neyi bugüne çağırmak isterdin?
  - id: 42
    name: Kupa Yedilisi
    keywords: [hayaller, seçenekler, ayırt etmek]
    essence: göz kamaştıran ihtimallerin kalabalığı
    heavy: true
    upright: Bulutların üstünde yedi kupa, her birinde başka bir düş. Hayal kurmak güzel, ama hepsine birden uzanan el boş kalır. Birini seçip yere indirmeyi dene.
    love: Birini olduğu gibi mi görüyorsun, olabileceği gibi mi? Hayalin payını ayırınca geriye kalan, tanımaya değer olandır.
    energy: Çok sekmesi açık bir ekran gibi dağınık. Elle tutulur tek bir iş, seni bulutlardan nazikçe indirebilir.
    question: Hayallerinden hangisinin zahmetini de seviyorsun?
  - id: 43
    name: Kupa Sekizlisi
    keywords: [arayış, uzaklaşmak, anlam]
    essence: daha anlamlı olanı arama isteği
    heavy: true
    upright: Kupalar özenle dizilmiş, yine de bir yer boş; yolcu ay ışığında dağa yönelmiş. Emek verdiğin bir şeyin sana artık yetmemesi nankörlük değildir. O boşluğun ne istediğini dinle.
    love: Kalp bazen daha derin bir yakınlık ister. Bir karara varmadan önce, eksikliğini duyduğun şeyin adını kendine söyle.
    energy: Suların çekildiği saat gibi. Seni beslemeyen ortamlardan biraz erken kalkmak gücünü sana geri verebilir.
    question: Yalnızca alıştığın için sürdürdüğün ne var?
  - id: 44
    name: Kupa Dokuzlusu
    keywords: [hoşnutluk, keyif, şükran]
    essence: hâlinden memnun olmanın tadı
    upright: Dokuz kupa rafta yan yana parlıyor. Bugün sıradan gelen bazı şeyler, bir zamanlar dileğindi. Arkana yaslanıp bunun keyfini sürmeye hakkın var.
    love: Seni neyin mutlu ettiğini bilmek, sevilmeyi de kolaylaştırır. Hoşuna gideni söyle, kendini şımartmayı kimseye bırakma.
    energy: Güzel bir yemeğin ardından gelen rehavet. Küçük bir keyfi, araya iş sıkıştırmadan sonuna kadar yaşa.
    question: Eski dileklerinden hangisi çoktan gerçek oldu?
  - id: 45
    name: Kupa Onlusu
    keywords: [huzur, birliktelik, gönül bağı]
    essence: sevdiklerinle aynı göğün altında olmanın huzuru
    upright: Küçük bir evin üstünde kupalardan bir gökkuşağı. Mutluluk çoğu zaman olaysız bir akşama benzer. Gönlünle seçtiğin insanlar da ailendir.
    love: Kusursuz bir tabloya benzemesi gerekmiyor. Küsüp barışabildiğin, yan yana susabildiğin yerde sevgi kök salmış demektir.
    energy: Herkes eve dönmüş, çay demlenmiş gibi bir iç rahatlığı. Güvende hissettiğin insanların yakınında dinlen.
    question: Senin için mutlu bir akşam neye benziyor?
  - id: 46
    name: Kupa Prensi
    keywords: [duyarlılık, hayal, şaşırmak]
    essence: şaşırmayı bilen bir kalp
    upright: Prens kupasına bakar, içinden bir balık başını uzatır; o da gülümseyip dinler. Tuhaf bir fikir ya da yersiz görünen bir duygu kıymetli olabilir. “Saçma” demeden önce ona bir dakika ver.
    love: Utangaç, acemi, içten bir ilgi. Duygunu kusursuz cümlelerle anlatman gerekmez; yanakların kızarsa da olur.
    energy: Suya düşen ışık gibi kıpır kıpır ve ince. Karalamak, mırıldanmak, hayale dalmak ona iyi gelir.
    question: Saçma bulup geçtiğin hangi duyguna kulak verebilirsin?
  - id: 47
    name: Kupa Şövalyesi
    keywords: [incelik, davet, romantizm]
    essence: kalbinin peşinden gitmenin inceliği
    upright: Bu şövalye dörtnala gitmez, çünkü elindeki kupayı dökmek istemez. Güzel bulduğu şeyin ardından zarafetle yürür. Sen de bir duygunu küçük, somut bir davranışa çevirebilirsin.
    love: Mektuplar, şarkılar, düşünülmüş küçük jestler. Güzel sözün tadını çıkar; davranışla buluştuğunda ona daha çok güven.
    energy: Ağır akan bir ırmak gibi. Yolunu biraz uzatıp güzel olan sokaktan geçmek ruhunu doyurabilir.
    question: Hangi duygun bir davranışa dönüşmeyi bekliyor?
  - id: 48
    name: Kupa Kraliçesi
    keywords: [şefkat, anlayış, derinlik]
    essence: söylenmeyeni de duyan bir şefkat
    upright: Kraliçe denizin kıyısında oturur; dalgayı duyar ama ona kapılmaz. Derinden hissetmek bir yetenektir. Başkasının derdini dinlerken kendi kıyında kalabilirsin.
    love: Anlamak, sevmenin en sessiz biçimi. Herkesin hâlini soran sensen, kendi hâlinin sorulmasına da izin ver.
    energy: Sünger gibi, çevresindeki duyguyu emen bir hâl. Gün biterken hangisinin sana ait olduğunu ayırmak ferahlatır.
    question: Bugün kendi hatırını sordun mu?
  - id: 49
    name: Kupa Kralı
    keywords: [olgunluk, sükûnet, hoşgörü]
    essence: dalgaların ortasındaki sükûnet
    upright: Deniz kabarsa da Kral’ın kupası dökülmez. Her duyguyu tanır, hiçbirine dümeni bırakmaz. Hissetmekle karşılık vermek arasına bir nefeslik yer koyabilirsin.
    love: Fırtınada sesini yumuşatabilen insan, sevdiklerine liman olur. Sakin kalırken içinden geçeni de söylemeyi unutma.
    energy: Yüzeyi dalgalı, dibi durgun bir deniz. Ağırdan almak hem seni hem çevrendekileri yatıştırabilir.
    question: Ortalık karıştığında seni ne sakin tutuyor?
