import { turkeyDay } from '@ruya/core';
import { and, eq, type InferInsertModel, type InferSelectModel, type SQL } from 'drizzle-orm';
import { pgTable, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { only, type Db } from '../../db/database';
import { ApiError, notFound } from '../../http/api-error';
import { refund, reserve, type DailyLimit } from '../limits/ledger';
import { lockUser } from '../profile/profiles';
import { awaitedColumns } from './columns';
import type { Lane, Ticket, WaitingRoom } from './waiting-room';

// Drizzle can't type a query on a generic table, so queries are typed by this one, which is never created.
// eslint-disable-next-line @typescript-eslint/no-unused-vars
const shared = pgTable('shared', awaitedColumns());
type SharedRow = typeof shared.$inferSelect;

type AwaitedTable = PgTable & Record<keyof SharedRow, PgColumn>;
type Row<Table extends AwaitedTable> = InferSelectModel<Table> & SharedRow;
type Fields<Table extends AwaitedTable> = Partial<InferInsertModel<Table>>;

/** A running attempt, as `produce` sees it. */
export interface Attempt<Shown> {
  /** Shows her part of the result while the record is still pending. */
  show(fields: Shown): void;
  /** Aborted when the result is no longer wanted. Hand it to the model. */
  signal: AbortSignal;
}

interface Kind<Table extends AwaitedTable> {
  name: string;
  table: Table;
  limit?: DailyLimit;
  /** The `errorCode` of a record whose `produce` threw. */
  failureCode: string;
  missingMessage: string;
  /** Makes the result. The record becomes ready, unless the fields hold an `errorCode`. */
  produce(row: Row<Table>, lane: Lane, attempt: Attempt<Fields<Table>>): Promise<Fields<Table>>;
  /** Cleans up after a result that came too late: its record was deleted or given up meanwhile. */
  discard?(row: Row<Table>): Promise<void>;
}

/** One kind of record that is pending, then ready or failed, and can be tried again. */
export class Awaited<Table extends AwaitedTable> {
  readonly #table: typeof shared;

  constructor(
    private readonly room: WaitingRoom,
    private readonly kind: Kind<Table>,
  ) {
    this.#table = kind.table as unknown as typeof shared;
    room.staff(kind.name, {
      serve: (ticket) => this.#serve(ticket),
      abandon: async (ticket) => void (await this.#settle(ticket, { errorCode: kind.failureCode })),
    });
  }

  /** Her own record. Another person's is as missing as one that never was. */
  async read(db: Db, userId: string, id: string): Promise<Row<Table>> {
    const row = await this.#find(db, and(eq(this.#table.id, id), eq(this.#table.userId, userId)));
    if (!row) throw notFound(this.kind.missingMessage);
    return row;
  }

  /** As `read`. With `wait`, a pending record is returned after its next change. */
  get(userId: string, id: string, wait = false): Promise<Row<Table>> {
    const read = (): Promise<Row<Table>> => this.read(this.room.deps.db, userId, id);
    return wait ? this.room.afterChange(id, read) : read();
  }

  /** Begins an attempt: counts it against her limit, and enqueues it. The caller holds `lockUser`. */
  async begin(tx: Db, row: Row<Table>, lane: Lane): Promise<Row<Table>> {
    const { name, limit } = this.kind;
    const chargedOn = row.chargedOn ?? turkeyDay(this.room.deps.clock());
    if (limit && !row.chargedOn) await reserve(tx, row.userId, chargedOn, limit);
    const begun = await tx
      .update(this.#table)
      .set({ status: 'pending', errorCode: null, revision: row.revision + 1, chargedOn })
      .where(eq(this.#table.id, row.id))
      .returning()
      .then(only);
    await this.room.enqueue(tx, { kind: name, id: row.id, revision: begun.revision, lane });
    return begun as Row<Table>;
  }

  /**
   * Tries a failed record again. `overtake` also moves a pending one to `lane`, at no further cost.
   * Otherwise a pending or ready record is returned as it is, so that a repeated tap does no harm.
   */
  retry(userId: string, id: string, lane: Lane, overtake = false): Promise<Row<Table>> {
    return this.room.deps.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const row = await this.read(tx, userId, id);
      if (row.status === 'blocked') throw new ApiError(409, 'blocked', 'Bu yazı için yorum yapılmıyor.');
      return row.status === 'failed' || (overtake && row.status === 'pending')
        ? this.begin(tx, row, lane)
        : row;
    });
  }

  async #serve(ticket: Ticket): Promise<void> {
    const { db, log } = this.room.deps;
    const row = await this.#find(db, this.#stillWanted(ticket));
    if (!row) return;
    const attempt = { show: () => undefined, signal: new AbortController().signal };
    const fields = await this.kind.produce(row, ticket.lane, attempt).catch((err: unknown) => {
      log.warn({ err, kind: ticket.kind }, 'A result could not be made');
      return { errorCode: this.kind.failureCode };
    });
    if (await this.#settle(ticket, fields)) return;
    // A record that is ready or begun again owns what its attempts leave behind: this may be a duplicate run.
    const now = await this.#find(db, eq(this.#table.id, ticket.id));
    if (!now || now.status === 'failed') await this.kind.discard?.(row);
  }

  /** Returns false, and writes nothing, if the attempt is no longer wanted. */
  #settle(ticket: Ticket, fields: Fields<Table> | { errorCode: string }): Promise<boolean> {
    const { db, changes } = this.room.deps;
    const failed = 'errorCode' in fields && Boolean(fields.errorCode);
    return db.transaction(async (tx) => {
      const row = await this.#find(tx, this.#stillWanted(ticket));
      if (!row) return false;
      await lockUser(tx, row.userId);
      const [settled] = await tx
        .update(this.#table)
        .set({ ...fields, status: failed ? 'failed' : 'ready', chargedOn: null })
        .where(this.#stillWanted(ticket))
        .returning({ id: this.#table.id });
      if (!settled) return false;
      if (failed && row.chargedOn && this.kind.limit)
        await refund(tx, row.userId, row.chargedOn, this.kind.limit);
      await changes.announce(tx, row.id);
      return true;
    });
  }

  #stillWanted({ id, revision }: Ticket): SQL | undefined {
    return and(eq(this.#table.id, id), eq(this.#table.revision, revision), eq(this.#table.status, 'pending'));
  }

  async #find(db: Db, where: SQL | undefined): Promise<Row<Table> | undefined> {
    const [row] = await db.select().from(this.#table).where(where);
    return row as Row<Table> | undefined;
  }
}
