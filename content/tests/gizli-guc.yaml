id: gizli-guc
title: Gizli gücün ne?
intro: Sana o kadar kolay geliyor ki yetenek olduğunu fark etmemiş olabilirsin.
group: inner
featured: true
emblem: magic-swirl
backdrop: stars

outcomes:
  - key: sezgi
    title: Satır Arasını Okumak
    emblem: M3 56Q50 8 97 56Q50 104 3 56ZM11 56Q50 94 89 56Q50 18 11 56ZM34 56a16 16 0 1 1 32 0a16 16 0 1 1 -32 0ZM50 45Q50 56 41 56Q50 56 50 67Q50 56 59 56Q50 56 50 45ZM16 37L8.2 22.9L18.5 35.3ZM31.4 29L28.1 13.3L34.3 28.1ZM48.5 26L50 10L51.5 26ZM65.7 28.1L71.9 13.3L68.6 29ZM81.5 35.3L91.8 22.9L84 37Z
    motto: Söylenmeyeni de duyarım.
    text: Bir “peki”nin tonundan bütün hikâyeyi çıkarırsın. Buna altıncı his diyorlar; aslı, yıllardır insanlara gerçekten dikkat etmen. Yanında kimse kendini uzun uzun açıklamak zorunda kalmaz. Bu kulak, kendi iç sesini de dinlemeyi hak ediyor.
  - key: simya
    title: Yoktan Var Etmek
    emblem: round-potion
    motto: Elde ne varsa, ondan olur.
    text: Başkasının eksik gördüğü yerde sen malzeme görürsün. Bayat ekmekten tatlı, bozulan plandan macera, kötü bir yıldan iyi bir hikâye çıkarırsın. Eskiler buna simya derdi ve beceremezdi. Sen mutfakta, ayağında terlikle yapıyorsun.
  - key: sukunet
    title: Fırtınayı Dindirmek
    emblem: lotus
    motto: Telaş bana gelince oturur.
    text: Herkesin sesi yükseldikçe seninki yavaşlar. Korkmadığından değil; korkuyu sonraya bırakmayı bildiğinden. İnsanlar nefesini farkında olmadan seninkine uydurur. Her şey bittikten sonra dizlerin titrerse bırak titresin, onlar da çok çalıştı.
  - key: kivilcim
    title: Yürek Vermek
    emblem: torch
    motto: Sendeki ışığı senden önce görürüm.
    text: “Sen bunu yaparsın” dediğinde insanlar nedense inanır. Kaç başvuru, kaç ilk adım senin bir cümlenle başladı, haberin yok. Başkasının başarısına kendininmiş gibi sevinmek ender bir yetenek. O cümleyi bir gün kendine de kur, sesin çok ikna edici.

questions:
  - text: Asansör iki kat arasında kaldı.
    options:
      - label: Köşedeki sessiz kişinin korktuğunu ilk ben anlarım
        weights: { sezgi: 3, sukunet: 1 }
      - label: Çıktığımızda herkes hayalindeki işe karar vermiş olur
        weights: { kivilcim: 3, simya: 1 }
      - label: Zile basar, yere bağdaş kurarım
        weights: { sukunet: 3, sezgi: 1 }
      - label: Tokayla ve kartla bir şeyler deniyorum
        weights: { simya: 3, kivilcim: 1 }
  - text: Çocukken karnene ne yazılırdı?
    options:
      - label: '“Yaşından olgun.”'
        weights: { sukunet: 3, simya: 1 }
      - label: '“Her şeyin farkında.”'
        weights: { sezgi: 3, kivilcim: 1 }
      - label: '“Ödevi yanlış anlamış ama çok güzel olmuş.”'
        weights: { simya: 3, sezgi: 1 }
      - label: '“Sınıfı peşinden sürüklüyor.”'
        weights: { kivilcim: 3, sukunet: 1 }
  - text: Düğüne bir saat kala pasta devrildi.
    options:
      - label: Kaşık getirin, artık adı kup
        weights: { simya: 3, sukunet: 1 }
      - label: Önce ağlayanı oturtur, su veririm
        weights: { sukunet: 3, kivilcim: 1 }
      - label: İçime doğmuştu, fotoğrafını çekmiştim
        weights: { sezgi: 3, simya: 1 }
      - label: '“Bu düğünü kimse unutamaz, yürüyün!”'
        weights: { kivilcim: 3, sezgi: 1 }
  - text: Masa oyunlarında neyinle kazanırsın?
    options:
      - label: Blöfü kaşından tanırım
        weights: { sezgi: 3, sukunet: 1 }
      - label: Kutuda yazmayan bir taktikle
        weights: { simya: 3, kivilcim: 1 }
      - label: Takımımı şampiyon olduğuna inandırarak
        weights: { kivilcim: 3, simya: 1 }
      - label: Herkes birbirini yerken bekleyerek
        weights: { sukunet: 3, sezgi: 1 }
  - text: Sana en çok hangi cümleyle gelirler?
    options:
      - label: '“Vazgeçmek üzereyim.”'
        weights: { kivilcim: 3, sukunet: 1 }
      - label: '“Bunu atayım mı, bir şey olur mu?”'
        weights: { simya: 3, sezgi: 1 }
      - label: '“Bir sesini duyayım dedim.”'
        weights: { sukunet: 3, simya: 1 }
      - label: '“Şu mesaja bir bak, sence ne diyor?”'
        weights: { sezgi: 3, kivilcim: 1 }
  - text: Issız adada üçüncü gün.
    options:
      - label: Yengeçleri sal yapmaya ikna ettim
        weights: { kivilcim: 3, sezgi: 1 }
      - label: Havanın döneceğini kuşlardan anladım
        weights: { sezgi: 3, simya: 1 }
      - label: Hindistan cevizinden duş yaptım
        weights: { simya: 3, sukunet: 1 }
      - label: Açıkçası epey dinlendim
        weights: { sukunet: 3, kivilcim: 1 }
