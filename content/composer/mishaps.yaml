# What goes wrong in a dream, by the theme that it speaks of. Dictionary forms, as in the lexicon.
loss: [silinmek, çalınmış, solmak, solmuş, çürük, çürümek, küflenmek, küflü, kırılmak, kırık, paramparça, yırtılmak, delikmiş, yola dökülmek, elimden kaymak, yok olmak, kurumuş]
exposure: [çatlak, lekeli, lekelenmek, yırtık, pijamayla, alay etmek]
control: [bozulmak, bozukmuş, bozuktu, çalışmamak, durduramamak, tutamamak, engel olamamak, söndürememek]
trial: [yetişememek, yetiştirememek, geç kalmak, gecikmek, unutmak, hatırlayamamak, yapamamak, becerememek, bensiz]
search: [bulamamak, her yerde aramak, her yere koşmak, yolumu şaşırmak, seçememek, karar verememek]
confinement: [çıkamamak, açamamak, açılmamak, kilitli, sıkışmak, ilerleyememek, koşamamak, yürüyememek]
voice: [diyememek, söyleyememek, anlatamıyordum, soramamak, konuşamamak, ulaşamamak, beni duymamak, beni görmemek, beni dinlememek, cevap vermemek, beni çağırmamak]
