import type { ImageStyle, Maker } from '@ruya/core';
import type { DreamBrief } from '@ruya/illustrator';
import type { PictureFiles } from '../media-store';

/** What is to be pictured. It holds symbol ids, and none of her words. */
export interface Commission {
  brief: DreamBrief;
  style: ImageStyle;
}

export interface ImageModel {
  maker: Maker;
  /** A 1080×1920 JPEG without metadata, and its thumbnail. */
  paint(commission: Commission, signal?: AbortSignal): Promise<PictureFiles>;
  /** What is under way rejects with `Interrupted`. */
  stop(): void;
}

/** The work on pixels and on the picture content, which holds its thread. */
export interface Studio {
  illustrate(commission: Commission): Promise<PictureFiles>;
  /** The English prompt for a diffusion model. */
  describe(commission: Commission): Promise<string>;
  /** Brings another maker's picture to the Story format. */
  frame(picture: Buffer): Promise<PictureFiles>;
  stop?(): void;
}

/** `code` reaches the log and the command's user. */
export class PictureFailure extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}

/** No picture is waited for longer. */
export const PATIENCE_MS = 90_000;
