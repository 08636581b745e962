aims:
  calm: bilmediklerinle barışık kalmak
  insight: saklı kalanı tanımak
  action: merakının peşinden gitmek
  kindness: gölgede kalan yanınla barışmak
  release: sakladıklarının yükünü hafifletmek
meanings:
  - Rüya, kendinde henüz tam tanımadığın bir köşeye ışık tutuyor olabilir.
  - Bildiğin ama kendine henüz söylemediğin bir şey, yüzeye yaklaşmış olabilir.
  - Gündüz gözünden kaçan ayrıntıları zihin saklar, gece de önüne serer.
  - Herkesin içinde kapısı seyrek açılan odalar vardır; oralarda yalnız dert değil, yetenek de durur.
  - Görünenin altında başka bir şey olduğunu sezdiğin bir konu olabilir.
  - Bir şeyi içinde tutmak da emek ister; rüya o emeği fark ettiriyor gibi.
  - Merakınla temkinin aynı kapının önünde duruyor olabilir.
  - Bazı duygular adı konana kadar kılık değiştirerek dolaşır.
  - Bu sahne, kendin hakkında bildiklerinin hikâyenin tamamı olmadığını hatırlatıyor.
  - Uzun zaman önce rafa kaldırdığın bir istek, hâlâ orada olduğunu duyuruyor olabilir.
  - Anlam veremediğin bir durumun eksik parçasını zihnin kendi başına arıyor olabilir.
questions:
  - Kendine itiraf etmeyi ertelediğin ne var?
  - Seni tanıyanların bile bilmediği güzel bir yanın hangisi?
  - Hangi konuda içinden bir ses “dahası var” diyor?
  - Sakladığın şey seni koruyor mu, yoruyor mu?
  - Rüya bir dakika daha sürseydi ne görürdün?
  - Son günlerde merakını en çok ne çekiyor?
  - Hangi hevesini kimseye göstermeden büyütüyorsun?
  - Kendinde yeni yeni fark ettiğin ne var?
  - Hangi merakını hep sonraya bırakıyorsun?
  - Anlatsan hafifleyecek ne var içinde?
  - Bildiğin hâlde bilmezden geldiğin bir şey var mı?
  - Yalnız kaldığında aklın en çok nereye gidiyor?
steps:
  - Kimseye göstermemek üzere, aklından geçenlerle bir sayfa doldur.
  - Uzun zamandır açmadığın bir kutuyu ya da çekmeceyi aç.
  - Rüyanın en tuhaf ayrıntısını yaz ve sana çağrıştırdığı beş kelimeyi sırala.
  - “Kimse bilmez ama ben” diye başlayan bir cümleyi defterinde tamamla.
  - Merak edip durduğun bir konuya bugün on beş dakika ayır.
  - Loş bir ışıkta beş dakika sessiz otur ve ilk gelen düşünceyi not et.
  - Her gün geçtiğin yolda daha önce görmediğin üç ayrıntı bul.
  - Rüyadaki bir nesneyi konuştur ve ağzından iki cümle yaz.
  - Bugün içine doğan bir şeyi, doğru mu yanlış mı demeden kaydet.
  - Eski defterlerinden ya da notlarından rastgele bir sayfa oku.
  - Kalemi kaldırmadan bir dakika karala, sonra çıkan şekle bir ad ver.
  - Cevabını bilmediğin bir soruyu yazıp başucuna bırak.
affirmations:
  - Kendimi merakla ve yargılamadan tanıyorum.
  - İçimde keşfedilmeyi bekleyen güzellikler var.
  - Kendime karşı dürüst olabilirim.
  - Her şeyi hemen anlamak zorunda değilim.
  - Gölgede kalan yanlarım da benim.
  - Kapılarımı hazır olduğumda açıyorum.
  - Sezdiklerimi ciddiye alıyorum.
  - Bana özel kalan bir dünyam olabilir.
  - Gerçeğe yumuşak bir ışıkla bakıyorum.
  - Sandığımdan daha derin ve daha zenginim.
  - Bilinmeyene küçük adımlarla yaklaşıyorum.
  - İçimden geleni duymak için sessizliğe yer açıyorum.
