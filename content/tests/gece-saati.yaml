id: gece-saati
title: Gecenin hangi saatisin?
intro: Gün batımından şafağa uzun bir yol var. Sen o yolun neresinde oturuyorsun?
group: dreams
emblem: pocket-watch
backdrop: city

outcomes:
  - key: alacakaranlik
    title: Alacakaranlık
    emblem: mdi:weather-sunset
    motto: Lambalar yanarken herkes evine dönsün.
    text: Pencerelerin birer birer sarardığı, sokağın yemek koktuğu saatsin. Günün yorgunluğu senin yanında çözülür. İçinde hem eve varmanın sevinci hem de adı konmamış ince bir hüzün var; ikisini aynı sofraya oturtmayı bilirsin.
  - key: gece-yarisi
    title: Gece Yarısı
    emblem: clock-tower
    motto: Araba bal kabağı olduysa yürürüz.
    text: Herkes esnemeye başlarken senin gözlerin açılır. En iyi fikirler, en saçma kararlar ve yıllarca anlatılan anılar senin saatinde doğar. Bir günün bitip ötekinin başladığı o çizgide durur, ikisinden de pay istersin.
  - key: gece-ucu
    title: Gecenin Üçü
    emblem: candle-light
    motto: Dünya susunca kendimi duyuyorum.
    text: 'Karşı apartmanda yanan o tek ışık sensin. Havadan sudan konuşmaya sabrın az, büyük sorulara vaktin çok. Gündüz kimsenin söyleyemediği şeyler senin yanında söylenir. Bir de şunu bilirsin: üçte dağ görünen, sabah çoğu zaman tepedir.'
  - key: seher
    title: Seher Vakti
    emblem: sunrise
    motto: İlk kuştan önce ben varım.
    text: 'Fırınların ışığı, çiyin serinliği, henüz kimsenin ellemediği bir gün: hepsi senin. Dünü yanında taşımaz, her sabah hesabı sıfırlarsın. Türkülerde haberin hep seher yeliyle yollanması boşuna değil; sende insana “olur bu iş” dedirten bir tazelik var.'

questions:
  - text: Şehirde tek bir dükkân senin için açık kalsın.
    options:
      - label: Kedisi uyuyan sahaf
        weights: { gece-ucu: 3, seher: 1 }
      - label: Önünde kuyruk olan kokoreççi
        weights: { gece-yarisi: 3, gece-ucu: 1 }
      - label: İlk tepsiyi çıkaran fırın
        weights: { seher: 3, alacakaranlik: 1 }
      - label: Köşedeki manav, ampulleri yanarken
        weights: { alacakaranlik: 3, gece-yarisi: 1 }
  - text: En güzel mesajın hangisi olurdu?
    options:
      - label: '“Deniz çarşaf gibi, kalk.”'
        weights: { seher: 3, gece-ucu: 1 }
      - label: '“Geliyorum, ekmek lazım mı?”'
        weights: { alacakaranlik: 3, seher: 1 }
      - label: '“Uyudun mu? Bir şey düşündüm.”'
        weights: { gece-ucu: 3, gece-yarisi: 1 }
      - label: '“Aşağıdayız, in.”'
        weights: { gece-yarisi: 3, alacakaranlik: 1 }
  - text: Gece otobüsünde nasıl bir yolcusun?
    options:
      - label: Geçtiğimiz evlerin içini merak eden
        weights: { alacakaranlik: 3, gece-ucu: 1 }
      - label: Deliksiz uyuyup dipdiri inen
        weights: { seher: 3, gece-yarisi: 1 }
      - label: Camdaki yansımasıyla hesaplaşan
        weights: { gece-ucu: 3, alacakaranlik: 1 }
      - label: Molada herkesle ahbap olan
        weights: { gece-yarisi: 3, seher: 1 }
  - text: Radyoda bir programın olsa adı ne olurdu?
    options:
      - label: Uyumayanlara Mektuplar
        weights: { gece-ucu: 3, seher: 1 }
      - label: Çaydanlık Fokurdarken
        weights: { seher: 3, alacakaranlik: 1 }
      - label: Son Bir Şarkı Daha
        weights: { gece-yarisi: 3, gece-ucu: 1 }
      - label: Eve Dönerken
        weights: { alacakaranlik: 3, gece-yarisi: 1 }
  - text: Gökyüzünden bir parça kesip saklayabilirsin.
    options:
      - label: Havai fişeğin patladığı yeri
        weights: { gece-yarisi: 3, alacakaranlik: 1 }
      - label: Şeftaliden mora dönen yerini
        weights: { alacakaranlik: 3, seher: 1 }
      - label: Son yıldızın solduğu köşeyi
        weights: { seher: 3, gece-ucu: 1 }
      - label: Samanyolu’nun en koyu kıvrımını
        weights: { gece-ucu: 3, gece-yarisi: 1 }
  - text: Yatıya misafirliğe gittin. Ev sahibi seni nerede bulur?
    options:
      - label: Kapıda, elimde sıcak poğaçayla
        weights: { seher: 3, gece-yarisi: 1 }
      - label: Salonda, okey takımını ararken
        weights: { gece-yarisi: 3, seher: 1 }
      - label: Balkonda, sofraya tabak taşırken
        weights: { alacakaranlik: 3, gece-ucu: 1 }
      - label: Karanlık mutfakta, buzdolabının ışığında
        weights: { gece-ucu: 3, alacakaranlik: 1 }
