import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { sessions } from './tables';

const findSessions = prepared((db, { ids }: Slots<'ids'>) =>
  db
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(sql`${sessions.id} = any(${ids})`),
);

/**
 * Finds whose a session is. Requests that arrive in one turn of the event loop share one query. It begins after
 * the last of them has arrived, and nothing of it is kept, so a sign-out holds from the next request on.
 */
export function sessionOwners(db: Db): (sessionId: string) => Promise<string | undefined> {
  let asked: string[] = [];
  let answer: Promise<Map<string, string>> | undefined;
  async function askSoon(): Promise<Map<string, string>> {
    await nextTurn();
    const ids = asked;
    [asked, answer] = [[], undefined];
    return new Map((await findSessions(db, { ids })).map(({ id, userId }) => [id, userId]));
  }
  return async (sessionId) => {
    asked.push(sessionId);
    return (await (answer ??= askSoon())).get(sessionId);
  };
}
