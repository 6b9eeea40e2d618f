import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { PeekingPager } from '@/components/catalogue/peeking-pager';
import { Picture } from '@/components/ui/picture';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { stylePicture, type StyleView } from '@/config/style-pictures';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { useViewport } from '@/hooks/use-viewport';
import { STYLE_DETAIL } from '@/i18n/style-detail';

const VIEWS: StyleView[] = ['front', 'side', 'back'];
const ASPECT = 3 / 4;
/** The picture leaves room for the next view beside it, and for the name under it. */
const LARGEST = { ofWidth: 0.85, ofHeight: 0.52 };

export function StyleViews({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(STYLE_DETAIL);
  const { name } = useStyleText(hairstyle);
  const { width, height } = useViewport();
  const [index, setIndex] = useState(0);
  const share = Math.min(LARGEST.ofWidth, (height * LARGEST.ofHeight * ASPECT) / width);

  return (
    <View className="-mx-4">
      <PeekingPager
        pages={VIEWS}
        share={share}
        aspectRatio={ASPECT}
        index={index}
        onIndexChange={setIndex}
        renderPage={(view) => (
          <Picture
            source={stylePicture(hairstyle.id, view)}
            label={t.pictureOf(name, t.views[view])}
            className="h-full w-full rounded-card bg-fill-strong"
          />
        )}
      />
      <View className="-mt-6 ml-4 items-center" style={{ width: `${share * 100}%` }}>
        <SegmentedControl
          label={t.view}
          options={VIEWS.map((view, value) => ({ value, label: t.views[view] }))}
          value={index}
          onChange={setIndex}
          className="min-w-48 border-2 border-canvas"
        />
      </View>
    </View>
  );
}
