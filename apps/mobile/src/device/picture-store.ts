import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './new-id';
import type { PictureStore } from './types';

/** How the files that are made for sharing and saving begin. */
const HANDED_OVER = 'ruya-';

/** The cache stays out of the phone's backups. The system may empty it when the phone is full. */
const folder = (): Directory => new Directory(Paths.cache, 'pictures');

const filesIn = (directory: Directory): File[] =>
  directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];

export const pictureStore: PictureStore = {
  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },

  async download(name, url) {
    folder().create({ idempotent: true });
    // On Android a download that is cut off leaves its beginning behind.
    const part = new File(Paths.cache, `${HANDED_OVER}${newId()}.part`);
    const whole = new File(folder(), name);
    try {
      await File.downloadFileAsync(url, part);
    } catch (error) {
      if (part.exists) part.delete();
      throw error;
    }
    await part.move(whole, { overwrite: true });
    return whole.uri;
  },

  list: async () =>
    filesIn(folder()).map(({ name, size, lastModified }) => ({
      name,
      bytes: size,
      savedAt: lastModified ?? 0,
    })),

  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },

  async clear() {
    if (folder().exists) folder().delete();
    for (const file of filesIn(Paths.cache)) if (file.name.startsWith(HANDED_OVER)) file.delete();
  },
};
