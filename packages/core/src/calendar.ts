/** A calendar date with no time or zone, as `YYYY-MM-DD`. */
export type PlainDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const TURKEY_OFFSET_MS = 3 * HOUR_MS;

export const MONTH_NAMES = [
  'Ocak',
  'Şubat',
  'Mart',
  'Nisan',
  'Mayıs',
  'Haziran',
  'Temmuz',
  'Ağustos',
  'Eylül',
  'Ekim',
  'Kasım',
  'Aralık',
] as const;

export const WEEKDAY_NAMES = [
  'Pazartesi',
  'Salı',
  'Çarşamba',
  'Perşembe',
  'Cuma',
  'Cumartesi',
  'Pazar',
] as const;

const utcDate = (ms: number): PlainDate => new Date(ms).toISOString().slice(0, 10);

/** The calendar day that Türkiye is in. */
export function turkeyDay(instant: Date): PlainDate {
  return utcDate(instant.getTime() + TURKEY_OFFSET_MS);
}

/** The instant at which Türkiye's clocks show `time` (`HH:MM`) on `date`. */
export function turkeyInstant(date: PlainDate, time = '00:00'): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - TURKEY_OFFSET_MS);
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

/** Days since 1 January 1970. */
export function dayNumber(date: PlainDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Monday is 0. */
export function weekdayOf(date: PlainDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function mondayOf(date: PlainDate): PlainDate {
  return addDays(date, -weekdayOf(date));
}

/** The first day of a `YYYY-MM` month, and of the month after it. */
export function monthBounds(month: string): { first: PlainDate; next: PlainDate } {
  const first = `${month}-01`;
  return { first, next: `${addDays(first, 31).slice(0, 7)}-01` };
}

const monthName = (date: string): string | undefined => MONTH_NAMES[Number(date.slice(5, 7)) - 1];

/** "6 Ocak" */
export function formatDay(date: PlainDate): string {
  return `${Number(date.slice(8, 10))} ${monthName(date)}`;
}

/** "6 Ocak 2027" */
export function formatDate(date: PlainDate): string {
  return `${formatDay(date)} ${date.slice(0, 4)}`;
}

/** "Ocak 2027", from a date or a `YYYY-MM` month. */
export function formatMonth(month: string): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}
