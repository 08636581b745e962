import { upperCase } from '@ruya/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadLexicon } from '../lexicon/load-lexicon';
import { withoutMarks } from '../words/letters';
import { spellingOf } from '../words/tokens';
import { createFinder } from './finder';

const lexicon = loadLexicon();
const finder = createFinder(lexicon);

const found = (text) => finder.read(text).found.map(({ symbol }) => symbol);
const marked = (text) =>
  finder.read(text).found.map(({ symbol, start, end }) => [symbol, text.slice(start, end)]);
const sceneOf = (name, text) =>
  finder.read(text).symbols.find(({ symbol }) => symbol.name === name)!.scene?.when ?? [];

function cases(title, rows: [text: string, has: string[], hasNot?: string[]][]) {
  describe(title, () => {
    test.each(rows.map(([text, has, hasNot = []]) => ({ text, has, hasNot })))(
      '$text',
      ({ text, has, hasNot }) => {
        expect(found(text)).toEqual(expect.arrayContaining(has));
        expect(found(text).filter((name) => hasNot.includes(name))).toEqual([]);
      },
    );
  });
}

cases('a suffix or an everyday word is not read as a symbol', [
  ['Bebeğim uyuyordu', ['bebek'], ['asker']],
  ['Şu adam topu attı', ['adam'], ['su', 'at', 'ada']],
  ['Masanın altında', ['masa'], ['altın']],
  ['Onun yüzünden karar veremedim, sonra dedi ki bu bile yeter', [], ['yüz', 'kar', 'dede']],
  ['Film bitti, o da etti', [], ['fil', 'bit', 'et']],
]);

cases('inflections and careless typing', [
  ['Dişlerim dökülüyodu', ['diş dökülmesi'], ['diş']],
  ['kopegimizi ariyodum', ['köpek']],
  ['RÜYAMDA YILANLAR VARDI', ['yılan']],
  ['RUYAMDA KEDI VE ISIK VARDI', ['kedi', 'ışık']],
  ['ko\u0308pek ve g\u0306 ag\u0306ac\u0327', ['köpek', 'ağaç']],
  ["yılaaaan vardı, köpekkk de, Kâbe'nin önünde", ['yılan', 'köpek', 'kâbe']],
  ['örümcke merdvienden indi', ['örümcek', 'merdiven']],
  ['bi sürü goyun gördüm', ['koyun']],
  ['annanemle hastaneye gidicem', ['anneanne', 'hastane']],
]);

cases('her way of typing decides what a bare letter may be', [
  ['çok hasta oldum, gözüm şişti', [], ['ölmek']],
  ['sonra mutlu oldum', [], ['ölmek']],
  ['ruyamda annem oldu cenazesinde agliyodum', ['ölmek']],
  ['şu kapiyi açtim, yilan çikti', ['kapı', 'yılan'], ['su']],
  ['su adam bana bakti', [], ['su']],
  ['bi bardak su ictim', ['su içmek']],
]);

cases('idioms, orders, doubled words and names are no symbols', [
  ['Kuraklık belimizi büktü, içime kurt düştü', [], ['bel', 'kurt', 'düşmek']],
  ['Kulağıma küpe oldu, gözlerim fal taşı gibi açıldı', [], ['küpe', 'taş']],
  ['Bahçeye bir kurt düştü', ['kurt']],
  ['Bunu dereye at, arkana bakma dedi', ['dere'], ['at']],
  ['Gelin yardım edin diye bağırıyordum', [], ['gelin']],
  ['Gelin bana merhaba dedi', ['gelin']],
  ['Bahçeye at girdi diye korktum', ['at']],
  ['Askerden gelmesine dört ayı var', [], ['ayı']],
  ['Yolda iki ayı gördüm', ['ayı']],
  ['Biri havaya ateş etti', [], ['ateş']],
  ['Yer dalga dalga kabardı', [], ['dalga']],
  ['Yılan yılan diye bağırdım', ['yılan']],
  ['Deniz diye bir arkadaşım var', [], ['deniz']],
]);

cases('phrases beat their parts', [
  ['Eski sevgilimle deve kuşuna bindik', ['eski sevgili', 'deve kuşu'], ['sevgili', 'deve', 'kuş']],
  ['dişlerim tek tek döküldü', ['diş dökülmesi'], ['diş']],
  ['dişlerimin hepsi sallanıp döküldü', ['diş dökülmesi']],
  ['dökülen dişlerimi topladım', ['diş dökülmesi']],
  ['dişim ağrıyordu, ben de yere düştüm', ['diş', 'düşmek'], ['diş dökülmesi']],
  ['otobüsten kaçtım', ['otobüs', 'kaçmak'], ['geç kalmak']],
  ['evin anahtarını bulamadım', ['anahtar'], ['kaybolmak']],
  ['denize girdim', ['deniz', 'yüzmek']],
  ['Ev çok sıcaktı, soba yanıyordu', ['ev', 'soba'], ['yangın']],
]);

cases('context settles homonyms', [
  ['Beyaz bir at beni yere attı', ['at']],
  ['onu çöpe at dedi', [], ['at']],
  ['Yüz lira verdim', [], ['yüz']],
  ['Yüzüm yara içindeydi', ['yüz'], ['yüzmek']],
  ['Bana bakıp güldü', ['gülmek'], ['gül']],
  ['Karım karda yürüyordu', ['eş', 'kar']],
  ['İki ay önce taşındık', ['taşınmak'], ['ay', 'taş']],
  ['Gökyüzündeki ayı gösterdi', ['ay'], ['ayı']],
  ['Ormanda bir ayı vardı', ['ayı'], ['ay']],
  ['Altından yapılmış bir taç', ['altın']],
  ['Buraya koyun dedi', [], ['koyun', 'köy']],
  ['Toprağı kazdım', [], ['kaz']],
  ['Bu ay çok yoruldum, suçumu bilmiyorum', [], ['ay', 'su']],
  ['Nehir taştı', ['nehir'], ['taş']],
  ['Hâlâ aklımda', [], ['hala']],
  ['Çayın kenarında bana kızdı', ['dere'], ['çay', 'kız']],
  ['Sınavda hoca kağıdımı aldı', ['öğretmen'], ['hoca']],
  ['Büyüyünce gelin diyor', [], ['gelin']],
  ['Küpemin teki kayboldu', ['küpe', 'kaybetmek'], ['kaybolmak']],
  ['elmanin yarisini verdi', ['elma'], ['yarış']],
]);

cases('names, idioms, similes, denials and the frame of the telling', [
  ["Arkadaşım Deniz ile Gül'e gittik", [], ['deniz', 'gül']],
  ["Sonra Selin geldi, Tuzla'da oturuyormuş", [], ['sel', 'tuz']],
  ['Gel kuzum dedi', [], ['kuzu']],
  ['yağmur teyze geldi', ['teyze'], ['yağmur']],
  ['Deniz çok sakindi', ['deniz']],
  ['Rüyamda Deniz gördüm, çok güzeldi', ['deniz']],
  ["Ege Denizi'nde bir gemi vardı", ['deniz']],
  ['yağmur abimi ıslattı', ['yağmur']],
  ['Benimle dalga geçti, ben de göz attım', [], ['dalga', 'göz']],
  ['Kuş gibi uçuyordum', ['uçmak'], ['kuş']],
  ['Mağara gibi bir yerdeydim', ['mağara']],
  ['Hiç korkmadım, ağlamıyordum', [], ['korku', 'ağlamak']],
  ['Yılan değil ipmiş', ['ip'], ['yılan']],
  ['Ne kedi ne köpek vardı', [], ['kedi', 'köpek']],
  ['Çantam yoktu, bir baktım yüzük de yok', ['çanta', 'yüzük']],
  ['Doğururken hiç sancım yoktu', ['doğum'], ['ağrı']],
  ['Ortada yılan yoktu', [], ['yılan']],
  ['Sesim çıkmıyordu', ['bağıramamak']],
  ['Dün gece rüyamda kedi gördüm, sabah uyandım', ['kedi'], ['gece', 'sabah']],
]);

cases('words that only look like a symbol', [
  ['eşime baktım oda güldü', ['eş'], ['oda']],
  ['içeri girdim oda karardı', ['oda']],
  ['yurttayız oda arkadaşım uyuyor', ['arkadaş']],
  ['İşler bu ara durgun', [], ['iş görüşmesi']],
  ['Merdivenden indikçe iniyorduk', ['merdiven'], ['felç']],
  ['Bakkal Hüseyin amca oradaydı', ['bakkal'], ['amca']],
  ['Çocukken olduğu gibi yıkadı', [], ['çocuk']],
  ['Kedinin tüylerini okşadım, pençeleri bıçak gibiydi', ['kedi'], ['tüy', 'bıçak']],
  ['Teknenin motoru durdu', ['tekne'], ['motosiklet']],
  ['Bavulun fermuarı patladı', ['bavul'], ['patlama']],
]);

describe('spans', () => {
  test('count UTF-16 units of the given text', () => {
    expect(marked('🌙 İki KÖPEĞİMİZ, eski sevgilim')).toEqual([
      ['köpek', 'KÖPEĞİMİZ'],
      ['eski sevgili', 'eski sevgilim'],
    ]);
  });

  test('make room for a symbol inside a phrase', () => {
    expect(marked('dişlerim yatağa döküldü')).toEqual([
      ['diş dökülmesi', 'dişlerim'],
      ['yatak', 'yatağa'],
    ]);
  });
});

describe('waking life is set apart from the dream', () => {
  const dreamOf = (text) =>
    finder
      .read(text)
      .words.flatMap((word) => (word.isDreamt ? word.text : []))
      .join(' ');

  test.each([
    [
      'Merhaba, 34 yaşındayım. Rüyamda bir kurt beni kovaladı. Ne anlama gelir?',
      'Rüyamda bir kurt beni kovaladı',
    ],
    [
      'dun cok yoruldum erken yattim bi gemideyim firtina cikiyo uyandim su ictim',
      'bi gemideyim firtina cikiyo',
    ],
    [
      'Gece üçte uyandım, hemen yazıyorum. Ev denizin ortasındaydı, çatıda martılar vardı.',
      'Ev denizin ortasındaydı çatıda martılar vardı',
    ],
    ['Biri beni itti, düşerken uyandım', 'Biri beni itti düşerken'],
    [
      'Kapıda bir kurt vardı. Uyandım, biraz daha yattım. Sonra kalkıp çayı koydum, annemi aradım, markete ve bankaya gittim.',
      'Kapıda bir kurt vardı',
    ],
    ['Dün çok yoruldum. Rüyamda yılan gördüm', 'Rüyamda yılan gördüm'],
    ['Biri beni itti, ağlayarak uyandım', 'Biri beni itti'],
    ['Bebek emziriyordum. Bekarım bu arada.', 'Bebek emziriyordum'],
    [
      'Kapıda bir kurt vardı. Uyandım, sonra tekrar uyudum. Bu kez aynı kurt bahçede durmuş, uzun uzun bana bakıyordu.',
      'Kapıda bir kurt vardı Bu kez aynı kurt bahçede durmuş uzun uzun bana bakıyordu',
    ],
    [
      'Oğlum havuzun kenarında top oynuyor. Ben de yanına gidip ona sarılıyorum, birlikte gülüyoruz. Oğlum şimdi 23 yaşında, askerde.',
      'Oğlum havuzun kenarında top oynuyor Ben de yanına gidip ona sarılıyorum birlikte gülüyoruz',
    ],
    [
      'kocam valizini toplayıp gitti arkasından koştum yollar cam kırığı doluydu ayaklarım kanadı 6 yıllık evliyiz hiç şüphem olmadı',
      'kocam valizini toplayıp gitti arkasından koştum yollar cam kırığı doluydu ayaklarım kanadı',
    ],
    [
      'araba sürüyodum normalde ehliyetim yok yokuştan iniyorum fren tutmuyo arkada kardeşim bağırıyo viraja giriyorum',
      'araba sürüyodum yokuştan iniyorum fren tutmuyo arkada kardeşim bağırıyo viraja giriyorum',
    ],
  ])('in "%s"', (text, dream) => expect(dreamOf(text)).toBe(dream));

  test.each([
    'Denizde yüzüyordum. Rüyamda su çok soğuktu ve kıyı çok uzaktaydı',
    'Odamda bir gölge vardı, uyandım sandım ama gölge yatağıma oturdu',
    'Hamileyim, karnım kocaman. Hastaneye gidiyoruz ama yol bitmiyor, araba duruyor',
  ])('but all of "%s" is dreamt', (text) =>
    expect(finder.read(text).words.filter(({ isDreamt }) => !isDreamt)).toEqual([]),
  );

  test('whom she names beforehand is in the dream if it goes on about them', () => {
    const dreamt = (text) =>
      finder.read(text).symbols.flatMap(({ symbol, isDreamt }) => (isDreamt ? symbol.name : []));
    expect(dreamt('Oğlum iki aydır askerde. Rüyamda onu bir gemide gördüm.')).toContain('oğul');
    expect(dreamt('Oğlum iki aydır askerde. Rüyamda büyük bir gemi gördüm.')).toEqual(['gemi']);
  });
});

describe('ranking and scenes', () => {
  test('what the dream is about comes before its background, and before waking life', () => {
    const { symbols } = finder.read(
      'Odada masanın yanında bir yılan vardı, yılan tısladı. Ağlayarak uyandım.',
    );
    expect(symbols[0]).toMatchObject({ symbol: { name: 'yılan' }, mentions: [{}, {}] });
    expect(symbols.findIndex(({ symbol }) => symbol.name === 'ağlamak')).toBeGreaterThan(1);
  });

  test('what she did after waking comes last', () => {
    const { symbols } = finder.read('Uzun bir köprüden ağır ağır geçiyordum. Uyandım, annemi aradım.');
    expect(symbols[0]!.symbol.name).toBe('köprü');
  });

  test('a mother who only owns the house does not lead', () => {
    expect(finder.read('Annemin evinde bir kaplumbağa vardı').symbols[0]!.symbol.name).toBe('kaplumbağa');
  });

  test('her own flight tells more than that of a bird', () => {
    expect(finder.read('Güvercin uçtu').symbols[0]!.symbol.name).toBe('güvercin');
    expect(finder.read('Güvercinle uçtum').symbols[0]!.symbol.name).toBe('uçmak');
  });

  test('a scene is one that is told of the symbol', () => {
    expect(sceneOf('yılan', 'Bir yılan gördüm. Elimi ısırdı.')).toContain('ısırmak');
    expect(sceneOf('yılan', 'Yılan beni ısırmadı')).not.toContain('ısırmak');
    expect(sceneOf('yılan', 'Yılan beni ısırmak üzereydi')).not.toContain('ısırmak');
    expect(sceneOf('yılan', 'Yılan uyuyordu, köpek beni ısırdı')).not.toContain('ısırmak');
    expect(sceneOf('köpek', 'Köpeği kovaladım')).not.toContain('kovalamak');
  });

  test.each([
    ['ayakkabı', 'Ayakkabımı çıkardım, ileride dar bir patika vardı'],
    ['otobüs', 'Veliler otobüsün yanında bekliyor'],
    ['ölmek', 'Ölmüşüm, başımda annem ağlıyor'],
    ['komşu', 'Komşular seyrediyor, kimse yardım etmiyor'],
    ['kapı', 'Kapıyı açmaya cesaret edemedim'],
    ['kapı', 'Kapıda durdum, kavanozu açtım'],
  ])('what is said of something else is no scene of %s', (name, text) =>
    expect(sceneOf(name, text)).toEqual([]),
  );
});

describe('further phrases', () => {
  test('are matched through their inflections, with their denial, and change no reading', () => {
    const text = 'Çok afalladım ama içim burkulmadı, sonra pofurdadım';
    const before = finder.read(text);
    const cues = finder.cues({ surprise: ['afallamak'], sorrow: ['içi burkulmak'], anger: ['pofurdamak'] });
    expect(cues.match(before.words).map(({ key, negated }) => [key, negated])).toEqual([
      ['surprise', false],
      ['sorrow', true],
      ['anger', false],
    ]);
    expect(finder.read(text)).toEqual(before);
  });

  test('a lone word has its lemmas', () => {
    expect(finder.lemmas('KÖPEĞİMİZE')).toEqual(['köpek']);
    expect(finder.lemmas('xqzt')).toEqual([]);
  });
});

describe('whatever she types', () => {
  const headword = fc.constantFrom(...lexicon.symbols.flatMap(({ name, words }) => [name, ...words]));
  const dream = fc
    .array(
      fc.oneof(headword, fc.string({ unit: 'grapheme' }), fc.constantFrom('.', ',', 'ne', 'gibi', 'değil')),
    )
    .map((parts) => parts.join(' '));

  test('spans are ordered, apart and inside the text, and agree with the ranked symbols', () => {
    fc.assert(
      fc.property(dream, (text) => {
        const reading = finder.read(text);
        const edges = reading.found.flatMap(({ start, end }) => [start, end]);
        expect(edges.every((edge, at) => edge > (edges[at - 1] ?? -1) && edge <= text.length)).toBe(true);
        expect(new Set(reading.found.map(({ id }) => id))).toEqual(
          new Set(reading.symbols.map(({ symbol }) => symbol.id)),
        );
      }),
    );
  });

  test('decomposed accents change nothing', () => {
    fc.assert(
      fc.property(fc.array(headword), (words) => {
        const text = words.join(', ');
        expect(found(text.normalize('NFD'))).toEqual(found(text));
      }),
    );
  });

  test('a long headword is found in capitals and without its marks', () => {
    const long = lexicon.symbols.filter(({ name }) => /^[a-zçğıöşü]{8,}$/.test(name));
    fc.assert(
      fc.property(fc.constantFrom(...long), ({ name }) => {
        expect(found(upperCase(name))).toEqual([name]);
        expect(found(withoutMarks(name))).toEqual([name]);
      }),
    );
  });
});

test('every word of the lexicon leads to its own symbol, unless a rule waits for context', () => {
  const { homonyms, everyday } = lexicon.grammar;
  const ambiguous = new Set([...homonyms.map(({ word }) => word), ...everyday.rare]);
  const lost = lexicon.symbols.flatMap(({ name, words }) =>
    [name, ...words].filter(
      (word) => !ambiguous.has(spellingOf(word)) && !found(`${word}. çğıöşü`).includes(name),
    ),
  );
  expect(lost).toEqual([]);
});
