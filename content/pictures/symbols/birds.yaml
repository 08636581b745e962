kus: { en: birds, element: birds, emblem: peace-dove, title: Kuşlar }
kartal: { en: an eagle, near: mountains, element: eagle, emblem: eagle-emblem, title: Kartal }
baykus: { en: an owl, time: night, emblem: barn-owl, color: brown, title: Baykuş }
guvercin: { en: doves, element: birds, emblem: dove, title: Güvercinler }
horoz: { en: a rooster, element: rooster, emblem: rooster, title: Horoz }
karga: { en: crows, element: birds, emblem: raven, color: black, title: Kargalar }
tavuk: { en: a hen, emblem: chicken, color: tile }
leylek: { en: a stork, element: stork, emblem: heron, title: Leylek }
ordek: { en: a duck, near: lake, emblem: duck, color: teal, title: Ördek }
papagan: { en: a parrot, emblem: parrot-head, color: green, title: Papağan }
sahin: { en: a falcon, element: eagle, emblem: hawk-emblem, title: Şahin }
tavus-kusu: { en: a peacock, emblem: feather, color: teal, title: Tavus Tüyü }
akbaba: { en: a vulture, element: eagle, emblem: vulture, color: bark }
civciv: { en: a chick, emblem: 'mdi:bird', color: yellow }
deve-kusu: { en: an ostrich, emblem: ostrich, color: slate }
kaz: { en: a goose, emblem: goose, color: slate }
marti: { en: seagulls, near: sea, element: birds, emblem: seagull, title: Martılar }
penguen: { en: a penguin, emblem: penguin, color: navy }
serce: { en: sparrows, element: birds, color: brown, title: Serçeler }
bulbul: { en: a nightingale, near: garden, emblem: finch, color: brown, title: Bülbül }
kugu: { en: a swan, near: lake, element: swan, emblem: swan, title: Kuğu }
turna: { en: cranes, element: birds, emblem: heron, title: Turnalar }
kirlangic: { en: swallows, element: birds, color: navy, title: Kırlangıçlar }
muhabbet-kusu: { en: a budgerigar, emblem: finch, color: teal }
kumru: { en: turtle doves, element: birds, emblem: peace-dove, color: sand, title: Kumrular }
flamingo: { en: a flamingo, near: lake, emblem: flamingo, color: pink, title: Flamingo }
kus-yuvasi: { en: a nest, emblem: nest-eggs, color: brown, title: Yuva }
kanat: { en: wings, pose: flying, emblem: feathered-wing, color: lilac }
tuy: { en: a feather, emblem: feather, color: lilac, title: Tüy }
kanarya: { en: a canary, emblem: finch, color: yellow }
