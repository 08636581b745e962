id: kahvalti
title: Kahvaltı sofrasında nesin?
intro: Pazar sabahı, masa donatılmış. Sensiz başlanmıyor ama neden?
group: anatolia
emblem: M6 50a44 44 0 1 1 88 0a44 44 0 1 1 -88 0ZM27 50a23 23 0 1 0 46 0a23 23 0 1 0 -46 0ZM50 10.4L48.7 13L50 15.6L51.3 13ZM62.5 23L60 21.5L57.3 22.5L59.8 24ZM73.4 24.2L75.1 21.9L74.2 19.1L72.5 21.5ZM72.6 34.9L74.8 36.8L77.6 36.1L75.4 34.2ZM87.2 41.1L85.2 43.2L85.6 46L87.7 44ZM81 56L79.1 53.8L76.2 54L78.1 56.2ZM80.9 70.8L83.2 69.1L83.2 66.2L80.9 67.9ZM66.4 70.9L68 73.3L70.9 73.6L69.3 71.1ZM64.2 82.7L61.6 84L61.1 86.9L63.7 85.5ZM52 80.7L50.8 78L48 77.3L49.2 80ZM35.5 86.6L38.3 85.7L39.2 82.9L36.4 83.9ZM29.7 70.2L30.4 73.1L33.1 74.2L32.3 71.4ZM20.1 67L17.2 67.5L15.9 70L18.7 69.5ZM22.8 57.2L22.5 54.4L20.1 52.8L20.3 55.7ZM11.2 44.8L14.2 44.7L15.9 42.4L13 42.4ZM23.9 33.1L23.7 36L25.9 37.9L26.1 35ZM28.7 20.8L25.8 20.4L23.7 22.5L26.6 22.9ZM40.7 25.3L41.3 22.4L39.5 20.2L38.8 23.1ZM53.1 19.6L51.5 22L52.5 24.7L54.1 22.3ZM68.4 17L68 14.1L65.5 12.7L65.9 15.6ZM67.6 29.7L69.7 31.7L72.5 31.2L70.4 29.2ZM87.9 32.9L85 32.8L83.2 35L86.1 35.2ZM76.7 50.2L79.1 48.5L79.1 45.6L76.8 47.3ZM87 58L86.3 60.9L88.1 63.1L88.8 60.3ZM74.8 67.9L73.5 65.3L70.7 64.8L71.9 67.4ZM69.4 82.3L72 83.5L74.6 82.1L71.9 80.9ZM58.8 75.4L56 76.2L55 78.9L57.8 78.1ZM45.7 91.4L47.4 89L46.5 86.2L44.8 88.6ZM36.5 73L36.7 75.9L39.2 77.5L39 74.6ZM24.5 78.1L22.5 76L19.6 76.4L21.6 78.5ZM22 62.4L24.9 62.7L26.9 60.6L24 60.3ZM12.4 50.7L10 52.3L9.8 55.2L12.2 53.6ZM23.5 45L24.3 42.2L22.6 39.8L21.8 42.6ZM16.4 25.5L17.5 28.2L20.3 28.9L19.2 26.2ZM36.8 26.9L34.3 25.6L31.6 26.8L34.2 28.2ZM38.4 13.8L41.2 13.2L42.4 10.6L39.6 11.2Z
backdrop: sea

outcomes:
  - key: simit
    title: Simit
    emblem: M6 50a44 44 0 1 1 88 0a44 44 0 1 1 -88 0ZM27 50a23 23 0 1 0 46 0a23 23 0 1 0 -46 0ZM50 10.4L48.7 13L50 15.6L51.3 13ZM62.5 23L60 21.5L57.3 22.5L59.8 24ZM73.4 24.2L75.1 21.9L74.2 19.1L72.5 21.5ZM72.6 34.9L74.8 36.8L77.6 36.1L75.4 34.2ZM87.2 41.1L85.2 43.2L85.6 46L87.7 44ZM81 56L79.1 53.8L76.2 54L78.1 56.2ZM80.9 70.8L83.2 69.1L83.2 66.2L80.9 67.9ZM66.4 70.9L68 73.3L70.9 73.6L69.3 71.1ZM64.2 82.7L61.6 84L61.1 86.9L63.7 85.5ZM52 80.7L50.8 78L48 77.3L49.2 80ZM35.5 86.6L38.3 85.7L39.2 82.9L36.4 83.9ZM29.7 70.2L30.4 73.1L33.1 74.2L32.3 71.4ZM20.1 67L17.2 67.5L15.9 70L18.7 69.5ZM22.8 57.2L22.5 54.4L20.1 52.8L20.3 55.7ZM11.2 44.8L14.2 44.7L15.9 42.4L13 42.4ZM23.9 33.1L23.7 36L25.9 37.9L26.1 35ZM28.7 20.8L25.8 20.4L23.7 22.5L26.6 22.9ZM40.7 25.3L41.3 22.4L39.5 20.2L38.8 23.1ZM53.1 19.6L51.5 22L52.5 24.7L54.1 22.3ZM68.4 17L68 14.1L65.5 12.7L65.9 15.6ZM67.6 29.7L69.7 31.7L72.5 31.2L70.4 29.2ZM87.9 32.9L85 32.8L83.2 35L86.1 35.2ZM76.7 50.2L79.1 48.5L79.1 45.6L76.8 47.3ZM87 58L86.3 60.9L88.1 63.1L88.8 60.3ZM74.8 67.9L73.5 65.3L70.7 64.8L71.9 67.4ZM69.4 82.3L72 83.5L74.6 82.1L71.9 80.9ZM58.8 75.4L56 76.2L55 78.9L57.8 78.1ZM45.7 91.4L47.4 89L46.5 86.2L44.8 88.6ZM36.5 73L36.7 75.9L39.2 77.5L39 74.6ZM24.5 78.1L22.5 76L19.6 76.4L21.6 78.5ZM22 62.4L24.9 62.7L26.9 60.6L24 60.3ZM12.4 50.7L10 52.3L9.8 55.2L12.2 53.6ZM23.5 45L24.3 42.2L22.6 39.8L21.8 42.6ZM16.4 25.5L17.5 28.2L20.3 28.9L19.2 26.2ZM36.8 26.9L34.3 25.6L31.6 26.8L34.2 28.2ZM38.4 13.8L41.2 13.2L42.4 10.6L39.6 11.2Z
    motto: İkiye bölününce çoğalırım.
    text: Vapurda da toplantıda da yerin var; martıyla da müdürle de anlaşırsın. Şart koşmaz, naz yapmaz, “hadi” denince kapıda bitersin. Dışın çıtır, için yumuşak. Geçtiğin her yere susam gibi küçük anılar dökersin; insanlar onları parmak ucuyla tek tek toplar.
  - key: menemen
    title: Menemen
    emblem: mdi:egg-fried
    motto: Masanın ortası benim yerim.
    text: Sıcak, dağınık ve hakkında herkesin bir fikri olan birisin. Tartışma çıkarırsın ama sonunda bütün ekmekler aynı sahana uzanır. Duygunu soğutmadan servis edersin. Seninle resmî kalmak mümkün değil; çatal bıçak ilk dakikada bırakılır.
  - key: bal-kaymak
    title: Bal Kaymak
    emblem: honey-jar
    motto: Hayat kısa, kalın sür.
    text: Her gün ortaya çıkmazsın, çıktığın gün bayram olur. Şımartmayı da şımartılmayı da bilirsin. Tatlı dilin kolay sanılır; oysa ardında bin çiçek gezmiş bir emek var. İnsanlar en güzel haberlerini sana saklar, çünkü en güzel sen sevinirsin.
  - key: zeytin
    title: Çizik Zeytin
    emblem: olive
    motto: Acımı suya bıraktım, tadım kaldı.
    text: Gösteriş yapmazsın ama sensiz sofraya sofra denmez. Zamanla, sabırla olgunlaştın; mizahın tuzlu, sözün yerinde. Modalar gelir geçer, avokadolar kararır, sen durursun. İçindeki sert çekirdeği de bilen bilir, ona göre ısırır.

questions:
  - text: Pazar sabahı saat dokuz. Hâlin?
    options:
      - label: Sabahlıkla, gerine gerine
        weights: { bal-kaymak: 3, menemen: 1 }
      - label: Mutfakta, üç ocak birden yanıyor
        weights: { menemen: 3, bal-kaymak: 1 }
      - label: Çoktan sokaktayım
        weights: { simit: 3, zeytin: 1 }
      - label: Yediden beri ayaktayım, bulmaca bitti
        weights: { zeytin: 3, simit: 1 }
  - text: Grupta “Nereye gitsek?” tartışması kırkıncı mesajda.
    options:
      - label: Mesajların otuzu benim
        weights: { menemen: 3, simit: 1 }
      - label: '“Bana her yer uyar, çıktım bile.”'
        weights: { simit: 3, bal-kaymak: 1 }
      - label: “Her zamanki yer.” Ve oraya gidilir
        weights: { zeytin: 3, menemen: 1 }
      - label: Manzaralı bir yerde masa ayırttım
        weights: { bal-kaymak: 3, zeytin: 1 }
  - text: Tabakta son lokma kaldı.
    options:
      - label: Bölerim, yarısı kuşlara
        weights: { simit: 3, menemen: 1 }
      - label: “Yemeyen yoksa” derken yemişimdir
        weights: { menemen: 3, zeytin: 1 }
      - label: Sevdiğimin ağzına kendi elimle veririm
        weights: { bal-kaymak: 3, simit: 1 }
      - label: Herkesin kibarlık yarışını keyifle izlerim
        weights: { zeytin: 3, bal-kaymak: 1 }
  - text: Masada siyaset açıldı.
    options:
      - label: Tek cümle söylerim, konu kapanır
        weights: { zeytin: 3, bal-kaymak: 1 }
      - label: Çayımı alıp balkona geçerim
        weights: { simit: 3, zeytin: 1 }
      - label: Ben açtım
        weights: { menemen: 3, simit: 1 }
      - label: '“Ay, bu reçeli kim yaptı, şahane!”'
        weights: { bal-kaymak: 3, menemen: 1 }
  - text: Sofranın örtüsü nasıl olsun?
    options:
      - label: Otuz yıldır hangisiyse o
        weights: { zeytin: 3, menemen: 1 }
      - label: Kolalı, kenarı dantelli
        weights: { bal-kaymak: 3, simit: 1 }
      - label: Leke kaldıran cinsten
        weights: { menemen: 3, zeytin: 1 }
      - label: Dünkü gazete yeter
        weights: { simit: 3, bal-kaymak: 1 }
  - text: Kahvaltı bitti, öğlen oldu. Şimdi?
    options:
      - label: Sahilde yürüyelim, açılırız
        weights: { simit: 3, menemen: 1 }
      - label: Köpüklü bir kahve, ardından şekerleme
        weights: { bal-kaymak: 3, zeytin: 1 }
      - label: Bulaşık bende, siz beceremezsiniz
        weights: { zeytin: 3, simit: 1 }
      - label: Kalkmayın, akşama ne yiyoruz?
        weights: { menemen: 3, bal-kaymak: 1 }
