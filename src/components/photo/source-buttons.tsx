import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useMessages } from '@/hooks/use-messages';
import { PHOTO } from '@/i18n/photo';
import type { PhotoSource } from '@/services/photo/types';

interface SourceButtonsProps {
  /** Side by side and quiet, for when a photo is already on offer. */
  secondary?: boolean;
  onPick: (source: PhotoSource) => void;
}

export function SourceButtons({ secondary, onPick }: SourceButtonsProps): ReactElement {
  const t = useMessages(PHOTO);
  const shared = { compact: secondary, className: secondary ? 'grow px-3' : undefined };
  return (
    <View className={secondary ? 'flex-row flex-wrap gap-2' : 'gap-2'}>
      <Button
        {...shared}
        variant={secondary ? 'outline' : 'primary'}
        icon="camera-outline"
        label={t.takePhoto}
        onPress={() => onPick('camera')}
      />
      <Button
        {...shared}
        variant="outline"
        icon="image-outline"
        label={t.chooseFromLibrary}
        onPress={() => onPick('library')}
      />
    </View>
  );
}
