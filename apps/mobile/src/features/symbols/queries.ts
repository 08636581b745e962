import { DAY_MS, type SymbolIndex, symbolIndexSchema, type SymbolPage, symbolPageSchema } from '@ruya/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { KEEP_OFFLINE, send } from '@/api';

const SELDOM_CHANGES = { staleTime: DAY_MS, meta: KEEP_OFFLINE };

export function useSymbolIndex(): UseQueryResult<SymbolIndex> {
  return useQuery({
    queryKey: ['symbols'],
    queryFn: () => send({ method: 'GET', path: '/symbols', reply: symbolIndexSchema }),
    ...SELDOM_CHANGES,
  });
}

export function useSymbol(id: string): UseQueryResult<SymbolPage> {
  return useQuery({
    queryKey: ['symbols', id],
    queryFn: () =>
      send({ method: 'GET', path: `/symbols/${encodeURIComponent(id)}`, reply: symbolPageSchema }),
    ...SELDOM_CHANGES,
  });
}
