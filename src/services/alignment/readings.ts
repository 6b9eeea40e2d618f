import type { Box } from '@/services/face-check/types';
import { fitInside, wholeOf } from '@/services/photo/geometry';
import type { Size } from '@/types/size';

/** One account of what a model did to change the picture's shape: the two regions that then show the same. */
export interface Reading {
  before: Box;
  after: Box;
}

export function rounded({ width, height }: Size): Size {
  return { width: Math.round(width), height: Math.round(height) };
}

function centred(shape: Size, room: Size): Box {
  const { width, height } = rounded(fitInside(shape, room));
  return { x: (room.width - width) >> 1, y: (room.height - height) >> 1, width, height };
}

export function readingsOf(before: Size, after: Size): Record<'cropped' | 'padded' | 'stretched', Reading> {
  return {
    cropped: { before: centred(after, before), after: wholeOf(after) },
    padded: { before: wholeOf(before), after: centred(before, after) },
    stretched: { before: wholeOf(before), after: wholeOf(after) },
  };
}
