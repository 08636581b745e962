import { capitalize } from '@ruya/core';
import { isOrdinal } from '../../words/tokens';
import type { Rules } from './rules';
import { inSecondPerson } from './second-person';
import type { Term } from './term';

export interface Typing {
  text: string;
  typesMarks: boolean;
  /** Whether a capital inside a sentence marks a name. */
  marksNames: boolean;
}

/** A word, a number or a name as the summary writes it, or undefined where that is not certain. */
export function retold(
  term: Term,
  rules: Rules,
  { text, typesMarks, marksNames }: Typing,
): string | undefined {
  const { word } = term;
  if (/^\d+$/.test(word.text) && isOrdinal(text, word.end)) return `${word.text}.`;
  if (/\d/.test(word.text))
    return /^\d+(['’]\p{L}+)?$/u.test(word.text) && !/^[.:,-]\d/.test(text.slice(word.end, word.end + 2))
      ? word.text
      : undefined;
  const isInside = /[\p{L},] $/u.test(text.slice(Math.max(0, word.start - 2), word.start));
  const isName = /['’]/.test(word.text) || (marksNames && isInside && /^\p{Lu}\p{Ll}/u.test(word.text));
  if (!isName) {
    const shifted = inSecondPerson(term, rules, typesMarks);
    return shifted && rules.proper.has(term.lemma) ? asProperName(shifted, term.lemma.length) : shifted;
  }
  const [name, suffix = ''] = word.text.split(/['’]/);
  // "İzmir'deydim"
  const place = /^([dt][ae]y(?:d[ıi]|m[ıi]ş)?)([ıi]?[mkz])$/.exec(suffix);
  if (place) return marksNames ? `${capitalize(name ?? '')}'${placeInSecondPerson(place)}` : undefined;
  const isHers = /[mkz]/.test(suffix) || (!suffix && word.parses[0]?.possessive?.startsWith('1'));
  return marksNames && !isHers ? capitalize(word.text) : undefined;
}

const asProperName = (word: string, length: number): string =>
  capitalize(word.length > length ? `${word.slice(0, length)}'${word.slice(length)}` : word);

function placeInSecondPerson([, tense = '', person = '']: RegExpExecArray): string {
  const vowel = tense.includes('a') ? 'ı' : 'i';
  const plural = person.endsWith('m') ? '' : `${vowel}z`;
  return /d.$/.test(tense.slice(2)) ? `${tense}n${plural}` : `${tense.replace(/y$/, '')}s${vowel}n${plural}`;
}

/** Her own person or pet as we name it to her, whatever its case: "eski eşimin" gives "eski eşin". */
export function retoldKin(terms: Term[], rules: Rules): string | undefined {
  const parse = terms.at(-1)?.parse;
  const words = terms.map((term) => inSecondPerson(term, rules, true));
  const end = words.at(-1)?.indexOf('n', parse?.lemma.length) ?? -1;
  if (!parse?.possessive?.startsWith('1') || parse.plural || end < 0 || words.includes(undefined))
    return undefined;
  return [...words.slice(0, -1), words.at(-1)?.slice(0, end + 1)].join(' ');
}
