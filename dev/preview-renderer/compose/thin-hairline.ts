/** Real hair is fine and sparse at the hairline, most of all at the temples and sideburns. A dense edge reads as a wig. */
import type { Groom, Recipe } from '../../../art/hair';
import { hairlineInset } from '../../../art/hair/grow/hairline';
import type { Hairline } from '../../../art/hair/recipe';
import { hash, mix, noise1, ramp } from '../../../art/scene/maths';
import type { Survey } from '../analyse/survey';

/** The distance in cm inside the hairline at which hair reaches full density. */
const TRANSITION_CM = { forehead: 1.1, temple: 2, variation: 0.7 };
const MIN_EDGE_DENSITY = 0.3;
/** The density at the bottom of a sideburn follows what the person has now. */
const SIDEBURN_DENSITY = { beard: 1, shortHair: 0.75, longHair: 0.25 };
/** A strand that ends this many cm below its root is a tendril or side lock, which is part of the style. */
const MIN_HANGING_DROP_CM = 5;

/** A factor on the density of hair rooted at a point of the standard head. */
function getDensity(hairline: Hairline, sideburnDensity: number, x: number, y: number, z: number): number {
  if (z < -3) return 1;
  const transition =
    mix(TRANSITION_CM.forehead, TRANSITION_CM.temple, ramp(3, 6, Math.abs(x))) +
    TRANSITION_CM.variation * noise1(1.3 * x + 0.9 * y, 12);
  const edge = mix(MIN_EDGE_DENSITY, 1, ramp(0, transition, hairlineInset(hairline, [x, y, z])));
  return edge * mix(1, sideburnDensity, ramp(0.8, -3.8, y));
}

function getSideburnDensity({ features, ears }: Survey): number {
  if (features.bearded) return SIDEBURN_DENSITY.beard;
  return ears.every(({ hidden }) => hidden) ? SIDEBURN_DENSITY.longHair : SIDEBURN_DENSITY.shortHair;
}

/** Narrows the strands in place, and returns the groom with matching root cover. */
export function thinHairline(groom: Groom, { hairline = 'rounded' }: Recipe, survey: Survey): Groom {
  const sideburnDensity = getSideburnDensity(survey);
  const { points, starts, widths } = groom;
  for (let strand = 0; strand < widths.length; strand++) {
    const root = starts[strand] * 3;
    const tip = starts[strand + 1] * 3 - 3;
    if (points[root + 1] - points[tip + 1] > MIN_HANGING_DROP_CM) continue;
    const density = getDensity(hairline, sideburnDensity, points[root], points[root + 1], points[root + 2]);
    // A few strands keep most of their width, so that the edge shows single hairs instead of a blur.
    widths[strand] *= density ** (0.2 + 2 * hash(strand, 22));
  }
  return {
    ...groom,
    roots: (x, y, z) => groom.roots(x, y, z) * getDensity(hairline, sideburnDensity, x, y, z),
  };
}
