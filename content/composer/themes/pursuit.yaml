aims:
  calm: koşmayı bırakıp soluklanmak
  insight: neyden kaçındığını anlamak
  action: ertelediğin şeyle yüzleşmek
  kindness: bu koşunun yorgunluğunu atmak
  release: üstündeki baskıyı azaltmak
meanings:
  - Gündüz “sonra bakarım” denen ne varsa, gece insanın peşine düşmeyi sever.
  - Rüyanın merkezinde bir mesafe meselesi var; bir şey sana istediğinden fazla yaklaşmış olabilir.
  - Kaçıp kovalama sahneleri, soluk almaya vakit bırakmayan dönemlerin tanıdık rüyasıdır.
  - Uzak durduğun şey bir kişi olmayabilir; bazen bir karar, bir konuşma ya da bir duygudur.
  - Üzerindeki beklentiler çoğaldıysa, rüya bunu ensende hissettiğin bir nefese çevirmiş olabilir.
  - Bir konudan uzak durmak için harcadığın güç, konunun kendisinden fazla yoruyor olabilir.
  - Kaçmak her zaman zayıflık değildir; bazen insanın kendine tanıdığı hazırlanma süresidir.
  - Arkada kalan şey, yüzüne bakılmadığı sürece olduğundan iri görünür.
  - Yarım kalmış bir iş, aklının arka odasında hâlâ dolaşıyor olabilir.
  - Rüya, kendine ait ve kimsenin dalmadığı bir alana duyduğun ihtiyacı anlatıyor gibi.
  - İnsan bazen kendi öfkesinden ya da isteğinden de kaçar; rüya onu bir yabancı gibi gösterir.
  - Hayır demenin zor geldiği yerlerde, uzaklaşma işini rüyalar üstlenir.
  - Hep bir adım önde olma çabası, uykuda bile ayaklarını durdurmuyor olabilir.
  - Bu sahnede baskı kadar, kendini kollamaktan vazgeçmeyen bir yanın da görünüyor.
  - Geride bıraktığını sandığın bir mesele, son bir kez ele alınmak istiyor olabilir.
  - Yüzleşmekle uzak durmak arasında gidip geldiğin bir konu, rüyana bu kılıkta girmiş olabilir.
questions:
  - Hangi işi ya da konuşmayı haftadan haftaya devrediyorsun?
  - Peşindeki şey tek bir cümle söyleyebilseydi ne derdi?
  - Durursan ne olmasından çekiniyorsun?
  - Şu sıralar kimin beklentisine yetişmeye çalışıyorsun?
  - Uzaklaşmak istediğin yer belli de, varmak istediğin yer neresi?
  - Aklına geldikçe konuyu değiştirdiğin şey ne?
  - Bu koşuda yanında kim olsa yavaşlayabilirdin?
  - Hangi bildirimi açmaya elin varmıyor?
  - Acele etmediğin son gün hangisiydi?
  - O meseleyi kapatsan boşalan gücünü neye verirdin?
steps:
  - Ertelediğin işlerden en küçüğünü seç ve ona yalnızca beş dakika ayır.
  - Bugün bir yolu bilerek her zamankinden yavaş yürü.
  - Gözlerini kapat, rüyada durup arkana döndüğünü ve “ne istiyorsun” diye sorduğunu hayal et.
  - Peşini bırakmayan işleri bir kâğıda dök, bugüne ait olmayanların üstünü çiz.
  - Telefonunu yarım saat sessize al ve o süre boyunca kimseye yetişme.
  - Kaçındığın konuşmanın yalnızca ilk cümlesini defterine yaz.
  - Bir öğünü oturarak, ekrana bakmadan ve acele etmeden ye.
  - Sırtını bir duvara yasla ve nefesin yavaşlayana kadar öyle kal.
  - Bekleyen meseleye takviminde bir gün ver ki her gün aklına gelmesin.
  - Bugün içinden gelmeyen küçük bir isteğe kibarca hayır de.
  - Seni sıkıştıran şeye bir ad tak ve o adı yüksek sesle söyle.
  - İki iş arasında üç dakika hiçbir şey yapmadan otur.
  - Akşam, yarına kalanları bir nota yaz ve defteri kapatırken günü de kapat.
  - Kollarını ve bacaklarını yarım dakika silkele; bedenin koşunun bittiğini anlasın.
  - Uzun süredir açmadığın o zarfı ya da dosyayı yalnızca aç ve göz gezdir.
  - Gideceğin yere on dakika erken çık ve artan vakti kendine sakla.
affirmations:
  - Durabilirim, soluklanabilirim, sonra devam edebilirim.
  - Hazır olduğumda dönüp bakacak cesaretim var.
  - Hızımı ben belirliyorum.
  - Her şeye aynı gün yetişmek zorunda değilim.
  - Ertelediklerime küçük adımlarla yaklaşıyorum.
  - Kendime ait bir alanı hak ediyorum.
  - Yüzüne baktığım meseleler gözümde küçülüyor.
  - Uzaklaşmayı da kalmayı da seçebilirim.
  - Telaşın yerine kendi ritmimi koyuyorum.
  - Hayır dediğimde de sevilmeye değerim.
  - Gücümü kaçmaya değil, istediğim yere yürümeye ayırıyorum.
  - Yarım kalanlar için kendimi hırpalamıyorum.
  - Kendi duygularımla aynı odada oturabilirim.
  - Arkamda kalanlar yönümü belirlemiyor.
  - Yavaşladığımda da güvendeyim.
  - Zor konuları parça parça ele alabiliyorum.
