import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { allRows } from '../testing/all-rows';
import { DREAM } from '../testing/client';
import { fillJournal } from '../testing/full-journal';
import { startModelStandIn } from '../testing/model-stand-in';
import { startTestServer } from '../testing/test-server';

const WORD = 'zumruduanka';
const NEIGHBOUR = 'simurgkusu';

const model = await startModelStandIn();
const test = await startTestServer({ TEXT_MODEL: model.url });
afterAll(() => test.close().then(model.close));
const her = await test.guest.signUp({ displayName: WORD });

const files = () =>
  readdirSync(test.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
const filesWith = (text) => files().filter((file) => readFileSync(file).includes(text));

async function cleanUp() {
  const { boss } = test.server.queue;
  const id = await boss.send('vacuum');
  await expect
    .poll(async () => (await boss.getJobById('vacuum', id)).state, { timeout: 50_000 })
    .toBe('completed');
}

it('leaves no row, job or file of a deleted account, though work for her was under way and in line', async () => {
  const paths = await fillJournal(her, WORD);
  await her.dream({ text: `${DREAM} ${WORD}` });
  const neighbour = await test.guest.signUp();
  const kept = await neighbour.dream({ text: `${DREAM} ${NEIGHBOUR}` });
  // The planner takes samples of what the tables hold.
  await test.server.db.execute('analyze');

  let release;
  const asked = model.requests.length;
  model.answerNext({ pause: { before: 'guidance', until: new Promise((resolve) => (release = resolve)) } });
  const unfinished = [
    await her.sendDream({ text: `${DREAM} ${WORD}` }),
    await her.sendDream({ text: `${DREAM} ${WORD}` }),
    await her.post(`${paths[0]}/images`, { style: 'watercolor' }),
  ];
  expect(unfinished.map(({ body }) => body.status)).toEqual(['pending', 'pending', 'pending']);
  await expect.poll(() => model.requests.length, { timeout: 20_000 }).toBeGreaterThan(asked);
  const racing = Array.from({ length: 4 }, () => her.post('/readings', { spread: 'love' }));
  expect((await her.delete('/me')).status).toBe(204);
  for (const { status } of await Promise.all(racing)) expect(status).toBeLessThan(500);
  release();

  // Her neighbour's work stands behind hers, so hers is over when this is ready.
  const picture = await neighbour.post(`/dreams/${kept.id}/images`, { style: 'soft_pastel' });
  expect((await neighbour.settled(`/images/${picture.body.id}`)).status).toBe('ready');
  expect((await neighbour.dream()).status).toBe('ready');
  const ids = [...paths.map((path) => path.split('/')[2]), ...unfinished.map(({ body }) => body.id)];
  const traces = new RegExp([WORD, her.email, her.tokens.userId, ...ids].join('|'));
  expect((await allRows(test.server.db, ['public', 'pgboss'])).filter((row) => traces.test(row))).toEqual([]);
  expect(files().filter((file) => traces.test(file))).toEqual([]);
}, 120_000);

it.skipIf(test.databaseUrl)(
  'has her text in no file of the database after the nightly clean-up',
  async () => {
    expect(filesWith(WORD)).not.toEqual([]);
    await cleanUp();
    expect([...filesWith(WORD), ...filesWith(her.email)]).toEqual([]);
    expect(filesWith(NEIGHBOUR)).not.toEqual([]);
  },
);
