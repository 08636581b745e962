import {
  SIGNS,
  type Dream,
  type DreamError,
  type DreamTone,
  type Feeling,
  type FoundSymbol,
  type SymbolMeaning,
  type Writer,
} from '@ruya/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';
import { awaitedColumns } from '../waiting/columns';

export type KeptReading = Pick<
  Dream,
  'summary' | 'symbols' | 'psychMessage' | 'guidance' | 'affirmation' | 'writer'
>;

export const dreams = pgTable(
  'dreams',
  {
    ...awaitedColumns<DreamError>(),
    title: text(),
    text: text().notNull(),
    dreamDate: date().notNull(),
    signAtTime: text({ enum: SIGNS }).notNull(),
    found: json().$type<FoundSymbol[]>().notNull().default([]),
    writer: text().$type<Writer>(),
    summary: text(),
    symbols: json().$type<SymbolMeaning[]>().notNull().default([]),
    psychMessage: text(),
    guidance: text(),
    affirmation: text(),
    favorite: boolean().notNull().default(false),
    outdated: boolean().notNull().default(false),
    /** The last whole reading, while the dream is blocked or until a new one is written. */
    keptReading: json().$type<KeptReading>(),
    /** Of the text as first sent, once she has corrected it, so that a late resend is still known. */
    sentDigest: text(),
    /** A migration that clears this has the traits made again, when she next needs them. */
    hasTraits: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.dreamDate, table.createdAt, table.id),
    index().on(table.userId, table.createdAt),
    index('favorite_dreams')
      .on(table.userId, table.dreamDate, table.createdAt, table.id)
      .where(sql`favorite`),
    index('dreams_without_traits')
      .on(table.userId)
      .where(sql`not has_traits`),
  ],
);

export type DreamRow = typeof dreams.$inferSelect;

/** What a dream is searched, counted and compared by. Its rows are narrow, so that all of hers are read quickly. */
export const dreamTraits = pgTable(
  'dream_traits',
  {
    id: uuid()
      .primaryKey()
      .references(() => dreams.id, { onDelete: 'cascade' }),
    userId: owner(),
    dreamDate: date().notNull(),
    createdAt: instant().notNull(),
    feeling: text().$type<Feeling>(),
    tone: text().$type<DreamTone>(),
    /** The ids of all that are marked in its text. */
    symbols: text().array().notNull(),
    /** The forms of its words, folded: the database's own case rules don't know that I is the capital of ı. */
    terms: text().notNull(),
  },
  (table) => [index().on(table.userId, table.dreamDate, table.createdAt, table.id)],
);

export type Traits = typeof dreamTraits.$inferSelect;

/** The ids alone, so that a late resend doesn't bring a deleted dream back. */
export const deletedDreams = pgTable('deleted_dreams', { userId: owner(), id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
]);
