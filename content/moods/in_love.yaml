signs:
  aries:
    crystal: garnet
    interpretation: >-
      Koç âşık olunca kapıyı çalmaz, içeri dalar. Kalbinin bu kadar hızlı atması sana yaşadığını hissettiriyor olabilir. Yine de aşk varılacak bir bitiş çizgisi değil; adımını biraz yavaşlatırsan yoldaki ayrıntılar da senin olur.
    affirmation: Cesaretle seviyor, sabra da yer bırakıyorum.
  taurus:
    crystal: amber
    interpretation: >-
      Boğa’nın aşkı ağır ateşte pişer; bir kokuda, bir ses tonunda, soyulup uzatılan bir meyvede yaşar. Sevdiğin şeyin hep öyle kalmasını istemen doğal. Avucunu açık tut; kök salan şey, sıkı sıkı tutmasan da yerinde durur.
    affirmation: Güvenle, acele etmeden seviyorum.
  gemini:
    crystal: opal
    interpretation: >-
      İkizler önce bir cümleye, bir gülüşe, bitmeyen bir sohbete tutulur. Şimdi de her sözü evirip çevirip yeniden okuyor olabilirsin. Satır aralarını biraz rahat bırak; kalbin bu dili tercümansız da anlıyor.
    affirmation: Merakla seviyor, kalbimi de dinliyorum.
  cancer:
    crystal: jade
    interpretation: >-
      Yengeç sevince içinde bir oda hazırlar, perdesine kadar düşünür. Bu özen senin en güzel yanlarından biri. O evde kendi odanı da koru; sevmek kadar, nasıl sevilmek istediğini bilmek de yuvaya dâhil.
    affirmation: Sevgimde kendime de yer var.
  leo:
    crystal: rose_quartz
    interpretation: >-
      Aslan kalbin burcudur; sen sevince bütün şehir duysun istersin. İçinden büyük sözler, büyük jestler geçiyor olabilir. Arada en süssüz hâlini de ortaya koy; yakınlık çoğu zaman alkışlar dinince başlar.
    affirmation: En sade hâlimle de sevilmeye değerim.
  virgo:
    crystal: rhodonite
    interpretation: >-
      Başak “seni seviyorum”u çoğu zaman “üstüne bir şey al” diye söyler. Aşkın hesaba gelmeyen dağınıklığı seni hem ürkütüp hem sevindiriyor olabilir. Kendinde kusur aramayı bırak; sevilmek için işe yaraman gerekmiyor.
    affirmation: Kusurlarımla birlikte sevilmeye açığım.
  libra:
    crystal: diaspore
    interpretation: >-
      Venüs’ün burcu Terazi için aşk ana dil gibidir; bugün her şey gözüne daha güzel görünebilir. “Biz” demenin tadını çıkarırken “ben”i de cümlede tut. Uyum iki ayrı sesle kurulur; seninki de duyulsun.
    affirmation: Severken kendi sesimi koruyorum.
  scorpio:
    crystal: pearl
    interpretation: >-
      Akrep sığ suda yüzmez; sevdi mi bütün derinliğiyle sever. Birinin sende bu kadar yer tutması, içinde sınama isteği uyandırabilir. Zırhını bir anda çıkarman gerekmiyor; kalkanını biraz indirmek de yakınlıktır.
    affirmation: Kalbimi kendi hızımda, güvenerek açıyorum.
  sagittarius:
    crystal: sunstone
    interpretation: >-
      Yay için aşk, haritası olmayan yeni bir ülkedir. Heyecanın yanında “ya özgürlüğüm” diyen küçük bir ses de duyabilirsin. İyi bir yol arkadaşlığı yolu daraltmaz; sevginin yanında ne kadar kendin olabildiğine bak.
    affirmation: Severken de özgürüm.
  capricorn:
    crystal: peridot
    interpretation: >-
      Aşk Oğlak’ın ajandasına sormadan girer. Duygunu belli etmeden önce sağlamlığını ölçmek istiyor olabilirsin. Ama bunun bir plana bağlanması şart değil; durup dururken gülümsediğin o ânı bugünlük yeterli say.
    affirmation: Kalbimin yumuşamasına izin veriyorum.
  aquarius:
    crystal: turquoise
    interpretation: >-
      Kova’da aşk çoğu zaman dostluk kılığında gelir, adı sonradan konur. Mantığına sığmayan bu hâl seni şaşırtıyor olabilir. Kimsenin tarifine uyması gerekmiyor; yakınlıkla mesafenin sana iyi gelen ölçüsünü kendin bulabilirsin.
    affirmation: Bana benzeyen bir sevgiye yer açıyorum.
  pisces:
    crystal: moonstone
    interpretation: >-
      Balık âşık olunca bütün şarkılar sevdiğinden söz eder. Hayal gücün, onun çevresine ışıktan bir hale çiziyor olabilir. O ışığın bir kısmı senden geliyor, unutma; gözlerin açıkken gördüğün insanı da merak et.
    affirmation: Kendimi kaybetmeden, derinden seviyorum.
later:
  - interpretation: >-
      Aşk insanın bakışını tazeler; her gün geçtiğin sokak bile başka görünür. Bu bakış, kime yönelmiş olursa olsun, senin içinden çıktı. Bugün aynaya da bir kez o gözle bakmayı dene.
    affirmation: İçimdeki sevgiden ben de payımı alıyorum.
  - interpretation: >-
      Birini severken çoğu zaman onun yanındaki hâlimizi de severiz. Bu duygu sende hangi yanı uyandırdı: daha cesur, daha şakacı, daha yumuşak birini mi? O yan sana ait; onu günün başka saatlerine de çağır.
    affirmation: Sevginin bende uyandırdıklarına sahip çıkıyorum.
  - interpretation: >-
      Gonca parmakla açılmaz. Bu duygunun adını, yarınını, nereye vardığını hemen bilmek isteyebilirsin. Oysa bugünkü hâli de başlı başına bir şey; sorularını cebine koyup biraz kokusunu duy.
    affirmation: Sevgiye kendi vaktini tanıyorum.
  - interpretation: >-
      Masallarda aşk için dağlar delinir; gerçek hayatta ise çayın kaç şekerli içildiği akılda tutulur. Seni en çok hangi küçük ayrıntı yumuşatıyor? Onu bir yere yaz; sevginin asıl hikâyesi böyle satırlarda birikir.
    affirmation: Sevgiyi küçük şeylerde tanıyorum.
  - interpretation: >-
      Sevmek biraz da kapıyı kilitlemeden oturmaktır; içinde sevinçle ürperti yan yana durabilir. İkisi de bu duygunun ev halkından. Karşılığı ne olursa olsun, böyle hissedebilen bir kalbin olması kıymetli.
    affirmation: Kalbimin açıklığı benim gücüm.
  - interpretation: >-
      Yan yana büyüyen iki ağacın arasından rüzgâr geçer. Aklın hep aynı kişiye kayarken kendi köklerini de sula: dostlarını, uğraşını, tek başına sevdiğin şeyleri. Sevgi, dolu bir hayatın içinde daha rahat nefes alır.
    affirmation: Severken kendi hayatımı da yeşertiyorum.
