import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from './types';

const vault = (key: string): TokenVault => ({
  read: () => SecureStore.getItemAsync(key),
  write: (refreshToken) => SecureStore.setItemAsync(key, refreshToken),
  clear: () => SecureStore.deleteItemAsync(key),
});

export const tokenVault = vault('refresh-token');

/** The tokens of sessions that she left offline, until the server has ended them. */
export const leftTokens = vault('left-tokens');
