id: kahvalti
title: Kahvaltı sofrasında nesin?
intro: Pazar sabahı, masa donatılmış. Sensiz başlanmıyor ama neden?
group: anatolia
emblem: M7 50a43 43 0 1 1 86 0a43 43 0 1 1 -86 0ZM28 50a22 22 0 1 0 44 0a22 22 0 1 0 -44 0ZM50 27Q62.6 21.7 70.1 13.1Q57.4 16.8 50 27ZM61.5 30.1Q75.1 31.8 85.9 28.1Q73 25 61.5 30.1ZM69.9 38.5Q80.8 46.8 92 49Q82.4 39.8 69.9 38.5ZM73 50Q78.3 62.6 86.9 70.1Q83.2 57.4 73 50ZM69.9 61.5Q68.2 75.1 71.9 85.9Q75 73 69.9 61.5ZM61.5 69.9Q53.2 80.8 51 92Q60.2 82.4 61.5 69.9ZM50 73Q37.4 78.3 29.9 86.9Q42.6 83.2 50 73ZM38.5 69.9Q24.9 68.2 14.1 71.9Q27 75 38.5 69.9ZM30.1 61.5Q19.2 53.2 8 51Q17.6 60.2 30.1 61.5ZM27 50Q21.7 37.4 13.1 29.9Q16.8 42.6 27 50ZM30.1 38.5Q31.8 24.9 28.1 14.1Q25 27 30.1 38.5ZM38.5 30.1Q46.8 19.2 49 8Q39.8 17.6 38.5 30.1Z
backdrop: sea

outcomes:
  - key: simit
    title: Simit
    emblem: M7 50a43 43 0 1 1 86 0a43 43 0 1 1 -86 0ZM28 50a22 22 0 1 0 44 0a22 22 0 1 0 -44 0ZM50 27Q62.6 21.7 70.1 13.1Q57.4 16.8 50 27ZM61.5 30.1Q75.1 31.8 85.9 28.1Q73 25 61.5 30.1ZM69.9 38.5Q80.8 46.8 92 49Q82.4 39.8 69.9 38.5ZM73 50Q78.3 62.6 86.9 70.1Q83.2 57.4 73 50ZM69.9 61.5Q68.2 75.1 71.9 85.9Q75 73 69.9 61.5ZM61.5 69.9Q53.2 80.8 51 92Q60.2 82.4 61.5 69.9ZM50 73Q37.4 78.3 29.9 86.9Q42.6 83.2 50 73ZM38.5 69.9Q24.9 68.2 14.1 71.9Q27 75 38.5 69.9ZM30.1 61.5Q19.2 53.2 8 51Q17.6 60.2 30.1 61.5ZM27 50Q21.7 37.4 13.1 29.9Q16.8 42.6 27 50ZM30.1 38.5Q31.8 24.9 28.1 14.1Q25 27 30.1 38.5ZM38.5 30.1Q46.8 19.2 49 8Q39.8 17.6 38.5 30.1Z
    motto: İkiye bölününce çoğalırım.
    text: Vapurda da toplantıda da, martıyla da müdürle de olursun. Şart koşmaz, naz yapmaz, “hadi” denince kapıda bitersin. Dışın çıtır, için yumuşak. Geçtiğin her yere susam gibi küçük anılar dökersin; insanlar onları parmak ucuyla tek tek toplar.
  - key: menemen
    title: Menemen
    emblem: fried-eggs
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
    text: Gösteriş yapmazsın ama sen yoksan ona sofra denmez. Zamanla, sabırla olgunlaştın; mizahın tuzlu, sözün yerinde. Modalar gelir geçer, avokadolar kararır, sen durursun. İçindeki sert çekirdeği de bilen bilir, ona göre ısırır.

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
