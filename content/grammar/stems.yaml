# How stems change under suffixes, where the spelling alone doesn't tell. See docs/finder.md.

# The last p, ç, t or k softens before a vowel. Nouns of several syllables in p, ç and k do so without being listed.
softening: >-
  gitmek, etmek, şükretmek, tatmak, gütmek, ditmek,
  felç, kap, dip, cep, kalp, harp, gök, çok, renk, denk, cenk, uç, taç, güç, genç, borç, burç, tunç, harç, hınç, öç, dinç,
  dert, yurt, kurt, dört, tat, art, but, cilt, bant,
  kağıt, kanat, kilit, yoğurt, armut, ceset, simit, söğüt, geçit, umut, ümit, öğüt, ağıt, yiğit, vücut, şehit, senet,
  kiremit, nohut, zümrüt, mescit, cellat, damat, evlat, avurt, çeşit, şerit, tehdit, inat, murat,
  feryat, icat, mabet, lahit, kayıt, mevlit, şahit, üstat, züğürt, milat, maksat, metot, ahit, vaat, tereddüt, hasat, velet,
  tokat, bozkurt, tülbent, lacivert, mürşit, ecdat, pomat, haydut, bent, stat, hudut, piramit, gasp, cirit, nakit, vinç, grup, kasıt, ant, adet, taklit, taksit

# Nouns of several syllables whose p, ç or k stays.
hard: >-
  ahlak, hukuk, merak, ittifak, evrak, idrak, iştirak, tazyik, teşvik, tetkik, nutuk, ufuk, misvak, helak, mahluk, emlak, infilak, ketçap, laptop,
  sandviç, otopark, kapkaç, erzak, aşık

vowelDrop: >-
  ağız, burun, alın, karın, boyun, göğüs, oğul, beyin, gönül, omuz, bağır, böğür,  geniz, beniz, akıl, fikir,
  isim, resim, şehir, nehir, zehir, kabir, ömür, sabır, şükür, vakit, kayıp, kayıt, keşif, hapis, zihin, cisim, emir,
  izin, kısım, nesil, asıl, şekil, sihir, zikir, ufuk, lahit, ahit, rahim, nabız, nefis, kibir, küfür, zulüm, hüzün,
  özür, seyir, metin, nakit, nakil, keyif, devir, asır, haciz, kutup, ilim, hüküm, nutuk, avuç, kayın, vahiy,
  zülüf, defin, gusül, hatim, mühür, hasım, fecir, tavır, kasıt, uzuv

doubling: >-
  hak, his, sır, af, hat, zan, zam, hac, rab, tıp, ret, şer, haz, had, üs

# Borrowed words that take front suffixes after a back vowel: "saati", "kalbim".
frontHarmony: >-
  saat, kalp, harf, hal, rol, gol, alkol, kontrol, petrol, hayal, ihtimal, dikkat, hakikat, kabahat, seyahat, sıhhat,
  şefkat, sadakat, cemaat, kanaat, nasihat, istirahat, vaat, itaat, menfaat, ziraat, sürat, harp, misal, sual, hilal,
  helal, iptal, ihmal, işgal, ideal, metal, kristal, festival, terminal, final, sinyal, general, amiral, normal, moral,
  sembol, protokol, ampul, kabul, usul, meşgul, mahsul, meçhul, resul, şarampol, golf, vals, santral, katedral, dijital,
  orijinal, istiklal, ihtilal, idrak, emlak, helak, kefal, sosyal, lokal, mineral, spiral, jurnal, gusül, tuval,
  vebal, hol,
  avm

# Nouns that end in a possessive suffix: "gökkuşağına", "gökkuşakları".
compounds: >-
  gökkuşağı, gökyüzü, yeryüzü, ayakkabı, buzdolabı, havaalanı, havalimanı, işyeri, ayçiçeği, devekuşu, denizanası,
  denizatı, denizkızı, denizaltı, denizyıldızı, gözyaşı, başörtüsü, hanımeli, balkabağı, zeytinyağı, tereyağı,
  ateşböceği, uğurböceği, hamamböceği, ipekböceği, yılbaşı, yüzbaşı, onbaşı, binbaşı, cumhurbaşkanı, cezaevi, huzurevi,
  doğumevi, anaokulu, kuşburnu, samanyolu, demiryolu, karayolu, ebemkuşağı, hindistancevizi, aslanağzı, akşamüstü,
  ayışığı, günbatımı, gündoğumu, yeraltı, sualtı, çamsakızı, camgöbeği, kahverengi, suaygırı, köpekbalığı,
  yunusbalığı, göktaşı, mezartaşı, gözbebeği, elbezi, bilinçaltı, dereotu, semizotu, çörekotu, yavruağzı,
  tahtakurusu, peygamberdevesi, kafatası, cemevi, balayı, insanoğlu, milletvekili, bakımevi, üzeri

# Nouns that look like infinitives. Those that are verbs too are also among the everyday verbs.
nounsInMak: >-
  ekmek, yemek, parmak, ırmak, çakmak, tokmak, damak, yumak, çomak, ahmak, emek, hamak, ilmek, yaşmak, mercimek,
  basamak, sumak, yamak, başparmak, mamak, ramak, kızılırmak

# Verbs of one syllable whose aorist has a high vowel: "gelir", against "gider".
highAorist: >-
  almak, bilmek, bulmak, durmak, gelmek, görmek, kalmak, olmak, ölmek, sanmak, varmak, vermek, vurmak

# Common misspellings and spoken forms, which take suffixes like the word itself.
misspellings:
  yalnız: yanlız
  yanlış: yalnış
  herkes: herkez
  anneanne: annane, anane, ananne, annanne, aneanne
  babaanne: babanne, babane
  ağabey: abey
  arkadaş: arkdaş, arkadş, arkadaj
  hastane: hastahane, hasthane
  eczane: eczahane
  ayakkabı: ayakabı
  yağmur: yamur
  öğretmen: öretmen
  öğrenci: örenci
  tuvalet: tualet, tuvelet
  asansör: asansor, asensör
  merdiven: merdivan, merdüven
  kirpi: kipri
  kirpik: kiprik
  kibrit: kirbit
  ambulans: ambulas, anbulans
  çarşaf: çarşav
  kayınvalide: kayinvalde, kayınvalde, kaynvalide
  kayınpeder: kaynpeder
  sevgili: sevgli
  şarj: şarz
  şoför: şöför, şöfor, şofer
  eşofman: eşortman, aşortman
  pantolon: pantalon, pantol
  sandalye: sandalya
  egzoz: egzos, eksoz
  mezarlık: mezerlik
  kaplumbağa: kaplumba, kaplunbağa, kaplumbaa
  kurbağa: kurba, kurbaa
  tespih: tesbih
  sarımsak: sarmısak
  poğaça: poaça, pohça
  makine: makina
  meyve: meyva
  palyaço: palyanço
  tsunami: tusunami, sunami
  tren: tiren
  kral: kıral
  kraliçe: kıraliçe
  kravat: kıravat
  trafik: tırafik
  otobüs: otobus, otübüs
  çikolata: çukulata, çikolota, çukolata
  bisiklet: pisiklet, biziklet
  motosiklet: motorsiklet
  ameliyat: amaliyat, amelyat
  kuaför: kuoför, kuafer
  nasıl: nası
  kapüşon: kapşon
  dışarı: dışar
  içeri: içer
  yukarı: yukar
  değil: diil, deil, deyil
  şey: şiy
  dakika: dakka
  kilitlemek: kitlemek
  kilitlenmek: kitlenmek
