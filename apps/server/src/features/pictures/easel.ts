import { randomUUID } from 'node:crypto';
import { IMAGE_LIMITS, turkeyDay, type DreamImages, type NewImage } from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import { ApiError, idTaken, notFound } from '../../http/api-error';
import { MISSING_DREAM } from '../dreams/sections';
import { dreams, type DreamRow } from '../dreams/tables';
import { leftOn } from '../limits/ledger';
import { lockUser, profileOf, requireConsent } from '../profile/profiles';
import { DAILY_PICTURES, type AwaitedImages } from './awaited-images';
import { dreamImages, type ImageRow } from './tables';

const VARIANTS = [...Array(IMAGE_LIMITS.perDream).keys()];

/** A failed picture takes up none of a dream's places. */
const freeVariants = (images: ImageRow[]): number[] =>
  VARIANTS.filter((free) => !images.some(({ status, variant }) => variant === free && status !== 'failed'));

async function picturedDream(
  db: Db,
  userId: string,
  id: string,
): Promise<Pick<DreamRow, 'status'> & { images: ImageRow[] }> {
  const rows = await db
    .select({ status: dreams.status, image: dreamImages })
    .from(dreams)
    .leftJoin(dreamImages, eq(dreamImages.dreamId, dreams.id))
    .where(and(eq(dreams.id, id), eq(dreams.userId, userId)))
    .orderBy(dreamImages.createdAt, dreamImages.variant);
  if (!rows[0]) throw notFound(MISSING_DREAM);
  return { status: rows[0].status, images: rows.flatMap(({ image }) => image ?? []) };
}

/** The variant for one more picture of the dream, or the reason why there can be none. */
async function takePlace(
  tx: Db,
  userId: string,
  dream: Awaited<ReturnType<typeof picturedDream>>,
): Promise<number> {
  requireConsent(await profileOf(tx, userId));
  if (dream.status !== 'ready')
    throw new ApiError(409, 'dream_not_ready', 'Görsel, yalnızca yorumu hazır olan bir rüya için çizilir.');
  const [variant] = freeVariants(dream.images);
  if (variant !== undefined) return variant;
  throw new ApiError(429, 'dream_limit', `Bir rüya için en fazla ${IMAGE_LIMITS.perDream} görsel çizilir.`);
}

/** Begins pictures, within a dream's limit and the day's. */
export class Easel {
  constructor(private readonly deps: { db: Db; clock: Clock; awaited: AwaitedImages }) {}

  async imagesOf(
    userId: string,
    dreamId: string,
  ): Promise<{ images: ImageRow[]; left: DreamImages['left'] }> {
    const { db, clock } = this.deps;
    const { images } = await picturedDream(db, userId, dreamId);
    const today = await leftOn(db, userId, turkeyDay(clock()), DAILY_PICTURES);
    return { images, left: { dream: freeVariants(images).length, today } };
  }

  begin(
    userId: string,
    dreamId: string,
    { id = randomUUID(), style }: NewImage,
  ): Promise<{ image: ImageRow; isNew: boolean }> {
    const { db, clock, awaited } = this.deps;
    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const dream = await picturedDream(tx, userId, dreamId);
      const earlier = dream.images.find((image) => image.id === id && image.style === style);
      if (earlier) return { image: earlier, isNew: false };
      const variant = await takePlace(tx, userId, dream);
      const [image] = await tx
        .insert(dreamImages)
        .values({ id, userId, dreamId, style, variant, status: 'pending', createdAt: clock() })
        .onConflictDoNothing()
        .returning();
      if (!image) throw idTaken('Bu kimlikle başka bir görsel istenmiş.');
      return { image: await awaited.begin(tx, image, 'picture'), isNew: true };
    });
  }

  /** A pending or ready picture is returned as it is, so that a repeated tap does no harm. */
  retry(userId: string, id: string): Promise<ImageRow> {
    const { db, awaited } = this.deps;
    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      const image = await awaited.read(tx, userId, id);
      if (image.status !== 'failed') return image;
      const variant = await takePlace(tx, userId, await picturedDream(tx, userId, image.dreamId));
      await tx.update(dreamImages).set({ variant }).where(eq(dreamImages.id, id));
      return awaited.begin(tx, image, 'picture');
    });
  }
}
