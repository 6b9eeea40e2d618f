import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { CONSENT } from '@/i18n/consent';
import { useProfile } from '@/stores/profile';

const POINTS = [
  { topic: 'sent', icon: 'send-outline', tint: 'info' },
  { topic: 'kept', icon: 'shield-check-outline', tint: 'success' },
  { topic: 'reference', icon: 'content-cut', tint: 'accent' },
] as const;

export function ConsentTerms(): ReactElement {
  const t = useMessages(CONSENT);
  return (
    <View className="gap-3">
      {POINTS.map(({ topic, icon, tint }) => (
        <View key={topic} className="flex-row gap-3">
          <IconDisc name={icon} tint={tint} />
          <View className="flex-1">
            <Text weight="semibold">{t[topic].title}</Text>
            <Text variant="small" tone="muted">
              {t[topic].text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function ConsentButtons({ onAnswer }: { onAnswer: (agreed: boolean) => void }): ReactElement {
  const t = useMessages(CONSENT);

  function answer(agreed: boolean): void {
    const { giveConsent, withholdConsent } = useProfile.getState();
    if (agreed) giveConsent();
    else withholdConsent();
    onAnswer(agreed);
  }

  return (
    <View className="gap-1">
      <Button label={t.agree} onPress={() => answer(true)} />
      <Button compact variant="quiet" label={t.decline} onPress={() => answer(false)} />
    </View>
  );
}
