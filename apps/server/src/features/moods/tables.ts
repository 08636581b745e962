import { MOODS, SIGNS, type CrystalLook, type Writer } from '@ruya/core';
import { date, index, integer, json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { awaitedColumns } from '../waiting/columns';

export interface MoodTexts {
  interpretation: string;
  affirmation: string;
}

export const moods = pgTable(
  'moods',
  {
    ...awaitedColumns<'model_failed'>(),
    mood: text({ enum: MOODS }).notNull(),
    moodDate: date().notNull(),
    signAtTime: text({ enum: SIGNS }).notNull(),
    /** In the order in which she wrote them. A later one never replaces an earlier one. */
    notes: json().$type<string[]>().notNull(),
    /** Which of this mood's readings it is. Her next entry takes the one after it. */
    turn: integer(),
    /** The lexicon's texts, kept so that a retry needs nothing of content that may have changed. */
    composed: json().$type<MoodTexts>(),
    interpretation: text(),
    affirmation: text(),
    writer: text().$type<Writer>(),
    crystal: text(),
    crystalMeaning: text(),
    crystalLook: json().$type<CrystalLook>(),
  },
  (table) => [
    index().on(table.userId, table.moodDate, table.createdAt, table.id),
    uniqueIndex('one_mood_a_day').on(table.userId, table.mood, table.moodDate),
  ],
);

export type MoodRow = typeof moods.$inferSelect;
