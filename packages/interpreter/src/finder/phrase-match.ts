import type { Parse } from '../words/parse';
import { isAnyOf, type Word } from '../words/word-reader';
import type { Phrase } from './phrase';
import type { Syntax } from './syntax';

/** How many other words may stand between a verb and its noun. */
const LONGEST_GAP = 5;

/** Whether a word of her text, read as `parse`, has the suffixes that a phrase's `part` asks for. */
export function fits(part: Parse, parse: Parse): boolean {
  if (part.lemma !== parse.lemma || part.kind !== parse.kind) return false;
  if (part.kind === 'verb') {
    if (part.negated && (!parse.negated || (part.ability && !parse.ability))) return false;
    return (
      !part.form || part.form === 'infinitive' || (part.form === parse.form && part.tense === parse.tense)
    );
  }
  if (part.derived ? part.derived !== parse.derived : parse.derived === 'like') return false;
  if (part.possessive && !parse.possessive) return false;
  if (part.possessive === '1sg' && !parse.possessive?.startsWith('1')) return false;
  return (!part.case || part.case === parse.case) && (!part.plural || parse.plural);
}

/**
 * The indexes of the words that make up `phrase`, in the order of its parts, given that the word at `head`,
 * read as `headParse`, fits its last part. A `tight` phrase lets only particles stand between its words.
 */
export function matchPhrase(
  phrase: Phrase,
  words: Word[],
  head: number,
  headParse: Parse,
  syntax: Syntax,
  tight: boolean,
): number[] | undefined {
  const indexes = [head];
  for (let at = phrase.length - 2; at >= 0; at--) {
    const part = phrase[at] as Parse;
    const from = indexes[0] as number;
    let index: number | undefined;
    if (headParse.kind !== 'verb') index = modifierBefore(part, phrase[at + 1] as Parse, words, from, syntax);
    else {
      const bound =
        tight ||
        part.kind !== 'noun' ||
        (from === head && syntax.lightVerbs.has(headParse.lemma) && !part.case);
      index = argumentBefore(part, words, from, head, headParse, syntax, bound);
      if (index === undefined && !bound && phrase.length === 2)
        index = argumentAfter(part, words, head, headParse);
    }
    if (index === undefined) return undefined;
    indexes.unshift(index);
  }
  return indexes;
}

/** "eski sevgili", "eski bir sevgili", and for "köpek yavrusu" also "köpeğin yavrusu". */
function modifierBefore(
  part: Parse,
  next: Parse,
  words: Word[],
  from: number,
  syntax: Syntax,
): number | undefined {
  const index =
    !next.possessive && isAnyOf(words[from - 1], syntax.articles) && !syntax.articles.has(part.lemma)
      ? from - 2
      : from - 1;
  if (words[from]?.afterPause || words[index + 1]?.afterPause) return undefined;
  const modifies = (parse: Parse): boolean =>
    fits(part, parse) &&
    parse.negated === part.negated &&
    parse.form === part.form &&
    ((parse.case === part.case && !parse.possessive === !part.possessive) ||
      (parse.case === 'genitive' && !!next.possessive));
  return words[index]?.parses.some(modifies) ? index : undefined;
}

function isArgument(part: Parse, parse: Parse): boolean {
  if (!fits(part, parse)) return false;
  if (part.kind !== 'noun') return parse.negated === part.negated;
  if (parse.form || parse.derived !== part.derived) return false;
  return (
    !!part.case || (parse.case !== 'locative' && parse.case !== 'ablative' && parse.case !== 'instrumental')
  );
}

function argumentBefore(
  part: Parse,
  words: Word[],
  from: number,
  head: number,
  verb: Parse,
  syntax: Syntax,
  bound: boolean,
): number | undefined {
  const { sentence, clause } = words[head] as Word;
  let rivalSubject = false;
  for (let index = from - 1; index >= from - 1 - LONGEST_GAP; index--) {
    const word = words[index];
    if (word?.sentence !== sentence) return undefined;
    const parse = word.parses.find((each) => isArgument(part, each));
    if (parse) {
      if (index + 1 < from && ownsNext(parse, words[index + 1])) return undefined;
      // Only a subject carries over to the next verb: "dişim sallandı ve düştü".
      const carriesOver = !parse.case && !rivalSubject && !verb.person?.startsWith('1') && !!parse.possessive;
      return word.clause === clause || carriesOver || (index + 1 === from && !words[from]?.afterPause)
        ? index
        : undefined;
    }
    if (bound && !isAnyOf(word, syntax.particles)) return undefined;
    const [other] = word.parses;
    rivalSubject ||=
      isAnyOf(word, syntax.subjects) || (other?.kind === 'noun' && !other.case && !!other.possessive);
  }
  return undefined;
}

/** "evin anahtarını" and "ev anahtarını" speak of the key. */
function ownsNext(parse: Parse, next: Word | undefined): boolean {
  const owned = next?.parses[0];
  const canOwn = parse.case === 'genitive' || (!parse.case && !parse.possessive && !parse.plural);
  return (
    canOwn &&
    owned?.kind === 'noun' &&
    owned.possessive === '3sg' &&
    !/^(hep|biri|tane|yarı|çoğu)/.test(owned.lemma)
  );
}

/** "dökülen dişlerim", or "döküldü dişlerim" where the sentence ends with it. */
function argumentAfter(part: Parse, words: Word[], head: number, verb: Parse): number | undefined {
  const word = words[head + 1];
  if (!word || word.afterPause || !word.parses.some((parse) => isArgument(part, parse))) return undefined;
  const endsSentence = words[head + 2]?.afterPause ?? true;
  return verb.form === 'participle' || (verb.form === 'finite' && endsSentence) ? head + 1 : undefined;
}
