# The name of each file in symbols/, in the order in which the dictionary shows them.
situations: Durumlar
actions: Eylemler
feelings: Duygular
family: Aile ve yakınlar
people: İnsanlar
body: Beden
health: Sağlık
animals: Hayvanlar
birds: Kuşlar
nature: Doğa
sky: Gökyüzü ve hava
plants: Bitkiler
home: Ev
places: Yerler
vehicles: Taşıtlar ve yol
work: İş ve okul
occasions: Özel günler ve törenler
food: Yiyecek ve içecek
clothing: Giyim kuşam
valuables: Para ve takı
objects: Eşyalar
technology: Teknoloji
sport: Spor ve oyun
arts: Müzik ve sanat
faith: İnanç
myth: Masal ve efsane
colours: Renkler, sayılar ve şekiller
