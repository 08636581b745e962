import type { SymbolMeaning } from '@ruya/core';
import type { RankedSymbol } from '../finder/ranking';

const COUNT = { fewest: 3, most: 7 };
/** Past the third, a symbol is shown only with this share of the first one's score. */
const CENTRAL = 0.55;

/** What she says of waking life is left out, unless she tells nothing else. */
export function centralSymbols(ranked: RankedSymbol[]): RankedSymbol[] {
  const [lead] = ranked;
  const bar = (lead?.score ?? 0) * CENTRAL;
  return ranked
    .slice(0, COUNT.most)
    .filter(({ score, isDreamt }, at) => isDreamt === lead?.isDreamt && (at < COUNT.fewest || score >= bar));
}

export function meaningOf({ symbol, scene }: RankedSymbol): SymbolMeaning {
  return {
    id: symbol.id,
    symbol: symbol.name,
    meaning: `${symbol.tradition} ${scene?.reading ?? symbol.inner}`,
  };
}
