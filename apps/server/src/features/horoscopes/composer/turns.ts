// Which sentence of a pool is due. Each turn follows from the date alone, so no history is needed to keep a
// sentence from coming back within 30 days.
import { dayNumber, SIGNS, type PlainDate, type Sign } from '@ruya/core';

const SIDEREAL_MONTH = 27.321582;
const SYNODIC_MONTH = 29.530589;
/** Day numbers of a time when the Moon entered Aries, and of a new moon. */
const MOON_IN_ARIES = 10968.25;
const NEW_MOON = 10962.6;
/** The Moon stays in a sign for three days at most. */
const LONGEST_STAY = 3;

/** Counts the Moon's stays in `sign`. */
export function stayNumber(date: PlainDate, sign: Sign): number {
  return Math.round((dayNumber(date) - MOON_IN_ARIES) / SIDEREAL_MONTH - SIGNS.indexOf(sign) / 12);
}

/** Counts lunar months. `angle` is the Moon's that day, or near it. */
export function lunationNumber(date: PlainDate, angle: number): number {
  return Math.round((dayNumber(date) - NEW_MOON) / SYNODIC_MONTH - angle / 360);
}

/**
 * Each stay draws on the next three sentences of a pool. `shuffle` orders those three, so that the parts of a
 * text meet in new company each time.
 */
export function dayTurn(date: PlainDate, moonSign: Sign, shuffle: number): number {
  const stay = stayNumber(date, moonSign);
  return stay * LONGEST_STAY + ((dayNumber(date) + Math.floor(stay / 2) * shuffle) % LONGEST_STAY);
}

/** A phase lasts a week and returns after 22 to 30 days. Less one for each month, that is no multiple of ten. */
export const phaseTurn = (date: PlainDate, angle: number): number =>
  dayNumber(date) - lunationNumber(date, angle);

export const weekTurn = (monday: PlainDate): number => Math.floor(dayNumber(monday) / 7);
