import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Quota } from '@contract/quota';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { Tint } from '@/components/ui/tones';
import { useMessages } from '@/hooks/use-messages';
import { useRestorePlus } from '@/hooks/use-restore-plus';
import { PURCHASE } from '@/i18n/purchase';
import { STORE } from '@/i18n/store';
import type { RestoreOutcome } from '@/stores/plus';

const LOOKS: Record<RestoreOutcome, { icon: IconName; tint?: Tint }> = {
  restored: { icon: 'check-circle-outline', tint: 'success' },
  expired: { icon: 'calendar-remove-outline' },
  notFound: { icon: 'information-outline' },
  unavailable: { icon: 'store-off-outline' },
  offline: { icon: 'wifi-off' },
  failed: { icon: 'alert-circle-outline', tint: 'danger' },
};

/** Plus is no longer sold, so this is its status and Restore, and nothing more. */
export function PlusRow({ quota }: { quota: Quota | null }): ReactElement {
  const t = useMessages(STORE).plus;
  const outcomes = useMessages(PURCHASE).restore;
  const { busy, outcome, restore } = useRestorePlus();

  function status(): string {
    if (!quota?.plusExpiresAt) return t.closed;
    return quota.plusActive ? t.activeUntil(quota.plusExpiresAt) : t.endedOn(quota.plusExpiresAt);
  }

  return (
    <View className="rounded-row bg-fill">
      <ListRow
        icon={quota?.plusActive ? 'crown' : 'crown-outline'}
        tint="fun"
        label={t.name}
        detail={status()}
      />
      <View className="gap-3 px-3 pb-3">
        {outcome && (
          <Notice urgent {...LOOKS[outcome]} message={outcomes[outcome]} className="rounded-row p-3" />
        )}
        <Button compact variant="outline" label={t.restore} busy={busy} onPress={restore} />
      </View>
    </View>
  );
}
