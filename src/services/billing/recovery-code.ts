import { keychain } from '@/services/keychain';

/** The server holds only a hash and cannot show a code twice, so the device keeps the one that it got. */
interface KeptCode {
  code: string;
  /** The id that it covers, and whether that had pack credits when last seen. */
  anonId: string | null;
  hasPack: boolean;
}

export async function keptRecoveryCode(): Promise<KeptCode | null> {
  return JSON.parse((await keychain.read('recovery-code')) ?? 'null') as KeptCode | null;
}

export function keepRecoveryCode(kept: KeptCode | null): Promise<void> {
  return keychain.write('recovery-code', JSON.stringify(kept));
}
