import { clamp } from '../../../art/scene/maths';
import { findEarring, getLobePosition, type Earring } from '../analyse/earrings';
import type { Ear } from '../analyse/ears';
import { toPixel } from '../analyse/head-fit';
import type { Survey } from '../analyse/survey';
import { paintView, pointsIn, shapesIn, valueAt, viewOf } from '../analyse/view';
import { planeOf, sample, weightedMean, type Picture, type Point } from '../raster/plane';
import { boundsOf } from '../raster/polygon';

/** An earring with less than this share of its partner's strength is partly hidden, and the partner is mirrored instead. */
const MIN_STRENGTH_RATIO = 0.85;

/** The point by which an earring hangs from its lobe. */
function getAnchor({ view, alpha }: Earring): Point {
  return [weightedMean(view.u, alpha), boundsOf(pointsIn(view, alpha)).most[1] - 0.4];
}

function paintEarring(plate: Picture, survey: Survey, ear: Ear, earring: Earring): void {
  const { photo, fit, face } = survey;
  const anchor = getAnchor(earring);
  const [lobeU, lobeV] = getLobePosition(survey, ear);
  const isMirrored = earring.side !== ear.side;
  // A drawn lobe is not exactly where the real one was, so the earring moves to it.
  const onLobe: Point = [isMirrored ? lobeU : clamp(anchor[0], lobeU - 0.2, lobeU + 0.2), lobeV];
  const destination = ear.hidden ? onLobe : anchor;

  const target = viewOf(plate, fit.camera, Infinity, [destination, [destination[0], destination[1] - 4]], 2);
  const getSourcePoint = (index: number): Point => [
    anchor[0] + (isMirrored ? -1 : 1) * (target.u[index] - destination[0]),
    anchor[1] + target.v[index] - destination[1],
  ];
  const onFace = shapesIn(target, face.outline);
  const alpha = planeOf(
    target,
    (i) => valueAt(earring.view, earring.alpha, getSourcePoint(i)) * (1 - onFace[i]),
  );
  const colours = photo.channels.map((channel) =>
    planeOf(target, (i) =>
      alpha[i] > 0
        ? sample(channel, photo.width, photo.height, ...toPixel(fit.camera, getSourcePoint(i)))
        : 0,
    ),
  );
  paintView(plate, target, colours, alpha);
}

/** Puts back the earrings that were removed with the old hair, on each of `shownEars`. */
export function restoreEarrings(plate: Picture, survey: Survey, shownEars: Ear[]): void {
  if (shownEars.length === 0) return;
  const [left, right] = survey.ears.map((ear) => findEarring(survey, ear));
  const areBothHidden = survey.ears.every(({ hidden }) => hidden);
  for (const ear of shownEars) {
    const [own, partner] = ear.side < 0 ? [left, right] : [right, left];
    const usePartner =
      areBothHidden && partner && (own?.strength ?? 0) < MIN_STRENGTH_RATIO * partner.strength;
    const earring = usePartner ? partner : own;
    if (earring) paintEarring(plate, survey, ear, earring);
  }
}
