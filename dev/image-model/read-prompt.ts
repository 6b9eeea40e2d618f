import { RECIPES } from '../../art/recipes';
import catalogue from '../../supabase/functions/_shared/catalogue.json';
import { HAIR_COLOURS } from '../../supabase/functions/_shared/contract/hair-colours';

export interface Wish {
  styleId: string;
  /** #rrggbb, or nothing for the person's own colour. */
  swatch?: string;
}

/** Finds the style that a prompt names in quotes, and the colour that it asks for. */
export function readPrompt(prompt: string): Wish | undefined {
  const [styleId] = Object.entries(catalogue).find(([, { name }]) => prompt.includes(`"${name}"`)) ?? [];
  if (!styleId || !(styleId in RECIPES)) return undefined;
  const colour = HAIR_COLOURS.find((each) => prompt.includes(`hair ${each.prompt}`));
  return { styleId, swatch: colour?.swatch };
}
