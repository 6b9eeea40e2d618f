/** Whole heads of ropes: locs and box braids. */
import {
  type Vec3,
  along,
  blend,
  jiggle,
  mix,
  noise1,
  ramp,
  randomStream,
  signedHash,
  trace,
} from '../../scene/maths';
import { bodyNormal, keepClear } from '../body';
import { combOf } from '../grow/comb';
import { cutOf } from '../grow/cut';
import { nearestOf } from '../grow/nearest';
import { type Path, framesOf, lengthOf, resample, rounded, withStep } from '../grow/path';
import { PLY_RADIUS, plies, rope } from '../grow/rope';
import type { Scalp } from '../grow/scalp';
import { descentFromParting, textured } from '../grow/texture';
import { type Wisp, toneOf } from '../grow/wisp';
import type { Roped, Section } from '../recipe';

/** The short run of hair from a root into the rope that takes it up. */
export function feeder(root: Vec3, target: Vec3, index: number): Wisp {
  const path = trace(4, (t) => keepClear(blend(root, target, t), 0.2 * Math.sqrt(t)));
  return {
    path,
    tone: toneOf(root, index, 0),
    spread: 0.19,
    tipSpread: 0.08,
    feather: 0,
    frizz: 0.05,
    rooted: true,
  };
}

/** A lumpy rope of crinkled fibres reads as felt. */
function loc(spine: Path, thickness: number, seed: number): Wisp[] {
  const length = lengthOf(spine);
  const random = randomStream(seed);
  const fibres = rope(withStep(spine, 0.38), {
    radius: (t) =>
      thickness *
      0.4 *
      (1 + 0.2 * noise1((t * length) / 1.2, seed)) *
      mix(0.45, 1, ramp(0, 1, (1 - t) * length)),
    seed,
    locks: 10,
    wispsPerLock: 1,
    twist: seed % 2 ? 0.1 : -0.1,
    looseness: 0,
    frizz: 0.015,
  });
  return fibres.map((wisp) => ({
    ...wisp,
    path: wisp.path.map((point) => along(point, jiggle(random), 0.11)),
    spread: 0.19,
    tipSpread: 0.16,
    coarseness: 2.4,
    tone: 0.15 * wisp.tone + signedHash(seed, 6),
  }));
}

/** Each ply of so thin a braid is a single wisp. */
function boxBraid(spine: Path, thickness: number, seed: number): Wisp[] {
  const fine = withStep(spine, thickness * 0.32);
  const spread = thickness * PLY_RADIUS * 0.72;
  return plies(fine, framesOf(fine, bodyNormal(fine[0])), (t) => thickness * mix(1.1, 0.85, t), seed).map(
    (path, ply) => ({
      path,
      tone: toneOf(fine[0], seed, ply),
      spread,
      tipSpread: spread * 0.75,
      feather: 0.4,
      frizz: 0.01,
      coarseness: 3.4,
      rooted: false,
    }),
  );
}

export function growRoped(section: Section & Roped, scalp: Scalp): Wisp[] {
  const { into, thickness, tousle = 0.6, choppy = 0 } = section;
  const comb = combOf(section, scalp);
  const cut = cutOf(section, scalp);
  const bases = scalp.roots(section, thickness * 1.9, 0.2).filter((root) => scalp.inset(root) > 0.4);
  const spines = bases.map((root, seed) => {
    const guide = comb(root, cut.longest(root) + choppy, cut.floor);
    const length = Math.max(cut.lengthOf(guide) + choppy * signedHash(seed, 1), 2);
    const [tousled] = textured([resample(guide, Math.ceil(length) + 2, length)], { tousle }, seed, {
      descent: descentFromParting(),
    });
    return rounded(tousled, 2);
  });
  const ropeAt = nearestOf(bases);
  const build = { locs: loc, braids: boxBraid }[into];
  return [
    ...spines.flatMap((spine, seed) => build(spine, thickness, seed)),
    ...scalp.roots(section, 0.42).map((root, index) => feeder(root, spines[ropeAt(root)][1], index)),
  ];
}
