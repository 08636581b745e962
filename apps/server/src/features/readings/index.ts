import type { ContentFolder } from '@ruya/content';
import type { Routes } from '../../http/routes';
import { Awaited } from '../waiting/awaited';
import type { WaitingRoom } from '../waiting/waiting-room';
import { modelOfLane } from '../waiting/writers';
import { SPREADS_PER_DAY, type DealerDeps } from './dealer';
import { faceRoutes } from './face-routes';
import { readingTask } from './reading-task';
import { readingRoutes } from './routes';
import { readings } from './tables';

type Deps = Omit<DealerDeps, 'awaited'> & { room: WaitingRoom; content: ContentFolder };

export function createReadings(deps: Deps): Routes[] {
  const awaited = new Awaited(deps.room, {
    name: 'reading',
    table: readings,
    // Room for every reading of a day; what it bounds is the retries.
    limit: { kind: 'reading', perDay: SPREADS_PER_DAY + 1 },
    failureCode: 'model_failed',
    missingMessage: 'Bu açılım bulunamadı.',
    async produce(reading, lane, { signal }) {
      const model = modelOfLane(deps.models, lane);
      return { text: await model.write(readingTask(reading), { signal }), writer: model.writer };
    },
  });
  return [readingRoutes({ ...deps, awaited }), faceRoutes(deps.content)];
}
