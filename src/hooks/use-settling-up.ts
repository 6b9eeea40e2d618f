import { useEffect, useEffectEvent } from 'react';
import { TRY_ON } from '@/i18n/try-on';
import { onReconnect } from '@/services/network';
import { tidyRecords } from '@/services/records';
import { showToast } from '@/services/toast';
import { mayHaveRecords, useProfile } from '@/stores/profile';
import { settleAll, useSettlement } from '@/stores/settlement';
import { useTryOn } from '@/stores/try-on';
import { afterPaint } from './after-paint';
import { useMessages } from './use-messages';

const RETRY_MS = 30_000;

/** Finishes what the last run left undone, and keeps after any credit that is not accounted for. */
export function useSettlingUp(): void {
  const t = useMessages(TRY_ON);
  const isEnabled = useProfile(mayHaveRecords);
  const { outstanding, latest } = useSettlement();

  useEffect(() => {
    if (isEnabled) return afterPaint(() => void tidyRecords().then(settleAll));
  }, [isEnabled]);

  useEffect(() => {
    if (!outstanding) return;
    const timer = setTimeout(settleAll, RETRY_MS);
    const stopWatching = onReconnect(settleAll);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [outstanding]);

  const tell = useEffectEvent(({ id, credit }: NonNullable<typeof latest>) => {
    const isOnScreen = useTryOn.getState().attempt?.id === id;
    if (!isOnScreen)
      showToast({ kind: credit === 'spent' ? 'error' : 'info', message: t.unfinished(t.credit[credit]) });
  });
  useEffect(() => {
    if (latest) tell(latest);
  }, [latest]);
}
