# Given names and surnames that are also symbols.
names: >-
  deniz, gül, yağmur, bulut, ırmak, nehir, toprak, ateş, yıldız, lale, menekşe, papatya, nergis, yasemin, manolya,
  çiçek, yaprak, defne, çınar, selvi, başak, filiz, fidan, gonca, kaya, demir, çelik, aslan, kartal, şahin, doğan, ceylan,
  kumru, suna, turna, inci, mercan, zümrüt, yakut, elmas, ipek, melek, peri, sultan, barış, savaş, zafer, umut, sevgi,
  sevinç, özlem, bahar, şafak, seher, hilal, rüzgar, poyraz, meltem, tufan, volkan, şimşek, yıldırım, pınar,
  çağlayan, derya, ada, damla, duman, alev, ışık, nur, kadir, yunus, kiraz, nar, petek, sümbül,
  leylak, orkide, kardelen, yonca, buket, demet, türkü, ezgi, beste, masal, hayal, dilek, armağan, hediye,
  kevser, kuzey, güney, ufuk, kılıç, bora, ayla, lavanta, mine, şebnem, tuna, zeytin,
  gamze, sevda, serap, nilüfer, buse, neşe, tayfun, ozan, cenk, doruk, ekin, tunç, ata, güler, selin, selim, gözde, handan,
  ordu, mars, yiğit, efe, hazan, pamuk, boncuk, tarçın, fındık, limon, paşa, karamel

# Who is introduced by name: "arkadaşım deniz ile".
before: arkadaş, kız, oğul, kardeş, kuzen, yeğen, abla, abi, sevgili, eş, komşu, torun, nişanlı, görümce, elti, kedi, köpek
# What follows a name: "gül teyze", "yağmur diye biri".
after: hanım, bey, teyze, abla, abi, amca, hoca, yenge, hala, dayı, adında, adlı, isimli, isminde
# With "my" before "dedi" or "diye", they are what somebody calls her: "kuzum dedi".
endearments: gül, kuzu, aslan, koç, bebek, melek, bal, paşa, prenses, yavru, evlat, kız, kızım, oğul, çiçek, ciğer, kuş
