import {
  type DreamImage,
  type DreamImages,
  dreamImageSchema,
  dreamImagesSchema,
  type NewImage,
} from '@ruya/core';
import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api, awaitedRecord, KEEP_OFFLINE } from '@/api';
import { dreamKey, JOURNAL } from '@/features/dreams/queries';

// Under the dream's key, so that they are forgotten with it.
const listKey = (dreamId: string): QueryKey => [...dreamKey(dreamId), 'images'];
const imageKey = (dreamId: string, id: string): QueryKey => [...dreamKey(dreamId), 'image', id];

const PENDING_POLL_MS = 2000;

export function useDreamImages(dreamId: string): UseQueryResult<DreamImages> {
  const client = useQueryClient();
  const query = useQuery({
    queryKey: listKey(dreamId),
    queryFn: () => api.get(`/dreams/${encodeURIComponent(dreamId)}/images`, dreamImagesSchema),
    meta: KEEP_OFFLINE,
    // The day's count changes with her other dreams too.
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.items.some(isPending)) && PENDING_POLL_MS,
  });
  useWhenSettled(Boolean(query.data?.items.some(isPending)), () =>
    client.invalidateQueries({ queryKey: [...JOURNAL, 'list'] }),
  );
  return query;
}

const isPending = (image?: DreamImage): boolean => image?.status === 'pending';

function useWhenSettled(pending: boolean, act: () => unknown): void {
  const wasPending = useRef(pending);
  useEffect(() => {
    if (wasPending.current && !pending) act();
    wasPending.current = pending;
  });
}

function refreshLists(client: QueryClient, dreamId: string): void {
  for (const queryKey of [listKey(dreamId), [...JOURNAL, 'list']])
    void client.invalidateQueries({ queryKey });
}

/** It opens at once from its dream's list, offline too. */
export function useImage(dreamId: string, id: string): UseQueryResult<DreamImage> {
  const client = useQueryClient();
  const query = useQuery({
    ...awaitedRecord(imageKey(dreamId, id), `/images/${encodeURIComponent(id)}`, dreamImageSchema),
    initialData: () =>
      client.getQueryData<DreamImages>(listKey(dreamId))?.items.find((image) => image.id === id),
    initialDataUpdatedAt: 0,
  });
  useWhenSettled(isPending(query.data), () => refreshLists(client, dreamId));
  return query;
}

function useBeginning<Input>(
  begin: (input: Input) => Promise<DreamImage>,
): UseMutationResult<DreamImage, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: begin,
    onSuccess(image) {
      client.setQueryData(imageKey(image.dreamId, image.id), image);
      refreshLists(client, image.dreamId);
    },
  });
}

export const useNewImage = (dreamId: string): UseMutationResult<DreamImage, Error, NewImage> =>
  useBeginning((body) => api.post(`/dreams/${dreamId}/images`, dreamImageSchema, body));

export const useImageRetry = (): UseMutationResult<DreamImage, Error, string> =>
  useBeginning((id) => api.post(`/images/${id}/retry`, dreamImageSchema));
