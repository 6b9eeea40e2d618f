import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleList, type StyleListProps } from '@/components/catalogue/style-list';
import { OtherTags, TagControl } from '@/components/catalogue/tag-control';
import { Screen } from '@/components/ui/screen';
import type { CollectionKey } from '@/config/collection-colours';
import { GUTTER } from '@/config/theme';
import { useTaggedStyles } from '@/hooks/use-tagged-styles';
import { CollectionTheme } from './collection-theme';

interface CollectionPageProps extends Pick<StyleListProps, 'styles' | 'layout' | 'renderStyle'> {
  collection: CollectionKey;
  title?: string;
  /** Stays under the header, and leads to the collection's neighbours. */
  switcher?: ReactNode;
  closing?: ReactNode;
  /** What opens the page. */
  children: ReactNode;
}

export function CollectionPage({
  collection,
  title,
  switcher,
  closing,
  children,
  styles,
  ...list
}: CollectionPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const shown = useTaggedStyles(styles);
  return (
    <CollectionTheme collection={collection} className="flex-1">
      <Screen title={title} scroll={false}>
        {switcher}
        <StyleList
          key={collection}
          styles={shown}
          header={
            <View className="gap-4 pb-4 pt-1">
              {children}
              <TagControl />
            </View>
          }
          footer={
            <View style={{ paddingBottom: bottom + GUTTER }}>
              <OtherTags hidden={styles.length - shown.length} />
              {closing}
            </View>
          }
          {...list}
        />
      </Screen>
    </CollectionTheme>
  );
}
