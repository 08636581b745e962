import type { Grammar } from '../lexicon/grammar';
import type { Word } from '../words/word-reader';
import { isLikely } from './overlaps';
import type { PhraseMatch } from './phrase-index';

/** The lists of `telling.yaml`. */
export type Marker = keyof Grammar['telling'];

/** The indexes of a marker's first and last word. */
export interface Span {
  first: number;
  last: number;
}

/** Where the text holds the phrases of the given lists, in its order. */
export type Markers = (...lists: Marker[]) => Span[];

export function markersOf(matches: PhraseMatch<unknown>[], words: Word[]): Markers {
  const markers = matches.filter(
    (match) => typeof match.key === 'string' && !match.negated && isLikely(match, words),
  );
  return (...lists) =>
    markers
      .filter(({ key }) => lists.includes(key as Marker))
      .map((match) => ({ first: Math.min(...match.words), last: Math.max(...match.words) }));
}

/** The index of the first word of the clause or sentence that holds the word at `at`. */
export function startOf(unit: 'clause' | 'sentence', words: Word[], at: number): number {
  let start = at;
  while (start > 0 && words[start - 1]?.[unit] === words[at]?.[unit]) start--;
  return start;
}
