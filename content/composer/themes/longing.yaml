aims:
  calm: geçmişle bugünü barıştırmak
  insight: asıl neyi özlediğini anlamak
  action: özlediğin duyguyu bugüne taşımak
  kindness: hatıralarını incinmeden taşımak
  release: geçmişin yükünü hafifletmek
meanings:
  - Geçmiş rüyaya girdiğinde çoğu zaman bugünde eksik kalan bir duyguyu getirir.
  - İnsan bazen bir yeri ya da kişiyi değil, o günlerdeki kendini özler.
  - Bugün yaşadığın bir şey, eski bir hatıranın teline dokunmuş olabilir.
  - Eskiyi görmek oraya dönmek istediğin anlamına gelmez; zihin arşivini de havalandırır.
  - Yarım kalmış bir hikâye, içinde kendine bir son arıyor olabilir.
  - Rüya, o günlerden bugüne ne kadar yol geldiğini ölçüyor gibi.
  - Hayat hızlandığında kalp, bildiği eski duraklara uğrar.
  - Bir zamanlar sana ait olan bir heves, hatırlanmak istiyor olabilir.
  - Hatıralar yerinde durmaz; sen değiştikçe onlar da yeni anlamlar kazanır.
  - Geride kalan bir dönemin hem tadı hem dersi hâlâ seninle olabilir.
questions: [O günlerden en çok hangi hâlini özlüyorsun?, Geçmişteki sen bugünkü sana ne derdi?, Özlediğin duygunun küçük bir parçası bugün nerede bulunabilir?, Hangi hikâyenin son cümlesini hâlâ yazmadın?, Bu hatırayı tam da şimdi ne uyandırmış olabilir?, O zamandan beri neyi daha iyi biliyorsun?, Eskiden kalan neyi saklamak istersin?, 'Özlediğin bir insan mı, yoksa o zamanki sen mi?', O günlerden bugüne hangi alışkanlığı taşımak isterdin?, Bugünün nesini ileride özleyeceğini düşünüyorsun?]
steps:
  - Aklına gelen eski bir anıyı kokusu ve sesiyle birlikte beş cümlede yaz.
  - O yıllardaki hâline bugünden kısa bir not yaz.
  - Eskiden sevdiğin küçük bir şeyi bugün yeniden yap.
  - Özlediğin şeyi tek bir duygu adıyla söyle ve o duyguya bugün on dakika ayır.
  - O günlerden iyi ki kalan ve iyi ki biten birer şeyi not et.
  - Eski bir fotoğrafa bak, ardından bugünden bir kare çek.
  - Çocukluğundan bir tadı bugünkü sofrana ekle.
  - Yarım kalan hikâyeye defterinde içine sinen bir son cümle yaz.
  - Şimdiki hayatından, yıllar sonra özleyebileceğin bir anı seç ve tadını çıkar.
  - O dönemin bir şarkısını dinle, sonra bu yıl sevdiğin bir şarkıyı aç.
  - Hatıra kutundan tek bir parça çıkar ve hikâyesini kendine anlat.
affirmations: [Geçmişimi sevgiyle anıyor ve bugünde yaşıyorum., Özlemek kalbimin genişliğini gösteriyor., Yaşadığım her dönem bende bir iz bıraktı ve ben büyüdüm., Hatırlayabilir ve yine de yoluma devam edebilirim., Eski hâlime şefkatle bakıyorum., Güzel günler yalnız geride değil., Hatıralarım benim hazinem., O günlerin sıcaklığını içimde taşıyorum., Yarım kalanlarla barışıyorum., Bugünüm de hatırlanmaya değer., Hikâyemin kalemi hâlâ bende.]
