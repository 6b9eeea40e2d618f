import { ramp, trace, mix } from '../../../art/scene/maths';
import { smoothSeries } from '../raster/contour';
import { connectedTo, distanceTo } from '../raster/filters';
import { planeOf, quantile, weightedMean, type Plane, type Point } from '../raster/plane';
import { boundsOf, convexHull } from '../raster/polygon';
import { neckCentre } from './flanks';
import { edgeAt, SIDES } from './head-fit';
import type { Evidence, SkinAndHair } from './skin';
import { pointsIn, shapesIn, valueAt, type View } from './view';

const ROW_COUNT = 80;
const STEP_CM = 0.1;
const MAX_INSET_CM = 3;
/** How quickly an inset may shrink under hair, in cm for each cm of height. */
const MAX_INSET_SLOPE = 0.4;

function sampleThroat({ view, fit }: Evidence, plane: Plane): number {
  const values = [-1.5, 0, 1.5].map((offset) =>
    valueAt(view, plane, [neckCentre(fit) + offset, fit.chinLevel - 1.5]),
  );
  return quantile(values, 0.5);
}

/** The convex hull of the skin that shows on the chest. It opens upward past each side of the neck. */
function findSkinHull(
  evidence: Evidence,
  { skinness, fromFace }: SkinAndHair,
  oldHair: Plane,
  collar: Point[],
): Point[] {
  const { view, fit, look, person } = evidence;
  const { u, v } = view;
  const chin = fit.chinLevel;
  // Cream and beige cloth can pass for skin, but is less red than the throat.
  const minRedness = 0.55 * sampleThroat(evidence, look.redness);
  const distancePastCollar = planeOf(view, (i) => Math.max(collar[0][0] - u[i], u[i] - collar[1][0]));
  const skin = planeOf(
    view,
    (i) =>
      +(
        v[i] < chin + 2 &&
        fromFace[i] > 0 &&
        !oldHair[i] &&
        skinness[i] > 0.6 &&
        look.redness[i] >= minRedness
      ),
  );
  const intoSkin = distanceTo(skin, view, false);
  // Skin colour over most of the shoulders is a beige garment. Over less of them, it is a wide neckline.
  const shoulders = planeOf(
    view,
    (i) => +(distancePastCollar[i] > 2.5 && v[i] < chin && person[i] > 0.5 && !oldHair[i]),
  );
  const maxDistance = weightedMean(skin, shoulders) > 0.55 ? 2.5 : 7;
  const chest = connectedTo(
    planeOf(
      view,
      (i) =>
        +(
          intoSkin[i] > mix(0.25, 0.45, ramp(0, 2.5, distancePastCollar[i])) * view.perCm &&
          distancePastCollar[i] < maxDistance
        ),
    ),
    // Broad skin beyond a necklace counts too.
    planeOf(
      view,
      (i) =>
        +(
          distancePastCollar[i] < -2.5 ||
          (intoSkin[i] > 0.5 * view.perCm && distancePastCollar[i] < 4 && v[i] > chin - 8)
        ),
    ),
    view,
  );
  const throat = collar.flatMap(([out, level]): Point[] => [
    [out, level - 0.3],
    [out * 0.8, Math.min(level - 1.8, chin - 1)],
    [out * 1.45, fit.eyeLevel],
  ]);
  // Where hair hides the neckline, it is taken to be an ordinary round one.
  const scoop = collar
    .flatMap(([out, level]): Point[] => [
      [out * 1.1, level - 1],
      [out * 0.9, Math.min(level - 3.5, chin - 2.5)],
    ])
    .filter((point) => valueAt(view, oldHair, point) > 0.5);
  return convexHull([...pointsIn(view, chest, 1500), ...throat, ...scoop]);
}

/** 1 on visible skin, -1 on visible cloth that continues outside the hull, and near 0 where it is unknown. */
function classifyChest(
  evidence: Evidence,
  { skinness, fromFace }: SkinAndHair,
  oldHair: Plane,
  hull: Point[],
): Plane {
  const { view, fit, look, person } = evidence;
  const { v } = view;
  const [redness, yellowness] = [look.redness, look.yellowness].map((trait) => sampleThroat(evidence, trait));
  const candidates = planeOf(view, (i) => {
    if (oldHair[i] || skinness[i] > 0.3 || person[i] < 0.5 || fromFace[i] < 0.5 || v[i] > fit.chinLevel + 1)
      return 0;
    // A shadow on the neck is not classified as skin either, but it keeps the hue of skin.
    return +(Math.abs(look.redness[i] - redness) + Math.abs(look.yellowness[i] - yellowness) > 0.22);
  });
  const inHull = shapesIn(view, hull);
  const cloth = connectedTo(
    candidates,
    planeOf(view, (i) => 1 - inHull[i]),
    view,
  );
  return planeOf(view, (i) => (cloth[i] ? -1 : oldHair[i] || skinness[i] < 0.5 ? 0.1 : 1));
}

/** How many cm inward from `edge` visible cloth reaches, and how far it could reach before it met visible skin. */
function measureInset(view: View, classes: Plane, [u, v]: Point, side: number): { min: number; max: number } {
  let min = 0;
  let cost = 0;
  let bestCost = -2;
  for (let inset = 0; inset < MAX_INSET_CM; inset += STEP_CM) {
    const value = valueAt(view, classes, [u - side * inset, v]);
    if (value > 0.9) return { min, max: inset };
    cost += value;
    if (cost < bestCost) [bestCost, min] = [cost, inset + STEP_CM];
  }
  return { min, max: MAX_INSET_CM };
}

/** The outline of the skin that the garment leaves bare. It follows a visible collar, and continues it under hair. */
export function findNeckline(
  evidence: Evidence,
  parts: SkinAndHair,
  oldHair: Plane,
  collar: Point[],
): Point[] {
  const hull = findSkinHull(evidence, parts, oldHair, collar);
  const classes = classifyChest(evidence, parts, oldHair, hull);
  const { least, most } = boundsOf(hull);
  const levels = trace(ROW_COUNT, (share) => mix(most[1], least[1], share));

  const [left, right] = SIDES.map((side) => {
    const edge = levels.map((level): Point => [edgeAt(hull, side, level), level]);
    const limits = edge.map((point) => measureInset(evidence.view, classes, point, side));
    const insets = levels.map((level, row) => {
      const continued = limits.map(
        ({ min }, other) => min - MAX_INSET_SLOPE * Math.abs(levels[other] - level),
      );
      const halfWidth = Math.abs(edge[row][0] - edgeAt(hull, -side, level)) / 2;
      return Math.min(Math.max(...continued), limits[row].max, halfWidth) * ramp(0, 1, level - least[1]);
    });
    const columns = smoothSeries(
      edge.map(([u], row) => u - side * insets[row]),
      6,
    );
    return columns.map((u, row): Point => [u, levels[row]]);
  });
  return [...left, ...right.toReversed()];
}
