import { Buffer } from 'node:buffer';
import { p256 } from '@noble/curves/nist.js';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import * as v from 'valibot';

import { demand, refusingAs } from '../api-error.ts';
import { extensionOf, publicKeyOf, verifyChain } from './certificates.ts';

const REFUSED = 'receiptRefused';

/** Apple's root also stands behind developers' certificates. These marks single out the App Store's. */
const STORE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const HeaderSchema = v.object({ alg: v.literal('ES256'), x5c: v.pipe(v.array(v.string()), v.length(3)) });

/** Checks that base64 certificates are the App Store's, and gives its key. Their own root is ignored. */
export function storeSigningKey(x5c: string[], root: Uint8Array, at: Date): Uint8Array {
  const chain = { leaf: Buffer.from(x5c[0], 'base64'), intermediate: Buffer.from(x5c[1], 'base64'), root };
  const { leaf, intermediate } = verifyChain(chain, at, REFUSED);
  const marked = extensionOf(leaf, STORE_LEAF_OID) && extensionOf(intermediate, STORE_INTERMEDIATE_OID);
  demand(marked, REFUSED, "The certificates are not the App Store's.");
  return publicKeyOf(leaf);
}

/** The payload of a JWS that the App Store signed. Certificates are judged at the time of signing. */
export function verifySignedData(jws: string, root: Uint8Array): Record<string, unknown> {
  return refusingAs(REFUSED, () => {
    const header = decodeProtectedHeader(jws);
    demand(v.is(HeaderSchema, header), REFUSED, 'The receipt is not signed as the App Store signs.');
    const payload = decodeJwt(jws);
    demand(typeof payload.signedDate === 'number', REFUSED, 'The receipt has no date.');
    const key = storeSigningKey(header.x5c, root, new Date(payload.signedDate));

    const lastDot = jws.lastIndexOf('.');
    const signature = Buffer.from(jws.slice(lastDot + 1), 'base64url');
    const signed = p256.verify(signature, Buffer.from(jws.slice(0, lastDot)), key, { lowS: false });
    demand(signed, REFUSED, 'The signature does not match the receipt.');
    return payload;
  });
}
