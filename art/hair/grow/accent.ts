/** Puts a recipe's second colour on finished strands. */
import { type Vec3, hash, length3, mix, noise3, ramp } from '../../scene/maths';
import type { Groom, Strands } from '../groom';
import type { Accent } from '../recipe';
import { levelY, readMap } from './places';

const FULL = 255;
/** In cm: how far painted colour takes to come in, and how far streaks differ in where they start. */
const MELT = 7;
const STREAK_STAGGER = 9;

const rootOf = ({ points, starts }: Strands, strand: number): Vec3 => {
  const p = starts[strand] * 3;
  return [points[p], points[p + 1], points[p + 2]];
};

/** From -1 to 1, and alike for hairs that root side by side. */
const streakAt = ([x, y, z]: Vec3): number => noise3(x * 0.7, y * 0.7, z * 1.1, 15);

function paintTips({ points, starts }: Strands, strand: number, reach: number, shares: Uint8Array): void {
  const runs = [0];
  for (let p = starts[strand] * 3; p < starts[strand + 1] * 3 - 3; p += 3) {
    runs.push(
      runs[runs.length - 1] +
        length3(points[p + 3] - points[p], points[p + 4] - points[p + 1], points[p + 5] - points[p + 2]),
    );
  }
  const total = runs[runs.length - 1];
  runs.forEach((run, i) => {
    // Bleach stays off the scalp, so short hairs take none.
    shares[starts[strand] + i] = FULL * ramp(reach * 1.4, reach * 0.4, total - run) * ramp(1.2, 2.8, run);
  });
}

function paintBelow(strands: Strands, strand: number, level: number, shares: Uint8Array): void {
  const streak = streakAt(rootOf(strands, strand));
  const top = level + STREAK_STAGGER * streak;
  const strength = FULL * mix(0.55, 1, ramp(-0.5, 0.3, streak));
  for (let point = strands.starts[strand]; point < strands.starts[strand + 1]; point++) {
    const offScalp = ramp(0, 8, point - strands.starts[strand]);
    shares[point] = strength * offScalp * ramp(top + MELT, top - MELT, strands.points[point * 3 + 1]);
  }
}

export function paintAccent(strands: Strands, { colour, mixed = 0, tips, below }: Accent): Groom['accent'] {
  const { points, starts, dyed } = strands;
  const shares = new Uint8Array(points.length / 3);
  const mixedAt = readMap(mixed);
  for (let strand = 0; strand < dyed.length; strand++) {
    const root = rootOf(strands, strand);
    const mixedIn = mixed !== 0 && hash(strand, 16) < mixedAt(root) * (1 + 0.6 * streakAt(root));
    if (dyed[strand] || mixedIn) shares.fill(FULL, starts[strand], starts[strand + 1]);
    else if (tips !== undefined) paintTips(strands, strand, tips, shares);
    else if (below !== undefined) paintBelow(strands, strand, levelY(below), shares);
  }
  return { colour, shares };
}
