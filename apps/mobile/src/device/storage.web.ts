import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  read: (key) => localStorage.getItem(key),
  write: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  watch(prefix, onChange) {
    const follow = ({ key }: StorageEvent): unknown => key?.startsWith(prefix) && onChange();
    addEventListener('storage', follow);
    return () => removeEventListener('storage', follow);
  },
};
