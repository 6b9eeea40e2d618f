import type { Recipe } from '../hair';
import type { Hex } from '../sitter/colour';
import type { Look } from '../sitter/look';
import type { Wall } from '../studio/backdrop';
import type { Motif } from '../studio/motifs';
import { prepareSubject, type Subject } from '../studio/subject';
import { PEOPLE, type PersonId } from './people';

/** Who wears a style, and how they are dressed. */
export interface Role extends Look {
  person: PersonId;
  /** Replaces the recipe's colour with one that suits the person. */
  hair?: Hex;
}

export interface Sitting extends Role {
  set: {
    /** Of the front view. From -8 to -25 flatters most, because it turns the face to the light. */
    yaw: number;
    wall: Wall;
    /** Left out, it follows the style's decade or category. */
    motif?: Motif;
  };
}

export function subjectOf(role: Role, recipe: Recipe): Subject {
  return prepareSubject(
    { ...PEOPLE[role.person], ...role },
    { ...recipe, colour: role.hair ?? recipe.colour },
  );
}
