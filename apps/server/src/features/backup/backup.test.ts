import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { backup, restore } from '../../commands/backup';
import { withDatabase } from '../../db/with-database';
import { diskStore, MEDIA_FOLDER } from '../../services/media-store';
import { readSettings } from '../../settings';
import { allRows } from '../../testing/all-rows';
import { fillJournal } from '../../testing/full-journal';
import { startModelStandIn } from '../../testing/model-stand-in';
import { createScratch } from '../../testing/scratch';
import { startTestServer } from '../../testing/test-server';
import { readArchive, writeArchive } from './archive';

const printed = vi.spyOn(console, 'log').mockReturnValue();
const folder = mkdtempSync(join(tmpdir(), 'ruya-backup-'));
const file = join(folder, 'backup.tar.gz');
const model = await startModelStandIn();
const source = await startTestServer({ TEXT_MODEL: model.url });
const sourceSettings = readSettings({ DATA_DIR: source.dataDir, DATABASE_URL: source.databaseUrl });
// Where the tests run on PostgreSQL, the data goes from there to the embedded database and back.
const [embedded, target] = [await createScratch(''), await createScratch()];
afterAll(async () => {
  await Promise.all([source.close(), embedded.remove(), target.remove()]);
  await model.close();
  rmSync(folder, { recursive: true });
});

const her = await source.guest.signUp();
const paths = await fillJournal(her, 'zümrüdüanka');
model.answerNext('stall', 'stall');
const pending = (await her.sendDream()).body;
const rowsOf = async ({ env }) =>
  (await withDatabase(readSettings(env), (db) => allRows(db))).filter(
    (row) => !row.includes('restored_jobs'),
  );

/** A copy of the backup, with each entry passed through `change`. */
async function altered(name, change) {
  async function* entries() {
    for await (const entry of readArchive(file)) yield* [change(entry)].flat();
  }
  await writeArchive(join(folder, name), entries());
  return join(folder, name);
}

it('is taken while the server runs, into one private file that is never overwritten', async () => {
  await backup(file, sourceSettings);
  expect(printed).toHaveBeenLastCalledWith(expect.stringMatching(/^Saved \d+ rows and 1 picture to/));
  expect(readdirSync(folder)).toEqual(['backup.tar.gz']);
  if (process.platform !== 'win32') expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(backup(file, sourceSettings)).rejects.toThrow('is not overwritten');
  await expect(restore(file, sourceSettings)).rejects.toThrow('Stop it before you restore');
});

it('is refused when cut off, damaged or from a newer release, and leaves nothing half restored', async () => {
  const bytes = readFileSync(file);
  const flipped = (at) => Buffer.from(bytes.map((byte, index) => (index === at ? byte ^ 1 : byte)));
  const settings = readSettings(embedded.env);
  for (const bad of [
    '',
    'rüya',
    bytes.subarray(0, 2000),
    bytes.subarray(0, -1),
    flipped(900),
    flipped(bytes.length >> 1),
  ]) {
    writeFileSync(join(folder, 'bad'), bad);
    await expect(restore(join(folder, 'bad'), settings)).rejects.toThrow(/cut off, damaged or not a backup/);
  }
  const newer = await altered('newer', ({ name, bytes }) => ({
    name,
    bytes:
      name === 'manifest.json' ? Buffer.from(String(bytes).replace('"migration":', '"migration":9')) : bytes,
  }));
  await expect(restore(newer, settings)).rejects.toThrow('newer release');
  const badRow = { name: 'tables/dreams/9.json', bytes: Buffer.from('[{}]') };
  const failingLate = await altered('late', (entry) =>
    entry.name === 'summary.json' ? [badRow, entry] : entry,
  );
  await expect(restore(failingLate, settings)).rejects.toThrow('Nothing was restored');
  expect(await rowsOf(embedded)).toEqual([]);
  expect(readdirSync(join(embedded.env.DATA_DIR, MEDIA_FOLDER))).toEqual([]);
});

it('carries every row and picture from one database to another, but never over data', async () => {
  const rows = await allRows(source.server.db);
  await restore(file, readSettings(embedded.env));
  await expect(restore(file, readSettings(embedded.env))).rejects.toThrow('already holds data');
  await backup(join(folder, 'second'), readSettings(embedded.env));
  await restore(join(folder, 'second'), readSettings(target.env));
  expect(await rowsOf(target)).toEqual(rows);

  const restored = await startTestServer(target.env);
  try {
    const again = restored.guest.as(her.tokens);
    await again.refresh();
    expect((await again.settled(`/dreams/${pending.id}`)).status).toBe('ready');
    const picture = async (user, { server }) => {
      const { url } = (await user.get(paths[1])).body;
      return Buffer.from(await (await fetch(new URL(url, server.url))).arrayBuffer());
    };
    expect((await picture(again, restored)).equals(await picture(her, source))).toBe(true);
    expect(
      (await restored.server.db.execute(`select nextval('line_number_seq') > 2 as advanced`)).rows,
    ).toEqual([{ advanced: true }]);
  } finally {
    await restored.close();
  }
}, 120_000);

it('holds one moment while people write and delete, and offers Retry for a picture that went meanwhile', async () => {
  // As if she had deleted it after the backup's moment, and before the backup reached its file.
  await diskStore(source.dataDir).remove(her.tokens.userId, [paths[1].split('/')[2]]);
  let over = false;
  let rounds = 0;
  const churn = (async () => {
    for (; !over; rounds++) {
      const user = await source.guest.signUp();
      expect((await user.sendDream()).status).toBe(201);
      if (rounds % 2) expect((await user.delete('/me')).status).toBe(204);
    }
  })();
  await expect.poll(() => rounds, { timeout: 20_000 }).toBeGreaterThan(0);
  await backup(join(folder, 'busy'), sourceSettings).finally(() => (over = true));
  await churn;

  const fresh = await createScratch();
  await restore(join(folder, 'busy'), readSettings(fresh.env));
  const rows = await withDatabase(readSettings(fresh.env), (db) => allRows(db)).finally(fresh.remove);
  const count = (pattern) => rows.filter((row) => pattern.test(row)).length;
  expect(count(/^public.dream_images.*"status": "failed"/)).toBe(1);
  expect(count(/^public.restored_jobs.*"kind": "dream"/)).toBeGreaterThanOrEqual(
    count(/^public.dreams:.*"status": "pending"/),
  );
  expect(count(/^public.dreams:/)).toBe(count(/^public.usage.*"interpretation"/) + 1);
}, 120_000);
