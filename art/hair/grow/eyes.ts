import { LANDMARKS } from '../../scene/head';

const CENTRE_X = LANDMARKS.eye[0] - 0.6;
const CENTRE_Y = LANDMARKS.eye[1] - 0.4;
const HALF_WIDTH = 2.5;
const HALF_HEIGHT = 1.5;
const FRONT_OF_FACE = 6;

/** Any strand that reaches an eye is cut there, whatever the recipe says. */
export function coversEye(x: number, y: number, z: number): boolean {
  if (z <= FRONT_OF_FACE) return false;
  const across = ((Math.abs(x) - CENTRE_X) / HALF_WIDTH) ** 2;
  const above = ((y - CENTRE_Y) / HALF_HEIGHT) ** 2;
  return across * across + above * above < 1;
}
