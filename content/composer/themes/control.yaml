aims:
  calm: dengeni yeniden bulmak
  insight: elinde olanla olmayanı ayırmak
  action: dümeni yeniden eline almak
  kindness: sendelediğinde çabuk toparlanmak
  release: ipleri biraz gevşetmek
meanings:
  - Rüya, işlerin ne kadarının senin elinde olduğu sorusunun çevresinde dönüyor.
  - Her şeyi ayakta tutmaya çalışan insanın uykusunda zemin kolay oynar.
  - Hayatının bir alanında olaylar, senin karar verme hızından daha çabuk ilerliyor olabilir.
  - Dizginleri gündüz sıkı tutan insan, elinden kayarlarsa ne olacağını gece merak eder.
  - Başkalarının kararlarına bağlı kaldığın bir konu, içten içe dengeni zorluyor olabilir.
  - Bu sahne, güvenmekle denetlemek arasındaki o ince çizgiyi yokluyor gibi.
  - Planların sık değiştiği dönemlerde zihin, tutunacak sabit bir nokta arar.
  - Hata payı bırakmadan yaşamak yorucudur; rüya o payı senin yerine açmış olabilir.
  - Kendi hayatında daha çok söz sahibi olma isteğin kıpırdanıyor olabilir.
  - Bazen insanı sarsan olayın kendisi değil, ona hazırlıksız yakalanma düşüncesidir.
  - Aynı anda çok şeyi idare ediyorsan, rüya hangisinin gerçekten sana ait olduğunu soruyor olabilir.
  - Denge bir kez kurulup bitmez; küçük düzeltmelerle her gün yeniden bulunur.
  - İçinde bir yan yavaşlamak isterken öbürü hâlâ acele ediyor olabilir.
  - Sonucunu bekleyip de etkileyemediğin bir iş, uykuna böyle yansımış olabilir.
  - Güçlü görünmeye alışanlar, sendelemeyi en çok rüyalarında yaşar.
  - Alıştığın dayanaklardan biri yer değiştirdiyse, ağırlığını nereye vereceğini arıyor olabilirsin.
questions:
  - Bugünlerde senin elinde olmayan neyi yönetmeye çalışıyorsun?
  - Bir işi başkasına bıraksan en kötü ne olurdu?
  - Hangi kararın senin yerine verildiğini hissediyorsun?
  - Her şey sallanırken sende sabit kalan ne?
  - Hayatının hangi alanında yavaşlamak isterdin?
  - Plan bozulduğu hâlde iyi biten bir gününü hatırlıyor musun?
  - Kendine ne kadar hata payı tanıyorsun?
  - Söz hakkını geri almak istediğin konu hangisi?
  - “Yeterince iyi” senin için neye benziyor?
  - Ağırlığını gönül rahatlığıyla neye verebiliyorsun?
  - Oluruna bıraksan en çok neyden çekinirsin?
  - Bugün yalnızca sana bağlı olan tek şey ne?
  - İpleri biraz gevşetsen seni kim tutardı?
steps:
  - Bir daire çiz; içine elinde olanları, dışına olmayanları yaz.
  - Bugün küçük bir işi başkasına bırak ve nasıl yaptığına karışma.
  - Çıplak ayakla yere bas, ağırlığını bir dakika boyunca topuklarında hisset.
  - Yalnızca bir çekmeceyi düzenle, gerisine bugün dokunma.
  - Günün yarım saatini plansız bırak ve neyle dolduğunu izle.
  - Yapılacaklar listenden bir maddeyi gönül rahatlığıyla sil.
  - Bugün küçük bir kararı kimseye danışmadan, yalnızca canın öyle istediği için ver.
  - Yere uzan ve zeminin seni hiç çaba istemeden taşıdığını fark et.
  - Bir işe başlamadan önce içinden üçe kadar say, sonra yarı hızla başla.
  - Sabah için tek bir küçük alışkanlık seç ve üç gün ona sadık kal.
  - Bugün bir işi kusursuz değil, yeterli olduğu yerde bırak.
  - Su dolu bir bardağı odanın öbür ucuna ağır ağır taşı, dikkatini yalnız ona ver.
  - Aklındaki işleri sıraya koy ve ilki bitmeden ikincisine bakma.
  - Gün içinde ellerini sıktığını fark ettiğinde parmaklarını tek tek gevşet.
  - Beklediğin sonucu bugün yalnızca bir kez kontrol et.
  - Akşam, sen uğraşmadan yoluna giren bir şeyi not al.
affirmations:
  - Elimden geleni yapıyor, gerisini serbest bırakıyorum.
  - Sendelesem de dengemi yeniden bulabiliyorum.
  - Her şeyi ben tutmasam da hayat sürüyor.
  - Kendi kararlarımın sahibiyim.
  - Hata yapma payımı kendime tanıyorum.
  - Olanı seçemesem de tavrımı seçebiliyorum.
  - Bastığım yer beni taşıyor.
  - Yavaşlamak da benim elimde.
  - Planım değişse de ben kendim kalıyorum.
  - Bilmediğim şeylerle de yaşayabiliyorum.
  - Esnedikçe sağlamlaşıyorum.
  - Bir seferde tek bir şeyle ilgilenmem yeterli.
  - Destek almak gücümden bir şey eksiltmiyor.
  - Hayatımda söz hakkım var.
  - Düştüğüm yerden kalkmayı biliyorum.
  - Avuçlarımı gevşetiyor, kendime güveniyorum.
