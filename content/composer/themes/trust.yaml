aims:
  calm: kuşkularını yatıştırmak
  insight: kuruntuyla sezgiyi ayırmak
  action: güvenini yeniden kurmak
  kindness: kendi değerinden emin olmak
  release: şüphenin yükünden kurtulmak
meanings:
  - Rüya, kime ve neye ne kadar güvenebildiğini tartıyor gibi.
  - Rüyada yaşananlar kimse hakkında kanıt değildir; daha çok senin hassas yerini gösterir.
  - Eskiden sarsılmış bir güven, bugünkü bağlarda da nöbet tutuyor olabilir.
  - Birinin hayatındaki yerinden emin olma ihtiyacı, bu sahneye dönüşmüş olabilir.
  - Açık konuşulmayan küçük şeyler, gece büyük hikâyelere dönüşür.
  - Güven meselesinin bir ucu da insanın kendi yargısına güvenmesidir.
  - Değer verdiğin bir bağ ne kadar kıymetliyse, zihin onu o kadar sık yoklar.
  - Sözle davranışın birbirini tutmadığı bir an, aklına takılmış olabilir.
  - İçini açmakla tedbirli kalmak arasında bir ölçü arıyor olabilirsin.
  - Bu sahnenin altında, önemsendiğini açıkça duyma isteği yatıyor olabilir.
questions: [Güvende hissetmek için neyi duymaya ihtiyacın var?, Güven konusundaki hassasiyetin hangi hikâyeden geliyor?, Birine güvendiğini nereden anlarsın?, Kendine verdiğin hangi sözü tutmak istiyorsun?, Sormak yerine tahmin ettiğin ne var?, Seni bugüne kadar hiç yarı yolda bırakmayan ne oldu?, Sadakat senin için hangi davranışta görünür?]
steps:
  - Aklındaki konuda gördüklerini ve yorumladıklarını iki ayrı sütuna yaz.
  - Kendine bugün küçük bir söz ver ve akşam olmadan tut.
  - Rüyanın duygusu geçmeden kimse hakkında hüküm verme; önce bir yürüyüşe çık.
  - Güveninin boşa çıkmadığı üç anı hatırla ve not et.
  - İhtiyacını, içinde suçlama olmayan tek bir cümleyle yaz.
  - Kontrol etme isteği geldiğinde on dakika bekle ve o sırada ne hissettiğine bak.
  - Senin için güvenin üç işaretini belirle.
  - Sezginin seni doğru yönlendirdiği bir günü defterine anlat.
  - Bugün küçük bir konuda iyi niyet varsaymayı dene.
  - Kimseye bağlı olmayan, yalnız sana ait bir keyfe yarım saat ayır.
  - Aklından geçen senaryonun en sıradan açıklamasını da yaz.
affirmations: [Önce kendime güveniyorum., Dürüstlüğü ve açıklığı hak ediyorum., Güvenimi adım adım verebilirim., Değerim kimsenin seçimine bağlı değil., Tahmin etmek yerine sormayı seçiyorum., Eski yaralarım bugünümü yönetmiyor., Kendime verdiğim sözlere sadığım., Hem açık kalpli hem dikkatli olabilirim., Şüphemi dinliyor ama ona teslim olmuyorum., Ne olursa olsun kendi yanımda dururum., Kendimi kimseyle kıyaslamıyorum.]
