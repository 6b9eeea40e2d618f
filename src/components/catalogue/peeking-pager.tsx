import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pager } from '@/components/ui/pager';
import { GUTTER } from '@/config/theme';
import { usePainted } from '@/hooks/use-painted';
import { useViewport } from '@/hooks/use-viewport';

interface PeekingPagerProps<T> {
  pages: readonly T[];
  /** The part of the screen's width that one page takes. */
  share: number;
  aspectRatio: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (page: T, index: number) => ReactElement;
}

/** Pages from edge to edge, with the next peeping in. The first frame is a still copy that needs no measuring. */
export function PeekingPager<T>({
  pages,
  share,
  aspectRatio,
  index,
  onIndexChange,
  renderPage,
}: PeekingPagerProps<T>): ReactElement {
  const { width } = useViewport();
  const pageWidth = Math.round(width * share);

  if (!usePainted()) {
    return (
      <View className="flex-row items-start overflow-hidden">
        {[index, (index + 1) % pages.length].map((place) => (
          <View key={place} style={{ width: `${share * 100}%`, aspectRatio, marginLeft: GUTTER }}>
            {renderPage(pages[place], place)}
          </View>
        ))}
      </View>
    );
  }
  return (
    <Pager
      loop
      pages={pages}
      width={width}
      height={pageWidth / aspectRatio}
      pageWidth={pageWidth + GUTTER}
      index={index}
      onIndexChange={onIndexChange}
      renderPage={(page, place) => (
        <View style={{ flex: 1, width: pageWidth, marginLeft: GUTTER }}>{renderPage(page, place)}</View>
      )}
    />
  );
}
