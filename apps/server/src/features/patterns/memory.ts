import { monthBounds, type Echo, type Memory } from '@ruya/core';
import type { DreamSymbol } from '@ruya/interpreter';
import { and, arrayOverlaps, count, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { notFound } from '../../http/api-error';
import { MISSING_DREAM, toDream } from '../dreams/sections';
import { dreams, dreamTraits as traits, type Traits } from '../dreams/tables';
import { isTelling, type SymbolsById } from './telling';

const MOST = { echoes: 2, similar: 3, compared: 12 };
/** What a shared feeling adds: about as much as a background symbol. */
const SAME_FEELING = 1;

type Recurring = Echo & { entry: DreamSymbol };

function earlierThan({ userId, dreamDate, createdAt, id }: Traits): SQL | undefined {
  const place = [dreamDate, createdAt.toISOString(), id];
  return and(eq(traits.userId, userId), sql`${[traits.dreamDate, traits.createdAt, traits.id]} < ${place}`);
}

async function recurringIn(db: Db, dream: Traits, own: DreamSymbol[]): Promise<Recurring[]> {
  const ids = own.map(({ id }) => id);
  const mentions = db
    .select({ id: sql<string>`unnest(${traits.symbols})`.as('symbol'), date: traits.dreamDate })
    .from(traits)
    .where(and(earlierThan(dream), arrayOverlaps(traits.symbols, ids)))
    .as('mentions');
  const { first } = monthBounds(dream.dreamDate.slice(0, 7));
  const counted = await db
    .select({
      id: mentions.id,
      total: count(),
      inMonth: sql<number>`count(*) filter (where ${mentions.date} >= ${first})::int`,
      lastSeen: sql<string>`to_char(max(${mentions.date}), 'YYYY-MM-DD')`,
    })
    .from(mentions)
    .where(inArray(mentions.id, ids))
    .groupBy(sql`1`);
  return own.flatMap((entry) =>
    counted
      .filter(({ id }) => id === entry.id)
      .map((seen) => ({
        ...seen,
        total: seen.total + 1,
        inMonth: seen.inMonth + 1,
        symbol: entry.name,
        group: entry.group,
        entry,
      })),
  );
}

/** A weighty symbol makes two dreams more alike than a light one, and a rare one more than one that she always sees. */
const likenessOf = ({ entry, total }: Recurring): number => entry.weight ** 2 / Math.log2(total + 1);

async function similarTo(
  db: Db,
  dream: Traits,
  recurring: Recurring[],
  telling: string[],
): Promise<Memory['similar']> {
  const shares = recurring.map(
    (each) => sql`case when ${each.id} = any(${traits.symbols}) then ${likenessOf(each)}::real else 0 end`,
  );
  shares.push(sql`case when ${traits.feeling} = ${dream.feeling} then ${SAME_FEELING}::real else 0 end`);
  // A long dream shares something with every other, so its length counts against it.
  const likeness = sql`(${sql.join(shares, sql` + `)}) / sqrt(cardinality(${traits.symbols}) + 16)`;
  const closest = await db
    .select({ id: traits.id, symbols: traits.symbols })
    .from(traits)
    .where(and(earlierThan(dream), arrayOverlaps(traits.symbols, telling)))
    .orderBy(desc(likeness), desc(traits.dreamDate), desc(traits.createdAt))
    .limit(MOST.similar);
  const rows = await db
    .select()
    .from(dreams)
    .where(
      inArray(
        dreams.id,
        closest.map(({ id }) => id),
      ),
    );
  return closest.flatMap(({ id, symbols }) =>
    rows
      .filter((row) => row.id === id)
      .map((row) => ({ dream: toDream(row), shared: recurring.filter((each) => symbols.includes(each.id)) })),
  );
}

/** What her earlier dreams have to say about this one. Nothing of it is stored. */
export async function memoryOf(db: Db, lexicon: SymbolsById, userId: string, id: string): Promise<Memory> {
  const [dream] = await db
    .select()
    .from(traits)
    .where(and(eq(traits.userId, userId), eq(traits.id, id)));
  if (!dream) throw notFound(MISSING_DREAM);
  const own = dream.symbols
    .flatMap((symbol) => lexicon.get(symbol) ?? [])
    .filter(({ group }) => group !== 'feelings')
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST.compared);
  const recurring = own.some(isTelling) ? await recurringIn(db, dream, own) : [];
  const telling = recurring.filter(({ entry }) => isTelling(entry));
  if (telling.length === 0) return { echoes: [], similar: [] };
  const similar = await similarTo(
    db,
    dream,
    recurring,
    telling.map((each) => each.id),
  );
  const echoes = telling.sort(
    (a, b) => b.inMonth - a.inMonth || b.entry.weight - a.entry.weight || b.total - a.total,
  );
  return { echoes: echoes.slice(0, MOST.echoes), similar };
}
