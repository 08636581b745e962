import { setImmediate as nextTurn } from 'node:timers/promises';
import { desc, eq, inArray } from 'drizzle-orm';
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

type Owned = PgTable & { userId: PgColumn; id: PgColumn };

/**
 * A `read` of her rows, in falling `order`. Their ids are taken first: a dream that she redates meanwhile is then
 * neither lost nor doubled, and no batch can make the planner sort all that is left.
 */
export function inBatches<Table extends Owned, Item>(
  table: Table,
  order: PgColumn[],
  toItems: (rows: Table['$inferSelect'][], db: Db) => Item[] | Promise<Item[]>,
): Part<Item>['read'] {
  const falling = [...order, table.id].map(desc);
  const source: PgTable = table;
  return async function* (db, userId) {
    const hers = await db
      .select({ id: table.id })
      .from(source)
      .where(eq(table.userId, userId))
      .orderBy(...falling);
    for (let from = 0; from < hers.length; from += BATCH) {
      await nextTurn();
      const ids = hers.slice(from, from + BATCH).map(({ id }) => id);
      const rows = await db
        .select()
        .from(source)
        .where(inArray(table.id, ids))
        .orderBy(...falling);
      if (rows.length > 0) yield await toItems(rows, db);
    }
  };
}
