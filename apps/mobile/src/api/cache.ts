import { dehydrate, type DehydratedState, hydrate, QueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { keptFor } from '@/device/kept';
import { failureOf } from './failure';

/** A query's `meta`, if its reply should stay readable offline and after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

const SAVE_DELAY_MS = 500;
/** Browsers give an origin about 2.5 million characters, and drafts must always find room. */
const MAX_CHARACTERS = 2_000_000;

type SavedQueries = DehydratedState['queries'];

export interface AccountCache {
  client: QueryClient;
  /** Forgets everything, in memory and on the device. */
  close(): void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always tried, since they are how the app learns that it is online.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && failureOf(error).kind === 'unavailable',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function queriesToSave(client: QueryClient): SavedQueries {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
  });
  let room = MAX_CHARACTERS;
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    })
    .map((query) => ({
      ...query,
      // Shown at once after a restart, and fetched again behind the scenes.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
}

/** One account's cache. It is restored synchronously, so the first frame already has her journal. */
export function openCache(userId: string): AccountCache {
  const client = createQueryClient();
  const saved = keptFor(userId, 'cache', z.array(z.custom<SavedQueries[number]>()));
  hydrate(client, { queries: saved.read() ?? [] });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    saved.write(queriesToSave(client));
  };
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });

  return {
    client,
    close() {
      unsubscribe();
      clearTimeout(timer);
      client.clear();
      saved.remove();
    },
  };
}
