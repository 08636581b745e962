dugun: { en: wedding rings, near: garden, pose: dancing, emblem: linked-rings, color: yellow, title: Düğün }
evlenmek: { en: wedding rings, near: garden, emblem: linked-rings, color: yellow, wears: white }
nisan: { en: a ring, emblem: diamond-ring, color: yellow, title: Yüzük }
bosanmak: { en: a broken heart, emblem: broken-heart, color: wine }
yolculuk: { en: a suitcase, near: road, pose: walking, emblem: suitcase, color: brown }
tatil: { near: sea, time: day }
dogum-gunu: { en: a birthday cake, emblem: 'mdi:cake-variant', color: pink }
bayram: { en: sweets, emblem: wrapped-sweet, color: coral }
misafirlik: { en: a laid table, near: room, element: table }
kina-gecesi: { en: candles, pose: dancing, time: night, emblem: candles, color: red, wears: red }
kiz-isteme: { en: a cup of coffee, near: room, emblem: coffee-cup, color: brown }
evlilik-teklifi: { en: a ring, emblem: ring-box, color: red, title: Yüzük }
halay: { en: dancers, pose: dancing, element: crowd }
kutlama: { en: bunting, pose: dancing, emblem: party-flags, color: coral }
ziyafet: { en: a laid table, element: table, title: Sofra }
davet: { en: an invitation, emblem: love-letter, color: pink }
piknik: { en: a basket, setting: meadow, pose: sitting, emblem: basket, color: brown }
konser: { en: musical notes, pose: dancing, emblem: musical-notes }
yilbasi: { en: fireworks, time: night, emblem: firework-rocket, color: red }
hidirellez: { en: a bonfire, near: garden, element: fire }
veda: { pose: reaching, time: dusk }
kavusmak: { pose: running }
mezuniyet: { en: a graduation cap, emblem: graduate-cap, color: navy }
balayi: { near: sea }
altin-gunu: { en: gold coins, near: room, emblem: two-coins, color: yellow }
surpriz: { en: a gift, emblem: present, color: red }
miting: { en: a crowd, setting: city, element: crowd }
gurbet: { en: a suitcase, near: road, emblem: suitcase, color: brown }
eve-donus: { en: a house, near: road, pose: walking, element: house, title: Ev }
taziye: { en: a candle, emblem: candle-light, color: yellow }
havai-fisek: { en: fireworks, time: night, emblem: party-flags, color: coral }
