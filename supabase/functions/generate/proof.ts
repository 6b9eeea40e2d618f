import { demand } from '../_shared/api-error.ts';
import { verifyAssertion } from '../_shared/apple/app-attest.ts';
import { appAttestTrust } from '../_shared/apple/trust.ts';
import type { GenerateRequest } from '../_shared/contract/generate.ts';
import { proofText } from '../_shared/contract/proof.ts';
import { sha256Hex } from '../_shared/digest.ts';
import { verifyIntegrity } from '../_shared/google/play-integrity.ts';
import type { Call } from '../_shared/router.ts';

/** An App Attest key and its new counter, which the ledger checks as it reserves. */
export interface KeyUse {
  keyId: string;
  counter: number;
}

/** Refuses unless the proof was made for this user and this very request. */
export async function verifyProof(
  { anonId, admission, settings }: Call,
  request: GenerateRequest,
): Promise<KeyUse | null> {
  const { proof } = request;
  const text = await proofText({ ...request, anonId }, (input) => Promise.resolve(sha256Hex(input)));

  if (proof.kind === 'playIntegrity') {
    await verifyIntegrity(settings, proof.token, text);
    return null;
  }

  const key = admission.attestKey;
  demand(key?.keyId === proof.keyId, 'unknownKey', 'The key is not registered to this user.');
  const { appId } = appAttestTrust(settings);
  const counter = verifyAssertion({ ...proof, clientData: text, publicKey: key.publicKey, appId });
  return { keyId: key.keyId, counter };
}
