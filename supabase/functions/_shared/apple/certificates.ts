// Hosted Supabase's Deno lacks node:crypto's X.509 checks and some of WebCrypto's curve and hash
// pairs, so certificates are parsed and verified in plain JavaScript.
import { createHash } from 'node:crypto';
import { p256, p384 } from '@noble/curves/nist.js';
import { AsnConvert } from '@peculiar/asn1-schema';
import { BasicConstraints, Certificate, id_ce_basicConstraints } from '@peculiar/asn1-x509';

import { demand } from '../api-error.ts';
import type { ErrorCode } from '../contract/errors.ts';

const HASH_BY_ALGORITHM: Record<string, string | undefined> = {
  '1.2.840.10045.4.3.2': 'sha256',
  '1.2.840.10045.4.3.3': 'sha384',
};
const P256_POINT_BYTES = 65;

/** The key as an uncompressed point. */
export function publicKeyOf(certificate: Certificate): Uint8Array {
  return new Uint8Array(certificate.tbsCertificate.subjectPublicKeyInfo.subjectPublicKey);
}

export function extensionOf(certificate: Certificate, oid: string): Uint8Array | undefined {
  const extension = certificate.tbsCertificate.extensions?.find(({ extnID }) => extnID === oid);
  return extension && new Uint8Array(extension.extnValue.buffer);
}

function isAuthority(certificate: Certificate): boolean {
  const constraints = extensionOf(certificate, id_ce_basicConstraints);
  return constraints !== undefined && AsnConvert.parse(constraints, BasicConstraints).cA;
}

function isValidAt({ tbsCertificate: { validity } }: Certificate, at: Date): boolean {
  return validity.notBefore.getTime() <= at && at <= validity.notAfter.getTime();
}

function isSignedBy(certificate: Certificate, issuer: Certificate): boolean {
  const hash = HASH_BY_ALGORITHM[certificate.signatureAlgorithm.algorithm];
  if (!hash || !certificate.tbsCertificateRaw) return false;

  const key = publicKeyOf(issuer);
  const curve = key.length === P256_POINT_BYTES ? p256 : p384;
  const digest = createHash(hash).update(new Uint8Array(certificate.tbsCertificateRaw)).digest();
  const signature = new Uint8Array(certificate.signatureValue);
  return curve.verify(signature, digest, key, { format: 'der', lowS: false, prehash: false });
}

/** Checks that a leaf descends from the pinned root through one intermediate. All three are DER. */
export function verifyChain(
  chain: { leaf: Uint8Array; intermediate: Uint8Array; root: Uint8Array },
  at: Date,
  refusal: ErrorCode,
): { leaf: Certificate; intermediate: Certificate } {
  const leaf = AsnConvert.parse(chain.leaf, Certificate);
  const intermediate = AsnConvert.parse(chain.intermediate, Certificate);
  const root = AsnConvert.parse(chain.root, Certificate);

  const descends =
    isAuthority(intermediate) && isSignedBy(intermediate, root) && isSignedBy(leaf, intermediate);
  demand(descends, refusal, "The certificates do not lead to Apple's root.");
  const inDate = [leaf, intermediate, root].every((certificate) => isValidAt(certificate, at));
  demand(inDate, refusal, 'A certificate is out of date.');
  return { leaf, intermediate };
}
