import { Buffer } from 'node:buffer';
import { p256 } from '@noble/curves/nist.js';
import { base64url } from 'jose';

import { APPLE_BUNDLE_ID } from './app.ts';
import { type CertificateOptions, type Holder, issueCertificate } from './certificates.ts';

/** Signs StoreKit 2 transactions. `changes` replace fields of a good one. */
export interface AppStoreSigner {
  pack(transactionId: string, changes?: object): string;
  plus(originalTransactionId: string, expiresDate: number, changes?: object): string;
}

const DER_NULL = Uint8Array.of(0x05, 0x00);
const PERIOD_MS = 30 * 86_400_000;

export function createAppStore(
  root: Holder,
  certificates: { leaf?: CertificateOptions; intermediate?: CertificateOptions } = {},
): AppStoreSigner {
  const intermediate = issueCertificate('Stand-in developer relations', {
    issuer: root,
    authority: true,
    extensions: { '1.2.840.113635.100.6.2.1': DER_NULL },
    ...certificates.intermediate,
  });
  const leaf = issueCertificate('Stand-in receipt signing', {
    issuer: intermediate,
    extensions: { '1.2.840.113635.100.6.11.1': DER_NULL },
    ...certificates.leaf,
  });
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

  function sign(fields: object): string {
    const common = {
      bundleId: APPLE_BUNDLE_ID,
      environment: 'Production',
      quantity: 1,
      signedDate: Date.now(),
    };
    const signed = [header, { ...common, ...fields }]
      .map((part) => base64url.encode(JSON.stringify(part)))
      .join('.');
    return `${signed}.${base64url.encode(p256.sign(Buffer.from(signed), leaf.secretKey))}`;
  }

  return {
    pack: (transactionId, changes) =>
      sign({ productId: 'pack5', type: 'Consumable', transactionId, purchaseDate: Date.now(), ...changes }),
    plus: (originalTransactionId, expiresDate, changes) =>
      sign({
        productId: 'plus',
        type: 'Auto-Renewable Subscription',
        transactionId: `${originalTransactionId}-${expiresDate}`,
        originalTransactionId,
        purchaseDate: expiresDate - PERIOD_MS,
        expiresDate,
        ...changes,
      }),
  };
}
