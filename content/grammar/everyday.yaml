# Everyday words that are no symbols, or not only. Knowing them keeps a symbol from being read into them
# ("adam" is not "ada-m"), and shows where clauses end. See docs/finder.md.

# Words that take no suffix, and the irregular forms of pronouns.
fixed: >-
  ve, ile, ama, fakat, ancak, lakin, çünkü, veya, ya, yahut, ki, da, de, mi, mı, mu, mü, bile, dahi, ise, hem, ne, eğer,
  yani, meğer, meğerse, oysa, halbuki, sanki, galiba, belki, acaba, keşke, zaten, hatta, bari, madem, yoksa, derken, diye,
  için, göre, rağmen, karşın, dolayı, ötürü, beri, üzere, boyunca, sonra, önce, evvel, şimdi, hemen, henüz, hâlâ, artık,
  yine, gene, tekrar, yeniden, birden, aniden, ansızın, birdenbire, bazen, hep, hiç, asla, daima, sürekli, gayet, epey,
  daha, en, pek, fazla, biraz, bayağı, baya, iyice, sadece, yalnızca, aslında, gerçekten, cidden, resmen, adeta, tabii,
  tabi, elbette, evet, hayır, tamam, peki, lütfen, işte, haydi, hadi, aman, eyvah, falan, filan, felan, neyse, nasılsa,
  niye, niçin, nedense, böyle, şöyle, öyle, böylece, öylece, her, bi, bu, şu, o, ben, bana, beni, bende, benden, benim,
  benimle, benle, bence, sen, sana, seni, sende, senden, senin, seninle, senle, ona, onu, onda, ondan, onun, onunla, onla,
  biz, bize, bizi, bizde, bizden, bizim, bizimle, bizle, siz, size, sizi, sizde, sizden, sizin, sizinle, buna, bunu, bunda,
  bundan, bunun, bununla, şuna, şunu, şunda, şundan, şunun, neyi, neyin, neye, neydi, neymiş, dün, demin, hani, üstelik,
  ayrıca, özellikle, genelde, genellikle, kesinlikle, muhtemelen, tamamen, neredeyse, nerdeyse, sanırım, merhaba,
  inşallah, maşallah, vallahi, valla, beraber, hayırdır, durmadan, giderek, gittikçe, derhal, illa, meğersem, misali,
  mıydı, miydi, muydu, müydü, mısın, misin, musun, müsün, mıyım, miyim, muyum, müyüm, idi, imiş, iken, dair, ait, dek, değin

nouns: >-
  bir, iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, yirmi, otuz, kırk, elli, altmış, yetmiş, seksen, doksan, yüz, bin,
  milyon, sayı, tane, var, yok, değil, gibi, kadar, şey, bişey, birşey, bişi, yer, biri, birisi, kimse, herkes, hepsi, kendi, kim,
  onlar, bunlar, şunlar, bura, şura, ora, nere, burda, orda, şurda, nerde, alt, üst, ön, arka, yan, iç, dış, ara, orta, karşı, etraf, adam, kadın, karar, karı

verbs: >-
  olmak, etmek, yapmak, demek, yemek, gelmek, gitmek, görmek, bakmak, almak, vermek, atmak, uyumak, ekmek, çakmak

# Real words, but so seldom meant that any ordinary reading of the same letters wins.
rare: >-
  kazmak
