# The small classes of words that give a sentence its shape, each by its lemma.
clauseOpeners: ama, fakat, ancak, çünkü, derken, meğer, oysa, halbuki, lakin
# They may stand inside any phrase: "dalga da geçti".
particles: da, de, bile, mi, mı, mu, mü, falan, filan, felan, hiç, dahi
articles: bir, bi
subjects: ben, biz, sen, siz, o, onlar, biri, birisi, herkes, kimse, adam, kadın
# They mean little alone, so their noun stands right before them: "dans etmek", "gelin olmak".
lightVerbs: etmek, olmak, yapmak, edilmek, kalmak, atmak, vermek, almak, çekmek, gelmek, görmek, geçmek, tutmak
likeness: gibi, kadar, misali
# After "gibi" they leave the comparison as the only name for the thing: "yılan gibi bir şey".
vagueNouns: şey, bişey, birşey, bişi, yer, biri, birisi, yaratık, varlık, hayvan, mekan, ortam, bina, alan, yapı, cisim
denial: değil
absence: yok
