# For a dream with no known symbol. Nothing here may invent one.
aims:
  calm: güne sakin başlamak
  insight: rüyanın sende bıraktığı izi anlamak
  action: rüyalarınla daha yakından tanışmak
  kindness: kendine biraz daha yaklaşmak
  release: zihnini hafifletmek
meanings:
  - Anlattıklarında sözlüğümüzün anlam yükleyebileceği belirgin bir imge yok; bu yüzden en iyi rehber, sende kalan duygu.
  - Burada tanıdık bir sembol seçemedik ve uydurmak istemeyiz; rüyanın anahtarı senin çağrışımlarında.
  - Bu rüya bilinen sembollerle konuşmuyor, o yüzden onu bıraktığı histen okumak daha doğru.
  - Sözlükte karşılığı olan bir görüntü öne çıkmıyor; bazı rüyalar yalnızca bir ruh hâli taşır.
  - Yazdıklarından belirli bir sembol çıkaramadık, ama hatırlamaya değer bulman bile bir ipucu.
  - Hazır bir tabire sığmayan bir rüya bu; anlamını en iyi kendi günlerine bakarak bulabilirsin.
  - Elimizde yorumlanacak açık bir imge yok; yer, kişi ya da nesne hatırlarsan resim netleşir.
  - Bu kez bir sembole yaslanamıyoruz; yine de gecenin havası gündüzün hâlinden izler taşır.
questions: [Uyandığında içinde kalan ilk his neydi?, Bu rüya bir renk olsa hangisi olurdu?, Aynı duyguyu son günlerde nerede yaşadın?, Dün aklını en çok ne meşgul etti?, Rüyaya bir ad versen ne derdin?, Gözlerini kapatınca geri gelen bir ayrıntı var mı?]
steps:
  - Rüyanın bıraktığı hissi üç kelimeyle yaz.
  - Bu gece başucuna kâğıt kalem koy ve uyanınca ilk görüntüyü not et.
  - Gözlerini bir dakika kapat ve rüyada nerede olduğunu hatırlamaya çalış.
  - Dünün aklında kalan üç anını yaz ve rüyanın yanına koy.
  - Rüyanın havasını bir renkle kâğıda geçir.
  - Gün içinde aynı his uğrarsa o an ne yaptığını kaydet.
  - Yarın uyanınca kıpırdamadan yarım dakika bekle ve geceyi yokla.
  - Bu duyguyu bedeninin neresinde taşıdığını bul ve elini oraya koy.
  - Rüyanı bir kez de sesli anlat ve hangi kelimede durakladığına bak.
  - Akşam kendine “bugün nasıldım” diye sor ve tek cümleyle cevapla.
affirmations: [Adını koyamadığım duygular da benim., Her şeyi açıklamak zorunda değilim., Kendi anlamımı kendim bulabilirim., Belirsiz olana sabırla bakıyorum., Hislerim bana yol gösteriyor., Küçük izleri de önemsiyorum., Kendimi dinledikçe tanıyorum., Rüyalarıma kapımı açık tutuyorum., Anlamak için acelem yok., Merakımı canlı tutuyorum.]
