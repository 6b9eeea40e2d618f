import { blur, connectedTo, distanceTo } from '../raster/filters';
import { pixelsIn, planeOf, type Plane } from '../raster/plane';
import { resemblance, UNFAMILIAR } from './appearance';
import type { Evidence } from './skin';

const SEARCH_RADIUS_CM = 6;
/** The log-likelihood ratio by which a pixel must resemble the hair more than the backdrop. */
const MIN_LOG_RATIO = 4;

/** The person mask can miss part of long hair on a busy backdrop. Adds what adjoins `hair` and looks like it. */
export function addMissedHair({ view, look, person }: Evidence, hair: Plane): Plane {
  const distance = distanceTo(hair, view);
  const radius = SEARCH_RADIUS_CM * view.perCm;
  const candidates = Int32Array.from(
    pixelsIn(planeOf(view, (i) => +(person[i] <= 0.5 && distance[i] < radius))),
  );
  const backdrop = planeOf(view, (i) => +(person[i] < 0.02 && distance[i] > 0.7 * radius));
  if (pixelsIn(backdrop).length < 500) return hair;

  const core = planeOf(view, (i) => hair[i] * +(person[i] > 0.95));
  const hairLikeness = resemblance(look, core, candidates);
  const backdropLikeness = resemblance(look, backdrop, candidates, 8);
  const votes = planeOf(
    view,
    (i) => +(hairLikeness[i] > Math.max(UNFAMILIAR, backdropLikeness[i] + MIN_LOG_RATIO)),
  );
  const smoothed = blur(votes, view, 0.2 * view.perCm);
  return connectedTo(
    planeOf(view, (i) => +(hair[i] > 0 || (smoothed[i] > 0.35 && person[i] <= 0.5))),
    hair,
    view,
  );
}
