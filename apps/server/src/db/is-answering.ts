import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db } from './database';

const PATIENCE_MS = 2000;

export function isAnswering(db: Db): Promise<boolean> {
  const answered = db.execute(sql`select 1`).then(Boolean, () => false);
  return Promise.race([answered, sleep(PATIENCE_MS, false, { ref: false })]);
}
