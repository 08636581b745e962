import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, turkeyInstant } from '@ruya/core';
import { sql } from 'drizzle-orm';
import { TestClock } from 'pg-boss';
import type { Server, ServerOptions } from '../server';

/** One clock for the features and the queue, moved by hand. Times are Türkiye's. */
export class HandClock {
  readonly #clock: TestClock;
  /** For `startTestServer`. */
  readonly options: Pick<ServerOptions, 'clock' | 'queueClock'>;

  constructor(date: string, time: string) {
    this.#clock = new TestClock(turkeyInstant(date, time));
    this.options = { queueClock: this.#clock, clock: () => new Date(this.#clock.now()) };
  }

  /** Jumps, and lets nothing run. */
  set(date: string, time: string): Promise<void> {
    return this.#clock.setTime(turkeyInstant(date, time));
  }

  /** Fires the timers that are due, without waiting for the jobs that they start. */
  nudge(): Promise<void> {
    return this.#clock.tick(100);
  }

  /** Jumps, and goes on until the schedules have been looked at and no job is left to run. */
  async advance({ db }: Server, date: string, time: string): Promise<void> {
    const start = turkeyInstant(date, time).getTime();
    const isBusy = async (): Promise<boolean> => {
      const now = new Date(this.#clock.now()).toISOString();
      const { rows } = await db.execute(
        sql`select 1 from pgboss.job where state <= 'active' and start_after <= ${now} limit 1`,
      );
      return rows.length > 0;
    };
    for (const step of [0, MINUTE_MS / 2]) {
      await this.#clock.setTime(Math.max(this.#clock.now(), start + step));
      do {
        await this.nudge();
        await sleep(20);
      } while (await isBusy());
    }
  }
}
