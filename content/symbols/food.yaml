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
  inner: İncir çiçeğini içinde açar. Senin de dışarıdan görünmeyen, ancak yakından tanıyanın bildiği bir zenginliğin var.
  question: İncir çekirdeğini doldurmayan hangi dert tadını kaçırıyor?
  scenes:
    - when: [çürük, ham, ezilmek, kurtlu]
      reading: Tadı kaçmış incir, küçük bir aksilikle her şeyi berbat etme korkusunu andırıyor. Bir tanesi bütün çuval değildir.
      themes: [trial]
      tone: neutral
    - when: [toplamak, ağaç, koparmak]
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
  words: [omlet]
  weight: 2
  tone: bright
  themes: [beginning, care]
  essence: kabuğunda bekleyen ihtimal
  tradition: Bebeği ilk kez misafirliğe gelene yumurta vermek âdettir; tabirlerde yumurta saklı bir nasip sayılır.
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
  weight: 1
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
  words: [turunç]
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
