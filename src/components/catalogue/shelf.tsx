import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { COLUMN_GAP, GUTTER } from '@/config/theme';
import { useViewport } from '@/hooks/use-viewport';
import { StyleCard } from './style-card';

const CONTENT = { gap: COLUMN_GAP, paddingHorizontal: GUTTER };
const PREFERRED_CARD_WIDTH = 160;
/** The visible fraction of the last card, which shows that the list scrolls. */
const PEEK_FRACTION = 0.25;

function getCardWidth(viewportWidth: number): number {
  const availableWidth = viewportWidth - GUTTER;
  const wholeCardCount = Math.round(availableWidth / (PREFERRED_CARD_WIDTH + COLUMN_GAP) - PEEK_FRACTION);
  return Math.round(availableWidth / (wholeCardCount + PEEK_FRACTION)) - COLUMN_GAP;
}

/** A line of styles that scrolls from edge to edge. It brings its own gutters. */
export function Shelf({ styles }: { styles: readonly Style[] }): ReactElement {
  const cardWidth = getCardWidth(useViewport().width);
  return (
    <FlatList
      horizontal
      data={styles}
      renderItem={({ item }) => (
        <View style={{ width: cardWidth }}>
          <StyleCard hairstyle={item} />
        </View>
      )}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    />
  );
}
