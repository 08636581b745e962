import { clear, createStore, del, get, set, values } from 'idb-keyval';
import type { PictureStore } from './types';

// Unlike the Cache API, IndexedDB is there over plain HTTP too.
const store = createStore('pictures', 'files');
const uris = new Map<string, string>();

function uriOf(file: File): string {
  const uri = uris.get(file.name) ?? URL.createObjectURL(file);
  uris.set(file.name, uri);
  return uri;
}

function release(name: string): void {
  URL.revokeObjectURL(uris.get(name) ?? '');
  uris.delete(name);
}

export const pictureStore: PictureStore = {
  async find(name) {
    const file = await get<File>(name, store);
    return file ? uriOf(file) : null;
  },

  async download(name, url) {
    // A copy in the browser's own cache would outlive deletion and sign-out.
    const reply = await fetch(url, { cache: 'no-store' });
    if (!reply.ok) throw new Error(`The picture answered ${reply.status}`);
    const picture = await reply.blob();
    const file = new File([picture], name, { type: picture.type });
    await set(name, file, store);
    return uriOf(file);
  },

  list: async () =>
    (await values<File>(store)).map(({ name, size, lastModified }) => ({
      name,
      bytes: size,
      savedAt: lastModified,
    })),

  remove(name) {
    release(name);
    return del(name, store);
  },

  clear() {
    [...uris.keys()].forEach(release);
    return clear(store);
  },
};
