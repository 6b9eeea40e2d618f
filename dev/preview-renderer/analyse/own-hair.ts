import { clamp, mix, ramp } from '../../../art/scene/maths';
import { luma, lumaPlane, toLinear } from '../raster/colour';
import { blur, signedDistance } from '../raster/filters';
import {
  pictureOf,
  pixelsIn,
  planeOf,
  quantileAt,
  rgbOf,
  weightedMean,
  type Picture,
  type Plane,
  type Rgb,
} from '../raster/plane';
import {
  LIGHT_FLOOR,
  measureContrast,
  SHADES,
  smoothByScale,
  toneOfColour,
  bodyColour,
  type HairTone,
} from './hair-tone';
import type { Survey } from './survey';
import { areaOf, carry, pointsIn, shapesIn, viewOf } from './view';

export interface OwnHair {
  tone: HairTone;
  /** Log gains of red, green and blue from place to place in the survey's view: grey temples, a lit side. */
  drift: Plane[];
}

/** Less hair than this many square cm is mixed with scalp, and shows only roughly what colour it is. */
const AREA = { ample: 12, least: 2.5 };
/** Above this level, in cm, a pale patch on a shaved head is a reflection. */
const SCALP_SHINE_LEVEL = 4.5;

const BROWN_TINT: Rgb = [1.42, 0.87, 0.56];
const GREY_TINT: Rgb = [1.24, 0.94, 0.68];

/** The part of the old hair that surely shows neither skin nor backdrop. */
function sureHair(survey: Survey): { mask: Plane; ample: boolean } {
  const { view, fit, person, oldHair, skinness, shaved, fromFace } = survey;
  const { brightness, redness, roughness } = survey.look;
  const skin = pixelsIn(
    planeOf(view, (i) => skinness[i] * +(fromFace[i] < 0)),
    1000,
  );
  const mostRedness = quantileAt(redness, skin, 0.5) - 0.12;
  const leastRoughness = quantileAt(roughness, skin, 0.25);
  // A strip of forehead can be classified as hair. It is as smooth, red and bright as other skin.
  const minRedness = 0.75 * quantileAt(redness, skin, 0.5);
  const minBrightness = quantileAt(brightness, skin, 0.1);
  const maxRoughness = quantileAt(roughness, skin, 0.75);
  const isForehead = (i: number): boolean =>
    redness[i] > minRedness && brightness[i] > minBrightness && roughness[i] < maxRoughness;
  const likely = planeOf(view, (i) => {
    const unlikeScalp =
      !shaved || (redness[i] < mostRedness && roughness[i] > leastRoughness && view.v[i] < SCALP_SHINE_LEVEL);
    const aroundFace = view.v[i] > fit.chinLevel + 4 && fromFace[i] > 0.3;
    return (
      oldHair[i] * +(person[i] > 0.7 && skinness[i] < 0.3 && aroundFace && unlikeScalp && !isForehead(i))
    );
  });
  const intoHair = signedDistance(likely, view, -view.perCm);
  const deep = planeOf(view, (i) => +(intoHair[i] > 0.35));
  const ample = !shaved && areaOf(view, deep) > AREA.ample;
  return { mask: ample ? deep : planeOf(view, (i) => +(intoHair[i] > 0.15)), ample };
}

/** Natural hair lies between neutral and orange. A slight green, blue or magenta is a reflection, and a strong one is dye. */
function removeColourCast(palette: Rgb[]): Rgb[] {
  const [bodyRed, bodyGreen, bodyBlue] = palette[2];
  const dyeStrength = Math.max(bodyGreen / bodyRed, bodyBlue / bodyRed, (1.3 * bodyBlue) / bodyGreen);
  const keptShare = mix(0.25, 1, ramp(1.6, 2.2, dyeStrength));
  return palette.map(([red, green, blue]) => {
    const naturalBlue = Math.min(blue, 0.97 * red, Math.max(0.75 * green, green - 0.4 * (red - green)));
    const naturalGreen = Math.min(green, mix(naturalBlue, red, 0.5));
    return [red, mix(naturalGreen, green, keptShare), mix(naturalBlue, blue, keptShare)];
  });
}

/** Highlights on hair are whiter than its body. Ones that are redder are scalp, showing through. */
function withoutScalp(palette: Rgb[]): Rgb[] {
  const body = palette[2];
  return palette.map((colour) => {
    const gain = luma(...colour) / luma(...body);
    const redder = colour[0] / colour[2] > body[0] / body[2];
    return gain > 1 && redder ? rgbOf((c) => mix(body[c] * gain, colour[c], 0.2)) : colour;
  });
}

function measureTone({ photo, view, fit }: Survey, mask: Plane): HairTone {
  const close = viewOf(photo, fit.camera, Infinity, pointsIn(view, mask, 300), 0.5);
  const onHair = carry(mask, view, close);
  const logLight = lumaPlane(close);
  for (let i = 0; i < logLight.length; i++) {
    if (onHair[i] > 0) logLight[i] = Math.log(toLinear(logLight[i]) + LIGHT_FLOOR);
  }
  const pixels = pixelsIn(onHair, 4000).sort((a, b) => logLight[a] - logLight[b]);
  const palette = SHADES.map((shade) => {
    const band = pixels.slice((shade - 0.025) * pixels.length, (shade + 0.025) * pixels.length);
    return rgbOf((c) => 1e-3 + toLinear(quantileAt(close.channels[c], band, 0.5)));
  });
  return {
    palette: removeColourCast(withoutScalp(palette)),
    contrast: measureContrast(logLight, smoothByScale(logLight, onHair, close), pixels),
  };
}

/** Fades to nothing away from the old hair. */
function measureDrift({ view }: Survey, linear: Picture, mask: Plane): Plane[] {
  const reach = 1.3 * view.perCm;
  const nearby = blur(mask, view, reach);
  return linear.channels.map((channel) => {
    const logs = planeOf(view, (i) => (mask[i] ? Math.log(channel[i] + 3 * LIGHT_FLOOR) : 0));
    const mean = weightedMean(logs, mask);
    const local = blur(
      planeOf(view, (i) => mask[i] * clamp(logs[i] - mean, -1, 1)),
      view,
      reach,
    );
    return planeOf(view, (i) => local[i] / (nearby[i] + 0.04));
  });
}

/** Infers a bald head's hair from the brows: dark brown if they contrast with the skin, and greyer as they fade. */
function inferColourFromBrows({ view, features, skinness, fromFace }: Survey, linear: Picture): Rgb {
  const brows = shapesIn(view, ...features.brows.map(({ top, bottom }) => [...top, ...bottom.toReversed()]));
  const skin = planeOf(view, (i) => skinness[i] * +(fromFace[i] < -1));
  const luminance = lumaPlane(linear);
  const browLuminance = quantileAt(luminance, pixelsIn(brows), 0.25);
  const greyness = ramp(0.5, 0.8, browLuminance / quantileAt(luminance, pixelsIn(skin, 1000), 0.5));
  const depth = 0.004 + mix(0.16, 0.6, greyness) * browLuminance;
  return rgbOf((c) => depth * mix(BROWN_TINT[c], GREY_TINT[c], greyness));
}

export function readOwnHair(survey: Survey): OwnHair {
  const { view } = survey;
  const linear = pictureOf(view, (c) => planeOf(view, (i) => toLinear(view.channels[c][i])));
  const { mask, ample } = sureHair(survey);
  const drift = measureDrift(survey, linear, mask);
  if (areaOf(view, mask) < AREA.least)
    return { tone: toneOfColour(inferColourFromBrows(survey, linear)), drift };
  const tone = measureTone(survey, mask);
  if (ample) return { tone, drift };
  // Scalp shows through stubble, and makes it look lighter and redder than it would if it were grown.
  const seen = bodyColour(tone);
  const grey = luma(...seen);
  return {
    tone: toneOfColour(rgbOf((c) => mix(0.45, 0.9, ramp(0.08, 0.3, grey)) * mix(grey, seen[c], 0.8))),
    drift,
  };
}
