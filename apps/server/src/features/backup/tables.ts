import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';

/** The unfinished jobs of a restored backup, until a server starts and puts them in its queue. */
export const restoredJobs = pgTable('restored_jobs', {
  name: text().notNull(),
  data: jsonb().$type<object>().notNull(),
  priority: integer().notNull(),
  startAfter: instant().notNull(),
});
