id: ruya-rehberi
title: Rüyanda sana kim yol gösterir?
intro: Sisli bir patikadasın ve biri seni bekliyor. Dört ayaklı da olabilir, kanatlı da.
group: dreams
emblem: barn-owl
backdrop: garden

outcomes:
  - key: baykus
    title: Baykuş
    emblem: owl
    motto: Karanlık, göz alışana kadar karanlıktır.
    text: Sana teselli yetmez, işin aslını bilmek istersin. Rehberin bu yüzden lafı uzatmayan, gece gören biri. Başını çevirip olaya kimsenin bakmadığı yerden bakmayı ondan öğrenmiş gibisin. Acele etmediğinde neredeyse hiç yanılmıyorsun.
  - key: geyik
    title: Alageyik
    emblem: stag-head
    motto: Kalbim ürkek, adımım doğru.
    text: 'Masallarda geyik avcıyı peşine takar, onu bambaşka biri olacağı yere götürür. Sen de zorla bir adım atmaz, güzelliğin ardından dağlar aşarsın. Hassaslığın en iyi pusulan: bir yerde içinin daralması, sana yeterli bir cevap.'
  - key: tilki
    title: Tilki
    emblem: fox
    motto: Düz yol yoksa eğrisi var.
    text: En sıkışık anda bile aklına bir muziplik gelir ve çoğu zaman çıkış da oradadır. Rehberin sana öğüt vermez, göz kırpar. Kuralları iyi bilirsin, özellikle aralarındaki boşlukları. Bir kez alıştığın insana ise ömür boyu sadıksın.
  - key: kurt
    title: Kurt
    emblem: wolf-howl
    motto: Kimseyi geride bırakmadan yürürüm.
    text: Eski destanlarda yolu kurt gösterir; önden gider ama dönüp ardına bakar. Sen de cesaretini sevdiklerinden alırsın. Kendin için sustuğun yerde onlar için dağı yerinden oynatırsın. Yorulduğunda seslen; sürü bunun için var.

questions:
  - text: Patika üçe ayrıldı, tabela yok.
    options:
      - label: Işığın güzel düştüğü yola saparım
        weights: { geyik: 3, baykus: 1 }
      - label: En sarp olanına, dosdoğru
        weights: { kurt: 3, geyik: 1 }
      - label: Çalıların arasında dördüncüyü bulurum
        weights: { tilki: 3, kurt: 1 }
      - label: Yüksek bir yere çıkıp üçüne de bakarım
        weights: { baykus: 3, tilki: 1 }
  - text: Köprüdeki dev, geçiş için bir şey istiyor.
    options:
      - label: Gözünün içine bakarım, çekilir
        weights: { kurt: 3, geyik: 1 }
      - label: Ona çözemeyeceği bir bilmece sorarım
        weights: { baykus: 3, kurt: 1 }
      - label: '“Arkadaki arkadaş ödüyor.”'
        weights: { tilki: 3, baykus: 1 }
      - label: Neden bu kadar yalnız olduğunu sorarım
        weights: { geyik: 3, tilki: 1 }
  - text: Rehberinden ne duymak istersin?
    options:
      - label: '“Arkandayım.”'
        weights: { kurt: 3, tilki: 1 }
      - label: '“Doğru anlamışsın.”'
        weights: { baykus: 3, geyik: 1 }
      - label: '“Acelesi yok, soluklan.”'
        weights: { geyik: 3, kurt: 1 }
      - label: '“Gel, bir şey deneyelim.”'
        weights: { tilki: 3, baykus: 1 }
  - text: Çalılıktan bir çıtırtı geldi.
    options:
      - label: Kıpırdamadan sesin ne olduğunu çözerim
        weights: { baykus: 3, tilki: 1 }
      - label: Ben de çıtırdarım, biraz da o korksun
        weights: { tilki: 3, geyik: 1 }
      - label: Yüreğim ağzımda, üç adım ötedeyim
        weights: { geyik: 3, baykus: 1 }
      - label: Yanımdakini arkama alırım
        weights: { kurt: 3, baykus: 1 }
  - text: Geceyi nerede geçirirsiniz?
    options:
      - label: Sarayın kilerinde, davetsiz
        weights: { tilki: 3, geyik: 1 }
      - label: Pınar başında, yosunların üstünde
        weights: { geyik: 3, tilki: 1 }
      - label: Ateşin çevresinde, sırt sırta
        weights: { kurt: 3, tilki: 1 }
      - label: Terk edilmiş bir kütüphanenin çatısında
        weights: { baykus: 3, kurt: 1 }
  - text: Şafak söktü. Ayrılırken avucuna ne bırakıyor?
    options:
      - label: Solmayan bir kır çiçeği
        weights: { geyik: 3, kurt: 1 }
      - label: Çalınca dostları toplayan bir düdük
        weights: { kurt: 3, baykus: 1 }
      - label: Mürekkebe batmış bir tüy
        weights: { baykus: 3, geyik: 1 }
      - label: Kimin olduğu belirsiz bir anahtar
        weights: { tilki: 3, kurt: 1 }
