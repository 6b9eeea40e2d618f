import type { Challenge } from './contract/attest.ts';
import type { CancelResponse } from './contract/generate.ts';
import type { RecoverResponse } from './contract/purchase.ts';
import type { Activity, CreditSource, Quota } from './contract/quota.ts';

export interface Admission {
  generationEnabled: boolean;
  attestKey: { keyId: string; publicKey: string } | null;
}

export type LedgerRefusal = 'cancelled' | 'duplicateRequest' | 'attestationRefused' | 'noCredits';
export type PurchaseStatus = 'pending' | 'succeeded' | 'failed';

/** The SQL functions in `public`. Each also takes the caller's `p_anon_id`. */
interface Procedures {
  admit(args: { p_call: string; p_per_minute: number }): Admission | { retryAfterSeconds: number };
  read_quota(): Quota;
  read_activity(): Activity;
  check_request(args: { p_request_id: string }): { refusal: LedgerRefusal | null };
  reserve_credit(args: {
    p_request_id: string;
    p_key_id: string | null;
    p_counter: number | null;
  }): { source: CreditSource } | { refusal: LedgerRefusal; quota?: Quota };
  finish_request(args: { p_request_id: string; p_has_picture: boolean }): { deliver: boolean; quota: Quota };
  cancel_request(args: { p_request_id: string }): CancelResponse;
  issue_challenge(): Challenge;
  register_key(args: { p_challenge: string; p_key_id: string; p_public_key: string }): {
    registered: boolean;
  };
  record_purchase(args: { p_id: string; p_status: PurchaseStatus }): {
    granted: boolean;
    status: PurchaseStatus;
    quota: Quota;
  };
  record_subscription(args: { p_id: string; p_expires_at: string; p_stated_at: string }): Quota;
  add_recovery_code(args: { p_code_hash: string }): { added: boolean };
  recover_credits(args: { p_code_hash: string }): RecoverResponse | { refusal: 'invalidRecoveryCode' };
}

/** One round trip, and one transaction, on behalf of one user. A handler cannot name another. */
export type Database = <Name extends keyof Procedures>(
  name: Name,
  ...args: Parameters<Procedures[Name]>
) => Promise<ReturnType<Procedures[Name]>>;
