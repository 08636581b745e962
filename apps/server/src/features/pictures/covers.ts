import type { DreamPage } from '@ruya/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { Links } from './links';
import { dreamImages } from './tables';

const newestPictures = prepared((db, { ids }: Slots<'ids'>) =>
  db
    .selectDistinctOn([dreamImages.dreamId], { id: dreamImages.id, dreamId: dreamImages.dreamId })
    .from(dreamImages)
    .where(and(sql`${dreamImages.dreamId} = any(${ids})`, eq(dreamImages.status, 'ready')))
    .orderBy(dreamImages.dreamId, desc(dreamImages.createdAt)),
);

/** Gives each dream of a page its newest picture, if it has any. */
export async function withCovers(db: Db, links: Links, page: DreamPage): Promise<DreamPage> {
  const newest = await newestPictures(db, { ids: page.items.map(({ id }) => id) });
  const covers = new Map(newest.map(({ id, dreamId }) => [dreamId, links.of({ id, status: 'ready' })]));
  for (const dream of page.items) dream.cover = covers.get(dream.id);
  return page;
}
