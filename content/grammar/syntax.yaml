# The small classes of words that give a sentence its shape, each by its lemma.
clauseOpeners: ama, fakat, ancak, çünkü, derken, meğer, oysa, halbuki, lakin, hayırdır
# They may stand inside any phrase: "dalga da geçti".
particles: da, de, bile, mi, mı, mu, mü, falan, filan, felan, hiç, dahi
articles: bir, bi
subjects: ben, biz, sen, siz, o, onlar, biri, birisi, herkes, kimse, adam, kadın
# They mean little alone, so their noun stands right before them: "dans etmek", "gelin olmak".
lightVerbs: etmek, olmak, yapmak, edilmek, kalmak, atmak, vermek, almak, çekmek, gelmek, görmek, geçmek, tutmak
# With them the noun takes no suffix either: "anne olmak" is not "annem oldu".
auxiliaries: etmek, olmak, edilmek
# Their noun is in the dative even where a phrase lists it bare: "uçak binmek".
dativeVerbs: binmek, girmek, çarpmak, gitmek, kalmak, yetişmek, bakmak, sarılmak, basmak, saldırmak
# They count a thing without taking its place as the subject: "dişlerimin hepsi döküldü".
quantities: hepsi, biri, birisi, tane, yarı, çoğu, birkaç, iki, üç, tamam, tüm, kısım, bir
# After an infinitive they mean that it has not happened: "ısırmak üzereydi".
intentions: çalışmak, cesaret, uğraşmak, korkmak, istemek, üzere, için, niyet
# In a scene these are what the symbol does, not what is done to it.
attacks: ısırmak, sokmak, kovalamak, saldırmak, tırmalamak, havlamak, gagalamak, parçalamak, yutmak, tepmek
likeness: büyüklük, gibi, kadar, misali
# After "gibi" they leave the comparison as the only name for the thing: "yılan gibi bir şey".
vagueNouns: şey, bişey, birşey, bişi, yer, biri, birisi, yaratık, varlık, hayvan, mekan, ortam, bina, alan, yapı, cisim
denial: değil
absence: yok
# What is absent after one of these was looked for, and so belongs to the dream.
noticing: bakmak, aramak, dönmek, açmak
# They tell much when she does them, and little when a bird or a leaf does.
motions: uçmak, yüzmek, kaçmak, kaçışmak, düşmek, koşmak, atlamak, sıçramak, gezmek, kaybolmak, taşınmak
# The clause before one of these is what somebody says.
speech: demek, diye
# Before any other verb, an "oda" that opens its clause is "o da".
roomVerbs: daralmak, küçülmek, büyümek, genişlemek, kararmak, aydınlanmak, yanmak, sallanmak, sarsılmak, dönmek, dolmak, kokmak, çökmek, soğumak, ısınmak, dağılmak, değişmek, benzemek, kesmek
