// What a drag, a pinch or a button may do to a frame. The worklets also run on the UI thread.
import type { Size } from '@/types/size';
import type { Box, Point } from '../face-check/types';
import { centreOf, clamp, clipBox } from './geometry';
import { MIN_FACE_WIDTH, MIN_PHOTO_SIDE } from './limits';

/** The frame's short side, in face widths. */
const CLOSEST = 1.5;
const FARTHEST = MIN_PHOTO_SIDE / MIN_FACE_WIDTH;

export interface FrameLimits {
  photo: Size;
  /** Stays inside the frame, so that no adjustment can waste a credit. */
  face: Box;
  aspect: number;
  leastWidth: number;
  mostWidth: number;
}

export function frameLimits(photo: Size, face: Box, suggested: Box): FrameLimits {
  const aspect = suggested.width / suggested.height;
  const widthOverShortSide = Math.max(aspect, 1);
  const closest = Math.max(face.width * CLOSEST, MIN_PHOTO_SIDE) * widthOverShortSide;
  const farthest = Math.min(face.width * FARTHEST * widthOverShortSide, photo.width, photo.height * aspect);
  return {
    photo,
    face: clipBox(face, suggested),
    aspect,
    leastWidth: Math.min(closest, suggested.width),
    mostWidth: Math.max(farthest, suggested.width),
  };
}

/** `by` is in the photo's pixels. */
export function moveFrame(frame: Box, by: Point, { photo, face }: FrameLimits): Box {
  'worklet';
  const x = clamp(frame.x + by.x, face.x + face.width - frame.width, face.x);
  const y = clamp(frame.y + by.y, face.y + face.height - frame.height, face.y);
  return { ...frame, x: clamp(x, 0, photo.width - frame.width), y: clamp(y, 0, photo.height - frame.height) };
}

/** Magnifies the photo around `anchor`, a point given in fractions of the frame. */
export function zoomFrame(frame: Box, factor: number, anchor: Point, limits: FrameLimits): Box {
  'worklet';
  const width = clamp(frame.width / factor, limits.leastWidth, limits.mostWidth);
  const height = width / limits.aspect;
  const shift = { x: (frame.width - width) * anchor.x, y: (frame.height - height) * anchor.y };
  return moveFrame({ ...frame, width, height }, shift, limits);
}

export function inWholePixels(frame: Box, photo: Size): Box {
  const width = Math.round(frame.width);
  const height = Math.round(frame.height);
  return {
    x: clamp(Math.round(frame.x), 0, photo.width - width),
    y: clamp(Math.round(frame.y), 0, photo.height - height),
    width,
    height,
  };
}

export function isSameFrame(first: Box, second: Box): boolean {
  return (['x', 'y', 'width', 'height'] as const).every((name) => Math.abs(first[name] - second[name]) < 1);
}

/** The middle of the face, in fractions of the frame. */
export function faceInFrame(face: Box, frame: Box): Point {
  const { x, y } = centreOf(face);
  return { x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height };
}
