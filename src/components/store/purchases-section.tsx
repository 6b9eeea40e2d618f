import type { ReactElement } from 'react';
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

export type PurchasesSheet = 'code' | 'recover';

interface PurchasesSectionProps {
  quota: Quota | null;
  openSheet: PurchasesSheet | null;
  onOpenSheet: (sheet: PurchasesSheet) => void;
  onCloseSheet: () => void;
}

export function PurchasesSection({
  quota,
  openSheet,
  onOpenSheet,
  onCloseSheet,
}: PurchasesSectionProps): ReactElement {
  const t = useMessages(STORE);
  const { code, recover } = useMessages(PURCHASE);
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
          onPress={() => onOpenSheet('code')}
        />
      )}
      <ListRow
        icon="cellphone-arrow-down"
        tint="info"
        label={recover.title}
        detail={recover.row}
        onPress={() => onOpenSheet('recover')}
      />
      <RecoveryCodeSheet open={openSheet === 'code'} onClose={onCloseSheet} />
      <RecoverSheet open={openSheet === 'recover'} onClose={onCloseSheet} />
    </View>
  );
}
