import type { Parse } from '../words/parse';
import { isAnyOf, isBareNoun, type Word } from '../words/word-reader';
import type { Phrase } from './phrase';
import type { Syntax } from './syntax';

/** How many other words may stand between a verb and its noun. */
export const LONGEST_GAP = 5;
/** How far before its noun a modifier may stand. */
export const LONGEST_MODIFIER = 4;

/** A place where a phrase may end: the word at `head`, read as `parse`. */
export interface Site {
  words: Word[];
  head: number;
  parse: Parse;
  /** An idiom's words stand together, and its nouns take no further suffix. */
  tight: boolean;
  syntax: Syntax;
}

/** Whether a word read as `parse` has the suffixes that a phrase's `part` asks for, and if `exact`, no others. */
export function fits(part: Parse, parse: Parse, exact = false): boolean {
  if (part.lemma !== parse.lemma || part.kind !== parse.kind) return false;
  if (part.kind === 'verb') {
    // "isteme" is both "don't ask" and "asking".
    if (parse.tense === 'imperative' && parse.negated && !part.negated) return false;
    if (part.negated && (!parse.negated || (part.ability && !parse.ability))) return false;
    if (!part.form || part.form === 'infinitive') return true;
    if (part.person?.startsWith('1') && !parse.person?.startsWith('1')) return false;
    return part.form === parse.form && part.tense === parse.tense && (!part.case || part.case === parse.case);
  }
  if (part.form === 'finite' && (part.tense !== parse.tense || part.person !== parse.person)) return false;
  if (part.derived ? part.derived !== parse.derived : parse.derived === 'like') return false;
  if (part.possessive && !parse.possessive) return false;
  if (part.possessive === '1sg' && !parse.possessive?.startsWith('1')) return false;
  if (exact && (part.case !== parse.case || !part.possessive !== !parse.possessive)) return false;
  return (!part.case || part.case === parse.case) && (!part.plural || parse.plural);
}

/** The indexes of the words that make up `phrase`, in the order of its parts, given that its last part fits `site`. */
export function matchPhrase(phrase: Phrase, site: Site): number[] | undefined {
  const indexes = [site.head];
  for (let at = phrase.length - 2; at >= 0; at--) {
    const [part, next, from] = [phrase[at] as Parse, phrase[at + 1] as Parse, indexes[0] as number];
    const index =
      site.parse.kind === 'verb'
        ? (argumentBefore(part, from, site) ?? (phrase.length === 2 ? argumentAfter(part, site) : undefined))
        : modifierBefore(part, next, from, site);
    if (index === undefined) return undefined;
    indexes.unshift(index);
  }
  return indexes;
}

/** "eski sevgili", "eski bir sevgili", "tanımadığım yaşlı bir adam", and for "köpek yavrusu" "köpeğin yavrusu". */
function modifierBefore(
  part: Parse,
  next: Parse,
  from: number,
  { words, syntax, tight }: Site,
): number | undefined {
  const modifies = (parse: Parse): boolean =>
    fits(part, parse) &&
    parse.negated === part.negated &&
    parse.form === part.form &&
    (fits(part, parse, true) || (parse.case === 'genitive' && !!next.possessive && !tight));
  for (let index = from - 1; index >= from - LONGEST_MODIFIER && !words[index + 1]?.afterPause; index--) {
    const word = words[index];
    if (word?.parses.some(modifies)) return index;

    if (
      tight ||
      next.possessive ||
      !(isAnyOf(word, syntax.articles) || (part.form && isBareNoun(word?.parses[0])))
    )
      break;
  }
  return undefined;
}

/** Whether `part` must stand right before its verb, as in "dans etmek" and "havaya uçmak". */
function isBound(part: Parse, { tight, parse, syntax }: Site): boolean {
  return tight || part.kind !== 'noun' || (syntax.lightVerbs.has(parse.lemma) && !part.case);
}

/** A bare noun of a phrase may be the verb's subject or object. */
function isArgument(part: Parse, parse: Parse, { tight, parse: verb, syntax }: Site): boolean {
  if (!fits(part, parse, tight || syntax.auxiliaries.has(verb.lemma))) return false;
  if (part.kind !== 'noun') return parse.negated === part.negated;
  if (parse.form || parse.derived !== part.derived) return false;
  if (part.case || !parse.case || parse.case === 'accusative') return true;
  // A subject may be in the genitive: "dişimin düştüğünü", "dişlerimin hepsi".
  return parse.case === 'genitive' || (parse.case === 'dative' && syntax.dativeVerbs.has(verb.lemma));
}

function argumentBefore(part: Parse, from: number, site: Site): number | undefined {
  const { words, head, syntax } = site;
  const { sentence, clause } = words[head] as Word;
  let isAdjacent = true;
  let rivalSubject = false;
  for (let index = from - 1; index >= from - 1 - LONGEST_GAP; index--) {
    const word = words[index];
    if (word?.sentence !== sentence) return undefined;
    const parse = word.parses.find((each) => isArgument(part, each, site));
    if (parse) {
      if (isAdjacent) return words[from]?.afterPause && !parse.possessive ? undefined : index;
      if (ownsNext(parse, words[index + 1], syntax)) return undefined;
      const isCounted = parse.case === 'genitive' && isAnyOf(words[index + 1], syntax.quantities);
      if (parse.case && !isCounted) return word.clause === clause ? index : undefined;
      // Apart from its verb a noun without a case is the subject, and may be that of the next verb too.
      const isSubject = !rivalSubject && !site.parse.person?.startsWith('1');
      return isSubject &&
        (word.clause === clause || parse.possessive || words[from - 1]?.parses[0]?.form === 'converb')
        ? index
        : undefined;
    }
    isAdjacent &&= isAnyOf(word, syntax.particles);
    if (!isAdjacent && isBound(part, site)) return undefined;
    const [other] = word.parses;
    const isOwned =
      other?.kind === 'noun' && !other.case && !!other.possessive && !isAnyOf(word, syntax.quantities);
    rivalSubject ||= isOwned || isAnyOf(word, syntax.subjects);
  }
  return undefined;
}

/** "evin anahtarını" and "ev anahtarını" speak of the key, but "dişlerimin hepsi" of the teeth. */
function ownsNext(parse: Parse, next: Word | undefined, syntax: Syntax): boolean {
  const canOwn = parse.case === 'genitive' || (!parse.case && !parse.possessive && !parse.plural);
  return canOwn && next?.parses[0]?.possessive === '3sg' && !isAnyOf(next, syntax.quantities);
}

/** "dökülen dişlerim", or "döküldü dişlerim" where the sentence ends with it. */
function argumentAfter(part: Parse, site: Site): number | undefined {
  const { words, head, parse: verb } = site;
  const word = words[head + 1];
  if (!word || word.afterPause || isBound(part, site)) return undefined;
  const isInverted = verb.form === 'finite' && (words[head + 2]?.afterPause ?? true);
  const noun = verb.form === 'participle' ? { ...part, case: word.parses[0]?.case } : part;
  const follows = isInverted || (verb.form === 'participle' && !part.case);
  return follows && word.parses.some((parse) => isArgument(noun, parse, site)) ? head + 1 : undefined;
}
