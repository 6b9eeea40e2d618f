import { clamp, length2, ramp } from '../../../art/scene/maths';
import type { Ear } from '../analyse/ears';
import { edgeAt } from '../analyse/head-fit';
import type { Survey } from '../analyse/survey';
import { areaOf, carry, fromShapes, paintView, pointsIn, viewOf } from '../analyse/view';
import { blur, connectedTo } from '../raster/filters';
import { pixelsIn, planeOf, quantileAt, type Picture, type Plane, type Point } from '../raster/plane';
import { boundsOf, convexHull } from '../raster/polygon';

/** Anything larger beside a lobe is a collar, or backdrop seen through the hair. */
const MAX_AREA_SQUARE_CM = 4;
const MIN_AREA_SQUARE_CM = 0.06;
/** How far the dark parts of an earring reach past its glints. */
const RIM_CM = 0.2;

/** The glints that were removed with the hair beside a lobe, and any trinket that they belong to. */
function findEarring(
  { view, look, skinness, oldHair, sureHair, trinkets, intoPerson, fromFace }: Survey,
  [lobeU, lobeV]: Point,
): Plane {
  const { u, v } = view;
  const { brightness, redness, yellowness } = look;
  const skinPixels = pixelsIn(skinness, 500);
  const minBrightness = Math.max(
    quantileAt(brightness, skinPixels, 0.3),
    quantileAt(brightness, pixelsIn(sureHair, 500), 0.8),
  );
  const maxRedness = 0.65 * quantileAt(redness, skinPixels, 0.5);
  const minGoldYellowness = quantileAt(yellowness, skinPixels, 0.5) + 0.15;
  const surroundings = blur(brightness, view, 0.4 * view.perCm);
  const glints = planeOf(view, (i) => {
    if (!oldHair[i] || length2(u[i] - lobeU, 0.7 * (v[i] - lobeV + 0.5)) > 1.25) return 0;
    const isBright = brightness[i] > Math.max(minBrightness, surroundings[i] + 0.25);
    const isUnlikeSkin = redness[i] < maxRedness || yellowness[i] > minGoldYellowness;
    return +(isBright && isUnlikeSkin && intoPerson[i] > 0.1 && fromFace[i] > 0);
  });
  return connectedTo(
    planeOf(view, (i) => Math.max(glints[i], trinkets[i])),
    glints,
    view,
  );
}

/** Puts back an earring that hung among the old hair, and was removed with it. */
export function restoreEarring(plate: Picture, survey: Survey, ear: Ear): void {
  const { photo, view, fit, face, flanks } = survey;
  if (flanks[+(ear.side > 0)].reach === 'ear') return;
  const lobeV = ear.bottom + 0.4;
  const lobeU = edgeAt(face.outline, ear.side, lobeV) + 0.5 * ear.side;
  const earring = findEarring(survey, [lobeU, lobeV]);
  const area = areaOf(view, earring);
  if (area < MIN_AREA_SQUARE_CM || area > MAX_AREA_SQUARE_CM) return;

  const points = pointsIn(view, earring);
  const source = viewOf(photo, fit.camera, Infinity, points, 2 * RIM_CM);
  const person = carry(survey.person, view, source);
  const cover = fromShapes(source, convexHull(points)).map(
    (distance, i) => ramp(RIM_CM, RIM_CM / 2, distance) * ramp(0.1, 0.3, person[i]),
  );

  // A drawn lobe is not exactly where the real one was, so the earring moves until it touches it.
  const { least, most } = boundsOf(points, RIM_CM);
  const offsetX = Math.round((lobeU - clamp(lobeU, least[0], most[0])) * source.perCm);
  const offsetY = Math.round((clamp(lobeV, least[1], most[1]) - lobeV) * source.perCm);
  const left = clamp(source.left + offsetX, 0, photo.width - source.width);
  const top = clamp(source.top + offsetY, 0, photo.height - source.height);
  paintView(
    plate,
    { left, top, width: source.width, height: source.height, step: 1 },
    source.channels,
    cover,
  );
}
