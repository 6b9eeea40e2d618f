import type { Size } from '@/types/size';

const MARKER = {
  baselineFrame: 0xc0,
  progressiveFrame: 0xc2,
  scan: 0xda,
  app1: 0xe1,
  app2: 0xe2,
  app15: 0xef,
  comment: 0xfe,
};
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;
const FRAME_FIELD = { height: 5, width: 7 };
const PROFILE_SIGNATURE = 'ICC_PROFILE';

/**
 * Drops Exif, XMP, maker notes and comments from a freshly encoded JPEG, since Apple's encoder adds some
 * of its own. A colour profile must stay where the pixels may not be sRGB.
 */
export function withoutMetadata(jpeg: Uint8Array, { keepProfile }: { keepProfile: boolean }): Uint8Array {
  const result = new Uint8Array(jpeg.length);
  let written = 0;
  for (const segment of segmentsOf(jpeg)) {
    if (isMetadata(segment) && !(keepProfile && isProfile(segment))) continue;
    result.set(segment, written);
    written += segment.length;
  }
  return result.subarray(0, written);
}

export function jpegSize(jpeg: Uint8Array): Size | undefined {
  const frame = segmentsOf(jpeg).find(
    ([, marker]) => marker >= MARKER.baselineFrame && marker <= MARKER.progressiveFrame,
  );
  return frame && { width: uint16At(frame, FRAME_FIELD.width), height: uint16At(frame, FRAME_FIELD.height) };
}

/** Each starts with its marker. The last runs from the first scan to the end of the file. */
function segmentsOf(jpeg: Uint8Array): Uint8Array[] {
  const segments = [jpeg.subarray(0, MARKER_BYTES)];
  let start = MARKER_BYTES;
  while (start < jpeg.length) {
    const lengthAt = start + MARKER_BYTES;
    const end = jpeg[start + 1] === MARKER.scan ? jpeg.length : lengthAt + uint16At(jpeg, lengthAt);
    segments.push(jpeg.subarray(start, end));
    start = end;
  }
  return segments;
}

function isMetadata(segment: Uint8Array): boolean {
  const marker = segment[1];
  return (marker >= MARKER.app1 && marker <= MARKER.app15) || marker === MARKER.comment;
}

function isProfile(segment: Uint8Array): boolean {
  const signature = segment.subarray(SEGMENT_HEADER_BYTES, SEGMENT_HEADER_BYTES + PROFILE_SIGNATURE.length);
  return segment[1] === MARKER.app2 && String.fromCharCode(...signature) === PROFILE_SIGNATURE;
}

function uint16At(bytes: Uint8Array, at: number): number {
  return (bytes[at] << 8) | bytes[at + 1];
}
