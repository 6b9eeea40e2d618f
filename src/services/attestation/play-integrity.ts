import { prepareIntegrityTokenProviderAsync, requestIntegrityCheckAsync } from '@expo/app-integrity';
import type { Proof } from '@contract/proof';
import { PLAY_PROJECT_NUMBER } from '@/config/settings';
import { AppError } from '@/types/failure';
import { hasIntegrityCode } from './integrity-errors';
import type { ProofRequest } from './types';

// Preparing is slow and rationed, so it happens on first use and when Play lets the provider expire.
let prepared = false;

async function requestToken(text: string): Promise<string> {
  if (prepared) {
    try {
      return await requestIntegrityCheckAsync(text);
    } catch (error) {
      if (!hasIntegrityCode(error, ['PROVIDER_INVALID'])) throw error;
    }
  }
  if (!PLAY_PROJECT_NUMBER) throw new AppError({ kind: 'unavailable' });
  await prepareIntegrityTokenProviderAsync(PLAY_PROJECT_NUMBER);
  prepared = true;
  return requestIntegrityCheckAsync(text);
}

export async function prove({ text }: ProofRequest): Promise<Proof> {
  return { kind: 'playIntegrity', token: await requestToken(text) };
}
