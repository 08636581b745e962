# Dictionary forms, as in the lexicon.
loved: [beyim, anam, anne, baba, annecik, babacık, kardeş, abla, abi, ağabey, dede, nine, anneanne, babaanne, büyükanne, büyükbaba, teyze, hala, amca, dayı, eşim, kocam, karım, oğlum, kızım, çocuğum, bebeğim, torun, yeğen, kuzen, arkadaş, dost, sevgili, nişanlı, kayınvalide, kaynana, kayınpeder, yenge, enişte, kedim, köpeğim, kızımız, oğlumuz, evladım, kuşum, kayınbirader, görümce]
departed: [rahmetli, merhum, merhume, rahmet eylemek, mekanı cennet, nur içinde, önce kaybettiğim, önce kaybettiğimiz, yıl kaybettiğim, sene kaybettiğim, yıl kaybettiğimiz, sene kaybettiğimiz, önce kaybettim, evvel kaybettim, sene kaybettim, yıl kaybettim, ay kaybettim, kış kaybettim, yaz kaybettim, önce kaybettik, evvel kaybettik, toprağa verdik, kırkıydı, sene kaybettik, yıl kaybettik, vefat edeli, öleli, kaybedeli, vefatından, ölüm yıldönümü, ölmemiş, hayattaymış, öldüğünü bilmek, aramızdan ayrılmak]
# A death told with one of these happened in waking life.
ago: [önce, evvel, geçen, yıl, sene, yıllar, pandemi, gerçekte, gerçek hayatta, küçükken, çocukken]
dying: [ölmek, ölmüş, vefat etmek, can vermek, cenaze, tabut, ölüm haberi, şehit olmak, şehit düşmek]
# What may befall someone dear in a dream.
harm: [kaza, hastalanmak, hasta, kanser, yaralanmak, vurulmak, bıçaklanmak, boğulmak, kaçırılmak, kaybolmak, kaybetmek, bayılmak, ameliyat, kan içinde, enkaz, kriz, felç, yoğun bakım, hastanedeydi, hastanedeymiş, hastanede yatmak, hastaneye kaldırılmak, suya düşmek, havuza düşmek, denize düşmek, kuyuya düşmek, aşağı düşmek, balkondan düşmek, camdan düşmek, merdivenden düşmek, uçurumdan düşmek, içeride kalmak, altında kalmak, sele kapılmak, koma, fenalaşmak, nefes almamak]
violation: [taciz, tecavüz, sarkıntılık, istismar, beni dövmek, dayak yedim, dayak yiyordum]
# Said of waking life, they make a dark dream heavier.
expecting: [hamileyim, gebeyim]
nightmare: [kabus, karabasan, ter içinde, sıçrayarak uyanmak, nefes nefese uyanmak]
# They count as sadness only where she names no feeling, since she may cry for joy.
tears: [ağlıyordum, ağladım, ağlıyorum, ağlamışım, ağlayarak uyanmak, ağlaya ağlaya]
# They hold the word of a feeling, but don't say which she had.
manners: [sarılıp ağladım, sarılıp ağlıyorum, utana sıkıla, şaşkın şaşkın, korku filmi, rahat rahat]
