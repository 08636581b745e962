import type { Word } from './word-reader';

/** How many words may follow each "ne". */
const REACH = 3;

const isNe = (word: Word | undefined): boolean => word?.spelling === 'ne';
const isDe = (word: Word | undefined): boolean => word?.spelling === 'de';

/** "ne kıpırdayabiliyordum ne de bağırabiliyordum" denies both, though neither has a negative suffix. */
export function negateNeitherNor(words: Word[]): void {
  words.forEach((word, second) => {
    if (!isNe(word)) return;
    const from = Math.max(0, second - 1 - REACH);
    const first = from + words.slice(from, Math.max(0, second - 1)).findLastIndex(isNe);
    if (first < from || words[first]?.sentence !== word.sentence) return;

    const sides = [words[second - 1], words[isDe(words[second + 1]) ? second + 2 : second + 1]];
    // Without "de" two longer sides are more often questions: "ne oldu, ne yapıyorsun".
    const isPair = isDe(words[second + 1]) || (second - first === 2 && !word.afterPause);
    if (isPair) for (const side of sides) for (const parse of side?.parses ?? []) parse.negated = true;
  });
}
