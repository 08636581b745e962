cicek: { en: flowers, near: garden, element: flowers, emblem: daisy, color: pink, title: Çiçekler }
agac: { en: a great tree, element: tree, emblem: oak, color: green, title: Ağaç }
gul: { en: roses, near: garden, element: flowers, emblem: rose, color: red, title: Güller }
yaprak: { en: a leaf, emblem: oak-leaf, color: green, title: Yaprak }
bugday: { en: wheat, near: meadow, emblem: wheat, color: yellow, title: Başaklar }
cimen: { near: meadow }
diken: { en: thorns, emblem: rose, color: pine }
tohum: { en: a sprouting seed, emblem: sprout, color: green, title: Tohum }
arpa: { en: barley, near: meadow, emblem: wheat, color: sand }
dal: { en: a branch, emblem: tree-branch, color: green }
ekin: { en: wheat, setting: meadow, emblem: wheat, color: yellow }
gelincik: { en: poppies, near: meadow, element: flowers, emblem: poppy, color: red, title: Gelincikler }
papatya: { en: daisies, near: meadow, element: flowers, emblem: daisy, color: white, title: Papatyalar }
sarmasik: { en: ivy, emblem: curling-vines, color: green, title: Sarmaşık }
lale: { en: tulips, near: garden, element: tulips, emblem: 'mdi:flower-tulip', color: red, title: Laleler }
karanfil: { en: carnations, element: flowers, color: coral, title: Karanfiller }
menekse: { en: violets, element: flowers, color: violet, title: Menekşeler }
nergis: { en: daffodils, element: flowers, color: yellow, title: Nergisler }
zambak: { en: lilies, element: tulips, color: white, title: Zambaklar }
orkide: { en: orchids, element: flowers, color: lilac, title: Orkide }
lavanta: { en: lavender, near: meadow, element: flowers, color: lilac, title: Lavantalar }
leylak: { en: lilac, element: tree, color: lilac, title: Leylak }
yasemin: { en: jasmine, element: flowers, emblem: jasmine, color: white, title: Yasemin }
sumbul: { en: hyacinths, element: flowers, color: blue, title: Sümbüller }
aycicegi: { en: a sunflower, near: meadow, emblem: sunflower, color: yellow, title: Ayçiçeği }
nilufer: { en: a water lily, near: lake, emblem: lotus, color: pink, title: Nilüfer }
kardelen: { en: snowdrops, weather: snow, element: tulips, color: white, title: Kardelen }
kaktus: { en: a cactus, near: desert, emblem: cactus, color: green }
cinar: { en: a plane tree, element: tree, title: Çınar }
cam-agaci: { en: pines, near: forest, emblem: pine-tree, color: pine }
mese: { en: an oak, element: tree, title: Meşe }
sogut: { en: a willow, near: lake, emblem: willow-tree, color: green, title: Söğüt }
selvi: { en: cypresses, near: garden }
kavak: { en: poplars, near: road }
palmiye: { en: a palm, near: sea, emblem: palm-tree, color: green }
fidan: { en: a sapling, emblem: seedling, color: green, title: Fidan }
kok: { en: roots, emblem: tree-roots, color: brown }
feslegen: { en: basil, emblem: herbs-bundle, color: green }
ihlamur: { en: a linden leaf, emblem: linden-leaf, color: green }
yonca: { en: a clover, emblem: shamrock, color: green, title: Yonca }
pamuk: { en: cotton, emblem: cotton-flower, color: sand }
yosun: { en: seaweed, emblem: algae, color: green }
kamis: { en: reeds, near: lake }
bitki: { en: a green plant, emblem: fern, color: green }
