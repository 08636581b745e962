import { and, eq, type SQL } from 'drizzle-orm';
import { announcement } from '../../db/changes';
import type { Db } from '../../db/database';
import { Interrupted } from '../../services/text-model';
import { refund } from '../limits/ledger';
import { lockUser } from '../profile/profiles';
import { runAttempt } from './attempt';
import type { AwaitedTable, Fields, Kind, Row, SharedTable } from './kind';
import type { Ticket, WaitingRoom } from './waiting-room';

/** The worker's side of one kind of record: it serves tickets, and writes only while they are still wanted. */
export class Clerk<Table extends AwaitedTable> {
  readonly #table: SharedTable;

  constructor(
    private readonly room: WaitingRoom,
    private readonly kind: Kind<Table>,
  ) {
    this.#table = kind.table as unknown as SharedTable;
  }

  async serve(ticket: Ticket): Promise<void> {
    const { db, log, changes } = this.room.deps;
    const row = await this.#wanted(db, ticket);
    if (!row) return this.#leaveLine(db, ticket);
    const record = {
      write: (shown: Fields<Table>) => this.#update(db, ticket, shown),
      isWanted: async () => Boolean(await this.#wanted(db, ticket)),
      watch: (wake: () => void) => changes.watch(ticket.id, wake),
    };
    const fields = await runAttempt(record, (attempt) =>
      this.kind.produce(row, ticket.lane, attempt).catch((err: unknown) => {
        if (err instanceof Interrupted) throw err;
        if (!attempt.signal.aborted) log.warn({ err, kind: ticket.kind }, 'A result could not be made');
        return { errorCode: this.kind.failureCode };
      }),
    );
    await this.#settle(ticket, fields);
  }

  /** For a job that has crashed or stalled on every try. */
  async abandon(ticket: Ticket): Promise<void> {
    await this.#settle(ticket, { errorCode: this.kind.failureCode });
  }

  async #settle(ticket: Ticket, fields: Fields<Table> | { errorCode: string }): Promise<void> {
    const { limit, atOnce } = this.kind;
    const failed = 'errorCode' in fields && Boolean(fields.errorCode);
    // With no line to leave and nothing to refund, one statement does it.
    if (!failed && ticket.lane === 'lexicon') {
      await this.#update(this.room.deps.db, ticket, { ...fields, status: 'ready', chargedOn: null });
      return;
    }
    await this.room.deps.db.transaction(async (tx) => {
      const row = await this.#wanted(tx, ticket);
      if (row) await lockUser(tx, row.userId);
      await this.#leaveLine(tx, ticket, Boolean(row));
      if (!row) return;
      const outcome = failed
        ? { ...atOnce?.(row, ticket.lane), ...fields, status: 'failed' }
        : { ...fields, status: 'ready' };
      if (!(await this.#update(tx, ticket, { ...outcome, chargedOn: null }))) return;
      if (failed && row.chargedOn && limit) await refund(tx, row.userId, row.chargedOn, limit);
    });
  }

  async #wanted(db: Db, ticket: Ticket): Promise<Row<Table> | undefined> {
    const [row] = await db.select().from(this.#table).where(this.#stillWanted(ticket));
    return row as Row<Table> | undefined;
  }

  /** Returns false, and writes nothing, if the attempt is no longer wanted. */
  async #update(db: Db, ticket: Ticket, fields: object): Promise<boolean> {
    const [updated] = await db
      .update(this.#table)
      .set(fields)
      .where(this.#stillWanted(ticket))
      .returning({ announced: announcement(ticket.id) });
    return Boolean(updated);
  }

  async #leaveLine(db: Db, ticket: Ticket, served = false): Promise<void> {
    if (ticket.lane === 'model') await this.room.line.leave(db, ticket, served);
  }

  #stillWanted({ id, revision }: Ticket): SQL | undefined {
    return and(eq(this.#table.id, id), eq(this.#table.revision, revision), eq(this.#table.status, 'pending'));
  }
}
