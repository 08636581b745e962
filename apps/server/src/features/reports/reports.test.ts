import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { DREAM } from '../../testing/client';
import { RUYA } from '../../testing/server-process';
import { startTestServer } from '../../testing/test-server';
import { printReport } from './print-report';
import { REPORTS_PER_DAY } from './file-report';
import { reports } from './tables';

const running = await startTestServer();
afterAll(() => running.close());

const report = (user, subject, fields = {}) => user.post('/reports', { subject, reason: 'wrong', ...fields });
const reportsOf = (user) =>
  running.server.db.select().from(reports).where(eq(reports.userId, user.tokens.userId));

/** One record of each kind that belongs to her, with a passage that its report must hold. */
async function recordsOf(user) {
  const dream = await user.dream();
  const { body: ordered } = await user.post(`/dreams/${dream.id}/images`, { style: 'watercolor' });
  const { body: mood } = await user.post('/moods', { mood: 'sad', note: 'Kimse bilmesin.' });
  const { body: reading } = await user.post('/readings', { spread: 'three' });
  const { body: quiz } = await user.get(`/tests/${(await user.get('/tests')).body.items[0].id}`);
  const answers = quiz.questions.map(() => 0);
  const { body: result } = await user.post(`/tests/${quiz.id}/results`, {
    id: randomUUID(),
    version: quiz.version,
    answers,
  });
  const image = await user.settled(`/images/${ordered.id}`);
  return [
    [{ kind: 'dream', id: dream.id }, dream.psychMessage],
    [{ kind: 'image', id: image.id }, image.storagePath],
    [{ kind: 'mood', id: mood.id }, mood.interpretation],
    [{ kind: 'reading', id: reading.id }, reading.text],
    [{ kind: 'test_result', id: result.id }, result.text],
  ];
}

test('she reports her own records alone, without her words, and the reports go with her deletions', async () => {
  const [user, stranger] = [await running.guest.signUp(), await running.guest.signUp()];
  const records = await recordsOf(user);
  for (const [subject, passage] of records) {
    expect((await report(stranger, subject)).status).toBe(404);
    expect((await report(user, subject)).status).toBe(201);
    expect((await reportsOf(user)).find(({ kind }) => kind === subject.kind).content).toContain(passage);
  }
  expect(await reportsOf(stranger)).toEqual([]);
  for (const hers of [DREAM, 'Kimse bilmesin', user.email])
    expect(JSON.stringify(await reportsOf(user))).not.toContain(hers);

  const kindsLeft = async () => (await reportsOf(user)).map(({ kind }) => kind).sort();
  await user.delete('/dreams');
  expect(await kindsLeft()).toEqual(['mood', 'reading', 'test_result']);
  await user.delete(`/moods/${records[2][0].id}`);
  expect(await kindsLeft()).toEqual(['reading', 'test_result']);
  await user.delete('/me');
  expect(await kindsLeft()).toEqual([]);
});

test('a horoscope and a pair are reported as the server has them', async () => {
  const user = await running.guest.signUp();
  const { sign, period, periodStart, text } = (await user.get('/horoscopes/leo/weekly')).body;
  const horoscope = { kind: 'horoscope', sign, period, periodStart };
  await report(user, horoscope);
  await report(user, { kind: 'compatibility', signA: 'aries', signB: 'libra' });
  const contents = (await reportsOf(user)).map(({ content }) => content).join();
  expect(contents).toContain(text);
  expect(contents).toContain((await user.get('/compatibility/aries/libra')).body.loveText);
  expect((await report(user, { ...horoscope, periodStart: '1999-01-04' })).status).toBe(404);
  expect((await report(user, { kind: 'weather' })).body.message).toContain('Bildirilen içerik');
  expect((await report(running.guest, horoscope)).status).toBe(401);
});

test('a resend is one report, and the daily limit holds under concurrent requests', async () => {
  const user = await running.guest.signUp();
  const ad = (n) => report(user, { kind: 'ad', id: `banner ${n}` });
  const [first, again] = await Promise.all([ad(0), ad(0)]);
  expect(again.body.id).toBe(first.body.id);
  const replies = await Promise.all(Array.from({ length: REPORTS_PER_DAY + 2 }, (_, n) => ad(n + 1)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(3);
  expect(await reportsOf(user)).toHaveLength(REPORTS_PER_DAY);
});

test('no text can control the terminal, or pass for a heading', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\u001b\u009b\u0007\r\n\b\u202e\u2028[2Jğ ') });
  fc.assert(
    fc.property(text, text, text, (label, content, comment) => {
      const row = { id: 'id', createdAt: new Date(0), kind: 'ad', reason: 'other', label, content, comment };
      const [heading, ...rest] = printReport(row).split('\n');
      for (const line of [heading, ...rest]) expect(line).toMatch(/^[ -~ğ]*$/);
      for (const line of rest) expect(line).toMatch(/^ {2}[|>] /);
    }),
  );
});

test('`ruya reports` reads and closes them while the server runs', async () => {
  const env = { ...process.env, DATA_DIR: running.dataDir, DATABASE_URL: running.databaseUrl };
  const ruya = (...args) => promisify(execFile)(process.execPath, [...RUYA, 'reports', ...args], { env });
  const user = await running.guest.signUp();
  const { body } = await report(
    user,
    { kind: 'ad', id: 'banner' },
    { comment: 'Çok\u009b2J kırıcı\nbuldum' },
  );
  const { stdout } = await ruya('--limit', '1');
  expect(stdout).toContain(`${body.id}  wrong  ad\n  | banner\n  > Çok\\u{9b}2J kırıcı\n  > buldum\n`);
  await ruya('--close', body.id);
  expect(await reportsOf(user)).toEqual([]);
});
