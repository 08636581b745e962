yilan: { en: a snake, element: snake, emblem: snake, color: green, title: Yılan }
kopek: { en: a dog, element: dog, emblem: sitting-dog, title: Köpek }
kedi: { en: a cat, element: cat, emblem: cat, title: Kedi }
balik: { en: fish, near: sea, element: fish, emblem: circling-fish, color: orange, title: Balıklar }
kurt: { en: a wolf, near: forest, element: wolf, emblem: wolf-howl, title: Kurt }
deve: { en: a camel, near: desert, element: camel, emblem: camel, title: Deve }
kaplumbaga: { en: a turtle, emblem: sea-turtle, color: green, title: Kaplumbağa }
karinca: { en: ants, emblem: ant, color: brown, title: Karınca }
kelebek: { en: butterflies, near: garden, element: butterflies, emblem: 'mdi:butterfly', title: Kelebekler }
kurbaga: { en: a frog, near: lake, element: frog, emblem: frog, title: Kurbağa }
tilki: { en: a fox, near: forest, element: fox, emblem: fox, title: Tilki }
akrep: { en: a scorpion, emblem: scorpion, color: tile, title: Akrep }
ari: { en: a bee, near: garden, emblem: bee, color: yellow, title: Arı }
aslan: { en: a lion, element: lion, emblem: lion, title: Aslan }
at: { en: a horse, near: meadow, element: horse, emblem: horseshoe, title: At }
ayi: { en: a bear, near: forest, element: bear, emblem: bear-face, title: Ayı }
bocek: { en: a beetle, emblem: scarab-beetle, color: teal }
ceylan: { en: a gazelle, near: forest, element: deer, emblem: deer, title: Ceylan }
domuz: { en: a boar, emblem: boar, color: brown }
esek: { en: a donkey, element: horse, emblem: 'mdi:donkey', color: stone, title: Eşek }
fare: { en: a mouse, element: mouse, emblem: rat, title: Fare }
fil: { en: an elephant, element: elephant, emblem: elephant, title: Fil }
inek: { en: a cow, near: meadow, element: cow, emblem: cow, title: İnek }
kaplan: { en: a tiger, emblem: tiger-head, color: orange, title: Kaplan }
keci: { en: a goat, near: mountains, element: goat, emblem: goat, title: Keçi }
koyun: { en: a sheep, near: meadow, element: sheep, emblem: sheep, title: Koyun }
maymun: { en: a monkey, emblem: monkey, color: brown, title: Maymun }
orumcek: { en: a spider's web, emblem: spider-web, color: slate, title: Örümcek Ağı }
sinek: { en: a fly, emblem: fly, color: slate }
tavsan: { en: a rabbit, element: rabbit, emblem: rabbit, title: Tavşan }
timsah: { en: a crocodile, near: lake }
yarasa: { en: a bat, time: night, emblem: bat, color: navy, title: Yarasa }
gergedan: { en: a rhinoceros }
geyik: { en: a stag, near: forest, element: deer, emblem: deer, title: Geyik }
kuzu: { en: a lamb, near: meadow, element: sheep, emblem: sheep, title: Kuzu }
okuz: { en: an ox, element: bull, emblem: cow, color: brown, title: Öküz }
yunus: { en: a dolphin, near: sea, element: dolphin, emblem: dolphin, title: Yunus }
zurafa: { en: a giraffe }
hamam-bocegi: { en: a beetle, emblem: long-antennae-bug, color: brown }
kertenkele: { en: a lizard, emblem: gecko, color: green, title: Kertenkele }
kirpi: { en: a hedgehog, emblem: hedgehog, color: brown, title: Kirpi }
koc: { en: a ram, element: ram, emblem: ram-profile, title: Koç }
kopekbaligi: { en: a shark's fin, near: sea, emblem: shark-fin, color: slate }
salyangoz: { en: a snail, emblem: snail, color: brown, title: Salyangoz }
sincap: { en: a squirrel, near: forest, element: squirrel, emblem: squirrel, title: Sincap }
zebra: { en: a zebra }
ahtapot: { en: an octopus, near: underwater, emblem: octopus, color: coral, title: Ahtapot }
balina: { en: a whale, near: underwater, element: whale, emblem: sperm-whale, title: Balina }
boga: { en: a bull, element: bull, emblem: charging-bull, title: Boğa }
bukalemun: { en: a chameleon, emblem: chameleon-glyph, color: green }
cakal: { en: a jackal, element: wolf, color: sand, title: Çakal }
cekirge: { en: a grasshopper, emblem: cricket, color: green }
dana: { en: a calf, element: cow, emblem: cow }
denizanasi: { en: a jellyfish, near: underwater, emblem: jellyfish, color: lilac, title: Denizanası }
denizati: { en: a seahorse, near: underwater, emblem: seahorse, color: coral, title: Denizatı }
denizyildizi: { en: a starfish, near: sea, emblem: sea-star, color: coral }
fok: { en: a seal, near: sea, emblem: juggling-seal, color: slate }
hayvan: { en: paw prints, emblem: paw-print, color: brown }
kanguru: { en: a kangaroo, emblem: kangaroo, color: tile }
panter: { en: a panther, emblem: feline, color: navy, title: Panter }
cita: { en: a cheetah, emblem: feline, color: orange }
solucan: { en: an earthworm, emblem: earth-worm, color: coral }
tay: { en: a foal, near: meadow, element: horse, emblem: horseshoe, title: Tay }
ugur-bocegi: { en: a ladybird, emblem: ladybug, color: red, title: Uğur Böceği }
yengec: { en: a crab, near: sea, element: crab, title: Yengeç }
midye: { en: a mussel, emblem: mussel, color: navy }
tirtil: { en: a caterpillar, emblem: caterpillar, color: green }
kirkayak: { en: a centipede, emblem: centipede, color: brown }
ates-bocegi: { en: fireflies, time: night, emblem: sparkles, color: yellow }
yusufcuk: { en: a dragonfly, emblem: dragonfly, color: teal, title: Yusufçuk }
peygamberdevesi: { en: a mantis, emblem: praying-mantis, color: green }
panda: { en: a panda, emblem: panda, color: slate }
koala: { en: a koala, emblem: koala, color: slate }
hamster: { en: a hamster, element: mouse, color: sand }
dinozor: { en: a dinosaur, emblem: diplodocus, color: green }
kunduz: { en: a beaver, emblem: beaver, color: brown }
vasak: { en: a lynx, emblem: lynx-head, color: tile }
yilan-baligi: { en: an eel, emblem: eel, color: teal }
japon-baligi: { en: goldfish, element: fish, emblem: tropical-fish, color: orange }
mercan: { en: coral, near: underwater, emblem: coral, color: coral, title: Mercan }
kovan: { en: a bee, near: garden, emblem: bee, color: yellow, title: Arı }
akvaryum: { en: fish, emblem: circling-fish, color: orange, title: Balıklar }
