import { bigserial, integer, pgTable, real, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';

/** The attempts, of every kind of record, that wait for the language model or are being written by it. */
export const line = pgTable('line', {
  id: uuid().primaryKey(),
  userId: owner(),
  revision: integer().notNull(),
  number: bigserial({ mode: 'number' }).notNull(),
  joinedAt: instant().notNull(),
});

/** One row: how fast the line has moved lately, however many workers serve it. */
export const linePace = pgTable('line_pace', {
  id: integer().primaryKey().default(1),
  seconds: real().notNull(),
  movedAt: instant().notNull(),
});
