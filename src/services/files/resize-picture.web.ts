import { toByteArray } from 'base64-js';
import type * as Native from './resize-picture';

export function canvasAsBase64(canvas: HTMLCanvasElement, format: Native.PictureFormat['format']): string {
  return canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg').split(',')[1];
}

/** The browser scales off the main thread, where expo-image-manipulator would resample in JavaScript. */
export const resizePicture: typeof Native.resizePicture = async (base64, { width, height, format }) => {
  const bitmap = await createImageBitmap(new Blob([toByteArray(base64) as Uint8Array<ArrayBuffer>]), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvasAsBase64(canvas, format);
};
