aims:
  calm: gerçekten dinlenmek
  insight: seni asıl neyin yorduğunu anlamak
  action: işleri yeniden bölüşmek
  kindness: tükenmeden yola devam etmek
  release: omuzlarındaki yükü hafifletmek
meanings:
  - Gündüzün işi uykuya taştıysa, dinlenmeye ayrılan yer daralmış olabilir.
  - Rüya, alıştığın için artık ağırlığını fark etmediğin bir yükü tartıyor gibi.
  - Herkesin güvendiği kişi olmak güzeldir, ama insanın sırtında iz bırakır.
  - Tek tek küçük görünen sorumluluklar, üst üste binince ağırlaşmış olabilir.
  - Görünmeyen emek, en çok da kimse fark etmediğinde yorar.
  - Bir yanın “ben hallederim” derken öbürü mola istiyor olabilir.
  - Taşıdıklarının bir kısmı, zamanında başkasından devraldığın şeyler olabilir.
  - Aklında açık kalan işler, bedenin yatsa da zihnini ayakta tutuyor olabilir.
  - Bu sahne, görevlerinle isteklerin arasındaki payın yeniden bölüşülmesini istiyor gibi.
  - Yorgunluk, sözünü dinletemediğinde rüyalardan yardım ister.
questions:
  - Taşıdıklarından hangisi aslında senin değil?
  - Bir gün hiçbir işe el sürmesen ne olurdu?
  - Sırtındakilerden hangisini seve seve taşıyorsun?
  - En son ne zaman suçluluk duymadan dinlendin?
  - Hangi işi yalnızca alışkanlıktan üstleniyorsun?
  - Seni gerçekten ne dinlendiriyor?
  - Bu hafta hangi işi yapmasan kimse fark etmezdi?
  - Yorulduğunu en son kime söyledin?
  - Yardım istemeni zorlaştıran ne?
steps:
  - Bugünkü işlerinden birini bilerek yarına bırak.
  - Üstlendiğin işleri yaz ve paylaşılabilecek olanın yanına bir yıldız koy.
  - Omuzlarını kulaklarına kadar kaldır, sonra nefes vererek birden bırak.
  - Bu akşam yatağa yarım saat erken gir.
  - Yeni bir istek geldiğinde hemen evet demek yerine “bir düşüneyim” de.
  - Çantandan gereksiz üç şeyi çıkar.
  - Ayaklarını uzat ve on dakika boyunca kimseye faydalı olma.
  - Bugün tek bir konuda, açık bir cümleyle yardım iste.
  - Akşam yemeğini bugün en kolayından hazırla.
  - Güne bir paydos saati koy ve o saat gelince işi olduğu yerde bırak.
  - Ilık bir duşta suyun omuzlarından akışına dikkat et.
affirmations:
  - Her şeyi tek başıma taşımak zorunda değilim.
  - Dinlenmek benim hakkım.
  - Bana ait olmayan yükleri yere bırakıyorum.
  - Bir şey üretmediğim anlarda da değerliyim.
  - Gücümün sınırına saygı duyuyorum.
  - Yardım istemeyi kendime yakıştırıyorum.
  - Bazı işler bekleyebilir, ben de soluklanabilirim.
  - Kimse görmese de emeğimi ben görüyorum.
  - Kendi ihtiyaçlarımı da listeye yazıyorum.
  - Bugüne yalnızca bugünün yükünü alıyorum.
  - Yükümü azalttıkça hafifliyorum.
