import { REPORT_REASONS, type ReportSubject } from '@ruya/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';
import { dreams } from '../dreams/tables';
import { moods } from '../moods/tables';
import { dreamImages } from '../pictures/tables';

const WITH_IT = { onDelete: 'cascade' } as const;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    kind: text().$type<ReportSubject['kind']>().notNull(),
    /** Which one of its kind, such as "pisces daily 2027-01-06". */
    label: text().notNull(),
    /** The generated text as it read then, or a picture's path under `DATA_DIR`. Never her own words. */
    content: text().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    comment: text().notNull(),
    // The records that she can delete one by one take their reports with them.
    dreamId: uuid().references(() => dreams.id, WITH_IT),
    imageId: uuid().references(() => dreamImages.id, WITH_IT),
    moodId: uuid().references(() => moods.id, WITH_IT),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.dreamId),
    index().on(table.imageId),
    index().on(table.moodId),
    index().on(table.createdAt),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
