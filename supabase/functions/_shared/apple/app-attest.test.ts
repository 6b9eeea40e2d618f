import assert from 'node:assert/strict';

import { createAttestKey } from '../../../../dev/apple/app-attest.ts';
import { APPLE_APP_ID, APPLE_BUNDLE_ID, APPLE_TEAM_ID } from '../../../../dev/apple/app.ts';
import { createRoot } from '../../../../dev/apple/certificates.ts';
import { settingsFrom } from '../settings.ts';
import { verifyAssertion, verifyAttestation } from './app-attest.ts';
import { appAttestTrust } from './trust.ts';

const root = createRoot();

function register(key: ReturnType<typeof createAttestKey>, request = {}, APP_ATTEST_ENVIRONMENTS = '') {
  const values: Record<string, string> = { APPLE_TEAM_ID, APPLE_BUNDLE_ID, APP_ATTEST_ENVIRONMENTS };
  const trust = { ...appAttestTrust(settingsFrom((name) => values[name])), root: root.der };
  const sound = { challenge: 'once', keyId: key.keyId, attestation: key.attest('once') };
  return verifyAttestation({ ...sound, ...request }, trust, new Date());
}

Deno.test('a registered key asserts with a rising counter', () => {
  const key = createAttestKey(root);
  const proof = { publicKey: register(key), appId: APPLE_APP_ID, clientData: 'text' };
  assert.equal(verifyAssertion({ ...proof, assertion: key.assert('text') }), 1);
  assert.equal(verifyAssertion({ ...proof, assertion: key.assert('text') }), 2);
  assert.throws(() => verifyAssertion({ ...proof, assertion: 'not CBOR' }), { code: 'attestationRefused' });
});

Deno.test('a development key is accepted only where the operator says so', () => {
  const key = createAttestKey(root, { environment: 'development' });
  assert.throws(() => register(key), /APP_ATTEST_ENVIRONMENTS/);
  assert.ok(register(key, {}, 'Production, Development'));
});

Deno.test('an unsound attestation is refused for its own reason', () => {
  const used = createAttestKey(root);
  used.assert('text');
  const cases: [() => unknown, RegExp][] = [
    [() => register(createAttestKey(createRoot())), /Apple's root/],
    [() => register(createAttestKey(root, { notAfter: new Date('2021-01-01') })), /out of date/],
    [() => register(createAttestKey(root, { appId: `${APPLE_TEAM_ID}.com.other` })), /another app/],
    [() => register(createAttestKey(root), { challenge: 'twice' }), /another challenge/],
    [() => register(createAttestKey(root), { keyId: used.keyId }), /another key/],
    [() => register(createAttestKey(root), { attestation: '%%%' }), /cannot be read/],
    [() => register(used), /used before/],
  ];
  for (const [attempt, message] of cases) assert.throws(attempt, { code: 'attestationRefused', message });
});
