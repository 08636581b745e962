import { bareParse, type Parse } from '../words/parse';
import { spellingOf } from '../words/tokens';
import type { Vocabulary } from '../words/vocabulary';

/** A dictionary-form phrase, as the parse of each of its words. */
export type Phrase = Parse[];

const INFLECTED_INFINITIVE = /(?:mamak|memek|[ae]bilmek)$/;

/** A word known only from a phrase gives way where a listed word fits as well. */
const PHRASE_ONLY = 0.3;
/** "yıldır", "yaşındayım", "rüyaydı". */
const PREDICATE = /.{2}(?:[dt][ıiuü]r|y[ıiuü]m|yd[ıiuü]m?)$/;
const TIE = 0.55;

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

/** Teaches the vocabulary what it lacks of a phrase that is compiled only when a dream needs it. */
export function learnWords(vocabulary: Vocabulary, text: string): void {
  if (!vocabulary.listingOf(text)) compilePhrase(vocabulary, text);
}

/**
 * The ways to read a phrase, the likeliest first; its unknown words join the vocabulary.
 * "yüzü kızarmak" has two, since "yüzü" may be an object or someone's face, and so has "bal yemek".
 */
export function compilePhrase(vocabulary: Vocabulary, text: string): Phrase[] {
  let phrases = vocabulary.compiled.get(text);
  if (phrases) return phrases;
  const cut = Math.max(text.lastIndexOf(' '), text.lastIndexOf('-'));
  phrases =
    cut < 0
      ? partsOf(vocabulary, spellingOf(text), false).map((part) => [part])
      : extend(
          compileHead(vocabulary, text.slice(0, cut)),
          partsOf(vocabulary, spellingOf(text.slice(cut + 1)), true),
        );
  vocabulary.compiled.set(text, phrases);
  return phrases;
}

function compileHead(vocabulary: Vocabulary, text: string): Phrase[] {
  let heads: Phrase[] = [[]];
  for (const word of text.split(/[ -]/))
    heads = extend(
      heads,
      compilePhrase(vocabulary, word).map(([part]) => part as Parse),
    );
  return heads;
}

function extend(heads: Phrase[], parts: Parse[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const head of heads) for (const part of parts) phrases.push(head.concat(part));
  return phrases;
}

function partsOf(vocabulary: Vocabulary, word: string, endsPhrase: boolean): Parse[] {
  const listing = vocabulary.listingOf(word);
  const listed = listing?.kinds.map((each) => bareParse(listing.lemma, each)) ?? [];
  // A listed word may be another's inflection too: "ata" in "ata binmek", "dişi" in "süt dişi".
  const mayBeInflected = vocabulary.isRare(word) || (endsPhrase && /[ıiuü]$/.test(word));
  if (listed.length > 0 && !mayBeInflected) return listed;

  const kind = vocabulary.kindOf(word);
  const parses = vocabulary
    .parseExact(word)
    .filter((parse) => parse.lemma !== word && isDictionaryLike(parse, word, kind));
  const likeliest = parses.filter(({ cost }) => cost < (parses[0]?.cost ?? 0) + TIE);
  const owned = endsPhrase ? likeliest.filter(({ possessive }) => possessive) : [];
  const parts = [...listed, ...(owned.length > 0 ? owned : likeliest)];
  return parts.length > 0 ? parts : [learn(vocabulary, word, endsPhrase)];
}

function learn(vocabulary: Vocabulary, word: string, endsPhrase: boolean): Parse {
  const kind = word.length === 1 ? 'other' : vocabulary.kindOf(word);
  if (kind === 'verb' && INFLECTED_INFINITIVE.test(word)) {
    const lemma = plainInfinitive(word);
    vocabulary.add(lemma, 'verb');
    return {
      ...bareParse(lemma, 'verb'),
      negated: !word.endsWith('bilmek'),
      ability: word.length - lemma.length > 2,
    };
  }
  if (endsPhrase && kind === 'noun' && /[ıiuü]$/.test(word)) vocabulary.addCompound(word);
  else vocabulary.add(word, kind, PHRASE_ONLY);
  return bareParse(word, kind);
}

/** "kazan" in a phrase is a word of its own, not "your accident" or "win!". */
function isDictionaryLike(parse: Parse, word: string, kind: Parse['kind']): boolean {
  if (kind === 'verb') return parse.kind === 'verb' && !parse.passive;
  if (parse.kind === 'noun' && parse.form === 'finite') return PREDICATE.test(word);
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
