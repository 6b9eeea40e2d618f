import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFreshQuota } from '@/hooks/use-fresh-quota';
import { useMessages } from '@/hooks/use-messages';
import { BALANCE } from '@/i18n/balance';
import { balanceOf } from '@/services/billing/balance';

/** The balance in Home's header. It gives way to its neighbours by wrapping. */
export function QuotaChip(): ReactElement {
  const t = useMessages(BALANCE);
  const summary = t.summary(balanceOf(useFreshQuota()));
  return (
    <Touchable
      aria-label={t.opensStore(summary)}
      onPress={() => router.navigate('/store')}
      className="shrink justify-center"
    >
      <View className="min-h-8 flex-row items-center gap-1 rounded-card border border-credit-line bg-credit-soft py-1 pl-1.5 pr-2.5">
        <Icon name="star" size={16} className="text-credit" />
        <Text
          variant="caption"
          weight="semibold"
          tone="credit"
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}
