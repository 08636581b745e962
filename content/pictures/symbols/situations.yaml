gec-kalmak: { en: a clock, pose: running, emblem: alarm-clock, color: coral }
kaybolmak: { en: a compass, pose: walking, weather: fog, emblem: compass, color: yellow }
kipirdayamamak: { en: chains, pose: standing, emblem: breaking-chain, color: slate }
aldatilmak: { en: a broken heart, emblem: broken-heart, color: wine }
terk-edilmek: { en: a broken heart, pose: sitting, emblem: broken-heart, color: wine }
kaza: { en: a car, near: road, weather: rain, element: car }
araba-kullanmak: { en: a car, setting: road, element: car, emblem: steering-wheel }
savas: { en: a smoky sky, weather: storm, emblem: crossed-sabres, color: slate }
kavga: { en: a stormy sky, weather: storm }
hirsizlik: { en: a dark shadow, element: shadow }
tasinmak: { en: boxes, emblem: cardboard-box, color: sand }
takip-edilmek: { en: a following shadow, pose: walking, element: shadow }
kosamamak: { pose: running }
mahsur-kalmak: { en: a birdcage, emblem: bird-cage, color: slate }
saldiriya-ugramak: { en: a stormy sky, weather: storm }
kacirilmak: { en: a dark shadow, element: shadow }
rezil-olmak: { en: a mask, emblem: drama-masks }
dislanmak: { en: a distant crowd, element: crowd }
reddedilmek: { en: a closed door, emblem: closed-doors, color: slate }
suclanmak: { en: scales, emblem: scales, color: slate }
tutuklanmak: { emblem: handcuffs, color: slate }
fren-tutmamak: { en: a car, setting: road, element: car }
ulasamamak: { pose: reaching }
tuvalet-bulamamak: { en: a door, near: hall, pose: walking, element: door }
eve-birinin-girmesi: { en: a dark shadow, setting: room, element: shadow }
disarida-kalmak: { en: a door, element: door }
barismak: { en: a dove, emblem: peace-dove, color: teal }
yalan: { en: a mask, emblem: duality-mask }
sir-saklamak: { en: a locked box, emblem: locked-chest, color: brown, title: Sır }
haber-almak: { en: a letter, emblem: envelope, color: tile, title: Haber }
patlama: { en: distant flames, element: fire }
ev-yikilmasi: { en: an old house, emblem: damaged-house, color: tile }
ucak-dusmesi: { en: an aeroplane, setting: sky, weather: storm, element: airplane }
gemi-batmasi: { en: a ship, setting: sea, weather: storm, element: ferry }
yolda-kalmak: { setting: road }
trafikte-kalmak: { en: a car, setting: city, element: car }
yanlis-yere-gitmek: { en: a signpost, pose: walking, emblem: direction-signs, color: brown }
sira-beklemek: { en: a crowd, element: crowd }
donusmek: { en: butterflies, element: butterflies }
gecmise-donmek: { en: an hourglass, emblem: hourglass, color: yellow }
uyanamamak: { en: a bed, time: night, element: bed }
ruyada-oldugunu-fark-etmek: { en: a dreamcatcher, emblem: dream-catcher }
kabus: { time: night }
sahneye-cikmak: { en: a stage curtain, setting: hall, emblem: theater-curtains, color: red }
ozgur-kalmak: { en: birds, pose: reaching, element: birds }
esir-dusmek: { en: chains, emblem: breaking-chain, color: slate }
karanlikta-kalmak: { en: a candle, time: night, emblem: candle-holder, color: yellow }
