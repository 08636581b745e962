import { SIGNS, SPREADS, type DrawnCard, type Writer } from '@ruya/core';
import { sql } from 'drizzle-orm';
import { date, index, json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { awaitedColumns } from '../waiting/columns';

export const readings = pgTable(
  'readings',
  {
    ...awaitedColumns<'model_failed'>(),
    spread: text({ enum: SPREADS }).notNull(),
    readingDate: date().notNull(),
    signAtTime: text({ enum: SIGNS }).notNull(),
    cards: json().$type<DrawnCard[]>().notNull(),
    question: text().notNull(),
    /** The lexicon's text, kept so that a retry needs nothing of a deck that may have changed. */
    composed: text().notNull(),
    text: text(),
    writer: text().$type<Writer>(),
  },
  (table) => [
    index().on(table.userId, table.readingDate, table.createdAt, table.id),
    uniqueIndex('one_daily_reading')
      .on(table.userId, table.readingDate)
      .where(sql`${table.spread} = 'daily'`),
  ],
);

export type ReadingRow = typeof readings.$inferSelect;
