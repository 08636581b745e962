aims:
  calm: sevgiyi telaşsız yaşamak
  insight: kalbinin ne istediğini duymak
  action: kalbini açmak
  kindness: severken kendini unutmamak
  release: yakınlığa yer açmak
meanings:
  - Rüya, yakınlık ve seçilme isteğinin çevresinde dolaşıyor.
  - Gönül rüyalarında kimi gördüğünden çok, ne hissettiğin önemlidir.
  - Kalbin, bir bağdan ne beklediğini kendi diliyle tarif ediyor olabilir.
  - Birine yaklaşmakla kendini korumak arasındaki mesafeyi ayarlıyor olabilirsin.
  - Bağlanmak yalnız insanlara olmaz; bir işe, bir karara da gönül verilir.
  - Gündelik hayatta sırası gelmeyen şefkat ihtiyacı, gece sahneye çıkmış olabilir.
  - Başkasında seni çeken özellik, kendinde büyütmek istediğin bir yan olabilir.
  - Bu sahne, sevginin sana hangi biçimde ulaştığını yokluyor gibi.
  - İlgi görmek ve ilgi göstermek arasındaki denge aklını meşgul ediyor olabilir.
  - Gönül işlerinde söylenmeyenler, rüyada kendine bir hikâye bulur.
questions: [Sevildiğini en çok hangi küçük davranıştan anlarsın?, Bir bağda vazgeçemeyeceğin şey ne?, Kalbin şu sıralar yaklaşmaktan mı yoksa dinlenmekten mi yana?, Başkasından beklediğin ilgiyi kendine ne kadar gösteriyorsun?, Rüyadaki duyguyu uyanıkken en son ne zaman yaşadın?, Severken hangi yanın ortaya çıkıyor?, Gönlünden geçen ama diline gelmeyen ne var?]
steps:
  - Bir ilişkide sana iyi gelen üç şeyi defterine yaz.
  - Bugün kendine, sevdiğin birine alacağın türden küçük bir şey al.
  - Duymak istediğin sevgi cümlesini yaz ve kendi sesinle oku.
  - Rüyadaki duyguya uyan bir şarkı bul ve gözlerin kapalı dinle.
  - Kendinle yarım saatlik bir buluşma ayarla ve ona geç kalma.
  - Seni çeken üç özelliği sırala, sonra hangisinin sende de olduğunu işaretle.
  - Masana bir çiçek ya da yeşil bir dal koy.
  - Bugün gördüğün küçük sevgi işaretlerini akşam tek tek hatırla.
  - Kalbinden geçenleri, kimseye göndermeyeceğin bir mektuba dök.
  - Sevdiğin kokuyu özel bir gün beklemeden sür.
  - Elini bir dakika kalbinin üstünde tut ve ona ne istediğini sor.
affirmations: [Sevmeye ve sevilmeye değerim., Kalbimi kendi hızımda açıyorum., Severken kendimi unutmuyorum., İsteklerimi duymaktan çekinmiyorum., Özenli bir sevgiyi hak ediyorum., Tek başıma da bir bütünüm., Yakınlığa içimde yer var., Kalbimin inceliği benim gücüm., Sevgiyi küçük şeylerde de tanıyorum., Gönlüme dürüst davranıyorum., Kendime sevdiğim birine bakar gibi bakıyorum.]
