import type { Routes } from '../../http/routes';
import { Awaited } from '../waiting/awaited';
import { modelOfLane } from '../waiting/writers';
import type { DiaryDeps } from './diary';
import { moodTask } from './mood-task';
import { moodRoutes } from './routes';
import { moods } from './tables';

export function createMoods(deps: Omit<DiaryDeps, 'awaited'>): Routes {
  const awaited = new Awaited(deps.room, {
    name: 'mood',
    table: moods,
    // Far more than the eight moods of a day; what it bounds is retrying, and deleting to log anew.
    limit: { kind: 'mood', perDay: 24 },
    failureCode: 'model_failed',
    missingMessage: 'Bu ruh hâli kaydı bulunamadı.',
    async produce(entry, lane, { signal }) {
      const model = modelOfLane(deps.models, lane);
      return { ...(await model.write(moodTask(entry), { signal })), writer: model.writer };
    },
  });
  return moodRoutes({ ...deps, awaited });
}
