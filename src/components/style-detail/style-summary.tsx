import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { ForFunBadge } from '@/components/catalogue/style-marks';
import { GENDER_TINTS } from '@/components/catalogue/style-tag';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { STYLE_DETAIL } from '@/i18n/style-detail';
import { STYLE_TERMS } from '@/i18n/style-terms';

const FEATURES = ['length', 'bangs', 'flow', 'texture'] as const;

export function StyleSummary({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(STYLE_DETAIL);
  const terms = useMessages(STYLE_TERMS);
  const text = useStyleText(hairstyle);
  const { gender, era, moods, isCreative } = hairstyle;
  const features = { length: terms.length[hairstyle.length], ...text.features };

  return (
    <View className="-mt-3 gap-3">
      <View className="gap-2">
        <Text role="heading" variant="heading">
          {text.name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {isCreative && <ForFunBadge />}
          <Badge label={terms.gender[gender]} tint={GENDER_TINTS[gender]} />
          {era !== null && <Badge label={terms.era(era)} />}
          {moods.map((mood) => (
            <Badge key={mood} label={terms.mood[mood]} />
          ))}
        </View>
      </View>
      <Text>{text.description}</Text>
      <View className="flex-row flex-wrap gap-2">
        {FEATURES.map((feature) => (
          <View key={feature} accessible className="grow basis-2/5 rounded-row border border-line px-3 py-2">
            <Text variant="caption" tone="muted">
              {t.features[feature]}
            </Text>
            <Text variant="small" weight="semibold">
              {features[feature]}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t.alsoCalled(text.aliases)}
      </Text>
    </View>
  );
}
