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
    text: İnsanlar senin yanında kendilerini daha komik, daha güzel, daha becerikli bulur. Işığını kendine saklamak yerine etrafa dağıttığın için kimse kıskanamaz da. Ardında bıraktığın renk, ikindi güneşinin mutfak duvarına vurduğu o sarı.
  - key: civit
    title: Çivit Mavisi
    emblem: M3 56Q50 8 97 56Q50 104 3 56ZM11 56Q50 94 89 56Q50 18 11 56ZM34 56a16 16 0 1 1 32 0a16 16 0 1 1 -32 0ZM50 45Q50 56 41 56Q50 56 50 67Q50 56 59 56Q50 56 50 45ZM16 37L8.2 22.9L18.5 35.3ZM31.4 29L28.1 13.3L34.3 28.1ZM48.5 26L50 10L51.5 26ZM65.7 28.1L71.9 13.3L68.6 29ZM81.5 35.3L91.8 22.9L84 37Z
    motto: Havadan sudan konuşsak da dibe ineriz.
    text: 'Seninle beş dakika oturan, kendini çocukluğunu anlatırken bulur. Az konuşursun ama cümlelerin insanın aklına üç gün sonra, otobüste gelir. Rengin, akşamın geceye döndüğü o kısa aralıktan alınmış: koyu, serin, bakmaya doyulmayan.'
  - key: yesil
    title: Ihlamur Yeşili
    emblem: linden-leaf
    motto: Yanımda kimsenin karnını içine çekmesi gerekmez.
    text: Huysuz kediler, ağlayan bebekler ve yorgun yetişkinler seni hemen tanır. Kimseyi düzeltmeye çalışmazsın, belki de bu yüzden yanında herkes biraz düzelir. Ardında, gölgesinde uyunmuş bir ağacın serinliği kalır.
  - key: kizil
    title: Nar Kızılı
    emblem: M42 22L35 6L45 12L50 2L55 12L65 6L58 22A37 36 0 1 1 42 22ZM35.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM57.6 38a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM30.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM41.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM52.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM63.1 49a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM24.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM35.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM57.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM68.6 60a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM30.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM41.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM52.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM63.1 71a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0ZM46.6 82a3.4 4.4 0 1 0 6.8 0a3.4 4.4 0 1 0 -6.8 0Z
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
      - label: En utandığım hikâyemi feda ederim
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
