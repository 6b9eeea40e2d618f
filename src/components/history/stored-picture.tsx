import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Picture, type PictureProps } from '@/components/ui/picture';
import { useMessages } from '@/hooks/use-messages';
import { useStoredUri } from '@/hooks/use-stored-uri';
import { STORAGE } from '@/i18n/storage';
import { classNames } from '@/utils/class-names';

interface StoredPictureProps extends Omit<PictureProps, 'source' | 'onError'> {
  path: string;
}

/** A picture from the device's files, or a placeholder where the file is missing or damaged. */
export function StoredPicture({ path, ...picture }: StoredPictureProps): ReactElement {
  const t = useMessages(STORAGE);
  const uri = useStoredUri(path);
  const [damagedUri, setDamagedUri] = useState<string | null>(null);

  if (uri === null || uri === damagedUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t.pictureMissing}
        className={classNames('items-center justify-center bg-fill-strong', picture.className)}
        style={picture.style}
      >
        <Icon name="image-off-outline" tone="muted" size={24} />
      </View>
    );
  }
  // A copy in the disk cache would outlive the photo's deletion.
  return (
    <Picture
      source={uri}
      cachePolicy="memory"
      recyclingKey={path}
      onError={() => setDamagedUri(uri ?? null)}
      {...picture}
    />
  );
}
