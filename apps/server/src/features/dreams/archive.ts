import { monthBounds, type DreamMonths, type DreamPage, type DreamSearch } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import { and, arrayContains, count, desc, eq, gte, inArray, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { newestFirst } from '../../http/paging';
import { moods } from '../moods/tables';
import { matcherOf, soughtBy, type Sought } from './search-terms';
import { toDream } from './sections';
import { dreams, dreamTraits, type DreamRow } from './tables';
import { completeTraits } from './traits';

type Dated = typeof dreams | typeof dreamTraits;

const pagerOf = (table: Dated): ReturnType<typeof newestFirst<DreamRow>> =>
  newestFirst<DreamRow>(table, [table.dreamDate, table.createdAt, table.id], (row) => [
    row.dreamDate,
    row.createdAt,
    row.id,
  ]);
const pager = pagerOf(dreams);

export function inMonth({ dreamDate }: Dated, month: string): SQL | undefined {
  const { first, next } = monthBounds(month);
  return and(gte(dreamDate, first), lt(dreamDate, next));
}

function placed(
  table: Dated,
  userId: string,
  { month, from, to, mood, cursor }: DreamSearch,
): SQL | undefined {
  return and(
    eq(table.userId, userId),
    month ? inMonth(table, month) : undefined,
    from ? gte(table.dreamDate, from) : undefined,
    to ? lte(table.dreamDate, to) : undefined,
    mood &&
      sql`${table.dreamDate} in (select ${moods.moodDate} from ${moods} where ${and(eq(moods.userId, userId), eq(moods.mood, mood))})`,
    pagerOf(table).after(cursor),
  );
}

/** Every word must be there. A query with no word in it finds nothing. */
function containing(sought: Sought): SQL {
  const holds = (needle: string): SQL => sql`strpos(${dreamTraits.terms}, ${needle}) > 0`;
  return and(...sought.map((needles) => or(...needles.map(holds)))) ?? sql`false`;
}

function ofTraits({ symbol, feeling, tone }: DreamSearch, sought?: Sought): SQL | undefined {
  return and(
    symbol ? arrayContains(dreamTraits.symbols, [symbol]) : undefined,
    feeling && eq(dreamTraits.feeling, feeling),
    tone && eq(dreamTraits.tone, tone),
    sought && containing(sought),
  );
}

export async function searchArchive(
  { db, interpreter }: { db: Db; interpreter: Interpreter },
  userId: string,
  search: DreamSearch,
): Promise<DreamPage> {
  const { month, cursor, limit, ...filters } = search;
  if (!Object.values(filters).some(Boolean)) {
    const { items, nextCursor } = await pager.read(db, userId, { month, cursor, limit });
    return { items: items.map(toDream), nextCursor };
  }
  const { query, favorite } = filters;
  const sought = query ? soughtBy(interpreter.finder, query) : undefined;
  const traits = ofTraits(search, sought);
  const favorites = favorite ? and(eq(dreams.userId, userId), sql`${dreams.favorite}`) : undefined;
  let chosen = and(placed(dreams, userId, search), favorites);
  if (traits) {
    await completeTraits(db, interpreter, userId);
    const isFavorite =
      favorites && inArray(dreamTraits.id, db.select({ id: dreams.id }).from(dreams).where(favorites));
    // The narrow table is searched, and only one page of the wide one is read.
    const ids = db
      .select({ id: dreamTraits.id })
      .from(dreamTraits)
      .where(and(placed(dreamTraits, userId, search), traits, isFavorite))
      .orderBy(...pagerOf(dreamTraits).order)
      .limit(limit + 1);
    chosen = sql`${dreams.id} = any(array${ids})`;
  }
  const rows = await db
    .select()
    .from(dreams)
    .where(chosen)
    .orderBy(...pager.order)
    .limit(limit + 1);
  const { items, nextCursor } = pager.page(rows, limit);
  const matchesIn = sought && matcherOf(interpreter.finder, sought);
  return {
    items: items.map((row) => Object.assign(toDream(row), { matches: matchesIn?.(row.text) })),
    nextCursor,
  };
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
