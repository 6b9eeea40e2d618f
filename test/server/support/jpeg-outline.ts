import { Buffer } from 'node:buffer';

const word = (value: number) => [value >> 8, value & 0xff];
const segment = (kind: number, data: number[]) => [0xff, kind, ...word(data.length + 2), ...data];

/** A JPEG's segments around blank scan data: enough for the server, which never decodes one. */
export function jpegOutline({
  width = 768,
  height = 1024,
  frame = 0xc0,
  bytes = 400,
  exif = [] as number[],
} = {}) {
  const jpeg = Buffer.alloc(bytes);
  jpeg.set([
    ...[0xff, 0xd8],
    ...segment(0xe1, exif),
    ...segment(frame, [8, ...word(height), ...word(width), 1, 1, 0x11, 0]),
    ...segment(0xda, [1, 1, 0, 0, 63, 0]),
  ]);
  jpeg.set([0xff, 0xd9], bytes - 2);
  return jpeg;
}
