/** A set: locks rolled into barrel curls and pinned in layers. */
import {
  type Random,
  TAU,
  type Vec3,
  along,
  flatten,
  jiggle,
  mix,
  ramp,
  randomStream,
  unit,
} from '../../scene/maths';
import { bodyNormal, keepClear } from '../body';
import { helix } from '../grow/path';
import { readMap } from '../grow/places';
import type { Scalp } from '../grow/scalp';
import type { Wisp } from '../grow/wisp';
import type { Pinned, Section } from '../recipe';

const WISPS_PER_CURL = 10;
const TURNS = 1.35;

/** A ribbon of wisps side by side, rolled around `axis` and brushed out a little. */
function barrelCurl(centre: Vec3, axis: Vec3, diameter: number, random: Random): Wisp[] {
  const phase = random() * TAU;
  const tone = 1.2 * (random() - 0.5);
  return Array.from({ length: WISPS_PER_CURL }, (_, wisp) => {
    const across = (wisp + 0.5) / WISPS_PER_CURL - 0.5;
    const radius = diameter * (0.5 - 0.5 * across * across) * mix(0.88, 1.08, random());
    const ring = helix(
      along(centre, axis, across * diameter * 0.6),
      unit(along(axis, jiggle(random), 0.12)),
      {
        radius: (t) => radius * mix(1, 0.6, t * t),
        height: diameter * 0.3,
        phase: phase + random(),
        sweep: TAU * TURNS,
        segments: 22,
      },
    );
    const path = ring.map((point) => keepClear(point, 0.3));
    return {
      path,
      tone: tone + random() - 0.5,
      spread: 0.2,
      tipSpread: 0.14,
      feather: 1.5,
      frizz: 0.22,
      rooted: false,
    };
  });
}

export function growPinned(section: Section & Pinned, scalp: Scalp): Wisp[] {
  const { diameter } = section;
  const volumeAt = readMap(section.volume);
  const random = randomStream(9);
  const wisps: Wisp[] = [];
  for (const root of scalp.roots(section, diameter * 0.55, 0.25)) {
    const normal = bodyNormal(root);
    const top = volumeAt(root) * mix(0.7, 1, ramp(0, 2, scalp.inset(root))) * mix(0.88, 1.08, random());
    for (let height = top; height > diameter * 0.35; height -= diameter * 0.65) {
      const axis = unit(along(unit(flatten(jiggle(random), normal)), normal, mix(0.15, 1.1, random())));
      wisps.push(
        ...barrelCurl(
          along(root, normal, height - diameter / 2),
          axis,
          diameter * mix(0.8, 1.15, random()),
          random,
        ),
      );
    }
  }
  return wisps;
}
