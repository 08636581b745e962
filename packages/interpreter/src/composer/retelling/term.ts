import { withoutMarks } from '../../words/letters';
import { bareParse, type Parse } from '../../words/parse';
import type { Word } from '../../words/word-reader';
import type { Rules } from './rules';

/** A word of hers with its spelling and its lemma as the lists hold them, and the reading to retell it by. */
export interface Term {
  word: Word;
  plain: string;
  lemma: string;
  parse: Parse | undefined;
}

const SURE_VERB =
  /..[ıiuü]yor?(?:(?:du|muşu?)?m|um|(?<plural>duk|uz|z)|(?<third>(?:lar)?(?:d[ıu]|m[ıu]ş)?))$|....(?:[dt][ıiuü]|m[ıiuü]ş[ıiuü])m$/;

export function termOf(word: Word, rules: Rules): Term {
  const plain = withoutMarks(word.spelling);
  const best = word.parses[0];
  const lemma = best ? withoutMarks(best.lemma) : plain;
  return { word, plain, lemma, parse: best ? readingOf(word, best, plain, lemma, rules) : guessedVerb(word) };
}

export function isIn(list: ReadonlySet<string>, term: Term | undefined): boolean {
  return term !== undefined && (list.has(term.plain) || list.has(term.lemma));
}

export function isHers({ person, possessive }: Parse): boolean {
  return person?.[0] === '1' || possessive?.[0] === '1';
}

function readingOf(
  { parses }: Word,
  best: Parse,
  plain: string,
  lemma: string,
  rules: Rules,
): Parse | undefined {
  // "ölmüş" is listed as an adjective, but ends a sentence as well.
  if (plain.endsWith('mis') || plain.endsWith('mus'))
    return parses.find(({ form }) => form === 'finite') ?? best;
  // "girmeme izin verdi" is her entering.
  if (/m[ae]m[ae]$/.test(plain)) return parses.find(({ possessive }) => possessive === '1sg') ?? best;
  // "dönme dolap" and "asma köprü" hold no command.
  if (best.tense === 'imperative' && best.negated)
    return parses.find(({ form }) => form !== 'finite') ?? best;
  if (rules.owned.has(lemma)) return parses.find(isHers);
  const isState =
    best.possessive === '1sg' && !best.case && !best.form && !best.plural && rules.states.has(lemma);
  return isState ? { ...best, possessive: undefined, form: 'finite', tense: 'present', person: '1sg' } : best;
}

/** An unknown verb shows its person by its ending. */
function guessedVerb({ spelling }: Word): Parse | undefined {
  const match = SURE_VERB.exec(spelling);
  if (!match) return undefined;
  const person = match.groups?.plural ? '1pl' : match.groups?.third === undefined ? '1sg' : '3sg';
  const tense = spelling.includes('yo') ? 'present' : 'past';
  return { ...bareParse(`${spelling}mak`, 'verb'), form: 'finite', tense, person };
}
