import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { languageOf, proseSchema, sentencesOf, wordingFault } from '.';

describe('wordingFault', () => {
  test.each([
    ['Yakında ihanete uğrayacaksın.', 'foretells'],
    ['HER ŞEYİ KAZANACAKSINIZ', 'foretells'],
    ['Önünde yeni kapılar açılacak.', 'foretells'],
    ['Emeğin karşılık bulacaktır.', 'foretells'],
    ['Bu rüya evleneceğine işaret eder.', 'foretells'],
    ['Bugün şanslısın, para kapıda.', 'foretells'],
    ['Balık görmek hamileliğe işarettir.', 'foretells'],
    ['İlaçlarını bırakmalısın.', 'gives medical advice'],
    ['Bir doktora görünmeni öneririm.', 'gives medical advice'],
    ['Bu hafta altın al.', 'gives financial advice'],
    ['Yatırım yapabilirsin.', 'gives financial advice'],
    ['Ona dava aç.', 'gives legal advice'],
    ['Bugünkü FALIN burada.', 'uses the word "fal"'],
  ])('refuses "%s"', (text, fault) => expect(wordingFault(text)).toBe(fault));

  test.each([
    'Seni kovalaması, ertelediğin bir yüzleşmeyi hatırlatıyor olabilir.',
    'Tutunacak bir dal arıyorsun; gelecek kaygısı yorar.',
    'Yakınında duran birine teşekkür et.',
    'Ev, araba falan derken yoruldun.',
    'Doktora gitmek, özen görme isteğini anlatır.',
    'Sofrada biraz yiyecek, biraz içecek.',
  ])('allows "%s"', (text) => expect(wordingFault(text)).toBeNull());

  test('is the cause that a content file is refused with', () => {
    expect(proseSchema.safeParse('Çok mutlu olacaksın.').error?.issues[0]?.message).toBe('foretells');
    expect(proseSchema.parse(' Bir nefes al. ')).toBe('Bir nefes al.');
  });
});

describe('languageOf', () => {
  test.each([
    'Rüyamda annemle deniz kenarında yürüyorduk.',
    'kopegimizi ariyodum bulamadm',
    'RUYAMDA YILANLAR VARDI',
    'yilan kopek kedi deniz araba',
    'crushım bana I love you dedi sonra story attı',
    'ex ile starbucks ta meeting yapiyoduk',
    'çoooook korktummmm yaaa sjsjsjsj',
    'tren kaza kan hastane siren',
    "Ahmet'in geri dönmesini kararlaştırdık.",
    'sahnede dans etmek',
  ])('reads "%s" as Turkish', (text) => expect(languageOf(text)).toBe('turkish'));

  test.each([
    'I was walking on the beach with my mother.',
    'Ich habe von einer großen Schlange geträumt.',
    "J'ai rêvé que je tombais dans le vide.",
    'Soñé que estaba volando sobre el mar.',
    'Мне приснилась большая змея',
    'رأيت في المنام ثعبانا كبيرا',
    'huge black snake chasing children',
  ])('reads "%s" as foreign', (text) => expect(languageOf(text)).toBe('foreign'));

  test.each([
    'asdfghjkl qwerty zxcvbnm',
    'aaaaaaaaaaaaaaaaaaaaaaaa',
    '1234567890 1234567890',
    '🌙🌙🌙🌙 !!! ???',
    'şlkjşlkj sdkfjsdlkf ğpoğpo',
    'test test test test test',
  ])('finds no words in "%s"', (text) => expect(languageOf(text)).toBe('not_words'));
});

describe('sentencesOf', () => {
  test('splits at closing marks, but not after an ordinal', () => {
    expect(sentencesOf('Ay 3. Evde. “Neden?” diye sor! Olur mu?')).toEqual([
      'Ay 3. Evde.',
      '“Neden?” diye sor!',
      'Olur mu?',
    ]);
  });

  test('loses nothing but white space', () => {
    const bare = (text: string) => text.replace(/\s/g, '');
    fc.assert(fc.property(fc.string(), (text) => bare(sentencesOf(text).join('')) === bare(text)));
  });
});
