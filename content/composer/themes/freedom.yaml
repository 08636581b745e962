aims:
  calm: hafifliğini korumak
  insight: nerede özgür olduğunu anlamak
  action: kendi kanatlarını denemek
  kindness: kendine daha geniş bir alan tanımak
  release: seni bağlayan şeylerden sıyrılmak
meanings:
  - Rüya, kuralların ve beklentilerin ötesinde kim olduğunu hatırlatıyor gibi.
  - İçinde daha geniş bir alan, daha az açıklama isteyen bir yan var.
  - Bir yükten sıyrılmış ya da sıyrılmayı içten içe dilemiş olabilirsin.
  - Gündüz “olmaz” denen şeyleri uyku hiç sormadan dener.
  - Meselelere biraz uzaktan bakabildiğinde neyin küçük, neyin büyük olduğu değişir.
  - Kendi kararlarını kendin verme isteğin bu sahnede biçim bulmuş olabilir.
  - Özgürlük bazen gitmek değil, kaldığın yerde kendin olabilmektir.
  - Sınır sandığın bazı çizgilerin yalnızca alışkanlık olduğunu seziyor olabilirsin.
  - Bu rüya, yapabileceklerinin gündelik hayatına sığandan fazla olduğunu fısıldıyor.
  - Bağlı kalmakla serbest olmak arasında kendi ölçünü arıyor olabilirsin.
questions:
  - Kimseden izin alman gerekmese bugün ne yapardın?
  - Kendini en hafif nerede hissediyorsun?
  - Hangi “yapmalıyım” artık sana ait değil?
  - Bomboş bir günün olsa nasıl başlardı?
  - Yukarıdan bakınca hangi derdin küçülüyor?
  - Seni yerde tutan şeylerden hangisi kök, hangisi zincir?
steps:
  - Bugün bir saatini kimseye hesap vermeden, canının istediği gibi geçir.
  - Açık havaya çık ve rüzgârı yüzünde hissedene kadar bekle.
  - Kendine “izin veriyorum” diye biten üç cümle yaz.
  - Sevdiğin bir şarkıyı aç ve bedenin nasıl isterse öyle hareket et.
  - Sırf alışkanlıktan yaptığın bir işi bugün atla.
  - Beş dakika bulutları ya da kuşları izle.
  - Telefonsuz, çantasız kısa bir yürüyüşe çık.
  - Hep “bir gün” dediğin şeyin en küçük hâlini bu haftaya yaz.
  - Seni bunaltan bir bildirimi kapat.
  - Bugün bir seçimi ilk içinden geldiği gibi yap.
  - Yüksek bir yerden manzaraya bak ve derdini o manzaranın içine yerleştir.
affirmations:
  - Kendim olmak için izin beklemiyorum.
  - Hafiflik bana yakışıyor.
  - Hayatımda kendime geniş bir yer ayırıyorum.
  - Hem köklerim hem kanatlarım var.
  - Seçimlerim bana ait.
  - Hayal kurarken kendime sınır koymuyorum.
  - Beni aşağı çeken düşünceleri bırakabiliyorum.
  - İçimden gelene güveniyorum.
  - Olaylara geniş bir yerden bakabiliyorum.
  - İçim kuş gibi hafif.
  - Önümde geniş bir gökyüzü var.
