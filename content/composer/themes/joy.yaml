aims:
  calm: güzel anların tadını çıkarmak
  insight: seni neyin sevindirdiğini hatırlamak
  action: gününe biraz renk katmak
  kindness: neşeni beslemek
  release: keyfe yer açmak
meanings:
  - Rüya, hayatın yalnızca görevlerden oluşmadığını hatırlatıyor.
  - İçinde oynamak, üretmek ve kutlamak isteyen bir yan kıpırdıyor olabilir.
  - Kutlamadan geçtiğin küçük bir başarı, şenliğini gece yapmış olabilir.
  - Keyif, ertelendiğinde kaybolmaz; sırasını rüyada bekler.
  - Bu sahne, seni canlandıran şeylerin bir listesi gibi okunabilir.
  - Hayal gücün, gündüz bulamadığı oyun alanını uykuda kurmuş olabilir.
  - Sevincini paylaşma isteği bu rüyaya karışmış olabilir.
  - Bir işe yaraması gerekmeyen şeyler de insanı besler.
  - Ciddiyetin arasına biraz renk katmanın vakti geldiğini seziyor olabilirsin.
  - Çocukken kolayca bulduğun bir heves hâlâ yerinde duruyor olabilir.
questions: [En son neye katıla katıla güldün?, Ne yaparken saati unutuyorsun?, Kutlamayı atladığın ne var?, Sırf keyif için bugün ne yapabilirsin?, Neşen kimlerin yanında çoğalıyor?, Çocukken en sevdiğin oyun neydi?, Hangi küçük şey gününü hemen güzelleştirir?, Sevincini en rahat kiminle paylaşıyorsun?]
steps:
  - Bugün bir şarkı boyunca dans et.
  - Küçük bir başarını sevdiğin bir tatla kutla.
  - On dakika boyunca amaçsızca çiz, boya ya da bir şey kur.
  - Üstüne seni neşelendiren bir renk al.
  - Seni hep güldüren bir sahneyi yeniden izle.
  - Güzel bir an yakaladığında yirmi saniye hiçbir şey yapmadan içinde kal.
  - Bu haftaya yalnızca eğlence için bir saat yaz.
  - Sıradan bir işi bugün oyuna çevir.
  - Rüyanın en güzel karesini bir cümleyle yaz ve gün içinde dönüp oku.
  - Karşılaştığın birine içten bir iltifat et.
  - Sana keyif veren beş küçük şeyi sırala ve birini hemen yap.
affirmations: [Sevinmek için sebep aramak zorunda değilim., Neşem bana yakışıyor., Oyuna ve keyfe hakkım var., Küçük şeyleri kutluyorum., İçimdeki çocuğa yer açıyorum., Gülüşümü saklamıyorum., Üretmek beni canlandırıyor., Güzel anların içinde kalabiliyorum., Sevincimi paylaştıkça büyütüyorum., Hayatıma renk katıyorum., Mutluluğu ertelemiyorum.]
