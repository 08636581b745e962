import type { Log } from '../../log';
import type { Settings } from '../../settings';
import { PushRecorder, type PushSender } from './push-sender';

export * from './push-sender';

/** Expo's SDK is loaded only where it is used. */
export async function createPushSender({ PUSH, EXPO_ACCESS_TOKEN }: Settings, log: Log): Promise<PushSender> {
  return PUSH === 'expo'
    ? (await import('./expo-sender')).expoSender(EXPO_ACCESS_TOKEN, log)
    : new PushRecorder();
}
