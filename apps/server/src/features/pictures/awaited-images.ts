import { IMAGE_LIMITS } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import { eq } from 'drizzle-orm';
import { only, type Db } from '../../db/database';
import type { ImageModel } from '../../services/image-model';
import type { MediaStore, PictureFiles } from '../../services/media-store';
import { dreams } from '../dreams/tables';
import { lockUser, profileOf } from '../profile/profiles';
import { Awaited } from '../waiting/awaited';
import type { WaitingRoom } from '../waiting/waiting-room';
import { briefOf } from './brief';
import { dreamImages, type ImageRow } from './tables';

export type AwaitedImages = Awaited<typeof dreamImages>;

export const DAILY_PICTURES = { kind: 'picture', perDay: IMAGE_LIMITS.perDay };
export const MISSING_PICTURE = 'Bu görsel bulunamadı.';

interface Deps {
  db: Db;
  room: WaitingRoom;
  interpreter: Interpreter;
  model: ImageModel;
  media: MediaStore;
}

export function awaitedImages({ db, room, interpreter, model, media }: Deps): AwaitedImages {
  /** A deletion takes the same lock, so files are written before it, and swept, or not at all. */
  const store = (image: ImageRow, files: PictureFiles): Promise<string | null> =>
    db.transaction(async (tx) => {
      await lockUser(tx, image.userId);
      return (await tx.$count(dreamImages, eq(dreamImages.id, image.id))) ? media.write(image, files) : null;
    });

  return new Awaited(room, {
    name: 'picture',
    table: dreamImages,
    limit: DAILY_PICTURES,
    failureCode: 'drawing_failed',
    missingMessage: MISSING_PICTURE,
    async produce(image, _lane, { signal }) {
      const { userId, dreamId, style, variant } = image;
      const { text, dreamDate, status } = only(await db.select().from(dreams).where(eq(dreams.id, dreamId)));
      // She has corrected it since she asked, and no model sees crisis wording.
      if (status === 'blocked') return { errorCode: 'drawing_failed' };
      const { sign, gender } = await profileOf(db, userId);
      const brief = briefOf(interpreter, text, { sign, gender, date: dreamDate, seed: dreamId, variant });
      const files = await model.paint({ brief, style }, signal);
      return { maker: model.maker, storagePath: await store(image, files) };
    },
  });
}
