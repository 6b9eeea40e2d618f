import { add, mix, ramp, type Vec3 } from '../../scene/maths';
import type { Neckwear } from '../look';
import { clothMaterial } from '../materials/cloth';
import { balls, bell, capsule, landOn, softMin, type Field } from '../maths/fields';
import { SILVER } from '../materials/polish';
import { boxAround, type Part } from '../render/part';
import type { Body } from '../sculpt/body';
import { bow } from './ribbon';
import { draped } from './tailoring';

/** Prints on neckwear are this much finer than on a shirt. */
const FINENESS = 2.3;

function piece(fabric: Neckwear, surface: Field, centre: Vec3, cut?: Field): Part {
  const roundedEdge: Field = (x, y, z) => (cut ? -0.25 * bell(cut(x, y, z) / 0.2) : 0.08);
  return {
    surface,
    cut,
    bounds: boxAround(centre, 9.5),
    cell: 0.14,
    give: 0.6,
    material: clothMaterial(fabric, roundedEdge, FINENESS),
  };
}

const onChest = (body: Body, x: number, y: number, clearance: number): Vec3 =>
  landOn(body.form, [x, y, 14], [0, 0, -1], clearance);

/** A band round the neck, dipping toward the throat. */
function neckband(fabric: Neckwear, body: Body, halfHeight: number, thickness: number): Part {
  const height = (y: number, z: number): number => y + 15.3 + 0.24 * (z + 2);
  const surface: Field = (x, y, z) =>
    body.form(x, y, z) - thickness * (1 + 0.2 * Math.sin(5 * height(y, z) + 0.7 * x));
  return piece(fabric, surface, [0, -15, -2], (_x, y, z) => halfHeight - Math.abs(height(y, z)));
}

function tie(fabric: Neckwear, body: Body): Part[] {
  const top = onChest(body, 0, -17.7, 0.1);
  const knot = capsule(top, onChest(body, 0, -19.2, 0.55), 1.15, 0.65);
  const blade: Field = (x, y, z) => Math.min(mix(0.5, 2.6, ramp(-16, -29, y)) - Math.abs(x), -18.8 - y, z);
  const lying = draped(body, 0.62);
  const dimpled: Field = (x, y, z) => lying(x, y, z) + 0.2 * bell(x / 0.3, (y + 20.3) / 1.1);
  return [piece(fabric, knot, top), piece(fabric, dimpled, [0, -28, 6], blade)];
}

function bowTie(fabric: Neckwear, body: Body): Part[] {
  const centre = onChest(body, 0, -17.7, 1.6);
  const shape = bow(0.95);
  return [piece(fabric, (x, y, z) => shape(x, y - centre[1], z - centre[2] + 0.3 * (y - centre[1])), centre)];
}

/** A neckerchief, knotted to one side with two ends. */
function scarf(fabric: Neckwear, body: Body): Part[] {
  const centre = onChest(body, 2, -16.9, 0.9);
  const knot = balls([centre], 0.85);
  const end = (x: number, y: number): Field => {
    const middle = onChest(body, mix(centre[0], x, 0.55), mix(centre[1], y, 0.55), 0.4);
    const root = capsule(centre, middle, 0.3, 1.1);
    const tip = capsule(middle, onChest(body, x, y, 0.9), 1.1, 0.12);
    return (px, py, pz) => Math.min(root(px, py, pz), tip(px, py, pz));
  };
  const inner = end(0.6, -22.6);
  const outer = end(6.4, -20.8);
  const tied: Field = (x, y, z) => softMin(knot(x, y, z), Math.min(inner(x, y, z), outer(x, y, z)), 0.2);
  return [neckband(fabric, body, 1.05, 0.45), piece(fabric, tied, centre)];
}

function choker(fabric: Neckwear, body: Body): Part[] {
  const charm = add(onChest(body, 0, -16.9, 0.45), [0, -0.3, 0]);
  return [
    neckband(fabric, body, 0.48, 0.26),
    { surface: balls([charm], 0.36), bounds: boxAround(charm, 1), cell: 0.06, material: SILVER },
  ];
}

export const NECKWEAR: Record<Neckwear['kind'], (fabric: Neckwear, body: Body) => Part[]> = {
  tie,
  bowTie,
  scarf,
  choker,
};
