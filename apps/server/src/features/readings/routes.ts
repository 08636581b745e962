import {
  idParamsSchema,
  newReadingSchema,
  readingListQuerySchema,
  readingPageSchema,
  readingSchema,
  retrySchema,
  waitQuerySchema,
  type Reading,
  type ReadingListQuery,
  type ReadingPage,
} from '@ruya/core';
import type { Db } from '../../db/database';
import { newestFirst } from '../../http/paging';
import type { Routes } from '../../http/routes';
import { textLane } from '../waiting/writers';
import { deal, type DealerDeps } from './dealer';
import { readings, type ReadingRow } from './tables';

export const toReading = (row: ReadingRow): Reading => ({ ...row, createdAt: row.createdAt.toISOString() });

const pager = newestFirst<ReadingRow>(
  readings,
  [readings.readingDate, readings.createdAt, readings.id],
  (row) => [row.readingDate, row.createdAt, row.id],
  { kindColumn: readings.spread, unread: readings.composed },
);

async function history(
  db: Db,
  userId: string,
  { spread, cursor, limit }: ReadingListQuery,
): Promise<ReadingPage> {
  const { items, nextCursor } = await pager.read(db, userId, { kind: spread, cursor, limit });
  return { items: items.map(toReading), nextCursor };
}

export function readingRoutes(deps: DealerDeps): Routes {
  const { db, models, awaited } = deps;
  return (api) => {
    api.post(
      '/readings',
      { schema: { body: newReadingSchema, response: { 200: readingSchema, 201: readingSchema } } },
      async ({ caller, body }, reply) => {
        const { reading, isNew } = await deal(deps, caller.userId, body.spread);
        return reply.status(isNew ? 201 : 200).send(toReading(reading));
      },
    );

    api.get(
      '/readings',
      { schema: { querystring: readingListQuerySchema, response: { 200: readingPageSchema } } },
      ({ caller, query }) => history(db, caller.userId, query),
    );

    api.get(
      '/readings/:id',
      { schema: { params: idParamsSchema, querystring: waitQuerySchema, response: { 200: readingSchema } } },
      async ({ caller, params, query }) => toReading(await awaited.get(caller.userId, params.id, query.wait)),
    );

    api.post(
      '/readings/:id/retry',
      { schema: { params: idParamsSchema, body: retrySchema, response: { 200: readingSchema } } },
      async ({ caller, params, body }) =>
        toReading(
          await awaited.retry(caller.userId, params.id, textLane(models, body?.writer), !!body?.writer),
        ),
    );
  };
}
