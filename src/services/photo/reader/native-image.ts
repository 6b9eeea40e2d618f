// Native images live outside the JavaScript heap, so each is released as soon as it has been used.
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveFormat,
} from 'expo-image-manipulator';
import type { Size } from '@/types/size';
import type { Box } from '../../face-check/types';
import { JPEG_QUALITY } from '../limits';

export async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return releasing(context, () => context.renderAsync());
}

export async function releasing<Held extends { release(): void }, Result>(
  held: Held,
  work: (held: Held) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(held);
  } finally {
    held.release();
  }
}

export function renderRegion(image: ImageRef, { x, y, width, height }: Box, size: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(image).crop({ originX: x, originY: y, width, height });
  // Android samples only four pixels for each that it writes, so hair would alias in one large step.
  for (let halved = width >> 1; halved > size.width; halved >>= 1) context.resize({ width: halved });
  return render(context.resize({ width: size.width, height: size.height }));
}

/** The manipulator can only encode into the cache, so the file is read back and removed at once. */
export async function encode(image: ImageRef, format: SaveFormat): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
