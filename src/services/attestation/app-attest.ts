import { attestKeyAsync, generateAssertionAsync, generateKeyAsync } from '@expo/app-integrity';
import type { Proof } from '@contract/proof';
import { keychain } from '@/services/keychain';
import { hasIntegrityCode } from './integrity-errors';
import type { KeyRegistry, ProofRequest } from './types';

// A reinstall or a new phone keeps the key's id in the keychain, but not the key.
const KEY_LOST = ['INVALID_KEY', 'INVALID_INPUT', 'SYSTEM_FAILURE'];

async function registerKey(registry: KeyRegistry): Promise<string> {
  const challenge = await registry.challenge();
  const keyId = await generateKeyAsync();
  await registry.register({ keyId, challenge, attestation: await attestKeyAsync(keyId, challenge) });
  await keychain.write('app-attest-key', keyId);
  return keyId;
}

async function sign(keyId: string, text: string): Promise<Proof> {
  return { kind: 'appAttest', keyId, assertion: await generateAssertionAsync(keyId, text) };
}

export async function prove({ text, registry, keyUnknown }: ProofRequest): Promise<Proof> {
  const keyId = keyUnknown ? null : await keychain.read('app-attest-key');
  if (keyId) {
    try {
      return await sign(keyId, text);
    } catch (error) {
      if (!hasIntegrityCode(error, KEY_LOST)) throw error;
    }
  }
  return sign(await registerKey(registry), text);
}
