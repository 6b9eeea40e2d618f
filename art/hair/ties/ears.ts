/** Animal ears: a sleeve of hair with a hollow pressed into its front. */
import { DEGREE, TAU, mix, ramp, trace } from '../../scene/maths';
import type { Wisp } from '../grow/wisp';
import type { LongEar, Size } from '../recipe';
import { type Mount, placerOf, sheet } from './mount';

const WISPS = 440;

/** A point on the ear's cross-section, whose half width is 1. */
function outlineAt(across: number): { x: number; z: number } {
  const x = Math.cos(TAU * across);
  const front = Math.sin(TAU * across);
  return { x, z: front > 0 ? 0.42 * front - 0.7 * ramp(0.85, 0.1, Math.abs(x)) : 0.95 * front };
}

/** Only the hollow takes dye. */
const lined = (wisps: Wisp[]): Wisp[] =>
  wisps.map((wisp, i) => ({ ...wisp, dyed: Math.abs(i / wisps.length - 0.25) < 0.1 }));

export function ear({ width, height }: Size, mount: Mount): Wisp[] {
  const place = placerOf(mount, 0.42);
  const wisps = sheet(WISPS, mount.seed, (across, relief) => {
    const { x, z } = outlineAt(across);
    return trace(20, (t) => {
      const reach = (width / 2 + relief) * mix(1, 0.02, t ** 1.55);
      return place(x * reach, mix(-0.6, height, t), z * reach + 0.9 * t * t);
    });
  });
  return lined(wisps);
}

export function longEar({ width, height, flop = 0 }: LongEar, mount: Mount): Wisp[] {
  const SEGMENTS = 36;
  const place = placerOf(mount, 0.62);
  let spineX = 0;
  let spineY = -1;
  const spine = trace(SEGMENTS, (t) => {
    const lean = (flop * ramp(0.45, 0.78, t) + 6 * t) * DEGREE;
    spineX += (height / SEGMENTS) * Math.sin(lean);
    spineY += (height / SEGMENTS) * Math.cos(lean);
    const fullness = mix(0.58, 1, ramp(0.1, 0.55, t)) * Math.sqrt(1.002 - ramp(0.5, 1.5, t) * 2);
    return { centreX: spineX, centreY: spineY, lean, fullness };
  });
  const wisps = sheet(WISPS, mount.seed, (across, relief) => {
    const { x, z } = outlineAt(across);
    return spine.map(({ centreX, centreY, lean, fullness }) => {
      const reach = (width / 2 + relief) * fullness;
      return place(
        centreX + x * reach * Math.cos(lean),
        centreY - x * reach * Math.sin(lean),
        z * reach * 0.75 + 0.35 * centreX,
      );
    });
  });
  return lined(wisps);
}
