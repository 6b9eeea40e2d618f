import { Buffer } from 'node:buffer';

import { demand, refusingAs } from '../_shared/api-error.ts';
import type { GenerateResponse } from '../_shared/contract/generate.ts';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '../_shared/contract/limits.ts';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = Uint8Array.of(MARKER, 0xd9);
/** Baseline, extended and progressive frames: the kinds that every decoder reads. */
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];
const FRAME_HEADER_BYTES = 9;

/** A JPEG's size, from its headers. Null for anything else, and for one that is cut short. */
function jpegSize(bytes: Buffer): { width: number; height: number } | null {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return null;

  let size = null;
  let at = 2;
  while (at + FRAME_HEADER_BYTES <= bytes.length && bytes[at] === MARKER) {
    const kind = bytes[at + 1];
    if (kind === START_OF_SCAN) return bytes.lastIndexOf(END_OF_IMAGE) > at ? size : null;
    if (START_OF_FRAME.includes(kind)) {
      size ??= { height: bytes.readUInt16BE(at + 5), width: bytes.readUInt16BE(at + 7) };
    }
    // A repeated marker byte is padding. Any other segment states its length.
    at += kind === MARKER ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return null;
}

/** The bytes of a photo that may go to the model. */
export function checkPhoto(base64: string): Uint8Array {
  const bytes = refusingAs('invalidPhoto', () => Buffer.from(base64, 'base64'));
  demand(bytes.length <= MAX_PHOTO_BYTES, 'tooLarge', `The photo is over ${MAX_PHOTO_BYTES} bytes.`);

  const size = jpegSize(bytes);
  demand(size?.width && size.height, 'invalidPhoto', 'The photo is not a whole JPEG.');
  const fits = Math.max(size.width, size.height) <= MAX_PHOTO_SIDE;
  demand(fits, 'invalidPhoto', `The photo's long side is over ${MAX_PHOTO_SIDE} px.`);
  return bytes;
}

/** What kind of picture a model returned. Null if it is none, or is cut short: nobody pays for that. */
export function pictureType(bytes: Buffer): GenerateResponse['imageType'] | null {
  const textAt = (start: number, end: number): string => bytes.subarray(start, end).toString('utf8');

  if (jpegSize(bytes)) return 'image/jpeg';
  if (textAt(1, 4) === 'PNG' && textAt(-8, -4) === 'IEND') return 'image/png';
  if (textAt(8, 12) === 'WEBP' && bytes.readUInt32LE(4) + 8 <= bytes.length) return 'image/webp';
  return null;
}
