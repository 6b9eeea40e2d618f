/** Coily hair, worn out or in protective styles. */
import type { Recipe } from '../hair/recipe';

export const COILS: Record<string, Recipe> = {
  afro: {
    colour: '#35251e',
    shine: 0.2,
    sections: [
      {
        zone: 'rest',
        worn: 'picked',
        height: { front: 5.8, top: 7.6, corners: 7.4, sides: 6.8, back: 6, nape: 3.6 },
        coilDiameter: 0.38,
      },
    ],
  },
  'teeny-afro': {
    colour: '#57514d',
    accent: { colour: '#a39e99', mixed: { front: 0.65, top: 0.5, back: 0.35 } },
    shine: 0.2,
    sections: [
      { zone: 'rest', worn: 'picked', height: { top: 2.1, sides: 1.7, nape: 1.3 }, coilDiameter: 0.3 },
    ],
  },
  'tapered-coils': {
    colour: '#33231c',
    shine: 0.35,
    sections: [
      {
        zone: 'rest',
        worn: 'picked',
        height: { front: 5, top: 5.6, crown: 4.2, ridge: 3.4, temples: 1.6, sides: 1.3, back: 1.9 },
        fade: { skin: -13, full: 4 },
        locks: { size: 1.3, definition: 0.85 },
        coilDiameter: 0.5,
      },
    ],
  },
  'hi-top-fade': {
    colour: '#2e231e',
    shine: 0.2,
    hairline: 'square',
    sections: [
      {
        zone: 'rest',
        worn: 'picked',
        height: { top: 5.2, front: 0.6, corners: 0.6, ridge: 0.6, sides: 0.6, crown: 1.5, back: 0.6 },
        flatTop: 6,
        fade: { skin: -3.5, full: 3 },
        coilDiameter: 0.3,
      },
    ],
  },
  'afro-puffs': {
    colour: '#2e211c',
    shine: 0.35,
    parting: 0,
    sections: [
      {
        zone: 'rest',
        worn: 'gathered',
        volume: 0.6,
        wave: { length: 2.6, swing: 0.12, depth: 0.05, scatter: 0.6 },
        frizz: 0.12,
      },
    ],
    ties: [{ shape: 'puff', at: { around: 100, up: 47 }, pair: true, width: 11.5, height: 10 }],
  },
  cornrows: {
    colour: '#2a201c',
    shine: 0.5,
    sections: [{ zone: 'rest', worn: 'cornrowed', rows: 10, tails: 12 }],
  },
  'box-braids': {
    colour: '#38271f',
    accent: { colour: '#a8683a', below: -13 },
    shine: 0.4,
    highlights: 0.5,
    balayage: 0.3,
    parting: 0,
    sections: [
      {
        zone: 'rest',
        worn: 'roped',
        into: 'braids',
        thickness: 1.12,
        volume: { top: 1.3, sides: 2.9, back: 2.2 },
        rootLift: 0.6,
        faceOpening: 14.5,
        overShoulders: 0.62,
        cutLine: -36,
        layers: 3,
        choppy: 1.5,
        tousle: 0.5,
      },
    ],
  },
  locs: {
    colour: '#352b26',
    accent: { colour: '#80776f', mixed: { front: 0.55, temples: 0.5, top: 0.15, back: 0.05 } },
    shine: 0,
    highlights: 0.5,
    parting: 0.6,
    sections: [
      {
        zone: 'rest',
        worn: 'roped',
        into: 'locs',
        thickness: 1.1,
        volume: { top: 1.4, sides: 3, back: 2.4 },
        rootLift: 0.6,
        faceOpening: 15,
        cutLine: -23,
        layers: 6,
        choppy: 2.5,
        tousle: 1,
      },
    ],
  },
};
