/** Long hair that is tied, braided or put up. */
import type { Recipe } from '../hair/recipe';
import { TENDRILS } from './parts';

export const UPDOS: Record<string, Recipe> = {
  'high-bun': {
    colour: '#8f8c8a',
    accent: { colour: '#d8d6d3', mixed: 0.6 },
    shine: 0.6,
    sections: [
      TENDRILS,
      {
        zone: 'rest',
        worn: 'gathered',
        volume: { front: 1.7, sides: 1, nape: 0.9 },
        rootLift: 0.6,
        tousle: 0.3,
      },
    ],
    ties: [{ shape: 'bun', at: { around: 180, up: 74 }, width: 10, height: 6.6 }],
  },
  'high-ponytail': {
    colour: '#3a2921',
    shine: 0.85,
    balayage: 0.2,
    sections: [{ zone: 'rest', worn: 'gathered', volume: 0.7, frizz: 0.06 }],
    ties: [
      {
        shape: 'tail',
        at: { around: 180, up: 50 },
        length: 42,
        width: 8.5,
        kick: 4.5,
        sway: 7,
        wave: { length: 20, swing: 0.6, depth: 0.7, scatter: 0.1 },
      },
    ],
  },
  'low-chignon': {
    colour: '#55504e',
    accent: { colour: '#c9c6c2', mixed: { front: 0.65, top: 0.4, back: 0.35 } },
    shine: 0.65,
    parting: -2.8,
    sections: [
      {
        zone: 'rest',
        worn: 'gathered',
        volume: { front: 2, top: 1.5, crown: 2, sides: 1.5, nape: 1 },
        rootLift: 0.75,
        tousle: 0.25,
      },
    ],
    ties: [{ shape: 'bun', at: { around: 142, up: -40 }, width: 10, height: 5.8 }],
  },
  'man-bun': {
    colour: '#4d3524',
    shine: 0.45,
    highlights: 0.55,
    balayage: 0.3,
    hairline: 'square',
    sections: [
      {
        zone: 'rest',
        worn: 'gathered',
        volume: { front: 1.6, sides: 0.8, nape: 1 },
        rootLift: 0.7,
        locks: { size: 1.6, definition: 0.4 },
        tousle: 0.45,
        frizz: 0.25,
      },
    ],
    ties: [{ shape: 'knot', at: { around: 180, up: 54 }, width: 7, height: 6.2 }],
  },
  'space-buns': {
    colour: '#a8607e',
    shine: 0.6,
    highlights: 0.45,
    balayage: 0.4,
    parting: 0,
    sections: [TENDRILS, { zone: 'rest', worn: 'gathered', volume: 0.9, tousle: 0.2 }],
    ties: [{ shape: 'bun', at: { around: 98, up: 52 }, pair: true, width: 7.4, height: 5.8 }],
  },
  'twin-braids': {
    colour: '#84462a',
    shine: 0.55,
    parting: 0,
    sections: [
      {
        zone: 'rest',
        worn: 'gathered',
        volume: { top: 1.2, sides: 1.5, back: 1.1 },
        rootLift: 0.6,
        tousle: 0.2,
      },
    ],
    ties: [{ shape: 'braid', at: { around: 116, up: -36 }, pair: true, length: 30, width: 4.2 }],
  },
  beehive: {
    colour: '#55301f',
    shine: 0.7,
    highlights: 0.45,
    sections: [
      {
        zone: 'wispyFringe',
        worn: 'loose',
        sweep: -0.7,
        volume: 2,
        rootLift: 0.8,
        hug: 1,
        cutLine: 0.7,
        slant: 0.2,
        locks: { size: 1.8, definition: 0.35 },
        frizz: 0.05,
      },
      { zone: 'rest', worn: 'piled', width: 17.5, height: 9.5 },
    ],
  },
};
