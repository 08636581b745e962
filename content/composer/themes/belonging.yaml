aims:
  calm: kendini evinde hissetmek
  insight: yakınlarından ne beklediğini anlamak
  action: seni besleyen bağları güçlendirmek
  kindness: yakınlarının arasında kendini unutmamak
  release: yakınlıkla mesafenin ayarını bulmak
meanings:
  - Rüya, kimlerin yanında ve nerede kendini evinde hissettiğinle ilgileniyor.
  - Tanıdık yüzler ve yerler, rüyada çoğu kez kendi içimizdeki parçaları canlandırır.
  - Yakınlarının arasındaki yerini, verdiklerini ve aldıklarını yeniden tartıyor olabilirsin.
  - İnsan değişirken köklerini yoklar; neyin hâlâ yerinde durduğunu bilmek ister.
  - Açıklama yapmadan anlaşılmak, bu rüyanın sessiz dileği olabilir.
  - Bağlar hem ısıtır hem sorumluluk yükler; rüya bu ikisini birlikte taşıyor gibi.
  - Gündelik telaşta geri plana düşen yakınlık ihtiyacı, gece kendine yer açmış olabilir.
  - Büyürken öğrendiğin bir rol, bugünkü ilişkilerinde de seninle geziyor olabilir.
  - Bir yere ait olmakla kendin kalmak arasındaki denge, aklının bir köşesinde duruyor olabilir.
  - Yuva bazen bir adres değil, yanında susabildiğin birkaç insandır.
  - Çevrendeki küçük bir değişiklik, kimin nerede durduğunu sana yeniden düşündürmüş olabilir.
  - Rüyana girenler, kalbinde kimlere ve nelere yer ayırdığını gösteriyor.
  - Sana aktarılan alışkanlıklardan hangilerini sürdürmek istediğini seçiyor olabilirsin.
  - Hayatını paylaşma, olan biteni birine anlatma isteğin bu sahneye karışmış olabilir.
  - En yakın ilişkiler, söylenmeden kalanların da en çok biriktiği yerlerdir.
  - Hesaba katıldığını, bir sofrada yerinin ayrıldığını bilmek istiyor olabilirsin.
questions:
  - Kimin yanında hiç çabalamadan kendin olabiliyorsun?
  - “Ev” deyince aklına ilk hangi koku geliyor?
  - Yakınlarının arasında sana hep hangi rol düşüyor?
  - Büyüdüğün yerden bugüne taşımak istediğin şey ne?
  - Hangi bağın biraz ilgiye, hangisinin biraz mesafeye ihtiyacı var?
  - Sevdiklerinin senin hakkında neyi bilmesini isterdin?
  - Kendini en son ne zaman bir bütünün parçası gibi hissettin?
  - Yakınlarının hangi huyu sende de var?
  - Sana sevildiğini en çok ne hissettirir?
  - Kendi sofranı kursan kimlere yer ayırırdın?
steps:
  - Bugün sana yuvayı hatırlatan bir yemek ya da içecek hazırla.
  - Yanında rahat ettiğin üç kişinin adını yaz, her birinin sana kattığını tek kelimeyle ekle.
  - Evinde yalnızca sana ait küçük bir köşe düzenle.
  - Bugün karşılaştığın birine hâlini sor ve cevabını sonuna kadar dinle.
  - Büyüklerinden kalan, sevdiğin bir sözü defterine yaz.
  - Akşam sofrasını, tek kişilik bile olsa özenle kur.
  - Sürdürmek istediğin bir aile alışkanlığını ve sende bitsin istediğin bir tanesini not et.
  - Sevdiğin bir fotoğrafı telefonundan çıkarıp göz önüne al.
  - Bir komşuna ya da mahallenin esnafına bugün selam verip hatırını sor.
  - Yakınlarından birini üç sıfatla anlat, sonra bu sıfatları kendinde ara.
  - Bugün bir sohbette telefonu başka odada bırak.
  - Eve girerken kapıda bir an dur ve günün gürültüsünü dışarıda bırak.
  - Gün içinde gördüğün küçük bir iyiliğe açıkça teşekkür et.
  - Kâğıdın ortasına kendini çiz, yakınlarını da sana iyi gelen uzaklıklara yerleştir.
  - Çocukluğunun evinde çalan bir şarkıyı bul ve dinle.
  - Haftada bir tekrarlamak isteyeceğin küçük bir ev âdeti başlat.
affirmations:
  - Bu dünyada bana ait bir yer var.
  - Hem yakın olabilir hem kendim kalabilirim.
  - Köklerimden güç alıyor, dallarımı kendim uzatıyorum.
  - Olduğum hâlimle sevilmeye değerim.
  - Yuvamı içimde de taşıyorum.
  - Bana iyi gelen bağları özenle büyütüyorum.
  - Sevgiyi vermeye olduğu kadar almaya da açığım.
  - Yakınlarımı severken kendi sınırlarımı da gözetiyorum.
  - Geçmişimden neyi sürdüreceğimi ben seçiyorum.
  - Sofrada benim de yerim, benim de sözüm var.
  - Kendime iyi bir ev sahibi oluyorum.
  - Anlaşılmak için içimi açmaya cesaret ediyorum.
  - Herkesi memnun etmeden de ait olabilirim.
  - Hayatıma emeği geçenleri içimde taşıyorum.
  - Yanımda duranların sıcaklığını fark ediyorum.
  - Kendi yakınlarımı, kendi âdetlerimi seçebilirim.
