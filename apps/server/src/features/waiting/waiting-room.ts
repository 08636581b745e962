import type { Clock } from '../../clock';
import type { Changes } from '../../db/changes';
import type { Db } from '../../db/database';
import type { Job, Queue } from '../../db/queue';
import type { Log } from '../../log';
import { Line, type Entry } from './line';

/** Each lane is a queue of its own, so that quick work never waits behind slow work. The number run at once. */
const LANES = { lexicon: 1, model: 1, picture: 1 };
/** The lexicon's work is quicker than the queue's round trips, and each idle worker would add one to every job. */
const BATCHES: Partial<typeof LANES> = { lexicon: 10 };
export type Lane = keyof typeof LANES;

/** A job about one attempt at one record. It holds nothing that she wrote. */
export interface Ticket {
  kind: string;
  id: string;
  /** So that it is deleted with her account. Jobs of the first release have none. */
  userId?: string;
  revision: number;
  lane: Lane;
}

type Clerk = Record<'serve' | 'abandon', (ticket: Ticket) => Promise<void>>;

const LONGEST_WAIT_MS = 20_000;

/** The lanes that every kind of generated record shares. */
export class WaitingRoom {
  readonly #clerks = new Map<string, Clerk>();
  readonly #lanes: Record<Lane, Job<Ticket>>;
  readonly line: Line;

  constructor(
    readonly deps: { db: Db; clock: Clock; queue: Queue; changes: Changes; log: Log },
    atOnce: Partial<typeof LANES> = {},
  ) {
    this.line = new Line(deps.clock);
    const deadLetter = 'abandoned';
    deps.queue.define<Ticket>(deadLetter, { retryLimit: 20, retryBackoff: true }, async (ticket) =>
      this.#clerks.get(ticket.kind)?.abandon(ticket),
    );
    const open = (lane: Lane): Job<Ticket> =>
      deps.queue.define<Ticket>(
        lane,
        { concurrency: atOnce[lane] ?? LANES[lane], batchSize: BATCHES[lane], deadLetter },
        async (ticket) => this.#clerks.get(ticket.kind)?.serve(ticket),
      );
    this.#lanes = { lexicon: open('lexicon'), model: open('model'), picture: open('picture') };
  }

  staff(kind: string, clerk: Clerk): void {
    this.#clerks.set(kind, clerk);
  }

  enqueue(tx: Db, ticket: Ticket): Promise<void> {
    return this.#lanes[ticket.lane].send(tx, ticket);
  }

  /** Ends the attempt of a record that is deleted, blocked or begun again: it may stand in line, or be under way. */
  async callOff(tx: Db, entry: Entry): Promise<void> {
    await this.line.leave(tx, entry);
    await this.deps.changes.announce(tx, entry.id);
  }

  /** Reads a record; if it is pending, waits for its next change and reads it again. */
  async afterChange<Row extends { status: string }>(
    id: string,
    read: () => Promise<Row>,
    waitMs?: (row: Row) => Promise<number | undefined>,
  ): Promise<Row> {
    let wake = (): void => undefined;
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const unwatch = this.deps.changes.watch(id, wake);
    let timer: NodeJS.Timeout | undefined;
    try {
      const row = await read();
      if (row.status !== 'pending') return row;
      timer = setTimeout(wake, (await waitMs?.(row)) ?? LONGEST_WAIT_MS);
      return await woken.then(read);
    } finally {
      clearTimeout(timer);
      unwatch();
    }
  }
}
