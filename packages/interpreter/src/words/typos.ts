import type { Parse } from './parse';
import type { WordParser } from './word-parser';

const TYPO = 0.5;
/** "goyun", "gapı". */
const ANATOLIAN_G = /^g[aıou].{2}/;
const CLITIC = /(?<=.{4})(?:d[ae]|ki|m[ıiuü])$/;

/** Respellings that can hardly turn one word into another, in the order in which they are tried. */
const REPAIRS: ((word: string) => string)[] = [
  (word) => word.replace(/(.)\1{2,}/g, '$1$1'),
  (word) => word.replace(/(.)\1{2,}/g, '$1').replace(/(.)\1$/, '$1'),
  (word) => (word.length > 5 || /(.)\1\1/.test(word) ? word.replace(/(.)\1+/g, '$1') : word),
  (word) => word.replaceAll('w', 'v').replaceAll('q', 'k'),
];

/** Parses a word, and where it is unknown, tries it without stretched letters, a joined "de" or swapped letters. */
export function parseForgivingly(parser: WordParser, word: string): Parse[] {
  const parses = parser.parse(word);
  if (parses.length > 0) return parses;
  if (/(.)\1|[wq]/.test(word)) {
    for (const repair of REPAIRS) {
      const repaired = repair(word);
      if (repaired !== word) parses.push(...parser.parse(repaired));
      if (parses.length > 0) break;
    }
  }
  if (parses.length === 0 && ANATOLIAN_G.test(word)) parses.push(...parser.parse(`k${word.slice(1)}`));
  if (parses.length === 0 && CLITIC.test(word)) {
    parses.push(
      ...parser.parse(word.slice(0, -2)).filter((parse) => parse.form ?? parse.case ?? parse.possessive),
    );
  }
  if (parses.length === 0) parses.push(...parseSwapped(parser, word));
  for (const parse of parses) parse.cost += TYPO;
  return parses;
}

/** In a shorter lemma a swap too often gives another word. */
const SHORTEST_SWAPPED = 6;

/** "örmücek", "merdvien". The first letter is seldom the wrong one. */
function parseSwapped(parser: WordParser, word: string): Parse[] {
  for (let at = 1; word.length >= SHORTEST_SWAPPED && at < Math.min(word.length - 1, 8); at++) {
    const swapped = word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);
    const parses = parser.parse(swapped).filter(({ lemma, kind, cost }) => {
      const length = lemma.length - (kind === 'verb' ? 3 : 0);
      return length >= SHORTEST_SWAPPED && at + 1 < length && cost < 2;
    });
    if (parses.length > 0) return parses;
  }
  return [];
}
