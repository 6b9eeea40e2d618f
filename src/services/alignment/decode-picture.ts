import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { encode, releasing, render, renderRegion } from '@/services/photo/reader/native-image';
import { pixelsOnWhite } from '@/services/photo/reader/native-pixels';
import type { DecodePicture } from './types';

export const decodePicture: DecodePicture = async (dataUri) => {
  const image = await render(ImageManipulator.manipulate(dataUri));
  return {
    width: image.width,
    height: image.height,
    pixels: async (region, size) =>
      (await releasing(await renderRegion(image, region, size), pixelsOnWhite)).rgba,
    jpeg: async (region, size) =>
      fromByteArray(
        await releasing(await renderRegion(image, region, size), (part) => encode(part, SaveFormat.JPEG)),
      ),
    release: () => image.release(),
  };
};
