import { type Action, addListener, initial, setItems } from 'expo-quick-actions';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { Shortcut } from './types';

/** The shortcut that started the app. It is followed once, as soon as she is signed in. */
let launchedBy = initial;

/** Puts `shortcuts` in the menu of the app's icon, and opens the one that she picks. */
export function useShortcuts(shortcuts: readonly Shortcut[]): void {
  useEffect(() => {
    const items = shortcuts.map(({ title, href, symbol }) => ({
      id: href,
      title,
      icon: Platform.OS === 'ios' ? `symbol:${symbol}` : undefined,
    }));
    setItems(items).catch(() => undefined);

    const open = (action?: Action): void => {
      const picked = shortcuts.find(({ href }) => href === action?.id);
      if (picked) router.navigate(picked.href);
    };
    // The navigator is not ready until the effects of this render have run.
    const timer = setTimeout(() => {
      open(launchedBy);
      launchedBy = undefined;
    });
    const listener = addListener(open);
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [shortcuts]);
}
