import { fold, type SymbolHeading } from '@ruya/core';

/** How people ask a dream dictionary: "rüyada yılan görmek". */
const FRAME = /^ruya(m)?da |( gormek| gordum)$/g;
const SHORTEST_STEM = 3;
const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

/** From the best kind of match to the loosest. */
const MATCHES: ((word: string, query: string) => boolean)[] = [
  (word, query) => word === query,
  (word, query) => word.startsWith(query),
  (word, query) => word.includes(` ${query}`),
  // She typed an inflected form, such as "köpeğim".
  (word, query) =>
    word.length >= SHORTEST_STEM &&
    [word, word.replace(/[kpt]$/, (last) => SOFTENED[last] ?? last)].some((stem) => query.startsWith(stem)),
];

/** Returns a search over the headings that ignores case and diacritics, and puts the best match first. */
export function symbolSearch(headings: readonly SymbolHeading[]): (typed: string) => SymbolHeading[] {
  const entries = headings.map((heading) => ({
    heading,
    name: fold(heading.name),
    words: heading.words.map(fold),
  }));
  return (typed) => {
    const query = fold(typed).replace(/\s+/g, ' ').trim().replace(FRAME, '');
    if (!query) return [...headings];
    const ranked = MATCHES.flatMap((matches) => [
      ...entries.filter(({ name }) => matches(name, query)),
      ...entries.filter(({ words }) => words.some((word) => matches(word, query))),
    ]);
    return [...new Set(ranked)].map(({ heading }) => heading);
  };
}
