import { type Dream, type Memory, memorySchema } from '@ruya/core';
import { useQuery } from '@tanstack/react-query';
import { api, KEEP_OFFLINE } from '@/api';
import { JOURNAL } from '@/features/dreams/queries';

/** The page is whole without it, so it has no loading or error state. */
export function useMemory({ id, status }: Dream): Memory | undefined {
  const { data } = useQuery({
    queryKey: [...JOURNAL, 'memory', id],
    queryFn: () => api.get(`/dreams/${id}/memory`, memorySchema),
    enabled: status !== 'blocked',
    meta: KEEP_OFFLINE,
  });
  return status === 'blocked' ? undefined : data;
}
