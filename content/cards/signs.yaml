# How each sign meets a card of each suit. <card> is the card's name.
aries:
  major: Koç önce davranıp sonra düşünmeyi sever; <card> kartı ise üzerinde biraz durmanı istiyor. Cesaretini bu kez içine bakmak için kullan.
  wands: <card> senin gibi ateşten; Koç yanın bu dili hemen tanır. Başlamak sana kolay, asıl marifet ateşi ertesi güne de saklamak.
  cups: Koç duygusunu çoğu zaman hareketle gösterir. <card> karşısında bir şey yapmadan, yalnızca hissederek durmayı dene.
  swords: Koç’un dobralığı <card> ile iyice bilenir. İlk aklına geleni değil, üçüncü nefeste hâlâ doğru geleni söyle.
  pentacles: <card>, Koç’un hızına toprağın temposunu öneriyor. Bekleyişi küçük etaplara bölersen sabır da bir yarışa dönüşür.
taurus:
  major: Boğa büyük konuları sindire sindire yaşar. <card> kartını anlamak için de acele etme; bırak, içinde demlensin.
  wands: <card>, Boğa’nın rahat köşesine bir kıvılcım düşürüyor. Düzenini bozmadan, ucundan küçük bir değişiklik deneyebilirsin.
  cups: Su toprağa iyi gelir; <card> kartı da Boğa’nın yumuşak yanına dokunuyor. İçinde tuttuğun duyguyu bir sofrada ya da bir sarılmada gösterebilirsin.
  swords: Boğa bir fikre yerleşince kolay kalkmaz. <card>, bildiğin şeye bir de yan koltuktan bakmanı öneriyor.
  pentacles: <card> ile Boğa aynı topraktan. Neyin kalıcı olduğunu iyi sezersin; sana huzur verenle yalnızca alıştığını ayırman yeter.
gemini:
  major: İkizler her konunun iki yüzünü birden görür. <card> kartı bu kez tek bir sorunun üzerinde uzunca durmanı istiyor.
  wands: İkizler’in rüzgârı <card> kartının ateşini çabuk büyütür. Aklına gelen on fikirden birini seçip ona bir gününü ver.
  cups: İkizler duyguyu anlatmakta ustadır; <card> ise anlatmadan önce onu yaşamaya çağırıyor. Sözcük bulamadığın yerde biraz kal.
  swords: <card>, İkizler’in ana dilinde konuşuyor. Zihnin hızlı döndüğünde düşünceni yazmak, hangisinin sana ait olduğunu gösterir.
  pentacles: <card>, İkizler’in uçuşan fikirlerine konacak bir dal uzatıyor. Merakını elle tutulur bir işe bağlamayı dene.
cancer:
  major: Yengeç her şeyi anılarıyla birlikte hisseder. <card> kartı sana eski bir şeyi hatırlatıyorsa ona bugünkü gözünle bak.
  wands: <card>, Yengeç’i kabuğundan bir adım dışarı çağırıyor. Sevdiklerin için gösterdiğin cesareti kendin için de gösterebilirsin.
  cups: <card> ile Yengeç aynı denizin suyu. Herkesin duygusuna yer açarken kendininkini en sona bırakma.
  swords: Yengeç sözün kendisinden çok tonunu duyar. <card>, ne söylendiğiyle sende ne uyandırdığını ayrı ayrı tartmanı öneriyor.
  pentacles: <card>, Yengeç’in yuva kuran yanına sesleniyor. Seni güvende hissettiren küçük düzenler, duygularına da kıyı olur.
leo:
  major: Aslan büyük hikâyeleri sever, <card> kartı da onlardan biri. Kimse izlemiyorken sana ne söylediğine kulak ver.
  wands: <card>, Aslan’ın ateşini tanıyor. Gücünü alkış getirene değil de içini ısıtana verdiğinde daha az yorulursun.
  cups: Aslan’ın kalbi cömert, gururu da ona bekçi. <card> karşısında güçlü görünmeyi bir süre bırakabilirsin.
  swords: <card>, Aslan’a meseleyi gururundan ayrı bir yere koyup bakmayı öneriyor. Fikrini değiştirmek tacını düşürmez.
  pentacles: <card> sahnenin arkasındaki emeği gösteriyor. Aslan’ın sadakati, gösterişsiz işlerde de parlar.
virgo:
  major: Başak ayrıntıyı herkesten önce görür; <card> kartı ise bir adım geri çekilip resmin tamamına bakmanı istiyor.
  wands: <card>, Başak’a hazırlık bitmeden de davranılabileceğini hatırlatıyor. Kusursuz olmasa da iş görür.
  cups: Başak bir duyguyla karşılaşınca onu düzeltmek ister. <card> için yapılacak bir iş yok; hissetmen yeterli.
  swords: <card>, Başak’ın ince eleyen zihnine tanıdık gelir. O keskin dikkati kendine çevirdiğinde yanına biraz merhamet kat.
  pentacles: <card> ile Başak aynı tarlada çalışır. Küçük işlerin değerini bilirsin; bitirdiklerini de eksikler kadar say.
libra:
  major: Terazi karar verirken herkesi hesaba katar. <card> kartı bu kez yalnızca senin ne istediğini soruyor.
  wands: <card>, Terazi’nin uzun uzun tartan yanına biraz ateş katıyor. Herkes hoşnut olmadan da bir adım atabilirsin.
  cups: <card>, Terazi’nin yakınlığa verdiği değere dokunuyor. Uyum bozulmasın diye yuttuğun duyguya da söz hakkı ver.
  swords: <card> ile Terazi aynı havayı solur. İki tarafı da anlaman bir armağan; kendi tarafını tutmana engel olmasın.
  pentacles: Terazi güzelliği görür, <card> onun hangi emekle ayakta durduğunu gösterir. Dengeyi önce gündelik düzeninde ara.
scorpio:
  major: Akrep derin sulardan korkmaz; <card> kartı da seni derine çağırıyor. Bulduğunu yüzeye çıkarmayı da unutma.
  wands: <card>, Akrep’in içten içe yanan ateşine baca açıyor. Tutkunu saklamak yerine bir işe akıtabilirsin.
  cups: <card>, Akrep’in kimseye göstermediği odaya giriyor. Güvendiğin birine kapıyı bir parmak aralamak gücünden eksiltmez.
  swords: Akrep satır aralarını iyi okur. <card>, sezdiğin şeyi sınamak yerine açıkça sormanı öneriyor.
  pentacles: <card>, Akrep’in yoğunluğuna sade bir zemin veriyor. Her şeyin gizli bir anlamı olması gerekmez; bazen çay yalnızca çaydır.
sagittarius:
  major: Yay her şeyde bir anlam arar; <card> kartı da bu bakımdan cömerttir. Çıkardığın dersi uzaklarda değil, kendi gününde dene.
  wands: <card>, Yay’ın okuyla aynı ateşten. Ufkun geniş; gücünü hangi hedefe ayırdığını seçmen yeter.
  cups: Yay ağır duyguyu şakayla havalandırmayı bilir. <card> karşısında konuyu değiştirmeden biraz oturmayı dene.
  swords: <card>, Yay’ın doğruluk sevgisine sesleniyor. Gerçeği ararken başkasının doğrusunu da bir yolculuk gibi merak et.
  pentacles: <card>, Yay’a kendi mahallesinde de keşfe değer şeyler olduğunu hatırlatıyor. Bir yerde kalmak bazen en uzun yolculuktur.
capricorn:
  major: Oğlak her konuyu bir görev gibi omuzlar. <card> kartı senden başarı beklemiyor; yalnızca durup manzaraya bakmanı istiyor.
  wands: <card>, Oğlak’a yokuşu neden çıktığını soruyor. Disiplinin hazır; ona hevesini de kat.
  cups: Oğlak duygularını işler bitince açılacak bir zarfa koyar. <card>, o zarfı biraz erken açmanı öneriyor.
  swords: <card>, Oğlak’ın gerçekçi aklıyla iyi anlaşır. En kötü ihtimali hesapladığın kadar iyisine de yer ver.
  pentacles: <card> ile Oğlak aynı dağın taşı. Sabrı kimseden öğrenmen gerekmez; dinlenmeyi de plana yazman yeter.
aquarius:
  major: Kova hayata biraz yukarıdan, kuş bakışı bakar. <card> kartı bu kez konuyu insanlığa değil, doğrudan sana getiriyor.
  wands: <card>, Kova’nın sıra dışı fikirlerine ateş taşıyor. Kafanda çoktan kurduğun şeyin küçük bir örneğini yap.
  cups: Kova duyguyu önce anlamak ister. <card>, mantıklı bir açıklaması olmayan hislerin de geçerli olduğunu hatırlatıyor.
  swords: <card> ile Kova aynı rüzgârda uçar. Bağımsız aklına güven; düşünceni yarımken paylaşmak da yakınlık kurar.
  pentacles: <card>, Kova’nın yarına dönük gözünü bugüne çeviriyor. Büyük değişimler de mutfak masasında başlar.
pisces:
  major: Balık simgelerin dilini rüyalarından bilir. <card> kartı sende ilk hangi duyguyu uyandırdıysa ipucun odur.
  wands: <card>, Balık’ın hayallerine rüzgâr oluyor. İçinde uzun zamandır yüzen bir düş için küçük bir hareket yeter.
  cups: <card> ile Balık aynı akıntıda. Derinden hissetmek senin yeteneğin; başkasının duygusu nerede bitiyor, seninki nerede başlıyor, ona bak.
  swords: <card>, Balık’ın sisli sularına bir fener tutuyor. Sezdiğin şeyi açık bir cümleye dökmek seni korur.
  pentacles: <card>, Balık’a ayağını basacak bir kıyı sunuyor. Küçük bir günlük düzen, hayallerine de yer açar.
