import { toByteArray } from 'base64-js';
import type { GenerateResponse } from '@contract/generate';
import { fitInside } from '@/services/photo/geometry';
import { jpegSize } from '@/services/photo/jpeg-segments';
import { jpegUri } from '@/services/photo/jpeg-uri';
import type { Jpeg } from '@/types/jpeg';
import type { Size } from '@/types/size';
import { decodePicture } from './decode-picture';
import { readingsOf, rounded, type Reading } from './readings';
import type { DecodedPicture } from './types';

/** Shapes this close differ by less than a point on a phone. */
const SAME_SHAPE = 0.002;
const SAMPLE: Size = { width: 48, height: 48 };

function haveSameShape(a: Size, b: Size): boolean {
  return Math.abs((a.width * b.height) / (a.height * b.width) - 1) < SAME_SHAPE;
}

async function mismatch(before: DecodedPicture, after: DecodedPicture, reading: Reading): Promise<number> {
  const [was, is] = await Promise.all([
    before.pixels(reading.before, SAMPLE),
    after.pixels(reading.after, SAMPLE),
  ]);
  let total = 0;
  // The root keeps the hair, which is meant to differ, from outweighing the face and the room.
  for (let at = 0; at < was.length; at++) total += Math.sqrt(Math.abs(was[at] - is[at]));
  return total;
}

async function undoReshaping(before: DecodedPicture, after: DecodedPicture): Promise<Jpeg> {
  const readings = Object.values(readingsOf(before, after));
  const mismatches = await Promise.all(readings.map((reading) => mismatch(before, after, reading)));
  const best = readings[mismatches.indexOf(Math.min(...mismatches))];
  const longSide = Math.max(best.after.width, best.after.height);
  const size = rounded(fitInside(best.before, { width: longSide, height: longSide }));
  return { ...size, base64: await after.jpeg(best.after, size) };
}

/**
 * The model's picture as a JPEG that lines up with Before when both are centred and fill a frame of its
 * shape. A model with fixed sizes crops, pads or stretches the photo, and only the pixels tell which.
 */
export async function alignAfter(
  before: Jpeg,
  { image, imageType }: Pick<GenerateResponse, 'image' | 'imageType'>,
): Promise<Jpeg> {
  const size = imageType === 'image/jpeg' ? jpegSize(toByteArray(image)) : undefined;
  if (size && haveSameShape(size, before)) return { ...size, base64: image };

  const pictures = await Promise.all([
    decodePicture(jpegUri(before)),
    decodePicture(`data:${imageType};base64,${image}`),
  ]);
  return undoReshaping(...pictures).finally(() => pictures.forEach((picture) => picture.release()));
}
