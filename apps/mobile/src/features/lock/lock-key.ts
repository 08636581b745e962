import { useCallback, useSyncExternalStore } from 'react';
import * as z from 'zod';
import { type Kept, keptFor, watchKeptFor } from '@/device/kept';

const NAME = 'lock';

/** What the device's lock needs to verify her. The lock is on while there is one. */
export const keptLockKey = (userId: string): Kept<string> => keptFor(userId, NAME, z.string());

export function useLockKey(userId: string): string | null {
  const watch = useCallback((onChange: () => void) => watchKeptFor(userId, NAME, onChange), [userId]);
  return useSyncExternalStore(watch, () => keptLockKey(userId).read());
}
