aims:
  calm: biraz ferahlamak
  insight: sende neyin biriktiğini görmek
  action: temiz bir sayfa açmak
  kindness: kendini bağışlamak
  release: eski bir yükten arınmak
meanings:
  - Rüya, içinde biriken bir şeyi dışarı atma ihtiyacını anlatıyor olabilir.
  - Zihin de ev gibi arada bir dip köşe temizlik ister.
  - Üstüne sinmiş bir söz ya da olaydan kurtulmak istiyor olabilirsin.
  - Onarılmak isteyen bir yer, önce kendini göstermek zorundadır.
  - Uzun süre tutulan duygular, akacak yeri çoğu kez uykuda bulur.
  - Kendine yüklediğin eski bir kabahat, artık bağışlanmak istiyor olabilir.
  - Bu sahne, sana ait olanla sana bulaşanı ayırıyor gibi.
  - Ferahlık çoğu zaman ekleyerek değil, eksilterek gelir.
  - İçinde kapanmaya yüz tutmuş bir hesap, son bir kez gözden geçiriliyor olabilir.
  - Toparlanma düz bir çizgi izlemez; rüya da o kıvrımlardan birini gösteriyor olabilir.
questions: [İçinden neyi söküp atmak isterdin?, Kendini hangi konuda hâlâ bağışlamadın?, Sana ait olmadığı hâlde üstünde kalan ne var?, Neyi bıraksan daha rahat nefes alırdın?, Hangi kırgınlığın vadesi doldu?, Seni ne tazeler?]
steps:
  - Ellerini yıkarken bırakmak istediğin şeyin suyla aktığını düşün.
  - Tek bir rafı boşalt, sil ve yalnızca sevdiklerini geri koy.
  - Kendine “seni bağışlıyorum, çünkü” diye başlayan bir cümle yaz.
  - Telefonundan içini daraltan on fotoğrafı ya da notu sil.
  - Evi on dakika havalandır ve o sırada hiçbir iş yapma.
  - Aklına takılan sözü bir kâğıda yaz, buruştur ve at.
  - Uzun süredir bekleyen küçük bir söküğü dik ya da bir kırığı onar.
  - Bir bardak suyu ağır ağır, her yudumu fark ederek iç.
  - Duygulanırsan bugün kendini tutma, birkaç dakika izin ver.
  - Akşam duşunu günün üstünden akıp gitmesi niyetiyle al.
  - Artık taşımak istemediğin bir cümlenin yerine yenisini yaz.
affirmations: [Bana yaramayanı akıp gitmeye bırakıyorum., Kendimi bağışlıyorum., Hatalarımdan ibaret değilim., Duygularımın akmasına izin veriyorum., İçimde temiz bir sayfa var., Toparlanmak için kendime zaman veriyorum., Başkasının sözü üstümde kalmak zorunda değil., Bıraktıkça ferahlıyorum., Kırılan yerlerimi onarabilirim., O gün bildiğim kadarıyla davrandım., Her gün biraz daha tazeleniyorum.]
