import * as SecureStore from 'expo-secure-store';
import { keychain } from '.';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'after first unlock',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
  };
});

test('a secret goes to the keychain, readable behind the lock screen', async () => {
  expect(await keychain.read('session')).toBeNull();
  await keychain.write('session', 'secret');
  expect(await keychain.read('session')).toBe('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('forelock.session', 'secret', {
    keychainAccessible: 'after first unlock',
  });
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(keychain.read('session')).rejects.toThrow('not allowed');
});
