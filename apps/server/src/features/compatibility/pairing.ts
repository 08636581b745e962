// What two signs are to each other. Nothing here depends on which of them comes first.
import { SIGNS, type CompatibilityFactor, type Sign } from '@ruya/core';

export const RULERS = ['sun', 'moon', 'mercury', 'venus', 'mars', 'jupiter', 'saturn'] as const;

/** The classical rulers. */
export const RULER_OF: Record<Sign, (typeof RULERS)[number]> = {
  aries: 'mars',
  taurus: 'venus',
  gemini: 'mercury',
  cancer: 'moon',
  leo: 'sun',
  virgo: 'mercury',
  libra: 'venus',
  scorpio: 'mars',
  sagittarius: 'jupiter',
  capricorn: 'saturn',
  aquarius: 'saturn',
  pisces: 'jupiter',
};

/** By how many signs apart they are. */
export const ASPECTS = [
  'conjunction',
  'semisextile',
  'sextile',
  'square',
  'trine',
  'quincunx',
  'opposition',
] as const;

type Aspect = (typeof ASPECTS)[number];

/** In percent. */
const WEIGHTS: Record<CompatibilityFactor, number> = { element: 35, planet: 25, aspect: 25, modality: 15 };

export function aspectOf(a: Sign, b: Sign): Aspect {
  const apart = Math.abs(SIGNS.indexOf(a) - SIGNS.indexOf(b));
  return ASPECTS[Math.min(apart, SIGNS.length - apart)] as Aspect;
}

/** "fire-air", in the order of `all`. */
export const pairKey = <T extends string>(all: readonly T[], a: T, b: T): string =>
  all.indexOf(a) <= all.indexOf(b) ? `${a}-${b}` : `${b}-${a}`;

export const pairKeys = (all: readonly string[]): string[] =>
  all.flatMap((a, index) => all.slice(index).map((b) => pairKey(all, a, b)));

export function scoreOf(factors: Record<CompatibilityFactor, { points: number }>): number {
  const names = Object.keys(WEIGHTS) as CompatibilityFactor[];
  return Math.round(names.reduce((sum, name) => sum + WEIGHTS[name] * factors[name].points, 0) / 100);
}
