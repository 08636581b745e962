import { mock, mockReset } from 'jest-mock-extended';
import type { DeviceStorage, TokenVault } from '@/device/types';

export const storage = mock<DeviceStorage>();
export const tokenVault = mock<TokenVault>();
export const leftTokens = mock<TokenVault>();

/** What is on the phone's disk. */
export const disk = new Map<string, string>();

/** A new phone, whose storage and keychain work until a test says otherwise. */
export function resetDevice(): void {
  disk.clear();
  mockReset(storage);
  storage.read.mockImplementation((key) => disk.get(key) ?? null);
  storage.write.mockImplementation((key, value) => void disk.set(key, value));
  storage.remove.mockImplementation((key) => void disk.delete(key));
  storage.keys.mockImplementation(() => [...disk.keys()]);
  storage.watch.mockReturnValue(() => undefined);
  for (const vault of [tokenVault, leftTokens]) {
    let secret: string | null = null;
    mockReset(vault);
    vault.read.mockImplementation(async () => secret);
    vault.write.mockImplementation(async (token) => void (secret = token));
    vault.clear.mockImplementation(async () => void (secret = null));
  }
}
