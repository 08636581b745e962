import { withoutMarks } from '../words/letters';
import type { Parse } from '../words/parse';
import { isAnyOf, isBareNoun, type Word } from '../words/word-reader';
import type { Syntax } from './syntax';

/** Whether the word at `at` is denied, by its own suffix or by a "değil" or "yok" after it. */
export function isDenied(words: Word[], at: number, parse: Parse, syntax: Syntax): boolean {
  if (parse.negated && isSuperlative(words, at, parse)) return false;
  const next = words[isAnyOf(words[at + 1], syntax.particles) ? at + 2 : at + 1];
  if (!next || next.afterPause || parse.tense === 'past') return parse.negated;
  // "çantam yoktu" is a loss, but "hiç sancım yoktu" is none.
  const isNone = (isBareNoun(parse) && !parse.plural) || words[at - 1]?.parses[0]?.lemma === 'hiç';
  const isAbsent = isAnyOf(next, syntax.absence) && isNone && !isMissed(words, at, syntax);
  return parse.negated !== (isAbsent || isAnyOf(next, syntax.denial));
}

/** What should be there and is gone is part of the dream: "parmağımdaki yüzük yok", "bir baktım bebek yok". */
function isMissed(words: Word[], at: number, syntax: Syntax): boolean {
  const earlier = words.slice(Math.max(0, at - 3), at);
  return (
    earlier.at(-1)?.parses[0]?.derived === 'which' || earlier.some((word) => isAnyOf(word, syntax.noticing))
  );
}

/** "hiç bu kadar korkmamıştım" says that she was very much afraid. */
function isSuperlative(words: Word[], at: number, parse: Parse): boolean {
  const earlier = words.slice(Math.max(0, at - 5), at).map(({ spelling }) => withoutMarks(spelling));
  return parse.tense === 'reported' && /\bhic (?:bu kadar|boyle)\b/.test(earlier.join(' '));
}
