import { ContentFolder } from '@ruya/content';
import { SIGNS, ZODIAC, type Interpretation, type Sign } from '@ruya/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadInterpreter } from '../interpreter';
import { sentencesOf, wordingFault } from '../wording';
import { loadPhrasebook } from './phrasebook';
import { fill } from './slots';
import { commonestSentence, sampleDreams, textsOf } from './variety';

const interpreter = loadInterpreter();
const book = loadPhrasebook(new ContentFolder());

function read(text: string, sign: Sign = 'pisces', recent: Interpretation[] = []) {
  const result = interpreter.interpret({ text, sign, recent });
  if (result.status !== 'ready') throw new Error(result.errorCode);
  return { ...result, ...result.interpretation };
}
const holdsOneOf = (text: string, pool: string[]) => pool.some((sentence) => text.includes(sentence));

describe('the summary', () => {
  test.each([
    ['Dün gece rüyamda annemle denize gidiyorduk.', 'Annenle denize gidiyordunuz.'],
    ['kopegimizi ariyodum', 'Rüyanda köpeğinizi arıyordun.'],
    ['DEPREM OLUYODU DUVARLAR ÇATLADI ÇIKAMADIM', 'Rüyanda deprem oluyordu, duvarlar çatladı, çıkamadın.'],
    ['Evimdeydim, bir adam bana anahtar verdi. Sonra uyandım.', 'Evindeydin, bir adam sana anahtar verdi.'],
    ['Ormanda yalnızım, bir kurt bana bakıyor.', 'Rüyanda ormanda yalnızsın, bir kurt sana bakıyor.'],
    ['Babam kapıyı açtı. "Seni bekliyorum" dedi.', 'Baban kapıyı açtı.'],
    ['Lunaparkta dönme dolap en tepede durdu.', 'Lunaparkta dönme dolap en tepede durdu.'],
    ['Dün çok çalıştım, gece de bunu gördüm. Köprüden geçiyorum.', 'Köprüden geçiyorsun.'],
    ['kizimi kaybettim', 'Rüyanda kızını kaybettin.'],
    ['yilan agaca tirmaniyodu', 'Rüyanda yılan ağaca tırmanıyordu.'],
    [
      'Siyah bir yılanın beni soktuğunu gördüm ne anlama gelir',
      'Rüyanda siyah bir yılanın seni soktuğunu gördün.',
    ],
    [
      'Yerde bir cüzdan buluyorum, içi altın dolu. Altını çok severim.',
      'Yerde bir cüzdan buluyorsun, içi altın dolu.',
    ],
    ['Bir demet gül getirdi kargocu.', 'Bir demet gül getirdi kargocu.'],
    ["İzmir'deydik, vapur kalkıyordu.", "İzmir'deydiniz, vapur kalkıyordu."],
    ['istanbulda vapura bindim', "İstanbul'da vapura bindin."],
    ['Yedi kuzu vardı, biri çiçekleri yedi', 'Yedi kuzu vardı, biri çiçekleri yedi.'],
    ['kaynanam börek getiriyo ye kızım diyo', 'Kaynanan börek getiriyor.'],
    [
      'çay demliyorum misafirler gelmiş bardakların hepsi çatlak',
      'Çay demliyorsun, misafirler gelmiş, bardakların hepsi çatlak.',
    ],
    ['Bankadaydım, şifremi hatırlamıyordum.', 'Bankadaydın, şifreni hatırlamıyordun.'],
    ['Bankadaydım, gerisini hatırlamıyorum.', 'Bankadaydın.'],
    ['fırın kapalı herkes ekmek arıyor', 'Fırın kapalı, herkes ekmek arıyor.'],
    ['eşime bakıyorum oda gülüyo bende güldüm', 'Eşine bakıyorsun, o da gülüyor, sen de güldün.'],
    ['Bahçeyi kazdım, kimse görmesin diye örttüm.', 'Bahçeyi kazdın, kimse görmesin diye örttün.'],
    ['atlıyorum arkasından ama su bulanık', 'Rüyanda atlıyorsun arkasından ama su bulanık.'],
    ['sayfalar bomboş annem bakıyo', 'Sayfalar bomboş, annen bakıyor.'],
    ['fermuar sıkışmış makasla kesiyorlar', 'Rüyanda fermuar sıkışmış, makasla kesiyorlar.'],
    ['Ben kapıda durmuş izliyorum.', 'Sen kapıda durmuş izliyorsun.'],
    ['Annem bahçeye girmeme izin verdi.', 'Annen bahçeye girmene izin verdi.'],
    ['Vapurda hem ağladım hem güldüm.', 'Vapurda hem ağladın hem güldün.'],
    ['Asansörde 5. kata basıyorum.', 'Asansörde 5. kata basıyorsun.'],
    [
      'Dayım geldi, oturdu. Annem balkondan yemek hazırlandı eve gel diye seslendi, duydum.',
      'Dayın geldi, oturdu.',
    ],
    ['Annem hastanedeydi, camdan bakıyordum.', 'Rüyanda annen hastanedeydi, camdan bakıyordun.'],
    [
      'Babam vefat edeli üç sene oldu. Rüyamda incir ağacının altında oturuyordu.',
      'Rüyana baban girmiş. İncir ağacının altında oturuyordu.',
    ],
  ])('retells "%s"', (text, summary) => expect(read(text).summary).toBe(summary));

  test('of a diary entry tells the dream alone, and so do its symbols', () => {
    const day = 'Bugün otobüsü kaçırdım, müdür kızdı, annemle telefonda tartıştım. ';
    const { summary, symbols } = read(
      `${day.repeat(15)}Rüyamda eski bir trendeydim. Omzuma bir güvercin kondu. Uyandım. ${day.repeat(15)}`,
    );
    expect(summary).toBe('Eski bir trendeydin. Omzuna bir güvercin kondu.');
    expect(symbols.map(({ symbol }) => symbol).sort()).toEqual(['güvercin', 'omuz', 'tren']);
  });

  test('of a long dream tells how it ends', () => {
    const middle =
      'Büyük bir yılan ağaca tırmanıyordu. Köpekler köprüden geçiyordu. Bebek beşikte uyuyordu. Gemiler denizde yüzüyordu. Atlar dağa doğru koşuyordu. Aslan mağaranın önünde yatıyordu. Yağmur ormanın üstüne yağıyordu. Uçak bulutların arasından geçiyordu. Kedi kapının önünde oturuyordu. Balıklar gölün içinde yüzüyordu. ';
    expect(read(`Köydeydim. ${middle}Sandalyeyi pencereye çektim.`).summary).toMatch(
      /andalyeyi pencereye çektin.$/,
    );
  });

  test('quotes her where it cannot retell', () => {
    expect(read('yılan köpek kedi deniz araba').summary).toContain('“yılan köpek kedi deniz araba.”');
  });

  test.each(['ben öğretmenim sınıfta kimse beni dinlemiyor', 'Yanağımda kocaman bir ben çıkmış'])(
    'does not guess at "%s"',
    (text) => expect(read(text).summary).toContain(`“${text}.”`),
  );

  test('does not repeat a prophecy from the dream', () => {
    expect(wordingFault(read('Yaşlı bir kadın yakında öleceksin dedi').summary)).toBeNull();
  });
});

describe('the message', () => {
  test('meets a nightmare with comfort', () => {
    const { psychMessage } = read('Bir adam bıçakla beni kovalıyordu, çok korktum.');
    expect(holdsOneOf(psychMessage, book.comfort.nightmare)).toBe(true);
  });

  test.each([
    'Rahmetli annem bana sarıldı, çok özlemişim',
    'Ölmüş dedem bahçede oturuyordu',
    "Abim şehit oldu 2016'da. Rüyamda üniformasıyla kapıdan girdi.",
    'babam üç sene önce vefat etti, rüyamda bana simit aldı',
    'Eşimi iki yıl önce kalp krizinden kaybettim. Rüyamda mutfakta oturuyordu.',
    'Annemi geçen kış kaybettik. Rüyamda çiçek suluyordu, iyiyim kızım dedi.',
    "Dedem çok üşüyordu. Kendisi 2019'da vefat etti. Montumu ona giydirdim.",
  ])('comforts her mourning in "%s"', (text) => {
    const { psychMessage, guidance } = read(text);
    expect(holdsOneOf(psychMessage, book.comfort.mourning)).toBe(true);
    expect(holdsOneOf(guidance, book.themes.mourning.steps)).toBe(true);
  });

  test('speaks of whom she mourns, and of no symbol beside them', () => {
    const { psychMessage } = read('Rahmetli annemle pazardaydık, domates seçiyordu.');
    expect(psychMessage).toMatch(/annen/i);
    expect(psychMessage).not.toMatch(/domates/i);
  });

  test('is about what is at stake, not about the setting or the meal', () => {
    const { symbols, psychMessage } = read('Evde çay içiyorduk, birden deprem oldu.');
    expect(symbols[0]!.symbol).toBe('deprem');
    expect(psychMessage).not.toMatch(/(?<!\p{L})ev(?!\p{L})/iu);
  });

  test('follows a feeling that says what the dream is about', () => {
    expect(read('Okulda pantolonum kan olmuş, yerin dibine girdim.').themes[0]).toBe('exposure');
  });

  test('does not dwell on trouble that the dream outgrows', () => {
    const { feeling } = read(
      'Kurumuş bir ağacımız vardı. Baktım bembeyaz çiçek açmış, dalında arılar kovan yapmış, bal damlıyor. Parmağımla alıp tadına baktım. Sonra güneş doğdu, gökkuşağı çıktı, güvercinler uçtu.',
    );
    expect(feeling.tone).toBe('bright');
  });

  test('reassures her when someone dear dies in the dream', () => {
    const { psychMessage } = read('Rüyamda annem ölüyordu, çok ağladım');
    expect(holdsOneOf(psychMessage, book.comfort.farewell)).toBe(true);
  });

  test.each([
    ['peril', 'Kardeşim kaza geçirmiş, hastaneye koşuyordum'],
    ['peril', 'Kızım balkona çıkmıştı, koşup tutmaya çalıştım, aşağı düştü'],
    ['peril', 'Oğlum havuzun kenarında oynuyordu. Birden suya düştü.'],
    ['expecting', 'Beş aylık hamileyim. Rüyamda her yer kan içindeydi, çok korktum.'],
    ['violation', 'Otobüste bir adam beni taciz ediyordu'],
  ] as const)('meets %s with its own comfort', (situation, text) => {
    expect(holdsOneOf(read(text).psychMessage, book.comfort[situation])).toBe(true);
  });

  test('takes no feeling from what she says to the reader', () => {
    expect(read('Rüyamda eşim beni aldatıyordu. Yorumlarsanız sevinirim.').feeling.tone).toBe('dark');
  });

  test("claims no feeling that she denied, nor someone else's", () => {
    for (const sign of SIGNS) {
      const { feeling, psychMessage, affirmation } = read('Kocaman bir yılan gördüm ama hiç korkmadım', sign);
      expect(feeling).toMatchObject({ name: null, denied: ['fear'] });
      expect([...sentencesOf(psychMessage).slice(2), affirmation].join(' ')).not.toMatch(
        /kork|ürk|tedirgin/i,
      );
    }
    expect(read('Balina geçiyor, korkmam lazım ama korkmuyorum').feeling.denied).toEqual(['fear']);
    expect(read('Kardeşim köpekten çok korktu').feeling.name).toBeNull();
  });

  test('hears a feeling in "never so much", and none in what is said to her', () => {
    expect(read('Kuyuya indim, hiç bu kadar korkmamıştım').feeling.name).toBe('fear');
    expect(read('Babam seninle gurur duyuyorum dedi').feeling.name).toBeNull();
  });

  test.each(['Rüzgar mendilimi uçurdu, peşinden koştum', 'Bahçede kelebek kovalıyordum, kuşlar kaçıyordu'])(
    'makes no nightmare of "%s"',
    (text) => expect(read(text).feeling.tone).not.toBe('dark'),
  );

  test('gives no pleasant reading to a scene of a nightmare', () => {
    const meaningIn = (text) => read(text).symbols.find(({ id }) => id === 'agac')!.meaning;
    expect(meaningIn('Ağaca tırmandım')).toContain('çocukça');
    expect(meaningIn('Ayı saldırdı, ağaca tırmandım, çok korktum')).not.toContain('çocukça');
  });

  test('follows a feeling that changes', () => {
    const { feeling } = read('Denize düştüm, önce çok korktum ama sonra içim huzurla doldu');
    expect(feeling).toMatchObject({ before: 'fear', name: 'calm', tone: 'bright' });
  });

  test('begins with the leading symbol where she names no feeling, and spells a proper name', () => {
    expect(sentencesOf(read('kabeyi gördüm').psychMessage)[0]).toContain('Kâbe');
  });

  test('reads pleasant things that go wrong by what goes wrong', () => {
    const { feeling, psychMessage } = read('Bahçede kiraz topluyordum ama hepsi çürüktü.');
    expect(feeling.tone).not.toBe('bright');
    expect(psychMessage).toContain('“hepsi çürüktü”');
    expect(holdsOneOf(psychMessage, book.themes.loss.meanings)).toBe(true);
  });

  test('names a phrase without its part', () => {
    const names = read('Fren tutmuyordu, frene basıyordum').symbols.map(({ symbol }) => symbol);
    expect(names).toContain('fren tutmamak');
    expect(names).not.toContain('fren');
  });

  test('keeps a symbol that only lends its name to another thing', () => {
    const names = read('Bebeği pusete koyup markete gittim').symbols.map(({ symbol }) => symbol);
    expect(names).toEqual(expect.arrayContaining(['bebek', 'bebek arabası']));
  });

  test('invents no symbol', () => {
    const { symbols, psychMessage } = read('Bir şeyler oluyordu ama ne olduğu belli değildi');
    expect(symbols).toEqual([]);
    expect(holdsOneOf(psychMessage, book.themes.unnamed.meanings)).toBe(true);
  });
});

describe('variety', () => {
  const dreams = sampleDreams(interpreter.lexicon.symbols, 500);

  test.each(['aries', 'cancer'] as const)(
    'no sentence is in more than one of twenty results of %s',
    (sign) => {
      const results = dreams.map((text) => read(text, sign).interpretation);
      expect(commonestSentence(results, book).share).toBeLessThanOrEqual(0.05);
      for (const { summary, psychMessage, guidance, affirmation } of results) {
        const text = [summary, psychMessage, guidance, affirmation].join(' ');
        expect(wordingFault(text)).toBeNull();
        expect(text).not.toMatch(/[<>+]/);
        expect(psychMessage).not.toMatch(/(?:^|\. )(\p{L}+) [^.]*\. \1 /u);
      }
    },
  );

  test('ten similar dreams repeat no sentence of guidance or affirmation', () => {
    const recent: Interpretation[] = [];
    for (let night = 0; night < 10; night++)
      recent.unshift(read('Köpek beni kovalıyordu', 'leo', recent).interpretation);
    const sentences = recent.flatMap(({ guidance, affirmation }) =>
      sentencesOf(`${guidance} ${affirmation}`),
    );
    expect(new Set(sentences).size).toBe(40);
  });

  test('each sign gets its own guidance', () => {
    const guidances = SIGNS.map((sign) => read('Sınava geç kalmıştım, koşuyordum', sign).guidance);
    expect(new Set(guidances).size).toBe(12);
    SIGNS.forEach((sign, at) =>
      expect(guidances[at]).toMatch(new RegExp([ZODIAC[sign].name, ...book.address.rulers].join('|'))),
    );
  });

  test('no sentence is written twice', () => {
    const sentences = textsOf(book).filter((text) => /[.?]$/.test(text));
    expect(sentences.filter((sentence, at) => sentences.indexOf(sentence) !== at)).toEqual([]);
  });
});

test('a suffix follows the harmony of the inserted word', () => {
  const filled = ['Koç', 'Yay', 'İkizler', 'Boğa'].map((sign) => fill("<sign>'+DA <sign>'+(n)In", { sign }));
  expect(filled).toEqual(["Koç'ta Koç'un", "Yay'da Yay'ın", "İkizler'de İkizler'in", "Boğa'da Boğa'nın"]);
  expect(fill('“<a>” +dA', { a: 'güç' })).toBe('“güç” de');
});

test('text that is not Turkish, or not words, is refused with its cause', () => {
  const causeOf = (text: string) => interpreter.interpret({ text, sign: 'leo' });
  expect(causeOf('I was flying over the sea')).toEqual({ status: 'failed', errorCode: 'not_turkish' });
  expect(causeOf('asdfgh jklsdf qwerty')).toEqual({ status: 'failed', errorCode: 'not_words' });
});

test('any jumble of words gets whole sections, and the same ones again', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'rüyamda annem öldü dedi ki ama yılan gördüm evdeyiz " , . ? korkmadım uyandım diye de'.split(' '),
    ),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 40 }), (words) => {
      const dream = { text: `Bir deniz vardı ${words.join(' ')}`, sign: 'virgo' } as const;
      const result = interpreter.interpret(dream);
      expect(interpreter.interpret(dream)).toEqual(result);
      if (result.status !== 'ready') return;
      const { symbols, ...sections } = result.interpretation;
      expect(symbols.length).toBeLessThanOrEqual(7);
      for (const section of Object.values(sections)) expect(section).toMatch(/^\S.*[.?”]$/);
    }),
  );
});
