import {
  addDays,
  formatDate,
  formatDay,
  type Horoscope,
  MOON_PHASE_NAMES,
  type MoonDay,
  type PlainDate,
  SIGN_LOCATIVES,
  WEEKDAY_NAMES,
  weekdayOf,
} from '@ruya/core';

export const weekdayName = (date: PlainDate): string => WEEKDAY_NAMES[weekdayOf(date)] ?? '';

/** "6 Ocak 2027, Çarşamba" or "4 Ocak – 10 Ocak 2027" */
export function periodLabel({ period, periodStart }: Horoscope): string {
  return period === 'daily'
    ? `${formatDate(periodStart)}, ${weekdayName(periodStart)}`
    : `${formatDay(periodStart)} – ${formatDate(addDays(periodStart, 6))}`;
}

/** "Dolunay, Aslan’da" */
export const moonLabel = ({ phase, sign }: MoonDay): string =>
  `${MOON_PHASE_NAMES[phase]}, ${SIGN_LOCATIVES[sign]}`;
