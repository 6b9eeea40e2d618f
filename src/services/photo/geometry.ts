import type { Size } from '@/types/size';
import type { Box, Point } from '../face-check/types';
import { WORKING_MEGAPIXELS } from './limits';

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function wholeOf({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

export function centreOf({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function scaleBox({ x, y, width, height }: Box, scale: number): Box {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** The part of a box that lies inside the bounds. */
export function clipBox(box: Box, bounds: Box): Box {
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;
  const x = clamp(box.x, bounds.x, right);
  const y = clamp(box.y, bounds.y, bottom);
  return {
    x,
    y,
    width: clamp(box.x + box.width, x, right) - x,
    height: clamp(box.y + box.height, y, bottom) - y,
  };
}

export function megapixelsOf({ width, height }: Size): number {
  return (width * height) / 1e6;
}

export function shrinkToLongSide(size: Size, longSide: number): Size {
  return shrink(size, longSide / Math.max(size.width, size.height));
}

export function workingSizeOf(size: Size): Size {
  return shrink(size, Math.sqrt(WORKING_MEGAPIXELS / megapixelsOf(size)));
}

/** Never enlarges. */
function shrink({ width, height }: Size, scale: number): Size {
  const shrunk = (side: number): number => clamp(Math.round(side * scale), 1, side);
  return { width: shrunk(width), height: shrunk(height) };
}

/** The largest size of the same shape that fits the room. */
export function fitInside({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
