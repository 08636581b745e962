arkadas: { en: a friend, element: someone, color: teal }
dusman: { en: a dark shadow, element: shadow }
ogretmen: { en: a teacher, element: someone, emblem: open-book, color: navy }
polis: { en: a badge, emblem: police-badge, color: navy }
asker: { en: a soldier, element: man, color: pine }
doktor: { en: a doctor, element: someone, emblem: stethoscope, color: white }
hirsiz: { en: a dark shadow, element: shadow }
kalabalik: { en: a crowd, element: crowd }
komsu: { en: a neighbour, element: woman, color: lilac }
yabanci: { en: a stranger, element: someone, color: slate, title: Yabancı }
patron: { en: a briefcase, emblem: briefcase, color: brown }
unlu: { en: a star, emblem: round-star, color: yellow }
misafir: { en: a guest, element: someone, emblem: teapot, title: Misafir }
kadin: { en: a woman, element: woman }
adam: { en: a man, element: man }
yasli-adam: { en: an old man, element: grandfather }
yasli-kadin: { en: an old woman, element: grandmother }
genc: { en: a young person, element: someone }
is-arkadasi: { en: a colleague, element: someone, color: navy }
sinif-arkadasi: { en: a friend, element: someone, color: blue }
ogrenci: { en: a satchel, emblem: school-bag, color: blue }
hemsire: { en: a nurse, element: woman, color: white }
disci: { emblem: 'mdi:tooth', color: ice }
hakim: { en: a gavel, emblem: gavel, color: brown }
avukat: { en: scales, emblem: scales, color: yellow }
imam: { en: an old man, element: grandfather, color: cream }
kral: { en: a crown, emblem: crown, color: yellow, title: Taç }
kralice: { en: a crown, emblem: queen-crown, color: yellow, title: Taç }
prenses: { en: a tiara, emblem: tiara, color: pink }
prens: { en: a prince, element: man, emblem: crown, color: violet }
sarkici: { en: a microphone, emblem: old-microphone }
oyuncu: { en: theatre masks, emblem: drama-masks }
futbolcu: { en: a football, emblem: soccer-ball, color: slate }
katil: { en: a dark shadow, element: shadow }
karanlik-figur: { en: a dark shadow, element: shadow, title: Gölge }
sapik: { en: a distant shadow, element: shadow }
zorba: { en: a dark shadow, element: shadow }
asci: { en: a chef's hat, emblem: chef-toque, color: slate }
coban: { en: a shepherd's crook, near: meadow, element: sheep, emblem: shepherds-crook }
ciftci: { en: wheat, near: meadow, emblem: wheat, color: yellow }
balikci: { en: a fishing boat, near: sea, element: sailboat }
berber: { en: scissors, emblem: scissors, color: slate }
terzi: { en: a sewing machine, emblem: sewing-machine, color: teal }
postaci: { en: a letter, emblem: envelope, color: tile }
pilot: { en: an aeroplane, element: airplane }
kaptan: { en: a ship's wheel, near: sea, emblem: ship-wheel, color: brown }
ressam: { en: an easel, emblem: easel, color: brown }
sair: { en: a quill, emblem: quill-ink, color: navy }
bilge: { en: an old sage, element: grandfather, color: violet, title: Bilge }
rehber: { en: a lantern, emblem: old-lantern, color: yellow }
palyaco: { en: a jester's hat, emblem: jester-hat, color: red }
sihirbaz: { en: a magician's hat, emblem: magic-hat }
hoca: { en: an old man, element: grandfather }
tanidik: { en: an acquaintance, element: someone }
kuyumcu: { en: a jewel, emblem: cut-diamond, color: ice }
kiz: { en: a young woman, element: girl }
mudur: { en: a briefcase, emblem: briefcase, color: brown }
kuafor: { en: scissors and a mirror, near: room, element: mirror, emblem: scissors, color: slate }
