import {
  formatDay,
  HOROSCOPE_TOPICS,
  WEEKDAY_NAMES,
  weekdayOf,
  type Horoscope,
  type HoroscopeParts,
} from '@ruya/core';
import type { HoroscopeRow } from './tables';

function plainText({ general, love, work, wellbeing, turningDays }: HoroscopeParts): string {
  return [
    general,
    `${HOROSCOPE_TOPICS.love}: ${love}`,
    `${HOROSCOPE_TOPICS.work}: ${work}`,
    `${HOROSCOPE_TOPICS.wellbeing}: ${wellbeing}`,
    ...turningDays.map(
      ({ date, event, note }) => `${formatDay(date)} ${WEEKDAY_NAMES[weekdayOf(date)]}, ${event}: ${note}`,
    ),
  ].join('\n\n');
}

/** Nothing for a row that is missing or not yet written. */
export function toHoroscope(row: HoroscopeRow | undefined): Horoscope | undefined {
  if (!row?.written) return undefined;
  const { written, ...key } = row;
  return { ...key, ...written, text: plainText(written.parts) };
}
