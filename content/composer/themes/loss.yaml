aims:
  calm: içindeki sızıyı dindirmek
  insight: neyi yitirmekten çekindiğini anlamak
  action: elinde kalanlarla yola devam etmek
  kindness: kendini avutmak
  release: kaybetme korkusunu hafifletmek
meanings:
  - Rüyada bir şeyin eksilmesi, çoğu zaman ona ne kadar bağlı olduğunu anlatır.
  - Kapanan bir dönemin vedası gündüz aceleye geldiyse, gece kaldığı yerden sürer.
  - Elindekini yitirme düşüncesi, değer vermenin gölgesi gibi insanın yanında gezer.
  - Hayatında sessizce değişen bir şey, içinde küçük bir boşluk bırakmış olabilir.
  - Yitirilen her zaman bir eşya ya da insan değildir; bazen bir alışkanlık, bazen eski bir hâlindir.
  - Rüya, neyi tutmak istediğinle neyi bırakabileceğini ayıklıyor gibi.
  - Üstünde durmadan geçtiğin bir kırgınlık, kendine ayrılmış bir zaman istiyor olabilir.
  - Bitişler, sırası gelmiş olsa bile insanın içinde iz bırakır.
  - Her şeyin yerli yerinde kalmasını isteyen yanın, zamanın akışıyla pazarlık ediyor olabilir.
  - Başkalarına çok verdiğin dönemlerde, kendinden bir şey eksiliyormuş gibi gelebilir.
  - Zihin, kıymetini ölçmek istediği şeyi rüyada bir süreliğine elinden alır.
  - Bu rüyanın altında, dayandığın şeylerin sağlam olduğunu bilme isteği yatıyor olabilir.
  - Eski bir ayrılığın sızısı, bugünkü küçük bir uzaklıkla uyanmış olabilir.
  - Olmasını umduğun ama olmayan şeylerin de bir yası vardır.
questions:
  - Son zamanlarda neyle doğru dürüst vedalaşamadın?
  - Yokluğunu düşünmek bile istemediğin şey ne?
  - Geride kalan dönemden yanına neyi almak isterdin?
  - Bütün değişenlerin arasında sende aynı kalan ne?
  - Sıkı sıkı tuttuğun şey avucunu yoruyor mu?
  - Hangi eksikliği “önemli değil” diye geçiştirdin?
  - Açılan boşluğa zamanla neyin yerleşmesini isterdin?
  - Üzüldüğünde kendine ne kadar süre tanıyorsun?
  - Elinden çıkmasından çekindiğin şeye bugün nasıl özen gösterebilirsin?
  - Biten bir şeyden sana ne kaldı?
  - Hangi vedayı aceleye getirdin?
  - Eksikliğini en çok günün hangi saatinde duyuyorsun?
  - Yerine koyamadığın şeyin sana öğrettiği ne oldu?
steps:
  - Bugün hâlâ hayatında olan ve iyi ki var dediğin üç şeyi yaz.
  - Geride kalan bir şeye, göndermemek üzere üç satırlık bir teşekkür notu yaz.
  - Değer verdiğin bir eşyanın tozunu al ve onu göreceğin bir yere koy.
  - Avucunu sıkıca kapat, beşe kadar say, sonra yavaşça aç ve farkı hisset.
  - Akşam on dakikanı, içinden ne geliyorsa onu hissetmeye ayır.
  - Bir bitkinin kuruyan yapraklarını ayıkla ve toprağına su ver.
  - “Benden alınamayacak şeyler” diye bir başlık at, altına üç madde ekle.
  - Kendine çocukken seni avutan bir yiyecek hazırla.
  - Bugün sıradan ama sevdiğin bir anın fotoğrafını çek.
  - Gün batarken birkaç dakika gökyüzünü izle ve günün gitmesine izin ver.
  - Biten bir dönemin sana öğrettiği tek şeyi defterine not et.
  - Omzuna yumuşak bir şey al ve bir bardak çayı hiçbir işe bakmadan iç.
  - Küçük bir kutu seç, içine saklamak istediğin bir hatırayı koy.
  - Her gün yaptığın küçük bir şeyi bugün ilk kez yapıyormuş gibi dikkatle yap.
affirmations:
  - Eksilenlere rağmen ben bir bütünüm.
  - Üzülmeye de toparlanmaya da hakkım var.
  - Sevdiğim şeylerin bende bıraktığı iz benimdir.
  - Elimdekileri sıkmadan, sevgiyle tutuyorum.
  - Vedalarımı kendi zamanımda ediyorum.
  - Değerim, sahip olduklarımla ölçülmez.
  - İçimdeki boşluğu aceleyle doldurmak zorunda değilim.
  - Bugün yanımda olanların kıymetini biliyorum.
  - Biten şeylere teşekkür edip yoluma bakabiliyorum.
  - Kalbim hem hatırlayacak hem yeniden sevinecek kadar geniş.
  - Değişenlerin ortasında kendime tutunuyorum.
  - Bağlanabilmek benim güzel bir yanım.
  - Kırılan yerlerime özenle bakıyorum.
  - Yaprak döksem de köklerim yerinde.
