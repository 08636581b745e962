import { statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { Client } from '../testing/client';
import { createScratch } from '../testing/scratch';
import { spawnServer } from '../testing/server-process';

const scratch = await createScratch();
const env = { ...scratch.env, DATA_DIR: join(scratch.env.DATA_DIR, 'data') };
const server = await spawnServer(env);
const guest = new Client(() => server.url);
afterAll(() => server.stop().then(scratch.remove));

it.skipIf(process.platform === 'win32')('keeps its data folder and secret private', () => {
  expect(statSync(env.DATA_DIR).mode & 0o777).toBe(0o700);
  expect(statSync(join(env.DATA_DIR, 'secret')).mode & 0o777).toBe(0o600);
});

it.skipIf(env.DATABASE_URL)('refuses a second server on the same embedded folder', async () => {
  await expect(spawnServer(env)).rejects.toThrow(/Another server is already using/);
});

it('names a bad setting', async () => {
  await expect(spawnServer({ ...env, PORT: 'kapı' })).rejects.toThrow(/^PORT: /);
});

it('stops cleanly on SIGTERM', async () => {
  await (await guest.signUp()).sendDream();
  expect(await server.stop()).toBe(0);
});
