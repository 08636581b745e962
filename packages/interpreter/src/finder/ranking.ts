import type { DreamSymbol, Scene } from '../lexicon/symbol';
import type { Word } from '../words/word-reader';
import { carriedOver } from './carried-over';
import type { Mention } from './mentions';
import { prominence } from './prominence';
import type { Telling } from './said-of';
import type { Scenes } from './scenes';

export interface RankedSymbol {
  symbol: DreamSymbol;
  /** How central it is to this dream: about 1 for background, 3 or more for what the dream is about. */
  score: number;
  /** What its place in the sentence added to the score. Below zero it is someone else's, or only spoken of. */
  role: number;
  /** False where she names it only in speaking of waking life. */
  isDreamt: boolean;
  mentions: Mention[];
  scene?: Scene;
  /** Where she names it before a dream that goes on about it without a name. */
  introduction?: Mention;
}

const BONUS = { repeated: 0.6, opening: 0.7, scene: 0.35 };
/** A creature or a dish is seldom mere background; a colour, a limb or a passer-by often is. */
const GROUP_BONUS: Record<string, number> = {
  animals: 0.4,
  birds: 0.4,
  food: 0.5,
  places: 0.15,
  people: -0.3,
  body: -0.3,
  feelings: -0.3,
  colours: -0.7,
};
const LEAST_SCORE = 0.3;
/** What she says of waking life keeps this share of its score. */
const AWAKE = 0.2;

/** The distinct symbols, the most central first. */
export function rankSymbols(
  mentions: Mention[],
  words: Word[],
  unmeant: ReadonlySet<number>,
  scenes: Scenes,
): RankedSymbol[] {
  const bySymbol = new Map<DreamSymbol, Mention[]>();
  const telling: Telling = { words, unmeant, mentionAt: new Array<Mention | undefined>(words.length) };
  for (const mention of mentions) {
    const own = bySymbol.get(mention.symbol) ?? [];
    own.push(mention);
    bySymbol.set(mention.symbol, own);
    for (const index of mention.words) telling.mentionAt[index] = mention;
  }
  const start = words.findIndex(({ isDreamt }) => isDreamt);
  const length = words.findLastIndex(({ isDreamt }) => isDreamt) - start + 1;
  const carried = carriedOver(mentions, telling, start);

  return Array.from(bySymbol, ([symbol, own]) => {
    const dreamt = own.filter(
      (mention) => mention === carried || words[mention.words.at(-1) as number]?.isDreamt,
    );
    const isDreamt = dreamt.length > 0;
    const counted = isDreamt ? dreamt : own;
    // That her father has died is told before the dream, and colours it. That they quarrelled yesterday does not.
    const remembered =
      counted === own || dreamt.length === own.length ? undefined : scenes.of(symbol, own, telling);
    const scene = remembered?.themes?.[0] === 'longing' ? remembered : scenes.of(symbol, counted, telling);
    const earliness = isDreamt ? 1 - Math.max(0, (dreamt[0]?.words[0] ?? 0) - start) / length : 0;
    const role = Math.max(...counted.map((mention) => prominence(mention, words, scenes.syntax)));
    const score =
      symbol.weight +
      (GROUP_BONUS[symbol.group] ?? 0) +
      role +
      BONUS.opening * earliness +
      BONUS.repeated * Math.log2(Math.min(counted.length, 4)) +
      (scene ? BONUS.scene : 0);
    return {
      symbol,
      score: Math.max(score, LEAST_SCORE) * (isDreamt ? 1 : AWAKE),
      role,
      isDreamt,
      mentions: own,
      scene,
      introduction: carried?.symbol === symbol ? carried : undefined,
    };
  }).sort((a, b) => Number(b.isDreamt) - Number(a.isDreamt) || b.score - a.score);
}
