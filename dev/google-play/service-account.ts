import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

export interface ServiceAccount {
  /** The key file's JSON, as the setting GOOGLE_SERVICE_ACCOUNT takes it. */
  keyFile: string;
  /** Trades a signed assertion for an access token, or for null if it is not this account's. */
  grant(assertion: string): Promise<string | null>;
  allows(authorization: string | undefined, api: string): boolean;
}

const EMAIL = 'forelock@stand-in.invalid';

/** Google's OAuth for service accounts, with a key that lasts as long as the stand-in. */
export async function createServiceAccount(tokenUri: string): Promise<ServiceAccount> {
  const { privateKey, publicKey } = await generateKeyPair('RS256', { extractable: true });
  // On one line, since readers of .env files disagree about backslashes.
  const pem = (await exportPKCS8(privateKey)).replaceAll('\n', '');
  const scopes = new Map<string | undefined, string[]>();

  return {
    keyFile: JSON.stringify({ client_email: EMAIL, private_key: pem, token_uri: tokenUri }),
    async grant(assertion) {
      const expected = { issuer: EMAIL, audience: tokenUri, requiredClaims: ['iat', 'exp', 'scope'] };
      const verified = await jwtVerify(assertion, publicKey, expected).catch(() => null);
      if (!verified) return null;
      const token = crypto.randomUUID();
      scopes.set(`Bearer ${token}`, String(verified.payload.scope).split(' '));
      return token;
    },
    allows: (authorization, api) =>
      scopes.get(authorization)?.includes(`https://www.googleapis.com/auth/${api}`) ?? false,
  };
}
