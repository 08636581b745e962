anne: { en: a motherly woman, element: woman }
baba: { en: a fatherly man, element: man }
kardes: { en: a sibling, element: someone }
abla: { en: a young woman, element: girl }
abi: { en: a young man, element: man, color: teal }
es: { en: a companion, element: someone, emblem: linked-rings, color: wine }
sevgili: { en: a beloved companion, element: someone, emblem: hearts, color: wine }
eski-sevgili: { en: a distant figure, element: someone, emblem: broken-heart, color: slate }
eski-es: { en: a distant figure, element: someone, emblem: broken-heart, color: slate }
bebek: { en: a cradle, element: cradle, emblem: 'mdi:cradle', title: Beşik }
cocuk: { en: a child, element: child, title: Çocuk }
ogul: { en: a child, element: child, color: blue }
kiz-evlat: { en: a child, element: child, color: pink }
olu: { en: a figure in white, element: someone, color: white, unnamed: true }
dede: { en: an old man, element: grandfather }
nine: { en: an old woman, element: grandmother }
aile: { en: a family, element: crowd }
teyze: { en: a woman, element: woman, color: coral }
amca: { en: a man, element: man, color: brown }
dayi: { en: a man, element: man, color: green }
hala-akraba: { en: a woman, element: woman, color: blue }
kaynana: { en: an older woman, element: grandmother, color: wine }
damat: { en: a groom, element: man, color: navy }
gelin: { en: a bride, element: bride, title: Gelin }
kayinpeder: { en: an older man, element: grandfather, color: navy }
torun: { en: a child, element: child }
yegen: { en: a child, element: child, color: teal }
kuzen: { en: a companion, element: someone }
akraba: { en: relatives, element: crowd }
yenge: { en: a woman, element: woman }
eniste: { en: a man, element: man }
gorumce: { en: a woman, element: girl }
elti: { en: a woman, element: girl }
baldiz: { en: a woman, element: girl }
kayinbirader: { en: a man, element: man }
nisanli: { en: a companion, element: someone, emblem: diamond-ring, color: wine }
hoslanilan-kisi: { en: a companion, element: someone, emblem: hearts, color: coral }
ikiz: { en: twins, element: someone }
uvey-anne: { en: a woman, element: woman }
uvey-baba: { en: a man, element: man }
ecdat: { en: an old man, element: grandfather, emblem: oak }
cocukluk: { en: a child, element: child, emblem: kite }
annelik: { en: a cradle, element: cradle }
baba-olmak: { en: a cradle, element: cradle }
lohusa: { en: a cradle, element: cradle }
eski-arkadas: { en: a friend, element: someone, color: teal }
anneanne: { en: an old woman, element: grandmother }
babaanne: { en: an old woman, element: grandmother }
