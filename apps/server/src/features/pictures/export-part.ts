import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { MediaStore } from '../../services/media-store';
import { inBatches, type Part } from '../export/part';
import { dreamImages } from './tables';

const fileOf = (id: string): string => `gorseller/${id}.jpg`;

/** For each of these dreams, where its pictures are in the zip. */
export async function pictureFilesOf(db: Db, dreamIds: string[]): Promise<(dreamId: string) => string[]> {
  const ready = await db
    .select({ id: dreamImages.id, dreamId: dreamImages.dreamId })
    .from(dreamImages)
    .where(and(inArray(dreamImages.dreamId, dreamIds), eq(dreamImages.status, 'ready')))
    .orderBy(dreamImages.createdAt);
  return (dreamId) => ready.filter((image) => image.dreamId === dreamId).map(({ id }) => fileOf(id));
}

const read = inBatches(dreamImages, [dreamImages.createdAt], (rows) =>
  rows.map(({ id, dreamId, style, status, maker, createdAt }) => ({
    id,
    dreamId,
    style,
    status,
    maker,
    createdAt,
    file: status === 'ready' ? fileOf(id) : null,
  })),
);

export const imagesPart = (media: MediaStore): Part => ({
  name: 'images',
  tables: [dreamImages],
  read,
  async *files(db, userId) {
    for await (const images of read(db, userId)) {
      for (const { id, file } of images) {
        const content = file && (await media.read({ userId, id }, 'full'));
        if (content) yield { name: file, content };
      }
    }
  },
});
