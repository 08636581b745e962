import type { Word } from '../words/word-reader';
import type { Meaning } from './mentions';
import type { PhraseMatch } from './phrase-index';

const DREAM = 'rüya';
const WAKE = 'uyanmak';
/** An earlier waking belongs to the dream, or comes before it is told. */
const EARLIEST_WAKING = 0.4;

const opensDream = ({ parses: [parse] }: Word): boolean =>
  parse?.lemma === DREAM && parse.case === 'locative';

/** The clauses that tell of waking life: before the dream, after it, and those that say so. */
export function wakingClauses(matches: PhraseMatch<Meaning>[], words: Word[]): Set<number> {
  const clauses = new Set([...preamble(words), ...afterword(words)].map(({ clause }) => clause));
  for (const { key, negated, words: indexes } of matches) {
    if (key !== 'waking' || negated) continue;
    const at = indexes[0] as number;
    clauses.add((words[at] as Word).clause);
    // "ağlayarak uyandım"
    const previous = words[at - 1];
    if (previous?.parses[0]?.form === 'converb') clauses.add(previous.clause);
  }
  return clauses;
}

/** The sentences in which she introduces herself, before the one that opens with "rüyamda". */
function preamble(words: Word[]): Word[] {
  const at = words.findIndex(opensDream);
  const opening = words.findIndex(({ sentence }) => sentence === words[at]?.sentence);
  return at >= 0 && at - opening <= 2 && at < words.length / 2 ? words.slice(0, opening) : [];
}

/** All that follows her last waking, unless she goes back into a dream. */
function afterword(words: Word[]): Word[] {
  const at = words.findLastIndex(({ parses: [parse] }) => {
    const isHers = parse?.person === '1sg' || parse?.possessive === '1sg' || parse?.form === 'converb';
    return parse?.lemma === WAKE && isHers && !parse.negated;
  });
  if (at < words.length * EARLIEST_WAKING) return [];
  const rest = words.slice(at);
  return rest.some(opensDream) ? [] : rest;
}
