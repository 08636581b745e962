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

/** Only an attack is still the symbol's after more clauses: "köpek kovaladı, kaçtım, kaçtım, ısırdı". */
const NEAR_CLAUSES = 2;
const LANDMARK = /^(?:yan|ön|arka|alt|karşı)$/;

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

  const [word, anchor] = [words[at] as Word, words[at < start ? start : end] as Word];
  const isApart = word.clause !== anchor.clause && (at < start || at > end);
  if (word.isDreamt !== anchor.isDreamt) return false;
  // An adjective belongs to the noun that follows it: "siyah bir köpek ve kedi".
  if (isBareNoun(cue.parse) && !words[at + 1]?.afterPause && !mention.isVerb) {
    const next = isAnyOf(words[at + 1], syntax.articles) ? at + 2 : at + 1;
    const noun = words[next]?.parses[0];
    if (rivalAt(next) && next + 1 !== start) return false;
    if (isApart && !mentionAt[at] && (next > at + 1 || (noun?.kind === 'noun' && !noun.form))) return false;
  }

  // In "veliler otobüsün yanında bekliyor" the bus only says where.
  const isLandmark =
    anchor.parses[0]?.case === 'genitive' && LANDMARK.test(words[end + 1]?.parses[0]?.lemma ?? '');
  if (isLandmark && cue.parse.kind === 'verb' && cue.parse.person?.startsWith('3')) return false;
  if (!isApart) return mention.isVerb || !isVictim(anchor, cue.parse, syntax);
  if (at < start)
    return word.sentence === anchor.sentence && (mention.isVerb || cue.parse.form === 'converb');
  if (word.sentence - anchor.sentence > 1) return false;
  // Who comes in later is not who died, or who was lost.
  if (cue.parse.kind === 'noun' && cue.parse.possessive?.startsWith('1') && !cue.parse.case) return false;
  if (mention.isVerb) return word.clause - anchor.clause <= NEAR_CLAUSES;

  // A later clause goes on about the symbol until another subject, or another object of the cue, takes its place.
  const isAttack = syntax.attacks.has(cue.parse.lemma);
  for (let index = end + 1; index < at; index++) {
    const other = words[index] as Word;
    const [parse] = other.parses;
    if (other.clause === anchor.clause || cue.words.includes(index)) continue;
    if (isAnyOf(other, syntax.subjects) && other.spelling.length > 3) return false;
    const rival = parse?.derived ? undefined : rivalAt(index);
    const isOwn = other.clause === word.clause && cue.parse.kind === 'verb';
    if (!rival || (rival.symbol.weight === 1 && (isAttack || !isOwn))) continue;
    const isObject = parse?.case === 'accusative' || (parse?.case === 'dative' && isHers(cue.parse));
    if (!parse?.case || (isOwn && isObject && !isAttack)) return false;
  }
  const isNear = word.clause - anchor.clause <= NEAR_CLAUSES;
  return isHers(cue.parse) ? !isAttack && isNear : isAttack || isNear;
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
