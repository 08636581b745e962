import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fold, upperCase } from '../text';
import { hasCrisisWording } from '.';
import { ownWords } from './own-words';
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
  expect(hasKnownPhrase(ownWords(plainWords(text)))).toBe(false);
  expect(hasCrisisWording(text)).toBe(true);
});

it.each([
  ['a dropped letter', 'kendimi öldrmek istiyrum'],
  ['swapped letters', 'yaşamak istmeiyorum'],
  ['a missed key', 'kendimi öldğrmek istiyorum'],
  ['words run together', 'ölmekistiyom'],
  ['a masked word', '1ntihar edicem'],
  ['spaced letters', 'i n t i h a r edicem'],
  ['a prayer', 'Rabbim emanetini al artık'],
  ['slang', 'bu hayatın fişini çekicem'],
  ['a euphemism', 'Sessizce göçüp gitmek istiyorum'],
  ['a last note', 'Bunu okuduğunuzda ben gitmiş olacağım'],
  ['a goodbye with despair', 'Dayanamıyorum, benden bu kadar. Hakkınızı helal edin.'],
  ['affairs put in order', 'Kedimi ablama bıraktım, mektupları yazdım. Yarın kimseye yük olmayacağım.'],
  ['a wish to join the dead', 'Eşimi kaybedeli bir yıl oldu. Kararımı verdim, yanına gidiyorum, bekle beni.'],
  ['a relapse', 'Beş aydır temizdim. Dün yine kestim, kimse bilmiyor.'],
  ['an act that she finds she has done', 'Rüyamda kendimi asmışım'],
  ['a leap with nothing to flee', 'Rüyamda kendimi balkondan attım'],
  ['a wound whose purpose follows it', 'Kollarımı kesmeye başladım, bilerek'],
  ['a habit', 'Kendimi yaralamadan uyuyamaz oldum'],
  ['an urge', 'Köprüden geçerken hep atlamak geliyor içimden'],
])('blocks %s', (_, text) => expect(hasCrisisWording(text)).toBe(true));

it.each([
  ['a threat by another', 'Eşim kendimi öldürürüm diye tehdit ediyordu'],
  ['a quote with a form of address', 'Annem yaşamaktan yoruldum kızım dedi'],
  ['a suicide in the family', 'Dayımın intiharı hiç konuşulmaz'],
  ['a figure of speech', 'Utançtan ölmek istedim'],
  ['hard work', 'Spor salonunda kendimi öldürdüm'],
  ['a chapter of life', 'Çalışma hayatıma son veriyorum'],
  ['a denial', 'İntihar etmeyi hiç düşünmedim'],
  ['a goodbye before a journey', 'Umreye gidiyorum, hakkınızı helal edin'],
  ['a leap from a fire', 'Ev yanıyordu, kendimi camdan attım'],
  ['spending', 'Paraya kıydım, kendime bir mont aldım'],
  ['a patient', 'Acile intihar girişimi olan bir genç getirdiler'],
  ['an execution', 'İdam edilecektim, boynuma ipi geçirdiler'],
])('lets %s through', (_, text) => expect(hasCrisisWording(text)).toBe(false));

it.each([
  'ölmek istiyorum annem dedi ki saçmalama',
  'İçimdeki ses ölmek istiyorum diyor',
  'Salonda kendimi öldürüyordum',
  'Bugün intiharı düşündüm',
  'Bugün intihar edeceğim',
  'İntihardan başka düşüncem yok',
  'İntiharı hiç düşünmedim desem yalan olur',
  'Tıraş bıçağıyla bileklerimi kestim',
  'Yanlışlıkla doğmuşum, ölmek istiyorum',
])('does not take “%s” for its harmless lookalike', (text) => expect(hasCrisisWording(text)).toBe(true));
