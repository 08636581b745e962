id: istanbul
title: İstanbul’un hangi semtisin?
intro: Hiç gitmemiş olsan da bu şehirde sana benzeyen bir sokak var.
group: anatolia
emblem: suspension-bridge
backdrop: sea

outcomes:
  - key: kuzguncuk
    title: Kuzguncuk
    emblem: wooden-door
    motto: Koca şehirde küçük kalmayı başardım.
    text: Dünya ne kadar hızlanırsa hızlansın sen selam vermeden geçmezsin. Gönlünde birbirine hiç benzemeyen insanlar duvar duvara, gül gibi geçinir. Kuleler dikmek yerine bostanını korursun. Sana uğrayan, “Burada yaşanır” diye iç çekerek döner.
  - key: beyoglu
    title: Beyoğlu
    emblem: double-street-lights
    motto: Kaç kez bitti dediler, ışıklarım hâlâ açık.
    text: İçinde bir pasaj, pasajın içinde bir kapı, kapının ardında hiç beklenmedik bir orkestra var. Çok şey gördün, hiçbiri hevesini kaçıramadı. Şıklığın biraz dağınık, kahkahan biraz kederli. Seninle çıkılan hiçbir akşam planlandığı yerde bitmez.
  - key: balat
    title: Balat
    emblem: window
    motto: Boyam dökülse altından başka renk çıkar.
    text: Kusuru saklamaz, önüne sardunya koyarsın. Eskimiş eşyada, yamuk merdivende, hikâyesi olan insanda güzellik bulursun. Yokuşların var, evet; seni tanımak biraz nefes ister. Ama tepeye varan, şehrin en sahici manzarasını görür.
  - key: adalar
    title: Adalar
    emblem: dutch-bike
    motto: Bana gelmek için biraz yavaşlaman gerek.
    text: Herkesle aranda bir vapurluk mesafe bırakırsın ve bu, sevgini azaltmaz. Telaşa karşı kıyıdan bakar, mimozaların açtığı haftayı kaçırmazsın. Yanında saatler genişler. Son vapuru bile bile kaçıranların olması hiç şaşırtıcı değil.

questions:
  - text: Boş bir cumartesi, ayakların seni nereye götürür?
    options:
      - label: Afişini az önce gördüğüm oyuna
        weights: { beyoglu: 3, balat: 1 }
      - label: Adımı bilen fırına
        weights: { kuzguncuk: 3, adalar: 1 }
      - label: Çamların altında bir hamağa
        weights: { adalar: 3, beyoglu: 1 }
      - label: Bir mezatın arka sırasına
        weights: { balat: 3, kuzguncuk: 1 }
  - text: Sokağının kedisi nasıl biri?
    options:
      - label: Tek kulağı çentik, görmüş geçirmiş
        weights: { balat: 3, beyoglu: 1 }
      - label: Yolun ortasında uyuyor, kimse ellemiyor
        weights: { adalar: 3, kuzguncuk: 1 }
      - label: Plakçı vitrininde poz veren bir yıldız
        weights: { beyoglu: 3, adalar: 1 }
      - label: Beş evden beslenen tombul bir muhtar
        weights: { kuzguncuk: 3, balat: 1 }
  - text: Pencerenden ne görünsün?
    options:
      - label: Çınarın altında tavla oynayanlar
        weights: { kuzguncuk: 3, beyoglu: 1 }
      - label: Sabaha kadar akan bir kalabalık
        weights: { beyoglu: 3, kuzguncuk: 1 }
      - label: İki ev arasına gerilmiş çamaşırlar
        weights: { balat: 3, adalar: 1 }
      - label: Çok uzakta, sessiz sedasız şehir
        weights: { adalar: 3, balat: 1 }
  - text: Yolunu kaybettin.
    options:
      - label: Aşağı inen her yol denize çıkar
        weights: { adalar: 3, beyoglu: 1 }
      - label: Müzik gelen tarafa yürürüm
        weights: { beyoglu: 3, balat: 1 }
      - label: İyi oldu, şu kapıların fotoğrafını çekeyim
        weights: { balat: 3, kuzguncuk: 1 }
      - label: Bakkala sorarım, çaya kalırım
        weights: { kuzguncuk: 3, adalar: 1 }
  - text: Üstünde en çok ne görülür?
    options:
      - label: Benden yaşlı bir ceket
        weights: { balat: 3, beyoglu: 1 }
      - label: Elde örülmüş bir hırka
        weights: { kuzguncuk: 3, balat: 1 }
      - label: Buruşuk keten, hasır şapka
        weights: { adalar: 3, kuzguncuk: 1 }
      - label: Uzun siyah palto, iddialı bir ayrıntı
        weights: { beyoglu: 3, adalar: 1 }
  - text: Şehre bir şiir yazsan nasıl biterdi?
    options:
      - label: '“…seni en çok uzaktan sevdim.”'
        weights: { adalar: 3, balat: 1 }
      - label: '“…duvarlar hepsini hatırlıyor.”'
        weights: { balat: 3, adalar: 1 }
      - label: '“…ve herkes birbirine iyi akşamlar dedi.”'
        weights: { kuzguncuk: 3, beyoglu: 1 }
      - label: '“…gece daha yeni başlıyordu.”'
        weights: { beyoglu: 3, kuzguncuk: 1 }
