aims:
  calm: gerginliği yatıştırmak
  insight: neye itiraz ettiğini anlamak
  action: kırmadan hakkını aramak
  kindness: kırgınlığını onarmak
  release: bu çekişmenin yükünden kurtulmak
meanings:
  - Gündüz yutulan sözler, gece kendine bir meydan bulur.
  - Rüyadaki gerilim, içinde ayrı şeyler isteyen iki yanın çekişmesi olabilir.
  - Öfke çoğu zaman çiğnenmiş bir sınırın bekçisidir.
  - Tatsızlık çıkmasın diye sustuğun bir konu, içeride konuşmayı sürdürüyor olabilir.
  - Hakkının teslim edilmediğini düşündüğün bir an, sandığından derine işlemiş olabilir.
  - Sertliğin altında çoğu kez anlaşılmamış bir kırgınlık durur.
  - Rüya, kendini savunmanın sana yakışan bir yolunu deniyor gibi.
  - Çevrendeki bir gerginliğin ortasında kalmak, senin olmayan bir yükü sana taşıtıyor olabilir.
  - İnsan en çok önemsediği yerde sürtüşür; kayıtsız kaldığı şey rüyasına girmez.
  - Alttan almakla karşı durmak arasında kendi ölçünü arıyor olabilirsin.
  - İçinde biriken güç, kendine yıkmadan akabileceği bir yatak arıyor olabilir.
questions:
  - En son neye içinden hayır derken evet dedin?
  - Kızgınlığının altında hangi kırgınlık duruyor?
  - Haklı çıkmak mı istiyorsun, anlaşılmak mı?
  - Hangi sınırını artık açıkça söylemek istiyorsun?
  - İçindeki iki ses hangi konuda anlaşamıyor?
  - Çevrendeki gerginliklerin ne kadarı gerçekten senin?
  - Barışmak senin için neye benzerdi?
  - Öfkenin altında hangi kırgınlık yatıyor?
  - Karşındakinin neyi anlamasını isterdin?
  - Sınırının aşıldığını nereden anlıyorsun?
steps:
  - Söyleyemediklerini sansürsüz bir kâğıda yaz, sonra kâğıdı yırt.
  - On dakika tempolu yürü ve içindeki harareti adımlarına ver.
  - Bir şikâyetini “benim ihtiyacım şu” diye başlayan bir cümleye çevir.
  - Bugün seni geren bir söze cevap vermeden önce bir bardak su iç.
  - Pazarlık etmeyeceğin tek bir sınırını defterine yaz.
  - İçindeki iki sesi bir sayfada karşılıklı konuştur, ikisine de eşit yer ver.
  - Yumruklarını beş saniye sık, sonra bırak; bunu omuzların inene kadar yinele.
  - Sana ait olmayan bir tartışmanın bugün dışında kal.
  - Aynanın karşısında sakin bir sesle “bu bana uymuyor” demeyi dene.
  - Gücünü bir işe akıt; bir tencere ov ya da bir kilim silkele.
  - Canını sıkan olayı, dışarıdan izleyen birinin gözüyle üç cümlede anlat.
  - Akşam, bugün sabrettiğin bir an için kendine hakkını teslim et.
affirmations:
  - Kırmadan da net olabilirim.
  - Öfkemi dinliyor, sözümü kendim seçiyorum.
  - Sınırlarım saygıyı hak ediyor.
  - Her tartışmaya katılmak zorunda değilim.
  - Aynı fikirde olmadan da bağ kurabilirim.
  - Kendi tarafımda duruyorum.
  - İçimdeki farklı seslere yer var.
  - Gücümü yıkmaya değil, korumaya kullanıyorum.
  - Kırıldığımı söylemeye hakkım var.
  - Sakinliğim de bir duruştur.
  - Başkasının öfkesini üstlenmiyorum.
  - Önce kendimle barışıyorum.
