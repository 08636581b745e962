import type { Grammar } from '../lexicon/grammar';
import type { Word } from '../words/word-reader';
import { isLikely } from './overlaps';
import type { PhraseMatch } from './phrase-index';

/** The lists of `telling.yaml`. */
export type Marker = keyof Grammar['telling'];

/** The indexes of a marker's first and last word. */
interface Span {
  first: number;
  last: number;
}
type Spans = (marker: Marker) => Span[];

/** So many words, at least, make a dream. */
const SHORTEST_DREAM = 4;
/** An aside runs to the end of its sentence only if that is near: many people type no full stop. */
const LONGEST_ASIDE = 10;

/** Clears `isDreamt` on what she says before the dream, after it, and in asides. */
export function markWakingLife(matches: PhraseMatch<unknown>[], words: Word[]): void {
  const markers = matches.filter(
    (match) => typeof match.key === 'string' && !match.negated && isLikely(match, words),
  );
  const spans: Spans = (marker) =>
    markers
      .filter(({ key }) => key === marker)
      .map((match) => ({ first: Math.min(...match.words), last: Math.max(...match.words) }));
  const wake = (from: number, to: number): void => {
    for (let at = from; at < to; at++) (words[at] as Word).isDreamt = false;
  };

  const [closings, sleeps] = [spans('closing'), spans('sleeping')];
  let start = dreamStart(spans, words);
  wake(0, start);
  for (const { first, last } of [...closings, ...mornings(spans, words, start)].sort(byPlace)) {
    // "uyandım sandım" is still the dream.
    if (first < start || words[last + 1]?.parses[0]?.lemma === 'sanmak') continue;
    const end = wakingStart(words, first);
    // "Gece üçte uyandım, hemen yazıyorum" comes before the dream.
    const isTold = words.slice(start, end).some(isFinite) || first > words.length / 2;
    const again = sleeps.find(
      (sleep) => sleep.first > last && words.length - sleep.last > 2 * SHORTEST_DREAM,
    );
    const resumes = !isTold ? asideEnd(words, last) : again ? again.last + 1 : words.length;
    wake(end, resumes);
    start = resumes;
  }
  for (const { first, last } of spans('aside')) {
    const trailsVerb = !words[first]?.afterPause && words[last + 1]?.afterPause !== false;
    wake(clauseStart(words, trailsVerb ? Math.max(0, first - 1) : first), asideEnd(words, last));
  }
  for (const { first, last } of spans('greetings')) if (first <= 1) wake(0, last + 1);
}

/** The index of the dream's first word. What comes before must look like waking life. */
function dreamStart(spans: Spans, words: Word[]): number {
  const nights = spans('night');
  const day = [...spans('daytime'), ...spans('aside')]
    .filter(({ first }) => !nights.some((night) => night.first === first))
    .reduce((earliest, { first }) => Math.min(earliest, first), Infinity);
  const leavesDream = (start: number): boolean =>
    words.length - start >= Math.max(SHORTEST_DREAM, words.length / 10);

  // "…arıyordum rüyamda." looks back.
  const opening = spans('opening').find(({ last }) => words[last + 1]?.sentence === words[last]?.sentence);
  if (opening) {
    const start = clauseStart(words, opening.first);
    const isIntroduction =
      words[start]?.afterPause && start < words.length * 0.6 && !words.slice(0, start).some(setsScene);
    if (start === 0 || (leavesDream(start) && (day < start || isIntroduction))) return start;
  }
  const afterDay = [...nights, ...spans('sleeping')].filter(({ first }) => day < first);
  const lead = [...spans('announcing'), ...afterDay].find(({ last }) => last < words.length * 0.6);
  return lead ? lead.last + 1 : 0;
}

/** "Sabah eşime anlattım" is after the dream, but "Sabah olunca baktık" is in it. */
function mornings(spans: Spans, words: Word[], start: number): Span[] {
  return spans('morning').filter(
    ({ first }) =>
      first > start + 3 * SHORTEST_DREAM &&
      words[first - 1]?.sentence !== words[first]?.sentence &&
      words[first + 1]?.parses[0]?.kind !== 'verb',
  );
}

/** In "ağlayarak uyandım" she cries awake, but in "düşerken uyandım" she falls in the dream. */
function wakingStart(words: Word[], at: number): number {
  const start = clauseStart(words, at);
  return /r[ae]k$/.test(words[start - 1]?.spelling ?? '') ? clauseStart(words, start - 1) : start;
}

function clauseStart(words: Word[], at: number): number {
  let start = at;
  while (start > 0 && words[start - 1]?.clause === words[at]?.clause) start--;
  return start;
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

const byPlace = (a: Span, b: Span): number => a.first - b.first;
const isFinite = ({ parses }: Word): boolean => parses[0]?.form === 'finite';
/** "yüzüyordum", "evdeymişiz": the tenses in which a dream is set. */
const setsScene = ({ spelling }: Word): boolean =>
  /yor?(?:lar)?(?:d[uıi]|mu[sş])|[dt][ae]y[dm][ıi]/.test(spelling);
