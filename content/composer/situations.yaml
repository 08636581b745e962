# Dictionary forms, as in the lexicon.
loved: [beyim, anam, anne, baba, annecik, babacık, kardeş, abla, abi, ağabey, dede, nine, anneanne, babaanne, büyükanne, büyükbaba, teyze, hala, amca, dayı, eşim, kocam, karım, oğlum, kızım, çocuğum, bebeğim, torun, yeğen, kuzen, arkadaş, dost, sevgili, nişanlı, kayınvalide, kaynana, kayınpeder, yenge, enişte, kedim, köpeğim]
departed: [rahmetli, merhum, merhume, rahmet eylemek, mekanı cennet, nur içinde, önce kaybettiğim, önce kaybettiğimiz, yıl kaybettiğim, sene kaybettiğim, yıl kaybettiğimiz, sene kaybettiğimiz, önce kaybettim, evvel kaybettim, sene kaybettim, yıl kaybettim, ay kaybettim, kış kaybettim, yaz kaybettim, önce kaybettik, evvel kaybettik, toprağa verdik, kırkıydı, sene kaybettik, yıl kaybettik, vefat edeli, öleli, kaybedeli, vefatından, ölüm yıldönümü, ölmemiş, hayattaymış, öldüğünü bilmek, aramızdan ayrılmak]
# A death told with one of these happened in waking life.
ago: [önce, evvel, geçen, yıl, sene, yıllar, pandemi, gerçekte, gerçek hayatta, küçükken, çocukken]
dying: [ölmek, ölmüş, vefat etmek, can vermek, cenaze, tabut, ölüm haberi]
# What may befall someone dear in a dream.
harm: [kaza, hastalanmak, hasta, kanser, yaralanmak, vurulmak, bıçaklanmak, boğulmak, kaçırılmak, kaybolmak, kaybetmek, bayılmak, ameliyat, kan içinde, enkaz, kriz, felç]
violation: [taciz, tecavüz, sarkıntılık, istismar]
# Said of waking life, they make a dark dream heavier.
expecting: [hamileyim, gebeyim]
nightmare: [kabus, karabasan, ter içinde,  sıçrayarak uyanmak, bağırarak uyanmak, çığlıkla uyanmak]
# They count as sadness only where she names no feeling, since she may cry for joy.
tears: [ağlıyordum, ağladım, ağlıyorum, ağlamışım, ağlayarak uyanmak]
