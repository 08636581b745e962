import fc from 'fast-check';
import { excerptOf, passagesOf } from './passages';

const span = fc.record({
  id: fc.constant('su'),
  symbol: fc.constant('su'),
  start: fc.nat(40),
  end: fc.nat(40),
});

test('the passages are always her whole text, whatever the spans', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), fc.array(span), (text, found) => {
      expect(
        passagesOf(text, found)
          .map((passage) => passage.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test('a phrase is lit whole, not its part', () => {
  const part = { id: 'deve', symbol: 'deve', start: 4, end: 8 };
  const phrase = { id: 'deve-kusu', symbol: 'deve kuşu', start: 4, end: 13 };
  expect(passagesOf('Bir deve kuşu', [part, phrase])).toEqual([
    { text: 'Bir ' },
    { text: 'deve kuşu', mark: phrase },
  ]);
});

test('an excerpt opens at a whole word shortly before the first match', () => {
  const text = 'Çok uzun bir yolda yürüyordum.\nSonra birden eski köpeğim geldi.';
  const start = text.indexOf('köpeğim');
  const excerpt = excerptOf(text, [{ start, end: start + 7 }]);
  expect(excerpt.map((passage) => passage.text)).toEqual(['… ', 'Sonra birden eski ', 'köpeğim', ' geldi.']);
  expect(excerpt[2].mark).toBeDefined();
});
