/** Tied shapes that hang: tails and braids. */
import { DOWN, type Vec3, add, along, blend, lookUp, mix, ramp, unit } from '../../scene/maths';
import { keepClear } from '../body';
import { drape } from '../grow/drape';
import { type Path, framesOf, rounded, tangentAt, tipOf, withStep } from '../grow/path';
import { plait, rope, ropeLocks } from '../grow/rope';
import { descentFromParting, waverOf } from '../grow/texture';
import type { Wisp } from '../grow/wisp';
import type { Braid, Tail } from '../recipe';
import { binding } from './coiled';
import type { Mount } from './mount';

/** The share of its full width that a braid has along its length. */
// prettier-ignore
const BRAID_WIDTHS = [[0, 0.6], [0.14, 1], [0.55, 0.9], [0.92, 0.62], [1, 0.36]] as const;

/** Hair tied at the side hangs in front of the shoulder. */
const atSide = (point: Vec3): boolean => Math.abs(point[0]) > 4;

/** Leaves along `heading` and bends to the vertical over about `kick` cm. */
function hang(start: Vec3, firstHeading: Vec3, length: number, kick: number, radius: number): Path {
  const STEP = 0.7;
  const inward = unit([-start[0], 0, -start[2]]);
  const path = [start];
  let heading = firstHeading;
  for (let run = 0; run < length; run += STEP) {
    heading = unit(along(heading, DOWN, (STEP / (0.3 + kick * 0.6)) * ramp(0, 0.1 + kick * 0.7, run)));
    // Past the arch, the weight of the hair swings it back in toward the head.
    const swing = 0.018 * kick * ramp(-0.6, -1, heading[1]) * ramp(length, length / 2, run);
    const next = along(along(tipOf(path), heading, STEP), inward, swing);
    path.push(next[1] > -13 ? keepClear(next, (radius + 0.5) * ramp(-2, 5, run)) : next);
  }
  return drape(path, atSide(start) ? 1.2 : 0, radius * 0.6);
}

export function tail({ length, width, kick, sway = 0, wave }: Tail, { anchor, normal, seed }: Mount): Wisp[] {
  const STEP = 0.65;
  const hung = hang(anchor, normal, length, kick, width / 2);
  const swayed = hung.map((point, i) => along(point, [1, 0, 0], sway * ramp(0.05, 0.9, i / hung.length)));
  const tied = width * 0.2;
  const locks = ropeLocks(withStep(rounded(swayed, 1), STEP), {
    radius: (t) => mix(tied, width / 2, ramp(1.5, 10, t * length)) * mix(1, 0.5, ramp(0.45, 1.1, t)),
    seed,
    locks: 70,
    wispsPerLock: 11,
    twist: 0.006,
    looseness: 0.13,
    taper: 0.35,
    frizz: 0.25,
  });
  const lengths = locks.flatMap((lock, index) => {
    if (!wave) return lock;
    const waver = waverOf(lock[0].path, wave, index, descentFromParting());
    // Hair cannot wave inside the tie.
    return lock.map((wisp) => ({
      ...wisp,
      path: wisp.path.map((point, i) => blend(point, waver(point, i), ramp(3, 10, i * STEP))),
    }));
  });
  return [...lengths, ...binding(along(anchor, normal, 1.6), normal, tied + 0.2, seed)];
}

export function braid({ length, width }: Braid, { anchor, normal, seed }: Mount): Wisp[] {
  const STEP = 0.35;
  const TASSEL = 6;
  const start = add(along(anchor, normal, 0.2), [0, 1.2, 0]);
  const spine = withStep(
    rounded(hang(start, unit(along(DOWN, normal, 0.4)), length, 1, width * 0.35), 2),
    STEP,
  );
  const tieAt = spine.length - Math.round(TASSEL / STEP);
  const plaited = spine.slice(0, tieAt + 1);
  const frames = framesOf(plaited, [atSide(anchor) ? 0.45 : 0, 0, 1]);
  return [
    ...plait(plaited, frames, (t) => width * lookUp(BRAID_WIDTHS, t), {
      seed,
      locks: 12,
      wispsPerLock: 5,
      looseness: 0.2,
      frizz: 0.16,
    }),
    ...binding(spine[tieAt], tangentAt(spine, tieAt), width * 0.17, seed),
    ...rope(spine.slice(tieAt - 1), {
      radius: (t) => width * mix(0.12, 0.3, ramp(0, 0.7, t)),
      seed,
      locks: 16,
      looseness: 0.3,
      taper: 0.4,
    }),
  ];
}
