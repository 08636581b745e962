import { type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { KEEP_OFFLINE } from './cache';
import { api } from './client';

interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** A list that is fetched page by page and kept offline. `onPage` is given each page's items as they arrive. */
export function usePagedList<T>(
  queryKey: QueryKey,
  path: string,
  schema: z.ZodType<Page<T>>,
  onPage?: (items: T[]) => void,
): UseInfiniteQueryResult<T[]> {
  return useInfiniteQuery({
    queryKey,
    async queryFn({ pageParam }) {
      const cursor = `${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(pageParam)}`;
      const page = await api.get(pageParam ? path + cursor : path, schema);
      onPage?.(page.items);
      return page;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: KEEP_OFFLINE,
  });
}
