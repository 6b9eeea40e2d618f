/** Tied shapes that hang: tails and braids. */
import { keepClear } from '../body';
import { DOWN, TAU, type Vec3, add, along, blend, cross, lookUp, mix, ramp, unit } from '../../scene/maths';
import type { Shape, Tail } from '../recipe';
import { drape } from './drape';
import { type Path, framesOf, rounded, sample, tangentAt, tipOf, withStep } from './path';
import { plait, rope, ropeLocks } from './rope';
import type { Wisp } from './strands';
import { curlOffsets, waved } from './texture';
import type { Mount } from './ties';

/** Leaves along `heading` and bends to the vertical over about `kick` cm. */
function hang(start: Vec3, heading: Vec3, length: number, kick: number, radius: number): Path {
  const STEP = 0.7,
    path = [start];
  for (let run = 0; run < length; run += STEP) {
    heading = unit(along(heading, DOWN, (STEP / (0.3 + kick * 0.6)) * ramp(0, 0.1 + kick * 0.7, run)));
    // Past the arch, the weight of the hair swings it back in toward the head.
    const inward = unit([-start[0], 0, -start[2]]),
      swing = 0.018 * kick * ramp(-0.6, -1, heading[1]) * ramp(length, length / 2, run);
    const next = along(along(tipOf(path), heading, STEP), inward, swing);
    path.push(next[1] > -13 ? keepClear(next, (radius + 0.5) * ramp(-2, 5, run)) : next);
  }
  return drape(path, Math.abs(start[0]) > 4 ? 1.2 : 0, radius * 0.6);
}

/** A lock wound round a tie, so that no elastic has to be drawn. */
function binding(centre: Vec3, axis: Vec3, radius: number, seed: number): Wisp[] {
  const side = unit(cross(axis, [0.9, 0.1, 0.3])),
    out = cross(axis, side);
  const coil = sample(54, (t) =>
    along(
      along(along(centre, axis, (t - 0.5) * radius), side, radius * Math.cos(3 * TAU * t)),
      out,
      radius * Math.sin(3 * TAU * t),
    ),
  );
  return rope(coil, { radius: () => radius * 0.24, seed, locks: 6, wispsPerLock: 4, frizz: 0 }).map(
    (wisp) => ({ ...wisp, tone: wisp.tone - 1.5 }),
  );
}

export function tail(
  { length, width, kick, sway = 0, wave, curl }: Tail,
  { anchor, normal, seed }: Mount,
): Wisp[] {
  const hung = hang(anchor, normal, length, kick, width / 2).map((point, i, all) =>
    along(point, [1, 0, 0], sway * ramp(0.05, 0.9, i / all.length)),
  );
  const spine = withStep(rounded(hung, 1), curl ? curl.pitch / 9 : 0.55),
    tied = width * 0.2;
  const radius = (t: number): number =>
    mix(tied, width / 2, ramp(1.5, 10, t * length)) * mix(1, 0.5, ramp(0.45, 1.1, t));
  // Many small curls would tangle, so a curled tail has a few fat ones.
  const division = curl ? { locks: 14, wispsPerLock: 50 } : { locks: 70, wispsPerLock: 14 };
  const lengths = ropeLocks(spine, {
    ...division,
    radius,
    seed,
    twist: 0.006,
    looseness: 0.13,
    taper: 0.35,
    frizz: 0.3,
  }).flatMap((lock, index) => {
    const spiral = curl && curlOffsets(lock[0].path, curl, index);
    return lock.map((wisp) => {
      const path = wave ? waved(wisp.path, wave, index) : wisp.path;
      // Hair cannot wave or curl inside the tie.
      return {
        ...wisp,
        path: path.map((point, i) =>
          blend(
            wisp.path[i],
            spiral ? add(point, spiral[i]) : point,
            ramp(3, 10, (i / spine.length) * length),
          ),
        ),
      };
    });
  });
  return [...lengths, ...binding(along(anchor, normal, 1.6), normal, tied + 0.2, seed)];
}

export function braid(
  { length, width }: Extract<Shape, { shape: 'braid' }>,
  { anchor, normal, seed }: Mount,
): Wisp[] {
  const STEP = 0.3,
    TASSEL = 6,
    start = add(along(anchor, normal, 0.2), [0, 1.2, 0]);
  const spine = withStep(
    rounded(hang(start, unit(along(DOWN, normal, 0.4)), length, 1, width * 0.35), 2),
    STEP,
  );
  const tieAt = spine.length - Math.round(TASSEL / STEP),
    plaited = spine.slice(0, tieAt + 1);
  const widthAt = (t: number): number =>
    width *
    lookUp(
      [
        [0, 0.6],
        [0.14, 1],
        [0.55, 0.9],
        [0.92, 0.62],
        [1, 0.36],
      ],
      t,
    );
  return [
    ...plait(plaited, framesOf(plaited, [Math.abs(anchor[0]) > 4 ? 0.45 : 0, 0, 1]), widthAt, {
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
      wispsPerLock: 6,
      looseness: 0.3,
      taper: 0.4,
    }),
  ];
}
