import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';

import { hasShared, sharedPath } from '../../../../test/support/shared.ts';
import { appStore } from '../../purchase/app-store.ts';
import { sha256 } from '../digest.ts';
import { verifyAssertion, verifyAttestation } from './app-attest.ts';
import roots from './roots.json' with { type: 'json' };
import { storeSigningKey, verifySignedData } from './signed-data.ts';

const attestRoot = Buffer.from(roots.appAttest, 'base64');
const storeRoot = Buffer.from(roots.appStore, 'base64');

const IOS = ['14.2', '14.3-beta-2', '14.3-beta-3', '14.3', '14.4-beta-1', '14.4-beta-2'].map(
  (each) => `ios-${each}`,
);

const vectorTest = (name: string, fn: () => void) => Deno.test({ name, ignore: !hasShared, fn });
const read = (path: string) => Deno.readTextFileSync(sharedPath('vectors', path)).trim();
const attestVector = (name: string) => JSON.parse(read(`app-attest/${name}.json`));
const pemBodies = (pem: string) =>
  [...pem.matchAll(/BEGIN[^-]+-+([^-]+)/g)].map(([, body]) => body.replace(/\s/g, ''));
const pointOf = (pem: string) => Buffer.from(pemBodies(pem)[0], 'base64').subarray(-65).toString('base64');
const testCa = () => Buffer.from(pemBodies(read('storekit/test-ca.pem'))[0], 'base64');

Deno.test("the pinned roots have the fingerprints of Apple's", () => {
  const fingerprint = (der: Uint8Array) => Buffer.from(sha256(der)).toString('hex');
  assert.equal(fingerprint(attestRoot), '1cb9823ba28ba6ad2d33a006941de2ae4f513ef1d4e831b9f7e0fa7b6242c932');
  assert.equal(fingerprint(storeRoot), '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179');
});

for (const name of ['production', 'development', ...IOS]) {
  vectorTest(`a real attestation (${name}) holds for its own time, app, challenge and key alone`, () => {
    const vector = attestVector(`attestation-${name}`);
    const appId = `${vector.teamId}.${vector.bundleId}`;
    const trust = { root: attestRoot, appId, environments: [vector.environment] };
    const verify = (request = {}, changes = {}, at = new Date(vector.validAt)) =>
      verifyAttestation({ ...vector, ...request }, { ...trust, ...changes }, at);

    const publicKey = verify();
    if (IOS.includes(name)) assert.equal(publicKey, pointOf(attestVector(`assertion-${name}`).publicKey));

    const otherEnvironment = vector.environment === 'production' ? 'development' : 'production';
    assert.throws(() => verify({}, {}, new Date()), /out of date/);
    assert.throws(() => verify({ challenge: 'another' }), /another challenge/);
    assert.throws(() => verify({ keyId: Buffer.alloc(32).toString('base64') }), /another key/);
    assert.throws(() => verify({}, { appId: `OTHERTEAM0.${vector.bundleId}` }), /another app/);
    assert.throws(() => verify({}, { environments: [otherEnvironment] }), /environment/);
    assert.throws(() => verify({}, { root: storeRoot }), /Apple's root/);
  });
}

for (const name of ['json-payload', ...IOS]) {
  vectorTest(`a real assertion (${name}) holds for its own text, app and key alone`, () => {
    const vector = attestVector(`assertion-${name}`);
    const other = attestVector(`assertion-${IOS.find((each) => each !== name)}`);
    const proof = {
      ...vector,
      publicKey: pointOf(vector.publicKey),
      appId: `${vector.teamId}.${vector.bundleId}`,
    };

    assert.equal(verifyAssertion(proof), 1);
    assert.throws(() => verifyAssertion({ ...proof, clientData: 'another' }), /did not sign/);
    assert.throws(() => verifyAssertion({ ...proof, publicKey: pointOf(other.publicKey) }), /did not sign/);
    assert.throws(() => verifyAssertion({ ...proof, appId: `${vector.teamId}.com.other` }), /another app/);
  });
}

vectorTest("Apple's sample data is well signed under its test root only, and is no purchase", () => {
  const store = appStore({ root: testCa(), appId: 'com.example', environments: ['sandbox'] });
  for (const name of ['transaction', 'renewal-info', 'notification']) {
    const jws = read(`storekit/${name}.jws`);
    assert.equal(typeof verifySignedData(jws, testCa()).signedDate, 'number');
    assert.throws(() => verifySignedData(jws, storeRoot), /Apple's root/);
    assert.throws(() => store.pack(jws), /not for a purchase/);
  }
});

vectorTest("Apple's faulty samples are refused", () => {
  const verify = (name: string) => () => verifySignedData(read(`storekit/${name}.jws`), testCa());
  assert.throws(verify('notification-wrong-bundle'), /no date/);
  assert.throws(verify('notification-no-x5c'), /not signed as the App Store signs/);
  assert.throws(verify('xcode-transaction'), /not signed as the App Store signs/);
});

vectorTest('signing chains are judged by root, date and marks', () => {
  const judge = (name: string, root: Uint8Array, at = '2025-11-01') =>
    storeSigningKey(pemBodies(read(`storekit/chains/${name}.pem`)), root, new Date(at));

  assert.equal(judge('apple', storeRoot).length, 65);
  assert.equal(judge('test-valid', testCa()).length, 65);
  assert.throws(() => judge('apple', storeRoot, '2025-09-01'), /out of date/);
  assert.throws(() => judge('apple', storeRoot, '2027-11-01'), /out of date/);
  assert.throws(() => judge('apple', testCa()), /Apple's root/);
  assert.throws(() => judge('test-leaf-wrong-oid', testCa()), /not the App Store's/);
  assert.throws(() => judge('test-intermediate-wrong-oid', testCa()), /not the App Store's/);
});
