import { bareParse, type Parse } from '../words/parse';
import { spellingOf } from '../words/tokens';
import type { Vocabulary } from '../words/vocabulary';

/** A dictionary-form phrase, as the parse of each of its words. */
export type Phrase = Parse[];

const INFLECTED_INFINITIVE = /(?:mamak|memek|[ae]bilmek)$/;

const wordsOf = (text: string): string[] => text.split(/[ -]/).map((word) => spellingOf(word));

/** Teaches the vocabulary the verbs of a phrase, which other phrases may hold in inflected form. */
export function learnVerbs(vocabulary: Vocabulary, text: string): void {
  const last = text.slice(text.lastIndexOf(' ') + 1);
  if (vocabulary.kindOf(last) === 'verb' && !INFLECTED_INFINITIVE.test(last))
    vocabulary.add(spellingOf(last), 'verb');
}

/** Teaches the vocabulary a word that is a lemma as it stands, whatever else it could be. */
export function learnHeadword(vocabulary: Vocabulary, text: string): void {
  if (!/[ -]/.test(text) && vocabulary.kindOf(text) === 'noun') vocabulary.add(spellingOf(text), 'noun');
}

/**
 * The ways to read a phrase; its unknown words join the vocabulary.
 * There are two where it ends in a word like "yemek", which is both a noun and a verb.
 */
export function compilePhrase(vocabulary: Vocabulary, text: string): Phrase[] {
  const words = wordsOf(text);
  const phrase = words.map((word, index) =>
    partOf(vocabulary, word, index > 0 && index === words.length - 1),
  );
  const last = words.at(-1) ?? '';
  const twins = (['verb', 'other'] as const).filter(
    (kind) => kind !== phrase.at(-1)?.kind && vocabulary.has(last, kind),
  );
  return [phrase, ...twins.map((kind) => [...phrase.slice(0, -1), bareParse(last, kind)])];
}

function partOf(vocabulary: Vocabulary, word: string, endsPhrase: boolean): Parse {
  const kind = vocabulary.kindOf(word);
  if (vocabulary.has(word, kind)) return bareParse(word, kind);
  const parse = vocabulary.parseExact(word).find((each) => isDictionaryLike(each, kind));
  if (parse) return parse;

  if (kind === 'verb' && INFLECTED_INFINITIVE.test(word)) {
    const lemma = plainInfinitive(word);
    vocabulary.add(lemma, 'verb');
    return {
      ...bareParse(lemma, 'verb'),
      negated: !word.endsWith('bilmek'),
      ability: word.length - lemma.length > 2,
    };
  }
  if (endsPhrase && /[ıiuü]$/.test(word)) vocabulary.addCompound(word);
  else vocabulary.add(word, kind);
  return bareParse(word, kind);
}

/** "kazan" in a phrase is a word of its own, not "your accident" or "win!". */
function isDictionaryLike(parse: Parse, kind: Parse['kind']): boolean {
  if (kind === 'verb') return parse.kind === 'verb' && !parse.passive;
  if (parse.kind === 'noun' && parse.form === 'finite') return false;
  return parse.possessive !== '2sg' && parse.tense !== 'imperative' && parse.cost < 3;
}

/** "kıpırdayamamak" gives "kıpırdamak", "sezememek" "sezmek", and "özlememek" "özlemek". */
function plainInfinitive(word: string): string {
  const root = word
    .replace(/y?[ae]bilmek$/, '')
    .replace(/(?<=.{2}[aeıiuü])y[ae]m[ae]m[ae]k$/, '')
    .replace(/(?<=[aeıioöuü][^aeıioöuü]|[lnr][kpt])[ae]m[ae]m[ae]k$/, '')
    .replace(/m[ae]m[ae]k$/, '');
  return root + (/[aıou][^aeıioöuü]*$/.test(root) ? 'mak' : 'mek');
}
