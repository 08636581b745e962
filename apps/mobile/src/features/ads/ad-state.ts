import { atom, getDefaultStore } from 'jotai';
import { sessionAtom } from '@/api';
import { keptFor } from '@/device/kept';
import { crisisHelpShownAtom } from '@/ui';
import { type AdEvent, adStateSchema, after, FRESH } from './rule';

/** Read from the device once for each session, and then held in memory, so the rule holds on a full disk too. */
const hersAtom = atom((get) => {
  const userId = get(sessionAtom)?.userId;
  const kept = userId ? keptFor(userId, 'ads', adStateSchema) : undefined;
  return { kept, stateAtom: atom(kept?.read() ?? FRESH) };
});

/** It never leaves the device. Set it with what has just happened. */
export const adStateAtom = atom(
  (get) => get(get(hersAtom).stateAtom),
  (get, set, event: AdEvent) => {
    const { kept, stateAtom } = get(hersAtom);
    const state = after(get(stateAtom), event, Date.now());
    set(stateAtom, state);
    kept?.write(state);
  },
);

/** Whether the ad network has her consent and has started. */
export const networkReadyAtom = atom(false);

const store = getDefaultStore();
store.sub(crisisHelpShownAtom, () => store.set(adStateAtom, { type: 'crisis' }));

/** Call when she has drawn cards, finished a test, logged a mood or read a pairing. Never for a dream. */
export const countAction = (): void => store.set(adStateAtom, { type: 'action' });
