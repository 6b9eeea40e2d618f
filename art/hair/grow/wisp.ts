import { type Vec3, noise3, signedHash } from '../../scene/maths';
import type { Path } from './path';

/** A guide and the dozen or so strands that follow it. All long hair is built as a list of these. */
export interface Wisp {
  path: Path;
  /** Lighter (+) or darker (-), about -1 to 1. */
  tone: number;
  /** The radius of the bundle in cm, at its start and at its end. */
  spread: number;
  tipSpread: number;
  /** The bundle has closed to its tip's radius after this many cm, if sooner than its end. */
  closedBy?: number;
  /** Strands stop up to this many cm short. */
  feather: number;
  frizz: number;
  /** Multiplies strand width, for hair that is matted or braided solid. */
  coarseness?: number;
  /** Starts on the scalp, so it thins out at the hairline and keeps to its side of the parting. */
  rooted: boolean;
  /** Takes the recipe's accent colour. */
  dyed?: boolean;
}

/** How far apart guides root, in cm, and the radius of the bundle that covers the skin between them. */
export const GUIDE_SPACING = 0.47;
export const ROOT_SPREAD = GUIDE_SPACING * 0.85;

/** Colour varies by broad streak, by lock and by wisp. */
export const toneOf = (start: Vec3, lock: number, wisp: number): number =>
  0.5 * noise3(start[0] / 4, start[1] / 4, start[2] / 1.4, 7) +
  0.7 * signedHash(lock, 41) +
  0.35 * signedHash(lock * 131 + wisp, 42);
