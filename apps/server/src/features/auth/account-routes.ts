import { accountSchema, changePasswordSchema } from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import { NO_CONTENT, type Routes } from '../../http/routes';
import type { Erase } from '../pictures/erasure';
import { authError } from './errors';
import { hashPassword, type Passwords } from './passwords';
import type { RefreshCookie } from './refresh-cookie';
import type { Sessions } from './sessions';
import { accounts, challenges, type AccountRow } from './tables';

interface Deps {
  db: Db;
  queue: Queue;
  passwords: Passwords;
  sessions: Sessions;
  cookie: RefreshCookie;
  erase: Erase;
}

export function accountRoutes({ db, queue, passwords, sessions, cookie, erase }: Deps): Routes {
  async function accountOf(userId: string): Promise<AccountRow> {
    const [account] = await db.select().from(accounts).where(eq(accounts.id, userId));
    if (!account) throw authError('signed_out');
    return account;
  }

  return (api) => {
    api.get('/auth/account', { schema: { response: { 200: accountSchema } } }, async ({ caller }) => {
      const { id, email, passwordHash } = await accountOf(caller.userId);
      return { id, email, hasPassword: passwordHash !== null };
    });

    api.post('/auth/sign-out', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
      await sessions.end(caller.sessionId);
      cookie.clear(reply);
      reply.status(204);
    });

    api.post(
      '/auth/password',
      { schema: { body: changePasswordSchema, response: NO_CONTENT } },
      async ({ caller, body }, reply) => {
        const { id, email, passwordHash } = await accountOf(caller.userId);
        const guess = { email, password: body.currentPassword, source: caller.sessionId };
        if (!(await passwords.check(guess, passwordHash))) throw authError('wrong_password');
        const set = { passwordHash: await hashPassword(body.newPassword) };
        await db.transaction(async (tx) => {
          await tx.update(accounts).set(set).where(eq(accounts.id, id));
          await sessions.endAll(tx, id, caller.sessionId);
        });
        reply.status(204);
      },
    );

    api.delete('/me', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
      const { id, email } = await accountOf(caller.userId);
      await erase(id, async (tx) => {
        await tx.delete(challenges).where(eq(challenges.email, email));
        await tx.delete(accounts).where(eq(accounts.id, id));
        await queue.forget(tx, id);
      });
      cookie.clear(reply);
      reply.status(204);
    });
  };
}
