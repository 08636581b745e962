import {
  type MoodCalendar,
  moodCalendarSchema,
  type MoodEntry,
  moodEntrySchema,
  moodPageSchema,
} from '@ruya/core';
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, awaitedRecord, isGone, KEEP_OFFLINE, settleFromList, usePagedList } from '@/api';
import { JOURNAL } from '@/features/dreams/queries';

const LISTS = ['moods'];
const HISTORY = [...LISTS, 'history'];
const entryKey = (id: string): QueryKey => ['mood', id];

type Pages = InfiniteData<{ items: MoodEntry[] }>;

export function useMoodHistory(month: string): UseInfiniteQueryResult<MoodEntry[]> {
  const client = useQueryClient();
  return usePagedList([...HISTORY, month], `/moods?month=${month}`, moodPageSchema, (listed) =>
    settleFromList(client, entryKey, listed),
  );
}

export function useMoodCalendar(month: string): UseQueryResult<MoodCalendar> {
  return useQuery({
    queryKey: [...LISTS, 'calendar', month],
    queryFn: () => api.get(`/moods/calendar/${month}`, moodCalendarSchema),
    meta: KEEP_OFFLINE,
  });
}

/** Follows an entry until its text is written. What a list already holds shows meanwhile, and offline. */
export function useMoodEntry(id: string): UseQueryResult<MoodEntry> {
  const client = useQueryClient();
  const query = useQuery({
    ...awaitedRecord(entryKey(id), `/moods/${encodeURIComponent(id)}`, moodEntrySchema),
    initialData: () =>
      client
        .getQueriesData<Pages>({ queryKey: HISTORY })
        .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
        .find((entry) => entry.id === id),
    initialDataUpdatedAt: 0,
  });
  const deletedElsewhere = isGone(query.error);
  useEffect(() => {
    if (deletedElsewhere) dropFromLists(client, id);
  }, [client, id, deletedElsewhere]);
  return query;
}

/** Her patterns draw moods beside dreams. */
function refreshLists(client: QueryClient): void {
  for (const queryKey of [LISTS, JOURNAL]) void client.invalidateQueries({ queryKey });
}

/** Call with an entry that the server has just made or changed. */
export function showMood(client: QueryClient, entry: MoodEntry): void {
  client.setQueryData(entryKey(entry.id), entry);
  refreshLists(client);
}

/** The saved lists lose it at once, so that her note is not left on the device. */
function dropFromLists(client: QueryClient, id: string): void {
  client.setQueriesData<Pages>(
    { queryKey: HISTORY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter((entry) => entry.id !== id) })),
      },
  );
  refreshLists(client);
}

export async function deleteMood(client: QueryClient, id: string): Promise<void> {
  await api.delete(`/moods/${id}`);
  client.removeQueries({ queryKey: entryKey(id) });
  dropFromLists(client, id);
}
