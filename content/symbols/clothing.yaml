- id: ayakkabi
  name: ayakkabı
  words: [pabuç, kundura, spor ayakkabı, topuklu ayakkabı, potin]
  weight: 2
  tone: neutral
  themes: [journey, worth]
  essence: hayatta yürüme biçimin
  tradition: Ayakkabı tabirde yola ve hayat arkadaşına yorulur; üst üste binen pabuç da halk arasında yolculukla anılır.
  inner: Üstlendiğin rolün ayağına uyup uymadığını yokluyor olabilirsin. Dışarıdan güzel duranın nereden vurduğunu yalnız giyen bilir.
  question: Yürüdüğün hayat ayağına rahat geliyor mu?
  scenes:
    - when: [kaybetmek, kaybolmak, bulamamak, aramak, çalınmak, tek]
      reading: Ayakkabını bulamamak, yola çıkmak isteyip de kendini hazır ya da destekli hissetmediğini düşündürüyor.
      themes: [search, loss]
      tone: dark
    - when: [dar, sıkmak, küçük, büyük, vurmak, uymamak]
      reading: Ayağına uymayan ayakkabı, başkasının ölçüsüne göre seçilmiş bir role benziyor. Zamanla açılır demek her zaman işe yaramaz.
      themes: [confinement]
    - when: [eski, yırtık, delik, çamurlu, yırtılmak]
      reading: Yıpranmış ayakkabı, ne çok yol yürüdüğünün kanıtıdır. Seni buraya getiren alışkanlıklar biraz bakım istiyor olabilir.
      themes: [burden]
    - when: [yeni, almak, denemek]
      reading: Yeni ayakkabı, başka türlü yürümeyi denemek istediğini anlatır. İlk günlerin acemiliği yanlış seçim demek değildir.
      themes: [beginning]
      tone: bright

- id: elbise
  name: elbise
  words: [entari, abiye, fistan]
  weight: 2
  tone: neutral
  themes: [worth, exposure]
  essence: dünyaya gösterdiğin hâlin
  tradition: Tabirde elbise insanın hâli ve örtüsüdür; Nasreddin Hoca ise itibarın kılığa gösterilmesine güler.
  inner: Nasıl görünmek istediğinle içeride nasıl hissettiğin arasındaki uyumu yokluyorsun sanki. Elbise, seçtiğin kimliğin kumaşıdır.
  question: Kimse yorum yapmayacak olsa nasıl görünmek isterdin?
  scenes:
    - when: [yırtık, yırtılmak, kirli, leke, dar]
      reading: Üstünde rahat edemediğin elbise, bir kusurunun göze batmasından çekindiğini düşündürüyor. İnsanlar çoğu kez senin baktığın kadar yakından bakmaz.
      themes: [exposure]
      tone: dark
    - when: [beyaz, bembeyaz]
      reading: Beyaz elbise gelenekte gönül temizliğidir. Kendini sade, açık ve yüklerinden arınmış hissetme isteğini taşır.
      themes: [cleansing]
      tone: bright
    - when: [kırmızı, al]
      reading: Kırmızı elbise, kenarda durmaktan sıkılan canlı bir yanını gösterir. Fark edilmeyi istemekte utanılacak bir şey yok.
      themes: [love, worth]
      tone: bright
    - when: [siyah, kara]
      reading: Siyah elbise hem ağırbaşlılığı hem içe çekilmeyi anlatır. Duygularını bir süre kendine saklamak istiyor olabilirsin.
      themes: [secret, protection]

- id: gelinlik
  name: gelinlik
  words: [duvak]
  weight: 3
  tone: bright
  themes: [change, love]
  essence: büyük bir söze hazırlanma
  tradition: Telli duvaklı gelinlik murada ermenin simgesidir; tabirde beyazlığı temiz niyete yorulur.
  inner: Gelinlik her zaman evliliği anlatmaz. Kendini bütünüyle vermeyi düşündüğün bir kararın hevesini ve ağırlığını birlikte taşır.
  question: Neye gönülden evet demek istiyorsun?
  scenes:
    - when: [kirli, yırtık, yırtılmak, leke, siyah]
      reading: Hayal edildiği gibi olmayan gelinlik, kusursuz olması beklenen bir şeye dair kuşkunu gösteriyor. O kuşku dinlenmeyi hak ediyor.
      themes: [trust, exposure]
      tone: dark
    - when: [dar, olmamak, büyük, istememek, bulamamak]
      reading: İçine yerleşemediğin gelinlik, başkalarının senin için biçtiği bir hayale benziyor. Kendi ölçünü söyleyebilirsin.
      themes: [confinement, trial]
      tone: neutral
    - when: [giymek, denemek, prova, seçmek]
      reading: Gelinliği üstte görmek, yeni bir rolün provasıdır. Özenle seçilmek ve kutlanmak isteyen yanın konuşuyor olabilir.
      themes: [change, worth]

- id: canta
  name: çanta
  words: [sırt çantası, el çantası, heybe]
  weight: 2
  tone: neutral
  themes: [burden, secret]
  essence: her yere taşıdığın sorumluluklar
  tradition: Eskinin heybesi ve kesesi gibi çanta da tabirde sırların ve emanetlerin durduğu yerdir.
  inner: Her ihtimale hazır olmaya çalışan bir yanın var. Çanta, hem sana özel olanı hem başkaları için taşıdıklarını içerir.
  question: Taşıdıklarının ne kadarı gerçekten senin?
  scenes:
    - when: [kaybetmek, çalınmak, unutmak, kaybolmak, bulamamak]
      reading: Çantasız kalmak, seni sen yapan düzenin elinden gitmesi kaygısını anlatır. Dikkatin çok yere bölünmüş olabilir.
      themes: [loss, worth]
      tone: dark
    - when: [ağır, dolu, taşımak]
      reading: Dolu çanta, belki lazım olur diye üstlendiğin işlerin omzunda biriktiğini düşündürüyor. Arada içini boşaltmak iyi gelir.
      themes: [burden]
    - when: [yeni, almak, hediye]
      reading: Yeni çanta, hayatını başka türlü düzenleme hevesidir. Eskisinden neyi aktaracağını seçmek sana kalmış.
      themes: [beginning]
      tone: bright

- id: ceket
  name: ceket
  words: [blazer]
  weight: 1
  tone: neutral
  themes: [worth, protection]
  essence: insan içine çıkarken takınılan ciddiyet
  tradition: Büyüğün karşısında ceket iliklemek saygıdır; ceketini alıp çıkmak ise minnetsiz gitmenin adıdır.
  inner: Ciddiye alınmak için üstüne geçirdiğin bir tavır olabilir. Ceket, o tavrın seni hem koruduğunu hem biraz kastığını anlatır.
  question: Kimin yanında düğmelerini çözüp rahat edebiliyorsun?
  scenes:
    - when: [kaybetmek, unutmak, çıkarmak]
      reading: Ceketsiz kalmak, unvanın ya da alışılmış tavrın olmadan görünmektir. Bu hem ürpertir hem hafifletir.
      themes: [exposure]
    - when: [vermek, omuz, örtmek]
      reading: Omza bırakılan ceket, sözsüz bir kollamadır. Böyle sade bir ilgiyi özlüyor ya da göstermek istiyor olabilirsin.
      themes: [care, protection]
      tone: bright
    - when: [büyük, dar, bol]
      reading: Bedenine oturmayan ceket, üstlendiğin görevle kendini henüz denk görmediğini düşündürüyor. Roller de terzi ister.
      themes: [trial]

- id: gomlek
  name: gömlek
  words: [bluz]
  weight: 1
  tone: neutral
  themes: [worth, trust]
  essence: tene en yakın duran kimlik
  tradition: Yusuf kıssasında gömlek hem masumiyetin şahidi hem de Yakup'un gözünü açan müjdedir.
  inner: Olduğun gibi bilinmek, niyetinin doğru anlaşılması senin için önemli. Gömlek, dışarıya verdiğin sözle içinin uyumunu anlatır.
  question: Hangi konuda doğru anlaşılmak istiyorsun?
  scenes:
    - when: [yırtık, yırtılmak, leke, kirli]
      reading: Gömlekteki iz, hakkında yanlış bir kanıya varılmasından çekindiğini düşündürüyor. İşin aslını senin bilmen de bir dayanaktır.
      themes: [exposure]
      tone: dark
    - when: [beyaz, temiz, yeni]
      reading: Tertemiz gömlek, bir işe alnı açık başlama isteğidir. Kendine çekidüzen vermek içini de toparlıyor olabilir.
      themes: [beginning]
      tone: bright
    - when: [ütülemek, iliklemek, düğme]
      reading: Gömleğe gösterilen özen, bir karşılaşmaya içten içe hazırlandığını anlatır. Her kırışığı gidermen şart değil.
      themes: [trial]

- id: basortusu
  name: başörtüsü
  words: [eşarp, türban, yazma, tülbent, yemeni, baş örtüsü]
  weight: 2
  tone: neutral
  themes: [protection, worth]
  essence: mahremiyet ve aidiyet
  tradition: Tabirde örtü, korunmuşluk sayılır; Anadolu'da yazmanın oyası da takanın söyleyemediğini anlatırdı.
  inner: Neyi kendine saklayıp neyi göstereceğine kendin karar vermek istiyorsun. Örtü, ailenden ya da inancından taşıdığın bağları da çağrıştırır.
  question: Hangi değerini kimse için değil, kendin için taşıyorsun?
  scenes:
    - when: [açılmak, düşmek, uçmak, kaybetmek, unutmak]
      reading: Örtünün kayması, hazır olmadığın bir anda görünme tedirginliğini taşır. Bu bir kusur işareti değil, sınırına verdiğin önemdir.
      themes: [exposure]
    - when: [hediye, vermek, oyalı]
      reading: Elden ele geçen örtü, kuşaktan kuşağa aktarılan bir şefkati hatırlatır. Sana emanet edilen bir inceliği düşünüyor olabilirsin.
      themes: [belonging, care]
      tone: bright
    - when: [takmak, bağlamak, örtmek]
      reading: Örtüyü bağlamak, kendini toplayıp içine dönme anıdır. Dış seslerden biraz uzak kalmak istiyor olabilirsin.
      themes: [protection, peace]
