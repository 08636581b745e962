import { addDays, PERIOD_DAYS, type MoonDay, type Period, type PlainDate } from '@ruya/core';
import { eventsOn, type SkyEvent } from './events';
import { planetsOn, preciseMoonOn, type Position } from './positions';

/** The same for every sign. */
export interface PeriodSky {
  period: Period;
  start: PlainDate;
  moon: MoonDay;
  planets: Position[];
  events: SkyEvent[];
}

/** A week takes its positions from its middle day. */
export function skyOf(period: Period, start: PlainDate): PeriodSky {
  const days = Array.from({ length: PERIOD_DAYS[period] }, (_, day) => addDays(start, day));
  const middle = addDays(start, Math.floor(days.length / 2));
  return {
    period,
    start,
    moon: preciseMoonOn(middle),
    planets: planetsOn(middle),
    events: days.flatMap(eventsOn),
  };
}
