import type { SupabaseClientOptions } from '@supabase/supabase-js';
import type { Flags } from '@contract/flags';
import type { CancelRequest, CancelResponse, GenerateRequest, GenerateResponse } from '@contract/generate';
import type { RecoverResponse, VerifyRequest, VerifyResponse } from '@contract/purchase';
import type { ActivityEntry, Quota } from '@contract/quota';
import type { BackendSettings } from '@/config/settings';
import type { Prove } from '@/services/attestation/types';
import type { Keychain } from '@/services/keychain/types';

export interface Project extends BackendSettings {
  /** Nothing here listens to changes, but the SDK wants a WebSocket and Node 20 has none. */
  realtime?: SupabaseClientOptions<'public'>['realtime'];
}

/** All that differs between a phone, a browser and the command line. */
export interface BackendPlatform {
  project: Project;
  keychain: Keychain;
  prove: Prove;
  sha256Hex: (text: string) => Promise<string>;
  isOnline: () => Promise<boolean>;
  hasConsent: () => boolean;
}

export interface TryOnRequest extends Omit<GenerateRequest, 'consent' | 'photo' | 'proof'> {
  photoBase64: string;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** The share of the request that has been sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** The server's calls. Each signs in if need be, and fails only with an `AppError`. */
export interface Backend {
  /** Null until the first call has signed in. Sends nothing. */
  anonId: () => Promise<string | null>;
  generate: (request: TryOnRequest, options?: TransferOptions) => Promise<GenerateResponse>;
  cancel: (request: CancelRequest) => Promise<CancelResponse>;
  quota: () => Promise<Quota>;
  flags: () => Promise<Flags>;
  activity: () => Promise<ActivityEntry[]>;
  /** The user starts these and no photo is involved, so they alone work without consent. */
  purchases: {
    quota: () => Promise<Quota>;
    verify: (purchase: VerifyRequest) => Promise<VerifyResponse>;
    recoveryCode: () => Promise<string>;
    recover: (code: string) => Promise<RecoverResponse>;
  };
}
