import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { diskStore } from './disk-store';

it('writes her first picture while a deletion of hers takes the empty folder away', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'ruya-media-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const media = diskStore(dir);
  const files = { full: Buffer.from('full'), thumbnail: Buffer.from('small') };
  for (let round = 0; round < 60; round++) {
    const key = { userId: `user-${round}`, id: 'picture' };
    const written = media.write(key, files);
    const swept = (round % 2 ? nextTurn() : Promise.resolve()).then(() => media.remove(key.userId, []));
    await Promise.all([written, swept]);
    expect(await media.read(key, 'full')).toEqual(files.full);
  }
});
