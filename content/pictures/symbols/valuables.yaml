altin: { en: gold coins, emblem: two-coins, color: yellow, title: Altın }
para: { en: coins, emblem: coins, color: yellow }
cuzdan: { en: a wallet, emblem: wallet, color: brown }
yuzuk: { en: a ring, emblem: diamond-ring, color: yellow, title: Yüzük }
kupe: { en: earrings, emblem: drop-earrings, color: teal, title: Küpe }
gumus: { en: silver, emblem: two-coins, color: ice }
bilezik: { en: a gold bracelet, emblem: torc, color: yellow, title: Bilezik }
kolye: { en: a necklace, emblem: gem-pendant, color: teal, title: Kolye }
elmas: { en: a diamond, emblem: cut-diamond, color: ice, title: Elmas }
inci: { en: a pearl, emblem: oyster-pearl, color: lilac, title: İnci }
mucevher: { en: jewels, emblem: gems, color: teal, title: Mücevher }
hazine: { en: a treasure chest, emblem: open-treasure-chest, color: yellow, title: Hazine }
bozuk-para: { en: coins, emblem: coins, color: yellow }
doviz: { en: banknotes, emblem: banknote, color: green }
kredi-karti: { emblem: swipe-card, color: blue }
borc: { en: scales, emblem: scales, color: slate }
fatura: { en: papers, emblem: papers, color: slate }
miras: { en: an old chest, emblem: locked-chest, color: brown }
tapu: { en: a deed, emblem: tied-scroll, color: sand }
piyango: { en: a clover, emblem: shamrock, color: green }
kumbara: { en: a piggy bank, emblem: piggy-bank, color: pink }
celik-kasa: { en: a strongbox, emblem: strongbox, color: slate }
tac: { en: a crown, emblem: queen-crown, color: yellow, title: Taç }
madalya: { en: a medal, emblem: medal, color: yellow }
yakut: { en: a ruby, emblem: cut-diamond, color: red, title: Yakut }
zumrut: { en: an emerald, emblem: emerald, color: green, title: Zümrüt }
firuze: { en: a turquoise, emblem: gem-pendant, color: teal }
kristal: { en: crystals, emblem: crystal-cluster, color: lilac, title: Kristal }
boncuk: { en: beads, emblem: pearl-necklace, color: blue }
maas: { en: coins, emblem: coins, color: yellow }
