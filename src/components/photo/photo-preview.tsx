import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/config/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { PHOTO } from '@/i18n/photo';
import { isSameFrame } from '@/services/photo/adjust-frame';
import { fitInside, wholeOf } from '@/services/photo/geometry';
import type { OfferedPhoto } from '@/stores/photo-pick';
import type { Size } from '@/types/size';
import { jpegUri } from '@/services/photo/jpeg-uri';

/** The header, the buttons and the colours. The photo takes what they leave. */
const HEIGHT_OF_THE_REST = 336;
const LEAST_HEIGHT = 220;
const PORTRAIT: Size = { width: 3, height: 4 };
const STATUS_ICONS = { lastPhoto: 'history', framed: 'crop', ready: 'check-circle' } as const;

function usePreviewSize(photo: Size): Size {
  const { width, height } = useViewport();
  const { top, bottom } = useSafeAreaInsets();
  const spare = height - top - bottom - HEIGHT_OF_THE_REST;
  return fitInside(photo, { width: width - 2 * GUTTER, height: Math.max(spare, LEAST_HEIGHT) });
}

function statusOf(photo: OfferedPhoto): keyof typeof STATUS_ICONS {
  if (photo.origin === 'last') return 'lastPhoto';
  const isCropped = !isSameFrame(photo.frame, wholeOf(photo.picture.size));
  return isCropped && isSameFrame(photo.frame, photo.suggestedFrame) ? 'framed' : 'ready';
}

interface PhotoPreviewProps {
  photo: OfferedPhoto;
  onAdjust: () => void;
  onForget: () => void;
}

/** Shows the very JPEG that will be sent, uncropped. */
export function PhotoPreview({ photo, onAdjust, onForget }: PhotoPreviewProps): ReactElement {
  const t = useMessages(PHOTO);
  const size = usePreviewSize(photo.jpeg);
  const status = statusOf(photo);
  useAnnouncement(t[status]);
  return (
    <View className="self-center overflow-hidden rounded-card bg-fill-strong" style={size}>
      {/* Keyed, since an image view would keep the previous frame up while it loads the next. */}
      <Picture
        key={photo.jpeg.base64}
        source={jpegUri(photo.jpeg)}
        label={t.yourPhoto}
        cachePolicy="none"
        className="flex-1"
      />
      <View role="status" className="absolute inset-x-2.5 bottom-2.5">
        <Badge label={t[status]} icon={STATUS_ICONS[status]} tint="on-scrim" className="max-w-full" />
      </View>
      <View className="absolute right-2.5 top-2.5">
        {photo.origin === 'new' ? (
          <IconButton icon="crop" tint="paper-ink" label={t.frame.title} onPress={onAdjust} />
        ) : (
          <IconButton icon="trash-can-outline" tint="paper-ink" label={t.forget} onPress={onForget} />
        )}
      </View>
    </View>
  );
}

/** Holds the preview's place while a photo is checked. */
export function CheckingPreview(): ReactElement {
  const t = useMessages(PHOTO);
  const size = usePreviewSize(PORTRAIT);
  useAnnouncement(t.checking);
  return (
    <View
      role="status"
      className="items-center justify-center gap-1 self-center rounded-card border border-line bg-surface/70 p-4"
      style={{ width: size.width, minHeight: size.height }}
    >
      <Spinner colour="accent-ink" />
      <Text weight="semibold" className="mt-2 text-center">
        {t.checking}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {t.checkingDetail}
      </Text>
    </View>
  );
}
