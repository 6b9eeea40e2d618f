import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { Keyboard, View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { COLUMN_GAP, GUTTER } from '@/config/theme';
import { useViewport } from '@/hooks/use-viewport';
import { StyleCard } from './style-card';

const THREE_COLUMNS_FROM = 560;
const INSET = { paddingHorizontal: COLUMN_GAP / 2 };
const CONTENT = { paddingHorizontal: GUTTER - COLUMN_GAP / 2 };
/** A new selection is a new list, not more of the old one, so no card should be held in view. */
const FREE_SCROLL = { disabled: true };

export interface StyleListProps {
  styles: readonly Style[];
  layout?: 'grid' | 'rows';
  renderStyle?: (style: Style, place: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  ref?: Ref<FlashListRef<Style>>;
}

function renderCard(style: Style): ReactElement {
  return <StyleCard hairstyle={style} />;
}

/** Virtualised, and unkeyed on purpose: a card that is already on screen just takes the next style. */
export function StyleList({
  styles,
  layout = 'grid',
  renderStyle = renderCard,
  header,
  footer,
  ref,
}: StyleListProps): ReactElement {
  const gridColumns = useViewport().width < THREE_COLUMNS_FROM ? 2 : 3;
  const renderItem = useCallback<ListRenderItem<Style>>(
    ({ item, index }) => (
      <View className={layout === 'grid' ? 'pb-4' : 'pb-3'} style={INSET}>
        {renderStyle(item, index)}
      </View>
    ),
    [layout, renderStyle],
  );

  return (
    <FlashList
      ref={ref}
      data={styles}
      renderItem={renderItem}
      numColumns={layout === 'grid' ? gridColumns : 1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={INSET}
      ListFooterComponent={footer}
      ListFooterComponentStyle={INSET}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
    />
  );
}
