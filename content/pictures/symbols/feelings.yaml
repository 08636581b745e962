ozlem: { pose: reaching }
yalnizlik: { pose: sitting }
huzur: { pose: sitting }
sevinc: { pose: dancing }
uzuntu: { pose: sitting }
telas: { pose: running }
ask: { en: a heart, emblem: hearts, color: red }
