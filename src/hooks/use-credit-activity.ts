import type { ActivityEntry } from '@contract/quota';
import { BACKEND_SETTINGS } from '@/config/settings';
import { loadBackend } from '@/services/backend';
import { useProfile } from '@/stores/profile';
import { useQuota } from '@/stores/quota';
import { useRemote, type Remote } from './use-remote';

async function loadActivity(): Promise<ActivityEntry[]> {
  return BACKEND_SETTINGS ? (await loadBackend()).activity() : [];
}

/** Fetched again with each new balance, so that the two always agree. */
export function useCreditActivity(): Remote<ActivityEntry[]> & { withheld: boolean } {
  const consented = useProfile((state) => state.consentAt !== null);
  const restored = useProfile((state) => state.restored);
  const quota = useQuota((state) => state.quota);
  return { ...useRemote(consented ? loadActivity : null, quota), withheld: restored && !consented };
}
