import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { stylesForAge } from '@/catalogue/collections';
import type { AgeGroup } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useTaggedStyles } from '@/hooks/use-tagged-styles';
import { AGES } from '@/i18n/ages';
import { Poster } from './collection-theme';
import { PictureFan } from './picture-fan';

export function AgePoster({ group, children }: { group: AgeGroup; children?: ReactNode }): ReactElement {
  const { title, tagline } = useMessages(AGES).groups[group];
  const styles = useTaggedStyles(stylesForAge(group));
  return (
    <Poster collection={group} className="gap-3 p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="small" weight="semibold">
            {tagline}
          </Text>
        </View>
        <PictureFan styles={styles} className="w-[44%] max-w-56" />
      </View>
      {children}
    </Poster>
  );
}
