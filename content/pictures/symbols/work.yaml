sinav: { en: an exam paper, near: hall, emblem: scroll-quill, color: navy, title: Sınav }
okul: { en: a school, near: garden, element: institute, emblem: school-bag, title: Okul }
is-yeri: { en: a briefcase, setting: hall, emblem: briefcase, color: brown }
isten-cikarilmak: { en: a box of belongings, near: hall, emblem: cardboard-box, color: sand }
askerlik: { en: a flag, emblem: flying-flag, color: red }
mahkeme: { en: scales, setting: hall, emblem: scales, color: yellow }
calismak: { en: a briefcase, emblem: briefcase, color: brown }
toplanti: { en: a group of people, near: hall, element: crowd }
is-gorusmesi: { en: a briefcase, near: hall, emblem: briefcase, color: brown }
ise-girmek: { en: a door ajar, element: door }
istifa: { en: a door ajar, pose: walking, element: door }
terfi: { en: a stairway, element: stairs }
atanmak: { en: a sealed letter, emblem: tied-scroll, color: sand }
emeklilik: { en: a rocking chair, emblem: rocking-chair, color: brown }
mesai: { en: a clock, emblem: alarm-clock, color: slate }
sunum: { en: an audience, near: hall, element: crowd }
universite: { en: a university, near: garden, element: institute, emblem: graduate-cap, color: cream }
ders: { en: a book, near: hall, emblem: open-book, color: teal }
sinif: { setting: hall, emblem: book-pile, color: teal }
ders-calismak: { en: books, pose: sitting, emblem: book-pile, color: teal }
sinifta-kalmak: { en: books, near: hall, emblem: book-pile, color: slate }
diploma: { en: a diploma, emblem: diploma, color: sand, title: Diploma }
karne: { en: a report card, emblem: diploma, color: teal }
tahtaya-kalkmak: { near: hall }
imza: { en: a pen, emblem: fountain-pen, color: navy }
sozlesme: { en: a contract, emblem: scroll-quill, color: sand }
is-kurmak: { en: a shop, emblem: shop, color: coral }
odul: { en: a trophy, emblem: trophy-cup, color: yellow, title: Ödül }
matematik: { en: an abacus, emblem: abacus, color: tile }
okuldan-kacmak: { en: a school, pose: running, element: institute }
sinifini-bulamamak: { en: a door, setting: hall, pose: walking, element: door }
