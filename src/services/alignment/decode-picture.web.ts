import type { Box } from '@/services/face-check/types';
import { JPEG_QUALITY } from '@/services/photo/limits';
import type { Size } from '@/types/size';
import type { DecodePicture } from './types';

export const decodePicture: DecodePicture = async (dataUri) => {
  const bitmap = await createImageBitmap(await (await fetch(dataUri)).blob());

  function draw({ x, y, width, height }: Box, size: Size): CanvasRenderingContext2D {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: size.width,
      height: size.height,
    });
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, x, y, width, height, 0, 0, size.width, size.height);
    return context;
  }

  return {
    width: bitmap.width,
    height: bitmap.height,
    pixels: async (region, size) => draw(region, size).getImageData(0, 0, size.width, size.height).data,
    jpeg: async (region, size) =>
      draw(region, size).canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1],
    release: () => bitmap.close(),
  };
};
