dis: { en: a pearl-white tooth, emblem: 'mdi:tooth', color: ice }
dis-dokulmesi: { en: a pearl-white tooth, emblem: 'mdi:tooth', color: ice }
takma-dis: { emblem: 'mdi:tooth', color: ice }
dis-cikarmak: { emblem: 'mdi:tooth', color: ice }
el: { en: an open hand, emblem: magic-palm, color: coral }
ayak: { en: footprints, emblem: footprint, color: sand }
goz: { en: an eye, emblem: semi-closed-eye, color: teal }
kulak: { emblem: human-ear, color: coral }
sac: { en: flowing hair, emblem: comb, color: brown }
sac-dokulmesi: { en: a comb, emblem: comb, color: brown }
sac-kesmek: { en: scissors, emblem: scissors, color: slate }
kan: { en: red petals, emblem: drop, color: red }
kalp: { en: a heart, emblem: hearts, color: red, title: Kalp }
beyin: { emblem: brain, color: pink }
dudak: { emblem: lips, color: red }
kirpik: { emblem: eyelashes, color: navy }
nefes: { en: a breath of wind, emblem: 'mdi:weather-windy', color: ice }
gozyasi: { en: a single shining tear, emblem: drop, color: blue }
