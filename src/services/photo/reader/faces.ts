import type { Size } from '@/types/size';
import { detectFacesInSteps } from '../../face-check';
import { runInSlices } from '../../face-check/steps';
import type { Box, RgbaImage } from '../../face-check/types';
import { scaleBox, shrinkToLongSide } from '../geometry';

/** The detector sees 128 px at a time, so a larger copy finds no more faces. */
const CHECKED_SIDE = 384;

/** Looks for faces in a small copy of a photo, and gives their boxes in the photo's own pixels. */
export async function faceBoxes(
  photo: Size,
  copyAt: (size: Size) => Promise<RgbaImage>,
  signal: AbortSignal,
): Promise<Box[]> {
  const copy = await copyAt(shrinkToLongSide(photo, CHECKED_SIDE));
  const faces = await runInSlices(detectFacesInSteps(copy), signal);
  return faces.map(({ box }) => scaleBox(box, photo.width / copy.width));
}
