import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Picture } from '@/components/ui/picture';
import { usePalette } from '@/hooks/use-theme';
import type { Box } from '@/services/face-check/types';
import { moveFrame, zoomFrame, type FrameLimits } from '@/services/photo/adjust-frame';
import { fitInside, wholeOf } from '@/services/photo/geometry';
import type { Jpeg } from '@/types/jpeg';
import type { Size } from '@/types/size';
import { jpegUri } from '@/services/photo/jpeg-uri';

/** Shows enough of what lies outside the frame to invite a drag. */
const MARGIN = 28;

const outline = ({ x, y, width, height }: Box): string => `M${x} ${y}h${width}v${height}h${-width}Z`;

/** Dims everything but the opening, and rules the opening in thirds. */
function Mask({ stage, opening }: { stage: Size; opening: Box }): ReactElement {
  const palette = usePalette();
  const { x, y, width, height } = opening;
  const thirds = [1 / 3, 2 / 3].map(
    (part) => `M${x + width * part} ${y}v${height}M${x} ${y + height * part}h${width}`,
  );
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={stage.width} height={stage.height}>
        <Path
          d={outline(wholeOf(stage)) + outline(opening)}
          fillRule="evenodd"
          fill={palette.scrim}
          fillOpacity={0.6}
        />
        <Path d={thirds.join('')} stroke={palette['on-scrim']} strokeOpacity={0.35} />
        <Rect {...opening} fill="none" stroke={palette['on-scrim']} strokeWidth={2} />
      </Svg>
    </View>
  );
}

interface FrameStageProps {
  size: Size;
  /** The whole photo, shrunk. */
  overview: Jpeg;
  frame: SharedValue<Box>;
  limits: FrameLimits;
  onSettle: (frame: Box) => void;
}

/** The photo moves behind a fixed opening, on the UI thread. */
export function FrameStage({ size, overview, frame, limits, onSettle }: FrameStageProps): ReactElement {
  const fitted = fitInside(
    { width: limits.aspect, height: 1 },
    { width: size.width - 2 * MARGIN, height: size.height - 2 * MARGIN },
  );
  const opening = { ...fitted, x: (size.width - fitted.width) / 2, y: (size.height - fitted.height) / 2 };
  const overviewToPhoto = limits.photo.width / overview.width;

  const settle = (): void => {
    'worklet';
    scheduleOnRN(onSettle, frame.get());
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const pixelsPerPoint = frame.get().width / opening.width;
      frame.set(
        moveFrame(frame.get(), { x: -changeX * pixelsPerPoint, y: -changeY * pixelsPerPoint }, limits),
      );
    })
    .onEnd(settle);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const anchor = { x: (focalX - opening.x) / opening.width, y: (focalY - opening.y) / opening.height };
      frame.set(zoomFrame(frame.get(), scaleChange, anchor, limits));
    })
    .onEnd(settle);

  const placement = useAnimatedStyle(() => {
    const { x, y, width } = frame.get();
    const pointsPerPixel = opening.width / width;
    return {
      transform: [
        { translateX: opening.x - x * pointsPerPixel },
        { translateY: opening.y - y * pointsPerPixel },
        { scale: pointsPerPixel * overviewToPhoto },
      ],
    };
  });
  const natural = { width: overview.width, height: overview.height };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View collapsable={false} className="absolute inset-0">
        <Animated.View style={[natural, { position: 'absolute', transformOrigin: 'top left' }, placement]}>
          <Picture source={jpegUri(overview)} cachePolicy="none" style={natural} />
        </Animated.View>
        <Mask stage={size} opening={opening} />
      </View>
    </GestureDetector>
  );
}
