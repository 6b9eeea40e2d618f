import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { STYLE_DETAIL } from '@/i18n/style-detail';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { classNames } from '@/utils/class-names';

export function SalonFacts({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(STYLE_DETAIL);
  const terms = useMessages(STYLE_TERMS);
  const { cut } = useStyleText(hairstyle);
  const { hairTypes, perm, extensions, upkeepWeeks } = hairstyle;
  const facts = [
    [t.cut.top, cut.top],
    [t.cut.sides, cut.sides],
    [t.cut.back, cut.back],
    [t.suits, t.hairTypes(hairTypes.map((type) => terms.hairType[type]))],
    [t.perm, t.permNeeds[perm]],
    [t.extensions, t.extensionNeeds[extensions]],
    ...(upkeepWeeks === null ? [] : [[t.upkeep, t.everyWeeks(upkeepWeeks)]]),
  ];

  return (
    <View className="rounded-card bg-fill px-4 py-1">
      {facts.map(([label, value], place) => (
        <View
          key={label}
          accessible
          className={classNames('flex-row gap-3 py-3', place > 0 && 'border-t border-line')}
        >
          <Text variant="small" tone="muted" className="min-w-20">
            {label}
          </Text>
          <Text variant="small" weight="semibold" className="flex-1">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
