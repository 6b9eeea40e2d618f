import { loadBackend } from '@/services/backend';
import { keepRecoveryCode, keptRecoveryCode } from '@/services/billing/recovery-code';
import { failureOf } from '@/types/failure';
import { noteAnonId, useQuota } from './quota';

/** Moves the pack that a code belongs to onto this device's id. Gives the number of credits moved. */
export async function recoverPack(code: string): Promise<number> {
  const { moved, quota } = await (await loadBackend()).purchases.recover(code);
  useQuota.getState().accept(quota);
  await noteAnonId();
  return moved;
}

/** If Auth has ended the session that held a pack, the kept code brings it to the new id unasked. */
async function carryPackOver(): Promise<void> {
  const kept = await keptRecoveryCode();
  const anonId = await (await loadBackend()).anonId();
  if (!kept || kept.anonId === anonId) return;
  // The pack may have been moved to another phone, and the code would pull it back.
  if (!kept.hasPack) return keepRecoveryCode(null);

  try {
    await recoverPack(kept.code);
    await keepRecoveryCode({ ...kept, anonId });
  } catch (error) {
    if (failureOf(error).kind !== 'invalidRecoveryCode') throw error;
    await keepRecoveryCode(null);
  }
}

export async function recoveryCode(): Promise<string> {
  await carryPackOver();
  const backend = await loadBackend();
  const code = (await keptRecoveryCode())?.code ?? (await backend.purchases.recoveryCode());
  await keepRecoveryCode({ code, anonId: await backend.anonId(), hasPack: true });
  return code;
}

/** Sees to it that a pack on this device is always covered by a code that the device keeps. */
export async function tendRecoveryCode(): Promise<void> {
  await carryPackOver();
  const kept = await keptRecoveryCode();
  const hasPack = Boolean(useQuota.getState().quota?.packCredits);
  if (kept) await keepRecoveryCode({ ...kept, hasPack });
  else if (hasPack) await recoveryCode();
}
