import { horoscopeSchema, SIGNS } from '@ruya/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import { HandClock } from '../../testing/hand-clock';
import { STAND_IN_PASSAGES, startModelStandIn, type ModelStandIn } from '../../testing/model-stand-in';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { horoscopes } from './tables';

const clock = new HandClock('2027-02-06', '23:59');
let model: ModelStandIn;
let app: TestServer;
let user: Client;

beforeAll(async () => {
  model = await startModelStandIn({ horoscopes: true });
  app = await startTestServer({ TEXT_MODEL: model.url }, clock.options);
  user = await app.guest.signUp();
});
afterAll(async () => {
  await app.close();
  await model.close();
});

async function read(sign: string, period = 'daily') {
  await user.refresh();
  return horoscopeSchema.parse((await user.get(`/horoscopes/${sign}/${period}`)).body);
}

async function readAll() {
  const all = [];
  for (const sign of SIGNS) all.push(await read(sign));
  return all;
}

test('a first start has today’s text at once, the same for all who ask together', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => user.get('/horoscopes/leo/daily')));
  const horoscope = await read('leo');
  expect(replies.map(({ body }) => body)).toEqual([horoscope, horoscope, horoscope]);
  expect(horoscope).toMatchObject({
    periodStart: '2027-02-06',
    writer: 'lexicon',
    sky: {
      moon: { sign: 'aquarius', house: 7, phase: 'new' },
      events: [{ event: 'Kova’da Güneş tutulması' }],
    },
  });
  const { general, love, work, wellbeing } = horoscope.parts;
  for (const part of [general, love, work, wellbeing]) expect(horoscope.text).toContain(part);
});

test('the period is always the one that Türkiye is in', async () => {
  const startsAt = async (date: string, time: string) => {
    await clock.set(date, time);
    return [(await read('leo')).periodStart, (await read('leo', 'weekly')).periodStart];
  };
  expect(await startsAt('2027-02-07', '00:01')).toEqual(['2027-02-07', '2027-02-01']);
  expect(await startsAt('2027-02-07', '23:59')).toEqual(['2027-02-07', '2027-02-01']);
  expect(await startsAt('2027-02-08', '00:01')).toEqual(['2027-02-08', '2027-02-08']);
});

test('at 08:30 the model writes what is missing and the next period ahead', async () => {
  await clock.advance(app.server, '2027-02-08', '08:30');
  const rows = await app.server.db.select().from(horoscopes);
  for (const [period, start] of [
    ['daily', '2027-02-09'],
    ['weekly', '2027-02-15'],
  ]) {
    const writers = rows
      .filter((row) => row.period === period && row.periodStart === start)
      .map((row) => row.written?.writer);
    expect(writers).toEqual(SIGNS.map(() => 'model'));
  }
  expect((await read('leo')).writer).toBe('lexicon');
  const { parts } = await read('virgo');
  expect(parts.general).toContain(STAND_IN_PASSAGES[0]);
  expect(parts.general).toContain('Balık');
  expect(JSON.stringify(model.requests)).toContain('Balık’ta: ilişkiler ve ortaklık');
}, 120_000);

test('an empty text for one sign is not stored; the previous one shows with its date until the retry', async () => {
  const empty = { content: JSON.stringify({ general: '', love: '', work: '', wellbeing: '' }) };
  model.answerNext(empty, empty);
  await clock.advance(app.server, '2027-02-09', '08:30');
  await clock.set('2027-02-10', '00:01');
  const starts = (await readAll()).map(({ periodStart }) => periodStart);
  expect(starts.sort()).toEqual(['2027-02-09', ...SIGNS.slice(1).map(() => '2027-02-10')]);

  await clock.advance(app.server, '2027-02-10', '00:02');
  for (const horoscope of await readAll())
    expect(horoscope).toMatchObject({ periodStart: '2027-02-10', writer: 'model' });
}, 120_000);

test('an unknown sign or period is named in the refusal', async () => {
  expect((await user.get('/horoscopes/dragon/daily')).body.message).toContain('Burç');
  expect((await user.get('/horoscopes/leo/monthly')).body.message).toContain('Dönem');
});
