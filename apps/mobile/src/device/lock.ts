import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from './types';

const PROMPT = { promptMessage: 'Rüya Defteri’nin kilidini aç', cancelLabel: 'Vazgeç' };
const FULL_BLUR = 1;

/** iOS blurs the app's card. Android can only blank it by forbidding screenshots too. */
function shield(on: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return on ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  return on ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export const lock: DeviceLock = {
  // `isEnrolledAsync` would leave out a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  enrol: async () => ((await authenticateAsync(PROMPT)).success ? 'device' : null),

  async verify() {
    if (!(await lock.isAvailable())) return 'no-passcode';
    return (await authenticateAsync(PROMPT)).success ? 'passed' : 'failed';
  },

  hideFromSwitcher: (on) => void shield(on).catch(() => undefined),
};
