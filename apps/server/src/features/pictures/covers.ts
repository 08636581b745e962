import type { DreamPage } from '@ruya/core';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Links } from './links';
import { dreamImages } from './tables';

/** Gives each dream of a page its newest picture, if it has any. */
export async function withCovers(db: Db, links: Links, page: DreamPage): Promise<DreamPage> {
  const ids = page.items.map(({ id }) => id);
  const newest = await db
    .selectDistinctOn([dreamImages.dreamId], { id: dreamImages.id, dreamId: dreamImages.dreamId })
    .from(dreamImages)
    .where(and(inArray(dreamImages.dreamId, ids), eq(dreamImages.status, 'ready')))
    .orderBy(dreamImages.dreamId, desc(dreamImages.createdAt));
  const covers = new Map(newest.map(({ id, dreamId }) => [dreamId, links.of({ id, status: 'ready' })]));
  return { ...page, items: page.items.map((dream) => ({ ...dream, cover: covers.get(dream.id) })) };
}
