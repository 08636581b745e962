import {
  addDays,
  signAt,
  turkeyDay,
  turkeyInstant,
  type PlainDate,
  type Planet,
  type Sign,
} from '@ruya/core';
import { SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { moonLongitude, planetsOn, preciseMoonOn } from './positions';

export const MOON_EVENTS = [
  'solar_eclipse',
  'lunar_eclipse',
  'new',
  'full',
  'first_quarter',
  'last_quarter',
] as const;
export type MoonEventKind = (typeof MOON_EVENTS)[number];
/** `return` is an ingress made backwards. */
export type PlanetEventKind = 'ingress' | 'return' | 'retrograde' | 'direct';

export type SkyEvent = { date: PlainDate; sign: Sign } & (
  { kind: MoonEventKind | 'visit'; planet?: undefined } | { kind: PlanetEventKind; planet: Planet }
);

function phaseEvents(date: PlainDate): SkyEvent[] {
  const { phase, sign } = preciseMoonOn(date);
  const from = turkeyInstant(addDays(date, -1));
  // An eclipse peaks within minutes of the exact phase, but that may be across midnight.
  const isNear = (peak: Date): boolean => turkeyDay(peak) <= addDays(date, 1);
  if (phase === 'new' && isNear(SearchGlobalSolarEclipse(from).peak.date))
    return [{ date, sign, kind: 'solar_eclipse' }];
  if (phase === 'full' && isNear(SearchLunarEclipse(from).peak.date))
    return [{ date, sign, kind: 'lunar_eclipse' }];
  const kind = MOON_EVENTS.find((event) => event === phase);
  return kind ? [{ date, sign, kind }] : [];
}

function planetEvents(date: PlainDate): SkyEvent[] {
  const before = planetsOn(addDays(date, -1));
  return planetsOn(date).flatMap(({ planet, sign, retrograde }, index) => {
    const kinds: PlanetEventKind[] = [];
    if (retrograde !== before[index]?.retrograde) kinds.push(retrograde ? 'retrograde' : 'direct');
    if (sign !== before[index]?.sign) kinds.push(retrograde ? 'return' : 'ingress');
    return kinds.map((kind) => ({ date, sign, kind, planet }));
  });
}

/** The Moon's passing into the next sign. */
function visits(date: PlainDate): SkyEvent[] {
  const signAtStartOf = (day: PlainDate): Sign => signAt(moonLongitude(turkeyInstant(day)));
  const sign = signAtStartOf(addDays(date, 1));
  return sign === signAtStartOf(date) ? [] : [{ date, sign, kind: 'visit' }];
}

/** What happens during a day in Türkiye. */
export function eventsOn(date: PlainDate): SkyEvent[] {
  return [...phaseEvents(date), ...planetEvents(date), ...visits(date)];
}
