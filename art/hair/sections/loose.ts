/** Hair that is combed, cut and left free. */
import { hash, mix, ramp, signedHash } from '../../scene/maths';
import { combOf } from '../grow/comb';
import { type Cut, cutOf, turnEnds } from '../grow/cut';
import { NATURAL_LOCKS, intoLocks } from '../grow/locks';
import { type Path, resample } from '../grow/path';
import type { Scalp } from '../grow/scalp';
import { descentFromForehead, descentFromParting, stepFor, textured } from '../grow/texture';
import { GUIDE_SPACING, ROOT_SPREAD, type Wisp, toneOf } from '../grow/wisp';
import type { Loose, Section } from '../recipe';

const USUAL_FEATHER = 1.5;
/** Curls take many points each, and bind their hairs so that fewer guides will do. */
const CURL_SPARSENESS = 1.3;

/** Trims a lock's guides to equal numbers of points, and turns their ends. */
function shapeLock(lock: Path[], section: Loose, cut: Cut, seed: number): Path[] {
  const { locks = NATURAL_LOCKS, choppy = 0, feather = USUAL_FEATHER, airy = 0, ends, curl } = section;
  const leaderLength = cut.lengthOf(lock[0]);
  // The more defined a lock is, the more it is cut as one piece.
  const unity = ramp(0.2, 0.55, locks.definition) * ramp(8, 16, leaderLength);
  const lengths = lock.map((guide, i) => {
    const length = mix(cut.lengthOf(guide), leaderLength, unity);
    const chop = Math.min(choppy, length * 0.4) * (0.8 * signedHash(seed, 1) - 0.1);
    const thinning = Math.min(feather, length * 0.4) * (0.45 - 0.8 * hash(seed, i + 50));
    return Math.max(length + chop + thinning, 0.4);
  });
  const segments = Math.ceil(Math.max(...lengths) / stepFor(section)) + 4;
  return lock.map((guide, i) => {
    const cutAway = i > 0 && hash(seed, i + 150) < airy ? Math.min(3.5, lengths[i] * 0.5) : 0;
    const trimmed = resample(guide, segments, lengths[i] - cutAway, curl ? 1 : 1.35);
    return ends ? turnEnds(trimmed, ends, 1 + 0.8 * locks.definition * signedHash(seed, 2)) : trimmed;
  });
}

export function growLoose(section: Section & Loose, scalp: Scalp): Wisp[] {
  const { locks = NATURAL_LOCKS, choppy = 0, feather = USUAL_FEATHER, frizz = 0.15, curl } = section;
  const comb = combOf(section, scalp);
  const cut = cutOf(section, scalp);
  const sparseness = curl ? CURL_SPARSENESS : 1;
  const descent = section.comb === 'back' ? descentFromForehead : descentFromParting(scalp.recipe.parting);
  const guides = scalp
    .roots(section, GUIDE_SPACING * sparseness)
    .map((root) => comb(root, cut.longest(root) + choppy + 1, cut.floor));
  const spread = ROOT_SPREAD * sparseness;

  return intoLocks(guides, locks.size).flatMap((lock, seed) =>
    textured(shapeLock(lock, section, cut, seed), section, seed, { descent }).map((path, i) => ({
      path,
      tone: toneOf(path[0], seed, i),
      spread,
      tipSpread: spread * mix(0.85, 0.15, locks.definition) * mix(0.5, 1.3, hash(seed, i)),
      closedBy: curl && !curl.from ? 6 : undefined,
      feather: feather + 0.12,
      frizz,
      rooted: true,
    })),
  );
}
