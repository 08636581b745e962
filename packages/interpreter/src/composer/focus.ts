import type { RankedSymbol } from '../finder/ranking';
import type { Theme } from '../lexicon/symbol';

/** The share of the leading symbol's score that a second one needs to be named beside it. */
const PARTNER = 0.5;

export const speaksOf = ({ symbol, scene }: RankedSymbol, theme: string): boolean =>
  (scene?.themes ?? symbol.themes).includes(theme as Theme);

/** The leading symbol, and those that may be named beside it. A colour or a piece of furniture may not. */
export function nameable([lead, ...others]: RankedSymbol[]): RankedSymbol[] {
  if (!lead) return [];
  const isPartner = ({ symbol, score }: RankedSymbol): boolean =>
    symbol.weight > 1 && score >= lead.score * PARTNER;
  return [lead, ...others.filter(isPartner)];
}

/** The strongest theme that follows from something the message says: a symbol, or one of the `told` themes. */
export function leadingTheme(themes: Theme[], images: RankedSymbol[], told: Theme[]): Theme | undefined {
  const named = nameable(images);
  return (
    themes.find((theme) => told.includes(theme) || named.some((each) => speaksOf(each, theme))) ?? themes[0]
  );
}

/** The one or two symbols that the message names: the leading one, and one that shares its theme if any does. */
export function focusOf(images: RankedSymbol[], theme: string): RankedSymbol[] {
  const [lead, ...partners] = nameable(images);
  const partner = partners.find((each) => speaksOf(each, theme)) ?? partners[0];
  return [lead, partner].filter((each) => each !== undefined);
}
