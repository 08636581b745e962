- id: telefon
  name: telefon
  words: [cep telefonu, akıllı telefon, ahize]
  weight: 2
  tone: neutral
  themes: [voice]
  essence: ulaşma ve ulaşılma ihtiyacı
  tradition: Eski tabirlerin ulağı ve posta güvercini bugün telefondur; uzaktakinden haberle bir tutulur.
  inner: Sesini duyurmak istediğin biri ya da her an ulaşılır olmanın yorgunluğu zihninde dolaşıyor olabilir.
  question: Bugün kimin sesi sana iyi gelirdi?
  scenes:
    - when: [arayamamak, ulaşamamak, çekmemek, çalışmamak, açmamak, tuş]
      reading: Kurulamayan bağlantı, en gerekli anda derdini anlatamama korkusunu taşır. Duyulmadığını hissettiğin bir yer olabilir.
      themes: [voice, control]
      tone: dark
    - when: [kırılmak, düşmek, bozulmak, kaybetmek, çalınmak, kaybolmak]
      reading: Telefonsuz kalmak, herkesten kopma telaşını da biraz rahat bırakılma isteğini de içinde taşır. Hangisinin ağır bastığını yokla.
      themes: [loss, voice]
      tone: dark
    - when: [karıştırmak, şifre, gizlice, kurcalamak]
      reading: Kurcalanan telefon, merakla mahremiyetin çatıştığı yerdir. Bir kanıt sunmaz; açıklığa duyduğun ihtiyacı gösterir.
      themes: [trust, secret]
    - when: [çalmak, aramak, konuşmak]
      reading: Telefonun ucundaki ses, ilgini bekleyen bir konuyu temsil eder. İçinden gelen bir çağrıyı meşgule atıyor olabilirsin.
      themes: [voice]

- id: bilgisayar
  name: bilgisayar
  words: [laptop, dizüstü, tablet, klavye]
  weight: 1
  tone: neutral
  themes: [burden, control]
  essence: hiç kapanmayan bir zihin
  tradition: Eski kitaplarda karşılığı kâtibin defteridir; hesabın, kaydın ve hafızanın tutulduğu yer diye okunur.
  inner: Zihninde aynı anda çok fazla pencere açık olabilir. Bilgisayar, her şeyi düşünerek çözmeye çalışan yanını gösterir.
  question: Aklındaki hangi sekmeyi bugünlük kapatabilirsin?
  scenes:
    - when: [bozulmak, donmak, çökmek, açılmamak]
      reading: Yanıt vermeyen bilgisayar, fazla yüklenmiş bir zihnin resmidir. Bazen insana da kapatıp açmak iyi gelir.
      themes: [burden]
      tone: dark
    - when: [silinmek, kaybolmak, çalınmak, virüs]
      reading: Yitip giden kayıtlar, emeğinin boşa çıkması korkusunu anlatır. Yaparken öğrendiklerin hiçbir yerden silinmez.
      themes: [loss]
      tone: dark
    - when: [çalışmak, yazmak, yetiştirmek]
      reading: Uykuda da ekran başında olmak, günün işinin içinde bitmediğini düşündürüyor. Akşamları küçük bir kapanış âdeti iyi gelebilir.
      themes: [burden, trial]

- id: mesaj
  name: mesaj
  words: [sms, whatsapp, mesajlaşmak, e-posta, mail, sesli mesaj]
  weight: 2
  tone: neutral
  themes: [voice, longing]
  essence: beklenen bir çift söz
  tradition: Mesaj, eskinin elden gönderilen pusulasıdır; tabirde kısa haber ve selamla aynı yere konur.
  inner: Birkaç kelimeyle netleşmesini istediğin bir şey var gibi. Mesaj, söylenenden çok satır arasında aradığını anlatır.
  question: Hangi cümleyi okusan için rahatlardı?
  scenes:
    - when: [yazamamak, gitmemek, gönderememek, silmek]
      reading: Yerine ulaşmayan mesaj, söylemekle susmak arasında kaldığını düşündürüyor. Önce kendin için yazmak sözünü berraklaştırır.
      themes: [voice, confinement]
    - when: [beklemek, gelmemek, görüldü, cevapsız]
      reading: Gelmeyen cevap, değerini başkasının sessizliğiyle ölçtüğün anları hatırlatır. O sessizlik senin hakkında bir hüküm değildir.
      themes: [longing, worth]
      tone: dark
    - when: [yanlış, yakalamak, gizli]
      reading: Yanlış göze değen mesaj, saklı kalanın ortaya dökülmesi tedirginliğini taşır. Bir kanıt değil, açıklık ihtiyacıdır.
      themes: [exposure, trust]
      tone: dark

- id: sosyal-medya
  name: sosyal medya
  words: [instagram, facebook, tiktok, twitter, takipçi]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: başkalarının gözündeki görüntün
  tradition: Eski tabirlerde yoktur; çeşme başının ve mahalle meydanının, yani el âlemin bugünkü adresidir.
  inner: Kendi hayatının içini başkalarının vitriniyle kıyaslıyor olabilirsin. Görülme isteğiyle saklanma isteği burada yan yana durur.
  question: Kimseye göstermesen de seni mutlu eden ne var?
  scenes:
    - when: [engellemek, engellenmek, silmek, çıkarmak]
      reading: Ekranda kapanan bir kapı, dışarıda bırakılma ya da araya mesafe koyma duygusunu taşır. İkisi de sınırlarınla ilgilidir.
      themes: [loss, conflict]
    - when: [çalınmak, yayılmak, ifşa, rezil]
      reading: Denetiminden çıkan bir paylaşım, hikâyenin başkalarınca anlatılmasından çekindiğini düşündürüyor.
      themes: [exposure, control]
      tone: dark
    - when: [paylaşmak, beğenmek, beğeni, yorum]
      reading: Paylaşıp karşılık beklemek, ben de buradayım demenin bir yoludur. Seni sahiden gören tek kişi, kalabalıktan çok doyurabilir.
      themes: [worth]

- id: televizyon
  name: televizyon
  words: [tv]
  weight: 1
  tone: neutral
  themes: [voice, control]
  essence: seyirci kaldığın hayatlar
  tradition: Televizyon, Karagöz perdesinin bugünkü hâli gibidir; eskiler o perdeyi dünyanın gelip geçiciliğine benzetirdi.
  inner: Olan biteni karışamadan izlediğin bir konu olabilir. Başkalarının hikâyesi bazen insanın kendi sesini bastırır.
  question: Hayatının neresinde seyirci koltuğundan kalkmak istersin?
  scenes:
    - when: [haber, son dakika]
      reading: Ekrandaki haberler, dünyanın yükünün uykuna kadar geldiğini düşündürüyor. Her şeyi takip etmeden de duyarlı kalabilirsin.
      themes: [burden, threat]
    - when: [bozulmak, kırılmak, kapanmak, karıncalı]
      reading: Susan ekran, oyalanmanın artık yetmediği anı anlatır. Ortaya çıkan sessizlikte kendi düşünceni duyabilirsin.
      themes: [change]
    - when: [çıkmak, kendim]
      reading: Ekranda görünmek, yaşadıklarının fark edilmesini istediğini ya da kendine dışarıdan bakmaya başladığını gösterir.
      themes: [exposure, worth]
