import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { withDatabase } from '../db/with-database';
import { readSettings } from '../settings';
import { Client, DREAM, type Reply } from './client';
import { spawnServer } from './server-process';

const WRITERS = 4;
const DREAMS_A_DAY = 10;
const LONGEST_WAIT_MS = 90_000;

/** Notes every result that is committed, so that a second one for the same dream shows. */
const NOTE_RESULTS = [
  'create schema audit',
  'create table audit.results (id uuid)',
  `create function audit.note() returns trigger language plpgsql
   as 'begin insert into audit.results values (new.id); return null; end'`,
  `create trigger note after update of status on dreams for each row
   when (new.status = 'ready') execute function audit.note()`,
];

interface Acknowledged {
  kept: Map<string, string>;
  deleted: string[];
}

/** Sends dreams, deletes some, and repeats a request that got no answer, as the app does. */
async function write(guest: Client, { kept, deleted }: Acknowledged, isOver: () => boolean): Promise<void> {
  async function answered(request: () => Promise<Reply>): Promise<Reply> {
    for (const until = Date.now() + LONGEST_WAIT_MS; Date.now() < until;) {
      const reply = await request().catch(() => sleep(50));
      if (reply) return reply;
    }
    throw new Error('The server did not come back');
  }
  while (!isOver()) {
    const user = await guest.signUp().catch(() => sleep(50));
    for (let count = 0; user && count < DREAMS_A_DAY && !isOver(); count++) {
      const id = randomUUID();
      const text = `${DREAM} ${id}`;
      const { status } = await answered(() => user.sendDream({ id, text }));
      assert.ok(status < 300, `A dream was answered with ${status}`);
      kept.set(id, text);
      if (count % 4 < 3) continue;
      kept.delete(id);
      if ((await answered(() => user.delete(`/dreams/${id}`))).status === 204) deleted.push(id);
    }
  }
}

async function faultsIn(db: Db, { kept, deleted }: Acknowledged): Promise<Record<string, number>> {
  const count = async (rows: string): Promise<number> => (await db.execute(sql.raw(rows))).rows.length;
  const pending = (): Promise<number> => count(`select 1 from dreams where status = 'pending'`);
  for (const until = Date.now() + LONGEST_WAIT_MS; Date.now() < until && (await pending());) await sleep(500);
  const { rows } = await db.execute(sql`select id, text from dreams`);
  const stored = new Map(rows.map(({ id, text }) => [id, text]));
  return {
    lost: [...kept].filter(([id, text]) => stored.get(id) !== text).length,
    undeleted: deleted.filter((id) => stored.has(id)).length,
    pending: await pending(),
    failed: await count(`select 1 from dreams where status = 'failed'`),
    withoutOneResult: await count(
      `select 1 from dreams left join audit.results r using (id) where status = 'ready' group by id having count(r.id) <> 1`,
    ),
    miscounted: await count(
      `select 1 from usage u where kind = 'interpretation' group by user_id having sum(attempts) <>
       (select count(*) from dreams where user_id = u.user_id) + (select count(*) from deleted_dreams where user_id = u.user_id)`,
    ),
  };
}

/** Kills a busy server `kills` times. Returns how many dreams it acknowledged, and a count of each kind of fault. */
export async function killUnderLoad(
  env: NodeJS.ProcessEnv,
  kills: number,
  ruya?: string[],
): Promise<{ acknowledged: number; faults: Record<string, number> }> {
  const settings = readSettings(env);
  const acknowledged: Acknowledged = { kept: new Map(), deleted: [] };
  let server = await spawnServer(env, ruya);
  let over = false;
  try {
    await withDatabase(settings, async (db) => {
      for (const statement of NOTE_RESULTS) await db.execute(sql.raw(statement));
    });
    const guest = new Client(() => server.url);
    const load = Promise.all(Array.from({ length: WRITERS }, () => write(guest, acknowledged, () => over)));
    for (let kill = 0; kill < kills; kill++) {
      const due = acknowledged.kept.size + 15 + (kill % 7);
      while (acknowledged.kept.size < due) await Promise.race([load, sleep(5)]);
      await server.stop('SIGKILL');
      server = await spawnServer({ ...env, PORT: new URL(server.url).port }, ruya);
    }
    over = true;
    await load;
    const faults = await withDatabase(settings, (db) => faultsIn(db, acknowledged));
    return { acknowledged: acknowledged.kept.size + acknowledged.deleted.length, faults };
  } finally {
    over = true;
    await server.stop();
  }
}
