id: antik-kent
title: Hangi kadim diyarın ruhusun?
intro: Bu toprakta nereyi kazsan bir hikâye çıkıyor. Seninki hangi katmanda?
group: anatolia
emblem: ancient-columns
backdrop: hills

outcomes:
  - key: gobeklitepe
    title: Göbeklitepe
    emblem: M24 10H76V32H64V90H36V32H24ZM58 38L42 58V64H56V61H46L61 40ZM36 70v3H64v-3ZM45 21a5 5 0 1 0 10 0a5 5 0 1 0 -10 0ZM4 56H26V66H21V90H9V66H4ZM74 56H96V66H91V90H79V66H74ZM2 92H98v3H2Z
    motto: Daha kimse düşünmemişken ben yapmıştım.
    text: Ortada ne tekerlek ne yazı varken taş dikmeye kalkan ruh sende yaşıyor. Önce anlamı bulur, imkânı sonra düşünürsün. İnsanlar seni geç anlar, anlayınca da bildiklerini baştan yazar. Üstelik büyük kısmın hâlâ kazılmadı.
  - key: efes
    title: Efes
    emblem: greek-temple
    motto: Kütüphanem de var, çarşım da.
    text: 'Sabah felsefe, öğlen pazarlık, akşam tiyatro: sende hepsine yer var. İnsandan, fikirden, iyi döşenmiş bir caddeden beslenirsin. Kapından giren kendini daha görgülü hisseder. Denizin çekildiği zamanlarda bile cepheni dimdik tutmayı bildin.'
  - key: kapadokya
    title: Kapadokya
    emblem: air-balloon
    motto: Görünenim masal, görünmeyenim sekiz kat.
    text: Rüzgâr senden ne kopardıysa geriye daha ilginç bir biçim kaldı. Dışarıdan hayalperest görünürsün; içeride ise erzakı, havalandırması düşünülmüş koca bir sığınak var. Sevdiklerini orada saklar, sabah olunca hepsini göğe uçurursun.
  - key: olimpos
    title: Olimpos
    emblem: fire-bowl
    motto: Ateşim kendiliğinden yanar.
    text: Ormanın içinde, denizin kıyısında, sütunlarını sarmaşığa bırakmış bir şehirsin. Vitrine konmaya hiç niyetin yok. Yamacındaki alev gibi, kimse odun atmadan da yanan bir yaşama sevincin var. Sana gelen önce ayakkabısını, sonra unvanını çıkarır.

questions:
  - text: Kazıda fırçanın ucuna bir şey takıldı. Ne çıksın?
    options:
      - label: Kimsenin çözemediği bir işaret
        weights: { gobeklitepe: 3, kapadokya: 1 }
      - label: İki bin yıllık bir dedikodu mektubu
        weights: { efes: 3, gobeklitepe: 1 }
      - label: Aşağı inen bir merdivenin ilk basamağı
        weights: { kapadokya: 3, olimpos: 1 }
      - label: Bir korsanın küpesi
        weights: { olimpos: 3, efes: 1 }
  - text: Eski çağda geçimini neyle sağlardın?
    options:
      - label: Çömlek yapıp güvercin besleyerek
        weights: { kapadokya: 3, gobeklitepe: 1 }
      - label: Yıldızlara bakıp toplanma gününü söyleyerek
        weights: { gobeklitepe: 3, olimpos: 1 }
      - label: Günübirlik. Balık, defne, ne denk gelirse
        weights: { olimpos: 3, efes: 1 }
      - label: Meydanda nutuk atarak
        weights: { efes: 3, kapadokya: 1 }
  - text: Şehrin kapısına ne yazdırırsın?
    options:
      - label: Kapı mı? Duvar bile yok
        weights: { olimpos: 3, kapadokya: 1 }
      - label: Kapıyı bulabilirlerse konuşuruz
        weights: { kapadokya: 3, gobeklitepe: 1 }
      - label: '“Hoş geldin yabancı, temsil sekizde.”'
        weights: { efes: 3, olimpos: 1 }
      - label: Yazı yok. Bir tilki kabartması
        weights: { gobeklitepe: 3, efes: 1 }
  - text: 'Ufukta toz bulutu: kalabalık bir kervan geliyor.'
    options:
      - label: Ben koya iniyorum, gidince seslenin
        weights: { olimpos: 3, gobeklitepe: 1 }
      - label: Tezgâhları açın, tercümanı çağırın
        weights: { efes: 3, gobeklitepe: 1 }
      - label: Önce bizimkiler içeri, sonra bakarız
        weights: { kapadokya: 3, efes: 1 }
      - label: Tam zamanı, taşınacak büyük bir taş vardı
        weights: { gobeklitepe: 3, kapadokya: 1 }
  - text: Ören yerini nasıl gezersin?
    options:
      - label: Rehberi kibarca düzelterek
        weights: { efes: 3, kapadokya: 1 }
      - label: Her kovuğa başımı sokarak
        weights: { kapadokya: 3, olimpos: 1 }
      - label: Tek bir taşın önünde kırk dakika
        weights: { gobeklitepe: 3, olimpos: 1 }
      - label: Havlu omzumda, incir toplayarak
        weights: { olimpos: 3, kapadokya: 1 }
  - text: Bin yıl sonra senin için ne desinler?
    options:
      - label: '“Bunu nasıl akıl etmiş?”'
        weights: { gobeklitepe: 3, efes: 1 }
      - label: '“Kimse onu zapt edememiş.”'
        weights: { olimpos: 3, gobeklitepe: 1 }
      - label: '“Yaşamayı biliyormuş.”'
        weights: { efes: 3, olimpos: 1 }
      - label: '“Meğer altında neler varmış.”'
        weights: { kapadokya: 3, efes: 1 }
