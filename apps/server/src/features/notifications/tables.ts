import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner, sessions } from '../auth/tables';

/** One phone for each account, and one account for each phone. It ends with the session that registered it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    userId: owner().primaryKey(),
    token: text().notNull().unique(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);

/** Her latest morning push. It outlives her token, so signing in again brings no second one. */
export const morningPushes = pgTable('morning_pushes', {
  userId: owner().primaryKey(),
  day: date().notNull(),
  token: text().notNull(),
  /** `due` only while it is certain that none has gone: it turns `done` before a message leaves. */
  status: text({ enum: ['due', 'done'] }).notNull(),
  receiptId: text(),
});
