import { Buffer } from 'node:buffer';
import { p256 } from '@noble/curves/nist.js';
import { encode } from 'cborg';

import { sha256 } from '../../supabase/functions/_shared/digest.ts';
import { APPLE_APP_ID } from './app.ts';
import { type Holder, issueCertificate } from './certificates.ts';

/** What an iPhone's App Attest service does with one key. Results are base64. */
export interface AttestKey {
  keyId: string;
  attest(challenge: string): string;
  /** Each assertion counts one higher. */
  assert(clientData: string): string;
}

interface KeyOptions {
  appId?: string;
  environment?: 'production' | 'development';
  notAfter?: Date;
}

const NONCE_OID = '1.2.840.113635.100.8.2';
const NONCE_DER_HEADER = Buffer.from('3024a1220420', 'hex');
const CREDENTIAL_DATA_FLAG = 0x40;
const AAGUIDS = { production: 'appattest'.padEnd(16, '\0'), development: 'appattestdevelop' };

const base64 = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64');

export function createAttestKey(root: Holder, options: KeyOptions = {}): AttestKey {
  const { appId = APPLE_APP_ID, environment = 'production', notAfter } = options;
  const secretKey = p256.utils.randomSecretKey();
  const keyId = sha256(p256.getPublicKey(secretKey, false));
  let counter = 0;

  function authenticatorData(...credential: Uint8Array[]): Uint8Array {
    const count = Buffer.alloc(4);
    count.writeUInt32BE(counter);
    return Buffer.concat([sha256(appId), Uint8Array.of(CREDENTIAL_DATA_FLAG), count, ...credential]);
  }

  return {
    keyId: base64(keyId),

    attest(challenge) {
      const authData = authenticatorData(
        Buffer.from(AAGUIDS[environment]),
        Uint8Array.of(0, keyId.length),
        keyId,
      );
      const nonce = Uint8Array.of(...NONCE_DER_HEADER, ...sha256(authData, sha256(challenge)));
      const issuer = issueCertificate('Stand-in attestation authority', { issuer: root, authority: true });
      const leaf = issueCertificate('Key', {
        issuer,
        secretKey,
        notAfter,
        extensions: { [NONCE_OID]: nonce },
      });
      return base64(encode({ fmt: 'apple-appattest', attStmt: { x5c: [leaf.der, issuer.der] }, authData }));
    },

    assert(clientData) {
      counter++;
      const data = authenticatorData();
      const signature = p256.sign(sha256(data, sha256(clientData)), secretKey, { format: 'der' });
      return base64(encode({ signature, authenticatorData: data }));
    },
  };
}
