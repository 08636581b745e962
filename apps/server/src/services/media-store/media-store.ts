import type { ImageSize } from '@ruya/core';

export type PictureFiles = Record<ImageSize, Buffer>;

export interface PictureKey {
  userId: string;
  id: string;
}

export interface MediaStore {
  /** Resolves with the picture's path once it would outlive a power cut. A failure leaves no file. */
  write(key: PictureKey, files: PictureFiles): Promise<string>;
  /** Undefined where there is no such file. */
  read(key: PictureKey, size: ImageSize): Promise<Buffer | undefined>;
  /** The id of every picture of hers that has a file, whole or not. */
  list(userId: string): Promise<string[]>;
  /** Removes these pictures, and her folder if that empties it. */
  remove(userId: string, ids: string[]): Promise<void>;
}
