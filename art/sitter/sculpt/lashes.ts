import { mix, ramp, randomStream, trace, type Vec3 } from '../../scene/maths';
import type { Colour } from '../colour';
import { eyeLines } from '../features/eyes';
import type { Sitter } from '../look';
import type { FineHair } from '../render/fine-hair';
import type { Figure } from './figure';

const LASHES_PER_EYE = 34;

export function growLashes(sitter: Sitter, figure: Figure, colour: Colour): FineHair[] {
  const eye = eyeLines(sitter);
  const random = randomStream(2);
  const longest = mix(0.52, 0.22, sitter.build) + 0.22 * (sitter.makeUp?.liner ?? 0);
  const curl = mix(0.62, 0.05, ramp(0, 0.8, sitter.build));

  /** `outward` runs from the inner corner to the outer. */
  const lash = (sign: number, outward: number): FineHair => {
    const x = mix(eye.inner, eye.outer, mix(0.2, 0.99, outward ** 0.7));
    const y = eye.upper(x) + 0.05;
    const z = figure.faceFront(x, y);
    const length = longest * mix(0.35, 1, ramp(0, 0.75, outward)) * mix(0.65, 1, random());
    const fan = mix(0.15, 0.85, outward) + 0.35 * (random() - 0.5);
    const points = trace(5, (t): Vec3 => {
      const run = length * t;
      return [sign * (x + fan * run), y + curl * run * t, z + 0.75 * run * (1 - 0.25 * t)];
    });
    return { points, width: 0.055, colour, normal: [0, 0, 1] };
  };
  return [-1, 1].flatMap((sign) => trace(LASHES_PER_EYE - 1, (outward) => lash(sign, outward)));
}
