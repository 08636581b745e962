import type { Word } from '../words/word-reader';
import { startOf, type Markers } from './markers';

/** So many words, at least, make a dream. */
export const SHORTEST_DREAM = 4;
/** With no sure sign of it, no dream begins later than this share of the text. */
const LATEST = 0.6;

/** "yüzüyordum", "evdeymişiz": the tenses in which a dream is set. */
export const setsScene = ({ spelling }: Word): boolean =>
  /yor?(?:lar)?(?:d[uıi]|mu[sş])|[dt][ae]y[dm][ıi]/.test(spelling);

/** The index of the dream's first word. What comes before must look like waking life. */
export function dreamStart(markers: Markers, words: Word[]): number {
  const nights = markers('night');
  const days = markers('daytime', 'aside', 'asking')
    .map(({ first }) => first)
    .filter((first) => !nights.some((night) => night.first === first));
  const day = Math.min(...days, markers('introducing')[0]?.first ?? Infinity);

  // "…arıyordum rüyamda." looks back.
  const opening = markers('opening').find(({ last }) => words[last + 1]?.sentence === words[last]?.sentence);
  if (opening) {
    const start = startOf('clause', words, opening.first);
    const isSet = words.slice(0, start).some(setsScene);
    // "Dün gece denizdeydim, …, rüyamda çok korktum" has told its dream already.
    const leavesDream = !isSet || words.length - start >= Math.max(SHORTEST_DREAM, words.length / 10);
    // "Çok utanıyorum ama rüyamda…"
    const isApart = words[start]?.afterPause || (start <= SHORTEST_DREAM && words[start]?.spelling === 'ama');
    const isIntroduced = isApart && start < words.length * LATEST && !isSet;
    if (start === 0 || (leavesDream && (day < start || isIntroduced))) return start;
  }
  const announcings = markers('announcing');
  const afterDay = [...nights, ...markers('sleeping')].filter(({ first }) => day < first);
  const lead = [...announcings, ...afterDay].find(({ last }) => last < words.length * LATEST);
  const remarks = [...days, ...announcings.map(({ first }) => first)];
  return Math.max(lead ? lead.last + 1 : 0, afterRemarks(remarks, words));
}

/** The index after the first sentences, as long as each holds a remark on her day and shows nothing. */
function afterRemarks(remarks: number[], words: Word[]): number {
  let start = 0;
  for (let end = 1; end < words.length / 2; end++) {
    if (words[end]?.sentence === words[start]?.sentence) continue;
    const sentence = words.slice(start, end);
    const has = (lemma: string): boolean => sentence.some(({ parses }) => parses[0]?.lemma === lemma);
    // "Boşanalı dört yıl oldu, eski eşimi gördüm."
    const shows = sentence.some(setsScene) || (has('görmek') && !has('rüya'));
    if (shows || !remarks.some((at) => at >= start && at < end)) break;
    start = end;
  }
  return start;
}
