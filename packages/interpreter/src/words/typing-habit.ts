import { markAt } from './letters';
import { byCost, type Parse } from './parse';
import type { Token } from './tokens';

/** How she types in this text: the marked letters that she uses at all, as bits. */
export type TypingHabit = number;

export function typingHabit(tokens: Token[]): TypingHabit {
  let habit = 0;
  for (const { spelling } of tokens)
    for (let at = 0; at < spelling.length; at++) habit |= markAt(spelling, at);
  return habit;
}

const AGAINST_HABIT = 2.6;
const UNTRIED_LETTER = 0.7;
/** Just enough that the word as typed wins a tie. */
const NO_MARKS = 0.05;
/** Parses dearer than the best by more than this are dropped. */
const MARGIN = 2.2;
/** Against her habit a short stem is more likely some other word: "tas" is not "taş". */
const SHORTEST_SLIP = 4;

/** The parses that remain likely, given which marks she types, with the best first. */
export function likelyParses(parses: Parse[], habit: TypingHabit): Parse[] {
  let best = Infinity;
  for (const parse of parses) {
    if (parse.unmarked & habit) parse.cost += parse.lemma.length < SHORTEST_SLIP ? Infinity : AGAINST_HABIT;
    else if (parse.unmarked) parse.cost += habit ? UNTRIED_LETTER : NO_MARKS;
    best = Math.min(best, parse.cost);
  }
  if (parses.length === 1 && best < Infinity) return parses;
  return byCost(parses.filter(({ cost }) => cost < best + MARGIN));
}
