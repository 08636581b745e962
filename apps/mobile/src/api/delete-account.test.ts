import { getDefaultStore } from 'jotai';
import { saveDraft } from '@/features/dreams/draft';
import { countUnsent, setAside } from '@/features/outbox/outbox';
import { PROFILE, refusal, serve, signInAs } from '@/testing/app';
import { disk } from '@/testing/device';
import { api, currentSession, deleteAccount, deletionsAtom, noReply, resumeSession } from '.';

const draft = { id: 'a', text: 'Denizdeydim', title: '', dreamDate: '2027-01-05' };
const over = () => refusal(401, 'signed_out');
const renewed = () => ({ userId: PROFILE.id, accessToken: 'access-2', refreshToken: 'refresh-2' });
const ALIVE = { 'POST /auth/refresh': renewed };
const ENDED = { 'POST /auth/refresh': over, 'DELETE /me': over, 'GET /me': over };

const store = getDefaultStore();
const failed = (request: Promise<unknown>) => expect(request).rejects.toThrow();
const inBackground = () => api.get('/me', noReply);

function expectDeleted() {
  expect([...disk.keys()]).toEqual(['device-key']);
  expect(store.get(deletionsAtom)).toBe(1);
}

function expectOnlySignedOut() {
  expect(currentSession()).toBeNull();
  expect(countUnsent(PROFILE.id)).toBe(2);
  expect(store.get(deletionsAtom)).toBe(0);
}

beforeEach(async () => {
  store.set(deletionsAtom, 0);
  await signInAs();
  setAside(PROFILE.id, { ...draft, id: 'b' });
  saveDraft(PROFILE.id, draft);
});

test('a deletion that is answered wipes the device', async () => {
  serve({ ...ALIVE, 'DELETE /me': () => null });
  await deleteAccount();
  expectDeleted();
});

test.each([
  ['her second try', deleteAccount],
  ['a request in the background', inBackground],
  ['the next start', () => (resumeSession(), inBackground())],
])('after a lost reply, %s finds the account gone and wipes the device', async (_, next) => {
  serve(ALIVE);
  await failed(deleteAccount());
  expect(countUnsent(PROFILE.id)).toBe(2);
  serve(ENDED);
  await failed(next());
  expectDeleted();
});

test.each([
  ['before the first try', undefined],
  ['after a try with no connection', {}],
  ['during the first try', { ...ALIVE, 'DELETE /me': over }],
])('a session that ends %s is no deletion', async (_, firstTry) => {
  if (firstTry) {
    serve(firstTry);
    await failed(deleteAccount());
  }
  serve(ENDED);
  await failed(deleteAccount());
  expectOnlySignedOut();
});

test('a request that never arrived is forgotten once her session is renewed', async () => {
  serve(ALIVE);
  await failed(deleteAccount());
  serve({ ...ALIVE, 'GET /me': () => PROFILE });
  resumeSession();
  await inBackground();
  serve(ENDED);
  await failed(inBackground());
  expectOnlySignedOut();
});
