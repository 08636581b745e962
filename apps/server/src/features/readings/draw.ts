import { pickOne, seededRandom, type PlainDate, type Random, type Spread } from '@ruya/core';
import type { Card, CardContent } from './card-content';

export interface Placed {
  card: Card;
  position: CardContent['spreads'][Spread]['positions'][number];
}

/** Her daily card is the same all day; every other draw is left to chance. */
export function chanceFor(spread: Spread, userId: string, day: PlainDate): Random {
  return spread === 'daily' ? seededRandom(`${userId} ${day}`) : Math.random;
}

/** One card for each position, uniformly and without replacement. */
export function drawCards({ deck, spreads }: CardContent, spread: Spread, random: Random): Placed[] {
  let rest = deck;
  return spreads[spread].positions.map((position) => {
    const card = pickOne(rest, random);
    rest = rest.filter((other) => other !== card);
    return { card, position };
  });
}
