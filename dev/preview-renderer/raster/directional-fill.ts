/** Continues straight structures (stripes, shelves, a horizon) into a hole, along their own direction. */
import { mix, TAU } from '../../../art/scene/maths';
import { blurWithin, distanceTo } from './filters';
import { blankPlane, pictureOf, pixelsIn, total, type Picture, type Plane } from './plane';
import { coarser, shrink } from './resample';

const DIRECTION_COUNT = 24;
const MIN_STRIPE_COHERENCE = 0.8;
/** In a smaller share of the picture, one gradient or fold passes for stripes. */
const MIN_STRIPE_SOURCE_SHARE = 0.15;
/** The mean squared gradient below which a surface has no direction. */
const NOISE_ENERGY = 0.003;

/** The xx, xy and yy products of the gradients that lie wholly inside `source`, and a mask of those gradients. */
function computeGradientProducts(picture: Picture, source: Plane): { products: Plane[]; valid: Plane } {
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
  return { products: [xx, xy, yy], valid };
}

function measureSquaredDistance(first: number, second: number, width: number): number {
  return ((first % width) - (second % width)) ** 2 + ((first - second) / width) ** 2;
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
  const { products, valid } = computeGradientProducts(picture, source);
  const [xx, xy, yy] = products.map(blurWithin(valid, picture, sigma));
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
      const squaredDistance = measureSquaredDistance(origin, target, width);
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

/** The angle, in radians, along which nearly all edges in `source` run: blinds, panelling or a graded wall. */
export function findStripeAngle(picture: Picture, source: Plane): number | undefined {
  if (total(source) < MIN_STRIPE_SOURCE_SHARE * source.length) return undefined;
  // Downsampling and blurring remove the grain, which has no direction.
  const half = coarser(picture, 2);
  const mask = shrink(source, picture, half).map(Math.floor);
  const smooth = blurWithin(mask, half, 1);
  const denoised = pictureOf(half, (c) => smooth(shrink(picture.channels[c], picture, half)));
  const interior = distanceTo(mask, half, false).map((distance) => +(distance > 3));
  const [xx, xy, yy] = computeGradientProducts(denoised, interior).products.map(total);
  const isStriped = Math.hypot(xx - yy, 2 * xy) > MIN_STRIPE_COHERENCE * (xx + yy);
  return isStriped ? (Math.atan2(2 * xy, xx - yy) + Math.PI) / 2 : undefined;
}

/** Interpolates across `hole` at one angle, into `output`. A pixel that sees no source at that angle is left as it is. */
export function fillAlongStripes(
  picture: Picture,
  hole: Plane,
  source: Plane,
  angle: number,
  output: Plane[],
): void {
  const sourceDistance = distanceTo(source, picture);
  const denoised = picture.channels.map(blurWithin(source, picture, 1));
  for (const target of pixelsIn(hole)) {
    const [first, second = first] = [1, -1]
      .map((sign) =>
        traceRay(sourceDistance, picture, target, sign * Math.cos(angle), sign * Math.sin(angle)),
      )
      .filter((origin) => origin >= 0);
    if (first === undefined) continue;
    const [firstDistance, secondDistance] = [first, second].map((origin) =>
      Math.sqrt(measureSquaredDistance(origin, target, picture.width)),
    );
    const share = firstDistance / (firstDistance + secondDistance);
    for (let c = 0; c < 3; c++) output[c][target] = mix(denoised[c][first], denoised[c][second], share);
  }
}
