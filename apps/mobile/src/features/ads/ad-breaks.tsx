import { usePathname } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { use, useEffect, useEffectEvent } from 'react';
import { adNetwork } from '@/device/ads';
import type { AdNetwork } from '@/device/types';
import { Cover } from '@/ui';
import { adStateAtom, networkReadyAtom } from './ad-state';
import { ACTIONS_APART, type AdFormat, mayShow } from './rule';

const store = getDefaultStore();

/** An interstitial shows at the moment of her arrival or not at all, so it never breaks in on anything. */
async function arrive(network: AdNetwork, path: string, isStillHere: () => boolean): Promise<void> {
  const allows = (format: AdFormat): boolean => mayShow(format, path, store.get(adStateAtom), Date.now());
  if (allows('interstitial') && store.get(networkReadyAtom)) {
    const id = await network.showInterstitial();
    if (id) return store.set(adStateAtom, { type: 'interstitial', id });
  }
  if (allows('banner') || allows('interstitial'))
    store.set(networkReadyAtom, await network.start(isStillHere));
  // One action ahead, so that it is at hand when it is due.
  if (store.get(networkReadyAtom) && store.get(adStateAtom).actionsSinceAd >= ACTIONS_APART - 1)
    network.loadInterstitial();
}

/** Mounted with the journal. It starts the ad network where an ad first may show, and shows interstitials. */
export function AdBreaks(): null {
  const path = usePathname();
  const cover = use(Cover);
  // A link may arrive behind the lock. Opening the lock is no arrival: an ad would greet her return.
  const isCovered = useEffectEvent(() => Boolean(cover));
  useEffect(() => {
    const network = adNetwork();
    let here = true;
    if (network && !isCovered()) void arrive(network, path, () => here && !isCovered());
    return () => {
      here = false;
    };
  }, [path]);
  return null;
}
