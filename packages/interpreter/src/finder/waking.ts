import type { Word } from '../words/word-reader';
import { dreamStart, setsScene, SHORTEST_DREAM } from './dream-start';
import { startOf, type Markers, type Span } from './markers';

/** An aside runs to the end of its sentence only if that is near: many people type no full stop. */
const LONGEST_ASIDE = 10;

/** Clears `isDreamt` on what she says before the dream, after it, and in asides. */
export function markWakingLife(markers: Markers, words: Word[]): void {
  const wake = (from: number, to: number): void => {
    for (let at = from; at < to; at++) (words[at] as Word).isDreamt = false;
  };

  let start = dreamStart(markers, words);
  wake(0, start);
  const sleeps = markers('resuming');
  for (const { first, last } of closings(markers, words, start)) {
    if (first < start) continue;
    const end = wakingStart(words, first);
    // "Gece üçte uyandım, hemen yazıyorum" comes before the dream.
    const isTold = first > words.length / 2 || words.slice(start, end).some(isFinite);
    const again = sleeps.find(
      (sleep) => sleep.first > last && words.length - sleep.last > 2 * SHORTEST_DREAM,
    );
    start = !isTold ? asideEnd(words, last) : again ? again.last + 1 : words.length;
    wake(end, start);
  }

  for (const { first, last } of markers('aside')) {
    const trailsVerb = first > 0 && !words[first]?.afterPause && words[last + 1]?.afterPause !== false;
    wake(startOf('clause', words, trailsVerb ? first - 1 : first), asideEnd(words, last));
  }
  for (const { first, last } of markers('asking'))
    wake(startOf('clause', words, first), asideEnd(words, last));
  for (const { first, last } of markers('greetings')) if (first <= 1) wake(0, last + 1);
}

/** Where the dream may end, in text order. */
function closings(markers: Markers, words: Word[], start: number): Span[] {
  const isLate = ({ first }: Span): boolean => first > start + 3 * SHORTEST_DREAM;
  // "uyandım sandım" is still the dream, and so is "Sabah olunca baktık".
  const wakings = markers('closing').filter(({ last }) => words[last + 1]?.parses[0]?.lemma !== 'sanmak');
  const mornings = markers('morning').filter(
    ({ first }) =>
      words[first - 1]?.sentence !== words[first]?.sentence && words[first + 1]?.parses[0]?.kind !== 'verb',
  );
  const lastSentence = startOf('sentence', words, words.length - 1);
  const isRemark =
    markers('daytime').some(({ first }) => first >= lastSentence) &&
    !words.slice(lastSentence).some(setsScene);
  const remarks =
    isRemark && words.length - lastSentence <= LONGEST_ASIDE
      ? [{ first: lastSentence, last: lastSentence }]
      : [];
  return [...wakings, ...[...mornings, ...remarks].filter(isLate)].sort((a, b) => a.first - b.first);
}

/** In "ağlayarak uyandım" she cries awake, but in "düşerken uyandım" she falls in the dream. */
function wakingStart(words: Word[], at: number): number {
  const start = startOf('clause', words, at);
  return /r[ae]k$/.test(words[start - 1]?.spelling ?? '') ? startOf('clause', words, start - 1) : start;
}

/** The index after the aside that holds the word at `at`. */
function asideEnd(words: Word[], at: number): number {
  const { sentence, clause } = words[at] as Word;
  const ahead = words.slice(at, at + LONGEST_ASIDE + 1);
  const rest = ahead.filter((word) => word.sentence === sentence);
  const returnsToDream = rest.some(({ parses }) => parses[0]?.lemma === 'rüya' && parses[0].case);
  const isShort = rest.length <= LONGEST_ASIDE && !returnsToDream;
  return at + (isShort ? rest : ahead.filter((word) => word.clause === clause)).length;
}

const isFinite = ({ parses }: Word): boolean => parses[0]?.form === 'finite';
