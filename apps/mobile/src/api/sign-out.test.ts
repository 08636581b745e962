import { redeem } from '@/features/auth/requests';
import { saveDraft } from '@/features/dreams/draft';
import { PROFILE, refusal, serve, signInAs } from '@/testing/app';
import { disk, leftTokens, tokenVault } from '@/testing/device';
import { currentSession, finishSignOut, signOut } from '.';

const draft = { id: 'a', text: 'Denizdeydim', title: '', dreamDate: '2027-01-05' };
const SERVER = {
  'POST /auth/refresh': ({ body }) => ({ userId: PROFILE.id, accessToken: `for ${body.refreshToken}` }),
  'POST /auth/sign-out': () => null,
};
const endedBy = (sent) =>
  sent.filter(({ route }) => route === 'POST /auth/sign-out').map(({ authorization }) => authorization);

beforeEach(() => signInAs());

test('offline, the phone is wiped at once and the server is told when it can be, once', async () => {
  saveDraft(PROFILE.id, draft);
  serve({});
  await signOut();
  await finishSignOut();
  expect(currentSession()).toBeNull();
  expect([...disk.keys()]).toEqual(['device-key', 'signed-out']);
  expect(await tokenVault.read()).toBeNull();

  serve({ 'POST /auth/refresh': SERVER['POST /auth/refresh'] });
  await finishSignOut();
  const sent = serve(SERVER);
  await Promise.all([finishSignOut(), finishSignOut()]);
  await finishSignOut();
  expect(endedBy(sent)).toEqual(['Bearer for refresh-1']);
  expect([...disk.keys()]).toEqual(['device-key']);
  expect(await leftTokens.read()).toBeNull();
});

test('every session that was left is ended, and the one that is open now is not', async () => {
  serve({});
  await signOut();
  await signInAs({ ...PROFILE, id: 'second' });
  await tokenVault.write('refresh-2');
  await signOut();
  await signInAs({ ...PROFILE, id: 'third' });
  const sent = serve(SERVER);
  await finishSignOut();
  expect(endedBy(sent)).toEqual(['Bearer for refresh-1', 'Bearer for refresh-2']);
  expect(currentSession()?.userId).toBe('third');
});

test('a line that never answers does not keep her signed in', async () => {
  jest.useFakeTimers();
  serve({ 'POST /auth/sign-out': () => new Promise(() => undefined) });
  const leaving = signOut();
  await jest.advanceTimersByTimeAsync(3000);
  await leaving;
  jest.useRealTimers();
  expect(currentSession()).toBeNull();
  expect(await leftTokens.read()).toBe('refresh-1');
});

test('a session that had already ended is wiped too, and leaves nothing to finish', async () => {
  saveDraft(PROFILE.id, draft);
  const over = () => refusal(401, 'unauthorized');
  serve({ 'POST /auth/sign-out': over, 'POST /auth/refresh': over });
  await signOut();
  expect([...disk.keys()]).toEqual(['device-key']);
});

test('a link into another account ends the session that was open, and only that', async () => {
  const tokens = { userId: 'second', accessToken: 'a', refreshToken: 'refresh-2', deviceKey: 'd' };
  const sent = serve({ ...SERVER, 'POST /auth/redeem': () => tokens });
  await redeem({ token: 'from-the-mail' });
  await finishSignOut();
  expect(endedBy(sent)).toEqual(['Bearer for refresh-1']);
  expect([currentSession()?.userId, await tokenVault.read()]).toEqual(['second', 'refresh-2']);
});
