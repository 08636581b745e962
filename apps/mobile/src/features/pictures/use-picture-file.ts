import type { ImageLinks, ImageSize } from '@ruya/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiFailure, currentSession } from '@/api';
import { addressIn, pictureAddress } from './picture-address';

/** The device's copy of a ready picture, fetched if there is none yet. */
export async function pictureFile(image: ImageLinks, size: ImageSize): Promise<string> {
  const pictures = currentSession()?.cache.pictures;
  if (!pictures) throw new ApiFailure('signed-out');
  const kept = await pictures.find(image.id, size);
  if (kept) return kept;
  try {
    return await pictures.download(image.id, size, addressIn(image, size));
  } catch {
    // The address at hand may have expired. A device with no room shows the new one without keeping it.
    const address = await pictureAddress(image.id, size);
    return pictures.download(image.id, size, address).catch(() => address);
  }
}

function useFile(image: ImageLinks, size: ImageSize, enabled = true): UseQueryResult<string> {
  return useQuery({
    queryKey: ['picture-file', image.id, size],
    queryFn: () => pictureFile(image, size),
    enabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Offline, the small copy from a list stands in for a large one that she has never opened. */
export function usePictureFile(image: ImageLinks, size: ImageSize): string | undefined {
  const wanted = useFile(image, size);
  const small = useFile(image, 'thumbnail', wanted.isError);
  return wanted.data ?? small.data;
}
