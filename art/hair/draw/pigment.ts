/** What a hair colour does to light. */
import { type Vec3, blend, clamp, mix, ramp, trace } from '../../scene/maths';

export interface Pigment {
  /** The logarithm of the linear colour, so that a deeper shade is a multiple of it. */
  absorption: number[];
  /** The colour of a reflection off the surface. */
  tint: number[];
  /** 0 for black, 1 for white. */
  paleness: number;
  /** How far shaded hair shifts toward red. Without it, shaded blond looks green. */
  warmth: number;
  /** Lightened black reads as grey, so the darkest colours take little of a recipe's highlights. */
  lightening: number;
}

const DARKEST = 0.003;

function linearColour(hex: string): Vec3 {
  if (!/^#[0-9a-f]{6}$/i.test(hex)) throw new Error(`A hair colour must look like #5a3b28, not "${hex}"`);
  const channel = (at: number): number =>
    Math.max(((parseInt(hex.slice(at, at + 2), 16) / 255 + 0.055) / 1.055) ** 2.4, DARKEST);
  return [channel(1), channel(3), channel(5)];
}

function pigmentOf(colour: Vec3): Pigment {
  const [red, green, blue] = colour;
  const paleness = Math.sqrt(0.3 * red + 0.6 * green + 0.1 * blue);
  return {
    absorption: colour.map(Math.log),
    tint: colour.map((channel) => 0.5 + (0.5 * channel) / Math.max(...colour)),
    paleness,
    warmth: 0.45 * paleness * clamp(1 - blue / green),
    lightening: mix(0.35, 1, ramp(0.1, 0.22, paleness)),
  };
}

/** One pigment for each share of the accent colour, from 0 to 255. */
export function paletteOf(colour: string, accent = colour): Pigment[] {
  const from = linearColour(colour);
  const to = linearColour(accent);
  // Squared, so that half of a pale accent looks half as pale.
  return trace(255, (share) => pigmentOf(blend(from, to, share * share)));
}
