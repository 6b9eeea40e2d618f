/** People as they arrive at the salon: the Before of the welcome pair, and the sample selfies. */
import type { Recipe } from '../hair';
import type { Wall } from '../studio/backdrop';
import { DYE, HAIR } from './colouring';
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
        volume: 1.1,
        rootLift: 0.3,
        faceOpening: 13,
        overShoulders: 0.7,
        cutLine: level,
        choppy: 1.2,
        feather: 2,
        tousle: 0.2,
        frizz: 0.25,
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
    { zone: 'rest', worn: 'cropped', length: 1.8 },
  ],
};

const CROPPED: Recipe = {
  colour: HAIR.black,
  shine: 0.25,
  hairline: 'square',
  sections: [{ zone: 'rest', worn: 'cropped', length: 0.7 }],
};

export const WELCOME_BEFORE = grownOut(HAIR.darkBrown, 0.6, -27);

/** By file name. */
export const SAMPLES: Record<string, { role: Role; recipe: Recipe; wall: Wall }> = {
  'long-hair-woman': {
    role: { person: 'sunKissed', smile: 'parted', top: { cut: 'crew', colour: DYE.cream } },
    recipe: grownOut(HAIR.chestnut, 0, -31),
    wall: 'steel',
  },
  'short-hair-man': {
    role: { person: 'chiselled', smile: 'warm', beard: 'shadow', top: { cut: 'crew', colour: DYE.denim } },
    recipe: PLAIN_SHORT,
    wall: 'stone',
  },
  'bob-woman': {
    role: { person: 'softSpoken', smile: 'warm', top: { cut: 'scoop', colour: DYE.teal } },
    recipe: grownOut(HAIR.black, 2, -13),
    wall: 'sand',
  },
  'cropped-hair-man': {
    role: { person: 'beaming', smile: 'parted', top: { cut: 'crew', colour: DYE.mustard } },
    recipe: CROPPED,
    wall: 'sage',
  },
};
