import { Image, type ImageProps } from 'expo-image';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import { useOnDevice } from '@/hooks/use-on-device';

cssInterop(Image, { className: 'style' });

export interface PictureProps extends ImageProps {
  /** Leave out where the text beside the picture already says what it shows. */
  label?: string;
}

/** Not draggable, since a browser's image drag would cancel our own gestures. */
export function Picture({ label = '', ...rest }: PictureProps): ReactElement {
  // In prerendered HTML expo-image emits only `placeholder`, so pass `source` there until hydration.
  const placeholder = useOnDevice() ? undefined : (rest.source as ImageProps['placeholder']);
  return (
    <Image
      placeholder={placeholder}
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      contentFit="cover"
      {...rest}
    />
  );
}
