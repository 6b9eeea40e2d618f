import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { STORAGE, wordTrouble } from '@/i18n/storage';
import type { Failure, FailureKind } from '@/types/failure';

const ICONS: Partial<Record<FailureKind, IconName>> = { newerRecords: 'update', otherTab: 'tab' };

/** Fills a screen whose records could not be opened, with the reason and the way on. */
export function RecordsTrouble({ failure, retry }: { failure: Failure; retry: () => void }): ReactElement {
  const t = useMessages(STORAGE);
  const common = useMessages(COMMON);
  const waysOn: Partial<Record<FailureKind, { label: string; onPress: () => void }>> = {
    newerRecords: { label: common.browseStyles, onPress: () => router.navigate('/styles') },
    damagedRecords: { label: t.openSettings, onPress: () => router.push('/settings') },
  };
  return (
    <EmptyState
      icon={ICONS[failure.kind] ?? 'folder-alert-outline'}
      tint="info"
      {...wordTrouble(t.troubles, failure)}
    >
      <Button {...(waysOn[failure.kind] ?? { label: common.retry, onPress: retry })} />
    </EmptyState>
  );
}
