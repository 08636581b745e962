import Store from 'expo-sqlite/kv-store';
import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  read: (key) => Store.getItemSync(key),
  write: (key, value) => Store.setItemSync(key, value),
  remove: (key) => void Store.removeItemSync(key),
  keys: () => Store.getAllKeysSync(),
  watch: () => () => undefined,
};
