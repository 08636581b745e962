id: sevgi-dili
title: Sevgini nasıl söylersin?
intro: “Seni seviyorum” demenin bin yolu var ve çoğunda bu iki kelime geçmiyor.
group: love
featured: true
emblem: love-letter
backdrop: garden

outcomes:
  - key: meyve
    title: Soyulmuş Meyve
    emblem: shiny-apple
    motto: “Üstüne bir şey al” dediysem anla.
    text: Senin sevgin tabakta, dilimlenmiş gelir. Büyük laflar etmez; şarjı doldurur, randevuyu hatırlar, kılçığı ayıklarsın. Sevdiklerinin hayatı nedenini bilmedikleri bir kolaylıkla akar. Biri de sana elma soyduğunda “Zahmet etme” deme, ye.
  - key: mektup
    title: Uzun Mektup
    emblem: quill-ink
    motto: İçimde kalacağına sende kalsın.
    text: Güzel bir şey düşündüysen söylemeden duramazsın. İnsanlara, kendilerinde göremedikleri yanları kelime kelime gösterirsin. Yazdığın notlar yıllardır birilerinin cüzdanında geziyor. Sen de duymak istersin elbette; bunu istemek hiç ayıp değil.
  - key: omuz
    title: Yaslanacak Omuz
    emblem: lovers
    motto: Bir şey demene gerek yok, kay şöyle.
    text: Sen sevgiyi yanında durarak anlatırsın. Bekleme salonlarında, uzun yollarda, hiçbir şeyin olmadığı akşamlarda oradasın. Telefonunu ters çevirir, bütün dikkatini verirsin. Bu çağda bundan daha büyük bir armağan bulmak zor.
  - key: cakil
    title: Cepteki Çakıl
    emblem: present
    motto: Bunu görünce aklıma sen geldin.
    text: 'Penguenler sevdiklerine taş taşırmış; sen de öylesin. Aylar önce laf arasında söylenen şeyi duyar, saklar, tam gününde ortaya çıkarırsın. Verdiğin şey küçük olabilir ama hep aynı büyük cümleyi söyler: sen yokken de seni düşünüyorum.'

questions:
  - text: Sevdiğin kişi berbat bir gün geçirmiş.
    options:
      - label: O anlatırken ben çorbayı karıştırıyorum
        weights: { meyve: 3, omuz: 1 }
      - label: Yanına kıvrılır, susarım
        weights: { omuz: 3, mektup: 1 }
      - label: Ne kadar kıymetli olduğunu madde madde sayarım
        weights: { mektup: 3, cakil: 1 }
      - label: Çocukken sevdiği gofreti bulup getiririm
        weights: { cakil: 3, meyve: 1 }
  - text: Bir hafta ayrı kalıyorsunuz.
    options:
      - label: Buzlukta etiketli yedi kap var
        weights: { meyve: 3, cakil: 1 }
      - label: Görüntülü arar, açık bırakır, işime bakarım
        weights: { omuz: 3, meyve: 1 }
      - label: Bavulun yarısı ona aldıklarımla döner
        weights: { cakil: 3, mektup: 1 }
      - label: Her sabah bir paragraf günaydın
        weights: { mektup: 3, omuz: 1 }
  - text: Nasıl özür dilersin?
    options:
      - label: Masasına sessizce bir şey bırakarak
        weights: { cakil: 3, omuz: 1 }
      - label: Aylardır gıcırdayan kapısını yağlayarak
        weights: { meyve: 3, mektup: 1 }
      - label: Koltukta santim santim yaklaşarak
        weights: { omuz: 3, cakil: 1 }
      - label: Giriş, gelişme ve sonuçla
        weights: { mektup: 3, meyve: 1 }
  - text: En çok neye içerlersin?
    options:
      - label: Ben anlatırken ekrana bakmasına
        weights: { omuz: 3, mektup: 1 }
      - label: Son dakika benzinlikten alınmış hediyeye
        weights: { cakil: 3, meyve: 1 }
      - label: Destan gibi mesajıma gelen “tmm”a
        weights: { mektup: 3, cakil: 1 }
      - label: “Ben hallederim” deyip halletmemesine
        weights: { meyve: 3, omuz: 1 }
  - text: Yağmur bastırdı, tek şemsiye var.
    options:
      - label: '“Islak saç sana çok yakışıyor.”'
        weights: { mektup: 3, omuz: 1 }
      - label: O şemsiyeyi saklarım, artık hatırası var
        weights: { cakil: 3, mektup: 1 }
      - label: Koluna girer, yolu uzatırım
        weights: { omuz: 3, meyve: 1 }
      - label: Ona tutarım, benim omzum ıslanır
        weights: { meyve: 3, cakil: 1 }
  - text: Yıllar sonra bir kutu açılıyor. İçinde senden ne var?
    options:
      - label: Kutu da içindekiler de benden
        weights: { cakil: 3, omuz: 1 }
      - label: Peçeteye yazılmış dört satır
        weights: { mektup: 3, meyve: 1 }
      - label: Diktiğim bir düğme
        weights: { meyve: 3, mektup: 1 }
      - label: Aynı bankta çekilmiş yirmi fotoğraf
        weights: { omuz: 3, cakil: 1 }
