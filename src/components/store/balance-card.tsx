import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FREE_PER_MONTH, PLUS_PER_MONTH } from '@contract/limits';
import type { Quota } from '@contract/quota';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { usePalette } from '@/hooks/use-theme';
import { STORE } from '@/i18n/store';
import { balanceOf, creditsLeft } from '@/services/billing/balance';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-1">
      <Text variant="caption" tone="credit">
        {label}
      </Text>
      <Text variant="action" weight="bold" maxFontSizeMultiplier={1.3} tone="credit">
        {value}
      </Text>
    </View>
  );
}

export function BalanceCard({ quota }: { quota: Quota | null }): ReactElement {
  const { balance: t, sources } = useMessages(STORE);
  const palette = usePalette();
  const { free, pack, plus } = balanceOf(quota);
  return (
    <View className="gap-3 overflow-hidden rounded-card border border-credit-line bg-credit-soft p-4">
      <Gradient
        colors={[palette['credit-soft'], palette['accent-soft']]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 1, y: 1 }}
      />
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="small" weight="semibold" tone="credit">
            {t.title}
          </Text>
          <Text variant="display" tone="credit">
            {creditsLeft(quota)}
          </Text>
        </View>
        <View className="h-16 w-16 items-center justify-center rounded-full bg-credit/15">
          <Icon name="star" size={40} className="text-credit" />
        </View>
      </View>
      <View className="flex-row gap-3 border-t border-credit-line pt-3">
        <Figure label={sources.free} value={t.share(free, FREE_PER_MONTH)} />
        <Figure label={sources.pack} value={String(pack)} />
        <Figure label={sources.plus} value={quota?.plusActive ? t.share(plus, PLUS_PER_MONTH) : t.noPlus} />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name="calendar-refresh-outline" size={16} tone="credit" />
        <Text variant="caption" tone="credit" className="flex-1">
          {quota ? t.returnsOn(quota.resetsAt) : t.returnsMonthly}
        </Text>
      </View>
    </View>
  );
}
