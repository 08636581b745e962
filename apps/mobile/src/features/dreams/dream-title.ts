import { capitalize, type Dream, formatDay, listOf } from '@ruya/core';

/** Her own title; otherwise the dream's central symbols, or its day. */
export function titleOf(dream: Pick<Dream, 'title' | 'symbols' | 'dreamDate'>): string {
  const central = dream.symbols.slice(0, 2).map(({ symbol }) => symbol);
  return dream.title || capitalize(listOf(central)) || `${formatDay(dream.dreamDate)} rüyası`;
}
