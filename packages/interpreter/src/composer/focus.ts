import type { RankedSymbol } from '../finder/ranking';
import type { Theme } from '../lexicon/symbol';
import { SETTINGS } from './central-symbols';

/** The share of the leading symbol's score that a second one needs to be named beside it. */
const PARTNER = 0.5;

export const speaksOf = ({ symbol, scene }: RankedSymbol, theme: string): boolean =>
  (scene?.themes ?? symbol.themes).includes(theme as Theme);

/** The leading symbol, and those that may be named beside it. A colour or a piece of furniture may not. */
export function nameable([lead, ...others]: RankedSymbol[]): RankedSymbol[] {
  if (!lead) return [];
  const isPartner = ({ symbol, score, mentions }: RankedSymbol): boolean =>
    symbol.weight > 1 && !mentions.every(({ isEcho }) => isEcho) && score >= lead.score * PARTNER;
  return [lead, ...others.filter(isPartner)];
}

/** The strongest theme that follows from something the message says: a symbol, or one of the `told` themes. */
export function leadingTheme(themes: Theme[], images: RankedSymbol[], told: Theme[]): Theme | undefined {
  const named = nameable(images);
  return (
    themes.find((theme) => told.includes(theme) || named.some((each) => speaksOf(each, theme))) ?? themes[0]
  );
}

/**
 * The one or two symbols that the message names. Those that share its theme come first, so that what follows is
 * about them. Another is named beside them only if it is more than the setting.
 */
export function focusOf(images: RankedSymbol[], theme: string): RankedSymbol[] {
  const named = nameable(images);
  const isTelling = (ranked: RankedSymbol): boolean =>
    ranked === named[0] || ranked.symbol.weight === 3 || !SETTINGS.includes(ranked.symbol.group);
  const sharing = named.filter((each) => speaksOf(each, theme));
  const chosen = [...new Set([sharing[0], named[0], ...sharing, ...named.filter(isTelling)])]
    .filter((each) => each !== undefined)
    .slice(0, 2);
  return named.filter((each) => chosen.includes(each));
}
