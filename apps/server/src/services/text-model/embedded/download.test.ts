import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { systemClock } from '../../../clock';
import { createLog } from '../../../log';
import { readSettings } from '../../../settings';
import { startHubStandIn } from '../../../testing/hub-stand-in';
import { createTextModels } from '..';
import { embeddedModels } from './embedded-models';
import { fetchModel } from './model-file';

const FILE = randomBytes(40e6);
const sha256 = createHash('sha256').update(FILE).digest('hex');

let hub, folder, lines, deps;
beforeEach(async () => {
  hub = await startHubStandIn(FILE);
  folder = mkdtempSync(join(tmpdir(), 'ruya-models-'));
  lines = [];
  deps = {
    clock: systemClock,
    log: createLog('info', { write: (line) => void lines.push(JSON.parse(line).msg) }),
  };
});
afterEach(() => hub.close().then(() => rmSync(folder, { recursive: true })));

const source = () => ({ uri: 'hf:maker/model/model.gguf', sha256, folder, hub: hub.url, mayDownload: true });
const start = (env, role?) =>
  createTextModels(readSettings({ MODEL_DIR: folder, HF_ENDPOINT: hub.url, ...env }), {
    ...deps,
    role,
    samples: () => [],
  });
async function fetched() {
  for await (const step of fetchModel(source())) if ('path' in step) return step.path;
}

it('shows progress, and resumes a download that a stop broke off', async () => {
  hub.stallAt = 24e6;
  const models = embeddedModels({ ...deps, source: source(), samples: [], trial: 'hold' });
  await vi.waitFor(() => expect(lines.join()).toMatch(/model: [56]\d% of/), 90_000);
  expect(models.current().writer).toBe('lexicon');
  await models.stop();

  Object.assign(hub, { stallAt: undefined, sentBytes: 0 });
  expect(readFileSync(await fetched()).equals(FILE)).toBe(true);
  expect(hub.sentBytes).toBeLessThan(FILE.length);
});

it('needs no network for a kept file, and replaces one that has gone bad', async () => {
  const path = await fetched();
  writeFileSync(path, 'x', { flag: 'r+' });
  expect(readFileSync(await fetched()).equals(FILE)).toBe(true);
  await hub.close();
  expect(await fetched()).toBe(path);
});

it('neither keeps nor repeats a download that arrives damaged', async () => {
  hub.file = randomBytes(1e6);
  await expect(fetched()).rejects.toMatchObject({ code: 'bad_download' });
  hub.sentBytes = 0;
  await expect(fetched()).rejects.toMatchObject({ code: 'bad_download' });
  expect(hub.sentBytes).toBe(0);
  expect(readdirSync(folder).join()).not.toContain('.gguf');
});

const freeBytes = ({ bavail, bsize } = statfsSync(folder)) => bavail * bsize;
it.each([
  ['can’t be reached', () => hub.close()],
  ['did not hand out', () => void (hub.refusal = 403)],
  ['too full', () => void (hub.claimedBytes = freeBytes() + 5e9)],
  [
    'file is damaged',
    () => {
      writeFileSync(join(folder, 'own.gguf'), Buffer.concat([Buffer.from('GGUF'), FILE]));
      return { TEXT_MODEL: join(folder, 'own.gguf') };
    },
  ],
])('leaves the writing to the lexicon, and says in one line: %s', async (reason, arrange) => {
  const models = start(await arrange());
  await models.settled;
  expect(models.current().writer).toBe('lexicon');
  expect(lines).toEqual([expect.stringMatching(`^The lexicon writes.*${reason}`)]);
  await models.stop();
});

it.each(['command', 'api'])('starts no process and no download for the role %s', (role) => {
  const models = start({}, role);
  expect(models.settled).toBeUndefined();
  expect(models.current().writer).toBe('lexicon');
});
