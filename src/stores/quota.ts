import type { Quota } from '@contract/quota';
import { loadBackend } from '@/services/backend';
import { followConsent } from '@/services/backend/consent';
import { failureOf, type Failure } from '@/types/failure';
import { persisted } from './persisted';
import { useProfile } from './profile';

export { creditsLeft } from '@/services/billing/balance';

function hasConsent(): boolean {
  return useProfile.getState().consentAt !== null;
}

followConsent(hasConsent);

interface QuotaState {
  /** The last balance that the server gave. Null until there is a session. */
  quota: Quota | null;
  generationEnabled: boolean;
  /** Why the balance could not be brought up to date. */
  failure: Failure | null;
  /** Asks the server, if the user has agreed to that. It never rejects. */
  refresh: () => Promise<void>;
  /** Takes the balance that came with another call's answer. */
  accept: (quota: Quota) => void;
}

/** Copies the session's id to the profile, where Settings reads it. */
export async function noteAnonId(): Promise<void> {
  const anonId = await (await loadBackend()).anonId();
  const profile = useProfile.getState();
  if (anonId && anonId !== profile.anonId) profile.setAnonId(anonId);
}

export const useQuota = persisted<QuotaState>('quota', ['quota', 'generationEnabled'], (set, get) => {
  let refreshing: Promise<void> | null = null;
  let acceptedCount = 0;

  async function askServer(): Promise<void> {
    await Promise.all([useProfile.whenRestored, useQuota.whenRestored]);
    if (!hasConsent()) return set({ failure: null });

    const backend = await loadBackend();
    const countAtStart = acceptedCount;
    await Promise.all([
      backend.flags().then(set),
      // A balance that arrived meanwhile with a try-on or a purchase may be newer than this one.
      backend.quota().then((quota) => acceptedCount === countAtStart && get().accept(quota)),
    ]);
    await noteAnonId();
  }

  return {
    quota: null,
    generationEnabled: true,
    failure: null,
    refresh: () =>
      (refreshing ??= askServer()
        .catch((error: unknown) => set({ failure: failureOf(error) }))
        .finally(() => {
          refreshing = null;
        })),
    accept: (quota) => {
      acceptedCount += 1;
      set({ quota, failure: null });
    },
  };
});
