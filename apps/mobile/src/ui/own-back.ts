import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { useBackButton } from '@/device/back-button';
import { Cover } from './covered';

/** Makes Android's back button do what the screen's own arrow does, while the screen is in front. */
export function OwnBack({ onBack }: { onBack: () => void }): null {
  const covered = Boolean(use(Cover));
  useBackButton(useIsFocused() && !covered ? onBack : null);
  return null;
}
