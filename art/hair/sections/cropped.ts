/** Barbered hair, short enough to need no guides: every hair is one arc from its own root. */
import { LANDMARKS } from '../../scene/head';
import {
  DEGREE,
  UP,
  type Vec3,
  along,
  blend,
  cross,
  flatten,
  mix,
  noise3,
  ramp,
  randomStream,
  signedHash,
  sub,
  unit,
} from '../../scene/maths';
import { bodyNormal } from '../body';
import type { StrandWriter } from '../groom';
import { flowOf } from '../grow/flow';
import { nearestOf } from '../grow/nearest';
import { fadeAt, levelY, readMap } from '../grow/places';
import type { Scalp } from '../grow/scalp';
import type { Cropped, Locks, Section } from '../recipe';

const ROOT_SPACING = 0.105;
const STEP = 0.6;
const HEAD_RADIUS = 9;
const STUBBLE = 0.05;
const USUAL_LIFT = 32;
const COMB_MARKS: Locks = { size: 0.9, definition: 0.25 };

interface Hair {
  root: Vec3;
  /** Hair rises from `forward` toward `up`. */
  forward: Vec3;
  up: Vec3;
  length: number;
  /** In radians from the scalp. */
  lift: number;
  tipLift: number;
  /** How far the tip is drawn off the arc. */
  pull: Vec3;
}

/** Stops short where the hair falls to `floor`. */
function writeArc(
  { root, forward, up, length, lift, tipLift, pull }: Hair,
  floor: number,
  writer: StrandWriter,
): void {
  const segments = Math.ceil(length / STEP);
  const step = length / segments;
  let point = along(root, up, 0.02);
  let fallOfHead = 0;
  writer.add(point);
  for (let i = 0; i < segments; i++) {
    const t = (i + 0.5) / segments;
    const fromScalp = mix(lift, tipLift, t);
    const angle = fromScalp - fallOfHead;
    const onArc = along(along(point, forward, step * Math.cos(angle)), up, step * Math.sin(angle));
    const next = along(onArc, pull, (0.5 + t) / segments);
    if (next[1] < floor) {
      writer.add(blend(point, next, (point[1] - floor) / (point[1] - next[1])));
      return;
    }
    writer.add(next);
    point = next;
    fallOfHead += (step * Math.cos(fromScalp)) / HEAD_RADIUS;
  }
}

/** Stands a hair upright and cuts it at the level top. Lower hairs blend into the sides. */
function flatTopped(hair: Hair, level: number): Hair {
  const standing = ramp(1.5, 4.6, hair.root[1]);
  const up = unit(blend(hair.up, UP, 0.84 * ramp(0, 3, hair.root[1])));
  const lift = mix(hair.lift, 90 * DEGREE, ramp(0, 3, hair.root[1]));
  const toTop = (level - hair.root[1]) / Math.max(up[1], 0.5);
  return {
    ...hair,
    up,
    forward: unit(flatten(hair.forward, up)),
    lift,
    tipLift: lift,
    length: mix(hair.length, toTop, standing ** 2),
  };
}

export function writeCropped(section: Section & Cropped, scalp: Scalp, writer: StrandWriter): void {
  const { comb = 'forward', locks = COMB_MARKS, tousle = 0.1, fade, fringeLine, flatTop } = section;
  const { highlights = 0.35, parting } = scalp.recipe;
  const flow = flowOf({ ...section, comb }, parting);
  const lengthAt = readMap(section.length);
  const liftAt = readMap(section.lift ?? USUAL_LIFT);
  const tipLiftAt = readMap(section.tipLift ?? 0);
  const lockRoots = scalp.roots('all', locks.size, 0.55);
  const lockAt = nearestOf(lockRoots);
  const random = randomStream(3);
  const coarseness = 1 / Math.sqrt(writer.density);

  for (const root of scalp.roots(section, ROOT_SPACING * coarseness, 0.6)) {
    const inset = scalp.inset(root);
    const grown = fadeAt(fade, root);
    const density = ramp(-0.3, 0.8, inset);
    if (random() > density * ramp(0, 0.3, grown)) continue;
    const overForehead = ramp(3.4, 4.8, root[1]);
    const outlined = mix(mix(0.4, 0.8, overForehead), 1, ramp(0, 1.8, inset));
    const fullLength = mix(STUBBLE, lengthAt(root) * outlined, grown ** 2.6);

    // Only hair of some length can reach its neighbours and form a lock.
    const lock = lockAt(root);
    const clumping = ramp(0.7, 3, fullLength);
    const unruly = clumping * tousle;
    const length = fullLength * mix(0.7, 1.15, random()) * (1 + 0.22 * unruly * signedHash(lock, 1));
    const up = bodyNormal(root);
    const forward = unit(flatten(flow(root, scalp.sideOfParting(root)), up));
    const grain = noise3(root[0] * 1.3, root[1] * 1.3, root[2] * 1.3, 4);
    const scatter = mix(1, 0.4 * (1 - locks.definition) + 0.1, clumping);
    const aside =
      length * scatter * (0.15 * grain + 0.5 * (random() - 0.5)) + unruly * 1.3 * signedHash(lock, 2);
    const toLock = sub(blend(root, lockRoots[lock], clumping * locks.definition), root);
    const tilt = scatter * (26 * (random() - 0.5) + 6 * grain) + 14 * unruly * signedHash(lock, 3);
    const hair: Hair = {
      root,
      forward,
      up,
      length,
      lift: (liftAt(root) + tilt) * DEGREE,
      tipLift: (tipLiftAt(root) + tilt) * DEGREE,
      pull: along(toLock, cross(forward, up), aside),
    };

    const floor =
      fringeLine !== undefined && root[2] > 2 && overForehead > 0
        ? levelY(fringeLine) + 0.35 * random()
        : -Infinity;
    const shaped =
      flatTop === undefined ? hair : flatTopped(hair, LANDMARKS.vertex[1] + flatTop - 0.25 * random());
    writeArc(shaped, Math.min(floor, root[1] - 0.3 - length * (1 - overForehead)), writer);
    const tone =
      mix(2.2, 1.3, clumping) * (random() - 0.35) +
      0.4 * grain +
      1.4 * highlights * clumping * signedHash(lock, 4);
    writer.endStrand(
      coarseness * mix(0.016, mix(0.036, 0.022, clumping), grown * density),
      tone - 0.8 * clumping,
      tone + 0.5 * clumping,
    );
  }
}
