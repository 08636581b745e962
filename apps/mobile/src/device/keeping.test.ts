import * as SecureStore from 'expo-secure-store';
import Store from 'expo-sqlite/kv-store';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => {
  const rows = new Map();
  return {
    getItemSync: (key) => rows.get(key) ?? null,
    setItemSync: (key, value) => void rows.set(key, value),
    removeItemSync: (key) => rows.delete(key),
    getAllKeysSync: () => [...rows.keys()],
  };
});

// Every other test has stand-ins for these two.
const { storage } = jest.requireActual('./storage');
const { leftTokens, tokenVault } = jest.requireActual('./token-vault');

test('a value is in SQLite before the call returns, under its own key', () => {
  storage.write('deniz/draft', 'ğüşİı 🌙');
  expect(Store.getItemSync('deniz/draft')).toBe('ğüşİı 🌙');
  expect([storage.keys(), storage.read('deniz/draft')]).toEqual([['deniz/draft'], 'ğüşİı 🌙']);
  storage.remove('deniz/draft');
  expect([storage.keys(), storage.read('deniz/draft')]).toEqual([[], null]);
});

test('the refresh token is where the first release left it, apart from those of left sessions', async () => {
  expect(await tokenVault.read()).toBe('token');
  await leftTokens.write('old');
  await tokenVault.clear();
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('refresh-token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('left-tokens', 'old');
  expect(jest.mocked(SecureStore.deleteItemAsync).mock.calls).toEqual([['refresh-token']]);
});
