id: kelime
title: Hangi güzel kelimesin?
intro: Bazı kelimeler başka dile çevrilmez. Bazı insanlar da öyle.
group: inner
emblem: quill-ink
backdrop: city

outcomes:
  - key: yakamoz
    title: Yakamoz
    emblem: sparkles
    motto: Bir kürek değsin, parlarım.
    text: Gece denizinde, kürek değince beliren ışıksın. Her an ortada değilsin; doğru insan, doğru saat ve küçük bir kıpırtı gerekir. O zaman öyle bir parlarsın ki gören, fotoğrafını çekemediği için ömür boyu anlatır.
  - key: vefa
    title: Vefa
    emblem: knot
    motto: Unutmam. Güzel anlamda.
    text: Sana bir bardak su vereni yirmi yıl sonra da anarsın. Eski öğretmenini, ilk mahalleni, zor gününde açılan kapıyı içinde taşırsın. Her şeyin çabucak değiştirildiği bir çağda sen onarmayı seçersin. Vefanın yalnızca bir semt adı olmadığını seni tanıyan bilir.
  - key: keyif
    title: Keyif
    emblem: coffee-cup
    motto: Acelem yok, çayım var.
    text: Hiçbir işe yaramayan bir saatin ne çok işe yaradığını bilirsin. Gölgenin iyisini, ekmeğin köşesini, lafın tatlı yerini sen bulursun. Mutluluğu ileri bir tarihe ertelemezsin. Yanında oturan, nereye koştuğunu bir süre hatırlayamaz.
  - key: heves
    title: Heves
    emblem: butterfly
    motto: Kursağımda bırakmam, yaşarım.
    text: Kalbin haftada birkaç kez “Ya şöyle yapsak?” diye yerinden kalkar. Dolabın yarım kalmış merakların müzesi olabilir; ama her biri sana bir pencere açtı. Dünyaya alışmayı reddediyorsun. İnsanı genç tutan şeyin adı tam olarak bu.

questions:
  - text: Eski bir sözlüğü karıştırıyorsun. Nerede durursun?
    options:
      - label: Uykumun geldiği yerde
        weights: { keyif: 3, vefa: 1 }
      - label: Anlamını bilmediğim ama sesi güzel bir kelimede
        weights: { yakamoz: 3, heves: 1 }
      - label: Osmanlıca kursu aramaya başladığım yerde
        weights: { heves: 3, keyif: 1 }
      - label: Kenarına birinin not düştüğü sayfada
        weights: { vefa: 3, yakamoz: 1 }
  - text: Doğduğun sokağa yolun düştü.
    options:
      - label: Bakkal amcanın elini öperim
        weights: { vefa: 3, keyif: 1 }
      - label: Köşedeki pideci duruyor mu, ona bakarım
        weights: { keyif: 3, heves: 1 }
      - label: Gece geçerim, kimseye görünmeden
        weights: { yakamoz: 3, vefa: 1 }
      - label: Şu boş dükkânı tutsam mı?
        weights: { heves: 3, yakamoz: 1 }
  - text: El yazın nasıldır?
    options:
      - label: Düşünceme yetişemediği için okunmaz
        weights: { heves: 3, vefa: 1 }
      - label: İnce, silik, biraz şifreli
        weights: { yakamoz: 3, keyif: 1 }
      - label: Yayvan, satıra uzanmış
        weights: { keyif: 3, yakamoz: 1 }
      - label: İlkokul öğretmenimin öğrettiği gibi
        weights: { vefa: 3, heves: 1 }
  - text: Fazladan bir saat bulundu, senin.
    options:
      - label: İskelenin ucunda suya bakarım
        weights: { yakamoz: 3, heves: 1 }
      - label: Ukuleleyi dolaptan indiririm
        weights: { heves: 3, keyif: 1 }
      - label: Ne zamandır aramadığım birini ararım
        weights: { vefa: 3, yakamoz: 1 }
      - label: Ayaklarımı güneşe uzatırım
        weights: { keyif: 3, vefa: 1 }
  - text: Hangi noktalama işaretisin?
    options:
      - label: Ünlem, hem de üç tane
        weights: { heves: 3, yakamoz: 1 }
      - label: Uzun bir boşluk
        weights: { keyif: 3, heves: 1 }
      - label: Noktalı virgül; bağı koparmam
        weights: { vefa: 3, keyif: 1 }
      - label: Üç nokta
        weights: { yakamoz: 3, vefa: 1 }
  - text: Bir çocuğa tek öğüt hakkın var.
    options:
      - label: '“Karanlıktan korkma, iyi bak.”'
        weights: { yakamoz: 3, keyif: 1 }
      - label: '“Elinden tutanı unutma.”'
        weights: { vefa: 3, heves: 1 }
      - label: '“Hepsini dene.”'
        weights: { heves: 3, vefa: 1 }
      - label: '“Dondurmanı yavaş ye.”'
        weights: { keyif: 3, yakamoz: 1 }
