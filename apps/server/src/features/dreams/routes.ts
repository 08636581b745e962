import {
  dreamChangesSchema,
  dreamListQuerySchema,
  dreamMonthsSchema,
  dreamPageSchema,
  dreamSchema,
  dreamSearchSchema,
  idParamsSchema,
  newDreamSchema,
  retrySchema,
  waitQuerySchema,
  type Dream,
} from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import type { Db } from '../../db/database';
import { NO_CONTENT, type Routes } from '../../http/routes';
import type { TextModels } from '../../services/text-model';
import type { Pictures } from '../pictures';
import { textLane } from '../waiting/writers';
import { archiveMonths, searchArchive } from './archive';
import type { AwaitedDreams } from './awaited-dreams';
import type { Journal } from './journal';
import { toDream } from './sections';
import type { DreamRow } from './tables';

interface Deps {
  db: Db;
  interpreter: Interpreter;
  models: TextModels;
  journal: Journal;
  awaited: AwaitedDreams;
  pictures: Pictures;
}

export function dreamRoutes(deps: Deps): Routes {
  const { db, models, journal, awaited } = deps;
  const withPlace = (row: DreamRow): Promise<Dream> => awaited.withPlace(row, toDream);

  return (api) => {
    api.post(
      '/dreams',
      { schema: { body: newDreamSchema, response: { 200: dreamSchema, 201: dreamSchema } } },
      async ({ caller, body }, reply) => {
        const lane = textLane(models);
        const { dream, isNew } = await journal.write(caller.userId, body, lane);
        return reply
          .status(isNew ? 201 : 200)
          .send(lane === 'model' ? await withPlace(dream) : toDream(dream));
      },
    );

    api.get(
      '/dreams',
      { schema: { querystring: dreamListQuerySchema, response: { 200: dreamPageSchema } } },
      ({ caller, query }) => searchArchive(deps, caller.userId, query).then(deps.pictures.withCovers),
    );

    // A POST, so that what she searches for is in no URL.
    api.post(
      '/dreams/search',
      { schema: { body: dreamSearchSchema, response: { 200: dreamPageSchema } } },
      ({ caller, body }) => searchArchive(deps, caller.userId, body).then(deps.pictures.withCovers),
    );

    api.get('/dreams/months', { schema: { response: { 200: dreamMonthsSchema } } }, async ({ caller }) => ({
      items: await archiveMonths(db, caller.userId),
    }));

    api.get(
      '/dreams/:id',
      { schema: { params: idParamsSchema, querystring: waitQuerySchema, response: { 200: dreamSchema } } },
      async ({ caller, params, query }) => withPlace(await awaited.get(caller.userId, params.id, query.wait)),
    );

    api.patch(
      '/dreams/:id',
      { schema: { params: idParamsSchema, body: dreamChangesSchema, response: { 200: dreamSchema } } },
      async ({ caller, params, body }) =>
        withPlace(await journal.correct(caller.userId, params.id, body, textLane(models))),
    );

    api.post(
      '/dreams/:id/retry',
      { schema: { params: idParamsSchema, body: retrySchema, response: { 200: dreamSchema } } },
      async ({ caller, params, body }) =>
        withPlace(
          await journal.retry(caller.userId, params.id, textLane(models, body?.writer), !!body?.writer),
        ),
    );

    api.delete(
      '/dreams/:id',
      { schema: { params: idParamsSchema, response: NO_CONTENT } },
      async ({ caller, params }, reply) => {
        await journal.erase(caller.userId, params.id);
        reply.status(204);
      },
    );

    api.delete('/dreams', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
      await journal.erase(caller.userId);
      reply.status(204);
    });
  };
}
