import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ContentFolder, projectPath } from '@ruya/content';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startModelStandIn, type ModelStandIn } from '../../testing/model-stand-in';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { loadCardContent } from './card-content';
import { readings } from './tables';

const dir = mkdtempSync(join(tmpdir(), 'ruya-content-'));
let running: TestServer;
let model: ModelStandIn;

beforeAll(async () => {
  cpSync(projectPath('content'), dir, { recursive: true });
  model = await startModelStandIn();
  running = await startTestServer({}, { content: new ContentFolder(dir) });
});
afterAll(async () => {
  await running.close();
  await model.close();
  rmSync(dir, { recursive: true });
});

test.each([
  ['daily', 'upright', ['Günün kartı']],
  ['three', 'upright', ['Geçmiş', 'Şimdi', 'Gelecek']],
  ['love', 'love', ['Kalbin', 'Bağların', 'Pusulan']],
  ['energy', 'energy', ['Zihin', 'Beden', 'Ruh']],
] as const)(
  'the %s spread comes whole in one reply, with %s meanings',
  async (spread, meaning, positions) => {
    const { deck } = loadCardContent(new ContentFolder());
    const { status, body } = await (await running.guest.signUp()).post('/readings', { spread });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      spread,
      status: 'ready',
      writer: 'lexicon',
      text: expect.stringContaining('Balık'),
    });
    expect(body.cards.map((card) => card.position)).toEqual(positions);
    for (const card of body.cards)
      expect(card.meaning).toBe(deck.find(({ id }) => id === card.cardId)[meaning]);
  },
);

test('the daily card turns at midnight in Türkiye, not at midnight UTC', async () => {
  running.setTime('2027-03-01', '23:59');
  const user = await running.guest.signUp();
  const ids = [];
  for (const [date, time] of [
    ['03-01', '23:59'],
    ['03-02', '00:01'],
    ['03-02', '02:59'],
    ['03-02', '03:01'],
  ]) {
    running.setTime(`2027-${date}`, time);
    await user.refresh();
    ids.push((await user.post('/readings', { spread: 'daily' })).body.id);
  }
  expect(ids.slice(1)).toEqual([ids[1], ids[1], ids[1]]);
  const { items } = (await user.get('/readings?spread=daily')).body;
  expect(items.map(({ readingDate }) => readingDate)).toEqual(['2027-03-02', '2027-03-01']);
});

test('at once: twenty spreads and one daily card, which pages list once each', async () => {
  const user = await running.guest.signUp();
  const draw = (spread, times) =>
    Promise.all(Array.from({ length: times }, () => user.post('/readings', { spread })));
  const spreads = await draw('love', 23);
  expect(spreads.filter(({ status }) => status === 201)).toHaveLength(20);
  expect(spreads.filter(({ body }) => body.code === 'daily_limit')).toHaveLength(3);
  expect((await draw('daily', 4)).map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);

  const first = (await user.get('/readings?limit=15')).body;
  const second = (await user.get(`/readings?limit=15&cursor=${first.nextCursor}`)).body;
  expect(first.items[0].spread).toBe('daily');
  expect(second.nextCursor).toBeNull();
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(21);
});

test('readings are hers alone, and go with her account', async () => {
  const [user, other] = [await running.guest.signUp(), await running.guest.signUp()];
  const { id } = (await user.post('/readings', { spread: 'three' })).body;
  expect((await other.get(`/readings/${id}`)).status).toBe(404);
  expect((await other.get('/readings')).body.items).toEqual([]);
  expect((await running.guest.post('/readings', { spread: 'three' })).status).toBe(401);
  expect((await user.post('/readings', { spread: 'celtic' })).body.message).toBe(
    'Açılım: Geçerli bir açılım seç',
  );
  await user.delete('/me');
  expect(await running.server.db.$count(readings, eq(readings.id, id))).toBe(0);
});

test('a face is cached for long, and a card without one shows the back', async () => {
  const face = (name) => fetch(`${running.server.url}/api/card-faces/${name}`);
  const [star, missing] = [await face(17), await face(500)];
  expect(star.headers.get('cache-control')).toContain('max-age=2592000');
  expect(Buffer.from(await star.arrayBuffer()).equals(readFileSync(join(dir, 'cards/faces/17.webp')))).toBe(
    true,
  );
  expect(
    Buffer.from(await missing.arrayBuffer()).equals(readFileSync(join(dir, 'cards/faces/back.webp'))),
  ).toBe(true);
  expect((await face('star')).status).toBe(400);
});

test('a failed text keeps its cards, and neither it nor the daily card minds a changed deck', async () => {
  await running.restart({ TEXT_MODEL: model.url });
  const user = await running.guest.signUp();
  const draw = async (spread) => {
    const { body } = await user.post('/readings', { spread });
    expect(body).toMatchObject({ status: 'pending', text: null });
    expect(body.cards[0].meaning).toBeTruthy();
    return user.settled(`/readings/${body.id}`);
  };
  model.answerNext(503, 503);
  const failed = await draw('three');
  expect(failed.status).toBe('failed');
  model.answerNext(503, 503);
  const { id } = await draw('daily');
  await user.post(`/readings/${id}/retry`);
  const daily = await user.settled(`/readings/${id}`);
  expect(daily).toMatchObject({ status: 'ready', writer: 'model' });

  for (const suit of ['major', 'wands', 'cups', 'swords', 'pentacles']) {
    const file = join(dir, `cards/deck/${suit}.yaml`);
    writeFileSync(
      file,
      readFileSync(file, 'utf8').replaceAll('- id: ', '- id: 90').replaceAll('name: ', 'name: Yeni '),
    );
  }
  await running.restart({ TEXT_MODEL: model.url });
  expect((await user.post('/readings', { spread: 'daily' })).body).toEqual(daily);
  await user.post(`/readings/${failed.id}/retry`, { writer: 'lexicon' });
  const retried = await user.settled(`/readings/${failed.id}`);
  expect(retried).toMatchObject({ status: 'ready', writer: 'lexicon', cards: failed.cards });
  expect(retried.text).toContain(failed.cards[0].name);
}, 120_000);
