/** Hair fresh from a recipe is perfectly regular, and reads as a wig. This perturbs it at four scales. */
import type { Groom, Recipe } from '../../../art/hair';
import { hash, length3, mix, noise1, ramp } from '../../../art/scene/maths';
import { isBraided, isCurled } from './style-traits';

/** Neighbours in a groom are neighbours on the head, so a few in a row can stray together. */
const STRANDS_PER_TUFT = 4;
const LOCK_SIZE_CM = 2;
/** The largest displacement at each scale, in cm. `clump` moves all layers of a fringe alike, which opens gaps through them. */
const AMPLITUDE = { mass: 0.36, lock: 0.55, clump: 0.45, tuft: 1 };
/** Curls look carved unless this share of their strands wanders off on its own. */
const CURL_FRIZZ = { share: 0.16, amplitude: 0.8, frequency: 0.5 };
/** Hair is held by its root for about this many cm. */
const HELD_FOR = 2;

const TABLE_SIZE = 8192;
const STEPS_PER_BEND = 64;
const BENDS = Float32Array.from({ length: TABLE_SIZE }, (_, i) =>
  noise1(Math.min(i, TABLE_SIZE - i) / STEPS_PER_BEND, 3),
);

function sampleNoise(position: number): number {
  return BENDS[(position * STEPS_PER_BEND) & (TABLE_SIZE - 1)];
}

/** A factor on every amplitude. Braids lose their pattern when their strands move. */
function getLooseness(recipe: Recipe): number {
  return isBraided(recipe) ? 0.15 : mix(1.2, 0.6, recipe.shine ?? 0.5);
}

/** Displaces the strands in place. */
export function loosenStrands({ points, starts, widths }: Groom, recipe: Recipe): void {
  const looseness = getLooseness(recipe);
  const frizzShare = isCurled(recipe) ? CURL_FRIZZ.share : 0;
  for (let strand = 0; strand < widths.length; strand++) {
    let p = starts[strand] * 3;
    let x = points[p];
    let y = points[p + 1];
    let z = points[p + 2];
    const tuft = Math.floor(strand / STRANDS_PER_TUFT);
    const isFrizz = hash(strand, 21) < frizzShare;
    const wildness = 0.08 + 0.5 * hash(tuft, 11) ** 4 + 1.2 * hash(strand, 12) ** 24;
    const tuftAmplitude = AMPLITUDE.tuft * wildness + (isFrizz ? CURL_FRIZZ.amplitude : 0);
    const tuftFrequency = isFrizz ? CURL_FRIZZ.frequency : mix(0.08, 0.25, hash(tuft, 13));
    const tuftPhase = 100 * hash(isFrizz ? strand : tuft, 14) + 0.3 * hash(strand, 15);
    const lock =
      Math.floor(x / LOCK_SIZE_CM) + 64 * Math.floor(y / LOCK_SIZE_CM) + 4096 * Math.floor(z / LOCK_SIZE_CM);
    const lockAmplitude = AMPLITUDE.lock * hash(lock, 18);
    const lockPhase = 100 * hash(lock, 19);
    // Among strands of one width none stands out, and the lock looks moulded.
    widths[strand] *= isFrizz ? 0.5 : 0.65 + 1.2 * hash(strand, 16) ** 3;

    let run = 0;
    for (p += 3; p < starts[strand + 1] * 3; p += 3) {
      run += length3(points[p] - x, points[p + 1] - y, points[p + 2] - z);
      x = points[p];
      y = points[p + 1];
      z = points[p + 2];
      const weight = (looseness * run) / (run + HELD_FOR);
      for (let axis = 0; axis < 3; axis++) {
        const tuftOffset = tuftAmplitude * sampleNoise(tuftPhase + 17 * axis + run * tuftFrequency);
        const lockOffset = lockAmplitude * sampleNoise(lockPhase + 17 * axis + run * 0.06);
        points[p + axis] += weight * (tuftOffset + lockOffset);
      }
      const clumpPosition = 60 + 1.1 * x;
      const clumpAmplitude = AMPLITUDE.clump * ramp(5, 8, z) * ramp(6, 1, y);
      points[p] += weight * clumpAmplitude * sampleNoise(clumpPosition);
      points[p + 1] += weight * clumpAmplitude * 0.5 * sampleNoise(clumpPosition + 23);
      points[p] += weight * AMPLITUDE.mass * sampleNoise(20 + 0.14 * y + 0.2 * z + 0.1 * x);
      points[p + 1] += weight * AMPLITUDE.mass * sampleNoise(35 + 0.16 * x + 0.2 * z);
      points[p + 2] += weight * AMPLITUDE.mass * 1.5 * sampleNoise(50 + 0.16 * y + 0.4 * x);
    }
  }
}
