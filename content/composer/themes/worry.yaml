# Harm comes to someone dear in the dream, or she has a dark dream while pregnant.
aims:
  calm: kaygını yatıştırmak
  insight: kaygıyla gerçeği ayırmak
  action: gününe yeniden karışmak
  kindness: yorgun yüreğini dinlendirmek
  release: kötü ihtimalleri aklından uzaklaştırmak
meanings:
  - İnsan birini ne kadar çok sakınırsa, zihni de en kötü ihtimali o kadar sık yoklar.
  - Gündüz “aklıma getirmeyeyim” dediğin şeyler, gece kendine yer bulmuş olabilir.
  - Bu sahnenin altında, sevdiğini her şeyden koruyabilme isteği yatıyor.
  - Sorumluluk taşıyan bir zihin uykuda da devriye gezer.
  - Her şeyin senin elinde olmadığını bilmek ağırdır; rüya o ağırlığı resme çevirmiş.
  - Duyduğun bir haber ya da yorgun bir gün, en hassas yerinden dışarı vurmuş olabilir.
  - Kaygı, sevginin gidecek yer bulamamış hâlidir.
  - Bir süredir hep tetikte duruyorsan, bedenin bunu uykuya da taşır.
  - Zihin, kaybetmeyi göze alamadığı şeyin üstüne böyle titrer.
  - Rüyanın asıl konusu olanlar değil, senin bağlılığının büyüklüğü.
questions:
  - Şu an içini en çok ne rahatlatır?
  - Bu kaygıyı kiminle paylaşırsan hafifler?
  - Herkesi kollarken seni kim kolluyor?
  - Bugün yolunda olduğunu bildiğin üç şey ne?
  - Son günlerde seni en çok ne yordu?
  - Aynı korkuyu bir dostun anlatsa ona ne söylerdin?
steps:
  - Elini göğsüne koy ve verdiğin nefesi aldığından uzun tutarak on kez soluklan.
  - Rüyayı akan suya anlatır gibi bir kez sesli söyle, sonra orada bırak.
  - Bugün haberlerden ve kötü hikâyelerden biraz uzak dur.
  - Şu an gördüğün beş şeyi içinden say; gün burada, sen de buradasın.
  - İçinden geliyorsa sevdiklerin için kısa bir iyi dilekte bulun.
  - Bu akşam yatmadan önce ışığı kıs ve günün güzel bir anını düşün.
  - Omzundaki işlerden birini bugün başkasına bırak.
  - Açık havada, hiçbir yere yetişmeden birkaç dakika dur.
  - Aklına o sahne gelirse yerine birlikte geçen huzurlu bir anı koy.
  - Kendine sıcak bir içecek hazırla ve bitene kadar başka bir işe bakma.
  - Kaygını tek cümleyle yaz, altına da bugün bildiğin gerçeği ekle.
affirmations:
  - Sevgim korkuma ağır basıyor.
  - Elimden geleni yapıyorum ve bu yeterli.
  - Her ihtimali taşımak zorunda değilim.
  - Düşüncelerim birer haber değil.
  - Sevdiklerimi kaygıyla değil, şefkatle anıyorum.
  - Nöbeti bırakıp dinlenebilirim.
  - Bugünün gerçeğine yaslanıyorum.
  - Korktuğumda da kendime iyi davranıyorum.
  - Kalbimi yatıştırmayı biliyorum.
  - Destek istemek benim de hakkım.
  - Yüreğimi ferah tutuyorum.
