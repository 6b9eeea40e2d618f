import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Badge } from '@/components/ui/badge';
import { Pager } from '@/components/ui/pager';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GUTTER } from '@/config/theme';
import { useMessages } from '@/hooks/use-messages';
import { usePainted } from '@/hooks/use-painted';
import { RESULT } from '@/i18n/result';
import { fitInside } from '@/services/photo/geometry';
import type { Generation } from '@/types/generation';
import type { Size } from '@/types/size';
import { AfterView, PairView } from './still-views';
import { useZoom } from './use-zoom';
import { WipeView } from './wipe-view';

const PAGES = [
  { name: 'after', Page: AfterView },
  { name: 'pair', Page: PairView },
  { name: 'wipe', Page: WipeView },
] as const;

/** The three ways to compare. Each gesture has a button that does the same. */
export function Comparison({ generation, room }: { generation: Generation; room: Size }): ReactElement {
  const t = useMessages(RESULT);
  const [index, setIndex] = useState(0);
  const [showsBefore, setShowsBefore] = useState(false);
  const zoom = useZoom();
  // Off-screen pages mount after the first paint, so their pictures do not delay it.
  const isPainted = usePainted();
  const fitted = fitInside(generation, room);
  const frameOf = (page: number): Size =>
    PAGES[page].name === 'pair' ? { ...fitted, width: room.width } : fitted;

  return (
    <View className="gap-3">
      <View className="-mx-4">
        <Pager
          pages={PAGES}
          width={room.width + 2 * GUTTER}
          height={fitted.height}
          index={index}
          onIndexChange={setIndex}
          swipeable={!zoom.zoomed}
          renderPage={({ Page }, page) => (
            <View aria-hidden={page !== index} className="flex-1 items-center justify-center">
              {(isPainted || page === index) && (
                <Page
                  generation={generation}
                  frame={frameOf(page)}
                  zoom={zoom}
                  current={page === index}
                  showsBefore={showsBefore}
                  onHold={setShowsBefore}
                />
              )}
            </View>
          )}
        />
        <View
          className="absolute bottom-0 flex-row items-center justify-between gap-1 self-center p-2"
          pointerEvents="box-none"
          style={{ width: frameOf(index).width }}
        >
          <IconButton
            tint="on-scrim"
            icon={showsBefore ? 'eye-off-outline' : 'eye-outline'}
            label={showsBefore ? t.showAfter : t.showBefore}
            onPress={() => setShowsBefore(!showsBefore)}
          />
          <View pointerEvents="none" className="shrink">
            <Badge tint="on-scrim" label={t.hints[PAGES[index].name]} />
          </View>
          <IconButton
            tint="on-scrim"
            icon={zoom.zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={zoom.zoomed ? t.zoomOut : t.zoomIn}
            onPress={zoom.toggle}
          />
        </View>
      </View>
      <SegmentedControl
        label={t.viewsLabel}
        options={PAGES.map(({ name }, page) => ({ value: page, label: t.views[name] }))}
        value={index}
        onChange={setIndex}
      />
    </View>
  );
}
