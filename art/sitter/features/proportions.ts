import { LANDMARKS } from '../../scene/head';
import { ramp } from '../../scene/maths';
import { bell } from '../maths/fields';
import type { Warp } from '../maths/warp';
import type { Person } from '../person';
import { maturity, youth } from './age';

const [EYE_X, EYE_Y] = LANDMARKS.eye;

/** How far each eye sits outside its standard place, in centimetres. */
export const eyeShift = ({ proportions }: Person): number => 0.2 * (proportions.eyeGap ?? 0) - 0.08;

/**
 * Moves the features of the standard face to where this person has them. Faces are sculpted and
 * painted in standard places first, so paint, lashes and whiskers all follow. The scalp stays put.
 */
export function faceWarp(person: Person): Warp {
  const { eyeSize = 0, noseLength = 0, noseWidth = 0, mouthWidth = 0, chinLength = 0 } = person.proportions;
  const young = youth(person);
  const age = maturity(person);
  const eyeOut = eyeShift(person);
  const eyeGrowth = 0.12 * eyeSize + 0.06 * young - 0.04 * age;
  const noseDrop = 0.38 * noseLength - 0.24 * young;
  const noseGrowth = 0.2 * noseWidth - 0.06 * young;
  const mouthGrowth = 0.13 * mouthWidth - 0.05 * young;
  const chinDrop = 0.35 * chinLength - 0.2 * young - 0.4 * noseDrop;

  return (point) => {
    const { x, y, z } = point;
    if (z < 0 || y > 3.5 || y < -18) return;
    const onFront = ramp(3.5, 7, z);
    const fromEye = Math.abs(x) - EYE_X;
    const nearEye = bell(fromEye / 2.4, (y - EYE_Y) / 2.2) * ramp(0, 1.8, Math.abs(x)) * onFront;
    const nearNose = bell(x / 2, (y + 5.5) / 1.4) * onFront;
    const nearMouth = bell(x / 3.4, (y + 8.6) / 1.8) * onFront;
    const onJaw = ramp(0, 6.5, z + 0.5 * Math.min(-9 - y, 0)) * ramp(-18, -14, y);

    point.x += Math.sign(x) * nearEye * (eyeOut + eyeGrowth * fromEye);
    point.x += x * (noseGrowth * nearNose + mouthGrowth * nearMouth);
    point.y += nearEye * eyeGrowth * (y - EYE_Y);
    point.y -= onJaw * (noseDrop * ramp(-2.4, -6, y) + chinDrop * ramp(-9.4, -13, y));
    point.z += 0.5 * chinDrop * onJaw * ramp(-9, -12.5, y);
  };
}
