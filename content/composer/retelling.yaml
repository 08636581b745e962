# How her own clauses are retold. See docs/composer.md.
quoting:
  - 'Rüyanı şöyle anlatıyorsun: “<words>”'
  - 'Senin sözlerinle rüyanın özü şu: “<words>”'
  - 'Geceden aklında kalanı şöyle yazmışsın: “<words>”'
untold: Geceden aklında kalan bir sahneyi defterine yazmışsın.
pronouns: { ben: sen, beni: seni, bana: sana, bende: sende, benden: senden, benim: senin, benimle: seninle, benle: seninle, benimki: seninki, bense: sense, bendim: sendin, benmişim: senmişsin, benimdi: senindi, benimmiş: seninmiş, biz: siz, bizi: sizi, bize: size, bizde: sizde, bizden: sizden, bizim: sizin, bizimle: sizinle, bizle: sizinle, bizimkiler: sizinkiler, hepimiz: hepiniz, bi: bir, bişey: bir şey, birşey: bir şey, bişi: bir şey, bişeyler: bir şeyler, birşeyler: bir şeyler, herşey: her şey, hiçbirşey: hiçbir şey, hiçbişey: hiçbir şey, orda: orada, burda: orada, burada: orada, ordan: oradan, nerde: nerede, ordaydı: oradaydı, içerde: içeride, dışarda: dışarıda, baya: bayağı, gene: yine, bide: bir de, başımaydım: başınaydın, başımayım: başınasın, yukardan: yukarıdan, yukarda: yukarıda, kimle: kiminle, biyer: bir yer, biyerde: bir yerde, biyere: bir yere, bianda: bir anda, heryer: her yer, heryerde: her yerde, bisürü: bir sürü, birsürü: bir sürü }
# Left out wherever they stand.
fillers: [ya, yaa, yani, işte, hani, falan, filan, felan, böyle, resmen, valla, vallahi, neyse, kanka, hocam, merhaba, merhabalar, selam, cidden, tabii, tabi, galiba, sanırım, herhalde, of, off, lan]
# Left out at the start of a sentence.
joiners: [ve, ama, fakat, ancak, sonra, sonrasında, ardından, derken, çünkü, ki, da, de, hatta, zaten, üstelik, oysa, yine, daha]
# A clause with one of these is about waking life or the telling, or can't be shifted.
asides: [uyanmak, uyandırmak, gerçekte, normalde, gerçek, hatırlamak, anlam, tabir, yorum, yorumlamak, hayırdır, inşallah, acaba, lütfen, teşekkür, keşke, bugün, bence, mi, mı, mu, mü, mıydı, miydi, muydu, müydü, mısın, misin, musun, müsün, mıyım, miyim, sen, sana, seni, senin, sende, senden, seninle, siz, size, sizi, sizin, sizce, kabus, alarm, şimdi, hayatımda, bu arada, aslında, halbuki, normal, yaşındayım, belki, çünkü, yıldır, senedir, aydır, haftadır, gündür, hafta, etkisindeyim, bilmiyorum, niye, yarın, ne alaka, hala, ondan gördüm, bunu gördüm, şu an, şu anda, sabahtan, yattım]
# Words of the time of the dream, left out before "rüyamda".
frames: [dün, bu, gece, geçen, sabah, sabaha, karşı, akşam, bugün, önceki, gün, yine, ben, dünkü, geceki, gecedir, gündür, hep, sürekli]
speech: [demek, diye]
# They tie the verb before them to what follows: "öldü sandım".
links: [gibi, sanmak, zannetmek, olmak, ki, hal, şekil, vaziyet]
# They point back to an earlier clause.
pointers: [o, onu, ona, onun, onda, ondan, onunla, onlar, onları, onlara, bunu, buna, bunlar, bunları, orada, oraya, oradan, orası, içinden, içinde, üstünde, hepsi, hepsini]
# With -(I)m these say what she is ("yalnızım"), not what she has.
states: [boş, bomboş, karanlık, kapalı, kilitli, açık, yalnız, yapayalnız, çıplak, çırılçıplak, değil, var, yok, küçük, büyük, genç, yorgun, aç, hazır, emin, üzgün, sakin, rahat, özgür, hafif, yalınayak, ıslak, sırılsıklam, sarhoş, güzel, kör, çaresiz, mutsuz, şaşkın, kayıp, uyanık, gergin, bekar, yakın, uzak, mecbur, pişman, kızgın, tedirgin]
# The lexicon lists these with their "my" or "our", as if it were part of the word.
owned: [kızım, karım, kızımız, atalarımız]
# Where one of these is the likeliest reading, no other counts: "adam" is not "my island", nor "tuttum" "tüttüm".
plain: [olmak, tutmak, durmak, sormak, koşmak, sokmak, kalem, resim, üzüm, adam, akşam, tamam, tam, hem, kim, cam, yardım, artık, tanıdık, deniz, sekiz, henüz, yalnız, temiz, sessiz, devam, lazım, bayram, durum, ortam, yarım, takım]
