import { addListener, initial, setItems } from 'expo-quick-actions';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform, Settings } from 'react-native';
import type { Shortcut } from './types';

/** Written by plugins/picked-shortcut.js. */
const NOTED = 'pickedShortcut';

let waiting = initial?.id;
let follow: (() => void) | undefined;

// One that she picks while signed out waits until the journal opens.
addListener(({ id }) => {
  waiting = id;
  follow?.();
});

function takePicked(): unknown {
  const picked = waiting;
  waiting = undefined;
  if (Platform.OS !== 'ios') return picked;
  const noted: unknown = Settings.get(NOTED);
  // A null may be dropped on its way to the native side.
  Settings.set({ [NOTED]: '' });
  return picked ?? noted;
}

/** Puts `shortcuts` in the menu of the app's icon, and opens the one that she picks. */
export function useShortcuts(shortcuts: readonly Shortcut[]): void {
  useEffect(() => {
    // iOS has them in Info.plist, and would list both.
    if (Platform.OS === 'android')
      setItems(shortcuts.map(({ title, href }) => ({ id: href, title }))).catch(() => undefined);

    follow = () => {
      const id = takePicked();
      const picked = shortcuts.find(({ href }) => href === id);
      if (picked) router.navigate(picked.href);
    };
    // The navigator is not ready until the effects of this render have run.
    const timer = setTimeout(follow);
    return () => {
      clearTimeout(timer);
      follow = undefined;
    };
  }, [shortcuts]);
}
