import { afterAll, expect, it } from 'vitest';
import { throttles } from '../features/auth/tables';
import { readSettings } from '../settings';
import { newEmail } from '../testing/client';
import { startModelStandIn } from '../testing/model-stand-in';
import { startTestServer } from '../testing/test-server';

const model = await startModelStandIn();
const test = await startTestServer({
  METRICS_PORT: '0',
  TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
  TEXT_MODEL: model.url,
});
const user = await test.guest.signUp();
afterAll(() => test.close().then(model.close));

/** How many counts a wrong password adds: none where the server takes it to be from a source that it has seen. */
async function newSources(email, forwardedFor) {
  const before = await test.server.db.$count(throttles);
  await test.guest.send(
    'POST',
    '/auth/sign-in',
    { email, password: 'yanlış şifre' },
    { 'x-forwarded-for': forwardedFor },
  );
  return (await test.server.db.$count(throttles)) - before;
}

it('shows metrics on its own loopback port only, by route and with no id', async () => {
  const { id } = await user.dream();
  expect(test.server.metricsUrl).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const metrics = async () => (await fetch(`${test.server.metricsUrl}/metrics`)).text();
  await expect.poll(metrics).toContain('ruya_job_seconds_count{queue="model",outcome="done"} 1');
  const text = await metrics();
  expect(text).toContain('ruya_request_seconds_count{method="GET",route="/api/dreams/:id",status="200"}');
  for (const line of [
    'ruya_database_up 1',
    'ruya_jobs_waiting{queue="picture"} 0',
    'nodejs_eventloop_lag_seconds',
  ])
    expect(text).toContain(line);
  expect(text).not.toContain(id);
  for (const path of ['/metrics', '/api/metrics'])
    expect(await (await fetch(test.server.url + path)).text()).not.toContain('ruya_request');
});

it.each(['/', '/api/ready', '/api/me', '/api/yok'])('sends security headers with %s', async (path) => {
  expect(Object.fromEntries((await fetch(test.server.url + path)).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    'referrer-policy': 'no-referrer',
  });
});

it('takes the client’s address from its proxies, and not what the client claims before it', async () => {
  const email = newEmail();
  await newSources(email, '203.0.113.1');
  expect(await newSources(email, '198.51.100.7, 203.0.113.1, 10.1.2.3')).toBe(0);
  expect(await newSources(email, '203.0.113.2')).toBe(1);
  expect(() => readSettings({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY: Expected addresses or ranges');
});

it('answers a waiting request when it stops; and, with no proxy named, ignores X-Forwarded-For', async () => {
  model.answerNext('stall');
  const { id } = (await user.sendDream()).body;
  await expect.poll(() => model.requests.length, { timeout: 20_000 }).toBe(2);
  const arrived = new Promise((resolve) => test.server.http.server.once('request', resolve));
  const waiting = user.get(`/dreams/${id}?wait=true`);
  await arrived;
  await test.restart({ TRUST_PROXY: '', METRICS_PORT: '' });
  expect(await waiting).toMatchObject({ status: 200, body: { status: 'pending' } });
  expect(test.server.metricsUrl).toBeUndefined();

  const email = newEmail();
  await newSources(email, '203.0.113.1');
  expect(await newSources(email, '203.0.113.2')).toBe(0);
  expect(test.logged.filter((line) => line.includes('set TRUST_PROXY'))).toHaveLength(1);
});
