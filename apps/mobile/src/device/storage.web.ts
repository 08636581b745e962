import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  read: (key) => localStorage.getItem(key),
  write: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  watch: (key, onChange) => addEventListener('storage', (event) => event.key === key && onChange()),
};
