import { mix, noise3, ramp } from '../../../art/scene/maths';
import { bodyColour, toneOfColour, type HairTone } from '../analyse/hair-tone';
import type { PhotoLook } from '../analyse/photo-look';
import { carry, type View } from '../analyse/view';
import type { PhotoAnalysis } from '../photo-analysis';
import { luma, toDisplay, toLinear } from '../raster/colour';
import { planeOf, rgbOf, type Plane, type Rgb } from '../raster/plane';

/** Hair shades itself, so on a head it is darker and a little duller than its swatch. */
const WORN = { depth: 0.66, saturation: 0.88 };
/** Log gains of red, green and blue for light that has bounced off skin. */
const WARMTH = [0.05, -0.05, -0.14];

/** The tone of a swatch (#rrggbb) under the photo's light, or without one the person's own. */
export function wantedTone(look: PhotoLook, swatch?: string): HairTone {
  if (!swatch) return look.ownHair.tone;
  const bytes = Buffer.from(swatch.slice(1), 'hex');
  const dye = rgbOf((c) => toLinear(bytes[c] / 255));
  return toneOfColour(rgbOf((c) => WORN.depth * mix(luma(...dye), dye[c], WORN.saturation) * look.light[c]));
}

export function hexOf(tone: HairTone): string {
  return `#${Buffer.from(bodyColour(tone).map((value) => Math.round(toDisplay(value) * 255))).toString('hex')}`;
}

/** 0 for black hair, 1 for blond and white. */
export const palenessOf = (tone: HairTone): number => ramp(0.1, 0.45, Math.sqrt(luma(...bodyColour(tone))));

/** In display values. */
export function rootColour(tone: HairTone, { saturation }: PhotoLook): Rgb {
  const body = bodyColour(tone);
  return rgbOf((c) => toDisplay(0.65 * mix(luma(...body), body[c] * Math.exp(1.5 * WARMTH[c]), saturation)));
}

/**
 * Gains of red, green and blue over `target`, since hair of one even colour reads as a wig. It varies
 * as the old hair did (a dye follows only its light and shade), in soft patches, and warms beside the face.
 */
export function colourDrift({ survey, look }: PhotoAnalysis, target: View, dyed: boolean): Plane[] {
  const { view, fromFace } = survey;
  const { drift } = look.ownHair;
  const warmth = planeOf(
    view,
    (i) =>
      look.saturation *
      (ramp(3.5, 0, fromFace[i]) - 0.3 + 0.6 * noise3(view.u[i] / 2.5, view.v[i] / 5, 0, 4)),
  );
  return drift.map((own, c) => {
    const gains = planeOf(view, (i) => {
      const asBefore = dyed ? 0.25 * drift[1][i] : 0.6 * mix(drift[1][i], own[i], 0.6);
      return Math.exp(asBefore + warmth[i] * WARMTH[c]);
    });
    return carry(gains, view, target);
  });
}
