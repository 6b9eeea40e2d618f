import { hash } from 'node:crypto';
import WebSocket from 'ws';
import type { BackendSettings } from '@/config/settings';
import { createBackend } from '@/services/backend/create-backend';
import type { Backend, BackendPlatform } from '@/services/backend/types';
import type { Keychain } from '@/services/keychain/types';
import { prove } from '../adapters/attestation';

export function memoryKeychain(secrets = new Map<string, string>()): Keychain {
  return {
    read: async (name) => secrets.get(name) ?? null,
    write: async (name, value) => void secrets.set(name, value),
  };
}

/** The app's own client in Node, as a new anonymous user who has agreed. */
export function createNodeBackend(
  { url, anonKey }: BackendSettings,
  changes: Partial<BackendPlatform> = {},
): Backend {
  return createBackend({
    project: { url, anonKey, realtime: { transport: WebSocket as never } },
    keychain: memoryKeychain(),
    prove,
    sha256Hex: async (text) => hash('sha256', text),
    isOnline: async () => true,
    hasConsent: () => true,
    ...changes,
  });
}
