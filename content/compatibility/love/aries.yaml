# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: İki kibrit, tek çakış
  text: Sonunda “Hadi” dediğinde ayakkabısını senden önce giyen biri var karşında. Gece yarısı yola çıkmak da, hangi sapaktan dönmek gerektiği yüzünden kapışmak da size beş dakikalık iş. Onun öfkesini iyi tanırsın, çünkü seninki gibi parlar ve söner. Zor olan, aynı anda kazanmak istemeniz. Bir kez olsun tavlada yenilip gülmeyi dene; yan yana koşmanın tadı, ipi önce göğüslemekten daha uzun sürer.
taurus:
  headline: Sen kapıda, o son yudumda
  text: Sen montunu giymiş beklerken Boğa çayının son yudumunu içiyordur. Bu ağırlık seni çileden çıkarabilir; oysa yorulup döndüğünde onu bıraktığın yerde bulmak da aynı huyun armağanıdır. İttikçe yerine daha çok yerleşir, karnı tokken ve önceden haberi olduğunda ise şaşırtıcı ölçüde uysaldır. Aklındaki planı akşamdan söyle, sabaha kadar alışsın. Sen de onun sofrasında, saate bakmadan oturmanın nasıl bir şey olduğunu öğrenebilirsin.
gemini:
  headline: Fikir ondan, ilk adım senden
  text: İkizler laf arasında bir fikir atar, sen çoktan yola koyulmuş olursun. Onun yanında canın kolay sıkılmaz; atışmanız bile bir tür flörttür. Yalnız, sen her sözü verilmiş söz sayarsın, o ise çoğu zaman yüksek sesle düşünüyordur. Kızmadan önce “Ciddi misin, hayal mi kuruyoruz?” diye sor. Kalabalıkta herkesle sohbet etmesini de yarış sanma; dönüş yolunda bütün dedikoduyu anlatmak istediği kişi sensin.
cancer:
  headline: Sesini alçalt, kabuğu aralansın
  text: Senin söyleyip unuttuğun bir cümleyi Yengeç üç gün cebinde taşıyabilir. Sen meseleyi hemen konuşmak istersin, o ise ses yükselince kabuğuna çekilir. Kapıyı zorlamak yerine yanına oturup beklemek, sana dağa tırmanmaktan zor gelebilir. Karşılığında, herkesin güçlü bildiği senin de yorulduğunu fark eden birini bulursun. Terli terli su içmene karışıyorsa bil ki sevgisini en iyi bildiği dilde söylüyor.
leo:
  headline: Meşaleyle şenlik ateşi
  text: Aslan’ın yanında coşkunu kısman gerekmez; sen ne kadar açık seversen o da o kadar cömertleşir. Peşinden koşmak sana, peşinden koşulması ona iyi gelir. Pürüz çoğu zaman başkalarının önünde çıkar, çünkü senin dobralığın onun gururuna değebilir. Eleştirini baş başa kaldığınız ana sakla, övgünü ise herkesin içinde söyle. Senin bir hevesle başlattığın şeyi sadakatle sürdürmesi, bu aşkın en sıcak yanıdır.
virgo:
  headline: Kılavuzu o okur, vidayı sen sıkarsın
  text: Sen kutuyu yırtarak açarsın, Başak kullanım kılavuzunu arar. “Şunu düşündün mü?” diye sorması hevesini kursağında bırakabilir ama derdi seni durdurmak değil, düşmeni önlemektir. O da senin yanında, kusursuz hazırlanmadan da başlanabildiğini görür. Uyarılarından birini gerçekten dinle, sonra onu listesinde olmayan bir yere götür. Şarj aletini senin yerine çantaya koymuş olması, duyabileceğin en içten ilanıaşk sayılabilir.
libra:
  headline: Sen “ben” dersin, o “biz”
  text: Terazi’de seni çeken, sende az bulunan o telaşsız zarafettir. Sen menüye bakar bakmaz seçersin; o hem kendi isteğini hem seninkini tartarken garson üç kez gelip gider. Onun yerine karar vermek kolayına gelse de “Fark etmez” deyişinin ardında çoğu zaman bir tercih saklıdır. Bir daha sor ve cevabı bekle. Sen ona açıkça istemeyi, o sana kırmadan söylemeyi gösterdiğinde terazinin iki kefesi de dolar.
scorpio:
  headline: Açık alev, derin kor
  text: Sen kartlarını masaya açarsın, Akrep elini belli etmez; bu gizem seni hem çeker hem deli eder. İkiniz de yarım yamalak sevmeyi bilmezsiniz. Fark, kavgadan sonra belli olur, çünkü sen rahatlayıp acıkmışken o hâlâ ikinci cümleni düşünüyordur. “Geçti gitti” demeden önce onun için de geçip geçmediğini sor. Onu kıskandırarak sınama; düpedüz dürüstlüğün, Akrep’in insanlarda en çok arayıp en az bulduğu şeydir.
sagittarius:
  headline: Sırt çantası hep hazır
  text: Yay’la birlikteyken kaçırılan otobüs bile anlatmaya değer bir hikâyeye dönüşür. Senin atılganlığından ürkmez, öfkeni de bir şakayla söndürmeyi bilir. Sen hedefe varmak istersin, o ise yolda gördüğü her patikaya sapmak; ilgisinin dağılmasını sevgisinin azalması sanabilirsin. Peşine düşmek yerine kendi maceranı yaşa, akşam birbirinize anlatın. İkiniz de sözü sakınmadığınızdan, arada bir “Bu ağır oldu mu?” diye sormak yol arkadaşlığını korur.
capricorn:
  headline: Kısa koşucu ile dağcı
  text: Sen yokuşu koşarak çıkarsın, Oğlak nefesini zirveye göre ayarlar. Heyecanla anlattığın fikre “Peki nasıl?” diye karşılık vermesi soğuk duş gibi gelebilir; aslında seni ciddiye aldığı için soruyordur. İkiniz de emir almaktan hoşlanmazsınız, bu yüzden ortak işlerde alanları ayırmak huzur verir. Başladığın küçük bir işi sonuna kadar götürdüğünü görsün. Sen de onu, ceketini çıkarıp kahkaha attığı o nadir anlarda yeniden tanı.
aquarius:
  headline: İki asi, bir yol
  text: Kova, “Olmaz” denen şeye senin kadar heveslenen az sayıda insandan biridir. Seni dizginlemeye kalkmaz, kendi dizginini de kimseye vermez. Sen özlediğin an aramak istersin; o bir düşünceye dalıp telefonunu saatlerce unutabilir. Bu sessizliği meydan okuma sayma. Kafasındaki tuhaf tasarıyı sor, sonra ilk adımını birlikte atın. Arkadaşlığınız ne kadar canlıysa aşkınız da o kadar rahat nefes alır.
pisces:
  headline: Kalkanını indirdiğin kıyı
  text: Balık, sert görünüşünün altındaki çocuğu ilk bakışta görür; bu seni hem rahatlatır hem savunmasız bırakır. Onu dünyaya karşı korumak istersin ama hızın bazen en çok onu sarsar. Derdini anlattığında hemen kolları sıvama, çoğu zaman yalnızca dinlemeni ister. Sen net bir cevap beklerken o sisin içinden konuşuyorsa biraz yürüyüşe çıkın. Yan yana ve acelesizken, yüz yüze söyleyemediğini daha kolay söyler.
