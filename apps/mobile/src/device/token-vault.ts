import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './types';

const KEY = 'refresh-token';

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (refreshToken) => SecureStore.setItemAsync(KEY, refreshToken),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
