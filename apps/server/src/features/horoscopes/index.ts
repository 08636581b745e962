import type { ContentFolder } from '@ruya/content';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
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
