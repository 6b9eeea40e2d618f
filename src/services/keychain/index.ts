import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Keychain } from './types';

export const keychain: Keychain = {
  read: (name) => getItemAsync(`forelock.${name}`),
  // Readable while a try-on finishes behind the lock screen, and carried over to a new iPhone.
  write: (name, value) => setItemAsync(`forelock.${name}`, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
};
