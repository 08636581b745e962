import type { ContentFolder } from '@ruya/content';
import { horoscopeParamsSchema, horoscopeSchema } from '@ruya/core';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import type { Routes } from '../../http/routes';
import type { TextModels } from '../../services/text-model';
import { loadAlmanac } from './composer/almanac';
import { Horoscopes } from './horoscopes';
import { scheduleHoroscopes } from './jobs';

interface Deps {
  db: Db;
  clock: Clock;
  queue: Queue;
  models: TextModels;
  content: ContentFolder;
}

export function createHoroscopes(deps: Deps): Horoscopes {
  const horoscopes = new Horoscopes({ ...deps, almanac: loadAlmanac(deps.content) });
  scheduleHoroscopes({ ...deps, horoscopes });
  return horoscopes;
}

export function horoscopeRoutes(horoscopes: Horoscopes): Routes {
  return (api) => {
    api.get(
      '/horoscopes/:sign/:period',
      { schema: { params: horoscopeParamsSchema, response: { 200: horoscopeSchema } } },
      ({ params }) => horoscopes.current(params.sign, params.period),
    );
  };
}
