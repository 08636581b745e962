import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { diskStore } from '../../services/media-store';
import { startTestServer } from '../../testing/test-server';
import { unzip } from '../../testing/unzip';
import { dreams } from '../dreams/tables';
import { dreamImages } from '../pictures/tables';
import { markup } from './markup';
import { exportParts, LEFT_OUT } from './parts';
import { zipOf } from './zip';

const test = await startTestServer();
const { db } = test.server;
const media = diskStore(test.dataDir);
afterAll(() => test.close());

const ODD = 'ğüşİı 🌙 <script>alert("x")</script>';

async function exported({ tokens }) {
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  const reply = await fetch(`${test.server.url}/api/export`, { headers });
  expect(reply.headers.get('content-disposition')).toMatch(/ruya-defteri-[\d-]{10}\.zip/);
  const files = await unzip(Buffer.from(await reply.arrayBuffer()));
  return { files, json: JSON.parse(files['defter.json']), page: String(files['defter.html']) };
}

it('answers for every table that has an owner', async () => {
  const { rows } = await db.execute(sql`
    select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'`);
  const handedOver = exportParts(media).flatMap(({ tables }) => tables.map(getTableName));
  expect([...handedOver, ...Object.keys(LEFT_OUT)].sort()).toEqual(
    ['accounts', ...rows.map((row) => row.table_name)].sort(),
  );
});

it('holds everything of hers, intact, and nothing of another’s', async () => {
  const [user, other] = [await test.guest.signUp({ displayName: '<b>Işıl</b>' }), await test.guest.signUp()];
  await other.dream({ title: 'Yabancı-7431' });
  const text = `Denizde bir anahtar gördüm.\nÜstünde ${ODD} yazıyordu.`;
  const dream = await user.dream({ text, title: ODD });
  const [image, full] = [{ id: randomUUID(), userId: dream.userId, dreamId: dream.id }, randomBytes(200_000)];
  await media.write(image, { full, thumbnail: Buffer.alloc(1) });
  await db
    .insert(dreamImages)
    .values({ ...image, status: 'ready', style: 'mystical', variant: 0, createdAt: new Date() });
  await user.post('/readings', { spread: 'three' });
  await user.post('/moods', { mood: 'happy', note: ODD });
  await user.post('/reports', { subject: { kind: 'dream', id: dream.id }, reason: 'wrong', comment: ODD });
  const { id, version, questions } = (await user.get(`/tests/${(await user.get('/tests')).body.items[0].id}`))
    .body;
  await user.post(`/tests/${id}/results`, { id: randomUUID(), version, answers: questions.map(() => 0) });

  const { files, json, page } = await exported(user);
  const file = `gorseller/${image.id}.jpg`;
  expect(json).toMatchObject({
    account: { email: user.email },
    profile: { displayName: '<b>Işıl</b>', birthDate: '1995-03-05' },
    dreams: [{ ...dream, pictures: [file] }],
    images: [{ file, createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/) }],
    readings: [{ spread: 'three' }],
    moods: [{ note: ODD }],
    testResults: [{ testId: id }],
    reports: [{ comment: ODD }],
  });
  expect(files[file].equals(full)).toBe(true);
  expect(page).toContain(`<img src="${file}"`);
  expect(page.match(/ğüşİı 🌙 &#60;script/g).length).toBeGreaterThanOrEqual(4);
  expect(page).not.toMatch(/<script|<b>Işıl|undefined|\[object/);
  expect(page + files['defter.json']).not.toMatch(/Yabancı-7431|argon2/);
});

it('goes through many dreams of one moment without losing or repeating any', async () => {
  const user = await test.guest.signUp();
  expect((await exported(user)).json.dreams).toEqual([]);
  const same = { userId: user.tokens.userId, status: 'failed', text: 'Rüya', signAtTime: 'leo' };
  const moment = { dreamDate: '2026-01-05', createdAt: new Date() };
  const ids = Array.from({ length: 120 }, () => randomUUID());
  await db.insert(dreams).values(ids.map((id) => ({ id, ...same, ...moment })));
  expect((await exported(user)).json.dreams.map(({ id }) => id).sort()).toEqual(ids.sort());
});

it('puts any text into markup as text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'<>&"\'#;a$\\ğ') }), (text) => {
      const { html } = markup`${[text]}`;
      expect(html).not.toMatch(/[<>"']/);
      expect(html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
    }),
  );
});

it('makes a zip no faster than it is read, and stops when its reader leaves', async () => {
  let [made, ended] = [0, false];
  async function* endless() {
    try {
      for (;;) yield { name: `${made++}.jpg`, content: randomBytes(300_000) };
    } finally {
      ended = true;
    }
  }
  const zip = zipOf(endless(), new Date());
  await sleep(300);
  expect(made).toBeLessThan(5);
  zip.destroy();
  await vi.waitUntil(() => ended, 10_000);
});

it('breaks off, and does not end as if whole, when a part fails', async () => {
  async function* failing() {
    yield 'a beginning';
    throw new Error('The database is away');
  }
  await expect(buffer(zipOf([{ name: 'a.json', content: failing() }], new Date()))).rejects.toThrow('away');
});
