/** Continues straight structures (stripes, shelves, a horizon) into a hole, along their own direction. */
import { TAU } from '../../../art/scene/maths';
import { blurWithin, distanceTo } from './filters';
import { blankPlane, pictureOf, pixelsIn, type Picture, type Plane } from './plane';

const DIRECTION_COUNT = 24;
/** The mean squared gradient below which a surface has no direction. */
const NOISE_ENERGY = 0.003;

/** The structure tensor's xx, xy and yy planes, from gradients that lie wholly inside `source`. */
function computeStructureTensor(picture: Picture, source: Plane, sigma: number): Plane[] {
  const { width } = picture;
  const [xx, xy, yy, valid] = [0, 1, 2, 3].map(() => blankPlane(picture));
  for (let i = width; i < source.length - width; i++) {
    const isAtBorder = (i + 1) % width < 2;
    if (isAtBorder || !(source[i - 1] && source[i + 1] && source[i - width] && source[i + width])) continue;
    valid[i] = 1;
    for (const channel of picture.channels) {
      const dx = channel[i + 1] - channel[i - 1];
      const dy = channel[i + width] - channel[i - width];
      xx[i] += dx * dx;
      xy[i] += dx * dy;
      yy[i] += dy * dy;
    }
  }
  return [xx, xy, yy].map(blurWithin(valid, picture, sigma));
}

/** The index of the first source pixel on a ray, or -1 if the ray leaves the picture first. */
function traceRay(
  sourceDistance: Plane,
  { width, height }: Picture,
  start: number,
  dx: number,
  dy: number,
): number {
  let x = (start % width) + 0.5;
  let y = Math.floor(start / width) + 0.5;
  while (x >= 0 && y >= 0 && x < width && y < height) {
    const index = (y | 0) * width + (x | 0);
    if (sourceDistance[index] === 0) return index;
    x += dx * (sourceDistance[index] + 1);
    y += dy * (sourceDistance[index] + 1);
  }
  return -1;
}

/**
 * Each hole pixel averages the source pixels that it can see, favouring near ones whose edges point at it.
 * Masks are 0 or 1, and `sigma` is the scale in pixels at which edge direction is measured.
 */
export function fillAlongEdges(picture: Picture, hole: Plane, source: Plane, sigma: number): Picture {
  const { width, channels } = picture;
  const [xx, xy, yy] = computeStructureTensor(picture, source, sigma);
  const sourceDistance = distanceTo(source, picture);
  const result = pictureOf(picture, (c) => channels[c].slice());
  const totalWeights = blankPlane(picture);
  const targets = pixelsIn(hole);
  for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
    const dx = Math.cos((TAU * direction) / DIRECTION_COUNT);
    const dy = Math.sin((TAU * direction) / DIRECTION_COUNT);
    for (const target of targets) {
      const origin = traceRay(sourceDistance, picture, target, dx, dy);
      if (origin < 0) continue;
      const energyAlong = xx[origin] * dx * dx + 2 * xy[origin] * dx * dy + yy[origin] * dy * dy;
      const alignment = (xx[origin] + yy[origin] - energyAlong + NOISE_ENERGY) / (energyAlong + NOISE_ENERGY);
      const squaredDistance = ((origin % width) - (target % width)) ** 2 + ((origin - target) / width) ** 2;
      const weight = (alignment * alignment * alignment) / (squaredDistance * squaredDistance);
      totalWeights[target] += weight;
      for (let c = 0; c < 3; c++) {
        const mean = result.channels[c];
        mean[target] += ((channels[c][origin] - mean[target]) * weight) / totalWeights[target];
      }
    }
  }
  return result;
}
