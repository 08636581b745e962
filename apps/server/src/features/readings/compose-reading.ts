import { pickOne, type Random, type Reading, type Sign, type Spread } from '@ruya/core';
import { fill } from '@ruya/interpreter';
import type { Card, CardContent } from './card-content';
import { drawCards, type Placed } from './draw';

type Ties = CardContent['ties'];

function arcOf(first: Card, last: Card): keyof Ties['arcs'] {
  if (first.heavy) return last.heavy ? 'steep' : 'easing';
  return last.heavy ? 'deepening' : 'open';
}

/** A card of the suit that most of them share. */
function leaderOf(cards: Card[]): Card | undefined {
  return cards.find(({ suit }) => cards.filter((card) => card.suit === suit).length > cards.length / 2);
}

/** Three paragraphs: the cards in their positions, what they say together, and how her sign meets them. */
function readingText({ ties, signs }: CardContent, placed: Placed[], sign: Sign, random: Random): string {
  const cards = placed.map(({ card }) => card);
  const [first, last] = [cards[0], cards.at(-1)] as [Card, Card];
  const leader = leaderOf(cards);
  const keyCard = leader ?? cards.find(({ suit }) => suit === 'major') ?? pickOne(cards, random);

  const story = placed.map(({ card, position }) =>
    fill(pickOne(position.lines, random), { card: card.name, essence: card.essence }),
  );
  const together = [
    fill(pickOne(ties.arcs[arcOf(first, last)], random), { first: first.name, last: last.name }),
    pickOne(ties.suits[leader?.suit ?? 'mixed'], random),
  ];
  const forHerSign = [fill(signs[sign][keyCard.suit], { card: keyCard.name })];
  return (first === last ? [story, forHerSign] : [story, together, forHerSign])
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}

/** Draws a spread, and copies all that it shows out of the content, so that later edits leave it whole. */
export function composeReading(
  content: CardContent,
  spread: Spread,
  sign: Sign,
  random: Random,
): Pick<Reading, 'cards' | 'question'> & { composed: string } {
  const placed = drawCards(content, spread, random);
  return {
    cards: placed.map(({ card, position }) => ({
      cardId: card.id,
      position: position.name,
      positionNote: position.note ?? null,
      name: card.name,
      keywords: card.keywords,
      meaning: card[content.spreads[spread].meaning],
    })),
    question: (placed.at(-1) as Placed).card.question,
    composed: readingText(content, placed, sign, random),
  };
}
