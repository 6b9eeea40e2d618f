import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Match } from '@/catalogue/finder';
import { StyleRow } from '@/components/catalogue/style-row';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { FINDER } from '@/i18n/finder';
import { STYLE_TERMS } from '@/i18n/style-terms';

/** Says which wishes the style meets, and where it differs from them. */
export function MatchRow({ match, rank }: { match: Match; rank: number }): ReactElement {
  const t = useMessages(FINDER);
  const terms = useMessages(STYLE_TERMS);
  const { style, lengthMatches, matchingMoods, withinTime } = match;
  const { flow, texture } = useStyleText(style).features;
  const facts = [
    { label: terms.length[style.length], met: lengthMatches },
    ...matchingMoods.map((mood) => ({ label: terms.mood[mood], met: true })),
    { label: terms.minutes(style.stylingMinutes), met: withinTime },
  ];
  const differences = facts.filter(({ met }) => !met).map(({ label }) => label);

  return (
    <StyleRow hairstyle={style} rank={rank}>
      <Text variant="small" className="mb-2">
        {t.summary(flow, texture)}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {facts.map(
          ({ label, met }) =>
            met && <Badge key={label} label={label} icon="check" tint="success" className="px-2" />,
        )}
      </View>
      {differences.length > 0 && (
        <Text variant="caption" tone="muted" className="mt-2">
          {t.differs(differences)}
        </Text>
      )}
    </StyleRow>
  );
}
