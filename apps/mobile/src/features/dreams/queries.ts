import {
  type ArchiveFilter,
  type Dream,
  type DreamChanges,
  type DreamMonths,
  dreamMonthsSchema,
  type DreamPage,
  dreamPageSchema,
  dreamSchema,
} from '@ruya/core';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, awaitedRecord, isGone, KEEP_OFFLINE, type Retry, settleFromList, useRetry } from '@/api';
import { pictureStore } from '@/device/picture-store';
import { dropUnsavedCorrections } from './unsaved-correction';

/** Whatever is computed from her dreams has a key under this one, and is fetched again when one changes. */
export const JOURNAL = ['dreams'] as const;
const LISTS = { queryKey: [...JOURNAL, 'list'] };
const DREAM = 'dream';
export const dreamKey = (id: string): QueryKey => [DREAM, id];

const PENDING_LIST_POLL_MS = 3000;

type Pages = InfiniteData<DreamPage>;

export function useArchive(filter: ArchiveFilter = {}): UseInfiniteQueryResult<Dream[]> {
  return useInfiniteQuery({
    queryKey: [...LISTS.queryKey, filter],
    async queryFn({ client, pageParam }) {
      // A POST, so that what she searches for never appears in a URL.
      const page = await api.post('/dreams/search', dreamPageSchema, {
        ...filter,
        cursor: pageParam ?? undefined,
      });
      settleFromList(client, dreamKey, page.items);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: dreamsIn,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      dreamsIn(state.data).some(({ status }) => status === 'pending') && PENDING_LIST_POLL_MS,
    ...(filter.query ? { gcTime: 60_000 } : { meta: KEEP_OFFLINE }),
  });
}

function dreamsIn(list: Pages | undefined): Dream[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

export function useDreamMonths(): UseQueryResult<DreamMonths> {
  return useQuery({
    queryKey: [...JOURNAL, 'months'],
    queryFn: () => api.get('/dreams/months', dreamMonthsSchema),
    meta: KEEP_OFFLINE,
  });
}

/** Changes or drops a dream in each list that holds it. `setQueryData` would also make a stale list fresh. */
function editInLists(client: QueryClient, id: string, edit: (listed: Dream) => Dream[]): void {
  for (const query of client.getQueryCache().findAll(LISTS)) {
    const list = query.state.data as Pages | undefined;
    if (!list || !dreamsIn(list).some((dream) => dream.id === id)) continue;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((dream) => (dream.id === id ? edit(dream) : dream)),
    }));
    query.setState({ data: { ...list, pages } });
  }
}

/** A dream opens at once from any list that holds it, offline too; and the lists follow what becomes of it. */
export function useDream(id: string): UseQueryResult<Dream> {
  const client = useQueryClient();
  const query = useQuery({
    ...awaitedRecord(dreamKey(id), `/dreams/${encodeURIComponent(id)}`, dreamSchema),
    initialData: () =>
      client
        .getQueriesData<Pages>(LISTS)
        .flatMap(([, list]) => dreamsIn(list))
        .find((dream) => dream.id === id),
    initialDataUpdatedAt: 0,
  });
  const dream = query.data;
  useEffect(() => {
    if (!dream) return;
    editInLists(client, dream.id, ({ cover, text, matches }) => [
      { ...dream, cover, matches: text === dream.text ? matches : undefined },
    ]);
  }, [client, dream]);
  const deletedElsewhere = isGone(query.error);
  useEffect(() => {
    if (deletedElsewhere) forgetTraces(client, id);
  }, [client, id, deletedElsewhere]);
  return query;
}

/** Call with a dream that the server has just made or changed. */
export function showDream(client: QueryClient, dream: Dream): void {
  client.setQueryData(dreamKey(dream.id), dream);
  void client.invalidateQueries({ queryKey: JOURNAL });
}

export const useDreamRetry = ({ id }: Dream): Retry => useRetry(`/dreams/${id}`, dreamSchema, showDream);

/** Corrects a dream, or marks it as a favourite. Changes are sent in the order in which she makes them. */
export function useDreamChange(id: string): UseMutationResult<Dream, Error, DreamChanges> {
  const client = useQueryClient();
  return useMutation({
    scope: { id },
    mutationFn: (changes) => api.patch(`/dreams/${id}`, dreamSchema, changes),
    async onSuccess(dream) {
      // A reply that was asked for before the change would undo it on her screen.
      await client.cancelQueries({ queryKey: dreamKey(id) });
      showDream(client, dream);
    },
  });
}

/** Her patterns and other dreams' memories quote a dream, so they are dropped, and not only marked as stale. */
function forgetTraces(client: QueryClient, id: string): void {
  dropUnsavedCorrections(id);
  editInLists(client, id, () => []);
  // The very name of a list may be one of its symbols.
  client.removeQueries({
    ...LISTS,
    type: 'inactive',
    predicate: ({ queryKey }) => Boolean((queryKey[2] as ArchiveFilter).symbol),
  });
  void client.resetQueries({ queryKey: JOURNAL, predicate: ({ queryKey }) => queryKey[1] !== 'list' });
  void client.invalidateQueries(LISTS);
}

export async function deleteDream(client: QueryClient, id: string): Promise<void> {
  await api.delete(`/dreams/${id}`);
  forgetTraces(client, id);
  client.removeQueries({ queryKey: dreamKey(id) });
}

export async function deleteArchive(client: QueryClient): Promise<void> {
  await api.delete('/dreams');
  dropUnsavedCorrections();
  client.removeQueries({ queryKey: [DREAM] });
  await client.resetQueries({ queryKey: JOURNAL });
  // This also takes the last export and the last shared picture, which hold her dreams too.
  await pictureStore.clear();
}
