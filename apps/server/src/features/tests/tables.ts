import type { TestArt, TestResult } from '@ruya/core';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';

/** A result is a copy of its outcome, so it outlives any edit of the test. */
export const testResults = pgTable(
  'test_results',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    testId: text().notNull(),
    testTitle: text().notNull(),
    /** Kept to tell a resend from another use of the same id. */
    answers: jsonb().$type<number[]>().notNull(),
    outcomeKey: text().notNull(),
    title: text().notNull(),
    motto: text(),
    text: text().notNull(),
    art: jsonb().$type<TestArt>().notNull(),
    blend: jsonb().$type<TestResult['blend']>().notNull(),
    takenOn: date().notNull(),
    takenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.takenOn, table.takenAt, table.id)],
);

export type TestResultRow = typeof testResults.$inferSelect;
