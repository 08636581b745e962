import type { Clock } from '../../clock';
import type { Changes } from '../../db/changes';
import type { Db } from '../../db/database';
import type { Job, Queue } from '../../db/queue';
import type { Log } from '../../log';

/** Each lane is a queue of its own, so that quick work never waits behind slow work. The number run at once. */
const LANES = { lexicon: 2, model: 2, picture: 1 };
export type Lane = keyof typeof LANES;

/** A job about one attempt at one record. It holds nothing that she wrote. */
export interface Ticket {
  kind: string;
  id: string;
  revision: number;
  lane: Lane;
}

interface Clerk {
  serve(ticket: Ticket): Promise<void>;
  /** For a job that has crashed or stalled on every try. */
  abandon(ticket: Ticket): Promise<void>;
}

/** A person who waits goes before background work in the same lane. */
const PRIORITY = { person: 1, background: 0 };
const LONGEST_WAIT_MS = 20_000;

/** The lanes that every kind of generated record shares. */
export class WaitingRoom {
  readonly #clerks = new Map<string, Clerk>();
  readonly #lanes: Record<Lane, Job<Ticket>>;

  constructor(readonly deps: { db: Db; clock: Clock; queue: Queue; changes: Changes; log: Log }) {
    const deadLetter = 'abandoned';
    deps.queue.define<Ticket>(deadLetter, { retryLimit: 20, retryBackoff: true }, async (ticket) =>
      this.#clerks.get(ticket.kind)?.abandon(ticket),
    );
    const open = (lane: Lane): Job<Ticket> =>
      deps.queue.define<Ticket>(lane, { concurrency: LANES[lane], deadLetter }, async (ticket) =>
        this.#clerks.get(ticket.kind)?.serve(ticket),
      );
    this.#lanes = { lexicon: open('lexicon'), model: open('model'), picture: open('picture') };
  }

  staff(kind: string, clerk: Clerk): void {
    this.#clerks.set(kind, clerk);
  }

  enqueue(tx: Db, ticket: Ticket, forWhom: keyof typeof PRIORITY = 'person'): Promise<void> {
    return this.#lanes[ticket.lane].send(tx, ticket, { priority: PRIORITY[forWhom] });
  }

  /** Reads a record; if it is pending, waits for its next change and reads it again. */
  async afterChange<Row extends { status: string }>(id: string, read: () => Promise<Row>): Promise<Row> {
    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const unwatch = this.deps.changes.watch(id, wake);
    const timer = setTimeout(wake, LONGEST_WAIT_MS);
    try {
      const row = await read();
      return row.status === 'pending' ? await woken.then(read) : row;
    } finally {
      clearTimeout(timer);
      unwatch();
    }
  }
}
