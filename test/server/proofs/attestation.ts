import assert from 'node:assert/strict';
import { test } from 'node:test';

import { type AttestKey, createAttestKey } from '../../../dev/apple/app-attest';
import { createRoot } from '../../../dev/apple/certificates';
import { testCard } from '../../../dev/image-model/test-card';
import { appleRoot } from '../support/stack';
import { playProof, type User } from '../support/user';
import { assertRefused, type Host } from './host';

const refused = (answer: Promise<any>, reason: RegExp) => assertRefused(answer, 'attestationRefused', reason);

const provenBy = (key: AttestKey) => (text: string) => ({
  kind: 'appAttest' as const,
  keyId: key.keyId,
  assertion: key.assert(text),
});

async function register(user: User, key: AttestKey, given?: string) {
  const challenge = given ?? (await user.call('attest/challenge')).challenge;
  return user.call('attest/register', { challenge, keyId: key.keyId, attestation: key.attest(challenge) });
}

async function alterations() {
  const photo = Buffer.from(await testCard(64, 64)).toString('base64');
  return [{ requestId: crypto.randomUUID() }, { styleId: 'french-bob' }, { colour: 'pink' }, { photo }];
}

export function attestationTests({ stack, google, users }: Host) {
  const [user, other] = users;

  test('Play Integrity: forged, expired, wrong-app and failed verdicts are refused', async () => {
    const tryWith = (changes: object) => user.tryOn({}, (text) => playProof(text, changes));

    await refused(
      user.tryOn({}, () => ({ kind: 'playIntegrity', token: 'forged' })),
      /does not know/,
    );
    await refused(tryWith({ issuedAt: Date.now() - 11 * 60_000 }), /expired/);
    await refused(tryWith({ packageName: 'com.other' }), /does not know the integrity token/);
    await refused(tryWith({ installedPackage: 'com.other' }), /another app/);
    await refused(tryWith({ appVerdict: 'UNRECOGNIZED_VERSION' }), /this build/);
    await refused(tryWith({ deviceVerdicts: ['MEETS_BASIC_INTEGRITY'] }), /device integrity/);
    await refused(tryWith({ deviceVerdicts: [] }), /device integrity/);
    assert.deepEqual(await user.call('quota/activity'), { entries: [] });
  });

  test('Play Integrity: a proof serves one request of one user, once', async () => {
    const request = await user.request();

    for (const change of await alterations()) {
      await refused(user.call('generate', { ...request, ...change }), /another request/);
    }
    await refused(other.call('generate', request), /another request/);
    assert.ok((await user.call('generate', request)).image);
    assert.equal((await user.call('generate', request)).code, 'duplicateRequest');
    assert.equal((await user.call('quota')).freeUsed, 1);
  });

  test("Play Integrity: Google's outage is not the phone's fault, and costs nothing", async () => {
    google.outage = /decodeIntegrityToken/;
    const { code, credit } = await user.tryOn();
    assert.deepEqual([code, credit], ['serverError', 'unused']);
  });

  test('App Attest: a key needs a sound attestation and an open challenge of its own user', async () => {
    await refused(register(user, createAttestKey(createRoot())), /Apple's root/);
    await refused(register(user, createAttestKey(appleRoot, { appId: 'TEAM.com.other' })), /another app/);
    await refused(register(user, createAttestKey(appleRoot), crypto.randomUUID()), /challenge is not open/);

    const key = createAttestKey(appleRoot);
    const { challenge } = await user.call('attest/challenge');
    await refused(register(other, key, challenge), /challenge is not open/);
    assert.deepEqual(await register(user, key, challenge), { keyId: key.keyId });
    await refused(register(user, createAttestKey(appleRoot), challenge), /challenge is not open/);
    await refused(register(other, key), /already registered/);

    const late = await user.call('attest/challenge');
    await stack.sql`update private.challenges set expires_at = expires_at - interval '5 minutes'`;
    await refused(register(user, createAttestKey(appleRoot), late.challenge), /challenge is not open/);
  });

  test('App Attest: an assertion serves one request, once, and its counter must rise', async () => {
    const key = createAttestKey(appleRoot);
    await register(user, key);
    const older = await user.request({}, provenBy(key));
    const request = await user.request({}, provenBy(key));

    for (const change of await alterations()) {
      await refused(user.call('generate', { ...request, ...change }), /did not sign/);
    }
    await refused(
      user.tryOn({}, provenBy({ ...createAttestKey(appleRoot), keyId: key.keyId })),
      /did not sign/,
    );
    assert.ok((await user.call('generate', request)).image);
    assert.equal((await user.call('generate', request)).code, 'duplicateRequest');
    await refused(user.call('generate', older), /has been used/);
    assert.equal((await user.call('quota')).freeUsed, 1);
  });

  test('App Attest: a new key takes the place of a lost one, and the same request then runs', async () => {
    const [lost, key] = [createAttestKey(appleRoot), createAttestKey(appleRoot)];
    await register(user, lost);
    await register(user, key);

    const requestId = crypto.randomUUID();
    const { code, credit } = await user.tryOn({ requestId }, provenBy(lost));
    assert.deepEqual([code, credit], ['unknownKey', 'unused']);
    assert.equal((await user.tryOn({ requestId }, provenBy(key))).quota.freeUsed, 1);
  });
}
