import { clamp, length2, ramp } from '../../../art/scene/maths';
import type { Ear } from '../analyse/ears';
import { edgeAt } from '../analyse/head-fit';
import type { Survey } from '../analyse/survey';
import { areaOf, carry, paintView, pointsIn, viewOf } from '../analyse/view';
import { blur, connectedTo } from '../raster/filters';
import { pixelsIn, planeOf, quantileAt, weightedMean, type Picture, type Plane } from '../raster/plane';
import { boundsOf } from '../raster/polygon';

/** In square cm. Anything larger beside a lobe is a collar, or backdrop seen through the hair. */
const LARGEST_EARRING = 5;

/** A collar tip or a lobe can also stand out from dark hair. An earring was removed with the hair, and it glints. */
function isRemovedEarring({ view, look: { brightness }, skinness, oldHair }: Survey, mask: Plane): boolean {
  if (areaOf(view, mask) > LARGEST_EARRING || weightedMean(oldHair, mask) < 0.5) return false;
  return quantileAt(brightness, pixelsIn(mask), 1) > quantileAt(brightness, pixelsIn(skinness, 500), 0.4);
}

/** Puts back an earring that hung among the old hair, and was removed with it. */
export function restoreEarring(plate: Picture, survey: Survey, ear: Ear): void {
  const { photo, view, fit, face, trinkets } = survey;
  const level = ear.bottom + 0.4;
  const lobe = edgeAt(face.outline, ear.side, level) + 0.4 * ear.side;
  const byLobe = planeOf(view, (i) => +(length2(view.u[i] - lobe, view.v[i] - level) < 1.2));
  const earring = connectedTo(trinkets, byLobe, view);
  if (!isRemovedEarring(survey, earring)) return;
  const points = pointsIn(view, earring);
  const source = viewOf(photo, fit.camera, Infinity, points, 0.3);
  const cover = carry(blur(earring, view, 1), view, source).map((share) => ramp(0.45, 0.75, share));

  // A drawn lobe is not exactly where the real one was, so the earring moves until it touches it.
  const { least, most } = boundsOf(points, 0.1);
  const offsetX = Math.round((lobe - clamp(lobe, least[0], most[0])) * source.perCm);
  const offsetY = Math.round((clamp(level, least[1], most[1]) - level) * source.perCm);
  const left = clamp(source.left + offsetX, 0, photo.width - source.width);
  const top = clamp(source.top + offsetY, 0, photo.height - source.height);
  paintView(
    plate,
    { left, top, width: source.width, height: source.height, step: 1 },
    source.channels,
    cover,
  );
}
