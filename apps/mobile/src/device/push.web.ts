import type { DevicePush } from './types';

export const push: DevicePush = {
  isAvailable: () => false,
  isPermitted: async () => false,
  askPermission: async () => false,
  token: () => Promise.reject(new Error('A browser has no push token')),
  onTap: () => () => undefined,
};
