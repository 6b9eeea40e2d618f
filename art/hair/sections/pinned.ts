/** A set: locks wound into rings and pinned in layers. */
import { TAU, along, jiggle, mix, ramp, randomStream, signedHash, unit } from '../../scene/maths';
import { bodyNormal, keepClear } from '../body';
import { helix } from '../grow/path';
import { readMap } from '../grow/places';
import { rope } from '../grow/rope';
import type { Scalp } from '../grow/scalp';
import type { Wisp } from '../grow/wisp';
import type { Pinned, Section } from '../recipe';

const TURNS = 1.7;

export function growPinned(section: Section & Pinned, scalp: Scalp): Wisp[] {
  const { diameter } = section;
  const volumeAt = readMap(section.volume);
  const random = randomStream(9);
  const layerDepth = diameter * 0.5;
  const wisps: Wisp[] = [];

  for (const root of scalp.roots(section, diameter * 0.56, 0.25)) {
    const onSideburn = root[2] > 0 && root[1] < -2.5;
    if (onSideburn) continue;
    const normal = bodyNormal(root);
    const top = volumeAt(root) * mix(0.6, 1, ramp(0, 2, scalp.inset(root))) * mix(0.85, 1.1, random());
    for (let height = top; height > 0.3; height -= layerDepth) {
      const seed = wisps.length;
      const size = diameter * mix(0.85, 1.15, random());
      const axis = unit(along(normal, jiggle(random), 0.75));
      const ring = helix(along(root, normal, height - size * 0.3), axis, {
        radius: (t) => size * mix(0.38, 0.22, t * t),
        height: size * 0.3,
        phase: random() * TAU,
        sweep: TAU * TURNS * Math.sign(root[0]),
        segments: 24,
      }).map((point) => keepClear(point, 0.3));
      // Rings under the top one are only glimpsed.
      const locks = height === top ? 9 : 4;
      const curl = rope(ring, {
        radius: (t) => size * 0.18 * mix(1, 0.55, t ** 3),
        seed,
        locks,
        wispsPerLock: 1,
        looseness: 0.2,
        frizz: 0.08,
      });
      wisps.push(
        ...curl.map((wisp) => ({
          ...wisp,
          tone: 0.5 * wisp.tone + 0.6 * signedHash(seed, 1),
          coarseness: 1.3,
        })),
      );
    }
  }
  return wisps;
}
