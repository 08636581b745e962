import { type Reading, readingPageSchema, readingSchema } from '@ruya/core';
import {
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, awaitedRecord, KEEP_OFFLINE, settleFromList, usePagedList } from '@/api';
import { useToday } from '@/ui';

const HISTORY = ['readings', 'history'];
const LATEST_DAILY = ['readings', 'daily'];
const readingKey = (id: string): QueryKey => ['reading', id];

export function useHistory(): UseInfiniteQueryResult<Reading[]> {
  const client = useQueryClient();
  return usePagedList(HISTORY, '/readings', readingPageSchema, (listed) =>
    settleFromList(client, readingKey, listed),
  );
}

/** Today's card, or null until she has drawn it. */
export function useDailyReading(): UseQueryResult<Reading | null> {
  const today = useToday();
  return useQuery({
    queryKey: LATEST_DAILY,
    queryFn: async () =>
      (await api.get('/readings?spread=daily&limit=1', readingPageSchema)).items[0] ?? null,
    select: (latest) => (latest?.readingDate === today ? latest : null),
    meta: KEEP_OFFLINE,
  });
}

/** Follows a reading until its text is written. `known` shows meanwhile, and offline. */
export function useReading(id: string, known?: Reading): UseQueryResult<Reading> {
  return useQuery({
    ...awaitedRecord(readingKey(id), `/readings/${encodeURIComponent(id)}`, readingSchema),
    initialData: known,
    initialDataUpdatedAt: 0,
  });
}

/** Call with a reading that the server has just made or changed. */
export function showReading(client: QueryClient, reading: Reading): void {
  client.setQueryData(readingKey(reading.id), reading);
  void client.invalidateQueries({ queryKey: ['readings'] });
}
