import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { noReply, send } from './send';
import { finishSignOut } from './sign-out';

const PROBE_EVERY_MS = 4000;

/** Whether the last request got a reply. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Mounted once. When the app or the connection comes back, it catches up with the server. */
export function useReconnection(): void {
  const online = useOnline();

  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void finishSignOut();
    });
    return () => watcher.remove();
  }, []);

  useEffect(() => {
    if (online) return void finishSignOut();
    const probe = (): void => void send({ method: 'GET', path: '/health', reply: noReply }).catch(() => null);
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
