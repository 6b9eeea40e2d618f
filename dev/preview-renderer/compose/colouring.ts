import { clamp, mix, noise3, ramp } from '../../../art/scene/maths';
import { bodyColour, toneOfColour, type HairTone } from '../analyse/hair-tone';
import type { PhotoLook } from '../analyse/photo-look';
import { carry, type View } from '../analyse/view';
import type { PhotoAnalysis } from '../photo-analysis';
import { luma, toDisplay, toLinear } from '../raster/colour';
import { planeOf, rgbOf, type Plane, type Rgb } from '../raster/plane';

/** Hair shades itself, so on a head it is darker, warmer and a little duller than its swatch. */
const WORN = { depth: 0.46, saturation: 0.8 };
/** Linear. Any darker, and black hair shows no strands. */
const MIN_DYE_LUMINANCE = 0.008;
/** Log gains of red, green and blue for light that has bounced off skin. */
const WARMTH = [0.05, -0.05, -0.14];
/** How strongly hair follows the left-to-right gradient of light on the face. */
const SIDE_LIGHT_GAIN = 0.8;

/** The tone of a swatch (#rrggbb) under the photo's light, or without one the person's own. */
export function selectTone(look: PhotoLook, swatch?: string): HairTone {
  if (!swatch) return look.ownHair.tone;
  const bytes = Buffer.from(swatch.slice(1), 'hex');
  const dye = rgbOf((c) => toLinear(bytes[c] / 255));
  const depth = Math.max(WORN.depth, MIN_DYE_LUMINANCE / luma(...dye));
  return toneOfColour(
    rgbOf((c) => depth * mix(luma(...dye), dye[c], WORN.saturation) * Math.exp(WARMTH[c]) * look.light[c]),
  );
}

export function formatHex(linear: Rgb): string {
  return `#${Buffer.from(linear.map((value) => Math.round(toDisplay(value) * 255))).toString('hex')}`;
}

/** 0 for black hair, 1 for blond and white. */
export const palenessOf = (tone: HairTone): number => ramp(0.1, 0.45, Math.sqrt(luma(...bodyColour(tone))));

/** In display values. Under a dye, the roots show mostly the natural colour. */
export function getRootColour(tone: HairTone, { saturation, ownHair }: PhotoLook): Rgb {
  const [worn, natural] = [tone, ownHair.tone].map(bodyColour);
  const root = rgbOf((c) => mix(worn[c], Math.min(worn[c], natural[c]), 0.7));
  return rgbOf((c) => toDisplay(0.58 * mix(luma(...root), root[c] * Math.exp(1.5 * WARMTH[c]), saturation)));
}

/**
 * Gains of red, green and blue over `target`, since hair of one even colour reads as a wig. It varies
 * as the old hair did (a dye follows only its light and shade), in soft patches, and warms beside the face.
 * It is brighter on the side where the face is lit.
 */
export function colourDrift({ survey, look, plate }: PhotoAnalysis, target: View, dyed: boolean): Plane[] {
  const { view, fromFace } = survey;
  const { u, v } = view;
  const { drift } = look.ownHair;
  const warmth = planeOf(
    view,
    (i) => look.saturation * (ramp(3.5, 0, fromFace[i]) - 0.3 + 0.8 * noise3(u[i] / 1.6, v[i] / 5, 0, 4)),
  );
  const shading = planeOf(view, (i) => {
    const sideLight = SIDE_LIGHT_GAIN * plate.complexion.sideLight * clamp(u[i] / 7, -1.2, 1.2);
    const faceShadow = 0.7 * ramp(2.4, 0.2, fromFace[i]) * ramp(-0.8, 0, fromFace[i]) * ramp(3, -2, v[i]);
    // The engine lights from above, and most portraits are lit from the front.
    const crownShadow = 0.4 * ramp(4, 11, v[i]);
    const falloff = 0.3 * ramp(-8, -22, v[i]);
    const unevenness = 0.3 * noise3(u[i] / 3, v[i] / 4.5, 0, 6);
    return 0.1 + sideLight + unevenness - faceShadow - crownShadow - falloff;
  });
  return drift.map((own, c) => {
    const gains = planeOf(view, (i) => {
      const asBefore = dyed ? 0.25 * drift[1][i] : 0.4 * drift[1][i] + 0.5 * (own[i] - drift[1][i]);
      return Math.exp(asBefore + shading[i] + warmth[i] * WARMTH[c]);
    });
    return carry(gains, view, target);
  });
}
