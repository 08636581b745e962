- id: altin
  name: altın
  words: [çeyrek altın, gram altın, külçe, cumhuriyet altını]
  weight: 3
  tone: bright
  themes: [worth, abundance]
  essence: kararmayan bir öz değer
  tradition: Tabirciler altını kimi zaman sevince, sarılığından ötürü kimi zaman tasaya yorar; halk kıymetini sarrafın bildiğini söyler.
  inner: Rüyadaki altın cüzdanından çok gönlünle ilgilidir. Sende zamanla eskimeyen bir şeyin fark edilmesini istiyor olabilirsin.
  question: Hangi yanının kıymeti yeterince bilinmiyor?
  scenes:
    - when: [kaybetmek, çalınmak, kaybolmak, bozdurmak]
      reading: Elden çıkan altın, kıymetli bir şeyini, belki vaktini ya da emeğini, karşılıksız harcadığın hissini taşır.
      themes: [loss, worth]
      tone: dark
    - when: [sahte, kararmak]
      reading: Sahte çıkan altın, parlak görünen bir şeyin içinden emin olamadığını düşündürüyor. Kendi mihenk taşına güvenebilirsin.
      themes: [trust]
      tone: dark
    - when: [bulmak, toplamak, kazmak]
      reading: Altın bulmak, sıradan sandığın bir yerde kendi cevherine rastlamaktır. Kolayca yaptığın için küçümsediğin şeylere bak.
      themes: [worth, secret]
    - when: [takmak, hediye, vermek, takılmak]
      reading: Takılan altın, bizde yanındayım demenin yoludur. Takdirin ve desteğin elle tutulur hâlini özlüyor olabilirsin.
      themes: [worth, belonging]

- id: para
  name: para
  words: [kağıt para, kâğıt para, banknot, nakit, lira]
  weight: 2
  tone: neutral
  themes: [worth, abundance]
  essence: emeğine biçilen karşılık
  tradition: Tabirde para çoğu kez söze ve dedikoduya yorulur; halk ona elin kiri der, geçer.
  inner: Rüyada para, hesabından çok gücünü nereye harcadığını anlatır. Verdiğinle aldığın arasındaki dengeyi yokluyor olabilirsin.
  question: Emeğinin karşılığını en çok nerede görmek istiyorsun?
  scenes:
    - when: [kaybetmek, çalınmak, yetmemek, kaybolmak, bitmek]
      reading: Eksilen para, yetememe kaygısının rüyadaki dilidir. Bir kaybı haber vermez; güvende hissetmeye ihtiyacın olduğunu söyler.
      themes: [loss, burden]
      tone: dark
    - when: [sahte, yırtık, geçmemek]
      reading: Geçmeyen para, sana verilen bir sözün ya da kendi emeğinin değerinden kuşku duyduğunu düşündürüyor.
      themes: [trust]
      tone: dark
    - when: [bulmak, toplamak, kazanmak]
      reading: Ele geçen para, hesaba katmadığın bir gücünü fark etmeye benzer. Elinde sandığından çok imkân olabilir.
      themes: [worth, abundance]
      tone: bright
    - when: [vermek, dağıtmak, ödemek]
      reading: El değiştiren para, ilişkilerindeki görünmez hesabı hatırlatır. Neyi gönülden, neyi borç bilerek verdiğini ayırabilirsin.
      themes: [care, burden]

- id: cuzdan
  name: cüzdan
  words: [para kesesi]
  weight: 2
  tone: neutral
  themes: [worth, protection]
  essence: kimliğin ve güvencen
  tradition: Cüzdan eski kesenin yerini tutar; kese tabirde insanın sırrını sakladığı kalbe benzetilir.
  inner: Adını, imkânlarını ve sevdiklerinin yüzünü aynı yerde taşırsın. Cüzdan, kendi ayakların üstünde durma duygunu yoklar.
  question: Kendini güvende hissetmen için yanında ne olmalı?
  scenes:
    - when: [kaybetmek, çalınmak, unutmak, bulamamak, düşürmek]
      reading: Cüzdansız kalmak, bir değişimin ortasında kim olduğunu kanıtlayamama telaşına benzer. Değerin, taşıdığın kartlara bağlı değil.
      themes: [loss, worth]
      tone: dark
    - when: [boş, bomboş]
      reading: Boş cüzdan, verecek gücünün azaldığını hissettiğin günleri andırıyor. Biraz da almaya izin verebilirsin.
      themes: [burden]
      tone: dark
    - when: [bulmak, dolu, yeni]
      reading: Eline geçen cüzdan, kendi imkânlarını yeniden saymaya çağırır; becerilerini, dostlarını, bugüne kadar atlattıklarını.
      themes: [worth]
      tone: bright

- id: yuzuk
  name: yüzük
  words: [alyans, tektaş, tek taş, nişan yüzüğü]
  weight: 3
  tone: bright
  themes: [love, trust]
  essence: verilmiş bir söz
  tradition: Yüzük, Süleyman'ın mühründen beri yetkinin ve ahdin simgesidir; bizde söz de onunla kesilir.
  inner: Bir insana, bir işe ya da kendine verdiğin sözü düşünüyor olabilirsin. Yüzük, bağlılığın sende nasıl durduğunu sorar.
  question: Hangi sözünü bugün de aynı gönülle verirdin?
  scenes:
    - when: [kaybetmek, kaybolmak, düşmek, bulamamak, çalınmak]
      reading: Kaybolan yüzük ayrılık haberi değildir; önem verdiğin bir bağı gündelik telaşta gözden kaçırma kaygısını anlatır.
      themes: [loss, trust]
      tone: dark
    - when: [kırılmak, kırık, çatlamak, dar, sıkmak, bol]
      reading: Parmakta rahat durmayan yüzük, eski bir sözün bugünkü hâline göre yeniden konuşulmak istediğini düşündürüyor.
      themes: [trust, change]
      tone: neutral
    - when: [çıkarmak, atmak]
      reading: Yüzüğü çıkarmak, bağlarının dışında kim olduğunu hatırlama isteğidir. Kendine yer açmak her zaman vazgeçmek değildir.
      themes: [freedom]
      tone: neutral
    - when: [takmak, hediye, vermek, takılmak]
      reading: Takılan yüzük, seçilmenin ve seçmenin sevincini taşır. Bir konuda belirsizliğin bitmesini istiyor olabilirsin.
      themes: [love, beginning]

- id: kupe
  name: küpe
  weight: 2
  tone: bright
  themes: [voice, worth]
  essence: kulakta kalan bir söz
  tradition: Unutulmaması gereken öğüt için kulağına küpe olsun denir; tabirde de küpe güzel söze yorulur.
  inner: Duyduğun bir söz seninle dolaşıyor olabilir. Küpe, hangi sesleri kendine yakın tutacağını seçebileceğini hatırlatır.
  question: Sana söylenmiş hangi güzel sözü saklıyorsun?
  scenes:
    - when: [kaybetmek, tek, düşmek, kırılmak]
      reading: Teki eksilen küpe, yarım kalmış bir konuşmayı ya da karşılığını bulmayan bir ilgiyi andırıyor.
      themes: [loss, longing]
      tone: neutral
    - when: [hediye, vermek, bulmak]
      reading: Sana ulaşan küpe, güzel bir söz duyma ihtiyacını anlatır. İltifatı geçiştirmeden kabul etmeyi deneyebilirsin.
      themes: [worth, love]
    - when: [takmak, denemek]
      reading: Küpe takmak, kendine küçük bir özen göstermektir. Sırf hoşuna gittiği için bir şey yapmayı özlemiş olabilirsin.
      themes: [joy, worth]

- id: gumus
  name: gümüş
  weight: 2
  tone: bright
  themes: [peace, worth]
  essence: gösterişsiz bir kıymet
  tradition: Tabirciler gümüşü çoğu kez altından hayırlı sayar, helal emeğe ve temiz huya yorar.
  inner: Sesini yükseltmeden değerli olan bir yanın var. Gümüş gibi o da ilgi gördükçe parlar, unutulunca kararır.
  question: Hangi sessiz meziyetini yeniden parlatmak istersin?
  scenes:
    - when: [kararmak, kirli, parlatmak]
      reading: Gümüşün kararması yüzeydedir. İhmal ettiğin bir dostluk ya da beceri, biraz emekle eski ışığını bulabilir.
      themes: [cleansing]
      tone: neutral
    - when: [bulmak, hediye, vermek]
      reading: Eline geçen gümüş, abartısız ama içten bir takdiri düşündürüyor. Büyük sözlerden çok böyle incelikler sana işliyor olabilir.
      themes: [worth, love]
    - when: [takmak, parlamak]
      reading: Üstte parlayan gümüş, sadeliğinle barıştığını anlatır. Kimseyle yarışmadan da göz doldurabilirsin.
      themes: [peace]

- id: bilezik
  name: bilezik
  words: [bileklik, burma bilezik, künye]
  weight: 2
  tone: bright
  themes: [worth, protection]
  essence: kolunda taşıdığın güvence
  tradition: Zanaat için kolda altın bilezik denir; düğünde takılanı da zor günün güvencesi sayılır.
  inner: Kimsenin elinden alamayacağı becerilerini ve dayanaklarını düşünüyor olabilirsin. Bilezik, kendine yetebilme isteğini taşır.
  question: Senin kolundaki altın bilezik hangi becerin?
  scenes:
    - when: [kırılmak, kaybetmek, çalınmak, bozdurmak, satmak]
      reading: Koldan eksilen bilezik, kendine ayırdığın son payı da gözden çıkarma kaygısını anlatıyor olabilir.
      themes: [loss]
      tone: dark
    - when: [dar, sıkmak, ağır, çıkmamak]
      reading: Bileği sıkan bilezik, güvence diye kabul ettiğin bir şeyin hareketini kısıtladığını düşündürüyor.
      themes: [confinement]
      tone: neutral
    - when: [takmak, hediye, takılmak, vermek]
      reading: Kola takılan bilezik, emeğinin görülmesini ve arkanda birilerinin durmasını istediğini gösterir.
      themes: [worth, belonging]

- id: kolye
  name: kolye
  words: [gerdanlık, madalyon]
  weight: 2
  tone: bright
  themes: [love, worth]
  essence: kalbe yakın taşınan bağ
  tradition: Gerdanlık tabirde boyna alınan emanettir; hem süs hem de sahibine düşen bir sorumluluk sayılır.
  inner: Kalbinin hemen üstünde taşıdığın bir insan, inanç ya da hatıra var. Kolye, ona verdiğin yeri görünür kılar.
  question: Kalbine en yakın neyi taşıyorsun?
  scenes:
    - when: [kopmak, kaybetmek, kırılmak, düşmek]
      reading: Kopan kolye, ince bir bağın fazla gerildiğinden kaygılandığını düşündürüyor. Zincir kopsa da ucundaki anlam sende kalır.
      themes: [loss]
      tone: dark
    - when: [dolaşmak, düğüm, sıkmak]
      reading: Dolaşmış kolye, sevgiyle mecburiyetin birbirine karıştığı bir ilişkiyi andırır. Böyle düğümler çekerek değil, gevşeterek açılır.
      themes: [confinement]
      tone: neutral
    - when: [hediye, takmak, vermek]
      reading: Boyna takılan kolye, birinin gönlünde özel bir yerin olduğunu bilme isteğini anlatır.
      themes: [love]
