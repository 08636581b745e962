# One of these closes each of a mood's `later` texts, so each must suit every mood.
aries:
  - Koç duygusunu en iyi hareket hâlindeyken anlar; kısa bir yürüyüşte bu hâl sana kendini daha açık anlatabilir.
  - Koç’un içi dışı birdir. Ne hissettiğini kendine dosdoğru söyleyebilmen, sandığından büyük bir hüner.
  - Burcunu Mars yönetir, o yüzden hemen bir şey yapmak isteyebilirsin; bu kez önce bir dakika yalnızca hisset.
  - Koç baharın ilk günüyle başlar. Sen de günün herhangi bir saatini yeni bir başlangıç sayabilirsin.
  - İçindeki Koç hep en önde yürümeye alışkın; bugün duygunun önüne geçmeden, onunla yan yana yürümeyi dene.
  - Koç’un cesareti dillere destandır; sen de seninkinin birazını bugün içine bakmaya ayırabilirsin.
taurus:
  - Boğa duygularını da lokmaları gibi yavaş sindirir; kendi temponu kimseninkiyle kıyaslama.
  - Toprak burcusun, ellerin çoğu zaman aklından önce anlar. Bugün bir saksıyla ya da hamurla uğraşmak sana eşlik edebilir.
  - Boğa’nın dili duyulardır. Bu hâlin bir kokusu, bir tadı olsaydı ne olurdu?
  - Venüs’ün burcu Boğa, çevresindeki güzellikten beslenir; oturduğun köşeyi bugünkü hâline göre düzenle.
  - Boğa’nın sadakati meşhurdur. Bugün o sadakati, ne hissedersen hisset, kendine göster.
  - Gün nasıl geçerse geçsin, bir Boğa için özenle kurulmuş küçük bir sofra iyi bir son sözdür.
gemini:
  - İkizler doğru sözcüğü bulunca rahatlar. Bugünkü hâline sözlükte olmayan bir ad takmayı dene.
  - İçinde aynı anda başka bir duygu daha varsa şaşırma; İkizler’in evinde ikisine de yer var.
  - Sende Merkür’ün huyu var, konuşurken düşünürsün; kendine bir ses kaydı bırakmak hoşuna gidebilir.
  - İkizler’in en iyi pusulası merakıdır. Bu duyguya, yeni tanıştığın biri gibi sorular sor.
  - Hava burcusun, duyguların çabuk yer değiştirir. Bugünküne, kalkmadan önce bir çay içimlik vakit ayır.
  - Bugünü bir İkizler gibi hikâye etseydin, başlığını ne koyardın?
cancer:
  - Yengeç’i Ay yönetir; içindeki suların yükselip alçalması tutarsızlık değil, senin takvimin.
  - Bir Yengeç olarak herkesin hâlini yüzünden okursun. Bugün aynı dikkatle kendi yüzüne bak.
  - Yengeç’in hafızası kalbindedir. Bu duygu sana eski bir günü hatırlatıyorsa, o günden beri ne kadar büyüdüğünü de hatırla.
  - Yengeç için mutfak biraz da kalbin odasıdır; ocağa koyacağın tanıdık bir tat bugüne eşlik edebilir.
  - Yengeç varacağı yere yan yan gider. Sen de bu duyguya dosdoğru değil, kendi bildiğin yoldan yaklaşabilirsin.
  - Su burcusun; hissettiğini kime açacağını, ne kadarını kabuğunda tutacağını en iyi sen bilirsin.
leo:
  - Aslan hiçbir duyguyu küçük harfle yaşamaz. Seninki de bugün ne kadar yer istiyorsa o kadar kaplasın.
  - Aslan sevdiklerine karşı cömerttir; bugün en güzel sözünü kendine sakla.
  - Aslan’ın içinde oyun oynamayı unutmamış bir çocuk yaşar. Bu hâli ona sorsan nasıl bir resim çizerdi?
  - Burcunun yöneticisi Güneş; birkaç dakika gün ışığında durmak, kendinle buluşmanın kestirme yolu olabilir.
  - Aslan görülmek ister, bunda ayıp yok. Bugün ne hissettiğini fark ederek ilk tanığın sen oldun.
  - Aslan’ın asaleti yelesinde değil yüreğindedir; içinden geçeni sahiplenmek sana yakışıyor.
virgo:
  - Başak her şeyi anlamlandırıp yerine kaldırmak ister; bu duygu bir süre masanın üstünde dursa da olur.
  - Ayrıntıyı gören Başak gözünü bugün kendinde beğendiğin bir şeyi bulmak için kullan.
  - Başak taneyi saptan ayırmayı bilir. Bugünden saklamaya değer tek bir tane seç, gerisini rüzgâra ver.
  - Başak kendini küçük alışkanlıklarda bulur; akşama yalnızca sana ait bir on dakika koy.
  - İçindeki Başak not vermeye hazırlanıyorsa hatırlat ona, duyguların doğrusu yanlışı olmaz.
  - Toprak burcusun, düşüncelerin ellerin çalışırken durulur. Yetiştirmen gerekmeyen, keyfine bir iş seç.
libra:
  - Terazi’nin dengesi kıpırtısızlık değil, ince bir salınımdır; bugünkü hâlin de o salınıma dâhil.
  - Bir Terazi olarak “sen nasılsın” demeye alışkınsın. Bugün kendi cevabını da sonuna kadar dinle.
  - Venüs’ün yönettiği burcuna güzellik hep bir şey söyler; bu duyguya yakışan bir müzik seç.
  - Terazi kendini en iyi sohbette duyar. Yanında sözünü tartmadığın biri varsa bugünü ona anlatabilirsin.
  - Terazi herkese adil davranır; bugün o adaletten kendi payını da iste.
  - Terazi’nin mevsimi, geceyle gündüzün eşitlendiği gün başlar. Senin içinde de her ikisine yer var.
scorpio:
  - Akrep yüzeydeki cevapla yetinmez. Bu duygunun nereden doğduğunu merak edebilirsin, ama cevabın acelesi yok.
  - Bir Akrep olarak her şeyi herkese anlatmazsın; bu defter, içinden geçenler için kuytu bir yer olabilir.
  - Akrep’in hüneri dönüştürmektir. Bugün hissettiklerin bir yazıya, bir yemeğe, bir karalamaya dönüşebilir.
  - Sana “fazla yoğunsun” diyenler olmuştur. Akrep için derin hissetmek fazlalık değil, ölçünün ta kendisi.
  - Akrep gecenin sessizliğinde daha iyi duyar; el ayak çekilince bu hâlinle birkaç dakika baş başa kal.
  - Başkalarının içini okuyan Akrep bakışını bugün kendine çevirirken biraz yumuşat.
sagittarius:
  - Yay her şeye biraz uzaktan bakınca rahat eder. Bugünü uzun bir yolculuğun tek bir durağı gibi düşün.
  - Dört duvar Yay’a dar gelir; bu duyguyu yanına alıp açık havaya çıkar.
  - Yay’ın açık sözlülüğü bilinir. Bugün en dürüst cümleni kendine kur, ama tatlı dille.
  - Jüpiter’in burcu Yay’ın gönlü geniştir; orada bugünkü hâline de yer var.
  - İçindeki Yay şimdiden sıradaki tepeye bakıyor olabilir. Önce buranın manzarasını bir gör.
  - Yay yoldan hep bir hikâyeyle döner. Bugünden heybene hangi cümleyi koymak istersin?
capricorn:
  - Oğlak her şeye “ne işe yarar” diye sorar; bu duygunun bir işe yaraması gerekmiyor.
  - Satürn’ün burcu Oğlak, zamanın dilinden anlar. Kalbine de işlerine tanıdığın sabrı tanı.
  - Eski çizimlerde Oğlak’ın kuyruğu balıktır; o sağlam duruşun altında bir deniz taşıdığını unutma.
  - Bir Oğlak olarak verdiğin sözü tutarsın. Bugün kendine de küçük bir söz ver ve onu aynı ciddiyetle tut.
  - Oğlak hissettiğini pek belli etmez; bugün ona bir ad vermen bile kapıyı aralamak sayılır.
  - İçindeki Oğlak günü yapılan işlerle ölçer. Bu akşam bir de neler hissettiğinle ölçmeyi dene.
aquarius:
  - Kova duygularını önce aklından geçirir. Bu kez açıklamasını bulmadan, içinde nereye dokunduğuna bak.
  - Kova kimsenin kalıbına girmez; bu hâli de kendi usulünce yaşayabilirsin.
  - Kova’nın başını dinlemeye ihtiyacı vardır; günün içinde kimsenin uğramadığı bir çeyrek saat aç.
  - Kova insanlığı düşünmeyi sever. Şu an kim bilir kaç kişinin seninle aynı şeyi hissettiğini bir hayal et.
  - Uranüs’ün yönettiği burcun deneyi sever; böyle günlerde hep yaptığın bir şeyi bugün başka türlü yap.
  - Dostluk Kova’nın en iyi bildiği iştir. Bugün o dost meclisinde kendine de bir sandalye çek.
pisces:
  - Balık’a duygular sözden önce görüntüyle gelir. Bugünkü hâlin bir deniz olsa nasıl görünürdü?
  - Balık gündüz hissettiğini gece rüyasına taşır; defterini başucunda tut.
  - Balık’ın kalbi geçirgendir. Günün sonunda kendine, içindekilerin hangisinin sana ait olduğunu sor.
  - Su burcusun; bir kıyıda, bir çeşme başında, hatta yağmurlu bir camın önünde kendini daha iyi duyabilirsin.
  - Neptün’ün yönettiği burcun hayale yatkındır. Dalıp gitmek serbest; dönüşte ayağının değeceği bir yer olsun yeter.
  - Balık herkese anlayış gösterir. O geniş gönülde bugün kendi hâline de bir yer aç.
