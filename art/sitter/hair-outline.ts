import { scalpDistance } from '../scene/head';
import { clamp, length3, TAU } from '../scene/maths';
import type { Field } from './maths/fields';
import { blurPlane, samplePlane } from './maths/plane';

const COLUMNS = 60;
const ROWS = 30;
/** Only every so many points are measured. */
const STRIDE = 7;
/** The outline lies outside this share of the hair in each direction, which leaves out strays. */
const BULK = 0.93;
const FEWEST_POINTS = 8;

const columnOf = (x: number, z: number): number => (Math.atan2(x, z) / TAU + 0.5) * COLUMNS;
const rowOf = (y: number, radius: number): number => (Math.acos(clamp(y / radius, -1, 1)) / Math.PI) * ROWS;

/** The signed distance to the outside of a head of hair: the scalp, grown by the hair's depth in each direction. */
export function hairOutline(points: Float32Array): Field {
  const bins = Array.from({ length: COLUMNS * ROWS }, (): number[] => []);
  for (let at = 0; at < points.length; at += 3 * STRIDE) {
    const x = points[at];
    const y = points[at + 1];
    const z = points[at + 2];
    const row = Math.min(rowOf(y, length3(x, y, z)) | 0, ROWS - 1);
    bins[row * COLUMNS + ((columnOf(x, z) | 0) % COLUMNS)].push(scalpDistance(x, y, z));
  }
  const depths = Float32Array.from(bins, (heights) =>
    heights.length < FEWEST_POINTS ? 0 : Float32Array.from(heights).sort()[Math.floor(heights.length * BULK)],
  );
  blurPlane(depths, COLUMNS, 1, 2);
  return (x, y, z) =>
    scalpDistance(x, y, z) -
    samplePlane(depths, COLUMNS, columnOf(x, z) - 0.5, rowOf(y, length3(x, y, z) || 1) - 0.5);
}
