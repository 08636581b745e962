import type { SymbolMeaning } from '@ruya/core';
import type { DreamReading } from '../finder/finder';
import type { Mention } from '../finder/mentions';
import type { RankedSymbol } from '../finder/ranking';
import type { Case } from '../words/parse';
import type { Word } from '../words/word-reader';
import { isGrave } from './feeling';

const COUNT = { fewest: 3, most: 7 };
/** Past the third, a symbol is shown only with this share of the first one's score. */
const CENTRAL = 0.5;
const STAKE = { introduced: 1, grave: 0.5, food: -0.4, setting: -0.6 };
export const SETTINGS = ['home', 'places', 'vehicles'];
const PLACE_CASES: (Case | undefined)[] = ['locative', 'dative', 'ablative', 'genitive'];

/** What she says of waking life is left out, unless she tells nothing else. */
export function centralSymbols({ symbols, words }: DreamReading): RankedSymbol[] {
  const ranked = symbols
    .slice(0, COUNT.most * 2)
    .map((each) => (each.isDreamt ? { ...each, score: each.score + stakeOf(each, words) } : each))
    .sort((a, b) => Number(b.isDreamt) - Number(a.isDreamt) || b.score - a.score);
  const [lead] = ranked;
  const bar = (lead?.score ?? 0) * CENTRAL;
  return withoutParts(ranked)
    .slice(0, COUNT.most)
    .filter(({ score, isDreamt }, at) => isDreamt === lead?.isDreamt && (at < COUNT.fewest || score >= bar));
}

/** The finder ranks what she would look up. A reading must be about what is at stake. */
function stakeOf(ranked: RankedSymbol, words: Word[]): number {
  const { symbol, scene, mentions, introduction } = ranked;
  if (introduction) return STAKE.introduced;
  // A low score means that it was only spoken of, or befell someone else.
  if ((isGrave(ranked) || scene?.tone === 'dark') && ranked.score >= symbol.weight - 0.5) return STAKE.grave;
  if (symbol.group === 'food') return STAKE.food;
  const isPlace = ({ words: own }: Mention): boolean =>
    PLACE_CASES.includes(words[own.at(-1) as number]?.parses[0]?.case);
  return !scene && SETTINGS.includes(symbol.group) && mentions.every(isPlace) ? STAKE.setting : 0;
}

/** "fren tutmamak" says all that "fren" does, and takes its place where the part ranks higher. */
function withoutParts(ranked: RankedSymbol[]): RankedSymbol[] {
  const phrases = ranked.filter(({ symbol }) => symbol.name.includes(' '));
  return ranked
    .map((part) => {
      const whole = phrases.find(
        ({ symbol, isDreamt }) =>
          isDreamt === part.isDreamt &&
          symbol.name.includes(part.symbol.name) &&
          symbol.name.split(' ').includes(part.symbol.name),
      );
      return whole ? { ...whole, score: Math.max(whole.score, part.score) } : part;
    })
    .filter(({ symbol }, at, all) => all.findIndex((each) => each.symbol === symbol) === at);
}

export function meaningOf({ symbol, scene }: RankedSymbol): SymbolMeaning {
  return {
    id: symbol.id,
    symbol: symbol.name,
    meaning: `${symbol.tradition} ${scene?.reading ?? symbol.inner}`,
  };
}
