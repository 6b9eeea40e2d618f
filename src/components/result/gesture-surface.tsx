import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tapFeedback } from '@/services/haptics';
import type { Size } from '@/types/size';
import type { Zoom } from './use-zoom';

const HOLD_MS = 220;
/** Once a hold has begun, a drifting finger must not end it. Before that, a swipe wins by itself. */
const HOLD_DRIFT = 10_000;

interface GestureSurfaceProps {
  frame: Size;
  zoom: Zoom;
  onHold: (held: boolean) => void;
  className?: string;
  children: ReactNode;
}

/** Zooming, holding and double-tapping race, so whichever the fingers begin shuts out the rest. */
export function GestureSurface({
  frame: { width, height },
  zoom,
  onHold,
  className,
  children,
}: GestureSurfaceProps): ReactElement {
  const gesture = useMemo(() => {
    const hold = Gesture.LongPress()
      .withTestId('hold')
      .minDuration(HOLD_MS)
      .maxDistance(HOLD_DRIFT)
      .shouldCancelWhenOutside(false)
      .runOnJS(true)
      .onStart(() => {
        onHold(true);
        tapFeedback();
      })
      .onEnd(() => onHold(false));
    const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(24).runOnJS(true).onStart(zoom.toggle);
    return Gesture.Race(zoom.gestureOver({ width, height }), hold, doubleTap);
  }, [width, height, zoom, onHold]);

  return (
    <GestureDetector gesture={gesture} touchAction={zoom.zoomed ? 'none' : 'pan-y'}>
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
