import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { lock } from '@/device/lock';
import type { LockAnswer } from '@/device/types';

export interface LockState {
  locked: boolean;
  /** In the app switcher, or behind another app. */
  away: boolean;
  /** Why the last try did not open it. */
  answer?: LockAnswer;
  unlock: () => void;
}

const isAway = (state: AppStateStatus): boolean => state === 'background' || state === 'inactive';

/** Locked at the start and whenever she has left the app. On her return it asks once by itself. */
export function useLock(key: string | null): LockState {
  const [locked, setLocked] = useState(key !== null);
  const [away, setAway] = useState(isAway(AppState.currentState));
  const [answer, setAnswer] = useState<LockAnswer>();
  const asking = useRef(false);
  const askOnReturn = useRef(true);

  const unlock = useCallback(async () => {
    if (key === null || asking.current) return;
    asking.current = true;
    askOnReturn.current = false;
    const given = await lock.verify(key).catch(() => 'failed' as const);
    asking.current = false;
    setAnswer(given);
    if (given === 'passed') setLocked(false);
  }, [key]);

  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) => {
      setAway(isAway(state));
      if (state !== 'background') return;
      setLocked(key !== null);
      // Android's passcode screen is another app: cancelling it must not bring it back.
      if (!asking.current) askOnReturn.current = true;
    });
    return () => watcher.remove();
  }, [key]);

  const on = key !== null;
  // Or turning the lock on again would find it still shut.
  if (!on && locked) setLocked(false);

  useEffect(() => {
    if (locked && !away && askOnReturn.current) void unlock();
  }, [locked, away, unlock]);

  useEffect(() => {
    if (!on) return;
    lock.hideFromSwitcher(true);
    return () => lock.hideFromSwitcher(false);
  }, [on]);

  return { locked, away: on && away, answer, unlock };
}
