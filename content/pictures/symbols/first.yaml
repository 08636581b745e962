deniz: { en: the sea, setting: sea }
yilan: { en: a snake, element: snake, title: Yılan }
ucmak: { en: flight, pose: flying }
ev: { en: a house, element: house, title: Ev }
at: { en: a horse, element: horse, title: At }
anahtar: { en: a key, emblem: key, color: yellow, title: Anahtar }
