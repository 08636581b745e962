ev: { en: a house, element: house, emblem: family-house, title: Ev }
eski-ev: { en: an old house, element: house, emblem: family-house, color: sand, title: Eski Ev }
yeni-ev: { en: a house, element: house, emblem: house-keys, color: white, title: Ev }
kapi: { en: a door ajar, element: door, emblem: arabic-door, title: Kapı }
merdiven: { en: a stairway, near: hall, element: stairs, emblem: 3d-stairs, title: Merdiven }
yatak: { en: a bed, near: room, element: bed }
pencere: { setting: room }
sandalye: { en: a chair, near: room, emblem: wooden-chair, color: brown }
asansor: { en: a lift, setting: hall, element: door, color: slate }
balkon: { setting: hall }
bodrum: { setting: cave }
cati: { en: rooftops, setting: city }
masa: { en: a table, element: table }
ayna: { en: a tall mirror, near: room, element: mirror, emblem: mirror-mirror, title: Ayna }
banyo: { en: a bathtub, setting: room, emblem: bathtub, color: blue }
mutfak: { en: a teapot, setting: room, emblem: teapot, color: tile }
oda: { setting: room }
tuvalet: { near: hall }
duvar: { en: a wall, emblem: brick-wall, color: tile }
hali: { en: a woven rug, near: room }
yatak-odasi: { en: a bed, setting: room, element: bed }
salon: { setting: room }
cocuk-odasi: { en: a cradle, setting: room, element: cradle }
koridor: { setting: hall }
tavan-arasi: { en: an old chest, setting: room, emblem: chest, color: brown }
tavan: { near: room }
esik: { en: a door ajar, element: door }
avlu: { setting: hall }
kiler: { en: jars, setting: room, emblem: covered-jar, color: tile }
ocak: { en: a hearth, near: room, emblem: fireplace, color: tile }
soba: { en: a stove, near: room, emblem: fireplace, color: tile }
cam: { near: room }
perde: { near: room }
koltuk: { en: an armchair, near: room, emblem: armchair, color: wine }
sedir: { en: a divan, near: room, emblem: sofa, color: wine }
dolap: { en: a wardrobe, near: room, emblem: 'mdi:wardrobe', color: brown }
raf: { en: shelves, emblem: bookshelf, color: brown }
sandik: { en: a chest, emblem: chest, color: brown, title: Sandık }
besik: { en: a cradle, near: room, element: cradle, title: Beşik }
yastik: { en: a pillow, emblem: pillow, color: lilac }
yorgan: { en: a bed, near: room, element: bed }
lamba: { en: a lamp, emblem: bed-lamp, color: yellow }
musluk: { en: a tap, emblem: tap, color: slate }
kapi-zili: { en: a bell, emblem: ringing-bell, color: yellow }
sutun: { en: a column, emblem: ionic-column, color: sand }
mobilya: { en: an armchair, near: room, emblem: armchair, color: wine }
tablo: { en: a painting, emblem: mona-lisa, color: brown }
vazo: { en: a vase, emblem: porcelain-vase, color: blue }
saksi: { en: a flowerpot, emblem: flower-pot, color: tile }
supurge: { en: a broom, emblem: broom, color: brown }
kova: { en: a bucket, emblem: full-wood-bucket-handle, color: brown }
sabun: { en: soap, emblem: soap, color: pink }
camasir: { en: a washing line, emblem: clothesline, color: blue }
sofra: { en: a laid table, element: table, title: Sofra }
tabak: { en: a plate, emblem: meal, color: teal }
bardak: { en: a glass, emblem: 'mdi:cup-water', color: blue }
fincan: { en: a coffee cup, emblem: coffee-cup, color: teal, title: Fincan }
kadeh: { en: a goblet, emblem: jeweled-chalice, color: yellow }
kasik: { en: a spoon, emblem: spoon, color: slate }
tencere: { en: a cooking pot, emblem: cooking-pot, color: tile }
kazan: { en: a cauldron, emblem: cauldron, color: slate }
caydanlik: { en: a teapot, emblem: teapot, color: tile }
cezve: { en: a coffee pot, emblem: coffee-cup, color: tile }
testi: { en: a clay jug, emblem: amphora, color: tile, title: Testi }
sise: { en: a bottle, emblem: square-bottle, color: teal }
kavanoz: { en: a jar, emblem: mason-jar, color: teal }
sepet: { en: a basket, emblem: basket, color: brown }
fici: { en: a barrel, emblem: barrel, color: brown }
anahtar-deligi: { en: a keyhole, emblem: key-lock, color: yellow }
gizli-gecit: { en: a hidden door, near: cave, element: door, title: Gizli Kapı }
dus: { en: falling water, emblem: shower, color: blue }
lavabo: { en: a tap, emblem: tap, color: slate }
kup: { en: a clay jar, emblem: amphora, color: tile, title: Küp }
battaniye: { en: a bed, near: room, element: bed }
