import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Quota } from '@contract/quota';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useMessages } from '@/hooks/use-messages';
import { PURCHASE } from '@/i18n/purchase';
import { STORE } from '@/i18n/store';
import { balanceOf } from '@/services/billing/balance';
import { PlusRow } from './plus-row';
import { RecoverSheet } from './recover-sheet';
import { RecoveryCodeSheet } from './recovery-code-sheet';

export function PurchasesSection({ quota }: { quota: Quota | null }): ReactElement {
  const t = useMessages(STORE);
  const { code, recover } = useMessages(PURCHASE);
  const [sheet, setSheet] = useState<'code' | 'recover' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <View className="gap-2">
      <SectionHeader title={t.purchases} className="pb-1" />
      <PlusRow quota={quota} />
      {balanceOf(quota).pack > 0 && (
        <ListRow
          icon="key-variant"
          tint="credit"
          label={code.title}
          detail={code.row}
          onPress={() => setSheet('code')}
        />
      )}
      <ListRow
        icon="cellphone-arrow-down"
        tint="info"
        label={recover.title}
        detail={recover.row}
        onPress={() => setSheet('recover')}
      />
      <RecoveryCodeSheet open={sheet === 'code'} onClose={close} />
      <RecoverSheet open={sheet === 'recover'} onClose={close} />
    </View>
  );
}
