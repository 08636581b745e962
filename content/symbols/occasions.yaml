- id: dugun
  name: düğün
  words: [düğün yapmak, düğüne gitmek, düğün salonu, düğün dernek, gelin alayı]
  weight: 3
  tone: bright
  themes: [change, belonging]
  essence: herkesin önünde kutlanan bir eşik
  tradition: Masallar kırk gün kırk gece düğünle biter; tabirciler ise sessiz düğünü çalgılısından hayırlı sayar.
  inner: Hayatında iki ayrı şeyin bir araya gelişini anlatıyor olabilir. Düğün sevinci de, el âlemin bakışını da birlikte getirir.
  question: Hayatında kutlanmayı hak eden ne var?
  scenes:
    - when: [hazır olmamak, yetişmemek, eksik, unutmak, bulamamak, telaş]
      reading: Aksayan düğün hazırlığı, önemli bir adımda her şeyi kusursuz yapma baskısını gösteriyor. Eksikle de eşikten geçilir.
      themes: [trial, exposure]
      tone: dark
    - when: [gelmemek, boş, iptal, bozulmak]
      reading: Yarım kalan düğün, önemli anında yalnız bırakılma çekincesini taşıyor. Kimlerin desteğini beklediğini düşünmeye değer.
      themes: [trust, loss]
      tone: dark
    - when: [eski sevgili, eski eş]
      reading: Düğünde geçmişten bir yüz, kapanan bir hikâyenin içinde son yerini aradığını düşündürüyor. Sızlaması, geri dönmek istediğini göstermez.
      themes: [longing, change]
      tone: neutral
    - when: [oynamak, halay, eğlenmek, dans, mutlu]
      reading: Düğünün neşesi, sevincini başkalarıyla çoğaltma isteğini anlatıyor. Kalabalığın iyi gelen tarafını özlemiş olabilirsin.
      themes: [joy, belonging]
- id: evlenmek
  name: evlenmek
  words: [evlilik, nikâh, nikah, nikah kıymak, evlendirmek, evlendirilmek, dünyaevine girmek, gelin olmak]
  weight: 3
  tone: neutral
  themes: [love, change]
  essence: bir şeye gönülden söz verme
  tradition: Nikâhta keramet vardır denir; tabirde evlenmek yeni bir hâle ve yeni bir sorumluluğa yorulur.
  inner: Evlilik rüyası her zaman bir kişiyle ilgili değildir. Bir karara, bir işe ya da yeni bir hayata bağlanmayı tartıyor olabilirsin.
  question: Neye bütün kalbinle evet diyebilirsin?
  scenes:
    - when: [zorla, istememek, mecbur, kaçmak, hayır]
      reading: Gönülsüz bir evlilik, içinden gelmeden verilen evetleri düşündürüyor. Kendi rızanı da hesaba katmak hakkın.
      themes: [confinement, voice]
      tone: dark
    - when: [tanımamak, yabancı, yüzünü görmemek]
      reading: Tanınmayan biriyle evlilik, sonunu bilmeden girilen bir yolu andırıyor. O yabancı, yeni tanıştığın bir yanın da olabilir.
      themes: [secret, change]
    - when: [eski sevgili, eski eş]
      reading: Geçmişten biriyle anılan evlilik, yaşanmamış bir ihtimali zihninin son kez tarttığını sezdiriyor. Merak etmek, dönmek demek değil.
      themes: [longing]
    - when: [tekrar, yeniden, eş, koca]
      reading: Bildik bir bağa yeniden evet demek, ona bugünkü hâlinle bakma isteğini taşıyor. Sözler de tazelenmek ister.
      themes: [love, beginning]
      tone: bright
- id: nisan
  name: nişan
  words: [nişanlanmak, nişan yapmak, söz kesmek, sözlenmek, nişan töreni, nişan atmak]
  weight: 3
  tone: bright
  themes: [love, beginning]
  essence: niyetin söze dökülmesi
  tradition: Nişanda yüzükler kırmızı kurdeleyle bağlanır; kesilen kurdeleden bir parça almak kısmet sayılır.
  inner: Niyetle karar arasındaki o bekleme yerini anlatıyor. Bir şeye yakınlaşırken emin olmak için zaman istiyor olabilirsin.
  question: Hangi niyetin adı konmaya hazır?
  scenes:
    - when: [atmak, bozmak, bozulmak, vazgeçmek, istememek]
      reading: Bozulan ya da istenmeyen nişan, bir sözü yeniden düşünme ihtiyacını gösteriyor. Tereddüt de dinlenmeye değer.
      themes: [trust, change]
      tone: dark
    - when: [tanımamak, yabancı]
      reading: Tanımadığın biriyle nişan, ayrıntısını bilmeden ısındığın bir ihtimali andırıyor. Soru sormak için geç değil.
      themes: [search]
      tone: neutral
    - when: [yüzük, kurdele, aile]
      reading: Tanıklar önünde bağlanan söz, seçimlerinin sevdiklerince de benimsenmesini istediğini düşündürüyor. Önce kendi gönlünün onayı gelir.
      themes: [belonging, love]
- id: bosanmak
  name: boşanmak
  words: [boşanma, boşamak, talak, boşanma davası]
  weight: 3
  tone: dark
  themes: [loss, change]
  essence: bir bağı yeniden tartma
  tradition: Eski tabirciler boşanmayı çoğu kez evliliğe değil, bir işi ya da makamı bırakmaya yorar.
  inner: Bu rüya bir ilişkinin hükmünü vermez. Artık sana uymayan bir rolden ya da alışkanlıktan ayrılmayı düşünüyor olabilirsin.
  question: Hangi rolü artık eskisi gibi taşımak istemiyorsun?
  scenes:
    - when: [anne, baba]
      reading: Anneyle babanın ayrılığı, sağlam bildiğin zeminin oynamasından çekindiğini anlatır. İki tarafı bir arada tutmak senin işin değil.
      themes: [belonging, loss]
    - when: [rahatlamak, sevinmek, mutlu, özgür]
      reading: Ayrılıkla gelen ferahlık, kendi adına karar verebildiğin bir alan istediğini sezdiriyor. O alan bağların içinde de açılabilir.
      themes: [freedom]
      tone: neutral
    - when: [ağlamak, istememek, üzülmek, pişman]
      reading: Boşanmanın acı vermesi, kurulmuş bir düzene ne kadar emek ve değer verdiğini gösteriyor.
      themes: [love, loss]
- id: yolculuk
  name: yolculuk
  words: [seyahat, yola çıkmak, seyahat etmek, uzun yol, yolculuk yapmak, yola koyulmak]
  weight: 2
  tone: neutral
  themes: [journey, change]
  essence: bir hâlden ötekine yol alış
  tradition: Yolcunun ardından su gibi gidip gelsin diye su dökülür; tabirde sefer, hâlin değişmesidir.
  inner: Eski yerinde değilsin, yenisine de tam varmadın. Aradaki bu zamanın da sana öğrettikleri var.
  question: Şu sıralar neyden uzaklaşıp neye yaklaşıyorsun?
  scenes:
    - when: [bavul, valiz, hazırlanmak, bilet, unutmak]
      reading: Yol hazırlığı, bir değişime ne kadar hazır olduğunu yokladığını düşündürüyor. Bazı eksikler yolda tamamlanır.
      themes: [trial, journey]
    - when: [bilmemek, bitmemek, karanlık]
      reading: Sonu görünmeyen yolculuk, yönünden emin olmadan ilerlemenin yorgunluğunu taşıyor. Bir sonraki durağı bilmek şimdilik yeter.
      themes: [search]
    - when: [birlikte, beraber, aile, arkadaş]
      reading: Evvel refik, sonra tarik derler; önce yoldaş, sonra yol. Rüya, kimlerle yürümek istediğini düşündürüyor.
      themes: [belonging, journey]
      tone: bright
- id: tatil
  name: tatil
  words: [tatile gitmek, tatile çıkmak, tatil köyü, yıllık izin]
  weight: 2
  tone: bright
  themes: [peace, freedom]
  essence: görevlere verilen ara
  tradition: Eski tabirnamelerde tatil geçmez; yerini yaylaya çıkmanın, mesireye gitmenin ferahlığı tutar.
  inner: Kimsenin senden bir şey beklemediği saatleri özlemiş olabilirsin. Dinlenmek, bütün işler bitince verilen bir ödül olmak zorunda değil.
  question: Bugünün içine yarım saatlik bir tatil sığar mı?
  scenes:
    - when: [bitmek, dönmek, iptal, gidememek]
      reading: Yarıda kalan tatil, dinlenirken bile aklının görevlerde olduğunu düşündürüyor. Zihnin de izin istiyor.
      themes: [burden]
      tone: neutral
    - when: [deniz, güneş, kumsal, havuz]
      reading: Suyla ve güneşle gelen tatil, bedeninin gevşeme isteğini anlatıyor. Sıcaklık, yavaşlık ve oyun da birer ihtiyaç.
      themes: [peace, joy]
    - when: [aile, arkadaş, sevgili, eş]
      reading: Birlikte çıkılan tatil, sevdiklerinle iş güç konuşmadan vakit geçirme özlemini taşıyor. Yakınlık boş vakitte büyür.
      themes: [belonging]
