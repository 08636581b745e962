import {
  addDays,
  PERIOD_DAYS,
  periodStartOf,
  turkeyDay,
  type Horoscope,
  type Period,
  type Sign,
} from '@ruya/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { lexiconModel, type TextModel } from '../../services/text-model';
import type { Almanac } from './composer/almanac';
import { horoscopeTask } from './horoscope-task';
import { skyOf } from './sky/period-sky';
import { horoscopes, type HoroscopeKey, type HoroscopeRow } from './tables';
import { toHoroscope } from './to-horoscope';

export async function findHoroscope(
  db: Db,
  { sign, period, periodStart }: HoroscopeKey,
): Promise<HoroscopeRow | undefined> {
  const [row] = await db
    .select()
    .from(horoscopes)
    .where(
      and(eq(horoscopes.sign, sign), eq(horoscopes.period, period), eq(horoscopes.periodStart, periodStart)),
    );
  return row;
}

export class Horoscopes {
  /** The last one read for each sign and period. A written text never changes, so it holds until its period ends. */
  readonly #latest = new Map<string, Horoscope>();

  constructor(private readonly deps: { db: Db; clock: Clock; almanac: Almanac }) {}

  /**
   * That of the period which Türkiye is in. While the model still owes it, the previous period's stands in.
   * Where there is neither, as on a first start or after downtime, the composer writes it now.
   */
  async current(sign: Sign, period: Period): Promise<Horoscope> {
    const { db, clock } = this.deps;
    const key = { sign, period, periodStart: periodStartOf(period, turkeyDay(clock())) };
    const latest = this.#latest.get(sign + period);
    if (latest?.periodStart === key.periodStart) return latest;
    const previous = { ...key, periodStart: addDays(key.periodStart, -PERIOD_DAYS[period]) };
    const row = await findHoroscope(db, key);
    const stored = row && (toHoroscope(row) ?? toHoroscope(await findHoroscope(db, previous)));
    const horoscope = Object.freeze(stored ?? (await this.write(key, lexiconModel)));
    this.#latest.set(sign + period, horoscope);
    return horoscope;
  }

  /** Writes it unless it is there. Of two that write at once the first wins, so a text never changes. */
  async write(key: HoroscopeKey, model: TextModel): Promise<Horoscope> {
    const { db, clock, almanac } = this.deps;
    const known = toHoroscope(await findHoroscope(db, key));
    if (known) return known;
    const task = horoscopeTask(almanac, key.sign, skyOf(key.period, key.periodStart));
    const made = await model.write(task, { background: true });
    const written = { ...made, writer: model.writer, generatedAt: clock().toISOString() };
    const row = await db
      .insert(horoscopes)
      .values({ ...key, written })
      .onConflictDoUpdate({
        target: [horoscopes.sign, horoscopes.period, horoscopes.periodStart],
        set: { written: sql`coalesce(${horoscopes.written}, excluded.written)` },
      })
      .returning();
    return only(row.flatMap((saved) => toHoroscope(saved) ?? []));
  }
}
