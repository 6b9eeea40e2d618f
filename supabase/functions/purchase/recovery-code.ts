import { RECOVERY_CODE_LENGTH } from '../_shared/contract/limits.ts';
import { sha256Hex } from '../_shared/digest.ts';

/** Crockford's base 32, which leaves out the letters that pass for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 100 random bits in groups of five: too many to guess, so a plain hash keeps them safe. */
export function newRecoveryCode(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(RECOVERY_CODE_LENGTH));
  const characters = Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
  return characters.replace(/.{5}(?!$)/g, '$&-');
}

/** The same however the code was typed: any case or width, any separators, O for 0, and I or L for 1. */
export function hashRecoveryCode(typed: string): string {
  const characters = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
  return sha256Hex(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
