import { type Vec3, distance } from '../../scene/maths';

/** Returns a function that finds the index of the nearest of `points`. */
export function nearestOf(points: Vec3[]): (to: Vec3) => number {
  const CELL = 1.5;
  const DIAGONAL = CELL * Math.sqrt(3);
  const candidatesByCell = new Map<number, number[]>();

  /** Every point that could be the nearest to some part of the cell around `centre`. */
  function candidatesAround(centre: Vec3): number[] {
    const gaps = points.map((point) => distance(point, centre));
    const limit = Math.min(...gaps) + DIAGONAL;
    return [...gaps.keys()].filter((index) => gaps[index] <= limit);
  }

  return (to) => {
    const i = Math.round(to[0] / CELL);
    const j = Math.round(to[1] / CELL);
    const k = Math.round(to[2] / CELL);
    const cell = (k * 256 + j) * 256 + i;
    let candidates = candidatesByCell.get(cell);
    if (!candidates) {
      candidates = candidatesAround([i * CELL, j * CELL, k * CELL]);
      candidatesByCell.set(cell, candidates);
    }
    let nearest = 0;
    let least = Infinity;
    for (const index of candidates) {
      const gap = distance(points[index], to);
      if (gap >= least) continue;
      nearest = index;
      least = gap;
    }
    return nearest;
  };
}
