/** A forehead of another shape changes a face, so the new hairline is drawn toward the person's own. */
import { clamp, length2, lookUp, mix, ramp, trace } from '../../../art/scene/maths';
import { FEATURES, marksAt } from '../analyse/head-fit';
import type { Survey } from '../analyse/survey';
import { fromShapes, shapesIn, valueAt } from '../analyse/view';
import { smoothSeries } from '../raster/contour';
import type { Point } from '../raster/plane';
import { convexHull } from '../raster/polygon';

const CLEAR_OF_BROWS = 0.6;
const RAYS = 24;
/** In cm: the furthest that the hairline may come onto the face, and go back from it. */
const MOST_FORWARD = 1;
const MOST_BACK = 0.6;
/** Used where a fringe hides the real hairline. The standard forehead is a little broader than most. */
const USUAL_FORWARD = { temples: 0.4, top: 0.2 };

/** Returns a small change of upright points on the person, given where the new hair would root without it. */
export function followOwnHairline(
  survey: Survey,
  isRooted: (point: Point) => boolean,
): (u: number, v: number) => Point {
  const { view, fit, face } = survey;
  const centre: Point = [fit.marks[FEATURES.betweenBrows][0], fit.eyeLevel];
  const bare = shapesIn(view, face.clean);
  const fromEyes = fromShapes(
    view,
    convexHull(marksAt(fit, [...FEATURES.eyes, ...FEATURES.browTops].flat())),
  );
  const head = shapesIn(view, ...survey.head);
  const angles = trace(RAYS, (share) => (share - 0.5) * Math.PI);

  function reachUntil(found: (point: Point) => boolean): number[] {
    return angles.map((angle) => {
      let reach = 2;
      while (reach < 13 && !found([centre[0] + reach * Math.sin(angle), centre[1] + reach * Math.cos(angle)]))
        reach += 0.05;
      return reach;
    });
  }
  const edges = reachUntil((point) => valueAt(view, head, point) < 0.5);
  const own = reachUntil(
    (point) => valueAt(view, bare, point) < 0.5 && valueAt(view, fromEyes, point) > CLEAR_OF_BROWS,
  );
  const standard = reachUntil(isRooted).map((reach, ray) => Math.min(reach + 0.2, edges[ray] - 0.1));

  const pulls = angles.map((angle, ray) => {
    const gap = standard[ray] - own[ray];
    const usual = mix(USUAL_FORWARD.temples, USUAL_FORWARD.top, Math.cos(angle) ** 4);
    const mostBack = Math.min(MOST_BACK, 0.3 * (edges[ray] - standard[ray]));
    return mix(clamp(gap, -mostBack, Math.min(MOST_FORWARD, usual + 0.5)), usual, ramp(1.4, 2.4, gap));
  });
  const byAngle = (values: number[]): Point[] =>
    smoothSeries(values, 3).map((value, ray) => [angles[ray], value]);
  const pullAt = byAngle(pulls);
  const standardAt = byAngle(standard);
  const edgeAt = byAngle(edges);

  return (u, v) => {
    const across = u - centre[0];
    const up = v - centre[1];
    const reach = length2(across, up);
    if (up < -2 || reach < 1) return [u, v];
    const angle = Math.atan2(across, up);
    const pull = lookUp(pullAt, angle) * ramp(-2, 2, up);
    const line = lookUp(standardAt, angle) - pull;
    const nearness =
      reach < line
        ? ramp(line - 4, line, reach)
        : clamp(1 - (reach - line) / (lookUp(edgeAt, angle) + 0.3 - line));
    const stretch = (pull * nearness) / reach;
    return [u + across * stretch, v + up * stretch];
  };
}
