import type { DreamSymbol, Scene } from '../lexicon/symbol';
import type { Word } from '../words/word-reader';
import type { Meaning, Mention } from './mentions';
import type { PhraseMatch } from './phrase-index';
import type { Scenes } from './scenes';

export interface RankedSymbol {
  symbol: DreamSymbol;
  /** How central it is to this dream: about 1 for background, 3 or more for what the dream is about. */
  score: number;
  mentions: Mention[];
  scene?: Scene;
}

const BONUS = { repeated: 0.8, opening: 0.5, scene: 0.4, phrase: 0.2, acting: 0.25, describing: -0.4 };
/** What she says of waking life ("ağlayarak uyandım") keeps this share of its score. */
const AWAKE = 0.55;

/** The distinct symbols, the most central first. `awake` holds the clauses that are not part of the dream. */
export function rankSymbols(
  mentions: Mention[],
  words: Word[],
  unmeant: ReadonlySet<number>,
  awake: ReadonlySet<number>,
  scenes: Scenes,
): RankedSymbol[] {
  const bySymbol = new Map<DreamSymbol, Mention[]>();
  const mentionAt = new Array<Mention | undefined>(words.length);
  for (const mention of mentions) {
    const own = bySymbol.get(mention.symbol) ?? [];
    own.push(mention);
    bySymbol.set(mention.symbol, own);
    for (const index of mention.words) mentionAt[index] = mention;
  }

  const headOf = (mention: Mention): Word => words[mention.words.at(-1) as number] as Word;
  const prominence = (mention: Mention): number => {
    const parse = headOf(mention).parses[0];
    const role =
      parse?.derived || parse?.form === 'converb'
        ? BONUS.describing
        : !parse?.case || parse.case === 'accusative'
          ? BONUS.acting
          : 0;
    const earliness = 1 - (mention.words[0] as number) / words.length;
    return role + BONUS.opening * earliness + (mention.words.length > 1 ? BONUS.phrase : 0);
  };

  return [...bySymbol]
    .map(([symbol, own]) => {
      const dreamt = own.filter((mention) => !awake.has(headOf(mention).clause));
      const scene = scenes.of(symbol, own, { words, mentionAt, unmeant });
      const score =
        symbol.weight +
        Math.max(...own.map(prominence)) +
        BONUS.repeated * Math.log2(Math.min(own.length, 4)) +
        (scene ? BONUS.scene : 0);
      return { symbol, score: dreamt.length > 0 ? score : score * AWAKE, mentions: own, scene };
    })
    .sort((a, b) => b.score - a.score);
}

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
