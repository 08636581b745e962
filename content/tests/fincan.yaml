id: fincan
title: Hangi fincanda saklısın?
intro: Kırk yıllık hatır da, tavşan kanı muhabbet de bir yudumla başlar. Sen hangisisin?
group: anatolia
emblem: M10 40H58L53 52C54 64 64 72 62 84Q61 90 55 90H17Q11 90 10 84C8 72 18 64 19 52ZM57 46L94 26Q98 29 96 32L55 52ZM14.5 72L13 76H59L57.5 72ZM30 35C22 27 34 21 30 10C39 21 27 27 30 35ZM43 35C35 27 47 21 43 10C52 21 40 27 43 35Z
backdrop: city

outcomes:
  - key: turk-kahvesi
    title: Türk Kahvesi
    emblem: M10 40H58L53 52C54 64 64 72 62 84Q61 90 55 90H17Q11 90 10 84C8 72 18 64 19 52ZM57 46L94 26Q98 29 96 32L55 52ZM14.5 72L13 76H59L57.5 72ZM30 35C22 27 34 21 30 10C39 21 27 27 30 35ZM43 35C35 27 47 21 43 10C52 21 40 27 43 35Z
    motto: Azım, özüm, hatırım kırk yıl.
    text: Aceleye gelmezsin; kısık ateşte, başında beklenerek olursun. Herkesle samimi olmazsın ama seninle bir kez baş başa oturan, o sohbeti yıllarca taşır. Hafif acılığın da cazibenin parçası. Yanındaki lokumu yalnız hak edenler görür.
  - key: cay
    title: İnce Belli Çay
    emblem: M30 30H70C70 46 62 50 62 58C62 66 68 68 66 76C65 81 62 83 58 83H42C38 83 35 81 34 76C32 68 38 66 38 58C38 50 30 46 30 30ZM33 33Q33.4 37 34.6 40H65.4Q66.6 37 67 33ZM14 85H86Q80 94 64 94H36Q20 94 14 85ZM44 26C36 18 48 14 44 5C52 14 40 18 44 26ZM56 26C48 18 60 14 56 5C64 14 52 18 56 26Z
    motto: Bensiz olur, ama olmaz.
    text: Sevinçte de tasada da ilk akla gelen sensin. Patronla da çırakla da aynı rahatlıkla oturur, kimseye yabancılık çektirmezsin. Hep orada olduğun için kıymetin az söylenir; bir gün eksik ol, bütün mahallenin başı tutar. Demini aldıkça güzelleşiyorsun.
  - key: salep
    title: Tarçınlı Salep
    emblem: coffee-mug
    motto: Üşüyen elleri bana getirin.
    text: Sen insanın içine işleyen soğuklar için yaratılmışsın. Yumuşak konuşur, sıkı sarılır, geç soğursun. Biraz nazlı, biraz eski zaman insanısın; kar yağınca hâlâ cama koşarsın. Özünde bir dağ orkidesi olduğunu bilen az, bilen de bırakmıyor.
  - key: serbet
    title: Demirhindi Şerbeti
    emblem: jug
    motto: Tarifim kırk baharat, hepsini söylemem.
    text: İlk yudumda tatlı, ikincide ekşi, üçüncüde “bunun içinde ne var?” Seni tek kelimeyle anlatmaya çalışan yarı yolda kalır. Sıradan bir günü şenliğe çevirmeyi, herkesin gittiği yolun tersinden gitmeyi seversin. Unutulman pek mümkün değil.

questions:
  - text: Kapı çaldı, habersiz misafir.
    options:
      - label: Kaç kişi olursa olsun, su zaten kaynıyor
        weights: { cay: 3, serbet: 1 }
      - label: Bir kişiyse başımın üstünde yeri var
        weights: { turk-kahvesi: 3, salep: 1 }
      - label: Yaşasın, yeni tarifime denek geldi
        weights: { serbet: 3, turk-kahvesi: 1 }
      - label: Hemen ayağına patik, dizine battaniye
        weights: { salep: 3, cay: 1 }
  - text: Bir sohbetin en iyisi nerede olur?
    options:
      - label: Cumbada, karşılıklı iki koltukta
        weights: { turk-kahvesi: 3, serbet: 1 }
      - label: Fenerlerle süslü bir damda
        weights: { serbet: 3, salep: 1 }
      - label: Dükkân önünde, alçak taburelerde
        weights: { cay: 3, turk-kahvesi: 1 }
      - label: Camı buğulanmış bir pastanede
        weights: { salep: 3, cay: 1 }
  - text: Sana bir sır verildi.
    options:
      - label: Karşılığında daha şaşırtıcı bir tane veririm
        weights: { serbet: 3, cay: 1 }
      - label: Aynısını üç kişiden daha dinlemiştim
        weights: { cay: 3, salep: 1 }
      - label: Sahibinden çok ben dertlenirim
        weights: { salep: 3, turk-kahvesi: 1 }
      - label: Telve gibi dibe çöker, orada kalır
        weights: { turk-kahvesi: 3, cay: 1 }
  - text: Kapalıçarşı’dan elinde neyle çıkarsın?
    options:
      - label: Yumuşacık bir yün şal
        weights: { salep: 3, serbet: 1 }
      - label: Tek parça, el dövmesi bakır
        weights: { turk-kahvesi: 3, salep: 1 }
      - label: Ne olduğunu bilmediğim parlak bir şey
        weights: { serbet: 3, turk-kahvesi: 1 }
      - label: Üç esnafın telefon numarası
        weights: { cay: 3, serbet: 1 }
  - text: Sabrın taşınca ne olur?
    options:
      - label: Üstüm kaymak tutar, içim yanar
        weights: { salep: 3, turk-kahvesi: 1 }
      - label: Buz gibi olur, yine de şık dururum
        weights: { serbet: 3, salep: 1 }
      - label: Yavaş yavaş kabarır, bir anda taşarım
        weights: { turk-kahvesi: 3, serbet: 1 }
      - label: Bekledikçe acılaşırım
        weights: { cay: 3, turk-kahvesi: 1 }
  - text: Hangi iltifat seni eritir?
    options:
      - label: '“Senin gibisini görmedim.”'
        weights: { serbet: 3, cay: 1 }
      - label: '“Çocukluğum gibi kokuyorsun.”'
        weights: { salep: 3, serbet: 1 }
      - label: '“Sen yokken tadı olmadı.”'
        weights: { cay: 3, salep: 1 }
      - label: '“Bunu bir tek sana anlatabilirim.”'
        weights: { turk-kahvesi: 3, cay: 1 }
