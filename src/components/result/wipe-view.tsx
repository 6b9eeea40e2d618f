import { useMemo, useState, type KeyboardEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/icon';
import { useMessages } from '@/hooks/use-messages';
import { RESULT } from '@/i18n/result';
import { GestureSurface } from './gesture-surface';
import { Layer } from './layer';
import type { PageProps } from './still-views';

const GRIP_WIDTH = 56;
const STEP = 0.1;
const DIRECTIONS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

export function WipeView({ current, showsBefore, onHold, ...view }: PageProps): ReactElement {
  const t = useMessages(RESULT);
  const { width, height } = view.frame;
  const share = useSharedValue(0.5);
  const grabOffset = useSharedValue(0);
  const [restingShare, setRestingShare] = useState(0.5);

  // Two opposite shifts uncover Before with no layout at each frame.
  const curtain = useAnimatedStyle(() => ({
    transform: [{ translateX: showsBefore ? 0 : (share.get() - 1) * width }],
  }));
  const behindCurtain = useAnimatedStyle(() => ({
    transform: [{ translateX: showsBefore ? 0 : (1 - share.get()) * width }],
  }));
  const grip = useAnimatedStyle(() => ({
    transform: [{ translateX: share.get() * width - GRIP_WIDTH / 2 }],
  }));

  // Activating on the first move cancels the pager's pan. With minDistance 0 it would activate on touch-down,
  // before that pan has begun, and both would run.
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(1)
        .onBegin(({ absoluteX }) => grabOffset.set(absoluteX - share.get() * width))
        .onUpdate(({ absoluteX }) => share.set(clamp((absoluteX - grabOffset.get()) / width, 0, 1)))
        .onEnd(() => scheduleOnRN(setRestingShare, share.get())),
    [grabOffset, share, width],
  );

  function nudge(input: string): void {
    const next = clamp(share.get() + (DIRECTIONS[input] ?? 0) * STEP, 0, 1);
    share.set(next);
    setRestingShare(next);
  }
  const keyboard = { tabIndex: current ? 0 : -1, onKeyDown: ({ key }: KeyboardEvent) => nudge(key) } as const;

  return (
    <View className="overflow-hidden rounded-card" style={view.frame}>
      <GestureSurface {...view} onHold={onHold} className="flex-1">
        <Layer {...view} side="after" labelPosition="right" />
        <Animated.View style={[{ width, height, overflow: 'hidden' }, curtain]}>
          <Animated.View style={[{ width, height }, behindCurtain]}>
            <Layer {...view} side="before" />
          </Animated.View>
        </Animated.View>
      </GestureSurface>
      <GestureDetector gesture={drag}>
        <Animated.View
          style={[{ position: 'absolute', width: GRIP_WIDTH, height, opacity: showsBefore ? 0 : 1 }, grip]}
        >
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t.wipeHandle}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(restingShare * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
            className="flex-1 items-center"
            {...keyboard}
          >
            <View className="h-full w-0.5 bg-paper" />
            <View className="absolute top-2/3 h-11 w-11 items-center justify-center rounded-full bg-paper shadow-md shadow-scrim/30">
              <Icon name="unfold-more-vertical" tone="paper-ink" size={24} />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
