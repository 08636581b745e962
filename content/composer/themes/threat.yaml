aims:
  calm: kendini yeniden güvende hissetmek
  insight: seni neyin tedirgin ettiğini anlamak
  action: cesaretini toplamak
  kindness: bu gecenin ardından toparlanmak
  release: hep tetikte durmaktan kurtulmak
meanings:
  - Böyle rüyalar çoğu zaman gündüz tetikte geçen saatlerin geceye kalan tortusudur.
  - İçinde nöbet tutan bir yan var; seni korumak isterken sesini biraz fazla yükseltmiş olabilir.
  - Zihin, adını koyamadığı bir kaygıya rüyada bir kılık verir ki ona dışarıdan bakabilsin.
  - Rüyadaki tehlike, uyanıkken küçümseyip geçtiğin bir huzursuzluğun büyütülmüş resmi olabilir.
  - Burada asıl konu tehlikenin kendisinden çok, kendini ne kadar korunaklı hissettiğin.
  - İnsan en çok değer verdiği şeylerin üstüne titrer; bu rüya da neyi sakındığını gösteriyor olabilir.
  - Belirsizlik uzadıkça hayal gücü boşlukları en koyu renklerle doldurur.
  - Bir yerde sınırının zorlandığını sezmiş, ama bunu henüz söze dökmemiş olabilirsin.
  - Uyku bazen zor anların provasını yapar; sahne sert olsa da niyeti seni hazırlıklı tutmaktır.
  - Gün içinde duyduğun bir haber ya da sert bir söz, gece kılık değiştirip karşına çıkmış olabilir.
  - Uzun süre güçlü durmaya çalışanların tedirginliği, konuşmak için çoğu kez uykuyu bekler.
  - Rüya, hayatının hangi köşesinde gardını hiç indiremediğini soruyor gibi.
  - Tehlike sahneleri, bedenin gevşemeye fırsat bulamadığı dönemlerde sıklaşır.
  - Eskiden kalma bir ürküntü, bugünkü küçük bir olayla yeniden kıpırdamış olabilir.
  - Sana büyük görünen bir mesele karşısında gücünü tartıyor olabilirsin.
  - Rüyanın altında, sırtını güvenle bir yere yaslama ihtiyacı yatıyor olabilir.
  - Her ihtimali önceden düşünmeye alışmış bir zihin, mesaisini gece de sürdürür.
  - Seni rahatsız eden bir şeyi idare edip duruyorsan, rüya buna senin yerine itiraz ediyor olabilir.
  - Dışarıdan gelen tehdit, rüya dilinde bazen içeride bastırılmış güçlü bir duygunun karşılığıdır.
  - Alıştığın düzenin sarsılması ihtimali, aklının bir köşesini sandığından fazla meşgul ediyor olabilir.
questions:
  - Son günlerde nerede, kimin yanında omuzların kendiliğinden kasılıyor?
  - Kaygılandığın şeyin ne kadarı bugüne, ne kadarı ihtimallere ait?
  - Kendini en son nerede bütünüyle güvende hissettin?
  - Bu sahneye bir yardımcı ekleyebilseydin kimi ya da neyi seçerdin?
  - İçindeki nöbetçi bir gece izin yapsa ne değişirdi?
  - Şu sıralar en çok neyin üstüne titriyorsun?
  - Daha önce gözünde büyüyen bir şeyi atlatırken sana ne yardım etmişti?
  - Tedirginliğin konuşabilseydi senden ilk ne isterdi?
  - Hangi konuda “bir şey yok” deyip geçiyorsun?
  - Aynı rüyayı sevdiğin biri anlatsa ona ne derdin?
  - Gününün hangi saatinde için daralmaya başlıyor?
  - Seni rahatlatmak için hangi cümleyi duyman yeterdi?
  - Kendini en son nerede tam anlamıyla güvende hissettin?
  - Tedirginliğin konuşabilseydi senden ne isterdi?
  - Bugün içini rahatlatacak en küçük önlem ne?
  - Zor bir anda kimin sesini duymak sana iyi gelir?
  - Daha önce gözünü korkutup da atlattığın ne var?
  - Tetikte durmayı hangi saatlerde bırakabiliyorsun?
steps:
  - Bugün ayaklarını yere bas ve çevrende gördüğün beş şeyin adını yavaşça say.
  - Aklını kurcalayan kaygıyı tek cümleyle yaz, altına da elinden gelen en küçük şeyi ekle.
  - Bu akşam yatmadan bir saat önce haberleri kapat, ışığı kıs.
  - Rüyanın sonunu, oradan sapasağlam çıktığın biçimde üç cümleyle yeniden yaz.
  - Elini göğsüne koy ve verdiğin nefesi aldığından uzun tutarak beş kez soluklan.
  - Evde en rahat ettiğin köşeye sıcak bir içecekle geç, on dakika orada kal.
  - Rüyadaki en sert görüntüyü kâğıda küçücük çiz, sonra ona gülünç bir şapka ekle.
  - Gün içinde üç kez durup çeneni ve omuzlarını gevşet.
  - Daha önce atlattığın üç zorluğu alt alta yaz ve kâğıdı cebinde taşı.
  - Gün ışığında, iyi bildiğin bir sokakta kısa bir tur at.
  - Başucuna, baktığında içini rahatlatan küçük bir eşya koy.
  - Kaygılarına bugün on dakikalık bir randevu ver; erken gelenlere saatini hatırlat.
  - Yüzünü serin suyla yıka, sonra bugünün tarihini ve nerede olduğunu kendine söyle.
  - Bir kâğıdı ikiye böl; bir yana bildiklerini, öbür yana yalnızca kurduklarını yaz.
  - Yatmadan önce seni hep sakinleştiren bir şarkıyı baştan sona dinle.
  - Kollarını kavuşturup omuzlarına sırayla, ağır ağır yirmi kez dokun.
  - Pencereyi aç ve dışarıdan gelen üç sıradan sesi ayırt edene kadar dinle.
  - Kendini güvende hissettiğin bir yeri kokusuyla, ışığıyla birlikte bir dakika gözünde canlandır.
  - Bugün ellerini oyalayan sade bir iş seç; çamaşır katla, meyve soy ya da çiçek sula.
  - Bu gece yastığa başını koyunca günün yolunda giden üç anını hatırla.
affirmations:
  - Kendimi koruyacak akla ve güce sahibim.
  - Her ihtimali bugünden taşımak zorunda değilim.
  - Tedirginliğimi duyuyorum, ama yönümü ben seçiyorum.
  - İçimdeki nöbetçiye teşekkür ediyor, dinlenmesine izin veriyorum.
  - Gözümde büyüyen şeylere adım adım bakabilirim.
  - Bana iyi gelmeyenden uzak durmaya hakkım var.
  - Aklımdan geçen her senaryoya inanmak zorunda değilim.
  - Zor gecelerden geçtim ve hâlâ buradayım.
  - Kendi içimde sığınacak sakin bir yer bulabiliyorum.
  - Cesaretim, dizlerim titrerken de benimle.
  - Sezgime güveniyor, telaşı kapıda bırakıyorum.
  - İhtiyaç duyduğumda yardım isteyebilirim.
  - Sınırlarımı biliyor ve onlara sahip çıkıyorum.
  - Dikkatimi olabileceklerden alıp olana veriyorum.
  - Beni tedirgin eden şeylerden daha güçlüyüm.
  - Gevşemek de benim hakkım.
  - Ürken yanımın elinden tutuyorum.
  - Belirsizliğin içinde de dik durabiliyorum.
  - Huzurumu kuruntulara teslim etmiyorum.
  - Karşıma çıkanla baş etmenin bir yolunu bulabilirim.
