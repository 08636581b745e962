ucmak: { pose: flying }
dusmek: { pose: floating }
yuzmek: { pose: swimming }
kacmak: { pose: running }
kovalanmak: { en: a following shadow, pose: running }
aglamak: { en: a single shining tear, pose: sitting, emblem: drop, color: blue }
sarilmak: { en: an embrace, emblem: nested-hearts, color: pink }
opmek: { en: floating hearts, emblem: hearts, color: red }
aramak: { en: a lantern, pose: walking, emblem: old-lantern, color: yellow }
olmek: { en: an hourglass, emblem: hourglass }
bogulmak: { en: rising bubbles, setting: underwater, pose: floating }
saklanmak: { pose: sitting }
kosmak: { pose: running }
tirmanmak: { near: mountains, pose: reaching }
dans-etmek: { pose: dancing }
temizlik-yapmak: { en: a broom, near: room, emblem: broom, color: brown }
yemek-pisirmek: { en: a cooking pot, near: room, emblem: cooking-pot, color: tile }
yemek-yemek: { en: a laid table, element: table }
yikanmak: { en: falling water, emblem: shower, color: blue }
kurtarmak: { pose: reaching }
yurumek: { pose: walking }
beklemek: { pose: standing }
sarki-soylemek: { en: musical notes, emblem: musical-notes }
yazi-yazmak: { en: a quill, emblem: quill-ink, color: navy }
okumak: { en: an open book, pose: sitting, emblem: open-book, color: brown }
resim-yapmak: { en: a painter's palette, emblem: palette, color: coral }
fotograf-cekmek: { en: a camera, emblem: photo-camera, color: slate }
alisveris: { en: a shopping bag, near: city, emblem: shopping-bag, color: pink }
hediye-vermek: { en: a gift, emblem: present, color: red }
yardim-etmek: { pose: reaching }
tokalasmak: { en: a handshake, emblem: shaking-hands, color: teal }
atlamak: { pose: floating }
ayagi-kaymak: { pose: floating }
tutunmak: { pose: reaching }
asagi-inmek: { pose: walking }
karsiya-gecmek: { pose: walking }
geri-donmek: { near: road, pose: walking }
gezmek: { pose: walking }
sallanmak: { en: a swing, emblem: tree-swing, color: green }
suruklenmek: { pose: floating }
yuk-tasimak: { en: a heavy bundle, pose: walking, emblem: knapsack, color: brown }
uyumak: { en: a bed, time: night, element: bed }
dinlenmek: { pose: sitting }
yorulmak: { pose: sitting }
suslenmek: { en: a hand mirror, emblem: mirror-mirror, color: pink }
camasir-yikamak: { en: a washing line, emblem: clothesline, color: blue }
supurmek: { en: a broom, emblem: broom, color: brown }
dikis-dikmek: { en: a needle and thread, emblem: sewing-needle, color: teal }
orgu-ormek: { en: a ball of wool, emblem: wool, color: coral }
hamur-yogurmak: { en: a rolling pin, emblem: dough-roller, color: brown }
sofra-kurmak: { en: a laid table, element: table }
su-icmek: { en: a glass of water, emblem: 'mdi:cup-water', color: blue }
sulamak: { en: a watering can, near: garden, emblem: watering-can, color: teal }
agac-dikmek: { en: a sapling, near: garden, emblem: seedling, color: green }
hasat: { en: sheaves of wheat, setting: meadow, emblem: grain-bundle, color: yellow }
meyve-toplamak: { en: a fruit tree, near: garden, pose: reaching, element: tree }
toprak-kazmak: { en: a spade, emblem: spade, color: brown }
balik-tutmak: { en: a fishing rod, near: lake, element: fish, emblem: fishing-pole }
avlanmak: { near: forest }
tamir-etmek: { en: tools, emblem: toolbox, color: slate }
insa-etmek: { en: bricks, emblem: brick-wall, color: tile }
boyamak: { en: a paintbrush, emblem: paint-brush, color: coral }
atese-vermek: { en: flames, element: fire }
kilitlemek: { en: a padlock, emblem: padlock, color: yellow }
kapi-calmak: { en: a door, element: door }
secmek: { en: a signpost, emblem: direction-signs, color: brown }
yol-sormak: { en: a signpost, near: road, emblem: direction-signs, color: brown }
dilek-tutmak: { en: a shooting star, pose: reaching, emblem: falling-star, color: yellow }
kurek-cekmek: { en: a boat, near: lake, element: sailboat }
ates-yakmak: { en: a campfire, element: fire }
susamak: { en: a glass of water, emblem: 'mdi:cup-water', color: blue }
