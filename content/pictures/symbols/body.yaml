dis: { en: a pearl-white tooth, emblem: 'mdi:tooth', color: lilac }
dis-dokulmesi: { en: a pearl-white tooth, emblem: 'mdi:tooth', color: lilac }
takma-dis: { emblem: 'mdi:tooth', color: ice }
dis-cikarmak: { emblem: 'mdi:tooth', color: ice }
el: { en: an open hand }
ayak: { en: footprints }
goz: { en: an eye, emblem: semi-closed-eye, color: teal }
sac: { en: flowing hair, emblem: comb, color: brown }
sac-dokulmesi: { en: a comb, emblem: comb, color: brown }
sac-kesmek: { en: scissors, emblem: scissors, color: slate }
kan: { en: red petals }
kalp: { en: a heart, emblem: hearts, color: red, title: Kalp }
dudak: { emblem: lips, color: red }
kirpik: { emblem: eyelashes, color: navy }
nefes: { en: a breath of wind, emblem: 'mdi:weather-windy', color: ice }
gozyasi: { en: a single shining tear, emblem: drop, color: blue }
