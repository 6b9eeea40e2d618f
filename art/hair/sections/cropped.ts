/** Barbered hair, short enough to need no guides: every hair is one arc from its own root. */
import {
  DEGREE,
  type Random,
  UP,
  type Vec3,
  along,
  blend,
  cross,
  flatten,
  jiggle,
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
import { flatTopOutline } from '../grow/flat-top';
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
const UPRIGHT = 90 * DEGREE;
const FLAT_TOP_LEAN = -0.15;
/** A barber keeps the lengths of the top and the sides well apart. */
const BARBER_FOCUS = 8;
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
  /** 0 for stubble, 1 for hair that is long enough to style. */
  maturity: number;
  tone: number;
}

const overForehead = (root: Vec3): number => ramp(3.4, 4.8, root[1]);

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

/** Brushes a hair upright and cuts it where it leaves the outline. Below the ridge of the head it is left alone. */
function flatTopped(hair: Hair, outline: (point: Vec3) => number, random: Random): Hair {
  const { root } = hair;
  const standing = ramp(0.5, 3, root[1]);
  if (random() >= standing) return hair;
  const up = unit(along(blend(hair.up, UP, mix(0.35, 0.72, ramp(2, 6, root[1]))), jiggle(random), 0.1));
  let length = 0.3;
  for (let pass = 0; pass < 10; pass++) length = Math.max(length - outline(along(root, up, length)), 0.3);
  return { ...hair, up, lift: UPRIGHT, tipLift: UPRIGHT, length: length * mix(0.9, 1.03, random()) };
}

/** How a section is combed and cut at any root. */
function barberOf(section: Cropped, scalp: Scalp, random: Random): (root: Vec3, inset: number) => Hair {
  const { comb = 'forward', locks = COMB_MARKS, tousle = 0.1, fade } = section;
  const { highlights = 0.35, parting } = scalp.recipe;
  const flow = flowOf({ ...section, comb }, parting);
  const lengthAt = readMap(section.length, BARBER_FOCUS);
  const liftAt = readMap(section.lift ?? USUAL_LIFT, BARBER_FOCUS);
  const tipLiftAt = readMap(section.tipLift ?? 0, BARBER_FOCUS);
  // Leaving some out gives locks of different sizes.
  const lockRoots = scalp.roots('all', locks.size * 0.8, 0.55).filter((_, i) => i % 3 > 0);
  const lockAt = nearestOf(lockRoots);

  return (root, inset) => {
    const outlined = mix(mix(0.4, 0.8, overForehead(root)), 1, ramp(0, 1.8, inset));
    const fullLength = mix(STUBBLE, lengthAt(root) * outlined, fadeAt(fade, root) ** 2.6);

    // Only hair of some length can reach its neighbours and form a lock, and a few hairs never join.
    const lock = lockAt(root);
    const maturity = ramp(0.7, 3, fullLength);
    const grip = maturity * locks.definition * (1 - 1.6 * (1 - locks.definition) * random() ** 3);
    const lead = blend(root, lockRoots[lock], grip);
    const unruly = maturity * tousle;
    const length = fullLength * mix(0.65, 1.15, random()) * (1 + 0.25 * unruly * signedHash(lock, 1));

    // Fingers push long hair up toward the middle of the head rather than straight out from it.
    const normal = bodyNormal(lead);
    const up = unit(blend(normal, [0, normal[1], normal[2]], 0.6 * maturity * ramp(35, 70, liftAt(lead))));
    const forward = unit(flatten(flow(lead, scalp.sideOfParting(root)), up));
    const grain = noise3(root[0] * 1.3, root[1] * 1.3, root[2] * 1.3, 4);
    const scatter = mix(1, 0.55 * (1 - locks.definition) + 0.03, maturity);
    const aside =
      length * scatter * (0.15 * grain + 0.5 * (random() - 0.5)) + unruly * 1.3 * signedHash(lock, 2);
    const tilt = scatter * (26 * (random() - 0.5) + 6 * grain) + 14 * unruly * signedHash(lock, 3);
    return {
      root,
      forward,
      up,
      length,
      maturity,
      lift: (liftAt(lead) + tilt) * DEGREE,
      tipLift: (tipLiftAt(lead) + tilt) * DEGREE,
      pull: along(sub(lead, root), cross(forward, up), aside),
      tone:
        mix(2.2, 1.4, maturity) * (random() - 0.4) +
        0.4 * grain +
        1.4 * highlights * maturity * signedHash(lock, 4),
    };
  };
}

export function writeCropped(section: Section & Cropped, scalp: Scalp, writer: StrandWriter): void {
  const { fade, fringeLine, flatTop } = section;
  const random = randomStream(3);
  const hairAt = barberOf(section, scalp, random);
  const outline = flatTop === undefined ? undefined : flatTopOutline(flatTop, FLAT_TOP_LEAN);
  const coarseness = 1 / Math.sqrt(writer.density);

  for (const root of scalp.roots(section, ROOT_SPACING * coarseness, 0.6)) {
    const inset = scalp.inset(root);
    const grown = fadeAt(fade, root);
    const density = ramp(-0.3, 0.8, inset);
    if (random() >= density * ramp(0, 0.3, grown)) continue;
    const hair = hairAt(root, inset);
    const inFringe = fringeLine !== undefined && root[2] > 2 && root[1] > levelY(fringeLine) + 0.6;
    const floor = inFringe ? levelY(fringeLine) + 0.4 * random() : -Infinity;
    writeArc(outline ? flatTopped(hair, outline, random) : hair, floor, writer);
    const width = mix(0.016, mix(0.034, 0.021, hair.maturity), grown * density);
    writer.endStrand(coarseness * width, hair.tone - 0.8 * hair.maturity, hair.tone + 0.5 * hair.maturity);
  }
}
