import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

/** A finger must travel this far sideways to page, so vertical scrolling and nearer gestures go first. */
const PAGE_SLOP = 14;

interface PagerProps<T> {
  pages: readonly T[];
  width: number;
  height: number;
  /** Less than `width` lets the next page peep in. */
  pageWidth?: number;
  loop?: boolean;
  index: number;
  onIndexChange: (index: number) => void;
  swipeable?: boolean;
  renderPage: (page: T, index: number) => ReactElement;
}

function configurePan(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-PAGE_SLOP, PAGE_SLOP]).maxPointers(1);
  pan.config.touchAction = 'pan-y';
}

export function Pager<T>({
  pages,
  width,
  height,
  pageWidth = width,
  loop = false,
  index,
  onIndexChange,
  swipeable = true,
  renderPage,
}: PagerProps<T>): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  // A mouse that swipes also clicks when it lets go, unless the page under it has stepped aside.
  const [moving, setMoving] = useState(false);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={pages as T[]}
      loop={loop}
      defaultIndex={firstIndex}
      itemSize={pageWidth}
      scrollEnabled={swipeable}
      animation={{ type: 'timing', duration: 250 }}
      style={{ width, height }}
      contentContainerStyle={{ width }}
      onConfigurePanGesture={configurePan}
      onScrollStart={() => setMoving(true)}
      onSnapToItem={(settled) => {
        setMoving(false);
        onIndexChange(settled);
      }}
      renderItem={({ item, index: pageIndex }) => (
        <View collapsable={false} style={{ flex: 1, pointerEvents: moving ? 'none' : 'auto' }}>
          {renderPage(item, pageIndex)}
        </View>
      )}
    />
  );
}
