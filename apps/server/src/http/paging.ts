import { idSchema, instantSchema, monthBounds, plainDateSchema } from '@ruya/core';
import { and, desc, eq, getTableColumns, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { invalidInput } from './api-error';

/** Where a row stands in a newest-first list: its day, when it was made, and its id. */
type Place = [day: string, createdAt: Date, id: string];

const placeSchema = z.tuple([plainDateSchema, instantSchema.refine((at) => at >= '1900'), idSchema]);

interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

interface PageQuery {
  limit: number;
  cursor?: string;
  month?: string;
  /** What the list's `kindColumn` must hold. */
  kind?: string;
}

interface ListOptions {
  kindColumn?: PgColumn;
  /** A wide column that no list shows. Its rows come without it. */
  unread?: PgColumn;
}

interface Pager<Row> {
  /** One page of her rows. */
  read(db: Db, userId: string, query: PageQuery): Promise<Page<Row>>;
  /** For a query of the caller's own: keeps the rows that come after the cursor. */
  after(cursor: string | undefined): SQL | undefined;
  order: SQL[];
  /** Takes up to `limit + 1` rows: the extra one shows that there is a next page. */
  page(rows: Row[], limit: number): Page<Row>;
}

function placeIn(cursor: string): z.infer<typeof placeSchema> {
  const place = placeSchema.safeParse(cursor.split('_'));
  if (!place.success) throw invalidInput('Sayfa imleci: Geçersiz');
  return place.data;
}

/** Pages by position and not by offset, so a row that is added or deleted meanwhile shifts nothing. */
export function newestFirst<Row>(
  table: PgTable & { userId: PgColumn },
  columns: [day: PgColumn, createdAt: PgColumn, id: PgColumn],
  placeOf: (row: Row) => Place,
  { kindColumn, unread }: ListOptions = {},
): Pager<Row> {
  const order = columns.map(desc);
  const before = (place: unknown[]): SQL => sql`${columns} < ${place}`;
  type Optional = 'first' | 'next' | 'day' | 'at' | 'id' | 'kind';
  const select = prepared(
    (db, { userId, rows, first, next, day, at, id, kind }: Slots<'userId' | 'rows', Optional>) =>
      db
        .select(
          Object.fromEntries(
            Object.entries(getTableColumns(table)).filter(([, column]) => column !== unread),
          ),
        )
        .from(table)
        .where(
          and(
            eq(table.userId, userId),
            first && gte(columns[0], first),
            next && lt(columns[0], next),
            day && before([day, at, id]),
            kind && kindColumn && eq(kindColumn, kind),
          ),
        )
        .orderBy(...order)
        .limit(rows),
  );
  function page(rows: Row[], limit: number): Page<Row> {
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const place = last && placeOf(last);
    return {
      items: rows.slice(0, limit),
      nextCursor: place ? `${place[0]}_${place[1].toISOString()}_${place[2]}` : null,
    };
  }
  return {
    async read(db, userId, { limit, cursor, month, kind }) {
      const [day, at, id] = cursor ? placeIn(cursor) : [];
      const bounds = month ? monthBounds(month) : undefined;
      return page(
        (await select(db, { userId, rows: limit + 1, ...bounds, day, at, id, kind })) as Row[],
        limit,
      );
    },
    after: (cursor) => (cursor ? before(placeIn(cursor)) : undefined),
    order,
    page,
  };
}
