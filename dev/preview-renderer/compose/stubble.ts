/** One rendered strand stands for several hairs, which shows as coarse dots where hair is clipped to the skin. */
import type { Groom } from '../../../art/hair';
import { StrandWriter } from '../../../art/hair/groom';
import { flatten, jiggle, randomStream, scale, unit } from '../../../art/scene/maths';

const MAX_STUBBLE_POINT_COUNT = 3;
/** In cm. Wider short strands are the undercoat, which must stay opaque. */
const MAX_STUBBLE_WIDTH = 0.05;
const COPY_COUNT = 3;
/** More than 1 / COPY_COUNT, because the copies overlap. */
const COPY_WIDTH_RATIO = 0.42;
const SCATTER_CM = 0.13;

/** Replaces each very short strand with several thinner ones of about the same total coverage. */
export function subdivideStubble(groom: Groom): Groom {
  const { points, starts, widths, tones } = groom;
  const writer = new StrandWriter();
  const random = randomStream(31);
  for (let strand = 0; strand < widths.length; strand++) {
    const start = starts[strand] * 3;
    const end = starts[strand + 1] * 3;
    const isStubble = end - start <= MAX_STUBBLE_POINT_COUNT * 3 && widths[strand] < MAX_STUBBLE_WIDTH;
    const copyCount = isStubble ? COPY_COUNT : 1;
    const normal = unit([points[start], points[start + 1], points[start + 2]]);
    for (let copy = 0; copy < copyCount; copy++) {
      const [dx, dy, dz] = copy === 0 ? [0, 0, 0] : scale(flatten(jiggle(random), normal), SCATTER_CM);
      for (let offset = start; offset < end; offset += 3)
        writer.point(points[offset] + dx, points[offset + 1] + dy, points[offset + 2] + dz);
      writer.endStrand(
        widths[strand] * (isStubble ? COPY_WIDTH_RATIO : 1),
        tones[strand * 2],
        tones[strand * 2 + 1],
      );
    }
  }
  return { ...groom, ...writer.finish() };
}
