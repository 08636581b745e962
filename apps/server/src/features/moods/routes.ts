import {
  idParamsSchema,
  moodCalendarParamsSchema,
  moodCalendarSchema,
  moodEntrySchema,
  moodListQuerySchema,
  moodPageSchema,
  newMoodSchema,
  retrySchema,
  waitQuerySchema,
  type MoodEntry,
} from '@ruya/core';
import { NO_CONTENT, type Routes } from '../../http/routes';
import { profileOf, requireConsent } from '../profile/profiles';
import { textLane } from '../waiting/writers';
import { deleteMood, logMood, type DiaryDeps } from './diary';
import { moodCalendar, moodHistory, toMoodEntry } from './history';
import type { MoodRow } from './tables';

export function moodRoutes(deps: DiaryDeps): Routes {
  const { db, models, awaited } = deps;
  const withPlace = (row: MoodRow): Promise<MoodEntry> => awaited.withPlace(row, toMoodEntry);

  return (api) => {
    api.post(
      '/moods',
      { schema: { body: newMoodSchema, response: { 200: moodEntrySchema, 201: moodEntrySchema } } },
      async ({ caller, body }, reply) => {
        const { entry, isNew } = await logMood(deps, caller.userId, body);
        return reply.status(isNew ? 201 : 200).send(await withPlace(entry));
      },
    );

    api.get(
      '/moods',
      { schema: { querystring: moodListQuerySchema, response: { 200: moodPageSchema } } },
      ({ caller, query }) => moodHistory(db, caller.userId, query),
    );

    api.get(
      '/moods/calendar/:month',
      { schema: { params: moodCalendarParamsSchema, response: { 200: moodCalendarSchema } } },
      ({ caller, params }) => moodCalendar(db, caller.userId, params.month),
    );

    api.get(
      '/moods/:id',
      {
        schema: { params: idParamsSchema, querystring: waitQuerySchema, response: { 200: moodEntrySchema } },
      },
      async ({ caller, params, query }) => withPlace(await awaited.get(caller.userId, params.id, query.wait)),
    );

    api.post(
      '/moods/:id/retry',
      { schema: { params: idParamsSchema, body: retrySchema, response: { 200: moodEntrySchema } } },
      async ({ caller: { userId }, params, body }) => {
        const lane = textLane(models, body?.writer);
        const { notes } = await awaited.read(db, userId, params.id);
        if (lane === 'model' && notes.length > 0) requireConsent(await profileOf(db, userId));
        return withPlace(await awaited.retry(userId, params.id, lane, !!body?.writer));
      },
    );

    api.delete(
      '/moods/:id',
      { schema: { params: idParamsSchema, response: NO_CONTENT } },
      async ({ caller, params }, reply) => {
        await deleteMood(deps, caller.userId, params.id);
        reply.status(204);
      },
    );
  };
}
