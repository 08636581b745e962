import { HOUR_MS, type MailMode, type Redemption, type Tokens } from '@ruya/core';
import { eq, isNotNull } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Challenges } from './challenges';
import { authError, passwordRequired } from './errors';
import { hashPassword, type Passwords } from './passwords';
import type { Sessions } from './sessions';
import { accounts, type AccountRow, type Challenge } from './tables';
import type { Rate, Throttle } from './throttle';

/** Generous, since a mobile carrier puts thousands of phones behind one IP. */
const SIGN_UPS_FROM_IP: Rate = { name: 'sign-ups', most: 1000, windowMs: HOUR_MS };

interface Deps {
  db: Db;
  clock: Clock;
  mail: MailMode;
  throttle: Throttle;
  passwords: Passwords;
  challenges: Challenges;
  sessions: Sessions;
}

interface Credentials {
  email: string;
  password: string;
  deviceKey?: string;
}

/** The ways into an account: signing up, a password, and a mailed link or code. */
export class Entrance {
  constructor(private readonly deps: Deps) {}

  /**
   * With SMTP nothing is stored but the challenge: the password comes again with the proof,
   * so nobody can plant one on an address that isn't theirs.
   */
  async signUp({ email, password }: Credentials, ip: string): Promise<Tokens | 'mailSent'> {
    const { db, clock, mail, throttle, challenges } = this.deps;
    if (mail === 'smtp') return challenges.send(email, 'set_password', ip).then(() => 'mailSent');
    await throttle.enforce(SIGN_UPS_FROM_IP, ip);
    const values = { email, passwordHash: await hashPassword(password), createdAt: clock() };
    return db.transaction(async (tx) => {
      const [account] = await tx.insert(accounts).values(values).onConflictDoNothing().returning();
      if (!account) throw authError('email_taken');
      return this.#admit(tx, account);
    });
  }

  async signIn({ email, password, deviceKey }: Credentials, ip: string): Promise<Tokens> {
    const { db, mail, passwords, challenges } = this.deps;
    const account = await this.#accountOf(email);
    const source = passwords.sourceOf(email, ip, deviceKey);
    const right = await passwords.check({ email, password, source }, account?.passwordHash);
    if (!account || !right) throw authError('wrong_credentials');
    if (!account.provenAt && mail === 'smtp') {
      await challenges.send(email, 'sign_in', ip);
      throw authError('proof_required');
    }
    return db.transaction(async (tx) => {
      // A reset that finished while the old password was being checked must not be outlived.
      const [current] = await tx.select().from(accounts).where(eq(accounts.id, account.id)).for('share');
      if (current?.passwordHash !== account.passwordHash) throw authError('wrong_credentials');
      return this.#admit(tx, account);
    });
  }

  async redeem(redemption: Redemption, ip: string): Promise<Tokens> {
    const challenge = await this.deps.challenges.find(redemption);
    const account = await this.#accountOf(challenge.email);
    return account && !account.provenAt
      ? this.#prove(account, challenge, redemption.password, ip)
      : this.#enterByMail(challenge, redemption.password);
  }

  /** An unproven account may be another person's, opened with this address by mistake. Proof alone doesn't open it. */
  async #prove(
    account: AccountRow,
    challenge: Challenge,
    password: string | undefined,
    ip: string,
  ): Promise<Tokens> {
    const { db, clock, passwords, challenges } = this.deps;
    const right =
      password &&
      (await passwords.check({ email: account.email, password, source: ip }, account.passwordHash));
    if (!right) throw passwordRequired('existing');
    return db.transaction(async (tx) => {
      await challenges.use(tx, challenge);
      await tx.update(accounts).set({ provenAt: clock() }).where(eq(accounts.id, account.id));
      return this.#admit(tx, account);
    });
  }

  async #enterByMail(challenge: Challenge, password: string | undefined): Promise<Tokens> {
    const { db, clock, challenges, sessions } = this.deps;
    const setsPassword = challenge.purpose === 'set_password';
    if (setsPassword && !password) throw passwordRequired('new');
    const set = {
      provenAt: clock(),
      passwordHash: setsPassword && password ? await hashPassword(password) : undefined,
    };
    return db.transaction(async (tx) => {
      await challenges.use(tx, challenge);
      const [account] = await tx
        .insert(accounts)
        .values({ ...set, email: challenge.email, createdAt: clock() })
        .onConflictDoUpdate({ target: accounts.email, set, setWhere: isNotNull(accounts.provenAt) })
        .returning();
      if (!account) throw passwordRequired('existing');
      if (setsPassword) await sessions.endAll(tx, account.id);
      return this.#admit(tx, account);
    });
  }

  async #accountOf(email: string): Promise<AccountRow | undefined> {
    const [account] = await this.deps.db.select().from(accounts).where(eq(accounts.email, email));
    return account;
  }

  async #admit(tx: Db, account: AccountRow): Promise<Tokens> {
    const tokens = await this.deps.sessions.open(tx, account.id);
    return { ...tokens, deviceKey: this.deps.passwords.newDeviceKey(account.email) };
  }
}
