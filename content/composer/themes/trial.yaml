aims:
  calm: yetişme telaşını dindirmek
  insight: kendinden ne beklediğini anlamak
  action: gözünde büyüyen işe girişmek
  kindness: kendine daha insaflı not vermek
  release: kusursuz olma baskısından kurtulmak
meanings:
  - Rüya, kendini sınanıyor gibi hissettiğin bir döneme ayna tutuyor olabilir.
  - Yetişememe ve yetememe sahnelerini en çok, işini ciddiye alan insanlar görür.
  - İçindeki not veren ses, dışarıdaki herkesten daha titiz olabilir.
  - Hazır olmakla hazır hissetmek ayrı şeylerdir; rüya ikincisiyle uğraşıyor gibi.
  - Önemsediğin bir işin ağırlığı, uykuda eski imtihanların kılığına girmiş olabilir.
  - Kendi takvimini başkalarınınkiyle kıyaslamak, insana hep geç kalmış gibi hissettirir.
  - Bir yerde kendini yeniden kanıtlaman gerektiğini düşünüyor olabilirsin.
  - Zihin, önem verdiği şeyin provasını en aksi ihtimallerle yapmayı sever.
  - Bu sahnenin altında, birilerini hayal kırıklığına uğratmama isteği yatıyor olabilir.
  - Günlerin sıkışık geçiyorsa, saatin sesi uykuna kadar sızmış olabilir.
  - Başardıklarını çabuk unutup eksiklerini uzun hatırlayan bir yanın olabilir.
  - Rüya, emeğinin neyle ve kimin ölçüsüyle tartıldığını sorguluyor gibi.
  - Yeni bir sorumluluğun eşiğinde insan, bildiklerini bile baştan yoklar.
  - Tek bir fırsatın varmış duygusu, sıradan işleri bile imtihana çevirebilir.
questions:
  - Şu sıralar kimin gözünde geçer not almaya çalışıyorsun?
  - Geç kaldığını düşündüğün şeyin saatini kim kurdu?
  - Kendinden beklediğini bir arkadaşından da bekler miydin?
  - Hazır olduğunu nereden anlardın?
  - Bir zamanlar gözünde büyüyen hangi işi artık kolayca yapıyorsun?
  - Kimse puan vermeseydi neyi farklı yapardın?
  - Emeğinin hangi kısmını görmezden geliyorsun?
  - Bu hafta gerçekten yetişmesi gereken tek şey ne?
  - Yapamasan ne olurdu, gerçekten?
  - Kendine en son ne zaman “bu kadarı yeter” dedin?
  - Gözünde büyüyen işin en kolay parçası hangisi?
  - Başarını senden başka kim ölçüyor?
steps:
  - Bu hafta üstesinden geldiğin üç işi, küçük demeden yaz.
  - Yarının çantasını akşamdan hazırla, sonra konuyu kapat.
  - Gözünde büyüyen işi üç parçaya böl ve yalnızca ilkini bugüne al.
  - İçindeki eleştirmenin bir cümlesini yaz, altına bir dostunun vereceği cevabı ekle.
  - Bugün bir çay molasını saate hiç bakmadan geçir.
  - Yirmi dakika tek bir işle ilgilen, ardından kendine beş dakika teneffüs ver.
  - Akşam yapılacaklar yerine “yaptıklarım” listesi tut.
  - Bilmediğin bir konuda bugün rahatça “bilmiyorum” demeyi dene.
  - Beş yıl önceki hâline, o günden beri öğrendiklerini anlatan iki satır yaz.
  - Programında iki işin arasına on beş dakikalık bir boşluk koy.
  - Sonucu hiç önemli olmayan bir şey yap; karala, mırıldan ya da hamur yoğur.
  - Bugün bitirdiğin ilk işten sonra dur ve kendine sesli bir aferin de.
  - Seni kıyasa sürükleyen uygulamayı akşama kadar açma.
  - Günün en önemli tek işini bir kâğıda yaz, ötekileri arka yüzüne bırak.
affirmations:
  - Kusursuz olmadan da yeterliyim.
  - Kendi hayatıma geç kalmış değilim.
  - Emeğime ve öğrendiklerime güveniyorum.
  - Değerimi tek bir sonuç belirlemiyor.
  - Bilmediğimi öğrenebilirim.
  - Kendime, sevdiklerime gösterdiğim anlayışı gösteriyorum.
  - Tam hazır hissetmeden de başlayabilirim.
  - Benim yolumun kendi takvimi var.
  - Her gün kendimi kanıtlamak zorunda değilim.
  - Bugün elimden gelen, bugün için yeterli.
  - Yanlışlarım da bana yol öğretiyor.
  - Buraya kadar kendi çabamla geldim.
  - Molayı hak etmek için tükenmeyi beklemiyorum.
  - İçimdeki sesi yargıçtan dosta çeviriyorum.
