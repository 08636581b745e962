import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { projectPath } from '@ruya/content';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { restore } from '../commands/backup';
import { clusterFolder } from '../db/database';
import { readSettings } from '../settings';
import { PASSWORD } from '../testing/client';
import { createScratch } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';

const SAMPLES = projectPath('apps/server/samples');
/** A picture's links are signed anew at each reading. */
const withoutLinks = (key, value) => (/url$/i.test(key) ? undefined : value);

vi.spyOn(console, 'log').mockReturnValue();

describe.each(readdirSync(SAMPLES))('the data that %s stored', (name) => {
  const file = (part) => join(SAMPLES, name, part);
  const sample = JSON.parse(readFileSync(file('sample.json'), 'utf8'), withoutLinks);

  async function expectWhole(scratch) {
    // In the sample's own time, so that its session is still alive.
    const offset = Date.parse(sample.takenAt) - Date.now();
    const test = await startTestServer(scratch.env, { clock: () => new Date(Date.now() + offset) });
    onTestFinished(() => test.close().then(scratch.remove));
    const her = test.guest.as(sample.tokens);
    await her.refresh();
    for (const [path, reply] of Object.entries(sample.replies)) {
      const { body } = await her.get(path);
      expect(body, path).toMatchObject(reply);
      if (body.url) expect((await fetch(new URL(body.url, test.server.url))).status).toBe(200);
    }
    expect((await her.post('/dreams/search', { query: 'isik' })).body.items).toHaveLength(1);
    expect((await her.sendDream({ id: sample.deletedId })).status).toBe(410);
    expect((await her.settled(`/dreams/${sample.pendingId}`)).status).toBe('ready');
    expect((await test.guest.post('/auth/sign-in', { email: sample.email, password: PASSWORD })).status).toBe(
      200,
    );
  }

  it.skipIf(process.env.TEST_DATABASE_URL)('opens whole from its data folder', async () => {
    const scratch = await createScratch();
    rmSync(clusterFolder(scratch.env.DATA_DIR), { recursive: true });
    const input = brotliDecompressSync(readFileSync(file('data.tar.br')));
    execFileSync('tar', ['-xf', '-', '--no-same-owner', '-C', scratch.env.DATA_DIR], { input });
    await expectWhole(scratch);
  });

  it('opens whole from its backup', async () => {
    const scratch = await createScratch();
    await restore(file('backup.tar.gz'), readSettings(scratch.env));
    await expectWhole(scratch);
  });
});
