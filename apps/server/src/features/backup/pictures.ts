import { imageSizeSchema } from '@ruya/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { MediaStore, PictureFiles, PictureKey } from '../../services/media-store';
import { dreamImages } from '../pictures/tables';
import type { Entry } from './archive';

const SIZES = imageSizeSchema.options;

/** A picture's files; or, if she has deleted it since the backup began, a note that it is missing. */
export async function pictureEntries(media: MediaStore, key: PictureKey): Promise<Entry[]> {
  const folder = `pictures/${key.userId}/${key.id}`;
  const entries: Entry[] = [];
  for (const size of SIZES) {
    const bytes = await media.read(key, size);
    if (!bytes) return [{ name: `${folder}/missing`, bytes: Buffer.alloc(0) }];
    entries.push({ name: `${folder}/${size}`, bytes });
  }
  return entries;
}

/** Takes a backup's picture entries in order. A picture that the store already has is left as it is. */
export class PictureLoader {
  readonly #written: PictureKey[] = [];
  readonly #missing: string[] = [];
  #files: Record<string, Buffer> = {};

  constructor(private readonly media: MediaStore) {}

  async take({ name, bytes }: Entry): Promise<void> {
    const [, userId = '', id = '', size = ''] = name.split('/');
    const key = { userId, id };
    if (await this.#isStored(key)) return;
    if (size === 'missing') return void this.#missing.push(id);
    this.#files[size] = bytes;
    if (!SIZES.every((size) => size in this.#files)) return;
    await this.media.write(key, this.#files as PictureFiles);
    this.#written.push(key);
    this.#files = {};
  }

  /** So that she is offered Retry, and not a broken picture. */
  async failMissing(tx: Db): Promise<void> {
    const failed = { status: 'failed', errorCode: 'drawing_failed', storagePath: null } as const;
    for (const id of this.#missing) await tx.update(dreamImages).set(failed).where(eq(dreamImages.id, id));
  }

  async undo(): Promise<void> {
    for (const { userId, id } of this.#written) await this.media.remove(userId, [id]);
  }

  async #isStored(key: PictureKey): Promise<boolean> {
    return (await Promise.all(SIZES.map((size) => this.media.read(key, size)))).every(Boolean);
  }
}
