import { DAY_MS, turkeyInstant, type PlainDate } from './calendar';
import { SIGNS, type Sign } from './zodiac';

export const MOON_PHASES = [
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];

export const MOON_PHASE_NAMES: Record<MoonPhase, string> = {
  new: 'Yeni Ay',
  waxing_crescent: 'Büyüyen hilal',
  first_quarter: 'İlk dördün',
  waxing_gibbous: 'Büyüyen Ay',
  full: 'Dolunay',
  waning_gibbous: 'Küçülen Ay',
  last_quarter: 'Son dördün',
  waning_crescent: 'Küçülen hilal',
};

export interface MoonDay {
  /** New, full and the quarters each name only the day on which they are exact. */
  phase: MoonPhase;
  /** At noon; on the day of a new or full moon, at that moment. */
  sign: Sign;
  /** Degrees ahead of the Sun: 0 is new, 180 is full. */
  angle: number;
}

/** Tropical longitudes, in degrees. */
export type Ephemeris = (instant: Date) => { sun: number; moon: number };

const turned = (degrees: number): number => ((degrees % 360) + 360) % 360;
const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
const J2000 = Date.UTC(2000, 0, 1, 12);

export const signAt = (longitude: number): Sign => SIGNS[Math.floor(turned(longitude) / 30)] ?? 'aries';

/** The largest terms of the lunar theory: good to 0.1°, and small enough for the phone. */
const shortSeries: Ephemeris = (instant) => {
  const days = (instant.getTime() - J2000) / DAY_MS;
  const elongation = 297.8502 + 12.19074912 * days;
  const solar = 357.5291 + 0.98560028 * days;
  const lunar = 134.9634 + 13.06499295 * days;
  const latitude = 93.2721 + 13.22935024 * days;
  const terms: [number, number][] = [
    [6.2888, lunar],
    [1.274, 2 * elongation - lunar],
    [0.6583, 2 * elongation],
    [0.2136, 2 * lunar],
    [-0.1851, solar],
    [-0.1143, 2 * latitude],
    [0.0588, 2 * elongation - 2 * lunar],
    [0.0571, 2 * elongation - solar - lunar],
    [0.0533, 2 * elongation + lunar],
    [0.0458, 2 * elongation - solar],
    [-0.0409, solar - lunar],
    [-0.0347, elongation],
    [-0.0304, solar + lunar],
  ];
  return {
    sun: 280.4608 + 0.98564736 * days + 1.9146 * sin(solar) + 0.02 * sin(2 * solar),
    moon: terms.reduce((sum, [size, angle]) => sum + size * sin(angle), 218.3164 + 13.17639648 * days),
  };
};

/** The Moon on a day in Türkiye. */
export function moonOn(date: PlainDate, ephemeris = shortSeries): MoonDay {
  const at = (share: number): { angle: number; sign: Sign } => {
    const { sun, moon } = ephemeris(new Date(turkeyInstant(date).getTime() + share * DAY_MS));
    return { angle: turned(moon - sun), sign: signAt(moon) };
  };
  const first = at(0).angle;
  const quarter = Math.floor(first / 90);
  const nextQuarterAt = (90 * (quarter + 1) - first) / turned(at(1).angle - first);
  const phase = MOON_PHASES[(2 * quarter + (nextQuarterAt <= 1 ? 2 : 1)) % 8] ?? 'new';
  return { phase, ...at(phase === 'new' || phase === 'full' ? nextQuarterAt : 0.5) };
}

/** The lit share of the disc, from 0 to 1. */
export const illuminationOf = (angle: number): number => (1 - sin(90 - angle)) / 2;
