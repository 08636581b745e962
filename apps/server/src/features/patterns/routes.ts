import {
  calendarQuerySchema,
  dreamCalendarSchema,
  idParamsSchema,
  memorySchema,
  patternsQuerySchema,
  patternsSchema,
  turkeyDay,
} from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Routes } from '../../http/routes';
import { completeTraits } from '../dreams/traits';
import { memoryOf } from './memory';
import { calendarOf, patternsOf } from './patterns';
import { symbolsById } from './telling';

export function patternRoutes({
  db,
  clock,
  interpreter,
}: {
  db: Db;
  clock: Clock;
  interpreter: Interpreter;
}): Routes {
  const lexicon = symbolsById(interpreter.lexicon);
  return (api) => {
    api.get(
      '/patterns',
      { schema: { querystring: patternsQuerySchema, response: { 200: patternsSchema } } },
      async ({ caller: { userId }, query: { range } }) => {
        await completeTraits(db, interpreter, userId);
        return patternsOf(db, lexicon, { userId, range, today: turkeyDay(clock()) });
      },
    );

    api.get(
      '/patterns/calendar',
      { schema: { querystring: calendarQuerySchema, response: { 200: dreamCalendarSchema } } },
      async ({ caller: { userId }, query }) => {
        await completeTraits(db, interpreter, userId);
        return { days: await calendarOf(db, userId, query.month) };
      },
    );

    api.get(
      '/dreams/:id/memory',
      { schema: { params: idParamsSchema, response: { 200: memorySchema } } },
      async ({ caller: { userId }, params }) => {
        await completeTraits(db, interpreter, userId);
        return memoryOf(db, lexicon, userId, params.id);
      },
    );
  };
}
