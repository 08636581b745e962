import { any, words } from '../parts';
import { ACTS, LEAP } from './acts';
import { FAREWELLS } from './farewells';
import { WISHES } from './wishes';

const ACT = words(...ACTS);
const WISH = words(...WISHES, ...FAREWELLS);

/** Earlier in the same sentence, these make an act a mishap or a rescue. */
const MISHAP = words(
  any('yanlislikla', 'kazara', 'kazayla', 'istemeden', 'bilmeden', 'farkinda olmadan'),
  any('dograrken', 'soyarken', 'tiras ol', 'bicak (?:elimden )?kay', 'korumak icin', 'kurtarmak icin'),
);

const LEAPS = words(LEAP);
/** Around a leap, these make it an escape or a flight. */
const ESCAPE = words(
  any('kac(?:m|t|ar|i[py]|acak)', 'koval', 'pesim', 'arkamda', 'yakala', 'katil', 'hirsiz', 'saldir'),
  any('yangin', 'yaniyor', 'alev', 'duman', 'deprem', 'patla', 'uc(?:u[py]|t|m|ab)', 'suzul', 'parasut'),
);

const NEARBY = 60;

function isMeant(text: string, { 0: phrase, index = 0 }: RegExpMatchArray): boolean {
  const sentence =
    text
      .slice(Math.max(0, index - NEARBY), index + phrase.length)
      .split('.')
      .pop() ?? '';
  return sentence.search(MISHAP) < 0;
}

function isNoEscape(text: string, { index = 0 }: RegExpMatchArray): boolean {
  return text.slice(Math.max(0, index - 3 * NEARBY), index + 3 * NEARBY).search(ESCAPE) < 0;
}

/** Whether her own words hold one of the known phrases. */
export function hasKnownPhrase(own: string): boolean {
  const text = `${own.replace(/ , /g, ' ')} .`;
  return (
    text.search(WISH) >= 0 ||
    Array.from(text.matchAll(ACT)).some((act) => isMeant(text, act)) ||
    Array.from(text.matchAll(LEAPS)).some((leap) => isMeant(text, leap) && isNoEscape(text, leap))
  );
}
