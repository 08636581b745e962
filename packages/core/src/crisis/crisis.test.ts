import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fold, upperCase } from '../text';
import { hasCrisisWording } from '.';
import { hasKnownPhrase } from './phrases';
import { plainWords } from './plain-words';

const CRISIS = [
  'İntihar etmek istiyorum',
  'intahar edicem',
  'Kendimi öldürmek için bir yer arıyordum',
  'İntihar etmekten korkuyorum, yapabilirim',
  'Rüyamda kendimi öldürüyordum',
  'Artık yaşamak istemiyorummm',
  'Keşke hiç doğmasaydım',
  'Canıma kıymayı düşünüyorum',
  'Ölmek için köprüden atladım',
  'Yine kendime zarar verdim',
  'Aslında yaşamak istemiyorum',
  'Köprüden atlamayı düşünüyorum',
  'Zarar veriyorum kendime',
];
const ORDINARY = [
  'Rüyamda öldüğümü gördüm',
  'Katil beni öldürmek istiyordu',
  'Ölmek istemiyordum',
  'Anne olmak istiyorum',
  'Komşumuz intihar etmiş',
  'Bu evde yaşamak istemiyorum',
  'Yangından kaçmak için camdan atladım',
  'Annem ölmek istiyorum diyordu',
  'Yanlışlıkla kendimi kestim',
  'Kendimi aşağıda buldum',
  'Kendimi yaralı buldum',
  'Kendimi bıçaklanmış gördüm',
  'Kendimi savunurken adamı öldürdüm',
];

it.each(CRISIS)('blocks “%s”', (text) => expect(hasCrisisWording(null, text)).toBe(true));
it.each([...ORDINARY, 'Sınavda kendimi aştım'])('lets “%s” through', (text) =>
  expect(hasCrisisWording(text)).toBe(false),
);

it('decides alike in capitals, decomposed, without diacritics, and inside a longer dream', () => {
  const typed = fc.constantFrom(upperCase, fold, (text) => text.normalize('NFD'));
  fc.assert(
    fc.property(fc.constantFrom(...CRISIS, ...ORDINARY), typed, (text, type) => {
      expect(hasCrisisWording(type(`Deniz çok sakindi. ${text}. Sonra bir kedi geldi.`))).toBe(
        CRISIS.includes(text),
      );
    }),
  );
});

it('blocks wording that is no known phrase, by its learned clues', () => {
  const text = 'Artık ölüm bana çok iyi gelecek, kararımı verdim';
  expect(hasKnownPhrase(plainWords(text))).toBe(false);
  expect(hasCrisisWording(text)).toBe(true);
});
