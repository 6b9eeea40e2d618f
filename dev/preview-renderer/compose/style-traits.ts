/** The kinds of style that compositing treats differently. */
import type { Recipe } from '../../../art/hair';

export function isBraided({ sections }: Recipe): boolean {
  return sections.some(({ worn }) => worn === 'roped' || worn === 'cornrowed');
}

export function isCurled({ sections }: Recipe): boolean {
  return sections.some((section) => 'curl' in section || section.worn === 'pinned');
}

export function isCoiled({ sections }: Recipe): boolean {
  return sections.some(({ worn }) => worn === 'picked');
}

/** Curls, coils and braids, which are recognised by the shadows between their locks. */
export function isTextured(recipe: Recipe): boolean {
  return isBraided(recipe) || isCurled(recipe) || isCoiled(recipe);
}

export function isFlatTop({ sections }: Recipe): boolean {
  return sections.some((section) => 'flatTop' in section);
}

export function isStraightAndLoose(recipe: Recipe): boolean {
  return !isTextured(recipe) && recipe.sections.some(({ worn }) => worn === 'loose');
}
