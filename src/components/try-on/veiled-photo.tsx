import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Picture } from '@/components/ui/picture';
import { stylePicture } from '@/config/style-pictures';
import { useMessages } from '@/hooks/use-messages';
import { TRY_ON } from '@/i18n/try-on';
import { jpegUri } from '@/services/photo/jpeg-uri';
import type { Order } from '@/stores/try-on';

const BREATH_MS = 3200;
const TURNS_PER_BREATH = 2;

/** The photo under a slowly breathing veil, and the chosen style in a turning ring. */
export function VeiledPhoto({ order: { photo, styleId } }: { order: Order }): ReactElement {
  const t = useMessages(TRY_ON);
  const source = useMemo(() => ({ uri: jpegUri(photo) }), [photo]);
  const breath = useSharedValue(0);
  // Reanimated leaves this still for someone who asks for less motion.
  useEffect(
    () => breath.set(withRepeat(withTiming(1, { duration: BREATH_MS, easing: Easing.linear }), -1)),
    [breath],
  );
  const veil = useAnimatedStyle(() => ({ opacity: 0.08 + 0.3 * Math.sin(Math.PI * breath.get()) ** 2 }));
  const ring = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * TURNS_PER_BREATH * breath.get()}deg` }],
  }));

  return (
    <View className="max-h-[760px] min-h-56 grow pb-12">
      <View className="flex-1 overflow-hidden rounded-sheet bg-fill-strong">
        <Picture
          source={source}
          label={t.yourPhoto}
          cachePolicy="none"
          contentPosition={{ top: '35%' }}
          className="flex-1"
        />
        <Animated.View style={[StyleSheet.absoluteFill, veil]}>
          <View className="flex-1 bg-canvas" />
        </Animated.View>
      </View>
      <View className="absolute bottom-0 h-[104px] w-[104px] items-center justify-center self-center rounded-full bg-canvas">
        <Picture source={stylePicture(styleId)} contentPosition="top" className="h-20 w-20 rounded-full" />
        <Animated.View style={[StyleSheet.absoluteFill, ring]}>
          <View className="m-1 flex-1 rounded-full border-4 border-line border-t-accent" />
        </Animated.View>
      </View>
    </View>
  );
}
