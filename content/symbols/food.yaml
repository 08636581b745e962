- id: elma
  name: elma
  weight: 2
  tone: bright
  themes: [love, abundance]
  essence: dilek, gönül ve paylaşılan nasip
  tradition: Masallar gökten düşen üç elmayla biter; eskiden birine elma göndermek gönül vermek demekti.
  inner: Uzanıp almak istediğin yalın, tatlı bir şey olabilir. Elma, istemenin ayıp olmadığını hatırlatır.
  question: Gökten üç elma düşse kimlerle paylaşırdın?
  scenes:
    - when: [çürük, kurtlu, çürümek, ekşi]
      reading: Tadı bozuk elma, dışı içini tutmayan bir şeyi andırıyor. Beklediğini bulamadığını kendine itiraf edebilirsin.
      themes: [trust]
      tone: dark
    - when: [toplamak, koparmak, ağaç]
      reading: Dalındaki elma, olgunlaşmış bir isteği anlatır. Bazen tek eksik, kolunu uzatmaktır.
      themes: [abundance]
    - when: [vermek, uzatmak, paylaşmak, ikram]
      reading: "\"Yarım elma, gönül alma\" derler. Küçük bir inceliğin sende ne kadar yer ettiğini gösteriyor bu rüya."
      themes: [love]
    - when: [yemek, ısırmak]
      reading: Elmayı ısırmak, seyretmeyi bırakıp tatmaya karar vermektir. Bir şeyi deneyerek öğrenmek istiyorsun belki.
      themes: [joy]

- id: ekmek
  name: ekmek
  words: [somun, lavaş, bazlama, yufka]
  weight: 2
  tone: bright
  themes: [abundance, belonging]
  essence: emek, nimet ve geçim
  tradition: Ekmek nimettir; yere düşse öpülüp alna konur, tabirlerde de helal rızka yorulur.
  inner: En temel ihtiyaçlarınla ilgili bir rüya bu. Doymak, güvende olmak ve emeğinin yettiğini bilmek istiyor olabilirsin.
  question: Senin için ekmek kadar vazgeçilmez olan ne?
  scenes:
    - when: [bayat, küflü, küflenmek, kuru, yanık]
      reading: Tazeliğini yitirmiş ekmek, artık doyurmayan bir alışkanlığı andırıyor. Onu başka bir şeye dönüştürmenin yolu olabilir.
      themes: [change]
      tone: neutral
    - when: [dağıtmak, bölmek, paylaşmak, vermek]
      reading: Ekmeği bölüşmek, birini kendinden saymaktır. Paylaştıkça çoğalan bağlarını hatırlatıyor bu sahne.
      themes: [care, belonging]
    - when: [sıcak, taze, pişirmek, fırın]
      reading: Sıcak ekmek kokusu, emeğin eve dönmüş hâlidir. Kendi elinle ortaya koyduğun bir şeyin doyumunu taşıyor.
      themes: [abundance]

- id: incir
  name: incir
  weight: 2
  tone: bright
  themes: [abundance, secret]
  essence: içte saklı tatlılık
  tradition: Kur'an'da üzerine yemin edilen incir, tek meyvede sayısız çekirdek taşıdığı için bereket sayılır.
  inner: İncir çiçeğini içinde açar. Senin de dışarıdan görünmeyen, ancak seni iyi tanıyanın bildiği bir zenginliğin var.
  question: İncir çekirdeğini doldurmayan hangi dert tadını kaçırıyor?
  scenes:
    - when: [çürük, ham, ezilmek, kurtlu]
      reading: Tadı kaçmış incir, küçük bir aksilikle her şeyi berbat etme korkusunu andırıyor. Bir tanesi bütün çuval değildir.
      themes: [trial]
      tone: neutral
    - when: [toplamak, koparmak]
      reading: İncir dalında uzun beklemez. Olgunlaşmış bir isteğini ertelemek yerine bugün ona yer açabilirsin.
    - when: [yemek, tatlı, ballı]
      reading: İncirin balı, hayatın sade hazlarını hatırlatıyor. Keyif almak için önce hak etmen gerekmez.
      themes: [joy]

- id: uzum
  name: üzüm
  words: [üzüm bağı, kuru üzüm, koruk, üzüm salkımı]
  weight: 2
  tone: bright
  themes: [abundance, belonging]
  essence: sabırla tatlanan emek
  tradition: "\"Sabırla koruk helva olur\" denir; tabirlerde mevsiminde görülen üzüm bol rızka yorulur."
  inner: Üzüm tek başına değil, salkımıyla olgunlaşır. Yanında durduğun insanların sana ne kattığını düşünüyor olabilirsin.
  question: Kime baka baka güzelleşiyorsun?
  scenes:
    - when: [ekşi, ham, çürük]
      reading: Tadını bulmamış üzüm, zamanlaması tutmayan bir isteği andırıyor. Ondan vazgeçmeden önce mevsimini düşün.
      themes: [trial]
      tone: neutral
    - when: [toplamak, kesmek, bağ, sepet]
      reading: Bağ bozumu, bütün bir yılın emeğini elde tartmaktır. Yaptıklarına dönüp bakmak sana iyi gelebilir.
      themes: [abundance]
    - when: [yemek, tatlı, tatmak]
      reading: Üzüm tane tane yenir. Güzel bir şeyi aceleye getirmeden, sorgulamadan yaşamak istiyorsun belki.
      themes: [joy]

- id: yumurta
  name: yumurta
  words: [omlet, menemen]
  weight: 2
  tone: bright
  themes: [beginning, care]
  essence: kabuğunda bekleyen ihtimal
  tradition: İlk kez misafirliğe gelen bebeğe yumurta vermek âdettir; tabirlerde yumurta saklı bir nasip sayılır.
  inner: Henüz kimseye açmadığın, narin bir fikrin olabilir. Yumurta, bazı şeylerin ancak sıcak ve sessiz bir yerde geliştiğini hatırlatır.
  question: Hangi niyetin biraz daha korunmak istiyor?
  scenes:
    - when: [çürük, bozuk, kokmak]
      reading: Bozulmuş yumurta, fazla bekletilmiş bir planı andırıyor. Onu bırakmak, tazesine yer açar.
      themes: [loss]
      tone: dark
    - when: [kırılmak, kırmak, çatlamak, kırık]
      reading: Kırılan kabuk bazen kaza, bazen başlangıçtır. Geri alınamayan bir adımın içinden ne çıktığına bak.
      themes: [change]
      tone: neutral
    - when: [toplamak, bulmak, sepet]
      reading: Yumurta toplamak, küçük imkânları dikkatle bir araya getirmeye benzer. Elindekiler sandığından çok olabilir.
      themes: [abundance]

- id: ceviz
  name: ceviz
  weight: 2
  tone: neutral
  themes: [secret, trial]
  essence: sert kabuğun ardındaki öz
  tradition: Tabirciler cevizi zahmetle ele geçen nimete yorar; kolay yola gelmeyene de çetin ceviz denir.
  inner: Kolay açılmayan bir mesele ya da bir insan seni uğraştırıyor olabilir. Kabuğun sertliği, içindekinin narinliğindendir.
  question: Senin kabuğunun içinde ne korunuyor?

- id: domates
  name: domates
  words: [salça]
  weight: 2
  tone: bright
  themes: [joy, belonging]
  essence: gündelik hayatın canlı tadı
  tradition: Yaz sonunda domates kaynatıp salça sermek, mahallede kadınları bir araya getiren bir imecedir.
  inner: Domates, güneşini almadan tat vermez. Sen de aceleyle değil, kendi mevsiminde olgunlaşmak istiyor olabilirsin.
  question: Sıradan günlerine hangi küçük şey renk katıyor?

- id: et
  name: et
  words: [kıyma, biftek, pirzola, kavurma]
  weight: 2
  tone: neutral
  themes: [abundance, conflict]
  essence: bedenin iştahı ve ham güç
  tradition: Tabirlerde pişmiş et nimete, çiğ et ise birinin arkasından konuşmaya yorulur.
  inner: Et, en dolaysız ihtiyaçlarını hatırlatır. Güç toplamak ya da hakkın olan payı istemek aklından geçiyor olabilir.
  question: Kibarlıktan isteyemediğin payın ne?
  scenes:
    - when: [çiğ, kanlı, kokmuş, çürük]
      reading: Yenecek hâlde olmayan et, henüz sindiremediğin bir olayı andırıyor. Onu hemen kabullenmek zorunda değilsin.
      themes: [conflict]
      tone: dark
    - when: [dağıtmak, paylaşmak, kurban]
      reading: Et dağıtmak, elindekinde başkasının da hakkını görmektir. Paylaşmak içindeki bir borç duygusunu hafifletiyor belki.
      themes: [care, faith]
      tone: bright
    - when: [pişirmek, pişmiş, kızartmak, mangal, yemek]
      reading: Ateş görmüş et, emekle kıvama gelen bir işi anlatır. Yorgunluğunun karşılığını tatmak istiyorsun.
      themes: [abundance]
      tone: bright

- id: fasulye
  name: fasulye
  words: [kuru fasulye, barbunya]
  weight: 1
  tone: neutral
  themes: [belonging, peace]
  essence: gösterişsiz, doyuran emek
  tradition: Kuru fasulye esnaf lokantasının da ev sofrasının da baş yemeğidir; akşamdan ıslatılır, ağır ağır pişer.
  inner: Önceden hazırlık ve kısık ateş isteyen bir işin olabilir. Sade olanın da insanı doyurduğunu hatırlatıyor.
  question: Yarını kolaylaştırmak için bu akşamdan ne yapabilirsin?

- id: findik
  name: fındık
  weight: 1
  tone: bright
  themes: [abundance]
  essence: küçük ama dolgun karşılıklar
  tradition: Karadeniz'de düğünün de borcun da vakti fındığa göre ayarlanır; hasadı imeceyle yapılır.
  inner: Tek tek toplanan küçük kazanımlar, dönüp bakınca bir harman eder. Kendi ilerlemeni azımsıyor olabilirsin.
  question: Bu hafta hangi küçük işi başardın?

- id: hurma
  name: hurma
  weight: 2
  tone: bright
  themes: [faith, abundance]
  essence: sabrın sonundaki tatlılık
  tradition: Oruç hurmayla açılır, hacdan dönen onu ikram eder; tabirlerde helal rızık ve güzel sözdür.
  inner: Uzun bir bekleyişten sonra az şeyin ne kadar yettiğini bilen yanın konuşuyor. Gönlün çokluk değil, anlam arıyor belki.
  question: Beklediğine değen ne oldu hayatında?

- id: karpuz
  name: karpuz
  weight: 2
  tone: bright
  themes: [joy, burden]
  essence: serinlik ve kesmeden bilinmeyen iç
  tradition: Atalar "iki karpuz bir koltuğa sığmaz" der; yaz sofrasında ise karpuz herkesi başına toplar.
  inner: Dışından anlaşılmayan bir seçimin önünde olabilirsin. Karpuzun tadı da ancak kesilip paylaşılınca belli olur.
  question: Bir koltukta kaç karpuz taşımaya çalışıyorsun?

- id: meyve
  name: meyve
  words: [yemiş]
  weight: 2
  tone: bright
  themes: [abundance, joy]
  essence: olgunlaşan emeğin karşılığı
  tradition: Tabirciler meyveyi mevsimine göre okur; vaktinde ve tatlı olanı nimet, hamını acele sayar.
  inner: Emek verdiğin bir şeyin sonucunu görmek istiyor olabilirsin. Meyve, uzun ve sessiz bir hazırlığın görünen son adımıdır.
  question: Hangi emeğinin tadına bakmayı unuttun?
  scenes:
    - when: [çürük, çürümek, kurtlu, bozuk]
      reading: Geçkin meyve, vaktinde tadılmamış bir sevinci düşündürüyor. Güzel şeyleri hep özel bir güne saklaman gerekmez.
      themes: [loss]
      tone: dark
    - when: [toplamak, koparmak, ağaç, dal]
      reading: Dalından meyve almak, hazır olanı fark etmektir. Emeğinin karşılığını kabul ederken mahcup olma.
    - when: [yemek, tatlı, sulu]
      reading: Meyvenin tadına varmak, koşturmayı bırakıp elindekiyle doymaya benzer. Sonraki hedef biraz bekleyebilir.
      themes: [joy]

- id: nar
  name: nar
  weight: 2
  tone: bright
  themes: [abundance, belonging]
  essence: birliğin içindeki çokluk
  tradition: Bereket olsun diye eşikte nar kırılır; bilmecede de çarşıdan bir alınır, evde bin olur.
  inner: Dışarıdan tek parça görünsen de içinde pek çok duygu yan yana duruyor. Nar, hepsine yer olduğunu söyler.
  question: İçindeki kalabalıktan bugün hangisine kulak vermek istersin?
  scenes:
    - when: [kırmak, saçılmak, dağılmak, çatlamak]
      reading: Saçılan nar taneleri, içinde tutamadığın bir doluluğu anlatıyor. Her dağılma kayıp değildir; bazısı bereket sayılır.
    - when: [ayıklamak, soymak, yemek]
      reading: Nar, sabırla ve biraz lekelenmeyi göze alarak yenir. Zahmetine değen bir işin içinde olabilirsin.
      themes: [peace]
    - when: [ağaç, toplamak, çiçek]
      reading: Dalındaki nar, sessizce dolup ağırlaşan bir emeği andırıyor. İçinde ne kadar biriktiğini dışarıdan kimse bilmez.
      themes: [secret]

- id: pirinc
  name: pirinç
  words: [çeltik]
  weight: 1
  tone: bright
  themes: [abundance, trial]
  essence: ayıklanarak elde edilen bereket
  tradition: Gelinin başına bereket için pirinç saçılır; karışık işe ise "ayıkla pirincin taşını" denir.
  inner: İyiyi kötüden tane tane ayırman gereken bir konu olabilir. Birkaç taş çıktı diye bütün tepsiden vazgeçilmez.
  question: Hangi işte küçük bir pürüz bütünü gölgeliyor?

- id: portakal
  name: portakal
  words: [turunç, greyfurt]
  weight: 1
  tone: bright
  themes: [joy, care]
  essence: kış ortasında tazelik
  tradition: Soba üstüne konan portakal kabuğunun kokusu, pek çok evde kış akşamlarının ortak hatırasıdır.
  inner: Portakal, paylaşılsın diye dilimli yaratılmış gibidir. Günlerine biraz renk, biraz da ev sıcaklığı katmak istiyor olabilirsin.
  question: Senin için meyve soyan biri gibi, küçük ilgisiyle içini ısıtan kim?

- id: sut
  name: süt
  weight: 2
  tone: bright
  themes: [care, abundance]
  essence: saf şefkat ve ilk gıda
  tradition: Rüyada süt, hadiste ilme yorulmuştur; halk en temiz hakka "ana sütü gibi helal" der.
  inner: Karşılık beklemeyen, yalın bir ilgiye ihtiyaç duyuyor olabilirsin. Kaç yaşında olursan ol, bakılmak istemek doğaldır.
  question: Kendine bugün nasıl şefkat gösterebilirsin?
  scenes:
    - when: [taşmak, dökülmek, dökmek, kaynamak]
      reading: Süt bir anlık dalgınlıkta taşar. Hep başında beklemen gereken işler seni yormuş olabilir.
      themes: [control]
      tone: neutral
    - when: [bozuk, ekşi, kesilmek, bozulmak]
      reading: Kesilen süt, iyi niyetle başlayıp tadı değişen bir şeyi andırıyor. Ondan lor yapan da vardır.
      themes: [change]
      tone: neutral
    - when: [içmek, ılık, sıcak]
      reading: Süt içmek, sunulan şefkati geri çevirmemektir. Biraz avutulmaya izin verebilirsin.
      themes: [peace, care]

- id: zeytin
  name: zeytin
  words: [zeytin ağacı, zeytin dalı, zeytinlik]
  weight: 2
  tone: bright
  themes: [peace, abundance]
  essence: barış ve köklü dayanıklılık
  tradition: Ege'de zeytine ölmez ağaç denir; Nuh'un güvercini de tufanın bittiğini zeytin dalıyla bildirir.
  inner: Zeytin dalında acıdır, bekledikçe tatlanır. Sende de zamanla yumuşayan, artık barışmak istediğin bir anı olabilir.
  question: Kendine hangi konuda zeytin dalı uzatabilirsin?

- id: bal
  name: bal
  words: [petek]
  weight: 2
  tone: bright
  themes: [abundance, love]
  essence: emekle süzülen tatlılık
  tradition: Bal tabirlerde şifa ve helal kazançtır; ağzı tatlı olsun diye geline bal yedirmek âdettir.
  inner: Binlerce küçük gidiş gelişin özüdür bal. Yaşadıklarından süzdüğün bir bilgeliği ya da tatlı bir söze özlemini anlatıyor olabilir.
  question: Bugün kimin hakkında tatlı bir söz söyleyebilirsin?

- id: badem
  name: badem
  words: [çağla, badem ağacı]
  weight: 1
  tone: bright
  themes: [beginning, abundance]
  essence: erken açan umut
  tradition: Badem, kış bitmeden çiçek açan ilk ağaçtır; şekeri de nikâhta ağız tadı için dağıtılır.
  inner: Herkesten önce heveslenen, güvenmeye hazır bir yanın var. Ara sıra üşüse de baharı ilk o duyar.
  question: Erken diye beklettiğin hangi hevesin var?

- id: biber
  name: biber
  words: [acı biber, pul biber, isot]
  weight: 1
  tone: neutral
  themes: [conflict, voice]
  essence: dili yakan canlılık
  tradition: Kötü söz söyleyen çocuğa "ağzına biber sürerim" denir; Urfa'da ise acısız sofra eksik sayılır.
  inner: Dilinin ucunda keskin bir söz ya da günlerinde biraz heyecan isteği olabilir. Mesele, ölçüsünü bulmakta.
  question: Hangi sözünü yakmadan söyleyebilirsin?

- id: cay
  name: çay
  words: [demli çay]
  weight: 2
  tone: bright
  themes: [belonging, peace]
  essence: sohbet ve demlenen zaman
  tradition: Gelene önce çay konur; bardakta yüzen çöp de misafire yorulur.
  inner: Bir yere yetişmeden oturup konuşmayı özlemiş olabilirsin. Bazı düşünceler de çay gibi, demini alınca içilir.
  question: Kiminle uzun bir çay içmek sana iyi gelirdi?
  scenes:
    - when: [dökülmek, dökmek, soğumak, soğuk]
      reading: İçilemeyen çay, hep yarıda kalan molalarını hatırlatıyor. Bir bardaklık vakti kendine çok görme.
      themes: [burden]
      tone: neutral
    - when: [demlemek, ikram, koymak, doldurmak]
      reading: Çay hazırlamak, birine "biraz daha kal" demenin yoludur. Yakınlık kurmak istiyor olabilirsin.
      themes: [care]

- id: cilek
  name: çilek
  weight: 2
  tone: bright
  themes: [love, joy]
  essence: narin ve kısa mevsimli haz
  tradition: Tabirlerde tatlı, kırmızı yemiş gönül hoşluğudur; eski İstanbul'da çilek kokusu yazın geldiğini bildirirdi.
  inner: Bekletmeye gelmeyen küçük bir sevincin olabilir. Çilek saklanmaz, vaktinde tadılır.
  question: Hangi keyfi yarına bırakmasan iyi olur?

- id: kabak
  name: kabak
  words: [bal kabağı, balkabağı]
  weight: 1
  tone: neutral
  themes: [burden, change]
  essence: sıradanın içindeki dönüşme payı
  tradition: Uzayan iş kabak tadı verir; aynı kabak, şekerle ağır ağır pişince kışın baş tatlısı olur.
  inner: Tekrarından sıkıldığın bir durum olabilir. Malzeme aynı kalsa da ele alış biçimin tadını değiştirir.
  question: Hayatında ne kabak tadı vermeye başladı?

- id: kahve
  name: kahve
  words: [türk kahvesi, telve]
  weight: 2
  tone: bright
  themes: [belonging, trust]
  essence: hatır ve baş başa sohbet
  tradition: Bir fincan kahvenin kırk yıl hatırı vardır; söz kesilirken de dert dökülürken de o pişer.
  inner: Gönlün kahveden çok, içini açabileceğin bir sohbet istiyor olabilir. Küçük bir fincan, büyük konulara bahane olur.
  question: Sende kimin kırk yıllık hatırı var?
  scenes:
    - when: [taşmak, dökülmek, dökmek]
      reading: Dökülen kahve, kusursuz ağırlama telaşını andırıyor. Hatırda kalan köpük değil, muhabbettir.
      themes: [exposure]
      tone: neutral
    - when: [pişirmek, yapmak, ikram]
      reading: Kahve pişirmek, birine vakit ayırmanın en ince yoludur. Özenin görülsün istiyor olabilirsin.
      themes: [care]

- id: kiraz
  name: kiraz
  words: [vişne]
  weight: 2
  tone: bright
  themes: [joy, love]
  essence: yaz başının çocuksu sevinci
  tradition: Çocuklar çift kirazı kulağına küpe yapar; türkülerde sevgilinin dudağı kirazdır.
  inner: Süslenmek, şımarmak, hayatın tadına bakmak isteyen bir yanın olabilir. Kiraz mevsimi kısadır, ciddiyet bekleyebilir.
  question: Bugün kendini nasıl küçücük şımartabilirsin?

- id: muz
  name: muz
  weight: 1
  tone: bright
  themes: [abundance, joy]
  essence: zahmetsiz gelen tat
  tradition: Tabirciler muzu cennet yemişlerinden sayar; bir zamanlar evlere seyrek giren, kıymetli bir ikramdı.
  inner: Her şeyin zor olması gerekmediğini hatırlatıyor muz. Kolayca açılan bir kapıyı değersiz sanıyor olabilirsin.
  question: Hangi işin kolay yolunu seçmekten çekiniyorsun?

- id: nohut
  name: nohut
  words: [leblebi]
  weight: 1
  tone: neutral
  themes: [peace, voice]
  essence: ateşte olgunlaşma
  tradition: Mesnevi'de tencereden sıçrayan nohuda, kaynamanın eziyet değil tatlanmak için olduğu anlatılır.
  inner: Seni zorlayan bir süreç aynı zamanda yumuşatıyor olabilir. Yine de ateşi kısmayı istemek hakkın.
  question: Son dönem seni hangi konuda pişirdi?

- id: patates
  name: patates
  words: [patates kızartması, kumpir]
  weight: 1
  tone: neutral
  themes: [abundance, secret]
  essence: toprak altındaki sade nimet
  tradition: Patates dar günün dostu bilinir; köyde közde, şehirde tavada her sofraya uyar.
  inner: Gösterişsiz olduğu için saymadığın bir becerin olabilir. En çok işe yarayanlar, çoğu zaman göz önünde büyümez.
  question: Sıradan sandığın hangi yanına herkes güveniyor?

- id: patlican
  name: patlıcan
  words: [karnıyarık, imambayıldı]
  weight: 1
  tone: neutral
  themes: [change, trial]
  essence: acısı alınınca tatlanan şey
  tradition: Mutfağımız patlıcandan onlarca yemek çıkarır; ama önce tuzlu suda acısı alınır.
  inner: Bir konuyu ele almadan önce biraz bekletmen gerekebilir. Acısı çıkınca aynı şey bambaşka bir tat verir.
  question: Hangi konuşmayı öfken geçince yapmak istersin?

- id: peynir
  name: peynir
  words: [kaşar, çökelek]
  weight: 1
  tone: bright
  themes: [abundance, peace]
  essence: bekleyerek kıvam bulan nimet
  tradition: "\"Lafla peynir gemisi yürümez\" denir; tabirlerde taze peynir, zahmetsiz rızka yorulur."
  inner: Sözde kalan bir niyeti elle tutulur hâle getirmek istiyor olabilirsin. Biraz maya, biraz da zaman gerekir.
  question: Hangi niyetin artık laftan çıkmak istiyor?

- id: sarimsak
  name: sarımsak
  words: [sarmısak]
  weight: 1
  tone: neutral
  themes: [protection, exposure]
  essence: keskin ama koruyan şey
  tradition: Sarımsak nazara karşı kapıya asılır; gelin etmişler de kırk gün kokusu çıkmamış derler.
  inner: Herkesin hoşuna gitmeyen ama seni koruyan bir huyun olabilir. Onu büsbütün saklaman gerekmez.
  question: Beğenilmek için hangi keskin yanını törpülüyorsun?

- id: sogan
  name: soğan
  words: [kuru soğan]
  weight: 1
  tone: neutral
  themes: [secret, cleansing]
  essence: kat kat açılan duygu
  tradition: Soğan yoksul sofrasının katığıdır; tabirlerde kokusu yüzünden, saklı şeyin ortaya çıkmasına yorulur.
  inner: Bir konunun altından başka bir konu çıkıyor olabilir. Soyarken gözünün yaşarması, öze yaklaştığını gösterir.
  question: Ağlamak için bahane aradığın bir şey var mı?

- id: sarap
  name: şarap
  words: [şampanya]
  weight: 2
  tone: neutral
  themes: [love, freedom]
  essence: kendinden geçme isteği
  tradition: Tabir kitapları şaraba temkinle bakar; tasavvuf şiirinde ise o, ilahi aşkın mecazıdır.
  inner: Hep ölçülü olmaktan yorulmuş, bir duyguya bütünüyle kapılmayı özlemiş olabilirsin. Coşkunun pek çok yolu var.
  question: Sana kendini unutturan uğraş hangisi?

- id: seker
  name: şeker
  words: [akide, şekerleme, bonbon, lolipop, şekerlik]
  weight: 1
  tone: bright
  themes: [joy, love]
  essence: gönül alan küçük tatlılık
  tradition: Bayramda kapıyı çalan çocuğa şeker verilir; tabirlerde şeker, tatlı söze yorulur.
  inner: Küçük bir ödüle ya da bir çift güzel söze ihtiyacın olabilir. İçindeki çocuk az şeyle sevinir.
  question: Bugün kendini neyle sevindirebilirsin?

- id: tuz
  name: tuz
  weight: 1
  tone: neutral
  themes: [trust, peace]
  essence: ölçü ve sofra hakkı
  tradition: Birlikte yemek yiyenler arasında tuz ekmek hakkı doğar; nazara karşı da tuz çevrilir.
  inner: Azı fark edilmeyen, yokluğu hemen anlaşılan bir şeyi düşünüyor olabilirsin. Senin katkın da böyle olabilir.
  question: Hayatının tadı tuzu ne?

- id: armut
  name: armut
  weight: 1
  tone: bright
  themes: [abundance, search]
  essence: olgunlaşmasını bekleyen fırsat
  tradition: Hazıra konana "armut piş, ağzıma düş" denir; her şeye kusur bulan da sapını bahane eder.
  inner: Kusursuz seçeneği beklerken yeterince iyi olanı kaçırıyor olabilirsin. Sapı var diye armuttan vazgeçilmez.
  question: Hangi konuda yeterince iyi olan sana yeter?

- id: ayva
  name: ayva
  weight: 1
  tone: neutral
  themes: [longing, trial]
  essence: sararıp bekleyen sabır
  tradition: Türkülerde ayva sarısı hasretin rengidir; ayvanın bol olduğu yıl kışın sert geçtiği söylenir.
  inner: İlk lokmada boğazına duran bir durum olabilir. Ayva da çiğken zordur, ağır ateşte rengi ve tadı değişir.
  question: Neyi yutmakta zorlanıyorsun?

- id: baklava
  name: baklava
  words: [kadayıf, künefe]
  weight: 2
  tone: bright
  themes: [joy, abundance]
  essence: kat kat emekle gelen kutlama
  tradition: Bayram baklavası komşularla birlikte açılır; söz ve nişan da bir tepsiyle tatlıya bağlanır.
  inner: İnce ince emek verdiğin bir şeyin kutlanmasını istiyor olabilirsin. Yiyen katları saymaz, ama sen biliyorsun.
  question: Kutlamadan geçtiğin hangi başarın var?

- id: bira
  name: bira
  weight: 1
  tone: neutral
  themes: [freedom, belonging]
  essence: gevşeme ve teklifsizlik
  tradition: Tabirciler sarhoşluk veren içkiyi gaflete yorar; halk ağzında biraya arpa suyu denir.
  inner: Resmiyeti bırakıp kendin gibi konuşabileceğin bir ortam arıyor olabilirsin. Asıl özlenen, o rahatlıktır.
  question: Nerede sözlerini tartmadan konuşabiliyorsun?

- id: raki
  name: rakı
  words: [içki, alkol, viski, votka]
  weight: 2
  tone: neutral
  themes: [longing, voice]
  essence: efkâr ve çözülen dil
  tradition: Tabir kitapları içkiyi aklın perdelenmesine yorar; çilingir sofrası ise dertleşmesiyle anılır.
  inner: Gündüz söyleyemediğin bir efkârın çıkış arıyor olabilir. Onu anlatmak için kadehe değil, iyi bir dinleyene ihtiyaç var.
  question: Dilin çözülse ilk neyi anlatırdın?

- id: cikolata
  name: çikolata
  words: [gofret]
  weight: 1
  tone: bright
  themes: [joy, love]
  essence: kendine verilen ödül
  tradition: Kız istemeye çiçekle çikolata götürülür; bayramda da misafire ilk o tutulur.
  inner: Biraz avunmak ya da şımartılmak istiyor olabilirsin. Keyfin ardından özür dilemen gerekmez.
  question: Hangi zevkini suçluluk duymadan yaşamak istersin?

- id: dondurma
  name: dondurma
  weight: 2
  tone: bright
  themes: [joy, longing]
  essence: erimeden tadılacak an
  tradition: Karpuz kabuğu denize düşmeden dondurma yedirmeyen büyükler, onu çocukluğun en beklenen tadı yapmıştır.
  inner: Bekletirsen eriyecek bir sevincin olabilir. Bazı güzellikler plan değil, yalnızca o an orada olmanı ister.
  question: Şu an elinde olan hangi güzelliği erteliyorsun?

- id: dut
  name: dut
  words: [karadut]
  weight: 1
  tone: bright
  themes: [abundance, longing]
  essence: silkeleyince dökülen cömertlik
  tradition: Dut, altına çarşaf gerilip hep birlikte silkelenir; birden susana "dut yemiş bülbül" denir.
  inner: Ellerin boyansa da aldırmadığın günleri özlemiş olabilirsin. Bazı nimetler ancak birlikte tutunca toplanır.
  question: Çarşafın öbür ucunu kim tutsun isterdin?

- id: erik
  name: erik
  words: [can eriği]
  weight: 1
  tone: bright
  themes: [beginning, joy]
  essence: mayhoş bir sabırsızlık
  tradition: Yunus "çıktım erik dalına, anda yedim üzümü" der; tuzlanan ilk can eriği de baharın tadıdır.
  inner: Olgunlaşmasını bekleyemediğin bir hevesin olabilir. Ham hâlinin de kendine göre bir tadı var.
  question: Seni tatlı tatlı sabırsızlandıran ne?

- id: fistik
  name: fıstık
  words: [antep fıstığı, yer fıstığı, kuruyemiş, çerez]
  weight: 1
  tone: bright
  themes: [joy, abundance]
  essence: aralanan kabuk ve küçük keyif
  tradition: Divan şiirinde fıstık gülümseyen ağızdır; ağacını dikenin de torununu düşündüğü söylenir.
  inner: Açılmaya zaten hazır bir konu olabilir; küçük bir dokunuş yeter. Sımsıkı kapalı olanlarla tırnağını yorma.
  question: Hangi kapı sana zaten aralık duruyor?

- id: hamur
  name: hamur
  words: [maya]
  weight: 2
  tone: neutral
  themes: [change, care]
  essence: yoğrulup dinlenerek kabaran iş
  tradition: İnsanın özüne mayası denir; hamur yoğrulunca üstü örtülür, kabarana kadar rahatsız edilmez.
  inner: Elinden geleni yaptığın bir iş şimdi dinlenmek istiyor olabilir. Örtüyü ikide bir kaldırmak kabarmayı hızlandırmaz.
  question: Neyi biraz kendi hâline bırakabilirsin?

- id: havuc
  name: havuç
  weight: 1
  tone: neutral
  themes: [search, abundance]
  essence: derinde büyüyen karşılık
  tradition: Havucun göze iyi geldiği her çocuğa söylenir; Beypazarı'nda lokumu bile yapılır.
  inner: Önünde sallanan bir ödül için yürüyor olabilirsin. Onu gerçekten isteyip istemediğini sormak iyi gelir.
  question: Peşinden gittiğin ödülü sen mi seçtin?

- id: kavun
  name: kavun
  weight: 1
  tone: bright
  themes: [trust, abundance]
  essence: kokusundan tanınan olgunluk
  tradition: İnsan için "kavun değil ki koklayasın" denir; iyisi tavana asılıp kışa saklanır.
  inner: Birini ya da bir işi dışından anlamaya çalışıyor olabilirsin. Sezgi ipucu verir, gerisini zaman gösterir.
  question: Karar vermeden önce neyi biraz daha tanımak istersin?

- id: kestane
  name: kestane
  weight: 1
  tone: bright
  themes: [belonging, protection]
  essence: dikenli kabuğun içindeki sıcaklık
  tradition: Soba üstünde kestane, kış gecelerinin eğlencesidir; patlamasın diye önce kabuğu çizilir.
  inner: İçindeki sıcaklığın dışarı çıkması için küçük bir aralık gerekebilir. Biraz açılmak, birden patlamaktan kolaydır.
  question: Kime kendinden küçük bir şey anlatabilirsin?

- id: lahana
  name: lahana
  weight: 1
  tone: neutral
  themes: [protection, secret]
  essence: kat kat sarınma
  tradition: Sözüyle işi tutmayana "bu ne perhiz, bu ne lahana turşusu" denir.
  inner: Kendini üst üste katlarla korumaya almış olabilirsin. En içteki yaprak hâlâ körpe duruyor.
  question: Hangi katı çıkarsan yine de üşümezsin?

- id: mercimek
  name: mercimek
  weight: 1
  tone: bright
  themes: [abundance, belonging]
  essence: azdan çoğalan doyum
  tradition: Bir avuç mercimek bütün evi doyurur; köftesi de komşu günlerinin vazgeçilmezidir.
  inner: Elindekinin yetmeyeceğinden çekiniyor olabilirsin. Küçük şeyler, özen görünce sandığından çok çoğalır.
  question: Az bir şeyle en son neyi başardın?

- id: pasta
  name: pasta
  words: [yaş pasta]
  weight: 2
  tone: bright
  themes: [joy, worth]
  essence: kutlanmak ve hatırlanmak
  tradition: Mumu üflerken dilek tutulur, kimseye söylenmez; ilk dilim de günün sahibine verilir.
  inner: Hatırlanmak, bir günlüğüne de olsa ortada olmak istiyor olabilirsin. Kendi dilimini sona bırakmak zorunda değilsin.
  question: Bugün küçük bir kutlama yapsan sebebi ne olurdu?

- id: pirasa
  name: pırasa
  words: [kereviz]
  weight: 1
  tone: neutral
  themes: [change, belonging]
  essence: zamanla sevilen şey
  tradition: Çocukken burun kıvrılan zeytinyağlılar, büyüyünce ev yemeği diye özlenir; pırasa bunların başında gelir.
  inner: Eskiden sevmediğin bir şeyin kıymetini anlamaya başlamış olabilirsin. Damak gibi gönül de değişir.
  question: Büyüdükçe neye hak verir oldun?

- id: salatalik
  name: salatalık
  words: [hıyar, acur]
  weight: 1
  tone: bright
  themes: [peace, cleansing]
  essence: yalın bir serinlik
  tradition: Yaz sıcağında soyulup tuzlanan salatalık sokağın en ucuz ferahlığıdır; tabirlerde tazesi hayra yorulur.
  inner: Kızışmış bir konuda serin kalmak istiyor olabilirsin. Çözüm sandığından daha sade bir yerde durabilir.
  question: Hangi konuyu daha serinkanlı ele alabilirsin?

- id: seftali
  name: şeftali
  words: [nektarin]
  weight: 1
  tone: bright
  themes: [love, joy]
  essence: çabuk berelenen tatlılık
  tradition: Halk şiirinde şeftali, yârden istenen busenin örtülü adıdır.
  inner: Yumuşak ve kolay iz tutan bir yanın var. İçindeki çekirdek ise sandığından çok daha sağlam.
  question: Sana nazik davranılmasını en çok nerede istiyorsun?

- id: tatli
  name: tatlı
  words: [sütlaç, muhallebi, revani, güllaç]
  weight: 1
  tone: bright
  themes: [joy, peace]
  essence: gönül hoşluğu ve barışma
  tradition: "\"Tatlı yiyelim, tatlı konuşalım\" denir; küslük de hayırlı iş de tatlıya bağlanır."
  inner: Yorucu bir dönemin sonuna güzel bir nokta koymak istiyor olabilirsin. Ağız tadı da bir ihtiyaçtır.
  question: Hangi meseleyi tatlıya bağlamak istersin?

- id: yemek
  name: yemek
  words: [yiyecek]
  weight: 1
  tone: bright
  themes: [abundance, care]
  essence: beslenme ve paylaşma ihtiyacı
  tradition: Pişenden kokusu giden komşuya da verilir; gelen tabak boş geri gönderilmez.
  inner: Yalnız karnının değil, gönlünün de doymak istediği bir dönemde olabilirsin. Neyin eksik olduğunu iştahın söyler.
  question: Şu sıralar en çok neye açsın?
  scenes:
    - when: [yanmak, bozuk, bozulmak, dökülmek, tuzlu]
      reading: Tutmayan yemek, emeğinin beğenilmemesinden çekindiğini düşündürüyor. Bir tencere, elinin lezzetini ölçmez.
      themes: [trial]
      tone: dark
    - when: [dağıtmak, ikram, paylaşmak]
      reading: Yemek paylaşmak, sevgini en bildiğin dille söylemektir. Kendi tabağını da doldurmayı unutma.
      themes: [care]

- id: asure
  name: aşure
  weight: 2
  tone: bright
  themes: [belonging, abundance]
  essence: farklı olanların bir kazanda buluşması
  tradition: Aşurenin, Nuh'un gemisinde kalan son erzakla piştiği anlatılır; kâse kâse komşuya dağıtılır.
  inner: Birbirine uymaz görünen parçalarından güzel bir bütün çıkabilir. Elde kalanlar, sandığından daha çok şey eder.
  question: Elinde kalanlarla ne kurabilirsin?

- id: helva
  name: helva
  words: [irmik helvası, un helvası]
  weight: 2
  tone: neutral
  themes: [longing, belonging]
  essence: anmak ve acıyı paylaşmak
  tradition: Helva doğumda da kandilde de gidenlerin ardından da kavrulur; kaşığı herkes sırayla çevirir.
  inner: Bir hatırayı tatlılıkla anmak istiyor olabilirsin. Bazı duygular, tek başına değil elden ele karıştırılınca kıvam bulur.
  question: Hangi anıyı biriyle paylaşmak içini ısıtır?

- id: corba
  name: çorba
  words: [tarhana, mercimek çorbası]
  weight: 1
  tone: bright
  themes: [care, belonging]
  essence: içi ısıtan sade bakım
  tradition: Yorgun düşene bir tas çorba götürülür; emeği geçen de "çorbada tuzum var" der.
  inner: Büyük çözümlerden önce biraz ısınmaya ihtiyacın olabilir. İyi gelen şey çoğu zaman kaşık kaşık gelir.
  question: Sana bir tas çorba gibi gelen ilgi hangisi?

- id: pilav
  name: pilav
  words: [bulgur, bulgur pilavı]
  weight: 1
  tone: bright
  themes: [abundance, belonging]
  essence: ortak sofra ve kararlılık
  tradition: Düğünde de mevlitte de kazanla pilav pişer; sözünün eri "pilavdan dönenin kaşığı kırılsın" der.
  inner: Basit görünen ama ölçü isteyen bir işin olabilir. Pilav gibi, onun da son adımı kapağı açmadan dinlendirmektir.
  question: Hangi kararının arkasında durmak istiyorsun?

- id: borek
  name: börek
  words: [poğaça, gözleme, çörek, katmer, krep, su böreği, kol böreği, gül böreği, sigara böreği]
  weight: 1
  tone: bright
  themes: [care, belonging]
  essence: elde açılan sevgi
  tradition: Yola çıkana börek sarılır, misafire börek açılır; yufkanın inceliği ustalığın ölçüsüdür.
  inner: Sözle değil emekle gösterilen bir sevgiyi hatırlıyor olabilirsin. Sen de çoğu zaman böyle seviyorsun belki.
  question: Kimin elinden çıkan tadı özlüyorsun?

- id: simit
  name: simit
  words: [susamlı simit]
  weight: 1
  tone: bright
  themes: [joy, belonging]
  essence: yol üstünde küçük mutluluk
  tradition: Simitle çay, en dar günün bile ziyafetidir; yarısı çoğu kez yanındakine uzatılır.
  inner: Mutlu olmak için çok şey gerekmediğini bildiğin günleri anıyor olabilirsin. O yalınlık hâlâ elinin altında.
  question: En az şeyle en mutlu olduğun gün hangisiydi?

- id: pide
  name: pide
  words: [lahmacun, ramazan pidesi]
  weight: 1
  tone: bright
  themes: [belonging, abundance]
  essence: birlikte beklenen sıcak lokma
  tradition: Ramazanda pide kuyruğu mahalleyi buluşturur; eve varmadan ucundan koparmak da âdetten sayılır.
  inner: Aynı şeyi başkalarıyla birlikte beklemenin sıcaklığını arıyor olabilirsin. Paylaşılan bekleyiş daha kısa gelir.
  question: Hangi sofraya yetişmek seni sevindirirdi?

- id: limon
  name: limon
  words: [limonata]
  weight: 1
  tone: neutral
  themes: [cleansing, conflict]
  essence: uyandıran ekşilik
  tradition: Misafir limon kolonyasıyla karşılanır; keyif kaçırana ise muhabbete limon sıktı denir.
  inner: Yüzünü ekşiten bir gerçek, aynı zamanda zihnini açıyor olabilir. Birkaç damlası tat verir, hepsini içmen gerekmez.
  question: Hangi tatsız gerçek seni kendine getirdi?

- id: mandalina
  name: mandalina
  words: [mandalin]
  weight: 1
  tone: bright
  themes: [longing, joy]
  essence: saklanamayan küçük sevinç
  tradition: Yerli Malı Haftası'nın baş yemişi mandalina, soyulduğu anda bütün sınıfa kendini duyurur.
  inner: Küçük bir şey seni çocukluğuna götürmüş olabilir. O günlerden kalan sevinç, paylaşması en kolay olandır.
  question: Hangi koku seni yıllar öncesine götürüyor?

- id: kayisi
  name: kayısı
  words: [zerdali]
  weight: 1
  tone: bright
  themes: [abundance, peace]
  essence: güneşte saklanan tat
  tradition: Daha iyisi olmayan şey için "bundan iyisi Şam'da kayısı" denir; Malatya'da yazın kış için kurutulur.
  inner: İyi bir anın içinde olup daha iyisini arıyor olabilirsin. Bugünün tadını fark etmek, onu kışa saklamaktır.
  question: Bu günlerden neyi hatırlamak istersin?

- id: bogurtlen
  name: böğürtlen
  words: [ahududu, yaban mersini, frambuaz]
  weight: 1
  tone: bright
  themes: [search, joy]
  essence: çiziklere değen tat
  tradition: Böğürtlen kimsenin malı değildir; yol kenarında yetişir, kolunu çizdirmeyi göze alanındır.
  inner: Biraz zahmet isteyen, plansız bir sevincin peşinde olabilirsin. En olgunları çoğu zaman biraz içeridedir.
  question: Hangi güzellik birkaç çiziğe değer?

- id: misir
  name: mısır
  words: [mısır koçanı, patlamış mısır]
  weight: 1
  tone: bright
  themes: [abundance, joy]
  essence: sıra sıra dizilen bereket
  tradition: Karadeniz'de mısır ekmektir; koçanları imeceyle, türkü ve mani eşliğinde soyulur.
  inner: Tekdüze bir iş, iyi bir eşlikle şenliğe dönebilir. Yalnız yaptığın bir şeyi paylaşmak istiyor olabilirsin.
  question: Hangi sıkıcı iş birlikte yapılınca güzelleşir?

- id: mantar
  name: mantar
  weight: 1
  tone: neutral
  themes: [trust, secret]
  essence: bir gecede beliren belirsiz şey
  tradition: Birden çoğalan şeye "mantar gibi bitti" denir; köylü tanımadığı mantarı sepetine koymaz.
  inner: Ansızın ortaya çıkan bir duygunun kökü çoktandır oradaydı belki. Onu benimsemeden önce tanımak iyi olur.
  question: Yeni beliren hangi şeye güvenip güvenmeyeceğini tartıyorsun?

- id: yogurt
  name: yoğurt
  words: [cacık]
  weight: 1
  tone: bright
  themes: [peace, trust]
  essence: tutan maya ve temkin
  tradition: Sütten ağzı yanan yoğurdu üfleyerek yer; Hoca ise göle maya çalıp "ya tutarsa" der.
  inner: Eski bir deneyim seni temkinli yapmış olabilir. Yine de içinde "ya tutarsa" diyen bir ses duruyor.
  question: Ya tutarsa diye neyi denemek istersin?

- id: tereyagi
  name: tereyağı
  words: [tereyağ]
  weight: 1
  tone: bright
  themes: [abundance, peace]
  essence: çalkantıdan çıkan öz
  tradition: Yayık uzun uzun çalkalanmadan yağ vermez; kolay biten işe "tereyağından kıl çeker gibi" denir.
  inner: Seni çalkalayan bir dönem, özünü ortaya çıkarmış olabilir. Şimdi işlerin biraz yumuşak akmasını istiyorsun.
  question: Bunca çalkantıdan elinde ne kaldı?

- id: zeytinyagi
  name: zeytinyağı
  words: [yağ, zeytin yağı]
  weight: 1
  tone: bright
  themes: [abundance, cleansing]
  essence: yumuşatan ve aydınlatan öz
  tradition: Zeytinyağı hem sofraya hem kandile konurdu; hep haklı çıkana da "zeytinyağı gibi üste çıktı" denir.
  inner: Gıcırdayan bir ilişki ya da iş, biraz yumuşaklık istiyor olabilir. Haklı çıkmaktan daha çok işe yarar bazen.
  question: Nerede bir damla anlayış sürtünmeyi azaltır?

- id: un
  name: un
  weight: 1
  tone: neutral
  themes: [abundance, change]
  essence: öğütülmüş, hazır bekleyen emek
  tradition: İşini tamamlayan "unumu eledim, eleğimi astım" der; bahane arayan da ipe un serer.
  inner: Gereken her şey elinde olduğu hâlde başlamıyor olabilirsin. Un, yağ, şeker hazırsa sıra helvadadır.
  question: Başlamak için gerçekten eksik olan bir şey var mı?

- id: tursu
  name: turşu
  weight: 1
  tone: neutral
  themes: [longing, peace]
  essence: bekletilen şeyin keskinleşmesi
  tradition: Güzün kurulan turşu kışın açılır; kullanmadığı şeyi saklayana da turşusunu kuruyor denir.
  inner: Uzun süredir kapalı tuttuğun bir söz ya da heves olabilir. Bekledikçe keskinleşir; kapağı açmanın bir vakti vardır.
  question: Neyin turşusunu kuruyorsun?

- id: sirke
  name: sirke
  weight: 1
  tone: dark
  themes: [conflict, cleansing]
  essence: kabına zarar veren keskinlik
  tradition: "\"Keskin sirke küpüne zarar\" denir; aynı sirke, evi arıtmak için suya da katılır."
  inner: İçinde tuttuğun öfke en çok seni yoruyor olabilir. Sulandırılıp yerinde kullanılınca o da bir şeyleri temizler.
  question: Kızgınlığın sana neyi değiştirmeni söylüyor?

- id: recel
  name: reçel
  words: [marmelat, komposto, hoşaf]
  weight: 1
  tone: bright
  themes: [longing, care]
  essence: saklanan güzel mevsim
  tradition: Her meyvenin vaktinde reçeli kaynatılır; gurbete gidenin çantasına bir kavanoz mutlaka konur.
  inner: Güzel bir zamanı bozulmadan saklamak istiyor olabilirsin. Hatıralar da ara sıra açılıp tadılmak içindir.
  question: Hangi gününü kavanoza koyup saklardın?

- id: pekmez
  name: pekmez
  words: [tahin, pestil]
  weight: 1
  tone: bright
  themes: [protection, abundance]
  essence: kaynaya kaynaya koyulaşan güç
  tradition: Bağ bozumunda kazanlar sabaha kadar kaynar; kışın çocuklara kuvvet niyetine bir kaşık pekmez verilir.
  inner: Yaşadıkların azalıp özleşmiş, sana dayanma gücü olmuş olabilir. Zor günde bir kaşığı yeter.
  question: Sana güç veren en kısa cümle hangisi?

- id: lokum
  name: lokum
  weight: 1
  tone: bright
  themes: [joy, voice]
  essence: yumuşacık ikram ve tatlı söz
  tradition: Kahvenin yanına lokum konur, mevlitte külahla dağıtılır; yoldan gelen de onu hediye getirir.
  inner: Acı bir şeyin yanına küçük bir tatlılık koymak istiyor olabilirsin. Zor sözler de böyle daha kolay dinlenir.
  question: Hangi sözünü biraz tatlandırarak söyleyebilirsin?

- id: lokma
  name: lokma
  words: [lokma tatlısı, pişi]
  weight: 1
  tone: bright
  themes: [faith, care]
  essence: pay edilen hayır
  tradition: Ege'de hayır için sokakta lokma döktürülür; yoldan geçen herkes, kim olduğu sorulmadan payını alır.
  inner: Şükrünü ya da özlemini bir iyiliğe çevirmek istiyor olabilirsin. Küçük bir pay da yerine ulaşır.
  question: Bugün tanımadığın birine nasıl bir iyilik yapabilirsin?

- id: serbet
  name: şerbet
  words: [meyve suyu, üzüm suyu]
  weight: 1
  tone: bright
  themes: [joy, belonging]
  essence: sevinci duyuran serinlik
  tradition: Söz kesilince şerbet içilir; derdini saklayan ise kan kusup "kızılcık şerbeti içtim" der.
  inner: Bir sevinci paylaşmak ya da bir sıkıntıyı tatlı göstermek arasında olabilirsin. İkisini de olduğu gibi söyleyebilirsin.
  question: İyiyim derken gerçekten iyi misin?

- id: kek
  name: kek
  words: [kurabiye, bisküvi]
  weight: 1
  tone: bright
  themes: [care, joy]
  essence: evi saran sıcak koku
  tradition: Misafir haberi gelince fırına kek sürülür; tarifler, veren komşunun adıyla deftere yazılır.
  inner: Elindeki basit şeylerle bir sıcaklık yaratmak istiyor olabilirsin. Kabarması için fırını erken açmamak yeter.
  question: Evini ev gibi hissettiren küçük şey ne?

- id: kofte
  name: köfte
  words: [çiğ köfte, içli köfte]
  weight: 1
  tone: bright
  themes: [belonging, care]
  essence: yoğrularak tutan birlik
  tradition: Herkes en iyi köfteyi kendi evinde yediğini söyler; emeksiz karşılık olmaz diye "ne kadar ekmek, o kadar köfte" denir.
  inner: Verdiğinle aldığının denk olmasını istiyor olabilirsin. Dağınık parçaları bir arada tutan da senin elin.
  question: Emeğinin karşılığını nerede tam alıyorsun?

- id: kebap
  name: kebap
  words: [döner kebap, şiş kebap, dürüm, adana kebap, kokoreç]
  weight: 1
  tone: bright
  themes: [abundance, joy]
  essence: iştah ve cömert sofra
  tradition: Kimseyi kırmadan iş görmeye "ne şiş yansın ne kebap" denir; âşığın ciğeri de türküde kebap olur.
  inner: Herkesi hoş tutarken kendi iştahını unutmuş olabilirsin. Doya doya istemek de hayata dahil.
  question: Kimseyi gözetmesen sen ne seçerdin?

- id: sarma
  name: sarma
  words: [dolma, yaprak sarması]
  weight: 1
  tone: bright
  themes: [care, belonging]
  essence: sabırla sarılan emek
  tradition: Sarma, sohbet eşliğinde saatlerce sarılır, sofrada dakikada biter; kalem gibi incesi övülür.
  inner: Uzun sürüp çabuk tüketilen emeklerin olabilir. Birinin o saatleri fark etmesini istemen çok doğal.
  question: Hangi emeğin için "eline sağlık" duymak istersin?

- id: manti
  name: mantı
  weight: 1
  tone: bright
  themes: [belonging, care]
  essence: küçük küçük kapatılan özen
  tradition: Kayseri'de bir kaşığa kırk mantı sığdırmak hüner sayılır; bükmesi için bütün ev toplanır.
  inner: Ayrıntılara çok özendiğin bir iş olabilir. Her parça aynı boyda olmasa da tadı değişmez.
  question: Nerede kusursuzluktan biraz vazgeçebilirsin?

- id: makarna
  name: makarna
  words: [erişte, spagetti]
  weight: 1
  tone: neutral
  themes: [peace, belonging]
  essence: kolayına kaçmanın rahatlığı
  tradition: Köyde erişte güzün imeceyle kesilir; şehirde makarna, öğrenci evinin ilk öğrenilen yemeğidir.
  inner: Her gün elinden gelenin en iyisini yapmak zorunda değilsin. Bazı akşamlar basit olan tam yerindedir.
  question: Bugün neyi kolay tarafından halledebilirsin?

- id: pizza
  name: pizza
  words: [hamburger, tost, sandviç]
  weight: 1
  tone: neutral
  themes: [joy, burden]
  essence: aceleye sıkışan keyif
  tradition: Eski tabirlerde geçmez; ekmek arası lokma bizde hep yolcunun, öğrencinin ve acelesi olanın azığıdır.
  inner: İhtiyaçlarını iki iş arasında geçiştiriyor ya da kuralsız bir kaçamak istiyor olabilirsin. İkisi de mola çağrısıdır.
  question: En son ne zaman acele etmeden bir şey yedin?

- id: sucuk
  name: sucuk
  words: [pastırma, sosis, salam]
  weight: 1
  tone: bright
  themes: [belonging, abundance]
  essence: kendini belli eden keyif
  tradition: Pastırma güzün son sıcaklarında kurutulur, o günlere adını verir; sucuk ise pazar sabahının kokusudur.
  inner: Saklaması zor, iştahlı bir isteğin olabilir. Hayatı biraz daha baharatlı sevmende bir sakınca yok.
  question: Hafta sonuna sakladığın hangi keyfi öne alabilirsin?

- id: kahvalti
  name: kahvaltı
  words: [kahvaltılık]
  weight: 1
  tone: bright
  themes: [beginning, belonging]
  essence: güne birlikte başlamak
  tradition: Adı kahveden önce yenenden gelir; Cemal Süreya onun mutlulukla bir ilgisi olduğunu söyler.
  inner: Koşturma başlamadan önce kendine ait bir vakit istiyor olabilirsin. İlk saat, günün geri kalanına rengini verir.
  question: Sabahlarına hangi küçük güzelliği ekleyebilirsin?

- id: salata
  name: salata
  words: [marul, roka]
  weight: 1
  tone: bright
  themes: [cleansing, peace]
  essence: hafiflik ve tazelenme
  tradition: Salata sofranın ortasına konur, herkes aynı tabağa uzanır; tabirlerde taze yeşillik ferahlıktır.
  inner: Ağır gelen şeylerden sonra sadeleşmek istiyor olabilirsin. Her parça kendi tadını koruyarak da bir arada durabilir.
  question: Gününden neyi çıkarsan hafiflerdin?

- id: sebze
  name: sebze
  words: [zerzevat, brokoli, karnabahar]
  weight: 1
  tone: bright
  themes: [care, abundance]
  essence: gündelik, gösterişsiz bakım
  tradition: Eskiler her sebzeyi mevsiminde yemeyi öğütler, turfandasını tadarken dilek tutardı.
  inner: Heyecan vermese de sana iyi geldiğini bildiğin şeyler var. Rüya, o sade alışkanlıkları hatırlatıyor olabilir.
  question: İyi geldiğini bildiğin hâlde ihmal ettiğin ne?

- id: ispanak
  name: ıspanak
  words: [semizotu]
  weight: 1
  tone: neutral
  themes: [burden, protection]
  essence: çok görünüp aza inen iş
  tradition: Ispanak kumu gitsin diye su su yıkanır; koca bir demeti tencerede bir avuç kalır.
  inner: Gözünde büyüyen bir yığın, işe girişince küçülebilir. En zahmetli kısmı çoğu zaman hazırlığıdır.
  question: Hangi iş başlayınca sandığından kısa sürer?

- id: maydanoz
  name: maydanoz
  words: [dereotu]
  weight: 1
  tone: neutral
  themes: [conflict, belonging]
  essence: her işe karışan ilgi
  tradition: Her söze girene "her şeye maydanoz olma" denir; yine de onsuz sofra eksik kalır.
  inner: İşine fazla karışıldığını ya da senin her yere yetişmeye çalıştığını hissediyor olabilirsin. İlginin de bir tutamı yeter.
  question: Hangi konu aslında senin meselen değil?

- id: bakla
  name: bakla
  words: [bezelye]
  weight: 1
  tone: neutral
  themes: [voice, secret]
  essence: dil altında bekleyen söz
  tradition: Sır tutamayanın ağzında bakla ıslanmaz; sözü geveleyene de "çıkar ağzındaki baklayı" denir.
  inner: Söylemekle susmak arasında beklettiğin bir şey olabilir. Önce kendine söylemek, gerisini kolaylaştırır.
  question: Dilinin altındaki bakla ne?

- id: enginar
  name: enginar
  words: [bamya]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: zahmetle ulaşılan yumuşak öz
  tradition: Baharda pazarcı enginarı yaprak yaprak soyar; koca baştan geriye avuç kadar bir çanak kalır.
  inner: Asıl meseleye varmak için epey şeyi ayıklaman gerekebilir. Geriye az kalması, emeğin boşa gittiğini göstermez.
  question: Fazlalıkları ayıklayınca senin için geriye ne kalıyor?

- id: turp
  name: turp
  words: [pancar, şalgam]
  weight: 1
  tone: neutral
  themes: [secret, protection]
  essence: toprak altındaki dinçlik
  tradition: Dinç olana "turp gibi" denir; asıl meselenin arkada olduğunu bilen de "turpun büyüğü heybede" der.
  inner: Dışarıdan birkaç yaprağı görünen bir gücün olabilir. Ne kadar köklü olduğunu, zorlanınca anlarsın.
  question: Henüz göstermediğin hangi gücün var?

- id: baharat
  name: baharat
  words: [tarçın, karabiber, kimyon, safran]
  weight: 1
  tone: bright
  themes: [joy, search]
  essence: hayata katılan çeşni
  tradition: Baharat kervanlarla gelir, dirhemle satılırdı; Manisa'da kırk bir çeşidi mesir macunu olup halka saçılır.
  inner: Günlerin doyuruyor ama tat vermiyor olabilir. Her şeyi değiştirmek gerekmez; bir tutam yenilik yeter.
  question: Bu haftaya hangi küçük değişikliği katabilirsin?

- id: cekirdek
  name: çekirdek
  words: [ay çekirdeği, ayçekirdeği, kabak çekirdeği]
  weight: 1
  tone: neutral
  themes: [belonging, peace]
  essence: oyalanma ve kapı önü sohbeti
  tradition: Yaz akşamı kapı önünde çekirdek çitlenir; mahallenin bütün haberi o sırada el değiştirir.
  inner: Amaçsızca oturup vakit geçirmeyi özlemiş olabilirsin. Eller oyalanırken gönül de kendiliğinden açılır.
  question: Kiminle hiçbir şey yapmadan oturmak hoşuna gider?

- id: sakiz
  name: sakız
  words: [ciklet, çiklet]
  weight: 1
  tone: neutral
  themes: [voice, burden]
  essence: uzayıp giden, bitmeyen söz
  tradition: Dilden düşmeyen konuya "ağızlara sakız oldu" denir; uzayan iş de sakıza benzetilir.
  inner: Tadı çoktan kaçmış bir konuyu zihninde çiğneyip duruyor olabilirsin. Sonuca bağlamadan da bırakabilirsin.
  question: Hangi düşünceden alacağın tadı çoktan aldın?
  scenes:
    - when: [yapışmak, çıkmamak, çıkaramamak, çıkarmak]
      reading: Kurtulması zor sakız, söylemeye çalıştıkça ağzında büyüyen bir sözü andırıyor. Onu önce kısacık bir cümleyle yazmayı dene.
      themes: [voice, confinement]
      tone: dark

- id: gazoz
  name: gazoz
  words: [soda, maden suyu, kola]
  weight: 1
  tone: bright
  themes: [joy, longing]
  essence: kabarcıklı, çabuk geçen heyecan
  tradition: Yazlık sinemada leblebiyle içilen gazoz bir kuşağın hatırasıdır; mahalle maçı da gazozuna oynanır.
  inner: İçinde fıkırdayan bir heyecan olabilir. Çok çalkalandıysan kapağı yavaş açmak iyi gelir.
  question: Sırf eğlencesine ne yapmak istersin?

- id: salep
  name: salep
  words: [boza, sahlep]
  weight: 1
  tone: bright
  themes: [peace, longing]
  essence: soğukta avuç ısıtan teselli
  tradition: Kış gecesi sokaktan geçen bozacının sesi ve vapurda içilen tarçınlı salep eski şehrin tesellisidir.
  inner: Soğuk bir dönemde küçük, tanıdık bir sıcaklık arıyor olabilirsin. Bazı tatlar yalnız kışın güzeldir.
  question: Zor günlerinin kendine özgü güzelliği ne?

- id: ananas
  name: ananas
  words: [mango, kivi, avokado, hindistan cevizi]
  weight: 1
  tone: bright
  themes: [search, joy]
  essence: alışılmadık bir tat merakı
  tradition: Sıcak ülkelerin meyveleri eski tabirlerde pek geçmez; ama ilk kez tadılan yemişte dilek tutmak âdettir.
  inner: Bildiklerinin dışında bir şey denemek istiyor olabilirsin. Nasıl açılacağını bilmemen, sevmeyeceğin anlamına gelmez.
  question: Hiç denemediğin neyi merak ediyorsun?

- id: musmula
  name: muşmula
  words: [alıç, iğde, kızılcık]
  weight: 1
  tone: neutral
  themes: [longing, peace]
  essence: geç tatlanan yabani nimet
  tradition: Güz sonunda alıç ipe dizilip satılır; muşmula ise ancak bekleyip yumuşayınca yenir.
  inner: Herkesle aynı zamanda olgunlaşmadığını düşünüyor olabilirsin. Bazı yemişlerin vakti, ötekiler bitince gelir.
  question: Geç kaldım dediğin ne, belki tam vaktinde?

- id: pamuk-seker
  name: pamuk şeker
  words: [pamuk şekeri, elma şekeri, pişmaniye]
  weight: 1
  tone: bright
  themes: [joy, longing]
  essence: kocaman görünen hafif sevinç
  tradition: Bayram yerlerinin pamuk şekeri, bir kaşık şekerden bulut yapan ustasıyla çocukların gözünde sihirdir.
  inner: Doyurmasa da sevindiren şeylere ihtiyacın olabilir. Her güzelliğin kalıcı ya da faydalı olması gerekmez.
  question: Çocukken seni ne havalara uçururdu?

- id: susam
  name: susam
  words: [çörek otu, çörekotu, haşhaş]
  weight: 1
  tone: bright
  themes: [protection, secret]
  essence: küçücük tanede saklı güç
  tradition: Masalda kapıyı "açıl susam açıl" sözü açar; çörek otu da nazara karşı cepte taşınır.
  inner: Büyük bir düğüm, küçük ve doğru bir sözle çözülebilir. Aradığın anahtar önemsemediğin bir ayrıntıda olabilir.
  question: Hangi küçük söz sende kapıları açıyor?

- id: gul-suyu
  name: gül suyu
  words: [gülsuyu]
  weight: 1
  tone: bright
  themes: [faith, cleansing]
  essence: gönül ferahlatan incelik
  tradition: Mevlitte misafirin avucuna gül suyu dökülür; güllaç da kokusunu ondan alır.
  inner: Geçmiş bir güzelliğin özü sende kalmış olabilir. Gül solsa da kokusu başka bir biçimde sürer.
  question: Hangi güzel anının kokusu hâlâ üstünde?

- id: kilcik
  name: kılçık
  weight: 2
  tone: dark
  themes: [voice, conflict]
  essence: güzel şeyin içindeki küçük pürüz
  tradition: Gülü seven dikenine katlanır derler; balığın dikeni de kılçığıdır.
  inner: Yutamadığın ama dile de getiremediğin ufak bir şey olabilir.
  question: Boğazına takılan söz hangisi?

- id: ayran
  name: ayran
  weight: 1
  tone: bright
  themes: [peace, abundance]
  essence: harareti alan sade ikram
  tradition: Yoldan gelene önce ayran verilir; ak içecek tabirde temiz rızık sayılır.
  inner: Kızışmış bir konuyu sade bir şeyle serinletmek istiyor olabilirsin.
  question: İçini en kolay ne ferahlatıyor?
