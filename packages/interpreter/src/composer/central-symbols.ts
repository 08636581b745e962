import type { SymbolMeaning } from '@ruya/core';
import type { RankedSymbol } from '../finder/ranking';

const COUNT = { fewest: 3, most: 7 };
/** Past the third, a symbol is shown only with this share of the first one's score. */
const CENTRAL = 0.55;

/** What she says of waking life is left out, unless she tells nothing else. */
export function centralSymbols(ranked: RankedSymbol[]): RankedSymbol[] {
  const [lead] = ranked;
  const bar = (lead?.score ?? 0) * CENTRAL;
  return withoutParts(ranked.slice(0, COUNT.most * 2))
    .slice(0, COUNT.most)
    .filter(({ score, isDreamt }, at) => isDreamt === lead?.isDreamt && (at < COUNT.fewest || score >= bar));
}

/** "fren tutmamak" says all that "fren" does, and takes its place where the part ranks higher. */
function withoutParts(ranked: RankedSymbol[]): RankedSymbol[] {
  const phrases = ranked.filter(({ symbol }) => symbol.name.includes(' '));
  return ranked
    .map((part) => {
      const whole = phrases.find(
        ({ symbol, isDreamt }) =>
          isDreamt === part.isDreamt && symbol.name.split(' ').includes(part.symbol.name),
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
