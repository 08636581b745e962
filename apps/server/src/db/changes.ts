import { EventEmitter } from 'node:events';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import type { Queue } from './queue';

const CHANNEL = 'record_changed';
const ANY_RECORD = Symbol('any record');

/** As part of a statement, `announce` with no round trip of its own. */
export const announcement = (id: string): SQL => sql`pg_notify(${CHANNEL}, ${id})`;

/** Tells every API process, through LISTEN and NOTIFY, that a record has changed. */
export class Changes {
  readonly #events = new EventEmitter().setMaxListeners(0);
  #stopped = false;
  #listener?: { close(): Promise<void> };

  async start(queue: Queue): Promise<void> {
    this.#listener = await queue.boss.getDb().listen?.(
      CHANNEL,
      (id) => this.#events.emit(id),
      () => this.#events.emit(ANY_RECORD),
    );
  }

  /** Heard when `tx` commits. */
  async announce(tx: Db, id: string): Promise<void> {
    await tx.execute(sql`select ${announcement(id)}`);
  }

  /** Calls `wake` when the record may have changed. Returns what stops that. */
  watch(id: string, wake: () => void): () => void {
    if (this.#stopped) wake();
    this.#events.on(id, wake).on(ANY_RECORD, wake);
    return () => this.#events.off(id, wake).off(ANY_RECORD, wake);
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    this.#events.emit(ANY_RECORD);
    // Only the database's being away can fail this, and then there is nothing to close.
    await this.#listener?.close().catch(() => undefined);
  }
}
