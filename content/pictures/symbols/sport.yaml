futbol: { en: a football, pose: running, emblem: soccer-ball, color: slate }
gol-atmak: { en: a football, pose: running, emblem: soccer-ball, color: slate }
yaris: { en: a finishing flag, pose: running, emblem: checkered-flag, color: slate }
zafer: { en: a trophy, emblem: laurels-trophy, color: yellow }
basketbol: { en: a basketball, pose: reaching, emblem: basketball-ball, color: orange }
voleybol: { en: a volleyball, pose: reaching, emblem: volleyball-ball, color: blue }
tenis: { en: a racket, emblem: tennis-racket, color: green }
boks: { en: a boxing glove, emblem: boxing-glove, color: red }
spor-yapmak: { pose: running }
yoga: { en: a lotus, pose: sitting, emblem: lotus, color: pink }
kayak: { en: skis, setting: mountains, weather: snow, emblem: skis, color: red }
paten: { en: a skate, pose: dancing, emblem: ice-skate, color: ice }
sorf: { en: a great wave, setting: sea, element: wave }
dalis: { pose: swimming }
ata-binmek: { en: a horse, near: meadow, element: horse, emblem: horseshoe, title: At }
okculuk: { en: a target, emblem: archery-target, color: red }
maraton: { near: road, pose: running }
jimnastik: { pose: dancing }
parasut: { en: a parachute, pose: floating, emblem: parachute, color: coral }
kamp-yapmak: { en: a tent, near: forest, element: tent, title: Çadır }
