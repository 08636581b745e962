import { isFinite, type Word } from '../words/word-reader';
import { dreamStart, setsScene, SHORTEST_DREAM } from './dream-start';
import { startOf, type Markers, type Span } from './markers';

/** An aside runs to the end of its sentence only if that is near: many people type no full stop. */
const LONGEST_ASIDE = 10;
/** How many words she may add after a dream that ends with no waking. */
const LONGEST_REMARKS = 20;
/** "2019'da": dreams have no dates. */
const IN_A_YEAR = /^(?:19|20)\d\d[dt][ae]$/;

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
  words.forEach(({ spelling }, at) => {
    if (IN_A_YEAR.test(spelling)) wake(startOf('clause', words, at), asideEnd(words, at));
  });
  for (const { first, last } of markers('asking'))
    wake(startOf('clause', words, first), asideEnd(words, last));
  for (const { first, last } of markers('greetings')) if (first <= 1) wake(0, last + 1);
}

/** Where the dream may end, in text order. */
function closings(markers: Markers, words: Word[], start: number): Span[] {
  const isLate = ({ first }: Span): boolean => first > start + 3 * SHORTEST_DREAM;
  // "uyandım sandım" is still the dream, and so is "Sabah olunca baktık".
  const wakings = markers('closing').filter(({ last }) => words[last + 1]?.parses[0]?.lemma !== 'sanmak');
  const mornings = markers('morning').filter(({ first }) => opensMorning(words, first));
  return [...wakings, ...mornings.filter(isLate), ...lastRemark(markers, words, start)].sort(
    (a, b) => a.first - b.first,
  );
}

/** With no full stop before it, the morning must be near the end, and told in the plain past. */
function opensMorning(words: Word[], at: number): boolean {
  const [previous, next] = [words[at - 1], words[at + 1]?.parses[0]];
  if (!previous || next?.kind === 'verb') return false;
  if (previous.sentence !== words[at]?.sentence) return true;
  if (!isFinite(previous) || words.length - at > LONGEST_REMARKS || next?.possessive === '3sg') return false;
  return setsScene(previous) && words.slice(at).find(isFinite)?.parses[0]?.tense === 'past';
}

/** "Oğlum şimdi 23 yaşında, askerde": late words on her own life, after which the dream shows nothing more. */
function lastRemark(markers: Markers, words: Word[], start: number): Span[] {
  const from = Math.max(start + 3 * SHORTEST_DREAM, words.length - LONGEST_REMARKS);
  for (const marker of markers('daytime', 'remarking')) {
    if (marker.first < from) continue;
    const sentence = startOf('sentence', words, marker.first);
    const isShort = sentence >= from && marker.first - sentence <= LONGEST_ASIDE;
    const first = isShort ? sentence : startOf('clause', words, marker.first);
    const isSpoken = words.slice(marker.last, marker.last + LONGEST_ASIDE).some(isQuoting);
    if (!isSpoken && !words.slice(first).some(setsScene)) return [{ first, last: first }];
  }
  return [];
}

const isQuoting = ({ parses: [parse], spelling }: Word): boolean =>
  spelling === 'diye' || (parse?.lemma === 'demek' && parse.form === 'finite' && parse.tense !== 'aorist');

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
