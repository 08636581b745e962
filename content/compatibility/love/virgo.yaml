# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Listende olmayan madde
  text: Sen artıları eksileri yazarken Koç suya atlamış, sana el sallıyordur. Düşüncesizliği yüreğini ağzına getirir ama o gözü karalığa gizliden gizliye imrenirsin. Ardını toplamayı görev edinirsen çabuk yorulursun; bırak, unuttuğu şemsiyenin yağmurunda kendi ıslansın. Beş uyarın varsa en önemlisini seç, onu duyar. Sert bir çıkışını da gece boyu çözümleme. Çoğu zaman söylediği, söylemek istediğinin tamamıdır ve arkasında başka bir şey yoktur.
taurus:
  headline: Omuzlarının gevşediği yer
  text: Boğa’nın yanında zihnindeki uğultu yavaşlar, çünkü yarın da aynı insan olacağını bilirsin. İyi yapılmış işten, taze ekmekten, sade bir düzenden ikiniz de anlarsınız. Sen her şeyin daha iyisini ararsın, o ise alıştığından memnundur; önerilerini üst üste dizersen kulağını kapatır. Birini söyle ve demlenmeye bırak. Bulaşıklar dururken seni balkona çağırdığında git. Gün batımının beklemediğini, tabakların ise beklediğini o senden iyi bilir.
gemini:
  headline: Dipnotlarını dağıtan rüzgâr
  text: İkizler’le konuşurken hiçbir esprini açıklaman gerekmez; bu senin için az şey değildir. Ama aynı kıvrak zihin randevuyu unutur, planı üç kez değiştirir ve sen kendini onun ajandası olarak bulursun. Bu görevi nazikçe iade et. Anlattığı hikâyedeki her yanlışı düzeltmesen de olur, bazen maksat yalnızca eğlenmektir. Senin için hangi sözlerin kesin olması gerektiğini bilirse, kalan boşlukta seni güzelce şaşırtabilir.
cancer:
  headline: Bu kez sana bakan biri
  text: Herkesin eksiğini tamamlamaya alışmışken Yengeç’in önüne bir tas çorba koyması seni afallatabilir. O, işe yaradığın için değil, sen olduğun için yanındadır. Sen de dalgalı günlerine sakin bir düzen getirirsin. İyi niyetle söylediğin “Tuzu biraz az olmuş” sözünü ise sevgisine verilmiş not gibi duyar. Önce “Eline sağlık” de. Ağladığında mendili uzat, öğüdü ertesi güne sakla; çoğu kez gerek bile kalmaz.
leo:
  headline: Seni ışığa çağıran ses
  text: Sen köşede durmayı seçersin, Aslan elinden tutup seni herkese gururla tanıtır. Abartısı yüzünü kızartsa da kendine bir türlü veremediğin değeri ondan görmek iyi gelir. Onun özgüveni sandığından daha ince bir kumaştır; küçük bir düzeltme koca bir yırtık açabilir. İçinden geçen beğeniyi, zaten biliyordur diye yutma. Getirdiği kocaman buketi görünce de vazo derdine düşmeden önce bir kokla.
virgo:
  headline: Kusuruyla güzel bir düzen
  text: Buluşmaya ikiniz de beş dakika erken gelirsiniz. Onunla hayat, kimsenin ötekinin arkasını toplamadığı o ender rahatlığa kavuşur. Yine de havlu katlamanın iki ayrı doğru yolu olduğunda iş ciddileşebilir. İçindeki eleştirmenin ne kadar yorucu olduğunu biliyorsun; aynısından onda da var ve yardımcıya ihtiyacı yok. Her akşam birbirinize yolunda giden tek bir şeyi söyleyin. Bir pazar gününü de bile bile plansız bırakın.
libra:
  headline: Düzgün olanla güzel olan
  text: Sen çekmecenin içini düzenlersin, Terazi üstüne çiçek koyar. Kabalıktan ikiniz de hoşlanmadığınız için aranızda özenli bir dil vardır. Kararsızlığı ve zahmetli işleri tatlı dille ertelemesi seni içten içe söylendirebilir. Yükü sessizce sırtlanmak yerine adilce bölüşmeyi öner; adalet dendi mi akan sular durur. Onun da sana gösterdiği bir şey var; hiçbir işe yaramayan, yalnızca güzel olan bir saat boşa geçmiş sayılmaz.
scorpio:
  headline: İki dedektifin sırdaşlığı
  text: Senin gözünden ayrıntı kaçmaz, Akrep’in gözünden niyet. Bir davetten dönerken yaptığınız değerlendirme, davetin kendisinden daha keyiflidir. Yavaş güvenen iki kişi olarak birbirinizin temkinine saygı duyarsınız. O, derli toplu hâlinin altındaki karmaşayı görmek ister ve gördüğünde kaçmaz. Duygusu kabardığında mantık hatalarını göstermeye kalkma. Sivri dilin ile onun iğnesi aynı anda çıkarsa ara verin; ikiniz de tam nereye batıracağınızı biliyorsunuz.
sagittarius:
  headline: Harita sende, heves onda
  text: Yay “Bir yolunu buluruz” der ve sinir bozucu biçimde çoğu zaman bulur. İyimserliği, en kötü ihtimali hesaplamaktan yorulmuş zihnine tatil gibi gelebilir. Öte yandan bol keseden verdiği sözlerin ayrıntısı hep sana kalmasın. Öğrenme merakı ortak toprağınızdır; birlikte bir dile ya da bir şehre sıfırdan başlayın. Hayalini anlatırken eksiklerini saymayı ertesi sabaha bırak, o da senin hazırlığına evham demeyi bıraksın.
capricorn:
  headline: Sırtını yaslayabildiğin ciddiyet
  text: Oğlak “Ben hallederim” dediğinde arkasından kontrol etme ihtiyacı duymazsın; senin için aşkın tarifi buna epey yakındır. Emeğini görür, aklına danışır, seni hafife almaz. Ancak iki çalışkan insanın ilişkisi fark ettirmeden iyi işleyen bir büroya dönebilir. Buluşmalarınızda ilk yarım saat iş konuşmayı yasaklayın. Ona bir şey başardığı için değil, durup dururken sarıl. İkinizin de en az duyduğu cümle “Bu kadarı yeter” olabilir.
aquarius:
  headline: Sen musluğu onarırsın, o dünyayı
  text: Kova da senin gibi her şeyin daha iyi olabileceğine inanır, yalnız ölçeği farklıdır. Şehrin ulaşımını kafasında çözerken ocaktaki çayı unutabilir. Fikirleri ufkunu açar, senin becerin de onları yere indirir. Alışkanlıklarını düzeltmeye çalıştıkça inadına aykırılaşır; gerekçeni anlat ve seçimi ona bırak. İkiniz de duyguyu akılla örtmeye yatkınsınız. Sohbet çok düzgün gidiyorsa, araya pek mantıklı olmayan bir itiraf sıkıştır.
pisces:
  headline: Cetvelle ölçülmeyen deniz
  text: Balık, senin kusur diye sakladığın şeyleri fark etmez bile; fark ettiğini de sever. Bu kabul, içindeki sıkı düğümü gevşetir. Buna karşılık dağınıklığı ve yuvarlak cevapları sabrını sınayabilir. Onu düzeltilmesi gereken bir taslak gibi görmeye başladığında dur. İkiniz de yardım etmek için yaşarsınız; sen elinle, o kalbiyle. Gerekçesini açıklayamadığı bir sezgisine bir kez uy ve yolun nereye çıktığına bak.
