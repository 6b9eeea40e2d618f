/** One rendered strand stands for several hairs, which shows as coarse dots where hair is clipped to the skin. */
import type { Groom } from '../../../art/hair';
import { flatten, jiggle, randomStream, scale, unit } from '../../../art/scene/maths';
import { selectStrands } from './select-strands';

const MAX_STUBBLE_POINT_COUNT = 3;
/** In cm. Wider short strands are the undercoat, which must stay opaque. */
const MAX_STUBBLE_WIDTH = 0.05;
const COPY_COUNT = 3;
/** More than 1 / COPY_COUNT, because the copies overlap. */
const COPY_WIDTH_RATIO = 0.42;
const SCATTER_CM = 0.13;

function isStubble({ starts, widths }: Groom, strand: number): boolean {
  return starts[strand + 1] - starts[strand] <= MAX_STUBBLE_POINT_COUNT && widths[strand] < MAX_STUBBLE_WIDTH;
}

/** Replaces each very short strand with several thinner ones of about the same total coverage. */
export function subdivideStubble(groom: Groom): Groom {
  const indices: number[] = [];
  for (let strand = 0; strand < groom.widths.length; strand++) {
    const copyCount = isStubble(groom, strand) ? COPY_COUNT : 1;
    for (let copy = 0; copy < copyCount; copy++) indices.push(strand);
  }
  const result = selectStrands(groom, indices);
  const { points, starts, widths } = result;
  const random = randomStream(31);
  for (let strand = 0; strand < widths.length; strand++) {
    if (!isStubble(result, strand)) continue;
    const root = starts[strand] * 3;
    const normal = unit([points[root], points[root + 1], points[root + 2]]);
    const offset = scale(flatten(jiggle(random), normal), SCATTER_CM);
    for (let index = root; index < starts[strand + 1] * 3; index++) points[index] += offset[index % 3];
    widths[strand] *= COPY_WIDTH_RATIO;
  }
  return result;
}
