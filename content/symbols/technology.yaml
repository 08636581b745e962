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
  words: [sms, whatsapp, mesajlaşmak, e-posta, mail, sesli mesaj, dm, mesaj atmak]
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
  words: [instagram, facebook, tiktok, twitter, takipçi, story, insta, youtube, snapchat]
  weight: 2
  tone: neutral
  themes: [exposure, worth]
  essence: başkalarının gözündeki görüntün
  tradition: Eski tabirlerde yoktur; çeşme başının ve mahalle meydanının, yani el âlemin bugünkü adresidir.
  inner: Kendi hayatının içini başkalarının vitriniyle kıyaslamak yorar. Görülme isteğiyle saklanma isteği burada yan yana durur.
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

- id: buzdolabi
  name: buzdolabı
  words: [derin dondurucu, buzluk]
  weight: 1
  tone: neutral
  themes: [care, confinement]
  essence: soğukta bekletilen duygular
  tradition: Eski tel dolabın ve kilerin yerini tutar; dolu olması evin bereketiyle bir görülür.
  inner: Bozulmasın diye soğuttuğun bir konu ya da ertelediğin bir ihtiyaç olabilir. Beklemenin de bir süresi vardır.
  question: Neyi artık çıkarıp çözülmeye bırakabilirsin?

- id: camasir-makinesi
  name: çamaşır makinesi
  words: [kurutma makinesi]
  weight: 1
  tone: neutral
  themes: [cleansing, change]
  essence: çalkalanarak gelen arınma
  tradition: Dere kenarında tokaçla yıkanan çamaşırın bugünkü hâlidir; yıkamak tabirde tasadan kurtulmaya yorulur.
  inner: Duyguların birbirine karışmış, dönüp duruyor olabilir. Bazı süreçlerin kapağı, bitmeden açılmaz.
  question: Hangi sürecin tamamlanmasını sabırla bekleyebilirsin?

- id: bulasik-makinesi
  name: bulaşık makinesi
  weight: 1
  tone: neutral
  themes: [burden, cleansing]
  essence: yükü devretme isteği
  tradition: Eski kitaplarda yoktur; evde işin bir ucundan tutan yardımcı el gibi düşünülür.
  inner: Her şeyi kendi elinle yapmak zorunda olmadığını fark ediyor olabilirsin. Başkası farklı dizse de iş görülür.
  question: Hangi işi kontrol etmeden devredebilirsin?

- id: elektrikli-supurge
  name: elektrikli süpürge
  words: [elektrik süpürgesi, robot süpürge]
  weight: 1
  tone: neutral
  themes: [cleansing, control]
  essence: iz bırakmadan toparlama isteği
  tradition: Çalı süpürgesinin torunudur; ev süpürmek tabirde dağınık işleri ve tasayı gidermekle anılır.
  inner: Ortadaki her huzursuzluğu hemen içine çekip yok etmek istiyor olabilirsin. Topladıkların da bir yerde birikir.
  question: Herkesin tozunu alırken kendi içini ne zaman boşaltıyorsun?

- id: utu
  name: ütü
  words: [ütü masası]
  weight: 1
  tone: neutral
  themes: [control, exposure]
  essence: kırışıkları düzeltme çabası
  tradition: Kömürlü ütüyle bayramlık hazırlamak arife işiydi; düzgün giysi, evin özenini gösterirdi.
  inner: Ütü, her şey pürüzsüz görünsün diye verdiğin uğraşı anlatır. Aynı yerde fazla durmak, düzeltmek istediğini yakabilir.
  question: Hangi kırışıklık öyle kalsa da olur?

- id: dikis-makinesi
  name: dikiş makinesi
  weight: 1
  tone: bright
  themes: [cleansing, joy]
  essence: parçalardan bütün çıkarma
  tradition: Dikiş makinesi nice evde hem çeyizin başköşesi hem de geçimin sessiz ortağıydı.
  inner: Ayrı duran parçaları kendi ölçüne göre birleştirmek istiyorsun. Hazırı uymuyorsa yenisini yapacak becerin var.
  question: Hayatının hangi iki parçasını birleştirmek istersin?

- id: klima
  name: klima
  words: [vantilatör]
  weight: 1
  tone: neutral
  themes: [control, peace]
  essence: ortamın havasını ayarlama
  tradition: Eski evlerin serinliği avludan ve kalın duvardan gelirdi; serin esinti tabirde ferahlık sayılır.
  inner: Çevrendeki gerginliği hep sen düşürüyor olabilirsin. Herkesi rahat ettiren ayar sana soğuk gelebilir.
  question: Senin rahat ettiğin hava nasıl bir hava?

- id: elektrik
  name: elektrik
  words: [priz, elektrik direği]
  weight: 2
  tone: neutral
  themes: [control, love]
  essence: içinden geçen güç ve gerilim
  tradition: Eski tabirlerde şimşeğe yakın durur; bugün ısınamadığımız kişi için elektrik alamadım deriz.
  inner: Seni canlandıran şeyle geren şey aynı kaynaktan geliyor olabilir. Aynı hatta çok yük binince sigorta atar.
  question: Gücünü aynı anda kaç yere dağıtıyorsun?
  scenes:
    - when: [kesilmek, gitmek, kesinti]
      reading: Kesilen elektrik, gücünün birden çekildiği bir anı andırır. Mecburi duruşlar bazen ertelenmiş dinlenmenin yerini tutar.
      themes: [burden]
      tone: dark
    - when: [çarpmak, çarpılmak, kıvılcım]
      reading: Elektrik çarpması, hazırlıksız yakalandığın bir sözün ya da duygunun sarsıntısını taşır.
      themes: [threat]
      tone: dark

- id: sarj
  name: şarj
  words: [şarj aleti, pil, batarya, akü]
  weight: 1
  tone: neutral
  themes: [burden, care]
  essence: kalan gücünün ölçüsü
  tradition: Eskiler kandilin yağı bitti derdi; bugün aynı yorgunluğu pilim bitti diye anlatıyoruz.
  inner: Şarj, günün sonunda sana ne kadar güç kaldığını sorar. Dolmak için tamamen tükenmeyi beklemen gerekmez.
  question: Seni gerçekten ne dolduruyor?

- id: internet
  name: internet
  words: [wifi, modem]
  weight: 1
  tone: neutral
  themes: [voice, belonging]
  essence: herkese bağlı olma hâli
  tradition: Eski tabirlerde yoktur; haberin bir uçtan öbür uca dolaştığı kervan yollarına benzetilebilir.
  inner: Her şeyden haberdar olup yine de kopuk hissedebilirsin. Aradığın, bağlantıdan çok yakınlık olabilir.
  question: Kiminle ekransız bir saat geçirmek isterdin?

- id: sifre
  name: şifre
  words: [parola, pin kodu]
  weight: 2
  tone: neutral
  themes: [secret, trial]
  essence: içeri alan doğru söz
  tradition: Masalda kaya açıl susam açıl denince açılır; sözü unutan ise içeride kalır.
  inner: Sana ait bir şeye ulaşmak için bile kendini kanıtlaman gerekiyormuş gibi hissediyor olabilirsin. Zorlamayınca hatırlamak kolaylaşır.
  question: Sana ulaşmak isteyen biri hangi sözü söylemeli?

- id: kamera
  name: kamera
  words: [fotoğraf makinesi, güvenlik kamerası]
  weight: 2
  tone: neutral
  themes: [exposure]
  essence: üzerinde hissettiğin göz
  tradition: Eski tabirlerde geçmez; yerin kulağı var sözündeki görülme ve duyulma hissinin bugünkü aracıdır.
  inner: Kamera, yaşarken bir yandan da kendini dışarıdan izleyen gözündür. Kayıt yokmuş gibi geçen anlar insanı dinlendirir.
  question: Kimse izlemiyorken nasıl birisin?

- id: goruntulu-arama
  name: görüntülü arama
  words: [görüntülü konuşma, görüntülü konuşmak, facetime]
  weight: 1
  tone: neutral
  themes: [longing, voice]
  essence: görüp de dokunamama
  tradition: Masallarda uzaktakini gösteren sihirli ayna vardı; gurbetteki aileler için bugün onun yerini tutar.
  inner: Yakın görünen ama tam doyurmayan bir temas yaşıyor olabilirsin. Aynı odada susabilmeyi özlemek doğaldır.
  question: Kimin sahiden yanında olmak isterdin?

- id: radyo
  name: radyo
  words: [telsiz]
  weight: 1
  tone: neutral
  themes: [voice, longing]
  essence: uzaktan gelen tanıdık ses
  tradition: Bir zamanlar bütün ev ajans saatinde radyonun başına toplanır, üstüne de dantel örterdi.
  inner: Arka planda sürekli konuşan bir iç sesin olabilir. Cızırtının arasından sana iyi gelen yayını seçebilirsin.
  question: İçinde en çok hangi ses açık?

- id: kulaklik
  name: kulaklık
  words: [hoparlör]
  weight: 1
  tone: neutral
  themes: [peace, voice]
  essence: neyi duyacağını seçme
  tradition: Eskiler can kulağıyla dinlemekten söz ederdi; kulaklık, kalabalıkta kendi köşesine çekilmenin yeni yoludur.
  inner: Dışarının sesini kısıp kendi ritmine dönmek istiyor olabilirsin. Bu arada duymadığın bir sesleniş var mı, ona da bak.
  question: Hangi sesi kısmak, hangisini açmak istersin?

- id: kumanda
  name: kumanda
  words: [uzaktan kumanda]
  weight: 1
  tone: neutral
  themes: [control]
  essence: yerinden kalkmadan değiştirme isteği
  tradition: Masalların sihirli değneğine benzer; bugünün evlerinde sözün kimde olduğunu da şakayla karışık o gösterir.
  inner: Bazı anları durdurmak, bazılarını ileri sarmak istiyor olabilirsin. İnsanlar ise düğmeyle değil, konuşarak değişir.
  question: Elinde olsa hangi anı biraz durdururdun?

- id: robot
  name: robot
  words: [yapay zeka, yapay zekâ]
  weight: 2
  tone: neutral
  themes: [control, burden]
  essence: hissetmeden işleyen düzen
  tradition: Cezerî sekiz yüz yıl önce su döken otomatlar yapmıştı; kendi kendine işleyen kul eski bir hayaldir.
  inner: Robot, düşünmeden ve ezberden yürütülen günleri andırır. Yorulman ve duygulanman bir arıza değildir.
  question: Bugün neyi alışkanlıkla değil, isteyerek yapabilirsin?

- id: navigasyon
  name: navigasyon
  words: [gps]
  weight: 1
  tone: neutral
  themes: [search, control]
  essence: yönü başkasından dinleme
  tradition: Kervanın önündeki kılavuzun bugünkü sesidir; eskiler yine de sora sora Bağdat bulunur derdi.
  inner: Her adımda doğru yolda olduğunu duymak istiyor olabilirsin. Bir sapağı kaçırınca rota yeniden çizilir, yolculuk bitmez.
  question: Kimse tarif etmese hangi yoldan giderdin?

- id: makine
  name: makine
  words: [cihaz, jeneratör]
  weight: 1
  tone: neutral
  themes: [burden, control]
  essence: durmadan çalışması beklenen güç
  tradition: Eski tabirlerin dolabı ve çıkrığı gibi, düzgün işleyen her düzenek yolunda giden işe yorulur.
  inner: Kendinden aralıksız verim bekliyor olabilirsin. En sağlam düzenek bile bakım için durdurulur.
  question: Son bakım molanı ne zaman verdin?

- id: hesap-makinesi
  name: hesap makinesi
  weight: 1
  tone: neutral
  themes: [control, burden]
  essence: her şeyi hesaba vurma
  tradition: Eski esnaf hesabı çeteleyle tutar, dostluk başka alışveriş başka diye de eklerdi.
  inner: Bir kararı artılar ve eksilerle çözmeye çalışıyor olabilirsin. Sonuç içine sinmiyorsa hesaba katmadığın bir duygu vardır.
  question: Rakama gelmeyen hangi şey senin için önemli?

- id: ekran
  name: ekran
  weight: 1
  tone: neutral
  themes: [exposure, voice]
  essence: hayata camın ardından bakmak
  tradition: Eski tabirlerde karşılığı yoktur; en çok, uzağı gösteren masal aynasına benzetilir.
  inner: Olan biteni izliyor ama içine giremiyor gibi hissediyor olabilirsin.
  question: Bugün neye arada cam olmadan bakmak istersin?
