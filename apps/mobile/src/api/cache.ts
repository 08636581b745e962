import { hydrate, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import * as z from 'zod';
import { keptFor } from '@/device/kept';
import { failureOf } from './failure';
import { KeptPictures } from './kept-pictures';
import { queriesToSave, type SavedQuery } from './saved-queries';

/** A query's `meta`, if its reply should stay readable offline and after a restart. */
export const KEEP_OFFLINE = { keepOffline: true };

const SAVE_DELAY_MS = 500;

export interface AccountCache {
  client: QueryClient;
  pictures: KeptPictures;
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
  const pictures = new KeptPictures();
  const saved = keptFor(userId, 'cache', z.array(z.custom<SavedQuery>()));
  hydrate(client, { queries: saved.read() ?? [] });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(timer);
    timer = undefined;
    const queries = queriesToSave(client);
    // The older copy may hold what she has since deleted.
    if (!saved.write(queries)) saved.remove();
    pictures.keepThoseIn(JSON.stringify(queries)).catch(() => undefined);
  };
  const unsubscribe = client.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.keepOffline) return;
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  // An app in the background may be ended before the timer fires.
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && timer && save());

  return {
    client,
    pictures,
    close() {
      unsubscribe();
      leaving.remove();
      clearTimeout(timer);
      client.clear();
      saved.remove();
      pictures.close().catch(() => undefined);
    },
  };
}
