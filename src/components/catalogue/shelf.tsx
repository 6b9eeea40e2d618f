import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Style } from '@/catalogue/types';
import { COLUMN_GAP, GUTTER } from '@/config/theme';
import { StyleCard } from './style-card';

const CONTENT = { gap: COLUMN_GAP, paddingHorizontal: GUTTER };

function renderCard({ item }: { item: Style }): ReactElement {
  return <StyleCard hairstyle={item} className="w-36" />;
}

/** A line of styles that scrolls from edge to edge. It brings its own gutters. */
export function Shelf({ styles }: { styles: readonly Style[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={styles}
      renderItem={renderCard}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    />
  );
}
