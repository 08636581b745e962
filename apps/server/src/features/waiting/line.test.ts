import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { DREAM } from '../../testing/client';
import { STAND_IN_READING, startModelStandIn } from '../../testing/model-stand-in';
import { startTestServer } from '../../testing/test-server';

const model = await startModelStandIn({ horoscopes: true });
const test = await startTestServer({ TEXT_MODEL: model.url });
afterAll(() => test.close().then(model.close));

const dreamsAsked = () =>
  model.requests.flatMap(({ messages }) => JSON.parse(messages[1].content).rüya ?? []);
const until = (check) => vi.waitFor(check, 20_000);

/** Holds the next answer before `before`. Returns what lets it go on. */
function hold(before, content?) {
  let release;
  const pause = { before, until: new Promise((resolve) => (release = resolve)) };
  model.answerNext({ content, pause });
  return release;
}

it('shows the symbols at once, each section when it is whole, and never a bad sentence', async () => {
  const user = await test.guest.signUp();
  const bad = JSON.stringify({ ...STAND_IN_READING, psychMessage: 'Çok geçmeden zengin olacaksın.' });
  const release = hold('olacaksın', bad);
  model.answerNext({ content: bad });
  const { body } = await user.sendDream();
  expect(body).toMatchObject({ status: 'pending', summary: null, line: { ahead: 0 } });
  expect(body.symbols.map(({ symbol }) => symbol)).toContain('anahtar');

  const path = `/dreams/${body.id}`;
  await until(async () =>
    expect((await user.get(path)).body).toMatchObject({
      status: 'pending',
      summary: STAND_IN_READING.summary,
      psychMessage: null,
    }),
  );
  release();
  expect(await user.settled(path)).toMatchObject({ status: 'failed', summary: null, psychMessage: null });
  expect(test.logged.join('')).toContain('foretells');
  expect(test.logged.join('')).not.toMatch(/zengin|anahtar|annem/);
});

it('stops the model, and lets the next one in, when she turns to the lexicon', async () => {
  const user = await test.guest.signUp();
  const asked = model.requests.length;
  model.answerNext('stall');
  const first = (await user.sendDream()).body;
  await until(() => expect(model.requests).toHaveLength(asked + 1));
  const second = (await user.sendDream()).body;
  expect(second.line.ahead).toBe(1);

  await user.post(`/dreams/${first.id}/retry`, { writer: 'lexicon' });
  expect(await user.settled(`/dreams/${first.id}`)).toMatchObject({ status: 'ready', writer: 'lexicon' });
  const read = await user.settled(`/dreams/${second.id}`);
  expect(read).toMatchObject({ status: 'ready', writer: 'model' });
  expect(read.line).toBeUndefined();
  expect(model.requests).toHaveLength(asked + 2);
});

it.each([
  ['/readings', { spread: 'three' }],
  ['/moods', { mood: 'tired' }],
])('tells her place in line at %s too, until she turns to the lexicon', async (route, sent) => {
  const user = await test.guest.signUp();
  const asked = model.requests.length;
  const release = hold('summary');
  const dream = (await user.sendDream()).body;
  await until(() => expect(model.requests).toHaveLength(asked + 1));

  const { body } = await user.post(route, sent);
  const path = `${route}/${body.id}`;
  const waiting = { status: 'pending', line: { ahead: 1, seconds: expect.any(Number) } };
  expect(body).toMatchObject(waiting);
  expect((await user.get(path)).body).toMatchObject(waiting);
  expect((await user.post(`${path}/retry`, {})).body).toMatchObject(waiting);

  expect((await user.post(`${path}/retry`, { writer: 'lexicon' })).body.line).toBeUndefined();
  expect(await user.settled(path)).toMatchObject({ status: 'ready', writer: 'lexicon' });
  release();
  await user.settled(`/dreams/${dream.id}`);
});

it('takes 100 dreams during background work, tells each its place, and writes them in order', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, () => test.guest.signUp()));
  const asked = model.requests.length;
  model.answerNext('stall');
  await test.server.queue.boss.send('order-horoscopes');
  await until(() => expect(model.requests).toHaveLength(asked + 1));
  const release = hold('summary');
  const sent = await Promise.all(
    Array.from({ length: 100 }, async (_, at) => {
      const user = users[at % 10];
      return { user, ...(await user.sendDream({ id: randomUUID(), text: `${DREAM} Saat ${at} idi.` })).body };
    }),
  );
  const inLine = sent.toSorted((a, b) => a.line.ahead - b.line.ahead);
  expect(inLine.at(-1).line.ahead).toBe(99);
  release();
  for (const { user, id } of inLine) expect((await user.settled(`/dreams/${id}`)).status).toBe('ready');
  // Dreams that arrive in the same instant may be written in either order.
  const written = dreamsAsked().slice(-100);
  expect(Math.max(...inLine.map(({ text }, at) => Math.abs(written.indexOf(text) - at)))).toBeLessThanOrEqual(
    10,
  );
  await until(() => expect(model.requests.slice(asked + 1)).toContainEqual(model.requests[asked]));
}, 120_000);
