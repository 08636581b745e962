# Phrases whose words are not meant as symbols. They are written like a symbol's words, but nothing except a
# particle may stand between their parts, so give each noun the suffixes that it has in the idiom.
idioms: >-
  yüzünden, yüzümden, o yüzden, bu yüzden, şu yüzden, yüz üstü, yüz yüze, yüz vermek, yüz tutmak, yüz çevirmek, su yüzüne çıkmak,
  yüzü asılmak, gün yüzü, iç yüzü, iki yüzlü,

  göz atmak, göz göze, göz kulak olmak, göz gezdirmek, göz ucuyla, göz kararı, göz yummak, göz alıcı, göz kamaştırıcı,
  göz alabildiğine, göz gözü görmemek, göz açıp kapayıncaya, göz önü, gözümün önü, gözlerimin önü, gözüm önü, göze almak, göze çarpmak,
  gözüme çarpmak, gözüme ilişmek, gözüm takılmak, gözden kaybolmak, gözden kaçırmak, gözden geçirmek, gözümü açmak,
  gözlerimi açmak, gözümü kapatmak, gözlerimi kapatmak, gözümü ayırmamak, gözünü dikmek, gözlerini dikmek, gözümü alamamak,
  gözlerime inanamamak, gözüne kestirmek, gözü dönmek, kaşla göz arası,

  baş başa, baş etmek, başa çıkmak, başa dönmek, baştan sona, baştan aşağı, baştan beri, en baştan, en başta, ilk başta, en başı, başta, baştan,
  tek başına, yalnız başına, kendi başına, bir başına, başına gelmek, başından geçmek, baş ucu, yanı başı, başının ucu, aklı başına gelmek,
  baş göstermek, başımı kaldırmak, başımı çevirmek, başını sallamak, başını çevirmek, masa başı, köşe başı, hafta başı, ay başı, iş başı,
  kafaya takmak, kafasına takmak, kafayı yemek, kafası karışmak, kafamı kaldırmak, kafamı çevirmek, kafasını çevirmek, kafasını sallamak,
  kafa yormak, kafa dinlemek, kafadan atmak, kafamda,

  elde etmek, ele almak, ele geçirmek, ele vermek, el atmak, el koymak, elinden gelmek, elde değil, elimde değil, elimde olmadan, ikinci el,
  eli ayağı, elim ayağım, el alem, el yordamıyla, ayağa kalkmak, ayakta durmak, ayakta kalmak, ayakta, ayak uydurmak, ayak üstü, ayak ucu,
  kulak vermek, kulak asmak, kulak misafiri, kulak kabartmak, kulağına gelmek, kol kola, kol gezmek, diz boyu, dize gelmek,
  dile getirmek, dile gelmek, dil dökmek, dilimin ucu, burun buruna, burnunun dibi, burnunu sokmak, ağız birliği, ağzına kadar, ağzı açık kalmak,
  ağzından kaçırmak, yüreği ağzına gelmek, kalbi kırılmak, kalbini kırmak, kalbi çarpmak, kalbi küt küt, kalbi yerinden çıkmak, boyun eğmek,
  omuz silkmek, sırt üstü, sırt çevirmek, bel bağlamak, dişini sıkmak, kan ter, kanı donmak, kanı ısınmak, kan beynine sıçramak,
  tüyleri diken diken, diken diken, diken üstü, ödü kopmak, ödü patlamak, içi yanmak, canı yanmak, canını yakmak, içi parçalanmak, içine doğmak, içi erimek,
  nefes nefese, bir deri bir kemik, saçma sapan, saç baş,

  dalga geçmek, kafa bulmak, yol açmak, yol vermek, yolunda gitmek, yoluna girmek, bir yolunu bulmak, hava atmak, hava almak, havaya girmek,
  su gibi, buz gibi, taş gibi, dağ gibi, ay gibi, gül gibi, mis gibi, deli gibi, pamuk gibi, kar gibi, cam gibi, kuş gibi, çiçek gibi, ateş gibi, bal gibi,
  buz kesmek, ateş pahası, ateş püskürmek, etekleri tutuşmak, etekleri zil çalmak, küplere binmek, pire için yorgan, ipin ucu, ip ucu,
  çam devirmek, baltayı taşa vurmak, suya düşmek, kazık atmak, kazık yemek, ayvayı yemek, hapı yutmak, nalları dikmek, pabucu dama atılmak,
  keçileri kaçırmak, karnı zil çalmak, kurt gibi, tadını çıkarmak, tadı kaçmak, bardaktan boşanmak, bardağı taşıran, çorap söküğü, süt dökmüş kedi,
  dünyalar benim olmak, dünyalar kadar, dünya güzeli, dünyalar tatlısı, dünyanın en, dünya başına yıkılmak, kapı dışarı, ana baba günü, in cin,
  balık etli, kuş bakışı, kuş uçuşu, kar beyazı, kar etmek, kar amacı, kan kırmızısı, bal rengi, gül kurusu, altın sarısı, altın rengi, gece mavisi, kahve rengi,
  deniz mavisi, gök mavisi, buz mavisi, kül rengi, ten rengi, toprak rengi, kömür karası, çimen yeşili, su yeşili, limon sarısı, süt beyazı, fıstık yeşili,

  aklına düşmek, yola düşmek, payına düşmek, yorgun düşmek, bitkin düşmek, ters düşmek, şüpheye düşmek, telaşa düşmek, dehşete düşmek, derde düşmek,
  duruma düşmek, üstüne düşen, ayrı düşmek, küçük düşmek, uykusu kaçmak, keyfi kaçmak, huzuru kaçmak, aklını kaçırmak, aklını kaybetmek, kendini kaybetmek,
  bilincini kaybetmek, vakit kaybetmek, zaman kaybetmek, dengesini kaybetmek, kontrolünü kaybetmek, ortadan kaybolmak, korkudan ölmek, gülmekten ölmek, meraktan ölmek,
  açlıktan ölmek, utançtan ölmek, sıkıntıdan ölmek, yorgunluktan ölmek, vakit öldürmek, zaman öldürmek, mutluluktan uçmak, sevinçten uçmak, sevinçten havalara uçmak,
  aklından uçmak, gözyaşlarına boğulmak, hıçkırıklara boğulmak, uykuya dalmak, düşüncelere dalmak, içeri dalmak, telefona sarılmak, söz vermek, ter boşanmak,
  ışık tutmak, gölge düşürmek, ilaç gibi, masal gibi, film gibi, film şeridi, rüya gibi, kabus gibi, cennet gibi, allah allah, allah aşkına, allah korusun, allaha şükür,
  allah razı olsun, allah rızası, aman allahım, çok şükür, kusura bakmak, yeri gelmek, ana yol, ana kapı, ana cadde, sağa sola,
  taş kalpli, ay yüzlü, güle güle, eşi benzeri, koç burcu, boğa burcu, ikizler burcu, yengeç burcu, aslan burcu, başak burcu,
  terazi burcu, akrep burcu, oğlak burcu, kova burcu, balık burcu, şeker hastası, karnı burnunda, avuç avuç, bir avuç, cirit atmak,
  elden ele, kar payı, arı duru, koyun koyuna, el ne, yolu olmak, gülü gülü, gözüme kaçmak, gözüne kaçmak, boğazıma kaçmak, fazla kaçırmak, saç saça, oyuna girmek, park etmek, alev alev, kalbim ağzımda, kuş sütü, ses etmek, ses tonu, sesini kesmek, yüksek sesle, alçak sesle, dikkat etmek, önüme düşmek, önüne düşmek,
  hayal meyal, günlük güneşlik, boğazı düğümlenmek, içi yıkanmak, dizlerimin bağı, dizimin bağı, içine oturmak, laf sokmak, el etmek, elin evi, elin adamı, elin kızı, insan kaynakları,
  hava kararmak, kan ter içinde, kalp atmak, kurşun gibi, çarşaf gibi, kuş gibi hafif, baş döndürücü, içim yanmak, yüzüm yanmak, başından aşağı, can havliyle, top gibi,
  kafasına göre, gözüme batmak, bir kulağından, kulaktan kulağa, ağızdan ağıza, dilden dile, kapı kapı, yol yordam, kılı kırk, kıl payı, kıl olmak,
  ayak basmak, ayak diremek, ayağına gitmek, eli boş, eli kolu, el üstünde, baş köşe, başı boş, baş belası, başı derde girmek, yüz bulmak, yüzü gülmek, yüzüne vurmak,
  kır saçlı, kır sakallı, direksiyonu kırmak, dümeni kırmak,
  çil çil, kökünden, ilaç sıkmak, güneş almak, yanıp sönmek, ışıklar yanıp sönmek, şeker istemeye gelmek, borç istemeye gelmek, para istemeye gelmek,
  yardım istemeye gelmek, parmak ucunda, kafasını iki yana, avuç içi kadar, yolumu kesmek, yolunu kesmek, yolumuzu kesmek, boydan boya,
  sesim kısılana kadar, peşime takılmak, içi içini yemek, içim içimi yemek,
  deniz manzaralı, denize bakan, denize nazır, tövbe tövbe, tövbe estağfurullah, şaşkın şaşkın,

  eli varmak, eli kulağında, el pençe, eli sıkı, elini çabuk tutmak, ele güne, eli mahkum, elinde avucunda, elden ayaktan düşmek, elden geçirmek,
  gözü arkada kalmak, gözüne uyku girmek, gözüme uyku girmek, gözümde tütmek, gözü korkmak, gözümde büyümek, gözümde büyütmek, gözden düşmek, gözü tutmak,
  gözü kara, gözü ısırmak, gözümü kırpmak, gözü dalmak, dört gözle, fal taşı, gözü doymak, göz dikmek, gözden çıkarmak, göze batmak, gözü yolda, göz hakkı,
  yüzü tutmak, yüz göz olmak, yüzünü kara çıkarmak, yüzü suyu hürmetine, yüz karası, yüzüne gözüne bulaştırmak, yüzüme gözüme bulaştırmak, yüzü düşmek,
  ağzı kulaklarına varmak, ağzım kulaklarıma varmak, ağzını bıçak açmak, ağzını aramak, ağzımı aramak, ağzından baklayı çıkarmak, ağzımdan kaçmak, ağzımdan kaçırmak,
  ağzı sulanmak, ağzının payı, ağzının tadı, ağız tadı, dili varmak, dilimde tüy bitmek, küçük dilimi yutmak, küçük dilini yutmak, dile kolay, dillere destan,
  burnumdan gelmek, burnundan gelmek, burnumdan getirmek, burnumun direği, burun kıvırmak, burnundan solumak, burnu havada, burnu büyük,
  kulağına küpe, kulağıma küpe, kulaklarıma inanamamak, kulağı çınlasın, kulakları çınlasın, kulak ardı, kulak kesilmek, can kulağı,
  başımın etini yemek, başının etini yemek, başı göğe ermek, başının çaresi, başımın çaresi, başımın tacı, baş tacı, başımdan aşağı kaynar sular dökülmek,
  kaynar sular dökülmek, kafası şişmek, kafama dank etmek, kafası allak bullak, kafası dağılmak, kafa dağıtmak, tepesi atmak, boynumun borcu, boynu bükük,
  belini bükmek, belimi bükmek, belini doğrultmak, belimi doğrultmak, kolu kanadı kırılmak, kol kanat germek, göğüs germek, sırtı yere gelmek,
  ayaklarıma kara sular inmek, ayağıma kara sular inmek, kara sular inmek, ayakları geri geri gitmek, iki ayağımı bir pabuca sokmak, ayağını denk almak, ayak bağı,
  dişimi tırnağıma takmak, dişini tırnağına takmak, diş bilemek, dişimi sıkmak, saçını süpürge etmek, saçımı süpürge etmek,
  kan ağlamak, kanı çekilmek, kanı kaynamak, ciğeri yanmak, yüreği yanmak, yüreği sızlamak, yüreği parçalanmak, yüreği hoplamak, yüreği burkulmak,
  yüreğime su serpilmek, yüreğime su serpmek, içime su serpilmek, içime su serpmek, içime kurt düşmek, içine kurt düşmek, içime ateş düşmek, yüreğime ateş düşmek,
  bağrıma taş basmak, bağrına taş basmak, yüreğime taş oturmak, içime taş oturmak, taş çatlasa, taşı gediğine, sabır taşı,

  sudan çıkmış balık, sudan sebep, sudan ucuz, havadan sudan, su götürmez, ter su içinde, ipe un sermek, ipleri koparmak, ipin ucu kaçmak, ipin ucunu kaçırmak,
  kök söktürmek, ekmek parası, ekmek kapısı, ekmek teknesi, ekmeğine yağ sürmek, tuz biber olmak, tadı tuzu, havlu atmak, yelkenleri indirmek, yelkenleri suya indirmek,
  pireyi deve yapmak, devede kulak, sinek avlamak, kuş uçmaz kervan geçmez, at koşturacak, aslan payı, günah keçisi, kedi köpek gibi, karga tulumba,
  kara gün dostu, gece gündüz, yıldızı barışmak, ölüp ölüp dirilmek, ölüm kalım, işlere boğulmak, işe boğulmak,
  not düşmek, çağrı düşmek, yolu düşmek, işi düşmek, fiyat düşmek, tansiyonum düşmek, şekeri düşmek, morali düşmek, jeton düşmek, jetonu düşmek,
  bana düşmek, sana düşmek, zayıf düşmek, zaman uçmak, fiyat uçmak,
  güler yüzlü, asık yüzlü, kan gölü, dile benden, dili dışarı çıkmak, kursa yazılmak, kursuna yazılmak, okula yazılmak, kuraya yazılmak, yüzük parmağı,
  kuş burnu, kuş üzümü, kedi dili, kadın budu, balık sırtı, deve tabanı, kaz ayağı, kürek kemiği, saç kurutma makinesi

# How people begin and end the telling of a dream.
framing: >-
  dün gece, bu gece, geçen gece, önceki gece, evvelki gece, her gece, o gece, dün akşam, bu akşam, geçen akşam, bu sabah, dün sabah, sabaha karşı,
  gece rüyamda, sabah rüyamda, gece gördüğüm, gecedir, sabah uyanmak, sabah kalkmak, iyi geceler, iyi akşamlar, hayırlı geceler,
  rüya, rüya görmek, rüya tabiri, hayırlara vesile, allah hayırlara çıkarsın, allah hayra çıkarsın, merhaba hocam, hocam rüyamda, selam hocam,
  anlamına gelmek, anlama gelmek, teşekkür etmek, merak etmek, yardımcı olmak, cevap yazmak, yorum yazmak, uyanmak, uykudan uyanmak, uykumda,
  sevgili günlük, allah uzun ömür, sevinirim, yorumlamak, yorumunu beklemek, cevabını beklemek

# Nouns that stay themselves inside another symbol's phrase: "denize girmek" is swimming, and the sea.
literal: >-
  deniz, havuz, göl, su, otobüs, uçak, tren, vapur, araba, gemi, güneş, orman, nehir, dere, uçurum, mutfak, bina, gökyüzü, telefon, çanta, cüzdan, para, altın, ev, sevgili, okul, sınav, merdiven,
  asansör, bebek, çocuk, yılan, köpek, kedi, at, balık, ekmek, kapı, cam, pencere, dağ, ağaç, mezar, kitap, mektup, yüzük, gelinlik, ayakkabı,
  bisiklet, silah, bıçak, yağmur, kar, çiçek, hastane, cami, mum, çay, kahve, sigara, kuran, top, elbise, anahtar, köprü,
  hamur, fren, toprak, iğne, zil, sofra, kürek, çamaşır, bulaşık, fotoğraf, hediye, meyve, süt, inek, kuyu, çukur, fidan, tohum, zeytin,
  tuvalet, durak, trafik, elektrik, ışık, sahne, sınıf, bavul, duvar, halı, kına, zehir, bomba, zincir, lastik, direksiyon,
  ölü, ip, yangın, türkü, şiir, kazak, atkı, bahçe, çöp, düğüm, misafir, kıyafet, tekne, kayık, enkaz, tavan, maç, sakal, ninni, cenaze,
  ateş, sınır, olta, patik, bacak, kol, yıldız, burun, oğul, kızım, tarla, apartman, oda, top, köy, soba, ocak, yokuş, ütü, gelin, dükkan, kep, kafes, şarkı, odun, mangal, tabak, masa, dolap, yatak

# The last words of noun phrases in which those nouns stay themselves too: "deniz kenarı", "araba kazası".
literalHeads: kenar, kıyı, dip, kaza, baskın, meydan, bahçe, kapı
