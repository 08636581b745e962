import { exportFileName, turkeyDay } from '@ruya/core';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Routes } from '../../http/routes';
import { jsonOf } from './json';
import { pageOf } from './page';
import type { Part } from './part';
import { zipOf, type Zipped } from './zip';

export function exportRoutes({ db, clock, parts }: { db: Db; clock: Clock; parts: Part[] }): Routes {
  async function* filesOf(userId: string, now: Date): AsyncGenerator<Zipped> {
    yield { name: 'defter.html', content: pageOf(parts, db, userId, now) };
    yield { name: 'defter.json', content: jsonOf(parts, db, userId, now) };
    for (const part of parts) yield* part.files?.(db, userId) ?? [];
  }

  return (api) => {
    api.get('/export', { exposeHeadRoute: false }, ({ caller }, reply) => {
      const now = clock();
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="${exportFileName(turkeyDay(now))}"`)
        .send(zipOf(filesOf(caller.userId, now), now));
    });
  };
}
