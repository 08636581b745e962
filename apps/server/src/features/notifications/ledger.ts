// Who has had today's push. A worker sends only to those whom it has claimed here, so nobody gets two.
import type { PlainDate, Sign } from '@ruya/core';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { PushResult } from '../../services/push-sender';
import { sessions } from '../auth/tables';
import { profiles } from '../profile/tables';
import { morningPushes, pushTokens } from './tables';

export interface Recipient {
  userId: string;
  token: string;
  sign: Sign;
  /** Whether she asks for it and her session is alive. */
  wanted: boolean;
}

const idsOf = (recipients: Recipient[]): string[] => recipients.map(({ userId }) => userId);

/** Takes `limit` tokens before joining, so that each page costs the same however many there are. */
export function recipientsAfter(
  db: Db,
  after: string | undefined,
  limit: number,
  now: Date,
): Promise<Recipient[]> {
  const page = db
    .select()
    .from(pushTokens)
    .where(after ? gt(pushTokens.userId, after) : undefined)
    .orderBy(pushTokens.userId)
    .limit(limit)
    .as('page');
  const profile = db.select().from(profiles).where(eq(profiles.userId, page.userId)).limit(1).as('profile');
  const session = db.select().from(sessions).where(eq(sessions.id, page.sessionId)).limit(1).as('session');
  const wanted = sql<boolean>`coalesce(${profile.notifyDaily} and ${gt(session.expiresAt, now)}, false)`;
  return db
    .select({ userId: page.userId, token: page.token, sign: sql<Sign>`${profile.sign}`, wanted })
    .from(page)
    .leftJoinLateral(profile, sql`true`)
    .leftJoinLateral(session, sql`true`)
    .orderBy(page.userId);
}

function among(recipients: Recipient[], claimed: { userId: string }[]): Recipient[] {
  const ids = new Set(claimed.map(({ userId }) => userId));
  return recipients.filter(({ userId }) => ids.has(userId));
}

/** Those who have had no try today. Read from the tokens, so an account deleted meanwhile is just left out. */
export async function claimFirst(db: Db, recipients: Recipient[], day: PlainDate): Promise<Recipient[]> {
  const { userId, token } = pushTokens;
  const claimed = await db
    .insert(morningPushes)
    .select(
      sql`select ${userId}, ${day}::date, ${token}, 'due', null from ${pushTokens}
      where ${inArray(userId, idsOf(recipients))} order by ${userId}`,
    )
    .onConflictDoUpdate({
      target: morningPushes.userId,
      set: { day, token: sql`excluded.token`, status: 'due', receiptId: null },
      setWhere: lt(morningPushes.day, day),
    })
    .returning({ userId: morningPushes.userId });
  return among(recipients, claimed);
}

/** Those whose first try failed, or was cut off before it left. */
export async function claimSecond(db: Db, recipients: Recipient[], day: PlainDate): Promise<Recipient[]> {
  const { userId, status } = morningPushes;
  const claimed = await db
    .update(morningPushes)
    .set({ status: 'done' })
    .where(and(inArray(userId, idsOf(recipients)), eq(morningPushes.day, day), eq(status, 'due')))
    .returning({ userId });
  return among(recipients, claimed);
}

export async function mark(db: Db, recipients: Recipient[], status: 'due' | 'done'): Promise<void> {
  if (recipients.length === 0) return;
  await db
    .update(morningPushes)
    .set({ status })
    .where(inArray(morningPushes.userId, idsOf(recipients)));
}

export async function forgetTokens(db: Db, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.delete(pushTokens).where(inArray(pushTokens.token, tokens));
}

export async function recordResults(db: Db, sent: Recipient[], results: PushResult[]): Promise<void> {
  const settled = sent
    .map(({ userId, token }, index) => ({ id: userId, token, status: 'failed', ...results[index] }))
    .filter(({ status }) => status !== 'failed');
  await db.execute(sql`
    update ${morningPushes} set token = result.token, receipt_id = result."receiptId"
    from json_to_recordset(${JSON.stringify(settled)}::text::json) as result(id uuid, token text, "receiptId" text)
    where user_id = result.id and ${inArray(morningPushes.userId, idsOf(sent))}`);
  await forgetTokens(
    db,
    settled.flatMap(({ status, token }) => (status === 'invalid_token' ? [token] : [])),
  );
}

/** Today's receipts of these people, each with the token that it was sent to. */
export async function receiptsOf(
  db: Db,
  recipients: Recipient[],
  day: PlainDate,
): Promise<Map<string, string>> {
  const rows = await db
    .select({ receiptId: morningPushes.receiptId, token: morningPushes.token })
    .from(morningPushes)
    .where(and(inArray(morningPushes.userId, idsOf(recipients)), eq(morningPushes.day, day)));
  return new Map(rows.flatMap(({ receiptId, token }) => (receiptId ? [[receiptId, token]] : [])));
}
