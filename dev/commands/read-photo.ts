import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PHOTO_SIDE } from '@contract/limits';
import { detectFaces } from '@/services/face-check';
import { megapixelsOf, scaleBox } from '@/services/photo/geometry';
import { JPEG_QUALITY, MAX_MEGABYTES, MAX_MEGAPIXELS, MIN_PHOTO_SIDE } from '@/services/photo/limits';
import { subjectFirst } from '@/services/photo/subject-first';
import { AppError } from '@/types/failure';

function unreadable(cause: unknown): never {
  throw new AppError({ kind: 'photoUnreadable' }, { cause });
}

async function readBytes(path: string): Promise<Buffer> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file) throw new Error('there is no such file');
  if (file.isDirectory()) throw new Error('this is a folder. Name the photos in it');
  if (file.size > MAX_MEGABYTES * 1e6) throw new AppError({ kind: 'photoTooLarge' });
  return file.size > 0 ? readFile(path) : unreadable('The file is empty');
}

/**
 * A photo as the server takes it: an upright sRGB JPEG in base64, with no metadata. It is refused where the
 * app would refuse it, but never cropped, so that the result lies exactly over the original.
 */
export async function readPhoto(path: string): Promise<string> {
  // Phones write JPEGs that draw warnings and decode well.
  const source = sharp(await readBytes(path), {
    autoOrient: true,
    limitInputPixels: false,
    failOn: 'truncated',
  });
  const size = (await source.metadata().catch(unreadable)).autoOrient;
  if (megapixelsOf(size) > MAX_MEGAPIXELS) throw new AppError({ kind: 'photoTooLarge' });
  if (Math.min(size.width, size.height) < MIN_PHOTO_SIDE) throw new AppError({ kind: 'photoTooSmall' });

  const jpeg = await source
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(JPEG_QUALITY * 100) })
    .toBuffer()
    .catch(unreadable);

  const { data, info } = await sharp(jpeg).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const scale = size.width / info.width;
  subjectFirst(detectFaces({ ...info, rgba: data }).map(({ box }) => scaleBox(box, scale)));
  return jpeg.toString('base64');
}
