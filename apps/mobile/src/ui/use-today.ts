import { MINUTE_MS, type PlainDate, turkeyDay } from '@ruya/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const watcher = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    watcher.remove();
  };
}

/** The day that Türkiye is in. It moves on at midnight, also in an app left open overnight. */
export function useToday(): PlainDate {
  return useSyncExternalStore(subscribe, () => turkeyDay(new Date()));
}
