su: { en: water, near: lake }
deniz: { setting: sea }
ates: { en: a fire, element: fire, emblem: fire, color: orange, title: Ateş }
dag: { setting: mountains }
nehir: { en: a river, setting: lake }
orman: { setting: forest }
col: { setting: desert }
toprak: { near: meadow }
camur: { near: road }
gol: { setting: lake }
kum: { near: desert }
magara: { setting: cave }
sel: { en: a great wave, setting: lake, weather: rain, element: wave }
tas: { en: stones, emblem: stone-pile, color: slate }
yangin: { en: flames, element: fire, emblem: fire, color: orange, title: Alevler }
deprem: { en: cracked earth, near: city, emblem: earth-crack, color: tile }
dalga: { en: a great wave, setting: sea, element: wave, emblem: big-wave, title: Dalga }
ada: { en: an island, setting: sea, element: lighthouse }
buz: { en: ice, weather: snow, emblem: snowflake-2, color: ice }
okyanus: { setting: sea }
pinar: { en: a spring, near: forest, element: fountain, title: Pınar }
ucurum: { en: a cliff, setting: mountains }
volkan: { en: a volcano, setting: mountains, emblem: smoking-volcano, color: tile }
bataklik: { setting: lake, weather: fog }
cig: { setting: mountains, weather: snow }
deniz-kabugu: { en: a seashell, near: sea, emblem: scallop, color: coral, title: Deniz Kabuğu }
duman: { en: smoke, weather: fog }
kaya: { en: rocks, near: mountains }
selale: { en: a waterfall, setting: lake, emblem: waterfall, color: blue, title: Şelale }
tepe: { setting: meadow }
tsunami: { en: a great wave, setting: sea, element: wave, emblem: big-wave, title: Dev Dalga }
vadi: { setting: mountains }
dere: { en: a stream, setting: lake }
sahil: { setting: sea }
girdap: { en: a whirlpool, near: sea, emblem: 'mdi:weather-hurricane', color: teal }
heyelan: { setting: mountains }
cukur: { near: cave }
cayir: { setting: meadow }
yayla: { setting: mountains }
ova: { setting: meadow }
tarla: { setting: meadow }
damla: { en: a drop, emblem: water-drop, color: blue }
buhar: { weather: fog }
kopuk: { en: bubbles, emblem: bubbles, color: ice }
buzdagi: { en: an iceberg, setting: sea, emblem: iceberg, color: ice }
vaha: { en: an oasis, setting: desert, emblem: oasis, color: green }
serap: { setting: desert }
kuraklik: { setting: desert }
afet: { weather: storm }
akinti: { near: sea }
su-alti: { setting: underwater }
korfez: { setting: sea }
gelgit: { setting: sea }
doga: { near: forest }
yeralti: { setting: cave }
ayak-izi: { en: footprints, emblem: footsteps, color: brown }
yanki: { near: mountains }
kutup: { setting: mountains, weather: snow }
yuva: { en: a nest, emblem: nest-eggs, color: brown, title: Yuva }
