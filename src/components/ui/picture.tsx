import { Image, type ImageProps } from 'expo-image';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';

cssInterop(Image, { className: 'style' });

export interface PictureProps extends ImageProps {
  /** Leave out where the text beside the picture already says what it shows. */
  label?: string;
}

/** Not draggable, since a browser's image drag would cancel our own gestures. */
export function Picture({ label = '', ...rest }: PictureProps): ReactElement {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      contentFit="cover"
      {...rest}
    />
  );
}
