# Read by someone of this sign. Each key is the other person's sign.
aries:
  headline: Planına düşen kıvılcım
  text: Koç, senin aylarca tarttığın adımı bir öğleden sonra atar. Buna hem kızar hem içten içe hayran olursun. İkiniz de çalışkan ve dik başlısınız; o hemen sonuç ister, sen kalıcı sonuç. Ona öğretmen sesiyle konuştuğun an dinlemeyi bırakır. Tökezlediğinde “Ben demiştim” sözünü yut, elini uzat. Seni ortada hiçbir sebep yokken dışarı çağırdığında da git; vaktinden önce büyümüş yanına bu iyi gelir.
taurus:
  headline: Yokuşun ortasındaki çardak
  text: Boğa’ya kendini kanıtlaman gerekmez; seni başardıklarınla değil, yanında oturuşunla sever. İkiniz de ağır ağır bağlanır, kolay vazgeçmezsiniz. Sen bir sonraki hedefe bakarken o eldekinin tadını çıkarır ve bunu bazen tembellik sanabilirsin. Oysa uğruna çalıştığın huzuru o şimdiden yaşıyordur. Telefonunu öbür odada bırakıp sofrasına otur. Bir şeyi değiştirmek istediğinde de talimat verme; faydasını göster, kendi vaktinde gelsin.
gemini:
  headline: Ajandanın kenarındaki karalama
  text: İkizler, en ciddi cümlenin ortasında seni güldürür ve buna ne kadar ihtiyacın olduğunu o an anlarsın. Daldan dala atlaması sana güvenilmez gelebilir; ama plan çöktüğünde üç yeni yol bulan da odur. Her söylediğini taahhüt diye kaydetme. Onun için sohbet, bir sonuca varmasa da yakınlıktır. Kısa cevaplarını duvar gibi hissedebileceği için gününden önemsiz bir ayrıntı anlat; en çok onları sever.
cancer:
  headline: Paltonu omzundan alan
  text: Yengeç sana ne yaptığını değil, nasıl olduğunu sorar ve cevabı bilmediğini fark edersin. Şefkati, yıllardır tek başına taşıdığın yükü görünür kılar. Sen sevgini sorumluluk alarak gösterirsin; o ise çözülmüş sorunlardan çok yüzünü özler. Duygulandığında toparlanmasını isteme, yanına otur. Birlikte eski bayramlardan, çocukluk evlerinden konuşun. Onun yanında bir akşamlığına güçsüz olmak, kurduğun hiçbir şeyi yıkmaz.
leo:
  headline: Kış bahçene vuran güneş
  text: Aslan, senin sessizce geçiştirdiğin başarıyı davul zurnayla kutlar. Utanırsın ama biri seninle böyle gurur duyunca içinde bir şey çözülür. İkiniz de saygı görmeyi ve sözünüzün geçmesini istersiniz. Onun gösterişini gereksiz bulduğunda, bunun sevinme biçimi olduğunu hatırla. Övgüyü yalnız olağanüstü günlere saklama; sende tutumluluk olan şey onda kıtlık gibi yaşanır. “Bugün çok hoşsun” demek üç saniyeni alır, onun bütün gününü aydınlatır.
virgo:
  headline: Söylemeden bölüşülen yük
  text: Başak, sen istemeden işin öbür ucundan tutar. Her şeyi tek başına sırtlanmaya alışmış biri için bu, büyük bir aşk sözüdür. Sen yönü belirlersin, o yolun taşlarını ayıklar. Kaygılarını sıraladığında “Gereksiz” deyip kestirme; kulak verdiğini bilmek onu yatıştırır. Yaptıklarını olağan saymaya başlamak en kolay düşülen hatadır, o yüzden adını koyarak teşekkür et. Birlikte hiçbir fayda gözetmeyen, düpedüz saçma bir eğlence de edinin.
libra:
  headline: Köşelerini yumuşatan el
  text: Terazi, yalnızca işe yarasın diye kurduğun hayata renk ve davet getirir. İnsanlarla kolayca anlaşmasına saygı duyarsın; karar verirken oyalanması ise saatine baktırır. Kestirip atmadan önce bekle, çünkü çoğu zaman senin atladığın birinin hakkını düşünüyordur. Onun için ilişki, bir kez kurulup bırakılan bina değil, her gün suyu değişen vazodur. Sebepsiz bir çiçek ya da öğle arasında bir telefon, sandığından büyük iş görür.
scorpio:
  headline: Az sözle edilen yemin
  text: Akrep, mesafeli duruşundan ürkmez; arkasında ne kadar çok şey hissettiğini baştan beri bilir. Hırsını anlar, sırrını taşır, zorlukta yanından ayrılmaz. Karşılığında senden raporu değil, içini ister. “Hallettim” demek yerine seni neyin korkuttuğunu anlatmayı dene. Bir meseleyi vakit yok diye kapattığında onda kapanmaz, yalnızca derine iner. İkiniz de denetimi sevdiğiniz için, birbirinizden yardım istemek aranızdaki en mahrem şey olabilir.
sagittarius:
  headline: Takviminde açılan boş gün
  text: Yay hazırlıksız çıktığı yoldan bir sürü dost ve hikâyeyle döner; bu, hayat hakkındaki bazı kanaatlerini sarsar. Yanında dünya bir sınav olmaktan çıkar. Yine de hep tedbirli olan taraf kalmak seni huysuzlaştırabilir. Ona bekçilik etme, senin için vazgeçilmez olan birkaç şeyi söyle ve gerisine karışma. Hayalini anlatırken maliyetini değil, onu neden istediğini sor. Belki kendi ertelediğin bir hevesi de hatırlarsın.
capricorn:
  headline: Aynı zirveye iki patika
  text: Geç saate kadar çalıştığında açıklama beklemeyen, çünkü kendisi de çalışan biri var yanında. Birbirinize duyduğunuz saygı sessiz ve sağlamdır; yüzünüz hiç gülmeden yaptığınız şakalar da cabası. Fakat ikiniz de “İyiyim, hallederim” dediğiniz için kimin yorulduğu anlaşılmaz. Mutluluğu işlerin biteceği güne ertelemeyin. Ondan küçük bir konuda yardım iste; ihtiyaç duyulmanın onu nasıl sevindirdiğini kendinden tahmin edebilirsin.
aquarius:
  headline: Kuralı sen koyarsın, o sorgular
  text: Kova, “Böyle gelmiş” dediğin her şeyin nedenini sorar ve bazen verecek bir cevap bulamazsın. Bu seni yorsa da zihnini diri tutar. Dağınık görünüşüne aldanma, ilkelerine senin kadar bağlıdır. Sen ilişkinin bilinen basamaklarını çıkmak istersin, o kendi merdivenini çizmek. El âlemin ne diyeceğini bir yana bırakıp ikinize neyin uyduğunu konuşun. İkiniz de mesafeli durduğunuz için, ilk sarılan olmayı arada sen üstlen.
pisces:
  headline: Kayanın içinden sızan pınar
  text: Balık, sert kabuğunu hiç ciddiye almadan doğrudan içindeki yumuşak yere seslenir. Onun yanında bir şarkıya dalıp gitmek vakit kaybı gibi gelmez. Sen de dağılan günlerine güvenli bir çerçeve sunarsın. Yalnız, korumakla yönetmek arasındaki çizgiyi gözet; onun da kendine göre bir bilgeliği var. Gerçekçi olmasını istemeden önce hayalini sonuna kadar dinle. Yorgunluğunu senden önce sezdiğinde inkâr etme, başını omzuna yasla.
