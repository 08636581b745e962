import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../auth/tables';

export const usage = pgTable(
  'usage',
  {
    userId: owner(),
    day: date().notNull(),
    kind: text().notNull(),
    /** Reserved on submit or retry, and given back on failure. */
    used: integer().notNull(),
    /** Never given back. */
    attempts: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day, table.kind] })],
);
