import type { Horoscope, PlainDate, Sign } from '@ruya/core';
import type { Db } from '../../db/database';
import type { PushSender } from '../../services/push-sender';
import type { Horoscopes } from '../horoscopes/horoscopes';
import { claimFirst, claimSecond, forgetTokens, receiptsOf, recordResults, type Recipient } from './ledger';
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

  async function send(batch: Recipient[], claim: typeof claimFirst): Promise<void> {
    const claimed = await claim(
      db,
      batch.filter(({ wanted }) => wanted),
      day,
    );
    if (claimed.length === 0) return;
    const messages = await Promise.all(
      claimed.map(async ({ token, sign }) => ({
        to: token,
        ...morningMessage(await horoscopeOf(sign), day),
      })),
    );
    await recordResults(db, claimed, await push.send(messages));
  }

  return {
    first_try: (batch) => send(batch, claimFirst),
    second_try: (batch) => send(batch, claimSecond),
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
