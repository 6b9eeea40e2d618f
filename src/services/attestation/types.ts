import type { RegisterRequest } from '@contract/attest';
import type { Proof } from '@contract/proof';

/** The server's side of registering an App Attest key. */
export interface KeyRegistry {
  challenge: () => Promise<string>;
  register: (request: RegisterRequest) => Promise<unknown>;
}

export interface ProofRequest {
  /** What the proof is bound to. */
  text: string;
  registry: KeyRegistry;
  /** The server did not know the key of the previous proof. */
  keyUnknown: boolean;
}

/** Shows that a request comes from the real app on a real phone. */
export type Prove = (request: ProofRequest) => Promise<Proof>;
