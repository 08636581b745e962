signs:
  aries:
    crystal: selenite
    interpretation: >-
      Koç yorulduğunu ancak durunca anlar, durmayı da pek sevmez. Her işe önden atılmak ateşini azaltmış olabilir. Bugün bir yarıştan kendi isteğinle çekil; közün üstünü örtmek, ateşi söndürmek değildir.
    affirmation: Dinlenmek de benim seçtiğim bir hamle.
  taurus:
    crystal: smoky_quartz
    interpretation: >-
      Boğa yükünü sesini çıkarmadan, uzun süre taşır; “yoruldum” diyorsan epey yol gelmişsindir. En verimli tarla bile nadasa bırakılır. Işığı kıs, rahat bir şey giy ve akşamı hiçbir şey ekmeden geçir.
    affirmation: Toprak gibi ben de dinlenerek tazeleniyorum.
  gemini:
    crystal: amethyst
    interpretation: >-
      İkizler’i işten çok, aynı anda açık duran kırk pencere yorar. Oturduğun yerde bile aklın koşuyor olabilir. Mesajlar biraz beklesin; yeni hiçbir şey öğrenmediğin yarım saat, sana tatil gibi gelebilir.
    affirmation: Her şeye yetişmeden de hayatın içindeyim.
  cancer:
    crystal: rose_quartz
    interpretation: >-
      Yengeç herkesin tabağını doldurur, sofraya en son kendi oturur. Yorgunluğun biraz da kimsenin görmediği bu kollamalardan birikmiş olabilir. Bugün “bir şey lazım mı” sorusunu kendine sor ve cevabı geçiştirme.
    affirmation: Bugün özen görme sırası bende.
  leo:
    crystal: moonstone
    interpretation: >-
      Aslan bulunduğu yeri ısıtmayı görev bilir; oysa Güneş bile her akşam batar. Keyifli, cömert, hep hazır olmak seni yormuş olabilir. Perdeyi indir, tacı komodine bırak; uyurken de kimse yerini almıyor.
    affirmation: Geri çekildiğimde de yerim belli.
  virgo:
    crystal: meerschaum
    interpretation: >-
      Başak’ın listesinde “dinlen” hep son maddedir, sıra da ona bir türlü gelmez. Bitmemiş işler arasında oturmak sana suç gibi gelebilir. Bugün bir şeyi bile bile yarım bırak; dünyanın dönmeye devam ettiğini izle.
    affirmation: Dinlenmek için her şeyi bitirmem gerekmiyor.
  libra:
    crystal: amazonite
    interpretation: >-
      Terazi ara bulmaktan, sözünü yumuşatmaktan, herkese uymaktan yorulur. Son günlerde söylediğin evetlerin kaçı içinden geldi? Birini nazikçe geri almak, sana uzun bir uykudan fazlasını verebilir.
    affirmation: Nazik bir hayırla kendime yer açıyorum.
  scorpio:
    crystal: jet
    interpretation: >-
      Akrep’in yorgunluğu dışarıdan belli olmaz; içeride hiç sönmeyen bir nöbet ışığı yanar. Her şeyi sezmek, her şeyi içinde tutmak ağır iş. Bu akşam kapını kapat ve hiçbir şeyin iç yüzünü merak etmeden uzan.
    affirmation: Nöbeti bırakıyor, kendimi geceye emanet ediyorum.
  sagittarius:
    crystal: amber
    interpretation: >-
      Yay, hevesi gücünden önde gittiği için yorulur; bazen de hep aynı yolu yürüdüğü için. Seninki hangisi? İlkiyse planlardan birini sil, ikincisiyse dinlenmeyi açık havada, başka bir bankta dene.
    affirmation: Mola da yolculuğuma dâhil.
  capricorn:
    crystal: hematite
    interpretation: >-
      Oğlak “biraz daha dayanırım” diye diye yokuşun çoğunu molasız çıkar. Taşıyabiliyor olman, hepsini senin taşıman gerektiğini göstermez. Heybeni aç, içinden başkasına ait bir yükü bulup sahibine ver.
    affirmation: Değerim, taşıdığım yükle ölçülmüyor.
  aquarius:
    crystal: fluorite
    interpretation: >-
      Kova testisinden herkese su döker, dibinin göründüğünü geç fark eder. Kalabalıklar, haberler, dünyanın bitmeyen dertleri seni tüketmiş olabilir. Bir süre ulaşılmaz olmak ayıp değil; testi ancak çeşmenin altında dururken dolar.
    affirmation: Önce kendi testimi dolduruyorum.
  pisces:
    crystal: chalcedony
    interpretation: >-
      Balık gün boyu girdiği her odanın havasını sünger gibi çeker. “Bir şey de yapmadım, niye yoruldum” diyorsan, hissetmenin de emek olduğunu hatırla. Ilık bir duş, loş bir oda ve biraz hayal, günü üstünden akıtabilir.
    affirmation: Benim olmayan ağırlıkları suya bırakıyorum.
later:
  - interpretation: >-
      Yorgunluğun da çeşitleri var: kimi uyku ister, kimi sessizlik, kimi de iki çift güzel laf. Seninki bugün hangisini istiyor? Ezbere cevap vermeden sor; yanlış yerden dinlenince insan dinlenmiş olmuyor.
    affirmation: Neye ihtiyacım olduğunu soruyor, cevabını ciddiye alıyorum.
  - interpretation: >-
      Sazın teli hep gergin durursa sesi bozulur. Gevşemek, çalmaktan vazgeçmek anlamına gelmez. Omuzlarını, çeneni, avuçlarını bir yokla; boş yere sıktığın ne varsa bir nefeslik bırak.
    affirmation: Gevşemeye izin veriyorum.
  - interpretation: >-
      Yorgun göze her iş dağ, her söz iğne görünür. Hayatın hakkında büyük hükümler vermek için iyi bir gün olmayabilir. Eskiler boşuna “sabah ola, hayrola” dememiş; meseleleri yastığa taşıma.
    affirmation: Bugünü olduğu yerde kapatıyorum.
  - interpretation: >-
      Akşam olunca akılda hep yapılamayanlar kalır. Bir de öbür listeyi tut: düşündüğün, hatırladığın, toparladığın, alttan aldığın her şeyi. Neden yorulduğunu görünce kendine kızman zorlaşabilir.
    affirmation: Görünmeyen emeğimi ben görüyorum.
  - interpretation: >-
      Hamur dinlenirken dışarıdan hiçbir şey olmuyor gibidir; oysa ekmeği ekmek yapan o saattir. Boş durduğun vakti kayıp sayma. Sen de üstüne bir örtü al ve bir süre kimseye görünme.
    affirmation: Dinlenerek geçen vaktim de kıymetli.
  - interpretation: >-
      Eskiden ağır işler imeceyle görülürdü; kimse harmanını tek başına kaldırmazdı. Bugünkü işlerinden hangisinin ucundan başkası tutabilir? Senin yaptığın gibi olmasa da olur.
    affirmation: Yardım istemek beni eksiltmiyor.
