import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { BALANCE } from '@/i18n/balance';
import { balanceOf, creditsLeft } from '@/services/billing/balance';
import { useQuota } from '@/stores/quota';

interface BalanceSummaryProps {
  /** Called as the Store opens, so that the drawer can close. */
  onOpen?: () => void;
}

export function BalanceSummary({ onOpen }: BalanceSummaryProps): ReactElement {
  const t = useMessages(BALANCE);
  const quota = useQuota((state) => state.quota);

  function openStore(): void {
    onOpen?.();
    router.navigate('/store');
  }

  return (
    <Touchable
      onPress={openStore}
      className="flex-row items-center gap-3 rounded-card border border-credit-line bg-credit-soft p-4"
    >
      <Icon name="star" size={32} className="text-credit" />
      <View className="flex-1">
        <Text variant="action" weight="bold" tone="credit">
          {t.left(creditsLeft(quota))}
        </Text>
        <Text variant="small" tone="credit">
          {t.summary(balanceOf(quota))}
        </Text>
      </View>
      <Icon name="chevron-right" tone="credit" />
    </Touchable>
  );
}
