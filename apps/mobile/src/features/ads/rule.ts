// When and where an ad may show. Times are milliseconds since 1970.
import { DAY_MS, MINUTE_MS } from '@ruya/core';
import { match } from 'ts-pattern';
import * as z from 'zod';

export const ACTIONS_APART = 5;
const TIME_APART = 4 * MINUTE_MS;
const QUIET_AFTER_CRISIS = DAY_MS;

/** Every other screen has no ads: all that holds a dream, Home, and wherever she writes. */
const PLACES = {
  banner: ['/tests', '/results', '/cards/history', '/mood/history'],
  /** The two tabs that she comes back to between one thing and the next. */
  interstitial: ['/tests', '/readings'],
} as const;

export type AdFormat = keyof typeof PLACES;
export type BannerPlace = (typeof PLACES.banner)[number];

export const adStateSchema = z.object({
  lastInterstitialAt: z.number().nullable(),
  /** The network's id of it, so that she can report it afterwards. */
  lastInterstitialId: z.string().nullable(),
  actionsSinceAd: z.int(),
  quietUntil: z.number(),
});
export type AdState = z.infer<typeof adStateSchema>;

export const FRESH: AdState = {
  lastInterstitialAt: null,
  lastInterstitialId: null,
  actionsSinceAd: 0,
  quietUntil: 0,
};

export type AdEvent = { type: 'action' } | { type: 'crisis' } | { type: 'interstitial'; id: string };

export function after(state: AdState, event: AdEvent, now: number): AdState {
  return match(event)
    .with({ type: 'action' }, () => ({ ...state, actionsSinceAd: state.actionsSinceAd + 1 }))
    .with({ type: 'crisis' }, () => ({ ...state, actionsSinceAd: 0, quietUntil: now + QUIET_AFTER_CRISIS }))
    .with({ type: 'interstitial' }, ({ id }) => ({
      ...state,
      actionsSinceAd: 0,
      lastInterstitialAt: now,
      lastInterstitialId: id,
    }))
    .exhaustive();
}

export function mayShow(format: AdFormat, path: string, state: AdState, now: number): boolean {
  if (now < state.quietUntil || !PLACES[format].some((place) => place === path)) return false;
  if (format === 'banner') return true;
  return state.actionsSinceAd >= ACTIONS_APART && now - (state.lastInterstitialAt ?? -Infinity) >= TIME_APART;
}
