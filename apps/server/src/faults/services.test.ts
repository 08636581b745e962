// The model's and the image worker's faults are tested beside them, as is a push service that answers 5xx.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createLog } from '../log';
import { newEmail } from '../testing/client';
import { startExpoStandIn } from '../testing/expo-stand-in';
import { startMailbox } from '../testing/mailbox';
import { startTestServer } from '../testing/test-server';

/** Stands before a service. Each connection meets the next planned fault, or with none the service. */
async function faultyFront(serviceUrl) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const planned = [];
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => undefined));
    if (planned.length > 0) return planned.shift()(socket);
    socket.pipe(connect(servicePort, '127.0.0.1').on('error', () => socket.destroy())).pipe(socket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { url: `${url.protocol}//127.0.0.1:${server.address().port}`, next: (fault) => planned.push(fault) };
}

const [mailbox, expo] = await Promise.all([startMailbox(), startExpoStandIn()]);
const [relay, pushService] = [await faultyFront(mailbox.url), await faultyFront(expo.url)];
const test = await startTestServer({ SMTP_URL: relay.url });
afterAll(() => Promise.all([test.close(), mailbox.close(), expo.close()]));
vi.stubEnv('EXPO_BASE_URL', pushService.url);
const { expoSender } = await import('../services/push-sender/expo-sender');

const hangUp = (socket) => socket.destroy();
const silence = () => undefined;
const says = (text) => (socket) => socket.resume().end(text);
const replies = (body) =>
  says(`HTTP/1.1 200 OK\r\nConnection: close\r\nContent-Length: ${body.length}\r\n\r\n${body}`);

// It waits out real timeouts and has nothing to do with the database, so once is enough.
describe.skipIf(test.databaseUrl).concurrent('a service that is down, silent or talks nonsense', () => {
  it('mail: she is told, the API stays up, and the next try is sent', async () => {
    const email = newEmail();
    const faults = [
      hangUp,
      silence,
      says('<html>\r\n'),
      says('421 Try later\r\n'),
      says('220 Hi\r\n\0\0\r\n'),
      says(''),
    ];
    for (const fault of faults) {
      relay.next(fault);
      const [reply, ready] = await Promise.all([
        test.guest.post('/auth/link', { email }),
        test.guest.get('/ready'),
      ]);
      expect([reply.body.code, ready.status]).toEqual(['mail_failed', 200]);
    }
    expect((await test.guest.post('/auth/link', { email })).status).toBe(202);
    expect((await test.guest.post('/auth/redeem', { token: mailbox.lastTo(email).token })).status).toBe(200);
  });

  it('push: nothing counts as accepted, no token is taken for dead, and the next try is accepted', async () => {
    const sender = expoSender(undefined, createLog('silent'));
    const send = () =>
      sender.send([
        { to: 'ExponentPushToken[a]', title: 'Yay', body: 'Günaydın', data: { screen: 'horoscope' } },
      ]);
    const nonsense = ['<html>', '{}', '{"data":[]}', '{"data":[null]}', '{"data":[{"status":"?"}]}'].map(
      replies,
    );
    for (const fault of [hangUp, silence, says('\0\0'), ...nonsense]) {
      pushService.next(fault);
      expect(await send()).toEqual([{ status: expect.stringMatching(/^(failed|unknown)$/) }]);
    }
    expect(await send()).toMatchObject([{ status: 'accepted' }]);
    expect(expo.accepted).toHaveLength(1);
  });
});
