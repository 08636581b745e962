import { SPREAD_NAMES, ZODIAC } from '@ruya/core';
import type { TextTask } from '../../services/text-model';
import type { ReadingRow } from './tables';

const SECTIONS = {
  together: {
    about: 'Kartları adlarıyla anarak, konumlarına göre tek bir yoruma bağla. Üç cümle.',
    words: 45,
  },
  sign: { about: 'Bu yorum okurun burcuna ne söylüyor olabilir? Burcun adını an. Tek cümle.', words: 18 },
};

export function readingTask(reading: ReadingRow): TextTask<string, keyof typeof SECTIONS> {
  return {
    compose: () => reading.composed,
    instructions:
      'Okurun çektiği sembolik kartları, verilen anlamlarına dayanarak yorumla. Gelecek konumundaki kart ' +
      'olacakları söylemez, düşünülecek bir konu sunar. Ölüm ve Kule kartları yalnızca dönüşümü anlatır.',
    sections: SECTIONS,
    facts: {
      burç: ZODIAC[reading.signAtTime].name,
      açılım: SPREAD_NAMES[reading.spread],
      kartlar: reading.cards.map(({ position, name, meaning }) => ({
        konum: position,
        kart: name,
        anlam: meaning,
      })),
    },
    accept: ({ together, sign }) => `${together}\n\n${sign}`,
  };
}
