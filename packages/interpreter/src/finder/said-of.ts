import type { Parse } from '../words/parse';
import { isAnyOf, isBareNoun, type Word } from '../words/word-reader';
import type { Mention } from './mentions';
import type { PhraseMatch } from './phrase-index';
import type { Syntax } from './syntax';

/** A dream's words, and what is known of each. */
export interface Telling {
  words: Word[];
  mentionAt: (Mention | undefined)[];
  /** Words that are part of an idiom, a name, or a homonym in another sense. */
  unmeant: ReadonlySet<number>;
}

/** Whether a scene's cue tells of this mention, and not of something else nearby. */
export function isSaidOf(
  mention: Mention,
  cue: PhraseMatch<unknown>,
  telling: Telling,
  syntax: Syntax,
): boolean {
  const { words, mentionAt, unmeant } = telling;
  const at = cue.words.at(-1) as number;
  if (mention.words.includes(at)) return true;
  if ((unmeant.has(at) && cue.words.length === 1) || isOnlyIntended(cue.parse, words[at + 1], syntax))
    return false;

  const [start, end] = [mention.words[0] as number, mention.words.at(-1) as number];
  const rivalAt = (index: number): Mention | undefined => {
    const other = mentionAt[index];
    return other && other.symbol !== mention.symbol && !other.isVerb && !cue.words.includes(index)
      ? other
      : undefined;
  };

  // An adjective belongs to the noun that follows it: "siyah bir köpek ve kedi".
  const next = isAnyOf(words[at + 1], syntax.articles) ? at + 2 : at + 1;
  const describesAnother =
    isBareNoun(cue.parse) && !words[at + 1]?.afterPause && rivalAt(next) && next + 1 !== start;
  if (describesAnother && !mention.isVerb) return false;

  const [word, anchor] = [words[at] as Word, words[at < start ? start : end] as Word];
  if (word.clause === anchor.clause || (at > start && at < end))
    return mention.isVerb || !isVictim(anchor, cue.parse, syntax);
  if (at < start)
    return word.sentence === anchor.sentence && (mention.isVerb || cue.parse.form === 'converb');
  if (word.sentence - anchor.sentence > 1) return false;
  if (mention.isVerb) return true;

  // A later clause goes on about the symbol until another subject, or another object of the cue, takes its place.
  for (let index = end + 1; index < at; index++) {
    const { clause, parses } = words[index] as Word;
    const rival = clause > anchor.clause && !parses[0]?.derived ? rivalAt(index) : undefined;
    if (!rival || rival.symbol.weight === 1) continue;
    if (!parses[0]?.case || (clause === word.clause && parses[0].case === 'accusative' && isHers(cue.parse)))
      return false;
  }
  return !isHers(cue.parse) || (!syntax.attacks.has(cue.parse.lemma) && word.clause - anchor.clause <= 2);
}

const isHers = (verb: Parse): boolean => verb.person?.startsWith('1') === true && !verb.passive;

/** "ısıracaktı", "ısırmak üzereydi" and "ısırmasın diye" tell of no bite. */
function isOnlyIntended(
  { kind, tense, form, negated }: Parse,
  next: Word | undefined,
  syntax: Syntax,
): boolean {
  if (kind !== 'verb' || negated) return false;
  return (
    tense === 'future' || tense === 'wish' || (form === 'infinitive' && isAnyOf(next, syntax.intentions))
  );
}

/** In "köpeği kovaladım" the dog chases nobody. What is hers may be hurt, though: "elimi ısırdı". */
function isVictim({ parses: [noun] }: Word, verb: Parse, syntax: Syntax): boolean {
  const isObject = noun?.case === 'accusative' || noun?.case === 'dative';
  return isObject && !noun.possessive && syntax.attacks.has(verb.lemma);
}
