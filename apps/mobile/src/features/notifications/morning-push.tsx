import { HOROSCOPE_PUSH_DATA } from '@ruya/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { push } from '@/device/push';
import { usePushState } from './push-state';

/** Mounted with the journal: it keeps this phone registered, and opens the horoscope on a tap. */
export function MorningPush(): null {
  usePushState();
  useEffect(() => {
    if (!push.isAvailable()) return;
    return push.onTap(({ screen }) => {
      if (screen === HOROSCOPE_PUSH_DATA.screen) router.navigate('/horoscope');
    });
  }, []);
  return null;
}
