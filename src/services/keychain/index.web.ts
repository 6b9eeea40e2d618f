import type { Keychain } from './types';

export const keychain: Keychain = {
  read: async (name) => localStorage.getItem(`forelock.${name}`),
  write: async (name, value) => localStorage.setItem(`forelock.${name}`, value),
};
