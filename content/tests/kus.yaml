id: kus
title: İçindeki kuş hangisi?
intro: Türkülerin yarısı kuşlara söylenmiş. Biri de sana söylenmiş olmalı.
group: nature
emblem: heron
backdrop: clouds

outcomes:
  - key: turna
    title: Turna
    emblem: heron
    motto: Uzağa giderim, selamı unutmam.
    text: Yolun uzun, gönlün hep birilerinde. Sana emanet edilen söz yerine ulaşır; bağlandığın insanla mevsimler değişse de aynı hizada uçarsın. Ağırbaşlı görünürsün, ama sevinince nasıl dans ettiğini gören bir daha unutmaz.
  - key: marti
    title: Martı
    emblem: seagull
    motto: Simidin yarısı zaten benimdi.
    text: İstediğini yüksek sesle ister, çoğunlukla da havada kaparsın. Lodos başkalarının seferini iptal eder, senin keyfini yerine getirir. Hem denizin hem şehrin dilini bilirsin. Biraz gürültücü olduğun doğru; ama sensiz manzara eksik kalıyor.
  - key: serce
    title: Serçe
    emblem: mdi:bird
    motto: Kış gelince de buradayım.
    text: Herkes sıcak ülkelere giderken sen kalırsın. Bir kırıntıdan ziyafet, bir su birikintisinden hamam çıkarırsın. Küçük sevinçlerin uzmanı, gündelik hayatın kahramanısın. Eskiler kıymetini bilmiş, duvarlara senin için saraylar oymuş.
  - key: huthut
    title: Hüthüt
    emblem: M6 44L27 34C31 26 44 27 46 38C48 48 60 52 70 64L96 82L91 89L62 78C40 80 28 64 30 42L27 39ZM33.2 35a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0ZM35.1 28.7L24.8 16.1L23.1 6.8L30.1 13.3ZM37.7 28L33.9 12.2L36.5 3L39.9 11.9ZM40.3 28.5L43.8 12.6L50.1 5.4L49.3 14.9ZM42.5 30L52.5 17.2L61.3 13.5L56.5 21.7ZM43.8 32.4L58.4 25.2L67.9 25.7L60 31ZM52 52L43 64L45 67L55 54ZM59 57L51 71L54 73L62 60ZM66 64L60 74L63 75L69 67ZM45 76h2V94h-2ZM53 78h2V94h-2ZM30 94H70v2H30Z
    motto: Aradığımız şey belki de biziz.
    text: Eski hikâyede kuşları toplayıp yedi vadiden geçiren odur. Sen de “Hayat bundan ibaret olamaz” diyen, sonra herkesi peşine takan kişisin. Toprağın altındaki suyu, insanın içindeki cevheri görürsün. Başındaki taç doğuştan, merakın da öyle.

questions:
  - text: Sonbahar geldi, sürüler toplanıyor.
    options:
      - label: Bizimkilerle, her yılki yoldan
        weights: { turna: 3, huthut: 1 }
      - label: Bu yıl hiç denenmemiş bir yöne
        weights: { huthut: 3, marti: 1 }
      - label: Fırının bacası yanında yerim hazır
        weights: { serce: 3, turna: 1 }
      - label: Balık buradayken nereye?
        weights: { marti: 3, serce: 1 }
  - text: Yuvanı nereye kurarsın?
    options:
      - label: Bir mutfak penceresinin üstüne
        weights: { serce: 3, marti: 1 }
      - label: En manzaralı çatıya, izin almadan
        weights: { marti: 3, huthut: 1 }
      - label: Yıkık bir rasathanenin kovuğuna
        weights: { huthut: 3, turna: 1 }
      - label: Sazlığa, sevdiğimin yanına
        weights: { turna: 3, serce: 1 }
  - text: Ötüşün insan diline çevrilse?
    options:
      - label: '“Hiç düşündünüz mü, neden?”'
        weights: { huthut: 3, serce: 1 }
      - label: '“Bak bak bak, güneş çıktı!”'
        weights: { serce: 3, huthut: 1 }
      - label: '“Hop! O benim!”'
        weights: { marti: 3, turna: 1 }
      - label: '“Oradakiler nasıl, iyiler mi?”'
        weights: { turna: 3, marti: 1 }
  - text: Kuşlar meclisinde söz sende.
    options:
      - label: Kalkın, gidiyoruz, derim
        weights: { huthut: 3, marti: 1 }
      - label: Usule itiraz ederim
        weights: { marti: 3, serce: 1 }
      - label: Gelemeyenlerin selamını iletirim
        weights: { turna: 3, huthut: 1 }
      - label: İkramlar çok güzel olmuş, derim
        weights: { serce: 3, turna: 1 }
  - text: Karşıdan sert bir rüzgâr esiyor.
    options:
      - label: Kanadımı açar, bedavaya süzülürüm
        weights: { marti: 3, huthut: 1 }
      - label: Öne geçerim, arkamdakiler dinlensin
        weights: { turna: 3, serce: 1 }
      - label: Çalıya girer, kabarıp beklerim
        weights: { serce: 3, marti: 1 }
      - label: Bize ne öğretmek istediğini düşünürüm
        weights: { huthut: 3, turna: 1 }
  - text: Bir tüyün düştü. Kim bulsun?
    options:
      - label: Balkona ekmek ufalayan teyze
        weights: { serce: 3, huthut: 1 }
      - label: Gurbette mektup bekleyen biri
        weights: { turna: 3, marti: 1 }
      - label: İlk dizesini arayan bir şair
        weights: { huthut: 3, serce: 1 }
      - label: Okulu kırmış bir haylaz
        weights: { marti: 3, turna: 1 }
