import { hydrate, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as z from 'zod';
import { keptFor } from '@/device/kept';
import { failureOf } from './failure';
import { queriesToSave, type SavedQuery } from './saved-queries';

/** A query's `meta`, if its reply should stay readable offline and after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

const SAVE_DELAY_MS = 500;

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

/** One account's cache. It is restored synchronously, so the first frame already has her journal. */
export function openCache(userId: string): AccountCache {
  const client = createQueryClient();
  const saved = keptFor(userId, 'cache', z.array(z.custom<SavedQuery>()));
  hydrate(client, { queries: saved.read() ?? [] });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(timer);
    timer = undefined;
    // The older copy may hold what she has since deleted.
    if (!saved.write(queriesToSave(client))) saved.remove();
  };
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  // An app in the background may be ended before the timer fires.
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && timer && save());

  return {
    client,
    close() {
      unsubscribe();
      leaving.remove();
      clearTimeout(timer);
      client.clear();
      saved.remove();
    },
  };
}
