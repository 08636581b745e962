import type { DreamCalendar, DreamTone, PatternRange, Patterns, PlainDate, ToneCounts } from '@ruya/core';
import { and, between, count, countDistinct, desc, eq, min, sql, type SQL } from 'drizzle-orm';
import { only, type Db } from '../../db/database';
import { inMonth } from '../dreams/archive';
import { dreamTraits as traits } from '../dreams/tables';
import { moods } from '../moods/tables';
import { periodsOf } from './periods';
import { isTelling, type SymbolsById } from './telling';

const MOST_SYMBOLS = 12;

const countOf = (tone: DreamTone): SQL<number> =>
  sql<number>`count(*) filter (where ${traits.tone} = ${tone})::int`;
const tones = { bright: countOf('bright'), neutral: countOf('neutral'), dark: countOf('dark') };
const NO_TONES: ToneCounts = { bright: 0, neutral: 0, dark: 0 };

async function recurringSymbols(db: Db, lexicon: SymbolsById, chosen?: SQL): Promise<Patterns['symbols']> {
  // Counted here: the embedded database takes twice as long to group them.
  const listed = sql<string | null>`string_agg(array_to_string(${traits.symbols}, ' '), ' ')`;
  const { ids } = only(await db.select({ ids: listed }).from(traits).where(chosen));
  const counts = new Map<string, number>();
  for (const id of ids?.split(' ') ?? []) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts]
    .flatMap(([id, count]) => {
      const symbol = lexicon.get(id);
      return count > 1 && symbol && isTelling(symbol) ? [{ id, symbol: symbol.name, count }] : [];
    })
    .sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_SYMBOLS);
}

export async function patternsOf(
  db: Db,
  lexicon: SymbolsById,
  { userId, range, today }: { userId: string; range: PatternRange; today: PlainDate },
): Promise<Patterns> {
  const hers = eq(traits.userId, userId);
  const { first } = only(
    await db
      .select({ first: min(traits.dreamDate) })
      .from(traits)
      .where(hers),
  );
  const periods = periodsOf(range, today, first ?? today);
  const from = periods[0]?.from ?? today;
  const chosen = and(hers, between(traits.dreamDate, from, today));
  const starts = `{${periods.map((period) => period.from)}}`;

  const [byPeriod, symbols, feelings, byMood] = await Promise.all([
    db
      .select({
        number: sql<number>`width_bucket(${traits.dreamDate}, ${starts}::date[])`,
        dreams: count(),
        nights: countDistinct(traits.dreamDate),
        tones,
      })
      .from(traits)
      .where(chosen)
      .groupBy(sql`1`),
    recurringSymbols(db, lexicon, chosen),
    db
      .select({ feeling: traits.feeling, count: count() })
      .from(traits)
      .where(chosen)
      .groupBy(traits.feeling)
      .orderBy(desc(count()), traits.feeling),
    db
      .select({ mood: moods.mood, tones })
      .from(traits)
      .innerJoin(moods, and(eq(moods.userId, userId), eq(moods.moodDate, traits.dreamDate)))
      .where(chosen)
      .groupBy(moods.mood)
      .orderBy(desc(count()), moods.mood),
  ]);
  return {
    from,
    to: today,
    dreams: byPeriod.reduce((sum, { dreams }) => sum + dreams, 0),
    nights: byPeriod.reduce((sum, { nights }) => sum + nights, 0),
    symbols,
    feelings: feelings.flatMap(({ feeling, count }) => (feeling ? [{ feeling, count }] : [])),
    periods: periods.map((period, at) => ({
      ...period,
      tones: byPeriod.find(({ number }) => number === at + 1)?.tones ?? NO_TONES,
    })),
    moods: byMood,
  };
}

export function calendarOf(db: Db, userId: string, month: string): Promise<DreamCalendar['days']> {
  const tone = sql<DreamTone | null>`(array_agg(${traits.tone} order by ${traits.createdAt} desc))[1]`;
  return db
    .select({ date: traits.dreamDate, count: count(), tone })
    .from(traits)
    .where(and(eq(traits.userId, userId), inMonth(traits, month)))
    .groupBy(traits.dreamDate)
    .orderBy(traits.dreamDate);
}
