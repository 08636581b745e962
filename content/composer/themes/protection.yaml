aims:
  calm: kendini güvende hissetmek
  insight: dayanaklarını tanımak
  action: kendi gücünü ortaya koymak
  kindness: kollandığını hissetmek
  release: her şeyi tek başına göğüslemekten kurtulmak
meanings:
  - Rüya, sırtını neye yasladığını ve seni neyin koruduğunu yokluyor.
  - Rüyada güç veren ne varsa, bir parçası senin içinde de bulunur.
  - Birinin “ben buradayım” demesine ihtiyaç duyduğun bir dönemde olabilirsin.
  - Kendine ait güvenli bir alan kurma isteğin bu sahnede biçim bulmuş olabilir.
  - Zor zamanlarda edindiğin dayanıklılık, kendini hatırlatıyor olabilir.
  - Korunmakla kapanmak arasındaki farkı tartıyor olabilirsin.
  - Bu sahne, her şeyi tek başına göğüslemek zorunda olmadığını düşündürüyor.
  - Yol gösteren bir sese duyduğun ihtiyaç, tanıdık bir biçime bürünmüş olabilir.
  - Sevdiklerini ve emeğini sakınma içgüdün gece de iş başında olabilir.
  - İnsan dayanaklarını en çok, bir karar ya da değişiklik öncesinde sayar.
questions: [Zorlandığında ilk neye yaslanırsın?, Senin sığınağın neresi?, Hangi desteği istemeye çekiniyorsun?, Kendi gücünü en son ne zaman fark ettin?, Duvarların seni nerede koruyor ve nerede yalnız bırakıyor?, Sana güç veren söz hangisi?, Kimin varlığı içini rahatlatır?]
steps:
  - Sana dayanak olan üç kişiyi, yeri ya da alışkanlığı yaz.
  - Güç veren küçük bir eşyayı bugün yanında taşı.
  - Sırtını bir ağaca ya da koltuğa tam yasla ve ağırlığını ona bırak.
  - Zor günlerde işine yarayan bir sözü kâğıda yazıp cüzdanına koy.
  - Evinde bir köşeyi yastık ve yumuşak bir ışıkla sığınağa çevir.
  - Kendi başına üstesinden geldiğin bir günü üç cümleyle anlat.
  - Bugün küçük bir işte destek iste.
  - İçindeki en bilge sesin ağzından kendine bir öğüt yaz.
  - Günün bir saatini kimsenin bölemeyeceği biçimde kendine ayır.
  - Ayakta dik dur, ayaklarını aç ve beş derin nefes al.
  - Bugün sen de birine küçük bir konuda omuz ver.
affirmations: [Dayanacak yerlerim var., İçimde sağlam bir güç taşıyorum., Desteği kabul edebilirim., Kendi kendime sığınak olabiliyorum., Zorlukları yalnız başıma göğüslemek zorunda değilim., Değer verdiklerimi koruyabilirim., Bana verilen emek içimde yaşıyor., Hem güçlü hem yumuşak olabilirim., Kapımı kime açacağımı biliyorum., Kendi arkamda duruyorum., Kollanmayı hak ediyorum.]
