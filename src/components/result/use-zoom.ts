import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/types/size';

const MOST = 4;
/** A pinch that ends below this springs back. */
const LEAST = 1.08;

/** `x` and `y` are shares of a frame, so one lens serves frames of any size and keeps them in step. */
export type Lens = { scale: number; x: number; y: number };

const WHOLE: Lens = { scale: 1, x: 0, y: 0 };
const ON_THE_HAIR: Lens = { scale: 1.8, x: 0, y: 0.24 };

export interface Zoom {
  lens: SharedValue<Lens>;
  zoomed: boolean;
  toggle: () => void;
  /** Pinch and drag over one frame of this size, or over a row of them. */
  gestureOver: (frame: Size) => ComposedGesture;
}

function withinFrame({ scale, x, y }: Lens): Lens {
  'worklet';
  const slack = (scale - 1) / 2;
  return { scale, x: clamp(x, -slack, slack), y: clamp(y, -slack, slack) };
}

export function useZoom(): Zoom {
  const lens = useSharedValue(WHOLE);
  const [zoomed, setZoomed] = useState(false);

  return useMemo(() => {
    function gestureOver({ width, height }: Size): ComposedGesture {
      const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
          const { scale: was, x, y } = lens.get();
          const scale = clamp(was * scaleChange, 1, MOST);
          // What lies between the fingers stays there.
          const atX = ((focalX / width) % 1) - 0.5;
          const atY = focalY / height - 0.5;
          lens.set(
            withinFrame({ scale, x: atX - ((atX - x) * scale) / was, y: atY - ((atY - y) * scale) / was }),
          );
        })
        .onEnd(() => {
          const stays = lens.get().scale >= LEAST;
          if (!stays) lens.set(withTiming(WHOLE));
          scheduleOnRN(setZoomed, stays);
        });
      const drag = Gesture.Pan()
        .enabled(zoomed)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          const { scale, x, y } = lens.get();
          lens.set(withinFrame({ scale, x: x + changeX / width, y: y + changeY / height }));
        });
      return Gesture.Simultaneous(pinch, drag);
    }

    function toggle(): void {
      lens.set(withTiming(zoomed ? WHOLE : ON_THE_HAIR));
      setZoomed(!zoomed);
    }

    return { lens, zoomed, toggle, gestureOver };
  }, [lens, zoomed]);
}
