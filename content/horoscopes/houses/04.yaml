area: yuva ve kökler
daily:
  general:
    Kabuğuna çekil: Dışarısı ne kadar çağırırsa çağırsın, içinde eve dönmek isteyen biri var. Ona kulak ver; geri çekilmek de bir güç toplama biçimi.
    Köklerin sesi: Bir koku ya da eski bir şarkı seni yıllar öncesine götürebilir. Hatırayı misafir et, ama anahtarı ona bırakma.
    Sana ait bir köşe: Yuva bazen koca bir ev değil, pencere önündeki tek bir sandalyedir. Kendini en çok nerede bırakabildiğini düşün ve orayı güzelleştir.
    İçerideki hava: Dışarıdan her şey yolunda görünürken içeride başka bir mevsim yaşanabilir. Bugün hangisindeysen ona göre giyin.
    Devraldıkların: Bazı huyların sana büyüdüğün evden kaldı. Hangisini sevgiyle sürdürmek, hangisini kapıda bırakmak istediğine sen karar verirsin.
    Ocağı yak: Herkesi ısıtırken kendi odan soğumuş olabilir. Bugün o özeni kendine çevir; sana kim, ne iyi geliyor?
  love:
    - Kalbin bugün heyecandan çok sığınak arıyor. Yanında dağınık kalabildiğin insanın değerini bil.
    - Tepkin olaydan büyükse eski bir yere dokunulmuş olabilir. Karşındakine bunu söylemek, savunmaya geçmekten kolaydır.
    - Dışarıda bir plan yerine evde bir tencere yemek düşün. Yakınlık en çok mutfakta koyulaşır.
    - Çocukluğundan küçük bir anıyı güvendiğin biriyle paylaş. Seni tanımanın kestirme yolu oradan geçiyor.
    - Şefkat istemek zayıflık değil. “Bugün biraz nazlıyım” demek de bir dürüstlük.
    - Aile bazen doğduğun, bazen seçtiğin insanlardır. Kimin yanında kendini evinde hissediyorsan onun kıymetini bil.
  work:
    - Vitrinle değil temelle uğraşmaya uygun bir gün. Kimsenin görmediği hazırlık, işin belkemiğidir.
    - Çalıştığın yeri biraz kendine benzet. Toplanmış bir masa ve iyi bir ışık çok şey değiştirir.
    - İşi eşikte bırakmak için küçük bir âdet edin. Defteri kapatmak, üstünü değiştirmek yeter.
    - Tempon düşükse bildiğin işlere yaslan. Her gün zirveye çıkılmaz.
    - Evin görünmeyen işleri de mesaiden sayılır. Gününü planlarken onlara da vakit ayır.
    - Bu yola ilk neden çıktığını hatırla. Yön duygusu çoğu zaman başlangıç noktasında saklıdır.
  wellbeing:
    - Çocukken sevdiğin bir yemeği pişir ya da an. Bazı tatlar insanın sırtını sıvazlar.
    - Akşam büyük ışığı kapat, küçük lambayı yak. Ev yavaşlayınca sen de yavaşlarsın.
    - Çarşafları değiştir, odayı havalandır. Geceye hazırlanmak kendine gösterilmiş bir özendir.
    - Gözlerin sebepsiz dolarsa sebep arama. Bazı duygular yalnızca geçip gitmek ister.
    - Bir battaniye, sıcak bir bardak ve kapalı bir kapı. Bugünün tarifi bu kadar sade olabilir.
    - Tek bir çekmeceyi düzenle, fazlasına girişme. İçerideki ferahlık küçük yerden başlar.
weekly:
  general:
    Eve dönüş: Yılın en içe dönük dönemeçlerinden birindesin. Dışarıdaki işlerin sürerken, seni ayakta tutan temele de vakit ayır; çatı ona yaslanıyor.
    Temeli yokla: Kendini nerede, kimlerle güvende hissediyorsun? Cevap yıllar içinde değişmiş olabilir; hayatını eski cevaba göre döşeme.
    Eski albüm: Geçmiş bu günlerde daha yakından konuşuyor. Ona bugünkü aklınla bak; o zamanki sen, elindekiyle yapabildiğini yaptı.
    Kendi âdetini kur: Gelenek dediğimiz, birinin bir gün başlattığı şeydir. Evine senden kalmasını istediğin küçük bir alışkanlık armağan et.
    Kapını sen aç: Mahremiyet bir lüks değil, ihtiyaç. Kimi içeri aldığını, neyi kendine sakladığını seçmek bu haftanın sessiz işi olsun.
  love:
    - Sevgi ev hâliyle güzel. Terlikli, telaşsız bir akşamı en parlak davete değişmeyebilirsin.
    - Sevmeyi ilk nerede, nasıl öğrendiğini düşün. O dersin hangi kısmını bugün yeniden yazmak isterdin?
    - Yaşadığın yere bir güzellik ekle. Gönül, rahat ettiği odada daha kolay açılır.
    - Sevdiklerini sofrana çağırmak için evin kusursuz olması gerekmiyor. İnsanlar örtüyü değil, karşılanışı hatırlar.
    - Nezaketi en kolay, en yakınlarımızdan esirgeriz. Alıştığın bir iyiliğe ilk kez görmüş gibi teşekkür et.
  work:
    - Kalabalıktan uzakta daha iyi düşünüyorsun. Zor işlerini sessiz saatlere yerleştir.
    - Evdeki iş bölümünü konuşmak için uygun günler. Kimin neyi aklında taşıdığını da hesaba katın.
    - Arşivine in. Eskiden yaptığın bir çalışma, şimdiki soruna ipucu verebilir.
    - Kararlarına duygun karışıyorsa onu kovma, masaya oturt. Ne dediğini bilirsen ne kadar dinleyeceğini de seçersin.
    - Senden önce bu yoldan geçenlerin deneyimine kulak ver. Her şeyi sıfırdan keşfetmen gerekmiyor.
  wellbeing:
    - Dışarıda yuttuğun söz evde patlamasın. Kapıdan girmeden önce kendine beş dakika tanı.
    - Eşyaların yerini değiştirmek içindeki sıkışmayı da oynatabilir. Bir odadan başla.
    - Dört duvar dar geliyorsa çıkıp bir hava al. Döndüğünde aynı ev daha geniş görünür.
    - Eski bir kızgınlık kıpırdarsa onu yazıya dök. Göndermeyeceğin bir mektup da yük indirir.
    - Huzurunu savunmak bencillik sayılmaz. Dinlendiğin saati ev halkına da, kendine de duyur.
newMoon:
  - Yeni Ay haritanın en derin köşesinde, köklerinin yanında; nasıl bir yuva istediğini kendine fısılda.
  - Bu Yeni Ay, evinde küçük ama sana ait yeni bir düzen başlatmaya çağırıyor.
fullMoon:
  - Dolunay evinin penceresinden giriyor; dışarıya verdiğin emekten içeriye ne kaldığını gösteriyor.
  - Bu Dolunay eski bir duyguyu kıyıya vurabilir; onu eline al, bak ve hazırsan suya geri bırak.
visit:
  - Programını hafif tut; akşamı eve ve kendine sakla.
  - İçe dönmek, evi toparlamak ve güç biriktirmek için bir mola yeri.
