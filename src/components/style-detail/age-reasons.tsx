import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AGE_GROUPS, type Style } from '@/catalogue/types';
import { openAgeGroup } from '@/components/catalogue/links';
import { Poster } from '@/components/collections/collection-theme';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { STYLE_TERMS } from '@/i18n/style-terms';

export function AgeReasons({ hairstyle }: { hairstyle: Style }): ReactElement {
  const terms = useMessages(STYLE_TERMS);
  const { ageNotes } = useStyleText(hairstyle);
  return (
    <View className="gap-2">
      {AGE_GROUPS.filter((group) => hairstyle.ageGroups.includes(group)).map((group) => (
        <Touchable key={group} onPress={() => openAgeGroup(group)} className="flex-row items-center gap-3">
          <Poster collection={group} className="min-w-16 items-center rounded-row px-2 py-3">
            <Text variant="small" weight="bold">
              {terms.ageGroup[group]}
            </Text>
          </Poster>
          <Text variant="small" className="flex-1">
            {ageNotes[group]}
          </Text>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      ))}
    </View>
  );
}
