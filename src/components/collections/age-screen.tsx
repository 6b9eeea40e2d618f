import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesForAge } from '@/catalogue/collections';
import { styleText } from '@/catalogue/styles';
import { AGE_GROUPS, type AgeGroup } from '@/catalogue/types';
import { StyleRow } from '@/components/catalogue/style-row';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { AGES } from '@/i18n/ages';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { AgePoster } from './age-poster';
import { CollectionPage } from './collection-page';

export function AgeScreen({ group }: { group: AgeGroup }): ReactElement {
  const t = useMessages(AGES);
  const terms = useMessages(STYLE_TERMS);
  const language = useLanguage();
  const { introduction, tip } = t.groups[group];

  return (
    <CollectionPage
      collection={group}
      title={terms.category.ageGroup}
      switcher={
        <View
          role="radiogroup"
          aria-label={terms.category.ageGroup}
          className="flex-row flex-wrap gap-1.5 px-4 pb-2"
        >
          {AGE_GROUPS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={terms.ageGroup[option]}
              selected={option === group}
              onPress={() => router.setParams({ group: option })}
              className="grow px-1"
            />
          ))}
        </View>
      }
      styles={stylesForAge(group)}
      layout="rows"
      renderStyle={(style) => (
        <StyleRow hairstyle={style}>
          <Text>{styleText(style, language).ageNotes[group]}</Text>
        </StyleRow>
      )}
    >
      <AgePoster group={group}>
        <Text>{introduction}</Text>
        <View className="gap-0.5 border-t border-ink/20 pt-3">
          <Text variant="small" weight="bold">
            {t.tipTitle}
          </Text>
          <Text variant="small">{tip}</Text>
        </View>
      </AgePoster>
      <Text variant="small" tone="muted">
        {t.onlySuggestions}
      </Text>
    </CollectionPage>
  );
}
