export type SecretName = 'session' | 'app-attest-key' | 'recovery-code';

/** Small secrets. A read that fails throws, so null always means that nothing was stored. */
export interface Keychain {
  read: (name: SecretName) => Promise<string | null>;
  write: (name: SecretName, value: string) => Promise<void>;
}
