/** Sections that several styles share. */
import type { Loose, Section } from '../hair/recipe';

export const BLUNT_FRINGE: Section & Loose = {
  zone: 'fringe',
  worn: 'loose',
  volume: 1.5,
  cutLine: -0.1,
  arch: 0.5,
  feather: 0.3,
  ends: { turn: 'under', degrees: 25, over: 3 },
  locks: { size: 1, definition: 0.28 },
  frizz: 0.05,
};

export const SEE_THROUGH_FRINGE: Section & Loose = {
  zone: 'wispyFringe',
  worn: 'loose',
  volume: 1.5,
  rootLift: 0.5,
  cutLine: -0.3,
  arch: 1.4,
  choppy: 0.5,
  feather: 1,
  airy: 0.5,
  ends: { turn: 'under', degrees: 30, over: 3 },
  locks: { size: 1.1, definition: 0.75 },
  tousle: 0.25,
  frizz: 0.06,
};

export const TENDRILS: Section & Loose = {
  zone: 'tendrils',
  worn: 'loose',
  volume: 1.2,
  cutLine: 'jaw',
  feather: 4,
  locks: { size: 3, definition: 0.8 },
  wave: { length: 11, swing: 0.45, depth: 0.3 },
};
