muzik: { en: musical notes, emblem: musical-notes, title: Ezgi }
sarki: { en: musical notes, emblem: musical-notes, title: Şarkı }
ninni: { en: a cradle, element: cradle, emblem: musical-notes, title: Ninni }
davul: { en: a drum, emblem: drum, color: tile }
zurna: { en: a horn, emblem: clarinet, color: brown }
flut: { en: a flute, emblem: flute, color: brown }
keman: { en: a violin, emblem: violin, color: tile, title: Keman }
ney: { en: a reed flute, emblem: flute, color: sand, title: Ney Sesi }
saz: { en: a long-necked lute, emblem: banjo, color: brown }
gitar: { en: a guitar, emblem: guitar, color: tile, title: Gitar }
piyano: { en: a piano, emblem: grand-piano, color: navy, title: Piyano }
ud: { en: an oud, emblem: banjo, color: tile }
darbuka: { en: a goblet drum, emblem: djembe, color: tile }
klarnet: { en: a clarinet, emblem: clarinet, color: navy }
kemence: { en: a fiddle, emblem: violin, color: brown }
borazan: { en: a trumpet, emblem: trumpet, color: yellow }
calgi: { en: a lyre, emblem: lyre, color: yellow }
orkestra: { en: a harp, near: hall, emblem: harp, color: yellow }
sahne: { en: a stage curtain, near: hall, emblem: theater-curtains, color: red }
film: { en: a film reel, emblem: film-spool, color: slate }
mikrofon: { en: a microphone, emblem: old-microphone, color: slate }
bale: { en: ballet shoes, pose: dancing, emblem: ballerina-shoes, color: pink }
siir: { en: a quill, emblem: scroll-quill, color: brown }
maske: { en: a mask, emblem: carnival-mask, color: violet, title: Maske }
kukla: { en: a marionette, emblem: puppet, color: tile }
oyuncak: { en: a spinning top, emblem: spinning-top, color: coral }
oyuncak-bebek: { en: a doll, emblem: matryoshka-dolls, color: red }
oyuncak-ayi: { en: a teddy bear, emblem: 'mdi:teddy-bear', color: brown }
balon: { en: a balloon, element: balloon, emblem: balloons, title: Balon }
ucurtma: { en: a kite, emblem: kite, color: coral, title: Uçurtma }
salincak: { en: a swing, emblem: tree-swing, color: green, title: Salıncak }
donme-dolap: { en: a Ferris wheel, emblem: 'mdi:ferris-wheel', color: coral }
satranc: { en: a chess piece, emblem: chess-knight, color: navy }
tavla: { en: a backgammon board, emblem: backgammon, color: brown }
iskambil: { en: playing cards, emblem: poker-hand, color: red }
yapboz: { en: a jigsaw piece, emblem: jigsaw-piece, color: teal }
bilgisayar-oyunu: { en: a game controller, emblem: gamepad, color: slate }
misket: { en: marbles, emblem: marbles, color: blue }
kumdan-kale: { en: a sandcastle, near: sea, emblem: sand-castle, color: sand }
