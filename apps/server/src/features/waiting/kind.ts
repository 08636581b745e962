import type { InferInsertModel, InferSelectModel } from 'drizzle-orm';
import { pgTable, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { DailyLimit } from '../limits/ledger';
import type { Attempt } from './attempt';
import { awaitedColumns } from './columns';
import type { Lane } from './waiting-room';

// Drizzle can't type a query on a generic table, so queries are typed by this one, which is never created.
// eslint-disable-next-line @typescript-eslint/no-unused-vars
const shared = pgTable('shared', awaitedColumns());
export type SharedTable = typeof shared;
type SharedRow = SharedTable['$inferSelect'];

export type AwaitedTable = PgTable & Record<keyof SharedRow, PgColumn>;
export type Row<Table extends AwaitedTable> = InferSelectModel<Table> & SharedRow;
export type Fields<Table extends AwaitedTable> = Partial<InferInsertModel<Table>>;

/** What a feature says about its kind of record. */
export interface Kind<Table extends AwaitedTable> {
  name: string;
  table: Table;
  limit?: DailyLimit;
  /** The `errorCode` of a record whose `produce` threw. */
  failureCode: string;
  missingMessage: string;
  /** Whether a record that has not failed may be tried again all the same. */
  isOutdated?(row: Row<Table>): boolean;
  /** What the record shows before an attempt has written anything, and again if the attempt fails. */
  atOnce?(row: Row<Table>, lane: Lane): Fields<Table>;
  /** Makes the result. The record becomes ready, unless the fields hold an `errorCode`. */
  produce(row: Row<Table>, lane: Lane, attempt: Attempt<Fields<Table>>): Promise<Fields<Table>>;
}
