cin: { en: a dark shadow, time: night, element: shadow }
karabasan: { en: a dark shadow, near: room, time: night, element: shadow, title: Gölge }
hayalet: { en: a pale ghost, weather: fog, element: someone, color: white }
canavar: { en: a dark shadow, element: shadow, emblem: beast-eye }
dev: { en: a giant, emblem: giant, color: slate }
ejderha: { en: a dragon, near: mountains, emblem: sea-dragon, color: red, title: Ejderha }
anka-kusu: { en: a phoenix, element: eagle, emblem: freedom-dove, color: orange, title: Anka }
zombi: { en: a dark shadow, weather: fog, element: shadow }
uzayli: { en: a flying saucer, time: night, emblem: ufo, color: teal }
vampir: { en: bats, time: night, emblem: bat, color: wine }
cadi: { en: a witch's hat, time: night, emblem: pointy-hat }
buyu: { en: a crystal wand, emblem: crystal-wand, title: Büyü }
peri: { en: a fairy, element: angel, emblem: fairy, color: lilac, title: Peri }
deniz-kizi: { en: a mermaid, near: underwater, emblem: mermaid, color: teal, title: Deniz Kızı }
sahmeran: { en: a crowned serpent, near: cave, element: snake, color: teal, title: Şahmeran }
kurt-adam: { en: a wolf, near: forest, time: night, element: wolf }
gulyabani: { en: a dark shadow, element: shadow }
tek-boynuzlu-at: { en: a unicorn, emblem: unicorn, color: lilac }
super-kahraman: { pose: flying }
noel-baba: { en: a red hat, weather: snow, emblem: santa-hat, color: red }
masal: { en: a fairy-tale castle, element: castle, title: Masal }
kafdagi: { setting: mountains }
sihirli-lamba: { en: a magic lamp, emblem: magic-lamp, color: yellow, title: Sihirli Lamba }
ucan-hali: { en: a flying carpet, pose: flying, emblem: 'mdi:rug', color: wine }
abihayat: { en: a fountain, element: fountain }
zaman-yolculugu: { en: a pocket watch, emblem: pocket-watch, color: yellow }
firavun: { en: pyramids, near: desert, emblem: 'mdi:pyramid', color: sand }
korsan: { en: a galleon, near: sea, emblem: galleon, color: brown }
