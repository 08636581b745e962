yol: { setting: road }
kopru: { en: a stone bridge, near: lake, element: bridge, emblem: stone-bridge, title: Köprü }
bahce: { setting: garden }
hastane: { setting: hall, emblem: stethoscope, color: teal }
hapishane: { en: a barred window, setting: hall, emblem: window-bars, color: slate }
otel: { setting: hall }
saray: { en: a palace, near: garden, element: castle, emblem: indian-palace, title: Saray }
sokak: { setting: city }
sehir: { setting: city }
fabrika: { en: a factory, near: city, emblem: factory, color: slate }
carsi: { en: a bazaar, setting: city }
havuz: { en: a pool, setting: lake }
kuyu: { en: a well, element: well, emblem: well, title: Kuyu }
bina: { en: tall buildings, near: city, element: apartments }
koy: { en: a village, setting: meadow, element: house }
market: { en: a basket, near: city, emblem: shopping-cart, color: teal }
yurt-disi: { en: an aeroplane, near: city, element: airplane }
avm: { setting: hall, emblem: shopping-bag, color: pink }
istanbul: { en: the Galata Tower, setting: city, element: tower }
memleket: { en: a village, near: meadow, element: house }
mahalle: { setting: city }
cadde: { setting: city }
meydan: { setting: city }
park: { setting: garden }
pazar-yeri: { en: a market, setting: city, emblem: fruit-bowl, color: coral }
dukkan: { en: a shop, near: city, emblem: shop, color: coral }
vitrin: { near: city }
kale: { en: a castle, element: castle, emblem: castle, title: Kale }
kule: { en: a tower, element: tower, emblem: white-tower, title: Kule }
gokdelen: { en: tall buildings, setting: city, element: apartments }
konak: { en: a mansion, element: house, color: coral, title: Konak }
villa: { en: a house, near: garden, element: house, color: white, title: Ev }
kulube: { en: a cabin, near: forest, element: house, emblem: wood-cabin, color: brown, title: Kulübe }
cadir: { en: a tent, element: tent, emblem: camping-tent, title: Çadır }
harabe: { en: ruins, emblem: ancient-ruins, color: sand }
enkaz: { en: ruins, near: city, emblem: castle-ruins, color: slate }
insaat: { en: a crane, near: city, emblem: crane, color: yellow }
tunel: { setting: cave }
labirent: { en: a maze, near: hall, emblem: maze, color: teal, title: Labirent }
kavsak: { en: a signpost, setting: road, emblem: direction-signs, color: brown }
yokus: { setting: road }
liman: { en: a harbour, setting: sea, element: ferry }
deniz-feneri: { en: a lighthouse, setting: sea, element: lighthouse, title: Fener }
cesme: { en: a fountain, element: fountain, emblem: water-fountain, title: Çeşme }
fiskiye: { en: a fountain, element: fountain }
hamam: { en: a marble fountain, setting: hall, element: fountain }
kutuphane: { en: books, setting: hall, emblem: book-pile, color: wine }
muze: { en: a marble bust, setting: hall, emblem: philosopher-bust, color: sand }
sinema: { en: a film reel, near: hall, emblem: film-spool, color: slate }
tiyatro: { en: theatre masks, setting: hall, emblem: drama-masks }
lokanta: { en: a laid table, near: city, element: table }
kafe: { en: a cup of coffee, near: city, emblem: coffee-cup, color: brown }
pastane: { en: a cake, near: city, emblem: cake-slice, color: pink }
firin: { en: bread, near: city, emblem: bread, color: sand }
eczane: { en: medicine bottles, near: city, emblem: medicines, color: teal }
banka: { en: a bank, near: city, emblem: greek-temple, color: slate }
karakol: { near: hall, emblem: police-badge, color: navy }
devlet-dairesi: { setting: hall }
postane: { en: a letter, near: city, emblem: envelope, color: tile }
kuafor-salonu: { en: scissors, near: room, emblem: scissors, color: slate }
kuyumcu-dukkani: { en: jewels, near: city, emblem: gems, color: yellow }
ciftlik: { en: a farmhouse, setting: meadow, element: house }
ahir: { en: a barn, near: meadow, emblem: barn, color: tile }
degirmen: { en: a windmill, near: meadow, emblem: windmill, color: tile, title: Değirmen }
han: { setting: hall }
baraj: { setting: lake }
maden-ocagi: { setting: cave }
otopark: { en: a car, near: city, element: car }
stadyum: { en: a football, emblem: soccer-ball, color: slate }
hayvanat-bahcesi: { setting: garden }
sirk: { en: a circus tent, element: tent }
dugun-salonu: { setting: hall }
ogrenci-yurdu: { setting: room }
siginak: { setting: cave }
cit: { en: a fence, emblem: wooden-fence, color: brown }
heykel: { en: a statue, emblem: stone-bust, color: sand }
piramit: { en: pyramids, setting: desert, emblem: 'mdi:pyramid', color: sand }
laboratuvar: { en: flasks, near: hall, emblem: round-bottom-flask, color: teal }
cardak: { setting: garden }
sera: { setting: garden }
bank: { en: a bench, pose: sitting, emblem: park-bench, color: brown }
tabela: { en: a signpost, emblem: direction-sign, color: brown }
lunapark: { en: a Ferris wheel, near: city, emblem: 'mdi:ferris-wheel', color: coral }
bakkal: { en: a basket, near: city, emblem: shopping-cart, color: teal }
apartman: { en: tall buildings, near: city, element: apartments }
kumes: { en: a barn, near: meadow, emblem: barn, color: tile }
iskele: { en: a pier, setting: sea, element: ferry }
yazlik: { en: a house, near: garden, element: house, color: white, title: Ev }
