import {
  idParamsSchema,
  newReadingSchema,
  readingListQuerySchema,
  readingPageSchema,
  readingSchema,
  retrySchema,
  waitQuerySchema,
  type Reading,
} from '@ruya/core';
import type { Routes } from '../../http/routes';
import { textLane } from '../waiting/writers';
import { deal, type DealerDeps } from './dealer';
import { readingHistory, toReading } from './history';
import type { ReadingRow } from './tables';

export function readingRoutes(deps: DealerDeps): Routes {
  const { db, models, awaited } = deps;
  const withPlace = (row: ReadingRow): Promise<Reading> => awaited.withPlace(row, toReading);

  return (api) => {
    api.post(
      '/readings',
      { schema: { body: newReadingSchema, response: { 200: readingSchema, 201: readingSchema } } },
      async ({ caller, body }, reply) => {
        const { reading, isNew } = await deal(deps, caller.userId, body.spread);
        return reply.status(isNew ? 201 : 200).send(await withPlace(reading));
      },
    );

    api.get(
      '/readings',
      { schema: { querystring: readingListQuerySchema, response: { 200: readingPageSchema } } },
      ({ caller, query }) => readingHistory(db, caller.userId, query),
    );

    api.get(
      '/readings/:id',
      { schema: { params: idParamsSchema, querystring: waitQuerySchema, response: { 200: readingSchema } } },
      async ({ caller, params, query }) => withPlace(await awaited.get(caller.userId, params.id, query.wait)),
    );

    api.post(
      '/readings/:id/retry',
      { schema: { params: idParamsSchema, body: retrySchema, response: { 200: readingSchema } } },
      async ({ caller, params, body }) =>
        withPlace(
          await awaited.retry(caller.userId, params.id, textLane(models, body?.writer), !!body?.writer),
        ),
    );
  };
}
