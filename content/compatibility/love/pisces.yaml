# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Hayaline kürek çeken
  text: Sen bir şeyi yıllarca düşlersin, Koç duyduğu gün “Yapalım” der. Senin adına haksızlığın karşısına dikilmesi içini titretir. Ancak sesi de adımları gibi serttir ve sen, geçip giden bir öfkeyi bütün gün üstünde taşıyabilirsin. Her parlaması seninle ilgili değildir. İncinince ortadan kaybolmak yerine kısa ve açık bir “Dur” de; buna saygı duyar. Yumuşaklığın, onun savaşmadan da sevilebildiğini gördüğü yerdir.
taurus:
  headline: Demir atabildiğin koy
  text: Boğa’nın yanında dünyanın gürültüsü kısılır; eli sıcak, sözü bellidir. Müzikten, dokunuştan, ağır akan akşamlardan ikiniz de anlarsınız. Sen bir rüyanı anlatırken onun akşam yemeğini sorması hevesini kırmasın, seni kendi bildiği yoldan besliyordur. Sezmesini bekleme, ne istediğini elle tutulur biçimde söyle. Bütün kararları ona bırakmak rahat gelse de kendi küreğini elinde tut. Sen de onun alışkanlıklarına küçük mucizeler katarsın.
gemini:
  headline: Suya yazılan şakalar
  text: İkizler, içindeki adsız duygulara şaşırtıcı kelimeler bulur; birlikte yoldan geçenlere hayat hikâyeleri uydurabilirsiniz. Ama sen tam kalbini açmışken onun gözü başka bir şeye kayabilir. Bunu sevilmediğine yorup içinden koca bir ayrılık filmi çekme. Aklından geçeni sor, çoğu zaman cevap çok masumdur. İkiniz de akışa göre şekil aldığınız için, haftanın bir gününü sabit tutmak ilişkinize tutunacak bir dal verir.
cancer:
  headline: Anlatmadan anlaşılmak
  text: Yengeç sana hiç “Çok hassassın” demez; hangi şarkıda sustuğunu bile aklında tutar. Dağılıp gittiğin günlerde dönebileceğin sıcak bir mutfak gibidir. Sen şefkatini bütün dünyaya dağıtırsın, o ise kendi küçük çemberine saklar ve bazen payını merak eder. Dalıp uzaklaştığında ona bir işaret bırak. Hüznünü hemen kendi hüznün yapmamayı da dene; biriniz kıyıda kalırsa ötekine el uzatması kolaylaşır.
leo:
  headline: Denizine düşen gün ışığı
  text: Aslan, hayalini kurduğun büyük aşkı sahiden sahneye koyar; çiçeğiyle, sözüyle, koruyan kollarıyla. Sen de onun gururunun altındaki ürkek kalbi görür, yüzüne vurmazsın. Yalnız, onun istekleri bu kadar gürken kendi sesini duymak zorlaşabilir. Hayranlığın seni silmesin. Kalabalıktan yorulduğunda bahane uydurmak yerine sessizliğe ihtiyacın olduğunu söyle. Seni mutlu etmekle övünmeyi sever; yolunu gösterirsen bunu canla başla yapar.
virgo:
  headline: Rüyana kenar süsü işleyen
  text: Başak kaybettiğin anahtarı bulur, unuttuğun günü hatırlatır, hayalini yapılabilir adımlara böler. Böyle gözetilmek güven verir; düzeltmeleri ise bazen olduğun gibi sevilmediğini düşündürebilir. Oysa kaygılandığında elinden gelen budur. Onu rahatlatmak için tutamayacağın sözler verme, dürüst bir “Yetişemem” daha iyidir. Senin armağanın da büyüktür, çünkü kendini bir türlü bağışlamayan birine, eksikleriyle de sevilmeye değer olduğunu hissettirebilirsin.
libra:
  headline: Sulu boya bir akşamüstü
  text: Terazi’nin inceliği, dünyanın kabalığından yorulan ruhuna iyi gelir. Aynı filme vurulur, aynı eski sokakta yavaşlarsınız. Sen ruhların birbirine karışmasını istersin; o ise en yakın anda bile zarif bir ölçüyü korur. Bu ölçüyü soğukluk sanma. İkiniz de hayır demekte zorlandığınızdan, istemeden verilmiş evetler aranızda birikebilir. Küçük bir konuda gerçek tercihini söyleyerek başla; senin açıklığın ona da cesaret verir.
scorpio:
  headline: Derinliğinden korkmayan dalgıç
  text: Akrep, başkalarının geçiştirdiği duygularını sonuna kadar dinler ve hiçbirini fazla bulmaz. Onun kararlılığı, dağılan sularına yatak olur. Sen kolay bağışlarsın, o zor unutur; bu yüzden tatsızlık çıkmasın diye bulandırdığın küçük bir gerçek aranızda büyüyebilir. Sesin titrese de doğrusunu söyle. Onun yaralarını sarmayı tek başına görev edinme. Kendine ait dostların ve saatlerin oldukça, bu derin yakınlıkta kaybolmadan yüzebilirsin.
sagittarius:
  headline: Yelkenine dolan kahkaha
  text: Yay, hayallerine gülmez; “Neden daha büyüğünü kurmuyorsun?” diye sorar. Onun inancı seni daldığın hüzünden çekip çıkarabilir. Ne var ki doğruyu yumuşatmadan söyler; sen daha sözün sızısındayken o çoktan başka konuya geçmiştir. Canının yandığını o anda söyle; kötü niyeti olmadığı için hemen gönlünü alır. Zorlanınca sen içine, o uzaklara kaçar. Kaçmak istediğiniz günlerde birlikte deniz kenarına inmek, ikinizin huyuna da uyan bir orta yoldur.
capricorn:
  headline: Sisin içindeki deniz feneri
  text: Oğlak şiirli konuşmaz ama yolunu kaybettiğinde ışığı hep aynı yerde yanar. Sağlamlığı sana hayal kurmak için güvenli bir yer açar. Sen de onun suskunluğundaki yorgunluğu, kimse söylemeden anlarsın. Gerçekçi sözleri bazen kanadını kırar gibi olur; ondan önce inanmasını, sonra hesaplamasını isteyebilirsin. Üstlendiğin küçük bir işi vaktinde bitirmen ona sarılmak kadar iyi gelir. Senin yanında gözleri dolabiliyorsa sana sahiden güveniyor demektir.
aquarius:
  headline: Uzak bir yıldızı sevmek
  text: Kova’nın kimseye benzemeyen aklı hayal gücünü ateşler; ikiniz de dışarıda bırakılanlara kıyamazsınız. Fakat sen kalbini uzattığında o çoğu kez bir fikirle karşılık verir. Sessizliklerini kendi korkularınla doldurma, büyük ihtimalle bambaşka bir şey düşünüyordur. İhtiyacını açık bir cümleye çevirdiğinde ne kadar vefalı bir dost olduğunu görebilirsin. Onun serinliği, başkalarından üstüne sinen duyguları kendininkilerden ayırmana da yardım edebilir.
pisces:
  headline: Kıyısı olmayan iki deniz
  text: Aynı anda aynı şarkıyı mırıldanmak sizin için şaşırtıcı bile değildir. Onun yanında dünyaya karşı kabuk bağlaman gerekmez; birlikte kurduğunuz küçük evren yumuşak ve renklidir. Yalnız, o evrende çöpü kimin çıkaracağı belli olmayabilir. Gündelik işleri açıkça bölüşmek büyüyü bozmaz, korur. Ne hissettiğini bildiğinden emin olduğun zaman bile ona sor. Sezdiğin şey bazen onun kalbi, bazen de kendi kalbinin sudaki yansımasıdır.
