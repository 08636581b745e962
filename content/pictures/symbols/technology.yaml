telefon: { en: a telephone, emblem: rotary-phone, color: coral }
bilgisayar: { en: a computer, emblem: laptop, color: slate }
mesaj: { en: a message, emblem: love-letter, color: teal }
sosyal-medya: { en: a phone, emblem: smartphone, color: slate }
televizyon: { en: a television, near: room, emblem: tv, color: slate }
buzdolabi: { en: a fridge, near: room, emblem: fridge, color: ice }
camasir-makinesi: { en: a washing machine, near: room, emblem: washing-machine, color: blue }
dikis-makinesi: { en: a sewing machine, emblem: sewing-machine, color: teal }
elektrik: { en: a light bulb, emblem: light-bulb, color: yellow }
sarj: { en: a battery, emblem: battery-25, color: green }
sifre: { en: a lock, emblem: dial-padlock, color: slate }
kamera: { en: a camera, emblem: video-camera, color: slate }
radyo: { en: a radio, emblem: pocket-radio, color: tile }
kulaklik: { en: headphones, emblem: headphones }
robot: { en: a robot, emblem: vintage-robot, color: slate }
navigasyon: { en: a compass, emblem: compass, color: teal }
makine: { en: cogs, emblem: gears, color: slate }
