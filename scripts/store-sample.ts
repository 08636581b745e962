// `store-sample.ts <name> [ruya.js]` keeps a data folder as a release leaves it, for samples.test.ts to open ever after.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { Client, DREAM } from '../apps/server/src/testing/client';
import { fillJournal } from '../apps/server/src/testing/full-journal';
import { startModelStandIn } from '../apps/server/src/testing/model-stand-in';
import { runRuya, RUYA, spawnServer } from '../apps/server/src/testing/server-process';

const [name, ...given] = process.argv.slice(2);
assert.ok(name, 'Name the sample, such as 0.2.0');
const ruya = given.length > 0 ? given : RUYA;
const folder = join('apps/server/samples', name);
mkdirSync(folder);
const model = await startModelStandIn();
const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'ruya-')), PORT: '0', TEXT_MODEL: model.url };
const server = await spawnServer(env, ruya);
const user = await new Client(() => server.url).signUp({ displayName: 'Işıl', notifyDaily: true });

const [deleted, ...dreams] = [
  await user.dream(),
  await user.dream({ text: `İstanbul’da IŞIK gördüm. ${DREAM} 🌙`, title: 'ğüşİı' }),
  await user.dream({ text: 'Artık dayanamıyorum, intihar etmek istiyorum.' }),
];
await user.delete(`/dreams/${deleted.id}`);
const daily = (await user.post('/readings', { spread: 'daily' })).body;
const paths = ['/me', '/auth/account', `/readings/${daily.id}`, ...dreams.map(({ id }) => `/dreams/${id}`)];
// The first release had no moods, pictures or tests.
if ((await user.get('/moods')).status === 200) paths.push(...(await fillJournal(user, 'örnek')));
const replies: Record<string, object> = {};
for (const path of paths) replies[path] = await user.settled(path);
model.answerNext('stall', 'stall');
const pending = (await user.sendDream()).body;
await server.stop();
await model.close();

const sample = { takenAt: new Date(), email: user.email, tokens: user.tokens, replies };
writeFileSync(
  join(folder, 'sample.json'),
  `${JSON.stringify({ ...sample, deletedId: deleted.id, pendingId: pending.id }, null, 2)}\n`,
);
const tar = execFileSync('tar', ['-c', '--numeric-owner', '-C', env.DATA_DIR, '.'], { maxBuffer: Infinity });
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(join(folder, 'data.tar.br'), brotliCompressSync(tar, { params }));
const saved = await runRuya(env, ['backup', join(folder, 'backup.tar.gz')]);
assert.ok(saved.ok, saved.printed);
rmSync(env.DATA_DIR, { recursive: true });
