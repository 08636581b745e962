import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { noReply, send } from './send';

const PROBE_EVERY_MS = 4000;

/** Whether the last request got a reply. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Mounted once. It has stale queries fetched again when the app or the connection comes back. */
export function useReconnection(): void {
  const online = useOnline();

  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watcher.remove();
  }, []);

  useEffect(() => {
    if (online) return;
    const probe = (): void => void send({ method: 'GET', path: '/health', reply: noReply }).catch(() => null);
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
