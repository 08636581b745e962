area: dinlenme ve rüyalar
daily:
  general:
    Sesi kıs: Dünyayla arana ince bir tül çekmek isteyebilirsin. Bu isteksizlik değil; içindeki kuyu yeniden dolmak için sessizlik arıyor.
    Rüyanın kıyısında: Geceden kalan bir görüntü gün boyu peşinde dolaşabilir. Anlamını zorlamadan defterine yaz; bazı şeyler bekledikçe açılır.
    Nadas: Boş duran tarla tembellik etmiyor, güç topluyor. Bugün kendinden verim beklemediğin bir aralık bırak.
    Bilmemeye izin ver: Bazı sorular bugünlük cevapsız kalsın. Siste yürürken bir adım ötesini görmek yeter.
    Usulca kapat: Yeni bir şeye başlamadan önce açık kalmış kapıları dolaş. Kimini kapat, kimine yalnızca el salla.
    İçerideki fısıltı: Sezgi bağırmaz, bu yüzden gürültüde kaybolur. Sebebini açıklayamadığın o küçük hisse biraz yer aç.
  love:
    - Yalnız kalmak istemen kimseyi sevmediğin anlamına gelmez. Kaybolmadan önce bunu tek cümleyle haber ver.
    - Özlem uğrarsa ona bir çay koy, ama peşinden gitmek zorunda değilsin. Hissetmek başka, dönmek başka.
    - Birini olduğu gibi mi, olabileceği gibi mi seviyorsun? Cevabı kimseye söylemen gerekmiyor.
    - Bugün şefkat kelimesiz daha iyi anlaşılıyor. Aynı odada sessizce oturmak yetebilir.
    - Kimseyi kurtarmak senin görevin değil. Sevgin, kendini feda etmediğinde de gerçek.
    - Gönül işlerinde eski hâline kızıyorsan onu bağışlamayı dene. O da sevilmek istiyordu.
  work:
    - Perde arkasında çalışmak bugün daha verimli. Taslağın, gösterilmeden önce biraz daha sende kalsın.
    - Yeni iş açmak yerine yarımları tamamla. Kapanan her dosya zihninden bir yük indirir.
    - Çözemediğin sorunun üstüne bir gece uyu. Aklın sen bakmazken de çalışır.
    - Dalgınsan kendine kızma, not al. Bugün hafızanın işini kâğıt yapsın.
    - Görüşmelerin arasına boşluk bırak. Düşünmeye ayrılan vakit de çalışmaya dâhil.
    - Hemen cevap vermek zorunda değilsin. “Düşünüp döneyim” demek de bir cevaptır.
  wellbeing:
    - Geceyi biraz erken başlat. Telefon başka odada uyusun, defterin başucunda.
    - Su kenarına git ya da su sesi dinle. Akan suya bakınca zihin de gevşer.
    - On dakika hiçbir şey yapmadan uzan. Tavanı seyretmek unutulmuş bir sanattır.
    - Bugün başkalarının hâlini sünger gibi çekebilirsin. Ne izlediğini, kimi dinlediğini özenle seç.
    - Sözsüz bir müzik aç ve gözlerini kapat. İçinden geçenler sırayla geçip gitsin.
    - Uyanınca kalkmadan bir dakika bekle. Rüyalar en çok o aralıkta kendini hatırlatır.
weekly:
  general:
    Şafaktan önce: Burcunun mevsiminden önceki son haftalardasın; ışık loş, sesler kısık. Yeni kararlar için acele etme, önce geçen ayların tozunu al.
    İçeriye yolculuk: Dışarıda az şey oluyor gibi görünürken içeride çok şey yer değiştirebilir. Rüyalarını yazmak, o taşınmayı izlemenin güzel bir yolu.
    Heybeni boşalt: Bir yıl boyunca topladığın her şeyi ileriye taşıman gerekmiyor. Pişmanlıkları ayır, dersini al, kabuğunu bırak.
    Görünmeden büyümek: Tohum en önemli işini karanlıkta yapar. Henüz anlatamadığın bir değişim yaşıyorsan onu açıklamaya zorlama.
    Kendine merhamet: Yorgunluk bir karakter kusuru değil. Bu hafta çıtayı biraz indir ve kendine, uzun yoldan gelmiş bir misafir gibi davran.
  love:
    - Kalbin bu günlerde gözlerden uzak olmayı seviyor. Her duygunun hemen ilan edilmesi gerekmez.
    - Geçmişten bir yüz aklına ya da rüyana düşebilir. Onu bir çağrı değil, içinde kapanan bir sayfa gibi oku.
    - Hayal kurmak tatlı; yine de arada gözünü açıp gerçekte ne yaşadığına bak. Sevgi davranışta belli olur.
    - Yalnızlığınla aranı düzeltmek için güzel bir dönem. Kendiyle iyi geçinen, başkasını daha özgür seçer.
    - Kimseye söylemeden bir incelik yap. Gizli kalan sevginin de insanı ısıtan bir yanı var.
  work:
    - Düşüncelerin kelimeden çok görüntüyle geliyor olabilir. Karala, biriktir; cümlesi sonra kurulur.
    - Duyurmaktan çok hazırlanmaya uygun günler. Provanı sessizce yap.
    - Geride kalan dönemin kısa bir dökümünü çıkar. Neyin işe yaradığını bilmek, yeni planın yarısıdır.
    - Kafanda kurduğun konuşmayı olmuş sayma. Karşındakinin bilmediği şeyi ona gerçekten söyle.
    - Bölünmeden çalışabildiğin bir sığınak bul. Bir kütüphane masası ya da sabahın ilk saati olabilir.
  wellbeing:
    - Gücün dalga dalga gelebilir. Çekildiğinde kürek çekme, kıyıda bekle.
    - Yumuşak hareketler sana daha iyi gelebilir. Esne, yüz, ağır ağır yürü.
    - Söylenmemiş kızgınlık geceleri dolaşmayı sever. Yatmadan önce onu bir sayfaya bırak.
    - Kendi ayağına çelme taktığın anları merakla izle. O yanın seni hangi şeyden korumaya çalışıyor?
    - Dinlenmeyi haftanın artığına bırakma. Önce onu yerleştir, işleri çevresine diz.
newMoon:
  - Yeni Ay haritanın en sessiz köşesinde; bu kez niyetin yalnızca dinlenmek olabilir.
  - Bu Yeni Ay’da rüyalarına kulak vermeye başla; defterin başucunda dursun.
fullMoon:
  - Dolunay rüyalarının odasına vuruyor; gece ne getirirse sabah yargılamadan yaz.
  - Bu Dolunay, görmezden geldiğin bir yorgunluğu gösterebilir; ona bir yastık uzat.
visit:
  - Haftanın dinlenme durağı; az plan yap, rüyalarını not et.
  - Geri çekilip güç toplamak için kendine izin verebileceğin bir gün.
