/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories run before imports. */
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { endSession } from '@/api';
import { resetDevice } from './device';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: () => undefined,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('@/device/linked', () => ({ isLinked: jest.fn(() => true) }));
jest.mock('@/device/storage', () => ({ storage: require('./device').storage }));
jest.mock('@/device/token-vault', () => require('./device'));

// The default second is too short on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  resetDevice();
  onlineManager.setOnline(true);
});
afterEach(() => {
  cleanup();
  endSession({ keepDrafts: false });
});
