import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type * as z from 'zod';
import { KEEP_OFFLINE } from './cache';
import { api } from './client';
import { isGone } from './failure';

const FIRST_POLL_MS = 30;
/** A section that is finished between two requests waits for the next, so the pause stays short. */
const SLOWEST_POLL_MS = 240;
const AFTER_ERROR_MS = 1000;

/**
 * The query of a record that the server is still writing: a dream, a picture, a reading.
 * While it is pending it is asked for with `?wait=true`, which the server holds until it changes.
 */
export function awaitedRecord<T extends { status: string }>(
  queryKey: QueryKey,
  path: string,
  schema: z.ZodType<T>,
): UseQueryOptions<T> {
  return {
    queryKey,
    meta: KEEP_OFFLINE,
    queryFn: ({ client }) =>
      api.get(client.getQueryData<T>(queryKey)?.status === 'pending' ? `${path}?wait=true` : path, schema),
    staleTime: ({ state }) => (state.data?.status === 'pending' ? 0 : 30_000),
    refetchInterval: ({ state }) => {
      if (state.data?.status !== 'pending') return false;
      return state.error
        ? AFTER_ERROR_MS
        : Math.min(FIRST_POLL_MS * 2 ** state.dataUpdateCount, SLOWEST_POLL_MS);
    },
  };
}

/** What a screen shows of a record's query. Once the record is deleted, the device's copy must not stand in for it. */
export function unlessGone<T>({
  data,
  error,
  refetch,
}: UseQueryResult<T>): Pick<UseQueryResult<T>, 'data' | 'error' | 'refetch'> {
  return { data: isGone(error) ? undefined : data, error, refetch };
}

export type Retry = UseMutationResult<unknown, Error, { writer?: 'lexicon' }>;

/** Asks for the text of the record at `path` again, or for the lexicon's instead of the model's. */
export function useRetry<T>(
  path: string,
  schema: z.ZodType<T>,
  show: (client: QueryClient, record: T) => void,
): Retry {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post(`${path}/retry`, schema, body),
    onSuccess: (retried: T) => show(client, retried),
  });
}

/** A record that she left while it was pending takes its result from a list, and so has it offline too. */
export function settleFromList(
  client: QueryClient,
  keyOf: (id: string) => QueryKey,
  listed: { id: string; status: string }[],
): void {
  for (const record of listed) {
    const queryKey = keyOf(record.id);
    const isPending = client.getQueryData<typeof record>(queryKey)?.status === 'pending';
    if (isPending) client.setQueriesData({ queryKey, exact: true, type: 'inactive' }, record);
  }
}
