import { imageSizeSchema, type ImageLinks, type ImageSize } from '@ruya/core';
import * as z from 'zod';
import type { Clock } from '../../clock';
import { ApiError } from '../../http/api-error';
import type { Secret } from '../../secret';
import type { ImageRow } from './tables';

const LIFE_SECONDS = 3600;
const PURPOSE = 'picture';

export const signedQuerySchema = z.object({
  size: imageSizeSchema.default('full'),
  expires: z.string().default(''),
  signature: z.string().default(''),
});

/** Addresses that open one picture for an hour, with no token. */
export class Links {
  constructor(private readonly deps: { secret: Secret; clock: Clock }) {}

  of({ id, status }: Pick<ImageRow, 'id' | 'status'>): ImageLinks {
    if (status !== 'ready') return { id, url: null, thumbnailUrl: null };
    const expires = String(Math.floor(this.#now()) + LIFE_SECONDS);
    const link = (size: ImageSize): string => {
      const signature = this.deps.secret.sign(PURPOSE, id, size, expires);
      return `/api/images/${id}/file?${new URLSearchParams({ size, expires, signature })}`;
    };
    return { id, url: link('full'), thumbnailUrl: link('thumbnail') };
  }

  check(id: string, { size, expires, signature }: z.infer<typeof signedQuerySchema>): void {
    if (!this.deps.secret.verify(signature, PURPOSE, id, size, expires))
      throw new ApiError(403, 'bad_signature', 'Bu görsel bağlantısı geçerli değil.');
    if (Number(expires) <= this.#now())
      throw new ApiError(
        403,
        'link_expired',
        'Bu görsel bağlantısının süresi dolmuş. Görseli rüyanın sayfasından yeniden aç.',
      );
  }

  #now(): number {
    return this.deps.clock().getTime() / 1000;
  }
}
