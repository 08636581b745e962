# How her own clauses are retold. See docs/composer.md.
quoting:
  - 'Rüyanı şöyle anlatıyorsun: “<words>”'
  - 'Senin sözlerinle rüyanın özü şu: “<words>”'
  - 'Geceden aklında kalanı şöyle yazmışsın: “<words>”'
# Opens a summary that would not say whom the dream is about.
appearing: Rüyana <who> girmiş.
untold: Geceden aklında kalan bir sahneyi defterine yazmışsın.
pronouns: { o da: o da, onlar da: onlar da, kpss: KPSS, yks: YKS, lgs: LGS, avm: AVM, avmde: AVM'de, avmye: AVM'ye, atm: ATM, atmden: ATM'den, ben de: sen de, biz de: siz de, tekrardan: yeniden, hemde: hem de, yinede: yine de, birde: bir de, yada: ya da, sonrada: sonra da, onuda: onu da, benide: seni de, banada: sana da, ben: sen, bensiz: sensiz, bizsiz: sizsiz, benimkini: seninkini, benimkinden: seninkinden, beni: seni, bana: sana, bende: sende, benden: senden, benim: senin, benimle: seninle, benle: seninle, benimki: seninki, bense: sense, bendim: sendin, benmişim: senmişsin, benimdi: senindi, benimmiş: seninmiş, biz: siz, bizi: sizi, bize: size, bizde: sizde, bizden: sizden, bizim: sizin, bizimle: sizinle, bizle: sizinle, bizimkiler: sizinkiler, hepimiz: hepiniz, bi: bir, bişey: bir şey, birşey: bir şey, bişi: bir şey, bişeyler: bir şeyler, birşeyler: bir şeyler, herşey: her şey, hiçbirşey: hiçbir şey, hiçbişey: hiçbir şey, orda: orada, burda: orada, burada: orada, ordan: oradan, nerde: nerede, ordaydı: oradaydı, içerde: içeride, dışarda: dışarıda, baya: bayağı, gene: yine, bide: bir de, başımaydım: başınaydın, başımayım: başınasın, yukardan: yukarıdan, yukarda: yukarıda, kimle: kiminle, biyer: bir yer, biyerde: bir yerde, biyere: bir yere, bianda: bir anda, heryer: her yer, heryerde: her yerde, bisürü: bir sürü, birsürü: bir sürü, hala: hâlâ, buyur: buyur, beyim: eşin, beyimi: eşini, beyime: eşine, beyimle: eşinle, beyimin: eşinin, içerden: içeriden, dışardan: dışarıdan, nerden: nereden, burdan: oradan, buradan: oradan, kendim: kendin, kendimi: kendini, kendime: kendine, ikimiz: ikiniz, bizimki: sizinki, efendimiz: efendimiz, efendimizi: efendimizi, efendimizin: efendimizin, efendimize: efendimize, efendimizle: efendimizle, heryerim: her yerin, hiçbişi: hiçbir şey, nası: nasıl, bikaç: birkaç, bitane: bir tane, hiçkimse: hiç kimse }
# Left out wherever they stand.
fillers: [ya, yaa, yani, işte, hani, falan, filan, felan, böyle, resmen, valla, vallahi, neyse, kanka, hocam, merhaba, merhabalar, selam, cidden, tabii, tabi, galiba, sanırım, herhalde, of, off, lan, ayrıca, açıkçası, harbiden, yaaa, slm, mrb, selamlar]
# Left out at the start of a sentence.
joiners: [ve, ama, fakat, ancak, sonra, sonrasında, ardından, derken, çünkü, ki, da, de, hatta, zaten, üstelik, oysa, şimdi, şöyle, bak]
# Those of them that are said back to her.
keptJoiners: { ve: ve, ama: ama, çünkü: çünkü, fakat: ama, ancak: ama, sonra: sonra, ardından: ardından, derken: derken }
# The summary's own words: before a telling that could pass for news, and where statements were left out.
bridges: { opening: rüyanda, later: [sonra, derken], last: sonunda }
# A clause with one of these is about waking life or the telling, or can't be shifted.
asides: [uyanmak, uyandırmak, gerçekte, normalde, anlam, tabir, yorum, yorumlamak, hayırdır, inşallah, acaba, lütfen, teşekkür, keşke, bugün, bence, mi, mı, mu, mü, mıydı, miydi, muydu, müydü, mısın, misin, musun, müsün, mıyım, miyim, sen, sana, seni, senin, sende, senden, seninle, siz, size, sizi, sizin, sizce, kabus, hayatımda, bu arada, aslında, halbuki, normal, yaşındayım, belki, yıldır, senedir, aydır, haftadır, gündür, hafta, etkisindeyim, niye, yarın, ne alaka, ondan gördüm, bunu gördüm, şu an, şu anda, sabahtan, yattım, yazıyorum, anlatamam, yıl oldu, sene oldu, ay oldu, zamandır, haftaya, mısınız, misiniz, musunuz, uykumda, uykunda, kusura]
# Words of the time of the dream, left out before "rüyamda".
frames: [dün, bu, gece, geçen, sabah, sabaha, karşı, akşam, bugün, önceki, gün, yine, ben, dünkü, geceki, gecedir, gündür, hep, sürekli]
speech: [demek]
# After "diye" they report speech. Before any other verb it gives a reason: "kimse görmesin diye sakladım".
saying: [demek, bağırmak, sormak, seslenmek, söylemek, söylenmek, yalvarmak, fısıldamak, haykırmak, tutturmak, yazmak, atmak, vermek, etmek, kızmak, azarlamak, uyarmak, çağırmak, anlatmak, tekrarlamak, düşünmek, geçirmek, ağlamak, çıkışmak]
# They tie the verb before them to what follows: "öldü sandım".
links: [diye, gibi, sanmak, zannetmek, olmak, ki, hal, şekil, vaziyet]
# A question inside a statement, and the verbs that it belongs to: "nerede olduğum belli değil", "kim geldi bilmiyorum".
questions: [ne, kim, nasıl, nere, nerde, neden, niye, hangi, kaç]
knowing: [bilmek, anlamak, hatırlamak, çıkarmak, seçmek]
# A statement with one of these says when it happens.
times: [birden, aniden, sonunda, son, sonra, an, anda, sırada, tam, önce, hemen, bianda, ara, hiç, hep, sürekli]
# They are a subject wherever they stand.
subjects: [herkes, biri, birisi, kimse, hiçbiri, adam, kadın]
# The bare noun before one of these is its subject.
intransitives: [çıkmak, gelmek, olmak, durmak, yağmak, akmak, belirmek, geçmek, yatmak, oturmak, gitmek, girmek, düşmek, uçmak, yanmak, sönmek, doğmak, batmak, başlamak, bitmek, kopmak, patlamak, çökmek, parlamak, kalmak, inmek, konmak, ötmek, saldırmak, kaçmak, ölmek, dönmek, görünmek, yaklaşmak, yükselmek, açılmak, kapanmak, kırılmak, dökülmek, kesilmek, gülmek, ağlamak, bakmak, uyumak, koşmak, yüzmek, havalanmak, sallanmak, kararmak, damlamak, sızmak, takılmak, okunmak, duyulmak, dolmak, taşmak, esmek, çakmak, batmak]
# They point back to an earlier clause.
pointers: [onu, ona, onun, onda, ondan, onunla, onlar, onları, onlara, bunu, buna, bunlar, bunları, oraya, oradan, orası, hepsi, hepsini, birini, öbürü, diğeri]
# With -(I)m these say what she is ("yalnızım"), not what she has.
states: [kel, boş, bomboş, karanlık, kapalı, kilitli, açık, yalnız, yapayalnız, çıplak, çırılçıplak, değil, var, yok, küçük, büyük, genç, yorgun, aç, hazır, emin, üzgün, sakin, rahat, özgür, hafif, yalınayak, ıslak, sırılsıklam, sarhoş, güzel, kör, çaresiz, mutsuz, şaşkın, kayıp, uyanık, gergin, bekar, yakın, uzak, mecbur, pişman, kızgın, tedirgin]
# They can end a statement that has no verb: "ceplerim dolu".
qualities: [dolu, serin, sıcak, soğuk, ağır, kocaman, bembeyaz, simsiyah, masmavi, yemyeşil, kıpkırmızı, sapsarı, kapkaranlık, kalabalık, sessiz, berrak, bulanık, tertemiz, temiz, kirli, kuru, kupkuru, kırık, yırtık, bozuk, çürük, eski, yeni, uzun, upuzun, dar, geniş, derin, yüksek, dümdüz, paramparça, darmadağın, aynı, farklı, yabancı, tanıdık, mutlu, hamile, hasta, yaşlı, canlı, ıssız, asılı, bağlı, üzere, eksik, gür, lazım, çatlak, delik, solgun, paslı, küflü, lekeli, dağınık, yıkık, yanık, bayat, sökük, kanlı, çamurlu, darmadağınık, sağlam, pis, aydınlık, tenha, harap, perişan, lüks]
# They take a capital, and an apostrophe before a suffix, however she types them.
proper: [atatürk, allah, kabe, kuran, istanbul, ankara, izmir, azrail, hızır, medine, mekke, almanya, amerika, avrupa, paris, galata, ayasofya, anıtkabir, antalya, bursa, konya, trabzon, londra, türkiye]
# The lexicon lists these with their "my" or "our", as if it were part of the word.
owned: [ortağım, ortağımız, beyim, hanımım, anam, kaynım, küçüklüğüm, platoniğim, kızım, karım, kızımız, atalarımız]
# Where one of these is the likeliest reading, no other counts: "adam" is not "my island", nor "tuttum" "tüttüm".
plain: [üç, açmak, hepsi, kendi, hanım, doğum, yarı, olmak, tutmak, durmak, sormak, koşmak, sokmak, kalem, resim, üzüm, adam, akşam, tamam, tam, hem, kim, cam, yardım, artık, tanıdık, deniz, sekiz, henüz, yalnız, temiz, sessiz, devam, lazım, bayram, durum, ortam, yarım, takım]
# In the past tense it is part of the dream ("şifremi hatırlamıyordum"), and otherwise of the telling.
recalling: [hatırlamak]
# They begin a new statement after one that has no verb: "kuaför kapalı herkes bekliyor".
starters: [herkes, kimse, her, ama, fakat, sonra, ben, biz, meğer, sadece, hiçbir, etrafta]
