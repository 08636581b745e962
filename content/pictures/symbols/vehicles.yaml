araba: { en: a car, near: road, element: car, emblem: city-car, title: Araba }
gemi: { en: a ship, near: sea, element: ferry, emblem: galleon, title: Gemi }
tren: { en: a train, near: meadow, element: train, emblem: steam-locomotive, title: Tren }
ucak: { en: an aeroplane, near: sky, element: airplane, emblem: commercial-airplane, title: Uçak }
bisiklet: { en: a bicycle, near: road, element: bicycle, emblem: dutch-bike, title: Bisiklet }
otobus: { en: a bus, near: road, element: bus, emblem: bus, title: Otobüs }
havaalani: { en: an aeroplane, setting: hall, element: airplane }
istasyon: { en: a train, near: hall, element: train, title: Tren }
fren: { en: a car, near: road, element: car }
direksiyon: { en: a steering wheel, near: road, emblem: steering-wheel, color: slate }
trafik: { en: a car, setting: city, element: car }
trafik-isigi: { en: traffic lights, near: city, emblem: traffic-lights-red, color: red }
tekerlek: { en: a wheel, emblem: cartwheel, color: brown }
taksi: { en: a taxi, near: city, element: car, color: yellow }
dolmus: { en: a minibus, near: city, element: bus, color: yellow }
metro: { en: a train, near: hall, emblem: subway-train, color: teal }
durak: { en: a bus, near: city, element: bus }
otogar: { en: a bus, near: city, element: bus }
ray: { en: a train, element: train }
kamyon: { en: a lorry, near: road, emblem: truck, color: red }
motosiklet: { en: a motorcycle, near: road, emblem: 'mdi:motorbike', color: red }
traktor: { en: a tractor, near: meadow, emblem: farm-tractor, color: red }
ambulans: { en: an ambulance, near: city, emblem: ambulance, color: red }
helikopter: { en: a helicopter, emblem: helicopter, color: teal }
kayik: { en: a small boat, near: lake, element: sailboat, emblem: sailboat, title: Kayık }
tekne: { en: a sailing boat, near: sea, element: sailboat, emblem: sailboat, title: Tekne }
vapur: { en: a ferry, near: sea, element: ferry, title: Vapur }
denizalti: { en: a submarine, near: underwater, emblem: submarine, color: yellow }
at-arabasi: { en: a horse, near: road, element: horse, emblem: old-wagon }
kervan: { en: a camel, setting: desert, element: camel, title: Kervan }
bebek-arabasi: { en: a pram, emblem: 'mdi:baby-carriage', color: pink }
teleferik: { en: a cable car, near: mountains, emblem: ropeway, color: red }
karavan: { en: a caravan, near: road, emblem: caravan, color: teal }
roket: { en: a rocket, near: sky, emblem: rocket, color: red }
minibus: { en: a minibus, near: city, element: bus, color: yellow }
servis: { en: a minibus, near: city, element: bus, color: yellow }
tramvay: { en: a tram, near: city, emblem: subway-train, color: teal }
