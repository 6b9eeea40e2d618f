import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Category } from '@/catalogue/types';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { coverPicture } from '@/config/style-pictures';
import { useMessages } from '@/hooks/use-messages';
import { COLLECTIONS } from '@/i18n/collections';
import { STYLE_TERMS } from '@/i18n/style-terms';

export const COVER_ASPECT = 3 / 2;

/** A category's picture, with its name on the calm left side. */
export function Cover({ category }: { category: Category }): ReactElement {
  const t = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  return (
    <View className="overflow-hidden rounded-card bg-paper-fill" style={{ aspectRatio: COVER_ASPECT }}>
      <Picture source={coverPicture(category)} className="absolute h-full w-full" />
      <View className="w-[46%] gap-1 pl-4 pt-4">
        <Text variant="title" tone="paper-ink" maxFontSizeMultiplier={1.1} className="leading-6">
          {terms.category[category]}
        </Text>
        <Text variant="small" tone="paper-ink" maxFontSizeMultiplier={1.3} className="pr-4">
          {t.taglines[category]}
        </Text>
      </View>
    </View>
  );
}
