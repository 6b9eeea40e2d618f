import { blur, connectedTo } from '../raster/filters';
import { pixelsIn, planeOf, quantileAt, type Plane } from '../raster/plane';
import { UNFAMILIAR } from './appearance';
import type { Evidence, SkinAndHair } from './skin';
import { fromBroadParts } from './view';

/**
 * Pearls, beads and gold that show among long hair: whatever is not skin, and is too bright or
 * too colourful to be this person's hair. A glinting strand is too thin to count, and a pale top too broad.
 */
export function findTrinkets(
  { view, look }: Evidence,
  { skinness, hairLikeness, sureHair, intoPerson }: SkinAndHair,
): Plane {
  const { brightness, redness, yellowness } = look;
  const onHair = pixelsIn(sureHair, 800);
  const brightest = quantileAt(brightness, onHair, 0.9);
  const middling = quantileAt(brightness, onHair, 0.5);
  const [hairRedness, hairYellowness] = [redness, yellowness].map((trait) => quantileAt(trait, onHair, 0.5));

  const foreign = planeOf(view, (i) => {
    if (intoPerson[i] < 0.3 || skinness[i] > 0.5 || hairLikeness[i] > UNFAMILIAR) return 0;
    const otherHue = Math.abs(redness[i] - hairRedness - (yellowness[i] - hairYellowness)) > 0.3;
    return +(brightness[i] > brightest + 0.2 || (otherHue && brightness[i] > middling));
  });
  const solid = blur(foreign, view, 0.14 * view.perCm);
  const fromCloth = fromBroadParts(view, solid, 1);
  const small = planeOf(view, (i) => solid[i] * +(fromCloth[i] > 2.5));
  return connectedTo(
    small,
    planeOf(view, (i) => +(small[i] > 0.75)),
    view,
  );
}
