import { IMAGE_STYLES, type Maker } from '@ruya/core';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dreams } from '../dreams/tables';
import { awaitedColumns } from '../waiting/columns';

export const dreamImages = pgTable(
  'dream_images',
  {
    ...awaitedColumns<'drawing_failed'>(),
    dreamId: uuid()
      .notNull()
      .references(() => dreams.id, { onDelete: 'cascade' }),
    style: text({ enum: IMAGE_STYLES }).notNull(),
    /** Which of the dream's three places it takes. Each has a viewpoint of its own. */
    variant: integer().notNull(),
    maker: text().$type<Maker>(),
    storagePath: text(),
  },
  (table) => [index().on(table.dreamId), index().on(table.userId, table.createdAt, table.id)],
);

export type ImageRow = typeof dreamImages.$inferSelect;
