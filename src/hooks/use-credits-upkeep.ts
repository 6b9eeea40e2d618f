import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { BALANCE } from '@/i18n/balance';
import { billing } from '@/services/billing/adapter';
import { onReconnect } from '@/services/network';
import { showToast } from '@/services/toast';
import { renewPlus } from '@/stores/plus';
import { useProfile } from '@/stores/profile';
import { usePurchase } from '@/stores/purchase';
import { useQuota } from '@/stores/quota';
import { tendRecoveryCode } from '@/stores/recovery';
import { afterPaint } from './after-paint';
import { useMessages } from './use-messages';

const UNCONFIRMED_RETRY_MS = 20_000;

async function refreshCredits(): Promise<void> {
  await useQuota.getState().refresh();
  // Nobody is waiting for these, and one that fails is tried again the next time.
  for (const chore of [tendRecoveryCode, renewPlus]) await chore().catch(() => undefined);
}

/**
 * Keeps the balance true, and delivers purchases that were cut short: at launch, on Agree (which is what
 * creates the session), on return to the foreground and when the connection comes back.
 */
export function useCreditsUpkeep(): void {
  const t = useMessages(BALANCE);
  const restored = useQuota((state) => state.restored);
  const consented = useProfile((state) => state.consentAt !== null);
  const unconfirmed = usePurchase((state) => state.step === 'unconfirmed');

  const catchUp = useEffectEvent(async () => {
    if (consented) await refreshCredits();
    if (await usePurchase.getState().replay()) showToast({ kind: 'success', message: t.packAdded });
  });

  useEffect(() => {
    if (!restored) return;
    const run = (): void => void catchUp();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && run());
    const stops = [afterPaint(run), onReconnect(run), billing?.onUpdate(run), () => foreground.remove()];
    return () => stops.forEach((stop) => stop?.());
  }, [restored, consented]);

  useEffect(() => {
    if (!unconfirmed) return;
    const timer = setInterval(() => void catchUp(), UNCONFIRMED_RETRY_MS);
    return () => clearInterval(timer);
  }, [unconfirmed]);
}
