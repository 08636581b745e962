ayakkabi: { en: shoes, emblem: high-heel, color: red, title: Ayakkabı }
elbise: { en: a dress, emblem: ample-dress, color: pink }
gelinlik: { en: a wedding dress, wears: white }
canta: { en: a handbag, emblem: hand-bag, color: tile, title: Çanta }
ceket: { en: a jacket, emblem: moncler-jacket, color: navy }
gomlek: { en: a shirt, emblem: shirt, color: blue }
basortusu: { en: a silk scarf, devout: true }
tesettur: { devout: true }
sapka: { en: a hat, emblem: fedora, color: brown, title: Şapka }
corap: { en: socks, emblem: socks, color: coral }
eldiven: { en: gloves, emblem: gloves, color: wine }
palto: { en: a coat, emblem: moncler-jacket, color: navy }
pantolon: { en: trousers, emblem: trousers, color: navy }
etek: { en: a skirt, emblem: skirt, color: pink }
kemer: { en: a belt, emblem: belt, color: brown }
gozluk: { en: spectacles, emblem: spectacles, color: slate }
kumas: { en: a bolt of cloth, emblem: rolled-cloth, color: teal }
ipek: { en: silk, emblem: rolled-cloth, color: pink }
kiyafet: { en: clothes, emblem: hanger, color: brown }
kravat: { en: a tie, emblem: tie, color: wine }
tisort: { en: a T-shirt, emblem: t-shirt, color: teal }
terlik: { en: slippers, emblem: slippers, color: pink }
cizme: { en: boots, emblem: boots, color: brown }
kaftan: { en: a kaftan, emblem: robe, color: wine }
dugme: { en: a button, emblem: shirt-button, color: teal }
makyaj: { en: a lipstick, emblem: lipstick, color: red }
ruj: { en: a lipstick, emblem: lipstick, color: red }
parfum: { en: a perfume bottle, emblem: delicate-perfume, color: lilac }
toka: { en: a ribbon, emblem: bow-tie-ribbon, color: pink }
kostum: { en: a mask, emblem: carnival-mask }
nisanlik: { en: an evening gown, wears: pink }
duvak: { en: a bridal veil, wears: white }
mont: { en: a coat, emblem: moncler-jacket, color: navy }
patik: { en: knitted socks, emblem: socks, color: coral }
bot: { en: boots, emblem: boots, color: brown }
