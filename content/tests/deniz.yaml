id: deniz
title: Hangi denizsin?
intro: Dört denizimiz var, dördünün de huyu ayrı. Senin kıyına hangisi vuruyor?
group: nature
emblem: big-wave
backdrop: sea

outcomes:
  - key: karadeniz
    title: Karadeniz
    emblem: wave-crest
    motto: Dalgam sert, gönlüm yemyeşil.
    text: Çabuk kabarır, çabuk güler, hiçbir şeyi yarım ağızla söylemezsin. Seninle yüzmek cesaret ister ama kıyında kimse aç kalmaz. İnadın fıkralara, sevdan türkülere konu olur. Sisinin ardında, yalnız sabredenlerin gördüğü yaylalar var.
  - key: ege
    title: Ege
    emblem: amphora
    motto: Hallederiz, önce bir otur.
    text: 'İçin dışın berrak; sende gizli hesap yok. Mutluluğun tarifini çoktan bulmuşsun: gölge, zeytinyağı, sevdiğin üç beş kişi. Suyun ilk anda serin gelir ama alışan kıyından ayrılmaz. Kıyın öyle girintili ki herkese kendine ait bir koy düşer.'
  - key: akdeniz
    title: Akdeniz
    emblem: striped-sun
    motto: Bende yaz kasıma kadar sürer.
    text: Sıcaklığın ilk adımda belli olur, alışmak gerekmez. Bol seversin, bol ikram edersin, bol gülersin. Portakal çiçeği gibi, geldiğin daha sokağın başından anlaşılır. Hemen arkanda Toroslar gibi bir gurur durduğunu da yeri gelince gösterirsin.
  - key: marmara
    title: Marmara
    emblem: suspension-bridge
    motto: Yüzeyim bir yana akar, derinim öbür yana.
    text: İki dünyanın arasında durur, ikisini de idare edersin. Herkesin yükü senden geçer, sen yine de akşamüstü altın gibi parlarsın. İçinde aynı anda iki akıntı var, zenginliğin de oradan geliyor. Lodoslu günlerde seferleri iptal edip dinlenmek hakkın.

questions:
  - text: Suya nasıl girersin?
    options:
      - label: Sabah girer, akşam çıkarım
        weights: { akdeniz: 3, ege: 1 }
      - label: Şu görüşmeyi bitireyim, geliyorum
        weights: { marmara: 3, karadeniz: 1 }
      - label: Kayadan, bağırarak
        weights: { karadeniz: 3, akdeniz: 1 }
      - label: Yirmi dakika dizime kadar, sohbet ederek
        weights: { ege: 3, marmara: 1 }
  - text: Kıyıda ne yenir?
    options:
      - label: Tavada çıtır çıtır, elle
        weights: { karadeniz: 3, marmara: 1 }
      - label: Masada boş yer kalmasın da
        weights: { akdeniz: 3, karadeniz: 1 }
      - label: Adını yalnız benim bildiğim otlar
        weights: { ege: 3, akdeniz: 1 }
      - label: Ekmek arası, yürürken
        weights: { marmara: 3, ege: 1 }
  - text: Usta “Yarın gelirim” dedi, gelmedi.
    options:
      - label: Yedek usta çoktan yolda
        weights: { marmara: 3, akdeniz: 1 }
      - label: Dükkânına ben giderim
        weights: { karadeniz: 3, ege: 1 }
      - label: Gelince önce yemeğe oturturum
        weights: { akdeniz: 3, marmara: 1 }
      - label: Ben de evde yoktum zaten
        weights: { ege: 3, karadeniz: 1 }
  - text: Teknene ne ad koyarsın?
    options:
      - label: Gel Keyfim Gel
        weights: { akdeniz: 3, ege: 1 }
      - label: Acelesi Yok
        weights: { ege: 3, marmara: 1 }
      - label: Deli Fişek
        weights: { karadeniz: 3, akdeniz: 1 }
      - label: Tam Vaktinde
        weights: { marmara: 3, karadeniz: 1 }
  - text: Müzik başladı.
    options:
      - label: Kollar açık, ağır ağır, diz yere
        weights: { ege: 3, akdeniz: 1 }
      - label: Omuzlarım benden izinsiz titriyor
        weights: { karadeniz: 3, marmara: 1 }
      - label: Hangi yöre çalsa biraz bilirim
        weights: { marmara: 3, ege: 1 }
      - label: Tanımadıklarımı da kaldırırım
        weights: { akdeniz: 3, karadeniz: 1 }
  - text: Şişeye bir not koyup suya bırakıyorsun.
    options:
      - label: '“Kusura bakma, ancak yazabildim.”'
        weights: { marmara: 3, akdeniz: 1 }
      - label: '“Her kimsen gel, yerimiz var.”'
        weights: { akdeniz: 3, marmara: 1 }
      - label: '“Şişeyi atma, zeytinyağı koyarsın.”'
        weights: { ege: 3, karadeniz: 1 }
      - label: '“Bulduysan ne bakıyorsun, cevap yaz!”'
        weights: { karadeniz: 3, ege: 1 }
