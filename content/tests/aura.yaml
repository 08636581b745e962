id: aura
title: Auran ne renk?
intro: Sen çıktıktan sonra odada kalan bir şey var. Rengine birlikte bakalım.
group: mystic
emblem: aura
backdrop: stars

outcomes:
  - key: altin
    title: Altın Sarısı
    emblem: sun
    motto: Ben gelince perdeler açılır.
    text: İnsanlar senin yanında kendilerini daha komik, daha güzel, daha becerikli bulur. Işığını üstüne tutmak yerine etrafa dağıttığın için kimse kıskanamaz da. Ardında bıraktığın renk, ikindi güneşinin mutfak duvarına vurduğu o sarı.
  - key: civit
    title: Çivit Mavisi
    emblem: third-eye
    motto: Havadan sudan konuşsak da dibe ineriz.
    text: 'Seninle beş dakika oturan, kendini çocukluğunu anlatırken bulur. Az konuşursun ama cümlelerin insanın aklına üç gün sonra, otobüste gelir. Rengin, akşamın geceye döndüğü o kısa aralıktan alınmış: koyu, serin, bakmaya doyulmayan.'
  - key: yesil
    title: Ihlamur Yeşili
    emblem: linden-leaf
    motto: Yanımda kimsenin karnını içine çekmesi gerekmez.
    text: Huysuz kediler, ağlayan bebekler ve yorgun yetişkinler seni hemen tanır. Kimseyi düzeltmeye çalışmazsın, belki de bu yüzden yanında herkes biraz düzelir. Ardında, gölgesinde uyunmuş bir ağacın serinliği kalır.
  - key: kizil
    title: Nar Kızılı
    emblem: fire-flower
    motto: Fark edilmemeyi denedim, olmadı.
    text: 'Kahkahan da itirazın da senden önce içeri girer. Ilık olan hiçbir şeyle aran yok: ne çayla ne insanla. Yanında duranlar, yıllardır erteledikleri şeyi yapacak cesareti bulur. Sen gittikten sonra odanın nabzı bir süre daha hızlı atar.'

questions:
  - text: Asansörde bir yabancıyla dokuz kat çıkıyorsun.
    options:
      - label: Durup dururken bana içini döküyor
        weights: { yesil: 3, altin: 1 }
      - label: Konuşmadan hayat hikâyesini tahmin ediyorum
        weights: { civit: 3, yesil: 1 }
      - label: Beşinci katta gülüşüyoruz
        weights: { altin: 3, kizil: 1 }
      - label: İnmeden yöneticiye karşı imza topluyoruz
        weights: { kizil: 3, civit: 1 }
  - text: Toplu fotoğrafta nasıl çıkarsın?
    options:
      - label: Kadrajın dışındaki bir şeye dalmış
        weights: { civit: 3, kizil: 1 }
      - label: İki kolum iki kişinin omzunda
        weights: { yesil: 3, civit: 1 }
      - label: Gülmekten gözlerim kapalı
        weights: { altin: 3, yesil: 1 }
      - label: Tam ortada, pozum hazır
        weights: { kizil: 3, altin: 1 }
  - text: Atkını birinde unuttun. Ne kokuyor?
    options:
      - label: Eski kitap ve tütsü
        weights: { civit: 3, altin: 1 }
      - label: Portakal çiçeği
        weights: { altin: 3, civit: 1 }
      - label: Karabiber ve gül
        weights: { kizil: 3, yesil: 1 }
      - label: İpte kurumuş çamaşır
        weights: { yesil: 3, kizil: 1 }
  - text: Seni tanıyınca en çok ne derler?
    options:
      - label: '“Senden biraz korkmuştum.”'
        weights: { kizil: 3, civit: 1 }
      - label: '“Sesin insanın uykusunu getiriyor, iyi anlamda.”'
        weights: { yesil: 3, altin: 1 }
      - label: '“Başta seni mesafeli sanmıştım.”'
        weights: { civit: 3, yesil: 1 }
      - label: '“Kırk yıldır tanışıyor gibiyiz.”'
        weights: { altin: 3, kizil: 1 }
  - text: Sofrada tuhaf bir sessizlik oldu.
    options:
      - label: Herkesin düşünüp sustuğu şeyi söylerim
        weights: { kizil: 3, altin: 1 }
      - label: En rezil anımı feda ederim
        weights: { altin: 3, yesil: 1 }
      - label: '“Kim çay ister?”'
        weights: { yesil: 3, civit: 1 }
      - label: Nihayet. Sessizlik çok şey anlatır
        weights: { civit: 3, kizil: 1 }
  - text: Kapına bir tabela asman gerek.
    options:
      - label: Zile basma, gir
        weights: { altin: 3, civit: 1 }
      - label: Düşünüyorum, hafifçe tıklat
        weights: { civit: 3, altin: 1 }
      - label: Dikkat, sahibi var
        weights: { kizil: 3, yesil: 1 }
      - label: Terlikler solda, çorba ocakta
        weights: { yesil: 3, kizil: 1 }
