import { mock, mockReset } from 'jest-mock-extended';
import type { DeviceStorage, TokenVault } from '@/device/types';

export const storage = mock<DeviceStorage>();
export const tokenVault = mock<TokenVault>();

/** What is on the phone's disk. */
export const disk = new Map<string, string>();

/** A new phone, whose storage and keychain work until a test says otherwise. */
export function resetDevice(): void {
  let refreshToken: string | null = null;
  disk.clear();
  mockReset(storage);
  mockReset(tokenVault);
  storage.read.mockImplementation((key) => disk.get(key) ?? null);
  storage.write.mockImplementation((key, value) => void disk.set(key, value));
  storage.remove.mockImplementation((key) => void disk.delete(key));
  storage.keys.mockImplementation(() => [...disk.keys()]);
  tokenVault.read.mockImplementation(async () => refreshToken);
  tokenVault.write.mockImplementation(async (token) => void (refreshToken = token));
  tokenVault.clear.mockImplementation(async () => void (refreshToken = null));
}
