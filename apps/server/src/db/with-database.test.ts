import { cpSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { dreams } from '../features/dreams/tables';
import { readSettings } from '../settings';
import { Client, DREAM } from '../testing/client';
import { createScratch } from '../testing/scratch';
import { spawnServer } from '../testing/server-process';
import { socketFile } from './socket-path';
import { withDatabase } from './with-database';

const scratch = await createScratch();
const embedded = !scratch.env.DATABASE_URL;
const env = { ...scratch.env, DATA_DIR: join(scratch.env.DATA_DIR, 'çok uzun bir ad '.repeat(8)) };
if (embedded)
  cpSync(join(scratch.env.DATA_DIR, 'database'), join(env.DATA_DIR, 'database'), { recursive: true });
const server = await spawnServer(env);
afterAll(() => server.stop().then(scratch.remove));

const command = (work) => withDatabase(readSettings(env), work);

it.runIf(embedded && process.platform !== 'win32')('keeps the socket to its owner', () => {
  expect(statSync(socketFile(env.DATA_DIR)).mode & 0o777).toBe(0o600);
  expect(statSync(join(socketFile(env.DATA_DIR), '..')).mode & 0o777).toBe(0o700);
});

it.runIf(embedded)('makes no database in a mistyped folder', async () => {
  const settings = readSettings({ DATA_DIR: join(env.DATA_DIR, 'yok') });
  await expect(withDatabase(settings, async () => 1)).rejects.toThrow('There is no database in');
});

it('reads the same through a running server, in a long path, as after that server is killed', async () => {
  await (await new Client(() => server.url).signUp()).dream();
  await expect(command((db) => db.execute(sql`select 1 / 0`))).rejects.toMatchObject({
    cause: { code: '22012' },
  });
  const rows = await command((db) => db.select().from(dreams));
  expect(rows).toMatchObject([{ text: DREAM, dreamDate: '2026-01-05', createdAt: expect.any(Date) }]);
  await server.stop('SIGKILL');
  expect(await command((db) => db.select().from(dreams))).toEqual(rows);
});
