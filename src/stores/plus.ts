import { BACKEND_SETTINGS } from '@/config/settings';
import { loadBackend } from '@/services/backend';
import { billing } from '@/services/billing/adapter';
import type { Purchase } from '@/services/billing/types';
import { isOnline } from '@/services/network';
import { noteAnonId, useQuota } from './quota';

export type RestoreOutcome = 'restored' | 'expired' | 'notFound' | 'unavailable' | 'offline' | 'failed';

async function verifySubscriptions(subscriptions: Purchase[]): Promise<RestoreOutcome> {
  for (const subscription of subscriptions) {
    const { outcome, quota } = await (await loadBackend()).purchases.verify(subscription);
    useQuota.getState().accept(quota);
    await noteAnonId();
    if (outcome === 'plusActive') return 'restored';
  }
  return subscriptions.length > 0 ? 'expired' : 'notFound';
}

export async function restorePlus(): Promise<RestoreOutcome> {
  if (!billing || !BACKEND_SETTINGS) return 'unavailable';
  if (!(await isOnline())) return 'offline';
  return billing
    .restore()
    .then(verifySubscriptions)
    .catch(() => 'failed');
}

/**
 * The server knows only the period that it last verified. When that has run out, the store's newest receipt
 * is sent unasked, so that a subscriber need not restore every month.
 */
export async function renewPlus(): Promise<void> {
  const { quota } = useQuota.getState();
  if (!quota?.plusExpiresAt || quota.plusActive) return;
  await billing?.subscriptions().then(verifySubscriptions);
}
