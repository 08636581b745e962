aims:
  calm: derdini sakince anlatmak
  insight: asıl söylemek istediğini bulmak
  action: sesini duyurmak
  kindness: kendi sözüne değer vermek
  release: söyleyemediklerinin yükünden kurtulmak
meanings:
  - Rüya, söylemek ve duyulmak meselesine dokunuyor.
  - Dilinin ucunda bekleyen bir cümle, gece kendine yol arıyor olabilir.
  - Anlatıp da anlaşılmadığını düşündüğün bir konu içinde yankılanıyor olabilir.
  - Beklediğin bir cevap ya da açıklama, aklının bir köşesini açık tutuyor olabilir.
  - Bazen ulaşmaya çalıştığımız kişi, kendi içimizde sesi kısılmış biridir.
  - Doğru kelimeyi ararken susmayı seçtiğin anlar birikmiş olabilir.
  - Bu sahne, sözünün bir ağırlığı olduğunu bilme isteğini taşıyor gibi.
  - Şu sıralar hesaba katılmaya, sözüne kulak verilmesine ihtiyaç duyuyor olabilirsin.
  - Gün içinde duyduğun bir söz, sandığından uzun süre seninle kalmış olabilir.
  - İçinde ifade bekleyen bir fikir, biçimini arıyor olabilir.
questions: [Sözünün kesilmeyeceğini bilsen ne anlatırdın?, Hangi cümleyi duymayı bekliyorsun?, En son ne zaman birinin seni can kulağıyla dinlediğini hissettin?, Susmak seni nerede koruyor ve nerede yoruyor?, İçindeki hangi sesi hep sonraya bırakıyorsun?, Derdini tek cümleye sığdırsan ne derdin?]
steps:
  - Söylemek istediğin şeyi boş bir odada yüksek sesle söyle.
  - Kendine bir dakikalık ses kaydı bırak ve akşam dinle.
  - Bugün bir sohbette fikrini ilk sen söyle.
  - İçinde kalan cümleyi yaz, sonra en sade hâline gelene kadar kısalt.
  - Sevdiğin bir şarkıya sesini kısmadan eşlik et.
  - “Fark etmez” demek üzereyken dur ve gerçek tercihini söyle.
  - Duymayı beklediğin cevabı kendi el yazınla yaz.
  - Bir şiiri ya da sevdiğin bir paragrafı sesli oku.
  - Bugün birini, cevabını hazırlamadan dinle.
  - Üç dakika boyunca aklından geçenleri düzeltmeden yaz.
  - Küçük bir ricanı dolandırmadan, tek cümleyle dile getir.
affirmations: [Sesim duyulmaya değer., İçimdekini açık ve nazik bir dille söyleyebilirim., Sözümün bir ağırlığı var., Ne zaman konuşacağımı ben seçerim., Önce ben kendimi duyuyorum., Sesim titrese de konuşabilirim., Doğru kelimeyi bulmak için zamanım var., İstemekten çekinmiyorum., Hikâyemi kendi sözlerimle anlatıyorum., Sessizliğim de sözüm de bana ait., Anlaşılmayı hak ediyorum.]
