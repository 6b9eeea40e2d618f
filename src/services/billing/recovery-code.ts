import type { Quota } from '@contract/quota';
import type { Backend } from '@/services/backend';
import { keychain } from '@/services/keychain';

interface KeptCode {
  code: string;
  /** The id that held the credits when the code was last used here. */
  anonId: string | null;
}

async function keptCode(): Promise<KeptCode | null> {
  return JSON.parse((await keychain.read('recovery-code')) ?? 'null') as KeptCode | null;
}

async function keep(kept: KeptCode): Promise<void> {
  await keychain.write('recovery-code', JSON.stringify(kept));
}

/** The server holds only a hash and cannot show a code twice, so the device keeps the one that it got. */
export async function recoveryCode(backend: Backend): Promise<string> {
  const kept = await keptCode();
  if (kept && kept.anonId === (await backend.anonId())) return kept.code;

  const code = await backend.purchases.recoveryCode();
  await keep({ code, anonId: await backend.anonId() });
  return code;
}

/** If Auth has ended the session that bought a pack, moves that pack to the present id without asking. */
export async function carryCreditsOver(backend: Backend): Promise<Quota | null> {
  const kept = await keptCode();
  const anonId = await backend.anonId();
  if (!kept || kept.anonId === anonId) return null;

  const { quota } = await backend.purchases.recover(kept.code);
  await keep({ code: kept.code, anonId });
  return quota;
}
