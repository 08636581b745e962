import type { PlainDate } from '@ruya/core';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { limitReached } from '../../http/api-error';
import { usage } from './tables';

export interface DailyLimit {
  kind: string;
  perDay: number;
}

/** Failures are refunded, so this is what bounds the work that one person can cause. */
const ATTEMPTS_PER_DAY = 30;

const entry = (userId: string, day: PlainDate, kind: string): SQL | undefined =>
  and(eq(usage.userId, userId), eq(usage.day, day), eq(usage.kind, kind));

/** One statement, so the limit holds under concurrent requests. */
export async function reserve(
  tx: Db,
  userId: string,
  day: PlainDate,
  { kind, perDay }: DailyLimit,
): Promise<void> {
  const reserved = await tx
    .insert(usage)
    .values({ userId, day, kind, used: 1, attempts: 1 })
    .onConflictDoUpdate({
      target: [usage.userId, usage.day, usage.kind],
      set: { used: sql`${usage.used} + 1`, attempts: sql`${usage.attempts} + 1` },
      setWhere: and(lt(usage.used, perDay), lt(usage.attempts, ATTEMPTS_PER_DAY)),
    })
    .returning();
  if (reserved.length === 0) throw limitReached();
}

/** Counts one more attempt at what is already reserved. */
export async function reattempt(tx: Db, userId: string, day: PlainDate, { kind }: DailyLimit): Promise<void> {
  const counted = await tx
    .update(usage)
    .set({ attempts: sql`${usage.attempts} + 1` })
    .where(and(entry(userId, day, kind), lt(usage.attempts, ATTEMPTS_PER_DAY)))
    .returning();
  if (counted.length === 0) throw limitReached();
}

export async function refund(tx: Db, userId: string, day: PlainDate, { kind }: DailyLimit): Promise<void> {
  await tx
    .update(usage)
    .set({ used: sql`${usage.used} - 1` })
    .where(entry(userId, day, kind));
}

/** How many more `reserve` would allow on that day. */
export async function leftOn(
  db: Db,
  userId: string,
  day: PlainDate,
  { kind, perDay }: DailyLimit,
): Promise<number> {
  const [{ used, attempts } = { used: 0, attempts: 0 }] = await db
    .select()
    .from(usage)
    .where(entry(userId, day, kind));
  return Math.min(perDay - used, ATTEMPTS_PER_DAY - attempts);
}
