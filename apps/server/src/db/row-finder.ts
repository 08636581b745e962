import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { prepared, type Slots } from './prepared';

export type RowFinder<Row> = (id: string) => Promise<Row | undefined>;

/**
 * Finds a row by its UUID, which must be valid and in lower case. Requests that arrive in one turn of the event loop
 * share one query. It begins after the last of them has arrived, and nothing of it is kept, so no row is stale.
 */
export function rowFinder<Key extends string, Table extends PgTable & Record<Key, PgColumn>>(
  db: Db,
  table: Table,
  key: Key,
): RowFinder<Table['$inferSelect']> {
  type Row = Table['$inferSelect'];
  const select = prepared((on, { ids }: Slots<'ids'>) =>
    on
      .select()
      .from(table as PgTable)
      .where(sql`${table[key]} = any(${ids})`),
  );
  let asked: string[] = [];
  let answer: Promise<Map<unknown, Row>> | undefined;
  async function askSoon(): Promise<Map<unknown, Row>> {
    await nextTurn();
    const ids = asked;
    [asked, answer] = [[], undefined];
    return new Map((await select(db, { ids })).map((row) => [row[key], row as Row]));
  }
  return async (id) => {
    asked.push(id);
    return (await (answer ??= askSoon())).get(id);
  };
}
