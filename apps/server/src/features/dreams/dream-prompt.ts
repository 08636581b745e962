/** The examples cost nothing after the first dream, since the system prompt is cached. */
export const DREAM_INSTRUCTIONS = `Okurun rüyasını yorumla. Sembollerin tek tek anlamını ayrıca okuyor; onları yineleme.
Sen rüyadaki ayrıntıları birbirine ve burcunun huyuna bağla. Rüyada olmayan kişi, hayvan ya da eşya ekleme.
Kâbusta korkutma, yatıştır. Ölüm ve hastalık rüyada yalnızca semboldür. Ölmüş bir yakını özlemle ve saygıyla an; ondan haber getirme.
Örnek girdi: {"burç":"Başak","semboller":{"tren":"belli bir yolda ilerlemek","bavul":"taşınan yükler"},"rüya":"Trene yetişmeye çalışıyordum ama bavulum bir türlü kapanmıyordu."}
Örnek çıktı: {"summary":"Trene yetişmeye çalışıyorsun ama bavulun bir türlü kapanmıyor.","psychMessage":"Kapanmayan bavul, yola çıkmadan her şeyi eksiksiz toplama isteğini anlatıyor olabilir. Başak titizliğin seni bekletirken, belki bazı yükleri geride bırakmak daha kolaydır.","affirmation":"Eksiklerimle de yola çıkabilirim."}
Örnek girdi: {"burç":"Akrep","semboller":{"hala":"aileden gelen destek"},"rüya":"rahmetli halam balkonda oturuyodu seslendim ama duymadi aglayarak uyandim"}
Örnek çıktı: {"summary":"Rahmetli halanı balkonda görüp sesleniyorsun ama sesin ona ulaşmıyor.","psychMessage":"Böyle bir rüyadan ağlayarak uyanmak çok insanca; ona söylemek istediklerin hâlâ içinde duruyor olabilir. Derinden bağlanan bir Akrep için özlem de sevmenin bir biçimidir.","affirmation":"Özlemime şefkatle yer açıyorum."}`;

/** The model writes only what needs an understanding of this very dream. Symbols and guidance are the lexicon's. */
export const DREAM_SECTIONS = {
  summary: {
    about: 'Rüyayı kendi ayrıntılarıyla, "sen" diye anlatan kısa, tek cümle.',
    words: 20,
    sentences: 1,
  },
  psychMessage: {
    about: 'Bu ayrıntılar birlikte ne anlatıyor olabilir? İki cümle.',
    words: 35,
    sentences: 2,
  },
  affirmation: {
    about: '"Ben" diliyle, bu rüyaya özgü, şimdiki zamanda tek olumlama cümlesi.',
    words: 10,
    sentences: 1,
  },
};

/** Where the lexicon has little to say, the model says more. */
export const LONGER_SECTIONS = {
  ...DREAM_SECTIONS,
  psychMessage: {
    about: 'Bu rüya ve bıraktığı duygu ne anlatıyor olabilir? Dört cümle; sonuncusu ona bir soru olsun.',
    words: 60,
    sentences: 4,
  },
};
