import { demand } from '../_shared/api-error.ts';
import { verifyAttestation } from '../_shared/apple/app-attest.ts';
import { appAttestTrust } from '../_shared/apple/trust.ts';
import { RegisterRequestSchema, type RegisterResponse } from '../_shared/contract/attest.ts';
import type { Call, Routes } from '../_shared/router.ts';

async function register(call: Call): Promise<RegisterResponse> {
  const request = call.body(RegisterRequestSchema);
  const publicKey = verifyAttestation(request, appAttestTrust(call.settings), new Date());

  const { registered } = await call.database('register_key', {
    p_challenge: request.challenge,
    p_key_id: request.keyId,
    p_public_key: publicKey,
  });
  demand(registered, 'attestationRefused', 'The challenge is not open, or the key is already registered.');
  return { keyId: request.keyId };
}

export const routes: Routes = {
  'attest/challenge': { perMinute: 10, handle: ({ database }) => database('issue_challenge') },
  'attest/register': { perMinute: 10, handle: register },
};
