import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tag } from '@/catalogue/tags';
import { GENDERS } from '@/catalogue/types';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { usePreferences } from '@/stores/preferences';

/** The same remembered choice, wherever it appears. */
export function TagControl({ className }: { className?: string }): ReactElement {
  const t = useMessages(CATALOGUE);
  const terms = useMessages(STYLE_TERMS);
  const { tag, setTag } = usePreferences();
  return (
    <SegmentedControl<Tag>
      label={t.tags}
      options={[
        { value: 'all', label: t.allTags },
        ...GENDERS.map((value) => ({ value, label: terms.gender[value] })),
      ]}
      value={tag}
      onChange={setTag}
      className={className}
    />
  );
}

/** Ends a list that the tag has shortened, so that a tag never locks anyone out. */
export function OtherTags({ hidden }: { hidden: number }): ReactElement | null {
  const t = useMessages(CATALOGUE);
  const setTag = usePreferences((preferences) => preferences.setTag);
  if (hidden === 0) return null;
  return (
    <View className="items-center gap-2 py-4">
      <Button compact variant="outline" label={t.showOtherTags(hidden)} onPress={() => setTag('all')} />
      <Text variant="caption" tone="muted" className="text-center">
        {t.anyoneCanWear}
      </Text>
    </View>
  );
}
