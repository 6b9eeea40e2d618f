import { useEffect, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { PHOTO } from '@/i18n/photo';
import type { Box } from '@/services/face-check/types';
import { faceInFrame, frameLimits, inWholePixels, isSameFrame } from '@/services/photo/adjust-frame';
import { wholeOf } from '@/services/photo/geometry';
import type { FramedPhoto } from '@/services/photo/types';
import type { Jpeg } from '@/types/jpeg';
import type { Size } from '@/types/size';
import { FrameButtons } from './frame-buttons';
import { FrameStage } from './frame-stage';

const OVERVIEW_SIDE = 1600;

const percent = (fraction: number): number => Math.round(fraction * 100);

interface FrameEditorProps {
  photo: FramedPhoto;
  onApply: (frame: Box) => Promise<void>;
  onClose: () => void;
}

export function FrameEditor({ photo, onApply, onClose }: FrameEditorProps): ReactElement {
  const t = useMessages(PHOTO).frame;
  const { picture, face, suggestedFrame } = photo;
  const limits = frameLimits(picture.size, face, suggestedFrame);
  const movingFrame = useSharedValue(photo.frame);
  const [frame, setFrame] = useState(photo.frame);
  const [stage, setStage] = useState<Size>();
  const [overview, setOverview] = useState<Jpeg>();
  const [progress, setProgress] = useState<'editing' | 'applying' | 'failed'>('editing');

  useEffect(() => {
    picture.cut(wholeOf(picture.size), OVERVIEW_SIDE).then(setOverview, () => setProgress('failed'));
  }, [picture]);

  const { x, y } = faceInFrame(face, frame);
  const position = t.position(percent(x), percent(y), percent(face.width / frame.width));
  useAnnouncement(position);

  function jumpTo(next: Box): void {
    movingFrame.set(next);
    setFrame(next);
  }

  function apply(): void {
    setProgress('applying');
    onApply(inWholePixels(frame, picture.size)).then(onClose, () => setProgress('failed'));
  }

  const footer = (
    <View className="gap-3">
      {progress === 'failed' ? (
        <Notice urgent icon="alert-circle-outline" tint="danger" message={t.failed} />
      ) : (
        <Text variant="small" tone="muted" className="max-w-80 self-center text-center">
          {t.hint}
        </Text>
      )}
      <FrameButtons frame={frame} limits={limits} onChange={jumpTo} />
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t.reset}
          disabled={isSameFrame(frame, suggestedFrame)}
          onPress={() => jumpTo(suggestedFrame)}
          className="grow"
        />
        <Button label={t.done} busy={progress === 'applying'} onPress={apply} className="grow-[3]" />
      </View>
    </View>
  );

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t.title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <View onAccessibilityEscape={onClose} className="flex-1 bg-canvas">
          <View className="w-full max-w-app flex-1 self-center">
            <Screen title={t.title} onBack={onClose} scroll={false} footer={footer}>
              <View
                accessible
                role="img"
                aria-label={position}
                onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
                className="flex-1 overflow-hidden bg-paper-ink"
              >
                {stage && overview ? (
                  <FrameStage
                    size={stage}
                    overview={overview}
                    frame={movingFrame}
                    limits={limits}
                    onSettle={setFrame}
                  />
                ) : (
                  progress !== 'failed' && <LoadingState />
                )}
              </View>
            </Screen>
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
