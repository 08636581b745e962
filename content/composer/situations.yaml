# Dictionary forms, as in the lexicon.
loved: [anne, baba, annecik, babacık, kardeş, abla, abi, ağabey, dede, nine, anneanne, babaanne, büyükanne, büyükbaba, teyze, hala, amca, dayı, eşim, kocam, karım, oğlum, kızım, çocuğum, bebeğim, torun, yeğen, kuzen, arkadaş, dost, sevgili, nişanlı, kayınvalide, kaynana, kayınpeder, yenge, enişte, kedim, köpeğim]
departed: [rahmetli, merhum, merhume, rahmet eylemek, mekanı cennet, nur içinde, önce vefat etmek, önce ölmek, önce kaybettiğim, önce kaybettiğimiz, yıl kaybettiğim, sene kaybettiğim, yıl kaybettiğimiz, sene kaybettiğimiz, önce kaybettik, sene kaybettik, yıl kaybettik, sene vefat etmek, yıl vefat etmek, vefat edeli, öleli, kaybedeli, vefatından, ölüm yıldönümü, ölmemiş, hayattaymış, aramızdan ayrılmak]
dying: [ölmek, vefat etmek, can vermek, cenaze, tabut, ölüm haberi]
nightmare: [kabus, karabasan, ter içinde, korkuyla uyanmak, sıçrayarak uyanmak, bağırarak uyanmak, çığlıkla uyanmak]
