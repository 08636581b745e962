import { pushTokenSchema } from '@ruya/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { NO_CONTENT, type Routes } from '../../http/routes';
import { pushTokens } from './tables';

const findToken = prepared((db, { userId }: Slots<'userId'>) =>
  db.select().from(pushTokens).where(eq(pushTokens.userId, userId)),
);

export function notificationRoutes({ db }: { db: Db }): Routes {
  return (api) => {
    api.put(
      '/me/push-token',
      { schema: { body: pushTokenSchema, response: NO_CONTENT } },
      async ({ caller: { userId, sessionId }, body: { token } }, reply) => {
        reply.status(204);
        // The app sends it at every start, and it is nearly always the same.
        const [known] = await findToken(db, { userId });
        if (known?.token === token && known.sessionId === sessionId) return;
        await db.transaction(async (tx) => {
          // Two accounts that register one phone at the same moment take turns.
          await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${token}))`);
          await tx.delete(pushTokens).where(eq(pushTokens.token, token));
          await tx
            .insert(pushTokens)
            .values({ userId, sessionId, token })
            .onConflictDoUpdate({ target: pushTokens.userId, set: { sessionId, token } });
        });
      },
    );
  };
}
