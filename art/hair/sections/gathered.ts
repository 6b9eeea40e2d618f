/** Hair drawn along the scalp into a tie. */
import { type Vec3, along, distance, flatten, mix, ramp, sub, unit } from '../../scene/maths';
import { bodyNormal, heightOf } from '../body';
import { pacesOf } from '../grow/comb';
import { NATURAL_LOCKS, intoLocks } from '../grow/locks';
import { type Path, lengthOf, resample } from '../grow/path';
import { readMap, skinAt } from '../grow/places';
import type { Scalp } from '../grow/scalp';
import { descentFromParting, stepFor, textured } from '../grow/texture';
import { GUIDE_SPACING, ROOT_SPREAD, type Wisp, toneOf } from '../grow/wisp';
import type { Gathered, Section } from '../recipe';

const RIGHT: Vec3 = [1, 0, 0];
const OFF_FACE: Vec3 = [0, 0.5, -1];
/** Hair enters a tie this far above the skin, in cm. */
const TIE_HEIGHT = 1;

/** Which way hair runs from a place on the skin. */
function headingAt(skin: Vec3, normal: Vec3, target: Vec3, side: number, scalp: Scalp): Vec3 {
  const { parting } = scalp.recipe;
  const direct = unit(flatten(sub(target, skin), normal));
  const offParting =
    parting === undefined
      ? 0
      : 1.1 *
        ramp(5, 0, Math.abs(skin[0] - parting)) *
        ramp(4, 10, distance(skin, target)) *
        ramp(-9, -3, skin[2]);
  // The shortest way to a low tie would cross the face.
  const offFace = skin[2] > 0 ? 1.5 * ramp(0.3, -1.4, scalp.inset(skin)) * ramp(0, 3, skin[2]) : 0;
  return unit(flatten(along(along(direct, RIGHT, side * offParting), OFF_FACE, offFace), normal));
}

export function growGathered(section: Section & Gathered, scalp: Scalp): Wisp[] {
  const { rootLift = 0.4, frizz = 0.12, locks = NATURAL_LOCKS } = section;
  const tie = scalp.recipe.ties?.[0];
  const spot = section.toward ?? tie?.at;
  if (!spot) throw new Error('Gathered hair needs a tie, or a spot to go `toward`');
  const [anchorX, anchorY, anchorZ] = skinAt(spot);
  const volumeAt = readMap(section.volume ?? 0.8);
  const paces = pacesOf(rootLift);

  const guides = scalp.roots(section, GUIDE_SPACING).map((root): Path => {
    const side = scalp.sideOfParting(root);
    const target: Vec3 = [tie?.pair ? side * anchorX : anchorX, anchorY, anchorZ];
    const path = [root];
    let skin = root;
    for (const { step, risen } of paces) {
      const left = distance(skin, target);
      if (left <= 1 && path.length >= 3) break;
      const normal = bodyNormal(skin);
      const ahead = along(skin, headingAt(skin, normal, target, side, scalp), step);
      skin = along(ahead, normal, -heightOf(ahead));
      path.push(along(skin, normal, risen * mix(TIE_HEIGHT, volumeAt(skin), ramp(1, 5, left))));
    }
    return path;
  });

  const setting = { descent: descentFromParting(scalp.recipe.parting), pinned: true };
  return intoLocks(guides, locks.size).flatMap((lock, seed) => {
    const segments = Math.ceil(lengthOf(lock[0]) / stepFor(section)) + 4;
    const even = lock.map((guide) => resample(guide, segments, Infinity, 1.3));
    return textured(even, section, seed, setting).map((path, i) => ({
      path,
      tone: toneOf(path[0], seed, i),
      spread: ROOT_SPREAD,
      tipSpread: 0.12,
      feather: 0,
      frizz,
      rooted: true,
    }));
  });
}
