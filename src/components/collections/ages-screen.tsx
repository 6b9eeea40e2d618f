import type { ReactElement } from 'react';
import { AGE_GROUPS } from '@/catalogue/types';
import { openAgeGroup } from '@/components/catalogue/links';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { AGES } from '@/i18n/ages';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { AgePoster } from './age-poster';

export function AgesScreen(): ReactElement {
  const t = useMessages(AGES);
  const terms = useMessages(STYLE_TERMS);
  return (
    <Screen title={terms.category.ageGroup} contentClassName="gap-3">
      <Text tone="muted">{t.onlySuggestions}</Text>
      {AGE_GROUPS.map((group) => (
        <Touchable key={group} onPress={() => openAgeGroup(group)}>
          <AgePoster group={group} />
        </Touchable>
      ))}
    </Screen>
  );
}
