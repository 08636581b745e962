import { ContentFolder } from '@ruya/content';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadGrammar } from '../lexicon/grammar';
import { withoutMarks } from './letters';
import { Vocabulary } from './vocabulary';

const FORMS = {
  köpek: 'köpeğimizi köpeklerden köpekle köpekçik köpeğiydi',
  burun: 'burnum burunlar burnundan',
  şehir: 'şehre şehirdeydik şehirdekiler',
  sır: 'sırrını sırlar',
  saat: 'saati saatler saatime',
  kalp: 'kalbim kalpler kalpte',
  renk: 'rengi renkler',
  kağıt: 'kağıdı kağıtta',
  sepet: 'sepeti sepetten',
  su: 'suyu suyun suyum sular suda suyla',
  gökkuşağı: 'gökkuşağına gökkuşakları gökkuşağım',
  ayakkabı: 'ayakkabımı ayakkabılarım ayakkabısı ayakkabıyı',
  ekmek: 'ekmeği ekmekler',
  anne: 'annemlere anneciğim annemle',
  gitmek: 'gidiyordum gittik gider gidicem gidiyoz gidince gitmeden gideceğim gittiğimde',
  ağlamak: 'ağlıyorum ağlıyodum ağlayarak ağlarken ağlıycam ağlamıyordu',
  söylemek: 'söylüyor söyleyemiyorum söylemişti',
  yemek: 'yiyordum yedik yiyip yerken',
  görmek: 'görür görüyom görmüyomuş görebildim görüldü',
  kaybetmek: 'kaybediyorum kaybettim kaybeder',
};
const vocabulary = new Vocabulary(loadGrammar(new ContentFolder()));
for (const lemma of Object.keys(FORMS)) vocabulary.add(lemma, lemma === 'yemek' ? 'verb' : undefined);
const best = (word) => vocabulary.parser.parse(word)[0];

test.each(Object.entries(FORMS))('reads the forms of %s, with and without their marks', (lemma, forms) => {
  for (const form of forms.split(' ')) {
    expect(best(form), form).toMatchObject({ lemma, unmarked: 0 });
    expect(best(withoutMarks(form))?.lemma, form).toBe(lemma);
  }
});

test('says what the suffixes mean', () => {
  expect(best('köpeklerimizden')).toMatchObject({
    kind: 'noun',
    plural: true,
    possessive: '1pl',
    case: 'ablative',
  });
  expect(best('gidemiyordum')).toMatchObject({
    tense: 'present',
    person: '1sg',
    negated: true,
    ability: true,
  });
  expect(best('gitme')).toMatchObject({ tense: 'imperative', negated: true });
  expect(best('susuz')).toMatchObject({ lemma: 'su', derived: 'without', negated: true });
});

test.each(['köpeğ', 'köpeklar', 'burn', 'gidti', 'ağl', 'sü', 'şu'])('refuses "%s"', (word) => {
  expect(best(word)).toBeUndefined();
});

test('a word without its marks keeps every reading that it had with them', () => {
  const suffix = fc.constantFrom(
    ...'i ı u ü e a de da te ler lar m im ım di dı miş yor iyor n in ki'.split(' '),
  );
  const stem = fc.constantFrom('köpek', 'köpeğ', 'su', 'gör', 'git', 'gid', 'ağla', 'anne');
  fc.assert(
    fc.property(stem, fc.array(suffix, { maxLength: 3 }), (head, suffixes) => {
      const word = head + suffixes.join('');
      const lemmas = (spelling) => vocabulary.parser.parse(spelling).map(({ lemma }) => lemma);
      expect(lemmas(withoutMarks(word))).toEqual(expect.arrayContaining(lemmas(word)));
    }),
    { numRuns: 2000 },
  );
});
