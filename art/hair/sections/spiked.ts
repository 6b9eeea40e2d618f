/** Cones, each drawn up from all the roots around it. */
import { along, blend, hash, mix, signedHash, sub, trace, unit } from '../../scene/maths';
import { bodyNormal, keepClear } from '../body';
import { nearestOf } from '../grow/nearest';
import { readMap, skinAt } from '../grow/places';
import type { Scalp } from '../grow/scalp';
import { GUIDE_SPACING, ROOT_SPREAD, type Wisp, toneOf } from '../grow/wisp';
import type { Section, Spiked } from '../recipe';

export function growSpiked(section: Section & Spiked, scalp: Scalp): Wisp[] {
  const spots = section.at.flatMap((spot) =>
    spot.around % 180 === 0 ? [spot] : [spot, { ...spot, around: -spot.around }],
  );
  const bases = spots.map(skinAt);
  const spikeAt = nearestOf(bases);
  const lengthAt = readMap(section.length);

  return scalp.roots(section, GUIDE_SPACING).map((root, index) => {
    const spike = spikeAt(root);
    const base = bases[spike];
    const axis = unit(
      along(bodyNormal(base), [0.4 * signedHash(spike, 1), 1, 0.4 * signedHash(spike, 2)], 0.16),
    );
    const tip = along(base, axis, lengthAt(base) * (1 + 0.07 * signedHash(spike, 3)));
    const reach = mix(0.6, 1, Math.sqrt(hash(index, 4)));
    const path = trace(18, (step) => {
      const t = reach * step ** 1.4;
      // Hair sweeps in along the scalp first, and then tapers evenly.
      const width = (1 - t) * mix(0.56, 1, Math.exp(-t * 11));
      return keepClear(along(blend(base, tip, t), sub(root, base), width), Math.min(t * 3, 0.2));
    });
    return {
      path,
      tone: toneOf(root, index >> 2, index),
      spread: ROOT_SPREAD,
      tipSpread: 0.05,
      closedBy: 9,
      feather: 1,
      frizz: 0.03,
      rooted: true,
    };
  });
}
