import { afterAll, expect, it, vi } from 'vitest';
import { DREAM } from '../../testing/client';
import { startModelStandIn } from '../../testing/model-stand-in';
import { startTestServer } from '../../testing/test-server';

const model = await startModelStandIn();
const test = await startTestServer({ TEXT_MODEL: model.url });
afterAll(() => model.close().then(test.close));

async function retried(user, id, body?) {
  expect((await user.post(`/dreams/${id}/retry`, body)).body.status).toBe('pending');
  return user.settled(`/dreams/${id}`);
}

/** A dream that holds the model's one slot until it is called off. */
async function stalled(user) {
  const asked = model.requests.length;
  model.answerNext('stall');
  const { id } = (await user.sendDream()).body;
  await vi.waitFor(() => expect(model.requests.length).toBe(asked + 1), 10_000);
  return id;
}

it('fails after two outages, and is ready on Retry', async () => {
  const user = await test.guest.signUp();
  model.answerNext(503, 503);
  const dream = await user.dream();
  expect(dream).toMatchObject({ status: 'failed', errorCode: 'model_failed' });
  expect(await retried(user, dream.id)).toMatchObject({ status: 'ready', writer: 'model', errorCode: null });
  expect((await user.post(`/dreams/${dream.id}/retry`)).body.status).toBe('ready');
  expect(test.logged.join('')).toContain('http_503');
  expect(test.logged.join('')).not.toMatch(/anahtar|annem/);
});

it('is written by the lexicon when she asks for that', async () => {
  const user = await test.guest.signUp();
  model.answerNext(503, 503);
  const { id } = await user.dream();
  expect(await retried(user, id, { writer: 'lexicon' })).toMatchObject({
    status: 'ready',
    writer: 'lexicon',
  });
});

it('refunds a failure, but allows only thirty attempts a day', async () => {
  const user = await test.guest.signUp();
  model.answerNext(...Array(60).fill(503));
  const { id } = await user.dream();
  for (let attempt = 2; attempt <= 30; attempt++) expect((await retried(user, id)).status).toBe('failed');
  expect((await user.post(`/dreams/${id}/retry`)).body.code).toBe('daily_limit');
});

it('is finished after a restart that interrupted it', async () => {
  const user = await test.guest.signUp();
  const id = await stalled(user);
  await test.restart();
  expect((await user.settled(`/dreams/${id}`)).status).toBe('ready');
});

it.each(['/dreams/:id', '/dreams', '/me'])(
  'stops the model at DELETE %s, and leaves its line',
  async (path) => {
    const [user, next] = [await test.guest.signUp(), await test.guest.signUp()];
    const id = await stalled(user);
    const asked = model.requests.length;
    await user.delete(path.replace(':id', id));
    const { body } = await next.sendDream();
    expect(body.line?.ahead ?? 0).toBe(0);
    await vi.waitFor(() => expect(model.requests.length).toBe(asked + 1), 15_000);
    expect((await next.settled(`/dreams/${body.id}`)).status).toBe('ready');
  },
);

it('counts each correction that sends the model back to work among the thirty attempts', async () => {
  const [ahead, user] = [await test.guest.signUp(), await test.guest.signUp()];
  const inTheWay = await stalled(ahead);
  const { id } = (await user.sendDream()).body;
  const statuses = [];
  for (let attempt = 2; attempt <= 31; attempt++)
    statuses.push((await user.send('PATCH', `/dreams/${id}`, { text: `${DREAM} ${attempt}` })).status);
  await ahead.delete(`/dreams/${inTheWay}`);
  expect(statuses).toEqual([...Array(29).fill(200), 429]);
  expect(await user.settled(`/dreams/${id}`)).toMatchObject({ status: 'ready', text: `${DREAM} 30` });
});

it('drops the symbols of a failed dream once its text is another', async () => {
  const user = await test.guest.signUp();
  model.answerNext(503, 503);
  const { id, symbols } = await user.dream();
  expect(symbols.map(({ symbol }) => symbol)).toContain('anahtar');
  const { body } = await user.send('PATCH', `/dreams/${id}`, { text: 'Ormanda bir yılanla karşılaştım.' });
  expect(body).toMatchObject({ status: 'failed', symbols: [] });
});
