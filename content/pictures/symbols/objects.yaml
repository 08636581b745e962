anahtar: { en: a key, emblem: 'own:key', color: yellow, title: Anahtar }
kalem: { en: a pen, emblem: fountain-pen, color: navy, title: Kalem }
kitap: { en: a book, emblem: open-book, color: wine, title: Kitap }
saat: { en: a pocket watch, emblem: pocket-watch, color: yellow, title: Saat }
kilit: { en: a padlock, emblem: padlock, color: yellow, title: Kilit }
mektup: { en: a letter, emblem: love-letter, color: coral, title: Mektup }
fotograf: { en: a photograph, emblem: photo-camera, color: slate, title: Fotoğraf }
mum: { en: a candle, emblem: candle-holder, color: yellow, title: Mum Işığı }
makas: { en: scissors, emblem: scissors, color: slate }
igne: { en: a needle, emblem: sewing-needle, color: slate }
zincir: { en: a chain, emblem: breaking-chain, color: slate }
fener: { en: a lantern, emblem: old-lantern, color: yellow, title: Fener }
hediye: { en: a gift, emblem: present, color: red, title: Hediye }
bavul: { en: a suitcase, emblem: suitcase, color: brown, title: Bavul }
defter: { en: a notebook, emblem: notebook, color: teal, title: Defter }
kagit: { en: papers, emblem: papers, color: sand }
yazi: { en: a scroll, emblem: scroll-unfurled, color: sand }
murekkep: { en: ink, emblem: quill-ink, color: navy }
zarf: { en: an envelope, emblem: envelope, color: tile }
gazete: { en: a newspaper, emblem: newspaper, color: slate }
harita: { en: a map, emblem: treasure-map, color: sand, title: Harita }
pusula: { en: a compass, emblem: compass, color: yellow, title: Pusula }
takvim: { en: a calendar, emblem: calendar, color: coral }
kimlik: { en: an identity card, emblem: id-card, color: teal }
pasaport: { en: a passport, emblem: passport, color: wine }
bilet: { en: a ticket, emblem: ticket, color: coral, title: Bilet }
dosya: { en: a folder, emblem: full-folder, color: sand }
muhur: { en: a wax seal, emblem: wax-seal, color: red }
davetiye: { en: an invitation, emblem: love-letter, color: pink }
bayrak: { en: a flag, emblem: flying-flag, color: red }
ip: { en: a rope, emblem: rope-coil, color: sand }
iplik: { en: thread, emblem: sewing-string, color: coral }
dugum: { en: a knot, emblem: knot, color: sand, title: Düğüm }
semsiye: { en: an umbrella, weather: rain, emblem: umbrella, color: red, title: Şemsiye }
kutu: { en: a box, emblem: cardboard-box, color: sand }
torba: { en: a pouch, emblem: swap-bag, color: brown }
bohca: { en: a bundle, emblem: knapsack, color: wine }
kafes: { en: a birdcage, emblem: bird-cage, color: yellow, title: Kafes }
olta: { en: a fishing rod, emblem: fishing-pole, color: brown }
terazi: { en: scales, emblem: scales, color: yellow, title: Terazi }
cekic: { en: a hammer, emblem: claw-hammer, color: slate }
testere: { en: a saw, emblem: hand-saw, color: slate }
kurek: { en: a spade, emblem: spade, color: brown }
orak: { en: a sickle, emblem: sickle, color: slate }
alet-cantasi: { en: a toolbox, emblem: toolbox, color: red }
firca: { en: a brush, emblem: paint-brush, color: coral }
miknatis: { en: a magnet, emblem: magnet, color: red }
durbun: { en: a spyglass, emblem: spyglass, color: yellow }
buyutec: { en: a magnifying glass, emblem: magnifying-glass, color: teal }
kibrit: { en: a match, emblem: matchbox, color: tile }
mesale: { en: a torch, emblem: torch, color: orange, title: Meşale }
odun: { en: firewood, emblem: wood-pile, color: brown }
tarak: { en: a comb, emblem: comb, color: brown }
dis-fircasi: { en: a toothbrush, emblem: toothbrush, color: teal }
kolonya: { en: a scent bottle, emblem: perfume-bottle, color: lime }
biberon: { en: a baby's bottle, emblem: baby-bottle, color: pink }
ceyiz: { en: a dowry chest, emblem: chest, color: wine, title: Çeyiz Sandığı }
kilic: { en: a sword, emblem: broadsword, color: slate, title: Kılıç }
ok: { en: an arrow, emblem: bow-arrow, color: brown }
kalkan: { en: a shield, emblem: round-shield, color: yellow }
kelepce: { emblem: handcuffs, color: slate }
taht: { en: a throne, near: hall, emblem: stone-throne, color: yellow, title: Taht }
can-sesi: { en: a bell, emblem: ringing-bell, color: yellow }
duduk: { en: a whistle, emblem: whistle, color: slate }
nal: { en: a horseshoe, emblem: horseshoe, color: yellow }
cark: { en: cogs, emblem: gears, color: yellow }
yelpaze: { en: a fan, emblem: handheld-fan, color: pink }
tutsu: { en: incense, emblem: incense }
celenk: { en: a wreath, emblem: laurels, color: green }
kurdele: { en: a ribbon, emblem: bow-tie-ribbon, color: red }
can-simidi: { en: a lifebuoy, emblem: life-buoy, color: red }
cuval: { en: a sack, emblem: swap-bag, color: brown }
kargo: { en: a parcel, emblem: cardboard-box, color: sand }
