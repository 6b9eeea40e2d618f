import { demand } from '../_shared/api-error.ts';
import {
  RecoverRequestSchema,
  type RecoverResponse,
  type RecoveryCode,
} from '../_shared/contract/purchase.ts';
import type { Call, Routes } from '../_shared/router.ts';
import { hashRecoveryCode, newRecoveryCode } from './recovery-code.ts';
import { verify } from './verify.ts';

async function issueRecoveryCode(call: Call): Promise<RecoveryCode> {
  const code = newRecoveryCode();
  const { added } = await call.database('add_recovery_code', { p_code_hash: hashRecoveryCode(code) });
  demand(added, 'noCredits', 'Only a buyer of the pack gets a recovery code.');
  return { code };
}

async function recover(call: Call): Promise<RecoverResponse> {
  const { code } = call.body(RecoverRequestSchema);
  const recovery = await call.database('recover_credits', { p_code_hash: hashRecoveryCode(code) });
  demand('moved' in recovery, 'invalidRecoveryCode', 'No such recovery code exists.');
  return recovery;
}

export const routes: Routes = {
  'purchase/verify': { perMinute: 60, handle: verify },
  'purchase/recovery-code': { perMinute: 10, handle: issueRecoveryCode },
  'purchase/recover': { perMinute: 10, handle: recover },
};
