import { request } from 'node:http';
import { eq } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '../../testing/client';
import { startTestServer } from '../../testing/test-server';
import { accounts, sessions } from './tables';

const test = await startTestServer();
const { guest } = test;
afterAll(() => test.close());

const signIn = (email, password = PASSWORD, deviceKey?) =>
  guest.post('/auth/sign-in', { email, password, deviceKey });
const refresh = (refreshToken) => guest.post('/auth/refresh', { refreshToken });

/** The status of a sign-in that comes from another loopback address. */
const signInFrom = (localAddress, email, password) =>
  new Promise((resolve, reject) => {
    const options = { method: 'POST', localAddress, headers: { 'content-type': 'application/json' } };
    request(`${test.server.url}/api/auth/sign-in`, options, (response) =>
      resolve(response.resume().statusCode),
    )
      .on('error', reject)
      .end(JSON.stringify({ email, password }));
  });

describe('a password', () => {
  it('opens an account at once where no mail is set up, and is stored as Argon2id', async () => {
    const email = newEmail();
    const { status, body } = await guest.post('/auth/sign-up', { email, password: PASSWORD });
    const [account] = await test.server.db.select().from(accounts).where(eq(accounts.email, email));
    expect(status).toBe(201);
    expect(decodeJwt(body.accessToken).sub).toBe(account.id);
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
    expect((await guest.as(body).get('/me')).body.code).toBe('profile_missing');
    expect((await guest.post('/auth/sign-up', { email, password: 'başka bir şifre' })).status).toBe(409);
  });

  it('signs in however the address is capitalised and the password composed', async () => {
    await guest.post('/auth/sign-up', { email: 'irmak@example.test', password: PASSWORD });
    expect((await signIn(' İRMAK@Example.test ', PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  it('gets the same answer when it is wrong as when the address is unknown', async () => {
    const user = await guest.signUp();
    const wrong = await signIn(user.email, 'yanlış şifre');
    expect(wrong.status).toBe(401);
    expect((await signIn(newEmail())).body).toEqual(wrong.body);
  });

  it('is changed only with the current one, which ends her other sessions', async () => {
    const user = await guest.signUp();
    const elsewhere = guest.as((await signIn(user.email)).body);
    const change = (currentPassword) =>
      user.post('/auth/password', { currentPassword, newPassword: 'yepyeni bir şifre' });
    expect((await change('yanlış şifre')).status).toBe(403);
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await user.get('/me')).status).toBe(200);
    expect((await elsewhere.get('/me')).status).toBe(401);
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, 'yepyeni bir şifre')).status).toBe(200);
  });
});

describe('guessing', () => {
  it('is stopped after ten tries, even in parallel, until the window ends', async () => {
    test.setTime('2027-03-01', '10:00');
    const user = await guest.signUp();
    const replies = await Promise.all(Array.from({ length: 15 }, () => signIn(user.email, 'bir tahmin')));
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    const refused = await signIn(user.email);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    test.setTime('2027-03-01', '10:16');
    expect((await signIn(user.email)).status).toBe(200);
  });

  it('never locks out her own device, another IP, or a neighbour on the same IP', async () => {
    const [user, neighbour] = [await guest.signUp(), await guest.signUp()];
    for (let i = 0; i < 60; i++) await signIn(user.email, 'bir tahmin');
    expect((await signIn(user.email, PASSWORD, neighbour.tokens.deviceKey)).status).toBe(429);
    expect((await signIn(user.email, PASSWORD, user.tokens.deviceKey)).status).toBe(200);
    expect((await signIn(neighbour.email)).status).toBe(200);
    if (process.platform === 'linux') expect(await signInFrom('127.0.0.2', user.email, PASSWORD)).toBe(200);
  });
});

describe('a session', () => {
  it('rotates its refresh token, stores only its hash, and survives a lost reply', async () => {
    const first = (await guest.signUp()).tokens.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    expect(second).not.toBe(first);
    expect((await refresh(first)).body.refreshToken).toBe(second);
    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).status).toBe(401);
    expect(JSON.stringify(await test.server.db.select().from(sessions))).not.toContain(third);
  });

  it('refreshes a browser by an HttpOnly cookie, and shows scripts no refresh token', async () => {
    const cookie = (await signIn((await guest.signUp()).email)).headers.get('set-cookie');
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    const reply = await guest.send('POST', '/auth/refresh', undefined, { cookie: cookie.split(';')[0] });
    expect(Object.keys(reply.body).sort()).toEqual(['accessToken', 'userId']);
    expect(reply.headers.get('set-cookie')).not.toBe(cookie);
  });

  it('has a short-lived access token, and lasts as long as she comes back', async () => {
    test.setTime('2027-04-01', '10:00');
    const user = await guest.signUp();
    for (const date of ['2027-12-01', '2028-08-01']) {
      test.setTime(date, '10:00');
      expect((await user.get('/me')).status).toBe(401);
      await user.refresh();
      expect((await user.get('/me')).status).toBe(200);
    }
    test.setTime('2029-09-01', '10:00');
    expect((await refresh(user.tokens.refreshToken)).status).toBe(401);
  });

  it('ends at once on sign-out', async () => {
    const user = await guest.signUp();
    expect((await user.post('/auth/sign-out')).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
    expect((await refresh(user.tokens.refreshToken)).status).toBe(401);
  });

  it('is not opened by an unsigned token', async () => {
    const { tokens } = await guest.signUp();
    const accessToken = new UnsecuredJWT(decodeJwt(tokens.accessToken)).encode();
    expect((await guest.as({ ...tokens, accessToken }).get('/me')).status).toBe(401);
  });
});
