import type { ImageSize } from '@ruya/core';
import { pictureStore } from '@/device/picture-store';

const MAX_BYTES = 80_000_000;
const EXTENSIONS: Record<ImageSize, string> = { full: 'jpg', thumbnail: 'webp' };
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const nameOf = (id: string, size: ImageSize): string => `${id}.${EXTENSIONS[size]}`;
const idOf = (name: string): string => name.slice(0, name.indexOf('.'));

/** Her pictures on the device. One stays as long as a saved reply names it, so it goes with its dream. */
export class KeptPictures {
  private named = new Set<string>();
  /** Whether the store may hold a picture that has not been compared with `named`. */
  private grown = true;
  private closed = false;

  find(id: string, size: ImageSize): Promise<string | null> {
    return pictureStore.find(nameOf(id, size)).catch(() => null);
  }

  async download(id: string, size: ImageSize, url: string): Promise<string> {
    const uri = await pictureStore.download(nameOf(id, size), url);
    // She may have signed out while it was on its way.
    if (this.closed) await pictureStore.remove(nameOf(id, size));
    this.grown = true;
    await this.makeRoom();
    return uri;
  }

  /** Removes each picture whose id is not in `saved`. */
  async keepThoseIn(saved: string): Promise<void> {
    const named = new Set(saved.match(ID));
    const mayBeStale = this.grown || [...this.named].some((id) => !named.has(id));
    [this.named, this.grown] = [named, false];
    if (!mayBeStale) return;
    for (const { name } of await pictureStore.list())
      if (!this.closed && !this.named.has(idOf(name))) await pictureStore.remove(name);
  }

  close(): Promise<void> {
    this.closed = true;
    return pictureStore.clear();
  }

  /** The oldest go first. */
  private async makeRoom(): Promise<void> {
    let room = MAX_BYTES;
    for (const { name, bytes } of (await pictureStore.list()).sort((a, b) => b.savedAt - a.savedAt))
      if ((room -= bytes) < 0) await pictureStore.remove(name);
  }
}
