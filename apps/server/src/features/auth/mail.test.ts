import { afterAll, describe, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '../../testing/client';
import { startMailbox } from '../../testing/mailbox';
import { startTestServer } from '../../testing/test-server';

const mailbox = await startMailbox();
const test = await startTestServer();
const { guest } = test;
const unproven = await guest.signUp();
await unproven.dream();
await test.restart({ SMTP_URL: mailbox.url });
afterAll(() => test.close().then(mailbox.close));

const redeem = (body) => guest.post('/auth/redeem', body);
const signIn = (email, password = PASSWORD) => guest.post('/auth/sign-in', { email, password });

async function mailed(path, email, more = {}) {
  expect((await guest.post(path, { email, ...more })).status).toBe(202);
  return mailbox.lastTo(email)!;
}

async function provenUser() {
  const email = newEmail();
  const { code } = await mailed('/auth/sign-up', email, { password: PASSWORD });
  return guest.as((await redeem({ email, code, password: PASSWORD })).body, email);
}

describe('with SMTP', () => {
  it('opens an account only once its address is proven, with the password of whoever proved it', async () => {
    const email = newEmail();
    const { token, subject } = await mailed('/auth/sign-up', email, { password: 'yabancının şifresi' });
    expect(subject).toBe('Rüya Defteri’ne hoş geldin');
    expect((await signIn(email, 'yabancının şifresi')).status).toBe(401);
    expect((await redeem({ token })).body.code).toBe('password_required');
    expect((await redeem({ token, password: PASSWORD })).status).toBe(200);
    expect((await signIn(email, 'yabancının şifresi')).status).toBe(401);
    expect((await signIn(email)).status).toBe(200);
  });

  it('keeps a link that a mail scanner has opened twice, and lets it work once', async () => {
    const user = await provenUser();
    const { link, token, code } = await mailed('/auth/link', user.email);
    await Promise.all([fetch(link), fetch(link), guest.get(`/auth/redeem?token=${token}`)]);
    const replies = await Promise.all([redeem({ token }), redeem({ token })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(replies.find(({ status }) => status === 200).body.userId).toBe(user.tokens.userId);
    expect((await redeem({ email: user.email, code })).status).toBe(400);
  });

  it('takes a code typed with spaces, for its own address only, for ten minutes', async () => {
    const [email, late] = [newEmail(), newEmail()];
    test.setTime('2027-03-01', '10:00');
    const { code } = await mailed('/auth/link', email);
    const { token } = await mailed('/auth/link', late);
    test.setTime('2027-03-01', '10:09');
    expect((await redeem({ email: late, code })).status).toBe(400);
    expect((await redeem({ email, code: `${code.slice(0, 4)} ${code.slice(4)}` })).status).toBe(200);
    test.setTime('2027-03-01', '10:11');
    expect((await redeem({ token })).body.code).toBe('link_invalid');
  });

  it('stops guesses at the code and floods of mail, and her link still works', async () => {
    const email = newEmail();
    const { code, token } = await mailed('/auth/link', email);
    for (let i = 0; i < 10; i++) await redeem({ email, code: code === '00000000' ? '11111111' : '00000000' });
    for (let i = 0; i < 4; i++) await mailed('/auth/link', email);
    expect((await redeem({ email, code })).status).toBe(429);
    expect((await guest.post('/auth/link', { email })).status).toBe(429);
    expect((await redeem({ token })).status).toBe(200);
  });

  it('resets a password, which ends every session', async () => {
    const user = await provenUser();
    const { token } = await mailed('/auth/password-reset', user.email);
    expect((await redeem({ token, password: 'yepyeni bir şifre' })).body.userId).toBe(user.tokens.userId);
    expect((await user.get('/auth/account')).status).toBe(401);
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, 'yepyeni bir şifre')).status).toBe(200);
  });

  it('opens an unproven journal to password and proof together, and to neither alone', async () => {
    const { email } = unproven;
    const reset = await mailed('/auth/password-reset', email);
    expect((await redeem({ token: reset.token, password: 'yabancının şifresi' })).status).toBe(403);
    expect((await signIn(email)).body.code).toBe('proof_required');
    const { token } = mailbox.lastTo(email);
    expect((await redeem({ token })).body.code).toBe('password_required');
    const owner = guest.as((await redeem({ token, password: PASSWORD })).body);
    expect((await owner.get('/dreams')).body.items).toHaveLength(1);
    expect((await signIn(email)).status).toBe(200);
  });

  it('says so when the relay is down', async () => {
    const gone = await startMailbox();
    await gone.close();
    await test.restart({ SMTP_URL: gone.url });
    expect(await guest.post('/auth/link', { email: newEmail() })).toMatchObject({
      status: 503,
      body: { code: 'mail_failed' },
    });
  });
});

it('sends no mail to the terminal of a server that others can reach', async () => {
  await test.restart({ PUBLIC_URL: 'https://ruya.example.test' });
  expect((await guest.get('/auth/options')).body).toEqual({ mail: 'off' });
  expect((await guest.post('/auth/link', { email: newEmail() })).body.code).toBe('mail_off');
});
