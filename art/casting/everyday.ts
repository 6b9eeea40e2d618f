/** People as they arrive at the salon: the Before of the welcome pair, and the sample selfies. */
import type { Recipe } from '../hair';
import type { Wall } from '../studio/backdrop';
import { DYE, HAIR } from './colouring';
import { MAKE_UP } from './make-up';
import type { Role } from './sitting';

/** Hair that has simply been left to grow to `level`. */
function grownOut(colour: string, parting: number, level: number): Recipe {
  return {
    colour,
    parting,
    shine: 0.4,
    sections: [
      {
        zone: 'rest',
        worn: 'loose',
        volume: { top: 1.2, sides: 1.9, back: 1.7 },
        rootLift: 0.5,
        flare: 0.04,
        faceOpening: 12.5,
        overShoulders: 0.7,
        cutLine: level,
        choppy: 1.6,
        feather: 2,
        ends: { turn: 'under', degrees: 25, over: 6 },
        locks: { size: 1.8, definition: 0.35 },
        tousle: 0.4,
        frizz: 0.16,
      },
    ],
  };
}

const PLAIN_SHORT: Recipe = {
  colour: HAIR.darkBrown,
  shine: 0.35,
  hairline: 'square',
  sections: [
    {
      zone: 'top',
      worn: 'loose',
      comb: 'forward',
      sweep: -0.5,
      volume: 1.3,
      hug: 1,
      length: { front: 3, top: 4.5, sides: 3, back: 3 },
      choppy: 0.6,
      feather: 1,
      tousle: 0.3,
    },
    { zone: 'rest', worn: 'cropped', length: 1.8, fade: { skin: -14, full: 2 } },
  ],
};

const CROPPED: Recipe = {
  colour: HAIR.black,
  shine: 0.25,
  hairline: 'square',
  sections: [{ zone: 'rest', worn: 'picked', height: 0.9, coilDiameter: 0.3, fade: { skin: -10, full: 3 } }],
};

export const WELCOME_BEFORE = grownOut(HAIR.darkBrown, 0.6, -27);

/** By file name. */
export const SAMPLES: Record<string, { role: Role; recipe: Recipe; wall: Wall }> = {
  'long-hair-woman': {
    role: {
      person: 'sunKissed',
      smile: 'parted',
      makeUp: MAKE_UP.rose,
      top: { cut: 'vee', colour: DYE.white },
    },
    recipe: grownOut(HAIR.chestnut, 0, -31),
    wall: 'ivory',
  },
  'short-hair-man': {
    role: { person: 'soulful', smile: 'warm', beard: 'stubble', top: { cut: 'crew', colour: DYE.denim } },
    recipe: PLAIN_SHORT,
    wall: 'stone',
  },
  'bob-woman': {
    role: {
      person: 'softSpoken',
      smile: 'warm',
      makeUp: MAKE_UP.gloss,
      top: { cut: 'scoop', colour: DYE.violet },
    },
    recipe: grownOut(HAIR.black, 2, -13),
    wall: 'sky',
  },
  'cropped-hair-man': {
    role: { person: 'beaming', smile: 'grin', beard: 'stubble', top: { cut: 'crew', colour: DYE.mustard } },
    recipe: CROPPED,
    wall: 'sage',
  },
};
