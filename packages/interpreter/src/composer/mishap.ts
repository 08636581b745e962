import type { CueMatch } from '../finder/cues';
import type { Theme } from '../lexicon/symbol';
import type { Word } from '../words/word-reader';
import type { Phrasebook } from './phrasebook';

/** Something that goes wrong in the dream: a cracked glass, a passport that she can't find. */
export interface Mishap {
  theme: Theme;
  /** The index of the word that tells of it. */
  at: number;
}

export function mishapsOf(
  matches: CueMatch<string>[],
  words: Word[],
  mishaps: Phrasebook['mishaps'],
): Mishap[] {
  return matches
    .filter(({ key, negated }) => key in mishaps && !negated)
    .map((match) => ({ theme: match.key as Theme, at: match.words.at(-1) as number }))
    .filter(({ at }) => words[at]?.isDreamt);
}

/** Trouble that so many words outlast was only where the story began. */
const OUTLASTED = 22;

/** Whether something goes wrong in the dream, or fails to happen, and stays so. */
export function goesWrong(mishaps: Mishap[], words: Word[]): boolean {
  const failure = words.findLastIndex(
    ({ parses: [parse], isDreamt }) =>
      isDreamt && parse?.kind === 'verb' && parse.negated && parse.form === 'finite',
  );
  const last = Math.max(failure, mishaps.at(-1)?.at ?? -1);
  return last >= 0 && words.findLastIndex(({ isDreamt }) => isDreamt) - last < OUTLASTED;
}
