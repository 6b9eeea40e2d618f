import { hash, length2, ramp, TAU } from '../../scene/maths';
import type { Print } from '../look';

/** How much ink lies at a place on flat cloth, measured in centimetres. */
type Pattern = (u: number, v: number) => number;

/** The signed distance to the nearest multiple of `period`. */
const fromRepeat = (value: number, period: number): number => value - period * Math.round(value / period);
const within = (distance: number, limit: number): number => ramp(limit + 0.04, limit - 0.04, distance);
const stripe = (value: number, period: number, width: number): number =>
  within(Math.abs(fromRepeat(value, period)), width / 2);

/** Repeats a motif like bricks, turning each copy its own way. */
function scattered(period: number, motif: (radius: number, angle: number) => number): Pattern {
  return (u, v) => {
    const row = Math.round(v / period);
    const shifted = u + (row * period) / 2;
    const across = fromRepeat(shifted, period);
    const up = fromRepeat(v, period);
    const turn = TAU * hash(Math.round(shifted / period), row);
    return motif(length2(across, up), Math.atan2(up, across) + turn);
  };
}

export const PRINTS: Record<Print, Pattern> = {
  stripes: (_u, v) => stripe(v, 1.9, 0.7),
  diagonals: (u, v) => stripe(u + v, 6, 1.3),
  bands: (_u, v) => stripe(v, 5, 2.5),
  dots: scattered(2.3, (radius) => within(radius, 0.5)),
  gingham: (u, v) => 0.5 * (stripe(u, 1.8, 0.9) + stripe(v, 1.8, 0.9)),
  plaid: (u, v) =>
    0.42 * (stripe(u, 5, 2.2) + stripe(v, 5, 2.2) + stripe(u + 2.5, 5, 0.25) + stripe(v + 2.5, 5, 0.25)),
  daisies: scattered(
    3.6,
    (radius, angle) => within(radius, 0.65 + 0.65 * Math.abs(Math.cos(3 * angle))) - within(radius, 0.34),
  ),
  shards: scattered(3.4, (radius, angle) => within(radius * Math.cos(fromRepeat(angle, TAU / 3)), 0.62)),
  zigzag: (u, v) => stripe(v + Math.abs(fromRepeat(u, 3)), 2.8, 1.2),
  scallops: (u, v) => {
    const row = Math.ceil(v / 1.6);
    const radius = length2(fromRepeat(u + 1.6 * row, 3.2), v - 1.6 * row);
    return radius < 1.7 ? 0.85 * stripe(radius, 0.77, 0.14) : 0;
  },
  argyle: (u, v) => {
    const diamond = within(Math.abs(fromRepeat(u, 4)) + Math.abs(fromRepeat(v * 0.7, 4)), 2);
    const lattice = Math.max(stripe(u + v * 0.7, 4, 0.12), stripe(u - v * 0.7, 4, 0.12));
    return Math.abs(0.7 * diamond - lattice);
  },
};
