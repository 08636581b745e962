import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAMPLE_TEST } from '../../testing/sample-test';
import { startTestServer } from '../../testing/test-server';
import { testResults } from './tables';
import { RESULTS_PER_DAY } from './take-test';

const dir = mkdtempSync(join(tmpdir(), 'ruya-content-'));
const sampleFile = join(dir, 'tests/deneme.yaml');
let running;
let version;

beforeAll(async () => {
  cpSync(projectPath('content'), dir, { recursive: true });
  writeFileSync(sampleFile, SAMPLE_TEST);
  running = await startTestServer({}, { content: new ContentFolder(dir) });
  ({ version } = (await (await running.guest.signUp()).get('/tests/deneme')).body);
});
afterAll(async () => {
  await running.close();
  rmSync(dir, { recursive: true });
});

const send = (user, answers, fields = {}) =>
  user.post('/tests/deneme/results', { id: randomUUID(), version, answers, ...fields });

async function takeAnother(user) {
  const moon = (await user.get('/tests/ay-evresi')).body;
  const answers = moon.questions.map(() => 0);
  return (await user.post('/tests/ay-evresi/results', { id: randomUUID(), version: moon.version, answers }))
    .body;
}

test('a new file is listed, and no reply gives its weights or outcomes away', async () => {
  const user = await running.guest.signUp();
  const [list, one] = [(await user.get('/tests')).body, (await user.get('/tests/deneme')).body];
  expect(list.items).toContainEqual(expect.objectContaining({ id: 'deneme', questionCount: 2 }));
  expect(one.questions[0]).toEqual({ text: 'Perde?', options: [{ label: 'Kapalı' }, { label: 'Açık' }] });
  expect(JSON.stringify([list, one])).not.toMatch(/weights|points|outcomes|gunduz/);
  expect((await user.get('/tests/yok')).status).toBe(404);
});

test('the server scores, and saves one result however often it is sent', async () => {
  const user = await running.guest.signUp();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => send(user, [1, 1], { id })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await user.get('/test-results')).body.items).toEqual([replies[0].body]);
  expect(replies[0].body).toMatchObject({ testId: 'deneme', outcomeKey: 'gunduz', text: 'Işığı seversin.' });
  expect(replies[0].body.blend.map(({ percent }) => percent)).toEqual([80, 20]);
  expect((await send(user, [0, 0], { id })).body.code).toBe('id_taken');
  expect((await send(user, [1, 0])).body.outcomeKey).toBe('gece');
});

test('answers that don’t fit the test are refused', async () => {
  const user = await running.guest.signUp();
  for (const answers of [[], [0], [0, 0, 0], [0, 2], [0, -1], [0, 0.5], [0, null], '00'])
    expect(await send(user, answers)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^Yanıtlar: /) },
    });
  expect((await user.get('/test-results')).body.items).toEqual([]);
});

test('her results are hers alone, newest first, and go with her account', async () => {
  const [user, other] = [await running.guest.signUp(), await running.guest.signUp()];
  const [first, moon, last] = [
    (await send(user, [0, 0])).body,
    await takeAnother(user),
    (await send(user, [1, 1])).body,
  ];
  const page = (await user.get('/test-results?limit=2')).body;
  expect(page.items).toEqual([last, moon]);
  expect((await user.get(`/test-results?cursor=${page.nextCursor}`)).body.items).toEqual([first]);
  expect((await user.get('/test-results/latest')).body.items.map(({ id }) => id)).toEqual([moon.id, last.id]);

  expect((await other.get(`/test-results/${first.id}`)).status).toBe(404);
  expect((await send(other, [0, 0], { id: first.id })).body.code).toBe('id_taken');
  expect((await other.get('/test-results/latest')).body.items).toEqual([]);
  await user.delete('/me');
  expect(await running.server.db.$count(testResults, eq(testResults.userId, first.userId))).toBe(0);
});

test('a day’s results are bounded, and a resend is still answered', async () => {
  const user = await running.guest.signUp();
  const { db } = running.server;
  const { id } = (await send(user, [0, 0])).body;
  const [row] = await db.select().from(testResults).where(eq(testResults.id, id));
  await db
    .insert(testResults)
    .values(Array.from({ length: RESULTS_PER_DAY - 1 }, () => ({ ...row, id: randomUUID() })));
  expect((await send(user, [0, 0])).body.code).toBe('daily_limit');
  expect((await send(user, [0, 0], { id })).status).toBe(200);
});

test('editing or removing a test refuses old answers, and changes no stored result', async () => {
  const user = await running.guest.signUp();
  const [saved, moon] = [(await send(user, [1, 1])).body, await takeAnother(user)];
  writeFileSync(
    sampleFile,
    SAMPLE_TEST.replace('Kapalı', 'Aralık').replaceAll('gunduz', 'sabah').replace('Işığı', 'Günü'),
  );
  rmSync(join(dir, 'tests/ay-evresi.yaml'));
  await running.restart();

  expect(await send(user, [1, 1])).toMatchObject({ status: 409, body: { code: 'test_changed' } });
  expect((await send(user, [1, 1], { id: saved.id })).body).toEqual(saved);
  expect((await user.get('/tests/ay-evresi')).status).toBe(404);
  expect((await user.get(`/test-results/${moon.id}`)).body).toEqual(moon);
  expect((await user.get('/test-results')).body.items).toEqual([moon, saved]);
});
