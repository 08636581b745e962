import { EventEmitter, once } from 'node:events';
import pLimit, { type LimitFunction } from 'p-limit';

/** The next person in the queue arrives a moment after the last has left. Background work leaves her that gap. */
const GAP_MS = 300;

/** Shares a model: people in the order of their coming, and background work only while none of them waits. */
export class Turns {
  readonly #slots: LimitFunction;
  readonly #background = pLimit(1);
  readonly #events = new EventEmitter();
  /** Aborted while people are about. */
  #quiet = new AbortController();
  #people = 0;
  #gap?: NodeJS.Timeout;

  constructor(slots: number) {
    this.#slots = pLimit(slots);
  }

  async forPerson<Result>(work: () => Promise<Result>): Promise<Result> {
    this.#people++;
    clearTimeout(this.#gap);
    this.#quiet.abort();
    try {
      return await this.#slots(work);
    } finally {
      if (--this.#people === 0) this.#gap = setTimeout(() => this.#fallQuiet(), GAP_MS);
    }
  }

  /** `work` must stop when `giveWay` is aborted. It is then run again later. */
  inBackground<Result>(work: (giveWay: AbortSignal) => Promise<Result>): Promise<Result> {
    return this.#background(async () => {
      for (;;) {
        while (this.#quiet.signal.aborted) await once(this.#events, 'quiet');
        const giveWay = this.#quiet.signal;
        try {
          return await this.#slots(work, giveWay);
        } catch (error) {
          if (!giveWay.aborted) throw error;
        }
      }
    });
  }

  #fallQuiet(): void {
    this.#quiet = new AbortController();
    this.#events.emit('quiet');
  }
}
