import { fold, monthBounds, type DreamMonths, type DreamSearch } from '@ruya/core';
import { and, count, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { newestFirst } from '../../http/paging';
import { dreams, type DreamRow } from './tables';

const pager = newestFirst<DreamRow>([dreams.dreamDate, dreams.createdAt, dreams.id], (row) => [
  row.dreamDate,
  row.createdAt,
  row.id,
]);

function inMonth(month: string): SQL | undefined {
  const { first, next } = monthBounds(month);
  return and(gte(dreams.dreamDate, first), lt(dreams.dreamDate, next));
}

/** Every word must be there. Phones differ in the apostrophe that they type, so it parts words too. */
function containing(query: string): SQL | undefined {
  const words = fold(query)
    .split(/[\s'’,.]+/)
    .filter(Boolean);
  return and(...words.map((word) => sql`strpos(${dreams.searchText}, ${word}) > 0`));
}

export async function searchArchive(
  db: Db,
  userId: string,
  { query = '', month, cursor, limit }: DreamSearch,
): Promise<{ items: DreamRow[]; nextCursor: string | null }> {
  const rows = await db
    .select()
    .from(dreams)
    .where(
      and(
        eq(dreams.userId, userId),
        month ? inMonth(month) : undefined,
        containing(query),
        pager.after(cursor),
      ),
    )
    .orderBy(...pager.order)
    .limit(limit + 1);
  return pager.page(rows, limit);
}

export function archiveMonths(db: Db, userId: string): Promise<DreamMonths['items']> {
  const month = sql<string>`to_char(${dreams.dreamDate}, 'YYYY-MM')`;
  return db
    .select({ month, count: count() })
    .from(dreams)
    .where(eq(dreams.userId, userId))
    .groupBy(month)
    .orderBy(desc(month));
}
