import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encode, releasing, render, renderRegion } from '@/services/photo/reader/native-image';
import type { Size } from '@/types/size';

export interface PictureFormat extends Size {
  format: 'png' | 'jpg';
}

/** Takes and gives base64. A picture that already has the size comes back as it is. */
export async function resizePicture(base64: string, { format, ...size }: PictureFormat): Promise<string> {
  const type = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const picture = await render(ImageManipulator.manipulate(`data:image/${type};base64,${base64}`));
  return releasing(picture, async ({ width, height }) => {
    if (width === size.width && height === size.height) return base64;
    const resized = await renderRegion(picture, { x: 0, y: 0, width, height }, size);
    return fromByteArray(await releasing(resized, () => encode(resized, type)));
  });
}
