import type { Word } from '../words/word-reader';
import type { Meaning } from './mentions';
import type { PhraseMatch } from './phrase-index';

/** The clauses that tell of waking life, with a converb that leads into one: "ağlayarak uyandım". */
export function wakingClauses(matches: PhraseMatch<Meaning>[], words: Word[]): Set<number> {
  const clauses = new Set<number>();
  for (const { key, negated, words: indexes } of matches) {
    if (key !== 'waking' || negated) continue;
    const at = indexes[0] as number;
    clauses.add((words[at] as Word).clause);
    const previous = words[at - 1];
    if (previous?.parses[0]?.form === 'converb') clauses.add(previous.clause);
  }
  for (const { clause } of preamble(words)) clauses.add(clause);
  return clauses;
}

/** The sentences in which she introduces herself, before the one that opens with "rüyamda". */
function preamble(words: Word[]): Word[] {
  const at = words.findIndex(({ parses: [parse] }) => parse?.lemma === 'rüya' && parse.case === 'locative');
  const opening = words.findIndex(({ sentence }) => sentence === words[at]?.sentence);
  return at >= 0 && at - opening <= 2 && at < words.length / 2 ? words.slice(0, opening) : [];
}
