import { onlineManager } from '@tanstack/react-query';
import * as z from 'zod';
import { saveDraft, hasUnsentWriting } from '@/features/dreams/draft';
import { PROFILE, refusal, serve, signInAs } from '@/testing/app';
import { disk, tokenVault } from '@/testing/device';
import { api, currentSession, endSession, noReply, send } from '.';

const reply = z.object({ ok: z.boolean() });
const draft = { id: 'a', text: 'Denizdeydim', title: '', dreamDate: '2027-01-05' };
const renewed = { userId: PROFILE.id, accessToken: 'access-2', refreshToken: 'refresh-2' };
const needsNewToken = ({ authorization }) =>
  authorization === 'Bearer access-2' ? { ok: true } : refusal(401, 'unauthorized');

beforeEach(() => signInAs());

test('requests that meet an expired token share one refresh, and the new token goes to the keychain', async () => {
  const sent = serve({ 'GET /thing': needsNewToken, 'POST /auth/refresh': () => renewed });
  const replies = await Promise.all([1, 2, 3].map(() => api.get('/thing', reply)));
  expect(replies).toEqual([{ ok: true }, { ok: true }, { ok: true }]);
  expect(sent.filter(({ route }) => route === 'POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
  expect(tokenVault.write).toHaveBeenLastCalledWith('refresh-2');
  expect([...disk.values()].join()).not.toMatch(/access-|refresh-/);
});

test.each([
  ['no connection', {}],
  ['a server error', { 'POST /auth/refresh': () => refusal(503, 'busy') }],
])('a refresh that meets %s does not sign her out', async (_, routes) => {
  serve({ 'GET /thing': needsNewToken, ...routes });
  await expect(api.get('/thing', reply)).rejects.toMatchObject({ canRetry: true });
  expect(currentSession()).not.toBeNull();
});

test.each([
  ['is over', () => refusal(401, 'unauthorized')],
  ['has become another account’s', () => ({ ...renewed, userId: 'other' })],
])('a session that %s signs her out, sends nothing more and keeps her draft', async (_, refresh) => {
  saveDraft(PROFILE.id, draft);
  const sent = serve({ 'GET /thing': needsNewToken, 'POST /auth/refresh': refresh });
  await expect(api.get('/thing', reply)).rejects.toMatchObject({ kind: 'signed-out' });
  expect(sent).toHaveLength(2);
  expect(currentSession()).toBeNull();
  expect(hasUnsentWriting(PROFILE.id)).toBe(true);
});

test('signing out leaves only the device key', () => {
  saveDraft(PROFILE.id, draft);
  endSession({ keepDrafts: false });
  expect([...disk.keys()]).toEqual(['device-key']);
  expect(tokenVault.clear).toHaveBeenCalled();
});

test('failures are tagged, and the online state follows real requests', async () => {
  serve({
    'GET /refused': () => refusal(429, 'daily_limit', 'Günlük sınıra ulaştın'),
    'GET /odd': () => ({ ok: 'yes' }),
  });
  await expect(api.get('/lost', reply)).rejects.toMatchObject({ kind: 'offline', canRetry: true });
  expect(onlineManager.isOnline()).toBe(false);
  await expect(api.get('/refused', reply)).rejects.toMatchObject({
    code: 'daily_limit',
    message: 'Günlük sınıra ulaştın',
    canRetry: false,
  });
  expect(onlineManager.isOnline()).toBe(true);
  await expect(api.get('/odd', reply)).rejects.toMatchObject({ kind: 'unavailable' });
});

test('a phone takes no cookie, so the refresh token is only in the keychain', async () => {
  serve({ 'POST /auth/refresh': () => null });
  const fetch = jest.spyOn(globalThis, 'fetch');
  await send({ method: 'POST', path: '/auth/refresh', reply: noReply });
  expect(fetch.mock.lastCall[1].credentials).toBe('omit');
});

test('a reply that is cut off after its headers ends as a lost connection', async () => {
  jest.useFakeTimers();
  globalThis.fetch = async () => ({ status: 200, text: () => new Promise(() => undefined) });
  const failed = jest.fn();
  send({ method: 'GET', path: '/health', reply: noReply }).catch(failed);
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'offline' }));
});
