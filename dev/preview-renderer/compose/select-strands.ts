import type { Groom } from '../../../art/hair';
import { viewRotation, type Camera } from '../../../art/scene/camera';

/** An ellipse in cm that lies well inside the silhouette of any head. */
const OCCLUDED_AREA = { centreV: -1, radiusU: 6.4, radiusV: 8.8 };

/** A groom of the strands at `indices`, which may repeat. It has no accent colour. */
export function selectStrands(groom: Groom, indices: number[]): Groom {
  const count = indices.length;
  const starts = new Uint32Array(count + 1);
  for (let strand = 0; strand < count; strand++)
    starts[strand + 1] = starts[strand] + groom.starts[indices[strand] + 1] - groom.starts[indices[strand]];

  const points = new Float32Array(starts[count] * 3);
  const tones = new Float32Array(count * 2);
  const widths = new Float32Array(count);
  for (let strand = 0, output = 0; strand < count; strand++) {
    const source = indices[strand];
    const end = groom.starts[source + 1] * 3;
    for (let input = groom.starts[source] * 3; input < end; input++) points[output++] = groom.points[input];
    tones[strand * 2] = groom.tones[source * 2];
    tones[strand * 2 + 1] = groom.tones[source * 2 + 1];
    widths[strand] = groom.widths[source];
  }
  return { ...groom, points, starts, tones, widths, dyed: new Uint8Array(count), accent: undefined };
}

function isBehindHead({ points, starts }: Groom, strand: number, rotation: Float64Array): boolean {
  for (let index = starts[strand] * 3; index < starts[strand + 1] * 3; index += 3) {
    const x = points[index];
    const y = points[index + 1];
    const z = points[index + 2];
    const u = (rotation[0] * x + rotation[1] * y + rotation[2] * z) / OCCLUDED_AREA.radiusU;
    const v =
      (rotation[3] * x + rotation[4] * y + rotation[5] * z - OCCLUDED_AREA.centreV) / OCCLUDED_AREA.radiusV;
    const depth = rotation[6] * x + rotation[7] * y + rotation[8] * z;
    if (depth > 0 || u * u + v * v > 1) return false;
  }
  return true;
}

/** Removes the strands that the head hides completely from `camera`, which saves lighting and sorting them. */
export function cullOccludedStrands(groom: Groom, camera: Camera): Groom {
  const rotation = viewRotation({ ...camera, roll: 0 });
  const indices: number[] = [];
  for (let strand = 0; strand < groom.widths.length; strand++) {
    if (!isBehindHead(groom, strand, rotation)) indices.push(strand);
  }
  return selectStrands(groom, indices);
}
