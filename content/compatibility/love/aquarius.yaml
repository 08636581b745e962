# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Fikrine ilk atlayan
  text: Herkesin tuhaf bulduğu fikrine Koç “Ne duruyoruz?” diye karşılık verir. Kendi hayatı olan, sana yapışmayan birinin bu kadar ateşli sevmesi hoşuna gider. Tartışırken sen sakinleştikçe o alevlenir, çünkü sakinliğini umursamazlık sanır. Haklılığını kanıtlamadan önce onu önemsediğini söyle. Düşünmek için uzaklaşman gerektiğinde ne zaman döneceğini de belirt. Sen ona uzağı gösterirsin, o sana şu anın da yaşanmaya değer olduğunu.
taurus:
  headline: Seni yeryüzüne çağıran koku
  text: Sen yirmi yıl sonrasını düşünürken Boğa önüne sıcak bir tabak koyar ve acıktığını o an fark edersin. Bedenini, mevsimi, bugünü hatırlatan biridir. Alışkanlıklarını geri kafalılık diye görürsen duvara çarparsın; onlar, kendini güvende hissetme biçimidir. Her şeyi bir gecede değiştirmeye kalkma. Sen de fikrinden kolay dönmediğini kabul edersen inadınıza birlikte gülebilirsiniz. Bazı akşamlar en iyi cevap, açıklama yapmadan sarılmaktır.
gemini:
  headline: Altyazısız anlaşmak
  text: İkizler, düşüncenin üç basamağını atladığında bile seni takip eder, üstüne dördüncüyü ekler. Yanında kendini garip değil, ilginç hissedersin. Ayrı geçirdiğiniz günler aranızı açmaz, sohbetinize malzeme olur. Senin dava edindiğin konuya onun bir haftalık merakla yaklaşması ise canını sıkabilir. Ondan yoldaşlık yemini bekleme; soruları, katılaşan fikirlerini havalandırır. Her şeyi konuşabildiğinize göre, birbirinizi kaybetmekten korktuğunuz anları da konuşabilirsiniz.
cancer:
  headline: Formüle sığmayan sıcaklık
  text: Yengeç’in neden üzüldüğünü mantıkla bulmaya çalışırsın ve denklem bir türlü tutmaz. Oysa senden çözüm değil, yakınlık istiyordur. Seni merak etmesi, üstünü örtmesi ilk başta dar gelebilir; sonra bir yere ait olmanın o kadar da korkunç olmadığını sezersin. Yalnız kalmak istediğinde sessizce kaybolma, onunla ilgili olmadığını söyle. Sana anlamsız gelen bir yıl dönümünü hatırlaman, onun dilinde koca bir paragraf eder.
leo:
  headline: Kalabalıkta seni seçen ışık
  text: Sen kenardan gözlemlemeyi seversin, Aslan hayatın tam ortasına yürür ve seni de çeker. Duygusunu böyle korkusuzca göstermesine gizlice imrenirsin. O, arkadaşlarından biri gibi değil, biriciğin gibi görülmek ister. Bunu kibir saymadan önce ne kadar yalın bir dilek olduğunu düşün. Klişe bulduğun o güzel sözü yine de söyle. İkiniz de sadık ve dik başlısınız; tartışmayı kazanmak akşamı kaybetmeye değmez.
virgo:
  headline: İcadının eksik vidası
  text: Başak, büyük fikrini dikkatle dinler ve çalışmayan tek yerini bulur. Bozulsan da aklına saygı duyarsın; ikiniz de işe yarar bir iyilik peşindesiniz. Onun düzeni sana kural, senin düzensiz saatlerin ona kaygı gibi gelir. Geç kalacağın zaman haber vermek, bağımsızlığına zarar vermez. Dünyayı düşünürken yanı başındaki kişinin yorulduğunu kaçırma. Bir akşam bulaşığı sessizce yıkaman, ona en parlak kuramından daha devrimci görünebilir.
libra:
  headline: Aykırılığına açılan zarif kapı
  text: Terazi, sivri fikirlerini törpülemeden insanlara sevdirmenin yolunu bulur. Onunla konuşmak kolay, susmak rahat, dost meclisleri keyiflidir. Sen “Hepimiz” diye düşünürsün, o “İkimiz” diye; her buluşmaya bir grup çağırdığında sesini çıkarmasa da içi burkulur. Baş başa bir akşamı sen teklif et. Küçük nezaket kurallarını yapmacık sayma, onun için özenin görünür hâlidir. Sırf muhalefet olsun diye karşı çıktığın anları da ara sıra yakala.
scorpio:
  headline: Uzaktan bakamadığın tek konu
  text: Akrep ne düşündüğünle yetinmez, ne hissettiğini sorar ve cevabı alana kadar gözünü kaçırmaz. Bu yoğunluk seni hem ürkütür hem bir bilmece gibi çeker. Sen alan istedikçe o kuşkulanabilir, o yaklaştıkça sen soğuyabilirsin. Döngüyü kırmak için sınırını da bağlılığını da aynı cümlede söyle. Duygularını mantıksız ilan etme. Herkesin dostu olan senin, yalnız ona açtığın küçük bir sır çok şeyi yatıştırır.
sagittarius:
  headline: İki uçurtma, aynı rüzgâr
  text: Yay, seni değiştirmeye çalışmadan yanında yürür; üstelik ciddiyetini dağıtan bir kahkahası vardır. Gece otobüsünde dünyayı kurtarıp sabah bilmediğiniz bir kasabada çorba içmek tam size göredir. O coşunca abartır, sen de düzeltmeden duramazsın. Bırak, hikâyesi biraz büyük kalsın. Fikirlerini senden çabuk değiştirmesini ilkesizlik sayma, yolda öğreniyordur. Bu kadar serbestliğin içinde yalnız ikinize ait küçük bir âdet edinmek bağınızı görünür kılar.
capricorn:
  headline: Yarının çizimi, bugünün harcı
  text: Oğlak, senin yıkmak istediğin düzenin nasıl işlediğini bilir; bu yüzden hem en zorlu muhalifin hem en işe yarar ortağındır. Duygusal gösteri beklememesi seni rahatlatır. Geleneklerine burun kıvırmadan önce onun için ne taşıdıklarını sor. Belirsizlik sana ferahlık, ona yük gibi gelir, o yüzden birkaç konuda net söz ver. İki ketum insan olarak sevginizi varsaymakla yetinmeyin; ara sıra yüksek sesle de teyit edin.
aquarius:
  headline: Aynı gezegenden iki yabancı
  text: Kendini hep biraz dışarıda hissettikten sonra, aynı pencereden bakan birini bulmak şaşırtıcıdır. İlişkinizin kimseye benzememesi ikinizi de rahatsız etmez. Ama ikiniz de alan tanımakta öyle ustasınız ki araya fark etmeden haftalar girebilir. Fikir ayrılığında da iki ayrı doğru, kımıldamadan karşılıklı durur. Herkes gibi kıskandığını ya da özlediğini itiraf etmek seni sıradan yapmaz. Belki o da ilk senin söylemeni bekliyordur.
pisces:
  headline: Antenine takılan ezgi
  text: Daha iyi bir dünyayı sen tasarlarsın, Balık ise onun özlemini çeker. Tuhaflıklarını sorgusuz kabul etmesi içindeki yalnızlığa iyi gelir. Fakat sen düşünmek için uzaklaştığında o, havadaki soğumayı hemen teninde duyar. Gitmeden önce sıcak bir söz bırak. Sezgilerine kanıt istemek yerine ne gördüğünü merak et. Gözleri dolduğunda doğru cümleyi aramana gerek yok; elini tutman, bildiğin bütün açıklamalardan daha anlaşılırdır.
