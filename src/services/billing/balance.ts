import { FREE_PER_MONTH, PLUS_PER_MONTH } from '@contract/limits';
import type { CreditSource, Quota } from '@contract/quota';

export type Balance = Record<CreditSource, number>;

/** Credits left of each kind. Someone the server has not met yet has the monthly allowance. */
export function balanceOf(quota: Quota | null): Balance {
  if (!quota) return { plus: 0, free: FREE_PER_MONTH, pack: 0 };
  return {
    plus: quota.plusActive ? PLUS_PER_MONTH - quota.plusUsed : 0,
    free: FREE_PER_MONTH - quota.freeUsed,
    pack: quota.packCredits,
  };
}

export function creditsLeft(quota: Quota | null): number {
  const { plus, free, pack } = balanceOf(quota);
  return plus + free + pack;
}
