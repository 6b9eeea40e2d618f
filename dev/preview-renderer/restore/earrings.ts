import { length2, ramp } from '../../../art/scene/maths';
import type { Ear } from '../analyse/ears';
import { edgeAt } from '../analyse/head-fit';
import type { Survey } from '../analyse/survey';
import { areaOf, carry, paintView, pointsIn, viewOf } from '../analyse/view';
import { blur, connectedTo } from '../raster/filters';
import { planeOf, type Picture } from '../raster/plane';

/** In square cm. Anything larger beside a lobe is a collar, or backdrop seen through the hair. */
const LARGEST_EARRING = 5;

/** Puts back an earring that hung among the old hair, and was removed with it. */
export function restoreEarring(plate: Picture, { photo, view, fit, face, trinkets }: Survey, ear: Ear): void {
  const level = ear.bottom + 0.4;
  const lobe = edgeAt(face.outline, ear.side, level) + 0.4 * ear.side;
  const byLobe = planeOf(view, (i) => +(length2(view.u[i] - lobe, view.v[i] - level) < 1));
  const earring = connectedTo(trinkets, byLobe, view);
  const area = areaOf(view, earring);
  if (area === 0 || area > LARGEST_EARRING) return;
  const target = viewOf(photo, fit.camera, Infinity, pointsIn(view, earring), 0.3);
  const cover = carry(blur(earring, view, 1), view, target).map((share) => ramp(0.5, 0.8, share));
  paintView(plate, target, target.channels, cover);
}
