import { dreamImageSchema, type ImageLinks, type ImageSize } from '@ruya/core';
import { api } from '@/api';
import { SERVER_ADDRESS } from '@/device/server-address';

export const addressIn = (links: ImageLinks, size: ImageSize): string =>
  `${SERVER_ADDRESS}${size === 'full' ? links.url : links.thumbnailUrl}`;

/** An address of a ready picture that works now. The one at hand may be over an hour old. */
export async function pictureAddress(id: string, size: ImageSize): Promise<string> {
  return addressIn(await api.get(`/images/${id}`, dreamImageSchema), size);
}
