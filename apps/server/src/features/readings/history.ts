import type { Reading, ReadingListQuery, ReadingPage } from '@ruya/core';
import type { Db } from '../../db/database';
import { newestFirst } from '../../http/paging';
import { readings, type ReadingRow } from './tables';

export const toReading = (row: ReadingRow): Reading => ({ ...row, createdAt: row.createdAt.toISOString() });

const pager = newestFirst<ReadingRow>(
  readings,
  [readings.readingDate, readings.createdAt, readings.id],
  (row) => [row.readingDate, row.createdAt, row.id],
  { kindColumn: readings.spread, unread: readings.composed },
);

export async function readingHistory(
  db: Db,
  userId: string,
  { spread, cursor, limit }: ReadingListQuery,
): Promise<ReadingPage> {
  const { items, nextCursor } = await pager.read(db, userId, { kind: spread, cursor, limit });
  return { items: items.map(toReading), nextCursor };
}
