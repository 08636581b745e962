import { mkdir, open, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { imageSizeSchema, type ImageSize } from '@ruya/core';
import type { MediaStore, PictureFiles, PictureKey } from './media-store';

/** Under `DATA_DIR`. */
export const MEDIA_FOLDER = 'dreams';

const ENDINGS: Record<ImageSize, string> = { full: '.jpg', thumbnail: '.thumb.webp' };
const UNFINISHED = '.part';

const pathOf = ({ userId, id }: PictureKey, size: ImageSize): string =>
  `${MEDIA_FOLDER}/${userId}/${id}${ENDINGS[size]}`;

const ignoring =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException): undefined => {
    if (!codes.includes(error.code ?? '')) throw error;
  };

/** A file's name is durable only once its folder is. Windows can't open a folder, and needs no such step. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

async function writeWhole(file: string, bytes: Buffer): Promise<void> {
  await writeFile(file + UNFINISHED, bytes, { mode: 0o600, flush: true });
  await rename(file + UNFINISHED, file);
}

export function diskStore(dataDir: string): MediaStore {
  const folderOf = (userId: string): string => join(dataDir, MEDIA_FOLDER, userId);
  const fileOf = (key: PictureKey, size: ImageSize): string => join(dataDir, pathOf(key, size));

  async function remove(userId: string, ids: string[]): Promise<void> {
    for (const id of ids) {
      const files = imageSizeSchema.options.map((size) => fileOf({ userId, id }, size));
      await Promise.all(
        files.flatMap((file) => [file, file + UNFINISHED]).map((file) => rm(file, { force: true })),
      );
    }
    await rmdir(folderOf(userId)).catch(ignoring('ENOENT', 'ENOTEMPTY'));
  }

  async function write(key: PictureKey, files: PictureFiles): Promise<string> {
    const folder = folderOf(key.userId);
    const isNew = await mkdir(folder, { recursive: true, mode: 0o700 });
    try {
      for (const size of imageSizeSchema.options) await writeWhole(fileOf(key, size), files[size]);
      await Promise.all((isNew ? [folder, dirname(folder), dataDir] : [folder]).map(flushFolder));
    } catch (error) {
      await remove(key.userId, [key.id]);
      throw error;
    }
    return pathOf(key, 'full');
  }

  return {
    // A deletion of hers may take the folder away in the moment that it is still empty.
    write: async (key, files) => (await write(key, files).catch(ignoring('ENOENT'))) ?? write(key, files),
    read: (key, size) => readFile(fileOf(key, size)).catch(ignoring('ENOENT')),
    async list(userId) {
      const names = (await readdir(folderOf(userId)).catch(ignoring('ENOENT'))) ?? [];
      return [...new Set(names.map((name) => name.replace(/\..*/, '')))];
    },
    remove,
  };
}
