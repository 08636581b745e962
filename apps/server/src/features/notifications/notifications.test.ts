import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLog } from '../../log';
import { startServer } from '../../server';
import { PushRecorder, type PushSender } from '../../services/push-sender';
import { readSettings } from '../../settings';
import type { Client } from '../../testing/client';
import { startExpoStandIn, type ExpoStandIn } from '../../testing/expo-stand-in';
import { HandClock } from '../../testing/hand-clock';
import { seedSubscribers } from '../../testing/subscribers';
import { startTestServer, type TestServer } from '../../testing/test-server';
import type { Horoscopes } from '../horoscopes/horoscopes';
import { passWork } from './passes';
import { pushTokens } from './tables';

const clock = new HandClock('2027-02-01', '08:00');
let expo: ExpoStandIn;
let app: TestServer;

beforeAll(async () => {
  expo = await startExpoStandIn();
  vi.stubEnv('EXPO_BASE_URL', expo.url);
  app = await startTestServer({ PUSH: 'expo' }, clock.options);
});
afterAll(async () => {
  await app.close();
  await expo.close();
});

const advance = (day: string, time: string) => clock.advance(app.server, `2027-02-${day}`, time);
const sentTo = (token: string) =>
  expo.accepted.map(({ message }) => message).filter(({ to }) => to === token);
const storedTokens = async () => (await app.server.db.select().from(pushTokens)).map(({ token }) => token);

async function register(user: Client, token = `ExponentPushToken[${randomUUID()}]`) {
  expect((await user.put('/me/push-token', { token })).status).toBe(204);
  return token;
}
const subscriber = (birthDate = '1995-12-01') => app.guest.signUp({ notifyDaily: true, birthDate });

test('12. Morning notification', async () => {
  const user = await subscriber();
  const token = await register(user);
  const unwilling = await register(await app.guest.signUp({ notifyDaily: false }));
  const { parts } = (await user.get('/horoscopes/sagittarius/daily')).body;

  await advance('01', '08:58');
  expect(expo.accepted).toEqual([]);
  await advance('01', '09:00');
  expect(sentTo(token)).toEqual([
    {
      to: token,
      title: 'Yay için günün burcu',
      body: expect.stringContaining(parts.title),
      data: { screen: 'horoscope' },
    },
  ]);
  expect(sentTo(unwilling)).toEqual([]);
});

test('three days with a restart at 09:00 bring one push each day', async () => {
  const token = await register(await subscriber());
  for (const [index, day] of ['02', '03', '04'].entries()) {
    // Stopped just before the run, just after it, and while it has only been scheduled.
    if (day === '02') await clock.set('2027-02-02', '09:00');
    if (day === '03') await advance(day, '09:00');
    if (day === '04') await clock.set('2027-02-04', '09:00').then(() => clock.nudge());
    await app.restart();
    await advance(day, '09:01');
    await app.server.queue.boss.send('begin-morning-push');
    await advance(day, '09:10');
    expect(sentTo(token)).toHaveLength(index + 1);
  }
}, 120_000);

test('a missed morning is made up until noon, and not in the night', async () => {
  const token = await register(await subscriber());
  await advance('05', '11:50');
  expect(sentTo(token)).toHaveLength(1);
  await advance('06', '12:01');
  await advance('08', '03:00');
  expect(sentTo(token)).toHaveLength(1);
});

test('a phone belongs to the last account that registered it, until its session ends', async () => {
  const [first, second, leaving, deleted] = [
    await subscriber(),
    await subscriber('1995-08-01'),
    await subscriber(),
    await subscriber(),
  ];
  const shared = await register(second, await register(first));
  const gone = [await register(leaving), await register(deleted)];
  await first.post('/auth/sign-out');
  await leaving.post('/auth/sign-out');
  await deleted.delete('/me');
  await advance('08', '09:00');
  expect(sentTo(shared).map(({ title }) => title)).toEqual(['Aslan için günün burcu']);
  expect(gone.flatMap(sentTo)).toEqual([]);
});

test('a dead token is cleared, whether the ticket or the receipt says so', async () => {
  const [early, late] = [await register(await subscriber()), await register(await subscriber())];
  expo.refusals.set(early, { in: 'ticket', error: 'DeviceNotRegistered' });
  expo.refusals.set(late, { in: 'receipt', error: 'DeviceNotRegistered' });
  const before = await storedTokens();
  await advance('09', '09:00');
  expect(await storedTokens()).not.toContain(early);
  expect(await storedTokens()).toContain(late);
  await advance('09', '09:07');
  await advance('09', '09:25');
  expect((await storedTokens()).sort()).toEqual(
    before.filter((token) => token !== early && token !== late).sort(),
  );
});

test('a failed send is tried once more, after five minutes', async () => {
  const token = await register(await subscriber());
  expo.outage = 503;
  await advance('10', '09:00');
  expo.outage = undefined;
  await advance('10', '09:04');
  expect(sentTo(token)).toHaveLength(0);
  await advance('10', '09:06');
  expect(sentTo(token)).toHaveLength(1);

  expo.refusals.set(token, { in: 'ticket', error: 'MessageRateExceeded' });
  await advance('11', '09:00');
  await advance('11', '09:06');
  expo.refusals.delete(token);
  await app.server.queue.boss.send('begin-morning-push');
  await advance('11', '09:12');
  await advance('11', '09:20');
  expect(sentTo(token)).toHaveLength(1);
  expect(app.logged.join()).toContain('MessageRateExceeded');
  expect(app.logged.join()).not.toContain('PushToken[');
});

test('a push whose reply was lost is not sent again', async () => {
  const token = await register(await subscriber());
  expo.losesReplies = true;
  await advance('12', '09:00');
  expo.losesReplies = false;
  await advance('12', '09:06');
  expect(sentTo(token)).toHaveLength(1);
});

test.each([
  ['on its way is not repeated', true, 0],
  ['still waiting its turn is sent by the second try', false, 1],
])('after a kill, a batch that was %s', async (_, hadLeft, sentLater) => {
  const user = await subscriber();
  const batch = [
    { userId: user.tokens!.userId, token: await register(user), sign: 'leo' as const, wanted: true },
  ];
  const horoscopes = {
    current: async () => (await user.get('/horoscopes/leo/daily')).body,
  } as unknown as Horoscopes;
  const passes = (push: PushSender) => passWork({ db: app.server.db, push, horoscopes }, '2027-02-12');
  // To the ledger, a killed process is a send that never returns.
  await new Promise<void>((killed) => {
    const send: PushSender['send'] = async (_messages, leaving) => {
      if (hadLeft) await leaving?.();
      return new Promise(() => killed());
    };
    void passes({ send, invalidReceipts: async () => [] }).first_try(batch);
  });
  const next = new PushRecorder();
  await passes(next).first_try(batch);
  await passes(next).second_try(batch);
  expect(next.messages).toHaveLength(sentLater);
});

test('what is no Expo token is refused', async () => {
  const user = await subscriber();
  for (const token of ['', 'abc', 7, 'ExponentPushToken[a\u0000]', `ExponentPushToken[${'a'.repeat(500)}]`])
    expect((await user.put('/me/push-token', { token })).body.code).toBe('invalid_input');
  expect((await app.guest.put('/me/push-token', { token: 'ExponentPushToken[a]' })).status).toBe(401);
});

test('two runs at once, on two workers where the database allows it, reach everyone once', async () => {
  await seedSubscribers(app.server.db, 250);
  const DATABASE_URL = app.databaseUrl;
  const settings = readSettings({ DATABASE_URL, DATA_DIR: app.dataDir, PUSH: 'expo', TEXT_MODEL: 'lexicon' });
  const worker =
    DATABASE_URL &&
    (await startServer({ settings, log: createLog('silent'), role: 'worker', ...clock.options }));
  expo.accepted.length = 0;
  await clock.set('2027-02-13', '09:00');
  await Promise.all([1, 2].map(() => app.server.queue.boss.send('begin-morning-push')));
  await advance('13', '09:00');
  await advance('13', '09:10');
  if (worker) await worker.stop();
  const reached = expo.accepted.map(({ message }) => message.to);
  expect(new Set(reached).size).toBe(reached.length);
  // One user of the first test does not want it.
  expect(reached).toHaveLength((await storedTokens()).length - 1);
});
