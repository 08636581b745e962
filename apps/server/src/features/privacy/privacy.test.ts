import { CONSENT } from '@ruya/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { newEmail, PASSWORD, PROFILE } from '../../testing/client';
import { startTestServer } from '../../testing/test-server';
import { profiles } from '../profile/tables';

const running = await startTestServer({
  CONTROLLER_NAME: 'Örnek Ltd.',
  CONTROLLER_EMAIL: 'kvkk@example.test',
});
afterAll(() => running.close());

const save = async (user, consent) =>
  (await user.put('/me', { ...PROFILE, dataConsent: undefined, ...consent })).body;

test('anyone can read who the controller is, and nothing that is not set', async () => {
  const { body } = await running.guest.get('/privacy');
  expect(body).toEqual({ name: 'Örnek Ltd.', email: 'kvkk@example.test', address: null, hosting: null });
});

test('a first profile must say whether she consents', async () => {
  const { guest } = running;
  const user = guest.as((await guest.post('/auth/sign-up', { email: newEmail(), password: PASSWORD })).body);
  expect((await save(user, {})).message).toContain('Açık rıza');
});

test('consent keeps its first time until it is withdrawn, and an edit does not give it back', async () => {
  const user = await running.guest.signUp();
  const { consentedAt, consentVersion } = (await user.get('/me')).body;
  expect([Date.parse(consentedAt), consentVersion]).toEqual([
    expect.closeTo(Date.now(), -5),
    CONSENT.version,
  ]);
  expect((await save(user, { dataConsent: true })).consentedAt).toBe(consentedAt);
  expect((await save(user, {})).consentedAt).toBe(consentedAt);

  const withdrawn = { dataConsent: false, consentedAt: null, consentVersion: null };
  expect(await save(user, { dataConsent: false })).toMatchObject(withdrawn);
  expect(await save(user, { consentVersion })).toMatchObject(withdrawn);
  expect((await user.sendDream()).body.code).toBe('consent_required');
  expect((await save(user, { dataConsent: true })).consentedAt > consentedAt).toBe(true);
});

test('a consent to dreams alone still covers them, and is asked anew for a note', async () => {
  const user = await running.guest.signUp();
  await running.server.db
    .update(profiles)
    .set({ consentVersion: 1 })
    .where(eq(profiles.userId, user.tokens.userId));
  const sendNote = () => user.post('/moods', { mood: 'happy', note: 'Güzel bir gün.' });
  expect((await save(user, { dataConsent: true })).consentVersion).toBe(1);
  expect((await user.dream()).status).toBe('ready');
  expect((await sendNote()).body.code).toBe('consent_required');
  await save(user, { dataConsent: true, consentVersion: CONSENT.version });
  expect((await sendNote()).status).toBe(201);
});
