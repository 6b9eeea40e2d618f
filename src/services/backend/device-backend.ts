import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { BackendSettings } from '@/config/settings';
import { prove } from '@/services/attestation/adapter';
import { keychain } from '@/services/keychain';
import { isOnline } from '@/services/network';
import { hasConsent } from './consent';
import { createBackend } from './create-backend';
import type { Backend } from './types';

export function createDeviceBackend(project: BackendSettings): Backend {
  return createBackend({
    project,
    keychain,
    prove,
    sha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    isOnline,
    hasConsent,
  });
}
