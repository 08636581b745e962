import { lt } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Queue } from '../../db/queue';
import type { ApiOptions } from '../../http/api';
import type { Log } from '../../log';
import type { Secret } from '../../secret';
import type { Mailer } from '../../services/mailer/mailer';
import type { Erase } from '../pictures/erasure';
import { accountRoutes } from './account-routes';
import { Challenges } from './challenges';
import { Entrance } from './entrance';
import { entranceRoutes } from './entrance-routes';
import { Passwords } from './passwords';
import { RefreshCookie } from './refresh-cookie';
import { Sessions } from './sessions';
import * as tables from './tables';
import { Throttle } from './throttle';

interface Deps {
  db: Db;
  clock: Clock;
  queue: Queue;
  secret: Secret;
  mailer: Mailer;
  log: Log;
  publicUrl(): string;
  erase: Erase;
}

export function createAuth(deps: Deps): ApiOptions {
  const { db, clock, queue, secret, mailer } = deps;
  const throttle = new Throttle(deps);
  const sessions = new Sessions(deps);
  const passwords = new Passwords({ throttle, secret });
  const challenges = new Challenges({ ...deps, throttle });
  const cookie = new RefreshCookie(deps.publicUrl);
  const parts = { ...deps, mail: mailer.mode, throttle, sessions, passwords, challenges, cookie };

  queue.define('forget-expired-secrets', { schedule: '10 * * * *' }, async () => {
    for (const table of [tables.sessions, tables.challenges, tables.throttles]) {
      await db.delete(table).where(lt(table.expiresAt, clock()));
    }
  });

  return {
    routes: [entranceRoutes({ ...parts, entrance: new Entrance(parts) }), accountRoutes(parts)],
    identify: (authorization) => sessions.identify(authorization),
  };
}
