id: tilsim
title: Senin tılsımın hangisi?
intro: Kiminin yakasında, kiminin kapısında durur. Sana yakışan uğuru seçelim.
group: mystic
emblem: gem-pendant
backdrop: city

outcomes:
  - key: nazar-boncugu
    title: Nazar Boncuğu
    emblem: M12 57a38 38 0 1 1 76 0a38 38 0 1 1 -76 0ZM23 57a27 27 0 1 0 54 0a27 27 0 1 0 -54 0ZM31 57a19 19 0 1 1 38 0a19 19 0 1 1 -38 0ZM41 57a9 9 0 1 0 18 0a9 9 0 1 0 -18 0ZM42 12a8 8 0 1 1 16 0a8 8 0 1 1 -16 0ZM45 12a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z
    motto: Sevdiklerime gelen önce bana çarpar.
    text: Gözün hep açıktır; kimin içten güldüğünü, kimin dişini sıktığını bir bakışta ayırırsın. Sevdiklerinin önüne sessizce geçer, çatlasan da belli etmezsin. Ateşte pişmiş camdansın, o yüzden hem dayanıklı hem ışıklısın. Kırk bir kere maşallah.
  - key: anahtar
    title: Eski Anahtar
    emblem: key
    motto: Kapalı kapı, henüz tanışmadığım kapıdır.
    text: “Olmaz” sözünü sohbetin başlangıcı sayarsın. Her işin bir yolunu, her insanın bir dilini bulursun. Uğurun gökten inmez, kurcalaya kurcalaya çıkar. Cebinde hangi kapıyı açtığını henüz bilmediğin birkaç yetenek daha şıngırdıyor.
  - key: yonca
    title: Dört Yapraklı Yonca
    emblem: mdi:clover
    motto: Yanlış durakta indim, en güzel sokağı buldum.
    text: Herkes seni şanslı sanıyor. İşin aslı, sen yere de göğe de bakarak yürüyorsun ve karşına çıkana “neden olmasın” diyorsun. Planın bozulunca üzülmeye fırsat bulamadan yenisine sevinirsin. Yanında gezenlere de bulaşan bir hafifliğin var.
  - key: kirmizi-ip
    title: Kırmızı İp
    emblem: sewing-string
    motto: Bağladığım düğüm çözülmez.
    text: Senin uğurun insanlardır. İlkokul arkadaşının doğum gününü, eski komşunun kedisinin adını bilirsin. Gösterişsiz ama kopmayan bağlar kurarsın; dağılmış nice grup hâlâ senin sayende bir arada. İpin bir ucunu da kendi bileğine bağla.

questions:
  - text: Çok güzel bir haber aldın. İlk iş?
    options:
      - label: Tahtaya vurur, kesinleşene kadar susarım
        weights: { nazar-boncugu: 3, kirmizi-ip: 1 }
      - label: Sırayla aranacak altı kişi var
        weights: { kirmizi-ip: 3, yonca: 1 }
      - label: Sokakta ilk gördüğüme tatlı ısmarlarım
        weights: { yonca: 3, anahtar: 1 }
      - label: Bunun başka hangi kapıları açtığını düşünürüm
        weights: { anahtar: 3, nazar-boncugu: 1 }
  - text: Eski montunun cebinden ne çıkar?
    options:
      - label: Birlikte gidilmiş bir filmin bileti
        weights: { kirmizi-ip: 3, nazar-boncugu: 1 }
      - label: Minik bir tornavida
        weights: { anahtar: 3, yonca: 1 }
      - label: Yara bandı, çengelli iğne, ne olur ne olmaz
        weights: { nazar-boncugu: 3, anahtar: 1 }
      - label: Unuttuğum bir çikolata, hem de sağlam
        weights: { yonca: 3, kirmizi-ip: 1 }
  - text: Son otobüs gözünün önünde kalktı.
    options:
      - label: Tam o sırada bir tanıdık korna çalar
        weights: { yonca: 3, nazar-boncugu: 1 }
      - label: İki aktarmalı gizli bir yol biliyorum
        weights: { anahtar: 3, kirmizi-ip: 1 }
      - label: Telefonda biriyle konuşa konuşa eve yürürüm
        weights: { kirmizi-ip: 3, anahtar: 1 }
      - label: Yanımdakileri aydınlık bir yere toplarım
        weights: { nazar-boncugu: 3, yonca: 1 }
  - text: Sevdiğin biri uzun yola çıkıyor.
    options:
      - label: Bavuluna gizlice mektup koyarım
        weights: { kirmizi-ip: 3, yonca: 1 }
      - label: Arkasından bir kova su
        weights: { nazar-boncugu: 3, kirmizi-ip: 1 }
      - label: Rotasını çıkarır, molalarını işaretlerim
        weights: { anahtar: 3, nazar-boncugu: 1 }
      - label: '“Kaybolursan tadını çıkar!”'
        weights: { yonca: 3, anahtar: 1 }
  - text: Hıdırellez gecesi gül dibine ne çizersin?
    options:
      - label: Kendi atölyemin kapısını
        weights: { anahtar: 3, yonca: 1 }
      - label: Soru işareti. Sürpriz olsun
        weights: { yonca: 3, kirmizi-ip: 1 }
      - label: El ele bir sürü çöp adam
        weights: { kirmizi-ip: 3, nazar-boncugu: 1 }
      - label: Bacası tüten, çiti sağlam bir ev
        weights: { nazar-boncugu: 3, anahtar: 1 }
  - text: Bitpazarında hangi tezgâh seni durdurur?
    options:
      - label: Kilitli kutular, bozuk saatler
        weights: { anahtar: 3, kirmizi-ip: 1 }
      - label: Mavi camlar, eski kandiller
        weights: { nazar-boncugu: 3, yonca: 1 }
      - label: “Ne çıkarsa bahtına” sepeti
        weights: { yonca: 3, nazar-boncugu: 1 }
      - label: Arkası yazılı siyah beyaz fotoğraflar
        weights: { kirmizi-ip: 3, anahtar: 1 }
