import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { styleText } from '@/catalogue/styles';
import type { Style } from '@/catalogue/types';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useFreshQuota } from '@/hooks/use-fresh-quota';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { BALANCE } from '@/i18n/balance';
import { STORE } from '@/i18n/store';
import { usePurchase } from '@/stores/purchase';
import { creditsLeft } from '@/stores/quota';
import { ActivitySection } from './activity-section';
import { BalanceCard } from './balance-card';
import { BalanceNotices } from './balance-notices';
import { PackTile } from './pack-tile';
import { PurchasesSection, type PurchasesSheet } from './purchases-section';
import { RecoveryCodeSheet } from './recovery-code-sheet';
import { WaitingStyle } from './waiting-style';

interface StoreScreenProps {
  /** The style whose Try button led here. */
  wanted?: Style;
}

export function StoreScreen({ wanted }: StoreScreenProps): ReactElement {
  const t = useMessages(STORE);
  const { packAdded } = useMessages(BALANCE);
  const language = useLanguage();
  const quota = useFreshQuota();
  const { step, dismiss } = usePurchase();
  const [openSheet, setOpenSheet] = useState<PurchasesSheet | null>(null);
  useEffect(() => dismiss, [dismiss]);

  const style = wanted && { id: wanted.id, name: styleText(wanted, language).name };
  const resumeLabel = style && t.waiting.resume(style.name);
  const canTry = creditsLeft(quota) > 0;

  function carryOn(): void {
    dismiss();
    if (style) router.dismissTo(`/style/${style.id}`);
  }

  // iOS presents one Modal at a time, so a pack that arrives while `openSheet` is set gets only its toast.
  function closeSheet(): void {
    dismiss();
    setOpenSheet(null);
  }

  return (
    <Screen
      title={t.title}
      footer={canTry && resumeLabel && <Button variant="accent" label={resumeLabel} onPress={carryOn} />}
    >
      <View className="gap-4">
        {style && !canTry && <WaitingStyle {...style} />}
        <BalanceCard quota={quota} />
        <BalanceNotices />
        <PackTile />
      </View>
      <PurchasesSection
        quota={quota}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onCloseSheet={closeSheet}
      />
      <ActivitySection />
      <RecoveryCodeSheet
        open={step === 'added' && openSheet === null}
        title={packAdded}
        closeLabel={resumeLabel}
        onClose={carryOn}
      />
    </Screen>
  );
}
