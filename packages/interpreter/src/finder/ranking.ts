import type { DreamSymbol, Scene } from '../lexicon/symbol';
import { isAnyOf, type Word } from '../words/word-reader';
import type { Mention } from './mentions';
import type { Scenes } from './scenes';
import type { Syntax } from './syntax';

export interface RankedSymbol {
  symbol: DreamSymbol;
  /** How central it is to this dream: about 1 for background, 3 or more for what the dream is about. */
  score: number;
  mentions: Mention[];
  scene?: Scene;
}

const BONUS = {
  repeated: 0.8,
  opening: 0.5,
  scene: 0.4,
  phrase: 0.2,
  acting: 0.25,
  describing: -0.4,
  notHers: -1.2,
  echo: -1.2,
};
/** What she says of waking life ("ağlayarak uyandım") keeps this share of its score. */
const AWAKE = 0.55;
const PASSIVE_NAME = /(?:[ıiuü]l|[ae]n)m[ae]k$/;

/** The distinct symbols, the most central first. `awake` holds the clauses that are not part of the dream. */
export function rankSymbols(
  mentions: Mention[],
  words: Word[],
  unmeant: ReadonlySet<number>,
  awake: ReadonlySet<number>,
  scenes: Scenes,
): RankedSymbol[] {
  const bySymbol = new Map<DreamSymbol, Mention[]>();
  const telling = { words, unmeant, mentionAt: new Array<Mention | undefined>(words.length) };
  for (const mention of mentions) {
    const own = bySymbol.get(mention.symbol) ?? [];
    own.push(mention);
    bySymbol.set(mention.symbol, own);
    for (const index of mention.words) telling.mentionAt[index] = mention;
  }

  return Array.from(bySymbol, ([symbol, own]) => {
    const scene = scenes.of(symbol, own, telling);
    const score =
      symbol.weight +
      Math.max(...own.map((mention) => prominence(mention, words, scenes.syntax))) +
      BONUS.repeated * Math.log2(Math.min(own.length, 4)) +
      (scene ? BONUS.scene : 0);
    const isDreamt = own.some((mention) => !awake.has(headOf(mention, words).clause));
    return { symbol, score: isDreamt ? score : score * AWAKE, mentions: own, scene };
  }).sort((a, b) => b.score - a.score);
}

const headOf = (mention: Mention, words: Word[]): Word => words[mention.words.at(-1) as number] as Word;

function prominence(mention: Mention, words: Word[], syntax: Syntax): number {
  const earliness = 1 - (mention.words[0] as number) / words.length;
  return (
    role(mention, headOf(mention, words), syntax) +
    BONUS.opening * earliness +
    (mention.words.length > 1 ? BONUS.phrase : 0)
  );
}

function role({ symbol, isVerb, isEcho, words }: Mention, head: Word, syntax: Syntax): number {
  if (isEcho) return BONUS.echo;
  const [parse] = head.parses;
  if (isVerb && parse?.person && words.length === 1) {
    const byHer = parse.person.startsWith('1');
    // The symbol is being bitten, and "elmayı ısırdım" is not that.
    const isReversed =
      PASSIVE_NAME.test(symbol.name) &&
      symbol.name !== parse.lemma &&
      symbol.name.startsWith(parse.lemma.slice(0, -3));
    if (byHer ? isReversed : isAnyOf(head, syntax.motions)) return BONUS.notHers;
  }
  if (parse?.derived || parse?.form === 'converb') return BONUS.describing;
  return !parse?.case || parse.case === 'accusative' ? BONUS.acting : 0;
}
