- id: muzik
  name: müzik
  words: [melodi, ezgi, nağme]
  weight: 2
  tone: bright
  themes: [joy, peace]
  essence: söze sığmayan duygu
  tradition: Müzik ruhun gıdasıdır denir; Edirne Darüşşifası'nda her derde ayrı bir makam çalınırdı.
  inner: Kelimelerle anlatamadığın bir hâl kendine ses bulmuş. Duygunu açıklamadan, yalnızca duyarak da tanıyabilirsin.
  question: İçinde bugün nasıl bir hava çalıyor?

- id: sarki
  name: şarkı
  words: [türkü, uzun hava, marş, istiklal marşı]
  weight: 2
  tone: bright
  themes: [voice, longing]
  essence: gönlün dile gelişi
  tradition: Her türkünün bir hikâyesi vardır; söylenemeyen dert bizde türkü yakılarak anlatılır.
  inner: Bir şarkı çoğu zaman bir dönemi ya da bir insanı içinde saklar. Sende bıraktığı duygu, sözlerinden daha çok şey söyler.
  question: Diline dolanan söz sana neyi hatırlatıyor?
  scenes:
    - when: [unutmak, söyleyememek, sesim çıkmamak]
      reading: Sözleri gelmeyen şarkı, içinden geçeni tam gerektiği anda dile getirememe kaygısını taşır. Ezgi hâlâ sende; kelimeler ardından gelir.
      themes: [voice, exposure]
      tone: dark

- id: ninni
  name: ninni
  weight: 2
  tone: bright
  themes: [peace, care]
  essence: yatıştıran ses
  tradition: Anneler ninniye hem dileklerini hem dertlerini katar; uyusun da büyüsün diye sallar.
  inner: Birinin sana her şey yolunda demesini özlemiş olabilirsin. Büyükler de avutulmaya ihtiyaç duyar.
  question: Kendini yatıştırmak için ne söylersin?

- id: davul
  name: davul
  words: [davulcu]
  weight: 2
  tone: neutral
  themes: [voice, joy]
  essence: herkese duyurulan şey
  tradition: Düğünü de sahuru da davul duyurur; sesinin uzaktan hoş geldiği de söylenir.
  inner: İçinde artık sessiz kalmak istemeyen bir şey vuruyor. Gürültüsü büyük olanın içini de merak ediyorsun.
  question: Neyi herkese ilan etmek isterdin?

- id: zurna
  name: zurna
  weight: 2
  tone: bright
  themes: [voice, joy]
  essence: çekinmeden çıkan ses
  tradition: Anlayana sivrisinek saz, anlamayana davul zurna az denir; zurnasız köy düğünü olmaz.
  inner: İma ederek anlatamadığını açık açık söyleme isteği duyuyorsun. Sesinin biraz fazla çıkmasında sakınca yok.
  question: Hangi konuda daha açık konuşmalısın?

- id: flut
  name: flüt
  words: [kaval, blok flüt, yan flüt]
  weight: 2
  tone: bright
  themes: [peace, voice]
  essence: yalın ve içten bir çağrı
  tradition: Karakoyun efsanesinde çoban, tuz yemiş sürüyü yalnızca kavalıyla su içirmeden dereden geçirir.
  inner: Zorlamadan, yumuşak bir sesle de etkili olabileceğini seziyorsun. Sade olan şey sana iyi geliyor.
  question: Neyi zorlamadan, tatlılıkla isteyebilirsin?

- id: keman
  name: keman
  words: [kemancı, viyolonsel, çello]
  weight: 2
  tone: neutral
  themes: [longing, love]
  essence: ince ve içli bir duyarlık
  tradition: Fasılda keman insan sesine en yakın saz bilinir; çalındığında ağlıyor denir.
  inner: En küçük dokunuşa cevap veren hassas bir telin var. Hüznün de güzel bir biçim bulabilir.
  question: Hangi duygun ince ince çalıyor?

- id: ney
  name: ney
  words: [neyzen]
  weight: 2
  tone: neutral
  themes: [longing, faith]
  essence: koptuğu yere duyulan hasret
  tradition: Mesnevî neyin şikâyetiyle açılır; kamışlıktan kesildiği günden beri ayrılığı anlatır.
  inner: Adını tam koyamadığın bir özlem taşıyorsun. İçindeki boşluk, neyde olduğu gibi, sesinin çıktığı yer olabilir.
  question: Kendini nereden ayrı düşmüş hissediyorsun?

- id: saz
  name: saz
  words: [bağlama, cura, kopuz]
  weight: 2
  tone: bright
  themes: [voice, belonging]
  essence: derdini kendi dilinle söylemek
  tradition: Âşık sazını duvarın en yüksek yerine asar; Veysel ona sırlarını aşikâr etme diye seslenir.
  inner: Köklerinden gelen, süssüz ve dürüst bir ses arıyorsun. Derdini söylemek onu yoldaşa çevirir.
  question: Hangi teline dokunulunca için titriyor?

- id: gitar
  name: gitar
  words: [gitarist, elektro gitar]
  weight: 2
  tone: bright
  themes: [joy, freedom]
  essence: gençlik hevesi ve kendini ifade
  tradition: Eski tabirlerdeki telli sazların yenisidir; bizde yaz akşamları ve sahil ateşiyle anılır.
  inner: Kusursuz olmadan da kendini ortaya koymak istiyorsun. Köşede tozlanan bir heves yeniden akort bekliyor olabilir.
  question: Yarım bıraktığın hangi heves seni çağırıyor?

- id: piyano
  name: piyano
  words: [piyanist, org]
  weight: 2
  tone: bright
  themes: [peace, trial]
  essence: çalışarak kurulan ahenk
  tradition: Bize saray ve konaklarla girmiştir; eski romanlarda inceliğin ve özenli terbiyenin işaretidir.
  inner: İki elin ayrı şeyler çalıp tek ezgi kurması gibi, farklı işlerini uyumla yürütmek istiyorsun. Siyah tuşlar da ezgiye dâhil.
  question: Hayatında hangi iki şey uyum arıyor?

- id: ud
  name: ud
  words: [tambur]
  weight: 2
  tone: bright
  themes: [longing, peace]
  essence: ağırbaşlı bir gönül sohbeti
  tradition: Ud eski evlerin duvarında asılı durur, akşam meclislerinde inerdi; göğse yaslanarak çalınır.
  inner: Acelesiz, derin bir muhabbeti özlüyorsun. Bazı duygular ancak tempo düşünce duyulur.
  question: En son ne zaman saate bakmadan sohbet ettin?

- id: darbuka
  name: darbuka
  words: [dümbelek, tef, bendir, bateri]
  weight: 2
  tone: bright
  themes: [joy]
  essence: yerinde durdurmayan ritim
  tradition: Kadın eğlencelerinde darbuka yoksa tepsi çalınır; kapı gıcırtısına oynayan hep bulunur.
  inner: Bedenin, aklından izin almadan neşelenmek istiyor. Kendi ritmini bulduğunda işler de hafifler.
  question: Kurtlarını en son ne zaman döktün?

- id: klarnet
  name: klarnet
  words: [gırnata, saksafon]
  weight: 2
  tone: bright
  themes: [joy, longing]
  essence: hüzünle neşenin aynı nefeste oluşu
  tradition: Trakya düğünlerinde gırnata önce taksimle ağlatır, ardından oyun havasıyla herkesi kaldırır.
  inner: Birbirine zıt iki duyguyu birlikte taşıyor olabilirsin. Birini yaşamak için ötekinin bitmesini beklemen gerekmez.
  question: Seni hem güldüren hem hüzünlendiren ne?

- id: kemence
  name: kemençe
  words: [akordeon]
  weight: 2
  tone: bright
  themes: [joy, belonging]
  essence: memleket havası
  tradition: Karadeniz'de kemençe horonun ortasında çalınır; gurbette duyanın omuzları kendiliğinden titrer.
  inner: Geldiğin yerin canlılığı içinde kıpırdıyor. Seni açıklamasız anlayan insanların temposunu özlemiş olabilirsin.
  question: Hangi ses sana memleketi getirir?

- id: borazan
  name: borazan
  words: [trompet, bando, mehter]
  weight: 2
  tone: neutral
  themes: [voice, beginning]
  essence: harekete geçiren çağrı
  tradition: Mehter yürüyüşe cesaret verirdi; kışlada da gün kalk borusuyla başlar.
  inner: Uyuşmuş bir yanın ayağa kalkmak için güçlü bir işaret bekliyor. O işareti kendin de verebilirsin.
  question: Başlamak için neyi bekliyorsun?

- id: calgi
  name: çalgı
  words: [enstrüman, müzik aleti, çalgıcı, müzisyen]
  weight: 2
  tone: bright
  themes: [joy, voice]
  essence: ses vermeyi bekleyen yetenek
  tradition: Eski tabirciler çalgıyı dünya keyfine yorar; halk ise çalgısız düğünü eksik sayar.
  inner: Sende duran ama el değmeden ses vermeyen bir beceri var. Biraz vakit ve acemilik payı istiyor.
  question: Hangi yeteneğine vakit ayırmak isterdin?

- id: orkestra
  name: orkestra
  words: [koro, orkestra şefi]
  weight: 2
  tone: bright
  themes: [belonging, control]
  essence: çok sesin uyumu
  tradition: Fasıl heyetinde her saz kendi süsünü yapar, ama hepsi aynı usule uyar.
  inner: Hayatındaki farklı sesleri birbirini bastırmadan duyurmaya çalışıyorsun. Her partiyi senin çalman gerekmiyor.
  question: Hangi ses fazla yüksek, hangisi duyulmuyor?

- id: sahne
  name: sahne
  words: [podyum]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: göz önüne çıkmak
  tradition: Sahne tozunu yutan bir daha bırakamaz denir; ustaların bile perde öncesi titrediği anlatılır.
  inner: Görülme isteğiyle yanılma korkusu aynı ışığın altında duruyor. Heyecanın, ortaya koyduğun şeyi önemsediğini gösterir.
  question: Hazır olmayı beklemeden neyi gösterebilirsin?
  scenes:
    - when: [unutmak, donmak, şaşırmak, rezil olmak]
      reading: Sahnede tutulup kalmak, gözler üstündeyken hata yapma çekincesini anlatır. Seyirci çoğu zaman insanın kendisinden daha insaflıdır.
      themes: [exposure, trial]
      tone: dark

- id: film
  name: film
  words: [sinema filmi, dizi film, korku filmi]
  weight: 1
  tone: neutral
  themes: [longing, secret]
  essence: hayatına seyirci koltuğundan bakmak
  tradition: Hayatım film şeridi gibi geçti deriz; Yeşilçam'dan beri kendi derdimize perdede ağlarız.
  inner: Bir duyguyu güvenli bir uzaklıktan izliyorsun. Mesafe anlamayı kolaylaştırır, ama hikâyenin içinde yerin de var.
  question: Hayatının hangi bölümünde yalnızca izliyorsun?

- id: mikrofon
  name: mikrofon
  words: [megafon, karaoke]
  weight: 2
  tone: neutral
  themes: [voice, exposure]
  essence: söz sırasının sana gelmesi
  tradition: Eski tellalın, kürsünün yerini tutar; kimin elindeyse meclis onu dinler.
  inner: Söyleyeceğin şeyin önemsenmesini istiyor, duyulmanın sonuçlarını da düşünüyorsun. Sesin sandığından daha uzağa gidebilir.
  question: Herkes bir dakika seni dinlese ne derdin?

- id: plak
  name: plak
  words: [kaset, gramofon]
  weight: 2
  tone: neutral
  themes: [longing]
  essence: dönüp duran eski ezgi
  tradition: Taş plaklar eski sesleri saklar; aynı sözü yineleyene de bozuk plak gibi denir.
  inner: Geçmişten bir duygu aynı yerden tekrar çalıyor. Tadını çıkarmak da öbür yüzünü çevirmek de elinde.
  question: Zihninde hangi cümle takılıp duruyor?

- id: bale
  name: bale
  words: [balerin]
  weight: 2
  tone: bright
  themes: [control, worth]
  essence: zarafetin ardındaki emek
  tradition: Eski tabirlerde geçmez; bugünün gözünde parmak ucunda taşınan disiplinin ve inceliğin simgesidir.
  inner: Zor olanı kolaymış gibi göstermeye alışmış olabilirsin. Tabanını yere tam basmaya da hakkın var.
  question: Kusursuz görünmek için kendini nerede zorluyorsun?

- id: siir
  name: şiir
  words: [mısra]
  weight: 2
  tone: bright
  themes: [voice, love]
  essence: az sözle çok duygu
  tradition: Bizde sevda da sitem de maniyle söylenir; şairlerin rüyada dize aldığı anlatılır.
  inner: Düz anlatınca eksilen bir duygun var. Onu açıklamak yerine bir benzetmeye emanet etmek isteyebilirsin.
  question: Hâlini tek bir dizeyle nasıl anlatırdın?

- id: maske
  name: maske
  words: [maskeli]
  weight: 2
  tone: neutral
  themes: [secret, exposure]
  essence: gösterilen yüzle saklanan yüz
  tradition: Gerçek niyeti anlaşılana maskesi düştü denir; köy seyirlik oyunlarında ise kılık değiştirmek serbestlik verir.
  inner: Kimin gerçekten ne hissettiğini merak ediyorsun. Seni koruyan bir ifade, uzun süre takılınca ağırlaşmış olabilir.
  question: Maskeni nerede çıkarabiliyorsun?

- id: kukla
  name: kukla
  words: [karagöz, hacivat, gölge oyunu]
  weight: 2
  tone: neutral
  themes: [control]
  essence: iplerin kimin elinde olduğu
  tradition: Karagöz perdesi ibret perdesi diye anılır; suretler oynar, oynatan görünmez.
  inner: Hareketlerinin ne kadarının kendi isteğin olduğunu sorguluyorsun. İpi fark etmek, onu gevşetmenin başlangıcıdır.
  question: Hangi söz seni hemen harekete geçiriyor?

- id: oyuncak
  name: oyuncak
  words: [oyuncak araba, lego, çıngırak]
  weight: 2
  tone: bright
  themes: [joy, longing]
  essence: çocukluğun tesellisi
  tradition: Eyüp oyuncakçıları yüzyıllarca çocuk sevindirdi; tabirciler oyuncağı gönül eğleyen geçici heveslere yorar.
  inner: Faydasını düşünmeden oyalanmak isteyen bir yanın var. Çocukken eksik kalan küçük bir sevinç de sırasını bekliyor olabilir.
  question: Çocukken en çok neyle oynardın?

- id: oyuncak-bebek
  name: oyuncak bebek
  words: [bez bebek, barbi, porselen bebek]
  weight: 2
  tone: neutral
  themes: [care, longing]
  essence: şefkatin ilk provası
  tradition: Anadolu'da bez bebek artık kumaştan dikilir; çocuk ona, kendisine nasıl bakıldıysa öyle bakar.
  inner: Sessiz, uslu ve hep güzel durması beklenen bir yanın olabilir. O yan artık kendi sözünü söylemek ister.
  question: Küçükken kimseye değil de oyuncağına ne anlatırdın?

- id: oyuncak-ayi
  name: oyuncak ayı
  words: [peluş, pelüş, ayıcık]
  weight: 2
  tone: bright
  themes: [protection, longing]
  essence: sarılınca geçen korku
  tradition: Eski tabirlerde bulunmaz; bugünün çocukları için karanlıkta nöbet tutan ilk arkadaştır.
  inner: Senden hiçbir şey istemeyen yumuşak bir teselli arıyorsun. Rahatlamak için küçük şeylere sığınmak çocukluk sayılmaz.
  question: Seni sorgusuz sualsiz ne rahatlatır?

- id: balon
  name: balon
  words: [uçan balon]
  weight: 2
  tone: bright
  themes: [joy, freedom]
  essence: hafif ve narin bir sevinç
  tradition: Bayram yerlerinin ilk sevinci balondur; aslı çıkmayan habere de balon denir.
  inner: İçini kabartan bir heves var ve onu sıkmadan tutmaya çalışıyorsun. Kısa süren sevinç de sevinçtir.
  question: Hangi hevesini hafifçe tutman gerekiyor?

- id: ucurtma
  name: uçurtma
  weight: 2
  tone: bright
  themes: [freedom, joy]
  essence: bağını koparmadan yükselmek
  tradition: Uçurtma baharda tepelerde salınır; rüzgârla değil, rüzgâra karşı durarak yükseldiği söylenir.
  inner: Uzaklara açılmak isterken bir elin seni tutmasını da istiyorsun. İpi ne zaman salacağını öğreniyorsun.
  question: Neye biraz daha ip verebilirsin?

- id: salincak
  name: salıncak
  words: [tahterevalli]
  weight: 2
  tone: bright
  themes: [joy, search]
  essence: gidip gelen gönül
  tradition: Hıdırellez'de salıncak kurulur; sallananın derdinin, ağırlığının döküldüğüne inanılır.
  inner: İki duygu ya da iki karar arasında gidip geliyor olabilirsin. Geriye gitmek bazen hız almanın yoludur.
  question: Hangi iki şey arasında salınıyorsun?

- id: donme-dolap
  name: dönme dolap
  words: [atlıkarınca, atlı karınca, hız treni]
  weight: 2
  tone: neutral
  themes: [change, joy]
  essence: iniş çıkışlı bir döngü
  tradition: Eski bayram yerlerinde dolaplar elle çevrilirdi; şairler feleği de dönen bir dolaba benzetir.
  inner: Aynı iniş çıkışları yeniden yaşadığını fark ediyorsun. Her turda manzaraya başka bir gözle bakmak mümkün.
  question: Hangi döngüden inmek isterdin?

- id: oyun
  name: oyun
  words: [oyun oynamak, körebe, seksek, ip atlamak]
  weight: 2
  tone: bright
  themes: [joy, trial]
  essence: kuralları olan bir serbestlik
  tradition: Çocuk oyunla büyür denir; dilimizde oyun hem eğlencenin hem de hilenin adıdır.
  inner: Sonucu ölüm kalım olmayan bir deneme alanı arıyorsun. Bir meseleyi hafife almak bazen çözümü getirir.
  question: Kazanmak önemli olmasa neyi denerdin?

- id: saklambac
  name: saklambaç
  weight: 2
  tone: neutral
  themes: [secret, search]
  essence: saklanırken bulunmayı ummak
  tradition: Önüm arkam, sağım solum sobe diye başlar; en iyi saklanan bile sonunda bulunmak ister.
  inner: Geri çekildiğinde birinin yokluğunu fark edip etmediğini merak ediyorsun. Ortaya çıkmak için aranmayı beklemen gerekmez.
  question: Kimin seni arayıp bulmasını isterdin?

- id: satranc
  name: satranç
  weight: 2
  tone: neutral
  themes: [control, conflict]
  essence: birkaç hamle sonrasını düşünmek
  tradition: Eski saraylarda satranç devlet idaresinin talimi sayılırdı; oyun bitince şah da piyon da aynı kutuya girer.
  inner: Bir ilişkide ya da işte her adımını hesaplıyorsun. Sürekli karşı hamleyi düşünmek zihnini yoruyor olabilir.
  question: Hesap yapmasan ilk hamlen ne olurdu?

- id: tavla
  name: tavla
  words: [zar, zar atmak]
  weight: 2
  tone: neutral
  themes: [control, joy]
  essence: şansla ustalığın payı
  tradition: Rivayete göre tavla, satranca cevap olarak, hayatta talihin de payı olduğunu göstermek için bulunmuştur.
  inner: Geleni seçemesen de nasıl oynayacağını seçebiliyorsun. Elinde olanla olmayanı ayırmak içini rahatlatır.
  question: Gelen zarla yapabileceğin en iyi hamle ne?

- id: iskambil
  name: iskambil
  words: [oyun kâğıdı, iskambil kâğıdı, poker, tombala]
  weight: 2
  tone: neutral
  themes: [secret, trust]
  essence: elini belli etmemek
  tradition: Kahvede de yazlıkta da masa dördüncüyü bekler; niyetini söyleyene kartlarını açtı denir.
  inner: Bildiklerinin ne kadarını göstereceğini tartıyorsun. Eksik tek parçayı beklerken elindekileri gözden kaçırabilirsin.
  question: Elindeki en güçlü koz ne?

- id: yapboz
  name: yapboz
  words: [puzzle, bulmaca, bilmece]
  weight: 2
  tone: neutral
  themes: [search, secret]
  essence: yerini arayan parçalar
  tradition: Kış gecelerinde bilmece sorulur, bilemeyenden cevap karşılığında bir şehir istenirdi.
  inner: Dağınık ipuçlarından anlamlı bir bütün çıkarmaya çalışıyorsun. Uymayan parça yanlış değildir, belki sırası gelmemiştir.
  question: Anlamak için hangi parça eksik?

- id: bilgisayar-oyunu
  name: bilgisayar oyunu
  words: [video oyunu, playstation, atari, oyun konsolu]
  weight: 2
  tone: neutral
  themes: [trial, control]
  essence: yeniden deneme hakkı
  tradition: Eski kitaplarda yoktur; kapı kapı sınav geçen masal kahramanının yolculuğunu bugüne taşır.
  inner: Hayatı art arda geçilecek bölümler gibi yaşıyor olabilirsin. Yanınca baştan başlayabilmek, gündüz de özlediğin bir rahatlık.
  question: Bir hakkın daha olsa neyi yeniden denerdin?

- id: misket
  name: misket
  words: [bilye, topaç, fırıldak]
  weight: 1
  tone: bright
  themes: [longing, joy]
  essence: cebe sığan hazineler
  tradition: Mahalle aralarında misket ütülür, topaç çevrilirdi; bir avuç cam, çocuğun bütün servetiydi.
  inner: Başkasına değersiz görünen ama senin için kıymetli şeyleri hatırlıyorsun. Sevinmek bir zamanlar çok az şey isterdi.
  question: Senin küçük hazinen ne?

- id: kanun-sazi
  name: kanun sazı
  words: [arp, santur]
  weight: 2
  tone: bright
  themes: [peace, control]
  essence: ince ayarla gelen ahenk
  tradition: Kanunun onlarca teli küçük mandallarla ayarlanır; makam değişince el de sessizce mandala gider.
  inner: Pek çok ayrıntıyı aynı anda uyumlu tutmaya çalışıyorsun. Bazen bütün ezgiyi düzelten, tek bir küçük ayardır.
  question: Hangi küçük değişiklik gününün havasını düzeltir?

- id: evcilik
  name: evcilik
  words: [evcilik oynamak]
  weight: 2
  tone: bright
  themes: [belonging, longing]
  essence: yuva hayalinin provası
  tradition: Çocuklar minderden ev kurar, boş fincandan çay içer; büyüklerden ne gördüyse onu oynar.
  inner: Yuvanın nasıl olması gerektiğine dair ilk fikirlerini yokluyorsun. O zaman öğrendiğin rolleri bugün yeniden dağıtabilirsin.
  question: Evde hangi rolü hiç sorgulamadan üstlendin?

- id: kumdan-kale
  name: kumdan kale
  words: [oyun hamuru]
  weight: 2
  tone: neutral
  themes: [joy, change]
  essence: kalıcı olmasa da güzel olan
  tradition: Her yaz kıyıda yeniden kurulur; çocuklar dalganın geldiğini bile bile kulesini süsler.
  inner: Emek verdiğin bir şeyin ne kadar dayanıklı olduğunu düşünüyorsun. Yapmanın keyfi, sonuç değişse de sende kalır.
  question: Kalıcı olmasa da yapmaya değer bulduğun ne var?

- id: okey
  name: okey
  words: [okey taşı]
  weight: 1
  tone: bright
  themes: [belonging, search]
  essence: eksik taşı beklemek
  tradition: Okey masası dördüncüsü gelmeden kurulmaz; bizde sohbetin bahanesidir.
  inner: Elindekileri dizmiş, tek bir parçanın gelmesini bekliyor olabilirsin.
  question: Beklediğin taş gelmezse elini nasıl kurarsın?

- id: kaydirak
  name: kaydırak
  weight: 1
  tone: bright
  themes: [joy, control]
  essence: kendini akışa bırakmanın keyfi
  tradition: Her yokuşun bir inişi vardır derler; çocuklar o inişi oyuna çevirir.
  inner: Çabalamadan ilerlemenin nasıl bir şey olduğunu özlüyor olabilirsin.
  question: Nerede kendini biraz bırakabilirsin?
