area: yakınlık ve dönüşüm
daily:
  general:
    Derin sular: Havadan sudan konuşmak bugün sana yetmeyebilir. Yüzeyin altında ne hissettiğine bak; dibe inmen şart değil, ayağını sokman yeter.
    Avucunu gevşet: Sıkı sıkı tuttuğun şey elini de meşgul ediyor. Bırakmaya hazır değilsen bile parmaklarını biraz aralamayı dene.
    Eski deri: Seni bir zamanlar koruyan bir huy artık dar geliyor olabilir. Ona teşekkür et; değişim kavga etmeden de olur.
    Adını koy: Karanlıkta büyüyen kaygı, ışık yanınca çoğu kez sandalyedeki hırkaya döner. Seni tedirgin eden şeyi tek cümleyle yaz.
    Güven, azar azar: Kapıyı ya ardına kadar açmak ya sürgülemek zorunda değilsin. Kime ne kadar açılacağını adım adım seçebilirsin.
    Küllerin altındaki kor: Bitti sandığın bir gücün yalnızca üstü örtülmüş olabilir. Daha önce nelerin içinden çıktığını hatırla.
  love:
    - Güçlü görünmeyi bir anlığına bırakmak yakınlığı derinleştirir. Güvendiğin birine küçük bir çekinceni aç.
    - Kıskançlık uğrarsa onu dedektif değil, haberci say. Neyi kaybetmekten korktuğunu söylüyor?
    - Yoğunluk her zaman derinlik demek değil. Sakin bir bağın içinde de keşfedilecek çok oda var.
    - Eski bir kırgınlığın hesabını bugünkü birine kesme. İkisini ayırmak kalbini hafifletir.
    - Arzularını önce kendine, utanmadan söyle. Ne istediğini bilmek, ne istemediğini söylemeyi de kolaylaştırır.
    - Herkesin kendine ait bir iç odası olur. Sevmek, o kapının önünde saygıyla durabilmektir.
  work:
    - Kapını kapatıp tek bir konuya dal. Bugün genişlikten çok derinlik sana yakışıyor.
    - Tekrar eden sorunun köküne in. Üç kez üst üste “neden” diye sormak yeterli olabilir.
    - Kaçındığın iş, yapılırken değil beklerken ağır. Zarfı aç, dosyaya bak.
    - Denetimi biraz paylaş. Başkasının farklı yapması, yanlış yapması demek değil.
    - Ömrünü doldurmuş bir işi düzgünce kapat. Nokta koymak da üretmenin parçası.
    - Ortamda söylenmeyen bir şey seziyorsan hemen hüküm verme. Sezgini not et, sonra gerçekle karşılaştır.
  wellbeing:
    - Uzun bir duş al ve günü suyla birlikte akıt. Arınmak bazen kelimesiz olur.
    - İçini sıkanı yaz, sonra kâğıdı yırt. Bazı duygular arşive girmese de olur.
    - Ağır düşünceleri gece yarısına bırakma. Aynı konu gün ışığında daha küçük durur.
    - Sana kötü bir dönemi hatırlatan bir eşyayla vedalaş. Boşalan yer hemen dolmasın.
    - Elini karnına koy ve nefesinin oraya inmesini bekle. Kendini sıkmayı bıraktığın ânı fark et.
    - Derine daldıysan yüzeye çıkmayı da hatırla. Hafif bir film, sıcak bir çorba iyi bir kıyıdır.
weekly:
  general:
    Kabuk değişimi: Bazı dönemler eklemek için değil, dökmek içindir. Artık sana uymayanları fark et; çıplak kalan dal, boş kalmış sayılmaz.
    Mahzene bir mum: Bakmaktan kaçındığın bir konu varsa yanına şefkatini alıp in. Her şeyi bir seferde toplaman gerekmiyor; bir kutu yeter.
    Paylaşılan yük: Kendi kendine yetmek bir erdem, ama tek erdem değil. Destek almanın sana neden zor ya da kolay geldiğini düşün.
    Gücünü geri çağır: Aklın hâlâ eski bir olayın başında nöbet tutuyor olabilir. Oradaki dikkatini azar azar bugüne taşı; burada ona ihtiyacın var.
    Eşikte beklemek: Eskisi bitmiş, yenisi belirmemişken arada durmak zordur. O boşluğu aceleyle doldurma; hamur da örtünün altında kabarır.
  love:
    - Kalbin yüzeyde oyalanmak istemiyor. Sahici bir soru sor ve cevabını sonuna kadar dinle.
    - Güven büyük yeminlerle değil, tutulan küçük sözlerle örülür. Sen de kendi ilmeğine bak.
    - Çekim güçlü olduğunda kendi sesini duymak zorlaşır. Arada bir geri çekilip nasıl olduğunu yokla.
    - Sevilmez sandığın yanın, belki de en sahici yanın. Onu önce sen sofraya çağır.
    - Affetmek bir ödev değil, acelesi de yok. Şimdilik yalnızca yükü nereye koyabileceğini düşün.
  work:
    - Araştırmak ve satır aralarını okumak için keskin bir zihnin var. Onu tek bir düğüme yönelt.
    - Konuşulması zor bir konuyu sakin bir saatte aç. Hazırlanmış iki cümle, birikmiş yirmi cümleden iyidir.
    - Sana emanet edilen sözü iyi sakla. Ketumluk, sessizce biriken bir itibardır.
    - Ortak kullanılan ne varsa, vakit de buna dâhil, payları açıkça konuşun. Belirsizlik kırgınlık üretir.
    - Aynı düşünceyi çevirip duruyorsan yeni bilgi gelmiş mi diye bak. Gelmediyse dosyayı bugünlük kapat.
  wellbeing:
    - Duyguların koyu ve güçlü akabilir. Onlara hareketle bir çıkış yolu aç; yürü, yüz, ter at.
    - Her çekişmede ipe asılman şart değil. Bir güç yarışından çekilmek bazen en güçlü hamledir.
    - Dolap boşaltmak için içinde bir kuvvet var. Attıkça içinin de ferahladığını görebilirsin.
    - Dayanıklısın diye kendini sonuna kadar sınama. Yedekte biraz güç kalsın.
    - Bastırılan kızgınlık yorgunluk kılığına girebilir. Neye içerlediğini en azından kendine itiraf et.
newMoon:
  - Yeni Ay’ın karanlığı, artık taşımak istemediğin bir yükü usulca yere bırakman için seni örtüyor.
  - Bu Yeni Ay’da güvenmeyi kendi hızında yeniden öğrenmeye niyet edebilirsin.
fullMoon:
  - Dolunay derindeki bir duyguyu yüzeye çağırıyor; gelirse ona yer aç, yanında da sevdiğin biri olsun.
  - Bu Dolunay bir faslın kapandığını hissettirebilir; öğrendiğini al, gerisini geceye bırak.
visit:
  - Duygular derinleşebilir; kalabalık yerine sahici bir sohbet seç.
  - Bir şeyi bitirmek, ayıklamak ya da içini dökmek için uygun bir gün.
