import type { Horoscope, PlainDate, Sign } from '@ruya/core';
import type { Db } from '../../db/database';
import type { PushSender } from '../../services/push-sender';
import type { Horoscopes } from '../horoscopes/horoscopes';
import {
  claimFirst,
  claimSecond,
  forgetTokens,
  mark,
  receiptsOf,
  recordResults,
  type Recipient,
} from './ledger';
import { morningMessage } from './message';

/** A morning is three passes over everyone who has a token. */
export type Pass = 'first_try' | 'second_try' | 'receipts';

/** What each pass does with one batch. */
export function passWork(
  { db, push, horoscopes }: { db: Db; push: PushSender; horoscopes: Horoscopes },
  day: PlainDate,
): Record<Pass, (batch: Recipient[]) => Promise<void>> {
  const read = new Map<Sign, Promise<Horoscope>>();
  function horoscopeOf(sign: Sign): Promise<Horoscope> {
    const horoscope = read.get(sign) ?? horoscopes.current(sign, 'daily');
    read.set(sign, horoscope);
    return horoscope;
  }

  /** Returns those whose push is known not to have gone. */
  async function send(batch: Recipient[], claim: typeof claimFirst): Promise<Recipient[]> {
    const claimed = await claim(
      db,
      batch.filter(({ wanted }) => wanted),
      day,
    );
    if (claimed.length === 0) return [];
    const messages = await Promise.all(
      claimed.map(async ({ token, sign }) => ({
        to: token,
        ...morningMessage(await horoscopeOf(sign), day),
      })),
    );
    // Marked before it leaves: a process that is killed on the way must not bring her a second one.
    const results = await push.send(messages, () => mark(db, claimed, 'done'));
    await recordResults(db, claimed, results);
    return claimed.filter((_, index) => results[index]?.status === 'failed');
  }

  return {
    first_try: async (batch) => mark(db, await send(batch, claimFirst), 'due'),
    second_try: async (batch) => void (await send(batch, claimSecond)),
    async receipts(batch) {
      const tokens = await receiptsOf(db, batch, day);
      if (tokens.size === 0) return;
      const dead = await push.invalidReceipts([...tokens.keys()]);
      await forgetTokens(
        db,
        dead.flatMap((id) => tokens.get(id) ?? []),
      );
    },
  };
}
