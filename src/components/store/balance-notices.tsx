import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { STORE } from '@/i18n/store';
import { useQuota } from '@/stores/quota';

/** What qualifies the balance above it: that it may be old, or cannot be spent just now. */
export function BalanceNotices(): ReactElement {
  const t = useMessages(STORE);
  const { retry } = useMessages(COMMON);
  const { failure, generationEnabled, refresh } = useQuota();
  return (
    <>
      {failure && failure.kind !== 'unavailable' && (
        <Notice icon="cloud-off-outline" message={t.balance.stale}>
          {failure.kind !== 'offline' && <Button compact variant="outline" label={retry} onPress={refresh} />}
        </Notice>
      )}
      {!generationEnabled && <Notice icon="pause-circle-outline" tint="info" {...t.paused} />}
    </>
  );
}
