aims:
  calm: değişime kendi hızında alışmak
  insight: sende neyin değiştiğini anlamak
  action: yeni düzenini kurmak
  kindness: bu geçişte kendini hırpalamamak
  release: sana dar geleni geride bırakmak
meanings:
  - Rüya bir eşikte geçiyor gibi; eski hâlin tam bitmemiş, yenisi tam yerleşmemiş.
  - İçeride başlayan değişimler, dışarıdan görünmeden önce rüyalara uğrar.
  - Bir zamanlar sana tam gelen bir rol, artık üstüne oturmuyor olabilir.
  - İnsan istediği değişikliklerde bile alıştığını özler.
  - Zihnin, hayatındaki yeni düzeni gece boyunca yerli yerine koymaya çalışıyor olabilir.
  - Bir yanın yenilik isterken öbürü tanıdık olana tutunuyor olabilir.
  - Geçiş dönemleri dağınık görünür, çünkü eşyalar henüz kolilerdedir.
  - Kendini eskisi gibi tarif edemediğin bir döneme girmiş olabilirsin.
  - Bu sahne, zamanın geçtiğini ve seninle birlikte isteklerinin de değiştiğini hatırlatıyor.
  - Rüya, başka türlü yaşamanın nasıl bir şey olduğunu senin için deniyor olabilir.
  - Küçük sandığın bir değişiklik, içinde daha büyük bir taşı oynatmış olabilir.
questions:
  - Bir yıl önceki hâlinden en çok hangi konuda ayrılıyorsun?
  - Her şey değişse de neyin aynı kalmasını isterdin?
  - Hangi alışkanlığın görevini tamamladı?
  - Yeni hâline yer açmak için neyi kaldırman gerekir?
  - Değişimin hangi yanı seni çekiyor, hangisi duraksatıyor?
  - Bu döneme bir ad versen ne derdin?
  - Daha önceki bir geçişte sana ne iyi gelmişti?
  - Değişmesine sevindiğin ama henüz alışamadığın ne var?
  - Sana artık dar gelen alışkanlık hangisi?
  - Yeni hâlinin en çok nesini merak ediyorsun?
  - Bu geçişte kendinden neyi fazla bekliyorsun?
steps:
  - Artık seni anlatmayan bir eşyayı ayır ve vermek üzere kapının yanına koy.
  - “Eskiden” ve “artık” diye başlayan üçer cümle yaz.
  - Odanda tek bir şeyin yerini değiştir.
  - Bugün daha önce hiç denemediğin küçük bir tadı dene.
  - Değişenlerin arasında aynı kalmasını istediğin bir alışkanlığını bugün özenle sürdür.
  - Eski bir fotoğrafına bak ve o günkü hâline bir teşekkür cümlesi söyle.
  - Olmak istediğin kişinin yapacağı küçücük bir şeyi bugün yap.
  - Yolunun üstündeki bir ağaca bak ve mevsimin onda neyi değiştirdiğini bul.
  - Telefonunun ekranına şimdiki hâline uyan bir resim koy.
  - Bu dönemi bir kitap bölümü say ve ona bir başlık yaz.
  - Bir kapıdan geçerken durup geride bırakmak istediğin şeyi içinden söyle.
  - Alışmakta zorlandığın yeniliğin işine yarayan tek bir yanını not et.
affirmations:
  - Değişirken de kendim kalıyorum.
  - Alışmak için kendime zaman tanıyorum.
  - Eski hâlime teşekkür ediyor, yenisine yer açıyorum.
  - Arada olmak da yolumun bir parçası.
  - Bana dar geleni bırakabilirim.
  - Her mevsimimin ayrı bir güzelliği var.
  - Yeniliği merakla karşılıyorum.
  - Dünkü kararlarıma mahkûm değilim.
  - Kendi hızımda dönüşüyorum.
  - Daha önce de değiştim ve yerimi buldum.
  - Büyümenin dağınıklığına izin veriyorum.
  - Eşikleri kendi adımımla geçiyorum.
