aims:
  calm: kendinle barışık olmak
  insight: kendi değerini görmek
  action: yeteneklerine sahip çıkmak
  kindness: emeğinin hakkını vermek
  release: başkalarının ölçüsünden kurtulmak
meanings:
  - Rüya, kendine biçtiğin değerle ilgileniyor gibi.
  - Emeğinin görülmesini istemek, bu sahnenin altındaki sade dilek olabilir.
  - Dışarıya gösterdiğin yüzle içeride hissettiğin kişi arasındaki farkı yokluyor olabilirsin.
  - Üstlendiğin rollerin arasında “ben hangisiyim” sorusu kıpırdıyor olabilir.
  - Başkalarının ölçüsüyle tartılmak, insana kendi ağırlığını unutturur.
  - Sende olan ama yeterince sahiplenmediğin bir yetenek kendini hatırlatıyor olabilir.
  - Bu sahne, hayatta kapladığın yerin sana yetip yetmediğini soruyor gibi.
  - Bir takdir ya da eleştiri, içinde sandığından uzun yankılanmış olabilir.
  - Kendine bakışın değişirken rüyalar da aynayı farklı açılardan tutar.
  - Neyi hak ettiğine dair eski bir inanç, gözden geçirilmek istiyor olabilir.
questions: [Kimse alkışlamasa da neyinle gurur duyardın?, Kimin onayını hâlâ bekliyorsun?, Unvanlarını çıkarınca kendini nasıl anlatırsın?, Hangi yeteneğini “herkes yapar” diye küçümsüyorsun?, Nerede hak ettiğinden azına razı oluyorsun?, Seni sevenler sende ne görüyor?, Kendini en çok ne yaparken kendin gibi hissediyorsun?, Kendinde en çok neyi takdir ediyorsun?, Hiçbir şey başarmadığın bir günde de değerli olduğuna inanıyor musun?, Kimin onayını beklemekten yoruldun?, Sana emanet edilse gönül rahatlığıyla üstleneceğin iş ne?]
steps:
  - Kendinde sevdiğin, başarıyla ilgisi olmayan üç özelliği yaz.
  - Bugün bir övgü alırsan yalnızca teşekkür et, küçültme.
  - Özel günlere sakladığın bir eşyayı bugün kullan.
  - Sana söylenmiş güzel bir sözü yaz ve göreceğin bir yere as.
  - Kimsenin fark etmediği bir emeğini defterine kaydet.
  - Kendini işinden ve ailenden söz etmeden üç cümleyle tanıt.
  - İyi yaptığın bir işe bugün sırf keyfi için vakit ayır.
  - Kendini kıyaslarken yakalarsan geçen yılki hâlini düşün.
  - Aynada gözlerine bak ve adını sevgiyle söyle.
  - Bugün bir cümleni “bence” diye başlat ve geri alma.
  - Gurur duyduğun bir anı ayrıntılarıyla bir dakika hatırla.
affirmations: [Değerim kimsenin onayına bağlı değil., Olduğum kişiyle gurur duyuyorum., Emeğimin hakkını önce ben veriyorum., Kendimi küçültmeden var olabilirim., Yeteneklerime sahip çıkıyorum., İyi şeyleri hak ediyorum., Üstlendiğim rollerden ibaret değilim., Kendi ölçümü kendim koyuyorum., Işığımı kısmak zorunda değilim., Kimseye benzemem gerekmiyor., Kendime saygıyla davranıyorum.]
