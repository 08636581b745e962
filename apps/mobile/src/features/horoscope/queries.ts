import {
  type Horoscope,
  horoscopeSchema,
  MINUTE_MS,
  type Period,
  periodStartOf,
  type Sign,
  turkeyInstant,
} from '@ruya/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, KEEP_OFFLINE } from '@/api';
import { useToday } from '@/ui';

/** Whether it is of a period that has ended: today's could not be made yet, or could not be fetched. */
export const isOutdated = ({ period, periodStart }: Horoscope, today: string): boolean =>
  periodStart < periodStartOf(period, today);

/** The key holds no date, so the last text stays readable offline. An outdated one is asked for again. */
export function useHoroscope(sign: Sign, period: Period): UseQueryResult<Horoscope> {
  const today = useToday();
  const outdated = (data?: Horoscope): boolean => data !== undefined && isOutdated(data, today);
  return useQuery({
    queryKey: ['horoscope', sign, period],
    queryFn: () => api.get(`/horoscopes/${sign}/${period}`, horoscopeSchema),
    staleTime: ({ state }) => (outdated(state.data) ? 0 : Infinity),
    // Her morning begins with the app left open overnight: the first try is at once, later ones are slow.
    refetchInterval: ({ state }) => {
      if (!outdated(state.data)) return false;
      const lastTry = Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
      return lastTry < turkeyInstant(today).getTime() ? 100 : MINUTE_MS;
    },
    meta: KEEP_OFFLINE,
  });
}
