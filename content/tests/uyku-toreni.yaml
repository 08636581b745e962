id: uyku-toreni
title: Uykuya nasıl uğurlanırsın?
intro: Yastıkla aranda geçenler karakterini ele veriyor. Işığı kapatmadan anlat.
group: dreams
emblem: night-sleep
backdrop: clouds

outcomes:
  - key: torenci
    title: Tören Ustası
    emblem: candle-holder
    motto: Yastığın serin yüzü tesadüfe bırakılmaz.
    text: Sen uyumazsın, günü törenle kapatırsın. Her şeyin bir sırası, her fincanın bir saati var. Dünya ne kadar dağınık olursa olsun kendine küçük, düzgün bir köşe kurabiliyorsun. Buna titizlik diyorlar; aslı, kendine gösterdiğin nezaket.
  - key: filozof
    title: Yastık Filozofu
    emblem: thought-bubble
    motto: Işık söner, meclis açılır.
    text: Başını koyduğun an yıllar önceki bir tartışmaya harika bir cevap bulursun. Zihnin gün boyu topladığını gece masaya döker, çünkü hiçbir şeyi üstünkörü yaşamıyorsun. Başucuna bir kalem koy; gündemin kalanı sabahki oturuma kalabilir.
  - key: direnisci
    title: Son Bölüm Direnişçisi
    emblem: bed-lamp
    motto: Gün herkesindi, gece benim.
    text: Uykun var ama hayata doyamadın. Herkes yattıktan sonraki o saat, kimsenin senden bir şey istemediği tek ülke ve sen sınırlarını kahramanca savunuyorsun. Bu iştah çok güzel. O ülkeden gündüze de küçük bir elçilik açmayı hak ediyorsun.
  - key: kedi
    title: Minder Kedisi
    emblem: cat
    motto: Dertler sabah da orada, ben şimdi yokum.
    text: 'Vapurda, misafirlikte, cümlenin ortasında uyuyabilirsin. Bunun altında imrenilecek bir bilgelik yatıyor: elinden geleni yapıp gerisini bırakmayı biliyorsun. Yanında herkes gevşer. Üstüne bir hırka örten de hep bulunur.'

questions:
  - text: Saat on bir buçuk. Durum raporu?
    options:
      - label: Krem sürüldü, yarının kıyafeti askıda
        weights: { torenci: 3, kedi: 1 }
      - label: Koltukta ikinci rüyamdayım
        weights: { kedi: 3, torenci: 1 }
      - label: Çekmece düzenlemeye yeni başladım
        weights: { direnisci: 3, filozof: 1 }
      - label: Tavanla göz gözeyiz
        weights: { filozof: 3, direnisci: 1 }
  - text: Koyun saymayı denesen ne olur?
    options:
      - label: Neden atladıklarını sorgularım
        weights: { filozof: 3, torenci: 1 }
      - label: Koyun videolarına geçerim
        weights: { direnisci: 3, kedi: 1 }
      - label: Bir, ik…
        weights: { kedi: 3, direnisci: 1 }
      - label: Onarlı gruplar hâlinde ağıla girerler
        weights: { torenci: 3, filozof: 1 }
  - text: Otel odasına girince ilk ne yaparsın?
    options:
      - label: Bavuldan kendi yastığımı çıkarırım
        weights: { torenci: 3, direnisci: 1 }
      - label: Burada benden önce kimler kaldı, düşünürüm
        weights: { filozof: 3, kedi: 1 }
      - label: Yatağı denerim, sabah olur
        weights: { kedi: 3, filozof: 1 }
      - label: Çantayı atıp gece açık yer ararım
        weights: { direnisci: 3, torenci: 1 }
  - text: Yorganla ilişkini tarif et.
    options:
      - label: Altında ekran ışığı yanan bir çadır
        weights: { direnisci: 3, filozof: 1 }
      - label: Köşeleri hizalı, saygıya dayalı
        weights: { torenci: 3, kedi: 1 }
      - label: Bir ayak içeride, bir ayak kararsız
        weights: { filozof: 3, direnisci: 1 }
      - label: Dürüm
        weights: { kedi: 3, torenci: 1 }
  - text: Günün son cümlesi genelde hangisi?
    options:
      - label: '“Acaba öyle derken ne demek istedi?”'
        weights: { filozof: 3, torenci: 1 }
      - label: '“Kapı kilitli, ocak kapalı, tamam.”'
        weights: { torenci: 3, filozof: 1 }
      - label: '“Şimdi yatarsam beş saat on dakika.”'
        weights: { direnisci: 3, kedi: 1 }
      - label: '“Uyumuyorum, gözlerimi dinlendiriyorum.”'
        weights: { kedi: 3, direnisci: 1 }
  - text: Uyku perisi bir dilek hakkı verdi.
    options:
      - label: Resmî öğle uykusu
        weights: { kedi: 3, filozof: 1 }
      - label: Kafama bir kapatma düğmesi
        weights: { filozof: 3, kedi: 1 }
      - label: Her gece yeni yıkanmış çarşaf
        weights: { torenci: 3, direnisci: 1 }
      - label: Geceye üç saat ek
        weights: { direnisci: 3, torenci: 1 }
