import { SIGNS, type DreamError, type FoundSymbol, type SymbolMeaning, type Writer } from '@ruya/core';
import { date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../auth/tables';
import { awaitedColumns } from '../waiting/columns';

export const dreams = pgTable(
  'dreams',
  {
    ...awaitedColumns<DreamError>(),
    title: text(),
    text: text().notNull(),
    /** Title and text, folded: the database's own case rules don't know that I is the capital of ı. */
    searchText: text().notNull(),
    dreamDate: date().notNull(),
    signAtTime: text({ enum: SIGNS }).notNull(),
    found: jsonb().$type<FoundSymbol[]>().notNull().default([]),
    writer: text().$type<Writer>(),
    summary: text(),
    symbols: jsonb().$type<SymbolMeaning[]>().notNull().default([]),
    psychMessage: text(),
    guidance: text(),
    affirmation: text(),
  },
  (table) => [
    index().on(table.userId, table.dreamDate, table.createdAt, table.id),
    index().on(table.userId, table.createdAt),
  ],
);

export type DreamRow = typeof dreams.$inferSelect;

/** The ids alone, so that a late resend doesn't bring a deleted dream back. */
export const deletedDreams = pgTable('deleted_dreams', { userId: owner(), id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
]);
