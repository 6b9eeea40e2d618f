import { Buffer } from 'node:buffer';
import { p256 } from '@noble/curves/nist.js';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

/** A certificate with its private key. */
export interface Holder {
  name: x509.Name;
  secretKey: Uint8Array;
  der: Buffer;
}

export interface CertificateOptions {
  /** Left out, the certificate signs itself. */
  issuer?: Holder;
  authority?: boolean;
  secretKey?: Uint8Array;
  notAfter?: Date;
  /** DER values by OID. */
  extensions?: Record<string, Uint8Array>;
}

const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const P256_KEY = new x509.AlgorithmIdentifier({
  algorithm: '1.2.840.10045.2.1',
  parameters: arrayBuffer(Buffer.from('06082a8648ce3d030107', 'hex')),
});

function arrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function commonName(utf8String: string): x509.Name {
  const value = new x509.AttributeValue({ utf8String });
  const attribute = new x509.AttributeTypeAndValue({ type: '2.5.4.3', value });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

export function issueCertificate(subject: string, options: CertificateOptions = {}): Holder {
  const {
    authority = false,
    secretKey = p256.utils.randomSecretKey(),
    notAfter = new Date('2049-01-01'),
  } = options;
  const name = commonName(subject);
  const issuer = options.issuer ?? { name, secretKey };
  const constraints = new Uint8Array(AsnConvert.serialize(new x509.BasicConstraints({ cA: authority })));
  const extensions = Object.entries({ [x509.id_ce_basicConstraints]: constraints, ...options.extensions });

  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: arrayBuffer(Uint8Array.of(1)),
    signature: ECDSA_WITH_SHA256,
    issuer: issuer.name,
    subject: name,
    validity: new x509.Validity({ notBefore: new Date('2020-01-01'), notAfter }),
    subjectPublicKeyInfo: new x509.SubjectPublicKeyInfo({
      algorithm: P256_KEY,
      subjectPublicKey: arrayBuffer(p256.getPublicKey(secretKey, false)),
    }),
    extensions: new x509.Extensions(
      extensions.map(([extnID, value]) => new x509.Extension({ extnID, extnValue: new OctetString(value) })),
    ),
  });
  const signed = new Uint8Array(AsnConvert.serialize(tbsCertificate));
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: arrayBuffer(p256.sign(signed, issuer.secretKey, { format: 'der' })),
  });
  return { name, secretKey, der: Buffer.from(AsnConvert.serialize(certificate)) };
}

/** A root that stands where Apple's would. */
export function createRoot(): Holder {
  return issueCertificate('Stand-in root', { authority: true });
}
