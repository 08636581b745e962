import { addDays, mondayOf, type PatternRange, type PlainDate } from '@ruya/core';

export interface Period {
  from: PlainDate;
  to: PlainDate;
}

/** As many columns as fit a thumb each on the narrowest phone. */
const COUNT = 6;

const monthNumber = (date: PlainDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
const firstOf = (month: number): PlainDate =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;

/** `startOf(0)` begins the period that holds today, and `startOf(1)` the one before. */
function backFrom(today: PlainDate, startOf: (ago: number) => PlainDate): Period[] {
  return Array.from({ length: COUNT }, (_, ago) => ({
    from: startOf(ago),
    to: ago === 0 ? today : addDays(startOf(ago - 1), -1),
  })).reverse();
}

const inWeeks = (today: PlainDate): Period[] => backFrom(today, (ago) => addDays(mondayOf(today), -7 * ago));

function inMonths(today: PlainDate, months: number): Period[] {
  return backFrom(today, (ago) => firstOf((Math.floor(monthNumber(today) / months) - ago) * months));
}

/** Six periods that end today. For `all` they are the shortest that reach back to her first dream. */
export function periodsOf(range: PatternRange, today: PlainDate, firstDream: PlainDate): Period[] {
  if (range !== 'all') return range === 'weeks' ? inWeeks(today) : inMonths(today, 1);
  let periods = inWeeks(today);
  // Months, quarters, half years, and then ever more years.
  for (let months = 1; (periods[0]?.from ?? '') > firstDream; months = months === 1 ? 3 : months * 2)
    periods = inMonths(today, months);
  return periods;
}
