/** A beehive. Each hair runs unbroken from its root to the top of the dome, so there is no seam. */
import { LANDMARKS, ellipsoidDistance, scalpDistance, smoothUnion } from '../../scene/head';
import {
  type Vec3,
  along,
  blend,
  cross,
  distance,
  dot,
  mix,
  noise1,
  ramp,
  scale,
  signedHash,
  sub,
  trace,
  unit,
} from '../../scene/maths';
import { type Frame, type Path, circling } from '../grow/path';
import type { Scalp } from '../grow/scalp';
import { ROOT_SPREAD, type Wisp, toneOf } from '../grow/wisp';
import type { Piled } from '../recipe';

/** Hair is laid out by latitude and longitude around this point and axis. */
const CENTRE: Vec3 = [0, 4, -0.8];
const AXIS = unit([0, 1, -0.27]);
const EQUATOR: Frame = { side: cross([1, 0, 0], AXIS), out: [1, 0, 0] };
const SEGMENTS = 40;
const SIDE_VOLUME = 1.2;
/** In radians: how far hair wraps around the dome on its way up. */
const WRAP = 2.3;
/** Hair from further inside the hairline than this would be covered. */
const VISIBLE_INSET = 3.6;

/** Returns a function that finds how far the outside of the hair is from the centre, in any direction. */
function outlineOf({ width, height }: Piled): (direction: Vec3) => number {
  const tall = height * 0.5 + 5;
  const middle = LANDMARKS.vertex[1] + height - CENTRE[1] - tall;
  return (direction) => {
    const up = dot(direction, AXIS);
    const ahead = dot(direction, EQUATOR.side);
    let reach = 12;
    for (let pass = 0; pass < 5; pass++) {
      const [x, y, z] = along(CENTRE, direction, reach);
      const dome = ellipsoidDistance(x, up * reach - middle, ahead * reach, width / 2, tall, width * 0.52);
      reach -= smoothUnion(scalpDistance(x, y, z) - SIDE_VOLUME, dome, 2.5);
    }
    return reach;
  };
}

export function growPiled(section: Piled, scalp: Scalp): Wisp[] {
  const reachToward = outlineOf(section);
  const roots = scalp.roots('all', 0.4).filter((root) => scalp.inset(root) < VISIBLE_INSET);
  return roots.map((root, index) => {
    const start = unit(sub(root, CENTRE));
    const fromPole = Math.acos(dot(start, AXIS));
    const longitude = Math.atan2(dot(start, EQUATOR.out), dot(start, EQUATOR.side));
    const relief =
      0.2 * noise1(longitude * 5, 1) +
      0.12 * noise1(longitude * 17, 2) +
      0.08 * signedHash(index, 3) -
      0.06 * scalp.inset(root);
    const surface: Path = trace(SEGMENTS, (step) => {
      const latitude = mix(fromPole, 0.03, step ** 1.15);
      const wrapped = longitude + WRAP * (ramp(1.5, -0.4, latitude) - ramp(1.5, -0.4, fromPole));
      const direction = circling(scale(AXIS, Math.cos(latitude)), EQUATOR, Math.sin(latitude), wrapped);
      return along(CENTRE, direction, reachToward(direction) + relief);
    });
    const sunk = sub(root, surface[0]);
    const path = surface.map((point) =>
      blend(along(point, sunk, 1), point, 1 - Math.exp(-distance(point, surface[0]) / 2)),
    );
    return {
      path,
      tone: toneOf(root, Math.floor(longitude * 9), index),
      spread: ROOT_SPREAD,
      tipSpread: 0.15,
      feather: 0,
      frizz: 0.07,
      coarseness: 1.2,
      rooted: true,
    };
  });
}
