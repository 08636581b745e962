aims:
  calm: sükûnetini korumak
  insight: seni neyin dinlendirdiğini bulmak
  action: bu dinginliği gününe taşımak
  kindness: gönül rahatlığıyla dinlenmek
  release: gününü sadeleştirmek
meanings:
  - Rüya, yavaşlamaya ve durulmaya duyduğun ihtiyacı anlatıyor olabilir.
  - İçinde, dışarıdaki gürültüden etkilenmeyen sakin bir yer var.
  - Uzun süre uğraştıran bir konu, içinde yerine oturmaya başlamış olabilir.
  - Bazı rüyalar bir şey istemez; yalnızca insanı dinlendirir.
  - Sade olanın sana ne kadar iyi geldiğini hatırlıyor olabilirsin.
  - Bu sahne, hiçbir şeyi düzeltmeden de durabileceğini düşündürüyor.
  - Beklemeyi öğrenen bir yanın olgunlaşıyor olabilir.
  - Zihnin, gündüz bulamadığı molayı gece kendine vermiş olabilir.
  - Duygularınla aranda daha yumuşak bir ilişki kuruluyor olabilir.
  - Hayatının hangi ritimde akmasını istediğine dair bir ipucu burada saklı olabilir.
questions: [Gününün en sakin anı hangisi?, Neyi eksiltsen hayatın sadeleşirdi?, Huzur senin için neye benziyor?, Hangi konuyu artık kendi akışına bırakabilirsin?, En son ne zaman hiçbir şey yapmadan oturdun?, Seni hangi ses dinlendirir?, Gününün en sakin dakikası hangisi?, Dinlenmek için kimden izin bekliyorsun?, Bu ferahlığı gündüz en çok ne hatırlatır?]
steps:
  - Bugün bir fincanı pencere önünde, başka hiçbir şey yapmadan bitir.
  - Hatırladığın en sakin anı seç ve gün içinde gözlerini kapatıp oraya dön.
  - Akşam yarım saat bütün ekranları kapat.
  - Su ya da ağaç gören bir yerde biraz otur.
  - Bir işi bugün bilerek ağır ağır yap.
  - On nefesini baştan sona say.
  - Başucunu sadeleştir, yalnızca sevdiğin bir şey kalsın.
  - Sabahın ilk on dakikasını sessiz geçir.
  - Bu hafta bir akşamı boş bırak.
  - Beklemen gereken bir anda telefona değil, çevrene bak.
  - Yatmadan önce ışığı kıs ve birkaç sayfa oku.
affirmations: [Huzur benim içimde de var., Gönül rahatlığıyla yavaşlıyorum., Şu an hiçbir şeyi düzeltmem gerekmiyor., Sade olan bana yetiyor., Kendi ritmime güveniyorum., Sakinliğimi yanımda taşıyorum., Beklemeyi de biliyorum., Dinlendikçe kendime geliyorum., İşleri oluruna bırakabiliyorum., İçimde durgun bir göl var., Olanla barış içindeyim.]
