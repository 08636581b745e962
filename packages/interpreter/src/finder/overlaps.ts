import type { Word } from '../words/word-reader';
import type { PhraseMatch } from './phrase-index';

/** A lone word counts only in its likeliest reading; in a longer phrase the other words vouch for it. */
export function isLikely(
  { words: indexes, parse }: PhraseMatch<unknown>,
  words: Word[],
  leeway = 0,
): boolean {
  const best = words[indexes[0] as number]?.parses[0];
  return indexes.length > 1 || parse === best || (best !== undefined && parse.cost <= best.cost + leeway);
}

/** Longer phrases beat their parts, close ones beat spread ones, and one that asks for suffixes beats a bare one. */
function strengthOf({ words, negated, phrase }: PhraseMatch<unknown>): number {
  const spread = Math.abs((words[words.length - 1] as number) - (words[0] as number));
  let demands = 0;
  for (const part of phrase) {
    if (part.negated || part.possessive || part.case || part.derived || part.form) demands++;
    if (part.ability) demands++;
  }
  return words.length * 10_000 - spread * 100 - (negated ? 10 : 0) + demands;
}

/** The strongest matches that share no word, in text order. Of equal ones the first listed wins. */
export function withoutOverlaps<Match extends PhraseMatch<unknown>>(
  matches: Match[],
  wordCount: number,
): Match[] {
  const taken = new Array<Match | undefined>(wordCount).fill(undefined);
  const take = (match: Match): void => {
    if (match.words.every((index) => !taken[index])) for (const index of match.words) taken[index] = match;
  };
  const phrases = matches.filter(({ words }) => words.length > 1);
  for (const match of phrases.sort((a, b) => strengthOf(b) - strengthOf(a))) take(match);
  for (const match of matches) {
    const index = match.words[0] as number;
    const holder = taken[index];
    if (match.words.length === 1 && (!holder || strengthOf(match) > strengthOf(holder))) taken[index] = match;
  }
  return taken.filter((match, index): match is Match => match?.words[0] === index);
}
