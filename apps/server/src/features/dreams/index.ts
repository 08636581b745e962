import type { Interpreter } from '@ruya/interpreter';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Routes } from '../../http/routes';
import type { TextModels } from '../../services/text-model';
import type { WaitingRoom } from '../waiting/waiting-room';
import { awaitedDreams } from './awaited-dreams';
import { Journal } from './journal';
import { dreamRoutes } from './routes';

interface Deps {
  db: Db;
  clock: Clock;
  room: WaitingRoom;
  interpreter: Interpreter;
  models: TextModels;
}

export function createDreams(deps: Deps): Routes {
  const awaited = awaitedDreams(deps);
  const journal = new Journal({ ...deps, awaited, finder: deps.interpreter.finder });
  return dreamRoutes({ ...deps, awaited, journal });
}
