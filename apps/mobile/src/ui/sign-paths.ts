import type { Sign } from '@ruya/core';
import { circle } from './art/shapes';

const TWO_ARCHES = 'M2 4.5C3.5 5 4 6 4 8v9M4 8c0-4.5 5-4.5 5 0v9M9 8c0-4.5 5-4.5 5 0';
const ripple = (y: number): string => `M2.5 ${y}l4.5-3.5 2 3.5 4.5-3.5 2 3.5L20 ${y - 3.5}l1.8 3.5`;

/** The signs' glyphs on a 24-point grid. Neither typeface has them. */
export const SIGN_PATHS: Record<Sign, string> = {
  aries:
    'M12 21C12 11 10.5 3.5 6.5 3.5A3.7 3.7 0 0 0 5 10.5M12 21c0-10 1.5-17.5 5.5-17.5a3.7 3.7 0 0 1 1.5 7',
  taurus: `${circle(12, 15, 6)}M3.5 3.5C7.5 3.5 6.5 9 12 9s4.5-5.5 8.5-5.5`,
  gemini: 'M4 3.5c5 2.5 11 2.5 16 0M4 20.5c5-2.5 11-2.5 16 0M8.5 5v14M15.5 5v14',
  cancer: `${circle(6.5, 9.5, 3)}${circle(17.5, 14.5, 3)}M5 6.9C9.5 4 16 4.2 21 7.5M19 17.1C14.5 20 8 19.8 3 16.5`,
  leo: `${circle(7, 14.5, 3)}M9.5 12.8C8.5 10.5 8 9 8 7.5a4.5 4.5 0 0 1 9 0c0 4-3 7-3 10.5a2.8 2.8 0 0 0 5.3 1.2`,
  virgo: `${TWO_ARCHES}v7c0 3.5 1.5 5.5 4.5 6.5M14 12c1-3.5 6.5-3.5 6.5.5 0 4-4 6.5-8.5 7.5`,
  libra: 'M3 19.5h18M3 15h5.5a5.5 5.5 0 1 1 7 0H21',
  scorpio: `${TWO_ARCHES}v7.5c0 2.5 1.5 3.5 3.5 3.5H22M19.5 16.5 22 19l-2.5 2.5`,
  sagittarius: 'M4 20 20 4M12.5 4H20v7.5M6.5 10.5l7 7',
  capricorn:
    'M2.5 5C5 5 6 9 6.5 14 7.5 9 9 4.5 11 4.5c3 0 1 13.5 6.5 13.5a3.2 3.2 0 1 0-2.8-4.8C13 16.5 13.5 20.5 9.5 20.5',
  aquarius: ripple(10) + ripple(17.5),
  pisces: 'M5 3.5c5.5 4.5 5.5 12.5 0 17M19 3.5c-5.5 4.5-5.5 12.5 0 17M5 12h14',
};
