elma: { en: an apple, emblem: shiny-apple, color: red, title: Elma }
ekmek: { en: bread, emblem: bread, color: sand, title: Ekmek }
incir: { en: figs, emblem: 'own:fig', title: İncir }
uzum: { en: grapes, emblem: grapes, color: violet, title: Üzüm }
yumurta: { en: eggs, emblem: nest-eggs, color: sand }
ceviz: { en: walnuts }
domates: { en: a tomato, emblem: tomato, color: red }
fasulye: { en: beans, emblem: peas, color: green }
findik: { en: hazelnuts, emblem: acorn, color: brown }
hurma: { en: dates, emblem: palm-tree, color: green }
karpuz: { en: a watermelon, emblem: watermelon, color: red }
meyve: { en: fruit, emblem: fruit-bowl, color: coral }
nar: { en: a pomegranate, emblem: 'own:pomegranate', color: red, title: Nar }
pirinc: { en: rice, emblem: bowl-of-rice, color: teal }
portakal: { en: an orange, emblem: orange, color: orange }
sut: { en: milk, emblem: jug, color: ice }
zeytin: { en: olives, emblem: olive, color: green, title: Zeytin Dalı }
bal: { en: honey, emblem: honey-jar, color: yellow, title: Bal }
badem: { en: almonds, emblem: almond, color: brown }
biber: { en: a pepper, emblem: chili-pepper, color: red }
cay: { en: a glass of tea, emblem: 'own:tea-glass', color: tile, title: Çay }
cilek: { en: a strawberry, emblem: strawberry, color: red, title: Çilek }
kabak: { en: a pumpkin, emblem: pumpkin, color: orange }
kahve: { en: a cup of coffee, emblem: coffee-cup, color: brown, title: Kahve }
kiraz: { en: cherries, emblem: cherry, color: red, title: Kiraz }
muz: { en: bananas, emblem: banana-bunch, color: yellow }
patates: { en: potatoes, emblem: potato, color: sand }
patlican: { en: an aubergine, emblem: aubergine }
peynir: { en: cheese, emblem: cheese-wedge, color: yellow }
sarimsak: { en: garlic, emblem: garlic, color: lilac }
sarap: { en: a glass of wine, emblem: wine-glass, color: wine }
seker: { en: sweets, emblem: wrapped-sweet, color: pink }
tuz: { en: salt, emblem: salt-shaker, color: slate }
armut: { en: a pear, emblem: pear, color: lime }
ayva: { en: a quince, emblem: pear, color: yellow }
baklava: { en: baklava }
cikolata: { en: chocolate, emblem: chocolate-bar, color: brown }
dondurma: { en: ice cream, emblem: ice-cream-cone, color: pink }
dut: { en: mulberries, emblem: raspberry, color: wine }
erik: { en: plums, emblem: plum }
fistik: { en: nuts, emblem: peanut, color: sand }
havuc: { en: a carrot, emblem: carrot, color: orange }
lahana: { en: a cabbage, emblem: cabbage, color: green }
pasta: { en: a cake, emblem: cake-slice, color: pink }
pirasa: { en: a leek, emblem: leek, color: green }
seftali: { en: a peach, emblem: peach, color: coral }
tatli: { en: a sweet, emblem: cupcake, color: pink }
yemek: { en: a laid table, element: table, emblem: hot-meal }
corba: { en: a bowl of soup, emblem: hot-meal, color: tile }
pilav: { en: rice, emblem: bowl-of-rice, color: teal }
simit: { en: a sesame ring }
limon: { en: a lemon, emblem: cut-lemon, color: yellow }
mandalina: { en: a tangerine, emblem: tangerine, color: orange }
kayisi: { en: an apricot, emblem: peach, color: orange }
bogurtlen: { en: blackberries, emblem: raspberry }
misir: { en: corn, emblem: corn, color: yellow }
mantar: { en: mushrooms, emblem: mushrooms, color: tile }
zeytinyagi: { en: olives, emblem: olive, color: green }
un: { en: flour, emblem: flour, color: sand }
recel: { en: a jar of jam, emblem: covered-jar, color: red }
lokum: { en: Turkish delight, emblem: wrapped-sweet, color: pink }
kek: { en: a cake, emblem: cupcake, color: sand }
pizza: { en: a pizza, emblem: pizza-slice, color: orange }
kahvalti: { en: a breakfast table, time: dawn, element: table }
sebze: { en: vegetables, emblem: broccoli, color: green }
enginar: { en: an artichoke, emblem: artichoke, color: green }
ananas: { en: a pineapple, emblem: pineapple, color: yellow }
gul-suyu: { en: rose water, emblem: perfume-bottle, color: pink }
