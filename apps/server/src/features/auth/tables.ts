import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';

/** Everything of hers refers to this row and is deleted with it. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  /** When she showed, by a link or a code, that the address is hers. */
  provenAt: instant(),
  createdAt: instant().notNull(),
});

export type AccountRow = typeof accounts.$inferSelect;

/** A column for whose row it is. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column's type
export const owner = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    refreshHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A link and a code that were mailed together. Using either one uses up both. */
export const challenges = pgTable(
  'challenges',
  {
    tokenHash: text().primaryKey(),
    codeHash: text().notNull(),
    email: text().notNull(),
    purpose: text({ enum: ['sign_in', 'set_password'] }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

export type Challenge = typeof challenges.$inferSelect;

export const throttles = pgTable('throttles', {
  /** A keyed hash, so that no address or IP is stored. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
