import { MAX_PHOTO_SIDE } from '@contract/limits';
import { AppError } from '@/types/failure';
import type { Box } from '../face-check/types';
import { megapixelsOf } from './geometry';
import { MAX_MEGABYTES, MAX_MEGAPIXELS, MIN_PHOTO_SIDE } from './limits';
import { pictureReader } from './reader';
import { subjectFirst } from './subject-first';
import { suggestFrame } from './suggest-frame';
import type { FramedPhoto, OpenPicture, PickedFile } from './types';

/** Checks and frames a photo on the device, or throws why it will not do. Aborting `signal` frees it. */
export async function preparePhoto(file: PickedFile, signal: AbortSignal): Promise<FramedPhoto> {
  const picture = await openWithinLimits(file);
  signal.addEventListener('abort', picture.close);
  try {
    if (signal.aborted) throw new Error('The photo is no longer wanted');
    if (Math.min(picture.size.width, picture.size.height) < MIN_PHOTO_SIDE) {
      throw new AppError({ kind: 'photoTooSmall' });
    }
    const [face, ...bystanders] = subjectFirst(await picture.findFaces());
    const suggestedFrame = suggestFrame(picture.size, face, bystanders);
    return await withFrame({ picture, face, suggestedFrame }, suggestedFrame);
  } catch (error) {
    picture.close();
    throw error;
  }
}

export async function withFrame(
  photo: Omit<FramedPhoto, 'frame' | 'jpeg'>,
  frame: Box,
): Promise<FramedPhoto> {
  return { ...photo, frame, jpeg: await photo.picture.cut(frame, MAX_PHOTO_SIDE) };
}

async function openWithinLimits(file: PickedFile): Promise<OpenPicture> {
  try {
    if (megapixelsOf(file) > MAX_MEGAPIXELS || (file.fileSize ?? 0) > MAX_MEGABYTES * 1e6) {
      throw new AppError({ kind: 'photoTooLarge' });
    }
    return await pictureReader.open(file);
  } finally {
    pictureReader.discard(file);
  }
}
