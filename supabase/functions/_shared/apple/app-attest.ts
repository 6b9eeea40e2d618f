import { Buffer } from 'node:buffer';
import { p256 } from '@noble/curves/nist.js';
import { equalBytes } from '@noble/curves/utils.js';
import { decode } from 'cborg';
import * as v from 'valibot';

import { demand, refusingAs } from '../api-error.ts';
import type { RegisterRequest } from '../contract/attest.ts';
import { sha256 } from '../digest.ts';
import { extensionOf, publicKeyOf, verifyChain } from './certificates.ts';
import type { AppleTrust } from './trust.ts';

const REFUSED = 'attestationRefused';

const NONCE_OID = '1.2.840.113635.100.8.2';
/** The DER that wraps the nonce: a sequence, the tag [1], and a string of 32 octets. */
const NONCE_HEADER = [0x30, 0x24, 0xa1, 0x22, 0x04, 0x20];

const ENVIRONMENT_BY_AAGUID = new Map([
  ['appattest\0\0\0\0\0\0\0', 'production'],
  ['appattestdevelop', 'development'],
]);

/** Offsets in authenticator data, which begins with the hash of the app id. */
const FLAGS_AT = 32;
const COUNTER_AT = 33;
const AAGUID_AT = 37;
const CREDENTIAL_LENGTH_AT = 53;
const CREDENTIAL_AT = 55;

const Bytes = v.pipe(
  v.instance(Uint8Array),
  v.transform((bytes) => Buffer.from(bytes)),
);
const AttestationSchema = v.object({
  fmt: v.literal('apple-appattest'),
  attStmt: v.object({ x5c: v.strictTuple([Bytes, Bytes]) }),
  authData: Bytes,
});
const AssertionSchema = v.object({ signature: Bytes, authenticatorData: Bytes });

/** Checks that authenticator data is for this app, and gives its counter. */
function counterOf(data: Buffer, appId: string): number {
  demand(equalBytes(data.subarray(0, FLAGS_AT), sha256(appId)), REFUSED, 'The proof is for another app.');
  return data.readUInt32BE(COUNTER_AT);
}

/** Checks Apple's word that a key lives in this app on a real device. Gives the public key, in base64. */
export function verifyAttestation(request: RegisterRequest, trust: AppleTrust, at: Date): string {
  return refusingAs(REFUSED, () => {
    const { attStmt, authData } = v.parse(
      AttestationSchema,
      decode(Buffer.from(request.attestation, 'base64')),
    );
    const chain = { leaf: attStmt.x5c[0], intermediate: attStmt.x5c[1], root: trust.root };
    const { leaf } = verifyChain(chain, at, REFUSED);

    const nonce = extensionOf(leaf, NONCE_OID);
    const expected = Uint8Array.of(...NONCE_HEADER, ...sha256(authData, sha256(request.challenge)));
    demand(nonce && equalBytes(nonce, expected), REFUSED, 'The attestation is for another challenge.');
    demand(counterOf(authData, trust.appId) === 0, REFUSED, 'The key has been used before.');

    const environment = ENVIRONMENT_BY_AAGUID.get(authData.toString('utf8', AAGUID_AT, CREDENTIAL_LENGTH_AT));
    const accepted = environment && trust.environments.includes(environment);
    demand(accepted, REFUSED, "The key's environment is not in APP_ATTEST_ENVIRONMENTS.");

    const publicKey = publicKeyOf(leaf);
    const keyId = Buffer.from(sha256(publicKey));
    const credentialEnd = CREDENTIAL_AT + authData.readUInt16BE(CREDENTIAL_LENGTH_AT);
    const credentialId = authData.subarray(CREDENTIAL_AT, credentialEnd);
    const sameKey = keyId.toString('base64') === request.keyId && equalBytes(keyId, credentialId);
    demand(sameKey, REFUSED, 'The attestation is for another key.');
    return Buffer.from(publicKey).toString('base64');
  });
}

/** Checks that a registered key signed `clientData`. Gives the counter, which the ledger sees rise. */
export function verifyAssertion(proof: {
  assertion: string;
  clientData: string;
  publicKey: string;
  appId: string;
}): number {
  return refusingAs(REFUSED, () => {
    const assertion = v.parse(AssertionSchema, decode(Buffer.from(proof.assertion, 'base64')));
    const nonce = sha256(assertion.authenticatorData, sha256(proof.clientData));
    const key = Buffer.from(proof.publicKey, 'base64');
    const signed = p256.verify(assertion.signature, nonce, key, { format: 'der', lowS: false });
    demand(signed, REFUSED, 'The key did not sign this request.');
    return counterOf(assertion.authenticatorData, proof.appId);
  });
}
