import { Buffer } from 'node:buffer';

import type { SettingName, Settings } from '../settings.ts';
// Apple App Attestation Root CA and Apple Root CA G3. No setting can replace them.
import roots from './roots.json' with { type: 'json' };

/** Whose proofs are accepted. */
export interface AppleTrust {
  root: Uint8Array;
  /** `TEAMID.bundle.id` for App Attest, and the bundle id for the App Store. */
  appId: string;
  /** In lower case. */
  environments: string[];
}

function environments(settings: Settings, name: SettingName): string[] {
  return (settings.optional(name) ?? 'production').toLowerCase().split(/[\s,]+/);
}

export function appAttestTrust(settings: Settings): AppleTrust {
  return {
    root: Buffer.from(roots.appAttest, 'base64'),
    appId: `${settings.required('APPLE_TEAM_ID')}.${settings.required('APPLE_BUNDLE_ID')}`,
    environments: environments(settings, 'APP_ATTEST_ENVIRONMENTS'),
  };
}

export function appStoreTrust(settings: Settings): AppleTrust {
  return {
    root: Buffer.from(roots.appStore, 'base64'),
    appId: settings.required('APPLE_BUNDLE_ID'),
    environments: environments(settings, 'APP_STORE_ENVIRONMENTS'),
  };
}
