/** Braids that lie flat along the scalp. */
import {
  DOWN,
  type Vec3,
  along,
  blend,
  clamp,
  cross,
  dot,
  flatten,
  mix,
  ramp,
  scale,
  sub,
  trace,
  unit,
} from '../../scene/maths';
import { atHeight, bodyNormal, heightOf, keepClear } from '../body';
import { drape } from '../grow/drape';
import { nearestOf } from '../grow/nearest';
import { type Path, tangentAt, tipOf, withStep } from '../grow/path';
import { plait } from '../grow/rope';
import type { Scalp } from '../grow/scalp';
import type { Wisp } from '../grow/wisp';
import type { Cornrowed, Section } from '../recipe';
import { feeder } from './roped';

// Cornrows fan out around an axis from below the brow to below the nape, like the segments of an orange.
const AXIS_POINT: Vec3 = [0, -8, 0];
const AXIS = unit([0, 0.75, 1]);
const MIDDLE_ROW = cross(AXIS, [1, 0, 0]);
/** In radians. */
const FAN = 1.9;
/** The rows share this many cm between them. */
const TOTAL_WIDTH = 17;
const TAIL_STEP = 0.6;

/** Rows are centred on 0.5, 1.5 and so on. */
function rowPosition(point: Vec3, rows: number): number {
  const angle = Math.atan2(point[0], dot(sub(point, AXIS_POINT), MIDDLE_ROW));
  return clamp((angle / FAN + 0.5) * rows, 0.5, rows - 0.5);
}

/** 0 on the partings between rows. */
export const rowCover = ({ rows }: Cornrowed, point: Vec3): number =>
  ramp(0.48, 0.35, Math.abs((rowPosition(point, rows) % 1) - 0.5));

function rowSpine(row: number, { rows, tails }: Cornrowed, scalp: Scalp, lift: number): Path {
  const tilt = ((row + 0.5) / rows - 0.5) * FAN;
  const outward = along(scale(MIDDLE_ROW, Math.cos(tilt)), [1, 0, 0], Math.sin(tilt));
  const arc = trace(120, (t) => {
    const ray = along(scale(AXIS, Math.cos(t * Math.PI)), outward, Math.sin(t * Math.PI));
    let reach = 16;
    for (let pass = 0; pass < 12; pass++) reach -= heightOf(along(AXIS_POINT, ray, reach));
    return along(AXIS_POINT, ray, reach);
  });
  const onScalp = arc.map((point) => scalp.inset(point) > 0.25);
  const path = arc
    .slice(onScalp.indexOf(true), onScalp.lastIndexOf(true) + 1)
    .map((point, i) => atHeight(point, lift * ramp(-5, 16, i)));
  for (let run = 0; run < tails; run += TAIL_STEP) {
    const heading = unit(blend(tangentAt(path, path.length - 1), DOWN, 0.45));
    path.push(keepClear(along(tipOf(path), heading, TAIL_STEP), lift + 1.2 * ramp(0, 6, run)));
  }
  return withStep(drape(path, 0), 0.2);
}

function braidAlong(spine: Path, width: number, seed: number): Wisp[] {
  const frames = spine.map((point, i) => {
    const tangent = tangentAt(spine, i);
    const out = unit(flatten(bodyNormal(point), tangent));
    return { out, side: cross(tangent, out) };
  });
  const widthAt = (t: number): number => width * mix(0.4, 1, ramp(0, 0.2, t)) * mix(1, 0.5, ramp(0.5, 1, t));
  return plait(spine, frames, widthAt, { seed, locks: 6, wispsPerLock: 2, frizz: 0.015 });
}

export function growCornrows(section: Section & Cornrowed, scalp: Scalp): Wisp[] {
  const width = TOTAL_WIDTH / section.rows;
  const spines = Array.from({ length: section.rows }, (_, row) => rowSpine(row, section, scalp, width * 0.3));
  const finders = spines.map(nearestOf);
  const roots = scalp.roots(section, 0.3).filter((root) => rowCover(section, root) > 0.6);
  const feeders = roots.map((root, index) => {
    const row = Math.floor(rowPosition(root, section.rows));
    const furtherOn = Math.min(finders[row](root) + 4, spines[row].length - 1);
    return feeder(root, atHeight(spines[row][furtherOn], 0.25), index);
  });
  return [...spines.flatMap((spine, seed) => braidAlong(spine, width, seed)), ...feeders];
}
