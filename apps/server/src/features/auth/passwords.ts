import { hash, verify } from '@node-rs/argon2';
import { HOUR_MS, MINUTE_MS } from '@ruya/core';
import pLimit from 'p-limit';
import { randomToken, type Secret } from '../../secret';
import { authError } from './errors';
import type { Rate, Throttle } from './throttle';

const GUESSES: Rate = { name: 'guesses', most: 10, windowMs: 15 * MINUTE_MS };
const GUESSES_UNDER_ATTACK: Rate = { ...GUESSES, most: 3 };
const GUESSES_AT_ADDRESS: Rate = { name: 'guesses at address', most: 50, windowMs: HOUR_MS };

/** Each hash takes 19 MB and a core. */
const hashing = pLimit(2);
const MOST_WAITING = 600;

async function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (hashing.pendingCount >= MOST_WAITING) throw authError('busy');
  return hashing(work);
}

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> => inTurn(() => hash(password));

export interface Guess {
  email: string;
  password: string;
  /** Who is guessing: a known device, a session or an IP. Each has its own allowance, so none can lock out another. */
  source: string;
}

export class Passwords {
  constructor(private readonly deps: { throttle: Throttle; secret: Secret }) {}

  /** Takes as long with no hash as with one, so that timing doesn't tell which addresses have accounts. */
  async check({ email, password, source }: Guess, passwordHash: string | null | undefined): Promise<boolean> {
    const { throttle } = this.deps;
    const atAddress = await throttle.count(GUESSES_AT_ADDRESS, email);
    const fromSource = await throttle.enforce(
      atAddress.exceeded ? GUESSES_UNDER_ATTACK : GUESSES,
      email,
      source,
    );
    const right = passwordHash
      ? await inTurn(() => verify(passwordHash, password))
      : await hashPassword(password).then(() => false);
    if (right) await Promise.all([atAddress.forgive(), fromSource.forgive()]);
    return right;
  }

  /** Shows later that this device has signed in to this address, since many phones share one IP. */
  newDeviceKey(email: string): string {
    const device = randomToken();
    return `${device}.${this.deps.secret.sign('device', email, device)}`;
  }

  sourceOf(email: string, ip: string, deviceKey = ''): string {
    const [device = '', signature = ''] = deviceKey.split('.');
    return this.deps.secret.verify(signature, 'device', email, device) ? device : ip;
  }
}
