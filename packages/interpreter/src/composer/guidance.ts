import { lowerCase, pickOne, ZODIAC, type Sign } from '@ruya/core';
import type { Understanding } from './message';
import type { Pen } from './pen';
import type { Phrasebook } from './phrasebook';
import { fill } from './slots';

/** How her sign might go about what the theme asks for, then one small thing to do. */
export function writeGuidance({ subject }: Understanding, sign: Sign, book: Phrasebook, pen: Pen): string {
  const { aims, steps } = book.themes[subject];
  const { gifts, guidance } = book.signs[sign];
  const { name, element } = ZODIAC[sign];
  const words = { ...aims, sign: name, gift: pickOne(gifts, pen.random) };
  const counsel = pen.write('guidance', [...guidance, ...book.elements[element]], words);

  const namesHer = counsel
    .split(/[\s',;]/)
    .some((word) => word === name || book.address.rulers.includes(word));
  const sentence = lowerCase(counsel.charAt(0)) + counsel.slice(1);
  const opening = namesHer ? counsel : fill(book.address.opening, { sign: name, sentence });
  return `${opening} ${pen.write('guidance', steps)}`;
}
