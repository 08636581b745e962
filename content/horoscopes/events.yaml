# What happens in the sky on one day: its name, its sentence in that day's text, and its note among the week's
# turning days. New and full moons, and the Moon's visits, have their sentences in houses/.
names:
  new: <sign>'+DA Yeni Ay
  first_quarter: <sign>'+DA ilk dördün
  full: <sign>'+DA Dolunay
  last_quarter: <sign>'+DA son dördün
  solar_eclipse: <sign>'+DA Güneş tutulması
  lunar_eclipse: <sign>'+DA Ay tutulması
  visit: Ay <sign>'+(y)A geçiyor
  ingress: <planet> <sign>'+(y)A geçiyor
  return: <planet> <sign>'+(y)A geri dönüyor
  retrograde: <planet> geri harekete başlıyor
  direct: <planet> ileri harekete dönüyor

# Two of each, since one lunar month can bring the same phase to the same sign.
moon:
  new:
    week:
      - <area> konusunda bir niyet tutmak için ayın en sessiz, en temiz sayfası.
      - Yeni bir döngü <area> alanında açılıyor; küçük bir başlangıç seç.
  first_quarter:
    day:
      - İlk dördün, <area> konusunda niyeti harekete çevirecek küçük bir karar istiyor.
      - Ay tam yarıdayken <area> alanında çıkan pürüzü dur işareti değil, basamak say.
    week:
      - <area> konusunda düşünmekten yapmaya geçmek için bir eşik.
      - Başladığın şey <area> alanında ilk sınavını verebilir; küçük bir adımla sürdür.
  full:
    week:
      - <area> alanında biriken ne varsa görünür oluyor; duygularına geniş yer bırak.
      - Dolunay’ın ışığı <area> alanına vuruyor; olgunlaşanı kutla, fazlasını bırak.
  last_quarter:
    day:
      - Son dördün, <area> konusunda artık işe yaramayanı ayıklamaya çağırıyor.
      - Ay yarıya inmişken <area> alanında neyi sürdürmek istemediğini de seçebilirsin.
    week:
      - <area> konusunda yük hafifletmek ve hesabı kapatmak için bir durak.
      - Döngü sona yaklaşırken <area> alanında bir fazlalıkla vedalaş.
  solar_eclipse:
    day:
      - Bugünkü Güneş tutulması <area> alanında bir eşik gibi; ona hemen bir anlam yüklemeye çalışma.
      - Güneş <sign>'+DA tutulurken <area> konusunda beliren yeni isteği yalnızca not et.
    week:
      - <area> konusunda yeni bir faslın simgesi; gününü hafif tut, acele karar verme.
      - Tutulma <area> alanına düşüyor; zorlamak yerine olanı izlemek iyi gelebilir.
  lunar_eclipse:
    day:
      - Bugünkü Ay tutulması <area> konusunda duyguları koyulaştırabilir; kendine yumuşak davran.
      - Ay <sign>'+DA tutulurken <area> alanında ömrünü dolduranı fark edebilirsin.
    week:
      - <area> konusunda bir kapanışın simgesi; dinlenmeye fazladan pay ayır.
      - Tutulmanın gölgesi <area> alanından geçiyor; hissettiklerine isim koymak için acele etme.

# The Sun, Jupiter and Saturn speak in the general part, Venus in love, Mercury in work and Mars in well-being.
planets:
  sun:
    ingress:
      day: Güneş de bugün <sign>'+(y)A geçiyor; önündeki bir ayın ana konusu <area>.
      week: Burç mevsimi değişiyor; Güneş bir ay boyunca <area> alanını aydınlatıyor.
  mercury:
    ingress:
      day: Merkür bugün <sign>'+(y)A geçerken <area> üzerine konuşmak, yazmak kolaylaşıyor.
      week: Zihnin <area> konusuna dönüyor; sormak istediklerin için iyi bir gün.
    return:
      day: Geri giden Merkür bugün <sign>'+(y)A dönüyor; <area> konusunda atladığın bir satır olabilir.
      week: <area> konusunda kapandı sandığın bir başlığa yeniden göz at.
    retrograde:
      day: Merkür bugün <sign>'+DA geri harekete başlıyor; göndermeden önce bir kez daha oku.
      week: <area> konusunda üç haftalık bir gözden geçirme başlıyor; planlarına pay bırak.
    direct:
      day: Merkür bugün <sign>'+DA ileri harekete geçiyor; beklettiğin konuşmaları yavaş yavaş açabilirsin.
      week: <area> konusunda sis dağılmaya başlıyor; düşündüklerini sıraya koy.
  venus:
    ingress:
      day: Venüs bugün <sign>'+(y)A geçerken <area> alanına bir tatlılık getiriyor.
      week: <area> alanında hava yumuşuyor; küçük bir güzelliğe yer aç.
    return:
      day: Geri giden Venüs bugün <sign>'+(y)A dönüyor; <area> konusunda gönlünü yeniden yokla.
      week: Kalbin <area> konusunda eski bir soruya dönebilir; cevabın değişmiş mi?
    retrograde:
      day: Venüs bugün <sign>'+DA geri harekete başlıyor; kalbine acele karar verdirme.
      week: <area> konusunda neye değer verdiğini yeniden tartma dönemi açılıyor.
    direct:
      day: Venüs bugün <sign>'+DA ileri harekete geçiyor; son haftalarda kalbinden öğrendiğini yanına al.
      week: <area> konusunda gönlün duruluyor; neyi istediğini söylemek kolaylaşabilir.
  mars:
    ingress:
      day: Mars bugün <sign>'+(y)A geçiyor; gücünü <area> alanında ölçülü harca.
      week: <area> alanında tempo yükseliyor; uğraşmaya değer tek bir hedef seç.
    return:
      day: Geri giden Mars bugün <sign>'+(y)A dönüyor; <area> konusunda yarım kalan çabana sakince bak.
      week: <area> konusunda eski bir uğraş yeniden gündeme gelebilir; bu kez ağırdan al.
    retrograde:
      day: Mars bugün <sign>'+DA geri harekete başlıyor; hızın düşerse kendini kamçılama.
      week: <area> konusunda vites küçültme vakti; gücünü nereye verdiğini düşün.
    direct:
      day: Mars bugün <sign>'+DA ileri harekete geçiyor; hevesin canlansa da adımını yavaş yavaş aç.
      week: <area> konusunda bekleyen adım için güç toplanıyor; yavaş başla.
  jupiter:
    ingress:
      day: Jüpiter bugün <sign>'+(y)A geçiyor; <area> alanında uzun soluklu bir büyüme daveti bu.
      week: <area> alanında aylar süren bir genişleme mevsimi açılıyor; neyi büyütmek istersin?
    return:
      day: Jüpiter bugün <sign>'+(y)A geri dönüyor; <area> konusunda alınmamış bir ders kalmış olabilir.
      week: <area> konusunda yarım bıraktığın bir umuda yeniden uğra.
    retrograde:
      day: Jüpiter bugün <sign>'+DA geri harekete başlıyor; <area> konusunda büyüme içe dönüyor.
      week: <area> konusunda çoğaltmaktan çok sindirmeye yönelen bir dönem başlıyor.
    direct:
      day: Jüpiter bugün <sign>'+DA ileri harekete geçiyor; <area> konusunda umudunu tazeleyebilirsin.
      week: <area> konusunda içeride olgunlaşanı dışarı çıkarmak için bir işaret.
  saturn:
    ingress:
      day: Satürn bugün <sign>'+(y)A geçiyor; <area> alanında taş üstüne taş koyma yılları başlıyor.
      week: <area> konusunda sabır isteyen uzun bir çıraklık açılıyor; temeli sağlam at.
    return:
      day: Satürn bugün <sign>'+(y)A geri dönüyor; <area> konusunda son bir sağlamlaştırma istiyor.
      week: <area> konusunda kurduğun düzenin eksik taşını yerine koyabilirsin.
    retrograde:
      day: Satürn bugün <sign>'+DA geri harekete başlıyor; <area> konusunda verdiğin sözleri gözden geçir.
      week: <area> konusunda hangi sorumluluğun gerçekten senin olduğunu sorma vakti.
    direct:
      day: Satürn bugün <sign>'+DA ileri harekete geçiyor; <area> konusunda sınırların netleşiyor.
      week: <area> konusunda aylardır tarttığın kararı bir düzene bağlayabilirsin.
