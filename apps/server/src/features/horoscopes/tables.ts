import { PERIODS, SIGNS, type Writer } from '@ruya/core';
import { date, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Written } from './horoscope-task';

export const horoscopes = pgTable(
  'horoscopes',
  {
    sign: text({ enum: SIGNS }).notNull(),
    period: text({ enum: PERIODS }).notNull(),
    periodStart: date().notNull(),
    /** Null while it has been ordered from the writer and is not yet made. */
    written: jsonb().$type<Written & { writer: Writer; generatedAt: string }>(),
  },
  (table) => [primaryKey({ columns: [table.sign, table.period, table.periodStart] })],
);

export type HoroscopeRow = typeof horoscopes.$inferSelect;
export type HoroscopeKey = Omit<HoroscopeRow, 'written'>;
