/** What tied shapes are built with. A shape is a rope along a curve, or a sheet over a surface. */
import { UP, type Vec3, along, blend, cross, flatten, noise1, signedHash, unit } from '../../scene/maths';
import type { Path } from '../grow/path';
import { type Wisp, toneOf } from '../grow/wisp';

/** Where a shape sits, which way it stands, and a seed that keeps the two of a pair from being twins. */
export interface Mount {
  anchor: Vec3;
  normal: Vec3;
  seed: number;
}

/** Turns a shape's own coordinates (x across, y away from the head, z toward the face) into head space. */
export type Placer = (x: number, y: number, z: number) => Vec3;

/** With an `upright` of 0 a shape stands square to the skin, and with 1 it stands vertical. */
export function placerOf({ anchor, normal }: Mount, upright: number): Placer {
  const up = unit(blend(normal, UP, upright));
  const across = unit(flatten([1, -0.01, 0], up));
  const forward = cross(across, up);
  return (x, y, z) => along(along(along(anchor, across, x), up, y), forward, z);
}

const WISPS_PER_LOCK = 8;

/** Hair side by side. `pathAt` gets the place across the sheet (0 to 1) and a relief in cm that sets locks apart. */
export function sheet(wisps: number, seed: number, pathAt: (across: number, relief: number) => Path): Wisp[] {
  return Array.from({ length: wisps }, (_, wisp) => {
    const lock = wisp / WISPS_PER_LOCK;
    const path = pathAt((wisp + 0.5) / wisps, 0.16 * noise1(lock, seed) + 0.1 * signedHash(wisp, seed));
    return {
      path,
      tone: toneOf(path[0], seed * 97 + Math.floor(lock), wisp),
      spread: 0.2,
      tipSpread: 0.1,
      feather: 0.3,
      frizz: 0.09,
      rooted: false,
    };
  });
}
