import { createHash, subtle, type webcrypto } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Refreshed } from '@ruya/core';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { later, type Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { rowFinder, type RowFinder } from '../../db/row-finder';
import type { Caller } from '../../http/routes';
import { randomToken, type Secret } from '../../secret';
import { authError } from './errors';
import { sessions } from './tables';

const ACCESS_MS = 15 * MINUTE_MS;
/** Counted from the last refresh, so daily use never signs her out. */
export const SESSION_MS = 365 * DAY_MS;

export const tokenHash = (token: string): string => createHash('sha256').update(token).digest('base64url');

type SessionTokens = Required<Refreshed>;

export class Sessions {
  readonly #key: Promise<webcrypto.CryptoKey>;
  readonly #find: RowFinder<{ userId: string }>;

  constructor(private readonly deps: { db: Db; clock: Clock; secret: Secret }) {
    const key = Buffer.from(deps.secret.sign('access token'), 'base64url');
    this.#key = subtle.importKey('raw', key, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
    this.#find = rowFinder(deps.db, sessions, 'id');
  }

  async open(tx: Db, userId: string): Promise<SessionTokens> {
    const refreshToken = randomToken();
    const session = await tx
      .insert(sessions)
      .values({ userId, ...this.#renewal(refreshToken) })
      .returning()
      .then(only);
    return this.#tokens(session, refreshToken);
  }

  /**
   * Each refresh token follows from the one before. So when a reply is lost, or two tabs refresh at once,
   * the old token gives the same new one again, until that one is used.
   */
  async refresh(token: string): Promise<SessionTokens> {
    const { db, clock, secret } = this.deps;
    const next = secret.sign('refresh token', token);
    const [session] = await db
      .update(sessions)
      .set(this.#renewal(next))
      .where(
        and(inArray(sessions.refreshHash, [token, next].map(tokenHash)), gt(sessions.expiresAt, clock())),
      )
      .returning();
    if (!session) throw authError('signed_out');
    return this.#tokens(session, next);
  }

  /** The token must be ours and its session must still exist, so that signing out ends it at once. */
  async identify(authorization: string | undefined): Promise<Caller> {
    const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const options = { algorithms: ['HS256'], currentDate: this.deps.clock() };
    const { payload } = await jwtVerify<{ sid: string }>(token, await this.#key, options).catch(() => {
      throw authError('signed_out');
    });
    const session = await this.#find(payload.sid);
    if (!session) throw authError('signed_out');
    return { userId: session.userId, sessionId: payload.sid };
  }

  async end(sessionId: string): Promise<void> {
    await this.deps.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async endAll(tx: Db, userId: string, except?: string): Promise<void> {
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), except ? ne(sessions.id, except) : undefined));
  }

  #renewal(refreshToken: string): { refreshHash: string; expiresAt: Date } {
    return { refreshHash: tokenHash(refreshToken), expiresAt: later(this.deps.clock, SESSION_MS) };
  }

  async #tokens(
    { id, userId }: { id: string; userId: string },
    refreshToken: string,
  ): Promise<SessionTokens> {
    const accessToken = await new SignJWT({ sid: id })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setIssuedAt(this.deps.clock())
      .setExpirationTime(later(this.deps.clock, ACCESS_MS))
      .sign(await this.#key);
    return { userId, accessToken, refreshToken };
  }
}
