signs:
  aries:
    crystal: aquamarine
    interpretation: >-
      Koç’un ateşi her zaman harlı yanmaz; bazen köz olur, sessizce ısıtır. Yetişecek bir yer olmayınca kendini biraz yadırgayabilirsin. Bu durgunluğu hemen bir işle doldurma; gücün, kullanmadığın zaman da senin.
    affirmation: Durduğumda da güçlüyüm.
  taurus:
    crystal: malachite
    interpretation: >-
      Huzur Boğa’nın memleketidir; bugün evine dönmüş gibisin. Kökü derinde bir ağaç nasıl rüzgârla pazarlık etmezse, senin de kimseye yetişmen gerekmiyor. Toprağa, bir saksıya, ahşap bir masaya dokun ve bu sağlamlığı duy.
    affirmation: Yerimdeyim, köklerim beni tutuyor.
  gemini:
    crystal: selenite
    interpretation: >-
      İkizler’in içinde hep süren o sohbet bugün tatlı bir sessizliğe varmış gibi. İki yanın da aynı pencereden dışarı bakıyor. Telefonu başka odada bırakıp tek bir şeyle oyalanmak, bu ender ânı uzatabilir.
    affirmation: Sessizlikte de kendime iyi bir arkadaşım.
  cancer:
    crystal: pearl
    interpretation: >-
      Yengeç kabuğunu ancak güvendiği yerde gevşetir. Bugün huzurluysan, içinde bir yer “burada emniyetteyim” diyor olmalı. Sana bunu söyleten köşeyi, kokuyu ya da sesi fark et; yuva dediğin biraz da odur.
    affirmation: Yuvamı içimde taşıyorum.
  leo:
    crystal: amber
    interpretation: >-
      Güneşe uzanmış bir aslanın kimseye kanıtlayacağı bir şey yoktur. Bugünkü huzurunda da öyle bir Aslan hâli var: sakin, tok, kendinden memnun. Sahne boşken kim olduğunu seyret; o hâlini de çok sevebilirsin.
    affirmation: Hiçbir şey kanıtlamadan da değerliyim.
  virgo:
    crystal: clear_quartz
    interpretation: >-
      Başak için huzur, her şeyin yerli yerinde olduğu o kısa andır. Bugün düzen çekmecelerde değil, içinde kurulmuş olabilir. Gözüne bir iş ilişirse selam verip geç; çayını bir kez de soğutmadan bitir.
    affirmation: Şu an, bu hâliyle yeterli.
  libra:
    crystal: jade
    interpretation: >-
      Terazi’nin iki kefesi bugün aynı hizada duruyor. Bu dengeyi birilerini idare ederek değil, kendin olarak bulduysan kıymeti daha da büyük. Nelerden uzak durduğuna bir bak; huzurunun tarifi orada yazıyor olabilir.
    affirmation: Dengemi kendi içimde buluyorum.
  scorpio:
    crystal: moonstone
    interpretation: >-
      Akrep derin sudur; yüzü durulunca dibi görünür. Nöbet tutmadığın, kimsenin niyetini tartmadığın bir gün sana armağan gibi gelebilir. Dipte ne var diye dalma bu kez, suyun üstünde sırtüstü kal.
    affirmation: Tetikte olmayı bırakıyor, suya güveniyorum.
  sagittarius:
    crystal: lapis
    interpretation: >-
      Yay’ın oku bugün sadağında dinleniyor. Hep ufkun ardında aradığın şeyin bir parçası, oturduğun yere kadar gelmiş olabilir. Başını kaldırıp göğe bak; hiçbir yere gitmeden de insanın içi genişliyor.
    affirmation: Aradığım ferahlık burada da var.
  capricorn:
    crystal: jet
    interpretation: >-
      Oğlak’ın huzuru, sağlam örülmüş bir duvarın gölgesinde oturmaya benzer. O taşları tek tek sen dizdin. Bugün yenisini eklemek yerine sırtını yasla; kurduğun şeyin seni taşıyabildiğini görmek de işin bir parçası.
    affirmation: Emeğimin gölgesinde gönül rahatlığıyla oturuyorum.
  aquarius:
    crystal: chalcedony
    interpretation: >-
      Kova çoğu zaman yarında yaşar; bugünse aklın da seninle aynı günde. Kendi başına kalmak sana yalnızlık gibi değil, açık hava gibi geliyor olabilir. Dünyayı düzeltme işine bir akşamlık ara ver.
    affirmation: Zihnim açık bir gök gibi, ben de altındayım.
  pisces:
    crystal: amethyst
    interpretation: >-
      Balık çevresindeki her dalgayı içinde duyar; bugün deniz çarşaf gibi. Başkalarının derdi çekilince geriye kalan bu ses senin sesin. Gözlerini kapatıp onu biraz dinle, kalabalıkta yeniden bulman kolay olsun.
    affirmation: Kendi sularımda sakince yüzüyorum.
later:
  - interpretation: >-
      Huzur, hiçbir sorunun kalmaması değil, sorunların kapının önünde bekleyebilmesidir. Bugün o kapıyı usulca çekmiş gibisin. İçeride biraz daha kal; dışarıdakiler sen çayını içerken de bekleyebilir.
    affirmation: İçimde her zaman dönebileceğim sakin bir oda var.
  - interpretation: >-
      Su durulunca içindeki çakıllar tek tek seçilir. Böyle günlerde insan neyi gerçekten istediğini daha kolay duyar. Kendine büyük sorular sorma; yalnızca kendiliğinden yüzeye çıkanı fark et.
    affirmation: Duruldukça kendimi daha açık görüyorum.
  - interpretation: >-
      Sakin bir insanın yanında herkesin sesi biraz alçalır. Bugün bir şey yapmadan, yalnızca orada olarak da çevrene iyilik ediyor olabilirsin. Başkasının telaşı kapını çalarsa dinle ama yatıya alıkoyma.
    affirmation: Sükûnetimi gittiğim her yere götürüyorum.
  - interpretation: >-
      Olaysız geçen günler deftere pek yazılmaz, oysa ömrün en yumuşak kumaşı onlardan dokunur. Perdenin kıpırtısı, uzaktan gelen kaşık sesi, duvarda ilerleyen ışık… Bugünden böyle üç ayrıntı topla.
    affirmation: Sıradan bir günün güzelliği bana yetiyor.
  - interpretation: >-
      Bazı huzurlar bir şeyi elde edince değil, bir şeyin peşini bırakınca gelir. Son zamanlarda neyle çekişmekten vazgeçtin? Boşalan ellerine bak; onları hemen doldurmak zorunda değilsin.
    affirmation: Bıraktıklarımın yerinde ferahlık var.
  - interpretation: >-
      Huzuru sıkı sıkı tutmaya çalışmak, kucağa gelen kediyi kaçırmanın en kısa yoludur. Ne kadar kalır diye düşünmeden yanında otur. Yolu bir kez öğrenmiş olması bile güzel.
    affirmation: Bu ânı tutmaya çalışmadan yaşıyorum.
