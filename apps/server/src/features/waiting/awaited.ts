import { turkeyDay, type AwaitedState, type PlaceInLine } from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import { only, type Db } from '../../db/database';
import { rowFinder, type RowFinder } from '../../db/row-finder';
import { ApiError, notFound } from '../../http/api-error';
import { reattempt, refund, reserve } from '../limits/ledger';
import { lockUser } from '../profile/profiles';
import { Clerk } from './clerk';
import type { AwaitedTable, Kind, Row, SharedTable } from './kind';
import type { Lane, WaitingRoom } from './waiting-room';

/** The line moves without any change to her record, so someone who stands in it is answered this soon. */
const WAIT_IN_LINE_MS = 2000;

/** One kind of record that is pending, then ready or failed, and can be tried again. */
export class Awaited<Table extends AwaitedTable> {
  readonly #table: SharedTable;
  readonly #find: RowFinder<{ userId: string }>;

  constructor(
    private readonly room: WaitingRoom,
    private readonly kind: Kind<Table>,
  ) {
    this.#table = kind.table as unknown as SharedTable;
    this.#find = rowFinder(room.deps.db, this.#table, 'id');
    room.staff(kind.name, new Clerk(room, kind));
  }

  /** Her own record. Another person's is as missing as one that never was. */
  async read(db: Db, userId: string, id: string): Promise<Row<Table>> {
    const [row] = await db.select().from(this.#table).where(eq(this.#table.id, id));
    return this.#hers(row, userId);
  }

  /** As `read`. With `wait`, a pending record is returned after its next change. */
  get(userId: string, id: string, wait = false): Promise<Row<Table>> {
    const read = async (): Promise<Row<Table>> => this.#hers(await this.#find(id), userId);
    if (!wait) return read();
    return this.room.afterChange(id, read, async (row) => (await this.#placeOf(row)) && WAIT_IN_LINE_MS);
  }

  /** The reply for a record, with its place if it waits for the language model. */
  async withPlace<Reply>(
    row: Row<Table>,
    toReply: (row: Row<Table>) => Reply,
  ): Promise<Reply & Pick<AwaitedState, 'line'>> {
    return { ...toReply(row), line: await this.#placeOf(row) };
  }

  /** As `read`, and no job writes to it until `tx` ends. */
  async hold(tx: Db, userId: string, id: string): Promise<Row<Table>> {
    const { id: idColumn, userId: ownerColumn } = this.#table;
    await tx
      .select({ id: idColumn })
      .from(this.#table)
      .where(and(eq(idColumn, id), eq(ownerColumn, userId)))
      .for('no key update');
    return this.read(tx, userId, id);
  }

  /**
   * Begins an attempt: counts it against her limit, and enqueues it. The caller holds `lockUser`.
   * A record that is not stored yet brings its own `save`, and so is written once and not twice.
   */
  async begin(
    tx: Db,
    row: Row<Table>,
    lane: Lane,
    save = (fields: object): Promise<Row<Table>> => this.#update(tx, row, fields),
  ): Promise<Row<Table>> {
    const { name, limit, atOnce } = this.kind;
    const chargedOn = row.chargedOn ?? turkeyDay(this.room.deps.clock());
    if (limit && !row.chargedOn) await reserve(tx, row.userId, chargedOn, limit);
    // Or she could keep the model to herself, by correcting a text while it is read.
    else if (limit && lane === 'model') await reattempt(tx, row.userId, chargedOn, limit);
    const attempt = { status: 'pending', errorCode: null, revision: row.revision + 1, chargedOn };
    const begun = await save({ ...atOnce?.(row, lane), ...attempt });
    if (row.revision > 0) await this.room.callOff(tx, row);
    if (lane === 'model') await this.room.line.join(tx, begun, row.userId);
    await this.room.enqueue(tx, {
      kind: name,
      id: row.id,
      userId: row.userId,
      revision: begun.revision,
      lane,
    });
    return begun;
  }

  /** Ends the attempt of a record that the caller has taken out of `pending`, and gives back what it cost. */
  async withdraw(tx: Db, row: Row<Table>): Promise<Row<Table>> {
    if (this.kind.limit && row.chargedOn) await refund(tx, row.userId, row.chargedOn, this.kind.limit);
    await this.room.callOff(tx, row);
    return this.#update(tx, row, { chargedOn: null });
  }

  /**
   * Tries a failed or outdated record again. `overtake` also moves a pending one to `lane`, at no further cost.
   * Otherwise a pending or ready record is returned as it is, so that a repeated tap does no harm.
   */
  retry(userId: string, id: string, lane: Lane, overtake = false): Promise<Row<Table>> {
    return this.room.deps.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const row = await this.read(tx, userId, id);
      if (row.status === 'blocked') throw new ApiError(409, 'blocked', 'Bu yazı için yorum yapılmıyor.');
      return row.status === 'failed' || this.kind.isOutdated?.(row) || (overtake && row.status === 'pending')
        ? this.begin(tx, row, lane)
        : row;
    });
  }

  #hers(row: { userId: string } | undefined, userId: string): Row<Table> {
    if (row?.userId !== userId) throw notFound(this.kind.missingMessage);
    return row as Row<Table>;
  }

  async #placeOf({ id, status }: Row<Table>): Promise<PlaceInLine | undefined> {
    return status === 'pending' ? this.room.line.placeOf(this.room.deps.db, id) : undefined;
  }

  async #update(tx: Db, { id }: Row<Table>, fields: object): Promise<Row<Table>> {
    return only(
      await tx.update(this.#table).set(fields).where(eq(this.#table.id, id)).returning(),
    ) as Row<Table>;
  }
}
