import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, IconDisc, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { PHOTO } from '@/i18n/photo';
import { PHOTO_REFUSALS } from '@/i18n/photo-refusals';
import { MAX_MEGABYTES, MAX_MEGAPIXELS, MIN_PHOTO_SIDE } from '@/services/photo/limits';
import type { Failure } from '@/types/failure';
import { Illustration, type IllustrationName } from './illustration';

const DRAWING_SHARE_OF_HEIGHT = 0.2;

type Explanation = { title: string; message: string } & ({ drawing: IllustrationName } | { icon: IconName });

function explain(failure: Failure, t: typeof PHOTO_REFUSALS.en): Explanation {
  switch (failure.kind) {
    case 'noFace':
      return { ...t.noFace, drawing: 'empty' };
    case 'severalFaces':
      return { ...t.severalFaces, drawing: 'pair' };
    case 'faceTooSmall':
      return { ...t.faceTooSmall, drawing: 'distant' };
    case 'photoTooSmall':
      return { ...t.photoTooSmall(MIN_PHOTO_SIDE), icon: 'image-size-select-small' };
    case 'photoTooLarge':
      return { ...t.photoTooLarge(MAX_MEGAPIXELS, MAX_MEGABYTES), icon: 'image-size-select-large' };
    case 'photoUnreadable':
      return { ...t.photoUnreadable, icon: 'image-broken-variant' };
    case 'permissionDenied':
      return failure.permission === 'camera'
        ? { ...t.camera, icon: 'camera-lock-outline' }
        : { ...t.library, icon: 'image-lock-outline' };
    case 'cameraUnavailable':
      return { ...t.cameraUnavailable, icon: 'camera-off-outline' };
    case 'diskFull':
      return { ...t.diskFull, icon: 'harddisk' };
    case 'offline':
      return { ...t.offline, icon: 'wifi-off' };
    default:
      return { ...t.unexpected, icon: 'alert-circle-outline' };
  }
}

interface PhotoRefusalProps {
  failure: Failure;
  /** Given when an earlier photo is still on offer. */
  onKeepPrevious?: () => void;
}

export function PhotoRefusal({ failure, onKeepPrevious }: PhotoRefusalProps): ReactElement {
  const t = useMessages(PHOTO_REFUSALS);
  const { keepPrevious } = useMessages(PHOTO);
  const side = useViewport().height * DRAWING_SHARE_OF_HEIGHT;
  const explanation = explain(failure, t);
  useAnnouncement(`${explanation.title}\n${explanation.message}`);
  return (
    <View className="grow items-center justify-center gap-4">
      {'drawing' in explanation ? (
        <View className="-rotate-3 rounded-[20px] bg-paper p-1" style={{ width: side, height: side }}>
          <Illustration name={explanation.drawing} className="flex-1" />
        </View>
      ) : (
        <IconDisc name={explanation.icon} tint="paper-ink" size={88} />
      )}
      <View role="alert" className="items-center gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {explanation.title}
        </Text>
        <Text tone="muted" className="max-w-80 text-center">
          {explanation.message}
        </Text>
      </View>
      {failure.kind === 'permissionDenied' ? (
        <Button icon="cog-outline" label={t.openSettings} onPress={() => void Linking.openSettings()} />
      ) : (
        <View className="max-w-full flex-row items-center gap-1.5 rounded-card bg-success-soft px-3 py-1.5">
          <Icon name="shield-check-outline" tone="success" size={18} />
          <Text variant="small" tone="success" className="shrink">
            {t.nothingSent}
          </Text>
        </View>
      )}
      {onKeepPrevious && (
        <Button compact variant="quiet" icon="undo" label={keepPrevious} onPress={onKeepPrevious} />
      )}
    </View>
  );
}
