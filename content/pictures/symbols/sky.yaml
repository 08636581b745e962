ay: { en: the moon, time: night }
gunes: { en: the sun, time: day }
yildiz: { en: stars, time: night, emblem: polar-star, color: yellow, title: Yıldız }
gokkusagi: { en: a rainbow, element: rainbow, emblem: rainbow-star, title: Gökkuşağı }
kar: { en: snow, weather: snow }
yagmur: { en: rain, weather: rain }
bulut: { en: clouds, near: sky, weather: cloudy }
karanlik: { time: night }
simsek: { en: lightning, weather: storm }
firtina: { en: a storm, weather: storm }
dolu: { en: hail, weather: snow }
isik: { en: radiant light, emblem: sparkles, color: yellow, title: Işık }
ruzgar: { en: wind, weather: cloudy }
gece: { time: night }
gok-gurultusu: { weather: storm }
gokyuzu: { near: sky }
golge: { en: a shadow, element: shadow, title: Gölge }
hortum: { en: a whirlwind, weather: storm, emblem: tornado, color: slate }
sis: { en: fog, weather: fog }
yildirim: { en: lightning, weather: storm }
gunes-tutulmasi: { en: an eclipse, time: dusk, emblem: eclipse, color: yellow }
ay-tutulmasi: { en: an eclipse, time: night, emblem: eclipse, color: red }
gun-dogumu: { time: dawn }
yildiz-kaymasi: { en: a shooting star, time: night, emblem: falling-star, color: yellow, title: Kayan Yıldız }
gun-batimi: { time: dusk }
sabah: { time: dawn }
aksam: { time: dusk }
gunduz: { time: day }
ilkbahar: { en: spring blossom, near: garden }
yaz-mevsimi: { time: day }
sonbahar: { en: autumn leaves, element: tree, emblem: maple-leaf, color: orange }
kis: { weather: snow }
gezegen: { en: a ringed planet, time: night, emblem: ringed-planet, title: Gezegen }
uzay: { en: a ringed planet, setting: sky, time: night, emblem: ringed-planet }
meteor: { en: a shooting star, time: night, emblem: falling-star, color: yellow }
kuyruklu-yildiz: { en: a comet, time: night, emblem: falling-star, color: yellow, title: Kuyruklu Yıldız }
samanyolu: { en: the Milky Way, time: night, emblem: galaxy }
dunya: { en: the globe, emblem: earth-africa-europe, color: blue }
ufuk: { near: sea }
kuzey-isiklari: { en: northern lights, near: mountains, time: night }
ciy: { en: dew, time: dawn }
ayaz: { en: frost, weather: snow }
tipi: { weather: snow }
kum-firtinasi: { setting: desert, weather: fog }
kardan-adam: { en: a snowman, weather: snow, emblem: snowman, color: ice }
kara-delik: { en: a dark spiral, time: night, emblem: 'mdi:weather-hurricane', color: navy }
gok-kapisi: { en: a door of light, setting: sky, element: door, title: Kapı }
