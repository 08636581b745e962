- id: ayakkabi
  name: ayakkabı
  words: [pabuç, kundura, spor ayakkabı, topuklu ayakkabı, potin, ayak kabı, topuklu, krampon, lastik ayakkabı]
  weight: 2
  tone: neutral
  themes: [journey, worth]
  essence: hayatta yürüme biçimin
  tradition: Ayakkabı tabirde yola ve hayat arkadaşına yorulur; üst üste binen pabuç da halk arasında yolculukla anılır.
  inner: Ayakkabı, üstlendiğin rolün sana uyup uymadığını sorar. Dışarıdan güzel duranın nereden vurduğunu yalnız giyen bilir.
  question: Yürüdüğün hayat ayağına rahat geliyor mu?
  scenes:
    - when: [kaybetmek, kaybolmak, bulamamak, aramak, çalınmak, tek]
      reading: Ayakkabını bulamamak, yola çıkmak isteyip de kendini hazır ya da destekli hissetmediğini düşündürüyor.
      themes: [search, loss]
      tone: dark
    - when: [dar, sıkmak, vurmak, uymamak, büyük gelmek, küçük gelmek]
      reading: Ayağına uymayan ayakkabı, başkasının ölçüsüne göre seçilmiş bir role benziyor. Zamanla açılır demek her zaman işe yaramaz.
      themes: [confinement]
    - when: [eski, yırtık, delik, çamurlu, yırtılmak]
      reading: Yıpranmış ayakkabı, ne çok yol yürüdüğünün kanıtıdır. Seni buraya getiren alışkanlıklar biraz bakım istiyor olabilir.
      themes: [burden]
    - when: [yeni, denemek, satın almak]
      reading: Yeni ayakkabı, başka türlü yürümeyi denemek istediğini anlatır. İlk günlerin acemiliği yanlış seçim demek değildir.
      themes: [beginning]
      tone: bright

- id: elbise
  name: elbise
  words: [entari, abiye, fistan]
  weight: 2
  tone: neutral
  themes: [worth, exposure]
  essence: kendine yakıştırdığın görünüş
  tradition: Tabirde elbise insanın hâli ve örtüsüdür; Nasreddin Hoca ise itibarın kılığa gösterilmesine güler.
  inner: Nasıl görünmek istediğinle içeride nasıl hissettiğin arasındaki uyumu yokluyorsun sanki. Elbise, seçtiğin kimliğin kumaşıdır.
  question: Kimse yorum yapmayacak olsa nasıl görünmek isterdin?
  scenes:
    - when: [yırtık, yırtılmak, kirli, leke, dar]
      reading: Üstünde rahat edemediğin elbise, bir kusurunun göze batmasından çekindiğini düşündürüyor. İnsanlar çoğu kez senin kadar dikkatli bakmaz.
      themes: [exposure]
      tone: dark
    - when: [beyaz, bembeyaz]
      reading: Beyaz elbise gelenekte gönül temizliğidir. Kendini sade, açık ve yüklerinden arınmış hissetme isteğini taşır.
      themes: [cleansing]
      tone: bright
    - when: [kırmızı]
      reading: Kırmızı elbise, kenarda durmaktan sıkılan canlı bir yanını gösterir. Fark edilmeyi istemekte utanılacak bir şey yok.
      themes: [love, worth]
      tone: bright
    - when: [siyah, kara]
      reading: Siyah elbise hem ağırbaşlılığı hem içe çekilmeyi anlatır. Duygularını bir süre kendine saklamak istiyor olabilirsin.
      themes: [secret, protection]

- id: gelinlik
  name: gelinlik
  weight: 3
  tone: bright
  themes: [change, love]
  essence: büyük bir söze hazırlanma
  tradition: Telli duvaklı gelinlik murada ermenin simgesidir; tabirde beyazlığı temiz niyete yorulur.
  inner: Gelinlik her zaman evliliği anlatmaz. Kendini bütünüyle vermeyi düşündüğün bir kararın hevesini ve ağırlığını birlikte taşır.
  question: Neye gönülden evet demek istiyorsun?
  scenes:
    - when: [kirli, yırtık, yırtılmak, leke, siyah]
      reading: Hayal edildiği gibi olmayan gelinlik, kusursuz olması beklenen bir şeye dair kuşkunu gösteriyor. O kuşku dinlenmeyi hak ediyor.
      themes: [trust, exposure]
      tone: dark
    - when: [dar, büyük, istememek, bulamamak, üstüme olmamak]
      reading: İçine yerleşemediğin gelinlik, başkalarının senin için biçtiği bir hayale benziyor. Kendi ölçünü söyleyebilirsin.
      themes: [confinement, trial]
      tone: neutral
    - when: [giymek, denemek, prova, seçmek]
      reading: Gelinliği üstte görmek, yeni bir rolün provasıdır. Özenle seçilmek ve kutlanmak isteyen yanın konuşuyor olabilir.
      themes: [change, worth]

- id: canta
  name: çanta
  words: [sırt çantası, el çantası, heybe]
  weight: 2
  tone: neutral
  themes: [burden, secret]
  essence: her yere taşıdığın sorumluluklar
  tradition: Eskinin heybesi ve kesesi gibi çanta da tabirde sırların ve emanetlerin durduğu yerdir.
  inner: Her ihtimale hazır olmaya çalışan bir yanın var. Çanta, hem sana özel olanı hem başkaları için taşıdıklarını içerir.
  question: Taşıdıklarının ne kadarı gerçekten senin?
  scenes:
    - when: [kaybetmek, çalınmak, unutmak, kaybolmak, bulamamak]
      reading: Çantasız kalmak, seni sen yapan düzenin elinden gitmesi kaygısını anlatır. Dikkatin çok yere bölünmüş olabilir.
      themes: [loss, worth]
      tone: dark
    - when: [ağır, dolu, taşımak]
      reading: Dolu çanta, belki lazım olur diye üstlendiğin işlerin omzunda biriktiğini düşündürüyor. Arada içini boşaltmak iyi gelir.
      themes: [burden]
    - when: [yeni, hediye, satın almak]
      reading: Yeni çanta, hayatını başka türlü düzenleme hevesidir. Eskisinden neyi aktaracağını seçmek sana kalmış.
      themes: [beginning]
      tone: bright

- id: ceket
  name: ceket
  words: [blazer]
  weight: 1
  tone: neutral
  themes: [worth, protection]
  essence: insan içine çıkarken takınılan ciddiyet
  tradition: Büyüğün karşısında ceket iliklemek saygıdır; ceketini alıp çıkmak ise minnetsiz gitmenin adıdır.
  inner: Ciddiye alınmak için üstüne geçirdiğin bir tavır olabilir. Ceket, o tavrın seni hem koruduğunu hem biraz kastığını anlatır.
  question: Kimin yanında düğmelerini çözüp rahat edebiliyorsun?
  scenes:
    - when: [kaybetmek, unutmak, çıkarmak]
      reading: Ceketsiz kalmak, unvanın ya da alışılmış tavrın olmadan görünmektir. Bu hem ürpertir hem hafifletir.
      themes: [exposure]
    - when: [vermek, omuz, örtmek]
      reading: Omza bırakılan ceket, sözsüz bir kollamadır. Böyle sade bir ilgiyi özlüyor ya da göstermek istiyor olabilirsin.
      themes: [care, protection]
      tone: bright
    - when: [büyük, dar, bol]
      reading: Bedenine oturmayan ceket, üstlendiğin görevle kendini henüz denk görmediğini düşündürüyor. Roller de terzi ister.
      themes: [trial]

- id: gomlek
  name: gömlek
  words: [bluz]
  weight: 1
  tone: neutral
  themes: [worth, trust]
  essence: tene en yakın duran kimlik
  tradition: Yusuf kıssasında gömlek hem masumiyetin şahidi hem de Yakup'un gözünü açan müjdedir.
  inner: Olduğun gibi bilinmek, niyetinin doğru anlaşılması senin için önemli. Gömlek, dışarıya verdiğin sözle içinin uyumunu anlatır.
  question: Hangi konuda doğru anlaşılmak istiyorsun?
  scenes:
    - when: [yırtık, yırtılmak, leke, kirli]
      reading: Gömlekteki iz, hakkında yanlış bir kanıya varılmasından çekindiğini düşündürüyor. İşin aslını senin bilmen de bir dayanaktır.
      themes: [exposure]
      tone: dark
    - when: [beyaz, temiz, yeni]
      reading: Tertemiz gömlek, bir işe alnı açık başlama isteğidir. Kendine çekidüzen vermek içini de toparlıyor olabilir.
      themes: [beginning]
      tone: bright
    - when: [ütülemek, iliklemek, düğme]
      reading: Gömleğe gösterilen özen, bir karşılaşmaya içten içe hazırlandığını anlatır. Her kırışığı gidermen şart değil.
      themes: [trial]

- id: basortusu
  name: başörtüsü
  words: [eşarp, türban, tülbent, baş örtüsü, yazma, yemeni]
  weight: 2
  tone: neutral
  themes: [protection, worth]
  essence: mahremiyet ve aidiyet
  tradition: Tabirde örtü, korunmuşluk sayılır; Anadolu'da yazmanın oyası da takanın söyleyemediğini anlatırdı.
  inner: Neyi saklayıp neyi göstereceğini kendin seçmek istiyorsun. Örtü, ailenden ya da inancından taşıdığın bağları da çağrıştırır.
  question: Hangi değerini kimse için değil, kendin için taşıyorsun?
  scenes:
    - when: [açılmak, düşmek, uçmak, kaybetmek, unutmak]
      reading: Örtünün kayması, hazır olmadığın bir anda görünme tedirginliğini taşır. Bu bir kusur işareti değil, sınırına verdiğin önemdir.
      themes: [exposure]
    - when: [hediye, vermek, oyalı]
      reading: Elden ele geçen örtü, kuşaktan kuşağa aktarılan bir şefkati hatırlatır. Sana emanet edilen bir inceliği düşünüyor olabilirsin.
      themes: [belonging, care]
      tone: bright
    - when: [takmak, bağlamak, örtmek]
      reading: Örtüyü bağlamak, kendini toplayıp içine dönme anıdır. Dış seslerden biraz uzak kalmak istiyor olabilirsin.
      themes: [protection, peace]

- id: sapka
  name: şapka
  words: [kasket, fötr şapka, fes, bere, kalpak]
  weight: 1
  tone: neutral
  themes: [worth, protection]
  essence: başının üstünde taşıdığın rol
  tradition: Başlık eskiden kişinin işini ve mevkisini gösterirdi; kendini sorgulayan da şapkasını önüne koyup düşünür.
  inner: İnsan gün içinde şapka değiştirir gibi rol değiştirir. Hangisinin altında kendin gibi düşündüğünü yokluyorsun.
  question: Şapkanı önüne koysan kendine ilk neyi sorardın?
  scenes:
    - when: [uçmak, düşmek, kaybetmek, çıkarmak]
      reading: Baştan giden şapka, unvanların olmadan görünmeyi anlatır. İlk mahcubiyetin ardından bir ferahlık da gelebilir.
      themes: [exposure]
    - when: [büyük, küçük, dar]
      reading: Başına uymayan şapka, sana verilen sıfatla kendini bir tutamadığını düşündürüyor.
      themes: [trial]
    - when: [takmak, giymek, denemek, yeni]
      reading: Şapka denemek, kendine başka bir gözle bakma oyunudur. Yeni bir tavrı prova ediyor olabilirsin.
      themes: [change]
      tone: bright

- id: corap
  name: çorap
  words: [külotlu çorap]
  weight: 1
  tone: neutral
  themes: [care, protection]
  essence: göze görünmeyen rahatlık
  tradition: Anadolu'da çorabın nakışı örenin hâlini söyler; art arda çözülen işe de çorap söküğü denir.
  inner: Kimsenin görmediği ama gününü belirleyen küçük ihtiyaçların var. Onlara özen göstermek adımını yumuşatır.
  question: Hangi küçük rahatlığı kendinden esirgiyorsun?
  scenes:
    - when: [delik, yırtık, kaçmak, kirli]
      reading: Çoraptaki kusur, ancak samimiyet ilerleyince görünen bir yanından utandığını düşündürüyor. Herkesin böyle bir söküğü vardır.
      themes: [exposure]
    - when: [tek, farklı, bulamamak, kaybetmek]
      reading: Eşi bulunmayan çorap, gündelik düzeninde bir türlü denk gelmeyen küçük şeylerin yorgunluğunu anlatır.
      themes: [search]
    - when: [yün, örmek, sıcak]
      reading: Sıcacık bir çorap, üşütme diyen bir sesin yerini tutar. Böyle sade bir şefkati özlemiş olabilirsin.
      themes: [care]
      tone: bright

- id: eldiven
  name: eldiven
  weight: 1
  tone: neutral
  themes: [protection, secret]
  essence: araya mesafe koyarak dokunma
  tradition: Tabirde eli örten şey sakınmaya yorulur; ustalar da ateşe ve dikene çıplak elle uzanmaz.
  inner: Bir meseleye elini yakmadan yaklaşmak istiyorsun. Tedbir seni korurken dokunduğun şeyi hissetmeni de azaltabilir.
  question: Kime, neye fazla temkinli dokunuyorsun?
  scenes:
    - when: [çıkarmak, çıkmak]
      reading: Eldiveni çıkarmak, aracısız ve içten bir temasa hazırlandığını anlatır. Biraz üşümeyi göze alıyorsun.
      themes: [love]
    - when: [tek, kaybetmek, yırtık]
      reading: Eksik kalan eldiven, bir işte yarı korunmasız bırakıldığın hissini verir. Desteğin öbür yarısını isteyebilirsin.
      themes: [loss]
    - when: [takmak, giymek]
      reading: Eldiven takmak, zor bir işe girişmeden önce kendini kollamaktır. Bu, kaçmak değil hazırlanmaktır.
      themes: [protection, trial]

- id: palto
  name: palto
  words: [manto, pardösü]
  weight: 1
  tone: neutral
  themes: [protection]
  essence: soğuğa karşı kuşandığın kabuk
  tradition: Kışlık giysi tabirde, mevsiminde giyilirse himayeye; vakitsiz giyilirse yüke yorulur.
  inner: Soğuk bulduğumuz ortamlarda içimizi de kalınca sararız. Hava değiştiyse önünü açmayı deneyebilirsin.
  question: Hangi geçmiş kış için hâlâ kalın giyiniyorsun?

- id: pantolon
  name: pantolon
  words: [kot, şalvar, şort, tayt]
  weight: 1
  tone: neutral
  themes: [worth, control]
  essence: gündelik hayattaki duruşun
  tradition: Eski tabirlerde şalvar, kişinin mahremiyetini korumasıdır; işe girişen de önce paçaları sıvar.
  inner: Bir yanda rahat hareket etmek var, bir yanda derli toplu görünmek. Sana uyan kalıp, adımını kısaltmayandır.
  question: Hangi kalıp hareketini kısıtlıyor?

- id: etek
  name: etek
  weight: 1
  tone: neutral
  themes: [joy, exposure]
  essence: salınarak var olma
  tradition: Sevinenin etekleri zil çalar, telaşlananın etekleri tutuşur; sırrını açan da eteğindeki taşı döker.
  inner: Etek, içinden geldiği gibi salınmakla bakışları hesaba katmak arasındaki gelgiti anlatır. Kendi rahatın da bir ölçüdür.
  question: Eteğinde dökülmeyi bekleyen hangi taş var?

- id: kemer
  name: kemer
  words: [kemer tokası, kuşak]
  weight: 1
  tone: neutral
  themes: [control, burden]
  essence: kendini sıkı tutma
  tradition: Kuşak bağlamak ahilikte ustalığa, düğünde gayrete işarettir; darlıkta ise kemer sıkılır.
  inner: Kemer, dağılmamak için kendini ne kadar sıktığını düşündürür. Bir delik gevşetmek, her şeyi bırakmak demek değildir.
  question: Hangi kuralını bir parmak gevşetebilirsin?

- id: gozluk
  name: gözlük
  words: [güneş gözlüğü, lens]
  weight: 1
  tone: neutral
  themes: [search]
  essence: olaylara baktığın mercek
  tradition: Tabirde gözü güçlendiren şey basirete yorulur; fazla iyimsere de pembe gözlük takmış denir.
  inner: Gördüğün şey kadar, ona neyin ardından baktığın da önemli. Eski bir tecrübe bugünkü manzarayı renklendiriyor olabilir.
  question: Aynı olaya başkasının gözlüğüyle baksan ne değişir?

- id: kumas
  name: kumaş
  words: [basma kumaş, kadife, keten]
  weight: 1
  tone: neutral
  themes: [beginning, worth]
  essence: henüz biçilmemiş imkân
  tradition: İnsanın mayası için kumaşı iyi denir; top kumaş tabirde önündeki geniş imkâna yorulur.
  inner: Elinde pek çok şeye dönüşebilecek bir malzeme var. Yanlış keserim korkusu onu katlı bekletiyor olabilir.
  question: Elindeki imkândan kendine ne biçmek istersin?

- id: ipek
  name: ipek
  words: [saten]
  weight: 1
  tone: bright
  themes: [worth, love]
  essence: sabırdan doğan yumuşaklık
  tradition: Sabırla koruğun helva, dut yaprağının atlas olduğu söylenir; ipek o sabrın kumaşıdır.
  inner: İpek, nazik davranılma isteğini taşır. Yumuşaklığın, sanıldığından çok daha dayanıklı bir yanındır.
  question: Hayatında neyin daha yumuşak olmasını isterdin?

- id: kiyafet
  name: kıyafet
  words: [giysi, üst baş, kılık, çocuk kıyafeti]
  weight: 1
  tone: neutral
  themes: [exposure, worth]
  essence: ortama göre seçtiğin görünüş
  tradition: İnsan kıyafetiyle karşılanır, sözüyle uğurlanır denir; tabirde giysi kişinin o günkü hâlidir.
  inner: Kıyafet, bulunduğun yere uyup uymadığını tartan yanını gösterir. Uyum sağlamakla kendin kalmak arasında bir orta yol var.
  question: Kendini en çok hangi hâlinle kendin gibi hissediyorsun?
  scenes:
    - when: [bulamamak, seçememek, uygunsuz, yanlış, ters]
      reading: Doğru kıyafeti tutturamamak, senden ne beklendiğini kestiremediğin bir ortamın tedirginliğini anlatıyor.
      themes: [trial, exposure]
      tone: dark

- id: takim-elbise
  name: takım elbise
  words: [damatlık, smokin, döpiyes]
  weight: 2
  tone: neutral
  themes: [worth, trial]
  essence: ciddiye alınma isteği
  tradition: Eskiden takım elbise bayrama, düğüne ve devlet kapısına saklanır, bir ömür giyilirdi.
  inner: Önemli eşiklerde insan yeterli görünmek ister. Duruşunu kumaştan çok içindeki hazırlık taşır.
  question: Kime kendini kanıtlamaya çalışıyorsun?

- id: kravat
  name: kravat
  words: [papyon]
  weight: 1
  tone: neutral
  themes: [confinement, worth]
  essence: boyna bağlanan resmiyet
  tradition: Eski tabirlerde yoktur; bizde memuriyetin ve efendi görünmenin işareti olarak yer etmiştir.
  inner: Uygun davranma çabası nefesini biraz daraltıyor olabilir. Saygın kalırken de rahat konuşmak mümkündür.
  question: Resmiyeti bıraksan ne söylerdin?

- id: uniforma
  name: üniforma
  words: [forma, okul forması, cübbe]
  weight: 2
  tone: neutral
  themes: [belonging, control]
  essence: göreve bürünmüş kimlik
  tradition: Eskiden her ocağın ve esnafın ayrı kılığı vardı; giysi, kime bağlı olduğunu söylerdi.
  inner: Bir topluluğun parçası olmak sana güç verirken kendi rengini örtüyor olabilir. Görevinin dışında da birisin.
  question: Görevin bittiğinde geriye hangi sen kalıyor?

- id: onluk
  name: önlük
  words: [mutfak önlüğü, okul önlüğü]
  weight: 1
  tone: neutral
  themes: [care, burden]
  essence: hizmete hazır olma hâli
  tradition: Ahilikte ustalığa erene peştamal kuşatılırdı; önlük o günden beri emeğin giysisidir.
  inner: Hep iş başında, hep bir şeye yetişmeye hazır duruyor olabilirsin. Bağını çözüp oturmak da sana yakışır.
  question: Günün hangi saatinde işin gerçekten bitiyor?

- id: hirka
  name: hırka
  words: [yelek]
  weight: 1
  tone: bright
  themes: [care, peace]
  essence: tanıdık bir şefkat
  tradition: Derviş bir lokma bir hırkayla yetinir; anneler de kapıdan çıkana hırkanı al der.
  inner: Hırka, gösterişe değil bildik bir sıcaklığa duyulan ihtiyaçtır. Seni düşünen birinin varlığı omzunu ısıtır.
  question: Kimin ilgisi üstünde hırka gibi duruyor?

- id: kazak
  name: kazak
  words: [süveter]
  weight: 1
  tone: bright
  themes: [care, love]
  essence: ilmek ilmek verilmiş emek
  tradition: Sevdiğine kazak örmek sözsüz bir sevda ilanıdır; küçülen kazak da sökülüp yeniden örülürdü.
  inner: Seni ısıtan bir bağ arada biraz kaşındırıyor da olabilir. Yakınlık, iki hâliyle birlikte gerçektir.
  question: Sana emek vermiş kimi hatırlıyorsun?

- id: atki
  name: atkı
  words: [şal, fular, kaşkol]
  weight: 1
  tone: neutral
  themes: [protection, voice]
  essence: sesini ve sıcaklığını sakınma
  tradition: Şal eskiden kıymetli misafire ve geline armağan edilirdi; omza konması hatır saymaktı.
  inner: Söyleyeceklerini uygun bir havaya kadar sıcak tutuyor olabilirsin. Hassas yerini korumak akıllıcadır.
  question: Hangi sözün daha ılık bir ortam bekliyor?

- id: tisort
  name: tişört
  words: [tshirt, atlet, fanila]
  weight: 1
  tone: neutral
  themes: [freedom, worth]
  essence: süssüz, gündelik hâlin
  tradition: Eskinin mintanı gibi tene yakın giysiler, tabirde insanın yapmacıksız hâlini gösterir.
  inner: Kimseyi etkilemeye çalışmadan var olmak istiyorsun sanki. En sade hâlin de yeterince sensin.
  question: Hazırlanmadan yanına gidebildiğin kim var?

- id: pijama
  name: pijama
  words: [gecelik, sabahlık]
  weight: 1
  tone: neutral
  themes: [exposure, peace]
  essence: ev hâlinle görünmek
  tradition: Ev hâli bizde mahremdir; habersiz gelen misafirden de kusura bakma, ev hâli diye özür dilenir.
  inner: Dinlenmek isteyen yanınla hazır görünmesi gereken yanın çekişiyor olabilir. Her an derli toplu olmak zorunda değilsin.
  question: Hazırlıksız görünmek sana neden zor geliyor?

- id: esofman
  name: eşofman
  weight: 1
  tone: neutral
  themes: [freedom, peace]
  essence: rahatlığı öne koyma
  tradition: Eski kitaplarda geçmez; bugün işin bittiğini, insanın kendi vaktine döndüğünü anlatan giysidir.
  inner: Nasıl göründüğünden çok nasıl hissettiğine önem vermek istiyor olabilirsin. Bedenin biraz serbestlik arıyor.
  question: Bugün rahatını neyin önüne koyabilirsin?

- id: ic-camasiri
  name: iç çamaşırı
  words: [sütyen, külot]
  weight: 2
  tone: neutral
  themes: [exposure, secret]
  essence: yalnız sana ait olan
  tradition: Tabirde iç giysi kişinin sırrıdır; temizliği, içiyle dışının bir olmasına yorulur.
  inner: İç çamaşırı, en özel duygularının ne kadar korunduğuyla ilgilidir. Kime ne kadar açılacağını yalnız sen belirlersin.
  question: Hangi yanını yalnızca kendine saklamak istiyorsun?

- id: mayo
  name: mayo
  words: [bikini]
  weight: 1
  tone: neutral
  themes: [exposure, freedom]
  essence: bedeninle ortada olma
  tradition: Eski tabirlerde yeri yoktur; suya girmek için yükünü kıyıda bırakmanın bugünkü giysisidir.
  inner: Keyfe katılmak için biraz görünür olmayı göze alman gerekiyor olabilir. Su, kimin nasıl göründüğüne bakmaz.
  question: Bakışları düşünmesen neyin tadını çıkarırdın?

- id: terlik
  name: terlik
  words: [takunya, nalın, sandalet]
  weight: 1
  tone: neutral
  themes: [peace, belonging]
  essence: ev içinin teklifsizliği
  tradition: Misafire terlik uzatmak onu evden saymaktır; ters dönen terlik de hemen düzeltilir.
  inner: Terlik, kendini yormadan dolaşabildiğin bildik alanı anlatır. Bu rahatlık uzun yola yetmez ama dinlendirir.
  question: Nerede misafir gibi değil, ev halkı gibisin?

- id: cizme
  name: çizme
  words: [yağmur çizmesi, çarık]
  weight: 1
  tone: neutral
  themes: [protection, journey]
  essence: zor zemine hazırlık
  tradition: Masal kahramanı uzun yola demir çarıkla çıkar; haddini aşana ise çizmeyi aştı denir.
  inner: Çizme, çamurlu bir meselenin içinden geçmeyi göze almaktır. Sağlam basınca her şey üstüne bulaşmaz.
  question: Zor bir konuya girerken seni ne korur?

- id: kurk
  name: kürk
  weight: 1
  tone: neutral
  themes: [worth, protection]
  essence: dış görünüşe gösterilen itibar
  tradition: Nasreddin Hoca, ikramın kendisine değil giysisine yapıldığını görünce ye kürküm ye demiştir.
  inner: Değer verilen sen misin, taşıdığın sıfat mı; kürk bunu merak ettirir. Sahici ilgi kürksüz günlerde belli olur.
  question: Hiçbir unvanın olmasa yanında kimler kalırdı?

- id: kaftan
  name: kaftan
  words: [bindallı, pelerin]
  weight: 2
  tone: bright
  themes: [worth, belonging]
  essence: omzuna konan onur
  tradition: Padişah takdir ettiğine kaftan giydirirdi; birine tam uyan işe de biçilmiş kaftan denir.
  inner: Sana gerçekten yakışan bir yer ya da görev arıyor olabilirsin. Ağır giysi, içinde kendin kalabildiğinde güzeldir.
  question: Hangi iş senin için biçilmiş kaftan?

- id: pece
  name: peçe
  words: [yaşmak, ferace]
  weight: 2
  tone: neutral
  themes: [secret, protection]
  essence: görünmeden görme
  tradition: Divan şiirinde peçe, güzelliği gizledikçe merakı artırır; açılması hakikatin belirmesidir.
  inner: Kendini hemen ele vermeden çevreni tanımak istiyor olabilirsin. Açılmanın zamanını seçmek senin hakkın.
  question: Seni tanımak isteyen biri önce neyi bilmeli?

- id: dugme
  name: düğme
  words: [kopça]
  weight: 1
  tone: neutral
  themes: [control, trial]
  essence: iki yakayı birleştiren ayrıntı
  tradition: İlk düğme yanlış iliklenince gerisinin de yanlış gittiği söylenir.
  inner: Ufak bir ayrıntı bütün düzenini etkiliyor olabilir. Başa dönüp tek bir yeri düzeltmek sandığından kolaydır.
  question: Bu işin ilk düğmesi hangisiydi?

- id: fermuar
  name: fermuar
  weight: 1
  tone: neutral
  themes: [secret, voice]
  essence: açılmakla kapanmak arasındaki çizgi
  tradition: Eski tabirlerde bulunmaz; gündelik dilde ağza çekilen fermuar, sır tutma sözüdür.
  inner: Bir konuda ya tamamen susuyor ya birden açılıyor olabilirsin. Takılan yeri zorlamadan, biraz geri alarak ilerlemek işe yarar.
  question: Neyi yarısına kadar anlatıp bıraktın?

- id: cep
  name: cep
  weight: 1
  tone: neutral
  themes: [secret, abundance]
  essence: yanında hazır tuttuğun imkân
  tradition: Cep tabirde kişinin gizlisidir; büyükler çocuğun cebine harçlığı kimseye göstermeden koyar.
  inner: İhtiyacın olan şey uzakta değil, unuttuğun bir yerde üstünde olabilir. Kendi imkânlarını yeniden yokluyorsun.
  question: Zor an için cebinde hangi cümleyi taşıyorsun?

- id: yama
  name: yama
  words: [sökük]
  weight: 1
  tone: neutral
  themes: [cleansing, worth]
  essence: idare ederek sürdürülen şey
  tradition: Eskiler yamalı giymeyi değil, kirli giymeyi ayıp sayardı; derviş hırkası yamasıyla övülür.
  inner: Bir şeyi atmak yerine onararak yaşatıyorsun. Emeğin kıymetli; yine de kumaşın hâlâ tutup tutmadığına bakabilirsin.
  question: Neyi onarmak, neyi yenilemek istersin?

- id: leke
  name: leke
  weight: 2
  tone: dark
  themes: [exposure, cleansing]
  essence: çıkmayacağından korkulan iz
  tradition: Giysideki leke tabirde tasaya ve dile düşme kaygısına, yıkanması ise ferahlığa yorulur.
  inner: Küçük bir hata, sahibine bütün hikâyesiymiş gibi görünür. Gözün hep oraya gitse de kumaşın gerisi tertemiz.
  question: Başkası yapsa çoktan unutacağın hangi hatayı taşıyorsun?

- id: makyaj
  name: makyaj
  words: [fondöten, allık, pudra, makyaj yapmak]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: dünyaya hazırlanan yüz
  tradition: Yüz süslemek tabirde hem sevince hem gizlenen hâle yorulur; gelin yüzü de eskiden törenle yazılırdı.
  inner: Kendini güzel hissetmek de yorgunluğunu saklamak da isteyebilirsin. Hangisi için hazırlandığını en iyi sen bilirsin.
  question: Bugün yüzün ne göstermek, ne saklamak istiyor?

- id: ruj
  name: ruj
  words: [dudak boyası]
  weight: 1
  tone: bright
  themes: [voice, love]
  essence: sözüne ve arzuna kattığın renk
  tradition: Divan şairleri dudağın kırmızısını lal taşına benzetir; ruj o eski övgünün bugünkü süsüdür.
  inner: Daha cesur konuşmak ya da fark edilmek isteyen bir yanın var. Küçük bir dokunuş duruşunu değiştirebilir.
  question: Daha cesur olsan bugün ne derdin?

- id: oje
  name: oje
  words: [manikür]
  weight: 1
  tone: bright
  themes: [joy, worth]
  essence: kendine ayrılan küçük özen
  tradition: Parmak uçlarını kınayla boyamak eskiden sevinç işaretiydi; oje o âdetin şehirli akrabasıdır.
  inner: Hep iş gören ellerin biraz da süslenmek, boş durmak istiyor olabilir. Kurumasını beklemek bile bir moladır.
  question: Sırf keyfin için neye vakit ayırabilirsin?

- id: rimel
  name: rimel
  words: [maskara, göz kalemi, eyeliner]
  weight: 1
  tone: neutral
  themes: [search, love]
  essence: bakışa verilen derinlik
  tradition: Göze sürme çekmek tabirde basirete yorulur; türküler de sürmeli gözü dilinden düşürmez.
  inner: Söylemeden anlaşılmak, bir bakışla fark edilmek istiyor olabilirsin. Gözlerin dilinden daha açık konuşuyor.
  question: Gözlerine bakan biri bugünlerde ne okur?

- id: parfum
  name: parfüm
  words: [esans, misk, deodorant]
  weight: 2
  tone: bright
  themes: [love, longing]
  essence: ardında bıraktığın iz
  tradition: Güzel koku tabirde iyi addır; Yakup da oğlunun kokusunu çok uzaktan duymuştu.
  inner: Parfüm, sözden önce gelen ve sen gittikten sonra kalan etkindir. Koku, hatıraların en kısa yoludur.
  question: İnsanlarda nasıl bir his bırakmak istersin?

- id: krem
  name: krem
  words: [losyon, yüz kremi]
  weight: 1
  tone: bright
  themes: [care, cleansing]
  essence: kendine sürülen şefkat
  tradition: Eskiler çatlayan ele gül yağı sürer, gönül alan söze de merhem gibi derdi.
  inner: Sert şartlarda kurumuş bir yanın yumuşamak istiyor olabilir. Böyle bakımlar bir kerede değil, her gün azar azar işler.
  question: Hangi yanın her gün biraz ilgi istiyor?

- id: toka
  name: toka
  words: [saç tokası, saç bandı]
  weight: 1
  tone: neutral
  themes: [control, care]
  essence: dağılanı toplayan küçük destek
  tradition: Saçı toplamak tabirde işleri derlemeye yorulur; kız çocuklarına alınan ilk süs de çoğu kez tokadır.
  inner: Önünü görebilmek için düşüncelerini şöyle bir toplamak istiyorsun. Çok sıkı tutturursan akşama başın yorulur.
  question: Gözünün önünden neyi çeksen daha iyi görürdün?

- id: kostum
  name: kostüm
  words: [tebdil kıyafet]
  weight: 2
  tone: neutral
  themes: [secret, joy]
  essence: başka biri olmayı deneme
  tradition: Padişahların halkı tanımak için tebdil gezdiği anlatılır; kılık değişince duyulanlar da değişir.
  inner: Gündelik hâline sığmayan bir yanın oyun bahanesiyle ortaya çıkmak istiyor. Seçilen kılık çoğu zaman bir özlemi ele verir.
  question: Hangi yanın ancak şaka yollu ortaya çıkabiliyor?

- id: bebek-kiyafeti
  name: bebek kıyafeti
  words: [zıbın, bebek ayakkabısı, bebek elbisesi]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: küçücük bir umuda hazırlık
  tradition: Bebeğin ilk giysisi duayla hazırlanır, nazar değmesin diye uluorta gösterilmez.
  inner: Bu rüya bir bebek haberi vermez. Henüz çok küçük olan bir dileğe şefkatle yer hazırladığını anlatır.
  question: Kimseye söylemeden neyin hazırlığını yapıyorsun?

- id: kask
  name: kask
  words: [baret]
  weight: 1
  tone: neutral
  themes: [protection, control]
  essence: aklını koruyarak risk alma
  tradition: Eskinin tolgası gibi başı koruyan her şey, tabirde tedbire ve emniyete yorulur.
  inner: Cesaretle tedbiri birlikte taşımak istiyorsun. Kendini sağlama almak, yola çıkma isteğini küçültmez.
  question: Hangi önlemi alsan daha cesur davranırdın?

- id: yaka
  name: yaka
  words: [gömlek yakası]
  weight: 1
  tone: neutral
  themes: [burden, conflict]
  essence: peşini bırakmayan sorumluluk
  tradition: Bıkan yaka silker, geçinemeyenin iki yakası bir araya gelmez; dilimiz derdi hep oraya iliştirir.
  inner: Bir iş ya da bir insan senden sürekli karşılık bekliyor olabilir. Biraz mesafe istemek nefesini açar.
  question: Yakanı neyden kurtarmak isterdin?

- id: nisanlik
  name: nişanlık
  words: [nişan elbisesi]
  weight: 2
  tone: bright
  themes: [love, beginning]
  essence: niyetini görünür kılma
  tradition: Nişanlığı çoğu yörede oğlan evi alır; o elbise, verilen sözün herkese duyurulmasıdır.
  inner: İçinde verilmiş ama henüz tamamına ermemiş bir kararın heyecanı var. Aradaki bu dönem, emin olmak için tanınmış vakittir.
  question: Hangi niyetini artık başkalarına da söylemeye hazırsın?

- id: duvak
  name: duvak
  weight: 2
  tone: bright
  themes: [change, secret]
  essence: eşikte örtülen yüz
  tradition: Duvak açma, eski düğünlerde yeni bir hayata kabul edilmenin töreniydi.
  inner: Bir değişimin eşiğinde, kendini ne kadar göstereceğine karar veriyor olabilirsin.
  question: Hangi yanını göstermek için doğru zamanı bekliyorsun?

- id: mont
  name: mont
  words: [kaban, yağmurluk]
  weight: 1
  tone: neutral
  themes: [protection]
  essence: sert havaya karşı gündelik korunak
  tradition: Kışlık giysi tabirde, zor günde insanı saran tedbir diye okunur.
  inner: Dışarıya çıkarken üstüne bir kat daha mesafe alıyor olabilirsin.
  question: Kimin yanında önünü iliklemene gerek kalmıyor?

- id: patik
  name: patik
  words: [bebek patiği]
  weight: 2
  tone: bright
  themes: [care, beginning]
  essence: ilmek ilmek hazırlanan karşılama
  tradition: Patik, gelmesi beklenen için örülür; çeyizde ve beşik başında iyi dileğin yerini tutar.
  inner: Henüz ortada olmayan bir şeye şimdiden sevgi biriktiriyor olabilirsin.
  question: Neyi sabırla hazırlıyorsun?

- id: bot
  name: bot
  words: [postal]
  weight: 1
  tone: neutral
  themes: [journey, protection]
  essence: zor zeminde sağlam basmak
  tradition: Ayağını sıcak tut derler; kalın ayakkabı tabirde çetin yola hazırlıktır.
  inner: Yolun kolay olmadığını biliyor, kendini ona göre donatıyor olabilirsin.
  question: Bu yolda sana ne dayanıklılık veriyor?

- id: tesettur
  name: tesettür
  words: [başını kapatmak, başımı kapatmak, başım kapalı, başını örtmek, başımı örtmek]
  weight: 2
  tone: neutral
  themes: [protection, faith]
  essence: mahremini kendi ölçünle korumak
  tradition: Örtünmek tabirlerde korunmaya, sırrın saklı kalmasına yorulur.
  inner: Neyi kendine saklayıp neyi göstereceğini yeniden düşünüyor olabilirsin. Rüya bir buyruk vermez, yalnızca soruyu önüne koyar.
  question: Yalnız sana ait kalmasını istediğin ne var?

- id: sarik
  name: sarık
  words: [takke, kavuk]
  weight: 2
  tone: neutral
  themes: [worth, faith]
  essence: başta taşınan ağırbaşlılık
  tradition: Sarık eski tabirlerde ilme ve itibara işaret sayılır; Nasreddin Hoca ise marifetin kavukta olmadığını söyler.
  inner: Kimin sözüne, neden saygı duyduğunu tartıyor olabilirsin.
  question: Senin gözünde bir insanı saygın kılan ne?
