import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import type { Markup } from './markup';
import type { Zipped } from './zip';

/** What one feature hands over to her export. */
export interface Part<Item = unknown> {
  /** Its key in the JSON. */
  name: string;
  /** The tables that it answers for. */
  tables: PgTable[];
  /** Her records as the JSON holds them, a few at a time. */
  read(db: Db, userId: string): AsyncIterable<Item[]>;
  /** The JSON holds its one record, or null, and not a list. */
  single?: boolean;
  chapter?: { title: string; show(item: Item): Markup };
  files?(db: Db, userId: string): AsyncIterable<Zipped>;
}

/** Small enough that the embedded database, which works on the API's thread, is never held for long. */
const BATCH = 50;

type Owned = PgTable & { userId: PgColumn };
type RowOf<Table extends Owned> = Table['$inferSelect'];

/** A `read` of her rows, newest first. `order` ends in a unique column, and should follow an index. */
export function inBatches<Table extends Owned, Item>(
  table: Table,
  order: (keyof Table & keyof RowOf<Table>)[],
  toItems: (rows: RowOf<Table>[], db: Db) => Item[] | Promise<Item[]>,
): Part<Item>['read'] {
  const columnOf = (key: keyof Table): PgColumn => table[key] as PgColumn;
  const columns = order.map(columnOf);
  return async function* (db, userId) {
    for (let last: RowOf<Table> | undefined; ; await nextTurn()) {
      const place = last && order.map((key) => sql.param(last?.[key], columnOf(key)));
      const rows = (await db
        .select()
        .from(table as PgTable)
        .where(and(eq(table.userId, userId), place && sql`${columns} < ${place}`))
        .orderBy(...columns.map(desc))
        .limit(BATCH)) as RowOf<Table>[];
      if (rows.length === 0) return;
      last = rows.at(-1);
      yield await toItems(rows, db);
    }
  };
}
