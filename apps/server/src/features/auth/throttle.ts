import { eq, sql } from 'drizzle-orm';
import { later, type Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import type { Secret } from '../../secret';
import { throttled } from './errors';
import { throttles } from './tables';

export interface Rate {
  name: string;
  most: number;
  windowMs: number;
}

interface Attempt {
  exceeded: boolean;
  secondsLeft: number;
  /** Stops it from counting. */
  forgive(): Promise<void>;
}

/** Counts attempts in the database, before they are made, so that parallel ones and other processes count too. */
export class Throttle {
  constructor(private readonly deps: { db: Db; clock: Clock; secret: Secret }) {}

  async count({ name, most, windowMs }: Rate, ...who: string[]): Promise<Attempt> {
    const { db, clock, secret } = this.deps;
    const key = secret.sign('throttle', name, ...who);
    const lapsed = sql`${throttles.expiresAt} <= ${clock().toISOString()}`;
    const { count, expiresAt } = await db
      .insert(throttles)
      .values({ key, count: 1, expiresAt: later(clock, windowMs) })
      .onConflictDoUpdate({
        target: throttles.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${throttles.expiresAt} end`,
        },
      })
      .returning()
      .then(only);
    return {
      exceeded: count > most,
      secondsLeft: Math.ceil((expiresAt.getTime() - clock().getTime()) / 1000),
      async forgive() {
        await db
          .update(throttles)
          .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
          .where(eq(throttles.key, key));
      },
    };
  }

  /** Counts, and refuses past the rate. */
  async enforce(rate: Rate, ...who: string[]): Promise<Attempt> {
    const attempt = await this.count(rate, ...who);
    if (attempt.exceeded) throw throttled(attempt.secondsLeft);
    return attempt;
  }
}
