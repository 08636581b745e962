id: ilham
title: İlham perin nasıl biri?
intro: Herkesin bir perisi var. Yalnız hepsinin çalışma saatleri farklı.
group: inner
emblem: fairy-wand
backdrop: clouds

outcomes:
  - key: baskinci
    title: Gece Baskıncısı
    emblem: focused-lightning
    motto: Geldi mi yemek de uyku da bekler.
    text: Perin haftalarca uğramaz, sonra kapıyı kırarak girer. O gelince sen de bir gecede bir aylık yol alırsın. Aradaki sessizliği tembellik sanma; bulut o sırada doluyor. Yaptığın işlerde, planla elde edilemeyen bir nabız atar.
  - key: usta
    title: Sabahçı Usta
    emblem: sewing-needle
    motto: İlham beni çalışırken bulur.
    text: Perinin önlüğü, kulağının arkasında kalemi var. Mucizeye değil, her gün atılan bir ilmeğe inanır. Sen de damlaya damlaya göl olduğunu bilirsin. Başkalarının “yetenek” dediği şeyin kaç sabah ettiğini yalnız ikiniz biliyorsunuz.
  - key: toplayici
    title: Sokak Toplayıcısı
    emblem: basket
    motto: Dolmuşta duydum, bende kaldı.
    text: 'Perin cepleri dolu gezer: bir kapı rengi, yarım bir konuşma, tuhaf bir tabela. Sen dünyaya malzeme gözüyle bakar, kimsenin yan yana koymadığı şeyleri buluşturursun. Canının sıkılması zor. Boş boş geziyor göründüğünde aslında mesaidesin.'
  - key: oyunbaz
    title: Muzip Çırak
    emblem: jester-hat
    motto: Yanlışlıkla oldu, çok da güzel oldu.
    text: Perin ciddiyeti görünce kaçar, “Saçmalayalım mı?” denince koşarak gelir. En iyi fikirlerin şaka olarak başlar. Bozmaktan korkmadığın için kimsenin bulamadığını bulursun. Yanında “Ben çöp adam bile çizemem” diyenler de boyaya bulanır.

questions:
  - text: En iyi fikrin nerede geldi?
    options:
      - label: Birini güldürmeye çalışırken
        weights: { oyunbaz: 3, usta: 1 }
      - label: Masamda, her zamanki saatte
        weights: { usta: 3, baskinci: 1 }
      - label: Tam uykuya dalarken, yataktan fırlattı
        weights: { baskinci: 3, toplayici: 1 }
      - label: Yan masayı dinlerken
        weights: { toplayici: 3, oyunbaz: 1 }
  - text: Çalışma masan ne durumda?
    options:
      - label: Ya bomboş ya savaş alanı
        weights: { baskinci: 3, oyunbaz: 1 }
      - label: Masada kedi var, ben yerdeyim
        weights: { oyunbaz: 3, toplayici: 1 }
      - label: Biletler, taşlar, kuru yapraklar
        weights: { toplayici: 3, baskinci: 1 }
      - label: Her kalemin kendi yuvası var
        weights: { usta: 3, toplayici: 1 }
  - text: Teslime on gün var.
    options:
      - label: Önce bir çarşıyı dolaşayım, araştırma sayılır
        weights: { toplayici: 3, usta: 1 }
      - label: Onda biri bitti bile
        weights: { usta: 3, oyunbaz: 1 }
      - label: Yani dokuz gün var
        weights: { baskinci: 3, usta: 1 }
      - label: İstenenden bambaşka bir şey yapıyorum
        weights: { oyunbaz: 3, baskinci: 1 }
  - text: Kâğıda mürekkep damladı.
    options:
      - label: Kurumasını bekler, jiletle kazırım
        weights: { usta: 3, baskinci: 1 }
      - label: Geçen gün gördüğüm bir duvara benzedi
        weights: { toplayici: 3, oyunbaz: 1 }
      - label: Bacak çizerim, artık o bir keçi
        weights: { oyunbaz: 3, usta: 1 }
      - label: Buruşturur, daha büyük bir hırsla başlarım
        weights: { baskinci: 3, toplayici: 1 }
  - text: Perine ne ikram edersin?
    options:
      - label: Sefer tasında sıcak yemek
        weights: { usta: 3, toplayici: 1 }
      - label: Üçüncü kahveyi, saat ikide
        weights: { baskinci: 3, oyunbaz: 1 }
      - label: Patlayan şeker
        weights: { oyunbaz: 3, toplayici: 1 }
      - label: Her tezgâhtan bir tadımlık
        weights: { toplayici: 3, baskinci: 1 }
  - text: İş bitti. Şimdi ne olur?
    options:
      - label: Artan parçaları saklarım, lazım olur
        weights: { toplayici: 3, usta: 1 }
      - label: Bir de ters çevirip bakarım
        weights: { oyunbaz: 3, baskinci: 1 }
      - label: Tezgâhı siler, yenisine başlarım
        weights: { usta: 3, oyunbaz: 1 }
      - label: On dört saat uyurum
        weights: { baskinci: 3, usta: 1 }
