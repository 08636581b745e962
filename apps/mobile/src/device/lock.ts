import { Platform } from 'react-native';
import { biometrics, screenCapture } from './libraries';
import type { DeviceLock } from './types';

const PROMPT = { promptMessage: 'Rüya Defteri’nin kilidini aç', cancelLabel: 'Vazgeç' };
const FULL_BLUR = 1;

/** iOS blurs the app's card. Android can only blank it by forbidding screenshots too. */
async function shield(on: boolean): Promise<void> {
  const capture = screenCapture.load();
  if (Platform.OS === 'ios')
    return on
      ? capture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : capture.disableAppSwitcherProtectionAsync();
  return on ? capture.preventScreenCaptureAsync() : capture.allowScreenCaptureAsync();
}

/** `isEnrolledAsync` would leave out a phone that has only a passcode. */
async function hasPasscode(): Promise<boolean> {
  const { getEnrolledLevelAsync, SecurityLevel } = biometrics.load();
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

const passes = async (): Promise<boolean> => (await biometrics.load().authenticateAsync(PROMPT)).success;

export const lock: DeviceLock = {
  isAvailable: async () => biometrics.isLinked() && hasPasscode(),

  enrol: async () => ((await passes()) ? 'device' : null),

  async verify() {
    if (!(await hasPasscode())) return 'no-passcode';
    return (await passes()) ? 'passed' : 'failed';
  },

  hideFromSwitcher: (on) => void shield(on).catch(() => undefined),
};
