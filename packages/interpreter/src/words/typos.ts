import type { Parse } from './parse';
import type { WordParser } from './word-parser';

const TYPO = 0.5;
const CLITIC = /(?<=.{4})(?:d[ae]|ki|m[ıiuü])$/;

/** Respellings that can hardly turn one word into another, in the order in which they are tried. */
const REPAIRS: ((word: string) => string)[] = [
  (word) => word.replace(/(.)\1{2,}/g, '$1$1'),
  (word) => word.replace(/(.)\1{2,}/g, '$1').replace(/(.)\1$/, '$1'),
  (word) => (word.length > 5 || /(.)\1\1/.test(word) ? word.replace(/(.)\1+/g, '$1') : word),
  (word) => word.replaceAll('w', 'v').replaceAll('q', 'k'),
];

/** Parses a word, and where it is unknown, tries it without stretched letters or a joined "de", "ki" or "mi". */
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
  if (parses.length === 0 && CLITIC.test(word)) {
    parses.push(
      ...parser.parse(word.slice(0, -2)).filter((parse) => parse.form ?? parse.case ?? parse.possessive),
    );
  }
  for (const parse of parses) parse.cost += TYPO;
  return parses;
}
