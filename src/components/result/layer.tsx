import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StoredPicture } from '@/components/history/stored-picture';
import { Badge } from '@/components/ui/badge';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { RESULT } from '@/i18n/result';
import type { Generation } from '@/types/generation';
import type { Size } from '@/types/size';
import type { Zoom } from './use-zoom';

export interface ViewProps {
  generation: Generation;
  frame: Size;
  zoom: Zoom;
}

interface LayerProps extends ViewProps {
  side: 'before' | 'after';
  hidden?: boolean;
  labelPosition?: 'left' | 'right' | 'none';
}

/** One side of the comparison, with its label. Both take the After's shape, which keeps them aligned. */
export function Layer({
  generation,
  frame,
  zoom: { lens },
  side,
  hidden = false,
  labelPosition = 'left',
}: LayerProps): ReactElement {
  const t = useMessages(RESULT);
  const common = useMessages(COMMON);
  const nameOf = useLookName();
  const { width, height } = frame;
  const cover = Math.max(width / generation.width, height / generation.height);
  const throughLens = useAnimatedStyle(() => {
    const { scale, x, y } = lens.get();
    return { transform: [{ translateX: x * width }, { translateY: y * height }, { scale }] };
  });

  return (
    <View
      aria-hidden={hidden}
      className="pointer-events-none absolute overflow-hidden"
      style={{ width, height, opacity: hidden ? 0 : 1 }}
    >
      <Animated.View style={[{ width, height, alignItems: 'center', justifyContent: 'center' }, throughLens]}>
        <StoredPicture
          path={generation[`${side}Path`]}
          label={side === 'before' ? t.beforePicture : t.afterPicture(nameOf(generation))}
          allowDownscaling={false}
          loading="eager"
          style={{ width: generation.width * cover, height: generation.height * cover }}
        />
      </Animated.View>
      {labelPosition !== 'none' && (
        <Badge
          label={common[side]}
          tint="on-scrim"
          className={labelPosition === 'left' ? 'absolute left-3 top-3' : 'absolute right-3 top-3'}
        />
      )}
    </View>
  );
}
