import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useMessages } from '@/hooks/use-messages';
import { PHOTO } from '@/i18n/photo';
import type { Box } from '@/services/face-check/types';
import {
  faceInFrame,
  isSameFrame,
  moveFrame,
  zoomFrame,
  type FrameLimits,
} from '@/services/photo/adjust-frame';

const ZOOM_STEP = 1.15;
const MOVE_STEP_IN_FRAMES = 0.06;

interface FrameButtonsProps {
  frame: Box;
  limits: FrameLimits;
  onChange: (frame: Box) => void;
}

/** All that the gestures do, one step at a time. A step that would change nothing is disabled. */
export function FrameButtons({ frame, limits, onChange }: FrameButtonsProps): ReactElement {
  const t = useMessages(PHOTO).frame;
  const step = frame.width * MOVE_STEP_IN_FRAMES;
  const face = faceInFrame(limits.face, frame);
  const buttons = [
    { label: t.zoomOut, icon: 'magnify-minus-outline', next: zoomFrame(frame, 1 / ZOOM_STEP, face, limits) },
    { label: t.zoomIn, icon: 'magnify-plus-outline', next: zoomFrame(frame, ZOOM_STEP, face, limits) },
    { label: t.left, icon: 'arrow-left', next: moveFrame(frame, { x: step, y: 0 }, limits) },
    { label: t.up, icon: 'arrow-up', next: moveFrame(frame, { x: 0, y: step }, limits) },
    { label: t.down, icon: 'arrow-down', next: moveFrame(frame, { x: 0, y: -step }, limits) },
    { label: t.right, icon: 'arrow-right', next: moveFrame(frame, { x: -step, y: 0 }, limits) },
  ] as const;
  return (
    <View className="w-full max-w-80 flex-row justify-between self-center">
      {buttons.map(({ label, icon, next }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          tint="ink"
          disabled={isSameFrame(next, frame)}
          onPress={() => onChange(next)}
        />
      ))}
    </View>
  );
}
