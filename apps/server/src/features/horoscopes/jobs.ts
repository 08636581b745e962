import { addDays, PERIOD_DAYS, PERIODS, periodStartOf, SIGNS, turkeyDay, type PlainDate } from '@ruya/core';
import { isNull, lt } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import type { TextModels } from '../../services/text-model';
import type { Horoscopes } from './horoscopes';
import { horoscopes as table, type HoroscopeKey } from './tables';

const KEPT_DAYS = 14;
/** After 1, 2, 4, 8 and 16 minutes or somewhat more; the next run of the schedule then orders it again. */
const RETRIES = { retryLimit: 5, retryDelay: 60, retryBackoff: true };

/** The present period and the next one, so that an early riser never gets yesterday's. */
function wantedOn(today: PlainDate): HoroscopeKey[] {
  return PERIODS.flatMap((period) =>
    [0, PERIOD_DAYS[period]].flatMap((ahead) =>
      SIGNS.map((sign) => ({ sign, period, periodStart: addDays(periodStartOf(period, today), ahead) })),
    ),
  );
}

interface Deps {
  db: Db;
  clock: Clock;
  queue: Queue;
  models: TextModels;
  horoscopes: Horoscopes;
}

/** Each text is a job of its own, so one sign's failure leaves the others. */
export function scheduleHoroscopes({ db, clock, queue, models, horoscopes }: Deps): void {
  const isOver = ({ period, periodStart }: HoroscopeKey): boolean =>
    periodStart < periodStartOf(period, turkeyDay(clock()));

  const write = queue.define<HoroscopeKey>('write-horoscope', RETRIES, async (key) => {
    if (!isOver(key)) await horoscopes.write(key, models.current());
  });

  // The evening run serves a server that was first started during the day, and what failed in the morning.
  queue.define('order-horoscopes', { schedule: '30 8,22 * * *' }, () =>
    db.transaction(async (tx) => {
      const today = turkeyDay(clock());
      await tx.delete(table).where(lt(table.periodStart, addDays(today, -KEPT_DAYS)));
      await tx.insert(table).values(wantedOn(today)).onConflictDoNothing();
      const owed = await tx
        .select({ sign: table.sign, period: table.period, periodStart: table.periodStart })
        .from(table)
        .where(isNull(table.written));
      for (const key of owed) await write.send(tx, key, { priority: Number(key.periodStart <= today) });
    }),
  );
}
