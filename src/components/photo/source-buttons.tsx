import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { PHOTO } from '@/i18n/photo';
import type { PhotoSource } from '@/services/photo/types';

const WIDTH_FOR_TWO_LABELS = 390;

interface SourceButtonsProps {
  /** Side by side and quiet, for when a photo is already on offer. */
  secondary?: boolean;
  awaited: PhotoSource | null;
  onPick: (source: PhotoSource) => void;
}

export function SourceButtons({ secondary, awaited, onPick }: SourceButtonsProps): ReactElement {
  const t = useMessages(PHOTO);
  const { width } = useViewport();
  const camera = {
    icon: 'camera-outline',
    label: t.takePhoto,
    onPress: () => onPick('camera'),
    disabled: awaited === 'camera',
  } as const;
  const library = {
    icon: 'image-outline',
    label: t.chooseFromLibrary,
    onPress: () => onPick('library'),
    busy: awaited === 'library',
  } as const;

  if (!secondary) {
    return (
      <View className="gap-2">
        <Button {...camera} />
        <Button {...library} variant="outline" />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {width < WIDTH_FOR_TWO_LABELS ? (
        <IconButton {...camera} className="w-14 border border-line bg-surface" />
      ) : (
        <Button {...camera} compact variant="outline" className="max-w-full grow px-3" />
      )}
      <Button {...library} compact variant="outline" className="max-w-full grow px-3" />
    </View>
  );
}
