import {
  type DreamCalendar,
  dreamCalendarSchema,
  type PatternRange,
  type Patterns,
  patternsSchema,
} from '@ruya/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, KEEP_OFFLINE } from '@/api';
import { JOURNAL } from '@/features/dreams/queries';

export function usePatterns(range: PatternRange): UseQueryResult<Patterns> {
  return useQuery({
    queryKey: [...JOURNAL, 'patterns', range],
    queryFn: () => api.get(`/patterns?range=${range}`, patternsSchema),
    // Her moods and the day change it too.
    staleTime: 0,
    placeholderData: keepPreviousData,
    meta: KEEP_OFFLINE,
  });
}

export function useDreamCalendar(month: string): UseQueryResult<DreamCalendar> {
  return useQuery({
    queryKey: [...JOURNAL, 'calendar', month],
    queryFn: () => api.get(`/patterns/calendar?month=${month}`, dreamCalendarSchema),
    meta: KEEP_OFFLINE,
  });
}
