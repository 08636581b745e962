import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { leaveApp, useBackButton } from '@/device/back-button';
import { Cover, Covered } from '@/ui';
import { useLockKey } from './lock-key';
import { LockScreen } from './lock-screen';
import { useLock } from './use-lock';

/**
 * Around the whole journal, so whatever a link, a shortcut or a notification opens is behind it.
 * The journal stays mounted: without its navigator, the router loses the address.
 */
export function LockGate({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const state = useLock(useLockKey(userId));
  const { locked, away } = state;
  // Otherwise Android's back button would close her pages behind the lock, one by one.
  useBackButton(locked ? leaveApp : null);

  useEffect(() => {
    if (!locked) return;
    // A focused field would take what is typed, and the keyboard's suggestions would show her words.
    Keyboard.dismiss();
    const watcher = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => watcher.remove();
  }, [locked]);

  return (
    <Cover value={(locked || away) && <LockScreen userId={userId} {...state} />}>
      <Covered>{children}</Covered>
    </Cover>
  );
}
