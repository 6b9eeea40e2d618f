/** Hair fresh from a recipe is as neat as a wig on a stand. This gives it a few hours of wear. */
import type { Groom } from '../../../art/hair';
import { hash, length3, mix, noise1 } from '../../../art/scene/maths';

/** Neighbours in a groom are neighbours on the head, so a few in a row can stray together. */
const STRANDS_PER_TUFT = 4;
/** In cm: how far the whole mass is pushed out of true, and how far the wildest tuft leaves its lock. */
const SWAY = 0.26;
const STRAY = 1;
/** Hair is held by its root for about this many cm. */
const HELD_FOR = 2;

const TABLE_SIZE = 8192;
const STEPS_PER_BEND = 64;
const BENDS = Float32Array.from({ length: TABLE_SIZE }, (_, i) =>
  noise1(Math.min(i, TABLE_SIZE - i) / STEPS_PER_BEND, 3),
);

/** Moves the strands, in place. */
export function loosen({ points, starts, widths, shine }: Groom): void {
  const bend = (at: number): number => BENDS[(at * STEPS_PER_BEND) & (TABLE_SIZE - 1)];
  const freedom = mix(1.25, 0.45, shine);
  for (let strand = 0; strand < widths.length; strand++) {
    const tuft = Math.floor(strand / STRANDS_PER_TUFT);
    const stray = STRAY * (0.1 + 0.6 * hash(tuft, 11) ** 3 + 0.9 * hash(strand, 12) ** 14);
    const pace = mix(0.12, 0.4, hash(tuft, 13));
    const phase = 100 * hash(tuft, 14) + 0.3 * hash(strand, 15);
    // Among strands of one width none stands out, and the lock looks moulded.
    widths[strand] *= 0.6 + 1.7 * hash(strand, 16) ** 3;

    let run = 0;
    let p = starts[strand] * 3;
    let x = points[p];
    let y = points[p + 1];
    let z = points[p + 2];
    for (p += 3; p < starts[strand + 1] * 3; p += 3) {
      run += length3(points[p] - x, points[p + 1] - y, points[p + 2] - z);
      x = points[p];
      y = points[p + 1];
      z = points[p + 2];
      const free = (freedom * run) / (run + HELD_FOR);
      const at = phase + run * pace;
      points[p] += free * (stray * bend(at) + SWAY * bend(20 + 0.3 * y + 0.22 * z + 0.15 * x));
      points[p + 1] += free * (stray * bend(at + 17) + SWAY * bend(35 + 0.4 * x + 0.2 * z));
      points[p + 2] += free * (stray * bend(at + 41) + 1.5 * SWAY * bend(50 + 0.3 * y + 0.45 * x));
    }
  }
}
