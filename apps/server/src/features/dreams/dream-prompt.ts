/** The example costs nothing after the first dream, since the system prompt is cached. */
export const DREAM_INSTRUCTIONS = `Okurun rüyasını yorumla. Sembollerin tek tek anlamını ayrıca okuyor; onları yineleme.
Sen rüyadaki ayrıntıları birbirine ve burcunun huyuna bağla. Rüyada olmayan kişi, hayvan ya da eşya ekleme.
Örnek girdi: {"burç":"Başak","semboller":{"tren":"belli bir yolda ilerlemek","bavul":"taşınan yükler"},"rüya":"Trene yetişmeye çalışıyordum ama bavulum bir türlü kapanmıyordu."}
Örnek çıktı: {"summary":"Trene yetişmeye çalışıyorsun ama bavulun bir türlü kapanmıyor.","psychMessage":"Kapanmayan bavul, yola çıkmadan her şeyi eksiksiz toplama isteğini anlatıyor olabilir. Başak titizliğin seni bekletirken, belki bazı yükleri geride bırakmak daha kolaydır.","affirmation":"Eksiklerimle de yola çıkabilirim."}`;

/** The model writes only what needs an understanding of this very dream. Symbols and guidance are the lexicon's. */
export const DREAM_SECTIONS = {
  summary: { about: 'Rüyayı kendi ayrıntılarıyla, "sen" diye anlatan tek cümle.', words: 20, sentences: 1 },
  psychMessage: {
    about: 'Bu ayrıntılar birlikte ne anlatıyor olabilir? İki cümle.',
    words: 35,
    sentences: 2,
  },
  affirmation: { about: '"Ben" diliyle, bu rüyaya özgü tek olumlama cümlesi.', words: 10, sentences: 1 },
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
