import { AWAITED_STATUSES } from '@ruya/core';
import { date, integer, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/database';
import { owner } from '../auth/tables';

/** The columns of every record that someone waits for. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the columns' types
export const awaitedColumns = <ErrorCode extends string>() => ({
  id: uuid().primaryKey(),
  userId: owner(),
  status: text({ enum: AWAITED_STATUSES }).notNull(),
  errorCode: text().$type<ErrorCode>(),
  /** Rises with each attempt. A job writes only at the revision that it was sent for. */
  revision: integer().notNull().default(0),
  /** The day whose limit the pending attempt counts against. */
  chargedOn: date(),
  createdAt: instant().notNull(),
});
