import type { Style } from './types';

const MM_PER_MONTH = 12.5;

/** Root to tip. Hair from the top has much further to fall than hair from the nape, so each is kept. */
const TYPICAL_MM = {
  shaved: { top: 3, nape: 3 },
  cropped: { top: 25, nape: 6 },
  short: { top: 60, nape: 10 },
  ears: { top: 150, nape: 50 },
  chin: { top: 260, nape: 80 },
  shoulders: { top: 350, nape: 200 },
  chest: { top: 450, nape: 320 },
} satisfies Record<string, Style['minimumMm']>;

export type OwnLength = keyof typeof TYPICAL_MM;

export const OWN_LENGTHS = Object.keys(TYPICAL_MM) as OwnLength[];

/** Whole months until both the top and the nape are long enough. Zero means that it is possible today. */
export function monthsOfGrowth({ minimumMm }: Style, ownLength: OwnLength): number {
  const own = TYPICAL_MM[ownLength];
  const missing = Math.max(0, minimumMm.top - own.top, minimumMm.nape - own.nape);
  return Math.ceil(missing / MM_PER_MONTH);
}
