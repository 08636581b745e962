aims:
  calm: yeniye telaşsız alışmak
  insight: neye başlamak istediğini anlamak
  action: yeni bir sayfa açmak
  kindness: acemiliğini hoş görmek
  release: yeniye yer açmak
meanings:
  - Rüya, içinde henüz adı konmamış bir başlangıcı anlatıyor olabilir.
  - Yeni olan her şey gibi, sendeki taze istek de hem heves hem özen istiyor olabilir.
  - Bir fikir, gün yüzüne çıkmadan önce rüyalarda kök salar.
  - Temiz bir sayfa açma isteğin bu sahneye karışmış olabilir.
  - Uzun bir durgunluğun ardından içinde bir şey kıpırdıyor olabilir.
  - Başlangıçlar çoğu zaman gürültüsüzdür; insan onları sonradan fark eder.
  - Bu sahne, büyümek isteyen bir yanına dikkat çekiyor gibi.
  - Hazır olup olmadığını tarttığın bir adım, uykunda prova ediliyor olabilir.
  - Umut etmek de cesaret ister; rüya o cesareti yokluyor olabilir.
  - Hayatında boşalan bir yer, neyle dolmak istediğini sana soruyor olabilir.
questions: [İçinde yeni yeni filizlenen ne var?, Acemi görünmekten çekinmesen neye başlardın?, İlk adımın en küçük hâli ne olurdu?, Hangi hevesin biraz güneşe ihtiyaç duyuyor?, Bugün ilk gün olsa neyi farklı yapardın?, Neyi umut etmeye çekiniyorsun?]
steps:
  - Aklındaki yeni işin ilk beş dakikasını bugün yap.
  - Bir saksıya tohum ek ya da bir dalı suya koy.
  - Boş bir sayfaya bugünün tarihini ve tek bir niyet yaz.
  - Yarın güne on dakika erken başla ve o vakti hevesine ayır.
  - Masanda yeni uğraşın için bir karış yer aç.
  - Hiç bilmediğin bir konuda küçük bir şey öğren.
  - Fikrine bir ad ver ve onu defterinin başına yaz.
  - Bugün bir şeyi ilk kez dene, beceremesen de dert etme.
  - Nevresimini değiştir, odanı havalandır ve bunu bir başlangıç say.
  - Bir hafta sürdürebileceğin kadar küçük bir alışkanlık seç.
  - Daha önce sıfırdan başladığın bir işi ve ilk gününü hatırla.
affirmations: [Her gün yeniden başlayabilirim., Küçük başlangıçlarıma değer veriyorum., Acemi olmaya hakkım var., İçimde filizleneni sabırla büyütüyorum., Yeniye yer açıyorum., Başlamak için geç kalmadım., Umut etmeye cesaretim var., İlk adımım kusursuz olmak zorunda değil., Hevesimi koruyorum., Büyümeye açığım., Kendi baharıma güveniyorum.]
