olum: { en: an hourglass, emblem: hourglass }
cenaze: { en: a candle, emblem: candle-light, color: yellow }
mezar: { en: cypresses and old stones, element: graves }
mezarlik: { en: cypresses and old stones, near: meadow, element: graves }
tabut: { en: a candle, emblem: candle-light, color: yellow }
cami: { en: a mosque, element: mosque, emblem: 'mdi:mosque', title: Cami, devout: true }
cennet: { en: a garden of paradise, setting: garden, element: fountain }
cehennem: { en: distant flames, near: cave, element: fire }
melek: { en: an angel, element: angel, emblem: angel-wings, title: Melek }
seytan: { en: a dark shadow, element: shadow }
namaz: { en: a distant mosque, element: mosque, emblem: prayer-beads, color: teal, devout: true }
secde: { pose: sitting, emblem: prayer-beads, color: teal, devout: true }
mevlit: { emblem: prayer-beads, color: teal, devout: true }
dua: { en: prayer beads, emblem: prayer-beads, color: teal }
kabe: { en: the Kaaba, near: desert, pose: walking, element: kaaba, emblem: 'mdi:star-crescent', color: yellow, devout: true }
abdest: { en: a fountain, element: fountain }
ezan: { en: minarets, element: mosque, emblem: 'mdi:mosque' }
hac: { en: a pilgrim's road, near: desert, pose: walking, emblem: 'mdi:star-crescent', color: yellow, devout: true }
kilise: { en: a church, emblem: church, color: tile }
oruc: { en: a crescent, emblem: 'mdi:star-crescent', color: yellow }
peygamber: { en: a rose in soft light, time: dawn, emblem: rose, color: red }
kuran: { en: an open book in soft light, emblem: 'mdi:book-open-page-variant', color: green, devout: true }
kurban: { en: a ram, element: ram }
kiyamet: { en: a darkened sky, weather: storm }
nur: { en: radiant light, time: dawn, emblem: sun, color: yellow, title: Işık }
allah: { en: radiant light, time: dawn }
azrail: { en: an hourglass, emblem: hourglass }
seccade: { en: a woven rug, emblem: 'mdi:rug', color: wine }
tespih: { en: prayer beads, emblem: prayer-beads, color: teal, title: Tespih }
zikir: { en: prayer beads, emblem: prayer-beads, color: teal }
sela: { en: minarets, element: mosque }
minare: { en: a minaret, element: mosque, title: Minare }
turbe: { en: a domed shrine, element: mosque, devout: true }
evliya: { en: an old sage, element: grandfather, color: green }
dervis: { en: a dervish, pose: dancing, element: someone, color: white }
hizir: { en: an old traveller in green, element: grandfather, color: green }
zemzem: { en: a jug of water, emblem: amphora, color: teal }
ramazan: { en: a lantern, time: night, emblem: lantern-flame, color: yellow }
kandil-gecesi: { en: an oil lamp, time: night, emblem: lantern-flame, color: yellow }
adak: { en: a candle, emblem: candle-light, color: yellow }
nazar: { en: a blue eye bead, emblem: 'mdi:eye-circle', color: blue }
nazar-boncugu: { en: a blue eye bead, emblem: 'mdi:eye-circle', color: blue, title: Nazar Boncuğu }
kina: { en: a hennaed hand, emblem: magic-palm, color: tile }
muska: { en: an amulet, emblem: gem-pendant, color: teal }
ruh: { en: a spirit of light, element: someone, color: white }
ahiret: { en: a gate of light, near: sky, element: door }
tapinak: { en: a temple, emblem: greek-temple, color: sand }
cemevi: { en: candles, emblem: candles, color: yellow }
medine: { en: a green dome, near: desert, element: mosque }
kubbe: { en: a dome, element: mosque, title: Kubbe }
iftar: { en: a lantern, time: night, emblem: lantern-flame, color: yellow }
