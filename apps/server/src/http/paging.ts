import { idSchema, instantSchema, plainDateSchema } from '@ruya/core';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { invalidInput } from './api-error';

/** Where a row stands in a newest-first list: its day, when it was made, and its id. */
type Place = [day: string, createdAt: Date, id: string];

const placeSchema = z.tuple([plainDateSchema, instantSchema.refine((at) => at >= '1900'), idSchema]);

interface Pager<Row> {
  /** Keeps the rows that come after the cursor. */
  after(cursor: string | undefined): SQL | undefined;
  order: SQL[];
  /** Takes up to `limit + 1` rows: the extra one shows that there is a next page. */
  page(rows: Row[], limit: number): { items: Row[]; nextCursor: string | null };
}

/** Pages by position and not by offset, so a row that is added or deleted meanwhile shifts nothing. */
export function newestFirst<Row>(
  columns: [PgColumn, PgColumn, PgColumn],
  placeOf: (row: Row) => Place,
): Pager<Row> {
  return {
    after(cursor) {
      if (!cursor) return undefined;
      const place = placeSchema.safeParse(cursor.split('_'));
      if (!place.success) throw invalidInput('Sayfa imleci: Geçersiz');
      return sql`${columns} < ${place.data}`;
    },
    order: columns.map(desc),
    page(rows, limit) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const place = last && placeOf(last);
      return {
        items: rows.slice(0, limit),
        nextCursor: place ? `${place[0]}_${place[1].toISOString()}_${place[2]}` : null,
      };
    },
  };
}
