import { randomInt } from 'node:crypto';
import { CODE_LENGTH, HOUR_MS, MINUTE_MS, type Redemption } from '@ruya/core';
import { and, eq, gt } from 'drizzle-orm';
import { later, type Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Log } from '../../log';
import { randomToken, type Secret } from '../../secret';
import type { Mailer } from '../../services/mailer/mailer';
import { authError } from './errors';
import { challengeMail } from './mails';
import { tokenHash } from './sessions';
import { accounts, challenges, type Challenge } from './tables';
import type { Rate, Throttle } from './throttle';

const MINUTES = 10;
/** A stranger who uses these up has sent her five mails that all still work. */
const MAILS_TO_ADDRESS: Rate = { name: 'mails to', most: 5, windowMs: MINUTES * MINUTE_MS };
const MAILS_FROM_IP: Rate = { name: 'mails from', most: 300, windowMs: HOUR_MS };
/** Past this only the code is refused. The link can't be guessed, and still works. */
const CODE_GUESSES: Rate = { name: 'code guesses', most: 10, windowMs: MINUTES * MINUTE_MS };

interface Deps {
  db: Db;
  clock: Clock;
  secret: Secret;
  throttle: Throttle;
  mailer: Mailer;
  log: Log;
  publicUrl(): string;
}

/** Proof that an address is hers: a mail with a link and a code. */
export class Challenges {
  constructor(private readonly deps: Deps) {}

  async send(email: string, purpose: Challenge['purpose'], ip: string): Promise<void> {
    const { db, clock, secret, throttle, mailer, log, publicUrl } = this.deps;
    if (mailer.mode === 'off') throw authError('mail_off');
    await throttle.enforce(MAILS_FROM_IP, ip);
    const attempt = await throttle.enforce(MAILS_TO_ADDRESS, email);

    const token = randomToken();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await db.insert(challenges).values({
      email,
      purpose,
      tokenHash: tokenHash(token),
      codeHash: secret.sign('code', email, code),
      expiresAt: later(clock, MINUTES * MINUTE_MS),
    });
    const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
    // A browser never sends the fragment, so the token reaches no log, and a mail scanner's GET uses nothing up.
    const link = `${publicUrl()}/link#token=${token}`;
    try {
      await mailer.send(challengeMail({ email, purpose, account, code, link, minutes: MINUTES }));
    } catch (err) {
      log.error({ err }, 'A mail could not be sent');
      await attempt.forgive();
      throw authError('mail_failed');
    }
  }

  /** The live challenge that she answers. It is not used up yet. */
  async find({ token, email = '', code = '' }: Redemption): Promise<Challenge> {
    const { db, clock, secret, throttle } = this.deps;
    const guess = token ? undefined : await throttle.enforce(CODE_GUESSES, email);
    const answered = token
      ? eq(challenges.tokenHash, tokenHash(token))
      : and(eq(challenges.email, email), eq(challenges.codeHash, secret.sign('code', email, code)));
    const [challenge] = await db
      .select()
      .from(challenges)
      .where(and(answered, gt(challenges.expiresAt, clock())));
    if (!challenge) throw authError('link_invalid');
    await guess?.forgive();
    return challenge;
  }

  /** Uses it up, with every other mail to the address. Of two requests at once, one is refused. */
  async use(tx: Db, challenge: Challenge): Promise<void> {
    const used = await tx.delete(challenges).where(eq(challenges.email, challenge.email)).returning();
    if (!used.some((row) => row.tokenHash === challenge.tokenHash)) throw authError('link_invalid');
  }
}
