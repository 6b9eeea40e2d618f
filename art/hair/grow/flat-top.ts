import { LANDMARKS, smoothUnion } from '../../scene/head';
import { type Vec3, length2 } from '../../scene/maths';

/** Where the walls start: at the widest part of the head, just clear of the skin. */
const WALL_FOOT = 2;
const WALL_RADIUS = 7.95;
const CORNER_ROUNDING = 1;

/**
 * Signed distance to the outline of a flat top: a level deck `rise` cm above the head, on walls
 * that lean outward by `lean` cm for each cm of height.
 */
export function flatTopOutline(rise: number, lean: number): (point: Vec3) => number {
  const deck = LANDMARKS.vertex[1] + rise;
  return (point) => {
    const wall = length2(point[0], (point[2] + 0.5) * 0.84) - WALL_RADIUS - lean * (point[1] - WALL_FOOT);
    return -smoothUnion(-wall, deck - point[1], CORNER_ROUNDING);
  };
}
