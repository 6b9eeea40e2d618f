/** Shapes fixed to the head. Each is built on the +x side; a pair is built twice and one is mirrored. */
import { bodyNormal } from '../body';
import { DEGREE, type Vec3 } from '../../scene/maths';
import type { Tie } from '../recipe';
import { braid, tail } from './hanging';
import { skinToward } from './scalp';
import { bun, ear, heart, hive, roll } from './sculpted';
import type { Wisp } from './strands';

/** Where a shape sits, which way it stands, and a seed that keeps the two of a pair from being twins. */
export interface Mount {
  anchor: Vec3;
  normal: Vec3;
  seed: number;
}

export function anchorOf({ at: { around, up } }: Tie): Vec3 {
  return skinToward([
    Math.sin(around * DEGREE) * Math.cos(up * DEGREE),
    Math.sin(up * DEGREE),
    Math.cos(around * DEGREE) * Math.cos(up * DEGREE),
  ]);
}

function build(tie: Tie, seed: number): Wisp[] {
  const anchor = anchorOf(tie),
    mount = { anchor, normal: bodyNormal(anchor), seed };
  switch (tie.shape) {
    case 'tail':
      return tail(tie, mount);
    case 'braid':
      return braid(tie, mount);
    case 'bun':
      return bun(tie, mount);
    case 'hive':
      return hive(tie, mount);
    case 'heart':
      return heart(tie, mount);
    case 'ear':
      return ear(tie, mount);
    case 'roll':
      return roll(tie, mount);
  }
}

export function growTie(tie: Tie): Wisp[] {
  const mirrored = tie.pair
    ? build(tie, 2).map((wisp) => ({ ...wisp, path: wisp.path.map(([x, y, z]): Vec3 => [-x, y, z]) }))
    : [];
  return [...build(tie, 1), ...mirrored];
}
