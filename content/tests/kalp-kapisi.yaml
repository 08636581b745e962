id: kalp-kapisi
title: Kalbinin kapısı nasıl açılır?
intro: Kimininki ardına kadar açık, kimininki üç kilitli. Seninkini bir tıklatalım.
group: love
emblem: heart-key
backdrop: garden

outcomes:
  - key: bahce-kapisi
    title: Bahçe Kapısı
    emblem: open-gate
    motto: İtmen yeter, mandalı yok.
    text: İnsanlara tam puanla başlarsın. Arada çiçeklerini ezen çıktı, yine de duvar örmedin; bu, sanıldığından çok daha büyük bir cesaret. Yanında herkes çabucak kendisi olur. Bahçenin herkese açık olması, evin de öyle olmasını gerektirmez; bunu da biliyorsun.
  - key: kale-kapisi
    title: Kale Kapısı
    emblem: castle
    motto: Zor açılırım, bir daha da kapanmam.
    text: Sözlere değil, üst üste konmuş günlere inanırsın. Dışarıdan sur görenler, içeride fıskiyeli bir avlu olduğunu tahmin edemez. Bir kez içeri aldığını bütün dünyaya karşı savunursun. Az kişi tanır seni; tanıyanlar kendini seçilmiş sayar.
  - key: gizli-gecit
    title: Gizli Geçit
    emblem: secret-door
    motto: Doğru kitabı çeken içeride.
    text: Ne ısrar işler sana ne iltifat. Sonra biri hiç beklenmedik bir cümle kurar ve koca duvar sessizce döner. Aradığın şey aynı tuhaflığı paylaşmak. Bu seyrek olur, ama olduğunda on dakikada on yıllık yol alırsın.
  - key: mutfak-kapisi
    title: Mutfak Kapısı
    emblem: cooking-pot
    motto: Bir bakmışsın, bizden olmuşsun.
    text: Sende büyük girişler olmaz. İnsanlar gide gele, fasulye ayıklaya ayıklaya yerleşir kalbine. Sevdiğini, ona misafir bardağı çıkarmayı bıraktığın gün anlarsın. Kurduğun yakınlık havai fişeğe benzemez; her sabah yanan ocağa benzer.

questions:
  - text: Yeni tanıştığın biri çocukluğunu sordu.
    options:
      - label: Nasıl sorduğuna bağlı
        weights: { gizli-gecit: 3, kale-kapisi: 1 }
      - label: Soğanları doğrarken laf arasında anlatırım
        weights: { mutfak-kapisi: 3, bahce-kapisi: 1 }
      - label: “Güzeldi.” Sonraki soru
        weights: { kale-kapisi: 3, gizli-gecit: 1 }
      - label: Albümü açtım bile
        weights: { bahce-kapisi: 3, mutfak-kapisi: 1 }
  - text: Birine ısındığın an hangisidir?
    options:
      - label: Kimsenin gülmediği yerde ikimizin güldüğü an
        weights: { gizli-gecit: 3, bahce-kapisi: 1 }
      - label: Onuncu kez de sözünü tuttuğu an
        weights: { kale-kapisi: 3, mutfak-kapisi: 1 }
      - label: Sormadan sofrayı topladığı an
        weights: { mutfak-kapisi: 3, kale-kapisi: 1 }
      - label: Gülümsediği an. Yetiyor
        weights: { bahce-kapisi: 3, gizli-gecit: 1 }
  - text: Kapının önüne biri çiçek bırakmış.
    options:
      - label: Bütün sokağa teşekkür ederim
        weights: { bahce-kapisi: 3, kale-kapisi: 1 }
      - label: Hangi çiçeği seçtiğine bakarım
        weights: { gizli-gecit: 3, mutfak-kapisi: 1 }
      - label: Kavanoza koyar, kek yapıp beklerim
        weights: { mutfak-kapisi: 3, gizli-gecit: 1 }
      - label: Kim, neden, ne istiyor?
        weights: { kale-kapisi: 3, bahce-kapisi: 1 }
  - text: Seni ne soğutur?
    options:
      - label: Küçücük de olsa bir yalan
        weights: { kale-kapisi: 3, gizli-gecit: 1 }
      - label: Herkese söylenmiş hazır cümleler
        weights: { gizli-gecit: 3, kale-kapisi: 1 }
      - label: Hevesime “abartma” denmesi
        weights: { bahce-kapisi: 3, mutfak-kapisi: 1 }
      - label: Üçüncü ayda hâlâ kasılması
        weights: { mutfak-kapisi: 3, bahce-kapisi: 1 }
  - text: Yedek anahtarın kimlerde var?
    options:
      - label: Saymam lazım
        weights: { bahce-kapisi: 3, gizli-gecit: 1 }
      - label: Bir kişide. On iki yılın sonunda
        weights: { kale-kapisi: 3, mutfak-kapisi: 1 }
      - label: Yerini bilmeceyi çözen bulur
        weights: { gizli-gecit: 3, bahce-kapisi: 1 }
      - label: Karşı komşuda, kendiliğinden öyle oldu
        weights: { mutfak-kapisi: 3, kale-kapisi: 1 }
  - text: “Seni özledim” demen ne kadar sürer?
    options:
      - label: Yıllar. Ama dediysem kayda geçsin
        weights: { kale-kapisi: 3, bahce-kapisi: 1 }
      - label: “Dolma yaptım, fazla oldu” derim
        weights: { mutfak-kapisi: 3, gizli-gecit: 1 }
      - label: Ayrıldıktan on dakika sonra
        weights: { bahce-kapisi: 3, kale-kapisi: 1 }
      - label: Demem, bir şarkının ikinci dakikasını yollarım
        weights: { gizli-gecit: 3, mutfak-kapisi: 1 }
