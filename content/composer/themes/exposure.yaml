aims:
  calm: başkalarının yanında rahat etmek
  insight: kimin bakışından çekindiğini anlamak
  action: olduğun gibi görünmek
  kindness: kusurlarınla barışmak
  release: el âlemin sözünü daha az dert etmek
meanings:
  - Rüya, başkalarının gözünde nasıl göründüğün sorusuna dokunuyor.
  - Herkesin bize baktığını sandığımız anlarda bize en dikkatli bakan yine kendi gözümüzdür.
  - Saklamaya alıştığın bir yanın, görülmekle gizli kalmak arasında gidip geliyor olabilir.
  - Yeni bir ortam ya da rol, kendini korunaksız hissettirmiş olabilir.
  - “El âlem ne der” sesi gündüz sussa da gece sahneye çıkmayı bilir.
  - İçini birine açtıktan sonra gelen o çıplaklık hissi, rüyana yansımış olabilir.
  - Derli toplu görünmek için harcadığın emek, sandığından fazla olabilir.
  - Bu sahnenin altında, kusurlarınla birlikte kabul görme isteği yatıyor olabilir.
  - Sana özel kalmasını istediğin bir alanın sınırı zorlanmış olabilir.
  - Çoktan unutulmuş küçük bir mahcubiyeti yalnızca sen hatırlıyor olabilirsin.
questions:
  - Kimse yadırgamayacak olsa neyi saklamayı bırakırdın?
  - Kimin bakışı üzerinde en çok ağırlık yapıyor?
  - Kusur saydığın şeyi sevdiğin birinde görsen ne düşünürdün?
  - Neyin yalnızca sana ait kalmasını istiyorsun?
  - En doğal hâlini kimler biliyor?
  - Başkalarının küçük gaflarını sen kaç gün aklında tutuyorsun?
  - Aynı şey bir dostunun başına gelse ona ne derdin?
  - Kimin yanında kusurunu saklama gereği duymuyorsun?
steps:
  - Aynaya bak ve kusur aramadan, sevdiğin tek bir ayrıntıyı söyle.
  - Bugün yalnızca içinde rahat ettiğin için bir şey giy.
  - Eski bir mahcubiyetini komik bir anı gibi üç cümleyle yaz.
  - Bugün bir tercihini gerekçe göstermeden söyle.
  - Fikrine gerçekten değer verdiğin insanları say; listenin ne kadar kısa olduğuna bak.
  - Güzel bir anını bugün kimseyle paylaşmadan kendine sakla.
  - Gereksiz yere özür dilediğini fark edersen onun yerine teşekkür et.
  - Kalabalık bir yerde iki dakika otur ve herkesin kendi derdinde olduğunu izle.
  - Kapını kapat ve bir şarkı boyunca kimse görmüyorken nasılsan öyle ol.
  - Sana edilen ilk iltifatı geçiştirmeden kabul et.
  - Yürürken omuzlarını aç, bakışını yerden kaldır.
affirmations:
  - Görüldüğümde de güvendeyim.
  - Kusurlarımla birlikte saygıyı hak ediyorum.
  - Neyi kime açacağıma ben karar veririm.
  - Başkalarının bakışı beni tanımlamıyor.
  - Kendime dost gözüyle bakıyorum.
  - Yüzümün kızarması insan olduğumu gösterir, o kadar.
  - Kendim gibiyken rahat etmeyi öğreniyorum.
  - Herkesin beğenisine ihtiyacım yok.
  - Olduğum gibi görünmeye cesaretim var.
  - Kendi hâlime sevgiyle gülebiliyorum.
  - Saklanmadan da var olabilirim.
