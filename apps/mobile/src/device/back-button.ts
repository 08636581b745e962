import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While there is an `onPress`, Android's back button and gesture call it, and leave the navigator alone. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (!onPress) return;
    const watcher = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => watcher.remove();
  }, [onPress]);
}

export const leaveApp = (): void => BackHandler.exitApp();
