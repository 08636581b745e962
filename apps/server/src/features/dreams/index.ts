import type { Interpreter } from '@ruya/interpreter';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Routes } from '../../http/routes';
import type { TextModels } from '../../services/text-model';
import type { Pictures } from '../pictures';
import type { WaitingRoom } from '../waiting/waiting-room';
import { awaitedDreams } from './awaited-dreams';
import { Handover } from './handover';
import { Journal } from './journal';
import { dreamRoutes } from './routes';

interface Deps {
  db: Db;
  clock: Clock;
  room: WaitingRoom;
  interpreter: Interpreter;
  models: TextModels;
  pictures: Pictures;
}

export function createDreams(deps: Deps): Routes {
  const handover = new Handover(deps.interpreter.finder);
  const awaited = awaitedDreams({ ...deps, handover });
  const journal = new Journal({ ...deps, awaited, handover, erase: deps.pictures.erase });
  return dreamRoutes({ ...deps, awaited, journal });
}
