aims:
  calm: belirsizlikte sakin kalmak
  insight: ne aradığını netleştirmek
  action: kendi yönünü bulmak
  kindness: ararken kendini yıpratmamak
  release: kafa karışıklığından sıyrılmak
meanings:
  - Rüyada aranan şey çoğu zaman bir eşya ya da adres değil, bir cevaptır.
  - Eski yolun artık yetmediği, yenisinin de henüz seçilmediği bir aralıkta olabilirsin.
  - Seçenekler çoğaldığında zihin, gece boyunca hepsini tek tek dolaşır.
  - İçinde adı konmamış bir eksiklik, seni bir şeylere bakınmaya çağırıyor olabilir.
  - Yönünü sorgulamak, ezbere yürümeyi bıraktığının da göstergesidir.
  - Herkesin bir fikri olduğu yerde insanın kendi sesini seçmesi zaman alır.
  - Rüya, bir kararın çevresinde dönüp durduğunu sezdiriyor.
  - Koşturmanın içinde bir kenara bıraktığın bir hevesini arıyor olabilirsin.
  - Cevap geciktiğinde sorun bazen sende değil, sorunun soruluş biçimindedir.
  - Bu sahne, bir işaret ya da onay bekleyen yanını anlatıyor olabilir.
  - Aramayı sürdüren bir yanın var; demek ki bulmaya değer bir şey olduğuna inanıyorsun.
  - Tanıdık şeylerin yabancı geldiği dönemlerde insan, yerini yeniden tarif etmek ister.
  - Doğru seçimi yapma isteği büyüdükçe, ilk adımı atmak zorlaşabilir.
  - Belki de aradığın uzakta değil, her gün önünden geçtiğin için göremediğin bir yerdedir.
questions:
  - Aradığını bulsan hayatında ilk ne değişirdi?
  - Kimseye açıklamak zorunda olmasan hangi yolu seçerdin?
  - Son zamanlarda eksikliğini duyduğun şeyin adı ne?
  - Hangi sorunun cevabını aslında biliyorsun?
  - Yolunu şaşırdığında seni kendine ne getirir?
  - Karar vermek için daha neyi bekliyorsun?
  - İstemediklerini elersen geriye ne kalıyor?
  - En son ne zaman “tam yerimdeyim” dedin?
steps:
  - “Aslında aradığım şey” diye başlayan bir cümleyi üç farklı biçimde tamamla.
  - İki seçeneği ayrı kâğıtlara yaz ve hangisini tutarken nefesinin rahatladığına bak.
  - Bugün bildiğin bir yere başka bir sokaktan git.
  - Aklındaki soruyu yatmadan önce yaz ve cevabını sabaha kadar arama.
  - Çantanı ya da cüzdanını boşalt, yalnızca gerekenleri geri koy.
  - Kesinlikle istemediğin üç şeyi sırala.
  - Kulaklıksız on dakika yürü ve aklının kendiliğinden nereye gittiğini izle.
  - Kararsız kaldığın konuda geri dönülebilir, küçücük bir deneme yap.
  - Bugün seni canlandıran ve söndüren birer anı not et.
  - Bir gün boyunca o konuda kimseden fikir isteme.
  - Eskiden sevip bıraktığın bir uğraşa çeyrek saat ayır.
  - Senin için en önemli üç değeri yaz ve kararını onların yanına koy.
  - Yüksekçe bir yerden ya da pencereden birkaç dakika en uzak noktaya bak.
  - Bir yıl sonraki hâlinin ağzından kendine iki cümlelik bir yol tarifi yaz.
affirmations:
  - Bütün yolu görmeden de bir adım atabilirim.
  - İçimdeki pusulaya güveniyorum.
  - Cevabı henüz bilmemeye hakkım var.
  - Ararken de kendi yolumdayım.
  - Fikrimi de yönümü de değiştirebilirim.
  - Ne istediğimi her gün biraz daha iyi duyuyorum.
  - Sorularıma sabırla eşlik ediyorum.
  - Dolambaçlı yollar da bana bir şey katıyor.
  - Kalabalığın içinde kendi sesimi seçebiliyorum.
  - Nereye gidersem gideyim kendime dönebilirim.
  - Seçimlerimin arkasında şefkatle duruyorum.
  - Merakım bana yol arkadaşlığı ediyor.
  - Netliği zorlamıyor, ona yer açıyorum.
  - Bana uyanı görünce tanıyabiliyorum.
