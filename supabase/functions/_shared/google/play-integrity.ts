import * as v from 'valibot';

import { demand } from '../api-error.ts';
import type { Settings } from '../settings.ts';
import { askGoogle } from './api.ts';

/** Long enough for a slow upload. */
const MAX_TOKEN_AGE_MS = 10 * 60_000;

const REFUSED = 'attestationRefused';

const VerdictSchema = v.object({
  tokenPayloadExternal: v.object({
    requestDetails: v.object({
      requestPackageName: v.string(),
      requestHash: v.string(),
      timestampMillis: v.string(),
    }),
    appIntegrity: v.object({ appRecognitionVerdict: v.string(), packageName: v.optional(v.string()) }),
    deviceIntegrity: v.object({ deviceRecognitionVerdict: v.optional(v.array(v.string())) }),
  }),
});

/** Refuses unless Google vouches for the app and the phone, just now, for this very request. */
export async function verifyIntegrity(settings: Settings, token: string, requestHash: string): Promise<void> {
  const packageName = settings.required('ANDROID_PACKAGE');
  const path = `/v1/${packageName}:decodeIntegrityToken`;
  const verdict = await askGoogle(settings, 'playintegrity', path, { integrityToken: token });
  demand(v.is(VerdictSchema, verdict), REFUSED, 'Google does not know the integrity token.');

  const { requestDetails, appIntegrity, deviceIntegrity } = verdict.tokenPayloadExternal;
  const age = Math.abs(Date.now() - Number(requestDetails.timestampMillis));
  demand(requestDetails.requestHash === requestHash, REFUSED, 'The token is for another request.');
  demand(age <= MAX_TOKEN_AGE_MS, REFUSED, 'The token has expired.');
  demand(appIntegrity.appRecognitionVerdict === 'PLAY_RECOGNIZED', REFUSED, 'Play does not know this build.');
  demand(
    requestDetails.requestPackageName === packageName && appIntegrity.packageName === packageName,
    REFUSED,
    'The token is for another app.',
  );
  demand(
    deviceIntegrity.deviceRecognitionVerdict?.includes('MEETS_DEVICE_INTEGRITY'),
    REFUSED,
    'The phone does not meet device integrity.',
  );
}
