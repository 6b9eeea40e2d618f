/** Relief for a repainted neck and garment, which look like flat paint without it. Planes belong to the survey's view. */
import { mix, noise3, ramp } from '../../../art/scene/maths';
import type { Survey } from '../analyse/survey';
import { planeOf, type Plane } from '../raster/plane';
import type { BodyMap } from './body-map';

/** 1 at `offset` 0, and 0 from `halfWidth` on. */
function evaluateRidge(offset: number, halfWidth: number): number {
  return ramp(halfWidth, 0, Math.abs(offset));
}

/** The change of brightness from the neck muscles and collarbones. `x` is in neck radii, and `y` in cm above the collar. */
function evaluateAnatomy(x: number, y: number): number {
  const muscleOffset = x - (0.62 + 0.085 * y);
  const muscle = 0.04 * evaluateRidge(muscleOffset, 0.25) - 0.07 * evaluateRidge(muscleOffset - 0.36, 0.3);
  const boneOffset = y - (0.7 * x - 5.6);
  const bone = 0.06 * evaluateRidge(boneOffset, 0.9) - 0.07 * evaluateRidge(boneOffset - 1.3, 1.3);
  return muscle * ramp(-5.5, -3, y) + bone * ramp(0.15, 0.5, x);
}

/** A gain on the skin: a cylinder under the shadow of the jaw. */
export function computeNeckShading({ view, figure, fromFace }: Survey, { fromModel }: BodyMap): Plane {
  const { u, v } = view;
  const [[left, leftLevel], [right, rightLevel]] = figure.collar;
  return planeOf(view, (i) => {
    if (fromModel[i] > 3) return 1;
    const x = Math.abs((2 * u[i] - left - right) / (right - left));
    const y = v[i] - (leftLevel + rightLevel) / 2;
    const curvature = mix(0.1, 0.24, ramp(-2, 1.5, y)) * ramp(-2.8, 0.4, fromModel[i]);
    const jawShadow = 0.25 * ramp(2.2, -0.3, fromFace[i]);
    const mottling = 0.02 * noise3(1.7 * u[i], 2.2 * v[i], 0, 14);
    return (1 - curvature) * (1 - jawShadow) * (1 + evaluateAnatomy(x, y) + mottling);
  });
}

/** The relative change of the cloth's brightness: folds, a hem, and light on top of the shoulders. It is 0 beside real cloth. */
export function computeClothRelief({ view }: Survey, { fromModel, fromNeckline, fromHair }: BodyMap): Plane {
  const { u, v } = view;
  return planeOf(view, (i) => {
    const weight = ramp(1.5, -0.8, fromHair[i]);
    if (weight === 0 || fromModel[i] > 1) return 0;
    // Folds run from the shoulder down toward the breastbone.
    const foldPosition = u[i] - 0.45 * Math.sign(u[i]) * v[i];
    const crease = Math.abs(noise3(foldPosition / 2.6, v[i] / 9, 0, 15));
    const folds = 0.14 * (crease - 0.35) + 0.03 * noise3(foldPosition / 0.7, v[i] / 3, 0, 16);
    const topLight = 0.1 * evaluateRidge(fromModel[i] + 1, 3) * ramp(0.5, 4, fromNeckline[i]);
    const hem =
      0.035 * evaluateRidge(fromNeckline[i] - 0.7, 0.5) - 0.07 * evaluateRidge(fromNeckline[i] - 1.3, 0.35);
    return weight * (folds + topLight + hem);
  });
}
