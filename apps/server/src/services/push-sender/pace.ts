import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { PUSH_BATCH } from './push-sender';

/** A second, and room for requests that the network delays unevenly. */
const WINDOW_MS = 1030;
/** What comes before a request starts this much ahead, so that it doesn't slow the rate. */
const LEAD_MS = 50;

/** Runs the request of `count` messages in its turn, straight after `before`. */
export type Pace = <T>(count: number, request: () => Promise<T>, before?: () => Promise<void>) => Promise<T>;

/**
 * Spreads requests evenly, at most `perSecond` messages in any second. Each returns only when its share of the
 * second is over, so the rate also holds when another worker sends the next ones.
 */
export function createPace(perSecond: number): Pace {
  const inOrder = pLimit(1);
  /** When the latest requests really started: one that was late must not crowd those after it. */
  const starts = Array<number>(perSecond / PUSH_BATCH).fill(-Infinity);
  let freeAt = 0;
  const until = (time: number): Promise<void> => sleep(Math.max(0, time - performance.now()));

  return async (count, request, before) => {
    const askedAt = performance.now();
    const endAt = await inOrder(async () => {
      const startAt = Math.max(askedAt, freeAt, (starts[0] ?? 0) + WINDOW_MS);
      await until(startAt - LEAD_MS);
      await before?.();
      await until(startAt);
      starts.shift();
      starts.push(performance.now());
      return (freeAt = startAt + (count / perSecond) * 1000);
    });
    const [result] = await Promise.all([request(), until(endAt)]);
    return result;
  };
}
