hamilelik: { en: a budding flower, emblem: lotus, color: pink }
dogum: { en: a cradle, time: dawn, element: cradle }
emzirmek: { en: a cradle, element: cradle }
hastalik: { en: healing herbs, emblem: herbs-bundle, color: green }
yara: { emblem: sticking-plaster, color: sand }
ameliyat: { near: hall, emblem: stethoscope, color: teal }
ilac: { en: a medicine bottle, emblem: medicines, color: teal }
merhem: { en: a mortar of herbs, emblem: pestle-mortar, color: green }
kanser: { emblem: herbs-bundle, color: green }
kalp-krizi: { emblem: heart-beats, color: red }
bayilmak: { pose: floating }
bas-donmesi: { en: a spiral, emblem: 'mdi:weather-hurricane' }
ateslenmek: { emblem: thermometer-hot, color: red }
zehir: { en: a dark vial, emblem: potion-ball, color: green }
sifa: { en: healing herbs, emblem: herbs-bundle, color: green, title: Şifa }
tahlil: { emblem: test-tubes, color: teal }
