id: element
title: Ruhunun elementi ne?
intro: Burcun bir şey söylüyor olabilir. Bir de huyuna soralım.
group: mystic
emblem: triple-yin
backdrop: clouds

outcomes:
  - key: ates
    title: Ateş
    emblem: flame
    motto: Önce yanarım, sonra düşünürüm.
    text: Bir şeyi ya bütün kalbinle istersin ya da adını bile hatırlamazsın. Öfken saman alevi, sevgin kış sobasıdır. Durgun bir odaya girdiğinde beş dakika içinde bir şeyler başlar. Köz olmanın da ateşe dâhil olduğunu bildiğin günler, en güzel günlerin.
  - key: su
    title: Su
    emblem: water-drop
    motto: Yolumu kavga etmeden bulurum.
    text: Bir odanın havasını daha paltonu çıkarmadan anlarsın. Girdiğin kabın biçimini aldığın için seni uysal sanırlar; oysa vadileri kimin oyduğu ortada. Hiçbir şeyi unutmaz, çoğunu bağışlarsın. Öyle çok duygu ağırlarsın ki hangisi senin, hangisi misafir, bazen karışır.
  - key: hava
    title: Hava
    emblem: whirlwind
    motto: Bir pencere aralık kalsın, bana yeter.
    text: Aklında aynı anda kırk sekme açık ve birinden müzik geliyor. İnsanları birbirine, fikirleri olmadık yerlere taşırsın. Seni tutmaya çalışan elini boş bulur, rahat bırakan hep yanında. En ağır konu bile sen anlatınca biraz havalanır.
  - key: toprak
    title: Toprak
    emblem: mountains
    motto: Söz verdiysem olmuş bil.
    text: Herkes konuşurken sen rafı takmış olursun. Yavaş ısınır, zor vazgeçersin; dostlukların da tencerelerin de ömürlüktür. İyi ekmeğin, temiz çarşafın, öğle uykusunun kıymetini senden iyi bilen yok. Bunca insan sana yaslanıyor, sen de bir ağaca yaslan.

questions:
  - text: Pikniğe varıldı. Kendiliğinden hangi işe geçersin?
    options:
      - label: Herkesin unuttuğu tuzu çantamdan çıkarmaya
        weights: { toprak: 3, su: 1 }
      - label: Mangal benim, kimse karışmasın
        weights: { ates: 3, toprak: 1 }
      - label: Yan örtüdekilerle tanışmaya
        weights: { hava: 3, ates: 1 }
      - label: Karpuzu dereye koyar, ayaklarımı da sokarım
        weights: { su: 3, hava: 1 }
  - text: Kutudan çıkan dolabı nasıl kurarsın?
    options:
      - label: Önce parçaları sayar, boy boy dizerim
        weights: { toprak: 3, ates: 1 }
      - label: Hangi vidanın nereye ait olduğunu hissederek
        weights: { su: 3, toprak: 1 }
      - label: Üç video izler, başka bir dolaba heves ederim
        weights: { hava: 3, su: 1 }
      - label: Kılavuzsuz, hışımla, on dakikada
        weights: { ates: 3, hava: 1 }
  - text: Küstüğün nasıl anlaşılır?
    options:
      - label: Alt komşu bile duyar
        weights: { ates: 3, su: 1 }
      - label: Mesajlarımın sonuna nokta gelir
        weights: { hava: 3, toprak: 1 }
      - label: Anlaşılmaz. Yedi yıl sürer
        weights: { toprak: 3, hava: 1 }
      - label: Gözlerim dolar ama “Yok bir şey” derim
        weights: { su: 3, ates: 1 }
  - text: Hangi ses seni kendine getirir?
    options:
      - label: Oluktan akan yağmur
        weights: { su: 3, hava: 1 }
      - label: Çakıllı yolda kendi adımlarım
        weights: { toprak: 3, su: 1 }
      - label: Çıtırdayan odun
        weights: { ates: 3, toprak: 1 }
      - label: Kavak yapraklarının hışırtısı
        weights: { hava: 3, ates: 1 }
  - text: Büyük bir kararı nerede verirsin?
    options:
      - label: Sorulduğu yerde, o saniye
        weights: { ates: 3, hava: 1 }
      - label: Beş kişiye anlatırken, cümlenin ortasında
        weights: { hava: 3, su: 1 }
      - label: Duşta, kırkıncı dakikada
        weights: { su: 3, toprak: 1 }
      - label: Masada, kareli kâğıt üstünde
        weights: { toprak: 3, ates: 1 }
  - text: Bir doğaüstü yetenek seç.
    options:
      - label: Kuşlarınki dâhil bütün dilleri konuşmak
        weights: { hava: 3, toprak: 1 }
      - label: Kırılan her şeyi bütünlemek
        weights: { toprak: 3, hava: 1 }
      - label: Dokunduğum eşyanın anısını görmek
        weights: { su: 3, ates: 1 }
      - label: Bakışımla cesaret vermek
        weights: { ates: 3, su: 1 }
