id: gezegen
title: Hangi gezegenden geldin?
intro: Buralı olmadığını hep biraz sezmiştin. Memleketini bulalım.
group: mystic
emblem: ringed-planet
backdrop: stars

outcomes:
  - key: merkur
    title: Merkür
    emblem: wingfoot
    motto: Haberi benden duydun.
    text: Güneş’in çevresini seksen sekiz günde dönen birinden yerinde durması beklenemez. Lafı havada kapar, üstüne iki espri koyup geri atarsın. Her konudan biraz, bazı tuhaf konulardan ürkütücü ölçüde çok bilirsin. Arada geri gidiyor gibi görünmen, yalnızca bakış açısı.
  - key: venus
    title: Venüs
    emblem: rose
    motto: Madem yaşıyoruz, güzel olsun.
    text: 'Tek başına yediğin peynir ekmeği bile iyi tabağa koyarsın. Bizde sana Çoban Yıldızı da derler, Zühre de; her dilde adın güzeldir. Gönül almayı, ortamı yumuşatmayı bilirsin. Üstelik çoğu gezegenin tersine dönersin: zarafetinin altında tatlı bir inat var.'
  - key: saturn
    title: Satürn
    emblem: hourglass
    motto: Halkalarımı tek tek kendim taktım.
    text: Çocukken de biraz büyüktün, yaş aldıkça gençleşiyorsun. Kestirmeye güvenmez, işi bir kez ve doğru yaparsın. Sevgini sözle pek anlatmazsın; sabahın beşinde havalimanına bırakarak anlatırsın. Göğün en şık gezegeni olduğunu da ayrıca belirtelim.
  - key: neptun
    title: Neptün
    emblem: trident
    motto: Dalmadım, başka bir yerdeydim.
    text: Çıplak gözle görülmezsin; seni bulmak için önce varlığına inanmak gerekir. Bir şarkıyla başka bir ömre geçer, durağını kaçırırsın. Başkalarının bakıp geçtiği yerde sen bir hikâye görürsün. Anahtarların nerede bilmiyoruz ama hayal gücün yerinde.

questions:
  - text: Dünya’ya indin. Gümrükte ne beyan edersin?
    options:
      - label: Yolda duyduğum dedikoduları
        weights: { merkur: 3, venus: 1 }
      - label: Eksiksiz evrak, ikişer fotokopi
        weights: { saturn: 3, merkur: 1 }
      - label: Bir kavanoz sis
        weights: { neptun: 3, saturn: 1 }
      - label: On dört çift ayakkabı
        weights: { venus: 3, neptun: 1 }
  - text: Telefonunun galerisi neyle dolu?
    options:
      - label: Bir daha bakmadığım ekran görüntüleriyle
        weights: { merkur: 3, saturn: 1 }
      - label: Sayaç, fiş, otoparkta kat numarası
        weights: { saturn: 3, neptun: 1 }
      - label: Sofralar, çiçekler, iyi ışıkta ben
        weights: { venus: 3, merkur: 1 }
      - label: Birbirinin aynısı iki bin bulut
        weights: { neptun: 3, venus: 1 }
  - text: Buluşma saat yedide. Sen?
    options:
      - label: Bugün müydü?
        weights: { neptun: 3, merkur: 1 }
      - label: Yoldayım, iki yere daha uğrayıp geliyorum
        weights: { merkur: 3, neptun: 1 }
      - label: Yediye on kala oradayım
        weights: { saturn: 3, venus: 1 }
      - label: Yedi buçukta gelirim ama beklemeye değer
        weights: { venus: 3, saturn: 1 }
  - text: Dünyalıların hangi huyunu hiç anlamıyorsun?
    options:
      - label: Beyaz floresan altında oturmaları
        weights: { venus: 3, neptun: 1 }
      - label: Sesli mesajı normal hızda dinlemeleri
        weights: { merkur: 3, saturn: 1 }
      - label: “Bakarız” deyip bakmamaları
        weights: { saturn: 3, merkur: 1 }
      - label: Rüyalara “sadece rüya” demeleri
        weights: { neptun: 3, venus: 1 }
  - text: Uzay gemisinde görevin ne olurdu?
    options:
      - label: Yakıt hesabı. Birinin yapması lazım
        weights: { saturn: 3, neptun: 1 }
      - label: Mürettebatı barıştırmak, kabini döşemek
        weights: { venus: 3, merkur: 1 }
      - label: Lombozdan bakmak
        weights: { neptun: 3, saturn: 1 }
      - label: Telsiz. Hiç susmazdı
        weights: { merkur: 3, venus: 1 }
  - text: Memlekete dönerken buradan ne götürürsün?
    options:
      - label: Kurmalı, sağlam bir saat
        weights: { saturn: 3, venus: 1 }
      - label: Vapur düdüğünün sesini
        weights: { neptun: 3, merkur: 1 }
      - label: Isparta’nın bütün güllerini
        weights: { venus: 3, saturn: 1 }
      - label: Bir çuval bulmaca eki
        weights: { merkur: 3, neptun: 1 }
