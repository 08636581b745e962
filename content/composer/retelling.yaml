# How her own clauses are retold. See docs/composer.md.
quoting:
  - 'Rüyanı şöyle anlatıyorsun: “<words>”'
  - 'Senin sözlerinle rüyanın özü şu: “<words>”'
  - 'Geceden aklında kalanı şöyle yazmışsın: “<words>”'
then: sonra
pronouns: { ben: sen, beni: seni, bana: sana, bende: sende, benden: senden, benim: senin, benimle: seninle, benle: seninle, benimki: seninki, bense: sense, bendim: sendin, benmişim: senmişsin, benimdi: senindi, benimmiş: seninmiş, biz: siz, bizi: sizi, bize: size, bizde: sizde, bizden: sizden, bizim: sizin, bizimle: sizinle, bizle: sizinle, bizimkiler: sizinkiler, hepimiz: hepiniz, bi: bir, bişey: bir şey, birşey: bir şey, bişi: bir şey, bişeyler: bir şeyler, birşeyler: bir şeyler, herşey: her şey, hiçbirşey: hiçbir şey, hiçbişey: hiçbir şey, orda: orada, burda: orada, burada: orada, ordan: oradan, nerde: nerede, ordaydı: oradaydı, içerde: içeride, dışarda: dışarıda, baya: bayağı, gene: yine, bide: bir de, biyer: bir yer, biyerde: bir yerde, biyere: bir yere, bianda: bir anda, heryer: her yer, heryerde: her yerde, bisürü: bir sürü, birsürü: bir sürü }
# Left out wherever they stand.
fillers: [ya, yaa, yani, işte, hani, falan, filan, felan, böyle, resmen, valla, vallahi, neyse, kanka, hocam, merhaba, merhabalar, selam, cidden, tabii, tabi, galiba, sanırım, herhalde, of, off, lan]
# Left out at the start of a sentence.
joiners: [ve, ama, fakat, ancak, sonra, sonrasında, ardından, derken, çünkü, ki, da, de, hatta, zaten, üstelik, oysa, yine, daha]
# A clause with one of these is about waking life or the telling, or can't be shifted.
asides: [uyanmak, uyandırmak, gerçekte, normalde, gerçek, hatırlamak, anlam, tabir, yorum, yorumlamak, hayırdır, inşallah, acaba, lütfen, teşekkür, keşke, bugün, bence, mi, mı, mu, mü, mıydı, miydi, muydu, müydü, mısın, misin, musun, müsün, mıyım, miyim, sen, sana, seni, senin, sende, senden, seninle, siz, size, sizi, sizin, sizce, kabus, alarm, şimdi]
# Words of the time of the dream, left out before "rüyamda".
frames: [dün, bu, gece, geçen, sabah, sabaha, karşı, akşam, bugün, önceki, gün, yine, ben, dünkü, geceki, gecedir, gündür, hep, sürekli]
speech: [demek, diye]
# What may trail a verb without belonging to the next clause.
tails: [sanki, hep, sürekli, birden, hemen, yine, artık, bile, ki, hiç, sadece, aniden, tekrar, ama, da, de]
# Words that only look as if they were in the first person.
plain: [adam, akşam, tamam, tam, hem, kim, cam, yardım, adım, artık, tanıdık, deniz, sekiz, henüz, yalnız, temiz, sessiz, devam, lazım, bayram, durum, ortam, yarım, takım]
