/** What a recipe's names for parts of the head mean: zones, places, levels and spots. */
import { DEGREE, type Vec3, clamp, length3, magnitude, mix, ramp, scale } from '../../scene/maths';
import { bodyDistance } from '../body';
import type { Fade, HeadMap, Level, Place, Spot, Zone } from '../recipe';

export const WHORL: Vec3 = [0, 8, -4.8];

/** `aside` is the distance from the centre line. */
const ZONES: Record<Zone, (point: { x: number; y: number; z: number; aside: number }) => boolean> = {
  fringe: ({ aside, y, z }) => y > 2 && aside < (z - WHORL[2]) * mix(0.545, 0.44, ramp(3, 9, y)),
  wispyFringe: ({ aside, y, z }) => y > 2 && z > 3.6 + aside * 0.4,
  curtains: ({ aside, y, z }) => y > 2 && z > 2.2 + aside * 0.65,
  forelock: ({ x, y, z }) => y > 2 && x < 1.8 && z > 2.8 - x * 0.7,
  tendrils: ({ aside, y, z }) => length3(aside - 5.9, y - 2.7, z - 5.4) < 0.75,
  sidelocks: ({ aside, z }) => z > 0.8 - 0.5 * Math.max(6.5 - aside, 0),
  front: ({ z }) => z > -0.8,
  top: ({ y, z }) => y > 3.9 + 0.05 * z,
  cap: ({ y }) => y > 0.2,
  crest: ({ aside }) => aside < 2.1,
  back: ({ y, z }) => y < 3.6 && z < -3.2,
  nape: ({ y, z }) => y < -3.5 && z < 0,
  rest: () => true,
};

export const inZone = (zone: Zone, point: Vec3): boolean =>
  ZONES[zone]({ x: point[0], y: point[1], z: point[2], aside: Math.abs(point[0]) });

const LEVELS: Record<Exclude<Level, number>, number> = {
  forehead: 2.2,
  brow: -0.45,
  eye: -2.1,
  cheek: -4.8,
  lip: -8.9,
  jaw: -10.5,
  chin: -12.6,
  neck: -16,
  shoulder: -19.5,
  collarbone: -25,
  chest: -33,
};

export const levelY = (level: Level): number => (typeof level === 'number' ? level : LEVELS[level]);

const PLACES: Record<Place, Vec3> = {
  front: [0, 0.6, 0.8],
  top: [0, 1, 0.01],
  crown: [0, 0.7, -0.71],
  corners: [0.5, 0.72, 0.48],
  ridge: [0.79, 0.6, -0.12],
  temples: [0.75, 0.2, 0.63],
  sides: [1, 0.08, 0],
  back: [0, -0.05, -1],
  nape: [0, -0.76, -0.65],
};

/** The higher the `sharpness`, the less each place's value reaches into its neighbours. */
export function readMap(map: HeadMap, sharpness = 5): (point: Vec3) => number {
  if (typeof map === 'number') return () => map;
  const given = Object.entries(map).map(([place, value]) => ({ toward: PLACES[place as Place], value }));
  return (point) => {
    const focus = sharpness / (magnitude(point) || 1);
    let sum = 0;
    let weights = 0;
    for (const { toward, value } of given) {
      const weight = Math.exp(
        focus * (Math.abs(point[0]) * toward[0] + point[1] * toward[1] + point[2] * toward[2]),
      );
      sum += weight * value;
      weights += weight;
    }
    return sum / weights;
  };
}

/** 0 on bare skin, 1 at full length. The line drops behind the ear, as a barber's does. */
export function fadeAt(fade: Fade | undefined, point: Vec3): number {
  if (!fade) return 1;
  const level = point[1] + 2 * ramp(0, -9, point[2]);
  return clamp((level - levelY(fade.skin)) / (levelY(fade.full) - levelY(fade.skin)));
}

/** Where a ray from the middle of the head leaves the skin. */
export function skinToward(direction: Vec3): Vec3 {
  let reach = 8.5;
  for (let pass = 0; pass < 4; pass++) {
    const gap = bodyDistance(direction[0] * reach, direction[1] * reach, direction[2] * reach);
    reach -= gap;
    if (Math.abs(gap) < 0.05) break;
  }
  return scale(direction, reach);
}

export function skinAt({ around, up }: Spot): Vec3 {
  const ring = Math.cos(up * DEGREE);
  return skinToward([
    Math.sin(around * DEGREE) * ring,
    Math.sin(up * DEGREE),
    Math.cos(around * DEGREE) * ring,
  ]);
}
