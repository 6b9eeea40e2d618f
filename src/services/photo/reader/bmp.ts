import type { RgbaImage } from '../../face-check/types';

const SIGNATURE = 0x4d42;
const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const HEADER_BYTES = FILE_HEADER_BYTES + INFO_HEADER_BYTES;
const FIELD = {
  signature: 0,
  fileSize: 2,
  pixelsAt: 10,
  infoSize: 14,
  width: 18,
  height: 22,
  planes: 26,
  depth: 28,
};
const BYTES_PER_PIXEL = 3;

/** An uncompressed 24-bit BMP: blue first, bottom row first, each row padded to four bytes. */
export function toBmp({ width, height, rgba }: RgbaImage): Uint8Array {
  const rowBytes = Math.ceil((width * BYTES_PER_PIXEL) / 4) * 4;
  const file = new Uint8Array(HEADER_BYTES + rowBytes * height);
  const header = new DataView(file.buffer);
  header.setUint16(FIELD.signature, SIGNATURE, true);
  header.setUint32(FIELD.fileSize, file.length, true);
  header.setUint32(FIELD.pixelsAt, HEADER_BYTES, true);
  header.setUint32(FIELD.infoSize, INFO_HEADER_BYTES, true);
  header.setInt32(FIELD.width, width, true);
  header.setInt32(FIELD.height, height, true);
  header.setUint16(FIELD.planes, 1, true);
  header.setUint16(FIELD.depth, BYTES_PER_PIXEL * 8, true);
  for (let row = 0; row < height; row++) {
    const rowEnd = (row + 1) * width * 4;
    let to = HEADER_BYTES + (height - 1 - row) * rowBytes;
    for (let from = row * width * 4; from < rowEnd; from += 4) {
      file[to++] = rgba[from + 2];
      file[to++] = rgba[from + 1];
      file[to++] = rgba[from];
    }
  }
  return file;
}
